import { searchForm } from '../model/search-form';

export interface Term {
  /** Each of its words begins a word of a name. */
  text: string;
  /** An abbreviation would otherwise begin too many other words. */
  isWholeWord: boolean;
  /** Some languages join their words. */
  matchesInside: boolean;
}

interface Entry<T> {
  term: T;
  words: string[];
}

/** Names repeat their words, so what each word holds is worked out once. */
interface Word<T> {
  text: string;
  terms: T[];
  /** The phrases that this word may open, longest first. */
  phrases: Entry<T>[];
  /** By the word that follows, these are the phrases that it continues. */
  phrasesByNext: Map<Word<T>, Entry<T>[]> | null;
}

const PUNCTUATION = /[ -/:-@[-`{-\u00bf\u00d7\u060c\u061b\u0964\u2000-\u2bff\u3000-\u3004\u3008-\u3020\u30fb]+/;
const ONE_PLAIN_WORD = /^(?:[a-z]+\d*|\d+)$/;
/** A word may be typed against a zone's number, as in "Z1Plaster". */
const NUMBER_BEFORE_WORD = /\d(?=[a-z]{3})/g;
/** Chinese and Japanese put no space around a Latin word. */
const UNSPACED_RUN = /[\u3040-\u9fff]+/g;
/** "AHUs" and "AHU2" are still AHU. */
const ABBREVIATION_END = /^(s|\d.*)?$/;

/** The search form splits these off a Korean syllable or a kana. A term that stops short of one is another word. */
const SYLLABLE_END = /[\u11a8-\u11ff\u3099\u309a]/;
/** These signs part a list, or a name from its place: "Steel, doors", "Concrete/masonry", "Concrete - Block A". */
const CLAUSE_END = /[,;:/()|]|^[-\u2013\u2014]+$/;
/** Stands between the words of two clauses. */
const BREAK: Word<never> = { text: '', terms: [], phrases: [], phrasesByNext: null };

export function wordsIn(foldedText: string): string[] {
  if (ONE_PLAIN_WORD.test(foldedText)) return [foldedText];
  return foldedText.replace(UNSPACED_RUN, ' $& ').replace(NUMBER_BEFORE_WORD, '$& ').split(PUNCTUATION).filter(Boolean);
}

/** Punctuation alone would match nothing. */
export function hasWords(text: string): boolean {
  return wordsIn(searchForm(text)).length > 0;
}

/** Finds terms in names. The longest match wins, so "duct bank" hides "duct", and "digital" hides "dig". */
export class WordFinder<T extends Term> {
  private readonly entriesByInitial = new Map<string, Entry<T>[]>();
  private readonly insideByInitial = new Map<string, Entry<T>[]>();
  private readonly wordsByChunk = new Map<string, Word<T>[]>();

  constructor(terms: readonly T[]) {
    for (const term of terms) {
      const words = wordsIn(searchForm(term.text));
      if (words.length === 0) continue;
      const index = term.matchesInside && !term.isWholeWord ? this.insideByInitial : this.entriesByInitial;
      const entries = index.get(words[0][0]);
      if (entries) entries.push({ term, words });
      else index.set(words[0][0], [{ term, words }]);
    }
  }

  /** `name` must be in its search form. */
  find(name: string): T[] {
    const words = this.wordsOf(name);
    const found: T[] = [];
    let coveredTo = 0;
    for (let at = 0; at < words.length; at++) {
      const word = words[at];
      const { terms } = word;
      if (terms.length === 0 && word.phrases.length === 0) continue;
      const phrases = word.phrases.length > 0 ? phrasesBefore(word, words[nextWordAt(words, at + 1)]) : word.phrases;
      const coveredBefore = coveredTo;
      for (let i = 0; i < phrases.length; i++) {
        const unbrokenEnd = at + phrases[i].words.length;
        if (unbrokenEnd <= coveredBefore || unbrokenEnd < coveredTo) break;
        const end = endOfPhrase(phrases[i], words, at);
        if (end !== null) found.push(phrases[i].term);
        // Words of two clauses may meet by chance, so their phrase hides nothing.
        if (end === unbrokenEnd) coveredTo = end;
      }
      if (at >= coveredTo) for (let i = 0; i < terms.length; i++) found.push(terms[i]);
    }
    return found;
  }

  /** Splitting at spaces is cheap on Hermes and a pattern is not, so the pattern sees each distinct chunk once. */
  private wordsOf(name: string): Word<T>[] {
    const chunks = name.split(' ');
    const words: Word<T>[] = [];
    for (let i = 0; i < chunks.length; i++) {
      let known = this.wordsByChunk.get(chunks[i]);
      if (!known) this.wordsByChunk.set(chunks[i], (known = this.wordsOfChunk(chunks[i])));
      for (let j = 0; j < known.length; j++) words.push(known[j]);
    }
    return words;
  }

  private wordsOfChunk(chunk: string): Word<T>[] {
    if (ONE_PLAIN_WORD.test(chunk)) return [this.examine(chunk)];
    return chunk.split(CLAUSE_END).flatMap((clause, index) => {
      const words = wordsIn(clause).map((text) => this.examine(text));
      return index === 0 ? words : [BREAK, ...words];
    });
  }

  private examine(text: string): Word<T> {
    const word: Word<T> = { text, terms: [], phrases: [], phrasesByNext: null };
    const starts = this.insideByInitial.size > 0 ? text.length : 1;
    let coveredTo = 0;
    for (let at = 0; at < starts; at++) {
      const matches = matchesAt(text, at, this.insideByInitial);
      if (at === 0) matches.push(...matchesAt(text, at, this.entriesByInitial));
      if (matches.length === 0) continue;
      const singles = matches.filter(({ words }) => words.length === 1);
      const end = singles.reduce((longest, { words }) => Math.max(longest, at + words[0].length), 0);
      for (const { term, words } of singles) if (end > coveredTo && at + words[0].length === end) word.terms.push(term);
      coveredTo = Math.max(coveredTo, end);
      word.phrases.push(...matches.filter(({ words }) => words.length > 1));
    }
    if (word.phrases.length > 1) word.phrases.sort((a, b) => b.words.length - a.words.length);
    return word;
  }
}

function matchesAt<T extends Term>(text: string, at: number, index: Map<string, Entry<T>[]>): Entry<T>[] {
  const entries = index.get(text[at]);
  if (!entries) return [];
  return entries.filter(
    ({ term, words }) =>
      text.startsWith(words[0], at) &&
      fits(term, words[0], text) &&
      !SYLLABLE_END.test(text.charAt(at + words[0].length)),
  );
}

function fits(term: Term, termWord: string, word: string): boolean {
  if (term.isWholeWord) return word.startsWith(termWord) && ABBREVIATION_END.test(word.slice(termWord.length));
  return term.matchesInside ? word.includes(termWord) : word.startsWith(termWord);
}

function nextWordAt(words: Word<Term>[], from: number): number {
  let at = from;
  while (words[at] === BREAK) at++;
  return at;
}

/** "Roof" opens dozens of phrases, and is followed by the same few words all through a job. */
function phrasesBefore<T extends Term>(word: Word<T>, next: Word<T> = BREAK): Entry<T>[] {
  word.phrasesByNext ??= new Map();
  let phrases = word.phrasesByNext.get(next);
  if (!phrases) {
    phrases = word.phrases.filter(({ term, words }) => fits(term, words[1], next.text));
    word.phrasesByNext.set(next, phrases);
  }
  return phrases;
}

/** Where the phrase that opens at this word ends, or null if the name goes on otherwise. */
function endOfPhrase({ term, words: phrase }: Entry<Term>, words: Word<Term>[], at: number): number | null {
  let next = at + 1;
  for (let i = 1; i < phrase.length; i++, next++) {
    next = nextWordAt(words, next);
    if (next >= words.length || !fits(term, phrase[i], words[next].text)) return null;
  }
  return next;
}
