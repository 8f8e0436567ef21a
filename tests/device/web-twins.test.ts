import 'fake-indexeddb/auto';
import { Blob, resolveObjectURL } from 'node:buffer';
import { createHash, randomBytes } from 'node:crypto';
import { URL } from 'node:url';
import { runInThisContext } from 'node:vm';

import { applyDirection } from '@/device/direction.web';
import { clearOldExports, saveExport, shareExport } from '@/device/outgoing/export-files.web';
import { shareText } from '@/device/outgoing/share-text.web';
import { hashFile, listFolder, openFile, writeBlob } from '@/device/storage/private-files.web';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { removeJob } from '@/store/corrections';
import { openJob, pickAndImport } from '@/store/import/open';
import { disk } from '../fakes/disk';
import { expoDocumentPicker } from '../fakes/incoming';
import { launch, openProject, recentNames, relaunch, xer } from '../store/harness';

jest.mock('@/device/storage/private-files', () => jest.requireActual('@/device/storage/private-files.web'));
jest.mock('@/device/incoming/copy-in', () => jest.requireActual('@/device/incoming/copy-in.web'));
jest.mock('@/device/incoming/incoming-files', () => jest.requireActual('@/device/incoming/incoming-files.web'));

const downloads = [];
const link = () => ({
  click() {
    downloads.push({ name: this.download, blob: resolveObjectURL(this.href) });
  },
});

// A browser's own, in place of React Native's.
Object.assign(globalThis, {
  Blob,
  URL,
  Response: runInThisContext('Response'),
  structuredClone: runInThisContext('structuredClone'),
  document: { documentElement: {}, createElement: link },
});

async function pick(store, name, content) {
  const file = new Blob([content]);
  const assets = [{ uri: URL.createObjectURL(file), name, size: file.size, file }];
  jest.spyOn(expoDocumentPicker, 'getDocumentAsync').mockResolvedValueOnce({ canceled: false, assets });
  await store.dispatch(pickAndImport());
}

test('recents live in IndexedDB, survive a reload and a lost index, and leave nothing when removed', async () => {
  const first = await launch();
  await pick(first, 'photo.xer', 'not a schedule');
  await pick(first, 'depot.xer', xer());
  expect(await listFolder('copies')).toHaveLength(1);
  expect((await relaunch()).getState().library).toEqual(first.getState().library);

  disk.items.clear();
  const store = await relaunch();
  await store.dispatch(openJob(store.getState().library[0].id));
  expect(openProject(store).name).toBe('Depot');
  await store.dispatch(removeJob(store.getState().library[0].id));
  expect([...(await listFolder('copies')), ...(await listFolder('records'))]).toEqual(['records/index.json']);
});

test('a picked file is read through once, since its original may be moved or changed later', async () => {
  const stream = jest.spyOn(Blob.prototype, 'stream');
  const store = await launch();
  await pick(store, 'photo.xer', 'not a schedule');
  expect(stream).toHaveBeenCalledTimes(1);
  stream.mockRestore();
});

test("two tabs keep each other's recents", async () => {
  const [left, right] = [await launch(), await launch()];
  await pick(left, 'left.xer', xer());
  await pick(right, 'right.xer', xer({ projects: ['School'], task: 'Dig' }));
  expect(recentNames(await relaunch())).toEqual(['right.xer', 'left.xer']);
});

test('a stored file reads byte for byte, and hashes across chunks', async () => {
  const bytes = randomBytes(800_001);
  await writeBlob('other/a', new Blob([bytes]));
  const source = await openFile('other/a');
  expect(await source.readBinary(799_990, 99)).toBe(bytes.toString('latin1', 799_990));
  expect(await source.readBinary(900_000, 9)).toBe('');
  expect(await hashFile('other/a', new Pacer())).toBe(createHash('sha256').update(bytes).digest('hex'));
});

describe('sharing is a download', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function lastDownload() {
    const { name, blob } = downloads.at(-1);
    return [name, blob.type, await blob.text()];
  }

  test('of an export', async () => {
    const saved = await saveExport('a.csv', [Buffer.from('ID,'), Buffer.from('Name')], new Pacer());
    await shareExport(saved, 'text/csv');
    expect(await lastDownload()).toEqual(['a.csv', 'text/csv', 'ID,Name']);
    await clearOldExports();
    await expect(shareExport(saved, 'text/csv')).rejects.toThrow('No such export');
    await expect(saveExport('b.csv', [], new Pacer({ signal: { aborted: true } }))).rejects.toThrow(CancelledError);
  });

  test.each(['Depot', 'Depot.txt'])('of a text titled %s', async (title) => {
    await shareText('Week of 2 Mar', title);
    expect(await lastDownload()).toEqual(['Depot.txt', 'text/plain;charset=utf-8', 'Week of 2 Mar']);
  });
});

test('the page turns round for Arabic without a reload', async () => {
  expect(await applyDirection('ar')).toBe(false);
  expect(document.documentElement).toEqual({ lang: 'ar', dir: 'rtl' });
});
