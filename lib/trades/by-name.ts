import type { RowFinder } from '../changes/row-references';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { builtInTermsOf } from './built-in-terms';
import type { TradeEdit } from './edits';
import { searchNamesOf } from './row-names';
import { WordFinder, wordsIn } from './word-finder';
import { wordListsFor, type TradeId } from './word-lists';

export interface TradeRules {
  /** Its word list applies beside the English one. */
  language: string;
  edits: TradeEdit[];
  /** It finds the ticked activities. Where nothing can be ticked, as on the command line, there is none. */
  rowFinder?: RowFinder;
}

/** Whether each ticked activity is in the trade, in the open file and in the one that it is compared with. */
export function tickedActivities({ ticks }: TradeEdit, rows?: RowFinder): Map<Activity | null, boolean> {
  const found = rows
    ? ticks.flatMap((tick) => [rows.find(tick), rows.findEarlier(tick)].map((one) => [one, tick.isIn] as const))
    : [];
  return new Map(found);
}

/** Gives the trades that an activity belongs to, each once. Other work has none. */
export function tradesByName(
  project: Project,
  { language, edits, rowFinder }: TradeRules,
): (activity: Activity) => TradeId[] {
  const termsOf = builtInTermsOf(project, language);
  const removed = new Map(edits.map(({ trade, removedWords }) => [trade, removedWords]));
  const corrections = edits.map((edit) => ({
    trade: edit.trade,
    hasAddedWord: addedWordTest(project, edit.addedWords, language),
    ticks: tickedActivities(edit, rowFinder),
  }));
  return (activity) => {
    const trades: TradeId[] = [];
    const terms = termsOf(activity);
    for (let i = 0; i < terms.length; i++) {
      const trade = terms[i].trade!;
      if (!trades.includes(trade) && !removed.get(trade)?.includes(terms[i].text)) trades.push(trade);
    }
    for (let i = 0; i < corrections.length; i++) {
      const { trade, hasAddedWord, ticks } = corrections[i];
      const at = trades.indexOf(trade);
      const isIn = ticks.get(activity) ?? (at >= 0 || hasAddedWord(activity));
      if (isIn && at < 0) trades.push(trade);
      else if (!isIn && at >= 0) trades.splice(at, 1);
    }
    return trades;
  };
}

/** Arabic, Korean, Japanese and Chinese join words without a space. */
const JOINING_SCRIPT = /[\u0600-\u06ff\u3040-\u9fff\uac00-\ud7a3]/;

/** The user's own words hide no built-in word, and none hides them. */
function addedWordTest(project: Project, words: string[], language: string): (activity: Activity) => boolean {
  if (words.length === 0) return () => false;
  const [{ joinsWords }] = wordListsFor(language);
  const finder = new WordFinder(
    words.map((text) => ({ text, isWholeWord: false, matchesInside: joinsWords || JOINING_SCRIPT.test(text) })),
  );
  const firstWords = words.flatMap((text) => wordsIn(searchForm(text)).slice(0, 1));
  const nameOf = searchNamesOf(project);
  return (activity) => {
    const name = nameOf(activity);
    for (let i = 0; i < firstWords.length; i++) if (name.includes(firstWords[i])) return finder.find(name).length > 0;
    return false;
  };
}
