import type { Comparison } from '../jobs/comparison';
import type { Activity, Project } from '../model/schedule';
import type { Day } from '../model/wall-time';
import { filterActivities, isFiltering, type ActivityFilter } from './filter';
import { countPerRow, isNode, treeOf, type OutlineRow } from './tree';

/** Which branches are open: all or none, apart from those that the user has toggled since. */
export interface Folds {
  expanded: boolean;
  toggled: Readonly<Record<string, boolean>>;
}

export const ALL_EXPANDED: Folds = { expanded: true, toggled: {} };

export function isExpanded(folds: Folds, nodeId: string): boolean {
  return folds.expanded !== (folds.toggled[nodeId] === true);
}

/** What the activity list or the Gantt shows, and so what their exports hold. */
export interface Outline {
  rows: OutlineRow[];
  /** The activities among the rows. */
  activities: Activity[];
  /** Those that pass the filter, folded away or not. */
  matches: readonly Activity[];
  /** By `sortOrder`, how many matches lie under each node. */
  matchesPerRow: Int32Array;
}

export interface OutlineOptions {
  filter: ActivityFilter;
  referenceDay: Day;
  /** What the Changed chip goes by. */
  comparison: Comparison | null;
  folds: Folds;
  /** The Gantt has no place for an activity without dates. */
  datedOnly?: boolean;
}

export function outlineOf(project: Project, options: OutlineOptions): Outline {
  const { filter, referenceDay, comparison, folds, datedOnly } = options;
  let matches = filterActivities(project, filter, referenceDay, comparison);
  if (datedOnly) matches = matches.filter(({ start, finish }) => start !== null || finish !== null);
  const matchesPerRow = countPerRow(project, matches);
  const showsEmptyBranches = !datedOnly && !isFiltering(filter);

  const { rows: allRows, parents } = treeOf(project);
  const isOpen = new Uint8Array(allRows.length);
  const rows: OutlineRow[] = [];
  const activities: Activity[] = [];
  for (let i = 0; i < allRows.length; i++) {
    if ((parents[i] >= 0 && !isOpen[parents[i]]) || (matchesPerRow[i] === 0 && !showsEmptyBranches)) continue;
    const row = allRows[i];
    rows.push(row);
    if (!isNode(row)) activities.push(row);
    else if (isExpanded(folds, row.id)) isOpen[i] = 1;
  }
  return { rows, activities, matches, matchesPerRow };
}
