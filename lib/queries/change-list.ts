import type { ChangeKind, Comparison } from '../jobs/comparison';
import type { Activity, Project } from '../model/schedule';

export const CHANGE_KINDS: readonly ChangeKind[] = ['moved', 'new', 'done', 'removed'];

export interface ChangeGroup {
  kind: ChangeKind | 'milestones';
  /** In outline order. Removed work belongs to the earlier version. */
  activities: Activity[];
}

/** Every change once: the milestones first, then the other work by what happened to it. */
export function changeGroupsOf(project: Project, comparison: Comparison): ChangeGroup[] {
  const groups = { milestones: [], moved: [], new: [], done: [], removed: [] } as Record<
    ChangeGroup['kind'],
    Activity[]
  >;
  project.activities.concat(comparison.removed).forEach((activity) => {
    const change = comparison.changeOf(activity);
    if (change) groups[activity.isMilestone ? 'milestones' : change.kind].push(activity);
  });
  return (['milestones', ...CHANGE_KINDS] as const)
    .map((kind) => ({ kind, activities: groups[kind] }))
    .filter(({ activities }) => activities.length > 0);
}
