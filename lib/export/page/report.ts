import type { Pacer } from '../../io/pacer';
import type { OutlineRow } from '../../queries/tree';
import type { ExportRequest } from '../exporter';
import { oneLine } from '../../wording/plain-text';
import { across, BOLD, down, inset, RULE, type Canvas } from './canvas';
import { frameOf, type FrameContent } from './frame';
import { drawMark, MARK_WIDTH } from './legend';
import type { Box, Page } from './page';
import { paginate, spread } from './paginate';
import {
  bandRow,
  CELL_PADDING,
  fontOf,
  heightOfLines,
  isBand,
  layOutTable,
  NAME_COLUMN,
  type MeasuredRow,
  type PageColumn,
  type Row,
  type TableLayout,
} from './table-layout';
import { wrap } from './wrap';

/** Of the progress bar. Drawing takes the rest. */
export const LAYOUT_SHARE = 0.35;

/** The time axis after the columns. It runs left to right in every language. */
export interface Chart {
  width: number;
  headHeight: number;
  drawHead(canvas: Canvas, box: Box): void;
  drawGrid(canvas: Canvas, box: Box): void;
  drawRow(canvas: Canvas, item: OutlineRow, box: Box): void;
  /** Over the rows' rules, but under the bars, since a line would hide a short one. */
  drawLines?(canvas: Canvas, box: Box): void;
}

/** What the look-ahead, the Gantt and the list each put on their pages. */
export interface Report extends FrameContent {
  columns: PageColumn[];
  rows: Row[];
  chart: Chart | null;
  /** Shown where there are no rows. */
  emptyText: string;
}

export interface PagedReport {
  title: string;
  pageCount: number;
  /** How many activities are not on the first page. */
  countAfterFirstPage(): number;
  draw(index: number, notice?: string): Page;
}

interface Table extends TableLayout {
  report: Report;
  body: Box;
  headings: string[][];
  headHeight: number;
}

export async function layOutReport(report: Report, request: ExportRequest, pacer: Pacer): Promise<PagedReport> {
  const { wording, project, fileName } = request;
  const { columns, chart } = report;
  await pacer.step();
  const frame = frameOf(request, report);
  const { body } = frame;
  const layout = await layOutTable(report, body.width, chart?.width ?? 0, pacer);
  const headings = columns.map(({ heading }, i) => {
    return wrap(heading, layout.widths[i] - 2 * CELL_PADDING - (i === NAME_COLUMN ? layout.marksWidth : 0), BOLD, 3);
  });
  const headHeight = Math.max(chart?.headHeight ?? 0, ...headings.map(({ length }) => heightOfLines(length) + 4));
  const table = { ...layout, report, body, headings, headHeight };

  const reminderFor = ({ placeName }: Row): Row | null => {
    const place = oneLine(placeName());
    return place ? bandRow('place', wording.t('page.continued', { place })) : null;
  };
  const rows = report.rows.length > 0 ? report.rows : [bandRow('place', report.emptyText)];
  pacer.stage(0, LAYOUT_SHARE);
  const room = body.height - headHeight;
  const pages = await paginate(rows, room, layout.measure, reminderFor, pacer);
  return {
    title: oneLine(`${project.name || fileName} · ${report.title}`),
    pageCount: pages.length,
    countAfterFirstPage: () => countActivities(rows) - countActivities(pages[0]),
    draw: (index, notice = '') => {
      const canvas = frame.open();
      drawTable(canvas, table, pages.length === 1 ? spread(pages[0], room) : pages[index]);
      frame.close(canvas, wording.t('page.number', { number: index + 1, total: pages.length }), notice);
      return canvas.finish();
    },
  };
}

const countActivities = (rows: Row[]): number => rows.filter(({ look }) => look === 'activity').length;

function drawTable(canvas: Canvas, table: Table, rows: MeasuredRow[]): void {
  const { body, widths, headHeight } = table;
  const { chart, columns } = table.report;
  const top = body.y + headHeight;
  let bottom = top;
  const boxes = rows.map(({ height }): Box => ({
    x: body.x,
    y: (bottom += height) - height,
    width: body.width,
    height,
  }));
  const starts = widths.map((_, i) => widths.slice(0, i).reduce((x, width) => x + width, body.x));
  const cellBox = (column: number, y: number, height: number, indent: number): Box => {
    const skipped = column === NAME_COLUMN ? indent : 0;
    return inset(
      canvas.mirror({ x: starts[column] + skipped, y, width: widths[column] - skipped, height }),
      CELL_PADDING,
    );
  };
  const chartWidth = chart?.width ?? 0;
  const chartBox = (y: number, height: number): Box =>
    canvas.mirror({ x: body.x + body.width - chartWidth, y, width: chartWidth, height });
  const edgeAt = (x: number): string => down(canvas.mirror({ ...body, x, width: 0 }).x, body.y, bottom - body.y);

  rows.forEach(({ look }, i) => look === 'summary' && canvas.rect(boxes[i], 'band'));
  canvas.stroke(starts.slice(1).map(edgeAt).join(''), RULE.fine);
  if (chart) canvas.stroke(edgeAt(body.x + body.width - chartWidth), RULE.medium);
  chart?.drawGrid(canvas, chartBox(top, bottom - top));
  table.headings.forEach((lines, i) => {
    canvas.text(lines, cellBox(i, body.y, headHeight, table.marksWidth), BOLD, columns[i].align);
  });
  chart?.drawHead(canvas, chartBox(body.y, headHeight));

  rows.forEach((row, index) => {
    const { y, height } = boxes[index];
    if (isBand(row)) return drawBand(canvas, row, boxes[index]);
    row.lines.forEach((lines, i) =>
      canvas.text(lines, cellBox(i, y, height, row.indent), fontOf(row), columns[i].align),
    );
    row.marks.forEach((mark, i) => {
      const x = starts[NAME_COLUMN] + row.indent - (row.marks.length - i) * MARK_WIDTH + CELL_PADDING / 2;
      drawMark(canvas, mark, canvas.mirror({ x, y, width: MARK_WIDTH, height }).x + MARK_WIDTH / 2, y + height / 2);
    });
    if (row.item) chart?.drawRow(canvas, row.item, chartBox(y, height));
  });

  const rulesAbove = (isWanted: (row: Row) => boolean): string =>
    boxes.map(({ x, y, width }, i) => (isWanted(rows[i]) ? across(x, y, width) : '')).join('');
  canvas.stroke(
    rulesAbove((row) => !isBand(row)),
    RULE.fine,
  );
  canvas.stroke(rulesAbove(isBand), RULE.medium);
  const belowBand = top + (isBand(rows[0]) ? rows[0].height : 0);
  chart?.drawLines?.(canvas, chartBox(belowBand, bottom - belowBand));
  canvas.paintBars();
  canvas.stroke(across(body.x, top, body.width), RULE.thick);
  canvas.rect({ ...body, height: bottom - body.y }, 'none', RULE.thick);
}

function drawBand(canvas: Canvas, { look, lines }: MeasuredRow, box: Box): void {
  canvas.rect(box, look === 'section' ? 'text' : 'band');
  canvas.text(lines[0], inset(box, CELL_PADDING), BOLD, 'start', look === 'section' ? 'page' : 'text');
}
