import * as fc from 'fast-check';

import { sourceOverBytes } from '@/lib/io/byte-source';
import { Pacer } from '@/lib/io/pacer';
import { readLines } from '@/lib/io/text/lines';

/** After its look at the head, the reader gets at most `chunkSize` bytes at a time. */
async function linesOf(buffer, chunkSize) {
  const bytes = Uint8Array.from(buffer);
  let reads = 0;
  const source = sourceOverBytes('file', bytes.length, async (position, length) =>
    bytes.subarray(position, position + (reads++ === 0 ? length : chunkSize)),
  );
  const lines = [];
  return { ...(await readLines(source, new Pacer(), (line) => lines.push(line))), lines };
}

test('gives the same lines wherever chunks end', async () => {
  const texts = fc.string({ unit: fc.constantFrom('a', '\t', '\r', '\n', '\r\n', 'é', '基', '🏗'), maxLength: 30 });
  const property = fc.asyncProperty(texts, fc.integer({ min: 1, max: 9 }), async (text, chunkSize) => {
    const lines = text.split(/[\r\n]/).filter(Boolean);
    const endsWithLineEnd = /^$|[\r\n]$/.test(text);
    const marked = `\uFEFF${text}`;
    expect(await linesOf(Buffer.from(marked, 'utf16le'), chunkSize)).toEqual({
      lines,
      endsWithLineEnd,
      marked: 'utf-16',
    });
    expect(await linesOf(Buffer.from(marked), chunkSize)).toEqual({
      lines: lines.map((line) => Buffer.from(line).toString('latin1')),
      endsWithLineEnd,
      marked: 'utf-8',
    });
  });
  await fc.assert(property, { seed: 2026 });
});

test('knows UTF-16 without a byte-order mark', async () => {
  const littleEndian = Buffer.from('MPX\n基', 'utf16le');
  expect((await linesOf(littleEndian, 64)).lines).toEqual(['MPX', '基']);
  expect((await linesOf(littleEndian.swap16(), 64)).lines).toEqual(['MPX', '基']);
});
