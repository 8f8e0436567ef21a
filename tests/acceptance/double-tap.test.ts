import { siteJob } from '../builders/site-job';
import { eachFreshInstall, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** The second tap comes once `opened` is on the screen. The app's clock stands still between them, as if they were quick. */
async function doubleTap(app, point, opened) {
  await app.page.evaluate(() => {
    const now = performance.now();
    const [realNow, realTimeout] = [performance.now, setTimeout];
    const held = [];
    performance.now = () => now;
    window.setTimeout = (run, delay, ...rest) => (delay === 500 ? -held.push(run) : realTimeout(run, delay, ...rest));
    window.resumeClock = () => {
      Object.assign(performance, { now: realNow });
      window.setTimeout = realTimeout;
      held.forEach((run) => run());
    };
  });
  await app.page.touchscreen.tap(...point);
  await opened.waitFor();
  await app.page.touchscreen.tap(...point);
  await app.page.evaluate(() => window.resumeClock());
  // Long enough for whatever the second tap did to show.
  await app.page.waitForTimeout(1000);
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
  const question = app.page.getByRole('alertdialog');
  await doubleTap(app, await centreOf(app.button(/^Remove depot/)), question);
  expect(await question.count()).toBe(1);
});

test('a double tap on a recent stops at Overview, and the same spot then answers', async () => {
  const app = await homeWithRecent();
  const [, y] = await centreOf(app.button(/^depot\.xer/));
  const overview = app.page.getByRole('tab', { name: 'Overview', selected: true });
  await doubleTap(app, [100, y], overview);
  expect(await overview.count()).toBe(1);
  await app.page.touchscreen.tap(100, y);
  await expectShown(app.page.getByRole('tab', { name: 'Activities', selected: true }));
});
