import { activity, at, day, link, node, project } from '@/tests/builders/model';
import { compoundFile } from '@/tests/builders/mpp/compound-file';
import { mppFromProject } from '@/tests/builders/mpp/from-project';
import { buildMpp, DAY, lookupReference, mppStreams, rtf } from '@/tests/builders/mpp/mpp';
import { read } from '@/tests/builders/read';

const open = async (plan) => (await read(buildMpp(plan))).projects[0];
const tasksOf = async (...tasks) => (await open({ tasks })).activities;
const MORNING = [{ from: 420, to: 720 }];
const DATES = { start: '2026-03-02T08:00', finish: '2026-03-06T17:00' };

describe.each([
  ['MPP14', { format: 14 }],
  ['MPP14 with 4,096-byte sectors', { sectorSize: 4096 }],
  ['MPP14 with DIFAT sectors', { freeSectors: 14_000 }],
  ['MPP14 without field maps', { hasFieldMaps: false }],
  ['a template', { formatName: 'MSProject.MPT14' }],
  ['MPP12', { format: 12 }],
  ['MPP9', { format: 9 }],
  ['MPP14 with masked streams', { password: { flags: 2, seed: 0x5a } }],
  ['MPP12 with masked streams', { format: 12, password: { flags: 2, seed: 0x5a } }],
  ['MPP9 with masked streams', { format: 9, password: { flags: 2, seed: 0x5a } }],
])('%s', (_, variant) => {
  test('reads everything that the model holds', async () => {
    const bytes = buildMpp({
      ...variant,
      statusDate: '2026-03-03T17:00',
      minutesPerDay: 600,
      aliases: { 51: ' Trade ', 416: 'Zone' },
      lookups: [{ text: 'North' }, { text: 'Bay 2', parent: 1 }],
      calendars: [{ name: 'Standard', exceptions: [{ from: '2026-03-04' }, { from: '2026-03-07', shifts: MORNING }] }],
      tasks: [
        { name: 'Frame', isSummary: true },
        {
          ...DATES,
          name: 'Плита 混凝土 🏗',
          level: 2,
          duration: 30_000,
          percent: 40,
          actualStart: '2026-03-02T09:30',
          baselineFinish: '2026-03-05T17:00',
          startSlack: 0,
          finishSlack: -9000,
          isCritical: true,
          notes: rtf('Pump at 7'),
          51: 'Concrete',
          317: 'East',
          417: variant.format === 9 ? Buffer.from([2, 0, 0, 0]) : lookupReference(2),
        },
        { name: 'Handover', isMilestone: true, duration: 0 },
      ],
      links: [{ from: 2, to: 3, type: 0, lag: -6000 }],
      resources: [{ name: 'Crew A', group: 'Concrete' }],
      assignments: [
        { task: 2, resource: 1 },
        { task: 3, resource: -65535 },
      ],
    });
    const { format, projects, warnings } = await read(bytes);
    const [{ name, dataDate, wbs, activities, relations, resources, calendars }] = projects;
    expect([format, name, dataDate]).toEqual(['MPP', 'Depot', at('2026-03-03T17:00')]);
    expect(warnings).toEqual({ unreadableValues: 0, unreadableRows: 0, mayBeIncomplete: false, assumedEncoding: null });
    expect(wbs).toMatchObject([{ id: '1', code: '1', name: 'Frame' }]);
    expect(activities).toMatchObject([
      {
        id: '2',
        code: '2',
        name: 'Плита 混凝土 🏗',
        wbsId: '1',
        start: at(DATES.start),
        finish: at(DATES.finish),
        actualStart: at('2026-03-02T09:30'),
        actualFinish: null,
        baselineFinish: at('2026-03-05T17:00'),
        durationDays: 5,
        percentComplete: 40,
        totalFloatDays: -1.5,
        isCritical: true,
        isMilestone: false,
        notes: 'Pump at 7',
        resourceIds: ['1'],
        codes: [
          { type: 'Trade', value: 'Concrete' },
          { type: 'Text11', value: 'East' },
          { type: 'Zone', value: 'North.Bay 2' },
        ],
      },
      { name: 'Handover', wbsId: null, isMilestone: true, isCritical: false, start: null, resourceIds: [] },
    ]);
    expect(relations).toEqual([link('2', '3', 'FF', -1)]);
    expect(resources).toEqual([{ id: '1', name: 'Crew A', trade: 'Concrete' }]);
    expect([...calendars[0].exceptions]).toEqual([
      [day('2026-03-04'), []],
      [day('2026-03-07'), MORNING],
    ]);
  });
});

describe('rows', () => {
  test('follow the sort key, and blank rows take a number', async () => {
    const activities = await tasksOf(
      { name: 'Last', sortKey: 9 },
      { name: 'First', sortKey: 0.5 },
      { status: 'blank', sortKey: 2 },
    );
    expect(activities.map(({ code, name }) => `${code} ${name}`)).toEqual(['1 First', '3 Last']);
  });

  test('follow the row ID in MPP9', async () => {
    const tasks = [
      { name: 'Last', rowId: 3 },
      { name: 'First', rowId: 1 },
      { status: 'blank', rowId: 2 },
    ];
    expect((await open({ format: 9, tasks })).activities.map(({ code, name }) => code + name)).toEqual([
      '1First',
      '3Last',
    ]);
  });

  test('are put in order in a large, shuffled plan', async () => {
    const keys = Array.from({ length: 1700 }, (_, i) => (i * 389) % 1700);
    const activities = await tasksOf(...keys.map((key) => ({ name: String(key), sortKey: key + 1 })));
    expect(activities.map(({ name }) => Number(name))).toEqual(keys.map((_, i) => i));
  });

  test('that are deleted, stale, inactive, external or inserted projects are no activities', async () => {
    const { activities, relations } = await open({
      tasks: [
        { name: 'Kept' },
        { status: 'deleted' },
        { isActive: false },
        { isExternal: true },
        { isSummary: true },
        { name: 'Also kept' },
        { status: 'stale' },
      ],
      links: [
        { from: 1, to: 6, status: 'deleted' },
        { from: 1, to: 3 },
        { from: 4, to: 6 },
      ],
      resources: [{ name: 'Crew' }],
      assignments: [{ task: 1, resource: 1, status: 'deleted' }],
    });
    expect(activities).toMatchObject([
      { name: 'Kept', code: '1', resourceIds: [] },
      { name: 'Also kept', code: '5' },
    ]);
    expect(relations).toEqual([]);
  });

  test('with one unique ID count once, as the later', async () => {
    expect(await tasksOf({ uid: 7, percent: 10 }, { uid: 7, percent: 60 })).toMatchObject([{ percentComplete: 60 }]);
  });
});

describe('dates and durations', () => {
  const both = { ...DATES, manualStart: '2027-01-04T08:00', manualFinish: '2027-01-05T17:00', manualDuration: 2 * DAY };

  test('a manual task uses its own, and an automatic task the scheduled ones', async () => {
    expect(await tasksOf({ ...both, isManual: true }, both)).toMatchObject([
      { start: at(both.manualStart), finish: at(both.manualFinish), durationDays: 2 },
      { start: at(DATES.start), finish: at(DATES.finish), durationDays: 1 },
    ]);
  });

  test('a date that is not set comes from the other pair', async () => {
    expect(await tasksOf({ ...both, isManual: true, manualStart: null }, { ...both, finish: null })).toMatchObject([
      { start: at(DATES.start) },
      { finish: at(both.manualFinish) },
    ]);
  });

  test('zeros are no date, and an unset time is midnight', async () => {
    const midnight = Buffer.from([0xff, 0xff, 0xa6, 0x31]);
    expect(await tasksOf({ start: Buffer.alloc(4), finish: midnight })).toMatchObject([
      { start: null, finish: at('2018-10-18') },
    ]);
  });

  test('elapsed units count whole days, estimated or not, and -1 is no duration', async () => {
    const slack = { startSlack: 28_800, finishSlack: 43_200 };
    expect(await tasksOf({ duration: 43_200, unit: 8 + 32, ...slack }, { duration: -1, unit: 53 })).toMatchObject([
      { durationDays: 3, totalFloatDays: 2, isElapsed: true },
      { durationDays: null, isElapsed: false },
    ]);
  });

  test('a lag may be elapsed, or a percentage of the predecessor', async () => {
    const links = [
      { from: 1, to: 2, lag: 28_800, unit: 8 },
      { from: 1, to: 3, lag: -25, unit: 19, type: 3 },
    ];
    expect((await open({ tasks: [{ duration: 8 * DAY }, {}, {}], links })).relations).toMatchObject([
      { type: 'FS', lagDays: 2, isElapsed: true },
      { type: 'SS', lagDays: -2, isElapsed: false },
    ]);
  });
});

describe('text fields with a lookup table', () => {
  const guid = Buffer.alloc(16, 0xab);
  const lookups = [{ text: 'Trades' }, { text: 'Roofer', parent: 1, guid }];
  const valuesOf = async (value) =>
    (await open({ lookups, tasks: [{ 51: value }] })).activities[0].codes.map((c) => c.value);

  test.each([
    ['by its ID', lookupReference(2), ['Roofer']],
    ['by its GUID', lookupReference(-1, guid, 0x0401), ['Roofer']],
    ['as nothing when the value is gone', lookupReference(9), []],
    ['as text when it only looks like a reference', 'Ёлочная плит', ['Ёлочная плит']],
  ])('are read %s', async (_, value, expected) => expect(await valuesOf(value)).toEqual(expected));
});

test.each([
  ['in its code page', 1251, [0xc4, 0xee, 0xec], 'Дом'],
  ['in a double-byte code page', 932, [0x8d, 0x48, 0x8e, 0x96], '工事'],
  ['in UTF-16', 1200, [0x14, 0x04, 0x41, 0], 'ДA'],
  ['from the settings when the summary has none', 1252, [0x20], 'Ев 2'],
  ['from the settings when the code page lost its letters', 1252, Buffer.from('?? 2'), 'Ев 2'],
  ['from the settings when the code page is unknown', 37, [0xc4], 'Ев 2'],
])('the title is read %s', async (_, codePage, bytes, name) => {
  expect((await open({ title: 'Ев 2', summaryTitle: { codePage, bytes: Buffer.from(bytes) } })).name).toBe(name);
});

test('a value that makes no sense is counted, and costs nothing else', async () => {
  const streams = mppStreams({ tasks: [{ name: 'Lost' }, { name: 'Kept', percent: 900 }] });
  const values = streams['   114/TBkndTask/Var2Data'];
  values.writeUInt32LE(0x7fffff00, values.indexOf(Buffer.from('Lost', 'utf16le')) - 4);
  const { projects, warnings } = await read(compoundFile(streams));
  expect(projects[0].activities).toMatchObject([{ name: '' }, { name: 'Kept', percentComplete: 0 }]);
  expect(warnings.unreadableValues).toBe(2);
});

test('a project comes back from the file that the builder makes of it', async () => {
  const codes = [{ type: 'Trade', value: 'Steel' }];
  const fields = { ...DATES, wbsId: 'w', totalFloatDays: 2, notes: 'Кран {7}\nat dawn', codes };
  const source = await project({
    wbs: [node('w', 'Frame')],
    activities: [activity('a', fields), activity('b', { ...fields, resourceIds: ['r'] })],
    relations: [link('a', 'b', 'SS', 1.5)],
    resources: [{ id: 'r', name: 'Crew', trade: null }],
  });
  const [copy] = (await read(mppFromProject(source))).projects;
  const meaning = ({ id, key, code, wbsId, resourceIds, calendar, ...rest }) => ({
    ...rest,
    week: calendar.week,
    resources: resourceIds.length,
  });
  expect(copy.activities.map(meaning)).toEqual(source.activities.map(meaning));
  expect(copy.relations).toEqual([link('1', '2', 'SS', 1.5)]);
});

test('the time of saving is read, and is no data date', async () => {
  const { projects } = await read(buildMpp({ lastSaved: '2026-03-09T14:05', tasks: [{ ...DATES, name: 'Dig' }] }));
  expect(projects[0]).toMatchObject({ dataDate: null, savedAt: at('2026-03-09 14:05') });
});
