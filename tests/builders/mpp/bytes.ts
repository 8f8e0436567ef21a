import { dayOf, parseWallTime, startOfDay } from '@/lib/model/wall-time';

/** A wall time, or one as text. */
export type When = number | string | null;

/** An offset, and a value with its width in bytes or else bytes. */
export type Put = [at: number, value: number, width: number] | [at: number, bytes: Uint8Array];

const DAY_ZERO = 5112;

export function struct(size: number, ...puts: Put[]): Buffer {
  const bytes = Buffer.alloc(size);
  for (const [at, value, width] of puts) {
    if (typeof value !== 'number') bytes.set(value, at);
    else if (value < 0) bytes.writeIntLE(value, at, width!);
    else bytes.writeUIntLE(value, at, width!);
  }
  return bytes;
}

export const int = (value: number, width = 4): Buffer => struct(width, [0, value, width]);
export const wide = (text: string): Buffer => Buffer.from(`${text}\0`, 'utf16le');
export const narrow = (text: string): Buffer => Buffer.from(`${text}\0`, 'latin1');
export const counted = (bytes: Buffer): Buffer => Buffer.concat([int(bytes.length), bytes]);

export function padded(bytes: Buffer, multiple: number): Buffer {
  return bytes.length % multiple === 0 ? bytes : Buffer.concat([bytes], Math.ceil(bytes.length / multiple) * multiple);
}

export function dateTime(when: When): Buffer {
  const time = typeof when === 'string' ? parseWallTime(when) : when;
  if (time === null) return int(-1);
  return struct(4, [0, (time - startOfDay(dayOf(time))) * 10, 2], [2, dayOf(time) - DAY_ZERO, 2]);
}

export const date = (when: When): Buffer => dateTime(when).subarray(2);
