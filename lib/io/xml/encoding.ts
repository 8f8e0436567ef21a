import { unreadable } from '../read-error';
import { LABELS_BY_NUMBER } from '../text/code-pages';
import { NameSample, type Decode } from '../text/name-sample';
import type { Marked } from '../text/pieces';

export interface EncodingContext {
  /** The user's choice, which mends a file that declares the wrong encoding. */
  encoding: string | null;
  warnings: { unreadableValues: number; assumedEncoding: string | null };
}

const DECLARED = /^[^<]*<\?xml\s[^>]*?encoding\s*=\s*["']\s*([^"'\s]+)/i;
/** .NET declares UTF-16 on text that is then saved as UTF-8. Real UTF-16 shows in the first bytes. */
const WIDE = /utf-?16|ucs-?2|unicode/i;
/** These spell letters with the bytes of `<` and `>`, so their markup cannot be found before decoding. */
const SHIFTING = /2022|^utf-?7$|^hz/i;
/** Java and Python name code pages this way, as in `MS949` and `cp932`. */
const NUMBERED = /^(?:cp|ms|windows)-?(\d+)$/i;
const NOT_ASCII = /[^\0-\x7F]/;
const REPLACEMENT = '\uFFFD';
const REPLACEMENT_IN_UTF8 = '\xEF\xBF\xBD';

/** Decodes only the markup that is kept, and loads the decoder only once that is more than ASCII. */
export class XmlEncoding {
  private readonly declared: string;
  private decoder: Decode | undefined;

  constructor(
    head: string,
    private readonly marked: Marked,
    private readonly context: EncodingContext,
  ) {
    const label = DECLARED.exec(head)?.[1] ?? 'utf-8';
    this.declared = WIDE.test(label) ? 'utf-8' : (LABELS_BY_NUMBER.get(Number(NUMBERED.exec(label)?.[1])) ?? label);
    const chosen = context.encoding ?? this.declared;
    if (marked === null && (SHIFTING.test(chosen) || WIDE.test(chosen))) throw unreadable('codePage', chosen);
  }

  async decode(markups: string[]): Promise<string[]> {
    if (!this.decoder) {
      const first = markups.find((markup) => NOT_ASCII.test(markup));
      if (first === undefined) return markups;
      const sample = new NameSample();
      sample.add(first);
      this.decoder = await sample.decoder(this.marked, this.context, this.declared);
    }
    return markups.map(this.decoder);
  }

  /** The bytes were not text in the file's encoding. */
  isGarbled(written: string, decoded: string): boolean {
    return written !== decoded && decoded.includes(REPLACEMENT) && !written.includes(REPLACEMENT_IN_UTF8);
  }

  /** Counts the value, and lets the user pick another code page unless a byte-order mark has settled it. */
  reportGarbled(): void {
    const { warnings } = this.context;
    warnings.unreadableValues++;
    if (this.marked === null) warnings.assumedEncoding ??= this.declared.toLowerCase();
  }
}
