import { NOT_ASCII } from './decoder';

/** jschardet needs no more, and its time grows with its input. */
const SPREAD_PHRASES = 120;
/** How far a phrase reaches on each side of its first byte outside ASCII, where a space allows the cut. */
const PHRASE_REACH = 60;
/** East Asian text has no spaces, and any other cut may halve a character. So this is far more than a paragraph. */
const LONGEST_REACH = 16 * 1024;
/** Tags and line breaks. None of these, nor a space, is ever the second byte of a double-byte character. */
const BREAK = /[<>\0-\x1F\x7F]/;

/**
 * Collects the names and notes of a file that names no code page. The rest of the file would mislead: every XER holds
 * currency symbols, whatever its language.
 */
export class NameSample {
  /** Only fields that are more than ASCII are kept, with one character per byte. */
  readonly fields: string[] = [];
  /** Each shows a byte for the first time. So two single-byte pages that agree on these agree on the whole file. */
  private readonly firstUses: string[] = [];
  private seenBytes = '';
  private unseenByte = /[\x80-\xFF]/;

  /** Give it every field that will be decoded. Returns the field. */
  add(field: string): string {
    if (!NOT_ASCII.test(field)) return field;
    this.fields.push(field);
    for (let at = field.search(this.unseenByte); at >= 0; at = field.search(this.unseenByte)) {
      this.firstUses.push(phraseAround(field, at));
      this.seenBytes += field[at];
      this.unseenByte = new RegExp(`[^\\0-\\x7F\\u0100-\\uFFFF${this.seenBytes}]`);
    }
    return field;
  }

  /** Each byte outside ASCII that the file holds, once. */
  get bytes(): string {
    return this.seenBytes;
  }

  /** Distinct short phrases from the whole length of the file, and the first use of every byte. */
  phrases(): string[] {
    const phrases = new Set<string>();
    const stride = Math.max(1, this.fields.length / SPREAD_PHRASES);
    for (let place = 0; place < this.fields.length; place += stride) {
      const field = this.fields[Math.floor(place)];
      const phrase = phraseAround(field, field.search(NOT_ASCII));
      if (phrase.length <= 3 * PHRASE_REACH) phrases.add(phrase);
    }
    this.firstUses.forEach((phrase) => phrases.add(phrase));
    return Array.from(phrases);
  }
}

function phraseAround(field: string, at: number): string {
  const before = field
    .slice(Math.max(0, at - LONGEST_REACH), at)
    .split(BREAK)
    .pop()!;
  const [after] = field.slice(at, at + LONGEST_REACH).split(BREAK, 1);
  const start = before.length > PHRASE_REACH ? before.lastIndexOf(' ', before.length - PHRASE_REACH) + 1 : 0;
  const end = after.indexOf(' ', PHRASE_REACH);
  return before.slice(start) + (end < 0 ? after : after.slice(0, end));
}
