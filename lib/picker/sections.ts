import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { filterActivities } from '../queries/filter';
import { sortedByLabel } from '../queries/label-order';
import { lookAheadOf, rowsIn, type LookAheadOptions } from '../queries/look-ahead';
import { textMatcher } from '../queries/search';
import { choiceIndexOf, type ChoiceEntry, type ChoiceIndex } from '../trades/choice-index';
import { familyOf, isByName, keyOfChoice, ownNameOf, shortChoiceName, type TradeChoice } from '../trades/choices';
import { choiceTest, entriesFor, type Picks } from '../trades/chosen-work';
import { builtInWords, tradeName } from '../trades/word-lists';
import { countsOf, hintOf, LONG_LIST, USAGE, type ChoiceList } from './choice-lists';

export interface TradeOption {
  /** Toggle this to tick or untick the option. */
  choice: TradeChoice;
  isOn: boolean;
  /** While the branch is left out, this is the choice that does it. */
  leftOutBy: TradeChoice | null;
  label: string;
  hint: string;
  /** It gives this many rows, under the choices of the other families. */
  count: number;
}

export interface TradeSection extends ChoiceList {
  /** Only the rows in view are worked out, since a large job has tens of thousands. */
  optionOf(entry: ChoiceEntry): TradeOption;
}

export interface PickerOptions {
  /** It names the trades. */
  dialect: string;
  /** A job without a trade offers these first. */
  lastPicked?: readonly TradeChoice[];
}

/** What the three weeks with the work before them, or else the activity list, would show with no trade picked. */
export function pickableRows(project: Project, options: LookAheadOptions, isLookAhead: boolean): readonly Activity[] {
  const filter = { ...options.filter, choices: [] };
  if (!isLookAhead) return filterActivities(project, filter, options.referenceDay, options.comparison);
  const { inWeeks, carriedOver, overdue } = lookAheadOf(project, { ...options, filter, onlyDay: null });
  return [inWeeks, carriedOver, overdue].flatMap(rowsIn);
}

/** Everything that the project's work can be picked by. `rows` are those that would show with nothing picked. */
export function tradeSectionsOf(
  project: Project,
  rows: readonly Activity[],
  picks: Picks,
  options: PickerOptions,
): TradeSection[] {
  const rowsUnder = rowCache(project, rows, picks);
  const sectionsOf = (kind: 'trade' | keyof typeof USAGE): TradeSection[] => {
    const index = choiceIndexOf(project, kind, picks);
    const usage = kind === 'trade' ? null : USAGE[kind](project);
    // A choice from an earlier update may be spelled otherwise than the entry that it stands for.
    const held = new Map(
      picks.choices.flatMap((choice) => entriesFor(project, index, choice).map((entry) => [entry, choice] as const)),
    );
    const countsBeside = (entry: ChoiceEntry, own?: TradeChoice): Int32Array => {
      const counted = rowsUnder(familyOf(entry.choice), own);
      return usage && counted === project.activities ? usage.counts : countsOf(index)(counted);
    };
    const optionOf = (entry: ChoiceEntry): TradeOption => {
      const own = held.get(entry);
      const leftOutBy = own?.kind === 'leftOut' ? own : undefined;
      return {
        choice: own && !leftOutBy ? own : entry.choice,
        isOn: own !== leftOutBy,
        leftOutBy: leftOutBy ?? null,
        label: shortChoiceName(entry.choice, options.dialect),
        hint: hintOf(entry),
        count: countsBeside(entry, leftOutBy)[entry.position],
      };
    };
    const first = new Set(options.lastPicked?.flatMap((choice) => entriesFor(project, index, choice)));
    return (usage?.lists ?? [tradeList(index, options.dialect)]).map((list) => {
      if (kind === 'branch') return { ...list, optionOf };
      const counts = countsBeside(list.entries[0]);
      const rankOf = (entry: ChoiceEntry): number => (first.has(entry) ? 0 : counts[entry.position] > 0 ? 1 : 2);
      return {
        ...list,
        entries: [0, 1, 2].flatMap((rank) => list.entries.filter((one) => rankOf(one) === rank)),
        optionOf,
      };
    });
  };

  const staff = sectionsOf('resource').sort((a, b) => Number(b.kind === 'group') - Number(a.kind === 'group'));
  const codes = sectionsOf('code');
  const isLong = ({ entries }: TradeSection): boolean => entries.length > LONG_LIST;
  return [
    ...sectionsOf('trade'),
    ...staff,
    ...codes.filter((one) => !isLong(one)),
    ...sectionsOf('branch'),
    ...codes.filter(isLong),
  ];
}

/** Gives the rows under the choices of the other families. A branch that is ticked is no longer left out, so `leftOutBy` does not count. */
function rowCache(
  project: Project,
  rows: readonly Activity[],
  picks: Picks,
): (family: string, leftOutBy?: TradeChoice) => readonly Activity[] {
  const known = new Map<string, readonly Activity[]>([['', rows]]);
  return (family, leftOutBy) => {
    const choices = picks.choices.filter((choice) => choice !== leftOutBy && familyOf(choice) !== family);
    const key = choices.map(keyOfChoice).join('\n');
    if (!known.has(key)) known.set(key, rows.filter(choiceTest(project, { ...picks, choices })));
    return known.get(key)!;
  };
}

/** Every trade is offered, also one without work, since the user may give it words. Other work comes last. */
function tradeList({ entries }: ChoiceIndex, dialect: string): ChoiceList {
  const named = entries.filter(({ choice }) => isByName(choice));
  const sorted = sortedByLabel(named, ({ choice }) => shortChoiceName(choice, dialect));
  return { kind: 'trade', codeType: '', entries: sorted.concat(entries.filter((entry) => !named.includes(entry))) };
}

const searchTextOf = oncePer((entry: ChoiceEntry) => searchForm(`${ownNameOf(entry.choice)}\n${hintOf(entry)}`));

/** A trade is also found by what its workers are called, and where no trade is, by its words. */
export function searchedEntries(entries: ChoiceEntry[], query: string, dialect: string): ChoiceEntry[] {
  const matches = textMatcher(query);
  if (!matches) return entries;
  const foundBy = (field: 'workers' | 'words'): ChoiceEntry[] =>
    entries.filter((entry) => {
      if (entry.choice.kind !== 'trade') return matches(searchTextOf(entry));
      const { trade } = entry.choice;
      return [tradeName(trade, dialect), ...builtInWords(trade, dialect, [field])].some((text) =>
        matches(searchForm(text)),
      );
    });
  const found = foundBy('workers');
  return found.length > 0 || entries[0]?.choice.kind !== 'trade' ? found : foundBy('words');
}
