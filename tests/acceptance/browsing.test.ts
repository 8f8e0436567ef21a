import { largeJob, siteJob } from '../builders/site-job';
import { task, xer } from '../builders/xer';
import { eachFreshInstall, eventually, expectGone, expectRows, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();
const middleOf = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);

test('acceptance check 6: after Collapse all, expanding one node shows only its children', async () => {
  const app = await install.open('Activities');
  await app.button('Collapse all').tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Level 2']);
  const level1 = app.button(/^Level 1,/);
  expect((await level1.boundingBox()).height).toBeGreaterThanOrEqual(48);
  await level1.tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Temporary power', 'Lay conduit', 'Structure', 'Level 2']);
});

test('a search shows matches inside folded branches, and gives the folds back when it ends', async () => {
  const app = await install.open('Activities');
  await app.button('Collapse all').tap();
  await app.control('searchbox', 'Search name or ID').fill('WÁLLS');
  await expectRows(app, 'activity-list', ['Level 1', 'Structure', 'Form walls']);
  await app.button('Clear').tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Level 2']);
});

test('each card of Overview opens exactly its activities, under a filter that can be cleared', async () => {
  const app = await install.open('Activities');
  await app.button('Collapse all').tap();
  await app.control('searchbox', 'Search name or ID').fill('cable');
  const cards = {
    Late: ['Level 1', 'Temporary power'],
    'Due this week': ['Level 1', 'Lay conduit'],
    'In progress': ['Level 1', 'Lay conduit'],
    Critical: ['Level 1', 'Structure', 'Pour slab'],
    Milestones: ['Level 1', 'Structure', 'Slab inspected'],
  };
  for (const [card, rows] of Object.entries(cards)) {
    await app.tab('Overview');
    await app.button(`${card}: 1`).tap();
    await expectRows(app, 'activity-list', rows);
    await app.control('checkbox', card).tap();
    await expectShown(app.text('6 activities'));
    await expectShown(app.button(/^Pull cable/));
  }
});

test('the detail shows what the file holds, hides the rest, and follows links', async () => {
  const app = await install.open('Activities');
  await app.button(/^Form walls/).tap();
  await expectShown(app.text(/^Tue,? 17 Mar 2026 · 16:00$/));
  await expectShown(app.text('Total float'));
  for (const absent of ['Actual start', 'Baseline finish', 'NOTES', 'SUCCESSORS']) await expectGone(app.text(absent));
  await app.button('Pour slab, A1 · Start to start · lag 3 days').tap();
  await expectShown(app.control('heading', 'Pour slab'));
  await expectShown(app.text('Six days'));
});

test("acceptance check 7: pinching out goes from weeks to days, and the Today line stays on today's date", async () => {
  const app = await install.open('Gantt');
  await expectShown(app.page.getByLabel('Scale: Weeks'));
  const line = app.page.getByTestId('today-line').first();
  const x = await middleOf(line);
  const fingers = (gap) => [x - gap, x + gap].map((left) => [left, 300]);
  await app.touch(fingers(15), fingers(150), 24);

  await expectShown(app.page.getByLabel('Scale: Days'));
  const fourthOfMarch = app.page.getByTestId('gantt-chart').getByText('4', { exact: true });
  await eventually(async () =>
    expect(Math.abs((await middleOf(line)) - (await middleOf(fourthOfMarch)))).toBeLessThan(2),
  );
  // The zoom is about the fingers, so the day between them stays there.
  expect(Math.abs((await middleOf(line)) - x)).toBeLessThan(24);
});

test('the Gantt pans under its names, jumps back to today, and opens a tapped bar', async () => {
  const app = await install.open('Gantt');
  const mark = app.control('img', 'Today, 4 Mar 2026');
  const name = app.page.getByTestId('gantt-rows').getByText('Pour slab');
  const [markAt, nameAt] = [await middleOf(mark), await middleOf(name)];
  await app.touch([[340, 300]], [[260, 300]]);
  await eventually(async () =>
    expect(await middleOf(app.page.getByTestId('today-line').first())).toBeLessThan(markAt - 40),
  );
  expect(await middleOf(name)).toBe(nameAt);
  // A click, because the browser spends the first tap after a fling on stopping it.
  await app.button('Jump to today').click();
  await eventually(async () => expect(Math.abs((await middleOf(mark)) - markAt)).toBeLessThan(8));

  const { y } = await name.boundingBox();
  await app.page.mouse.click(markAt + 20, y + 5);
  await expectShown(app.control('heading', 'Pour slab'));
});

test.each([10, 60])('a Gantt of %d rows far from today opens on its work, with no blank rows above', async (count) => {
  const later = { early_start_date: '2026-09-07 08:00', early_end_date: '2026-09-11 16:00' };
  const branches = Array.from({ length: count / 2 }, (_, i) => ({
    wbs_id: i + 1,
    proj_id: 1,
    seq_num: i,
    wbs_name: `Area ${i}`,
  }));
  const tasks = branches.map(({ wbs_id }) => task(wbs_id, { wbs_id, ...(wbs_id < branches.length && later) }));
  const app = await install.open('Gantt', {
    content: xer({ PROJWBS: branches, TASK: tasks }),
    now: '2031-01-01T10:00Z',
  });
  await expectShown(app.text('FEB 2026'));
  await expectShown(app.button(`Area ${branches.length - 5}, 7 Sept 2026 – 11 Sept 2026`));
  await eventually(async () => expect((await app.text(`Work ${branches.length}`).boundingBox()).y).toBeLessThan(720));
});

test('acceptance check 8: a data date two months old is the default start, from the Monday before it', async () => {
  const app = await install.open('Look-ahead', {
    content: siteJob({ dataDate: '2026-03-05' }),
    now: '2026-05-05T10:00Z',
  });
  expect(await app.control('radio', 'Data date · 5 Mar').isChecked()).toBe(true);
  await expectShown(app.text('2 MAR – 22 MAR'));
  await expectShown(app.control('heading', 'Week 1, 2 Mar – 8 Mar'));
  await expectShown(app.text('Status as of 5 Mar 2026, 61 days ago'));

  await app.control('radio', 'Today · 5 May').tap();
  await expectShown(app.text('No work in these three weeks.'));
  await app.button('Earlier work: 10 Apr 2026').tap();
  await expectShown(app.button(/^Pull cable/));
});

test('the Late chip opens the Overdue block, and arrows move the weeks', async () => {
  const app = await install.open('Look-ahead');
  await expectShown(app.button('Overdue, 1 activity'));
  await expectGone(app.button(/^Temporary power/));
  await app.control('checkbox', 'Late').tap();
  await expectShown(app.button(/^Temporary power/));
  await expectShown(app.button('Share 1 activity'));
  await app.button('One week later').tap();
  await expectShown(app.text('9 MAR – 29 MAR'));
});

test('with 16,000 activities the list and the Gantt mount only rows near the viewport', async () => {
  const app = await install.open('Activities', { content: largeJob(16_000) });
  await expectShown(app.text('16,000 activities'));
  for (const [tab, list] of [
    ['Activities', 'activity-list'],
    ['Gantt', 'gantt-rows'],
  ]) {
    await app.tab(tab);
    await eventually(async () => {
      await app.page.getByTestId(list).evaluate((scroller) => scroller.scrollBy(0, 1500));
      expect((await app.rows(list)).some((label) => /^Work [3-9]\d\d,/.test(label))).toBe(true);
    });
    expect((await app.rows(list)).length).toBeLessThan(120);
  }
});
