import type { Comparison } from '../changes/comparison';
import type { Activity, Project } from '../model/schedule';
import { isCritical, isDueThisWeek, isInProgress, isLate } from '../model/status';
import type { Day } from '../model/wall-time';
import type { TradeRules } from '../trades/by-name';
import { NO_TRADES, type TradeChoices } from '../trades/choices';
import { allOf, choiceTest } from '../trades/chosen-work';
import { queryMatcher } from './search';

export const STATUS_TESTS = {
  lateOnly: isLate,
  dueThisWeekOnly: isDueThisWeek,
  inProgressOnly: isInProgress,
  criticalOnly: isCritical,
  milestonesOnly: (activity) => activity.isMilestone,
} satisfies Record<string, (activity: Activity, referenceDay: Day) => boolean>;

export type StatusFlag = keyof typeof STATUS_TESTS;

export const STATUS_FLAGS = Object.keys(STATUS_TESTS) as StatusFlag[];

export type FilterFlag = StatusFlag | 'changedOnly';

export const FILTER_FLAGS: FilterFlag[] = [...STATUS_FLAGS, 'changedOnly'];

/** A job does not remember the status chips or the search. */
export interface Chips extends Record<FilterFlag, boolean> {
  query: string;
}

export const NO_CHIPS: Chips = {
  lateOnly: false,
  dueThisWeekOnly: false,
  inProgressOnly: false,
  criticalOnly: false,
  milestonesOnly: false,
  changedOnly: false,
  query: '',
};

export interface ActivityFilter extends Chips, TradeChoices, TradeRules {}

export const NO_FILTER: ActivityFilter = { ...NO_CHIPS, ...NO_TRADES, language: 'en' };

export function hasChips(chips: Chips): boolean {
  return chips.query.trim() !== '' || FILTER_FLAGS.some((flag) => chips[flag]);
}

export function isFiltering(filter: ActivityFilter): boolean {
  return filter.choices.length > 0 || hasChips(filter);
}

export interface FilterOptions {
  filter: ActivityFilter;
  referenceDay: Day;
  /** It is null for a job's first file. */
  comparison: Comparison | null;
}

/** Leaves out the trade picker's choices. */
export function chipTest(project: Project, options: FilterOptions): (activity: Activity) => boolean {
  const { filter, referenceDay, comparison } = options;
  const tests = STATUS_FLAGS.filter((flag) => filter[flag]).map(
    (flag) => (activity: Activity) => STATUS_TESTS[flag](activity, referenceDay),
  );
  if (filter.changedOnly) tests.push((activity) => Boolean(comparison?.changeOf(activity)));
  const matchesQuery = queryMatcher(project, filter.query);
  return allOf(matchesQuery ? [...tests, matchesQuery] : tests);
}

export function filterTest(project: Project, options: FilterOptions): (activity: Activity) => boolean {
  const passesChips = chipTest(project, options);
  const isChosen = choiceTest(project, options.filter);
  return (activity) => passesChips(activity) && isChosen(activity);
}

/** Keeps the outline's order. */
export function filterActivities(
  project: Project,
  filter: ActivityFilter,
  referenceDay: Day,
  comparison: Comparison | null,
): readonly Activity[] {
  if (!isFiltering(filter)) return project.activities;
  return project.activities.filter(filterTest(project, { filter, referenceDay, comparison }));
}
