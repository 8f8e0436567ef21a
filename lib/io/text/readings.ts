import type { Pacer } from '../pacer';
import { decoderFor } from './decoder';

/** How a file's names read in one code page. */
export interface Reading {
  /** The encoding is named by its WHATWG label. */
  encoding: string;
  /** The same few names in every reading of a file, chosen so that no two readings look alike. */
  names: string[];
  /** The two likeliest readings come first, with one in each other alphabet that the bytes allow. */
  isOnFirstScreen: boolean;
}

type Decoded = Omit<Reading, 'isOnFirstScreen'>;

const NAMES_SHOWN = 2;
const LONGEST_NAME = 160;
/** Bytes that the page lacks, or reads as controls or private characters. */
const HOLE = /[\x80-\x9F\uE000-\uF8FF\uFFFD]/;
const LIKELIEST = 2;
const LATIN_PAGE = /^windows-125[02478]$/;

/** One reading for each page that reads `phrases` differently. Those of the first screen lead, in the given order. */
export async function readingsOf(
  phrases: readonly string[],
  encodings: readonly string[],
  pacer: Pacer,
): Promise<Reading[]> {
  const distinct = new Map<string, Decoded>();
  for (const encoding of encodings) {
    const names = phrases.map((await decoderFor(encoding))!);
    const text = names.join('\n');
    if (!distinct.has(text)) distinct.set(text, { encoding, names });
    await pacer.step();
  }
  const holesIn = ({ names }: Decoded): number => Number(names.some((name) => HOLE.test(name)));
  const [first, ...others] = Array.from(distinct.values());
  const readings = [first, ...others.sort((a, b) => holesIn(a) - holesIn(b))];
  const shown = tellingPlaces(readings, phrases.length);
  const alphabets = readings.map(({ encoding }) => (LATIN_PAGE.test(encoding) ? 'latin' : encoding));
  const offered = readings.map((reading, rank) => ({
    encoding: reading.encoding,
    names: shown.map((place) => reading.names[place].trim().slice(0, LONGEST_NAME)),
    isOnFirstScreen: rank < LIKELIEST || (holesIn(reading) === 0 && alphabets.indexOf(alphabets[rank]) === rank),
  }));
  return offered.sort((a, b) => Number(b.isOnFirstScreen) - Number(a.isOnFirstScreen));
}

/** Takes the phrase that tells the most readings apart, and then the next, until all differ. */
function tellingPlaces(readings: readonly Decoded[], count: number): number[] {
  const chosen: number[] = [];
  let shown = readings.map(() => '');
  const shownWith = (place: number): string[] => readings.map(({ names }, i) => `${shown[i]}\n${names[place]}`);
  while (chosen.length < count && (chosen.length < NAMES_SHOWN || new Set(shown).size < readings.length)) {
    const scores = Array.from({ length: count }, (_, place) =>
      chosen.includes(place) ? 0 : new Set(shownWith(place)).size,
    );
    const best = scores.indexOf(Math.max(...scores));
    shown = shownWith(best);
    chosen.push(best);
  }
  return chosen;
}
