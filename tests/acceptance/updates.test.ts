import { zipSync } from 'fflate';

import { NEXT_WEEK, otherJob, update, WORK } from '../builders/updates';
import { eachFreshInstall, eventually, expectGone, expectShown } from '../support/each-fresh-install';
import FORMAT_1 from './format-1-in-browser.json';
import FORMAT_2 from './format-2-in-browser.json';

const install = eachFreshInstall();
const recents = (app) => app.button(/^[^,]+\.xer, /);
const updateCard = (app) => app.button(/^Changes since/);

async function startWith(name, content) {
  const app = await install.start();
  await app.pick(name, content);
  await app.control('tab', 'Overview').waitFor();
  await app.button('Back').tap();
  return app;
}

async function doWithFile(app, day, action) {
  await app.button(new RegExp(`^Data date ${day}`)).tap();
  await app.button(action).tap();
}

test('Overview says whether the job is slipping, and its card lists every change', async () => {
  const app = await startWith('week 10.xer', update());
  await app.pick('week 11.xer', update({ ...NEXT_WEEK, work: WORK.slice(0, 6) }));
  await app.button('An update: Depot').tap();
  await app
    .button(
      'Changes since 2 Mar 2026, Finish 23 Mar 2026, 4 days earlier · Hang doors, Finished 1 of the 1 that was due',
    )
    .tap();
  for (const part of ['Other moves', 'Done', 'Removed']) await app.button(new RegExp(`^${part}, \\d`)).tap();
  await eventually(async () =>
    expect((await app.rows('change-list')).filter((label) => /, A\d/.test(label))).toEqual([
      'Lay conduit, 3 days later, A4, 12 Mar – 16 Mar, Was: 9 Mar – 13 Mar',
      'Hang doors, 3 days later, A5, 19 Mar – 23 Mar, Was: 16 Mar – 20 Mar',
      'Frame walls, Done, A3, 2 Mar – 6 Mar',
      'Paint, Removed, A6, 23 Mar – 27 Mar',
    ]),
  );
});

test('an older file replaces nothing, says so on each tab and sheet, and can be called the newest', async () => {
  const app = await startWith('depot.xer', update(NEXT_WEEK));
  await app.pick('depot.xer', update());
  const olderBar = app.button(/older update.* Open the newest$/);
  for (const tab of ['Overview', 'Gantt', 'Activities', 'Look-ahead']) {
    await app.tab(tab);
    await expectShown(olderBar);
  }
  await app.button(/^Share/).tap();
  await app.button(/^Crew cards/).waitFor();
  await olderBar.last().tap();
  await updateCard(app).tap();
  await app.button(/^Wrong job or wrong order/).tap();
  await doWithFile(app, '2 Mar', 'This is the newest');
  await expectShown(app.button(/^Data date 2 Mar.*Newest$/s));
  await app.page.reload();
  await expectShown(app.button(/^depot\.xer, .*Data date 2 Mar 2026$/));
  expect(await recents(app).count()).toBe(1);
});

test('either answer to "An update, or another job?" can be taken back, and a job can be named', async () => {
  const app = await startWith('house 1.xer', update({ done: 0 }));
  await app.pick('house 2.xer', update({ done: 0, shift: 30, dataDate: '2026-03-03' }));
  await expectShown(app.control('heading', 'An update of “Depot”, or another job?'));
  await app.button('An update: Depot').tap();
  await updateCard(app).tap();
  await app.button(/^Wrong job/).tap();
  await app.control('textbox', 'Job name').fill('Lot 1');
  await doWithFile(app, '3 Mar', 'Move to another job');
  await app.button('A new job').tap();
  await expectGone(app.button(/^Data date 3 Mar/));
  await app.button('Back').tap();
  await eventually(async () => expect(await recents(app).count()).toBe(2));

  await app.button('Files of Depot').tap();
  await doWithFile(app, '3 Mar', 'Move to another job');
  await app.button(/^Lot 1/).tap();
  await app.button('Join the two jobs').tap();
  await app.button(/^house 2\.xer, Lot 1/).tap();
  await expectShown(app.control('heading', 'Lot 1'));
  await expectShown(app.button(/Finish 26 Apr 2026, 30 days later/));
});

test("Home shows five running jobs at a glance, and a job's line opens the week that it counts", async () => {
  const app = await install.start({ now: '2026-03-23T10:00Z' });
  for (const label of ['School', 'Clinic', 'Depot', 'Hotel', 'Garage']) {
    await app.pick(`${label}.xer`, otherJob(label));
    await app.control('tab', 'Overview').waitFor();
    await app.button('Back').tap();
    await expectShown(app.button(new RegExp(`this week.*${label}$`)));
  }
  await app.page.reload();
  const line = app.button(/^All trades: 1 this week, 3 carried over, .*21 days ago, School$/);
  const { y, height } = await line.boundingBox();
  expect(y + height).toBeLessThan(844);
  await line.tap();
  await expectShown(app.button('This week, 1 activity'));
  await expectShown(app.button(/^Carried over, .* 3 activities$/));
});

test('the user picks one of the schedules in a zip', async () => {
  const app = await install.start();
  const files = { 'old/depot.xer': Buffer.from(update()), 'new/depot.xer': Buffer.from(update(NEXT_WEEK)) };
  await app.pick('mail.zip', zipSync(files));
  await app.button(/^new\/depot\.xer/).tap();
  await app.control('tab', 'Overview').waitFor();
  await app.page.reload();
  await expectShown(app.button(/^depot\.xer, Depot, XER, .* 9 Mar 2026$/));
});

test('a choice that cannot be saved says so', async () => {
  const app = await install.open('Overview');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.control('radio', /^Data date/).tap();
  await expectShown(app.text(/^This choice could not be saved/));
});

async function startWithStorage(stored) {
  const app = await install.start();
  await app.button('Open file').waitFor();
  await app.page.evaluate(`new Promise((resolve) => {
    const { items, files } = ${JSON.stringify(stored)};
    Object.assign(localStorage, items);
    indexedDB.open('schedule-viewer').onsuccess = ({ target }) => {
      const writing = target.result.transaction('files', 'readwrite');
      for (const [path, bytes] of Object.entries(files)) {
        writing.objectStore('files').put(new Blob([Uint8Array.from(bytes, (byte) => byte.charCodeAt(0))]), path);
      }
      writing.oncomplete = () => resolve();
    };
  })`);
  await app.page.reload();
  return app;
}

async function exportedUids(app) {
  await app.tab('Look-ahead');
  await app.button(/^Share/).tap();
  return String((await app.download(app.button(/^Calendar/))).bytes).match(/(?<=^UID:).*/gm);
}

test('what commit 00b739f stored in a browser opens with its changes, its trade and its UIDs', async () => {
  const app = await startWithStorage(FORMAT_2);
  await app.button(/^depot\.xer/).tap();
  await expectShown(app.button(/^Changes since 2 Mar 2026, Finish 30 Mar 2026, 3 days later/));
  expect(await exportedUids(app)).toEqual(FORMAT_2.uids);
});

test('what commit ef0ecb9 stored in a browser opens whole, and its calendar events keep their UIDs', async () => {
  const app = await startWithStorage(FORMAT_1);
  await eventually(async () => expect(await recents(app).count()).toBe(4));
  await app.button(/^depot-2\.xer/).tap();
  expect(await exportedUids(app)).toEqual(expect.arrayContaining(FORMAT_1.uids));

  await app.page.reload();
  await expectShown(app.button(/^depot-1\.xer/));
  await app.button(/^estate\.xer, Clinic/).tap();
  await expectShown(app.text('Project 2 of 2 · estate.xer'));
  await app.button('Back').tap();
  await app.button(/^beton\.xer/).tap();
  await app.tab('Activities');
  await expectShown(app.text('Bйton coulй а cфtй'));
});
