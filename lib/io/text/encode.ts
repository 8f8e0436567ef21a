import { createSinglebyteEncoder, latin1fromString } from '@exodus/bytes/single-byte.js';

import type { Pacer } from '../pacer';
import { CODE_PAGES } from './code-pages';

export interface EncodedText {
  chunks: Uint8Array[];
  encoding: string;
  /** Characters that the code page lacks. Each was written as `?`. */
  lostCharacters: number;
}

type Encode = (text: string) => Uint8Array;

const PIECE_CHARACTERS = 32 * 1024;
const NOT_ASCII = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[^\0-\x7F]/g;
const KANA = /[\u3041-\u30FA]/;
const WINDOWS_CODE_PAGES = CODE_PAGES.filter((label) => label !== 'utf-8');

/** Gathers the lines of a text file, and encodes them in a Windows code page. Lines end in CRLF. */
export class CodePageWriter {
  private readonly pieces: string[] = [];
  private lines: string[] = [];
  private length = 0;
  /** How often each character outside ASCII occurs. */
  private readonly counts = new Map<string, number>();

  line(text: string): void {
    this.lines.push(text);
    this.length += text.length;
    if (this.length >= PIECE_CHARACTERS) this.closePiece();
  }

  /** Uses the first allowed code page that loses the fewest characters. */
  async encode(pacer: Pacer, allowed: readonly string[] = WINDOWS_CODE_PAGES): Promise<EncodedText> {
    if (this.lines.length > 0) this.closePiece();
    // The Chinese code page holds kana too, but a Japanese reader would not use it.
    const isJapanese = allowed.includes('shift_jis') && KANA.test(Array.from(this.counts.keys()).join(''));
    const candidates = isJapanese ? ['shift_jis', ...allowed] : allowed;
    let best = await this.fit(candidates[0], Infinity, pacer);
    for (const label of candidates.slice(1)) {
      if (best.lostCharacters === 0) break;
      const next = await this.fit(label, best.lostCharacters, pacer);
      if (next.lostCharacters < best.lostCharacters) best = next;
    }
    const { encoding, lostCharacters, encode, lacking } = best;
    const chunks: Uint8Array[] = [];
    for (const piece of this.pieces) {
      if (piece.search(NOT_ASCII) < 0) chunks.push(latin1fromString(piece));
      else chunks.push(encode(piece.replace(NOT_ASCII, (character) => (lacking.has(character) ? '?' : character))));
      await pacer.step(chunks.length / this.pieces.length);
    }
    return { chunks, encoding, lostCharacters };
  }

  private closePiece(): void {
    this.lines.push('');
    const piece = this.lines.join('\r\n');
    piece.match(NOT_ASCII)?.forEach((character) => this.counts.set(character, (this.counts.get(character) ?? 0) + 1));
    this.pieces.push(piece);
    this.lines = [];
    this.length = 0;
  }

  /** Stops trying characters once the code page has lost `enough`. */
  private async fit(
    encoding: string,
    enough: number,
    pacer: Pacer,
  ): Promise<{ encoding: string; encode: Encode; lacking: Set<string>; lostCharacters: number }> {
    const encode = await encoderFor(encoding);
    const lacking = new Set<string>();
    let lostCharacters = 0;
    await pacer.each(Array.from(this.counts.keys()), (character) => {
      if (lostCharacters >= enough || holds(encode, character)) return;
      lacking.add(character);
      lostCharacters += this.counts.get(character)!;
    });
    return { encoding, encode, lacking, lostCharacters };
  }
}

async function encoderFor(label: string): Promise<Encode> {
  if (label.startsWith('windows-')) return createSinglebyteEncoder(label);
  return (await import('@exodus/bytes/multi-byte.js')).createMultibyteEncoder(label);
}

function holds(encode: Encode, character: string): boolean {
  try {
    encode(character);
    return true;
  } catch {
    return false;
  }
}
