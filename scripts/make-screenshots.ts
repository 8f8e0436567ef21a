// Draws the README's pictures from the sample schedule, into docs/images. Run `npm run build:web` first.
import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { launchChromium } from './chromium';
import { WEB_FOLDER } from './web/build';
import { serveFolder } from './web/serve';

const pathOf = (name: string): string => join(__dirname, `../docs/images/${name}.png`);

async function saveScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(1000);
  await page.screenshot({ path: pathOf(name) });
}

async function saveExport(page: Page, kind: RegExp, name: string): Promise<void> {
  await page.getByRole('button', { name: /^Share/ }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: kind }).click(),
  ]);
  await download.saveAs(pathOf(name));
}

async function main(): Promise<void> {
  const [server, browser] = await Promise.all([serveFolder(WEB_FOLDER), launchChromium()]);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  await page.clock.install({ time: '2027-01-13T10:00' });
  await page.goto(`${server.url}#sample`);
  await page.getByRole('button', { name: /^Changes since/ }).waitFor();
  await saveScreen(page, 'overview');

  await page.getByRole('tab', { name: 'Look-ahead' }).click();
  await saveExport(page, /^First-page image/, 'look-ahead-page');

  await page.getByRole('button', { name: 'Trade', exact: true }).click();
  await page
    .getByRole('checkbox', { name: /^Concrete/ })
    .first()
    .click();
  await saveScreen(page, 'trades');
  await page.getByRole('button', { name: 'Done' }).click();
  await saveScreen(page, 'look-ahead');
  await saveExport(page, /^Crew card/, 'crew-card');

  await browser.close();
  server.close();
}

void main();
