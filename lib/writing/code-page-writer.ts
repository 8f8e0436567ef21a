import { latin1fromString } from '@exodus/bytes/single-byte.js';

import type { Pacer } from '../io/pacer';
import { chooseCodePage, GREEK_WORD, spellingIn } from './code-page-choice';
import type { LossReport } from './losses';

/** Counting a piece's letters is one step, and in a text such as Russian nearly every character is one. */
const PIECE_CHARACTERS = 16 * 1024;
const NOT_ASCII = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[^\0-\x7F]/g;
const LOST_CHARACTERS_SHOWN = 5;

/** Gathers the lines of a text file, and encodes them in a Windows code page. Lines end in CRLF. */
export class CodePageWriter {
  private readonly pieces: { text: string; isAscii: boolean }[] = [];
  private lines: string[] = [];
  private length = 0;
  /** How often each character outside ASCII occurs. */
  private readonly counts = new Map<string, number>();
  private hasGreekWords = false;

  line(text: string): void {
    this.lines.push(text);
    this.length += text.length;
    if (this.length >= PIECE_CHARACTERS) this.closePiece();
  }

  /** `headerOf` gives the ASCII lines that start the file and name its code page. What that lacks becomes `?`. */
  async encode(headerOf: (label: string) => string[], losses: LossReport, pacer: Pacer): Promise<Uint8Array[]> {
    if (this.lines.length > 0) this.closePiece();
    const page = await chooseCodePage(this.counts, this.hasGreekWords, pacer);
    const respelled = new Map<string, string>();
    const lacking: string[] = [];
    await pacer.each(Array.from(this.counts.keys()), (character) => {
      const spelling = spellingIn(page, character);
      if (spelling !== character) respelled.set(character, spelling ?? '?');
      if (spelling === null) lacking.push(character);
    });
    const lostCount = lacking.reduce((sum, character) => sum + this.counts.get(character)!, 0);
    const examples = lacking.slice(0, LOST_CHARACTERS_SHOWN).join(' ');
    losses.add('characters', lostCount, { encoding: page.label, examples });

    const held = (text: string): string =>
      respelled.size === 0 ? text : text.replace(NOT_ASCII, (character) => respelled.get(character) ?? character);
    const chunks: Uint8Array[] = [latin1fromString([...headerOf(page.label), ''].join('\r\n'))];
    for (const { text, isAscii } of this.pieces) {
      chunks.push(isAscii ? latin1fromString(text) : page.encode(held(text)));
      await pacer.step(chunks.length / this.pieces.length);
    }
    return chunks;
  }

  private closePiece(): void {
    this.lines.push('');
    let text = this.lines.join('\r\n');
    const isAscii = text.search(NOT_ASCII) < 0;
    if (!isAscii) {
      // A Mac may store an accent apart from its letter, and the code pages hold only the two as one.
      text = text.normalize('NFC');
      text.match(NOT_ASCII)?.forEach((character) => this.counts.set(character, (this.counts.get(character) ?? 0) + 1));
      this.hasGreekWords ||= GREEK_WORD.test(text);
    }
    this.pieces.push({ text, isAscii });
    this.lines = [];
    this.length = 0;
  }
}
