import { oncePer } from './once-per';
import { projectIndex } from './project-index';
import type { Activity, Project, WbsNode } from './schedule';
import { firstDayOf, lastDayOf, type DaySpan } from './span';
import { nodesById } from './wbs-path';

export type OutlineRow = WbsNode | Activity;

export function isNode(row: OutlineRow): row is WbsNode {
  return 'depth' in row;
}

export function parentIdOf(row: OutlineRow): string | null {
  return isNode(row) ? row.parentId : row.wbsId;
}

const activitiesById = projectIndex(({ activities }) => {
  const byId = new Map<string, Activity>();
  return { items: activities, add: (activity: Activity) => byId.set(activity.id, activity), finish: () => byId };
});

export function findRow(project: Project, id: string): OutlineRow | undefined {
  return activitiesById(project).get(id) ?? nodesById(project).get(id);
}

/** Both arrays are indexed by `sortOrder`. A parent of -1 is the top. */
export const treeOf = oncePer((project: Project): { rows: OutlineRow[]; parents: Int32Array } => {
  const nodes = nodesById(project);
  const rows = new Array<OutlineRow>(project.wbs.length + project.activities.length);
  const parents = new Int32Array(rows.length);
  let lastParentId: string | null = null;
  let parent = -1;
  // Siblings come in runs, so most rows need no look-up.
  const add = (row: OutlineRow, parentId: string | null): void => {
    if (parentId !== lastParentId) parent = parentId === null ? -1 : nodes.get(parentId)!.sortOrder;
    lastParentId = parentId;
    rows[row.sortOrder] = row;
    parents[row.sortOrder] = parent;
  };
  project.wbs.forEach((node) => add(node, node.parentId));
  project.activities.forEach((activity) => add(activity, activity.wbsId));
  return { rows, parents };
});

export function depthOf(project: Project, row: OutlineRow): number {
  if (isNode(row)) return row.depth;
  return row.wbsId === null ? 0 : nodesById(project).get(row.wbsId)!.depth + 1;
}

/** Gives, by `sortOrder`, 1 for each of these activities, and for a node how many of them lie under it. */
export function countPerRow(project: Project, activities: readonly Activity[]): Int32Array {
  const { parents } = treeOf(project);
  const counts = new Int32Array(parents.length);
  for (let i = 0; i < activities.length; i++) counts[activities[i].sortOrder] = 1;
  for (let row = parents.length - 1; row >= 0; row--) if (parents[row] >= 0) counts[parents[row]] += counts[row];
  return counts;
}

/** A node spans those of these activities that lie under it. A row without dates has no span. */
export function spansUnder(project: Project, activities: readonly Activity[]): (row: OutlineRow) => DaySpan | null {
  const { parents } = treeOf(project);
  const firsts = new Float64Array(parents.length).fill(Infinity);
  const lasts = new Float64Array(parents.length).fill(-Infinity);
  activities.forEach((activity) => {
    firsts[activity.sortOrder] = firstDayOf(activity) ?? Infinity;
    lasts[activity.sortOrder] = lastDayOf(activity) ?? -Infinity;
  });
  for (let row = parents.length - 1; row >= 0; row--) {
    const parent = parents[row];
    if (parent >= 0 && firsts[row] < firsts[parent]) firsts[parent] = firsts[row];
    if (parent >= 0 && lasts[row] > lasts[parent]) lasts[parent] = lasts[row];
  }
  return ({ sortOrder }) =>
    firsts[sortOrder] === Infinity ? null : { first: firsts[sortOrder], last: lasts[sortOrder] };
}

const spansOf = oncePer((project: Project) => spansUnder(project, project.activities));

/** A node spans all the work under it. */
export function spanOf(project: Project, row: OutlineRow): DaySpan | null {
  return spansOf(project)(row);
}
