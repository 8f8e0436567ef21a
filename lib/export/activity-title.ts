import type { Activity, Project } from '../model/schedule';
import { hasSharedName, placeOfActivity } from '../queries/place';
import { oneLine } from '../wording/plain-text';

/** Gives `A1010 Pour slab [Level 2] ✓`. The place is there when other work has the same name. */
export function titleOf(project: Project, activity: Activity): string {
  const place = hasSharedName(project, activity) ? placeOfActivity(project, activity) : '';
  return oneLine(`${activity.code} ${activity.name}${place && ` [${place}]`}${activity.isComplete ? ' ✓' : ''}`);
}
