import { workingMinutesBetween } from './calendar';
import { lagOf } from './lags';
import { groupedBy } from './project-index';
import type { Activity, Project, Relation, WbsNode } from './schedule';
import { isStarted } from './status';
import { findRow, isNode, parentIdOf, treeOf, type OutlineRow } from './tree';
import type { WallTime } from './wall-time';
import { nodesById } from './wbs-path';

export type End = 'start' | 'finish';

/** A link that holds an activity back, with the predecessor whose date counts. */
export interface Wait {
  link: Relation;
  /** A link from a summary row comes from the activity under it that decides. */
  activity: Activity;
  awaits: End;
  rank: number;
}

export interface WaitRule {
  takes(link: Relation): boolean;
  /** A higher rank goes before any date. A predecessor with a negative one is passed over. */
  rankOf(predecessor: Activity, awaits: End): number;
}

type Successor = Pick<Activity, 'start' | 'finish' | 'calendar'>;

const NO_LINKS: readonly Relation[] = [];

const linksBySuccessor = groupedBy(
  ({ relations }) => relations,
  () => (link) => link.successorId,
);

const childrenOf = groupedBy(
  (project) => treeOf(project).rows,
  () => parentIdOf,
);

export function timeAt({ start, finish }: Successor, end: End): WallTime | null {
  return end === 'start' ? (start ?? finish) : (finish ?? start);
}

/** The working days that a link leaves before it would push its successor, lag included. */
export function roomOf(project: Project, { link, activity, awaits }: Wait, successor: Successor): number {
  const due = timeAt(activity, awaits);
  const bound = timeAt(successor, link.type[1] === 'S' ? 'start' : 'finish');
  if (due === null || bound === null) return Infinity;
  const lag = link.lagDays === 0 ? null : lagOf(project, link, activity.calendar, successor.calendar);
  const calendar = lag?.calendar ?? successor.calendar;
  const minutes = lag?.calendar
    ? workingMinutesBetween(calendar, due, bound) - lag.minutes
    : workingMinutesBetween(calendar, due + (lag?.minutes ?? 0), bound);
  return minutes / (calendar.hoursPerDay * 60);
}

/** The wait of the highest rank, and among those the one that leaves the least room. */
export function tightestOf(project: Project, waits: Wait[], successor: Successor): Wait | null {
  if (waits.length < 2) return waits[0] ?? null;
  const rooms = waits.map((wait) => roomOf(project, wait, successor));
  let best = 0;
  for (let i = 1; i < waits.length; i++) {
    if (waits[i].rank > waits[best].rank || (waits[i].rank === waits[best].rank && rooms[i] < rooms[best])) best = i;
  }
  return waits[best];
}

/**
 * Gives an activity's own waits, and the tightest of those on the summary rows above it. Each summary row is worked out
 * once, so the cost for all activities is linear, however many links it has.
 */
export function createWaitFinder(project: Project, { takes, rankOf }: WaitRule): (activity: Activity) => Wait[] {
  const links = linksBySuccessor(project);
  const deciders = { start: new Map<WbsNode, Activity | null>(), finish: new Map<WbsNode, Activity | null>() };
  const inherited = new Map<string, Wait | null>();
  const anyWork: Successor = { start: project.finishDate, finish: project.finishDate, calendar: project.calendars[0] };

  // A summary starts with its first work, and finishes with its last.
  const decides = (a: Activity, b: Activity, end: End): boolean => {
    if (end === 'finish') return (rankOf(a, end) - rankOf(b, end) || (timeAt(a, end) ?? 0) - (timeAt(b, end) ?? 0)) > 0;
    return isStarted(a) === isStarted(b) ? (timeAt(a, end) ?? Infinity) < (timeAt(b, end) ?? Infinity) : isStarted(a);
  };
  const deciderOf = (row: OutlineRow, end: End): Activity | null => {
    // Level of effort hands nothing over.
    if (!isNode(row)) return row.kind === 'task' ? row : null;
    if (!deciders[end].has(row)) {
      let best: Activity | null = null;
      for (const child of childrenOf(project).get(row.id) ?? []) {
        const own = deciderOf(child, end);
        if (own && (!best || decides(own, best, end))) best = own;
      }
      deciders[end].set(row, best);
    }
    return deciders[end].get(row)!;
  };

  const waitsOf = (row: OutlineRow): Wait[] => {
    const waits: Wait[] = [];
    const own = links.get(row.id) ?? NO_LINKS;
    for (let i = 0; i < own.length; i++) {
      const link = own[i];
      const awaits = link.type[0] === 'F' ? 'finish' : 'start';
      const activity = takes(link) && deciderOf(findRow(project, link.predecessorId)!, awaits);
      const rank = activity ? rankOf(activity, awaits) : -1;
      if (activity && activity !== row && rank >= 0) waits.push({ link, activity, awaits, rank });
    }
    // In Project, a link to a summary row holds for all the work under it.
    const above = waitOn(parentIdOf(row));
    if (above && above.activity !== row) waits.push(above);
    return waits;
  };
  const waitOn = (nodeId: string | null): Wait | null => {
    if (nodeId === null) return null;
    if (!inherited.has(nodeId))
      inherited.set(nodeId, tightestOf(project, waitsOf(nodesById(project).get(nodeId)!), anyWork));
    return inherited.get(nodeId)!;
  };
  return waitsOf;
}
