import { civilDateOf, dayAt, mondayOnOrBefore, type Day } from '../model/wall-time';

export type TimeUnit = 'day' | 'week' | 'month' | 'quarter' | 'year';

export interface Period {
  first: Day;
  days: number;
}

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

/** The periods that touch the days from `from` to `to`. The first may begin earlier. */
export function periodsBetween(unit: TimeUnit, from: Day, to: Day): Period[] {
  const periods: Period[] = [];
  for (let period = periodAt(unit, from); period.first <= to; period = periodAt(unit, period.first + period.days)) {
    periods.push(period);
  }
  return periods;
}

function periodAt(unit: TimeUnit, day: Day): Period {
  if (unit === 'day') return { first: day, days: 1 };
  if (unit === 'week') return { first: mondayOnOrBefore(day), days: 7 };
  const { year, month } = civilDateOf(day);
  const firstMonth = month - ((month - 1) % MONTHS_IN[unit]);
  const first = dayAt(year, firstMonth, 1);
  return { first, days: dayAt(year, firstMonth + MONTHS_IN[unit], 1) - first };
}
