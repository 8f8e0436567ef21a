import { fifthsCritical, longJob } from '../builders/long-job';
import { largeJob } from '../builders/site-job';
import {
  eachFreshInstall,
  eventually,
  expectGone,
  expectRows,
  expectShown,
  scrollListTo,
  topRowOf,
} from '../support/each-fresh-install';

const install = eachFreshInstall();

test('acceptance check 6: after Collapse all, expanding one node shows only its children', async () => {
  const app = await install.open('Activities');
  await app.button('Collapse all').tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Level 2']);
  const level1 = app.button(/^Level 1,/);
  expect((await level1.boundingBox()).height).toBeGreaterThanOrEqual(48);
  await level1.tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Temporary power', 'Lay conduit', 'Structure', 'Level 2']);
});

test('Expand all opens every branch, also those folded one by one', async () => {
  const app = await install.open('Activities');
  const all = [
    'Level 1',
    'Temporary power',
    'Lay conduit',
    'Structure',
    'Pour slab',
    'Form walls',
    'Slab inspected',
    'Level 2',
    'Pull cable',
  ];
  await app.button(/^Structure,/).tap();
  await expectGone(app.button(/^Pour slab/));
  await app.button('Expand all').tap();
  await expectRows(app, 'activity-list', all);
  await app.button('Collapse all').tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Level 2']);
  await app.button('Expand all').tap();
  await expectRows(app, 'activity-list', all);
});

test('a search shows matches inside folded branches, and gives the folds back when it ends', async () => {
  const app = await install.open('Activities');
  await app.button('Collapse all').tap();
  await app.button('Search').tap();
  await app.page.getByRole('searchbox').fill('WÁLLS');
  await expectRows(app, 'activity-list', ['Level 1', 'Structure', 'Form walls']);
  await app.button('Clear').tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Level 2']);
});

test('each card of Overview opens exactly its activities, under a filter that can be cleared', async () => {
  const app = await install.open('Activities');
  await app.button('Collapse all').tap();
  await app.button('Search').tap();
  await app.page.getByRole('searchbox').fill('cable');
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
  await app.button(/^Pour slab, A1 · Start to start · lag 3 days/).tap();
  await expectShown(app.control('heading', 'Pour slab'));
  await expectShown(app.text('Six days'));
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

describe('from a card, with a trade picked', () => {
  async function openPickerFromCard() {
    const app = await install.open('Activities');
    await app.button('Trade').tap();
    await app
      .control('checkbox', /^Electrical, 3/)
      .last()
      .tap();
    await app.button('Done').tap();
    await app.tab('Overview');
    await app.button(/^Complete/).tap();
    await expectShown(app.text('6 activities'));
    await app.button('Trade').tap();
    await expectShown(app.page.getByRole('checkbox', { name: /^Electrical/, checked: true }));
    return app;
  }

  test('a look at the picker leaves the count, and Done applies the trade', async () => {
    const app = await openPickerFromCard();
    await app.button('Back').last().tap();
    await expectShown(app.text('6 activities'));
    await app.button('Trade').tap();
    await app.button('Done').tap();
    await expectShown(app.text('3 activities'));
  });

  test('a change in the picker applies, also after Back', async () => {
    const app = await openPickerFromCard();
    await app.control('checkbox', /^Level 2/).tap();
    await app.button('Back').last().tap();
    await expectRows(app, 'activity-list', ['Level 2', 'Pull cable']);
  });
});

describe('the list keeps its place', () => {
  const longNames = (number) => ({
    ...fifthsCritical(number),
    task_name: `Work ${number}, ${'and more '.repeat(4 * (number % 4))}`,
  });

  const expectTopRow = (app, name) => eventually(async () => expect(await topRowOf(app)).toBe(name));

  async function openAtWork124() {
    const app = await install.open('Activities', { content: longJob(longNames) });
    await scrollListTo(app, 'Work 124');
    return app;
  }

  test('through the magnifier, a chip and a search with no match, among rows of any height', async () => {
    const app = await openAtWork124();
    await app.button('Search').tap();
    await app.page.getByRole('searchbox').waitFor();
    await expectTopRow(app, 'Work 124');
    for (const count of [40, 200]) {
      await app.control('checkbox', 'Critical').tap();
      await expectShown(app.text(`${count} activities`));
      await expectTopRow(app, 'Work 125');
    }
    await app.page.getByRole('searchbox').fill('no such work');
    await app.button('Clear filters').tap();
    await expectTopRow(app, 'Work 125');
  });

  test('at a row that a search found, far from any that were drawn', async () => {
    const app = await install.open('Activities', { content: largeJob(16_000) });
    await app.button('Search').tap();
    await app.page.getByRole('searchbox').fill('12345');
    await expectRows(app, 'activity-list', ['Work 12345']);
    await app.button('Close search').tap();
    await expectShown(app.button(/^Work 12330,/));
    await expectTopRow(app, 'Work 12345');
  });

  test('unless no row in view is left, or a card opens', async () => {
    const app = await openAtWork124();
    await app.control('checkbox', 'Late').tap();
    await expectTopRow(app, 'Area 1');
    const again = await openAtWork124();
    await again.tab('Overview');
    await again.button('Critical: 40').tap();
    await expectTopRow(again, 'Area 1');
  });
});
