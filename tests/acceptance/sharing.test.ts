import ICAL from 'ical.js';

import { PRINT_PALETTE } from '@/constants/palettes';

import { largeJob, siteJob } from '../builders/site-job';
import { eachFreshInstall, eventually, expectGone, expectShown } from '../support/each-fresh-install';
import { pdfOfHtml, textOfPdf, withHtml } from '../support/printing';

const install = eachFreshInstall();

const SHARE = /^Share \d/;
const kindButton = (app, kind) => app.button(new RegExp(`^${kind}`));

async function exportAs(app, kind, opener = 'Export') {
  await app.button(opener).tap();
  return app.download(kindButton(app, kind));
}

async function setOptions(app, ...switches) {
  await app.button(/^Options/).tap();
  for (const name of switches) await app.control('switch', name).tap();
  await app.button('Back').last().tap();
}

const shareAs = (app, kind) => exportAs(app, kind, SHARE);

/** Taps a PDF on the open sheet, and gives the title and pages that the browser's print dialog was opened on. */
async function print(app, kind) {
  await app.page.evaluate(() => {
    globalThis.printing = new Promise((resolve) => {
      const watch = ({ target }) => {
        if (target.tagName !== 'IFRAME') return;
        document.removeEventListener('load', watch, true);
        target.contentWindow.print = () => resolve({ title: document.title, html: target.srcdoc });
      };
      document.addEventListener('load', watch, true);
    });
  });
  await kindButton(app, kind).tap();
  const { title, html } = await app.page.evaluate(() => globalThis.printing);
  return { title, html, text: textOfPdf(await pdfOfHtml(install.browser(), html)) };
}

const pixelsOf = (app, bytes) =>
  app.page.evaluate(async (data) => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(atob(data), (c) => c.charCodeAt(0))]));
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const pixels = new Uint32Array(canvas.getImageData(0, 0, image.width, image.height).data.buffer);
    const criticalRed = pixels.filter((pixel) => pixel === 0xff141ec8).length;
    return { width: image.width, height: image.height, criticalRed };
  }, bytes.toString('base64'));

/** For each day column of a printed row, whether that ink fills its middle, and the point just off a diamond's corner. */
function inkAlong(page, name, ink) {
  return page.evaluate(
    ([rowName, fill]) => {
      const texts = [...document.querySelectorAll('text')];
      const find = (wanted) => texts.find((text) => text.textContent.replace(/\p{Cf}/gu, '') === wanted).getBBox();
      const paths = [...document.querySelectorAll(`path[fill="${fill}"]`)];
      const isInked = (x, y) => paths.some((path) => path.isPointInFill(new DOMPoint(x, y)));
      const row = find(rowName);
      const y = row.y + row.height / 2;
      return Array.from({ length: 21 }, (_, day) => find(String(day + 2)))
        .map(({ x, width }) => x + width / 2)
        .map((x) => (isInked(x, y) ? (isInked(x + 4.5, y + 3.5) ? '#' : '*') : '.'))
        .join('');
    },
    [name, ink],
  );
}

test("acceptance check 9: the PDF holds one resource's work in a 21-day grid, with its Saturday and its diamond", async () => {
  const app = await install.open('Look-ahead');
  await app.button('Trade').tap();
  await app.control('checkbox', 'Concrete, 3').tap();
  await app.button('Done').tap();
  await expectShown(app.button('Share 3 activities'));
  await app.button(SHARE).tap();
  const { title, html, text } = await print(app, 'Look-ahead PDF');

  expect(title).toBe('depot - Look-ahead - Concrete - 2026-03-02');
  for (const listed of ['Riverside Depot', 'Concrete', 'Pour slab', 'Form walls', 'Slab inspected']) {
    expect(text).toContain(listed);
  }
  expect(text).not.toMatch(/Lay conduit|Temporary power|Pull cable/);
  expect(text.replace(/\s/g, '')).toContain(Array.from({ length: 21 }, (_, day) => day + 2).join(''));
  await withHtml(install.browser(), html, async (page) => {
    expect(await inkAlong(page, 'Pour slab', PRINT_PALETTE.critical)).toBe('...###.#.............');
    expect(await inkAlong(page, 'Slab inspected', PRINT_PALETTE.milestone)).toBe('.........*...........');
  });
});

test('acceptance check 10: the calendar has one event per listed activity, with its dates', async () => {
  const app = await install.open('Look-ahead');
  await expectShown(app.button('Share 4 activities'));
  const { name, bytes } = await shareAs(app, 'Calendar');
  expect(name).toMatch(/^depot.*\.ics$/);
  const events = new ICAL.Component(ICAL.parse(bytes.toString())).getAllSubcomponents('vevent').map((one) => {
    const { summary, startDate, endDate } = new ICAL.Event(one);
    return `${summary} ${startDate} ${endDate}`;
  });
  expect(events).toEqual([
    'A4 Lay conduit 2026-03-02 2026-03-05',
    'A1 Pour slab 2026-03-05 2026-03-10',
    'A2 Form walls 2026-03-10 2026-03-18',
    'A3 Slab inspected 2026-03-11 2026-03-12',
  ]);
});

test('acceptance check 11: the CSV has a row per visible activity, under the named headers', async () => {
  const app = await install.open('Activities');
  await app.button(/^Structure,/).tap();
  await app.button('Export').tap();
  await expectShown(app.text('3 activities, as listed on screen'));
  const { bytes } = await app.download(app.button(/^CSV/));
  const [header, ...rows] = bytes.toString().trim().split('\r\n');
  expect(header.split(',')).toEqual(expect.arrayContaining(['ID', 'Name', 'Start', 'Finish', 'Percent complete']));
  const visible = (await app.rows('activity-list')).filter((label) => label.includes('%'));
  expect(rows.map((row) => row.split(',')[1])).toEqual(visible.map((label) => label.split(',')[0]));
  expect(rows).toHaveLength(3);
});

test('the look-ahead is the same in UTC-8 and UTC+14', async () => {
  const texts = [];
  // Each instant is on 4 March there, and on another day in UTC.
  for (const [timezoneId, now] of [
    ['Etc/GMT+8', '2026-03-05T07:00Z'],
    ['Pacific/Kiritimati', '2026-03-03T10:30Z'],
  ]) {
    const app = await install.open('Look-ahead', { timezoneId, now });
    texts.push((await shareAs(app, 'Text')).bytes.toString());
  }
  expect(texts[0]).toContain('Week of 2 Mar 2026: A1 Pour slab 5 Mar–9 Mar');
  expect(texts[1]).toBe(texts[0]);
});

test('the first page and the crew card are shared as sharp PNGs with ink on them', async () => {
  const app = await install.open('Look-ahead');
  const { name, bytes } = await shareAs(app, 'First-page image');
  expect(name).toMatch(/\.png$/);
  const page = await pixelsOf(app, bytes);
  const card = await pixelsOf(app, (await shareAs(app, 'Crew card')).bytes);
  expect([page.width, card.height > card.width, card.height <= 1600]).toEqual([2400, true, true]);
  expect(Math.min(page.criticalRed, card.criticalRed)).toBeGreaterThan(2000);
});

test('the sheet offers the next card after each share', async () => {
  const app = await install.open('Look-ahead', { content: largeJob(20) });
  const first = await shareAs(app, 'Crew cards');
  const second = await app.download(app.button('Share card 2 of 2'));
  expect([first.name, second.name].map((name) => name.slice(-15))).toEqual(['Card 1 of 2.png', 'Card 2 of 2.png']);
  await expectGone(app.button(/^Share card/));
});

test.each(['Light', 'Site'])(
  'in %s, the sheet shows the PDF and the cards without scrolling, under its bar',
  async (theme) => {
    const app = await install.start({ now: '2026-03-23T10:00Z' });
    await app.button('Settings').tap();
    await app.control('radio', theme).tap();
    await app.button('Back').tap();
    await app.pick('depot.xer', siteJob());
    await app.tab('Look-ahead');
    await app.button(SHARE).tap();
    for (const kind of ['Look-ahead PDF', 'Crew cards']) {
      await eventually(async () => {
        const { y, height } = await kindButton(app, kind).boundingBox();
        expect(y + height).toBeLessThan(844);
      });
    }
  },
);

test('a pack has its contents, and then each trade', async () => {
  const app = await install.open('Look-ahead');
  await app.button(SHARE).tap();
  await setOptions(app, 'PDF: a section per trade');
  await expectShown(app.button('Options, On: PDF: a section per trade'));
  const pages = (await print(app, 'Look-ahead PDF')).text.split('\f').slice(1, -1);
  expect(pages.map((page) => page.match(/\bA\d\b/g).sort())).toEqual([['A1', 'A2', 'A3'], ['A4']]);
});

test('with a trade remembered, a pack for all trades leaves the trade picked', async () => {
  const app = await install.open('Look-ahead');
  await app.button('Trade').tap();
  await app
    .control('checkbox', /^Electrical,/)
    .first()
    .tap();
  await app.button('Done').tap();

  await app.button(SHARE).tap();
  await setOptions(app, 'PDF: a section per trade', 'All trades');
  const { text } = await print(app, 'Look-ahead PDF');
  expect(text).toContain('Pour slab');
  expect(text).toContain('Lay conduit');

  await app.button(SHARE).tap();
  expect((await app.download(app.button(/^Text/))).bytes.toString()).not.toContain('Pour slab');
});

test('on a phone on its side, the sheet shows the PDF beside its options without scrolling', async () => {
  const app = await install.open('Look-ahead', { viewport: { width: 844, height: 390 } });
  await app.button(SHARE).tap();
  for (const control of [kindButton(app, 'Look-ahead PDF'), app.button(/^Options/)]) {
    const { y, height } = await control.boundingBox();
    expect(y + height).toBeLessThan(390);
  }
});

test("the sheet says what it will hold, and the job remembers its switches and the crew's language", async () => {
  const app = await install.open('Look-ahead');
  await app.button(SHARE).tap();
  await expectShown(app.text('1 overdue activity is not listed'));
  await setOptions(app, 'Overdue, 1', 'PDF: columns to write in');
  await expectShown(app.text('1 of them overdue'));
  await app.button(/^Options/).tap();
  await app.button("Crew's language, English").tap();
  await app.button('Back').last().tap();
  await app.button("Crew's language, English").tap();
  await app.control('radio', 'Español').tap();
  await app.button("Crew's language, Español").waitFor();
  await app.button('Back').last().tap();
  await expectShown(app.page.getByTestId('first-page').getByText('VENCIDAS', { exact: true }));

  await app.page.reload();
  await app.button(/^depot\.xer/).tap();
  await app.tab('Look-ahead');
  await app.button(SHARE).tap();
  const { text } = await print(app, 'Look-ahead PDF');
  expect(text).toMatch(/TRISEMANAL[^]*IMPIDE[^]*VENCIDAS[^]*Temporary power/);
});

test('a sheet with nothing in it offers no file', async () => {
  const app = await install.open('Activities');
  await app.button('Collapse all').tap();
  await app.button('Export').tap();
  await expectShown(app.text(/^Every branch is collapsed/));
  await expectShown(kindButton(app, 'Activity list PDF'));
  await expectGone(kindButton(app, 'CSV'));
  await app.button('Close').tap();

  await app.tab('Look-ahead');
  await app.control('checkbox', 'Late').tap();
  await app.button(SHARE).tap();
  await setOptions(app, 'Overdue, 1');
  await expectShown(app.text('There is nothing to export.'));
  await expectGone(kindButton(app, 'Look-ahead PDF'));
});

test('the list and the Gantt print what they show', async () => {
  const app = await install.open('Activities');
  await app.control('checkbox', 'Critical').tap();
  await app.button('Export').tap();
  const list = await print(app, 'Activity list PDF');
  await app.tab('Gantt');
  await app.button('Export').tap();
  const gantt = await print(app, 'Gantt PDF');
  for (const { text } of [list, gantt]) {
    expect(text).toMatch(/Level 1[^]*Structure[^]*Pour slab/);
    expect(text).not.toContain('Form walls');
  }
});

test.each(['Project XML', 'P6 \\(XER\\)', 'MPX'])('the schedule exported as %s opens again whole', async (kind) => {
  const app = await install.open('Overview');
  await app.button('Export schedule').tap();
  const downloaded = app.page.waitForEvent('download');
  await app.button(new RegExp(`^${kind},`)).tap();
  // A format that would lose something says so first. MPX has no calendar per activity.
  const goOn = app.button('Export anyway');
  const asks = await Promise.race([goOn.waitFor().then(() => true), downloaded.then(() => false)]);
  if (asks || kind === 'MPX') await goOn.tap();
  const path = await (await downloaded).path();
  await app.button('Back').tap();
  await app.pick(path);
  await expectShown(app.button(/^Complete: 0%, 6 activities/));
  await expectShown(app.button('Milestones: 1'));
});

test('MPX past 9,999 rows is refused, and a long PDF says its pages before it starts', async () => {
  const app = await install.open('Overview', { content: largeJob(10_000) });
  await app.button('Export schedule').tap();
  await app.button(/^MPX,/).tap();
  await expectShown(app.text('MPX holds at most 9,999 rows. Export Project XML instead.'));
  await app.button('Close').tap();

  await app.tab('Activities');
  await app.button('Export').tap();
  await app.button(/^Activity list PDF/).tap();
  await expectShown(app.text(/^This PDF will have \d{3} pages\.$/));
  await app.button('Cancel').tap();
  await expectShown(app.text('10,000 activities, as listed on screen'));
});
