import { Pacer } from '@/lib/io/pacer';
import { CodePageWriter } from '@/lib/io/text/encode';

async function encode(lines, allowed) {
  const writer = new CodePageWriter();
  lines.forEach((line) => writer.line(line));
  const { chunks, ...rest } = await writer.encode(new Pacer(), allowed);
  return { ...rest, chunkCount: chunks.length, bytes: Buffer.concat(chunks).toString('latin1') };
}

test('picks the code page that loses least, and counts each lost character', async () => {
  expect(await encode(['Бетон', 'ñ 🏗'])).toMatchObject({
    encoding: 'windows-1251',
    lostCharacters: 2,
    bytes: '\xC1\xE5\xF2\xEE\xED\r\n? ?\r\n',
  });
});

test('keeps to the code pages that the format allows', async () => {
  expect(await encode(['€ Бетон'], ['windows-1252'])).toMatchObject({ lostCharacters: 5, bytes: '\x80 ?????\r\n' });
});

test('a long text comes in several chunks, and whole', async () => {
  const { bytes, chunkCount } = await encode(Array(20_000).fill('Café'));
  expect(bytes).toBe('Caf\xE9\r\n'.repeat(20_000));
  expect(chunkCount).toBeGreaterThan(1);
});
