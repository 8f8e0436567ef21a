import type { Pacer } from '../io/pacer';
import { oncePer } from '../model/once-per';
import type { Project } from '../model/schedule';

const ODD_SPACING = /[^\S ]|  |^ | $/;

/** Without letter case or odd spacing. Stored fingerprints are made from this, so it must not change. */
export function foldedName(name: string): string {
  const lower = name.toLowerCase();
  return ODD_SPACING.test(lower) ? lower.replace(/\s+/g, ' ').trim() : lower;
}

const keptNames = oncePer((project: Project) => new Array<string>(project.activities.length));

/** In the order of the project's activities. Recognising and matching both need them, so they are kept. */
export async function foldedNamesOf(project: Project, pacer: Pacer): Promise<readonly string[]> {
  const names = keptNames(project);
  if (names.at(-1) === undefined) {
    // Names repeat from floor to floor.
    const known = new Map<string, string>();
    await pacer.each(project.activities, ({ name }, index) => {
      let folded = known.get(name);
      if (folded === undefined) known.set(name, (folded = foldedName(name)));
      names[index] = folded;
    });
  }
  return names;
}
