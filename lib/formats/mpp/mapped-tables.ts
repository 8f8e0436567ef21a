import { i32, u32 } from '../../io/ole/binary';
import type { CompoundFile } from '../../io/ole/compound-file';
import type { Stream } from '../../io/ole/stream';
import { unreadable } from '../../io/read-error';
import type { ReadContext } from '../reader';
import { layoutFromMaps, type Layout } from './field-map';
import { TABLE_NAMES, type TableName } from './fields';
import { knownLayout } from './known-layouts';
import { PROPERTY, type Properties, type Unmask } from './properties';
import { PART, type FixedColumn, type OpenTable, type Row, type Table } from './table';
import { META_COUNT_AT, META_MARK, variableColumns } from './variable-data';
import type { Version } from './version';

const META_HEADER_SIZE = 16;
const RECORD_OFFSET_AT = 4;
const STATUS = { deleted: 0x02, blank: 0x04 };
const BLANK_RECORD_SIZE = 16;

/** The tables of MPP9, MPP12 and MPP14, each read by the field map that the file carries for it. */
export function mappedTables(
  file: CompoundFile,
  version: Version,
  properties: Properties,
  unmask: Unmask,
  context: ReadContext,
): OpenTable {
  return async (name, uidField, fields) => {
    const layout = layoutOf(name, version, properties, fields);
    const fixed = only(layout.fixed, fields);
    const variableKeys = only(layout.variableKeys, fields);
    const hasLater = Array.from(fixed.values()).some(({ part }) => part >= PART.laterRecord);
    const hasVariable = variableKeys.size > 0;
    const path = (stream: string, isNeeded = true): string[] | null =>
      isNeeded ? [version.dataStorage, name, stream] : null;
    const [flags, records, laterFlags, laterRecords, variableMeta, variableData] = await file.read(
      [
        path('FixedMeta'),
        path('FixedData'),
        path('Fixed2Meta', hasLater),
        path('Fixed2Data', hasLater),
        path('VarMeta', hasVariable),
        path('Var2Data', hasVariable),
      ],
      context.pacer,
    );

    const isMasked = name === 'TBkndTask' ? version.format === 9 : name !== 'TBkndOutlCode';
    const half = (meta: Stream, data: Stream, entrySizes: readonly number[], part: number): Half =>
      halfOf(meta, isMasked ? unmask(data) : data, entrySizes, recordSizeOf(fixed, part));
    const first = half(flags, records, [layout.flagsSize], PART.record);
    const later = half(laterFlags, laterRecords, layout.laterFlagsSizes, PART.laterRecord);
    // Project itself overstates the second count of some tables.
    if (first.isShort || (later.isShort && later.rowCount < first.rowCount)) context.warnings.mayBeIncomplete = true;
    if (later.rowCount === 0) fixed.forEach(({ part }, field) => part >= PART.laterRecord && fixed.delete(field));
    const loseRow = (): void => {
      context.warnings.mayBeIncomplete = true;
      if (name === 'TBkndTask') context.warnings.unreadableRows++;
    };
    return {
      rowCount: first.rowCount,
      rowAt: rowReader(first, later, fixed.get(uidField), loseRow),
      fixed,
      variable: await variableColumns(variableMeta, variableData, variableKeys, version.format, context),
    };
  };
}

function layoutOf(name: TableName, version: Version, properties: Properties, fields: readonly number[]): Layout {
  const table = TABLE_NAMES.indexOf(name);
  const shortMap = properties(PROPERTY.shortFieldMaps + table);
  if (shortMap === '') return knownLayout(name, version, fields);
  return layoutFromMaps(shortMap, properties(PROPERTY.fullFieldMaps + table), version.format);
}

function only<Value>(byField: ReadonlyMap<number, Value>, fields: readonly number[]): Map<number, Value> {
  return new Map(fields.filter((field) => byField.has(field)).map((field) => [field, byField.get(field)!]));
}

/** Only as much of a record is read as holds the wanted fields. */
function recordSizeOf(fixed: ReadonlyMap<number, FixedColumn>, part: number): number {
  return Math.max(0, ...Array.from(fixed.values(), (place) => (place.part === part ? place.offset + place.size : 0)));
}

/** A stream with one entry for each row, and the stream of records that those entries point into. */
interface Half {
  meta: Stream;
  data: Stream;
  rowCount: number;
  /** It states more rows than it has. */
  isShort: boolean;
  entrySize: number;
  recordSize: number;
}

/** A quick save leaves old entries after the last row, so the stated count decides and not the stream's size. */
function halfOf(meta: Stream, data: Stream, entrySizes: readonly number[], recordSize: number): Half {
  if (meta.size === 0 || entrySizes.length === 0)
    return { meta, data, rowCount: 0, isShort: false, entrySize: 0, recordSize };
  const header = meta.slice(0, META_HEADER_SIZE);
  if (header.length < META_HEADER_SIZE || u32(header, 0) !== META_MARK) throw unreadable('damaged');
  const stated = u32(header, META_COUNT_AT);
  const room = meta.size - META_HEADER_SIZE;
  const entrySize =
    entrySizes.find((size) => size * stated === room) ?? entrySizes.find((size) => room % size === 0) ?? entrySizes[0];
  const rowCount = Math.min(stated, Math.floor(room / entrySize));
  return { meta, data, rowCount, isShort: rowCount < stated, entrySize, recordSize };
}

function rowReader(first: Half, later: Half, uid: FixedColumn | undefined, loseRow: () => void): Table['rowAt'] {
  if (first.rowCount > 0 && (uid?.part !== PART.record || first.data.size === 0)) throw unreadable('damaged');
  const uidAt = uid?.offset ?? 0;
  const { meta, data, entrySize, recordSize } = first;
  return (index): Row | null => {
    const flags = meta.slice(META_HEADER_SIZE + index * entrySize, entrySize);
    const status = flags.charCodeAt(0);
    if (status & STATUS.deleted) return null;
    const isBlank = (status & STATUS.blank) !== 0;
    const record = data.slice(i32(flags, RECORD_OFFSET_AT), isBlank ? BLANK_RECORD_SIZE : recordSize);
    if (record === '') {
      loseRow();
      return null;
    }
    const hasLater = index < later.rowCount && !isBlank;
    const laterFlags = hasLater ? later.meta.slice(META_HEADER_SIZE + index * later.entrySize, later.entrySize) : '';
    const laterRecord = hasLater ? later.data.slice(i32(laterFlags, RECORD_OFFSET_AT), later.recordSize) : '';
    return { uid: i32(record, isBlank ? 0 : uidAt), isBlank, parts: [record, flags, laterRecord, laterFlags] };
  };
}
