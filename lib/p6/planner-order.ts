import type { Pacer } from '../io/pacer';
import type { Activity } from '../model/schedule';

const RUN_LENGTH = 512;

/**
 * By start and then by ID, undated work last, numbered from 0. Short runs are sorted and then merged, because one sort
 * of them all would hold the thread too long.
 */
export async function inPlannerOrder(activities: readonly Activity[], pacer: Pacer): Promise<Activity[]> {
  const runs: Activity[][] = [];
  for (let from = 0; from < activities.length; from += RUN_LENGTH) {
    runs.push(activities.slice(from, from + RUN_LENGTH).sort(compare));
    await pacer.step();
  }
  while (runs.length > 1) {
    runs.push(merged(runs.shift()!, runs.shift()!));
    await pacer.step();
  }
  const ordered = runs[0] ?? [];
  await pacer.each(ordered, (activity, index) => (activity.sortOrder = index));
  return ordered;
}

function merged(first: readonly Activity[], second: readonly Activity[]): Activity[] {
  const both: Activity[] = [];
  let i = 0;
  let j = 0;
  while (i < first.length && j < second.length) both.push(compare(first[i], second[j]) <= 0 ? first[i++] : second[j++]);
  return both.concat(first.slice(i), second.slice(j));
}

function compare(a: Activity, b: Activity): number {
  if (a.start !== b.start) return (a.start ?? Infinity) - (b.start ?? Infinity);
  return a.code < b.code ? -1 : a.code > b.code ? 1 : 0;
}
