import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { dayMarksOf, pauseOf } from '@/lib/queries/day-marks';
import { NO_FILTER } from '@/lib/queries/filter';
import { lookAheadOf } from '@/lib/queries/look-ahead';
import { nearestWork } from '@/lib/queries/nearest-work';
import { activity, at, day, project } from '@/tests/builders/model';

const MONDAY = day('2026-03-02');
const OPTIONS = { filter: NO_FILTER, referenceDay: day('2026-03-08'), shiftWeeks: 0, isOverdueOpen: false };
const work = (code, start, finish, fields) => activity(code, { start, finish, ...fields });
const codes = (activities) => activities.map(({ code }) => code);
const weeksOf = (lookAhead) => lookAhead.weeks.map(({ activities }) => codes(activities));

test('an activity stands in every week that it overlaps, and finished work comes last', async () => {
  const job = await project({
    activities: [
      work('done', '2026-02-23', '2026-03-03', { percentComplete: 100 }),
      work('long', '2026-03-08', '2026-03-16 00:00'),
      work('early', '2026-03-02', '2026-03-08 23:00'),
      work('last day', '2026-03-22 23:00', '2026-04-01'),
      work('after', '2026-03-23 00:00', '2026-04-01'),
      work('milestone', '2026-03-06', '2026-03-09', { isMilestone: true }),
      work('backwards', '2026-03-17', '2026-03-10'),
      activity('undated'),
    ],
  });
  const lookAhead = lookAheadOf(job, OPTIONS);
  expect(lookAhead.firstDay).toBe(MONDAY);
  expect(weeksOf(lookAhead)).toEqual([
    ['early', 'long', 'done'],
    ['long', 'milestone'],
    ['long', 'backwards', 'last day'],
  ]);
  expect(lookAhead.listed).toHaveLength(6);
});

test('late work from before week 1 is counted, and listed only when its block is open', async () => {
  const job = await project({
    activities: [
      work('newer', '2026-02-02', '2026-03-01'),
      work('older', '2026-02-09', '2026-02-13'),
      work('done', '2026-02-09', '2026-02-13', { percentComplete: 100 }),
      work('late in week 1', '2026-03-02', '2026-03-03'),
    ],
  });
  expect(codes(lookAheadOf(job, OPTIONS).overdue)).toEqual(['older', 'newer']);
  expect(codes(lookAheadOf(job, OPTIONS).listed)).toEqual(['late in week 1']);
  const opened = lookAheadOf(job, { ...OPTIONS, isOverdueOpen: true });
  expect(codes(opened.listed)).toEqual(['older', 'newer', 'late in week 1']);
});

test('moving the weeks does not make work late', async () => {
  const job = await project({
    activities: [work('A', '2026-03-09', '2026-03-10'), work('B', '2026-04-02', '2026-04-03')],
  });
  const moved = lookAheadOf(job, { ...OPTIONS, shiftWeeks: 2 });
  expect([moved.firstDay, moved.overdue, weeksOf(moved)]).toEqual([day('2026-03-16'), [], [[], [], ['B']]]);
});

test('each jump from an empty look-ahead lands on the work that it names', async () => {
  const activities = [work('before', '2025-11-03', '2025-11-09'), work('after', '2026-06-07', '2026-06-09')];
  const job = await project({ dataDate: '2026-03-02', activities });
  const landings = nearestWork(job, OPTIONS).map(({ kind, shiftWeeks }) => [
    kind,
    weeksOf(lookAheadOf(job, { ...OPTIONS, shiftWeeks })),
  ]);
  expect(landings).toEqual([
    ['later', [['after'], ['after'], []]],
    ['earlier', [[], [], ['before']]],
  ]);
});

test('with no data date and all work past, the first unfinished activity is offered first', async () => {
  const done = work('done', '2020-01-06', '2020-01-07', { percentComplete: 100 });
  const job = await project({
    activities: [done, work('A', '2020-02-05', '2020-02-07'), work('B', '2020-09-01', '2020-09-02')],
  });
  expect(nearestWork(job, OPTIONS).map(({ kind, day: found }) => [kind, found])).toEqual([
    ['firstUnfinished', day('2020-02-05')],
    ['earlier', day('2020-09-02')],
  ]);
});

describe('day marks', () => {
  const SIGNS = { none: ' ', work: '#', idle: '.', milestone: '*' };
  const drawn = (one, dataDate = null) =>
    dayMarksOf(one, dataDate, MONDAY, 14)
      .map((mark) => SIGNS[mark])
      .join('');

  test("follow the activity's own calendar, Saturdays and holidays included", () => {
    const [shifts] = STANDARD_CALENDAR.week;
    const week = [shifts, shifts, shifts, shifts, shifts, shifts, []];
    const calendar = { ...STANDARD_CALENDAR, week, exceptions: new Map([[day('2026-03-10'), []]]) };
    expect(drawn(work('A', '2026-03-05', '2026-03-11'))).toBe('   ##..###    ');
    expect(drawn(work('A', '2026-03-05', '2026-03-11', { calendar }))).toBe('   ###.#.#    ');
  });

  test('put a diamond on the finish, and one day on the start of backwards work', () => {
    expect(drawn(work('A', '2026-03-03', '2026-03-08', { isMilestone: true }))).toBe('      *       ');
    expect(drawn(work('A', '2026-03-05', '2026-03-03'))).toBe('   #          ');
  });

  test('lighten started work from the data date until it resumes', () => {
    const paused = work('A', '2026-03-02', '2026-03-12', { actualStart: '2026-03-02', resume: '2026-03-11 08:00' });
    expect(drawn(paused, at('2026-03-04 08:00'))).toBe('##.......##   ');
    expect(drawn(paused, at('2026-03-04 17:00'))).toBe('###......##   ');
  });

  test('work that goes on after the weekend is not paused', () => {
    const started = work('A', '2026-03-02', '2026-03-12', { actualStart: '2026-03-02', resume: '2026-03-09 08:00' });
    expect(pauseOf(started, at('2026-03-06 17:00'))).toBeNull();
  });
});
