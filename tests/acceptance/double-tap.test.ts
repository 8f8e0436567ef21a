import { DOUBLE_TAP_MS } from '@/hooks/use-tap-guard';

import { siteJob } from '../builders/site-job';
import { eachFreshInstall, eventually, expectGone, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/**
 * The second tap comes once `opened` is on the screen. The app's clock stands still between the two, and no timer as
 * long as the guard's runs out, so they are a double tap however slow the machine is.
 */
async function doubleTap(app, point, opened) {
  const guard = app.page.getByTestId('tap-guard');
  await expectGone(guard);
  await app.page.evaluate((guardMs) => {
    // A whole number leaves no rounding error in the time that the guard has left.
    const now = Math.ceil(performance.now());
    const [realNow, realTimeout] = [performance.now, setTimeout];
    const held = [];
    performance.now = () => now;
    window.setTimeout = (run, delay, ...rest) =>
      delay === guardMs ? -held.push(run) : realTimeout(run, delay, ...rest);
    window.resumeClock = () => {
      Object.assign(performance, { now: realNow });
      window.setTimeout = realTimeout;
      held.forEach((run) => run());
    };
    window.clicked = [];
    document.addEventListener('click', ({ target }) => window.clicked.push(target.dataset.testid), true);
  }, DOUBLE_TAP_MS);
  const clicked = () => app.page.evaluate(() => window.clicked);
  await app.page.touchscreen.tap(...point);
  await opened.waitFor();
  await expectShown(guard);
  await app.page.touchscreen.tap(...point);
  await eventually(async () => expect(await clicked()).toHaveLength(2));
  expect((await clicked())[1]).toBe('tap-guard');
  await app.page.evaluate(() => window.resumeClock());
  await expectGone(guard);
}

async function homeWithRecent(options) {
  const app = await install.start(options);
  await app.pick('depot.xer', siteJob());
  await app.control('tab', 'Overview').waitFor();
  await app.button('Back').tap();
  await app.button(/^depot\.xer/).tap({ trial: true });
  return app;
}

test('a double tap on Export leaves its sheet open, with nothing chosen', async () => {
  const app = await install.open('Activities');
  const point = await centreOf(app.button('Export'));
  await doubleTap(app, point, app.page.getByRole('dialog'));
  expect(await app.button(/^CSV/).count()).toBe(1);
});

test('a double tap on Remove leaves its question open', async () => {
  // So tall that the second tap would fall beside the question, and dismiss it.
  const app = await homeWithRecent({ viewport: { width: 390, height: 1400 } });
  await app.button(/^Files of/).tap();
  await app.button(/^Remove /).tap({ trial: true });
  const question = app.page.getByRole('alertdialog');
  await doubleTap(app, await centreOf(app.button(/^Remove /)), question);
  expect(await question.count()).toBe(1);
});

test("a double tap on a job's line stops at the look-ahead, and the same spot then answers", async () => {
  const app = await homeWithRecent();
  const point = await centreOf(app.button(/this week/));
  const lookAhead = app.page.getByRole('tab', { name: 'Look-ahead', selected: true });
  await doubleTap(app, point, lookAhead);
  expect(await lookAhead.count()).toBe(1);
  await app.page.touchscreen.tap(...point);
  await expectShown(app.control('heading', 'Lay conduit'));
});
