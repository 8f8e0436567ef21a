import { at } from '../../builders/model';
import { mpx } from '../../builders/mpx';
import { mspdi, task as xmlTask } from '../../builders/mspdi';
import { activity, pmxml, project } from '../../builders/pmxml';
import { read } from '../../builders/read';
import { readProject, task, xer } from '../../builders/xer';

const first = async (file) => (await read(file)).projects[0].activities[0];
const inPmxml = (fields, root = {}) => pmxml({ ...root, Project: project({ Activity: activity(1, fields) }) });

describe('trade fields', () => {
  const codesOf = async (ACTVCODE, held) => {
    const ACTVTYPE = [1, 2].map((id) => ({ actv_code_type_id: id, actv_code_type: 'Zone' }));
    const TASKACTV = held.map((id) => ({ task_id: 1, actv_code_id: id }));
    return (await readProject({ TASK: [task(1)], ACTVTYPE, ACTVCODE, TASKACTV })).activities[0].codes;
  };
  const value = (id, type, name, parent) => ({
    actv_code_id: id,
    actv_code_type_id: type,
    actv_code_name: name,
    parent_actv_code_id: parent,
  });

  test('two code types of one name both keep their value, and an equal value stands once', async () => {
    expect(await codesOf([value(1, 1, 'North'), value(2, 2, 'Wet')], [1, 2])).toEqual([
      { type: 'Zone', value: 'North' },
      { type: 'Zone', value: 'Wet' },
    ]);
    expect(await codesOf([value(1, 1, 'North'), value(2, 2, 'North')], [1, 2])).toHaveLength(1);
  });

  test('a value knows its parents, even in a loop', async () => {
    const tree = [value(3, 1, 'Room 4', 2), value(2, 1, 'Floor 2', 1), value(1, 1, 'Wing', 3)];
    expect(await codesOf(tree, [3])).toEqual([{ type: 'Zone', value: 'Room 4', parents: ['Wing', 'Floor 2'] }]);
  });

  test.each([
    ['UDFTYPE', 'UDFVALUE'],
    ['UDFVALUE', 'UDFTYPE'],
  ])("only an activity's text user fields are codes, with %s first", async (...order) => {
    const kinds = [
      ['TASK', 'FT_TEXT'],
      ['PROJWBS', 'FT_TEXT'],
      ['TASK', 'FT_STATICTYPE'],
    ];
    const tables = {
      UDFTYPE: kinds.map(([table_name, logical_data_type], id) => ({
        udf_type_id: id,
        table_name,
        logical_data_type,
        udf_type_label: `Firm ${id}`,
      })),
      UDFVALUE: kinds.map((_, id) => ({ udf_type_id: id, fk_id: 1, udf_text: 'Müller' })),
    };
    const { activities } = await readProject({
      TASK: [task(1)],
      ...Object.fromEntries(order.map((name) => [name, tables[name]])),
    });
    expect(activities[0].codes).toEqual([{ type: 'Firm 0', value: 'Müller', isUserField: true }]);
  });

  test('P6 XML has parents and user fields too', async () => {
    const root = {
      ActivityCodeType: { ObjectId: 1, Name: 'Zone' },
      ActivityCode: [
        { ObjectId: 1, CodeTypeObjectId: 1, CodeValue: 'Wing' },
        { ObjectId: 2, CodeTypeObjectId: 1, CodeValue: 'Roof', ParentObjectId: 1 },
      ],
      UDFType: ['Text', 'Indicator'].map((DataType, id) => ({
        ObjectId: id,
        Title: 'Firm',
        SubjectArea: 'Activity',
        DataType,
      })),
    };
    const UDF = ['Acme', 'Green'].map((TextValue, id) => ({ TypeObjectId: id, TextValue }));
    expect((await first(inPmxml({ Code: { ValueObjectId: 2 }, UDF }, root))).codes).toEqual([
      { type: 'Zone', value: 'Roof', parents: ['Wing'] },
      { type: 'Firm', value: 'Acme', isUserField: true },
    ]);
  });
});

test('level of effort and WBS summaries keep their kind', async () => {
  const TASK = ['TT_LOE', 'TT_WBS', 'TT_Rsrc'].map((task_type, index) => task(index + 1, { task_type }));
  expect((await readProject({ TASK })).activities.map(({ kind }) => kind)).toEqual([
    'levelOfEffort',
    'wbsSummary',
    'task',
  ]);
  expect((await first(inPmxml({ Type: 'Level of Effort' }))).kind).toBe('levelOfEffort');
});

test('unstarted work has no actual dates, whatever stands in their place', async () => {
  const unstarted = { actualStart: null, actualFinish: null, isComplete: false, start: at('2026-03-02 08:00') };
  const placeholders = { act_start_date: '1999-01-01 00:00', act_end_date: '1999-01-01 00:00' };
  expect(await first(xer({ TASK: [task(1, placeholders)] }))).toMatchObject({
    ...unstarted,
    finish: at('2026-03-06 16:00'),
  });
  const epoch = { ActualStart: '1970-01-01T00:00:00', ActualFinish: '1970-01-01T00:00:00' };
  expect(await first(mspdi({ tasks: [xmlTask(1, epoch)] }))).toMatchObject(unstarted);
  const millennium = { ActualStart: '2000-01-01T00:00:00', ActualFinish: '2000-01-01T00:00:00' };
  expect(await first(mspdi({ tasks: [xmlTask(1, millennium)] }))).toMatchObject(unstarted);
  expect(
    await first(mpx(['61,1,50,51,58,59', '70,Dig,2026-03-02 08:00,2026-03-06,2000-01-01,2000-01-01'])),
  ).toMatchObject(unstarted);
});

test.each([
  ['XER', xer({ TASK: [task(1, { early_end_date: '9999-01-01 00:00', target_end_date: '2026-03-06 16:00' })] })],
  ['a respelled XER', xer({ TASK: [task(1, { early_end_date: '31/12/9999 00:00' })] })],
  ['MPX', mpx(['61,1,50,51', '70,Dig,2026-03-02 08:00,31 December 9999'])],
  ['P6 XML', inPmxml({ FinishDate: '9999-12-31T00:00:00' })],
  ['Project XML', mspdi({ tasks: [xmlTask(1, { Finish: '9999-12-31T00:00:00' })] })],
])('a finish in the year 9999 is no finish, and no damage, in %s', async (_, file) => {
  const { projects, warnings } = await read(file);
  expect(projects[0].activities[0]).toMatchObject({ start: at('2026-03-02 08:00'), finish: null });
  expect(warnings.unreadableValues).toBe(0);
});

test.each([
  ['an XER row whose marker is damaged', xer({ TASK: [task(1), task(2)] }).replace('%R\t2\t', '#R\t2\t')],
  ['an XER row that says nothing', xer({ TASK: [task(1), { proj_id: 1 }] })],
  ['a P6 XML activity of unknown fields', pmxml({ Project: project({ Activity: [activity(1), { Caption: 'Dig' }] }) })],
  ['a Project XML task of unknown fields', mspdi({ tasks: [xmlTask(1), { Caption: 'Dig' }, { IsNull: 1 }] })],
])('%s is counted', async (_, file) => {
  const { projects, warnings } = await read(file);
  expect([projects[0].activities.length, warnings.unreadableRows]).toEqual([1, 1]);
});
