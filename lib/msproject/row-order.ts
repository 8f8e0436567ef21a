import { pacedSort } from '../io/paced-sort';
import type { Pacer } from '../io/pacer';
import type { TaskRecord } from './records';

/**
 * Project places rows by their numbers, and other tools may write them in any order. Some of those put a key of their
 * own in that number, so the file's order stands where the outline numbers confirm it or the numbers give no outline.
 */
export async function inRowOrder(tasks: readonly TaskRecord[], pacer: Pacer): Promise<readonly TaskRecord[]> {
  if (await rises(tasks, (a, b) => a.rowId <= b.rowId, pacer)) return tasks;
  if (await rises(tasks, (a, b) => isEarlierInOutline(a.outlineNumber, b.outlineNumber), pacer)) return tasks;
  const sorted = await pacedSort(tasks, (a, b) => a.rowId - b.rowId, pacer);
  const follows = (a: TaskRecord, b: TaskRecord): boolean => a.rowId < b.rowId && b.outlineLevel <= a.outlineLevel + 1;
  return sorted[0].outlineLevel <= 1 && (await rises(sorted, follows, pacer)) ? sorted : tasks;
}

async function rises<Item>(
  items: readonly Item[],
  precedes: (a: Item, b: Item) => boolean,
  pacer: Pacer,
): Promise<boolean> {
  let isRising = true;
  await pacer.each(items, (item, index) => (isRising &&= index === 0 || precedes(items[index - 1], item)));
  return isRising;
}

function isEarlierInOutline(one: string | undefined, other: string | undefined): boolean {
  if (!one || !other) return false;
  const [own, others] = [one.split('.'), other.split('.')];
  const depth = others.findIndex((part, index) => part !== own[index]);
  return depth === own.length || Number(own[depth]) < Number(others[depth]);
}
