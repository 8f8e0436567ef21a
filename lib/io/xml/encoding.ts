import { unreadable } from '../read-error';
import { decoderFor, NOT_ASCII, type Decode } from '../text/decoder';
import type { Marked } from '../text/pieces';
import { documentStartIn } from './markup';

export interface EncodingContext {
  /** The user's choice, which mends a file that declares the wrong encoding. */
  encoding: string | null;
  warnings: { unreadableValues: number; assumedEncoding: string | null };
}

const DECLARED = /^<\?xml\s[^>]*?encoding\s*=\s*["']\s*([^"'\s]+)/i;
/** .NET declares UTF-16 on text that is then saved as UTF-8. Real UTF-16 shows in the first bytes. */
const WIDE = /utf-?16|ucs-?2|unicode/i;
/** These spell letters with the bytes of `<` and `>`, so their markup cannot be found before decoding. */
const SHIFTING = /2022|^utf-?7$|^hz/i;

/** Decodes only the markup that is kept, and loads the decoder only once that is more than ASCII. */
export class XmlEncoding {
  private readonly declared: string;
  private readonly label: string;
  private decoder: Decode | undefined;

  constructor(
    head: string,
    private readonly marked: Marked,
    private readonly context: EncodingContext,
  ) {
    const label = DECLARED.exec(head.slice(documentStartIn(head)))?.[1] ?? 'utf-8';
    this.declared = WIDE.test(label) ? 'utf-8' : label;
    this.label = marked ?? context.encoding ?? this.declared;
    if (marked === null && (SHIFTING.test(this.label) || WIDE.test(this.label)))
      throw unreadable('codePage', this.label);
  }

  async decode(markups: string[]): Promise<string[]> {
    if (this.marked === 'utf-16' || !markups.some((markup) => NOT_ASCII.test(markup))) return markups;
    return markups.map((this.decoder ??= await this.loadDecoder()));
  }

  /** Counts values whose bytes were not text, and lets the user pick another code page unless a mark rules that out. */
  reportGarbled(count: number): void {
    if (count === 0) return;
    const { warnings } = this.context;
    warnings.unreadableValues += count;
    if (this.marked === null) warnings.assumedEncoding ??= this.declared.toLowerCase();
  }

  private async loadDecoder(): Promise<Decode> {
    const decoder = await decoderFor(this.label);
    if (!decoder) throw unreadable('codePage', this.label);
    if (this.marked === null && this.context.encoding !== null) this.context.warnings.assumedEncoding = this.label;
    return decoder;
  }
}
