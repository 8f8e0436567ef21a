import type { Pacer } from '../../io/pacer';
import { unreadable } from '../../io/read-error';
import { civilDateOf, dayOf, MINUTES_PER_DAY, wallTimeAt, weekdayOf, type WallTime } from '../../model/wall-time';
import { parseDateText, type ClockStyle, type DateText } from './date-text';
import { interpret, type Spelling } from './spellings';

/** Record 12 gives the order as its place here. */
export const DATE_ORDERS = ['MDY', 'DMY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateStyle {
  declaredOrder: DateOrder | undefined;
  clock: ClockStyle;
  /** The start of each name, from Monday. */
  weekdays: readonly string[];
  /** The project's start and finish as written. Dates without a year take it from these. */
  projectDates: readonly string[];
}

/** Project knows no earlier year, so two digits stand for 1984 to 2083. */
const FIRST_YEAR = 1984;
/** One date that does not fit the declared order is a slip. More show that the file was saved again in another. */
const SLIPS_ALLOWED = 1;
/** Over a longer project, even a weekday leaves more than one year open. */
const LONGEST_SPAN_FOR_YEARS = 12 * 366 * MINUTES_PER_DAY;

interface Reading {
  times: (WallTime | null)[];
  /** Dates that do not exist in this order, or fall on another weekday than they name. */
  misfits: number;
  /** Dates without a year that the project's dates leave open. */
  unknownYears: number;
}

interface DatesRead {
  unreadableFields: number;
  /** These stand at midnight, but mean the whole day. */
  withoutTime: ReadonlySet<Spelling<WallTime>>;
}

/** Reads all dates in one order, and refuses the file where it would have to guess. */
export async function interpretDates(
  spellings: readonly Spelling<WallTime>[],
  style: DateStyle,
  pacer: Pacer,
): Promise<DatesRead> {
  const dates: (DateText | null)[] = [];
  await pacer.each(spellings, ({ text }) => dates.push(parseDateText(text, style.clock)));
  const declared = style.declaredOrder && (await readIn(style.declaredOrder, dates, style, pacer));
  let chosen = declared;
  if (!declared || declared.misfits > SLIPS_ALLOWED) {
    const readings: Reading[] = [];
    for (const order of DATE_ORDERS) readings.push(await readIn(order, dates, style, pacer));
    const fewest = Math.min(...readings.map(({ misfits }) => misfits));
    if (!declared || declared.misfits > fewest + SLIPS_ALLOWED) {
      const best = readings.filter(({ misfits }) => misfits === fewest);
      const agree = best.every(({ times }) => times.every((time, index) => time === best[0].times[index]));
      chosen = agree ? best[0] : undefined;
    }
    if (isMixed(readings[DATE_ORDERS.indexOf('MDY')], readings[DATE_ORDERS.indexOf('DMY')])) chosen = undefined;
  }
  const slips = dates.length > 1 ? SLIPS_ALLOWED : 0;
  if (!chosen || chosen.unknownYears > slips) throw unreadable('ambiguousDates');
  const { times } = chosen;
  return {
    unreadableFields: await interpret(spellings, (_, index) => times[index], pacer),
    withoutTime: new Set(spellings.filter((_, index) => dates[index]?.hasTime === false)),
  };
}

/** Where some dates exist only month first and others only day first, 02/03 could be either. */
function isMixed(monthFirst: Reading, dayFirst: Reading): boolean {
  const onlyIn = (one: Reading, other: Reading): number =>
    one.times.filter((time, index) => time !== null && other.times[index] === null).length;
  return Math.min(onlyIn(monthFirst, dayFirst), onlyIn(dayFirst, monthFirst)) > SLIPS_ALLOWED;
}

async function readIn(
  order: DateOrder,
  dates: readonly (DateText | null)[],
  { clock, weekdays, projectDates }: DateStyle,
  pacer: Pacer,
): Promise<Reading> {
  const span = projectDates.flatMap((text) => {
    const date = parseDateText(text, clock);
    const parts = date && partsOf(date, order);
    return (parts?.year && wallTimeAt(parts.year, parts.month, parts.day)) ?? [];
  });
  const reading: Reading = { times: [], misfits: 0, unknownYears: 0 };
  await pacer.each(dates, (date) => {
    const parts = date && partsOf(date, order);
    let time: WallTime | null = null;
    if (date && parts) {
      const named = weekdays.findIndex((start) => date.weekday.startsWith(start));
      const fitsWeekday = (midnight: WallTime): boolean => named < 0 || weekdayOf(dayOf(midnight)) === named;
      if (parts.year !== null) time = wallTimeAt(parts.year, parts.month, parts.day);
      else if (wallTimeAt(FIRST_YEAR, parts.month, parts.day) !== null) {
        time = nearSpan(parts, span, fitsWeekday);
        if (time === null) reading.unknownYears++;
      }
      if (time === null || !fitsWeekday(time)) reading.misfits++;
    } else if (date) reading.misfits++;
    reading.times.push(date && time !== null ? time + date.minuteOfDay : null);
  });
  return reading;
}

interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

function partsOf({ numbers, month }: DateText, order: DateOrder): DateParts | null {
  const [first, second, third] = numbers;
  if (month !== null) {
    if (second === undefined) return isYear(first) ? null : { year: null, month, day: Number(first) };
    const isYearFirst = isYear(first) || (order === 'YMD' && !isYear(second));
    return { year: yearOf(isYearFirst ? first : second), month, day: Number(isYearFirst ? second : first) };
  }
  if (second === undefined) return null;
  if (third === undefined && (isYear(first) || isYear(second))) return null;
  if (third !== undefined && (isYear(first) || order === 'YMD')) {
    return { year: yearOf(first), month: Number(second), day: isYear(third) ? NaN : Number(third) };
  }
  return {
    year: third === undefined ? null : yearOf(third),
    month: Number(order === 'DMY' ? second : first),
    day: Number(order === 'DMY' ? first : second),
  };
}

function isYear(number: string): boolean {
  return number.length > 2;
}

function yearOf(number: string): number {
  const digits = number.replace(/^\D/, '');
  if (digits.length > 2) return Number(digits);
  return digits.length === 2 ? FIRST_YEAR + ((Number(digits) + 100 - (FIRST_YEAR % 100)) % 100) : NaN;
}

/** The one year that puts the day within the project's dates, or else nearest to them. Null if there is not just one. */
function nearSpan(
  { month, day }: DateParts,
  span: readonly WallTime[],
  fitsWeekday: (midnight: WallTime) => boolean,
): WallTime | null {
  const from = Math.min(...span);
  const to = Math.max(...span);
  if (span.length < 2 || to - from > LONGEST_SPAN_FOR_YEARS) return null;
  const candidates: WallTime[] = [];
  for (let year = civilDateOf(dayOf(from)).year - 1; year <= civilDateOf(dayOf(to)).year + 1; year++) {
    const time = wallTimeAt(year, month, day);
    if (time !== null && fitsWeekday(time)) candidates.push(time);
  }
  const distances = candidates.map((time) => Math.max(from - time, time - to, 0));
  const nearest = candidates.filter((_, index) => distances[index] === Math.min(...distances));
  return nearest.length === 1 ? nearest[0] : null;
}
