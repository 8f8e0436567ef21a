import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

import { MEGABYTE } from '../../io/limits';
import { u16, u32, u8, type Binary } from '../../io/ole/binary';
import type { Stream } from '../../io/ole/stream';
import { ReadError } from '../../io/read-error';
import type { MppFormat } from './version';

export const PROPERTY = {
  passwordFlags: 0x35400000,
  openPasswordCheck: 0x35400004,
  maskSeed: 0x35400007,
  title: 0x02400008,
  calendarName: 0x0240000e,
  minutesPerDay: 0x0240001d,
  statusDate: 0x02400045,
  lastSaved: 0x02400007,
  subprojects: 0x024000a2,
  defaultWeek: 0x02401388,
  aliases: 0x04400001,
  mpp9Aliases: 0x00100001,
  /** Each table's key is this plus the table's number. */
  fullFieldMaps: 0x00020014,
  shortFieldMaps: 0x03000014,
};

/** Gives the value for a key, or nothing: no stored value is empty. */
export type Properties = (key: number) => Binary;

const HEADER = { size: 16, count: 12 };
const ITEM = { size: 12, key: 4 };
/** Larger ones exist, but none that is read here. */
const MAX_VALUE_BYTES = MEGABYTE / 4;
const NEEDS_PASSWORD_TO_OPEN = 0x01;

export function propertiesIn(stream: Stream, format: MppFormat): Properties {
  const places = new Map<number, { at: number; size: number }>();
  let at = HEADER.size;
  for (let left = u16(stream.slice(0, HEADER.size), HEADER.count); left > 0; left--) {
    const item = stream.slice(at, ITEM.size);
    const size = format === 8 ? mpp8ValueSize(item) : u32(item, 0);
    at += ITEM.size;
    if (size === 0 || at + size > stream.size) break;
    places.set(u32(item, ITEM.key), { at, size });
    at += size + (size % 2);
  }
  return (key) => {
    const place = places.get(key);
    return place ? stream.slice(place.at, Math.min(place.size, MAX_VALUE_BYTES)) : '';
  };
}

function mpp8ValueSize(item: Binary): number {
  if (u32(item, 8) === 0x10000) return 4;
  return u32(item, u8(item, 6) === 0x40 ? 0 : 8);
}

export type Unmask = (stream: Stream) => Stream;

/**
 * Refuses a file that needs a password to open. One that needs it only to save opens read-only in Project, though
 * some of its streams may be masked with a byte that the file itself states.
 */
export function checkAccess(root: Properties, format: MppFormat): Unmask {
  const flags = u8(root(PROPERTY.passwordFlags), 0);
  const isFlagStale = format === 14 && root(PROPERTY.openPasswordCheck) === '';
  if (flags & NEEDS_PASSWORD_TO_OPEN && !isFlagStale) throw new ReadError('PROTECTED');
  const seed = u8(root(PROPERTY.maskSeed), 0);
  if (flags === 0 || seed === 0) return (stream) => stream;
  return (stream) => ({
    size: stream.size,
    slice: (offset, length) => {
      const bytes = latin1fromString(stream.slice(offset, length));
      for (let i = 0; i < bytes.length; i++) bytes[i] ^= 0xff - seed;
      return latin1toString(bytes);
    },
  });
}
