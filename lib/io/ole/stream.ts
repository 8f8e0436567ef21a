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
  private current = 0;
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
    const end = offset + length < this.size ? offset + length : this.size;
    if (offset < 0 || offset >= end) return '';
    this.allowance -= end - offset;
    if (this.allowance < 0) throw unreadable('damaged');
    let from = offset - this.starts[this.current];
    if (from < 0 || from >= this.pieces[this.current].length) {
      this.current = this.pieceAt(offset);
      from = offset - this.starts[this.current];
    }
    const first = this.pieces[this.current].slice(from, from + end - offset);
    return first.length === end - offset ? first : this.joinFrom(first, offset, end);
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

  private joinFrom(first: Binary, offset: number, end: number): Binary {
    const parts = [first];
    for (let index = this.current + 1, reached = offset + first.length; reached < end; index++) {
      if (this.starts[index] !== reached) throw unreadable('cutShort');
      const part = this.pieces[index].slice(0, end - reached);
      parts.push(part);
      reached += part.length;
    }
    return parts.join('');
  }
}
