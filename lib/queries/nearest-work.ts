import type { Project } from '../model/schedule';
import { firstDayOf, lastShownDayOf } from '../model/span';
import { mondayOnOrBefore, type Day } from '../model/wall-time';
import { filterActivities } from './filter';
import {
  countIn,
  DEFAULT_VIEW,
  firstMondayOf,
  isWorkedOn,
  LOOK_AHEAD_DAYS,
  LOOK_AHEAD_WEEKS,
  lookAheadOf,
  type LookAhead,
  type LookAheadOptions,
} from './look-ahead';

export interface NearbyWork {
  kind: 'later' | 'earlier' | 'firstUnfinished';
  day: Day;
  /** This shift brings it into the three weeks. */
  shiftWeeks: number;
}

/** An empty look-ahead can jump to these. */
export function nearestWork(project: Project, options: LookAheadOptions): NearbyWork[] {
  const { filter, referenceDay, shiftWeeks, comparison } = options;
  const thisMonday = mondayOnOrBefore(referenceDay);
  const firstDay = firstMondayOf(referenceDay, shiftWeeks);
  let later = Infinity;
  let earlier = -Infinity;
  let firstUnfinished = Infinity;
  filterActivities(project, filter, referenceDay, comparison).forEach((activity) => {
    const first = firstDayOf(activity);
    const last = lastShownDayOf(activity, firstDay);
    if (first === null || last === null) return;
    if (first >= firstDay + LOOK_AHEAD_DAYS) later = Math.min(later, first);
    if (last < firstDay) earlier = Math.max(earlier, last);
    if (!activity.isComplete) firstUnfinished = Math.min(firstUnfinished, first);
  });

  const found: NearbyWork[] = [];
  const offer = (kind: NearbyWork['kind'], day: Day, week: number): void => {
    if (Number.isFinite(day)) found.push({ kind, day, shiftWeeks: (mondayOnOrBefore(day) - thisMonday) / 7 - week });
  };
  offer('later', later, 0);
  // Without a data date, the first unfinished activity is the best sign of where the job stood.
  if (project.dataDate === null && later === Infinity) offer('firstUnfinished', firstUnfinished, 0);
  offer('earlier', earlier, LOOK_AHEAD_WEEKS - 1);
  return found;
}

/** The first day after `day` on which the site work of these three weeks goes on. */
export function nextWorkingDay(project: Project, options: LookAheadOptions, day: Day): Day | null {
  const { firstDay, inWeeks } = lookAheadOf(project, { ...options, onlyDay: null });
  for (let next = day + 1; next < firstDay + LOOK_AHEAD_DAYS; next++) {
    if (inWeeks.site.some((activity) => isWorkedOn(activity, next))) return next;
  }
  return null;
}

export type NoWorkCause = { kind: 'project' | 'weeks' | 'onlyOverdue' } | { kind: 'filters'; hidden: number };

/** Says why the three weeks have no rows. */
export function causeOfNoWork(
  project: Project,
  { overdue, carriedOver }: LookAhead,
  options: LookAheadOptions,
): NoWorkCause {
  if (project.activities.length === 0) return { kind: 'project' };
  if (countIn(overdue) + countIn(carriedOver) > 0) return { kind: 'onlyOverdue' };
  const hidden = countIn(lookAheadOf(project, { ...options, ...DEFAULT_VIEW, shiftWeeks: options.shiftWeeks }).inWeeks);
  return hidden > 0 ? { kind: 'filters', hidden } : { kind: 'weeks' };
}
