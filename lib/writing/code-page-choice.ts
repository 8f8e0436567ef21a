import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import type { Pacer } from '../io/pacer';
import { CODE_PAGES } from '../io/text/code-pages';

export interface CodePage {
  /** The page is named by its WHATWG label. */
  label: string;
  encode(text: string): Uint8Array;
}

const LETTER = /[\p{L}\p{M}]/u;
/** These ranges are Han, kana and Hangul. */
const EAST_ASIAN_LETTER = /[\u3041-\u30FA\u3400-\u9FFF\uAC00-\uD7A3\uF900-\uFAFF\uFF66-\uFF9D]/;
const KANA = /[\u3041-\u30FA\uFF66-\uFF9D]/;
const GREEK_LETTER = /[\u0386-\u03CE]/;
/** Engineers use single Greek letters as symbols: Δ, Φ, μ. */
export const GREEK_WORD = /[\u0386-\u03CE]{3}/;

const VIETNAMESE_LETTER = /[\u01A0\u01A1\u01AF\u01B0\u1EA0-\u1EF9]/;
const VIETNAMESE_PAGE = 'windows-1258';
const TONE_MARK = /[\u0300\u0301\u0303\u0309\u0323]/;

const WINDOWS_CODE_PAGES = CODE_PAGES.filter((label) => label !== 'utf-8');
const isSingleByte = (label: string): boolean => label.startsWith('windows-');

/**
 * The Windows code page of the text's own alphabet: the first that holds the most of its letters. Symbols have no say.
 * The East Asian pages hold Cyrillic, Greek and some accents too, so only their own letters count for them.
 * `counts` says how often each character outside ASCII occurs.
 */
export async function chooseCodePage(
  counts: ReadonlyMap<string, number>,
  hasGreekWords: boolean,
  pacer: Pacer,
): Promise<CodePage> {
  const eastAsian: string[] = [];
  const alphabetic: string[] = [];
  await pacer.each(Array.from(counts.keys()), (character) => {
    if (EAST_ASIAN_LETTER.test(character)) eastAsian.push(character);
    else if (LETTER.test(character) && (hasGreekWords || !GREEK_LETTER.test(character))) alphabetic.push(character);
  });
  // The Chinese code page holds kana too, but a Japanese reader would not use it.
  const labels = KANA.test(eastAsian.join('')) ? ['shift_jis', ...WINDOWS_CODE_PAGES] : WINDOWS_CODE_PAGES;

  let best = await codePageOf(WINDOWS_CODE_PAGES[0]);
  let mostHeld = 0;
  for (const label of labels) {
    // Its tone marks could spell the accents of other languages, whose readers would not use it.
    if (label === VIETNAMESE_PAGE && !VIETNAMESE_LETTER.test(alphabetic.join(''))) continue;
    const letters = isSingleByte(label) ? alphabetic : eastAsian;
    if (letters.reduce((sum, letter) => sum + counts.get(letter)!, 0) <= mostHeld) continue;
    const page = await codePageOf(label);
    let held = 0;
    await pacer.each(letters, (letter) => (held += spellingIn(page, letter) === null ? 0 : counts.get(letter)!));
    if (held > mostHeld) [best, mostHeld] = [page, held];
  }
  return best;
}

async function codePageOf(label: string): Promise<CodePage> {
  if (isSingleByte(label)) return { label, encode: createSinglebyteEncoder(label) };
  return { label, encode: (await import('@exodus/bytes/multi-byte.js')).createMultibyteEncoder(label) };
}

/** Null for a character that the page lacks. The Vietnamese page writes most tone marks after their letter. */
export function spellingIn(page: CodePage, character: string): string | null {
  if (holds(page, character)) return character;
  if (page.label !== VIETNAMESE_PAGE) return null;
  const parts = character.normalize('NFD');
  const spelling = parts.replace(TONE_MARK, '').normalize('NFC') + (TONE_MARK.exec(parts)?.[0] ?? '');
  return holds(page, spelling) ? spelling : null;
}

function holds({ encode }: CodePage, text: string): boolean {
  try {
    encode(text);
    return true;
  } catch {
    return false;
  }
}
