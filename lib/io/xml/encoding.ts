import type { ByteSource } from '../byte-source';
import { unreadable } from '../read-error';
import { decoderFor, isGarbled, NOT_ASCII, type Decode } from '../text/decoder';
import type { Marked } from '../text/pieces';
import { documentStartIn } from './markup';

export interface EncodingContext {
  /** The user's choice, which mends a file that declares the wrong encoding. */
  encoding: string | null;
  warnings: { unreadableValues: number; assumedEncoding: string | null };
}

/** Leaves room for a title above the XML declaration. */
const HEAD_BYTES = 8192;
const DECLARED = /^<\?xml\s[^>]*?encoding\s*=\s*["']\s*([^"'\s]+)/i;
/** .NET declares UTF-16 on text that is then saved as UTF-8. Real UTF-16 shows in the first bytes. */
const WIDE = /utf-?16|ucs-?2|unicode/i;
/** These spell letters with the bytes of `<` and `>`, so their markup cannot be found before decoding. */
const SHIFTING = /2022|^utf-?7$|^hz/i;

/** The decoder counts each text whose bytes do not fit. Unless a mark rules that out, the user may then pick another page. */
export async function xmlDecoderFor(source: ByteSource, marked: Marked, context: EncodingContext): Promise<Decode> {
  if (marked === 'utf-16') return (text) => text;
  const { encoding: chosen, warnings } = context;
  const head = await source.readBinary(0, HEAD_BYTES);
  const declared = DECLARED.exec(head.slice(documentStartIn(head)))?.[1] ?? 'utf-8';
  const label = marked ?? chosen ?? (WIDE.test(declared) ? 'utf-8' : declared);
  if (SHIFTING.test(label) || WIDE.test(label)) throw unreadable('codePage', label);
  const decode = await decoderFor(label);
  return (bytes) => {
    if (!NOT_ASCII.test(bytes)) return bytes;
    if (!decode) throw unreadable('codePage', label);
    const text = decode(bytes);
    const isUnreadable = isGarbled(bytes, text);
    if (isUnreadable) warnings.unreadableValues++;
    if (marked === null && (isUnreadable || chosen !== null)) warnings.assumedEncoding = label.toLowerCase();
    return text;
  };
}
