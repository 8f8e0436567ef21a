import { unreadable } from '../read-error';
import type { Binary } from './binary';

export interface Stream {
  readonly size: number;
  /** Stops at the end of the stream. */
  slice(offset: number, length: number): Binary;
}

export const EMPTY_STREAM: Stream = { size: 0, slice: () => '' };

/** Sound records overlap little. Thousands that point at one large value would multiply the work and the memory. */
const READS_PER_BYTE = 4;
const SPARE_READ_BYTES = 256 * 1024;

/** A stream kept in the pieces that it was read in, since joining a large one would stall the thread. */
export class PiecedStream implements Stream {
  /** The piece last read from, which most reads hit again. */
  private piece = '';
  private pieceStart = 0;
  private pieceEnd = 0;
  private allowance: number;

  /** A piece is shorter than the way to the next start only where the file ends early. */
  constructor(
    private readonly pieces: readonly Binary[],
    private readonly starts: readonly number[],
    readonly size: number,
  ) {
    this.allowance = READS_PER_BYTE * size + SPARE_READ_BYTES;
  }

  slice(offset: number, length: number): Binary {
    const { pieceStart } = this;
    if (offset >= pieceStart && offset + length <= this.pieceEnd && (this.allowance -= length) >= 0) {
      return this.piece.slice(offset - pieceStart, offset - pieceStart + length);
    }
    return this.gather(offset, Math.min(offset + length, this.size));
  }

  private gather(offset: number, end: number): Binary {
    if (offset < 0 || offset >= end) return '';
    if ((this.allowance -= end - offset) < 0) throw unreadable('damaged');
    const parts: Binary[] = [];
    for (let index = this.pieceAt(offset), reached = offset; reached < end; index++) {
      const start = this.starts[index];
      const isThere = start <= reached && reached < start + this.pieces[index].length;
      if (!isThere) throw unreadable('cutShort');
      this.piece = this.pieces[index];
      this.pieceStart = start;
      this.pieceEnd = Math.min(start + this.piece.length, this.size);
      parts.push(this.piece.slice(reached - start, end - start));
      reached = this.pieceEnd;
    }
    return parts.join('');
  }

  private pieceAt(offset: number): number {
    let low = 0;
    let high = this.starts.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (this.starts[middle] <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  }
}
