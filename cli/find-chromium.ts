import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
/** On macOS and Windows, Chrome installs itself outside the PATH. */
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

export const NO_CHROMIUM = 'Install Chrome or Chromium, or point CHROMIUM_PATH at it.';

/** With these the browser can reach this machine alone. */
export const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

export function findProgram(name: string): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  return folders.map((folder) => join(folder, name)).find((path) => existsSync(path));
}

export function findChromium(): string | undefined {
  const chosen: string | undefined = process.env.CHROMIUM_PATH;
  const candidates = chosen ? [chosen] : [...NAMES.map(findProgram), ...USUAL_PLACES];
  return candidates.find((path) => path !== undefined && existsSync(path));
}
