const DECIMAL = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const CLOCK = /^(\d\d?):([0-5]\d)(?::\d\d(?:[.,]\d+)?)?(?:Z|[+-]\d\d:?\d\d)?$/;
const FLAGS = new Map([
  ['1', true],
  ['true', true],
  ['0', false],
  ['false', false],
]);
const REMEMBERED_TEXTS = 20_000;

/** Null for a value that is absent, and for one that makes no sense, which is also counted. */
export type ReadValue<Value> = (text: string | undefined) => Value | null;

/** Reads XML Schema's simple values for one file. */
export class ValueReader {
  readonly number = this.readerOf(parseNumber);
  readonly flag = this.readerOf((text) => FLAGS.get(text) ?? FLAGS.get(text.toLowerCase()) ?? null);
  /** A time of day is read as its minutes. */
  readonly clock = this.readerOf(parseClock);

  constructor(private readonly warnings: { unreadableValues: number }) {}

  readerOf<Value>(parse: (text: string) => Value | null): ReadValue<Value> {
    return (text) => {
      if (text === undefined) return null;
      const value = parse(text);
      if (value === null) this.warnings.unreadableValues++;
      return value;
    };
  }

  /** Values such as dates are slow to parse and often repeated. */
  rememberingReaderOf<Value>(parse: (text: string) => Value | null): ReadValue<Value> {
    const known = new Map<string, Value | null>();
    return this.readerOf((text) => {
      let value = known.get(text);
      if (value === undefined) {
        if (known.size >= REMEMBERED_TEXTS) known.clear();
        known.set(text, (value = parse(text)));
      }
      return value;
    });
  }
}

/** Takes a decimal comma too. */
export function parseNumber(text: string): number | null {
  // Most are small whole numbers. Those that `Number` takes and XML does not, such as 0x1F, start with a zero.
  const whole = +text;
  if (whole === (whole | 0) && (text === '0' || (whole !== 0 && text[0] !== '0'))) return whole;
  const value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
  return Math.abs(value) <= Number.MAX_SAFE_INTEGER ? value : null;
}

function parseClock(text: string): number | null {
  const match = CLOCK.exec(text);
  const minutes = match ? Number(match[1]) * 60 + Number(match[2]) : Infinity;
  return minutes <= 24 * 60 ? minutes : null;
}
