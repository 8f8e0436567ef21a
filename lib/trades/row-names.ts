import { oncePer } from '../model/once-per';
import type { Activity, Project, WbsNode } from '../model/schedule';
import { searchForm } from '../model/search-form';

/** A row's name in its search form, made when it is first asked for. */
export const searchNamesOf = oncePer((project: Project) => {
  const names = new Array<string>(project.wbs.length + project.activities.length);
  return (row: Activity | WbsNode): string => (names[row.sortOrder] ??= searchForm(row.name).trim());
});

/** The activities that carry each name, whatever its case and spacing. */
export const activitiesByName = oncePer((project: Project) => {
  const nameOf = searchNamesOf(project);
  const byName = new Map<string, Activity[]>();
  project.activities.forEach((activity) => {
    const name = nameOf(activity);
    const same = byName.get(name);
    if (same) same.push(activity);
    else byName.set(name, [activity]);
  });
  return byName;
});

/** The top branches that hold all the others. They name the job, and say nothing about a single activity. */
export const trunkOf = oncePer(({ wbs }: Project): ReadonlySet<string> => {
  const widths: number[] = [];
  wbs.forEach(({ depth }) => (widths[depth] = (widths[depth] ?? 0) + 1));
  const trunk = new Set<string>();
  for (let depth = 0; widths[depth] === 1 && depth + 1 < widths.length; depth++) trunk.add(wbs[depth].id);
  return trunk;
});
