import { task, xer } from '../builders/xer';
import { eachFreshInstall, expectGone, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();

const dated = (start, finish) => ({ early_start_date: `2026-${start} 08:00`, early_end_date: `2026-${finish} 16:00` });
const DONE = { status_code: 'TK_Complete', act_start_date: '2026-02-09 08:00', act_end_date: '2026-02-13 16:00' };
const FINISHED = ['Clear site', 'Set out', 'Strip topsoil'].map((name, index) =>
  task(index + 1, { task_name: name, ...DONE }),
);

test('the detail tells of a pause, of the state of linked work, and of another project', async () => {
  const suspended = { status_code: 'TK_Active', act_start_date: '2026-02-23 08:00', suspend_date: '2026-02-26 00:00' };
  const content = xer({
    PROJECT: [
      { proj_id: 1, export_flag: 'Y', last_recalc_date: '2026-03-02 08:00' },
      { proj_id: 2, export_flag: 'N', proj_short_name: 'Mains' },
    ],
    TASK: [
      ...FINISHED,
      task(4, { task_name: 'Dig trench', ...dated('03-16', '03-20'), ...suspended, resume_date: '2026-03-16 08:00' }),
      task(5, { task_name: 'Backfill', ...dated('03-23', '03-24') }),
      task(6, { task_name: 'Isolate main', proj_id: 2, ...dated('02-26', '02-27') }),
    ],
    TASKPRED: [
      [3, 4],
      [6, 4],
      [4, 5],
    ].map(([pred_task_id, task_id]) => ({ task_id, pred_task_id })),
  });
  const app = await install.open('Activities', { content });
  await app.button(/^Dig trench/).tap();
  for (const shown of [/^Thu,? 26 Feb 2026$/, /^Mon,? 16 Mar 2026$/, 'In project Mains'])
    await expectShown(app.text(shown));
  await expectShown(app.button(/^Strip topsoil, A3 .*, 9 Feb – 13 Feb, Done$/));
  await expectShown(app.button(/^Backfill, A5 .*, 23 Mar – 24 Mar · Not started$/));
  await expectShown(app.page.getByLabel(/^Isolate main, In project Mains, .*, Late$/));
  await expectGone(app.button(/^Isolate main/));
});

test('after an update the detail gives the earlier dates and name, and opens removed work', async () => {
  const version = (dataDate, ...open) =>
    xer({ PROJECT: [{ proj_id: 1, last_recalc_date: `2026-${dataDate} 08:00` }], TASK: [...FINISHED, ...open] });
  const kerbs = task(5, { task_name: 'Lay kerbs', ...dated('03-10', '03-11') });
  const content = version('02-23', task(4, { task_name: 'Dig trench', ...dated('03-03', '03-06') }), kerbs);
  const app = await install.open('Overview', { content });
  await app.button('Back').tap();
  await app.pick('depot.xer', version('03-02', task(4, { task_name: 'Dig sump', ...dated('03-10', '03-13') })));
  await app.tab('Look-ahead');
  await app.button(/^Dig sump.*7 days later/).tap();
  for (const shown of ['Dates before the update', '3 Mar – 6 Mar', 'Dig trench']) await expectShown(app.text(shown));
  await app.button('Back').last().tap();
  await app.button(/^Lay kerbs/).tap();
  await expectShown(app.control('heading', 'Lay kerbs'));
  await expectGone(app.text('Percent complete'));
});

test('the detail names each resource once, and says Who only where that is a guess', async () => {
  const staffed = await install.open('Activities');
  await staffed.button(/^Pour slab/).tap();
  await expectShown(staffed.text('Resources'));
  expect(await staffed.text('Concrete').count()).toBe(1);

  const unstaffed = await install.open('Activities', { content: xer({ TASK: [task(1, { task_name: 'Paint' })] }) });
  await unstaffed.button(/^Paint/).tap();
  await expectShown(unstaffed.text('Who (guessed from the name)'));
});
