import { Inflate, ZipPassThrough } from 'fflate/browser';

import { CHUNK_BYTES, type ByteSource } from '../byte-source';
import { u16 } from '../ole/binary';
import type { Pacer } from '../pacer';
import { unreadable } from '../read-error';
import { LOCAL_HEADER, type ZipEntry } from './directory';

/** Takes a file's bytes in order. Each chunk is its own to keep. */
export type ByteSink = (chunk: Uint8Array) => void | Promise<void>;

const METHOD = { stored: 0, deflate: 8 };
const LOCAL_HEADER_BYTES = 30;
/** Deflate packs up to 1,032 bytes into one, so only a small slice bounds the time and memory of a step. */
const SLICE_BYTES = 1024;
const HEAD_SLICE_BYTES = 256;
/** A deflate block that is not packed holds up to 64 KB. Past that, fflate would only pile up what it is given. */
const MAX_BYTES_WITHOUT_OUTPUT = 128 * 1024;
/** This much can be encoded for a native write within one slice of time. */
const SINK_BYTES = CHUNK_BYTES / 4;

export function canUnpack({ isEncrypted, method }: ZipEntry): boolean {
  return !isEncrypted && (method === METHOD.stored || method === METHOD.deflate);
}

/** Stops at the first byte past the stated size, so a check of that size holds for the real one. */
export async function unpackEntry(source: ByteSource, entry: ZipEntry, write: ByteSink, pacer: Pacer): Promise<void> {
  if (!canUnpack(entry)) throw unreadable(entry.isEncrypted ? 'lockedZip' : 'zipMethod');
  const start = await dataPosition(source, entry);
  const output = new Unpacker(entry);
  // fflate offers its CRC-32 only as a part of this class.
  const checksum = new ZipPassThrough('');
  checksum.ondata = () => {};
  for (let done = 0; done < entry.packedSize; done += SINK_BYTES) {
    const packed = await source.readBytes(start + done, Math.min(SINK_BYTES, entry.packedSize - done));
    for (let at = 0; at < packed.length; at += SLICE_BYTES) {
      checksum.push(output.push(packed.subarray(at, at + SLICE_BYTES)));
      if (output.size > entry.size) throw unreadable('damaged');
      if (output.waitingBytes >= SINK_BYTES) await write(output.take());
      await pacer.step(output.size / (entry.size || 1));
    }
  }
  checksum.push(new Uint8Array(0), true);
  if (output.size !== entry.size || checksum.crc >>> 0 !== entry.checksum) throw unreadable('damaged');
  if (output.waitingBytes > 0) await write(output.take());
}

/** The first `length` bytes of an entry that can be unpacked. */
export async function unpackHead(source: ByteSource, entry: ZipEntry, length: number): Promise<Uint8Array> {
  const output = new Unpacker(entry);
  const packedLength = Math.min(entry.packedSize, length + SLICE_BYTES);
  const packed = await source.readBytes(await dataPosition(source, entry), packedLength);
  for (let at = 0; at < packed.length && output.size < length; at += HEAD_SLICE_BYTES) {
    output.push(packed.subarray(at, at + HEAD_SLICE_BYTES));
  }
  return output.take().subarray(0, length);
}

async function dataPosition(source: ByteSource, { position, packedSize }: ZipEntry): Promise<number> {
  const header = await source.readBinary(Math.min(position, source.size), LOCAL_HEADER_BYTES);
  const start = position + LOCAL_HEADER_BYTES + u16(header, 26) + u16(header, 28);
  if (!header.startsWith(LOCAL_HEADER) || start + packedSize > source.size) throw unreadable('damaged');
  return start;
}

/** Turns slices of an entry's data into its bytes, and holds them until they are taken. */
class Unpacker {
  size = 0;
  waitingBytes = 0;
  private waiting: Uint8Array[] = [];
  private unread: number;
  private bytesWithoutOutput = 0;
  private readonly inflate: Inflate | null;

  constructor({ method, packedSize }: ZipEntry) {
    this.unread = packedSize;
    this.inflate = method === METHOD.deflate ? new Inflate((bytes) => this.waiting.push(bytes)) : null;
  }

  /** Returns the bytes that the slice gave. */
  push(slice: Uint8Array): Uint8Array {
    this.unread -= slice.length;
    try {
      if (this.inflate) this.inflate.push(slice, this.unread === 0);
      else this.waiting.push(slice);
    } catch {
      throw unreadable('damaged');
    }
    const bytes = this.waiting[this.waiting.length - 1];
    this.size += bytes.length;
    this.waitingBytes += bytes.length;
    this.bytesWithoutOutput = bytes.length > 0 ? 0 : this.bytesWithoutOutput + slice.length;
    if (this.bytesWithoutOutput > MAX_BYTES_WITHOUT_OUTPUT) throw unreadable('damaged');
    return bytes;
  }

  take(): Uint8Array {
    const chunk = new Uint8Array(this.waitingBytes);
    let at = 0;
    for (const bytes of this.waiting) {
      chunk.set(bytes, at);
      at += bytes.length;
    }
    this.waiting = [];
    this.waitingBytes = 0;
    return chunk;
  }
}
