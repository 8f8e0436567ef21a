import type { Activity, ActivityCode, Project } from '../model/schedule';
import { nodesById } from '../model/wbs-path';
import { crewsOf } from './crews';
import type { TradeChoices } from './filter';
import { placeOf } from './place';
import { searchForm } from '../model/search-form';
import { tally, tallyOfProject } from './trade-tally';

export type TradeChoice =
  { kind: 'resourceIds' | 'trades' | 'wbsIds'; value: string } | { kind: 'codes'; value: ActivityCode };

export interface TradeOption {
  choice: TradeChoice;
  label: string;
  /** The place of a branch, or the group of a resource. */
  hint: string;
  count: number;
}

export interface TradeSection {
  kind: TradeChoice['kind'];
  /** Set for codes, which have a section per type. */
  codeType: string;
  options: TradeOption[];
}

/** Everything that some activity of the project can be picked by, each with its count among `counted`. */
export function tradeSectionsOf(project: Project, counted: readonly Activity[]): TradeSection[] {
  const used = tallyOfProject(project);
  const counts = counted === project.activities ? used : tally(project, counted);
  const section = (kind: TradeSection['kind'], options: TradeOption[], codeType = ''): TradeSection => ({
    kind,
    codeType,
    options: kind === 'wbsIds' ? options : inPickingOrder(options),
  });

  const trades = Array.from(used.trades.keys(), (value): TradeOption => {
    return { choice: { kind: 'trades', value }, label: value, hint: '', count: counts.trades.get(value) ?? 0 };
  });
  const resources = project.resources
    .filter(({ id }) => used.resources.has(id))
    .map(({ id, name, trade }): TradeOption => {
      const count = counts.resources.get(id) ?? 0;
      return { choice: { kind: 'resourceIds', value: id }, label: name, hint: trade ?? '', count };
    });
  const codeSections = Array.from(used.codes, ([type, values]) => {
    const options = Array.from(values.keys(), (value): TradeOption => {
      const count = counts.codes.get(type)?.get(value) ?? 0;
      return { choice: { kind: 'codes', value: { type, value } }, label: value, hint: '', count };
    });
    return section('codes', options, type);
  });
  const places = new Map<string | null, string>();
  const branches = project.wbs
    .filter(({ sortOrder }) => used.rows[sortOrder] > 0)
    .map(({ id, name, code, parentId, sortOrder }): TradeOption => {
      let hint = places.get(parentId);
      if (hint === undefined) places.set(parentId, (hint = placeOf(project, parentId)));
      return { choice: { kind: 'wbsIds', value: id }, label: name || code, hint, count: counts.rows[sortOrder] };
    });
  return [
    section('trades', trades),
    section('resourceIds', resources),
    ...codeSections,
    section('wbsIds', branches),
  ].filter(({ options }) => options.length > 0);
}

/** Choices that would list nothing come last. */
function inPickingOrder(options: TradeOption[]): TradeOption[] {
  const sorted = sortedByLabel(options);
  return sorted.filter(({ count }) => count > 0).concat(sorted.filter(({ count }) => count === 0));
}

/** "Level 2" before "Level 10", without a collator, which is slow per row on a phone. */
function sortedByLabel(options: TradeOption[]): TradeOption[] {
  return options
    .map((option) => ({ option, key: searchForm(option.label).replace(/\d+/g, (digits) => digits.padStart(9, '0')) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ option }) => option);
}

function indexOfChoice(choices: TradeChoices, choice: TradeChoice): number {
  if (choice.kind !== 'codes') return choices[choice.kind].indexOf(choice.value);
  return choices.codes.findIndex(({ type, value }) => type === choice.value.type && value === choice.value.value);
}

export function isChosen(choices: TradeChoices, choice: TradeChoice): boolean {
  return indexOfChoice(choices, choice) >= 0;
}

export function withChoiceToggled<Choices extends TradeChoices>(choices: Choices, choice: TradeChoice): Choices {
  const list: readonly unknown[] = choices[choice.kind];
  const at = indexOfChoice(choices, choice);
  return { ...choices, [choice.kind]: at < 0 ? [...list, choice.value] : list.filter((_, index) => index !== at) };
}

/** The names of what is picked, for a chip or a page header. */
export function chosenNames(project: Project, { trades, resourceIds, codes, wbsIds }: TradeChoices): string[] {
  return [
    ...trades,
    ...Array.from(crewsOf(project, resourceIds), ({ name }) => name),
    ...codes.map(({ value }) => value),
    ...wbsIds.filter((id) => nodesById(project).has(id)).map((id) => placeOf(project, id)),
  ];
}
