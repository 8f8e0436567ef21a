import { randomUUID } from 'node:crypto';
import { closeSync, fstatSync, openSync, readSync, statSync, unlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { isZip } from '@/lib/formats/detect';
import { readSchedule } from '@/lib/formats/parse';
import type { ZippedSchedule } from '@/lib/formats/zipped';
import type { ByteSource } from '@/lib/io/byte-source';
import { Pacer } from '@/lib/io/pacer';
import type { Reading } from '@/lib/io/text/readings';
import type { Schedule } from '@/lib/model/schedule';
import { oneLine } from '@/lib/wording/plain-text';

import { Failure, fileFailure } from './failure';

export interface FileOptions {
  /** The user gave this with `--encoding`, as a WHATWG label. */
  encoding: string | null;
  /** An XER or MPX that is not valid UTF-8 and declares no page is read in this one. */
  fallbackEncoding?: string | null;
  /** `--language` serves as the locale. */
  locale?: string;
  /** `--entry` names a schedule in a zip by its number, path or name. */
  entry?: string;
  /** `--entry` does not reach the file of `--since`. */
  isEarlier?: boolean;
  /** Takes the best guess at an ambiguous code page, where the default is to stop and list the readings. */
  mayGuess?: boolean;
}

/** The schedule's `fileId` is the name of the file that was read, which for a zip is the one inside. */
export async function readScheduleFile(
  path: string,
  options: FileOptions = { encoding: null, mayGuess: true },
): Promise<Schedule> {
  const { encoding, fallbackEncoding = null, locale, mayGuess } = options;
  const descriptors: number[] = [];
  try {
    // Readers seek, and a pipe would pass for an empty file.
    if (!statSync(path).isFile()) throw new Failure(`Cannot read ${path}: it is not a regular file.`);
    descriptors.push(openSync(path, 'r'));
    let source = sourceOverDescriptor(basename(path), descriptors[0]);
    if (await isZip(source)) {
      descriptors.push(openNamelessFile());
      source = await unpackInto(descriptors[1], source, options);
    }
    const answer = async (readings: Reading[]): Promise<string> => fallbackEncoding ?? listReadings(readings);
    const askCodePage = mayGuess ? undefined : answer;
    const codePageOfJob = async (): Promise<string | null> => fallbackEncoding;
    return await readSchedule(source, { encoding, locale, codePageOfJob, askCodePage, sliceMs: Infinity });
  } catch (error) {
    throw fileFailure(error, 'read', path);
  } finally {
    descriptors.forEach((descriptor) => closeSync(descriptor));
  }
}

async function listReadings(readings: Reading[]): Promise<never> {
  const lines = readings.map(
    ({ encoding, names }) => `  --encoding ${encoding.padEnd(12)}  ${printable(names.join(' | '))}`,
  );
  const question = 'This file does not name its code page. Add the option whose names read right:';
  throw new Failure([question, ...lines].join('\n'));
}

/** Its name is removed at once, so no copy of a schedule is left behind, however the command ends. */
function openNamelessFile(): number {
  const path = join(tmpdir(), `schedule-viewer-${randomUUID()}`);
  try {
    const descriptor = openSync(path, 'wx+', 0o600);
    unlinkSync(path);
    return descriptor;
  } catch (error) {
    throw fileFailure(error, 'write', tmpdir());
  }
}

async function unpackInto(descriptor: number, zip: ByteSource, options: FileOptions): Promise<ByteSource> {
  const { schedulesInZip, unpackSchedule } = await import('@/lib/formats/zipped');
  const pacer = new Pacer({ sliceMs: Infinity });
  const schedule = chooseEntry(await schedulesInZip(zip, options.locale ?? 'en', pacer), options);
  await unpackSchedule(zip, schedule, (chunk) => writeFileSync(descriptor, chunk), pacer);
  return sourceOverDescriptor(schedule.name, descriptor);
}

function chooseEntry(schedules: ZippedSchedule[], { entry, isEarlier }: FileOptions): ZippedSchedule {
  const matches = schedules.filter(
    ({ path, name }, index) => entry === undefined || [String(index + 1), path, name].includes(entry),
  );
  if (matches.length === 1) return matches[0];
  const problem = matches.length > 1 ? 'This zip holds several schedules.' : `This zip has no schedule "${entry}".`;
  const remedy = isEarlier ? 'Unpack the earlier one, and give that to --since:' : 'Choose one with --entry N:';
  const lines = schedules.map(({ path }, index) => `  ${index + 1}  ${printable(path)}`);
  throw new Failure([`${problem} ${remedy}`, ...lines].join('\n'));
}

/** A wrong code page turns letters into controls, which a terminal would obey. */
function printable(text: string): string {
  return oneLine(text.replace(/[\x80-\x9F]/g, '\uFFFD'));
}

function sourceOverDescriptor(name: string, descriptor: number): ByteSource {
  const { size } = fstatSync(descriptor);
  const read = (position: number, length: number): Buffer => {
    const buffer = Buffer.allocUnsafeSlow(Math.max(0, Math.min(length, size - position)));
    return buffer.subarray(0, readSync(descriptor, buffer, 0, buffer.length, position));
  };
  return {
    name,
    size,
    readBinary: async (position, length) => read(position, length).toString('latin1'),
    readBytes: async (position, length) => {
      const buffer = read(position, length);
      return new Uint8Array(buffer.buffer, 0, buffer.length);
    },
  };
}
