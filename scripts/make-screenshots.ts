// Draws the README's pictures from the sample schedule, into docs/images. Run `npm run build:web` first.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { launchChromium } from './chromium';
import { WEB_FOLDER } from './web/build';
import { serveFolder } from './web/serve';

const TABS = ['Overview', 'Gantt', 'Look-ahead'];
const pathOf = (name: string): string => join(__dirname, `../docs/images/${name}.png`);

async function main(): Promise<void> {
  const [server, browser] = await Promise.all([serveFolder(WEB_FOLDER), launchChromium()]);
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    locale: 'en-GB',
  });
  await page.clock.install({ time: '2027-01-06T10:00' });
  await page.goto(`${server.url}#sample`);
  for (const tab of TABS) {
    await page.getByRole('tab', { name: tab }).click();
    await page.waitForTimeout(1000);
    await page.screenshot({ path: pathOf(tab.toLowerCase()) });
  }

  await page.getByRole('button', { name: /^Share/ }).click();
  const pdf = page.getByRole('button', { name: /^Look-ahead PDF/ });
  const [download] = await Promise.all([page.waitForEvent('download'), pdf.click()]);
  await page.setViewportSize({ width: 1000, height: 720 });
  await page.setContent(readFileSync(await download.path(), 'utf8'));
  await page
    .locator('svg')
    .first()
    .screenshot({ path: pathOf('look-ahead-page') });

  await browser.close();
  server.close();
}

void main();
