import { MINUTES_PER_DAY, parseWallTime, SERIAL_EPOCH, startOfDay, type WallTime } from '../../model/wall-time';

/** `neither` leaves dates such as 01/02/2026 unread. */
export type DateOrder = 'dayFirst' | 'monthFirst' | 'neither';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d),?(.*)$/;
const NAMED_MONTH = /^(?:(\d\d?)\.?[- /]?([a-z]{3,9})\.?|([a-z]{3,9})\.? (\d\d?)),?[- /]?(\d{4}|\d\d)(?!\d),?(.*)$/i;
const COMPACT = /^(\d{4})(\d\d)(\d\d)(?:[T ]?(\d\d):?(\d\d)(?::?\d\d)?)?$/;
/** Serial numbers are taken from 1954 to 2119. Any other number is not a date. */
const SERIAL = /^[2-7]\d{4}(?:[.,]\d+)?$/;
const LONGEST_DATE = 48;

/** Reads P6's dates, and those that a spreadsheet respelled. It gathers what the file shows of their order. */
export class DateReader {
  /** A schedule repeats few dates many times. */
  private readonly known = new Map<string, WallTime | null>();
  private readonly ordersShown = new Set<DateOrder>();
  private plainCount = 0;
  /** Dates that mean another day in the other order. */
  private twoWayCount = 0;
  private unreadCount = 0;

  constructor(readonly order: DateOrder) {}

  read(text: string): WallTime | null {
    let time = this.known.get(text);
    if (time === undefined) {
      time = text.length > LONGEST_DATE ? null : this.parse(text.trim());
      this.known.set(text, time);
      if (time === null && /\d/.test(text)) this.unreadCount++;
    }
    return time;
  }

  /** The order that the dates read so far call for. Null when they cannot be trusted in any. */
  get evidentOrder(): DateOrder | null {
    if (this.ordersShown.size === 1) return Array.from(this.ordersShown)[0];
    const doubtful = this.twoWayCount + (this.ordersShown.size > 1 ? this.unreadCount : 0);
    if (doubtful > 0) return doubtful < this.plainCount ? 'neither' : null;
    return this.unreadCount > 0 && this.plainCount === 0 ? null : this.order;
  }

  /** A file in a spelling that is not known must not open with its dates missing. */
  get isMostlyUnread(): boolean {
    return this.unreadCount > 2 && this.unreadCount * 2 > this.known.size;
  }

  private parse(text: string): WallTime | null {
    const yearLast = YEAR_LAST.exec(text);
    if (yearLast && yearLast[1] !== yearLast[3]) return this.inOrder(yearLast);
    const time = yearLast ? timeAt(yearLast[4], yearLast[3], yearLast[1], yearLast[5]) : unmistakable(text);
    if (time !== null) this.plainCount++;
    return time;
  }

  private inOrder([, first, separator, second, year, clock]: RegExpExecArray): WallTime | null {
    // 26-03-02 may as well start with its year.
    if (separator === '-' && year.length === 2) return null;
    const dayFirst = timeAt(year, second, first, clock);
    const monthFirst = timeAt(year, first, second, clock);
    if (dayFirst !== null && monthFirst !== null) this.twoWayCount++;
    else if (dayFirst !== null) this.ordersShown.add('dayFirst');
    else if (monthFirst !== null) this.ordersShown.add('monthFirst');
    return this.order === 'dayFirst' ? dayFirst : this.order === 'monthFirst' ? monthFirst : null;
  }
}

function unmistakable(text: string): WallTime | null {
  const usual = parseWallTime(text);
  if (usual !== null) return usual;
  const named = NAMED_MONTH.exec(text);
  if (named) {
    const month = MONTHS.indexOf((named[2] ?? named[3]).slice(0, 3).toLowerCase()) + 1;
    return timeAt(named[5], String(month), named[1] ?? named[4], named[6]);
  }
  const compact = COMPACT.exec(text);
  if (compact) return timeAt(compact[1], compact[2], compact[3], compact[4] ? ` ${compact[4]}:${compact[5]}` : '');
  if (!SERIAL.test(text)) return null;
  return startOfDay(SERIAL_EPOCH) + Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
}

function timeAt(year: string, month: string, dayOfMonth: string, clock: string): WallTime | null {
  const century = year.length === 4 ? '' : Number(year) < 70 ? '20' : '19';
  return parseWallTime(`${century}${year}-${month}-${dayOfMonth}${clock}`);
}
