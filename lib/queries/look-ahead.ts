import type { Activity, Project } from '../model/schedule';
import { firstDayOf, lastShownDayOf, overlapsDays } from '../model/span';
import { oncePer } from '../model/once-per';
import { mondayOnOrBefore, type Day } from '../model/wall-time';
import { tradesByName } from '../trades/by-name';
import { choiceTest } from './choice-tests';
import { isByName } from './choices';
import { dayMarksOf } from './day-marks';
import { chipTest, filterTest, NO_FILTER, type FilterOptions } from './filter';
import { isLate } from './status';
import type { DaySpan } from './tree';

export const LOOK_AHEAD_WEEKS = 3;
export const LOOK_AHEAD_DAYS = LOOK_AHEAD_WEEKS * 7;

export function lookAheadSpan(firstDay: Day): DaySpan {
  return { first: firstDay, last: firstDay + LOOK_AHEAD_DAYS - 1 };
}

export interface LookAheadOptions extends FilterOptions {
  /** Moves the three weeks, and not the reference date. */
  shiftWeeks: number;
  /** Narrows the three weeks to the work of one of their days. */
  onlyDay: Day | null;
  isOverdueOpen: boolean;
  isMovedOutOpen: boolean;
}

/** The look-ahead before the user has chosen anything. */
export const DEFAULT_VIEW: Omit<LookAheadOptions, 'referenceDay'> = {
  filter: NO_FILTER,
  shiftWeeks: 0,
  onlyDay: null,
  isOverdueOpen: false,
  isMovedOutOpen: true,
  comparison: null,
};

export interface LookAhead {
  /** The Monday of week 1. */
  firstDay: Day;
  /** An activity stands in every week that it overlaps: what starts, what continues, level of effort, finished work. */
  weeks: { firstDay: Day; activities: Activity[] }[];
  /** Late work that ended before week 1, oldest first. */
  overdue: Activity[];
  isOverdueOpen: boolean;
  /**
   * Work that the earlier version had unfinished in these weeks and that has left them, in the order that it had there.
   * Each has its new dates. Removed work belongs to the earlier version, and has its old ones.
   */
  movedOut: Activity[];
  isMovedOutOpen: boolean;
  /** Each once: the overdue activities if that block is open, then those of the three weeks. Never `movedOut`. */
  listed: Activity[];
}

/** The Monday of week 1. */
export function firstMondayOf(referenceDay: Day, shiftWeeks: number): Day {
  return mondayOnOrBefore(referenceDay) + shiftWeeks * 7;
}

export function lookAheadOf(project: Project, options: LookAheadOptions): LookAhead {
  const { referenceDay, shiftWeeks, onlyDay, isOverdueOpen, isMovedOutOpen } = options;
  const firstDay = firstMondayOf(referenceDay, shiftWeeks);
  const { firsts, lasts } = daysOf(project);
  const passes = filterTest(project, options);
  const inWeeks = workInWeeks(project, firstDay).filter((one) => passes(one) && isWorkedOn(one, onlyDay));

  // What starts in this week, then what began before it and ends soonest, then what starts in a later one.
  const inWeekOrder = (activities: Activity[], monday: Day): Activity[] =>
    sortedBy(activities, ({ sortOrder, isComplete, kind }) => {
      const first = firsts[sortOrder];
      if (isComplete || kind !== 'task') return first + (isComplete ? 4 : 3) * AFTER_ANY_DAY;
      if (first < monday) return Math.min(lasts[sortOrder], AFTER_ANY_DAY / 2) + AFTER_ANY_DAY;
      return first < monday + 7 ? first : first + 2 * AFTER_ANY_DAY;
    });
  const weeks = Array.from({ length: LOOK_AHEAD_WEEKS }, (_, week) => {
    const monday = firstDay + week * 7;
    const [from, to] = onlyDay === null || mondayOnOrBefore(onlyDay) === monday ? [monday, monday + 6] : NO_DAYS;
    const activities = inWeeks.filter(({ sortOrder }) => firsts[sortOrder] <= to && lasts[sortOrder] >= from);
    return { firstDay: monday, activities: inWeekOrder(activities, monday) };
  });
  const isOverdue = (one: Activity): boolean => lasts[one.sortOrder] < firstDay && isLate(one, referenceDay);
  const overdue = sortedBy(
    project.activities.filter((one) => isOverdue(one) && passes(one)),
    ({ sortOrder }) => lasts[sortOrder],
  );
  const isInWeeks = weeksTest(project, firstDay);
  const movedOut = movedOutOf(project, options, (one) => isOverdue(one) || isInWeeks(one));
  const listed = (isOverdueOpen ? overdue : []).concat(inWeekOrder(inWeeks, firstDay));
  return { firstDay, weeks, overdue, isOverdueOpen, movedOut, isMovedOutOpen, listed };
}

function movedOutOf(
  project: Project,
  options: LookAheadOptions,
  isStillListed: (one: Activity) => boolean,
): Activity[] {
  const { comparison, filter, referenceDay, shiftWeeks, onlyDay } = options;
  if (!comparison) return [];
  const { earlier } = comparison;
  const [wasChosen, isChosen] = [earlier, project].map((version) => choiceTest(version, filter));
  const [removedPasses, passes] = [earlier, project].map((version) => chipTest(version, options));
  const left = workInWeeks(earlier, firstMondayOf(referenceDay, shiftWeeks)).filter((before) => {
    // The earlier version has no calendars, so any day inside its dates counts.
    if (before.isComplete || (onlyDay !== null && !overlapsDays(before, onlyDay, onlyDay))) return false;
    const now = comparison.laterOf(before);
    if (!now) return wasChosen(before) && removedPasses(before);
    // Both the trade that was booked and the trade that has it now must hear of it.
    return !isStillListed(now) && passes(now) && (isChosen(now) || wasChosen(before));
  });
  return sortedBy(left, (before) => firstDayOf(before)!).map((before) => comparison.laterOf(before) ?? before);
}

/** With a trade picked by name: the update's new work in these weeks that no trade takes, and that may be that trade's. */
export function newWorkWithoutTrade(project: Project, options: LookAheadOptions): Activity[] {
  const { filter, comparison, referenceDay, shiftWeeks } = options;
  const byName = filter.choices.filter(({ kind }) => kind === 'trade');
  if (!comparison || byName.length === 0 || !byName.every(isByName)) return [];
  const isInScope = choiceTest(project, { ...filter, choices: filter.choices.filter((one) => !isByName(one)) });
  const tradesOf = tradesByName(project, filter);
  return workInWeeks(project, firstMondayOf(referenceDay, shiftWeeks)).filter(
    (one) => comparison.changeOf(one)?.kind === 'new' && isInScope(one) && tradesOf(one).length === 0,
  );
}

/** How many rows each day of a week would give as `onlyDay`. */
export function countPerDay(project: Project, options: LookAheadOptions, monday: Day): number[] {
  const work = workInWeeks(project, monday).filter(filterTest(project, options));
  return Array.from({ length: 7 }, (_, weekday) => work.filter((one) => isWorkedOn(one, monday + weekday)).length);
}

const AFTER_ANY_DAY = 1_000_000;
const NO_DAYS = [Infinity, -Infinity];

/** By `sortOrder`. Undated work has NaN, which fails every comparison, and work without an end runs past any day. */
export const daysOf = oncePer((project: Project) => {
  const firsts = new Float64Array(project.wbs.length + project.activities.length);
  const lasts = new Float64Array(firsts.length);
  project.activities.forEach((activity) => {
    firsts[activity.sortOrder] = firstDayOf(activity) ?? NaN;
    lasts[activity.sortOrder] = lastShownDayOf(activity, AFTER_ANY_DAY) ?? NaN;
  });
  return { firsts, lasts };
});

function weeksTest(project: Project, firstDay: Day): (activity: Activity) => boolean {
  const { firsts, lasts } = daysOf(project);
  return ({ sortOrder }) => lasts[sortOrder] >= firstDay && firsts[sortOrder] < firstDay + LOOK_AHEAD_DAYS;
}

function workInWeeks(project: Project, firstDay: Day): Activity[] {
  return project.activities.filter(weeksTest(project, firstDay));
}

/** A crew is not told to come on a day off or in a pause. */
function isWorkedOn(activity: Activity, day: Day | null): boolean {
  if (day === null) return true;
  const [mark] = dayMarksOf(activity, day, 1);
  return mark === 'work' || mark === 'milestone';
}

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
