import type { Day } from '../../model/wall-time';
import { joinParts, oneLine } from '../../wording/plain-text';
import type { RowText } from '../../wording/row';
import type { MessageKey } from '../../wording/wording';
import type { ExportRequest } from '../exporter';
import { BLOCK_LABELS } from '../handout';
import { widestWord, type Font } from '../page/text-width';
import { wrap } from '../page/wrap';
import { BODY } from './day-columns';
import type { Cell, SheetWriter } from './sheet';

/** Columns are measured in digits of the workbook's font. */
const POINTS_PER_CHARACTER = 5.25;
const CELL_PADDING = 3;
/** These are points. Excel allows a row 409. */
const ROW = { line: 13, padding: 6, least: 22, mostLines: 30 };
const PLAIN: Font = { size: BODY.size, isBold: false };
const BOLD: Font = { size: BODY.size, isBold: true };

export interface FactColumn {
  heading: string;
  /** It counts characters. */
  width: number;
  cellOf(row: RowText): Cell;
  /** Only a column whose texts wrap has this, and only for its own cells. */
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

/** Columns that no row fills are left out, since the print shrinks with each. */
export function factColumnsOf(writer: SheetWriter, rows: RowText[], { wording }: ExportRequest): FactColumn[] {
  const { t } = wording;
  const dates = writer.cellsOf({ ...BODY, format: 'date', align: 'center' });
  const percents = writer.cellsOf({ ...BODY, format: 'percent', align: 'center' });

  const text = (key: MessageKey, wanted: number, textOf: (row: RowText) => string, font = PLAIN): FactColumn => {
    const cells = writer.cellsOf({ ...BODY, isBold: font.isBold, align: wording.isRightToLeft ? 'right' : undefined });
    const width = widthFor(t(key), wanted);
    const room = width * POINTS_PER_CHARACTER - CELL_PADDING;
    const lineCounts = new Map<Cell, number>();
    const cellOf = (row: RowText): Cell => {
      const value = textOf(row);
      const cell = cells.text(value);
      if (!lineCounts.has(cell)) lineCounts.set(cell, wrap(value, room, font, ROW.mostLines).length);
      return cell;
    };
    return { heading: t(key), width, cellOf, lineCountOf: (cell) => lineCounts.get(cell)! };
  };
  const date = (key: MessageKey, dayOf: (row: RowText) => Day | null): FactColumn => {
    return { heading: t(key), width: widthFor(t(key), 11), cellOf: (row) => dates.day(dayOf(row)) };
  };
  // Unfinished work must not round up to 100%.
  const percentOf = ({ activity: { percentComplete }, start }: RowText): Cell =>
    percents.number(
      start === null ? null : percentComplete < 100 ? Math.min(Math.round(percentComplete), 99) / 100 : 1,
    );
  const statusText = ({ statuses, block }: RowText): string =>
    [...(block === 'inWeeks' ? [] : [t(BLOCK_LABELS[block])]), ...statuses.map((status) => t(`status.${status}`))].join(
      ', ',
    );
  const notesText = ({ standing, pause, after, formerName }: RowText): string =>
    joinParts([standing, pause, after, formerName], wording.isRightToLeft);
  const changeOf = ({ tag, moved }: RowText): string => tag || moved;
  const ifAny = (key: MessageKey, wanted: number, textOf: (row: RowText) => string): FactColumn[] =>
    rows.some(textOf) ? [text(key, wanted, textOf)] : [];
  const idLength = rows.reduce((most, { activity }) => Math.max(most, activity.code.length), 4);

  return [
    text('field.id', Math.min(Math.ceil(idLength * 1.2) + 1, 14), ({ code }) => code),
    text('page.activity', 30, ({ name }) => name, BOLD),
    ...ifAny('page.place', 16, ({ place }) => place),
    text('page.who', 13, ({ facts }) => oneLine(facts.who.join(', '))),
    date('field.start', ({ start }) => start),
    date('field.finish', ({ finish }) => finish),
    { heading: '%', width: 6, cellOf: percentOf },
    text('page.status', 13, statusText),
    ...ifAny('page.change', 10, changeOf),
    ...ifAny('field.notes', 20, notesText),
  ];
}
