import { MINUTES_PER_DAY } from '../../model/wall-time';
import type { LinkRecord } from '../../msproject/records';
import { LINK_TYPES } from './languages';
import { parseDuration, parsePercent, unitWordOf, type QuantityStyle } from './quantities';

/** What follows the task's number in `12FS-1d`. */
export type LinkTerms = Pick<LinkRecord, 'type' | 'lag' | 'isPercent' | 'isElapsed'>;

const PLAIN_LINK: LinkTerms = { type: 'FS', lag: 0, isPercent: false, isElapsed: false };

const TERMS = /^([^\s+-]*)\s*([+-].*)?$/;
const OPEN_LAG = /^[^+-]*[+-] *\d+$/;
const DIGITS_THEN_UNIT = /^\d+ *[^\d ]/;

/** Splits at either list mark. Where a comma may also be the decimal mark, `3FS+0,5d` stays whole. */
export function splitPredecessors(list: string, separator: string, decimalMark: string | undefined): string[] {
  const hasDecimalComma = separator !== ',' || decimalMark === ',';
  const mark = list.includes(';') ? ';' : separator !== ',' && list.includes(separator) ? separator : ',';
  const items = list.split(mark);
  if (mark !== ',' || !hasDecimalComma || items.length === 1) return items;
  const joined: string[] = [];
  items.forEach((item) => {
    const last = joined.length - 1;
    if (last >= 0 && OPEN_LAG.test(joined[last]) && DIGITS_THEN_UNIT.test(item)) joined[last] += `,${item}`;
    else joined.push(item);
  });
  return joined;
}

export function lagUnitWordOf(terms: string): string {
  return unitWordOf(TERMS.exec(terms)?.[2] ?? '');
}

/** An unknown type loses the link. An unreadable lag loses only the lag. */
export function parseLinkTerms(text: string, style: QuantityStyle): { terms: LinkTerms | null; isWhole: boolean } {
  const match = TERMS.exec(text);
  const type = match && (match[1] === '' ? 'FS' : LINK_TYPES.get(match[1]));
  if (!type) return { terms: null, isWhole: false };
  const terms = { ...PLAIN_LINK, type };
  const lagText = match[2];
  if (lagText === undefined) return { terms, isWhole: true };
  if (lagText.includes('%')) {
    const percent = parsePercent(lagText.replace(/[^\d.,+-]/g, ''), style.thousands);
    return { terms: { ...terms, lag: percent ?? 0, isPercent: true }, isWhole: percent !== null };
  }
  const lag = parseDuration(lagText, style);
  if (!lag) return { terms, isWhole: false };
  const minutes = lag.days * (lag.isElapsed ? MINUTES_PER_DAY : style.minutesPerDay);
  return { terms: { ...terms, lag: minutes, isElapsed: lag.isElapsed }, isWhole: true };
}
