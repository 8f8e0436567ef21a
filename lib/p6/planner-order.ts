import type { Pacer } from '../io/pacer';
import type { Activity } from '../model/schedule';

/**
 * By start and then by ID, undated work last, numbered from 0. Activities are bucketed by start, because one sort
 * of them all would hold the thread too long.
 */
export async function inPlannerOrder(activities: readonly Activity[], pacer: Pacer): Promise<Activity[]> {
  const byStart = new Map<number, Activity[]>();
  await pacer.each(activities, (activity) => {
    const start = activity.start ?? Infinity;
    const bucket = byStart.get(start);
    if (bucket) bucket.push(activity);
    else byStart.set(start, [activity]);
  });
  const ordered: Activity[] = [];
  const place = (activity: Activity): void => {
    activity.sortOrder = ordered.push(activity) - 1;
  };
  const starts = Array.from(new Float64Array(Array.from(byStart.keys())).sort());
  await pacer.each(starts, (start) => byStart.get(start)!.sort(byCode).forEach(place));
  return ordered;
}

function byCode(a: Activity, b: Activity): number {
  return a.code < b.code ? -1 : a.code > b.code ? 1 : 0;
}
