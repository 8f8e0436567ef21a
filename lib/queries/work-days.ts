import { projectIndex } from '../model/project-index';
import type { Activity, Project } from '../model/schedule';
import { firstDayOf, lastShownDayOf } from '../model/span';
import { isInProgress, statusDayOf } from '../model/status';
import { mondayOnOrBefore, type Day } from '../model/wall-time';

export const AFTER_ANY_DAY = 1_000_000;

/**
 * Each activity's first and last day, by `sortOrder`. Undated work has NaN, which fails every comparison, and work
 * without an end runs past any day.
 */
export const daysOf = projectIndex(({ wbs, activities }) => {
  const firsts = new Float64Array(wbs.length + activities.length);
  const lasts = new Float64Array(firsts.length);
  let lastOpenDay = -AFTER_ANY_DAY;
  const add = (activity: Activity): void => {
    const last = lastShownDayOf(activity, AFTER_ANY_DAY) ?? NaN;
    firsts[activity.sortOrder] = firstDayOf(activity) ?? NaN;
    lasts[activity.sortOrder] = last;
    if (!activity.isComplete && last > lastOpenDay) lastOpenDay = last;
  };
  return { items: activities, add, finish: () => ({ firsts, lasts, lastOpenDay }) };
});

/** A job is running while it has unfinished work on or after the Monday of today's week. */
export function isRunning({ lastOpenDay }: { lastOpenDay: Day }, today: Day): boolean {
  return lastOpenDay >= mondayOnOrBefore(today);
}

/** Once such work is past its day, the file cannot know whether it is done, and much of it is really under way. */
export function carriedTest(project: Project, dueBefore: Day): (activity: Activity) => boolean {
  const { lasts } = daysOf(project);
  const statusDay = statusDayOf(project) ?? Infinity;
  return (activity) => {
    const last = lasts[activity.sortOrder];
    return last < dueBefore && !activity.isComplete && (last >= statusDay || isInProgress(activity));
  };
}
