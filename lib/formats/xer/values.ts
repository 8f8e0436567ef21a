import { NameSample } from '../../io/text/name-sample';
import type { WallTime } from '../../model/wall-time';
import { DateReader, type DateOrder } from './dates';

type Cell = string | undefined;

const FLAGS = new Map([
  ...['y', 'yes', 'true', '1'].map((word) => [word, true] as const),
  ...['n', 'no', 'false', '0'].map((word) => [word, false] as const),
]);
/** P6 writes its day 0 for some dates that were never set. */
const NO_DATE = '1899-12-30 00:00';
const DECIMAL = /^[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?$/i;
const ODD = /[^ !#-~]/;
/** Past this, a count of hours or units is damage. */
const LARGEST_NUMBER = 1e12;

/** Reads cells. An empty one is null; one that makes no sense is null too, and is counted. */
export class Values {
  unreadableCount = 0;
  readonly dates: DateReader;
  readonly names = new NameSample();
  /** The names that are more than plain ASCII. No other needs decoding. */
  readonly oddNames = new Set<string>();
  private readonly numbers = new Map<string, number | null>();

  constructor(order: DateOrder) {
    this.dates = new DateReader(order);
  }

  /** The text keeps one character per byte, since the code page is known only once every name has been seen. */
  text(cell: Cell): string {
    if (!cell) return '';
    if (ODD.test(cell) && !this.oddNames.has(cell)) this.oddNames.add(this.names.add(cell));
    return cell;
  }

  date(cell: Cell): WallTime | null {
    return cell && cell !== NO_DATE ? (this.dates.read(cell) ?? this.lose(cell)) : null;
  }

  number(cell: Cell): number | null {
    if (!cell) return null;
    let value = this.numbers.get(cell);
    if (value === undefined) this.numbers.set(cell, (value = numberIn(cell)));
    return value ?? this.lose(cell);
  }

  flag(cell: Cell): boolean | null {
    if (cell === 'Y' || cell === 'N') return cell === 'Y';
    return cell ? (FLAGS.get(cell.trim().toLowerCase()) ?? this.lose(cell)) : null;
  }

  word<Value>(cell: Cell, vocabulary: { read(word: string): Value | null }): Value | null {
    return cell ? (vocabulary.read(cell) ?? this.lose(cell)) : null;
  }

  lose(cell: string): null {
    if (cell.trim() !== '') this.unreadableCount++;
    return null;
  }
}

/** P6 writes no thousands separator, so a lone comma is a decimal one. Of two different marks, the last is. */
function numberIn(cell: string): number | null {
  const digits = cell.length > 40 ? '' : cell.replace(/\xC2?\xA0|[\s']/g, '');
  const isCommaDecimal = /^[^,]*,\d*$/.test(digits);
  const plain = isCommaDecimal ? digits.replace(/\./g, '').replace(',', '.') : digits.replace(/,(?=\d{3})/g, '');
  const value = DECIMAL.test(plain) ? Number(plain) : NaN;
  return Math.abs(value) <= LARGEST_NUMBER ? value : null;
}
