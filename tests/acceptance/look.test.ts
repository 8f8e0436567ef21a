import { messagesOf } from '@/data/locales';
import { LANGUAGES } from '@/lib/wording/languages';

import { siteJob } from '../builders/site-job';
import { task, xer } from '../builders/xer';
import { eachFreshInstall, eventually, expectShown } from '../support/each-fresh-install';

const install = eachFreshInstall();
const leftOf = async (locator) => (await locator.boundingBox()).x;

/** Controls without a role or a label, or too small for a thumb, and text that leaves the screen or breaks in a word. */
function faultsOn(page) {
  return page.evaluate(() => {
    const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
    const scrollsSideways = (element) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const faults = [];
    for (const control of [...document.querySelectorAll('[tabindex="0"], button, input')].filter(isShown)) {
      const label = control.getAttribute('aria-label');
      // The search box's magnifier is part of the box.
      if (control.dataset.testid === 'search-bar-icon') continue;
      const isChip = control.querySelector('[data-testid=chip]') !== null;
      const isCut = (part) => part.clientWidth > 0 && part.scrollWidth > part.clientWidth + 1;
      if (isChip && [...control.querySelectorAll('[dir]')].some(isCut)) faults.push(`cut: ${label}`);
      const { width, height } = (control.matches('input') ? control.parentElement : control).getBoundingClientRect();
      if (!label || !control.getAttribute('role')) faults.push(`unnamed: ${control.textContent}`);
      if (Math.min(width, height) < 48) faults.push(`small: ${label}`);
    }
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const node = texts.currentNode;
      if (!isShown(node.parentElement) || getComputedStyle(node.parentElement).textOverflow === 'ellipsis') continue;
      for (const word of node.data.matchAll(/[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}]+/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const boxes = [...range.getClientRects()];
        if (boxes.some(({ top }) => top > boxes[0].top + 8)) faults.push(`broken: ${word[0]}`);
        if (scrollsSideways(node.parentElement)) continue;
        if (boxes.some(({ left, right }) => left < 0 || right > innerWidth)) faults.push(`outside: ${word[0]}`);
      }
    }
    return faults;
  });
}

test.each(LANGUAGES)(
  'in %s, at 320 dp in the Site theme, controls are named and no word is clipped',
  async (locale) => {
    const words = messagesOf(locale);
    const app = await install.start({ locale, viewport: { width: 320, height: 640 } });
    const checkWith = async (sign) => {
      await sign.first().waitFor();
      expect(await faultsOn(app.page)).toEqual([]);
    };
    await app.button(words.settings.title).tap();
    await app.control('radio', words.settings.themes.SITE).tap();
    await checkWith(app.button(words.settings.rate));
    await app.button(words.privacy.title).tap();
    await checkWith(app.text(words.privacy.shared.text));
    await app.button(words.action.back).tap();
    await app.button(words.settings.rate).waitFor();
    await app.button(words.action.back).tap();
    await checkWith(app.button(words.home.openFile));
    await app.pick('depot.xer', siteJob(), app.button(words.home.openFile));
    await checkWith(app.button(words.overview.exportSchedule));
    await app.tab(words.tab.gantt);
    await checkWith(app.button(words.gantt.jumpToToday));
    await app.tab(words.tab.lookAhead);
    await checkWith(app.button(words.lookAhead.later));
    await app.tab(words.tab.activities);
    await checkWith(app.button(/^Temporary power/));
    await app.button(words.export.title).tap();
    await checkWith(app.button(words.action.close));
  },
);

test('Arabic mirrors the layout, while time still runs left to right', async () => {
  const words = messagesOf('ar');
  const app = await install.start({ locale: 'ar-EG' });
  await app.pick('depot.xer', siteJob(), app.button(words.home.openFile));
  await app.tab(words.tab.gantt);
  await app.button(words.gantt.zoomIn).tap();
  const chart = (text) => app.page.getByTestId('gantt-chart').getByText(text, { exact: true });
  await expectShown(chart('5'));
  expect(await leftOf(app.control('tab', words.tab.overview))).toBeGreaterThan(195);
  expect(await leftOf(chart('Pour slab'))).toBeGreaterThan(195);
  await eventually(async () => expect((await leftOf(chart('5'))) - (await leftOf(chart('4')))).toBeCloseTo(24, 0));
});

test('in Arabic, a minus stays on the left of its number, and an ID keeps its order', async () => {
  const words = messagesOf('ar');
  const app = await install.start({ locale: 'ar-EG' });
  const content = xer({
    TASK: [task(1, { task_code: '001.PROJ.' }), task(2)],
    TASKPRED: [{ task_id: 2, pred_task_id: 1, pred_type: 'PR_FS', lag_hr_cnt: -40 }],
  });
  await app.pick('lag.xer', content, app.button(words.home.openFile));
  await app.tab(words.tab.activities);
  await app.button(/^Work 2,/).tap();
  const line = app.text(/-5/).first();
  for (const text of ['-5', '001.PROJ.']) {
    const lefts = await line.evaluate(
      ({ firstChild }, wanted) =>
        Array.from(wanted, (_, index) => {
          const range = new Range();
          range.setStart(firstChild, firstChild.data.indexOf(wanted) + index);
          range.setEnd(firstChild, range.startOffset + 1);
          return range.getBoundingClientRect().left;
        }),
      text,
    );
    expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
  }
});

test('in Arabic, a negative float reads from the right, as a positive one does', async () => {
  const words = messagesOf('ar');
  const app = await install.start({ locale: 'ar-EG' });
  await app.pick('late.xer', xer({ TASK: [task(1, { total_float_hr_cnt: -24 })] }), app.button(words.home.openFile));
  await app.tab(words.tab.activities);
  await app.button(/^Work 1,/).tap();
  const [minus, digit, unit] = await app.text(/-3/).evaluate(({ firstChild }) =>
    [/-/, /3/, /\p{L}/u].map((character) => {
      const range = new Range();
      range.setStart(firstChild, firstChild.data.search(character));
      range.setEnd(firstChild, range.startOffset + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(unit).toBeLessThan(minus);
  expect(minus).toBeLessThan(digit);
});

test('in Site and German at 360 dp, the Gantt shows and names a chip that was set on another tab', async () => {
  const words = messagesOf('de');
  const app = await install.start({ locale: 'de', viewport: { width: 360, height: 640 } });
  await app.button(words.settings.title).tap();
  await app.control('radio', words.settings.themes.SITE).tap();
  await app.button(words.action.back).tap();
  await app.pick('depot.xer', siteJob(), app.button(words.home.openFile));
  await app.tab(words.tab.gantt);
  await app.tab(words.tab.activities);
  const chip = app.control('checkbox', words.flag.milestonesOnly);
  await chip.tap();
  await app.tab(words.tab.gantt);
  await expectShown(app.text(`${words.flag.milestonesOnly} · depot.xer`));
  await eventually(async () => {
    const { x, width } = await chip.boundingBox();
    expect([x >= 0, x + width <= 360]).toEqual([true, true]);
  });
});

test("a search box's magnifier is no dead control: it puts the cursor in the box", async () => {
  const app = await install.open('Look-ahead');
  await app.button('Trade').tap();
  await app.button(/^Search trades/).tap();
  await app.page.keyboard.type('elec');
  expect(await app.control('searchbox', /trades/).inputValue()).toBe('elec');
});

test('the theme and the language survive a reload, and exports follow the language', async () => {
  const app = await install.start();
  await app.button('Settings').tap();
  await app.control('radio', 'Dark').tap();
  await app.control('radio', 'Deutsch').tap();
  await expectShown(app.control('radio', 'Dunkel'));
  await app.page.reload();

  const words = messagesOf('de');
  const title = app.control('heading', words.home.title.toUpperCase());
  expect(await title.evaluate((heading) => getComputedStyle(heading).color)).toBe('rgb(255, 255, 255)');
  await app.pick('depot.xer', siteJob(), app.button(words.home.openFile));
  await app.tab(words.tab.lookAhead);
  await app.button(/teilen$/).tap();
  expect((await app.download(app.button(/^Text/))).bytes.toString()).toContain('2. März 2026');
});
