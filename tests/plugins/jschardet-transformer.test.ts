import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { bundledSource, JSCHARDET_ENTRY } from '@/plugins/jschardet-transformer';

const MODELS = join(dirname(JSCHARDET_ENTRY), 'models/models.bin.js');

test("the bundled models are the library's own, byte for byte", async () => {
  const source = bundledSource(MODELS, readFileSync(MODELS, 'utf8'));
  expect(source).not.toContain('decompress');
  const readBytes = new Function(source.replace('export', 'return'))();
  expect(Buffer.compare(Buffer.from(readBytes()), Buffer.from((await import(MODELS)).readBytes()))).toBe(0);
});

test('other files pass through unchanged', () => {
  expect(bundledSource('/app/lib/models/models.bin.js', 'export {};')).toBe('export {};');
});
