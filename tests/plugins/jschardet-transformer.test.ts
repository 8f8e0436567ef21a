import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';

import { TextDecoder } from '@exodus/bytes/encoding.js';
import { build } from 'esbuild';
import { detectAll } from 'jschardet';

import { LIBRARY_PAGES } from '@/lib/io/text/detect-code-page';
import { bundledSource, JSCHARDET_ENTRY } from '@/plugins/jschardet-transformer';
import { madeFiles } from '@/scripts/code-pages/made-files';
import { SITE_NAMES } from '@/scripts/code-pages/site-names';

/** As on a phone, it runs with no Buffer and no decoder of the engine's. */
async function bundledLibrary() {
  const setup = (bundler) =>
    bundler.onLoad({ filter: /\.js$/ }, ({ path }) => ({ contents: bundledSource(path, readFileSync(path, 'utf8')) }));
  const { outputFiles } = await build({
    entryPoints: [JSCHARDET_ENTRY],
    bundle: true,
    write: false,
    globalName: 'library',
    platform: 'neutral',
    format: 'iife',
    plugins: [{ name: 'transformer', setup }],
  });
  return runInNewContext(`${outputFiles[0].text}; library`, { atob, console, TextEncoder });
}

test('the bundled library ranks every Windows page as the whole one does', async () => {
  // Node's own decoder lacks part of the Korean page.
  globalThis.TextDecoder = TextDecoder;
  const bundled = await bundledLibrary();
  const rank = (detect, text) =>
    Array.from(
      detect(text, { detectEncodings: LIBRARY_PAGES, minimumThreshold: 0 }),
      (page) => `${page.encoding} ${page.confidence}`,
    );
  const ranked = new Set();
  for (const language of Object.keys(SITE_NAMES)) {
    for (const { bytes } of (await madeFiles(language, false)).slice(0, 12)) {
      const text = Buffer.from(bytes)
        .toString('latin1')
        .match(/[^\t\n]*[\x80-\xFF].*/g)
        .join('\n');
      const ranking = rank(bundled.detectAll, text);
      expect(ranking).toEqual(rank(detectAll, text));
      ranking.forEach((page) => ranked.add(page.split(' ')[0]));
    }
  }
  expect(ranked.size).toBe(LIBRARY_PAGES.length);
});

test('other files pass through unchanged', () => {
  expect(bundledSource('/app/lib/models/models.bin.js', 'new TextDecoder();')).toBe('new TextDecoder();');
});
