import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { placeOf } from '../queries/place';
import { oneLine } from '../wording/plain-text';

/** `A1010 Pour slab [Level 2 › Structure] ✓`. The place is there when other work of the project has the same name. */
export async function createTitleWriter(project: Project, pacer: Pacer): Promise<(activity: Activity) => string> {
  const keyOf = ({ name }: Activity): string => oneLine(name).toLowerCase();
  const isShared = new Map<string, boolean>();
  await pacer.each(project.activities, (activity) => {
    const key = keyOf(activity);
    isShared.set(key, isShared.has(key));
  });
  return (activity) => {
    const place = isShared.get(keyOf(activity)) ? placeOf(project, activity.wbsId) : '';
    return oneLine(`${activity.code} ${activity.name}${place && ` [${place}]`}${activity.isComplete ? ' ✓' : ''}`);
  };
}
