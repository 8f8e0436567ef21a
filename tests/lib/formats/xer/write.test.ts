import { writeXer } from '@/lib/formats/xer/write';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { isWorkingDay, STANDARD_CALENDAR } from '@/lib/model/calendar';
import { activity, at, day, link, node, project } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';
import { DEPOT, readProject } from '@/tests/builders/xer';

const WEEK = { start: '2026-03-02 08:00', finish: '2026-03-06 16:00', durationDays: 5 };

async function exported(source, pacer = new Pacer()) {
  const { chunks, losses } = await writeXer(await source, { pacer, today: day('2026-03-10') });
  const bytes = Buffer.concat(chunks);
  const { projects, warnings } = await read(bytes);
  expect(warnings).toMatchObject({ unreadableValues: 0, mayBeIncomplete: false, assumedEncoding: null });
  return { ...projects[0], losses, text: bytes.toString('latin1'), encoding: /charset=(\S+)/.exec(bytes)[1] };
}

const exportedWith = (...activities) => exported(project({ activities }));

test('an XER reads back as it was', async () => {
  const source = await readProject(DEPOT);
  const copy = await exported(source);
  expect(copy).toMatchObject({ name: 'Depot', dataDate: source.dataDate, relations: source.relations, losses: [] });
  expect(copy.wbs).toMatchObject([{ code: 'L1', name: 'Level 1' }]);
  expect(copy.resources).toEqual(source.resources);
  expect(copy.activities[0]).toEqual({
    ...source.activities[0],
    remainingDays: source.activities[0].durationDays,
    calendar: { ...source.activities[0].calendar, id: '2' },
  });
});

test('has the tables in the order of P6, with CRLF and rows as wide as their columns', async () => {
  const { text } = await exported(readProject(DEPOT));
  expect(text.match(/(?<=^%T\t)\w+/gm).join(' ')).toBe(
    'CURRTYPE MEMOTYPE OBS PROJECT CALENDAR SCHEDOPTIONS PROJWBS RSRC ACTVTYPE TASK ACTVCODE TASKMEMO TASKPRED TASKRSRC TASKACTV',
  );
  expect(text).toMatch(/^ERMHDR\t8\.2\t2026-03-10\t[^]*\r\n%E\r\n$/);
  for (const table of text.split('%T').slice(1)) {
    const lines = table.split('\r\n').filter((line) => /^%[FR]/.test(line));
    expect(new Set(lines.map((line) => line.split('\t').length)).size).toBe(1);
  }
});

test('keeps progress, and invents neither a data date nor actual dates for it', async () => {
  const { activities, dataDate, losses } = await exportedWith(
    activity('A', { ...WEEK, percentComplete: 100, actualStart: WEEK.start, actualFinish: WEEK.finish }),
    activity('B', { ...WEEK, percentComplete: 37.5 }),
    activity('C', { durationDays: null }),
  );
  const dates = { start: at(WEEK.start), finish: at(WEEK.finish) };
  expect(activities).toMatchObject([
    { ...dates, isComplete: true, actualStart: dates.start, actualFinish: dates.finish },
    { ...dates, percentComplete: 37.5, actualStart: null, actualFinish: null },
    { start: null, finish: null, durationDays: null },
  ]);
  expect([dataDate, losses]).toEqual([null, [{ kind: 'undatedProgress', count: 1 }]]);
});

test('keeps the remaining duration, the kind of activity, the side of a milestone and the lag calendar', async () => {
  const evening = { start: WEEK.finish, finish: WEEK.finish, durationDays: 0 };
  const copy = await exported(
    project({
      lagCalendar: '24hour',
      activities: [
        activity('A', { ...WEEK, actualStart: WEEK.start, percentComplete: 50, remainingDays: 10 }),
        activity('B', { ...WEEK, kind: 'levelOfEffort' }),
        activity('C', { ...evening, isMilestone: true, milestoneSide: 'start' }),
      ],
      relations: [link('A', 'C', 'FS', 21)],
    }),
  );
  expect(copy).toMatchObject({
    lagCalendar: '24hour',
    activities: [{ remainingDays: 10 }, { kind: 'levelOfEffort' }, { milestoneSide: 'start' }],
    relations: [{ lagDays: 21 }],
    losses: [],
  });
});

test('turns an elapsed lag into the working days that it spans', async () => {
  const relations = [{ ...link('A', 'B', 'FS', 28), isElapsed: true }];
  const copy = await exported(project({ activities: [activity('A', WEEK), activity('B', WEEK)], relations }));
  expect(copy).toMatchObject({ relations: [{ lagDays: 20 }], losses: [{ kind: 'elapsedLags', count: 1 }] });
});

test('writes thousands of holidays that calendars share once', async () => {
  const shared = Array.from({ length: 1000 }, (_, week) => [day('2015-01-05') + 7 * week, []]);
  const calendars = Array.from({ length: 30 }, (_, index) => {
    const exceptions = new Map([...shared, [day('2026-03-03') + 7 * index, []]]);
    return { ...STANDARD_CALENDAR, name: `Calendar ${index}`, exceptions };
  });
  const { text, activities } = await exportedWith(
    ...calendars.map((calendar, i) => activity(`A${10 + i}`, { calendar })),
  );
  expect(text.match(/d\|\d+/g)).toHaveLength(1001 + 29 * 2);
  const daysOf = (calendar) => Array.from({ length: 250 }, (_, i) => isWorkingDay(calendar, day('2026-03-01') + i));
  expect(activities.map(({ calendar }) => daysOf(calendar))).toEqual(calendars.map(daysOf));
});

test('a milestone with two dates keeps them, as a task', async () => {
  const { activities } = await exportedWith(
    activity('A', { ...WEEK, isMilestone: true }),
    activity('B', { start: WEEK.finish, finish: WEEK.finish, isMilestone: true }),
  );
  expect(activities).toMatchObject([
    { isMilestone: false, start: at(WEEK.start), finish: at(WEEK.finish) },
    { isMilestone: true, start: at(WEEK.finish) },
  ]);
});

test('keeps a critical flag that float does not explain', async () => {
  const { activities } = await exportedWith(activity('A', { isCritical: true, totalFloatDays: 2 }), activity('B'));
  expect(activities.map(({ isCritical }) => isCritical)).toEqual([true, false]);
});

test('puts elapsed work on a calendar that never stops', async () => {
  const { activities } = await exportedWith(activity('A', { ...WEEK, isElapsed: true }));
  expect(activities[0]).toMatchObject({ durationDays: 5, calendar: { hoursPerDay: 24 } });
});

test('text stays text', async () => {
  const notes = '<script>x</script> & "más"\n%E\n基礎';
  const { activities } = await exportedWith(activity('A', { name: '"Pour"\tslab\r\n%E', notes }), activity('B'));
  expect(activities).toMatchObject([{ name: '"Pour" slab %E', notes }, { code: 'B' }]);
});

test('makes IDs unique and never blank', async () => {
  const { activities } = await exportedWith(activity('A'), activity('a'), activity('x', { code: '' }));
  expect(activities.map(({ code }) => code)).toEqual(['3', 'A', 'a (2)']);
});

test.each([
  ['Кладка стен', 'windows-1251'],
  ['صب الخرسانة', 'windows-1256'],
  ['混凝土浇筑', 'gbk'],
  ['コンクリート工事', 'shift_jis'],
  ['콘크리트 타설', 'euc-kr'],
])('writes %s in %s', async (name, encoding) => {
  expect(await exportedWith(activity('A', { name }))).toMatchObject({ activities: [{ name }], encoding, losses: [] });
});

test('reports what it could not hold', async () => {
  const copy = await exported(
    project({
      wbs: [node('W', 'Level 1')],
      activities: [activity('A', { name: 'x'.repeat(121) }), activity('B', { name: 'Lift 🏗' })],
      relations: [link('W', 'A'), link('A', 'B'), link('A', 'B'), link('A', 'B', 'SS')],
    }),
  );
  expect(copy.activities.map(({ name }) => name)).toEqual(['x'.repeat(120), 'Lift ?']);
  expect(copy.relations.map(({ type }) => type)).toEqual(['FS', 'SS']);
  expect(copy.losses).toEqual([
    { kind: 'links', count: 2 },
    { kind: 'characters', count: 1, details: { encoding: 'windows-1252', examples: '🏗' } },
    { kind: 'shortenedTexts', count: 1 },
  ]);
});

test('an empty project is still a project', async () => {
  expect(await exportedWith()).toMatchObject({ name: 'Depot', activities: [] });
});

test('can be cancelled', async () => {
  const pacer = new Pacer({ signal: { aborted: true } });
  await expect(exported(readProject(DEPOT), pacer)).rejects.toThrow(CancelledError);
});
