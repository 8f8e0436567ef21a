import { isCritical, isDueThisWeek, isInProgress, isLate, statusDayOf, statusOf, tagsOf } from '@/lib/model/status';
import { filterActivities, NO_FILTER, STATUS_FLAGS } from '@/lib/queries/filter';
import { countStatuses } from '@/lib/queries/overview';
import { referenceDayOf, startModeOf } from '@/lib/queries/reference-day';
import { activity, at, day, project } from '@/tests/builders/model';

const WEDNESDAY = day('2026-03-04');

test('late compares dates, so work due today is not late at any hour', () => {
  expect(isLate(activity('A', { finish: '2026-03-04 00:00' }), WEDNESDAY)).toBe(false);
  expect(isLate(activity('A', { finish: '2026-03-03 23:59' }), WEDNESDAY)).toBe(true);
  expect(isLate(activity('A', { finish: '2026-03-03', percentComplete: 100 }), WEDNESDAY)).toBe(false);
  expect(isLate(activity('A'), WEDNESDAY)).toBe(false);
});

test('critical is the flag or no float, and never finished work', () => {
  expect(isCritical(activity('A', { totalFloatDays: 0 }))).toBe(true);
  expect(isCritical(activity('A', { totalFloatDays: 3, isCritical: true }))).toBe(true);
  expect(isCritical(activity('A', { totalFloatDays: 0.1 }))).toBe(false);
  expect(isCritical(activity('A', { totalFloatDays: null }))).toBe(false);
  expect(isCritical(activity('A', { totalFloatDays: 0, isCritical: true, percentComplete: 100 }))).toBe(false);
});

test('in progress has an actual start and no actual finish', () => {
  expect(isInProgress(activity('A', { actualStart: '2026-03-02' }))).toBe(true);
  expect(isInProgress(activity('A', { actualStart: '2026-03-02', actualFinish: '2026-03-03' }))).toBe(false);
  expect(isInProgress(activity('A', { percentComplete: 40 }))).toBe(false);
});

test('the week of "due this week" runs from Monday to Sunday', () => {
  const finishes = ['2026-03-01 23:00', '2026-03-02 00:00', '2026-03-08 23:00', '2026-03-09 00:00'];
  const due = finishes.map((finish) => isDueThisWeek(activity('A', { finish }), WEDNESDAY));
  expect(due).toEqual([false, true, true, false]);
});

test('a bar shows late before critical, and tags show both', () => {
  const both = activity('A', { finish: '2026-03-02', totalFloatDays: -2, isMilestone: true });
  expect(statusOf(both, WEDNESDAY)).toBe('late');
  expect(tagsOf(both, WEDNESDAY)).toEqual(['late', 'critical', 'milestone']);
});

test('each count of Overview is the length of its filtered list', async () => {
  const job = await project({
    activities: [
      activity('A', { finish: '2026-03-02', actualStart: '2026-02-02' }),
      activity('B', { finish: '2026-03-06', totalFloatDays: 0 }),
      activity('C', { finish: '2026-03-07', totalFloatDays: 0, isMilestone: true }),
    ],
  });
  const counts = countStatuses(job, WEDNESDAY);
  expect(counts).toEqual({ lateOnly: 1, dueThisWeekOnly: 3, inProgressOnly: 1, criticalOnly: 2, milestonesOnly: 1 });
  for (const flag of STATUS_FLAGS) {
    expect(filterActivities(job, { ...NO_FILTER, [flag]: true }, WEDNESDAY)).toHaveLength(counts[flag]);
  }
});

test('the data date is the default start once it is over 14 days old', async () => {
  const job = await project({ dataDate: '2026-03-02 17:00' });
  expect(startModeOf(job, day('2026-03-16'), null)).toBe('TODAY');
  expect(startModeOf(job, day('2026-03-16'), null, 'DATA_DATE')).toBe('DATA_DATE');
  expect(startModeOf(job, day('2026-03-17'), null)).toBe('DATA_DATE');
  expect(startModeOf(job, day('2026-06-17'), 'TODAY')).toBe('TODAY');
  expect(referenceDayOf(job, 'DATA_DATE', day('2026-03-17'))).toBe(day('2026-03-02'));
  expect(startModeOf(await project(), WEDNESDAY, 'DATA_DATE')).toBe('TODAY');
});

test('the status day is the data date, or else the latest actual date, and never the day of saving', async () => {
  const activities = () => [
    activity('A', { actualStart: '2026-02-02', actualFinish: '2026-02-06' }),
    activity('B', { actualStart: '2026-02-10' }),
  ];
  expect(statusDayOf(await project({ activities: activities(), dataDate: '2026-02-09' }))).toBe(day('2026-02-09'));
  expect(statusDayOf(await project({ activities: activities() }))).toBe(day('2026-02-10'));
  expect(statusDayOf(await project({ activities: [activity('A')], savedAt: at('2026-02-10') }))).toBeNull();
});
