import { usualHoursOf } from '../model/calendar';
import type { Activity } from '../model/schedule';
import { lastDayOf } from '../model/span';
import { MINUTES_PER_DAY, type WallTime } from '../model/wall-time';

/** Exports state a time. Where 00:00 would pass for the end of the day before, a finish without one ends its own day. */
export function timedFinishOf(activity: Activity): WallTime | null {
  const { finish } = activity;
  if (finish === null || activity.hasFinishTime !== false) return finish;
  if (lastDayOf({ ...activity, hasFinishTime: true }) === lastDayOf(activity)) return finish;
  return finish + Math.min(usualHoursOf(activity.calendar).to, MINUTES_PER_DAY - 1);
}
