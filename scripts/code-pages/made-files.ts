import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { readSchedule } from '@/lib/formats/parse';
import { memorySource } from '@/lib/io/byte-source';

import { PLAIN_NAMES, SITE_NAMES } from './site-names';

export interface MadeFile {
  names: string[];
  bytes: Uint8Array;
}

/** `asked` means that one of the readings offered was right. */
export type Outcome = 'right' | 'asked' | 'garbled';

const NAME_COUNTS = [1, 2, 5, 12, 60];
const plain = (place: number): string => PLAIN_NAMES[place % PLAIN_NAMES.length];

/** Each word stands alone, beside its English, and after 200 English names. */
const MIXES: ((own: string[]) => string[])[] = [
  (own) => own,
  (own) => own.map((name, place) => `${plain(place)} / ${name}`),
  (own) => [...Array.from({ length: 200 }, (_, place) => `${plain(place)} ${place}`), ...own],
];

/** XER and MPX files in turn, in every size and mix, starting from each of the language's names. */
export async function madeFiles(language: string, isInCapitals: boolean): Promise<MadeFile[]> {
  const { encoding, names: list } = SITE_NAMES[language];
  const encode = await encoderOf(encoding);
  return list.flatMap((_, first) =>
    NAME_COUNTS.flatMap((count) =>
      MIXES.map((mix) => {
        const own = Array.from({ length: count }, (__, place) => {
          const name = list[(first + place) % list.length];
          return place < list.length ? name : `${name} ${place}`;
        });
        // A language's own rules apply only to its own words, since Turkish would dot the I of an English one.
        const names = isInCapitals
          ? mix(own.map((name) => name.toLocaleUpperCase(language))).map((name) => name.toUpperCase())
          : mix(own);
        return { names, bytes: encode((first % 2 === 0 ? xerOf : mpxOf)(names)) };
      }),
    ),
  );
}

export async function outcomeOf({ names, bytes }: MadeFile, locale: string): Promise<Outcome> {
  const readsRight = async (options: Parameters<typeof readSchedule>[1]): Promise<boolean> => {
    const { projects } = await readSchedule(memorySource('made', bytes), { ...options, sliceMs: Infinity });
    const read = new Set(projects[0].activities.map(({ name }) => name));
    return names.every((name) => read.has(name));
  };
  let wasAsked = false;
  const isRight = await readsRight({
    locale,
    // This answers as a user would, who sees only the names shown.
    askCodePage: async (readings) => {
      wasAsked = true;
      const isOwn = (shown: string): boolean => names.some((name) => name.includes(shown.replaceAll('""', '"')));
      return (readings.find((reading) => reading.names.every(isOwn)) ?? readings[0]).encoding;
    },
  });
  return isRight ? (wasAsked ? 'asked' : 'right') : 'garbled';
}

async function encoderOf(encoding: string): Promise<(text: string) => Uint8Array> {
  if (encoding === 'utf-8') return (text) => new TextEncoder().encode(text);
  if (encoding.startsWith('windows-')) return createSinglebyteEncoder(encoding);
  // The library refuses to be loaded twice, and tsx loads a static import apart, so this imports it as lib/ does.
  return (await import('@exodus/bytes/multi-byte.js')).createMultibyteEncoder(encoding);
}

function xerOf(names: string[]): string {
  const rows = names.map((name, place) => `%R\t${place + 1}\t1\tA${place}\t${name.replaceAll('"', '""')}`);
  const project = ['%T\tPROJECT', '%F\tproj_id\texport_flag', '%R\t1\tY'];
  return ['ERMHDR\t8.2', ...project, '%T\tTASK', '%F\ttask_id\tproj_id\ttask_code\ttask_name', ...rows, '%E', ''].join(
    '\r\n',
  );
}

function mpxOf(names: string[]): string {
  const rows = names.map((name) => `70,"${name.replaceAll('"', '""')}",1d`);
  return ['MPX,Microsoft Project,4.0,ANSI', '61,1,40', ...rows, ''].join('\r\n');
}
