import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const PROJECT = join(__dirname, '../..');

export const WEB_FOLDER = join(PROJECT, 'dist/web');

export function buildWeb({ isQuiet = false } = {}): void {
  const expo = join(PROJECT, 'node_modules/expo/bin/cli');
  // There is one bundle, so that a page that has loaded opens every format with the network gone.
  const env = { ...process.env, EXPO_NO_BUNDLE_SPLITTING: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', WEB_FOLDER], {
    cwd: PROJECT,
    env: { ...env, NODE_ENV: 'production' },
    stdio: isQuiet ? 'pipe' : 'inherit',
  });
  makeAddressesRelative();
}

/** Expo addresses its files from the server's root. Relative ones let the build run from any folder. */
function makeAddressesRelative(): void {
  const files = readdirSync(WEB_FOLDER, { recursive: true, encoding: 'utf8' }).filter((name) =>
    /\.(html|js)$/.test(name),
  );
  for (const path of files.map((name) => join(WEB_FOLDER, name))) {
    writeFileSync(path, readFileSync(path, 'utf8').replace(/"\/(?=_expo\/|assets\/|favicon\.ico")/g, '"./'));
  }
}
