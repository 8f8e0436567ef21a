import { createHash, randomBytes } from 'node:crypto';
import { PixelRatio, Platform } from 'react-native';

import { clearOldExports, saveExport, shareExport } from '@/device/outgoing/export-files';
import { shareText } from '@/device/outgoing/share-text';
import { capturePng, layoutSizeFor } from '@/device/outgoing/snapshot';
import { absolutePath, hashFile, openFile, prepareFolder } from '@/device/storage/private-files';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';

const isAndroid = Platform.OS === 'android';

beforeEach(() => phone.reset());

async function putCopy(bytes) {
  await prepareFolder('copies');
  disk.put(absolutePath('copies/a'), bytes);
  return 'copies/a';
}

test('a copy reads byte for byte, and gives nothing at or past its end', async () => {
  const source = await openFile(await putCopy([0, 127, 128, 255, 10]));
  expect(await source.readBinary(0, 99)).toBe('\x00\x7F\x80\xFF\n');
  expect([...(await source.readBytes(2, 2))]).toEqual([128, 255]);
  expect(await Promise.all([source.readBinary(5, 9), source.readBinary(50, 9), source.readBinary(1, 0)])).toEqual([
    '',
    '',
    '',
  ]);
});

test.each([
  [1024 * 1024, false],
  [1024 * 1024 + 1, true],
])('the hash of %i bytes is their SHA-256 (native: %s)', async (size, isNative) => {
  const bytes = randomBytes(size);
  expect(await hashFile(await putCopy(bytes), new Pacer())).toBe(createHash('sha256').update(bytes).digest('hex'));
  expect(disk.steps.some((step) => step.startsWith('hash'))).toBe(isNative);
});

describe('an export', () => {
  const chunks = [randomBytes(500_001), new Uint8Array(0), randomBytes(7)];

  test('reaches the share sheet whole, with its name and type', async () => {
    const name = 'Dépôt [B] #2 100%? 工程.csv';
    const fractions = [];
    const pacer = new Pacer({ sliceMs: 0, onProgress: (fraction) => fractions.push(fraction) });
    await shareExport(await saveExport(name, chunks, pacer), 'text/csv');
    expect(phone.sharedFiles).toMatchObject([{ name, mimeType: 'text/csv' }]);
    expect(phone.sharedFiles[0].bytes.equals(Buffer.concat(chunks))).toBe(true);
    expect([fractions.length, fractions.at(-1)]).toEqual([4, 1]);
  });

  test('spares an earlier one of its name until the next start, and stays in its folder', async () => {
    const first = await saveExport('../a.csv', [Buffer.from('1')], new Pacer());
    await saveExport('../a.csv', [Buffer.from('2')], new Pacer());
    expect(String(disk.get(first.path))).toBe('1');
    await clearOldExports();
    expect(disk.files.size).toBe(0);
  });

  test.each([0, 1, 2, 5])('leaves no partial file when the disk fills at step %i', async (step) => {
    disk.inject('full', step);
    await expect(saveExport('a.csv', chunks, new Pacer())).rejects.toThrow('ENOSPC');
    expect(disk.files.size).toBe(0);
  });

  test('leaves no partial file when it is cancelled', async () => {
    await expect(saveExport('a.csv', chunks, new Pacer({ signal: { aborted: true } }))).rejects.toThrow(CancelledError);
    expect(disk.files.size).toBe(0);
  });
});

test('a picture is asked for in pixels on Android and in points on iOS, and never as a file', async () => {
  const pixels = { width: 2400, height: 1696 };
  const points = { width: 2400 / PixelRatio.get(), height: 1696 / PixelRatio.get() };
  expect(layoutSizeFor(pixels)).toEqual(points);
  expect(points).not.toEqual(pixels);
  expect(Buffer.from(await capturePng({}, pixels)).toString('latin1', 1, 4)).toBe('PNG');
  expect(phone.captured).toMatchObject([
    { ...(isAndroid ? pixels : points), result: 'base64', useRenderInContext: true },
  ]);
});

test('text is shared with a subject for mail', async () => {
  await shareText('Week of 2 Mar', 'Depot');
  expect(phone.sharedTexts).toMatchObject([{ message: 'Week of 2 Mar', title: 'Depot', subject: 'Depot' }]);
});
