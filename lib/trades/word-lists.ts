import { WORD_LISTS, type WordList } from '../../data/trades';
import type { Term } from './word-finder';

export type { WordList };

export type CommonTrade = keyof WordList['trades'];

/** One of the common trades, `OTHER_WORK`, or what `ownTrade` gives. */
export type TradeId = string;

/** They stand in the order in which they come to a site. */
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

/** English applies beside every language, since many planners write in it. A country with no list of its own has its language's. */
export function wordListsFor(dialect: string): WordList[] {
  const list = WORD_LISTS[dialect] ?? WORD_LISTS[dialect.split('-')[0]] ?? WORD_LISTS.en;
  return dialect.startsWith('en') ? [list] : [list, WORD_LISTS.en];
}

export function tradeName(trade: TradeId, dialect: string): string {
  if (isOwnTrade(trade)) return trade.slice(OWN.length);
  const [list] = wordListsFor(dialect);
  return trade === OTHER_WORK ? list.otherWork : list.trades[trade as CommonTrade].name;
}

export function splitList(commaSeparated: string): string[] {
  return commaSeparated === '' ? [] : commaSeparated.split(', ');
}

/** A term in capitals is an abbreviation, and so a whole word. */
export function termsIn({ joinsWords }: WordList, commaSeparated: string): Term[] {
  return splitList(commaSeparated).map((text) => {
    return { text, isWholeWord: text === text.toUpperCase() && text !== text.toLowerCase(), matchesInside: joinsWords };
  });
}

/** Gives what the lists hold for a trade, each entry once. */
export function builtInWords(
  trade: TradeId,
  language: string,
  fields: (keyof WordList['trades'][CommonTrade])[],
): string[] {
  if (isOwnTrade(trade) || trade === OTHER_WORK) return [];
  const entries = wordListsFor(language).map(({ trades }) => trades[trade as CommonTrade]);
  return Array.from(new Set(entries.flatMap((entry) => fields.flatMap((field) => splitList(entry[field])))));
}
