import { civilDateOf, dayAt, weekdayOf, type Day } from '../model/wall-time';
import type { DayRange, ExceptionRecord, RecurrenceRecord } from './records';
import { dayTypeOf, RECURRENCE, weekdayOfDayType } from './vocabulary';

const PLAIN_RANGE_RANK = 5;
const RANKS = new Map<number, number>([
  [RECURRENCE.weekly, 1],
  [RECURRENCE.monthlyByDate, 2],
  [RECURRENCE.monthlyByPosition, 2],
  [RECURRENCE.yearlyByDate, 3],
  [RECURRENCE.yearlyByPosition, 3],
  [RECURRENCE.daily, 4],
]);
const LAST_POSITION = 4;
const MONTH_ITEM = { weekday: 1, weekendDay: 2, sunday: 3 };
const SATURDAY = 5;

/** Where exceptions overlap, the higher rank decides the day. */
export function rankOf({ recurrence }: ExceptionRecord): number {
  if (!recurrence || recurrence.occurrences === 1) return PLAIN_RANGE_RANK;
  if (recurrence.type === RECURRENCE.daily && recurrence.period <= 1) return PLAIN_RANGE_RANK;
  return RANKS.get(recurrence.type) ?? PLAIN_RANGE_RANK;
}

/** The days on which an exception falls, within a part of its range. */
export function daysOf({ from, recurrence }: ExceptionRecord, part: DayRange): Day[] {
  if (!recurrence) return everyNthDay(from, 1, part);
  const period = recurrence.period >= 1 ? Math.floor(recurrence.period) : 1;
  const { year, month, dayOfMonth } = civilDateOf(from);
  const firstMonth = year * 12 + month - 1;
  switch (recurrence.type) {
    case RECURRENCE.daily:
      return everyNthDay(from, period, part);
    case RECURRENCE.weekly:
      return weeklyDays(from, period, recurrence.daysOfWeek, part);
    case RECURRENCE.monthlyByDate:
      return monthlyDays(firstMonth + (recurrence.monthDay < dayOfMonth ? 1 : 0), period, byDate, recurrence, part);
    case RECURRENCE.monthlyByPosition:
      return monthlyDays(firstMonth, period, byPosition, recurrence, part);
    case RECURRENCE.yearlyByDate:
      return monthlyDays(year * 12 + recurrence.month, 12, byDate, recurrence, part);
    case RECURRENCE.yearlyByPosition:
      return monthlyDays(year * 12 + recurrence.month, 12, byPosition, recurrence, part);
    default:
      return everyNthDay(from, 1, part);
  }
}

function firstStepAtOrAfter(origin: number, step: number, target: number): number {
  return origin + Math.max(0, Math.ceil((target - origin) / step)) * step;
}

export function everyNthDay(origin: Day, step: number, part: DayRange): Day[] {
  const days: Day[] = [];
  for (let day = firstStepAtOrAfter(origin, step, part.from); day <= part.to; day += step) days.push(day);
  return days;
}

/** Weeks run from Sunday, and count from the week of the first day. */
function weeklyDays(from: Day, period: number, daysOfWeek: number, part: DayRange): Day[] {
  const sunday = from - (dayTypeOf(weekdayOf(from)) - 1);
  return [0, 1, 2, 3, 4, 5, 6].flatMap((offset) =>
    daysOfWeek & (1 << offset) ? everyNthDay(sunday + offset, period * 7, part) : [],
  );
}

type DayPicker = (month: DayRange, recurrence: RecurrenceRecord) => Day;

/** Months are counted from January of the year 0. */
function monthlyDays(origin: number, step: number, pick: DayPicker, rule: RecurrenceRecord, part: DayRange): Day[] {
  const startOf = (month: number): Day => dayAt(Math.floor(month / 12), (month % 12) + 1, 1);
  const first = civilDateOf(part.from);
  const days: Day[] = [];
  let month = firstStepAtOrAfter(origin, step, first.year * 12 + first.month - 1);
  for (; startOf(month) <= part.to; month += step) {
    const day = pick({ from: startOf(month), to: startOf(month + 1) - 1 }, rule);
    if (day >= part.from && day <= part.to) days.push(day);
  }
  return days;
}

function byDate(month: DayRange, { monthDay }: RecurrenceRecord): Day {
  return Math.min(month.from + Math.max(monthDay, 1) - 1, month.to);
}

function byPosition(month: DayRange, { monthPosition, monthItem }: RecurrenceRecord): Day {
  const matches = everyNthDay(month.from, 1, month).filter((day) => isMonthItem(weekdayOf(day), monthItem));
  return matches[monthPosition >= LAST_POSITION ? matches.length - 1 : monthPosition];
}

function isMonthItem(weekday: number, item: number): boolean {
  if (item >= MONTH_ITEM.sunday) return weekday === weekdayOfDayType(item - MONTH_ITEM.sunday + 1);
  if (item === MONTH_ITEM.weekday) return weekday < SATURDAY;
  return item !== MONTH_ITEM.weekendDay || weekday >= SATURDAY;
}
