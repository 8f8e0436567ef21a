import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { unreadable } from '../read-error';
import { CODE_PAGES } from './code-pages';
import type { Marked } from './pieces';

/** Turns a kept field, held as one character per byte, into text. */
export type Decode = (field: string) => string;

/** The parts of a reader's context that concern code pages. */
interface CodePageContext {
  encoding: string | null;
  warnings: { assumedEncoding: string | null };
}

const HIGH_BYTE = /[^\0-\x7F]/;
/** Three letters of another alphabet, or two double-byte characters that are no part of a Latin word. */
const FOREIGN_WORD =
  /[\xC0-\xFF]{3}|[\xA1-\xFE]{4}|(?:^|[^A-Za-z\x80-\xFF])(?:[\x81-\xFE][@-~\x80-\xFE]){2,}(?![A-Za-z])/;
/** They would pass for binary data. */
const CONTROLS = /[\0-\x1F\x7F]+/g;
const SAMPLE_BYTES = 4096;
const PHRASE_BYTES = 160;
/** The library judges an accent by the words around it. More of them would outweigh the letters of Polish or Turkish. */
const LATIN_WORDS = 'Mobilize and fence the site\nExcavate footings\n';
const WESTERN = 'windows-1252';
/** Where jschardet knows a Windows code page under another name. */
const LIBRARY_NAMES: Record<string, string> = {
  'windows-1258': 'cp1258',
  'windows-874': 'cp874',
  gbk: 'gb18030',
  big5: 'big5hkscs',
  shift_jis: 'cp932',
  'euc-kr': 'cp949',
};

/**
 * Collects the names and notes of a file that names no code page, so that jschardet can name one. The rest of the
 * file would mislead it: every XER holds currency symbols, whatever its language.
 */
export class NameSample {
  private readonly phrases = new Set<string>();
  private size = 0;

  /** Give it every field that will be decoded. Returns the field. */
  add(field: string): string {
    if (this.size >= SAMPLE_BYTES) return field;
    const first = field.search(HIGH_BYTE);
    if (first < 0) return field;
    const phrase = phraseAround(field, first);
    if (!this.phrases.has(phrase)) this.size += phrase.length;
    this.phrases.add(phrase);
    return field;
  }

  /**
   * A byte-order mark decides first, then the user's choice, then `declared`: the WHATWG label of a code page that
   * the file names. Without a mark or a declaration, the warnings say which was used.
   */
  async decoder(marked: Marked, context: CodePageContext, declared: string | null = null): Promise<Decode> {
    if (marked === 'utf-16' || this.size === 0) return (field) => field;
    const { TextDecoder, normalizeEncoding } = await import('@exodus/bytes/encoding.js');
    const named = marked ?? context.encoding ?? declared ?? (await this.detect(TextDecoder));
    const label = normalizeEncoding(named);
    if (label === null || label === 'replacement') throw unreadable('codePage', named);
    if (marked === null && (context.encoding !== null || declared === null)) context.warnings.assumedEncoding = label;
    const decoder = new TextDecoder(label);
    return (field) => (HIGH_BYTE.test(field) ? decoder.decode(latin1fromString(field)) : field);
  }

  private async detect(fullDecoder: unknown): Promise<string> {
    // jschardet tests its candidates with the global decoder, and Expo's knows only UTF-8.
    Object.assign(globalThis, { TextDecoder: fullDecoder });
    const { detect } = await import('jschardet');
    // The last line end rules out a code page in which the sample stops halfway through a character.
    const phrases = `${Array.from(this.phrases).join('\n')}\n`;
    const sample = FOREIGN_WORD.test(phrases) ? phrases : LATIN_WORDS + phrases;
    return labelOf(detect(sample, { detectEncodings: CODE_PAGES.map(libraryName), minimumThreshold: 0 }).encoding);
  }
}

function libraryName(label: string): string {
  return LIBRARY_NAMES[label] ?? label;
}

function labelOf(encoding: string | null): string {
  const name = encoding?.toLowerCase();
  return CODE_PAGES.find((label) => label === name || libraryName(label) === name) ?? WESTERN;
}

/** Cuts only at spaces and tags, which are never the second byte of a double-byte character. */
function phraseAround(field: string, first: number): string {
  const before = field.slice(Math.max(0, first - PHRASE_BYTES / 2), first);
  const rest = field.slice(first + PHRASE_BYTES).search(/[ <]/);
  const end = rest < 0 ? field.length : first + PHRASE_BYTES + rest;
  const phrase = (before.slice(before.lastIndexOf('>') + 1) + field.slice(first, end))
    .replace(CONTROLS, ' ')
    // An indent of no-break spaces would pass for a word.
    .replace(/\xA0{3,}/g, '\xA0');
  // English words around an accent help to place it. Beside a word in another script they only drown it out.
  return FOREIGN_WORD.test(phrase) ? phrase.replace(/(?:^| )[!-~]+(?= |$)/g, '') : phrase;
}
