/** Minutes since 1970-01-01 00:00 on the schedule's own wall clock. It never passes through a time zone. */
export type WallTime = number;
/** Days since 1970-01-01. */
export type Day = number;

export interface CivilDate {
  year: number;
  /** January is 1. */
  month: number;
  dayOfMonth: number;
}

export const MINUTES_PER_DAY = 1440;
export const MS_PER_DAY = 86_400_000;
/** P6's calendar data and spreadsheets count their days from here. */
export const SERIAL_EPOCH = dayAt(1899, 12, 30);

/** Outside these years a date is a slip or a placeholder, not work. */
const FIRST_YEAR = 1900;
const LAST_YEAR = 2299;

export function dayOf(time: WallTime): Day {
  return Math.floor(time / MINUTES_PER_DAY);
}

export function startOfDay(day: Day): WallTime {
  return day * MINUTES_PER_DAY;
}

/** 0 is Monday and 6 is Sunday. */
export function weekdayOf(day: Day): number {
  return (((day + 3) % 7) + 7) % 7;
}

export function mondayOnOrBefore(day: Day): Day {
  return day - weekdayOf(day);
}

/** Months and days past their end roll over, as in `Date.UTC`. */
export function dayAt(year: number, month: number, dayOfMonth: number): Day {
  return Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;
}

/** Null for a moment that does not exist, such as 30 February or 25:00. 24:00 is the next midnight. */
export function wallTimeAt(year: number, month: number, dayOfMonth: number, hour = 0, minute = 0): WallTime | null {
  const minuteOfDay = hour * 60 + minute;
  if (!(year >= FIRST_YEAR && year <= LAST_YEAR && month >= 1 && month <= 12 && dayOfMonth >= 1)) return null;
  if (!(hour >= 0 && minute >= 0 && minute < 60 && minuteOfDay <= MINUTES_PER_DAY)) return null;
  const day = dayAt(year, month, dayOfMonth);
  if (dayOfMonth > 28 && day >= dayAt(year, month + 1, 1)) return null;
  return startOfDay(day) + minuteOfDay;
}

export function civilDateOf(day: Day): CivilDate {
  const date = new Date(day * MS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, dayOfMonth: date.getUTCDate() };
}

/** The date that the device's own clock shows at that instant. */
export function localDayOf(instant: Date): Day {
  return dayAt(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

const YEAR_FIRST =
  /^\s*(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:(?:T|\s+)(\d\d?)[:.](\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?\s*([ap]m)?\s*(?:Z|[+-]\d\d(?::?\d\d)?)?)?\s*$/i;

/** Reads `2026-03-02T08:00` and its looser spellings. Seconds are dropped, and so is a zone: the clock stands as written. */
export function parseWallTime(text: string): WallTime | null {
  const match = YEAR_FIRST.exec(text);
  if (!match) return null;
  let hour = Number(match[4] ?? 0);
  if (match[6] && hour <= 12) hour = (hour % 12) + (match[6].toLowerCase() === 'pm' ? 12 : 0);
  return wallTimeAt(Number(match[1]), Number(match[2]), Number(match[3]), hour, Number(match[5] ?? 0));
}

const IN_YEAR_9999 = /^(?:[^:]*\D)?9999(?!\d)/;

/** Some tools give work without an end a finish in the year 9999. The date may be in any order. */
export function meansNoEnd(text: string | undefined): boolean {
  return text !== undefined && text.includes('9999') && IN_YEAR_9999.test(text);
}

const isoDays = new Map<Day, string>();

/** Gives `2026-03-02`. */
export function isoDay(day: Day): string {
  let text = isoDays.get(day);
  if (text === undefined) isoDays.set(day, (text = new Date(day * MS_PER_DAY).toISOString().slice(0, 10)));
  return text;
}

/** Gives `08:00`. */
export function clockText(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = Math.floor(minuteOfDay % 60);
  return `${hour < 10 ? '0' : ''}${hour}:${minute < 10 ? '0' : ''}${minute}`;
}

/** Gives `2026-03-02T08:00`. */
export function isoWallTime(time: WallTime, separator = 'T'): string {
  const day = dayOf(time);
  return isoDay(day) + separator + clockText(time - startOfDay(day));
}
