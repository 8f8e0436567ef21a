import type { Activity, Project } from '../model/schedule';

export type Change =
  /** In calendar days. `days` is the one figure that a row shows. */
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
