import type { RowFinder } from '../changes/row-references';
import type { Activity, Project } from '../model/schedule';
import { NO_FILTER, type ActivityFilter } from '../queries/filter';
import type { LookAheadOptions } from '../queries/look-ahead';
import { builtInTermsOf } from '../trades/built-in-terms';
import { tickedActivities, tradesByName } from '../trades/by-name';
import { editOf, withEdit, type TradeEdit } from '../trades/edits';
import { builtInWords, type TradeId } from '../trades/word-lists';
import { pickableRows } from './sections';

export interface TradeWords {
  /** The user's own come first, then the built-in words that this project's names hold. */
  inUse: { word: string; isOn: boolean }[];
  /** These built-in words take nothing here. */
  unused: string[];
}

export function wordsOfTrade(project: Project, trade: TradeId, { edits, language }: ActivityFilter): TradeWords {
  const { addedWords, removedWords } = editOf(edits, trade);
  const termsOf = builtInTermsOf(project, language);
  const found = new Set<string>();
  project.activities.forEach((activity) =>
    termsOf(activity).forEach((term) => term.trade === trade && found.add(term.text)),
  );
  const builtIn = builtInWords(trade, language, ['words', 'hints']).filter((word) => !addedWords.includes(word));
  const isInUse = (word: string): boolean => found.has(word) || removedWords.includes(word);
  return {
    inUse: [
      ...addedWords.map((word) => ({ word, isOn: true })),
      ...builtIn.filter(isInUse).map((word) => ({ word, isOn: !removedWords.includes(word) })),
    ],
    unused: builtIn.filter((word) => !isInUse(word)),
  };
}

export interface TradeMatches {
  /** The look-ahead's work comes first, then other open work, then finished work. */
  all: Activity[];
  /** It goes by the words alone, so that a row stays in its list while it is ticked in or out. */
  isMatch(activity: Activity): boolean;
  isOtherWork(activity: Activity): boolean;
  isTicked(activity: Activity): boolean;
  /** It counts the ticks too. */
  isInTrade(activity: Activity): boolean;
}

export function matchesOfTrade(project: Project, trade: TradeId, options: LookAheadOptions): TradeMatches {
  const { filter } = options;
  const edit = editOf(filter.edits, trade);
  const byWords = tradesByName(project, { ...filter, edits: withEdit(filter.edits, { ...edit, ticks: [] }) });
  const ticks = tickedActivities(edit, filter.rowFinder);
  const near = new Set(pickableRows(project, { ...options, filter: NO_FILTER }, true));
  const others = project.activities.filter((activity) => !near.has(activity));
  const isMatch = (activity: Activity): boolean => byWords(activity).includes(trade);
  return {
    all: Array.from(near).concat(
      others.filter(({ isComplete }) => !isComplete),
      others.filter(({ isComplete }) => isComplete),
    ),
    isMatch,
    isOtherWork: (activity) => byWords(activity).length === 0,
    isTicked: (activity) => ticks.has(activity),
    isInTrade: (activity) => ticks.get(activity) ?? isMatch(activity),
  };
}

/** Puts an activity into the trade or takes it out. A tick that only undoes another leaves none. */
export function withActivityToggled(
  rows: RowFinder,
  edit: TradeEdit,
  activity: Activity,
  matches: TradeMatches,
): TradeEdit {
  const isIn = !matches.isInTrade(activity);
  const ticks = edit.ticks.filter((tick) => rows.find(tick) !== activity);
  if (isIn !== matches.isMatch(activity)) ticks.push({ ...rows.referenceTo(activity), isIn });
  return { ...edit, ticks };
}
