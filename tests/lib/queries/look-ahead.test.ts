import * as fc from 'fast-check';

import { compareProjects } from '@/lib/changes/comparison';
import { Pacer } from '@/lib/io/pacer';
import { NO_FILTER } from '@/lib/queries/filter';
import {
  countPerDay,
  DEFAULT_VIEW,
  hasPassedWeekOne,
  lookAheadOf,
  newWorkWithoutTrade,
  rowsIn,
} from '@/lib/queries/look-ahead';
import { causeOfNoWork, nearestWork, nextWorkingDay } from '@/lib/queries/nearest-work';
import { countsOn, weekCountsOf } from '@/lib/queries/week-counts';
import { activity, day, node, project } from '@/tests/builders/model';

const MONDAY = day('2026-03-02');
const on = (today, referenceDay = today) => ({ ...DEFAULT_VIEW, today: day(today), referenceDay: day(referenceDay) });
const OPTIONS = on('2026-03-08');
const filtered = (fields, options = OPTIONS) => ({ ...options, filter: { ...NO_FILTER, ...fields } });
const work = (code, start, finish, fields) => activity(code, { start, finish, ...fields });
const codes = (work) => (Array.isArray(work) ? work : rowsIn(work)).map(({ code }) => code);
const weeksOf = (lookAhead) => lookAhead.weeks.map(codes);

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
  expect(codes(lookAhead.inWeeks)).toHaveLength(6);
});

describe('between two updates', () => {
  const running = (fields, ...more) =>
    project({
      dataDate: '2026-02-16',
      activities: [
        work('stale', '2026-02-02', '2026-02-06'),
        work('under way', '2026-02-02', '2026-02-13', { actualStart: '2026-02-02' }),
        work('due on the status day', '2026-02-12', '2026-02-16 17:00'),
        work('due since', '2026-02-23', '2026-03-01'),
        work('done', '2026-02-23', '2026-02-24', { percentComplete: 100 }),
        work('in week 1', '2026-03-02', '2026-03-03'),
        ...more,
      ],
      ...fields,
    });
  const behind = (job, options) => {
    const { carriedOver, overdue } = lookAheadOf(job, options);
    return [codes(carriedOver), codes(overdue)];
  };
  const CARRIED = ['due since', 'due on the status day', 'under way'];

  test('work that may be under way is carried over, and other late work is overdue', async () => {
    expect(behind(await running(), OPTIONS)).toEqual([CARRIED, ['stale']]);
  });

  test('the arrows from the data date carry over what Today does', async () => {
    const byArrows = { ...on('2026-03-08', '2026-02-16'), shiftWeeks: 2 };
    expect(behind(await running(), byArrows)).toEqual([CARRIED, ['stale']]);
  });

  test('weeks ahead of today carry over nothing that is not yet due', async () => {
    const [carried] = behind(await running(), { ...on('2026-02-25'), shiftWeeks: 3 });
    expect(carried).toEqual(['due on the status day', 'under way']);
  });

  test('a job that is no longer running carries nothing over', async () => {
    expect(behind(await running(), on('2026-03-09'))).toEqual([
      [],
      ['stale', 'under way', 'due on the status day', 'due since', 'in week 1'],
    ]);
  });

  test('without a data date, the latest actual date is the status day', async () => {
    const job = await running(
      { dataDate: null },
      work('late start', '2026-02-18', '2026-03-20', { actualStart: '2026-02-18' }),
    );
    expect(behind(job, OPTIONS)).toEqual([
      ['due since', 'under way'],
      ['stale', 'due on the status day'],
    ]);
  });

  test.each([
    ['today is in week 1', on('2026-02-22', '2026-02-16'), false],
    ['week 1 is over', on('2026-02-23', '2026-02-16'), true],
    ['the arrows have reached this week', { ...on('2026-02-23', '2026-02-16'), shiftWeeks: 1 }, false],
    ['the job has ended', on('2026-03-09', '2026-02-16'), false],
    ['the start is Today', { ...on('2026-03-02'), shiftWeeks: -2 }, false],
  ])('whether the weeks are over, when %s', async (_, options, expected) => {
    expect(hasPassedWeekOne(await running(), options)).toBe(expected);
  });

  test("one day is followed by yesterday's unfinished work, and an empty one names the next", async () => {
    const job = await running({}, work('back on Monday', '2026-03-09 08:00', '2026-03-10 17:00'));
    const options = { ...on('2026-03-04'), onlyDay: day('2026-03-04') };
    expect(weeksOf(lookAheadOf(job, options))).toEqual([[], [], []]);
    expect(behind(job, options)[0]).toEqual(['in week 1', ...CARRIED]);
    expect(nextWorkingDay(job, options, options.onlyDay)).toBe(day('2026-03-09'));
  });
});

test("paperwork stands apart from site work, and the job's title makes none", async () => {
  const job = await project({
    wbs: [
      node('top', 'Procurement Centre'),
      node('buy', 'Submittals', 'top'),
      node('steel', 'Steel', 'buy'),
      node('site', 'Site', 'top'),
    ],
    activities: [
      work('drawings', '2026-03-02', '2026-03-03', { wbsId: 'steel' }),
      work('dig', '2026-03-04', '2026-03-05', { wbsId: 'site' }),
    ],
  });
  const { site, paperwork } = lookAheadOf(job, OPTIONS).weeks[0];
  expect([codes(site), codes(paperwork)]).toEqual([['dig'], ['drawings']]);
});

test("the counts for Home's line are the look-ahead's, on any day", () => {
  const row = fc.record({
    from: fc.option(fc.integer({ min: 0, max: 60 }), { freq: 10 }),
    days: fc.option(fc.integer({ min: -2, max: 20 }), { freq: 10 }),
    progress: fc.constantFrom('none', 'started', 'done'),
    name: fc.constantFrom('Pull cable', 'Dig'),
    wbsId: fc.constantFrom('buy', 'site', 'site'),
    isMilestone: fc.boolean(),
  });
  const timeOf = (days) => (MONDAY + days) * 1440 + 480;
  const toActivity = ({ from, days, progress, ...fields }, index) =>
    work(`A${index}`, from === null ? null : timeOf(from), days === null ? null : timeOf(from + days), {
      ...fields,
      actualStart: progress === 'none' ? null : timeOf(from),
      percentComplete: progress === 'done' ? 100 : 0,
    });
  const choices = fc.constantFrom([], [{ kind: 'trade', trade: 'electrical' }]);
  return fc.assert(
    fc.asyncProperty(fc.array(row), choices, fc.constantFrom(null, '2026-03-18'), async (rows, picked, dataDate) => {
      const wbs = [node('buy', 'Procurement'), node('site', 'Site')];
      const job = await project({
        wbs,
        dataDate,
        activities: [work('last', '2026-06-01', '2026-06-02'), ...rows.map(toActivity)],
      });
      const filter = { ...NO_FILTER, choices: picked };
      const counts = JSON.parse(JSON.stringify(await weekCountsOf(job, filter, new Pacer())));
      for (let today = MONDAY - 7; today < MONDAY + 90; today += 3) {
        const { weeks, carriedOver } = lookAheadOf(job, { ...DEFAULT_VIEW, filter, today, referenceDay: today });
        expect(countsOn(counts, today)).toMatchObject({
          thisWeek: weeks[0].site.length,
          carriedOver: carriedOver.site.length,
        });
      }
    }),
  );
});

test('moving the weeks does not make work late', async () => {
  const job = await project({
    activities: [work('A', '2026-03-09', '2026-03-10'), work('B', '2026-04-02', '2026-04-03')],
  });
  const moved = lookAheadOf(job, { ...OPTIONS, shiftWeeks: 2 });
  expect([moved.firstDay, codes(moved.overdue), weeksOf(moved)]).toEqual([day('2026-03-16'), [], [[], [], ['B']]]);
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
  expect(codes(lookAhead.inWeeks)).toEqual([...first, 'next week', 'supervision', 'done']);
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
  const week = Array.from({ length: 7 }, (_, index) => day('2026-03-09') + index);
  expect(countPerDay(job, OPTIONS, week)).toEqual([1, 1, 1, 2, 2, 0, 0]);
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
    return { job, options: { ...OPTIONS, comparison: await compareProjects(earlier, job, new Pacer()) } };
  }

  test('Moved out holds booked work that moved, finished early or was removed, but none that is overdue', async () => {
    const { job, options } = await update();
    const { movedOut, overdue, inWeeks } = lookAheadOf(job, options);
    expect(codes(movedOut)).toEqual(['pushed', 'finished early', 'deleted']);
    expect(codes(overdue)).toEqual(['overdue']);
    expect(codes(inWeeks).filter((code) => codes(movedOut).includes(code))).toEqual([]);
    expect(job.activities).toContain(movedOut.site[0]);
  });

  test('carried-over work that an update pushes past the weeks is not left to seem done', async () => {
    const due = (code, fields) => work(code, '2026-02-09', '2026-02-11', fields);
    const earlier = await project({ dataDate: '2026-02-02', activities: [due('sewer'), due('slab'), due('gone')] });
    const activities = [work('sewer', '2026-04-01', '2026-04-02'), due('slab', { percentComplete: 100 })];
    const job = await project({ dataDate: '2026-03-02', activities });
    const comparison = await compareProjects(earlier, job, new Pacer());
    expect(codes(lookAheadOf(job, { ...OPTIONS, comparison }).movedOut)).toEqual(['sewer']);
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

  test('the filter for changed work drops the rows that held', async () => {
    const { job, options } = await update();
    const { inWeeks } = lookAheadOf(job, filtered({ changedOnly: true }, options));
    expect(codes(inWeeks).sort()).toEqual(['new mystery', 'new order', 'new wiring', 'slips']);
  });

  test('new work in no trade is pointed out to a trade picked by name, outside the branches left out', async () => {
    const { job, options } = await update();
    const found = (choices) => codes(newWorkWithoutTrade(job, filtered({ choices }, options)));
    expect(found([ELECTRICAL, { kind: 'leftOut', path: ['Procurement'] }])).toEqual(['new mystery']);
    expect(found([ELECTRICAL, { kind: 'trade', trade: 'other' }])).toEqual([]);
    expect(found([])).toEqual([]);
    const searched = filtered({ choices: [ELECTRICAL], query: 'order' }, options);
    expect(codes(newWorkWithoutTrade(job, searched))).toEqual(['new order']);
  });
});
