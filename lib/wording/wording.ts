import { I18n, useMakePlural as fromCldrRule } from 'i18n-js';
import * as pluralRules from 'make-plural/plurals';

import type { Messages } from '../../data/locales';
import { toHundredths } from '../model/hundredths';
import type { Day } from '../model/wall-time';
import { createDateWriter, type DateStyle } from './dates';
import { withLatinDigits } from './digits';
import { isRightToLeft, primaryTagOf, regionOf, type Language } from './languages';

type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string } ? Key : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = KeysOf<Messages>;

/** Turns keys, dates and numbers into the user's language. Screens and exports share one. */
export interface Wording {
  language: Language;
  /** It is the language with the phone's country, where that has words of its own, as in `en-US`. */
  dialect: string;
  isRightToLeft: boolean;
  /** The device's country picks the paper size. */
  region: string | null;
  /** A numeric `count` picks the plural form. */
  t(key: MessageKey, values?: Record<string, string | number>): string;
  date(day: Day, style: DateStyle): string;
  /** Shows at most two decimals. */
  number(value: number): string;
  /** Shows a whole percent, and never rounds unfinished work up to 100, or started work down to 0. */
  percent(value: number): string;
  capitals(text: string): string;
}

/** Schedules are Gregorian. Hermes on iOS cannot be asked for that, and gives these countries their own calendar. */
const OTHER_CALENDARS = ['AF', 'IR', 'SA', 'TH'];

/** `deviceLocale` lends its country, so that English in Britain reads "2 Mar" and in the US "Mar 2". */
export function createWording(language: Language, messages: object, deviceLocale: string): Wording {
  const primaryTag = primaryTagOf(language);
  const region = regionOf(deviceLocale);
  const takesRegion = region !== null && language === primaryTag && !OTHER_CALENDARS.includes(region);
  const locale = takesRegion ? `${language}-${region}` : language;

  const i18n = new I18n({ [language]: messages }, { locale: language, defaultLocale: language });
  const pluralizer = (pluralRules as unknown as Record<string, (count: number) => string>)[primaryTag];
  i18n.pluralization.register(language, fromCldrRule({ pluralizer, includeZero: false }));

  const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  // The mark keeps the sign on the number's left in a right-to-left line.
  const minus = isRightToLeft(language) ? '\u200e-' : '-';
  const number = (value: number): string => {
    const rounded = toHundredths(value);
    return (rounded < 0 ? minus : '') + withLatinDigits(numbers.format(Math.abs(rounded)));
  };

  // i18n-js would expand "$&" or "%{count}" inside a value, and values come from schedules.
  i18n.interpolate = (_, message, values) => {
    const text = message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
      name === 'count' ? number(values.count as number) : String(values[name]),
    );
    // A line takes its direction from its first mark, so a leading signed number would turn the whole message around.
    return isRightToLeft(language) && text.startsWith('\u200e') ? `\u200f${text}` : text;
  };

  const percents: string[] = [];
  return {
    language,
    dialect: locale,
    isRightToLeft: isRightToLeft(language),
    region,
    t: (key, values) => i18n.t(key, values),
    date: createDateWriter(locale),
    number,
    percent: (value) => {
      const whole = wholePercent(value);
      return (percents[whole] ??= i18n.t('unit.percent', { value: whole }));
    },
    capitals: (text) => (language === 'tr' ? text.replaceAll('i', 'İ') : text).toUpperCase(),
  };
}

function wholePercent(value: number): number {
  return value <= 0 || value >= 100 ? Math.round(value) : Math.min(99, Math.max(1, Math.round(value)));
}
