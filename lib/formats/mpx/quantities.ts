import { MINUTES_PER_DAY } from '../../model/wall-time';
import type { Language, TimeUnit } from './languages';

export interface Duration {
  /** These are working days, or days of 24 hours when elapsed. */
  days: number;
  isElapsed: boolean;
}

export interface QuantityStyle {
  /** The mark that groups thousands. */
  thousands: string;
  units: Language['units'];
  defaultUnit: TimeUnit;
  minutesPerDay: number;
  daysPerWeek: number;
}

const LONGEST_QUANTITY = 60;
const QUANTITY = /^([+-]?) *([\d.,' ]*\d[.,]?) *([^\d?]*)\??$/;
const WORKING_DAYS_PER_MONTH = 20;
const WEEKS_PER_YEAR = 52;

/** Takes either decimal mark, since other tools and spreadsheets do not keep to the declared one. */
export function parseNumber(text: string, thousands: string): number | null {
  const digits = text.replace(/[' ]/g, '');
  const grouped = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*([.,]\d+)?$/.exec(digits);
  const isGrouped = grouped !== null && (grouped[1] === thousands || grouped[2] !== undefined);
  const plain = (isGrouped ? digits.split(grouped[1]).join('') : digits).replace(',', '.');
  return /^[+-]?(?:\d{1,12}(?:\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : null;
}

export function parsePercent(text: string, thousands: string): number | null {
  return text.length > LONGEST_QUANTITY ? null : parseNumber(text.replace('%', ''), thousands);
}

/** The unit of a folded text such as `1,5 tage?`. Empty where there is none. */
export function unitWordOf(text: string): string {
  return text.length > LONGEST_QUANTITY ? '' : (QUANTITY.exec(text)?.[3].trim().replace(/\.$/, '') ?? '');
}

export function parseDuration(text: string, style: QuantityStyle): Duration | null {
  const match = text.length > LONGEST_QUANTITY ? null : QUANTITY.exec(text);
  const amount = match && parseNumber(match[1] + match[2], style.thousands);
  const word = unitWordOf(text);
  const meaning = word === '' ? { unit: style.defaultUnit, isElapsed: false } : style.units.get(word);
  if (amount === null || !meaning) return null;
  return { days: toDays(amount, meaning.unit, meaning.isElapsed, style), isElapsed: meaning.isElapsed };
}

function toDays(amount: number, unit: TimeUnit, isElapsed: boolean, style: QuantityStyle): number {
  const minutesPerDay = isElapsed ? MINUTES_PER_DAY : style.minutesPerDay;
  const daysPerWeek = isElapsed ? 7 : style.daysPerWeek;
  switch (unit) {
    case 'minute':
      return amount / minutesPerDay;
    case 'hour':
      return (amount * 60) / minutesPerDay;
    case 'day':
      return amount;
    case 'week':
      return amount * daysPerWeek;
    case 'month':
      return amount * (isElapsed ? 30 : WORKING_DAYS_PER_MONTH);
    case 'year':
      return amount * daysPerWeek * WEEKS_PER_YEAR;
  }
}
