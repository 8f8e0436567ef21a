import { spawn } from 'node:child_process';

import { buildWeb, WEB_FOLDER } from './build';
import { serveFolder } from './serve';

/** The port is fixed, because a browser keeps its recents per port. */
const PORT = Number(process.env.PORT ?? 8080);
const OPENERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'open', win32: 'explorer' };

async function main(): Promise<void> {
  buildWeb();
  if (process.argv.includes('--build-only')) return;
  const address = `${(await serveFolder(WEB_FOLDER, PORT)).url}#sample`;
  console.log(`\nSchedule Viewer is at ${address} (Ctrl+C stops it)`);
  spawn(OPENERS[process.platform] ?? 'xdg-open', [address], { stdio: 'ignore' }).on('error', () =>
    console.log('Open that address in a browser.'),
  );
}

void main();
