import { Pacer } from '@/lib/io/pacer';
import { isWorkingDay } from '@/lib/model/calendar';
import { isoDay } from '@/lib/model/wall-time';
import { assembleProject } from '@/lib/msproject/assemble';
import { emptyRecords, newTask } from '@/lib/msproject/records';
import { DEFAULT_SHIFTS, workingShifts } from '@/lib/msproject/shifts';
import { RECURRENCE } from '@/lib/msproject/vocabulary';
import { at, day } from '@/tests/builders/model';

function assemble(tasks, records = {}) {
  const rows = tasks.map((task, i) => ({ ...newTask(i + 1, i + 1), ...task }));
  return assembleProject({ ...emptyRecords(), tasks: rows, ...records }, new Pacer());
}

const levels = (...list) => list.map((outlineLevel) => ({ outlineLevel }));
const parents = ({ activities }) => activities.map(({ id, wbsId }) => `${id}<${wbsId}`);

describe('the outline', () => {
  test('comes from row order and level, also where levels are skipped', async () => {
    const project = await assemble(levels(0, 1, 3, 2, 3, 1));
    expect(parents(project)).toEqual(['3<2', '5<4', '6<null']);
    expect(project.wbs.map(({ code }) => code)).toEqual(['1', '1.2']);
  });

  test('keeps the rows of a tool that counts levels from 0', async () => {
    expect(parents(await assemble(levels(0, 1, 0)))).toEqual(['2<1', '3<null']);
  });

  test('drops an inactive branch, and lets no external row part a summary from its tasks', async () => {
    const project = await assemble([
      { isActive: false },
      { outlineLevel: 2, isActive: false },
      {},
      { isExternal: true },
      { outlineLevel: 2 },
    ]);
    expect([project.wbs.map(({ id }) => id), parents(project)]).toEqual([['3'], ['5<3']]);
  });

  test('keeps apart two summaries with one unique ID', async () => {
    const project = await assemble([{ uid: 9 }, { outlineLevel: 2 }, { uid: 9 }, { outlineLevel: 2 }]);
    expect(new Set(project.activities.map(({ wbsId }) => wbsId)).size).toBe(2);
  });

  test('is refused past 100 levels', async () => {
    const deep = Array.from({ length: 150 }, (_, i) => ({ outlineLevel: i + 1 }));
    await expect(assemble(deep)).rejects.toMatchObject({ reason: 'nestedTooDeep' });
  });
});

test('finished work has no float, and a day of no length counts as eight hours', async () => {
  const work = { durationMinutes: 960, totalSlackMinutes: 0 };
  const tasks = [work, { ...work, percentComplete: 100 }, { ...work, actualFinish: at('2026-03-02') }];
  expect((await assemble(tasks, { minutesPerDay: 0 })).activities).toMatchObject([
    { durationDays: 2, totalFloatDays: 0, isComplete: false },
    { totalFloatDays: null, isComplete: true },
    { totalFloatDays: null, isComplete: true },
  ]);
});

test('links reach summary rows, but not missing rows or their own start', async () => {
  const links = [
    [1, 3],
    [3, 3],
    [3, 8],
  ].map(([predecessorUid, successorUid]) => ({
    ...{ predecessorUid, successorUid, type: 'FS', lag: 50, isPercent: true, isElapsed: false },
  }));
  const tasks = [{ durationMinutes: 2880, isElapsed: true }, { outlineLevel: 2 }, {}];
  expect((await assemble(tasks, { links })).relations).toEqual([
    { predecessorId: '1', successorId: '3', type: 'FS', lagDays: 1, isElapsed: true },
  ]);
});

test('codes are shared, named apart, and end a loop of parents', async () => {
  const fields = [
    [51, 'A'],
    [51, 'again'],
    [54, 'B'],
    [57, ' '],
    [416, 1],
    [999, 'other'],
  ].map(([field, value]) => ({ field, value }));
  const { activities } = await assemble([{ fields }, { fields: [{ field: 51, value: 'A' }] }], {
    aliases: new Map([
      [51, 'Trade'],
      [54, 'Trade'],
    ]),
    lookupValues: new Map([
      [1, { parentUid: 2, text: 'x' }],
      [2, { parentUid: 1, text: 'y' }],
    ]),
  });
  expect(activities[0].codes).toEqual([
    { type: 'Trade', value: 'A' },
    { type: 'Trade (Text2)', value: 'B' },
    { type: 'Outline Code1', value: 'y.x', parents: ['y'] },
  ]);
  expect(activities[1].codes[0]).toBe(activities[0].codes[0]);
});

describe('calendars', () => {
  const WORK = DEFAULT_SHIFTS;
  const DATES = { start: at('2026-03-02'), finish: at('2026-03-20') };
  const calendar = (uid, fields) => ({
    uid,
    name: `C${uid}`,
    baseUid: null,
    week: [],
    exceptions: [],
    workWeeks: [],
    ...fields,
  });
  const UNSTATED = { period: 0, occurrences: 0, daysOfWeek: 0, month: 0, monthDay: 0, monthPosition: 0, monthItem: 0 };
  const rule = (from, to, recurrence, shifts = []) => ({
    from: day(from),
    to: day(to),
    shifts,
    recurrence: recurrence && { ...UNSTATED, ...recurrence },
  });
  const flatten = async (...calendars) => (await assemble([DATES], { calendars })).calendars[0];
  const week = (flat) => [0, 1, 2, 3, 4, 5, 6].map((i) => Number(isWorkingDay(flat, day('2026-03-02') + i))).join('');

  test('inherit from their bases, even in a loop, and their own word comes first', async () => {
    const own = calendar(1, { baseUid: 2, week: [WORK], exceptions: [rule('2026-03-04', '2026-03-04', null, WORK)] });
    const base = calendar(2, {
      baseUid: 1,
      week: [[], null, null, null, null, WORK],
      exceptions: [rule('2026-03-04', '2026-03-05', null)],
      workWeeks: [{ from: day('2026-03-01'), to: day('2026-03-31'), week: [[], []] }],
    });
    expect(week(await flatten(own, base))).toBe('1010110');
  });

  test('a plain range beats a later weekly rule', async () => {
    const weekly = rule('2026-01-01', '2026-12-31', { type: RECURRENCE.weekly, daysOfWeek: 2 | 4 });
    expect(
      week(await flatten(calendar(1, { exceptions: [rule('2026-03-03', '2026-03-03', null, WORK), weekly] }))),
    ).toBe('0111100');
  });

  test.each([
    ['a day past the end of a month', { type: RECURRENCE.monthlyByDate, monthDay: 31 }, '01-31 02-28 03-31'],
    ['a day before the first', { type: RECURRENCE.monthlyByDate, monthDay: 5, period: 2 }, '02-05 04-05'],
    ['the last weekday', { type: RECURRENCE.monthlyByPosition, monthPosition: 4, monthItem: 1 }, '01-30 02-27 03-31'],
    ['the first weekend day', { type: RECURRENCE.yearlyByPosition, month: 1, monthItem: 2 }, '02-01'],
  ])('a rule can name %s', async (_, recurrence, days) => {
    const { exceptions } = await flatten(calendar(1, { exceptions: [rule('2026-01-15', '2026-04-15', recurrence)] }));
    expect([...exceptions.keys()].map((date) => isoDay(date).slice(5)).join(' ')).toBe(days);
  });

  test('an endless rule is written out only around the project, and unused calendars not at all', async () => {
    const endless = { exceptions: [rule('1984-01-01', '2149-12-31', null), rule('2040-12-25', '2040-12-25', null)] };
    const { calendars } = await assemble([DATES], { calendars: [calendar(1, endless), calendar(2, endless)] });
    expect(calendars).toHaveLength(1);
    expect(calendars[0].exceptions.size).toBeLessThan(1500);
    expect([week(calendars[0]), isWorkingDay(calendars[0], day('2040-12-25'))]).toEqual(['0000000', false]);
  });

  test('rules that add up to millions of days are too large', async () => {
    const exceptions = new Array(2000).fill(rule('2025-01-01', '2026-12-31', null));
    await expect(flatten(calendar(1, { exceptions }))).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });

  test('shifts are ordered and joined, and end by midnight', () => {
    const periods = [
      [1380, 0],
      [480, 720],
      [600, 780],
    ].map(([from, to]) => ({ from, to }));
    expect(workingShifts(periods)).toEqual([
      { from: 480, to: 780 },
      { from: 1380, to: 1440 },
    ]);
    expect(workingShifts([])).toBe(DEFAULT_SHIFTS);
  });
});
