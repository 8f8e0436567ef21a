import JSZip from 'jszip';

import { mspdi, task as projectTask } from '@/tests/builders/mspdi';
import { read } from '@/tests/builders/read';
import { task, xer } from '@/tests/builders/xer';

import { exportedBytes } from './request';

const projectOf = async (file) => (await read(file)).projects[0];

/** "Work 3" is in another project, and has more hours left than were planned. */
const p6File = xer({
  PROJECT: [
    { proj_id: 1, export_flag: 'Y' },
    { proj_id: 2, export_flag: 'N', proj_short_name: 'Mains' },
  ],
  TASK: [
    task(1),
    task(2),
    task(3, { proj_id: 2, status_code: 'TK_Active', act_start_date: '2026-02-23 08:00', remain_drtn_hr_cnt: 41.2 }),
  ],
  TASKPRED: [
    { pred_task_id: 1, task_id: 2 },
    { pred_task_id: 3, task_id: 2, pred_type: 'PR_SS', lag_hr_cnt: 16 },
    { pred_task_id: 1, task_id: 3 },
  ],
});

const projectFile = mspdi({
  tasks: [
    projectTask(1, { Name: 'Isolate main', ExternalTask: 1, PercentComplete: -3 }),
    projectTask(2, { PredecessorLink: { PredecessorUID: 1 } }),
  ],
});

test('CSV and XLSX list the links to other projects after its own', async () => {
  const project = await projectOf(p6File);
  const [, first, second] = (await exportedBytes('CSV', project)).toString().split('\r\n');
  expect(first).toContain(',,"A2 FS, A3 [Mains] FS",');
  expect(second).toContain(',"A1 FS, A3 [Mains] SS+2d",,');
  const workbook = await JSZip.loadAsync(await exportedBytes('XLSX', project));
  expect(await workbook.file('xl/sharedStrings.xml').async('string')).toContain('>A1 FS, A3 [Mains] SS+2d<');
});

test('work that has no ID, in a project that has no name, goes by its own name', async () => {
  const csv = await exportedBytes('CSV', await projectOf(projectFile));
  expect(csv.toString()).toContain(',Isolate main [In another project] FS,');
});

test.each([
  ['P6', p6File],
  ['Project', projectFile],
])("the progress of another project's work in %s is never below zero", async (_, file) => {
  const [{ other }] = (await projectOf(file)).externalLinks;
  expect(other.percentComplete).toBe(0);
});
