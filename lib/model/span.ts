import { workingMinutesBetween } from './calendar';
import { pausedMinutesOf } from './pauses';
import type { Activity } from './schedule';
import { dayOf, MINUTES_PER_DAY, type Day, type WallTime } from './wall-time';

/** Both days are included. */
export interface DaySpan {
  first: Day;
  last: Day;
}

/** A milestone that has a duration is also work, and so no mere moment. */
export function isMoment({ isMilestone, durationDays }: Activity): boolean {
  return isMilestone && !(durationDays !== null && durationDays > 0);
}

/** Unfinished work with a start and no finish. It runs on through every later week. */
export function isOpenEnded({ start, finish, isMilestone, isComplete }: Activity): boolean {
  return finish === null && start !== null && !isMilestone && !isComplete;
}

/** The first day that drawings, weeks and calendar events give an activity. A moment stands on its finish. */
export function firstDayOf(activity: Activity): Day | null {
  const time = isMoment(activity) ? (activity.finish ?? activity.start) : (activity.start ?? activity.finish);
  return time === null ? null : dayOf(time);
}

/** With no finish, or one before the start, the last day is the first. */
export function lastDayOf(activity: Activity): Day | null {
  const { start, finish } = activity;
  if (start === null || finish === null || finish <= start || isMoment(activity)) return firstDayOf(activity);
  return finish % MINUTES_PER_DAY === 0 && isUsedUpBy(activity, start, finish) ? dayOf(finish) - 1 : dayOf(finish);
}

/** Open-ended work runs to `horizon`, the last day that is shown. */
export function lastShownDayOf(activity: Activity, horizon: Day): Day | null {
  const last = lastDayOf(activity);
  return last !== null && last < horizon && isOpenEnded(activity) ? horizon : last;
}

/** Both days are included. */
export function overlapsDays(activity: Activity, first: Day, last: Day): boolean {
  const start = firstDayOf(activity);
  return start !== null && start <= last && lastShownDayOf(activity, last)! >= first;
}

/** The look-ahead and its exports print these dates. A finish that the file lacks stays blank. */
export function lookAheadDatesOf(activity: Activity): { start: Day | null; finish: Day | null } {
  const hasFinish = activity.finish !== null || activity.isMilestone;
  return { start: firstDayOf(activity), finish: hasFinish ? lastDayOf(activity) : null };
}

/** A finish at 00:00 is either the end of the day before, or a date without a time. The duration tells which. */
function isUsedUpBy(activity: Activity, start: WallTime, finish: WallTime): boolean {
  const { durationDays, calendar } = activity;
  if (activity.isComplete || activity.hasFinishTime === false || durationDays === null) return false;
  if (activity.isElapsed) return finish - start >= Math.round(durationDays * MINUTES_PER_DAY);
  const available = workingMinutesBetween(calendar, start, finish) - pausedMinutesOf(activity, start, finish);
  return available >= Math.round(durationDays * calendar.hoursPerDay * 60);
}
