import { toHundredths } from '../model/hundredths';
import type { Activity } from '../model/schedule';
import { civilDateOf, dayOf, type Day } from '../model/wall-time';
import type { Wording } from './wording';

/** Further than this from the days in question, a date could be read as the same date of another year. */
const NEAR_DAYS = 150;

/** The reader already knows the year of this: today, the period that heads a page or a line, or nothing. */
export type DateContext = Day | { first: Day; last: Day } | null;

/** A date goes without its year inside the context, or near it when the two share one year. */
function isYearPlain(day: Day, context: DateContext): boolean {
  if (context === null) return false;
  const { first, last } = typeof context === 'number' ? { first: context, last: context } : context;
  if (day >= first && day <= last) return true;
  const { year } = civilDateOf(day);
  const isNear = day >= first - NEAR_DAYS && day <= last + NEAR_DAYS;
  return isNear && year === civilDateOf(first).year && year === civilDateOf(last).year;
}

export function dayText(wording: Wording, day: Day, context: DateContext): string {
  return wording.date(day, isYearPlain(day, context) ? 'short' : 'full');
}

/** The two ends of a span. Both carry their year where either needs it. */
export function spanEnds(wording: Wording, first: Day, last: Day, context: DateContext): [string, string] {
  const style = isYearPlain(first, context) && isYearPlain(last, context) ? 'short' : 'full';
  return [wording.date(first, style), wording.date(last, style)];
}

export function spanText(wording: Wording, first: Day, last: Day, context: DateContext): string {
  const ends = spanEnds(wording, first, last, context);
  return first === last ? ends[0] : ends.join(' – ');
}

/** A period that gives its year once, at the end where the language writes it. */
export function periodWithYear({ date }: Wording, first: Day, last: Day): string {
  const isYearFirst = /^\d{4}/.test(date(first, 'full'));
  return `${date(first, isYearFirst ? 'full' : 'short')} – ${date(last, isYearFirst ? 'short' : 'full')}`;
}

/** Either end may be missing. A start alone reads "5 Jan –". */
export function datesText(wording: Wording, start: Day | null, finish: Day | null, context: DateContext): string {
  if (finish !== null) return spanText(wording, start ?? finish, finish, context);
  return start === null ? wording.t('list.noDates') : `${dayText(wording, start, context)} –`;
}

/** Gives the start and finish as the file stores them. */
export function activityDatesText(wording: Wording, activity: Activity, context: DateContext): string {
  const { start, finish, isMilestone } = activity;
  const end = finish ?? (isMilestone ? start : null);
  return datesText(wording, start === null ? null : dayOf(start), end === null ? null : dayOf(end), context);
}

/** Words a duration, float or lag. */
export function daysText({ t }: Wording, days: number, isElapsed: boolean): string {
  // It is rounded first, so that the plural form agrees with the number that is shown.
  return t(isElapsed ? 'unit.elapsedDays' : 'unit.days', { count: toHundredths(days) });
}
