import { counted, dateTime, int, struct, wide, type Put, type When } from './bytes';

/** By column name, or by field number for a value in the variable data. */
export type RowValues = Record<string, number | string | boolean | Buffer | null | undefined>;

export interface Row extends RowValues {
  uid: number;
  /** A stale row lies past the table's row count, as after a quick save. */
  status?: 'deleted' | 'blank' | 'stale';
}

type Kind = 'i32' | 'u16' | 'date' | 'f64' | 'guid' | 'flag' | 'variable';
/** The place is an offset in the record or, for a flag, the entry's position in the map. */
type Column = [field: number, kind: Kind, place?: number];

interface Half {
  entryCount: number;
  recordSize: number;
  columns: Record<string, Column>;
}

export interface TableLayout {
  first: Half;
  later?: Half;
}

const SIZES = { i32: 4, u16: 2, date: 4, f64: 8, guid: 16, flag: 0, variable: 0 };
const TEXT_FIELDS = [51, 54, 57, 60, 63, 66, 67, 68, 69, 70, ...Array.from({ length: 20 }, (_, i) => 317 + i)];
const OUTLINE_CODE_VALUES = Array.from({ length: 10 }, (_, i) => 417 + 2 * i);

/** As Project 2013 and later lay them out. Older formats are written with the same maps, less the later half. */
export const LAYOUTS: Record<string, TableLayout> = {
  TBkndTask: {
    first: {
      entryCount: 305,
      recordSize: 202,
      columns: {
        isCritical: [19, 'flag', 14],
        isMilestone: [24, 'flag', 17],
        isSummary: [92, 'flag', 35],
        isExternal: [232, 'flag', 62],
        rowId: [23, 'i32', 0],
        uid: [86, 'i32', 4],
        duration: [29, 'i32', 84],
        percent: [32, 'u16', 92],
        start: [35, 'date', 96],
        finish: [36, 'date', 100],
        actualStart: [41, 'date', 120],
        actualFinish: [42, 'date', 124],
        unit: [181, 'u16', 164],
        level: [249, 'u16', 172],
        calendar: [401, 'i32', 178],
        startSlack: [438, 'i32', 186],
        finishSlack: [439, 'i32', 190],
        stop: [100, 'date', 128],
        resume: [99, 'date', 132],
        subproject: [458, 'i32', 194],
        name: [14, 'variable'],
        notes: [15, 'variable'],
        wbs: [16, 'variable'],
        baselineFinish: [44, 'variable'],
        ...Object.fromEntries([...TEXT_FIELDS, ...OUTLINE_CODE_VALUES].map((field) => [field, [field, 'variable']])),
      },
    },
    later: {
      entryCount: 700,
      recordSize: 64,
      columns: {
        isActive: [1279, 'flag', 6],
        isManual: [1280, 'flag', 7],
        sortKey: [1145, 'f64', 16],
        manualStart: [1283, 'date', 50],
        manualFinish: [1284, 'date', 54],
        manualDuration: [1288, 'i32', 58],
        manualUnit: [1289, 'u16', 62],
      },
    },
  },
  TBkndRsc: {
    first: {
      entryCount: 228,
      recordSize: 172,
      columns: { uid: [27, 'i32', 4], name: [1, 'variable'], group: [3, 'variable'] },
    },
  },
  TBkndCal: {
    first: {
      entryCount: 10,
      recordSize: 12,
      columns: { base: [6, 'i32', 0], uid: [9, 'i32', 8], name: [1, 'variable'], data: [8, 'variable'] },
    },
  },
  TBkndAssn: {
    first: {
      entryCount: 204,
      recordSize: 110,
      columns: {
        uid: [0, 'i32', 0],
        task: [1, 'i32', 4],
        resource: [2, 'i32', 8],
        start: [20, 'date', 12],
        finish: [21, 'date', 16],
        resume: [24, 'date', 20],
        remaining: [49, 'variable'],
        done: [50, 'variable'],
      },
    },
  },
  TBkndCons: {
    first: {
      entryCount: 10,
      recordSize: 20,
      columns: {
        uid: [0, 'i32', 0],
        from: [2, 'i32', 4],
        to: [5, 'i32', 8],
        type: [7, 'u16', 12],
        lag: [9, 'i32', 14],
        unit: [10, 'u16', 18],
      },
    },
  },
  TBkndOutlCode: {
    first: {
      entryCount: 10,
      recordSize: 14,
      columns: {
        mpp9Uid: [0, 'i32', 0],
        uid: [1, 'i32', 4],
        parent: [13, 'i32', 10],
        mpp9Text: [7, 'variable'],
        text: [22, 'variable'],
      },
    },
    later: { entryCount: 10, recordSize: 16, columns: { guid: [19, 'guid', 0] } },
  },
};

const MARK = 0xfadfadba;
const FILLER_FIELD = 5000;

/** MPP9 files a value under a key of one byte. Any will do, as the map states it. */
const mpp9Key = ({ columns }: Half, name: string): number => Object.keys(columns).indexOf(name) + 1;

export function fieldMap(half: Half): Buffer {
  const entry = (field: number, offset: number, type: number, size: number, key = 0): Buffer =>
    struct(28, [4, offset, 2], [6, key, 1], [12, field, 2], [20, type, 2], [22, size, 2]);
  const entries: (Buffer | undefined)[] = new Array(half.entryCount).fill(undefined);
  const columns = Object.entries(half.columns);
  for (const [, [field, kind, place]] of columns) if (kind === 'flag') entries[place!] = entry(field, 0xffff, 0x64, 0);
  for (const [name, [field, kind, place = 0xffff]] of columns) {
    if (kind !== 'flag') entries[entries.indexOf(undefined)] = entry(field, place, 3, SIZES[kind], mpp9Key(half, name));
  }
  return Buffer.concat(entries.map((bytes, index) => bytes ?? entry(FILLER_FIELD + index, 0xffff, 3, 0)));
}

export function tableStreams({ first, later }: TableLayout, rows: Row[], format: number): Record<string, Buffer> {
  const [FixedMeta, FixedData] = halfStreams(first, rows);
  const streams = { FixedMeta, FixedData, ...variableStreams(first, rows, format) };
  if (!later) return streams;
  const [Fixed2Meta, Fixed2Data] = halfStreams(later, rows);
  return { ...streams, Fixed2Meta, Fixed2Data };
}

function encoded(kind: Kind, value: RowValues[string]): Buffer {
  if (Buffer.isBuffer(value)) return value;
  if (kind === 'date') return dateTime((value ?? null) as When);
  if (kind === 'f64') return Buffer.from(Float64Array.of(Number(value ?? 0)).buffer);
  return kind === 'guid' ? Buffer.alloc(16) : int(Math.round(Number(value ?? 0)), SIZES[kind]);
}

function halfStreams({ entryCount, recordSize, columns }: Half, rows: Row[]): [Buffer, Buffer] {
  const entries = [struct(16, [0, MARK, 4], [8, rows.filter((row) => row.status !== 'stale').length, 4])];
  const records: Buffer[] = [];
  const list = Object.entries(columns);
  let offset = 0;
  for (const row of rows) {
    const status = row.status === 'deleted' ? 2 : row.status === 'blank' ? 4 : 0;
    const entry = struct(9 + (entryCount >> 3), [0, status, 1], [4, offset, 4]);
    const puts: Put[] = [];
    for (const [name, [, kind, place = 0]] of list) {
      if (kind === 'flag') entry[8 + (place >> 3)] |= row[name] ? 1 << (place & 7) : 0;
      else if (kind !== 'variable') puts.push([place, encoded(kind, row[name])]);
    }
    const record =
      row.status === 'blank'
        ? Buffer.concat([int(row.uid), encoded('i32', row.rowId), encoded('f64', row.sortKey)])
        : struct(recordSize, ...puts);
    entries.push(entry);
    records.push(record);
    offset += record.length;
  }
  return [Buffer.concat(entries), Buffer.concat(records)];
}

function variableStreams(half: Half, rows: Row[], format: number): Record<string, Buffer> {
  const entries: Buffer[] = [];
  const values: Buffer[] = [];
  let offset = 0;
  for (const row of rows) {
    for (const [name, value] of Object.entries(row)) {
      const [field, kind] = half.columns[name] ?? [Number(name), 'variable'];
      if (kind !== 'variable' || Number.isNaN(field) || value === null || value === undefined) continue;
      entries.push(
        format === 9
          ? struct(8, [0, row.uid, 3], [3, mpp9Key(half, name), 1], [4, offset, 4])
          : struct(12, [0, row.uid, 4], [4, offset, 4], [8, field, 2]),
      );
      const bytes =
        name === 'baselineFinish' ? encoded('date', value) : Buffer.isBuffer(value) ? value : wide(String(value));
      values.push(counted(bytes));
      offset += 4 + bytes.length;
    }
  }
  const header = struct(24, [0, MARK, 4], [8, entries.length, 4]);
  return { VarMeta: Buffer.concat([header, ...entries]), Var2Data: Buffer.concat(values) };
}
