import { i32, u32, untilZero, wideText, type Binary } from '../../io/ole/binary';

const LIST = { start: 12, endAt: 8, offsetMask: 0x1ffff };
/** An entry's unique ID stands this far past the entry before it. */
const UID_DISTANCE = 20;
const MONIKER = { mark: '\x03\x03', shortLengthAt: 18, shortPathAt: 22 };
/** These count from the short path's length. */
const WIDE = { presenceAt: 46, lengthAt: 50, pathAt: 56 };
const MAX_PATH_BYTES = 2048;
const PLAIN_ASCII = /^[ -~]+$/;

/** The paths of inserted projects, by the unique ID of the task that holds each. */
export function subprojectPathsIn(value: Binary): Map<number, string> {
  const paths = new Map<number, string>();
  const end = Math.min(u32(value, LIST.endAt), value.length);
  let previous = NaN;
  let uid: number | null = null;
  for (let at = LIST.start; at + 4 <= end; at += 4) {
    const offset = u32(value, at) & LIST.offsetMask;
    if (offset === previous + UID_DISTANCE) uid = i32(value, offset);
    else if (uid !== null && value.startsWith(MONIKER.mark, offset)) {
      paths.set(uid, pathIn(value, offset));
      uid = null;
    }
    previous = offset;
  }
  return paths;
}

/** Project adds the full path where the 8-bit one has short DOS names or loses letters. */
function pathIn(value: Binary, moniker: number): string {
  const shortLength = Math.min(u32(value, moniker + MONIKER.shortLengthAt), MAX_PATH_BYTES);
  const wide = moniker + shortLength;
  if (u32(value, wide + WIDE.presenceAt) !== 0) {
    const length = Math.min(u32(value, wide + WIDE.lengthAt), MAX_PATH_BYTES);
    return wideText(value.slice(wide + WIDE.pathAt, wide + WIDE.pathAt + length));
  }
  const short = untilZero(value.slice(moniker + MONIKER.shortPathAt, wide + MONIKER.shortPathAt));
  // Its code page is not stated, and the task's name serves better than a garbled path.
  return PLAIN_ASCII.test(short) ? short : '';
}
