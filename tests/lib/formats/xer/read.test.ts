import { isWorkingDay } from '@/lib/model/calendar';
import { at, day } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';
import { calendarData, DEPOT, readProject, task, xer } from '@/tests/builders/xer';

const activityWith = async (fields, tables = {}) =>
  (await readProject({ TASK: [task(1, fields)], ...tables })).activities[0];

test('reads every table that a viewer needs', async () => {
  const { projects, warnings } = await read(xer(DEPOT));
  expect(warnings).toEqual({ unreadableValues: 0, unreadableRows: 0, mayBeIncomplete: false, assumedEncoding: null });
  const [project] = projects;
  expect(project).toMatchObject({ name: 'Depot', dataDate: at('2026-03-02 08:00') });
  expect(project.wbs).toMatchObject([{ code: 'L1', name: 'Level 1', parentId: null }]);
  expect(project.resources).toEqual([{ id: '1', name: 'Concrete crew', trade: null }]);
  expect(project.relations).toMatchObject([{ predecessorId: '1', successorId: '2', type: 'SS', lagDays: -1.5 }]);
  expect(project.activities[0]).toMatchObject({
    code: 'A1',
    name: 'Pour slab, 6" thick',
    wbsId: project.wbs[0].id,
    start: at('2026-03-02 08:00'),
    finish: at('2026-03-06 16:00'),
    durationDays: 40 / 7.5,
    totalFloatDays: -0.5,
    isCritical: true,
    notes: 'Access\nGate 2',
    resourceIds: ['1'],
    codes: [{ type: 'Zone', value: 'North' }],
  });
});

test('takes the tables in any order', async () => {
  const reversed = Object.fromEntries(Object.entries(DEPOT).reverse());
  expect(await readProject(reversed)).toEqual(await readProject(DEPOT));
});

test('a role stands for the trade until a resource is named', async () => {
  const { resources } = await readProject({
    ROLES: [1, 2].map((id) => ({ role_id: id, role_name: `Role ${id}` })),
    RSRC: [{ rsrc_id: 2, rsrc_name: 'Crew' }],
    TASK: [task(1)],
    TASKRSRC: [
      { task_id: 1, role_id: 1, rsrc_id: 2 },
      { task_id: 1, role_id: 2 },
    ],
  });
  expect(resources.map(({ name }) => name)).toEqual(['Crew', 'Role 2']);
});

test.each([
  ['CP_Phys', 15],
  ['CP_Drtn', 75],
  ['CP_Units', 40],
])('percent complete by %s', async (type, percent) => {
  const units = { act_work_qty: 3, act_equip_qty: 1, remain_work_qty: 4, remain_equip_qty: 2 };
  const fields = { status_code: 'TK_Active', phys_complete_pct: 15, remain_drtn_hr_cnt: 10, ...units };
  expect((await activityWith({ ...fields, complete_pct_type: type })).percentComplete).toBe(percent);
});

describe('projects', () => {
  const TASK = [task(1), task(2, { proj_id: 2 })];
  const namesIn = async (tables) =>
    (await read(xer(tables))).projects.map(({ name, activities }) => [name, activities.length]);
  const listed = (...flags) => flags.map((flag, i) => ({ proj_id: i + 1, proj_short_name: i + 1, export_flag: flag }));

  test('offers the exported ones, empty ones too', async () => {
    expect(await namesIn({ PROJECT: listed('N', 'Y', 'Y'), TASK })).toEqual([
      ['2', 1],
      ['3', 0],
    ]);
  });

  test('offers all when none is flagged', async () => {
    expect(await namesIn({ PROJECT: listed('N', 'N'), TASK })).toHaveLength(2);
  });

  test('keeps work that has no PROJECT row, or names no project', async () => {
    expect(await namesIn({ PROJECT: [], TASK: [task(1)] })).toEqual([['', 1]]);
    expect(await namesIn({ PROJECT: listed('Y'), TASK: [{ task_name: 'Dig' }, { task_name: 'Pour' }] })).toEqual([
      ['1', 2],
    ]);
  });

  test('drops links that leave the project', async () => {
    const TASKPRED = [{ task_id: 1, pred_task_id: 2 }];
    expect((await readProject({ PROJECT: listed('Y', 'Y'), TASK, TASKPRED })).relations).toEqual([]);
  });
});

describe('calendar data', () => {
  const calendarOf = async (data) =>
    (await activityWith({ clndr_id: 1 }, { CALENDAR: [{ clndr_id: 1, clndr_data: data }] })).calendar;

  test('takes every spelling of a range', async () => {
    const week = { 1: ['f|00:00|s|00:00'], 2: ['s|1:00 PM|f|5:00 PM', 's|8:00|f|12:00'] };
    const calendar = await calendarOf(calendarData(week).replaceAll('(0||', '\x7F\x7F  (0||'));
    expect(calendar.week[6]).toEqual([{ from: 0, to: 1440 }]);
    expect(calendar.week[0]).toEqual([
      { from: 480, to: 720 },
      { from: 780, to: 1020 },
    ]);
    expect(calendar.week[1]).toEqual([]);
  });

  test('an exception is a day off, or a working day when it has hours', async () => {
    const calendar = await calendarOf(
      calendarData({ 2: ['s|08:00|f|16:00'] }, { 46083: [], 46088: ['s|8:00|f|9:00'] }),
    );
    const days = ['2026-03-02', '2026-03-07', '2026-03-09'];
    expect(days.map((text) => isWorkingDay(calendar, day(text)))).toEqual([false, true, true]);
  });

  test('is refused when nested without end', async () => {
    await expect(calendarOf('(0||1()('.repeat(300))).rejects.toMatchObject({ reason: 'nestedTooDeep' });
  });
});
