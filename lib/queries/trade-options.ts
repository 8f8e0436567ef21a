import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { OTHER_WORK } from '../trades/word-lists';
import { choiceTest, offersFor, type Picks } from './choice-tests';
import { choiceName, familyOf, keyOfChoice, type TradeChoice } from './choices';
import { filterActivities, NO_FILTER } from './filter';
import { sortedByLabel } from './label-order';
import { lookAheadOf, type LookAheadOptions } from './look-ahead';
import { fieldOf, type Field, type Offer } from './offers';
import { PATH_SEPARATOR } from './place';
import { textMatcher } from './search';

export interface TradeOption {
  /** Unique within the picker. */
  id: string;
  /** Toggle this to tick or untick the option. */
  choice: TradeChoice;
  isOn: boolean;
  /** The choice that leaves this branch out, while it does. */
  leftOutBy: TradeChoice | null;
  label: string;
  /** The group of a resource, or what lies above a branch or a code value. */
  hint: string;
  /** How many rows it gives, under the choices of the other families. */
  count: number;
}

export interface TradeSection {
  kind: Exclude<TradeChoice['kind'], 'leftOut'>;
  /** Set for codes, which have a section per type. */
  codeType: string;
  options: TradeOption[];
}

/** What the look-ahead, with its overdue work, or else the activity list would show with no trade picked. */
export function pickableRows(project: Project, options: LookAheadOptions, isLookAhead: boolean): readonly Activity[] {
  const filter = { ...options.filter, choices: [] };
  if (isLookAhead) return lookAheadOf(project, { ...options, filter, isOverdueOpen: true }).listed;
  return filterActivities(project, filter, options.referenceDay, options.comparison);
}

export function searchedOptions(options: TradeOption[], query: string): TradeOption[] {
  const matches = textMatcher(query);
  return matches ? options.filter(({ label, hint }) => matches(searchForm(`${label}\n${hint}`))) : options;
}

/** Everything that the project's work can be picked by. `rows` are those that would be listed with nothing picked. */
export function tradeSectionsOf(project: Project, rows: readonly Activity[], picks: Picks = NO_FILTER): TradeSection[] {
  const sectionsOf = (kind: TradeChoice['kind']): TradeSection[] => {
    const field = fieldOf(project, kind, picks);
    const held = heldByOffer(field, picks.choices);
    const countOf = counterOf(project, field, rows, picks);
    const uses = kind === 'trade' ? null : usesOf(project)(field);
    const offers = field.offers.filter(({ index }) => uses?.[index] !== 0);
    const sections = new Map<string, TradeSection>();
    for (const offer of offers) {
      const { choice } = offer;
      const codeType = choice.kind === 'code' ? choice.type : '';
      const key = `${choice.kind} ${codeType}`;
      if (!sections.has(key)) sections.set(key, { kind: choice.kind as TradeSection['kind'], codeType, options: [] });
      const own = held.get(offer) ?? null;
      sections.get(key)!.options.push(optionOf(offer, own, countOf(offer, own), picks.language));
    }
    return Array.from(sections.values(), (section) => ({ ...section, options: inPickingOrder(section) }));
  };

  const staff = sectionsOf('resource').sort((a, b) => Number(b.kind === 'group') - Number(a.kind === 'group'));
  return [...sectionsOf('trade'), ...staff, ...sectionsOf('code'), ...sectionsOf('branch')];
}

/** Counts an offer's rows under the choices that would still narrow them once it is ticked. */
function counterOf(
  project: Project,
  field: Field,
  rows: readonly Activity[],
  picks: Picks,
): (offer: Offer, held: TradeChoice | null) => number {
  const families = picks.choices.map(familyOf);
  const tallies = new Map<string, Int32Array>();
  return (offer, held) => {
    const family = familyOf(offer.choice);
    // Most offers count the same rows, and so share a tally. Ticking a branch that is left out brings it back.
    const key = held?.kind === 'leftOut' ? keyOfChoice(held) : families.includes(family) ? family : '';
    if (!tallies.has(key)) {
      const choices = picks.choices.filter((choice, index) => choice !== held && families[index] !== family);
      const counted = choices.length === 0 ? rows : rows.filter(choiceTest(project, { ...picks, choices }));
      tallies.set(key, counted === project.activities ? usesOf(project)(field) : tally(field, counted));
    }
    return tallies.get(key)![offer.index];
  };
}

/** A choice from an earlier update may be spelled otherwise than the offer that it stands for. */
function heldByOffer(field: Field, choices: TradeChoice[]): Map<Offer, TradeChoice> {
  return new Map(choices.flatMap((choice) => offersFor(field, choice).map((offer) => [offer, choice] as const)));
}

function optionOf({ choice, index }: Offer, held: TradeChoice | null, count: number, language: string): TradeOption {
  const isOn = held !== null && held.kind !== 'leftOut';
  const above = 'path' in choice ? choice.path.slice(0, -1).join(PATH_SEPARATOR) : '';
  return {
    id: `${choice.kind} ${index}`,
    choice: isOn ? held : choice,
    isOn,
    leftOutBy: isOn ? null : held,
    label: 'path' in choice ? choice.path[choice.path.length - 1] : choiceName(choice, language),
    hint: choice.kind === 'resource' ? (choice.group ?? '') : above,
    count,
  };
}

const usesOf = oncePer((project: Project) => oncePer((field: Field) => tally(field, project.activities)));

/** By the offers' index. An activity counts once, however many of an offer's children it has. */
function tally(field: Field, activities: readonly Activity[]): Int32Array {
  const counts = new Int32Array(field.offers.length);
  const lastCounted = new Int32Array(field.offers.length).fill(-1);
  let row = 0;
  const add = (own: Offer): boolean => {
    for (let offer: Offer | null = own; offer && lastCounted[offer.index] !== row; offer = offer.parent) {
      lastCounted[offer.index] = row;
      counts[offer.index]++;
    }
    return false;
  };
  for (; row < activities.length; row++) field.some(activities[row], add);
  return counts;
}

/** Branches keep the outline's order. Elsewhere, choices that would list nothing come last. */
function inPickingOrder({ kind, options }: TradeSection): TradeOption[] {
  if (kind === 'branch') return options;
  const isOtherWork = ({ choice }: TradeOption): boolean => choice.kind === 'trade' && choice.trade === OTHER_WORK;
  const named = options.filter((option) => !isOtherWork(option));
  const sorted = sortedByLabel(named, ({ label, hint }) =>
    kind === 'code' && hint ? hint + PATH_SEPARATOR + label : label,
  );
  return [
    ...sorted.filter(({ count }) => count > 0),
    ...options.filter(isOtherWork),
    ...sorted.filter(({ count }) => count === 0),
  ];
}
