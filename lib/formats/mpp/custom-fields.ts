import { i32, u16, u32, wideText, wideTextEnd, type Binary } from '../../io/ole/binary';
import type { ReadWarnings } from '../../model/schedule';
import type { FieldValueRecord, LookupValueRecord } from '../../msproject/records';
import { FIELD_NAMES, OUTLINE_CODE_FIELDS, TASK_FIELD_BASE, TEXT_FIELDS } from '../../msproject/vocabulary';
import type { ReadContext } from '../reader';
import { LOOKUP, MPP9_LOOKUP, valueFieldOf } from './fields';
import {
  bytesColumn,
  column,
  hasField,
  readRows,
  textColumn,
  textOf,
  type Column,
  type OpenTable,
  type Table,
} from './table';
import type { MppFormat } from './version';

export const CUSTOM_FIELDS: readonly number[] = [...TEXT_FIELDS, ...OUTLINE_CODE_FIELDS.map(valueFieldOf)];

export interface Lookups {
  values: Map<number, LookupValueRecord>;
  uidsByGuid: Map<Binary, number>;
}

export async function readLookups(open: OpenTable, format: MppFormat, context: ReadContext): Promise<Lookups> {
  const fields = format === 9 ? MPP9_LOOKUP : LOOKUP;
  const table = await open('TBkndOutlCode', fields.uid, Object.values(fields));
  const parentUidOf = column(table, fields.parentUid, i32, 0);
  const guidOf = bytesColumn(table, fields.guid);
  const valueOf = textColumn(table, fields.text, context.warnings);
  const rows = await readRows(table, context.pacer, (row) =>
    row.isBlank ? null : { uid: row.uid, guid: guidOf(row), parentUid: parentUidOf(row), text: valueOf(row) },
  );
  const lookups: Lookups = { values: new Map(), uidsByGuid: new Map() };
  await context.pacer.each(rows, ({ uid, guid, parentUid, text }) => {
    lookups.values.set(uid, { parentUid: parentUid > 0 ? parentUid : null, text });
    if (/[^\0]/.test(guid)) lookups.uidsByGuid.set(guid, uid);
  });
  return lookups;
}

const REFERENCE = { size: 26, marks: [0x0701, 0x0401], uid: 2, guid: 6, guidEnd: 22 };
const NO_VALUES: readonly FieldValueRecord[] = [];

/** A task's text fields and outline codes. They repeat from task to task, so each distinct value is decoded once. */
export function customFieldsColumn(
  table: Table,
  lookups: Lookups,
  format: MppFormat,
  warnings: ReadWarnings,
): Column<readonly FieldValueRecord[]> {
  const columns = Array.from(FIELD_NAMES.keys()).flatMap((field) => {
    const isOutlineCode = OUTLINE_CODE_FIELDS.includes(field);
    const storedField = isOutlineCode ? valueFieldOf(field) : field;
    if (!hasField(table, storedField)) return [];
    const decode = (bytes: Binary): string | number => {
      if (format <= 9) return isOutlineCode ? i32(bytes, 0) : textOf(bytes, warnings);
      return referenceIn(bytes, lookups) ?? (isOutlineCode ? '' : textOf(bytes, warnings));
    };
    return [{ field, bytesOf: bytesColumn(table, storedField), decode, known: new Map<Binary, FieldValueRecord>() }];
  });
  if (columns.length === 0) return () => NO_VALUES;
  return (row) => {
    const values: FieldValueRecord[] = [];
    for (let i = 0; i < columns.length; i++) {
      const { field, bytesOf, decode, known } = columns[i];
      const bytes = bytesOf(row);
      if (bytes === '') continue;
      let value = known.get(bytes);
      if (!value) known.set(bytes, (value = { field, value: decode(bytes) }));
      values.push(value);
    }
    return values;
  };
}

/** The unique ID of the lookup value, or null where the bytes are plain text. */
function referenceIn(bytes: Binary, { values, uidsByGuid }: Lookups): number | null {
  if (bytes.length !== REFERENCE.size || !REFERENCE.marks.includes(u16(bytes, 0))) return null;
  const uid = i32(bytes, REFERENCE.uid);
  const found = values.has(uid) ? uid : uidsByGuid.get(bytes.slice(REFERENCE.guid, REFERENCE.guidEnd));
  // Twelve letters that begin with the Cyrillic Ё have the mark and the size of a reference.
  const isText = uid !== -1 && wideTextEnd(bytes, 0) === REFERENCE.size - 2;
  return found ?? (isText ? null : uid);
}

const ALIASES = { count: 8, firstEntry: 12, entrySize: 8 };
const MAX_ALIAS_BYTES = 512;

export function aliasesIn(bytes: Binary): Map<number, string> {
  const aliases = new Map<number, string>();
  const end = Math.min(ALIASES.firstEntry + u32(bytes, ALIASES.count) * ALIASES.entrySize, bytes.length);
  for (let at = ALIASES.firstEntry; at + ALIASES.entrySize <= end; at += ALIASES.entrySize) {
    const field = u32(bytes, at) - TASK_FIELD_BASE;
    const textAt = u32(bytes, at + 4) + 4;
    if (FIELD_NAMES.has(field) && !aliases.get(field))
      aliases.set(field, wideText(bytes.slice(textAt, textAt + MAX_ALIAS_BYTES)));
  }
  return aliases;
}

/** MPP9 has one list of texts for every field that can be renamed. These are the places in it. */
const MPP9_ALIAS_FIELDS = new Map([
  ...TEXT_FIELDS.map((field, index) => [index < 10 ? 118 + index : 184 + index, field] as const),
  ...OUTLINE_CODE_FIELDS.map((field, index) => [227 + index, field] as const),
]);

export function mpp9AliasesIn(bytes: Binary): Map<number, string> {
  const aliases = new Map<number, string>();
  for (let place = 0, at = 0; at < bytes.length && aliases.size < MPP9_ALIAS_FIELDS.size; place++) {
    const field = MPP9_ALIAS_FIELDS.get(place);
    if (field !== undefined) aliases.set(field, wideText(bytes.slice(at, at + MAX_ALIAS_BYTES)));
    at = wideTextEnd(bytes, at) + 2;
  }
  return aliases;
}
