import { oncePer } from '../model/once-per';
import type { Activity, Project, Relation } from '../model/schedule';
import { dayOf, type Day, type WallTime } from '../model/wall-time';
import { wbsPath } from '../model/wbs-path';
import { findRow } from './links';
import { hasSharedName, placeOfActivity } from './place';
import { isLate, isStarted } from './status';
import { depthOf, isNode, treeOf, type OutlineRow } from './tree';

/** What an unstarted activity waits on. */
export interface HandOff {
  activity: Activity;
  /** Its place, where it lies in another branch and its name alone is ambiguous. Otherwise empty. */
  place: string;
  /** Whether it is the start or the finish of that activity. */
  awaits: 'start' | 'finish';
  due: Day | null;
  isLate: boolean;
}

export const linksBySuccessor = oncePer((project: Project) => {
  const links = new Map<string, Relation[]>();
  project.relations.forEach((relation) => {
    if (relation.type !== 'FS' && relation.type !== 'SS') return;
    const known = links.get(relation.successorId);
    if (known) known.push(relation);
    else links.set(relation.successorId, [relation]);
  });
  return links;
});

/** Of the unfinished finish-to-start and unstarted start-to-start predecessors, the one due last. */
export function handOffOf(project: Project, activity: Activity, referenceDay: Day): HandOff | null {
  if (isStarted(activity)) return null;
  const links = linksBySuccessor(project);
  let last: Wait | null = null;
  // In Project, a link to a summary holds for all the work under it.
  for (const { id } of [activity, ...wbsPath(project, activity.wbsId)]) {
    for (const { predecessorId, type } of links.get(id) ?? []) {
      const wait = (type === 'FS' ? finishOf(project) : startOf(project))(findRow(project, predecessorId)!);
      if (wait && wait.activity !== activity && (!last || isAfter(wait, last))) last = wait;
    }
  }
  if (!last) return null;
  const due = last.time === null ? null : dayOf(last.time);
  const needsPlace = last.activity.wbsId !== activity.wbsId && hasSharedName(project, last.activity);
  const isOverdue = last.awaits === 'start' && due !== null && due < referenceDay;
  return {
    activity: last.activity,
    place: needsPlace ? placeOfActivity(project, last.activity) : '',
    awaits: last.awaits,
    due,
    isLate: isOverdue || isLate(last.activity, referenceDay),
  };
}

interface Wait extends Pick<HandOff, 'activity' | 'awaits'> {
  time: WallTime | null;
}

const isAfter = (a: Wait, b: Wait): boolean => (a.time ?? -Infinity) > (b.time ?? -Infinity);

const finishOf = oncePer((project: Project) =>
  oncePer((row: OutlineRow): Wait | null =>
    workUnder(project, row)
      .filter(({ isComplete }) => !isComplete)
      .map((activity): Wait => ({ activity, awaits: 'finish', time: activity.finish ?? activity.start }))
      .reduce<Wait | null>((last, wait) => (last && !isAfter(wait, last) ? last : wait), null),
  ),
);

const startOf = oncePer((project: Project) =>
  oncePer((row: OutlineRow): Wait | null => {
    const work = workUnder(project, row);
    if (work.some(isStarted)) return null;
    return work
      .map((activity): Wait => ({ activity, awaits: 'start', time: activity.start ?? activity.finish }))
      .reduce<Wait | null>((first, wait) => (first && !isAfter(first, wait) ? first : wait), null);
  }),
);

/** The activity itself, or those under a summary. Level of effort hands nothing over. */
function workUnder(project: Project, row: OutlineRow): Activity[] {
  if (!isNode(row)) return row.kind === 'task' ? [row] : [];
  const { rows } = treeOf(project);
  const work: Activity[] = [];
  for (let i = row.sortOrder + 1; i < rows.length && depthOf(project, rows[i]) > row.depth; i++) {
    const below = rows[i];
    if (!isNode(below) && below.kind === 'task') work.push(below);
  }
  return work;
}
