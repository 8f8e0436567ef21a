import { Pacer } from '@/lib/io/pacer';
import { compareVersions } from '@/lib/changes/comparison';
import { NO_FILTER } from '@/lib/queries/filter';
import { countPerDay, DEFAULT_VIEW, lookAheadOf, newWorkWithoutTrade } from '@/lib/queries/look-ahead';
import { causeOfNoWork, nearestWork } from '@/lib/queries/nearest-work';
import { activity, day, node, project } from '@/tests/builders/model';

const MONDAY = day('2026-03-02');
const OPTIONS = { ...DEFAULT_VIEW, referenceDay: day('2026-03-08') };
const filtered = (fields, options = OPTIONS) => ({ ...options, filter: { ...NO_FILTER, ...fields } });
const work = (code, start, finish, fields) => activity(code, { start, finish, ...fields });
const codes = (activities) => activities.map(({ code }) => code);
const weeksOf = (lookAhead) => lookAhead.weeks.map(({ activities }) => codes(activities));

test('an activity stands in every week that it overlaps, and finished work comes last', async () => {
  const job = await project({
    activities: [
      work('done', '2026-02-23', '2026-03-03', { percentComplete: 100 }),
      work('long', '2026-03-08', '2026-03-16 08:00'),
      work('early', '2026-03-02', '2026-03-08 23:00'),
      work('last day', '2026-03-22 23:00', '2026-04-01'),
      work('after', '2026-03-23 00:00', '2026-04-01'),
      work('milestone', '2026-03-06', '2026-03-09', { isMilestone: true, durationDays: 0 }),
      work('backwards', '2026-03-17', '2026-03-10'),
      activity('undated'),
    ],
  });
  const lookAhead = lookAheadOf(job, OPTIONS);
  expect(lookAhead.firstDay).toBe(MONDAY);
  expect(weeksOf(lookAhead)).toEqual([
    ['early', 'long', 'done'],
    ['milestone', 'long'],
    ['backwards', 'last day', 'long'],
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
    activities: [done, work('A', '2020-02-05', '2020-02-07'), work('B', '2020-09-01', '2020-09-02 17:00')],
  });
  expect(nearestWork(job, OPTIONS).map(({ kind, day: found }) => [kind, found])).toEqual([
    ['firstUnfinished', day('2020-02-05')],
    ['earlier', day('2020-09-02')],
  ]);
});

test('a week lists what starts, what continues and ends soonest, level of effort, and then finished work', async () => {
  const job = await project({
    activities: [
      work('done', '2026-03-02', '2026-03-02', { percentComplete: 100 }),
      work('supervision', '2025-01-06', '2026-12-18', { kind: 'levelOfEffort' }),
      work('no end', '2026-01-05', null),
      work('delivery', '2025-10-06', '2026-05-29'),
      work('ending', '2026-02-23', '2026-03-04'),
      work('next week', '2026-03-10', '2026-03-10'),
      work('friday', '2026-03-06', '2026-03-06'),
      work('tuesday', '2026-03-03', '2026-03-03'),
    ],
  });
  const lookAhead = lookAheadOf(job, OPTIONS);
  const first = ['tuesday', 'friday', 'ending', 'delivery', 'no end'];
  expect(weeksOf(lookAhead)[0]).toEqual([...first, 'supervision', 'done']);
  expect(weeksOf(lookAhead)[2]).toEqual(['delivery', 'no end', 'supervision']);
  expect(codes(lookAhead.listed)).toEqual([...first, 'next week', 'supervision', 'done']);
});

test('one day lists the work done on it, without days off and pauses, and its count says so beforehand', async () => {
  const pauses = [{ from: '2026-03-09 08:00', to: '2026-03-12 08:00' }];
  const job = await project({
    activities: [
      work('through', '2026-03-02 08:00', '2026-03-20 17:00'),
      work('paused', '2026-03-02 08:00', '2026-03-20 17:00', { actualStart: '2026-03-02 08:00', pauses }),
      work('week 1', '2026-03-02 08:00', '2026-03-06 17:00'),
    ],
  });
  expect(weeksOf(lookAheadOf(job, { ...OPTIONS, onlyDay: day('2026-03-10') }))).toEqual([[], ['through'], []]);
  expect(countPerDay(job, OPTIONS, day('2026-03-09'))).toEqual([1, 1, 1, 2, 2, 0, 0]);
});

test('an empty look-ahead knows whether the filters, overdue work or the weeks are the cause', async () => {
  const job = await project({
    activities: [work('old', '2026-02-02', '2026-02-03'), work('now', '2026-03-09', '2026-03-10')],
  });
  const causeOf = (options) => causeOfNoWork(job, lookAheadOf(job, options), options);
  expect(causeOf(filtered({ query: 'roof' }))).toEqual({ kind: 'filters', hidden: 1 });
  expect(causeOf(filtered({ query: 'old' }))).toEqual({ kind: 'onlyOverdue' });
  expect(causeOf({ ...filtered({ query: 'roof' }), shiftWeeks: 9 })).toEqual({ kind: 'weeks' });
});

describe('after an update', () => {
  const booked = (code, fields) => work(code, '2026-03-10', '2026-03-12', fields);
  const sparks = (id) => ({ id, name: 'Sparks', trade: null });
  const ELECTRICAL = { kind: 'trade', trade: 'electrical' };

  async function update() {
    const earlier = await project({
      resources: [sparks('old id')],
      activities: [
        booked('stays'),
        booked('slips'),
        booked('pushed', { resourceIds: ['old id'] }),
        booked('finished early'),
        booked('deleted', { name: 'Pull cable', resourceIds: ['old id'] }),
        booked('overdue'),
        booked('was done', { percentComplete: 100 }),
        work('far off', '2026-06-01', '2026-06-02'),
      ],
    });
    const job = await project({
      resources: [sparks('new id')],
      wbs: [node('buy', 'Procurement'), node('site', 'Site')],
      activities: [
        booked('stays', { resourceIds: ['new id'] }),
        work('slips', '2026-03-17', '2026-03-19'),
        work('pushed', '2026-04-07', '2026-04-09'),
        work('finished early', '2026-02-23', '2026-02-25', { percentComplete: 100 }),
        work('overdue', '2026-02-23', '2026-02-25'),
        booked('new wiring', { name: 'Wiring' }),
        booked('new mystery', { name: 'Set TX' }),
        booked('new order', { name: 'Order TX', wbsId: 'buy' }),
      ],
    });
    return { job, options: { ...OPTIONS, comparison: await compareVersions(earlier, job, new Pacer()) } };
  }

  test('Moved out holds booked work that moved, finished early or was removed, but none that is overdue', async () => {
    const { job, options } = await update();
    const { movedOut, overdue, listed } = lookAheadOf(job, options);
    expect(codes(movedOut)).toEqual(['pushed', 'finished early', 'deleted']);
    expect(codes(overdue)).toEqual(['overdue']);
    expect(listed.filter((one) => movedOut.includes(one))).toEqual([]);
    expect(job.activities).toContain(movedOut[0]);
  });

  test.each([
    [{ choices: [{ kind: 'resource', name: 'Sparks', group: null }] }, ['pushed', 'deleted']],
    [{ choices: [ELECTRICAL] }, ['deleted']],
    [{ query: 'early' }, ['finished early']],
    [{ milestonesOnly: true }, []],
  ])('Moved out follows the filter, in either version: %j', async (fields, expected) => {
    const { job, options } = await update();
    expect(codes(lookAheadOf(job, filtered(fields, options)).movedOut)).toEqual(expected);
  });

  test('the Changed chip drops the rows that held', async () => {
    const { job, options } = await update();
    const { listed } = lookAheadOf(job, filtered({ changedOnly: true }, options));
    expect(codes(listed).sort()).toEqual(['new mystery', 'new order', 'new wiring', 'slips']);
  });

  test('new work in no trade is pointed out to a trade picked by name, outside the branches left out', async () => {
    const { job, options } = await update();
    const found = (choices) => codes(newWorkWithoutTrade(job, filtered({ choices }, options)));
    expect(found([ELECTRICAL, { kind: 'leftOut', path: ['Procurement'] }])).toEqual(['new mystery']);
    expect(found([ELECTRICAL, { kind: 'trade', trade: 'other' }])).toEqual([]);
    expect(found([])).toEqual([]);
  });
});
