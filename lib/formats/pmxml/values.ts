import { parseNumber, ValueReader } from '../../io/xml/value-reader';
import { meansNoEnd, parseWallTime, type WallTime } from '../../model/wall-time';
import { NO_END } from '../../p6/records';
import { CRITICAL_PATH_TYPES, LAG_CALENDARS, LINK_TYPES, PERCENT_TYPES, STATUSES } from '../../p6/vocabulary';

/** Leaves room for a sum that rounds to just over 1. */
const LARGEST_FRACTION = 1.005;

export class PmxmlValues extends ValueReader {
  readonly time = this.rememberingReaderOf(parseWallTime);
  readonly percent = this.readerOf(parsePercent);
  readonly status = this.readerOf((word) => STATUSES.read(word));
  readonly percentType = this.readerOf((word) => PERCENT_TYPES.read(word));
  readonly linkType = this.readerOf((word) => LINK_TYPES.read(word));
  readonly criticalPathType = this.readerOf((word) => CRITICAL_PATH_TYPES.read(word));
  readonly lagCalendar = this.readerOf((word) => LAG_CALENDARS.read(word));

  finish(text: string | undefined): WallTime | null {
    return meansNoEnd(text) ? NO_END : this.time(text);
  }
}

/** P6 writes 40% as 0.4. A figure that cannot be such a fraction is a percentage already. */
function parsePercent(text: string): number | null {
  const value = parseNumber(text);
  // Rounding keeps 0.07 from becoming 7.000000000000001.
  return value === null || value > LARGEST_FRACTION ? value : Math.round(value * 1e10) / 1e8;
}
