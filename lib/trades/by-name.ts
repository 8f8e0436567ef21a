import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import type { Tick, TradeEdit } from './edits';
import { activitiesByName, searchNamesOf } from './row-names';
import { listedTermsOf } from './listed-terms';
import { WordFinder, wordsIn } from './word-finder';
import { wordListsFor, type TradeId } from './word-lists';

export interface TradeRules {
  /** Whose word list applies beside the English one. */
  language: string;
  edits: TradeEdit[];
}

/** The trades that an activity belongs to, each once. None for Other work. */
export function tradesByName(project: Project, { language, edits }: TradeRules): (activity: Activity) => TradeId[] {
  const termsOf = listedTermsOf(project, language);
  const removed = new Map(edits.map(({ trade, removedWords }) => [trade, removedWords]));
  const corrections = edits.map((edit) => ({
    trade: edit.trade,
    hasAddedWord: addedWordTest(project, edit.addedWords, language),
    ticks: new Map(edit.ticks.map((tick) => [findTicked(project, tick), tick.isIn])),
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

/** Reads every name ahead of time, so that no later tap has to. */
export async function prepareTrades(project: Project, language: string, pacer: Pacer): Promise<void> {
  await pacer.each(project.activities, listedTermsOf(project, language));
}

/** By key and name, or by the name alone where the planner has renumbered and no other activity carries it. */
export function findTicked(project: Project, { key, name }: Tick): Activity | null {
  const named = activitiesByName(project).get(searchForm(name).trim()) ?? [];
  return named.find((activity) => activity.key === key) ?? (named.length === 1 ? named[0] : null);
}

/** Arabic, Korean, Japanese and Chinese letters. */
const JOINING_SCRIPT = /[\u0600-\u06ff\u3040-\u9fff\uac00-\ud7a3]/;

/** The user's own words hide no listed word, and none hides them. */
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
