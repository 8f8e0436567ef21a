import { messagesOf } from '@/data/locales';
import { deviceLocale } from '@/device/locale';
import { matchLanguage } from '@/lib/wording/languages';
import { createWording } from '@/lib/wording/wording';

import { day } from '../builders/model';
import { phone } from '../fakes/phone';

function wordingOn(locale) {
  phone.locale = locale;
  const language = matchLanguage(deviceLocale());
  return createWording(language, messagesOf(language), deviceLocale());
}

beforeEach(() => phone.reset());

test.each(['ar-EG', 'ar-SA'])('on a phone set to %s, dates and numbers are Gregorian and in Latin digits', (locale) => {
  const { date, number } = wordingOn(locale);
  expect(date(day('2026-03-02'), 'full')).toBe('2 مارس 2026');
  expect([16_000.25, -5].map(number)).toEqual(['16,000.25', '\u200e-5']);
});

test.each(['en-TH', 'en-IR', 'en-SA'])('a phone set to %s shows the Gregorian year', (locale) => {
  expect(wordingOn(locale).date(day('2026-03-02'), 'monthAndYear')).toBe('Mar 2026');
});

test("the country comes from the phone's region, and not from its language", () => {
  phone.region = 'US';
  expect(wordingOn('en-GB').region).toBe('US');
});

test.each(['zh-Hans-CN', 'es-419', 'de'])('the locale %s is kept whole', (locale) => {
  phone.locale = locale;
  expect(deviceLocale()).toBe(locale);
});
