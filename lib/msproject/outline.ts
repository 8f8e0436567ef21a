import { MAX_NESTING } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { unreadable } from '../io/read-error';
import type { TaskRecord } from './records';

export interface TaskRow {
  task: TaskRecord;
  /** The unique ID, after its holder's in an inserted project, and made unique where the file repeats it. */
  id: string;
  parent: TaskRow | null;
  /** Siblings are numbered from 1. */
  position: number;
  childCount: number;
  isShown: boolean;
}

export interface TaskTree {
  /** Activities and summaries, in row order. */
  rows: TaskRow[];
  byUid: Map<number, TaskRow>;
  /** Stand-ins for tasks of other files, by unique ID. */
  ghosts: Map<number, TaskRecord>;
  inactiveCount: number;
}

export function isSummaryRow(row: TaskRow): boolean {
  return row.childCount > 0 || row.task.isSummary;
}

/**
 * A row's parent is the nearest earlier row with a lower level, else `holder`, the row of an inserted project.
 * An inactive row shows only to hold active ones.
 */
export async function treeOf(
  tasks: readonly TaskRecord[],
  holder: TaskRow | null,
  idPrefix: string,
  pacer: Pacer,
): Promise<TaskTree> {
  const tree: TaskTree = { rows: [], byUid: new Map(), ghosts: new Map(), inactiveCount: 0 };
  const projectRow = projectRowOf(tasks);
  const all: TaskRow[] = [];
  const open: TaskRow[] = [];
  let topCount = 0;
  await pacer.each(tasks, (task) => {
    if (task.isExternal) tree.ghosts.set(task.uid, task);
    if (task === projectRow || task.isExternal) return;
    while (open.length > 0 && open[open.length - 1].task.outlineLevel >= task.outlineLevel) open.pop();
    if (open.length > MAX_NESTING) throw unreadable('nestedTooDeep');
    const parent = open.length > 0 ? open[open.length - 1] : holder;
    const position = parent ? ++parent.childCount : ++topCount;
    const row = { task, id: idPrefix + task.uid, parent, position, childCount: 0, isShown: task.isActive };
    if (row.isShown) for (let above = parent; above && !above.isShown; above = above.parent) above.isShown = true;
    open.push(row);
    all.push(row);
  });

  await pacer.each(all, (row, index) => {
    if (!row.isShown) return;
    if (tree.byUid.has(row.task.uid)) row.id = `${row.id}~${index}`;
    else tree.byUid.set(row.task.uid, row);
    tree.rows.push(row);
  });
  tree.inactiveCount = all.length - tree.rows.length;
  return tree;
}

/** Some tools count levels from 0, so a row at that level is the project only if it is numbered 0 or stands alone. */
function projectRowOf(tasks: readonly TaskRecord[]): TaskRecord | undefined {
  const atLevelZero = tasks.filter((task) => task.outlineLevel === 0 && !task.isExternal);
  if (atLevelZero.length === 1 && atLevelZero[0] === tasks[0] && tasks.length > 1) return tasks[0];
  return atLevelZero.find((task) => task.uid === 0 || task.rowId === 0);
}

/** The code that the planner typed, else the parent's code and the row's place under it. */
export function wbsCodeOf({ task, parent, position }: TaskRow): string {
  return task.wbsCode || (parent ? `${wbsCodeOf(parent)}.${position}` : String(position));
}
