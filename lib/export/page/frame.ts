import { dayOf } from '../../model/wall-time';
import { STATUS_FLAGS } from '../../queries/filter';
import { chosenNames } from '../../queries/trade-options';
import type { ExportRequest } from '../exporter';
import { joinParts, oneLine } from '../../wording/plain-text';
import { BOLD, Canvas, inset, lineHeightOf, PLAIN, RULE } from './canvas';
import { layOutLegend, type LegendItem } from './legend';
import type { Box } from './page';
import { pageSizeFor } from './paper';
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
  period: string;
  /** What follows the filter, such as how many activities are listed. */
  counts: string[];
  legend: LegendItem[];
}

/** All that surrounds the table on each page. */
export interface Frame {
  /** The room that is left for the table. */
  body: Box;
  /** A page with its header. */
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
  const scope = wrap(scopeText(request, content.counts, width), width, SCOPE, 3);
  const scopeBox = { x, y: panel.bottom + GAP, width, height: scope.length * lineHeightOf(SCOPE) };
  const legend = layOutLegend(content.legend, width);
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

/** The title on black, then the project over its file, then the period over the data date. */
function layOutPanel(
  { project, fileName, wording }: ExportRequest,
  content: FrameContent,
  width: number,
): { bottom: number; draw(canvas: Canvas): void } {
  const title = wording.capitals(content.title);
  const period = wording.capitals(content.period);
  const dataDate =
    project.dataDate === null
      ? ''
      : wording.t('page.dataDate', { date: wording.date(dayOf(project.dataDate), 'full') });
  const titleWidth = Math.min(textWidth(title, TITLE), width / 4);
  const datesWidth = Math.min(Math.max(textWidth(period, HEADLINE), textWidth(dataDate, BOLD)), width / 3);
  const namesWidth = width - titleWidth - datesWidth - 5 * PADDING;

  const titleLines = wrap(title, titleWidth, TITLE, 2);
  const projectName = oneLine(project.name);
  const names = {
    upper: wrap(projectName || oneLine(fileName), namesWidth, HEADLINE, 3),
    lower: projectName ? wrap(oneLine(fileName), namesWidth, BOLD, 2) : [],
  };
  const dates = {
    upper: wrap(period, datesWidth, HEADLINE, 2),
    lower: dataDate ? wrap(dataDate, datesWidth, BOLD, 2) : [],
  };
  const heightOf = ({ upper, lower }: typeof names): number =>
    upper.length * lineHeightOf(HEADLINE) + lower.length * lineHeightOf(BOLD);
  const height = Math.max(titleLines.length * lineHeightOf(TITLE), heightOf(names), heightOf(dates)) + 2 * GAP;

  return {
    bottom: MARGIN.top + height + SHADOW,
    draw: (canvas) => {
      const panel = canvas.mirror({ x: MARGIN.side, y: MARGIN.top, width, height });
      const block = canvas.mirror({ x: MARGIN.side, y: MARGIN.top, width: titleWidth + 2 * PADDING, height });
      canvas.rect(
        canvas.mirror({ x: MARGIN.side + SHADOW, y: MARGIN.top + SHADOW, width, height }),
        'text',
        RULE.thick,
      );
      canvas.rect(panel, 'page', RULE.thick);
      canvas.rect(block, 'text');
      canvas.text(titleLines, block, TITLE, 'middle', 'page');
      const x = MARGIN.side + block.width;
      const rest = inset(canvas.mirror({ x, y: MARGIN.top, width: width - block.width, height }), PADDING);
      [names, dates].forEach((stack) => {
        const align = stack === names ? 'start' : 'end';
        const upper = {
          ...rest,
          y: rest.y + (height - heightOf(stack)) / 2,
          height: heightOf({ ...stack, lower: [] }),
        };
        const lower = { ...rest, y: upper.y + upper.height, height: heightOf(stack) - upper.height };
        canvas.text(stack.upper, upper, HEADLINE, align);
        canvas.text(stack.lower, lower, BOLD, align);
      });
    },
  };
}

/** Says what the pages leave out, so that a filtered sheet is not taken for the whole job. */
function scopeText({ project, filter, wording }: ExportRequest, counts: string[], width: number): string {
  const list = (items: string[]): string => joinParts(items, wording.isRightToLeft, ', ');
  // However many trades are picked, the counts after them must stay on the page.
  const shortened = (text: string): string => wrap(oneLine(text), width * 0.8, SCOPE, 1)[0];
  const trades = list(chosenNames(project, filter));
  const flags = list(STATUS_FLAGS.filter((flag) => filter[flag]).map((flag) => wording.t(`flag.${flag}`)));
  const query = filter.query.trim();
  const parts = [
    trades && wording.t('page.trade', { names: shortened(trades) }),
    flags && wording.t('page.only', { names: flags }),
    query && wording.t('page.search', { query: shortened(query) }),
    ...counts,
  ];
  return oneLine(joinParts(parts, wording.isRightToLeft));
}
