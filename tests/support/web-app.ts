import { readFileSync } from 'node:fs';
import { basename, dirname } from 'node:path';

import { dragFingers, launchChromium } from '@/scripts/chromium';
import { WEB_FOLDER } from '@/scripts/web/build';
import { serveFolder } from '@/scripts/web/serve';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true, locale: 'en-GB' };

/** The web build in Chromium. Each `start` is a fresh install on a phone-sized screen. */
export async function launchWebApp(folder = WEB_FOLDER) {
  // From the folder above, which shows that the build needs no server's root.
  const [server, browser] = await Promise.all([serveFolder(dirname(folder)), launchChromium()]);
  return {
    browser,
    start: (options) => startApp(browser, `${server.url}${basename(folder)}/`, options),
    close: () => browser.close().finally(server.close),
  };
}

async function startApp(browser, address, { now = '2026-03-04T10:00:00Z', path = '', ...options } = {}) {
  const context = await browser.newContext({ ...PHONE, timezoneId: 'UTC', ...options });
  const outsideRequests = [];
  const errors = [];
  await context.route(
    (url) => !url.href.startsWith(address),
    (route) => {
      outsideRequests.push(route.request().url());
      return route.abort();
    },
  );
  const page = await context.newPage();
  page.setDefaultTimeout(30_000);
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  // Only the date moves. Timers and frames stay real, since the app paces its work by them.
  await page.addInitScript(`{
    const Real = Date, shift = ${Date.parse(now) - Date.now()};
    globalThis.Date = class extends Real {
      constructor(...parts) { super(...(parts.length ? parts : [Real.now() + shift])); }
      static now() { return Real.now() + shift; }
    };
  }`);
  await page.goto(address + path);

  const control = (role, name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const button = (name) => control('button', name);
  return {
    page,
    context,
    outsideRequests,
    errors,
    control,
    button,
    tab: (name) => control('tab', name).tap(),
    text: (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    /** Picks a file on Home: a name with its content, or a path. */
    async pick(name, content, opener = button('Open file')) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.tap()]);
      const inMemory = content !== undefined && { name, mimeType: '', buffer: Buffer.from(content) };
      await chooser.setFiles(inMemory || name);
    },
    /** The labels of a list's mounted rows. */
    rows: (testId) =>
      page
        .getByTestId(testId)
        .getByRole('button')
        .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label'))),
    async download(target) {
      const [file] = await Promise.all([page.waitForEvent('download'), target.tap()]);
      return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
    },
    async touch(from, to, steps = 12) {
      const session = await context.newCDPSession(page);
      await dragFingers(session, from, to, steps);
      await session.detach();
    },
  };
}
