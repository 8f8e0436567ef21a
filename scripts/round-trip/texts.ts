import type { LossKind } from '@/lib/writing/losses';

const BREAKS = /[\0-\x1F\x7F\u2028\u2029\uFFFE\uFFFF]+/g;
const REPEAT_NUMBER = / \(\d+\)$/;
/** No field of any format is shorter. */
const SHORTEST_CUT = 30;

/** The losses that together turn one text into the other, or null if none would. Outer spaces are not part of a text. */
export function lossesBetween(source: string, copy: string): LossKind[] | null {
  const [own, read] = [source, copy].map((text) => text.normalize('NFC').trim());
  if (own === read) return [];
  const line = own.replace(BREAKS, ' ').trim();
  if (line === '') return ['changedTexts'];
  const asResource = line.replace(/ *, */g, ' ').replaceAll('[', '(').replaceAll(']', ')').trim();
  for (const written of [line, asResource]) {
    for (const unnumbered of [read, read.replace(REPEAT_NUMBER, '')]) {
      const losses = lossesWithin(Array.from(written), Array.from(unnumbered));
      if (losses) return written === own && unnumbered === read ? losses : [...losses, 'changedTexts'];
    }
  }
  return null;
}

function lossesWithin(written: string[], read: string[]): LossKind[] | null {
  const isCut = read.length < written.length;
  if (read.length > written.length || (isCut && read.length < SHORTEST_CUT)) return null;
  const lost = read.filter((character, at) => character !== written[at]);
  if (!read.every((character, at) => character === written[at] || (character === '?' && written[at] > '\x7F')))
    return null;
  return [...(isCut ? ['shortenedTexts' as const] : []), ...(lost.length > 0 ? ['characters' as const] : [])];
}

/** P6 keeps notes as HTML, where white space is only layout. */
export function withoutLayout(notes: string | null): string {
  return (notes ?? '').replace(/[\s\0-\x1F\x7F]+/g, ' ');
}
