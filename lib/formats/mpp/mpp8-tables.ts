import { MEGABYTE } from '../../io/limits';
import { i32, u16, u32, u8, type Binary } from '../../io/ole/binary';
import type { CompoundFile } from '../../io/ole/compound-file';
import type { Stream } from '../../io/ole/stream';
import type { Pacer } from '../../io/pacer';
import { TEXT_FIELDS } from '../../msproject/vocabulary';
import { ASSIGNMENT, CALENDAR, LINK, RESOURCE, TASK, type TableName } from './fields';
import { PART, type Column, type FixedColumn, type OpenTable, type Row, type Table } from './table';
import type { Version } from './version';

interface Mpp8Layout {
  /** The first size is Project 98's, and any other is that of later releases. */
  recordSizes: readonly number[];
  isLive(record: Binary): boolean;
  /** Without a unique ID at the start of the record, a row goes by its place. */
  hasUid?: true;
  offsets: Record<number, number>;
  /** A flag is placed by its offset and its mask. */
  flags?: Record<number, [number, number]>;
  /** The offsets of pointers into the heap. */
  pointers?: Record<number, number>;
  /** The pointer to a list of further pointers, and each field's key in that list. */
  extras?: { at: number; keys: Record<number, number> };
}

const SHORT_TASK_SIZE = 316;
const LONG_TASK_SIZE = 366;
const ROW_ID_AT = 4;
const TOTAL_SLACK_AT = 40;
const LONG_TASK_NOTES_AT = 362;

const isFilled = (record: Binary): boolean => i32(record, 0) >= 1 && (u8(record, 8) & 0x01) === 0;

function isDeletedTask(status: number): boolean {
  return (status & 0x03) !== 0 && (status & 0xc0) === 0 && status !== 0x0031 && status !== 0x203d;
}

const LAYOUTS: Partial<Record<TableName, Mpp8Layout>> = {
  TBkndTask: {
    recordSizes: [SHORT_TASK_SIZE, LONG_TASK_SIZE],
    isLive: (record) => isFilled(record) && !isDeletedTask(u16(record, 272)),
    hasUid: true,
    offsets: {
      [TASK.rowId]: ROW_ID_AT,
      [TASK.finish]: 20,
      [TASK.outlineLevel]: 48,
      [TASK.duration]: 68,
      [TASK.durationUnit]: 72,
      [TASK.start]: 96,
      [TASK.actualStart]: 104,
      [TASK.actualFinish]: 108,
      [TASK.baselineFinish]: 116,
      [TASK.percentComplete]: 130,
    },
    flags: { [TASK.isMilestone]: [12, 0x01], [TASK.isCritical]: [12, 0x02] },
    pointers: { [TASK.name]: 264 },
    extras: {
      at: 312,
      keys: {
        [TASK.wbsCode]: 104,
        [TASK.notes]: 247,
        ...Object.fromEntries(TEXT_FIELDS.map((field, index) => [field, index < 10 ? 106 + index : 174 + index])),
      },
    },
  },
  TBkndRsc: {
    recordSizes: [196],
    isLive: (record) => isFilled(record) && u16(record, 164) === 0,
    hasUid: true,
    offsets: {},
    pointers: { [RESOURCE.name]: 156 },
    extras: { at: 192, keys: { [RESOURCE.group]: 61 } },
  },
  TBkndCal: {
    recordSizes: [36],
    isLive: (record) => i32(record, 0) >= 0,
    hasUid: true,
    offsets: { [CALENDAR.baseUid]: 4 },
    pointers: { [CALENDAR.name]: 20 },
    extras: { at: 32, keys: { [CALENDAR.data]: 8 } },
  },
  TBkndAssn: {
    recordSizes: [204, 238],
    isLive: (record) => u8(record, 168) !== 2,
    offsets: { [ASSIGNMENT.taskUid]: 16, [ASSIGNMENT.resourceUid]: 20 },
  },
  TBkndCons: {
    recordSizes: [36],
    isLive: (record) => i32(record, 28) === 0,
    offsets: {
      [LINK.predecessorUid]: 12,
      [LINK.successorUid]: 16,
      [LINK.type]: 20,
      [LINK.lagUnit]: 22,
      [LINK.lag]: 24,
    },
  },
};

const NO_TABLE: Table = { rowCount: 0, rowAt: () => null, fixed: new Map(), variable: new Map() };

/** Project 98's tables: an array of records and a heap. Open the tasks first, since they show which size is in use. */
export function mpp8Tables(file: CompoundFile, { dataStorage }: Version, pacer: Pacer): OpenTable {
  let isLong = false;
  return async (name) => {
    const layout = LAYOUTS[name];
    if (!layout) return NO_TABLE;
    const [records, heap] = await file.read(
      [[dataStorage, name, 'FixFix   0'], layout.pointers ? [dataStorage, name, 'FixDeferFix   0'] : null],
      pacer,
    );
    if (name === 'TBkndTask') isLong = hasLongRecords(records);
    const size = layout.recordSizes[isLong ? layout.recordSizes.length - 1 : 0];
    const fixed = fixedColumns(layout);
    const variable = heapColumns(layout, heap);
    if (size === SHORT_TASK_SIZE) fixed.set(TASK.totalSlack, { part: PART.record, offset: TOTAL_SLACK_AT, size: 4 });
    if (size === LONG_TASK_SIZE) variable.set(TASK.notes, withLongRecordNotes(variable.get(TASK.notes)!, heap));
    const rowAt = (index: number): Row | null => {
      const record = records.slice(index * size, size);
      if (!layout.isLive(record)) return null;
      return { uid: layout.hasUid ? i32(record, 0) : index, isBlank: false, parts: [record] };
    };
    return { rowCount: Math.floor(records.size / size), rowAt, fixed, variable };
  };
}

/** 158 long records fill as much as 183 short ones. Then the size that finds more row numbers is the right one. */
function hasLongRecords(records: Stream): boolean {
  if (records.size % SHORT_TASK_SIZE !== 0) return true;
  if (records.size % LONG_TASK_SIZE !== 0) return false;
  const rowIdsFound = (size: number): number => {
    const rowIds = Array.from({ length: 158 }, (_, index) => i32(records.slice(index * size + ROW_ID_AT, 4), 0));
    return new Set(rowIds.filter((rowId) => rowId > 0 && rowId <= records.size / size)).size;
  };
  return rowIdsFound(LONG_TASK_SIZE) > rowIdsFound(SHORT_TASK_SIZE);
}

function entriesOf<Value>(byField: Record<number, Value> = {}): [number, Value][] {
  return Object.entries(byField).map(([field, value]) => [Number(field), value]);
}

function fixedColumns({ offsets, flags }: Mpp8Layout): Map<number, FixedColumn> {
  const fixed = new Map<number, FixedColumn>();
  entriesOf(offsets).forEach(([field, offset]) => fixed.set(field, { part: PART.record, offset, size: 4 }));
  entriesOf(flags).forEach(([field, [offset, mask]]) => fixed.set(field, { part: PART.record, offset, size: mask }));
  return fixed;
}

function heapColumns({ pointers, extras }: Mpp8Layout, heap: Stream): Map<number, Column<Binary>> {
  const columns = new Map<number, Column<Binary>>();
  entriesOf(pointers).forEach(([field, at]) => columns.set(field, (row) => valueAt(heap, row.parts[0], at)));
  if (!extras) return columns;
  let listedRow: Row | null = null;
  let items = new Map<number, Binary>();
  entriesOf(extras.keys).forEach(([field, key]) =>
    columns.set(field, (row) => {
      if (row !== listedRow) items = itemsIn(valueAt(heap, row.parts[0], extras.at));
      listedRow = row;
      const pointer = items.get(key);
      return pointer === undefined ? '' : valueAt(heap, pointer, 0);
    }),
  );
  return columns;
}

function withLongRecordNotes(notesInExtras: Column<Binary>, heap: Stream): Column<Binary> {
  return (row) => {
    const usual = notesInExtras(row);
    if (usual !== '') return usual;
    const notes = valueAt(heap, valueAt(heap, row.parts[0], LONG_TASK_NOTES_AT), 8);
    return notes.includes('{') ? notes : '';
  };
}

function itemsIn(list: Binary): Map<number, Binary> {
  const items = new Map<number, Binary>();
  for (let at = 0; at + 8 <= list.length; at += 8 + u32(list, at)) {
    items.set(u32(list, at + 4), list.slice(at + 8, at + 8 + u32(list, at)));
  }
  return items;
}

const BLOCK_SIZE = 36;
const MAX_VALUE_BYTES = MEGABYTE;

/** Follows the pointer at that place. A value is a chain of blocks, each of which starts with the offset of the next. */
function valueAt(heap: Stream, bytes: Binary, at: number): Binary {
  const offset = -1 - i32(bytes, at);
  if (offset <= 0) return '';
  let block = heap.slice(offset, BLOCK_SIZE);
  const size = i32(block, 4);
  if (size <= 0 || size > Math.min(heap.size, MAX_VALUE_BYTES)) return '';
  let value = block.slice(8);
  while (value.length < size) {
    block = heap.slice(i32(block, 0), BLOCK_SIZE);
    if (block.length <= 4) return '';
    value += block.slice(4);
  }
  return value.slice(0, size);
}
