import { CHUNK_BYTES, type ByteSource } from '../byte-source';
import type { Pacer } from '../pacer';
import { tooLarge, unreadable } from '../read-error';
import { u32, type Binary } from './binary';
import { PiecedStream, type Stream } from './stream';

export type Source = Pick<ByteSource, 'size' | 'readBinary'>;

const FIRST_MARKER = 0xfffffffa;
const SECTORS_PER_STEP = 4096;

export function isSector(number: number): boolean {
  return number < FIRST_MARKER;
}

/** Says which sector follows which: the FAT, or the mini FAT. */
export class AllocationTable {
  /** A sector belongs to one chain, once. That ends loops, and keeps all chains together within the file's size. */
  private readonly taken: Uint8Array;

  constructor(
    private readonly entries: Stream,
    private readonly sectorCount: number,
    /** How many sectors all chains together may have before the file is too large. */
    private allowance = Infinity,
  ) {
    this.taken = new Uint8Array(sectorCount);
  }

  /** The first `count` sectors of a chain, or without a count all of them. */
  async chain(first: number, pacer: Pacer, count = Infinity): Promise<number[]> {
    const sectors: number[] = [];
    while (this.extend(sectors, first, count)) await pacer.step();
    if (count !== Infinity && sectors.length < count) throw unreadable('damaged');
    return sectors;
  }

  /** Says whether there is more to follow. */
  private extend(sectors: number[], first: number, count: number): boolean {
    for (let step = 0; step < SECTORS_PER_STEP; step++) {
      if (sectors.length === count) return false;
      const sector = sectors.length === 0 ? first : this.after(sectors[sectors.length - 1]);
      if (!isSector(sector)) return false;
      if (sector >= this.sectorCount) throw unreadable(sector * 4 < this.entries.size ? 'cutShort' : 'damaged');
      if (this.taken[sector]) throw unreadable('damaged');
      if (--this.allowance < 0) throw tooLarge();
      this.taken[sector] = 1;
      sectors.push(sector);
    }
    return true;
  }

  private after(sector: number): number {
    if (sector * 4 >= this.entries.size) throw unreadable('damaged');
    return u32(this.entries.slice(sector * 4, 4), 0);
  }
}

export interface Chain {
  sectors: readonly number[];
  /** The size counts bytes, not sectors. */
  size: number;
}

/** Neighbouring sectors of one chain, which become one of its pieces. */
interface Run {
  position: number;
  length: number;
  pieces: Binary[];
  index: number;
}

/**
 * Reads chains with one read for each chunk of the file that they touch, however scattered their sectors are:
 * on a phone every read crosses to native code and reopens the file.
 */
export async function readChains(
  source: Source,
  sectorSize: number,
  chains: readonly Chain[],
  pacer: Pacer,
): Promise<Stream[]> {
  const chunks = new Map<number, { from: number; to: number; runs: Run[] }>();
  const streams: Stream[] = [];
  for (const { sectors, size } of chains) {
    const pieces: Binary[] = [];
    const starts: number[] = [];
    let run: Run | null = null;
    await pacer.each(sectors, (sector, index) => {
      const position = (sector + 1) * sectorSize;
      const key = Math.floor(position / CHUNK_BYTES);
      let chunk = chunks.get(key);
      if (!chunk) chunks.set(key, (chunk = { from: position, to: position, runs: [] }));
      if (position < chunk.from) chunk.from = position;
      if (position + sectorSize > chunk.to) chunk.to = position + sectorSize;
      if (!run || run.position + run.length !== position || position % CHUNK_BYTES === 0) {
        run = { position, length: 0, pieces, index: pieces.length };
        chunk.runs.push(run);
        pieces.push('');
        starts.push(index * sectorSize);
      }
      run.length += sectorSize;
    });
    streams.push(new PiecedStream(pieces, starts, size));
  }

  let done = 0;
  for (const { from, to, runs } of Array.from(chunks.values())) {
    const bytes = from < source.size ? await source.readBinary(from, to - from) : '';
    await pacer.each(runs, (run) => {
      run.pieces[run.index] = bytes.slice(run.position - from, run.position - from + run.length);
    });
    await pacer.step(++done / chunks.size);
  }
  return streams;
}
