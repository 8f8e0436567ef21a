import type { ByteSource } from '../byte-source';
import { MEGABYTE } from '../limits';
import { u16, u32, type Binary } from '../ole/binary';
import type { Pacer } from '../pacer';
import { tooLarge, unreadable } from '../read-error';

/** A file in a zip, as the central directory states it. Only unpacking shows whether the sizes are true. */
export interface ZipEntry {
  /** The path includes its folders and has one character per byte, since a zip does not always name its encoding. */
  storedPath: Binary;
  size: number;
  packedSize: number;
  method: number;
  checksum: number;
  isEncrypted: boolean;
  /** The position is that of the entry's local header. */
  position: number;
}

export const LOCAL_HEADER = 'PK\x03\x04';
const DIRECTORY_HEADER = 'PK\x01\x02';
const DIRECTORY_END = 'PK\x05\x06';
const ZIP64_LOCATOR = 'PK\x06\x07';
const ZIP64_DIRECTORY_END = 'PK\x06\x06';
const BYTES = { header: 46, end: 22, locator: 20, zip64End: 56, longestComment: 0xffff };
const EXTRA = { zip64: 0x0001, unicodePath: 0x7075 };
/** Stands for a value that is in the zip64 field. */
const IN_ZIP64 = 0xffffffff;
/** Starts the first part of a split zip, and stays there when one part was enough. */
const SPLIT_MARKER = 'PK\x07\x08';
/** Tools name the parts `job.z01` or `job.zip.001`. */
const NAME_OF_A_PART = /\.(?:z\d\d|zip\.\d{3})$/i;
const MAX_ENTRIES = 10_000;
const MAX_DIRECTORY_BYTES = 8 * MEGABYTE;

/** Reads the directory at the zip's end, as in PKWARE's APPNOTE. Local headers may leave the sizes out. */
export async function readZipDirectory(source: ByteSource, pacer: Pacer): Promise<ZipEntry[]> {
  const { position, length } = await locateDirectory(source);
  if (position + length > source.size) throw unreadable('damaged');
  if (length > MAX_DIRECTORY_BYTES) throw tooLarge();
  const directory = await source.readBinary(position, length);
  const starts: number[] = [];
  for (let at = 0; at < directory.length;) {
    if (!directory.startsWith(DIRECTORY_HEADER, at)) throw unreadable('damaged');
    if (starts.push(at) > MAX_ENTRIES) throw tooLarge();
    at += BYTES.header + u16(directory, at + 28) + u16(directory, at + 30) + u16(directory, at + 32);
  }
  const entries: ZipEntry[] = [];
  await pacer.each(starts, (at) => entries.push(entryAt(directory, at)));
  return entries;
}

/** The first part has a marker, and the last counts the others. One in between shows only in its name. */
export async function isPartOfSplitZip(source: ByteSource): Promise<boolean> {
  const { end, locator } = await closingRecordsOf(source);
  if (end !== '') return locator === '' ? u16(end, 4) > 0 : u32(locator, 16) > 1;
  return NAME_OF_A_PART.test(source.name) || (await source.readBinary(0, 4)) === SPLIT_MARKER;
}

async function locateDirectory(source: ByteSource): Promise<{ position: number; length: number }> {
  if (await isPartOfSplitZip(source)) throw unreadable('splitZip');
  const { end, locator } = await closingRecordsOf(source);
  if (end === '') throw unreadable('cutShort');
  if (locator === '') return { position: u32(end, 16), length: u32(end, 12) };
  const zip64End = await source.readBinary(Math.min(u64(locator, 8), source.size), BYTES.zip64End);
  if (!zip64End.startsWith(ZIP64_DIRECTORY_END)) throw unreadable('damaged');
  return { position: u64(zip64End, 48), length: u64(zip64End, 40) };
}

/** Each is empty where the file lacks it. Only zip64 has a locator. */
async function closingRecordsOf(source: ByteSource): Promise<{ end: Binary; locator: Binary }> {
  const tailLength = Math.min(source.size, BYTES.locator + BYTES.end + BYTES.longestComment);
  const tail = await source.readBinary(source.size - tailLength, tailLength);
  const at = tail.lastIndexOf(DIRECTORY_END, tail.length - BYTES.end);
  const before = at < BYTES.locator ? '' : tail.slice(at - BYTES.locator, at);
  return { end: at < 0 ? '' : tail.slice(at), locator: before.startsWith(ZIP64_LOCATOR) ? before : '' };
}

function entryAt(directory: Binary, at: number): ZipEntry {
  const nameEnd = at + BYTES.header + u16(directory, at + 28);
  const extra = directory.slice(nameEnd, nameEnd + u16(directory, at + 30));
  const zip64 = extraField(extra, EXTRA.zip64);
  let used = 0;
  const [size, packedSize, position] = [24, 20, 42].map((offset) => {
    const value = u32(directory, at + offset);
    return value === IN_ZIP64 && zip64 !== '' ? u64(zip64, 8 * used++) : value;
  });
  return {
    // Info-ZIP's field holds a version and a checksum, and then the path in UTF-8.
    storedPath: extraField(extra, EXTRA.unicodePath).slice(5) || directory.slice(at + BYTES.header, nameEnd),
    size,
    packedSize,
    method: u16(directory, at + 10),
    checksum: u32(directory, at + 16),
    isEncrypted: (u16(directory, at + 8) & 1) !== 0,
    position,
  };
}

function extraField(extra: Binary, id: number): Binary {
  for (let at = 0; at + 4 <= extra.length; at += 4 + u16(extra, at + 2)) {
    if (u16(extra, at) === id) return extra.slice(at + 4, at + 4 + u16(extra, at + 2));
  }
  return '';
}

function u64(bytes: Binary, at: number): number {
  return u32(bytes, at) + u32(bytes, at + 4) * 2 ** 32;
}
