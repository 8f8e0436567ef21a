import { counted, dateTime, int, narrow, padded, struct, wide, type When } from './bytes';
import { calendarData, type CalendarData, type Week } from './calendar';
import { compoundFile, type ContainerOptions, type Streams } from './compound-file';
import { fieldMap, LAYOUTS, tableStreams, type Row, type RowValues } from './tables';

/** What to put in a test file. Rows take the column names of `LAYOUTS`, and durations are tenths of a minute. */
export interface Plan extends ContainerOptions {
  format?: 9 | 12 | 14;
  formatName?: string;
  application?: string;
  hasFieldMaps?: boolean;
  title?: string;
  summaryTitle?: { codePage: number; bytes: Buffer };
  statusDate?: When;
  lastSaved?: When;
  minutesPerDay?: number;
  calendarName?: string;
  defaultWeek?: Week;
  password?: { flags: number; seed?: number; hasCheck?: boolean };
  /** In stored order. Unique ID, row ID and sort key follow that order unless given. */
  tasks?: RowValues[];
  links?: RowValues[];
  resources?: RowValues[];
  assignments?: RowValues[];
  calendars?: (CalendarData & { uid?: number; name?: string; base?: number })[];
  lookups?: RowValues[];
  /** The stored list of inserted projects. */
  subprojects?: Buffer;
  aliases?: Record<number, string>;
}

/** Tenths of a minute in a day of eight hours. */
export const DAY = 4800;

export function buildMpp(plan: Plan = {}): Buffer {
  return compoundFile(mppStreams(plan), plan);
}

export function compObj(application: string, formatName: string): Buffer {
  return Buffer.concat([Buffer.alloc(28), ...[application, formatName, 'x'].map((text) => counted(narrow(text)))]);
}

/** The value of a field that takes its text from a lookup table. */
export function lookupReference(uid: number, guid: Buffer = Buffer.alloc(16), mark = 0x0701): Buffer {
  return struct(26, [0, mark, 2], [2, uid, 4], [6, guid]);
}

export function rtf(body: string, fonts = '{\\f0\\fswiss\\fcharset0 Arial;}'): Buffer {
  return narrow(
    `{\\rtf1\\ansi\\ansicpg1252\\deff0\\deflang1033{\\fonttbl${fonts}}\r\n\\viewkind4\\uc1\\pard\\f0\\fs16 ${body}\\par\r\n}\r\n`,
  );
}

export function mppStreams(plan: Plan = {}): Streams {
  const { format = 14, password: { flags = 0, seed = 0, hasCheck = false } = {} } = plan;
  const storage = `   1${format}`;
  const mask = (bytes: Buffer): Buffer =>
    flags && seed ? Buffer.from(bytes.map((byte) => byte ^ (255 - seed))) : bytes;
  const streams: Streams = {
    '\x01CompObj': compObj(plan.application ?? 'Microsoft.Project 16.0', plan.formatName ?? `MSProject.MPP${format}`),
    [`Props${format}`]: properties([
      [0x35400000, int(flags, 1)],
      [0x35400004, hasCheck ? Buffer.alloc(32, 7) : null],
      [0x35400007, int(seed, 1)],
    ]),
    [`${storage}/TBkndTask/Props`]: mask(
      properties([[0x04400001, format === 9 ? null : aliasList(plan.aliases ?? {})]]),
    ),
  };
  if (plan.summaryTitle)
    streams['\x05SummaryInformation'] = summary(plan.summaryTitle.codePage, plan.summaryTitle.bytes);

  const settings: [number, Buffer | null][] = [
    [0x02400008, wide(plan.title ?? 'Depot')],
    [0x0240000e, wide(plan.calendarName ?? 'Standard')],
    [0x0240001d, int(plan.minutesPerDay ?? 480)],
    [0x02400007, dateTime(plan.lastSaved ?? null)],
    [0x02400045, dateTime(plan.statusDate ?? null)],
    [0x024000a2, plan.subprojects ?? null],
    [0x02401388, calendarData({ week: plan.defaultWeek }, format)],
    [0x00100001, format === 9 ? mpp9AliasList(plan.aliases ?? {}) : null],
  ];
  const rows = rowsOf(plan);
  Object.entries(LAYOUTS).forEach(([name, full], table) => {
    const layout = format === 9 ? { first: full.first } : full;
    const maps = Object.values(layout).map(fieldMap);
    if (plan.hasFieldMaps ?? true) {
      settings.push([0x03000014 + table, maps[0]], [0x00020014 + table, format === 9 ? null : Buffer.concat(maps)]);
    }
    const isMasked = name === 'TBkndTask' ? format === 9 : name !== 'TBkndOutlCode';
    for (const [stream, bytes] of Object.entries(tableStreams(layout, rows[name], format))) {
      streams[`${storage}/${name}/${stream}`] = isMasked && /^Fixed2?Data$/.test(stream) ? mask(bytes) : bytes;
    }
  });
  return { ...streams, [`${storage}/Props`]: mask(properties(settings)) };
}

function rowsOf(plan: Plan): Record<string, Row[]> {
  const { format = 14, tasks = [], links = [], resources = [], assignments = [], lookups = [] } = plan;
  const numbered = (rows: RowValues[], defaults: (uid: number) => RowValues = () => ({})): Row[] =>
    rows.map((row, index) => ({ uid: index + 1, ...defaults(index + 1), ...row }));
  const placeholders = [-65536, -65535, -65534].map((uid): Row => ({ uid, status: 'blank' }));
  const task = { level: 1, isActive: true, duration: DAY, unit: 7, calendar: -1 };
  const calendars = (plan.calendars ?? [{ name: 'Standard' }]).map(({ uid, name, base = -1, ...data }, index) => ({
    uid: uid ?? index + 1,
    name,
    base,
    data: Object.keys(data).length > 0 ? calendarData(data, format) : null,
  }));
  return {
    TBkndTask: [
      ...placeholders,
      { ...task, uid: 0, level: 0, name: 'Project row', isSummary: true },
      ...numbered(tasks, (place) => ({ ...task, rowId: place, sortKey: place })),
    ],
    TBkndRsc: [...placeholders, { uid: 0 }, ...numbered(resources)],
    TBkndCal: [...placeholders, ...calendars],
    TBkndAssn: numbered(assignments),
    TBkndCons: numbered(links, () => ({ type: 1, unit: 7 })),
    TBkndOutlCode: [
      ...placeholders,
      ...numbered(lookups).map((row) =>
        format === 9 ? { ...row, mpp9Uid: row.uid, mpp9Text: row.text, text: null } : row,
      ),
    ],
  };
}

export function properties(items: [key: number, value: Buffer | null][]): Buffer {
  const stored = items.flatMap(([key, value]) =>
    value ? [Buffer.concat([int(value.length), int(key), int(value.length), padded(value, 2)])] : [],
  );
  return Buffer.concat([struct(16, [12, stored.length, 2]), ...stored]);
}

function aliasList(aliases: Record<number, string>): Buffer {
  const list = Object.entries(aliases);
  let offset = 8 + list.length * 8;
  const entries = list.map(([field, alias]) => {
    const entry = struct(8, [0, Number(field), 2], [2, 0x0b40, 2], [4, offset, 4]);
    offset += wide(alias).length;
    return entry;
  });
  return Buffer.concat([struct(12, [8, list.length, 4]), ...entries, ...list.map(([, alias]) => wide(alias))]);
}

/** Knows the places of Text1, Text11 and Outline Code1. */
function mpp9AliasList(aliases: Record<number, string>): Buffer {
  const fields: Record<number, number> = { 118: 51, 194: 317, 227: 416 };
  return Buffer.concat(Array.from({ length: 240 }, (_, place) => wide(aliases[fields[place]] ?? '')));
}

function summary(codePage: number, title: Buffer): Buffer {
  const section = [0, 2, 1, 24, 2, 32, 2, codePage, 30].map((value) => int(value));
  return Buffer.concat([struct(48, [44, 48, 4]), ...section, counted(Buffer.concat([title, Buffer.alloc(2)]))]);
}
