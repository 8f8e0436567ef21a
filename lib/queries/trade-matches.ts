import type { Activity, Project } from '../model/schedule';
import { findTicked, tradesByName } from '../trades/by-name';
import { editOf, withEdit, type TradeEdit } from '../trades/edits';
import { listedTermsOf } from '../trades/listed-terms';
import { listedWords, type TradeId } from '../trades/word-lists';
import type { ActivityFilter } from './filter';
import { DEFAULT_VIEW, lookAheadOf, type LookAheadOptions } from './look-ahead';

export interface TradeWords {
  /** The user's own, then the listed words that this project's names hold. */
  inUse: { word: string; isOn: boolean }[];
  /** Listed words that take nothing here. */
  unused: string[];
}

export function wordsOfTrade(project: Project, trade: TradeId, { edits, language }: ActivityFilter): TradeWords {
  const { addedWords, removedWords } = editOf(edits, trade);
  const termsOf = listedTermsOf(project, language);
  const found = new Set<string>();
  project.activities.forEach((activity) =>
    termsOf(activity).forEach((term) => term.trade === trade && found.add(term.text)),
  );
  const listed = listedWords(trade, language).filter((word) => !addedWords.includes(word));
  const isInUse = (word: string): boolean => found.has(word) || removedWords.includes(word);
  return {
    inUse: [
      ...addedWords.map((word) => ({ word, isOn: true })),
      ...listed.filter(isInUse).map((word) => ({ word, isOn: !removedWords.includes(word) })),
    ],
    unused: listed.filter((word) => !isInUse(word)),
  };
}

export interface TradeMatches {
  /** The whole project: what the look-ahead lists, then other open work, then finished work. */
  all: Activity[];
  /** By the words alone, so that a row stays in its list while it is ticked in or out. */
  isMatch(activity: Activity): boolean;
  isOtherWork(activity: Activity): boolean;
  isTicked(activity: Activity): boolean;
  /** With the ticks. */
  isInTrade(activity: Activity): boolean;
}

export function matchesOfTrade(project: Project, trade: TradeId, options: LookAheadOptions): TradeMatches {
  const { filter, referenceDay, shiftWeeks } = options;
  const edit = editOf(filter.edits, trade);
  const byWords = tradesByName(project, { ...filter, edits: withEdit(filter.edits, { ...edit, ticks: [] }) });
  const ticks = new Map(edit.ticks.map((tick) => [findTicked(project, tick), tick.isIn]));
  const near = new Set(lookAheadOf(project, { ...DEFAULT_VIEW, referenceDay, shiftWeeks, isOverdueOpen: true }).listed);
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
  project: Project,
  edit: TradeEdit,
  activity: Activity,
  matches: TradeMatches,
): TradeEdit {
  const isIn = !matches.isInTrade(activity);
  const ticks = edit.ticks.filter((tick) => findTicked(project, tick) !== activity);
  if (isIn !== matches.isMatch(activity)) ticks.push({ key: activity.key, name: activity.name, isIn });
  return { ...edit, ticks };
}
