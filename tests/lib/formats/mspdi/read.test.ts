import { MAX_ACTIVITIES } from '@/lib/io/limits';
import { at } from '@/tests/builders/model';
import { mspdi, sampleMspdi, task } from '@/tests/builders/mspdi';
import { read } from '@/tests/builders/read';

const projectOf = async (values) => (await read(mspdi(values))).projects[0];
const activityWith = async (fields, settings) =>
  (await projectOf({ ...settings, tasks: [task(1, fields)] })).activities[0];

test('reads a schedule', async () => {
  const { format, projects, warnings } = await read(sampleMspdi());
  expect(format).toBe('MSPDI');
  expect(warnings.unreadableValues).toBe(0);
  expect(projects).toMatchObject([
    {
      name: 'Depot',
      dataDate: at('2026-03-03 17:00'),
      wbs: [{ id: '1', code: '1.10', name: 'Ground floor' }],
      resources: [{ id: '7', name: 'Crew A', trade: 'Concrete' }],
      relations: [{ predecessorId: '2', successorId: '3', type: 'SS', lagDays: -0.5 }],
      activities: [
        {
          name: 'Pour slab',
          wbsId: '1',
          start: at('2026-03-02 08:00'),
          finish: at('2026-03-06 17:00'),
          actualStart: at('2026-03-02 08:00'),
          baselineFinish: at('2026-03-05 17:00'),
          durationDays: 5,
          percentComplete: 40,
          totalFloatDays: 2,
          isCritical: false,
          notes: 'Cure < 3 days\nNo traffic',
          resourceIds: ['7'],
          codes: [
            { type: 'Outline Code1', value: 'North' },
            { type: 'Trade', value: 'Concrete' },
          ],
        },
        { code: '3', isCritical: true, totalFloatDays: null },
      ],
    },
  ]);
});

test('leaves out rows that are not work', async () => {
  const kinds = [{ IsNull: 1 }, { Active: 'false' }, { ExternalTask: 'True' }, { IsSubproject: 1 }, {}];
  const tasks = [task(0, { OutlineLevel: 0 }), ...kinds.map((fields, index) => task(index + 1, fields)), {}];
  expect((await projectOf({ tasks })).activities.map(({ id }) => id)).toEqual(['5']);
});

test('takes tasks that have only a name', async () => {
  const { activities } = await projectOf({ tasks: [{ Name: 'Dig' }, { Name: 'Fill' }] });
  expect(activities).toMatchObject([
    { code: '1', name: 'Dig', start: null, durationDays: null },
    { code: '2', name: 'Fill' },
  ]);
});

test.each([
  ['Depot yard', 'Depot yard'],
  ['depot v2.xml', ''],
])('without a title, the name %j gives %j', async (Name, name) => {
  expect((await projectOf({ Title: undefined, Name })).name).toBe(name);
});

test.each([
  [{ Duration: 'PT7H30M0S' }, { MinutesPerDay: 450 }, 1],
  [{ Duration: 'PT-8H0M0S' }, {}, -1],
  [{ Duration: '-PT4H' }, {}, -0.5],
  [{ Duration: 'P0Y0M0DT1,5H30M0.0S' }, {}, 0.25],
  [{ Duration: 'PT72H0M0S', DurationFormat: 40 }, {}, 3],
])('%j with %j lasts %d days', async (fields, settings, days) => {
  expect((await activityWith(fields, settings)).durationDays).toBe(days);
});

test('takes looser dates and numbers', async () => {
  const fields = { Start: '2026-3-2T08:00:00.000', Finish: '2026-03-06T24:00:00', PercentComplete: '12,5' };
  const expected = { start: at('2026-03-02 08:00'), finish: at('2026-03-07 00:00'), percentComplete: 12.5 };
  expect(await activityWith(fields)).toMatchObject(expected);
});

test('loses and counts each value that makes no sense', async () => {
  const bad = { Start: '2026-02-30T08:00:00', Duration: 'P5D', TotalSlack: '1e999', Milestone: 'perhaps' };
  const { projects, warnings } = await read(mspdi({ tasks: [task(1, bad), task(2, bad)] }));
  expect(warnings.unreadableValues).toBe(8);
  const kept = { finish: at('2026-03-06 17:00'), start: null, durationDays: null, totalFloatDays: null };
  expect(projects[0].activities).toMatchObject([kept, kept]);
});

test('only baseline 0 gives the baseline finish', async () => {
  const later = { Number: 1, Finish: '2026-04-01T17:00:00' };
  expect((await activityWith({ Baseline: later })).baselineFinish).toBeNull();
  const both = await activityWith({ Baseline: [later, { Number: 0, Finish: '2026-03-05T17:00:00' }] });
  expect(both.baselineFinish).toBe(at('2026-03-05 17:00'));
});

test.each([
  [{}, [{ type: 'FS', lagDays: 0 }]],
  [{ Type: 0, LinkLag: 9600, LagFormat: 7 }, [{ type: 'FF', lagDays: 2 }]],
  [{ Type: 2, LinkLag: 14400, LagFormat: 8 }, [{ type: 'SF', lagDays: 1, isElapsed: true }]],
  [{ Type: 1, LinkLag: 50, LagFormat: 19 }, [{ type: 'FS', lagDays: 2.5 }]],
  [{ CrossProject: 1 }, []],
])('a forward link with %j', async (fields, relations) => {
  const tasks = [task(1, { PredecessorLink: { PredecessorUID: 2, ...fields } }), task(2)];
  expect((await projectOf({ tasks })).relations).toMatchObject(relations);
});

test('each outline code has its own table, though their entries share numbers', async () => {
  const table = (top, below) => ({
    Value: [
      { ValueID: 1, ParentValueID: 0, Value: top },
      { ValueID: 2, ParentValueID: 1, Value: below },
    ],
  });
  const tables = [
    { FieldID: 188744096, Alias: 'Zone', Values: table('North', 'L1') },
    { Guid: 'AB-12', Values: table('MEP', 'Ducts') },
  ];
  const { codes } = await activityWith(
    { OutlineCode: [188744096, 188744098].map((FieldID) => ({ FieldID, ValueID: 2 })) },
    {
      OutlineCodes: { OutlineCode: tables },
      ExtendedAttributes: { ExtendedAttribute: { FieldID: 188744098, Alias: 'Trade', Ltuid: 'ab-12' } },
    },
  );
  expect(codes).toEqual([
    { type: 'Zone', value: 'North.L1', parents: ['North'] },
    { type: 'Trade', value: 'MEP.Ducts', parents: ['MEP'] },
  ]);
});

test('an empty schedule opens, and another kind of file with the same root does not', async () => {
  expect(await projectOf({ tasks: [] })).toMatchObject({ name: 'Depot', activities: [] });
  const buildFile = '<Project Sdk="Microsoft.NET.Sdk"><PropertyGroup><Name>App</Name></PropertyGroup></Project>';
  await expect(read(buildFile)).rejects.toMatchObject({ reason: 'otherXml' });
});

test('stops at too many rows, before the end of the file', async () => {
  const unfinished = `<Project><Tasks>${'<Task><ID>1</ID></Task>'.repeat(2 * MAX_ACTIVITIES)}`;
  await expect(read(unfinished)).rejects.toMatchObject({ code: 'TOO_LARGE' });
});

test('actual dates stand in for a missing start and finish', async () => {
  const actuals = { ActualStart: '2026-02-02T08:00:00', ActualFinish: '2026-02-04T17:00:00' };
  expect(await activityWith({ Start: undefined, Finish: undefined, ...actuals })).toMatchObject({
    start: at('2026-02-02 08:00'),
    finish: at('2026-02-04 17:00'),
  });
});

test('the time of saving is read, and is no data date', async () => {
  expect(await projectOf({ LastSaved: '2026-03-09T14:05:00' })).toMatchObject({
    dataDate: null,
    savedAt: at('2026-03-09 14:05'),
  });
});

describe('rows that are not in the order of their numbers', () => {
  const outlineOf = async (...rows) => {
    const tasks = rows.map(([Name, ID, OutlineLevel, OutlineNumber], index) =>
      task(index + 1, { Name, ID, OutlineLevel, OutlineNumber }),
    );
    const { wbs, activities } = await projectOf({ tasks });
    return activities.map(({ name, wbsId }) => `${wbs.find(({ id }) => id === wbsId).name} ${name}`);
  };

  test.each([[['1', '2', '1.1', '2.1']], [[]]])(
    'are put in that order, with the outline numbers %j',
    async ([a, b, c, d]) => {
      const outline = await outlineOf(['East', 1, 1, a], ['West', 3, 1, b], ['walls', 2, 2, c], ['roof', 4, 2, d]);
      expect(outline).toEqual(['East walls', 'West roof']);
    },
  );

  test('stay where the outline numbers confirm the file', async () => {
    const rows = [
      ['East', 7, 1, '9'],
      ['walls', 90, 2, '9.1'],
      ['West', 8, 1, '10'],
      ['roof', 3, 2, '10.1'],
    ];
    expect(await outlineOf(...rows)).toEqual(['East walls', 'West roof']);
  });

  test('stay where the numbers would put work above its branch, or skip a level', async () => {
    expect(await outlineOf(['East', 5, 1], ['walls', 2, 2])).toEqual(['East walls']);
    expect(await outlineOf(['Site', 1, 1], ['East', 9, 2], ['walls', 2, 3])).toEqual(['East walls']);
  });

  test('stay where numbers repeat', async () => {
    const outline = await outlineOf(['East', 1, 1], ['walls', 2, 2], ['West', 1, 1], ['roof', 2, 2]);
    expect(outline).toEqual(['East walls', 'West roof']);
  });
});

test('inactive rows are counted, unless they hold active work', async () => {
  const levels = [1, 2, 1, 2, 2];
  const tasks = levels.map((OutlineLevel, index) => task(index + 1, { OutlineLevel, Active: index === 4 ? 1 : 0 }));
  expect(await projectOf({ tasks })).toMatchObject({ inactiveCount: 3, wbs: [{ id: '3' }], activities: [{ id: '5' }] });
});
