import type { Activity, Project } from '../model/schedule';
import { countPerRow, isNode, treeOf, type OutlineRow } from '../model/tree';
import { filterActivities, isFiltering, type FilterOptions } from './filter';

/** All branches are open or all are folded, apart from those that the user has toggled since. */
export interface Folds {
  expanded: boolean;
  toggled: Readonly<Record<string, boolean>>;
}

export const ALL_EXPANDED: Folds = { expanded: true, toggled: {} };

export function isExpanded(folds: Folds, nodeId: string): boolean {
  return folds.expanded !== (folds.toggled[nodeId] === true);
}

/** The activity list and the Gantt show an outline, and their exports hold the same one. */
export interface Outline {
  rows: OutlineRow[];
  /** These are the rows without the branches. */
  activities: Activity[];
  /** These pass the filter, whether or not they are folded away. */
  matches: readonly Activity[];
  /** At a node's `sortOrder` stands the number of matches under it. */
  matchesPerRow: Int32Array;
}

export interface OutlineOptions extends FilterOptions {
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

export interface RowsView {
  topRow: number;
  rowCount: number;
}

/** The last screenful also shows rows above `topRow`. They come last, since the list did not go there for them. */
export function rowsInView(rows: readonly OutlineRow[], { topRow, rowCount }: RowsView): OutlineRow[] {
  return [...rows.slice(topRow, topRow + rowCount), ...rows.slice(Math.max(0, rows.length - rowCount), topRow)];
}

/** Puts the first wanted row that was seen and is still listed at the top, under the headings that were seen with it. */
export function keptTopRow(
  rows: readonly OutlineRow[],
  seen: readonly OutlineRow[],
  isWanted: (row: OutlineRow) => boolean,
): number | null {
  const kept = seen.find((row) => isWanted(row) && rows.includes(row));
  if (!kept) return null;
  let top = rows.indexOf(kept);
  while (top > 0 && isNode(rows[top - 1]) && seen.includes(rows[top - 1])) top--;
  return top;
}
