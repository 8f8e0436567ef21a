import { monthNamed } from './languages';

/** What record 12 says of times. Like every text here, it is folded. */
export interface ClockStyle {
  separator: string;
  am: string;
  pm: string;
}

/** A date as written, before anything says which number is the day. */
export interface DateText {
  /** A date has one to three numbers, since its month may be a name. `'03` keeps its apostrophe. */
  numbers: string[];
  month: number | null;
  /** The first word that is not the month. */
  weekday: string;
  minuteOfDay: number;
  hasTime: boolean;
}

const LONGEST_DATE = 80;
const AM = /(?:^|[^a-z])a\.? ?m\b\.?|上午|午前|오전/;
const PM = /(?:^|[^a-z])p\.? ?m\b\.?|下午|午後|오후/;
const COLON_TIME = /(\d\d?):(\d\d)(?::\d\d(?:[.,]\d+)?)?(?:z|[+-]\d\d:?\d\d$)?/;
/** `08.00` is a time only after a date, or `07.01` would be one too. */
const TRAILING_TIME = /^(.*\d.*?\s)(\d\d?)([^\d\s])(\d\d)(?:\3\d\d)?(\D*)$/;
const WORDS = /[^\d\s.,/'’()-]+/g;
const NUMBERS = /['’]?\d+/g;
const NOON = 12 * 60;

/** Minutes of the day for a time that stands alone, such as `01:00 pm` or `8.00`. */
export function parseClock(text: string, style: ClockStyle): number | null {
  const match = /^(\D*)(\d\d?)(?:\D(\d\d)(?:\D\d\d)?)?(\D*)$/.exec(text);
  return match && minuteOfDay(match[2], match[3] ?? '0', `${match[1]} ${match[4]}`, style);
}

export function parseDateText(text: string, style: ClockStyle): DateText | null {
  if (text.length > LONGEST_DATE) return null;
  const { date, minutes } = splitOffTime(text, style);
  const numbers = date.match(NUMBERS);
  if (minutes === null || numbers === null || numbers.length > 3) return null;
  const words: string[] = date.match(WORDS) ?? [];
  // `mar` is a Tuesday in three languages, and no month name stands before `28/1`.
  const isNumeric = numbers.length === 3 || /^\D*\d+[./-]\d+\.?\s*$/.test(date);
  let month: number | null = null;
  for (let index = words.length - 1; !isNumeric && month === null && index >= 0; index--) {
    month = monthNamed(words[index]);
    if (month !== null) words.splice(index, 1);
  }
  // An unknown word between two numbers is a month that we cannot name, not a separator.
  if (month === null && numbers.length < 3 && !isNumeric && !date.includes('月')) return null;
  return { numbers, month, weekday: words[0] ?? '', minuteOfDay: minutes, hasTime: date !== text };
}

function splitOffTime(text: string, style: ClockStyle): { date: string; minutes: number | null } {
  const colon = COLON_TIME.exec(text);
  if (colon) {
    const before = text.slice(0, colon.index);
    const after = text.slice(colon.index + colon[0].length);
    const minutes = minuteOfDay(colon[1], colon[2], `${/\D*$/.exec(before)![0]} ${after}`, style);
    return { date: /\d/.test(before) ? before : after, minutes };
  }
  const trailing = TRAILING_TIME.exec(text);
  if (trailing && (trailing[3] === '.' || trailing[3] === style.separator)) {
    return { date: trailing[1], minutes: minuteOfDay(trailing[2], trailing[4], trailing[5], style) };
  }
  return { date: text, minutes: 0 };
}

function minuteOfDay(hour: string, minute: string, words: string, style: ClockStyle): number | null {
  const minutes = Number(hour) * 60 + Number(minute);
  if (Number(minute) >= 60 || minutes > 2 * NOON) return null;
  if (Number(hour) > 12 || words.trim() === '') return minutes;
  const says = (own: string, usual: RegExp): boolean => (own !== '' && words.trim() === own) || usual.test(words);
  if (says(style.pm, PM)) return (minutes % NOON) + NOON;
  return says(style.am, AM) ? minutes % NOON : minutes;
}
