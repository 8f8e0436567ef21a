import type { LossReport } from './losses';

const BREAK = /[\0-\x1F\x7F\u2028\u2029\uFFFE\uFFFF]/;
const BREAKS = new RegExp(`${BREAK.source}+`, 'g');

/** Fits a schedule's texts into one-line fields of limited length, and reports each that it changes. */
export class TextFitter {
  constructor(private readonly losses: LossReport) {}

  fit(text: string, maxLength: number): string {
    const trimmed = text.trim();
    const line = BREAK.test(trimmed) ? this.changed(trimmed, trimmed.replace(BREAKS, ' ').trim()) : trimmed;
    if (line.length <= maxLength) return line;
    this.losses.add('shortenedTexts');
    return headOf(line, maxLength);
  }

  /** Works like `fit`, for a field that must be filled. */
  fitFilled(text: string, maxLength: number, whenBlank: string): string {
    return this.fit(text, maxLength) || this.changed('', whenBlank);
  }

  /** The field must be filled, and must differ from the other `names`. */
  fitUnique(text: string, names: UniqueNames, whenBlank: string): string {
    const line = this.fit(text, names.maxLength);
    return this.changed(line, names.claim(line || whenBlank));
  }

  /** Reports a change that one format alone asks for, and returns `written`. */
  changed(text: string, written: string): string {
    if (written !== text) this.losses.add('changedTexts');
    return written;
  }
}

/** Hands out names that differ from each other in more than letter case. A repeat is numbered: `Standard (2)`. */
export class UniqueNames {
  /** The last number that each name was given. */
  private readonly taken = new Map<string, number>();

  constructor(
    readonly maxLength: number,
    reserved: readonly string[] = [],
  ) {
    reserved.forEach((name) => this.claim(name));
  }

  claim(text: string): string {
    const wanted = headOf(text, this.maxLength);
    const key = wanted.toLowerCase();
    let number = this.taken.get(key);
    if (number === undefined) {
      this.taken.set(key, 1);
      return wanted;
    }
    let name: string;
    do {
      const suffix = ` (${++number})`;
      name = headOf(wanted, this.maxLength - suffix.length) + suffix;
    } while (this.taken.has(name.toLowerCase()));
    this.taken.set(key, number).set(name.toLowerCase(), 1);
    return name;
  }
}

/** Never ends in half a character. */
export function headOf(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : text
        .slice(0, maxLength)
        .replace(/[\uD800-\uDBFF]$/, '')
        .trimEnd();
}
