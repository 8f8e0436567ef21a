import { i32, u16, type Binary } from '../../io/ole/binary';
import { MINUTES_PER_DAY, type Day, type WallTime } from '../../model/wall-time';
import { TENTHS_PER_MINUTE } from '../../msproject/vocabulary';

/** Text of 8 bits that names no code page is read in this one. */
export const WESTERN_CODE_PAGE = 1252;

/** Project counts from 31 December 1983. */
const DAY_ZERO: Day = 5112;
const NOT_SET = 0xffff;
/** Smaller day numbers are leftovers in a field that was never set. */
const FIRST_REAL_DAY = 100;

export function dateAt(bytes: Binary, at: number): Day | null {
  const day = u16(bytes, at);
  return day === NOT_SET ? null : DAY_ZERO + day;
}

export function dateTimeAt(bytes: Binary, at: number): WallTime | null {
  const day = u16(bytes, at + 2);
  if (day === NOT_SET || day < FIRST_REAL_DAY) return null;
  const tenths = u16(bytes, at);
  return (DAY_ZERO + day) * MINUTES_PER_DAY + (tenths === NOT_SET ? 0 : (tenths / TENTHS_PER_MINUTE) | 0);
}

export function minutesAt(bytes: Binary, at: number): number {
  return i32(bytes, at) / TENTHS_PER_MINUTE;
}

export function durationAt(bytes: Binary, at: number): number | null {
  const tenths = i32(bytes, at);
  return tenths === -1 ? null : tenths / TENTHS_PER_MINUTE;
}
