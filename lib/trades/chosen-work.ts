import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { titleLevelsOf } from '../model/title-branches';
import type { TradeRules } from './by-name';
import { choiceIndexOf, type ChoiceEntry, type ChoiceIndex } from './choice-index';
import { familyOf, namesIn, ownNameOf, type TradeChoice } from './choices';

export type Picks = TradeRules & { choices: TradeChoice[] };

type Test = (activity: Activity) => boolean;

const foundIn = oncePer((project: Project) =>
  oncePer((index: ChoiceIndex) => oncePer((choice: TradeChoice) => findEntries(project, index, choice))),
);

/**
 * The entries that a choice stands for. It may come from another update of the job, so where the very names are gone,
 * their case and spacing may differ, a resource may have changed its group, and the job its title.
 */
export function entriesFor(project: Project, index: ChoiceIndex, choice: TradeChoice): ChoiceEntry[] {
  return foundIn(project)(index)(choice);
}

function findEntries(project: Project, { entries }: ChoiceIndex, choice: TradeChoice): ChoiceEntry[] {
  const kind = choice.kind === 'leftOut' ? 'branch' : choice.kind;
  const wanted = namesIn(choice);
  const ownName = ownNameOf(choice);
  const matching = (isSame: (a: string, b: string) => boolean, from: number): ChoiceEntry[] =>
    entries.filter((entry) => {
      if (entry.choice.kind !== kind || !isSame(ownNameOf(entry.choice), ownName)) return false;
      const names = namesIn(entry.choice);
      if (names.length !== wanted.length) return false;
      for (let i = names.length - 2; i >= from; i--) if (!isSame(names[i], wanted[i])) return false;
      return true;
    });

  const exact = matching((a, b) => a === b, 0);
  if (exact.length > 0) return exact;
  const loose = matching(isSameName, 0);
  if (loose.length > 0 || (kind !== 'resource' && kind !== 'branch')) return loose;
  if (kind === 'resource') return matching(isSameName, 1);
  const byPath = matching(isSameName, 1 + titleLevelsOf(project));
  // Of several branches with one path, another code could mean another branch.
  const [code] = wanted;
  return code === '' ? byPath : byPath.filter((entry) => namesIn(entry.choice)[0] === code);
}

function isSameName(a: string, b: string): boolean {
  return a === b || searchForm(a).trim() === searchForm(b).trim();
}

/** Has a 1 at the position of each entry that these choices take, with all that lies below them. */
export function takenBy(project: Project, index: ChoiceIndex, choices: readonly TradeChoice[]): Uint8Array {
  const taken = new Uint8Array(index.entries.length);
  choices.forEach((choice) => entriesFor(project, index, choice).forEach(({ position }) => (taken[position] = 1)));
  index.entries.forEach(({ parent, position }) => parent && taken[parent.position] && (taken[position] = 1));
  return taken;
}

function anyOf(project: Project, choices: TradeChoice[], rules: TradeRules): Test {
  const index = choiceIndexOf(project, choices[0].kind, rules);
  const taken = takenBy(project, index, choices);
  const isTaken = ({ position }: ChoiceEntry): boolean => taken[position] === 1;
  return (activity) => index.some(activity, isTaken);
}

export function allOf(tests: readonly Test[]): Test {
  return (activity) => {
    for (let i = 0; i < tests.length; i++) if (!tests[i](activity)) return false;
    return true;
  };
}

/** Choices of one family are OR, and families are AND. */
export function choiceTest(project: Project, picks: Picks): Test {
  return allOf(
    Array.from(new Set(picks.choices.map(familyOf)), (family): Test => {
      const choices = picks.choices.filter((choice) => familyOf(choice) === family);
      const isInside = anyOf(project, choices, picks);
      return family === 'leftOut' ? (activity) => !isInside(activity) : isInside;
    }),
  );
}

/** No activity of the project has these. They stay in force, and match nothing, until the user drops them. */
export function missingChoices(project: Project, picks: Picks): TradeChoice[] {
  return picks.choices.filter(
    (choice) => choice.kind !== 'trade' && !project.activities.some(anyOf(project, [choice], picks)),
  );
}
