import { i32, u16, u32, u8, type Binary } from '../../io/ole/binary';
import type { Shift, Shifts } from '../../model/calendar';
import type { CalendarRecord, DayRange, RecurrenceRecord, WeekRecord } from '../../msproject/records';
import { workingShifts } from '../../msproject/shifts';
import { dayTypeOf, RECURRENCE, TENTHS_PER_MINUTE } from '../../msproject/vocabulary';
import type { ReadContext } from '../reader';
import { CALENDAR } from './fields';
import { bytesColumn, column, readRows, textColumn, type OpenTable } from './table';
import { dateAt } from './values';
import type { MppFormat } from './version';

/** The offsets of a day's working periods, within an entry of that size. */
interface HoursLayout {
  size: number;
  count: number;
  starts: number;
  lengths: number;
  most: number;
}

interface CalendarLayout {
  weekAt: number;
  day: HoursLayout;
  exceptionCountAt: number;
  exceptionsAt: number;
  exception: HoursLayout;
  /** Since Project 2007 an exception has a pattern and a name, and work weeks follow. */
  hasPatterns: boolean;
}

const DAY: HoursLayout = { size: 60, count: 2, starts: 8, lengths: 20, most: 5 };
const CURRENT: CalendarLayout = {
  weekAt: 0,
  day: DAY,
  exceptionCountAt: 420,
  exceptionsAt: 424,
  exception: { size: 92, count: 14, starts: 20, lengths: 32, most: 5 },
  hasPatterns: true,
};
const LAYOUTS: Record<MppFormat, CalendarLayout> = {
  14: CURRENT,
  12: CURRENT,
  9: {
    weekAt: 4,
    day: DAY,
    exceptionCountAt: 0,
    exceptionsAt: 424,
    exception: { size: 64, count: 6, starts: 12, lengths: 24, most: 5 },
    hasPatterns: false,
  },
  8: {
    weekAt: 4,
    day: { size: 40, count: 2, starts: 8, lengths: 16, most: 3 },
    exceptionCountAt: 0,
    exceptionsAt: 284,
    exception: { size: 44, count: 6, starts: 12, lengths: 20, most: 3 },
    hasPatterns: false,
  },
};
const INHERITED = 1;
const PATTERN = { occurrences: 4, type: 72, details: 76 };
const WORK_WEEK = { size: 436, range: 420 };
const DAY_OFF: Shifts = [];

export async function readCalendars(
  open: OpenTable,
  format: MppFormat,
  context: ReadContext,
): Promise<CalendarRecord[]> {
  const table = await open('TBkndCal', CALENDAR.uid, Object.values(CALENDAR));
  const nameOf = textColumn(table, CALENDAR.name, context.warnings);
  const baseUidOf = column(table, CALENDAR.baseUid, i32, 0);
  const dataOf = bytesColumn(table, CALENDAR.data);
  const withData: { calendar: CalendarRecord; data: Binary }[] = [];
  const calendars = await readRows(table, context.pacer, (row) => {
    if (row.isBlank) return null;
    const baseUid = baseUidOf(row) > 0 ? baseUidOf(row) : null;
    const calendar: CalendarRecord = {
      uid: row.uid,
      name: nameOf(row),
      baseUid,
      week: [],
      exceptions: [],
      workWeeks: [],
    };
    const data = dataOf(row);
    if (data !== '') withData.push({ calendar, data });
    return calendar;
  });
  for (const { calendar, data } of withData) await fill(calendar, data, format, context);
  return calendars;
}

/** The file's weeks run from Sunday. A day that the bytes don't reach is inherited. */
export function weekIn(bytes: Binary, format: MppFormat, from = 0): WeekRecord {
  const { weekAt, day } = LAYOUTS[format];
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => {
    const at = from + weekAt + (dayTypeOf(weekday) - 1) * day.size;
    return at + day.size > bytes.length || u16(bytes, at) === INHERITED ? null : shiftsAt(bytes, at, day);
  });
}

async function fill(
  calendar: CalendarRecord,
  data: Binary,
  format: MppFormat,
  { pacer, warnings }: ReadContext,
): Promise<void> {
  const { exceptionCountAt, exceptionsAt, exception, hasPatterns } = LAYOUTS[format];
  // The length of an entry's name closes the entry, and the name follows it.
  const after = (end: number): number => (hasPatterns ? end + Math.ceil(u32(data, end - 4) / 4) * 4 : end);
  const rangeAt = (at: number): DayRange | null => {
    const from = dateAt(data, at);
    const to = dateAt(data, at + 2);
    if (from !== null && to !== null && from <= to) return { from, to };
    warnings.unreadableValues += 1;
    return null;
  };

  calendar.week = weekIn(data, format);
  let at = exceptionsAt;
  let left = u16(data, exceptionCountAt);
  for (; left > 0 && at + exception.size <= data.length; left--, at = after(at + exception.size)) {
    const range = rangeAt(at);
    const recurrence = hasPatterns ? recurrenceAt(data, at) : null;
    if (range) calendar.exceptions.push({ ...range, shifts: shiftsAt(data, at, exception), recurrence });
    if (left % 256 === 0) await pacer.step();
  }
  if (left > 0) warnings.unreadableValues += 1;
  for (at += 4; hasPatterns && at + WORK_WEEK.size <= data.length; at = after(at + WORK_WEEK.size)) {
    const range = rangeAt(at + WORK_WEEK.range);
    if (range) calendar.workWeeks.push({ ...range, week: weekIn(data, format, at) });
    await pacer.step();
  }
  await pacer.step();
}

function shiftsAt(bytes: Binary, at: number, layout: HoursLayout): Shifts {
  const count = Math.min(u16(bytes, at + layout.count), layout.most);
  if (count === 0) return DAY_OFF;
  const periods: Shift[] = [];
  for (let i = 0; i < count; i++) {
    const from = Math.floor(u16(bytes, at + layout.starts + 2 * i) / TENTHS_PER_MINUTE);
    const length = Math.round(u32(bytes, at + layout.lengths + 4 * i) / TENTHS_PER_MINUTE);
    if (length > 0) periods.push({ from, to: from + length });
  }
  return workingShifts(periods);
}

function recurrenceAt(bytes: Binary, at: number): RecurrenceRecord | null {
  const type = u16(bytes, at + PATTERN.type);
  const details = detailsAt(type, bytes, at + PATTERN.details);
  if (!details) return null;
  const unstated = { period: 0, daysOfWeek: 0, month: 0, monthDay: 0, monthPosition: 0, monthItem: 0 };
  return { type, occurrences: u16(bytes, at + PATTERN.occurrences), ...unstated, ...details };
}

function detailsAt(type: number, bytes: Binary, at: number): Partial<RecurrenceRecord> | null {
  const first = u8(bytes, at);
  const second = u8(bytes, at + 1);
  switch (type) {
    case RECURRENCE.daily:
      return { period: u16(bytes, at) };
    case RECURRENCE.weekly:
      return { daysOfWeek: first, period: u16(bytes, at + 2) };
    case RECURRENCE.monthlyByDate:
      return { monthDay: first, period: u8(bytes, at + 2) };
    case RECURRENCE.monthlyByPosition:
      return { monthPosition: first, monthItem: second, period: u16(bytes, at + 2) };
    case RECURRENCE.yearlyByDate:
      return { month: first, monthDay: second };
    case RECURRENCE.yearlyByPosition:
      return { month: first, monthPosition: second, monthItem: u8(bytes, at + 2) };
    default:
      return null;
  }
}
