import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { dayOf, type WallTime } from '../model/wall-time';
import { foldedName } from './folded-names';
import { matchActivities } from './matching';

export type Change =
  /** In calendar days. `days` is the one figure that a row shows: 0 where started work keeps its finish. */
  { kind: 'moved'; startDays: number; finishDays: number; days: number } | { kind: 'new' | 'done' | 'removed' };

export type ChangeKind = Change['kind'];

/** A version of a job against the one before it. */
export interface Comparison {
  /** It may be rebuilt from a stored list, and then has no calendars, links, notes or float. */
  earlier: Project;
  /** The same work in the earlier version. Its name differs where the work was renamed. */
  earlierOf(activity: Activity): Activity | null;
  /** The same work in the later version. */
  laterOf(earlierActivity: Activity): Activity | null;
  /** Takes an activity of the later version, or one of `removed`. */
  changeOf(activity: Activity): Change | null;
  /** These belong to `earlier`. */
  removed: readonly Activity[];
  counts: Record<ChangeKind, number>;
  /** How far the project's finish moved, in calendar days. */
  finishDays: number | null;
}

const NEW: Change = { kind: 'new' };
const DONE: Change = { kind: 'done' };
const REMOVED: Change = { kind: 'removed' };

export async function compareVersions(earlier: Project, later: Project, pacer: Pacer): Promise<Comparison> {
  const earlierByLater = await matchActivities(earlier, later, pacer);
  const laterByEarlier = new Map<Activity, Activity>();
  const changes = new Map<Activity, Change>();
  const counts = { moved: 0, new: 0, done: 0, removed: 0 };
  const note = (activity: Activity, change: Change | null): void => {
    if (!change) return;
    changes.set(activity, change);
    counts[change.kind]++;
  };

  await pacer.each(later.activities, (activity) => {
    const before = earlierByLater.get(activity);
    if (before) laterByEarlier.set(before, activity);
    note(activity, before ? changeBetween(before, activity) : NEW);
  });
  const removed = earlier.activities.filter((activity) => !laterByEarlier.has(activity));
  await pacer.each(removed, (activity) => note(activity, REMOVED));

  return {
    earlier,
    earlierOf: (activity) => earlierByLater.get(activity) ?? null,
    laterOf: (activity) => laterByEarlier.get(activity) ?? null,
    changeOf: (activity) => changes.get(activity) ?? null,
    removed,
    counts,
    finishDays: daysBetween(earlier.finishDate, later.finishDate),
  };
}

/** The name that renamed work had before. Planners also reuse an ID for other work, so the user should see it. */
export function earlierNameOf(comparison: Comparison, activity: Activity): string | null {
  const name = comparison.earlierOf(activity)?.name;
  return name === undefined || foldedName(name) === foldedName(activity.name) ? null : name;
}

function changeBetween(before: Activity, now: Activity): Change | null {
  if (now.isComplete) return before.isComplete ? null : DONE;
  if (isSameDay(before.start, now.start) && isSameDay(before.finish, now.finish)) return null;
  const startDays = daysBetween(before.start, now.start) ?? 0;
  const finishDays = daysBetween(before.finish, now.finish) ?? 0;
  return {
    kind: 'moved',
    startDays,
    finishDays,
    days: now.actualStart !== null || !startDays ? finishDays : startDays,
  };
}

function daysBetween(from: WallTime | null, to: WallTime | null): number | null {
  return from === null || to === null ? null : dayOf(to) - dayOf(from);
}

function isSameDay(a: WallTime | null, b: WallTime | null): boolean {
  return a === b || daysBetween(a, b) === 0;
}
