import { siteJob } from '../builders/site-job';
import { task, xer } from '../builders/xer';
import { eachFreshInstall, eventually, expectGone, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();
const rowsOf = (app) => app.page.getByTestId('work-row');

function expectWork(app, names) {
  return eventually(async () => {
    const labels = await rowsOf(app).evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label')));
    expect(labels.map((label) => label.split(',')[0])).toEqual(names);
  });
}

async function expectWholeRows(app, least) {
  await eventually(async () => {
    const list = await app.page.getByTestId('look-ahead-list').boundingBox();
    const bottoms = await rowsOf(app).evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().bottom));
    expect(bottoms.filter((bottom) => bottom <= list.y + list.height).length).toBeGreaterThanOrEqual(least);
  });
}

async function pickTrade(app, name) {
  await app.button(/^Trade/).tap();
  await app.control('searchbox', /trades/).fill(name);
  await app
    .control('checkbox', new RegExp(`^${name},`))
    .first()
    .tap();
  await app.button('Done').tap();
}

const dated = (id, name, start, finish, fields) =>
  task(id, { task_name: name, early_start_date: `${start} 08:00`, early_end_date: `${finish} 16:00`, ...fields });

/** The finished work makes it sure that the two files are one job. */
function weeklyJob(isUpdate) {
  const finished = Array.from({ length: 10 }, (_, index) => index + 11).map((id) =>
    dated(id, `Survey ${id}`, '2026-02-02', '2026-02-03', {
      status_code: 'TK_Complete',
      act_start_date: '2026-02-02 08:00',
      act_end_date: '2026-02-03 16:00',
    }),
  );
  return xer({
    PROJECT: [{ proj_id: 1, export_flag: 'Y', last_recalc_date: `2026-03-0${isUpdate ? 3 : 2} 08:00` }],
    RSRC: [{ rsrc_id: 1, rsrc_name: isUpdate ? 'Amp Ltd' : 'Volt Ltd' }],
    TASK: [
      ...finished,
      dated(4, 'Frame walls', '2026-03-04', '2026-03-05'),
      dated(5, 'Lay conduit', '2026-03-06', isUpdate ? '2026-03-07' : '2026-03-06'),
      dated(6, 'Set TX', '2026-03-10', '2026-03-11'),
      isUpdate
        ? dated(7, 'Pull cable', '2026-03-31', '2026-04-01')
        : dated(7, 'Pull cable', '2026-03-17', '2026-03-18'),
      ...(isUpdate ? [dated(8, 'Build annex', '2026-03-12', '2026-03-12')] : []),
    ],
    TASKPRED: [{ task_id: 5, pred_task_id: 4, pred_type: 'PR_FS' }],
    TASKRSRC: [{ task_id: 5, rsrc_id: 1 }],
  });
}

async function openUpdate(app) {
  await app.button('Back').tap();
  await app.pick('week 10.xer', weeklyJob(true));
  await app.tab('Look-ahead');
}

// Rows gain After lines as the sample's status ages, until it is stale and counts from its data date.
test.each([
  ['Light', 8, 1 / 4, '2027-01-08'],
  ['Light', 8, 1 / 4, '2027-01-13'],
  ['Light', 8, 1 / 4, '2027-01-17'],
  ['Site', 6, 1 / 3, '2027-01-08'],
  ['Site', 6, 1 / 3, '2027-01-13'],
  ['Site', 6, 1 / 3, '2027-01-17'],
])(
  'in %s, the sample has %d whole rows on the first screen, within %d of its top, on %s',
  async (theme, least, share, today) => {
    const app = await install.start({ now: `${today}T10:00Z` });
    await app.button('Settings').tap();
    await app.control('radio', theme).tap();
    await app.button('Back').tap();
    await app.button('Try a sample schedule').tap();
    await app.tab('Look-ahead');
    await expectShown(app.button(/ days later/));
    await expectWholeRows(app, least);
    expect((await rowsOf(app).first().boundingBox()).y).toBeLessThanOrEqual(844 * share);
  },
);

test('the first screen holds 5 whole rows of long names in deep places, and the trade and year stay in view', async () => {
  const path = (plant) => [`B${plant}-Medium voltage cable for the ring main`, 'Civil Works'];
  const plants = Array.from({ length: 30 }, (_, index) => index + 1);
  const content = xer({
    PROJWBS: plants.flatMap((plant) =>
      path(plant).map((name, depth) => ({
        wbs_id: plant * 10 + depth,
        proj_id: 1,
        wbs_name: name,
        parent_wbs_id: depth === 0 ? '' : plant * 10,
      })),
    ),
    TASK: plants.map((plant) =>
      task(plant, {
        task_code: `B${plant}.WTP.RMU.CV.003`,
        task_name: 'Bottom Soil Spreading And Compaction Work Under The Trench Bedding',
        wbs_id: plant * 10 + 1,
      }),
    ),
  });
  const app = await install.open('Look-ahead', { content, now: '2027-05-05T10:00Z' });
  await expectWholeRows(app, 5);
  await pickTrade(app, 'Earthwork');
  await app.page.getByTestId('look-ahead-list').evaluate((list) => list.scrollBy(0, 600));
  const heading = await app.text(/^Mar 2026 · Earthwork/).boundingBox();
  expect(heading.y).toBeGreaterThan(0);
});

test('after a restart the corrected trade is two taps away, also in an update under another file name', async () => {
  const app = await install.open('Look-ahead', { content: weeklyJob(false) });
  await app.button('Trade').tap();
  await app.control('checkbox', 'Electrical, 2').tap();
  await app.button('Edit: Electrical').tap();
  await app.control('searchbox', 'Find work or add a word').fill('tx');
  await app.button('Add the word “tx”').tap();
  await expectShown(app.control('checkbox', /^Set TX/));
  await app.button('Back').tap();
  await expectShown(app.control('checkbox', 'Electrical, 3'));
  await app.button('Done').tap();
  await expectShown(app.text('After: Frame walls, due 5 Mar'));

  await app.page.reload();
  await app.button(/^depot\.xer/).tap();
  await app.tab('Look-ahead');
  await expectWork(app, ['Lay conduit', 'Set TX', 'Pull cable']);

  await openUpdate(app);
  await expectShown(app.button(/^No longer in these weeks/));
  await app.page.reload();
  await app.button(/^week 10\.xer/).tap();
  await app.tab('Look-ahead');
  await expectShown(app.button('Trade: Electrical'));
  await expectShown(app.button(/^Pull cable,.*14 days later/));
  await expectWork(app, ['Lay conduit', 'Set TX', 'Pull cable']);

  await app.button(/^New, in no trade.*1 activity/).tap();
  await expectWork(app, ['Lay conduit', 'Set TX', 'Pull cable', 'Build annex']);
  await app.button('Add work to Electrical').tap();
  await app.control('checkbox', /^Build annex/).tap();
  await app.button('Back').tap();
  await expectGone(app.button(/^New, in no trade/));
});

test('weeks that are over say so, and one tap shows this week with the work carried over', async () => {
  const app = await install.open('Look-ahead', { now: '2026-03-23T10:00Z' });
  await expectShown(app.button(/^Week of 2 Mar/));
  await app.button(/^Share/).tap();
  await app.button(/^Crew cards/).waitFor();
  await app
    .button(/^Today is Mon,? 23 Mar 2026. Show this week$/)
    .last()
    .tap();
  await expectShown(app.text('4 of them carried over'));
  await app.button('Close').tap();
  await expectShown(app.button(/^Form walls,.*Was due 17 Mar/));
  await expectShown(app.button('Overdue since before 2 Mar, 1 activity'));

  await app.page.reload();
  await app.button(/^depot\.xer/).tap();
  await app.tab('Look-ahead');
  await expectShown(app.button(/^This week/));
  await expectGone(app.button(/Show this week$/));
});

test('from an old data date, Overview names the week that it counts', async () => {
  const app = await install.open('Overview', { now: '2026-03-23T10:00Z' });
  await expectShown(app.button('Due in week of 2 Mar: 1'));
});

test('paperwork stands behind one line, which a search opens', async () => {
  const content = xer({
    PROJWBS: ['Submittals', 'Site'].map((name, index) => ({ wbs_id: index + 1, proj_id: 1, wbs_name: name })),
    TASK: [task(1, { task_name: 'Steel drawings', wbs_id: 1 }), task(2, { task_name: 'Erect steel', wbs_id: 2 })],
  });
  const app = await install.open('Look-ahead', { content });
  await expectShown(app.button('Procurement and submittals, 1 activity'));
  await expectWork(app, ['Erect steel']);
  await app.button('Search').tap();
  await app.control('searchbox', /^Search name/).fill('steel');
  await expectWork(app, ['Erect steel', 'Steel drawings']);
});

test('a choice that the update lacks is named, and holds until it is dropped', async () => {
  const app = await install.open('Look-ahead', { content: weeklyJob(false) });
  await pickTrade(app, 'Volt Ltd');
  await expectWork(app, ['Lay conduit']);
  await openUpdate(app);
  await expectShown(app.text(/does not have it: Volt Ltd$/));
  await expectWork(app, []);
  await app.button('Drop this choice').tap();
  await expectShown(app.button(/^Frame walls/));
});

test("a trade of one's own is added from the search, and can be removed", async () => {
  const app = await install.open('Look-ahead');
  await app.button('Trade').tap();
  await app.control('searchbox', /trades/).fill('Inspect');
  await app.button('Add “Inspect” as a trade').tap();
  await expectShown(app.control('checkbox', /^Slab inspected/));
  await app.button('Back').tap();
  expect(await app.control('checkbox', 'Inspect, 1').isChecked()).toBe(true);
  await app.button('Edit: Inspect').tap();
  await app.button('Remove this trade').tap();
  await app.button('Remove').tap();
  await expectGone(app.control('checkbox', /^Inspect,/));
  await app.control('searchbox', /trades/).fill('structure');
  await app.control('switch', /^Leave out: Structure/).tap();
  await app.button('Done').tap();
  await expectShown(app.button('Trade: Without Level 1 › Structure'));
  await expectShown(app.text('Without Structure'));
  await expectWork(app, ['Lay conduit']);
});

test('a card of Overview filters the list alone, with no trade, and Back returns to Overview', async () => {
  const app = await install.open('Look-ahead');
  await pickTrade(app, 'Electrical');
  await app.tab('Overview');
  await app.button('Milestones: 1').tap();
  await expectShown(app.button(/^Slab inspected/));
  await app.button('Back').tap();
  await app.button('Three-week look-ahead').tap();
  await expectWork(app, ['Lay conduit']);
  expect(await app.control('checkbox', 'Milestones').isChecked()).toBe(false);
});

test('acceptance check 8: a data date two months old is the default start, from the Monday before it', async () => {
  const content = siteJob({ dataDate: '2026-03-05' });
  const app = await install.open('Look-ahead', { content, now: '2026-05-05T10:00Z' });
  await expectShown(app.button(/^Week of 2 Mar/));
  await app.button('Count from, Data date, 2 Mar – 22 Mar 2026, status 61 days old').tap();
  await app.control('radio', 'Today · 5 May').tap();
  await expectShown(app.text(/only work that was due before them/));

  await app.page.reload();
  await app.button(/^depot\.xer/).tap();
  await app.tab('Look-ahead');
  await app.button('Earlier work: 10 Apr 2026').tap();
  await expectShown(app.button(/^Pull cable/));
});

test('the Late chip and a search open the Overdue block, and arrows move the weeks', async () => {
  const app = await install.open('Look-ahead');
  await expectShown(app.button(/^Overdue.*, 1 activity/));
  await expectGone(app.button(/^Temporary power/));
  await app.control('checkbox', 'Late').tap();
  await expectWork(app, ['Temporary power']);
  await expectShown(app.button('Share 1 activity'));
  await app.control('checkbox', 'Late').tap();
  await expectGone(app.button(/^Temporary power/));
  await app.button('Search').tap();
  await app.control('searchbox', /^Search name/).fill('power level 1');
  await expectWork(app, ['Temporary power']);
  await app.button('One week later').tap();
  await expectShown(app.text('9 MAR – 29 MAR 2026'));
});

test('Clear filters ends the chips and the search, and the trade goes only when asked', async () => {
  const app = await install.open('Look-ahead');
  await pickTrade(app, 'Electrical');
  await app.control('checkbox', 'Critical').tap();
  await app.button('Search').tap();
  await app.control('searchbox', /^Search name/).fill('roof');
  await expectShown(app.text('The filters hide all 4 activities of these three weeks.'));
  await app.button('Clear filters').tap();
  await expectWork(app, ['Lay conduit']);
  expect(await app.control('searchbox', /^Search name/).inputValue()).toBe('');
  await app.control('checkbox', 'Critical').tap();
  await app.button('Show all trades').tap();
  await expectShown(app.button(/^Pour slab/));
});

test('a week folds, and its day strip chooses one day', async () => {
  const app = await install.open('Look-ahead');
  await app.button(/^Next week,/).tap();
  await expectWork(app, ['Lay conduit', 'Pour slab', 'Form walls']);
  await app.button('Show one day, This week').tap();
  await app.control('radio', /^Sat,? 7 Mar 2026, 1$/).tap();
  await expectWork(app, ['Pour slab', 'Lay conduit']);
  await app.button('Show one day, This week').tap();
  await app.control('radio', /^Sun,? 8 Mar 2026, 0$/).tap();
  await app.button(/^Next work: Mon,? 9 Mar/).tap();
  await app.control('checkbox', '9 Mar').tap();
  await expectShown(app.button('Share 4 activities'));
});

test('a row tells of its pause, and level of effort is tagged and follows the real work', async () => {
  const started = { status_code: 'TK_Active', act_start_date: '2026-02-23 08:00' };
  const suspended = { suspend_date: '2026-02-27 17:00', resume_date: '2026-03-05 08:00' };
  const content = xer({
    TASK: [
      dated(1, 'Supervision', '2026-03-02', '2026-03-06', { task_type: 'TT_LOE' }),
      dated(2, 'Dig', '2026-03-05', '2026-03-06', { ...started, ...suspended }),
    ],
  });
  const app = await install.open('Look-ahead', { content });
  await expectWork(app, ['Dig', 'Supervision']);
  await expectShown(app.text('Resumes 5 Mar'));
  await expectShown(app.text(/LEVEL OF EFFORT$/));
});
