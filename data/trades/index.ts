import en from './en.json';

/** Lists are separated by commas. docs/trades.md says how words, hints and misleading terms are matched. */
export type WordList = typeof en;

export const WORD_LISTS: Record<string, WordList> = { en };
