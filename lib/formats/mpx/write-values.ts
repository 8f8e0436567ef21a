import type { Shifts } from '../../model/calendar';
import {
  civilDateOf,
  clockText,
  dayOf,
  isoDay,
  MINUTES_PER_DAY,
  startOfDay,
  type Day,
  type WallTime,
} from '../../model/wall-time';
import { atMostPeriods } from '../../msproject/export-calendars';
import type { LossReport } from '../../writing/losses';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const MAX_PERIODS = 3;

/** Dates go day first on a 24-hour clock, in the display format that keeps century and time. */
export const DATE_STYLE = [1, 1, 480, '/', ':', '', '', 2];

/** Writes dates in `DATE_STYLE`, and works out each day's text once. */
export class DateWriter {
  private readonly days = new Map<Day, string>();

  time(time: WallTime | null): string {
    if (time === null) return '';
    const day = dayOf(time);
    let text = this.days.get(day);
    if (text === undefined) {
      const { year, month, dayOfMonth } = civilDateOf(day);
      this.days.set(day, (text = `${String(dayOfMonth).padStart(2, '0')} ${MONTHS[month - 1]} ${year}`));
    }
    return `${text} ${clockText(time - startOfDay(day))}`;
  }
}

/** Calendar exceptions take the short form, `14/11/2005`, whatever the display format. */
export function shortDate(day: Day): string {
  return isoDay(day).split('-').reverse().join('/');
}

/** Four decimals are finer than a minute, and never take an exponent. */
export function numberText(value: number): string {
  return String(Math.round(value * 1e4) / 1e4);
}

export function daysText(days: number | null, isElapsed: boolean): string {
  return days === null ? '' : numberText(days) + (isElapsed ? 'ed' : 'd');
}

export function flagText(flag: boolean): string {
  return flag ? 'Yes' : 'No';
}

export function hoursFields(shifts: Shifts, losses: LossReport): string[] {
  return atMostPeriods(shifts, MAX_PERIODS, losses).flatMap(({ from, to }) => [
    clockText(from),
    clockText(to % MINUTES_PER_DAY),
  ]);
}
