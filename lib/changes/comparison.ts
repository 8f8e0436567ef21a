import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { dayOf, type WallTime } from '../model/wall-time';
import { foldedName } from './folded-names';
import { matchActivities, type Match } from './matching';

export type Change =
  /** These are calendar days. `days` is the one figure that a row shows, and 0 where started work keeps its finish. */
  { kind: 'moved'; startDays: number; finishDays: number; days: number } | { kind: 'new' | 'done' | 'removed' };

export interface Comparison extends Match {
  /** Takes an activity of the later file, or one of `removed`. */
  changeOf(activity: Activity): Change | null;
  /** These belong to `earlier`. */
  removed: readonly Activity[];
  /** False where either file is only a part of the job, so that figures for the whole would mislead. */
  areBothWhole: boolean;
}

export interface PartialSides {
  isEarlierPartial: boolean;
  /** Nothing counts as removed from such a file. */
  isLaterPartial: boolean;
}

/** Two schedules past this size may not fit in a phone's memory together. */
export const MAX_ACTIVITIES_COMPARED = 50_000;

const NEW: Change = { kind: 'new' };
const DONE: Change = { kind: 'done' };
const REMOVED: Change = { kind: 'removed' };

export async function compareProjects(
  earlier: Project,
  later: Project,
  pacer: Pacer,
  { isEarlierPartial = false, isLaterPartial = false }: Partial<PartialSides> = {},
): Promise<Comparison> {
  const match = await matchActivities(earlier, later, pacer);
  const changes = new Map<Activity, Change>();
  await pacer.each(later.activities, (activity) => {
    const before = match.earlierOf(activity);
    const change = before ? changeBetween(before, activity) : NEW;
    if (change) changes.set(activity, change);
  });
  const removed = isLaterPartial ? [] : earlier.activities.filter((activity) => !match.laterOf(activity));
  await pacer.each(removed, (activity) => changes.set(activity, REMOVED));
  const areBothWhole = !isEarlierPartial && !isLaterPartial;
  return { ...match, changeOf: (activity) => changes.get(activity) ?? null, removed, areBothWhole };
}

export function isRemoved(activity: Activity, comparison: Comparison | null): boolean {
  return comparison?.changeOf(activity) === REMOVED;
}

/** Removed work belongs to the earlier file. */
export function projectOf(activity: Activity, project: Project, comparison: Comparison | null): Project {
  return isRemoved(activity, comparison) ? comparison!.earlier : project;
}

/** Gives null unless the work was renamed. */
export function earlierNameOf(comparison: Comparison, activity: Activity): string | null {
  const name = comparison.earlierOf(activity)?.name;
  return name === undefined || foldedName(name) === foldedName(activity.name) ? null : name;
}

export function daysBetween(from: WallTime | null, to: WallTime | null): number | null {
  return from === null || to === null ? null : dayOf(to) - dayOf(from);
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

function isSameDay(a: WallTime | null, b: WallTime | null): boolean {
  return a === b || daysBetween(a, b) === 0;
}
