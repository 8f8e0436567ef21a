import { isoWallTime, mondayOnOrBefore, parseWallTime, weekdayOf } from '@/lib/model/wall-time';
import { day } from '@/tests/builders/model';

test.each([
  ['2026-03-02 08:00', '2026-03-02T08:00'],
  ['2026-3-2', '2026-03-02T00:00'],
  ['2026/03/02 8.30', '2026-03-02T08:30'],
  ['2026-03-02T17:00:59.999', '2026-03-02T17:00'],
  ['2026-03-02T23:00:00-08:00', '2026-03-02T23:00'],
  ['2026-03-02 12:15 AM', '2026-03-02T00:15'],
  ['2026-03-02 5:00 pm', '2026-03-02T17:00'],
  ['2024-02-29T24:00:00', '2024-03-01T00:00'],
  ['1969-12-31 23:59', '1969-12-31T23:59'],
])('%s stands on the wall clock as written', (text, expected) => {
  expect(isoWallTime(parseWallTime(text))).toBe(expected);
});

test.each(['', '2026-02-29', '2026-13-01', '2026-03-02 25:00', '02/03/2026', '0001-01-01', '2026-03-02 soon'])(
  '"%s" is no date',
  (text) => expect(parseWallTime(text)).toBeNull(),
);

test('weeks run from Monday, also before 1970', () => {
  expect(weekdayOf(day('2026-03-02'))).toBe(0);
  expect(mondayOnOrBefore(day('2026-03-08'))).toBe(day('2026-03-02'));
  expect(mondayOnOrBefore(day('1969-12-28'))).toBe(day('1969-12-22'));
});
