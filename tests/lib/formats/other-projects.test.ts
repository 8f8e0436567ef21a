import { wbsPath } from '@/lib/model/wbs-path';
import { linksOf } from '@/lib/queries/links';

import { int, narrow, struct } from '../../builders/mpp/bytes';
import { buildMpp } from '../../builders/mpp/mpp';
import { mspdi, task } from '../../builders/mspdi';
import { activity, pmxml, project } from '../../builders/pmxml';
import { read } from '../../builders/read';
import { task as xerTask, xer } from '../../builders/xer';

const projectOf = async (file) => (await read(file)).projects[0];
const holder = (uid, file, inner) =>
  task(uid, { Name: `Part ${uid}`, IsSubproject: 1, SubprojectName: `C:\\Jobs\\${file}`, Project: inner });
const plan = (tasks, rest = {}) => ({ ...rest, Tasks: { Task: [task(0, { OutlineLevel: 0 }), ...tasks] } });

describe('a master schedule', () => {
  test('lists the work of projects inside it, each by its own settings', async () => {
    const staff = (UID) => ({
      Resources: { Resource: { UID, Name: 'Roofers' } },
      Assignments: { Assignment: { TaskUID: 1, ResourceUID: UID } },
    });
    const coded = { ExtendedAttribute: { FieldID: 188743731, Value: 'North' } };
    const alias = { ExtendedAttributes: { ExtendedAttribute: { FieldID: 188743731, Alias: 'Zone' } } };
    const shed = plan([task(1, { Name: 'Slates', ...coded })], { MinutesPerDay: 600, ...alias, ...staff(7) });
    const annex = plan([task(1, { Name: 'Felt', ...coded }), holder(2, 'shed.mpp', shed)], staff(3));
    const master = await projectOf(mspdi({ tasks: [holder(1, 'annex.mpp', annex), task(2, { Name: 'Clean' })] }));
    const rows = master.activities.map((one) => [
      one.key,
      wbsPath(master, one.wbsId).length,
      one.name,
      one.durationDays,
      one.codes[0]?.type,
    ]);
    expect(rows).toEqual([
      ['1/1', 1, 'Felt', 5, 'Text1'],
      ['1/2/1', 2, 'Slates', 4, 'Zone'],
      ['2', 0, 'Clean', 5, undefined],
    ]);
    expect(master.resources).toHaveLength(1);
    expect(master.activities.map((one) => one.resourceIds)).toEqual([['1/3'], ['1/3'], []]);
    expect(master.subprojectFiles).toEqual([]);
  });

  test('follows a link between its parts by file and row, never by unique ID', async () => {
    const link = { PredecessorUID: 1, CrossProject: 1, CrossProjectName: 'D:\\Old\\EAST.mpp\\9' };
    const east = holder(1, 'east.mpp', plan([task(4, { ID: 9 })]));
    const west = holder(2, 'west.mpp', plan([task(1), task(2, { PredecessorLink: link })]));
    const { relations } = await projectOf(mspdi({ tasks: [east, west] }));
    expect(relations).toMatchObject([{ predecessorId: '1/4', successorId: '2/2' }]);
  });

  test('names the files of the parts that it lacks', async () => {
    const flattened = [holder(3, 'here.mpp'), task(4, { OutlineLevel: 2 })];
    const tasks = [holder(1, 'east.mpp'), task(2, { Name: 'West', IsSubproject: 1 }), ...flattened];
    expect((await projectOf(mspdi({ tasks }))).subprojectFiles).toEqual(['east.mpp', 'West']);
  });

  test('names them in MPP, by the stored path or else the row', async () => {
    const path = narrow('C:\\JOBS\\TOWER.MPP');
    const moniker = Buffer.concat([struct(22, [0, 0x0303, 2], [18, path.length, 4]), path, Buffer.alloc(28)]);
    const list = [0, 0, 24, 24, 44, 48].map((value) => int(value));
    const subprojects = Buffer.concat([...list, Buffer.alloc(20), int(1), moniker]);
    const tasks = ['First', 'Podium'].map((name) => ({ name, isSummary: true, subproject: 1 }));
    expect((await projectOf(buildMpp({ tasks, subprojects }))).subprojectFiles).toEqual(['TOWER.MPP', 'Podium']);
  });
});

describe('a link to another project', () => {
  const seen = (own, id) =>
    Object.values(linksOf(own, id)).map((links) =>
      links.map(({ row, otherProject, terms }) => [otherProject, row.code, terms.lagDays]),
    );

  test('is listed at both ends in an XER, and is no relation', async () => {
    const { projects } = await read(
      xer({
        PROJECT: ['Civils', 'Power', 'Roads'].map((name, index) => ({
          proj_id: index + 1,
          proj_short_name: name,
          export_flag: index < 2 ? 'Y' : 'N',
        })),
        TASK: [1, 2, 3].map((id) => xerTask(id, { proj_id: id })),
        TASKPRED: [1, 3].map((id) => ({ task_id: 2, pred_task_id: id, lag_hr_cnt: 16 })),
      }),
    );
    expect(seen(projects[0], '1')).toEqual([[], [['Power', 'A2', 2]]]);
    expect(seen(projects[1], '2')).toEqual([
      [
        ['Civils', 'A1', 2],
        ['Roads', 'A3', 2],
      ],
      [],
    ]);
    expect(projects.flatMap(({ relations }) => relations)).toEqual([]);
  });

  test('is listed once where P6 XML states it in both projects', async () => {
    const Relationship = { PredecessorActivityObjectId: 1, SuccessorActivityObjectId: 2 };
    const other = project({ ObjectId: 200, Name: 'Power', Activity: activity(2), Relationship });
    expect(seen(await projectOf(pmxml({ Project: [project({ Relationship }), other] })), '1')).toEqual([
      [],
      [['Power', 'A2', 0]],
    ]);
  });

  test("names the file of Project's ghost task", async () => {
    const ghost = task(1, { Name: 'Piling', ExternalTask: 1, ExternalTaskProject: 'C:\\Jobs\\ground.mpp' });
    const own = await projectOf(mspdi({ tasks: [ghost, task(2, { PredecessorLink: { PredecessorUID: 1 } })] }));
    expect(linksOf(own, '2').predecessors).toMatchObject([{ otherProject: 'ground.mpp', row: { name: 'Piling' } }]);
  });
});
