import { toHundredths as round } from '../../model/hundredths';
import type { OutlineRow } from '../../model/tree';
import { across, BOLD, down, inset, lineHeightOf, PLAIN, RULE, type Canvas } from './canvas';
import { drawMark, MARK_WIDTH } from './legend';
import type { Box } from './page';
import {
  CELL_PADDING,
  fontOf,
  heightOfLines,
  isBand,
  NOTE_INDENT,
  type MeasuredRow,
  type TableLayout,
} from './table-layout';
import { drawTag, tagWidth } from './tag';
import { wrap } from './wrap';

/** The time axis follows the columns, and runs left to right in every language. */
export interface Chart {
  width: number;
  headHeight: number;
  drawHead(canvas: Canvas, box: Box): void;
  drawGrid(canvas: Canvas, box: Box): void;
  drawRow(canvas: Canvas, item: OutlineRow, box: Box): void;
  /** This is drawn over the rows' rules but under the bars, since a line would hide a short one. */
  drawLines?(canvas: Canvas, box: Box): void;
}

export interface BlankColumn {
  heading: string;
  width: number;
}

export interface Table extends TableLayout {
  chart: Chart | null;
  blanks: BlankColumn[];
  body: Box;
  /** The cells' come first, and then those of the blank columns. */
  headings: string[][];
  headHeight: number;
}

/** Each `x` counts from the side that reading starts on. */
interface PlacedTable extends Table {
  canvas: Canvas;
  starts: number[];
  chartStart: number;
}

function startsOf(columns: { width: number }[], first: number): number[] {
  return columns.map((_, i) => columns.slice(0, i).reduce((x, { width }) => x + width, first));
}

export function drawTable(canvas: Canvas, table: Table, rows: MeasuredRow[]): void {
  const { body, cells, chart, blanks, headHeight } = table;
  const top = body.y + headHeight;
  let bottom = top;
  const boxes = rows.map(({ height }): Box => ({
    x: body.x,
    y: (bottom += height) - height,
    width: body.width,
    height,
  }));
  const chartStart = cells.reduce((x, { width }) => x + width, body.x);
  const placed = { ...table, canvas, starts: startsOf(cells, body.x), chartStart };
  const blankStarts = startsOf(blanks, chartStart + (chart?.width ?? 0));
  const edgeAt = (x: number): string => down(canvas.mirror({ ...body, x, width: 0 }).x, body.y, bottom - body.y);

  rows.forEach(({ row }, i) => row.look === 'summary' && canvas.rect(boxes[i], 'band'));
  chart?.drawGrid(canvas, chartBox(placed, top, bottom - top));
  table.headings.slice(0, cells.length).forEach((lines, i) => {
    canvas.text(lines, cellBox(placed, i, body.y, headHeight, table.marksWidth), BOLD, cells[i].align);
  });
  blanks.forEach(({ width }, i) => {
    const box = canvas.mirror({ x: blankStarts[i], y: body.y, width, height: headHeight });
    canvas.text(table.headings[cells.length + i], box, BOLD, 'middle');
  });
  chart?.drawHead(canvas, chartBox(placed, body.y, headHeight));
  canvas.stroke(placed.starts.slice(1).concat(blankStarts.slice(1)).map(edgeAt).join(''), RULE.fine);
  if (chart) canvas.stroke([chartStart, ...blankStarts.slice(0, 1)].map(edgeAt).join(''), RULE.medium);

  rows.forEach((one, i) => (isBand(one.row) ? drawBand(canvas, one, boxes[i]) : drawRow(placed, one, boxes[i].y)));

  const rulesAbove = (wantsBands: boolean): string =>
    boxes.map(({ x, y, width }, i) => (isBand(rows[i].row) === wantsBands ? across(x, y, width) : '')).join('');
  canvas.stroke(rulesAbove(false), RULE.fine);
  canvas.stroke(rulesAbove(true), RULE.medium);
  const belowBand = top + (isBand(rows[0].row) ? rows[0].height : 0);
  chart?.drawLines?.(canvas, chartBox(placed, belowBand, bottom - belowBand));
  canvas.paintBars();
  canvas.stroke(across(body.x, top, body.width), RULE.thick);
  canvas.rect({ ...body, height: bottom - body.y }, 'none', RULE.thick);
}

function cellBox({ canvas, cells, starts }: PlacedTable, i: number, y: number, height: number, indent: number): Box {
  const skipped = cells[i].isName ? indent : 0;
  return inset(canvas.mirror({ x: starts[i] + skipped, y, width: cells[i].width - skipped, height }), CELL_PADDING);
}

function chartBox({ canvas, chart, chartStart }: PlacedTable, y: number, height: number): Box {
  return canvas.mirror({ x: chartStart, y, width: chart!.width, height });
}

function drawBand(canvas: Canvas, { row: { look }, lines }: MeasuredRow, box: Box): void {
  canvas.rect(box, look === 'section' ? 'text' : 'band');
  canvas.text(lines[0], inset(box, CELL_PADDING), BOLD, 'start', look === 'section' ? 'page' : 'text');
}

function drawRow(table: PlacedTable, measured: MeasuredRow, top: number): void {
  const { canvas, cells, starts, chart } = table;
  const { row, lines, noteLines, isNoteWide, indent } = measured;
  const nameAt = cells.findIndex(({ isName }) => isName);
  const nameStart = starts[nameAt] + indent;
  const lineCount = isNoteWide ? Math.max(...lines.map(({ length }) => length)) : lines[nameAt].length;
  // The name and its note are centred together. The other cells stand beside both, or above a wide note.
  const height = heightOfLines(lineCount);
  const y = top + (measured.height - heightOfLines(lineCount + noteLines.length)) / 2;
  const middle = y + height / 2;
  const leftOf = (x: number, width: number): number => canvas.mirror({ x, y, width, height }).x;

  if (noteLines.length > 0) {
    const noteTop = y + height - CELL_PADDING / 2;
    const x = nameStart + CELL_PADDING;
    const box = { x, y: noteTop, width: table.chartStart - RULE.medium / 2 - x };
    if (isNoteWide) canvas.rect(canvas.mirror({ ...box, height: top + measured.height - noteTop }), 'page');
    drawNote(canvas, noteLines, { ...box, height: noteLines.length * lineHeightOf(PLAIN) });
  }
  lines.forEach((cell, i) => {
    const isBeside = i !== nameAt && !isNoteWide;
    const box = cellBox(table, i, isBeside ? top : y, isBeside ? measured.height : height, indent);
    canvas.text(cell, box, fontOf(row), cells[i].align);
  });
  row.marks.forEach((mark, i) => {
    const x = nameStart - (row.marks.length - i) * MARK_WIDTH + CELL_PADDING / 2;
    drawMark(canvas, mark, leftOf(x, MARK_WIDTH) + MARK_WIDTH / 2, middle);
  });
  if (row.tag) {
    const width = tagWidth(row.tag, BOLD);
    drawTag(canvas, row.tag, BOLD, leftOf(starts[nameAt] + cells[nameAt].width - CELL_PADDING - width, width), middle);
  }

  if (!chart || !row.item) return;
  const box = chartBox(table, top, measured.height);
  if (row.chartText === undefined) return chart.drawRow(canvas, row.item, box);
  const cell = inset(box, CELL_PADDING);
  canvas.rect(inset(box, RULE.medium / 2), 'page');
  canvas.text(wrap(row.chartText, cell.width, BOLD, 1), cell, BOLD);
}

function drawNote(canvas: Canvas, lines: string[], box: Box): void {
  canvas.text(lines, canvas.mirror({ ...box, x: box.x + NOTE_INDENT, width: box.width - NOTE_INDENT }), PLAIN);
  const [corner, tip] = [1.5, 6.5].map((dx) => canvas.mirror({ ...box, x: box.x + dx, width: 0 }).x);
  canvas.stroke(`M${round(corner)} ${round(box.y + 1)}v5H${round(tip)}`, 2 * RULE.fine);
}
