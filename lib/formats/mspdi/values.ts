import type { Vocabulary } from '../../io/xml/framer';
import { parseNumber, ValueReader } from '../../io/xml/value-reader';
import { dayOf, parseWallTime, type Day } from '../../model/wall-time';

export const MSPDI: Vocabulary = { root: /^Project$/, namespace: /microsoft\.com\/project/i };

/** Years, months and days must be zero: writers disagree on how long a day of this notation is. */
const DURATION = /^-?P(?:0+[YMD])*(?:T(?:(-?[\d.,]+)H)?(?:(-?[\d.,]+)M)?(?:(-?[\d.,]+)S)?)?$/i;
const MINUTES_PER_PART = [60, 1, 1 / 60];

export class MspdiValues extends ValueReader {
  readonly time = this.rememberingReaderOf(parseWallTime);
  readonly day = this.readerOf(parseDay);
  readonly minutes = this.rememberingReaderOf(parseMinutes);

  /** Project writes -1 for none. */
  reference(text: string | undefined): number | null {
    const uid = this.number(text);
    return uid === -1 ? null : uid;
  }
}

/** A period that ends at 24:00 ends on that day, not the next. */
function parseDay(text: string): Day | null {
  const time = parseWallTime(text.replace('T24:00', 'T23:59'));
  return time === null ? null : dayOf(time);
}

/** Reads a duration such as `PT40H0M0S`. The sign may stand before the whole or before any part. */
function parseMinutes(text: string): number | null {
  const match = text.length > 2 ? DURATION.exec(text) : null;
  if (!match) return null;
  let minutes = 0;
  for (let i = 0; i < MINUTES_PER_PART.length; i++) {
    const part = parseNumber(match[i + 1] ?? '0');
    if (part === null) return null;
    minutes += Math.abs(part) * MINUTES_PER_PART[i];
  }
  return text.includes('-') && minutes > 0 ? -minutes : minutes;
}
