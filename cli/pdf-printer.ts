import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { Failure } from './failure';
import { findChromium, NO_CHROMIUM, OFFLINE_FLAGS } from './find-chromium';

const PRINT_TIMEOUT_MS = 10 * 60_000;
const OR_HTML = 'Or name the file .html, and print it from any browser.';

export type PdfPrinter = (html: string) => Uint8Array;

/** Fails at once without a browser, before any time goes into reading the schedule. */
export function createPdfPrinter(): PdfPrinter {
  const browser = findChromium();
  if (!browser) throw new Failure(`A PDF needs a browser to print it. ${NO_CHROMIUM}\n${OR_HTML}`);
  return (html) => {
    const folder = mkdtempSync(join(tmpdir(), 'schedule-viewer-'));
    try {
      return print(browser, html, folder);
    } finally {
      rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    }
  };
}

function print(browser: string, html: string, folder: string): Uint8Array {
  const [pages, pdf] = [join(folder, 'pages.html'), join(folder, 'pages.pdf')];
  writeFileSync(pages, html);
  const flags = [
    '--headless',
    '--disable-gpu',
    '--no-first-run',
    '--no-pdf-header-footer',
    ...OFFLINE_FLAGS,
    // Chromium will not start as root with its sandbox on.
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    `--user-data-dir=${join(folder, 'profile')}`,
    `--print-to-pdf=${pdf}`,
  ];
  const { status } = spawnSync(browser, [...flags, pathToFileURL(pages).href], {
    stdio: 'ignore',
    timeout: PRINT_TIMEOUT_MS,
  });
  if (status !== 0 || !existsSync(pdf)) throw new Failure(`${browser} did not print the PDF.\n${OR_HTML}`);
  return readFileSync(pdf);
}
