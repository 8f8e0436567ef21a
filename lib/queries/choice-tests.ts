import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { findTicked, type TradeRules } from '../trades/by-name';
import { editOf, type Tick } from '../trades/edits';
import { familyOf, isByName, namesIn, ownNameOf, type TradeChoice } from './choices';
import { fieldOf, type Field, type Offer } from './offers';

export type Picks = TradeRules & { choices: TradeChoice[] };

type Test = (activity: Activity) => boolean;

/**
 * The offers that a choice stands for. It may come from another update of the job, so where the very names are gone,
 * their case and spacing may differ, a resource may have changed its group, and the one top branch its name.
 */
export const offersFor = oncePer((field: Field) => oncePer((choice: TradeChoice) => findOffers(field, choice)));

function findOffers({ offers }: Field, choice: TradeChoice): Offer[] {
  const kind = choice.kind === 'leftOut' ? 'branch' : choice.kind;
  const wanted = namesIn(choice);
  const ownName = ownNameOf(choice);
  const matching = (isSame: (a: string, b: string) => boolean, from: number): Offer[] =>
    offers.filter((offer) => {
      if (offer.choice.kind !== kind || !isSame(ownNameOf(offer.choice), ownName)) return false;
      const names = namesIn(offer.choice);
      if (names.length !== wanted.length) return false;
      for (let i = names.length - 2; i >= from; i--) if (!isSame(names[i], wanted[i])) return false;
      return true;
    });

  const exact = matching((a, b) => a === b, 0);
  if (exact.length > 0) return exact;
  const loose = matching(isSameName, 0);
  if (loose.length > 0 || (kind !== 'resource' && kind !== 'branch')) return loose;
  if (kind === 'resource') return matching(isSameName, 1);
  const hasOneTop = offers.filter(({ parent }) => parent === null).length === 1;
  const byPath = matching(isSameName, hasOneTop && wanted.length > 2 ? 2 : 1);
  // Of several branches with one path, another code could mean another branch.
  const [code] = wanted;
  return code === '' ? byPath : byPath.filter((offer) => namesIn(offer.choice)[0] === code);
}

function isSameName(a: string, b: string): boolean {
  return a === b || searchForm(a).trim() === searchForm(b).trim();
}

/** By the offers' index: 1 for those that these choices take, with all that lies below them. */
export function takenBy(field: Field, choices: readonly TradeChoice[]): Uint8Array {
  const taken = new Uint8Array(field.offers.length);
  choices.forEach((choice) => offersFor(field)(choice).forEach(({ index }) => (taken[index] = 1)));
  field.offers.forEach(({ parent, index }) => parent && taken[parent.index] && (taken[index] = 1));
  return taken;
}

function anyOf(project: Project, choices: TradeChoice[], rules: TradeRules): Test {
  const field = fieldOf(project, choices[0].kind, rules);
  const taken = takenBy(field, choices);
  const isTaken = ({ index }: Offer): boolean => taken[index] === 1;
  return (activity) => field.some(activity, isTaken);
}

export function allOf(tests: readonly Test[]): Test {
  return (activity) => {
    for (let i = 0; i < tests.length; i++) if (!tests[i](activity)) return false;
    return true;
  };
}

/** Whether an activity lies within what the picker holds. */
export function choiceTest(project: Project, picks: Picks): Test {
  return allOf(
    Array.from(new Set(picks.choices.map(familyOf)), (family): Test => {
      const choices = picks.choices.filter((choice) => familyOf(choice) === family);
      const isInside = anyOf(project, choices, picks);
      return family === 'leftOut' ? (activity) => !isInside(activity) : isInside;
    }),
  );
}

export interface Missing {
  /** No activity of the project has them. They stay in force, and match nothing, until the user drops them. */
  choices: TradeChoice[];
  /** Activities ticked into or out of a chosen trade, which the project no longer has. */
  ticks: Tick[];
}

export function missingFrom(project: Project, picks: Picks): Missing {
  return {
    choices: picks.choices.filter(
      (choice) => choice.kind !== 'trade' && !project.activities.some(anyOf(project, [choice], picks)),
    ),
    ticks: picks.choices
      .filter(isByName)
      .flatMap(({ trade }) => editOf(picks.edits, trade).ticks)
      .filter((tick) => findTicked(project, tick) === null),
  };
}
