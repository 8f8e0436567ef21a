import type { Activity } from './schedule';
import { dayOf, type Day } from './wall-time';

/** The first day that drawings, weeks and calendar events give an activity. A milestone stands on its finish. */
export function firstDayOf(activity: Activity): Day | null {
  const time = activity.isMilestone ? (activity.finish ?? activity.start) : (activity.start ?? activity.finish);
  return time === null ? null : dayOf(time);
}

/** The last such day. A finish before the start counts as one day, on the start. */
export function lastDayOf(activity: Activity): Day | null {
  const { start, finish } = activity;
  if (finish === null) return start === null ? null : dayOf(start);
  return dayOf(start !== null && start > finish && !activity.isMilestone ? start : finish);
}
