import { messagesOf } from '@/data/locales';
import { CODE_PAGES } from '@/lib/io/text/code-pages';
import { codePageName } from '@/lib/wording/code-page-names';
import { matchLanguage, regionOf } from '@/lib/wording/languages';
import { daysText, dayText, periodWithYear, spanText } from '@/lib/wording/spans';
import { createWording } from '@/lib/wording/wording';
import { day } from '@/tests/builders/model';

const wordingFor = (language, locale = language) => createWording(language, messagesOf(language), locale);
const british = wordingFor('en', 'en-GB');

test("the device's locale picks the language and lends its country", () => {
  expect(['pt_PT', 'zh-Hans-CN', 'de_AT', 'sv-SE', ''].map(matchLanguage)).toEqual([
    'pt-BR',
    'zh-Hans',
    'de',
    'en',
    'en',
  ]);
  expect(['en_US', 'zh-Hans-CN', 'zh-Hans', 'es-419'].map(regionOf)).toEqual(['US', 'CN', null, null]);
  expect(british.date(day('2026-03-02'), 'full')).toBe('2 Mar 2026');
  expect(wordingFor('en', 'en-US').date(day('2026-03-02'), 'full')).toBe('Mar 2, 2026');
});

test('dates are Gregorian and in Latin digits, also in Saudi Arabia', () => {
  expect(wordingFor('ar', 'ar-SA').date(day('2026-03-02'), 'full')).toBe('2 مارس 2026');
});

test('text from a schedule is put into a message as it is', () => {
  expect(british.t('page.labelled', { label: '$& %{value}', value: "$' {{label}}" })).toBe("$& %{value}: $' {{label}}");
});

test('counts take their plural form and their separators', () => {
  expect([1, 16000].map((count) => british.t('unit.activities', { count }))).toEqual([
    '1 activity',
    '16,000 activities',
  ]);
  expect([1.001, -2.5].map((days) => daysText(british, days, false))).toEqual(['1 day', '-2.5 days']);
});

test('percent never shows unfinished work as done, or started work as untouched', () => {
  expect([0, 0.2, 42.5, 99.8, 100].map(british.percent)).toEqual(['0%', '1%', '43%', '99%', '100%']);
});

test('dates carry their year where it could be mistaken', () => {
  const span = (first, last) => spanText(british, day(first), day(last), day('2026-03-02'));
  expect(span('2026-03-03', '2026-03-06')).toBe('3 Mar – 6 Mar');
  expect(span('2026-03-03', '2027-03-06')).toBe('3 Mar 2026 – 6 Mar 2027');
});

test('Turkish capitals keep their dots', () => {
  expect(wordingFor('tr').capitals('kritik işlı')).toBe('KRİTİK İŞLI');
});

test('every code page on offer is named by its script', () => {
  for (const label of CODE_PAGES) expect(codePageName(british, label)).toMatch(/^[A-Z][\w ]+ \(.+\)$/);
});

test('a date inside the period that heads a page needs no year, and one outside a period of two years does', () => {
  const within = (first, last) => (date) => dayText(british, day(date), { first: day(first), last: day(last) });
  expect(['2027-01-05', '2026-12-20', '2027-01-20'].map(within('2026-12-28', '2027-01-17'))).toEqual([
    '5 Jan',
    '20 Dec 2026',
    '20 Jan 2027',
  ]);
  expect(['2026-02-02', '2025-12-30', '2026-11-02'].map(within('2026-03-02', '2026-03-22'))).toEqual([
    '2 Feb',
    '30 Dec 2025',
    '2 Nov 2026',
  ]);
});

test('a period has its year at the end where the language writes it', () => {
  const periodIn = (wording) => periodWithYear(wording, day('2026-03-02'), day('2026-03-22'));
  expect([british, wordingFor('ja')].map(periodIn)).toEqual(['2 Mar – 22 Mar 2026', '2026年3月2日 – 3月22日']);
});
