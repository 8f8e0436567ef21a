import { wideText, type Binary } from '../../io/ole/binary';
import type { Pacer } from '../../io/pacer';
import { tooLarge } from '../../io/read-error';
import type { ReadWarnings } from '../../model/schedule';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import type { TableName } from './fields';

/** The pieces of a row. The second pair holds the columns that came with Project 2007 and later. */
export const PART = { record: 0, flags: 1, laterRecord: 2, laterFlags: 3 };

export interface Row {
  uid: number;
  /** An empty line of the plan. It has a short record with a layout of its own. */
  isBlank: boolean;
  parts: readonly Binary[];
}

export interface FixedColumn {
  part: number;
  offset: number;
  /** A yes/no field holds the mask of its bit here instead. */
  size: number;
}

export type Column<Value> = (row: Row) => Value;

/** One table of the file's database, whatever the version. A field in neither map has no value in this file. */
export interface Table {
  rowCount: number;
  /** Null for a deleted row. */
  rowAt(index: number): Row | null;
  fixed: ReadonlyMap<number, FixedColumn>;
  /** These give an empty value for a row that has none. */
  variable: ReadonlyMap<number, Column<Binary>>;
}

/** Reads only the streams that hold the named fields. */
export type OpenTable = (name: TableName, uidField: number, fields: readonly number[]) => Promise<Table>;

/** Project's own texts end at 255 characters. */
const MAX_TEXT_BYTES = 16 * 1024;
export const MAX_ROWS = 3 * MAX_TASK_ROWS;

export function hasField(table: Table, field: number): boolean {
  return table.fixed.has(field) || table.variable.has(field);
}

/** A field can be in the record in one file and in the variable data in the next. */
export function column<Value, Absent>(
  table: Table,
  field: number,
  decode: (bytes: Binary, at: number) => Value,
  absent: Absent,
): Column<Value | Absent> {
  const fixed = table.fixed.get(field);
  if (fixed) {
    const { part, offset } = fixed;
    return (row) => decode(row.parts[part], offset);
  }
  const valueOf = table.variable.get(field);
  if (!valueOf) return () => absent;
  return (row) => {
    const value = valueOf(row);
    return value === '' ? absent : decode(value, 0);
  };
}

export function flagColumn(table: Table, field: number, absent = false): Column<boolean> {
  const fixed = table.fixed.get(field);
  if (!fixed) return () => absent;
  const { part, offset, size: mask } = fixed;
  return (row) => (row.parts[part] === '' ? absent : (row.parts[part].charCodeAt(offset) & mask) !== 0);
}

export function bytesColumn(table: Table, field: number): Column<Binary> {
  const size = table.fixed.get(field)?.size ?? 0;
  return table.variable.get(field) ?? column(table, field, (bytes, at) => bytes.slice(at, at + size), '');
}

export function textOf(bytes: Binary, warnings: ReadWarnings): string {
  if (bytes.length <= MAX_TEXT_BYTES) return wideText(bytes);
  warnings.unreadableValues += 1;
  return '';
}

/** Names repeat from floor to floor, and decoding costs far more than looking up. */
export function textColumn(table: Table, field: number, warnings: ReadWarnings): Column<string> {
  const bytesOf = bytesColumn(table, field);
  const known = new Map<Binary, string>();
  return (row) => {
    const bytes = bytesOf(row);
    if (bytes === '') return '';
    let text = known.get(bytes);
    if (text === undefined) known.set(bytes, (text = textOf(bytes, warnings)));
    return text;
  };
}

/** What `read` makes of each row that is not deleted. Of two rows with one unique ID, the later counts. */
export async function readRows<Item>(
  table: Table,
  pacer: Pacer,
  read: (row: Row) => Item | null,
  limit = MAX_ROWS,
): Promise<Item[]> {
  if (table.rowCount > 2 * MAX_ROWS) throw tooLarge();
  const items: Item[] = [];
  const places = new Map<number, number>();
  let highestUid = -Infinity;
  await pacer.track(new Array<undefined>(table.rowCount), (_, index) => {
    const row = table.rowAt(index);
    const item = row && read(row);
    if (!row || item === null) return;
    let place = items.length;
    if (!row.isBlank) {
      if (row.uid > highestUid) highestUid = row.uid;
      else place = places.get(row.uid) ?? place;
      places.set(row.uid, place);
    }
    if (place >= limit) throw tooLarge();
    items[place] = item;
  });
  return items;
}
