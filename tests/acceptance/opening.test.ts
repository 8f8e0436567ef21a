import { largeJob, siteJob } from '../builders/site-job';
import { otherJob } from '../builders/updates';
import { task, xer } from '../builders/xer';
import { eachFreshInstall, eventually, expectGone, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();
const EMPTY = 'No schedules yet — open a file or share one to the app.';
const recents = (app) => app.button(/^[^,]+\.\w+, /);

async function openAndReturn(app, name, content = siteJob()) {
  await app.pick(name, content);
  await app.control('tab', 'Overview').waitFor();
  await app.button('Back').tap();
}

test('acceptance check 1: with the network off, an XER opens on its name and counts', async () => {
  const app = await install.start();
  await app.button('Open file').waitFor();
  await app.page.evaluate(() => document.fonts.ready);
  await app.context.setOffline(true);
  await app.pick('depot.xer', siteJob());
  await expectShown(app.control('heading', 'Riverside Depot'));
  for (const card of ['Late: 1', 'Due this week: 1', 'In progress: 1', 'Critical: 1', 'Milestones: 1']) {
    await expectShown(app.button(card));
  }
});

test('acceptance check 2: an opened file is a recent with its format badge, and reopens after a reload', async () => {
  const app = await install.start();
  await expectShown(app.text(EMPTY));
  await openAndReturn(app, 'renamed.xml');
  await app.page.reload();
  await expectShown(app.text('XER'));
  await app.button(/^renamed\.xml, Riverside Depot, XER, 2 KB, Today/).tap();
  await expectShown(app.button('Late: 1'));
});

test('acceptance check 3: the 11th job pushes the oldest out', async () => {
  const app = await install.start();
  for (let n = 1; n <= 11; n++) await openAndReturn(app, `job-${n}.xer`, otherJob(`Job ${n}`));
  await expectShown(app.text(/“Job 1” was removed/));
  const names = (await recents(app).allInnerTexts()).map((text) => text.split('\n')[0]);
  expect(names).toEqual([11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map((n) => `Job ${n}`));
});

test('acceptance check 4: an update with the same name replaces the recent', async () => {
  const app = await install.start();
  await openAndReturn(app, 'depot.xer', siteJob({ dataDate: '2026-02-23' }));
  await openAndReturn(app, 'depot.xer', siteJob({ dataDate: '2026-03-02' }));
  await app.page.reload();
  await recents(app).tap();
  await expectShown(app.text('Status as of 2 Mar 2026, 2 days ago'));
});

test('acceptance check 5: the chooser lists three projects, and the header says which is shown', async () => {
  const app = await install.start();
  await app.pick('estate.xer', siteJob({ projects: ['Depot', 'Office', 'Yard'] }));
  await expectShown(app.button(/^1\. Depot, 6 activities/));
  expect(await app.button(/, \d+ activit/).count()).toBe(3);
  await app.button(/^2\. Office, 1 activity/).tap();
  await expectShown(app.text('Project 2 of 3 · estate.xer'));

  await app.button('Change project').tap();
  await expectShown(app.button(/^2\. Office, .*, Open now$/));
  await app.button(/^3\. Yard/).tap();
  await expectShown(app.text('Project 3 of 3 · estate.xer'));
  await app.button('Back').tap();
  await app.button(/^estate\.xer, Yard/).tap();
  await expectShown(app.text('Project 3 of 3 · estate.xer'));
});

test('acceptance check 12: a renamed JPEG gets the error card and adds no recent', async () => {
  const app = await install.start();
  await app.pick('schedule.xer', await app.page.screenshot({ type: 'jpeg' }));
  await expectShown(app.text("This file can't be read as a supported schedule."));
  await expectShown(app.text(EMPTY));
  await app.page.reload();
  await expectShown(app.text(EMPTY));
});

test('the progress bar moves, and Cancel returns to Home and changes nothing', async () => {
  const app = await install.start();
  await openAndReturn(app, 'depot.xer');
  // Slow reads keep the import on screen, however fast this machine is.
  await app.page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = async function () {
      if (this.size < 2 ** 20) await new Promise((resolve) => setTimeout(resolve, 500));
      return arrayBuffer.call(this);
    };
  });
  await app.pick('large.xer', largeJob(100_000));
  const progress = async () =>
    Number(await app.control('progressbar', 'Reading the file').getAttribute('aria-valuenow'));
  await eventually(async () => expect(await progress()).toBeGreaterThan(0));
  const before = await progress();
  await eventually(async () => expect(await progress()).toBeGreaterThan(before));
  await app.button('Cancel').tap();
  await expectShown(app.button('Open file'));
  expect(await recents(app).count()).toBe(1);
});

test('removing a recent asks first', async () => {
  const app = await install.start();
  await openAndReturn(app, 'depot.xer');
  await recents(app).click({ delay: 800 });
  await app.button('Cancel').tap();
  await app.button('Files of Riverside Depot').tap();
  await app.button('Remove Riverside Depot').tap();
  await app.button('Remove').tap();
  await expectShown(app.text(EMPTY));
});

test('Overview names the code page, and another choice is remembered', async () => {
  const app = await install.start();
  const name = '\xc7\xe0\xeb\xe8\xe2\xea\xe0 \xe1\xe5\xf2\xee\xed\xe0';
  await app.pick('plan.xer', Buffer.from(xer({ TASK: [task(1, { task_name: name })] }), 'latin1'));
  await expectShown(app.text(/Names were read as Cyrillic \(windows-1251\)/));
  await app.button('Pick a code page').tap();
  await app.control('radio', /^Western European/).tap();
  await expectShown(app.text(/Names were read as Western European/));
  await app.page.reload();
  await recents(app).tap();
  await app.tab('Activities');
  await expectShown(app.text(name));
  await expectGone(app.text('Заливка бетона'));
});

test('the sample opens from Home, and from the address that `npm run web` gives', async () => {
  const fromHome = await install.start();
  await fromHome.button('Try a sample schedule').tap();
  await expectShown(fromHome.text('149 activities'));
  await expectShown((await install.start({ path: '#sample' })).text('149 activities'));
});
