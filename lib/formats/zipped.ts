import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { ByteSource } from '../io/byte-source';
import type { Pacer } from '../io/pacer';
import { ReadError, unreadable } from '../io/read-error';
import { codePageOfLocale } from '../io/text/code-pages';
import { decoderFor, isGarbled } from '../io/text/decoder';
import { readZipDirectory, type ZipEntry } from '../io/zip/directory';
import { canUnpack, unpackEntry, unpackHead, type ByteSink } from '../io/zip/unpack';
import type { ScheduleFormat } from '../model/schedule';
import { extensionOf, formatOfName, HEAD_BYTES, kindOfHead, SIGNATURE_BYTES, type FileKind } from './detect';
import { refuseIfTooLarge } from './parse';

/** This is plain data, so that it can stand in a question to the user. */
export interface ZippedSchedule {
  /** The path comes from the sender, so it is only shown and never written to. */
  path: string;
  /** The name is the path without its folders. */
  name: string;
  format: ScheduleFormat;
  entry: ZipEntry;
}

type KnownKind = Exclude<FileKind, 'xmlProlog'>;

/** Folders, and what macOS and Office leave beside a file under nearly its name. */
const CLUTTER = /\/$|(?:^|\/)(?:__MACOSX\/|\._|~\$)/;
/** Word, Excel and OpenDocument files are zips with one of these inside. */
const OFFICE_PARTS = ['[Content_Types].xml', 'mimetype'];
/** Windows writes a zip's names in its DOS code page. In Thai and East Asian locales that is the usual page. */
const DOS_PAGE_OF_CYRILLIC = 866;
const DOS_PAGE_OF_OTHERS = 850;

/** Gives at least one, in the order of their paths. The phone's `locale` decides names that are not in UTF-8. */
export async function schedulesInZip(source: ByteSource, locale: string, pacer: Pacer): Promise<ZippedSchedule[]> {
  const entries = await readZipDirectory(source, pacer);
  const pathOf = await pathDecoder(locale);
  const schedules: ZippedSchedule[] = [];
  let innerArchive: string | undefined;
  for (const entry of entries) {
    await pacer.step();
    const path = pathOf(entry.storedPath).replaceAll('\\', '/');
    if (CLUTTER.test(path)) continue;
    const name = path.slice(path.lastIndexOf('/') + 1);
    const kind = await kindOfEntry(source, entry, name);
    if (kind === 'archive' && /^(?:zip|gz|tgz|rar|7z)$/.test(extensionOf(name))) innerArchive ??= name;
    if (kind && kind !== 'archive' && kind !== 'otherXml') schedules.push({ path, name, format: kind, entry });
  }
  if (schedules.length > 0) return schedules.sort((a, b) => (a.path < b.path ? -1 : 1));
  if (entries.some(({ storedPath }) => OFFICE_PARTS.includes(storedPath))) throw unreadable('otherOfficeFile');
  if (entries.some(({ isEncrypted }) => isEncrypted)) throw unreadable('lockedZip');
  throw innerArchive ? unreadable('archiveInZip', innerArchive) : unreadable('noScheduleInZip');
}

/** Streams the schedule to `write`, under its format's size limit. Progress fills the pacer's current stage. */
export async function unpackSchedule(
  source: ByteSource,
  { format, entry }: ZippedSchedule,
  write: ByteSink,
  pacer: Pacer,
): Promise<void> {
  refuseIfTooLarge(format, entry.size);
  await unpackEntry(source, entry, write, pacer);
}

async function kindOfEntry(source: ByteSource, entry: ZipEntry, name: string): Promise<KnownKind | undefined> {
  const isXml = extensionOf(name) === 'xml';
  const head = await headOf(source, entry, isXml ? HEAD_BYTES : SIGNATURE_BYTES);
  const kind = head === null ? undefined : kindOfHead(head);
  // Its content cannot be told yet. It is offered all the same, or an older schedule beside it would open without a word.
  if (head === null || kind === 'xmlProlog') return isXml ? 'MSPDI' : formatOfName(name);
  // Word, Outlook and Revit files start as an MPP does, and only their whole content would tell them apart.
  return kind === undefined || (kind === 'MPP' && extensionOf(name) !== '') ? formatOfName(name) : kind;
}

/** Null for an entry that is locked or damaged, which must not keep the others shut. */
async function headOf(source: ByteSource, entry: ZipEntry, length: number): Promise<string | null> {
  if (!canUnpack(entry)) return null;
  try {
    return latin1toString((await unpackHead(source, entry, length)) as Uint8Array<ArrayBuffer>);
  } catch (error) {
    if (error instanceof ReadError) return null;
    throw error;
  }
}

async function pathDecoder(locale: string): Promise<(storedPath: string) => string> {
  const page = codePageOfLocale(locale);
  const dosPage = page === 'windows-1251' ? DOS_PAGE_OF_CYRILLIC : /125\d/.test(page) ? DOS_PAGE_OF_OTHERS : page;
  const fromUtf8 = (await decoderFor('utf-8'))!;
  const fromDos = (await decoderFor(dosPage))!;
  return (storedPath) => {
    const path = fromUtf8(storedPath);
    return isGarbled(storedPath, path) ? fromDos(storedPath) : path;
  };
}
