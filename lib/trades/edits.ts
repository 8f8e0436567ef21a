import type { RowReference } from '../changes/row-references';
import { searchForm } from '../model/search-form';
import { COMMON_TRADES, isOwnTrade, tradeName, type TradeId } from './word-lists';

/** An activity that the user put into a trade or took out of it. */
export interface Tick extends RowReference {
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

const isSameWord = (a: string, b: string): boolean => searchForm(a) === searchForm(b);

export function tradeNamed(edits: readonly TradeEdit[], name: string, dialect: string): TradeId | undefined {
  return tradesOf(edits).find((trade) => isSameWord(tradeName(trade, dialect), name));
}

/** A built-in word that was removed comes back as it was. */
export function withWordAdded(edit: TradeEdit, word: string): TradeEdit {
  if (edit.removedWords.includes(word))
    return { ...edit, removedWords: edit.removedWords.filter((other) => other !== word) };
  return { ...edit, addedWords: [...edit.addedWords.filter((other) => !isSameWord(other, word)), word] };
}

export function withWordRemoved(edit: TradeEdit, word: string): TradeEdit {
  if (edit.addedWords.includes(word)) return { ...edit, addedWords: edit.addedWords.filter((other) => other !== word) };
  return { ...edit, removedWords: [...edit.removedWords, word] };
}

export function joinedEdits(first: readonly TradeEdit[], second: readonly TradeEdit[]): TradeEdit[] {
  return second.reduce(
    (edits, other) => {
      const own = editOf(edits, other.trade);
      return withEdit(edits, {
        trade: other.trade,
        addedWords: Array.from(new Set([...own.addedWords, ...other.addedWords])),
        removedWords: Array.from(new Set([...own.removedWords, ...other.removedWords])),
        // Of two ticks on one activity, the later in the list holds.
        ticks: [...other.ticks, ...own.ticks],
      });
    },
    [...first],
  );
}
