import { messagesOf } from '@/data/locales';
import { BarPaths } from '@/lib/drawing/bar-paths';
import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { lastShownDayOf, lookAheadDatesOf, overlapsDays } from '@/lib/model/span';
import { dayMarksOf, pausedDaysOf } from '@/lib/queries/day-marks';
import { pauseText } from '@/lib/wording/pause-text';
import { createWording } from '@/lib/wording/wording';

import { activity, day } from '../../builders/model';
import { drawn } from '../../support/days';

const MONDAY = day('2026-06-01');
const june = (text) => text && `2026-06-${text}`;
const work = (start, finish, fields = {}) => activity('A', { start: june(start), finish: june(finish), ...fields });
const paused = (...pauses) =>
  work('01 08:00', '12 16:00', { pauses: pauses.map(([from, to]) => ({ from: june(from), to: june(to) })) });

test("follow the activity's own calendar, Saturdays and holidays included", () => {
  const [shifts] = STANDARD_CALENDAR.week;
  const week = [shifts, shifts, shifts, shifts, shifts, shifts, []];
  const calendar = { ...STANDARD_CALENDAR, week, exceptions: new Map([[day('2026-06-09'), []]]) };
  expect(drawn(work('04 08:00', '10 16:00'))).toBe('---##..###----');
  expect(drawn(work('04 08:00', '10 16:00', { calendar }))).toBe('---###.#.#----');
});

test.each([
  ['a Sunday of its own', '07 08:00', '07 16:00', {}, '------#-------'],
  ['a start on Saturday', '06 09:00', '09 16:00', {}, '-----#.##-----'],
  ['a finish on Sunday', '04 08:00', '07 12:00', {}, '---##.#-------'],
  ['a Saturday night shift', '06 22:00', '07 05:00', {}, '-----##-------'],
  ['an elapsed duration', '05 08:00', '08 12:00', { isElapsed: true }, '----####------'],
  ['no start after hours', '07 18:00', '09 16:00', {}, '------.##-----'],
  ['no finish before hours', '04 08:00', '06 08:00', {}, '---##.--------'],
])('a day off carries a bar for %s', (_, start, finish, fields, expected) => {
  expect(drawn(work(start, finish, fields))).toBe(expected);
});

test.each([
  ['whole days', [['03 08:00', '10 08:00']], '##.......###--'],
  ['a morning worked, and an afternoon', [['03 12:00', '10 12:00']], '###......###--'],
  ['one that ends with its day', [['02 16:00', '04 16:00']], '##..#..#####--'],
  ['a few hours', [['03 09:00', '04 15:00']], '#####..#####--'],
  ['no date to go on', [['04 00:00', null]], '###.........--'],
  [
    'two',
    [
      ['02 08:00', '03 08:00'],
      ['09 08:00', '11 08:00'],
    ],
    '#.###..#..##--',
  ],
])('a pause of %s', (_, pauses, expected) => {
  expect(drawn(paused(...pauses))).toBe(expected);
});

test('a pause outside the days in view leaves them alone', () => {
  const one = paused(['02 08:00', '04 08:00']);
  expect(dayMarksOf(one, MONDAY + 7, 2)).toEqual(['work', 'work']);
  expect(dayMarksOf(one, MONDAY - 1, 2)).toEqual(['none', 'work']);
  expect(pausedDaysOf(one, MONDAY + 3)).toEqual([]);
});

test('the crew is told when work resumes', () => {
  const wording = createWording('en', messagesOf('en'), 'en-GB');
  const told = (one, first) => pauseText(wording, one, first, MONDAY + 20);
  expect(told(paused(['02 16:00', '05 16:00']), MONDAY)).toBe('Paused from 3 Jun, resumes 8 Jun');
  expect(told(paused(['02 16:00', '05 16:00']), MONDAY + 2)).toBe('Resumes 8 Jun');
  expect(told(paused(['02 16:00', '05 16:00']), MONDAY + 7)).toBe('');
  expect(told(paused(['01 08:00', null]), MONDAY)).toBe('Paused, no date to resume');
});

test('a milestone stands on its finish, and has a bar only with a duration', () => {
  expect(drawn(work('02 08:00', '09 16:00', { isMilestone: true, durationDays: 0 }))).toBe('--------*-----');
  const long = work('02 08:00', '09 16:00', { isMilestone: true, durationDays: 6 });
  expect(drawn(long)).toBe('-####..#*-----');
  expect(lookAheadDatesOf(long)).toEqual({ start: MONDAY + 1, finish: MONDAY + 8 });
});

test.each([
  ['used up', { durationDays: 3 }, '-###----------'],
  ['not used up', { durationDays: 4 }, '-####---------'],
  ['used up round the clock', { durationDays: 3, isElapsed: true }, '-###----------'],
  ['not used up for a pause', { durationDays: 3, pauses: [{ from: june('03'), to: june('04') }] }, '-#.##---------'],
  ['finished', { durationDays: 3, percentComplete: 100 }, '-####---------'],
  ['a date without a time', { durationDays: 3, hasFinishTime: false }, '-####---------'],
])('a finish at midnight, with its duration %s', (_, fields, expected) => {
  expect(drawn(work('02 00:00', '05 00:00', fields))).toBe(expected);
});

test('a finish before the start is one day', () => {
  const backwards = work('04 08:00', '02 16:00');
  expect(drawn(backwards)).toBe('---#----------');
  expect(lookAheadDatesOf(backwards)).toEqual({ start: MONDAY + 3, finish: MONDAY + 3 });
});

test('work without a finish runs on until it is done', () => {
  const open = work('03 08:00', null);
  expect(drawn(open)).toBe('--###..#####..');
  expect(lookAheadDatesOf(open)).toEqual({ start: MONDAY + 2, finish: null });
  expect([overlapsDays(open, MONDAY + 700, MONDAY + 706), overlapsDays(open, MONDAY - 7, MONDAY)]).toEqual([
    true,
    false,
  ]);
  expect(lastShownDayOf(work('03 08:00', null, { percentComplete: 100 }), MONDAY + 20)).toBe(MONDAY + 2);
});

test('a coarse bar runs over days off, and breaks at a pause', () => {
  const bars = new BarPaths(10);
  bars.activity(
    'normal',
    paused(['03 08:00', '05 08:00']),
    { first: MONDAY, days: 10, x: 0, dayWidth: 2, leastWidth: 1 },
    0,
  );
  const [bar, dots] = bars.paint({ normal: 'blue', muted: 'grey' });
  expect(Array.from(bar.d.matchAll(/M(\d+) \S+?h(\d+)/g), ([, x, width]) => [+x, +width])).toEqual([
    [0, 4],
    [8, 12],
  ]);
  expect(dots.fill).toBe('grey');
});
