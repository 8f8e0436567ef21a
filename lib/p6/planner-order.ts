import type { Pacer } from '../io/pacer';
import type { Activity } from '../model/schedule';

/** The most that are sorted in one go: as one of many small branches, and as one run of a large branch. */
const SMALL_BRANCH = 64;
const RUN_LENGTH = 512;

/**
 * Branch by branch, and within each by start and then by ID, undated work last, numbered from 0. Work whose node is
 * missing is ordered with that at the top, where it will stand.
 */
export async function inPlannerOrder(
  activities: readonly Activity[],
  nodes: readonly { id: string }[],
  pacer: Pacer,
): Promise<Activity[]> {
  const top: Activity[] = [];
  const byNode = new Map<string | null, Activity[]>([[null, top]]);
  await pacer.each(nodes, ({ id }) => byNode.set(id, []));
  await pacer.each(activities, (activity) => (byNode.get(activity.wbsId) ?? top).push(activity));

  const ordered: Activity[] = [];
  const append = (activity: Activity): void => {
    activity.sortOrder = ordered.length;
    ordered.push(activity);
  };
  const large: Activity[][] = [];
  await pacer.each(Array.from(byNode.values()), (branch) => {
    if (branch.length > SMALL_BRANCH) large.push(branch);
    else branch.sort(compare).forEach(append);
  });
  for (const branch of large) await pacer.each(await sortedInRuns(branch, pacer), append);
  return ordered;
}

/** Short runs are sorted and then merged, because one sort of them all would hold the thread too long. */
async function sortedInRuns(activities: readonly Activity[], pacer: Pacer): Promise<Activity[]> {
  const runs: Activity[][] = [];
  for (let from = 0; from < activities.length; from += RUN_LENGTH) {
    runs.push(activities.slice(from, from + RUN_LENGTH).sort(compare));
    await pacer.step();
  }
  while (runs.length > 1) {
    runs.push(merged(runs.shift()!, runs.shift()!));
    await pacer.step();
  }
  return runs[0];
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
