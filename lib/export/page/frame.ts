import { dataDateText } from '../../wording/file-facts';
import { joinParts, oneLine } from '../../wording/plain-text';
import type { ExportRequest } from '../exporter';
import { fileNameUnderJob, otherFilesText, scopeOf } from '../scope';
import { BOLD, Canvas, inset, lineHeightOf, PLAIN, RULE } from './canvas';
import { layOutLegend, type LegendItem } from './legend';
import type { Box } from './page';
import { pageSizeFor } from './paper';
import { datesParagraph, drawStack, heightOfStack, paragraph } from './stack';
import { textWidth, type Font } from './text-width';
import { wrap } from './wrap';

/** Office printers leave up to 6 mm of each edge blank. The sheet itself is longer than the page, hence the small foot. */
const MARGIN = { side: 22, top: 22, foot: 6 };
const SHADOW = 3;
const PADDING = 8;
const GAP = 5;
const FOOTER_HEIGHT = 16;
const TITLE: Font = { size: 16, isBold: true };
const HEADLINE: Font = { size: 13, isBold: true };
const SCOPE: Font = { size: 10, isBold: true };

export interface FrameContent {
  title: string;
  /** In a PDF of several sections, it says whose pages these are. */
  subtitle?: string;
  period: string;
  /** What follows the filter, such as how many activities are listed. */
  counts: string[];
  legend: LegendItem[];
}

/** All that surrounds the table on each page. */
export interface Frame {
  /** The room that is left for the table. */
  body: Box;
  /** The page comes with its header drawn. */
  open(): Canvas;
  /** Adds the legend and the footer. A `notice` stands out beside the page number. */
  close(canvas: Canvas, pageNumber: string, notice: string): void;
}

export function tableWidthFor(region: string | null): number {
  return pageSizeFor(region).width - 2 * MARGIN.side;
}

export function frameOf(request: ExportRequest, content: FrameContent): Frame {
  const { wording, inks, today, referenceDay } = request;
  const size = pageSizeFor(wording.region);
  const width = tableWidthFor(wording.region);
  const x = MARGIN.side;
  const panel = layOutPanel(request, content, width - SHADOW);
  const scope = wrap(scopeText(request, content.counts, width), width, SCOPE, 4);
  const scopeBox = { x, y: panel.bottom + GAP, width, height: scope.length * lineHeightOf(SCOPE) };
  const legend = layOutLegend(content.legend, width, PLAIN);
  const footer = { x, y: size.height - MARGIN.foot - FOOTER_HEIGHT, width, height: FOOTER_HEIGHT };
  const top = scopeBox.y + scopeBox.height + GAP;
  const dates = [
    wording.t('page.printed', { date: wording.date(today, 'full') }),
    wording.t('page.lateFrom', { date: wording.date(referenceDay, 'full') }),
  ];

  return {
    body: { x, y: top, width, height: footer.y - legend.height - GAP - top },
    open: () => {
      const canvas = new Canvas(size, inks, wording.isRightToLeft);
      panel.draw(canvas);
      canvas.text(scope, scopeBox, SCOPE);
      return canvas;
    },
    close: (canvas, pageNumber, notice) => {
      legend.draw(canvas, x, footer.y - legend.height);
      const label = joinParts([pageNumber, notice], wording.isRightToLeft);
      const labelWidth = Math.min(textWidth(label, BOLD), width * 0.7);
      const badge = { ...footer, x: x + width - labelWidth - 2 * PADDING, width: labelWidth + 2 * PADDING };
      const lines = wrap(label, labelWidth, BOLD, 1);
      const room = badge.x - x - PADDING;
      canvas.text(wrap(joinParts(dates, wording.isRightToLeft), room, PLAIN, 1), footer, PLAIN);
      if (notice === '') return canvas.text(lines, footer, BOLD, 'end');
      canvas.rect(canvas.mirror(badge), 'text');
      canvas.text(lines, canvas.mirror(badge), BOLD, 'middle', 'page');
    },
  };
}

/** The title stands on black, beside the project over its file and the period over the data date. */
function layOutPanel(
  request: ExportRequest,
  content: FrameContent,
  width: number,
): { bottom: number; draw(canvas: Canvas): void } {
  const { project, wording } = request;
  const title = wording.capitals(content.title);
  const period = wording.capitals(content.period);
  const dataDate = dataDateText(wording, project.dataDate);
  const subtitle = oneLine(content.subtitle ?? '');
  const titleWidth = Math.min(Math.max(textWidth(title, TITLE), textWidth(subtitle, HEADLINE)), width / 4);
  const datesWidth = Math.min(Math.max(textWidth(period, HEADLINE), textWidth(dataDate, BOLD)), width / 3);
  const namesWidth = width - titleWidth - datesWidth - 5 * PADDING;

  const titles = [paragraph(title, titleWidth, TITLE, 2), paragraph(subtitle, titleWidth, HEADLINE, 2)];
  const names = [
    paragraph(request.jobName, namesWidth, HEADLINE, 3),
    paragraph(fileNameUnderJob(request), namesWidth, BOLD, 2),
  ];
  const dates = [datesParagraph(period, datesWidth, HEADLINE), paragraph(dataDate, datesWidth, BOLD, 2)];
  const height = Math.max(...[titles, names, dates].map(heightOfStack)) + 2 * GAP;

  return {
    bottom: MARGIN.top + height + SHADOW,
    draw: (canvas) => {
      const panel = { x: MARGIN.side, y: MARGIN.top, width, height };
      const block = { ...panel, width: titleWidth + 2 * PADDING };
      const rest = inset(canvas.mirror({ ...panel, x: panel.x + block.width, width: width - block.width }), PADDING);
      canvas.rect(canvas.mirror({ ...panel, x: panel.x + SHADOW, y: panel.y + SHADOW }), 'text', RULE.thick);
      canvas.rect(canvas.mirror(panel), 'page', RULE.thick);
      canvas.rect(canvas.mirror(block), 'text');
      drawStack(canvas, titles, canvas.mirror(block), 'middle', 'page');
      drawStack(canvas, names, rest, 'start');
      drawStack(canvas, dates, rest, 'end');
    },
  };
}

/** Says what the pages leave out. */
function scopeText(request: ExportRequest, counts: string[], width: number): string {
  const { wording } = request;
  const { trades, flags, query } = scopeOf(request);
  // However many trades are picked, the counts after them must stay on the page.
  const shortened = (text: string): string => wrap(text, width * 0.8, SCOPE, 1)[0];
  const parts = [trades && shortened(wording.t('page.trade', { names: trades })), flags, shortened(query), ...counts];
  return oneLine(joinParts([...parts, otherFilesText(request)], wording.isRightToLeft));
}
