import { WORD_LISTS, type WordList } from '../../data/trades';

export type { WordList };

export type CommonTrade = keyof WordList['trades'];

/** One of the common trades, `OTHER_WORK`, or what `ownTrade` gives. */
export type TradeId = string;

/** In the order in which they come to a site. */
export const COMMON_TRADES = Object.keys(WORD_LISTS.en.trades) as CommonTrade[];

/** The work that no trade takes. */
export const OTHER_WORK: TradeId = 'other';

const OWN = 'own:';

/** A trade that the user added is known by its name. */
export function ownTrade(name: string): TradeId {
  return OWN + name;
}

export function isOwnTrade(trade: TradeId): boolean {
  return trade.startsWith(OWN);
}

/** English applies beside every language, since many planners write in it. */
export function wordListsFor(language: string): WordList[] {
  const list = WORD_LISTS[language];
  return list && language !== 'en' ? [list, WORD_LISTS.en] : [WORD_LISTS.en];
}

export function tradeName(trade: TradeId, language: string): string {
  if (isOwnTrade(trade)) return trade.slice(OWN.length);
  const [list] = wordListsFor(language);
  return trade === OTHER_WORK ? list.otherWork : list.trades[trade as CommonTrade].name;
}

export function splitList(commaSeparated: string): string[] {
  return commaSeparated === '' ? [] : commaSeparated.split(', ');
}

/** The words and hints that a trade comes with. */
export function listedWords(trade: TradeId, language: string): string[] {
  if (isOwnTrade(trade)) return [];
  const entries = wordListsFor(language).map(({ trades }) => trades[trade as CommonTrade]);
  return Array.from(new Set(entries.flatMap(({ words, hints }) => [...splitList(words), ...splitList(hints)])));
}
