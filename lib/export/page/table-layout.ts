import type { Pacer } from '../../io/pacer';
import type { OutlineRow } from '../../model/tree';
import { joinParts } from '../../wording/plain-text';
import { BOLD, lineHeightOf, PLAIN, type Align } from './canvas';
import { MARK_WIDTH, type Mark } from './legend';
import { tagWidth } from './tag';
import { textWidth, widestWord, type Font } from './text-width';
import { wrap, wrapAtSpaces } from './wrap';

export const CELL_PADDING = 3.5;
/** Room for the hook that ties a note to its row. */
export const NOTE_INDENT = 9;
const ROW_PADDING = 4;
/** Enough for 255 ideographs in the narrowest name column, and still well within a page. */
const MAX_LINES = 18;
const MAX_BAND_LINES = 3;
const MAX_NOTE_LINES = 4;
const INDENT = 8;
const LEAST_NAME_WIDTH = 150;
const USUAL_TAG_WIDTH = 30;

export interface PageColumn {
  heading: string;
  align: Align;
  /** Longer texts wrap. The name has `Infinity`, and takes the width that the others leave. */
  maxWidth: number;
  /** Where set, the column shrinks to this before the name gets too narrow. */
  leastWidth?: number;
  /** Where shrinking is not enough, columns that have one move into the rows' notes, the lowest first. */
  keepRank?: number;
  /** Only as wide as its longest word. */
  isStacked?: boolean;
}

export interface Row {
  /** A section and a place are bands across the table, with one text. */
  look: 'section' | 'place' | 'summary' | 'activity';
  /** No text holds a line break. */
  texts: string[];
  depth: number;
  marks: Mark[];
  item: OutlineRow | null;
  /** Where the row belongs, for when it is the first of a page. */
  placeName(): string;
  /** Framed, at the end of the name. */
  tag?: string;
  /** These stand under the row. */
  notes?: string[];
  /** Stands in the chart, for work that has no day there. An empty line would read as nothing to do. */
  chartText?: string;
}

export interface MeasuredRow {
  row: Row;
  /** Each cell has its own lines. */
  lines: string[][];
  noteLines: string[];
  /** The note runs on under the columns after the name, which saves lines. */
  isNoteWide: boolean;
  /** This room lies before the name. */
  indent: number;
  height: number;
}

export function bandRow(look: 'section' | 'place', text: string, placeName = ''): Row {
  return { look, texts: [text], depth: 0, marks: [], item: null, placeName: () => placeName };
}

export const isBand = ({ look }: Row): boolean => look === 'section' || look === 'place';
export const fontOf = ({ look }: Row): Font => (look === 'activity' ? PLAIN : BOLD);
export const heightOfLines = (count: number): number => count * lineHeightOf(PLAIN) + ROW_PADDING;

/** A column that has found room on the page. */
export interface Cell extends PageColumn {
  /** It indexes a row's texts. */
  index: number;
  width: number;
  isName: boolean;
}

export interface TableLayout {
  cells: Cell[];
  /** This room lies at the start of the name column. */
  marksWidth: number;
  measure(row: Row): MeasuredRow;
}

export interface TableRoom {
  /** Bands take all of it. */
  width: number;
  /** The chart and the blank columns leave this much. */
  textWidth: number;
  leastRowHeight: number;
  isRightToLeft: boolean;
}

const NO_LINES: string[] = [];

/** Fits the columns to their texts. */
export async function layOutTable(
  { columns, rows }: { columns: PageColumn[]; rows: Row[] },
  room: TableRoom,
  pacer: Pacer,
): Promise<TableLayout> {
  const needed = columns.map(() => 0);
  let markCount = 0;
  let hasTags = false;
  await pacer.track(rows, (row) => {
    if (isBand(row)) return;
    markCount = Math.max(markCount, row.marks.length);
    hasTags ||= Boolean(row.tag);
    for (let i = 0; i < needed.length; i++) {
      const { maxWidth, isStacked } = columns[i];
      if (maxWidth === Infinity || needed[i] >= maxWidth) continue;
      needed[i] = Math.max(needed[i], (isStacked ? widestWord : textWidth)(row.texts[i], fontOf(row)));
    }
  });

  const marksWidth = markCount * MARK_WIDTH;
  const cells = fitCells(
    columns,
    needed,
    room.textWidth,
    LEAST_NAME_WIDTH + marksWidth + (hasTags ? USUAL_TAG_WIDTH : 0),
  );
  const inNotes = columns.map((_, index) => index).filter((index) => !cells.some((cell) => cell.index === index));
  const nameAt = cells.findIndex(({ isName }) => isName);
  const widthFromName = cells.slice(nameAt).reduce((sum, { width }) => sum + width, 0);

  const measure = (row: Row): MeasuredRow => {
    const font = fontOf(row);
    if (isBand(row)) {
      const lines = wrap(row.texts[0], room.width - 2 * CELL_PADDING, font, MAX_BAND_LINES);
      return {
        row,
        lines: [lines],
        noteLines: NO_LINES,
        isNoteWide: false,
        indent: 0,
        height: heightOfLines(lines.length),
      };
    }
    const indent = marksWidth + Math.min(row.depth * INDENT, cells[nameAt].width / 4);
    let lineCount = 1;
    const lines = cells.map(({ index, width, isName, isStacked }) => {
      const taken = isName ? indent + (row.tag ? tagWidth(row.tag, BOLD) + CELL_PADDING : 0) : 0;
      const cell = (isStacked ? wrapAtSpaces : wrap)(
        row.texts[index],
        width - taken - 2 * CELL_PADDING,
        font,
        MAX_LINES,
      );
      lineCount = Math.max(lineCount, cell.length);
      return cell;
    });
    const note = row.notes && joinParts(inNotes.map((index) => row.texts[index]).concat(row.notes), room.isRightToLeft);
    const noteIn = (width: number, maxLines: number): string[] =>
      note ? wrap(note, width - indent - NOTE_INDENT - 2 * CELL_PADDING, PLAIN, maxLines) : NO_LINES;
    const narrow = noteIn(cells[nameAt].width, MAX_NOTE_LINES + 1);
    const wide = narrow.length > 1 ? noteIn(widthFromName, MAX_NOTE_LINES) : narrow;
    const narrowCount = Math.max(lineCount, lines[nameAt].length + narrow.length);
    const isNoteWide = narrow.length > MAX_NOTE_LINES || lineCount + wide.length < narrowCount;
    const height = Math.max(heightOfLines(isNoteWide ? lineCount + wide.length : narrowCount), room.leastRowHeight);
    return { row, lines, noteLines: isNoteWide ? wide : narrow, isNoteWide, indent, height };
  };
  return { cells, marksWidth, measure };
}

/** No column is narrower than the longest word of its heading, and the name keeps a width that can be read. */
function fitCells(columns: PageColumn[], needed: number[], width: number, leastNameWidth: number): Cell[] {
  const forHeading = ({ heading }: PageColumn): number => widestWord(heading, BOLD) + 2 * CELL_PADDING;
  const leastOf = (cell: Cell): number => Math.min(cell.width, Math.max(cell.leastWidth ?? Infinity, forHeading(cell)));
  let cells = columns.map((column, index): Cell => {
    const isName = column.maxWidth === Infinity;
    const own = Math.max(Math.min(needed[index] + 2 * CELL_PADDING, column.maxWidth), forHeading(column));
    return { ...column, index, isName, width: isName ? 0 : own };
  });

  const movable = cells.filter(({ keepRank }) => keepRank !== undefined).sort((a, b) => a.keepRank! - b.keepRank!);
  for (const moved of movable) {
    if (cells.reduce((rest, cell) => rest - leastOf(cell), width) >= leastNameWidth) break;
    cells = cells.filter((cell) => cell !== moved);
  }

  const name = cells.find(({ isName }) => isName)!;
  name.width = cells.reduce((rest, cell) => rest - cell.width, width);
  for (const cell of [...cells].reverse()) {
    const lent = cell === name ? 0 : Math.max(0, Math.min(leastNameWidth - name.width, cell.width - leastOf(cell)));
    cell.width -= lent;
    name.width += lent;
  }
  return cells;
}
