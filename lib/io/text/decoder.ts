import { createSinglebyteDecoder, latin1fromString } from '@exodus/bytes/single-byte.js';

import { LABELS_BY_NUMBER } from './code-pages';

/** Turns a field, held as one character per byte, into text. Bytes that the encoding lacks become U+FFFD. */
export type Decode = (field: string) => string;

export const NOT_ASCII = /[^\0-\x7F]/;
export const REPLACEMENT = '\uFFFD';
const REPLACEMENT_IN_UTF8 = '\xEF\xBF\xBD';

/** A page may be named by its number, as in `1251`, Java's `MS949` and Python's `cp932`. */
const NUMBERED = /^(?:cp|ms|ibm|windows)?-?(\d+)$/;
const SINGLE_BYTE_WINDOWS = /^windows-(?:874|125[0-8])$/;
/** The upper halves of the two DOS code pages that MPX allows. The Encoding Standard has neither. */
const DOS_PAGES = new Map([
  [
    'cp437',
    'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
      '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\xA0',
  ],
  [
    'cp850',
    'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐' +
      '└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\xAD±‗¾¶§÷¸°¨·¹³²■\xA0',
  ],
]);

/** Takes a WHATWG label or a code page's number, and gives null for one that is not known. */
export async function decoderFor(encoding: string | number): Promise<Decode | null> {
  const label = labelOf(encoding);
  const upperHalf = DOS_PAGES.get(label);
  if (upperHalf) return (field) => field.replace(/[\x80-\xFF]/g, (byte) => upperHalf[byte.charCodeAt(0) - 0x80]);
  const decode = await bytesDecoderFor(label);
  return decode && ((field) => (NOT_ASCII.test(field) ? decode(latin1fromString(field)) : field));
}

/** The bytes were not text in the encoding that they were read in. */
export function isGarbled(field: string, decoded: string): boolean {
  return field !== decoded && decoded.includes(REPLACEMENT) && !field.includes(REPLACEMENT_IN_UTF8);
}

function labelOf(encoding: string | number): string {
  const name = String(encoding).trim().toLowerCase();
  const number = NUMBERED.exec(name)?.[1];
  return number === undefined ? name : (LABELS_BY_NUMBER.get(Number(number)) ?? `windows-${number}`);
}

/** The large East Asian tables load only when a text may need them. */
async function bytesDecoderFor(name: string): Promise<((bytes: Uint8Array<ArrayBuffer>) => string) | null> {
  if (SINGLE_BYTE_WINDOWS.test(name)) return createSinglebyteDecoder(name, true);
  const { TextDecoder, normalizeEncoding } = await import('@exodus/bytes/encoding.js');
  const label = normalizeEncoding(name);
  if (label === null || label === 'replacement' || label.startsWith('utf-16')) return null;
  const decoder = new TextDecoder(label);
  return (bytes) => decoder.decode(bytes);
}
