import { isRemoved, projectOf } from '../changes/comparison';
import type { Activity, Project } from '../model/schedule';
import { firstDayOf, overlapsDays, type DaySpan } from '../model/span';
import { isLate } from '../model/status';
import { mondayOnOrBefore, type Day } from '../model/wall-time';
import { tradesByName } from '../trades/by-name';
import { isByName } from '../trades/choices';
import { choiceTest } from '../trades/chosen-work';
import { paperworkTest } from '../trades/paperwork';
import { dayMarksOf } from './day-marks';
import { chipTest, filterTest, NO_FILTER, type FilterOptions } from './filter';
import { AFTER_ANY_DAY, carriedTest, daysOf, isRunning } from './work-days';

export const LOOK_AHEAD_WEEKS = 3;
export const LOOK_AHEAD_DAYS = LOOK_AHEAD_WEEKS * 7;

export function lookAheadSpan(firstDay: Day): DaySpan {
  return { first: firstDay, last: firstDay + LOOK_AHEAD_DAYS - 1 };
}

export interface LookAheadOptions extends FilterOptions {
  today: Day;
  /** It moves the three weeks, and not the reference date. */
  shiftWeeks: number;
  /** It narrows the three weeks to the work of one of their days. */
  onlyDay: Day | null;
  isOverdueOpen: boolean;
  isMovedOutOpen: boolean;
}

/** The look-ahead before the user has chosen anything. */
export const DEFAULT_VIEW: Omit<LookAheadOptions, 'referenceDay' | 'today'> = {
  filter: NO_FILTER,
  shiftWeeks: 0,
  onlyDay: null,
  isOverdueOpen: false,
  isMovedOutOpen: true,
  comparison: null,
};

/** Paperwork can outnumber a job's site work ten to one, so each list holds the two apart. */
export interface WorkList {
  site: Activity[];
  paperwork: Activity[];
}

export const rowsIn = ({ site, paperwork }: WorkList): Activity[] => site.concat(paperwork);
export const countIn = ({ site, paperwork }: WorkList): number => site.length + paperwork.length;

export interface LookAhead {
  /** It is the Monday of week 1. */
  firstDay: Day;
  /** An activity stands in every week that it overlaps: what starts, what continues, level of effort, finished work. */
  weeks: (WorkList & { firstDay: Day })[];
  /** Each activity of the three weeks stands here once. */
  inWeeks: WorkList;
  /** This work was due before these weeks, or before the one day, and may still be under way. The latest comes first. */
  carriedOver: WorkList;
  /** This is the other late work that ended before week 1. The oldest comes first. */
  overdue: WorkList;
  /** The earlier file had this work unfinished in these weeks, or carried over into them. Each has its new dates, and removed work its old ones. */
  movedOut: WorkList;
}

export type BlockKind = Exclude<keyof LookAhead, 'firstDay' | 'weeks'>;

/** Gives the Monday of week 1. */
export function firstMondayOf(referenceDay: Day, shiftWeeks: number): Day {
  return mondayOnOrBefore(referenceDay) + shiftWeeks * 7;
}

/** An old data date is the default start, and a crew must not be sent its weeks without a word. */
export function hasPassedWeekOne(project: Project, { referenceDay, shiftWeeks, today }: LookAheadOptions): boolean {
  return (
    referenceDay !== today && today >= firstMondayOf(referenceDay, shiftWeeks) + 7 && isRunning(daysOf(project), today)
  );
}

export function lookAheadOf(project: Project, options: LookAheadOptions): LookAhead {
  const { filter, comparison, referenceDay, today, shiftWeeks, onlyDay } = options;
  const firstDay = firstMondayOf(referenceDay, shiftWeeks);
  const { firsts, lasts } = daysOf(project);
  const passes = filterTest(project, options);
  const listOf = (activities: Activity[]): WorkList => {
    const list: WorkList = { site: [], paperwork: [] };
    activities.forEach((one) => {
      const isPaperwork = paperworkTest(projectOf(one, project, comparison), filter.language)(one);
      (isPaperwork ? list.paperwork : list.site).push(one);
    });
    return list;
  };

  // What starts in this week, then what began before it and ends soonest, then what starts in a later one.
  const inWeekOrder = (activities: Activity[], monday: Day): Activity[] =>
    sortedBy(activities, ({ sortOrder, isComplete, kind }) => {
      const first = firsts[sortOrder];
      if (isComplete || kind !== 'task') return first + (isComplete ? 4 : 3) * AFTER_ANY_DAY;
      if (first < monday) return Math.min(lasts[sortOrder], AFTER_ANY_DAY / 2) + AFTER_ANY_DAY;
      return first < monday + 7 ? first : first + 2 * AFTER_ANY_DAY;
    });
  const inView = workInWeeks(project, firstDay).filter(passes);
  const worked = onlyDay === null ? inView : inView.filter((one) => isWorkedOn(one, onlyDay));
  const weeks = Array.from({ length: LOOK_AHEAD_WEEKS }, (_, week) => {
    const monday = firstDay + week * 7;
    const isShown = onlyDay === null || mondayOnOrBefore(onlyDay) === monday;
    const activities = worked.filter(
      ({ sortOrder }) => isShown && firsts[sortOrder] < monday + 7 && lasts[sortOrder] >= monday,
    );
    return { firstDay: monday, ...listOf(inWeekOrder(activities, monday)) };
  });

  const carriesBefore = isRunning(daysOf(project), today) ? Math.min(firstDay, today) : -Infinity;
  const isCarried = carriedTest(project, carriesBefore);
  const isBehind = (one: Activity): boolean =>
    lasts[one.sortOrder] < firstDay && (isCarried(one) || isLate(one, referenceDay));
  const behind = project.activities.filter((one) => isBehind(one) && passes(one));
  const beforeDay = inView.filter((one) => !one.isComplete && lasts[one.sortOrder] < (onlyDay ?? firstDay));
  const isInWeeks = weeksTest(project, firstDay);
  return {
    firstDay,
    weeks,
    inWeeks: listOf(inWeekOrder(worked, firstDay)),
    carriedOver: listOf(sortedBy(beforeDay.concat(behind.filter(isCarried)), ({ sortOrder }) => -lasts[sortOrder])),
    overdue: listOf(
      sortedBy(
        behind.filter((one) => !isCarried(one)),
        ({ sortOrder }) => lasts[sortOrder],
      ),
    ),
    movedOut: listOf(movedOutOf(project, options, carriesBefore, (one) => isBehind(one) || isInWeeks(one))),
  };
}

function movedOutOf(
  project: Project,
  options: LookAheadOptions,
  carriesBefore: Day,
  isStillShown: (one: Activity) => boolean,
): Activity[] {
  const { comparison, filter, referenceDay, shiftWeeks, onlyDay } = options;
  if (!comparison) return [];
  const { earlier } = comparison;
  const [wasChosen, isChosen] = [earlier, project].map((version) => choiceTest(version, filter));
  const [removedPasses, passes] = [earlier, project].map((version) => chipTest(version, options));
  const wasInWeeks = weeksTest(earlier, firstMondayOf(referenceDay, shiftWeeks));
  const wasCarried = carriedTest(earlier, carriesBefore);
  const left = earlier.activities.filter((before) => {
    if (before.isComplete || !(wasInWeeks(before) || wasCarried(before))) return false;
    if (onlyDay !== null && !overlapsDays(before, onlyDay, onlyDay)) return false;
    const now = comparison.laterOf(before);
    // Carried-over work that has dropped from sight is taken for done, which misleads only where it is not.
    if (!wasInWeeks(before) && (!now || now.isComplete)) return false;
    if (!now) return isRemoved(before, comparison) && wasChosen(before) && removedPasses(before);
    // Both the trade that was booked and the trade that has it now must hear of it.
    return !isStillShown(now) && passes(now) && (isChosen(now) || wasChosen(before));
  });
  return sortedBy(left, (before) => firstDayOf(before)!).map((before) => comparison.laterOf(before) ?? before);
}

/** With a trade picked by name, new work in these weeks that no trade takes may be that trade's. */
export function newWorkWithoutTrade(project: Project, options: LookAheadOptions): Activity[] {
  const { filter, comparison, referenceDay, shiftWeeks, onlyDay } = options;
  const byName = filter.choices.filter(({ kind }) => kind === 'trade');
  if (!comparison || byName.length === 0 || !byName.every(isByName)) return [];
  const choices = filter.choices.filter((one) => !isByName(one));
  const passes = filterTest(project, { ...options, filter: { ...filter, choices } });
  const tradesOf = tradesByName(project, filter);
  return workInWeeks(project, firstMondayOf(referenceDay, shiftWeeks)).filter(
    (one) =>
      comparison.changeOf(one)?.kind === 'new' &&
      passes(one) &&
      tradesOf(one).length === 0 &&
      (onlyDay === null || isWorkedOn(one, onlyDay)),
  );
}

/** Counts the site work that each of these days would list as `onlyDay`. */
export function countPerDay(project: Project, options: LookAheadOptions, days: Day[]): number[] {
  const work = lookAheadOf(project, { ...options, onlyDay: null }).inWeeks.site;
  return days.map((day) => work.filter((one) => isWorkedOn(one, day)).length);
}

function weeksTest(project: Project, firstDay: Day): (activity: Activity) => boolean {
  const { firsts, lasts } = daysOf(project);
  return ({ sortOrder }) => lasts[sortOrder] >= firstDay && firsts[sortOrder] < firstDay + LOOK_AHEAD_DAYS;
}

function workInWeeks(project: Project, firstDay: Day): Activity[] {
  return project.activities.filter(weeksTest(project, firstDay));
}

/** A crew is not told to come on a day off or in a pause. */
export function isWorkedOn(activity: Activity, day: Day): boolean {
  const [mark] = dayMarksOf(activity, day, 1);
  return mark === 'work' || mark === 'milestone';
}

/** The sort is stable. Many activities share a day, so bucketing spares Hermes most of its slow comparator calls. */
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
