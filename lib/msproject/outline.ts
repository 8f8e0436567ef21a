import { MAX_NESTING } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { unreadable } from '../io/read-error';
import type { TaskRecord } from './records';

export interface OutlineRow {
  task: TaskRecord;
  /** The unique ID, made unique where the file repeats it. */
  id: string;
  parent: OutlineRow | null;
  /** Its place among its siblings, from 1. */
  position: number;
  childCount: number;
  isShown: boolean;
}

export interface Outline {
  /** Activities and summaries, in row order. */
  rows: OutlineRow[];
  byUid: Map<number, OutlineRow>;
}

export function isSummaryRow(row: OutlineRow): boolean {
  return row.childCount > 0 || row.task.isSummary;
}

/** A row's parent is the nearest earlier row with a lower level. An inactive row shows only to hold active ones. */
export async function outlineOf(tasks: readonly TaskRecord[], pacer: Pacer): Promise<Outline> {
  const projectRow = projectRowOf(tasks);
  const all: OutlineRow[] = [];
  const open: OutlineRow[] = [];
  let topCount = 0;
  await pacer.each(tasks, (task) => {
    if (task === projectRow || task.isExternal) return;
    while (open.length > 0 && open[open.length - 1].task.outlineLevel >= task.outlineLevel) open.pop();
    if (open.length > MAX_NESTING) throw unreadable('nestedTooDeep');
    const parent = open.length > 0 ? open[open.length - 1] : null;
    const position = parent ? ++parent.childCount : ++topCount;
    const row = { task, id: String(task.uid), parent, position, childCount: 0, isShown: task.isActive };
    if (row.isShown) for (let above = parent; above && !above.isShown; above = above.parent) above.isShown = true;
    open.push(row);
    all.push(row);
  });

  const outline: Outline = { rows: [], byUid: new Map() };
  await pacer.each(all, (row, index) => {
    if (!row.isShown) return;
    if (outline.byUid.has(row.task.uid)) row.id = `${row.id}~${index}`;
    else outline.byUid.set(row.task.uid, row);
    outline.rows.push(row);
  });
  return outline;
}

/** Some tools count levels from 0, so a row at that level is the project only if it is numbered 0 or stands alone. */
function projectRowOf(tasks: readonly TaskRecord[]): TaskRecord | undefined {
  const atLevelZero = tasks.filter((task) => task.outlineLevel === 0 && !task.isExternal);
  if (atLevelZero.length === 1 && atLevelZero[0] === tasks[0] && tasks.length > 1) return tasks[0];
  return atLevelZero.find((task) => task.uid === 0 || task.rowId === 0);
}

/** The code that the planner typed, else the parent's code and the row's place under it. */
export function wbsCodeOf({ task, parent, position }: OutlineRow): string {
  return task.wbsCode || (parent ? `${wbsCodeOf(parent)}.${position}` : String(position));
}
