import { siteJob } from '../builders/site-job';
import { eachFreshInstall, eventually, expectGone, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();
const back = (app) => app.page.evaluate(() => history.back());
const openTab = (app, name) => app.page.getByRole('tab', { name, selected: true });

test("the browser's Back leaves one screen at a time, and the app only from Home", async () => {
  const app = await install.open('Look-ahead');
  await app.button('Trade').tap();
  await app.button('Done').tap();
  await app.button('Trade').tap();
  await expectShown(app.button('Done'));
  await back(app);
  await expectShown(openTab(app, 'Look-ahead'));
  await back(app);
  await expectShown(openTab(app, 'Overview'));
  await back(app);
  await expectShown(app.button('Open file'));

  await app.button('Settings').tap();
  await app.button('Back').tap();
  await expectShown(app.button('Open file'));
  await back(app);
  await eventually(() => expect(app.page.url()).toBe('about:blank'));
});

test("the browser's Back cancels a question, and the copy stays", async () => {
  const app = await install.open('Overview');
  await app.button('Back').tap();
  await app.pick('later.xer', siteJob({ dataDate: '2026-03-09' }).replace('Form walls', 'Form piers'));
  await expectShown(app.button('Cancel'));
  await expectShown(app.page.getByRole('alert'));
  await back(app);
  await expectGone(app.button('Cancel'));
  expect(await app.button(/^depot\.xer/).count()).toBe(1);
  await app.button(/^depot\.xer/).tap();
  await expectShown(openTab(app, 'Overview'));
});
