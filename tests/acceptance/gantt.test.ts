import { messagesOf } from '@/data/locales';

import { fifthsCritical, longJob } from '../builders/long-job';
import { task, xer } from '../builders/xer';
import { eachFreshInstall, eventually, expectRows, expectShown, scrollListTo } from '../support/each-fresh-install';

const install = eachFreshInstall();
const middleOf = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);

/** The names of the rows that are whole on the screen, and of those among them whose bar can be seen. */
function inSight(app) {
  return app.page.getByTestId('gantt-rows').evaluate((list) => {
    const frame = list.getBoundingClientRect();
    const paths = [...list.querySelectorAll('path')].filter((path) => path.getAttribute('fill')?.startsWith('#'));
    const rows = [...list.querySelectorAll('[role=button]')].filter((row) => {
      const { top, bottom } = row.getBoundingClientRect();
      return top >= frame.top - 1 && bottom <= frame.bottom + 1;
    });
    const hasBar = (row) => {
      const { top, height } = row.getBoundingClientRect();
      for (let x = row.firstChild.getBoundingClientRect().right; x < frame.right; x += 2) {
        const point = new DOMPoint(x, top + height / 2 - 2);
        if (paths.some((path) => path.isPointInFill(point.matrixTransform(path.getScreenCTM().inverse())))) return true;
      }
      return false;
    };
    const nameOf = (row) => row.getAttribute('aria-label').split(',')[0];
    return { rows: rows.map(nameOf), bars: rows.filter(hasBar).map(nameOf) };
  });
}

const expectBar = (app, name) => eventually(async () => expect((await inSight(app)).bars).toContain(name));

async function scrollTo(app, name, top) {
  await app.page.getByTestId('gantt-rows').evaluate((list, offset) => list.scrollTo({ top: offset }), top);
  await eventually(async () => expect((await inSight(app)).rows).toContain(name));
}

async function openLongJob(options) {
  const app = await install.open('Gantt', { content: longJob(), ...options });
  await expectBar(app, options?.now ? 'Work 100' : 'Work 101');
  return app;
}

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

test("Jump to today brings back today's rows as well as its dates", async () => {
  const app = await openLongJob();
  await scrollTo(app, 'Work 1', 0);
  await app.button('Jump to today').tap();
  await expectBar(app, 'Work 101');
  expect(await app.text(/^No work near today/).count()).toBe(0);
});

test('on a finished job, Jump to today goes back to the data date and says so', async () => {
  const app = await openLongJob({ now: '2031-01-01T10:00Z' });
  await scrollTo(app, 'Work 1', 0);
  await app.button('Jump to today').tap();
  await expectBar(app, 'Work 100');
  await expectShown(app.text('No work near today. Showing 23 Feb 2026.'));
});

test('folding leaves bars in sight', async () => {
  const app = await openLongJob();
  await app.button('Collapse all').tap();
  await expectBar(app, 'Area 11');
  await app.button('Expand all').tap();
  await expectBar(app, 'Work 101');

  await scrollTo(app, 'Work 1', 0);
  await app.button(/^Area 1,/).tap();
  await expectBar(app, 'Area 2');
  expect((await inSight(app)).rows[0]).toBe('Area 1');
});

test('a detail, a change of theme and the trade picker leave the chart where it was', async () => {
  const app = await openLongJob();
  await app.button(/^Work 101,/).tap();
  await app.button('Back').tap();
  await expectBar(app, 'Work 101');

  await app.tab('Overview');
  await app.button('Settings').tap();
  await app.control('radio', 'Site').tap();
  await app.button('Back').tap();
  await app.tab('Gantt');
  await expectBar(app, 'Work 101');

  await app.button('Trade').tap();
  await app.control('checkbox', /^Area 3\b/).tap();
  await app.button('Done').tap();
  await expectBar(app, 'Work 30');
});

test('a filter changed on another tab leaves the chart drawn', async () => {
  const app = await openLongJob();
  await app.tab('Activities');
  await app.control('checkbox', 'Late').tap();
  await app.tab('Gantt');
  await expectBar(app, 'Work 100');
  await app.tab('Activities');
  await app.control('checkbox', 'Late').tap();
  await app.button('Trade').tap();
  await app.button('Done').tap();
  await app.tab('Gantt');
  await expectBar(app, 'Work 101');
});

describe('with a later month in view', () => {
  const datesOf = async (app) => (await app.page.getByTestId('today-line').first().boundingBox()).x;

  /** A search is the exact way there, since a drag ends in a fling. */
  async function openAtWork150() {
    const app = await openLongJob({ content: longJob(fifthsCritical) });
    await app.button('Search').tap();
    await app.page.getByRole('searchbox').fill('Work 150');
    await eventually(async () => expect((await inSight(app)).rows).toEqual(['Area 15', 'Work 150']));
    await expectBar(app, 'Work 150');
    await app.button('Close search').tap();
    await expectBar(app, 'Work 151');
    return app;
  }

  test('Critical, on and off, keeps the row and the dates', async () => {
    const app = await openAtWork150();
    const dates = await datesOf(app);
    for (const next of ['Work 155', 'Work 151']) {
      await app.control('checkbox', 'Critical').tap();
      await eventually(async () =>
        expect((await inSight(app)).rows.slice(0, 3)).toEqual(['Work 150', 'Area 16', next]),
      );
      await expectBar(app, 'Work 150');
      expect(await datesOf(app)).toBe(dates);
    }
  });

  test('the magnifier and a search with no match keep the row, the dates and the zoom', async () => {
    const app = await openAtWork150();
    await app.button('Zoom out').tap();
    await expectShown(app.page.getByLabel('Scale: Months'));
    const dates = await datesOf(app);
    await app.button('Search').tap();
    await app.page.getByRole('searchbox').fill('no such work');
    await app.button('Clear filters').tap();
    await expectBar(app, 'Work 150');
    expect((await inSight(app)).rows[0]).toBe('Work 150');
    expect(await app.page.getByLabel('Scale: Months').count()).toBe(1);
    expect(await datesOf(app)).toBe(dates);
  });
});

test("a card's list has folds of its own", async () => {
  const app = await install.open('Gantt');
  await app.button('Collapse all').tap();
  await app.tab('Overview');
  await app.button('Critical: 1').tap();
  await app.button(/^Structure, 1 activity/).tap();
  await expectRows(app, 'activity-list', ['Level 1', 'Structure']);
  await app.tab('Gantt');
  await expectRows(app, 'gantt-rows', ['Level 1', 'Level 2']);
});

test('a list filtered from the Gantt while it was scrolled comes back drawn', async () => {
  const app = await install.open('Activities', { content: longJob() });
  await scrollListTo(app, 'Work 150');
  await app.tab('Gantt');
  await app.control('checkbox', 'Late').tap();
  await app.tab('Activities');
  await eventually(async () => {
    const { y } = await app.button(/^Work 1,/).boundingBox();
    expect(y > 0 && y < 400).toBe(true);
  });
});

test('the data date has a line of its own', async () => {
  const app = await openLongJob();
  await expectShown(app.control('img', 'Data date 23 Feb 2026'));
  const [today, dataDate] = ['today-line', 'data-date-line'].map((id) => app.page.getByTestId(id).first());
  // From the start of 23 February to noon on 4 March, at 8 dp a day.
  expect((await middleOf(today)) - (await middleOf(dataDate))).toBeCloseTo(9.5 * 8, 0);
});

test.each([
  [360, 640, 4],
  [640, 360, 3],
])(
  'at %d by %d in Site and German, with a filter on, %d rows show under dates of 16 dp',
  async (width, height, count) => {
    const words = messagesOf('de');
    const app = await install.start({ locale: 'de', viewport: { width, height } });
    await app.button(words.settings.title).tap();
    await app.control('radio', words.settings.themes.SITE).tap();
    await app.button(words.action.back).tap();
    await app.pick('long.xer', longJob(), app.button(words.home.openFile));
    await app.tab(words.tab.gantt);
    await app.control('checkbox', words.flag.lateOnly).tap();
    await expectBar(app, 'Work 100');
    expect((await inSight(app)).rows.length).toBeGreaterThanOrEqual(count);

    const chart = await app.page.getByTestId('gantt-chart').boundingBox();
    const zoom = await app.button(words.gantt.zoomIn).boundingBox();
    expect(zoom.x >= chart.x + chart.width || zoom.y >= chart.y + chart.height).toBe(true);
    const date = app.page.getByTestId('gantt-chart').getByText('23', { exact: true });
    for (const text of [date, app.text(words.tab.gantt)]) {
      expect(await text.first().evaluate((element) => getComputedStyle(element).fontSize)).toBe('16px');
    }
  },
);
