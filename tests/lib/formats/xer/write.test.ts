import { writeXer } from '@/lib/formats/xer/write';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { activity, at, day, link, node, project } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';
import { DEPOT, readProject } from '@/tests/builders/xer';

const WEEK = { start: '2026-03-02 08:00', finish: '2026-03-06 16:00', durationDays: 5 };

async function exported(source, pacer = new Pacer()) {
  const { chunks, losses } = await writeXer(await source, { pacer, today: day('2026-03-10') });
  const bytes = Buffer.concat(chunks);
  const { projects, warnings } = await read(bytes);
  expect(warnings).toMatchObject({ unreadableValues: 0, mayBeIncomplete: false });
  return { ...projects[0], losses, text: bytes.toString('latin1'), encoding: warnings.assumedEncoding };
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
    notes: `Notes\n${source.activities[0].notes}`,
    calendar: { ...source.activities[0].calendar, id: '2' },
  });
});

test('has the tables in the order of P6, with CRLF and rows as wide as their columns', async () => {
  const { text } = await exported(readProject(DEPOT));
  expect(text.match(/(?<=^%T\t)\w+/gm).join(' ')).toBe(
    'CURRTYPE MEMOTYPE OBS PROJECT CALENDAR PROJWBS RSRC ACTVTYPE TASK ACTVCODE TASKMEMO TASKPRED TASKRSRC TASKACTV',
  );
  expect(text).toMatch(/^ERMHDR\t8\.2\t2026-03-10\t[^]*\r\n%E\r\n$/);
  for (const table of text.split('%T').slice(1)) {
    const lines = table.split('\r\n').filter((line) => /^%[FR]/.test(line));
    expect(new Set(lines.map((line) => line.split('\t').length)).size).toBe(1);
  }
});

test('keeps progress, and makes the status agree with it', async () => {
  const { activities, dataDate } = await exportedWith(
    activity('A', { ...WEEK, percentComplete: 100, actualFinish: WEEK.finish }),
    activity('B', { ...WEEK, percentComplete: 37.5 }),
    activity('C', { ...WEEK, actualStart: WEEK.start, resume: '2026-03-05 08:00' }),
    activity('D'),
  );
  const dates = { start: at(WEEK.start), finish: at(WEEK.finish) };
  expect(activities).toMatchObject([
    { ...dates, isComplete: true, actualStart: dates.start, actualFinish: dates.finish },
    { ...dates, percentComplete: 37.5, actualStart: dates.start, actualFinish: null },
    { ...dates, percentComplete: 0, resume: at('2026-03-05 08:00') },
    { start: null, finish: null },
  ]);
  expect(dataDate).toBe(dates.finish);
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
  expect(activities).toMatchObject([{ name: '"Pour" slab %E', notes: `Notes\n${notes}` }, { code: 'B' }]);
});

test('makes IDs unique and never blank', async () => {
  const { activities } = await exportedWith(activity('A'), activity('a'), activity('x', { code: '' }));
  expect(activities.map(({ code }) => code)).toEqual(['3', 'A', 'a-2']);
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
    { kind: 'characters', count: 1, encoding: 'windows-1252' },
    { kind: 'shortenedTexts', count: 1 },
    { kind: 'links', count: 2 },
  ]);
});

test('an empty project is still a project', async () => {
  expect(await exportedWith()).toMatchObject({ name: 'Depot', activities: [] });
});

test('can be cancelled', async () => {
  const pacer = new Pacer({ signal: { aborted: true } });
  await expect(exported(readProject(DEPOT), pacer)).rejects.toThrow(CancelledError);
});
