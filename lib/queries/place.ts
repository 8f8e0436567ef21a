import { oncePer } from '../model/once-per';
import type { Activity, Project, WbsNode } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { nodesById, PATH_SEPARATOR } from '../model/wbs-path';
import { activitiesByName, searchNamesOf } from '../trades/row-names';

/** The WBS names from the top down, or only the last few. */
export function pathText(project: Project, wbsId: string | null, levels = Infinity): string {
  if (wbsId === null) return '';
  const { name, code, parentId } = nodesById(project).get(wbsId)!;
  const own = name || code;
  return levels > 1 && parentId !== null ? pathText(project, parentId, levels - 1) + PATH_SEPARATOR + own : own;
}

function sameNamed(project: Project, activity: Activity): readonly Activity[] {
  return activitiesByName(project).get(searchNamesOf(project)(activity))!;
}

export function hasSharedName(project: Project, activity: Activity): boolean {
  return sameNamed(project, activity).length > 1;
}

/** The shortest end of an activity's WBS path that tells it from every other activity of its name. */
export function placeOfActivity(project: Project, activity: Activity): string {
  const levels = placeLevels(project)(sameNamed(project, activity));
  return pathText(project, activity.wbsId, levels.get(activity.wbsId));
}

const upwardPathIn = oncePer((project: Project): ((node: WbsNode) => string) =>
  oncePer(({ name, code, parentId }: WbsNode): string => {
    const own = searchForm(name).trim() || code;
    return parentId === null ? own : `${own}\0${upwardPathIn(project)(nodesById(project).get(parentId)!)}`;
  }),
);

const placeLevels = oncePer((project: Project) =>
  oncePer((namesakes: readonly Activity[]) => levelsToTellApart(project, namesakes)),
);

/** Two paths share their longest end with a neighbour once they are sorted from the bottom up. */
function levelsToTellApart(project: Project, activities: readonly Activity[]): Map<string | null, number> {
  const keys = new Map<string | null, string>();
  for (const { wbsId } of activities) {
    keys.set(wbsId, wbsId === null ? '' : upwardPathIn(project)(nodesById(project).get(wbsId)!));
  }
  const sorted = Array.from(new Set(keys.values())).sort();
  const paths = sorted.map((key) => key.split('\0'));
  const levels = new Map(
    sorted.map((key, i) => [
      key,
      1 + Math.max(sharedLevels(paths[i], paths[i - 1]), sharedLevels(paths[i], paths[i + 1])),
    ]),
  );
  return new Map(Array.from(keys, ([wbsId, key]) => [wbsId, levels.get(key)!]));
}

function sharedLevels(path: string[], other: string[] = []): number {
  let count = 0;
  while (count < path.length && path[count] === other[count]) count++;
  return count;
}
