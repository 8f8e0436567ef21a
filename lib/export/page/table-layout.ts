import type { Pacer } from '../../io/pacer';
import type { StatusTag } from '../../queries/status';
import type { OutlineRow } from '../../queries/tree';
import { BOLD, lineHeightOf, PLAIN, type Align } from './canvas';
import { MARK_WIDTH } from './legend';
import { textWidth, type Font } from './text-width';
import { wrap } from './wrap';

export const CELL_PADDING = 3.5;
const ROW_PADDING = 4;
/** Enough for 255 ideographs in the narrowest name column, and still well within a page. */
const MAX_LINES = 18;
const MAX_BAND_LINES = 3;
const INDENT = 8;
const LEAST_NAME_WIDTH = 150;

/** It takes the width that the others leave. */
export const NAME_COLUMN = 1;

export interface PageColumn {
  heading: string;
  align: Align;
  /** Longer texts wrap. */
  maxWidth: number;
  /** Where set, the column shrinks to this before the name gets too narrow. */
  leastWidth?: number;
}

export interface Row {
  /** A section and a place are bands across the table, with one text. */
  look: 'section' | 'place' | 'summary' | 'activity';
  /** Each on one line. */
  texts: string[];
  depth: number;
  marks: StatusTag[];
  item: OutlineRow | null;
  /** Where the row belongs, for when it is the first of a page. */
  placeName(): string;
}

export interface MeasuredRow extends Row {
  lines: string[][];
  /** Before the name. */
  indent: number;
  height: number;
}

export function bandRow(look: 'section' | 'place', text: string, placeName = ''): Row {
  return { look, texts: [text], depth: 0, marks: [], item: null, placeName: () => placeName };
}

export const isBand = ({ look }: Row): boolean => look === 'section' || look === 'place';
export const fontOf = ({ look }: Row): Font => (look === 'activity' ? PLAIN : BOLD);
export const heightOfLines = (count: number): number => count * lineHeightOf(PLAIN) + ROW_PADDING;

export interface TableLayout {
  widths: number[];
  /** At the start of the name column. */
  marksWidth: number;
  measure(row: Row): MeasuredRow;
}

/** Fits the columns to their texts. Bands take the whole `width`, and the columns leave `chartWidth` of it. */
export async function layOutTable(
  { columns, rows }: { columns: PageColumn[]; rows: Row[] },
  width: number,
  chartWidth: number,
  pacer: Pacer,
): Promise<TableLayout> {
  const needed = columns.map(({ heading }) => Math.max(...heading.split(' ').map((word) => textWidth(word, BOLD))));
  let markCount = 0;
  await pacer.each(rows, (row) => {
    if (isBand(row)) return;
    markCount = Math.max(markCount, row.marks.length);
    for (let i = 0; i < needed.length; i++) {
      if (i !== NAME_COLUMN) needed[i] = Math.max(needed[i], textWidth(row.texts[i], fontOf(row)));
    }
  });

  const marksWidth = markCount * MARK_WIDTH;
  const widths = columns.map(({ maxWidth }, i) =>
    i === NAME_COLUMN ? 0 : Math.min(needed[i] + 2 * CELL_PADDING, maxWidth),
  );
  widths[NAME_COLUMN] = widths.reduce((rest, taken) => rest - taken, width - chartWidth);
  for (let i = columns.length - 1; i >= 0; i--) {
    const wanted = LEAST_NAME_WIDTH + marksWidth - widths[NAME_COLUMN];
    const lent = Math.max(0, Math.min(wanted, widths[i] - (columns[i].leastWidth ?? Infinity)));
    widths[i] -= lent;
    widths[NAME_COLUMN] += lent;
  }

  const measure = (row: Row): MeasuredRow => {
    const { look, texts, depth, marks, item, placeName } = row;
    const indent = marksWidth + Math.min(depth * INDENT, widths[NAME_COLUMN] / 4);
    let lineCount = 1;
    const lines = texts.map((text, i) => {
      const room = isBand(row) ? width : widths[i] - (i === NAME_COLUMN ? indent : 0);
      const cell = wrap(text, room - 2 * CELL_PADDING, fontOf(row), isBand(row) ? MAX_BAND_LINES : MAX_LINES);
      lineCount = Math.max(lineCount, cell.length);
      return cell;
    });
    return { look, texts, depth, marks, item, placeName, lines, indent, height: heightOfLines(lineCount) };
  };
  return { widths, marksWidth, measure };
}
