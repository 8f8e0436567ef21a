import type { Pacer } from '../io/pacer';
import { oncePer } from '../model/once-per';
import type { Activity, Project, WbsNode } from '../model/schedule';
import { titleLevelsOf } from '../model/title-branches';
import { nodesById, wbsPath } from '../model/wbs-path';

const ODD_SPACING = /[^\S ]|  |^ | $/;

/** Drops letter case and odd spacing. Stored fingerprints and places are made with it, so it must not change. */
export function foldedName(name: string): string {
  const lower = name.toLowerCase();
  return ODD_SPACING.test(lower) ? lower.replace(/\s+/g, ' ').trim() : lower;
}

/** The names come in the order of the project's activities. */
export async function foldedNamesOf(project: Project, pacer: Pacer): Promise<string[]> {
  // Names repeat from floor to floor.
  const known = new Map<string, string>();
  const names: string[] = [];
  await pacer.each(project.activities, ({ name }) => {
    let folded = known.get(name);
    if (folded === undefined) known.set(name, (folded = foldedName(name)));
    names.push(folded);
  });
  return names;
}

const placesIn = oncePer((project: Project) =>
  oncePer(({ id }: WbsNode) =>
    wbsPath(project, id)
      .slice(titleLevelsOf(project))
      .map(({ name, code }) => foldedName(name || code))
      .join('\n'),
  ),
);

/** For matching, an activity's place is its WBS path below the job's title. */
export function foldedPlace(project: Project, { wbsId }: Activity): string {
  return wbsId === null ? '' : placesIn(project)(nodesById(project).get(wbsId)!);
}
