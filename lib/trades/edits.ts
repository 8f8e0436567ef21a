import type { Activity } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { COMMON_TRADES, isOwnTrade, type TradeId } from './word-lists';

/** An activity that the user put into a trade or took out of it. Planners reuse keys, so the name is held too. */
export interface Tick extends Pick<Activity, 'key' | 'name'> {
  isIn: boolean;
}

/** The user's corrections to one trade, for one job. A trade of the user's own consists of nothing else. */
export interface TradeEdit {
  trade: TradeId;
  addedWords: string[];
  removedWords: string[];
  ticks: Tick[];
}

export function editOf(edits: readonly TradeEdit[], trade: TradeId): TradeEdit {
  return edits.find((edit) => edit.trade === trade) ?? { trade, addedWords: [], removedWords: [], ticks: [] };
}

export function withEdit(edits: readonly TradeEdit[], edit: TradeEdit): TradeEdit[] {
  const isKnown = edits.some(({ trade }) => trade === edit.trade);
  return isKnown ? edits.map((one) => (one.trade === edit.trade ? edit : one)) : [...edits, edit];
}

export function tradesOf(edits: readonly TradeEdit[]): TradeId[] {
  return [...edits.map(({ trade }) => trade).filter(isOwnTrade), ...COMMON_TRADES];
}

const without = (words: string[], word: string): string[] =>
  words.filter((other) => searchForm(other) !== searchForm(word));

export function withWordAdded(edit: TradeEdit, word: string): TradeEdit {
  return {
    ...edit,
    addedWords: [...without(edit.addedWords, word), word],
    removedWords: without(edit.removedWords, word),
  };
}

export function withWordRemoved(edit: TradeEdit, word: string): TradeEdit {
  return {
    ...edit,
    addedWords: without(edit.addedWords, word),
    removedWords: [...without(edit.removedWords, word), word],
  };
}
