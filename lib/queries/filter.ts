import type { Activity, ActivityCode, Project } from '../model/schedule';
import type { Day } from '../model/wall-time';
import { crewsById, crewsOf } from './crews';
import { queryMatcher } from './search';
import { isCritical, isDueThisWeek, isInProgress, isLate } from './status';

type Test = (activity: Activity, referenceDay: Day) => boolean;

export const STATUS_TESTS = {
  lateOnly: isLate,
  dueThisWeekOnly: isDueThisWeek,
  inProgressOnly: isInProgress,
  criticalOnly: isCritical,
  milestonesOnly: (activity) => activity.isMilestone,
} satisfies Record<string, Test>;

export type StatusFlag = keyof typeof STATUS_TESTS;

export const STATUS_FLAGS = Object.keys(STATUS_TESTS) as StatusFlag[];

/** Choices of one kind are OR, and kinds are AND. Resources and their groups are one kind; each code type is its own. */
export interface TradeChoices {
  resourceIds: string[];
  /** Resource groups. */
  trades: string[];
  codes: ActivityCode[];
  wbsIds: string[];
}

export interface ActivityFilter extends TradeChoices, Record<StatusFlag, boolean> {
  query: string;
}

export const NO_TRADES: TradeChoices = { resourceIds: [], trades: [], codes: [], wbsIds: [] };

export const NO_FILTER: ActivityFilter = {
  ...NO_TRADES,
  lateOnly: false,
  dueThisWeekOnly: false,
  inProgressOnly: false,
  criticalOnly: false,
  milestonesOnly: false,
  query: '',
};

export function countTradeChoices({ resourceIds, trades, codes, wbsIds }: TradeChoices): number {
  return resourceIds.length + trades.length + codes.length + wbsIds.length;
}

export function isFiltering(filter: ActivityFilter): boolean {
  return countTradeChoices(filter) > 0 || filter.query.trim() !== '' || STATUS_FLAGS.some((flag) => filter[flag]);
}

/** In outline order. */
export function filterActivities(project: Project, filter: ActivityFilter, referenceDay: Day): readonly Activity[] {
  const tests: (Test | null)[] = [
    ...STATUS_FLAGS.map((flag) => (filter[flag] ? STATUS_TESTS[flag] : null)),
    branchTest(project, filter.wbsIds),
    resourceTest(project, filter),
    ...codeTests(filter.codes),
    queryMatcher(project, filter.query),
  ];
  return tests.reduce(
    (activities, test) => (test ? activities.filter((activity) => test(activity, referenceDay)) : activities),
    project.activities,
  );
}

function resourceTest(project: Project, { resourceIds, trades }: TradeChoices): Test | null {
  if (resourceIds.length + trades.length === 0) return null;
  const chosen = crewsOf(project, resourceIds);
  const wanted = new Set<string>();
  crewsById(project).forEach((crew, id) => {
    if (chosen.has(crew) || (crew.trade !== null && trades.includes(crew.trade))) wanted.add(id);
  });
  const isWanted = (id: string): boolean => wanted.has(id);
  return (activity) => activity.resourceIds.some(isWanted);
}

function codeTests(codes: readonly ActivityCode[]): Test[] {
  return Array.from(new Set(codes.map(({ type }) => type)), (type): Test => {
    const values = new Set(codes.filter((code) => code.type === type).map(({ value }) => value));
    const isWanted = (code: ActivityCode): boolean => code.type === type && values.has(code.value);
    return (activity) => activity.codes.some(isWanted);
  });
}

function branchTest(project: Project, wbsIds: readonly string[]): Test | null {
  if (wbsIds.length === 0) return null;
  const inside = new Set<string | null>(wbsIds);
  // Outline order puts every parent before its children.
  project.wbs.forEach((node) => inside.has(node.parentId) && inside.add(node.id));
  return (activity) => inside.has(activity.wbsId);
}
