import type { Day } from '../../model/wall-time';
import { tagsOf } from '../../queries/status';
import type { DaySpan } from '../../queries/tree';
import { joinParts, oneLine } from '../../wording/plain-text';
import type { MessageKey } from '../../wording/wording';
import type { ExportRequest } from '../exporter';
import { formerDatesText, type Entry } from '../handout';
import { widestWord, type Font } from '../page/text-width';
import { wrap } from '../page/wrap';
import { BODY } from './day-columns';
import type { Cell, SheetWriter } from './sheet';

/** Columns are measured in digits of the workbook's font. */
const POINTS_PER_CHARACTER = 5.25;
const CELL_PADDING = 3;
/** In points. Excel allows a row 409. */
const ROW = { line: 13, padding: 6, least: 22, mostLines: 30 };
const PLAIN: Font = { size: BODY.size, isBold: false };
const BOLD: Font = { size: BODY.size, isBold: true };

export interface SheetRow extends Entry {
  /** Null for the three weeks' own work. */
  block: 'overdue' | 'movedOut' | null;
}

export interface FactColumn {
  heading: string;
  /** In characters. */
  width: number;
  cellOf(row: SheetRow): Cell;
  /** Of a cell that this column made, where its texts wrap. */
  lineCountOf?(cell: Cell): number;
}

/** No heading breaks inside a word. */
export function widthFor(heading: string, wanted: number): number {
  return Math.max(wanted, Math.ceil((widestWord(heading, BOLD) + CELL_PADDING) / POINTS_PER_CHARACTER));
}

/** Phones' viewers do not grow a row to fit its text. */
export function heightFor(cells: Cell[], columns: FactColumn[]): number {
  const lineCount = columns.reduce((most, { lineCountOf }, i) => Math.max(most, lineCountOf?.(cells[i]) ?? 1), 1);
  return Math.max(ROW.least, lineCount * ROW.line + ROW.padding);
}

/** The columns before the days. Those that no row fills are left out, since the print shrinks with each. */
export function factColumnsOf(
  writer: SheetWriter,
  rows: SheetRow[],
  request: ExportRequest,
  span: DaySpan,
): FactColumn[] {
  const { project, referenceDay, wording } = request;
  const { t } = wording;
  const dates = writer.cellsOf({ ...BODY, format: 'date', align: 'center' });
  const percents = writer.cellsOf({ ...BODY, format: 'percent', align: 'center' });

  const text = (key: MessageKey, wanted: number, textOf: (row: SheetRow) => string, font = PLAIN): FactColumn => {
    const cells = writer.cellsOf({ ...BODY, isBold: font.isBold, align: wording.isRightToLeft ? 'right' : undefined });
    const width = widthFor(t(key), wanted);
    const room = width * POINTS_PER_CHARACTER - CELL_PADDING;
    const lineCounts = new Map<Cell, number>();
    const cellOf = (row: SheetRow): Cell => {
      const value = textOf(row);
      const cell = cells.text(value);
      if (!lineCounts.has(cell)) lineCounts.set(cell, wrap(value, room, font, ROW.mostLines).length);
      return cell;
    };
    return { heading: t(key), width, cellOf, lineCountOf: (cell) => lineCounts.get(cell)! };
  };
  const date = (key: MessageKey, dayOf: (row: SheetRow) => Day | null): FactColumn => {
    return { heading: t(key), width: widthFor(t(key), 11), cellOf: (row) => dates.day(dayOf(row)) };
  };
  // Unfinished work must not round up to 100%.
  const percentOf = ({ activity: { percentComplete }, start }: SheetRow): Cell =>
    percents.number(
      start === null ? null : percentComplete < 100 ? Math.min(Math.round(percentComplete), 99) / 100 : 1,
    );
  const statusText = ({ activity, facts, block }: SheetRow): string => {
    const tags = facts.project === project ? tagsOf(activity, referenceDay) : [];
    const names = tags.map((tag) => t(`status.${tag}`));
    return (block ? [t(`lookAhead.${block}`), ...names] : names).join(', ');
  };
  const notesText = ({ activity, notes, kind, block }: SheetRow): string => {
    const formerDates = block === 'movedOut' ? formerDatesText(activity, request, span) : '';
    return joinParts([formerDates, ...notes.filter((note) => note !== kind)], wording.isRightToLeft);
  };
  const ifAny = (isFilled: (row: SheetRow) => boolean, column: FactColumn): FactColumn[] =>
    rows.some(isFilled) ? [column] : [];
  const idLength = rows.reduce((most, { activity }) => Math.max(most, activity.code.length), 4);

  return [
    text('field.id', Math.min(Math.ceil(idLength * 1.2) + 1, 14), ({ activity }) => oneLine(activity.code)),
    text('page.activity', 30, ({ activity }) => oneLine(activity.name), BOLD),
    ...ifAny(
      ({ facts }) => facts.place !== '',
      text('page.place', 16, ({ facts }) => oneLine(facts.place)),
    ),
    text('page.who', 13, ({ facts }) => oneLine(facts.who.join(', '))),
    date('field.start', ({ start }) => start),
    date('field.finish', ({ finish }) => finish),
    { heading: '%', width: 6, cellOf: percentOf },
    text('page.status', 13, statusText),
    ...ifAny(
      ({ change }) => change !== '',
      text('page.change', 8, ({ change }) => change),
    ),
    ...ifAny(({ notes, block }) => notes.length > 0 || block === 'movedOut', text('field.notes', 20, notesText)),
  ];
}
