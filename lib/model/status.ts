import { oncePer } from './once-per';
import type { Activity, ActivityKind, Project } from './schedule';
import { dayOf, mondayOnOrBefore, type Day } from './wall-time';

const latestActualOf = oncePer(({ activities }: Project) =>
  activities.reduce(
    (latest, one) => Math.max(latest, one.actualStart ?? latest, one.actualFinish ?? latest),
    -Infinity,
  ),
);

/** Progress is reported up to the data date, or else the latest actual date. Saving a file reports nothing. */
export function statusDayOf(project: Project): Day | null {
  const time = project.dataDate ?? latestActualOf(project);
  return time === -Infinity ? null : dayOf(time);
}

/** Dates are compared, not times: work due on the reference date is not late. */
export function isLate(activity: Activity, referenceDay: Day): boolean {
  const { finish } = activity;
  return !activity.isComplete && activity.percentComplete < 100 && finish !== null && dayOf(finish) < referenceDay;
}

export function isStarted({ actualStart, isComplete, percentComplete }: Activity): boolean {
  return actualStart !== null || isComplete || percentComplete > 0;
}

export function isInProgress(activity: Activity): boolean {
  return activity.actualStart !== null && activity.actualFinish === null && !activity.isComplete;
}

/** Project stores a slack of 0 on finished tasks, but finished work can delay nothing. */
export function isCritical(activity: Activity): boolean {
  const { totalFloatDays } = activity;
  return !activity.isComplete && (activity.isCritical || (totalFloatDays !== null && totalFloatDays <= 0));
}

export function isDueThisWeek({ finish }: Activity, referenceDay: Day): boolean {
  if (finish === null) return false;
  const sinceMonday = dayOf(finish) - mondayOnOrBefore(referenceDay);
  return sinceMonday >= 0 && sinceMonday < 7;
}

export type Status = 'complete' | 'late' | 'critical' | 'normal';

/** The one status that a bar shows. */
export function statusOf(activity: Activity, referenceDay: Day): Status {
  if (activity.isComplete) return 'complete';
  if (isLate(activity, referenceDay)) return 'late';
  return isCritical(activity) ? 'critical' : 'normal';
}

export type StatusTag = Exclude<Status, 'normal'> | 'milestone' | Exclude<ActivityKind, 'task'>;

/** Unlike a bar, tags show every status that applies. */
export function tagsOf(activity: Activity, referenceDay: Day): StatusTag[] {
  const tags: StatusTag[] = [];
  if (activity.isComplete) tags.push('complete');
  if (isLate(activity, referenceDay)) tags.push('late');
  if (isCritical(activity)) tags.push('critical');
  if (activity.isMilestone) tags.push('milestone');
  if (activity.kind !== 'task') tags.push(activity.kind);
  return tags;
}
