import { MS_PER_DAY, type Day } from '../model/wall-time';
import { withLatinDigits } from './digits';

const STYLES = {
  /** 2 Mar */
  short: { day: 'numeric', month: 'short' },
  /** 2 Mar 2026 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Mon 2 Mar 2026 */
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** M */
  weekdayLetter: { weekday: 'narrow' },
  /** Mar */
  month: { month: 'short' },
  /** Mar 2026 */
  monthAndYear: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

/** Formatters are slow to make and to call, so each is made once and each day's text is kept. */
export function createDateWriter(locale: string): (day: Day, style: DateStyle) => string {
  const writers = new Map<DateStyle, { format: Intl.DateTimeFormat; texts: Map<Day, string> }>();
  return (day, style) => {
    let writer = writers.get(style);
    if (!writer) {
      writer = { format: new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' }), texts: new Map() };
      writers.set(style, writer);
    }
    let text = writer.texts.get(day);
    if (text === undefined) writer.texts.set(day, (text = withLatinDigits(writer.format.format(day * MS_PER_DAY))));
    return text;
  };
}
