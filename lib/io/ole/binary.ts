import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf16toStringLoose } from '@exodus/bytes/utf16.js';

/**
 * Bytes, one to a character. A phone delivers a file in this form, and copying it into an array would cost more than
 * all the reading. Numbers are little-endian, and bytes past the end count as zero.
 */
export type Binary = string;

/** Hermes looks a string's method up anew at each call, and most of an MPP is read through this one. */
const { charCodeAt } = String.prototype;

export function u8(bytes: Binary, at: number): number {
  return charCodeAt.call(bytes, at) | 0;
}

export function u16(bytes: Binary, at: number): number {
  return charCodeAt.call(bytes, at) | (charCodeAt.call(bytes, at + 1) << 8);
}

export function i32(bytes: Binary, at: number): number {
  return (
    charCodeAt.call(bytes, at) |
    (charCodeAt.call(bytes, at + 1) << 8) |
    (charCodeAt.call(bytes, at + 2) << 16) |
    (charCodeAt.call(bytes, at + 3) << 24)
  );
}

export function u32(bytes: Binary, at: number): number {
  return i32(bytes, at) >>> 0;
}

const scratch = new DataView(new ArrayBuffer(8));

export function f64(bytes: Binary, at: number): number {
  scratch.setInt32(0, i32(bytes, at), true);
  scratch.setInt32(4, i32(bytes, at + 4), true);
  return scratch.getFloat64(0, true);
}

export function untilZero(text: string): string {
  const end = text.indexOf('\0');
  return end < 0 ? text : text.slice(0, end);
}

/** Where the UTF-16 text that starts at `from` ends: at its zero character, or with the last whole one. */
export function wideTextEnd(bytes: Binary, from: number): number {
  let end = bytes.indexOf('\0\0', from);
  while (end >= 0 && (end - from) % 2 !== 0) end = bytes.indexOf('\0\0', end + 1);
  return end >= 0 ? end : bytes.length - ((bytes.length - from) % 2);
}

export function wideText(bytes: Binary): string {
  return utf16toStringLoose(latin1fromString(bytes.slice(0, wideTextEnd(bytes, 0))), 'uint8-le');
}
