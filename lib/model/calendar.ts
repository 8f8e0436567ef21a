import { oncePer } from './once-per';
import { dayOf, startOfDay, weekdayOf, type Day, type WallTime } from './wall-time';

/** Both ends are minutes of the day, with `from < to <= 1440`. */
export interface Shift {
  from: number;
  to: number;
}

/** A day off has no shifts. */
export type Shifts = readonly Shift[];

/** Base calendars, recurrences and work weeks are already folded into `week` and `exceptions`. */
export interface WorkCalendar {
  id: string;
  name: string;
  /** One day of duration, float or lag is this long. */
  hoursPerDay: number;
  /** It has seven entries, from Monday. */
  week: readonly Shifts[];
  exceptions: ReadonlyMap<Day, Shifts>;
}

const OFFICE_DAY: Shifts = [{ from: 8 * 60, to: 16 * 60 }];

export const STANDARD_CALENDAR: WorkCalendar = {
  id: 'standard',
  name: 'Standard',
  hoursPerDay: 8,
  week: [OFFICE_DAY, OFFICE_DAY, OFFICE_DAY, OFFICE_DAY, OFFICE_DAY, [], []],
  exceptions: new Map(),
};

export function shiftsOn(calendar: WorkCalendar, day: Day): Shifts {
  return calendar.exceptions.get(day) ?? calendar.week[weekdayOf(day)];
}

export function isWorkingDay(calendar: WorkCalendar, day: Day): boolean {
  return shiftsOn(calendar, day).length > 0;
}

/** These hours run from the earliest start to the latest end of the calendar's plain week. */
export const usualHoursOf = oncePer(({ week }: WorkCalendar): Shift => {
  const shifts = week.some((day) => day.length > 0) ? week.flat() : OFFICE_DAY;
  return { from: Math.min(...shifts.map(({ from }) => from)), to: Math.max(...shifts.map(({ to }) => to)) };
});

/** Counts the working minutes of a day, or only those before `until`. */
export function minutesIn(shifts: Shifts, until = Infinity): number {
  let minutes = 0;
  for (let i = 0; i < shifts.length; i++) minutes += Math.max(0, Math.min(shifts[i].to, until) - shifts[i].from);
  return minutes;
}

/** The result is negative when `to` comes first. The cost does not grow with the distance between them. */
export function workingMinutesBetween(calendar: WorkCalendar, from: WallTime, to: WallTime): number {
  const totals = totalsOf(calendar);
  return workedBefore(calendar, totals, to) - workedBefore(calendar, totals, from);
}

/** The earliest time after `from` by which that many minutes are worked, and `limit` at the latest. */
export function timeAfterWorking(calendar: WorkCalendar, from: WallTime, limit: WallTime, minutes: number): WallTime {
  let low = from;
  let high = limit;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (workingMinutesBetween(calendar, from, middle) < minutes) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface RunningTotals {
  /** Minutes from Monday up to each weekday; the eighth entry is the whole week. */
  beforeWeekday: number[];
  exceptionDays: Int32Array;
  /** What the exceptions before each index add to, or take from, the plain weeks. */
  adjustmentBefore: number[];
}

const totalsOf = oncePer((calendar: WorkCalendar): RunningTotals => {
  const usual = calendar.week.map((shifts) => minutesIn(shifts));
  const beforeWeekday = [0];
  usual.forEach((minutes, weekday) => beforeWeekday.push(beforeWeekday[weekday] + minutes));
  const exceptionDays = new Int32Array(Array.from(calendar.exceptions.keys())).sort();
  const adjustmentBefore = [0];
  exceptionDays.forEach((day, i) =>
    adjustmentBefore.push(adjustmentBefore[i] + minutesIn(shiftsOn(calendar, day)) - usual[weekdayOf(day)]),
  );
  return { beforeWeekday, exceptionDays, adjustmentBefore };
});

function workedBefore(calendar: WorkCalendar, totals: RunningTotals, time: WallTime): number {
  const { beforeWeekday, exceptionDays, adjustmentBefore } = totals;
  const day = dayOf(time);
  const weekday = weekdayOf(day);
  let low = 0;
  let high = exceptionDays.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (exceptionDays[middle] < day) low = middle + 1;
    else high = middle;
  }
  const wholeWeeks = (day - weekday + 3) / 7;
  const minuteOfDay = time - startOfDay(day);
  const thatDay = minuteOfDay === 0 ? 0 : minutesIn(shiftsOn(calendar, day), minuteOfDay);
  return wholeWeeks * beforeWeekday[7] + beforeWeekday[weekday] + adjustmentBefore[low] + thatDay;
}
