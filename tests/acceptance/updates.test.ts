import { zipSync } from 'fflate';

import { NEXT_WEEK, update, WORK } from '../builders/updates';
import { eachFreshInstall, eventually, expectGone, expectShown } from '../support/each-fresh-install';
import FORMAT_1 from './format-1-in-browser.json';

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

test('Overview says what an update changed, and its card lists every change', async () => {
  const app = await startWith('week 10.xer', update());
  await app.pick('week 11.xer', update({ ...NEXT_WEEK, work: WORK.slice(0, 6) }));
  await expectShown(app.text('Project finish: 23 Mar 2026'));
  await app.button('Changes since 2 Mar 2026, Finish 4 days earlier, Moved: 2, New: 0, Done: 1, Removed: 1').tap();
  await eventually(async () =>
    expect((await app.rows('change-list')).slice(1)).toEqual([
      'Lay conduit, +3 d, A4, 12 Mar – 16 Mar, Was: 9 Mar – 13 Mar',
      'Hang doors, +3 d, A5, 19 Mar – 23 Mar, Was: 16 Mar – 20 Mar',
      'Frame walls, Done, A3, 2 Mar – 6 Mar',
      'Paint, Removed, A6, 23 Mar – 27 Mar',
    ]),
  );
});

test('an older copy asks before it replaces a newer one, is marked, and offers the newest', async () => {
  const app = await startWith('depot.xer', update(NEXT_WEEK));
  await app.pick('depot.xer', update());
  await expectShown(app.text('This file is older than the one you have.'));
  await app.button('Keep both').tap();
  await app.button('Open the newest').tap();
  await expectShown(updateCard(app));
  await app.button('Back').tap();
  await expectShown(app.button(/Data date 9 Mar 2026$/));
  await expectShown(app.button(/Data date 2 Mar 2026, Older version$/));
});

test('either answer to "An update, or another job?" can be taken back', async () => {
  const app = await startWith('house 1.xer', update({ done: 0 }));
  await app.pick('house 2.xer', update({ done: 0, shift: 30 }));
  await expectShown(app.control('heading', 'An update of “Depot”, or another job?'));
  await app.button('An update').tap();
  await updateCard(app).tap();
  await app.button('Is this another job?').tap();
  await app.button('Another job').tap();
  await app.button('Same job or another?').tap();
  await expectGone(updateCard(app));
  await app.button('It is the same job').tap();
  await expectShown(app.button(/Finish 30 days later, Moved: 7/));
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

test('what commit ef0ecb9 stored in a browser opens whole, and its calendar events keep their UIDs', async () => {
  const app = await install.start();
  await app.button('Open file').waitFor();
  await app.page.evaluate(`new Promise((resolve) => {
    const { items, files } = ${JSON.stringify(FORMAT_1)};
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
  await eventually(async () => expect(await recents(app).count()).toBe(4));

  await app.button(/^depot-2\.xer/).tap();
  await expectShown(app.button(/^Changes since 2 Mar 2026, Finish 3 days later, Moved: 3/));
  await app.tab('Look-ahead');
  await app.button(/^Share/).tap();
  const { bytes } = await app.download(app.button(/^Calendar/));
  expect(String(bytes).match(/(?<=^UID:).*/gm)).toEqual(expect.arrayContaining(FORMAT_1.uids));

  await app.page.reload();
  await expectShown(app.button(/^depot-1\.xer, .*Older version$/));
  await app.button(/^estate\.xer, Clinic/).tap();
  await expectShown(app.text('Project 2 of 2 · estate.xer'));
  await app.button('Back').tap();
  await app.button(/^beton\.xer/).tap();
  await app.tab('Activities');
  await expectShown(app.text('Bйton coulй а cфtй'));
});
