import type { Comparison } from '../jobs/comparison';
import type { Activity, Project } from '../model/schedule';
import { firstDayOf, lastDayOf } from '../model/span';
import { mondayOnOrBefore, type Day } from '../model/wall-time';
import { filterActivities, NO_FILTER, type ActivityFilter } from './filter';
import { isLate } from './status';

export const LOOK_AHEAD_WEEKS = 3;
export const LOOK_AHEAD_DAYS = LOOK_AHEAD_WEEKS * 7;

export interface LookAheadOptions {
  filter: ActivityFilter;
  referenceDay: Day;
  /** Moves the three weeks, and not the reference date. */
  shiftWeeks: number;
  isOverdueOpen: boolean;
  isMovedOutOpen: boolean;
  /** Null for a job's first version. */
  comparison: Comparison | null;
}

/** The look-ahead before the user has chosen anything. */
export const DEFAULT_VIEW: Omit<LookAheadOptions, 'referenceDay'> = {
  filter: NO_FILTER,
  shiftWeeks: 0,
  isOverdueOpen: false,
  isMovedOutOpen: true,
  comparison: null,
};

export interface LookAhead {
  /** The Monday of week 1. */
  firstDay: Day;
  /** An activity stands in every week that it overlaps: by date, with finished work last. */
  weeks: { firstDay: Day; activities: Activity[] }[];
  /** Late work that ended before week 1, oldest first. */
  overdue: Activity[];
  isOverdueOpen: boolean;
  /** Each listed activity once: the overdue ones if that block is open, then those of the three weeks. */
  listed: Activity[];
}

/** The Monday of week 1. */
export function firstMondayOf(referenceDay: Day, shiftWeeks: number): Day {
  return mondayOnOrBefore(referenceDay) + shiftWeeks * 7;
}

export function lookAheadOf(project: Project, options: LookAheadOptions): LookAhead {
  const { filter, referenceDay, shiftWeeks, isOverdueOpen } = options;
  const firstDay = firstMondayOf(referenceDay, shiftWeeks);
  const overdue: Activity[] = [];
  const inWindow: Activity[] = [];
  filterActivities(project, filter, referenceDay).forEach((activity) => {
    const last = lastDayOf(activity);
    if (last === null) return;
    if (last >= firstDay) {
      if (firstDayOf(activity)! < firstDay + LOOK_AHEAD_DAYS) inWindow.push(activity);
    } else if (isLate(activity, referenceDay)) {
      overdue.push(activity);
    }
  });

  const ordered = sortedBy(inWindow, (activity) => firstDayOf(activity)! + (activity.isComplete ? AFTER_ANY_DAY : 0));
  const weeks = Array.from({ length: LOOK_AHEAD_WEEKS }, (_, week) => {
    const monday = firstDay + week * 7;
    const activities = ordered.filter((one) => firstDayOf(one)! < monday + 7 && lastDayOf(one)! >= monday);
    return { firstDay: monday, activities };
  });
  const oldestFirst = sortedBy(overdue, (activity) => lastDayOf(activity)!);
  const listed = isOverdueOpen ? oldestFirst.concat(ordered) : ordered;
  return { firstDay, weeks, overdue: oldestFirst, isOverdueOpen, listed };
}

const AFTER_ANY_DAY = 1_000_000;

/** Stable. Many activities share a day, so bucketing spares Hermes most of its slow comparator calls. */
function sortedBy(activities: Activity[], rankOf: (activity: Activity) => number): Activity[] {
  const buckets = new Map<number, Activity[]>();
  activities.forEach((activity) => {
    const rank = rankOf(activity);
    const bucket = buckets.get(rank);
    if (bucket) bucket.push(activity);
    else buckets.set(rank, [activity]);
  });
  return Array.from(new Int32Array(Array.from(buckets.keys())).sort()).flatMap((rank) => buckets.get(rank)!);
}
