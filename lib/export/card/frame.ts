import type { Ink } from '../../drawing/bar-paths';
import { dataDateText } from '../../wording/file-facts';
import { joinParts } from '../../wording/plain-text';
import type { ExportRequest } from '../exporter';
import { onlyDayText, type Handout } from '../handout';
import { inset } from '../page/canvas';
import { dayLegend, layOutLegend } from '../page/legend';
import { datesParagraph, drawStack, heightOfStack, paragraph, type Paragraph } from '../page/stack';
import type { Font } from '../page/text-width';
import { fileNameUnderJob, jobNameOf, otherFilesText, periodText, scopeOf } from '../scope';
import {
  drawPieces,
  heightOfPieces,
  MARGIN,
  NAME,
  PADDING,
  panelBox,
  panelOf,
  SMALL,
  SMALL_BOLD,
  TEXT_WIDTH,
  type Piece,
} from './piece';

const TRADE: Font = { size: 22, isBold: true };

/** The trade and the dates on black, over the job. */
export function headOf(request: ExportRequest, { span, counts }: Handout): Piece {
  const { project, wording } = request;
  const { trades, flags, query } = scopeOf(request);
  const title = wording.capitals(wording.t('tab.lookAhead'));
  const line = (parts: string[]): string => joinParts(parts, wording.isRightToLeft);
  return panelOf([
    stackOf('text', [
      paragraph(trades && title, TEXT_WIDTH, SMALL_BOLD, 1),
      paragraph(trades || title, TEXT_WIDTH, TRADE, 3),
      datesParagraph(wording.capitals(periodText(span, wording)), TEXT_WIDTH, NAME),
    ]),
    stackOf('page', [
      paragraph(jobNameOf(request), TEXT_WIDTH, NAME, 3),
      paragraph(fileNameUnderJob(request), TEXT_WIDTH, SMALL, 3),
      paragraph(dataDateText(wording, project.dataDate), TEXT_WIDTH, SMALL, 2),
      paragraph(line([onlyDayText(request), flags, query]), TEXT_WIDTH, SMALL_BOLD, 3),
      paragraph(line(counts), TEXT_WIDTH, SMALL_BOLD, 3),
    ]),
  ]);
}

/** What the card leaves out, and the legend. */
export function footOf(request: ExportRequest, { leftOut }: Handout, moreCount: number): Piece {
  const { wording } = request;
  const more = moreCount > 0 ? wording.t('page.moreInPdf', { count: moreCount }) : '';
  const notices = [more, ...leftOut, otherFilesText(request)].filter(Boolean);
  const legend = layOutLegend(dayLegend(wording), TEXT_WIDTH, SMALL);
  const pieces: Piece[] = [{ height: legend.height, draw: (canvas, y) => legend.draw(canvas, MARGIN + PADDING, y) }];
  if (notices.length > 0) {
    const lines = notices.map((notice) => paragraph(notice, TEXT_WIDTH, SMALL_BOLD, 6));
    pieces.unshift(panelOf([stackOf('band', lines)]));
  }
  return { height: heightOfPieces(pieces), draw: (canvas, y) => drawPieces(canvas, pieces, y) };
}

function stackOf(ground: Ink, stack: Paragraph[]): Piece {
  const height = heightOfStack(stack) + 2 * PADDING;
  return {
    height,
    draw: (canvas, y) => {
      const box = panelBox(canvas, y, height);
      canvas.rect(box, ground);
      drawStack(canvas, stack, inset(box, PADDING), 'start', ground === 'text' ? 'page' : 'text');
    },
  };
}
