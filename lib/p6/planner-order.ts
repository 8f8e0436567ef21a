import { pacedSort } from '../io/paced-sort';
import type { Pacer } from '../io/pacer';
import type { Activity } from '../model/schedule';

/** A branch up to this size is sorted in one go, among many others. */
const SMALL_BRANCH = 64;

/**
 * Orders work branch by branch, then by start and by ID, with undated work last, and numbers it from 0. Work whose node
 * is missing is ordered with that at the top, where it will stand.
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
    else branch.sort(comparePlanned).forEach(append);
  });
  for (const branch of large) await pacer.each(await pacedSort(branch, comparePlanned, pacer), append);
  return ordered;
}

export function comparePlanned(a: Pick<Activity, 'start' | 'code'>, b: typeof a): number {
  if (a.start !== b.start) return (a.start ?? Infinity) - (b.start ?? Infinity);
  return a.code < b.code ? -1 : a.code > b.code ? 1 : 0;
}
