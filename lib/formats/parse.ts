import type { ByteSource } from '../io/byte-source';
import { MEGABYTE } from '../io/limits';
import { Pacer, type PacerOptions } from '../io/pacer';
import { tooLarge, unreadable } from '../io/read-error';
import type { CodePageOptions } from '../io/text/choose-code-page';
import type { ReadWarnings, Schedule, ScheduleFormat } from '../model/schedule';
import { detectFormat } from './detect';
import type { Reader } from './reader';

export type ParseOptions = CodePageOptions & Omit<PacerOptions, 'signal'>;

export interface ScheduleParser {
  parse(fileUri: string, signal?: PacerOptions['signal'], options?: ParseOptions): Promise<Schedule>;
}

/** Readers load on first use, so that a file pays only for its own. */
const FORMATS: Record<ScheduleFormat, { maxMegabytes: number; load: () => Promise<Reader> }> = {
  XER: { maxMegabytes: 400, load: async () => (await import('./xer/read')).readXer },
  MPX: { maxMegabytes: 400, load: async () => (await import('./mpx/read')).readMpx },
  MPP: { maxMegabytes: 150, load: async () => (await import('./mpp/read')).readMpp },
  MSPDI: { maxMegabytes: 1024, load: async () => (await import('./mspdi/read')).readMspdi },
  PMXML: { maxMegabytes: 1024, load: async () => (await import('./pmxml/read')).readPmxml },
};

/** No format accepts more, so a larger file need not even be copied. */
export const MAX_FILE_BYTES = Math.max(...Object.values(FORMATS).map((format) => format.maxMegabytes)) * MEGABYTE;

export function refuseIfTooLarge(format: ScheduleFormat, bytes: number): void {
  if (bytes > FORMATS[format].maxMegabytes * MEGABYTE) throw tooLarge();
}

export async function readSchedule(source: ByteSource, options: ParseOptions & PacerOptions = {}): Promise<Schedule> {
  const format = await detectFormat(source);
  refuseIfTooLarge(format, source.size);
  const read = await FORMATS[format].load();
  const pacer = new Pacer(options);
  const warnings: ReadWarnings = {
    unreadableValues: 0,
    unreadableRows: 0,
    mayBeIncomplete: false,
    assumedEncoding: null,
  };
  const projects = await read(source, { ...options, pacer, encoding: options.encoding ?? null, warnings });
  await pacer.step();
  if (projects.length === 0) throw unreadable('noProject');
  return { fileId: source.name, format, projects, warnings };
}

/** `open` is the platform's way from a URI to its bytes. */
export function createScheduleParser(open: (fileUri: string) => Promise<ByteSource>): ScheduleParser {
  return { parse: async (fileUri, signal, options) => readSchedule(await open(fileUri), { ...options, signal }) };
}
