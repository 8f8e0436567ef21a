import { joinParts } from '../../wording/plain-text';
import type { ExportRequest } from '../exporter';
import { onlyDayText, type Handout } from '../handout';
import { dayLegend, layOutLegend } from '../page/legend';
import { datesParagraph, paragraph } from '../page/stack';
import type { Font } from '../page/text-width';
import { otherFilesText, periodText, scopeOf, statusText } from '../scope';
import { MARGIN, NAME, PADDING, panelOf, SMALL, SMALL_BOLD, stackOf, TEXT_WIDTH, type Piece } from './piece';

const TRADE: Font = { size: 18, isBold: true };

/** The trade and the dates stand on black, over the job. */
export function headOf(request: ExportRequest, { span }: Handout, cardTitle: string): Piece {
  const { jobName, wording } = request;
  const { trades, flags, query } = scopeOf(request);
  const line = (parts: string[]): string => joinParts(parts, wording.isRightToLeft);
  return panelOf([
    stackOf('text', [
      paragraph(trades || wording.capitals(wording.t('tab.lookAhead')), TEXT_WIDTH, TRADE, 2),
      datesParagraph(wording.capitals(onlyDayText(request) || periodText(span, wording)), TEXT_WIDTH, NAME),
    ]),
    stackOf('page', [
      paragraph(jobName, TEXT_WIDTH, SMALL_BOLD, 2),
      paragraph(line([cardTitle, statusText(request)]), TEXT_WIDTH, SMALL, 2),
      paragraph(line([flags, query]), TEXT_WIDTH, SMALL_BOLD, 3),
    ]),
  ]);
}

/** The last card says what the cards leave out. */
export function noticesOf(
  request: ExportRequest,
  { inWeeks, carriedOver, overdue, movedOut, leftOut }: Handout,
): Piece[] {
  const { t } = request.wording;
  const count = [inWeeks, carriedOver, overdue, movedOut].reduce((sum, { paperwork }) => sum + paperwork.length, 0);
  const noWork = request.onlyDay === null ? 'page.card.noSiteWork' : 'lookAhead.emptyDay';
  const notices = [
    inWeeks.site.length === 0 ? t(noWork) : '',
    count > 0 ? t('page.card.paperwork', { count }) : '',
    ...leftOut,
    otherFilesText(request),
  ];
  return notices.filter(Boolean).map((notice) => stackOf('band', [paragraph(notice, TEXT_WIDTH, SMALL_BOLD, 6)]));
}

export function legendOf({ wording }: ExportRequest): Piece {
  const legend = layOutLegend(dayLegend(wording), TEXT_WIDTH, SMALL);
  return { height: legend.height, draw: (canvas, y) => legend.draw(canvas, MARGIN + PADDING, y) };
}
