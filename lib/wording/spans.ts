import { toHundredths } from '../model/hundredths';
import type { Activity } from '../model/schedule';
import { civilDateOf, dayOf, type Day } from '../model/wall-time';
import type { Wording } from './wording';

const NEAR_DAYS = 150;

function isNear(day: Day, anchor: Day): boolean {
  return Math.abs(day - anchor) <= NEAR_DAYS && civilDateOf(day).year === civilDateOf(anchor).year;
}

/** Short when it is near `anchor` and in the same year. Otherwise it carries its year, so that it can't be mistaken. */
export function dayText(wording: Wording, day: Day, anchor: Day): string {
  return wording.date(day, isNear(day, anchor) ? 'short' : 'full');
}

/** Both ends carry their year where either needs it. */
export function spanText(wording: Wording, first: Day, last: Day, anchor: Day): string {
  const style = isNear(first, anchor) && isNear(last, anchor) ? 'short' : 'full';
  return first === last ? wording.date(first, style) : `${wording.date(first, style)} – ${wording.date(last, style)}`;
}

/** Start and finish as stored. */
export function activityDatesText(wording: Wording, { start, finish }: Activity, anchor: Day): string {
  const first = start ?? finish;
  if (first === null) return wording.t('list.noDates');
  return spanText(wording, dayOf(first), dayOf(finish ?? first), anchor);
}

/** A duration, float or lag. */
export function daysText({ t }: Wording, days: number, isElapsed: boolean): string {
  // Rounded first, so that the plural form agrees with the number that is shown.
  return t(isElapsed ? 'unit.elapsedDays' : 'unit.days', { count: toHundredths(days) });
}
