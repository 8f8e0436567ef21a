import { createHash } from 'node:crypto';
import { Platform } from 'react-native';

import { cancelImport, openJob, pickAndImport } from '@/store/import/open';
import { at } from '../builders/model';
import { otherJob } from '../builders/updates';
import { disk } from '../fakes/disk';
import { FOLDERS } from '../fakes/native-files';
import { phone } from '../fakes/phone';
import {
  COPIES,
  jobsOf,
  launch,
  openProject,
  receive,
  recentNames,
  recentsOf,
  relaunch,
  untilAtRest,
  strayFiles,
  until,
  xer,
} from './harness';

const onAndroid = Platform.OS === 'android' ? describe : () => {};
const onIos = Platform.OS === 'ios' ? describe : () => {};
const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

beforeEach(() => phone.reset());

test('acceptance check 1: a fresh install opens an XER from the file manager with no network', async () => {
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Airplane mode'));
  phone.openWith('depot.xer', xer());
  const store = await launch();
  expect(store.getState().import).toEqual({ phase: 'idle' });
  expect(openProject(store).name).toBe('Depot');
  expect(openProject(store).activities).toHaveLength(2);
  expect(network).not.toHaveBeenCalled();
  network.mockRestore();
});

test('acceptance check 2: a picked file is listed under recents with its format', async () => {
  const store = await launch();
  const before = Date.now();
  phone.willPick('depot.xml', xer());
  await store.dispatch(pickAndImport());
  await untilAtRest();
  expect(recentsOf(store)).toMatchObject([
    {
      id: expect.any(String),
      displayName: 'depot.xml',
      localPath: expect.stringMatching(/^copies\/[\w-]+\.xml$/),
      sourceUri: expect.stringMatching(/^(content|file):\/\//),
      format: 'XER',
      sizeBytes: xer().length,
      lastOpenedAt: expect.any(Number),
      contentHash: createHash('sha256').update(xer()).digest('hex'),
      lastProjectId: openProject(store).id,
      facts: { name: 'Depot', dataDate: at('2026-03-02 08:00') },
    },
  ]);
  expect(recentsOf(store)[0].lastOpenedAt).toBeGreaterThanOrEqual(before);
  expect(strayFiles(store)).toEqual([]);
  expect(recentsOf(await relaunch())).toEqual(recentsOf(store));
});

test('acceptance check 3: an 11th job evicts the oldest and deletes its copy', async () => {
  const store = await launch();
  for (let n = 1; n <= 10; n++) await receive(store, `${n}.xer`, otherJob(n));
  await store.dispatch(openJob(jobsOf(store).at(-1).id));
  await receive(store, '11.xer', otherJob(11));
  expect(recentNames(store)).toEqual([11, 1, 10, 9, 8, 7, 6, 5, 4, 3].map((n) => `${n}.xer`));
  expect(strayFiles(store)).toEqual([]);
});

test('acceptance check 4: after an update of the same name is shared, the recent opens the new data date', async () => {
  const first = await launch();
  await receive(first, 'depot.xer');
  phone.shareTo('depot.xer', xer({ dataDate: '2026-03-09', firstId: 700 }));
  await untilAtRest(first);
  expect(strayFiles(first)).toEqual([]);

  const store = await relaunch();
  expect(recentNames(store)).toEqual(['depot.xer']);
  await store.dispatch(openJob(jobsOf(store)[0].id));
  expect(openProject(store).dataDate).toBe(at('2026-03-09 08:00'));
});

test('acceptance check 12: a renamed JPEG cannot be read, and no recent is added', async () => {
  const store = await launch();
  await receive(store, 'site.mpp', JPEG);
  expect(store.getState().import).toMatchObject({ phase: 'failed', code: 'UNREADABLE', fileName: 'site.mpp' });
  expect(recentsOf(store)).toEqual([]);
  expect(strayFiles(store)).toEqual([]);
});

test.each(['openWith', 'shareTo'])('%s works cold and warm, and a reload does not repeat it', async (send) => {
  phone[send]('cold.xer', xer());
  const store = await launch();
  phone[send]('warm.xer', otherJob('School'));
  await untilAtRest();
  expect(recentNames(store)).toEqual(['warm.xer', 'cold.xer']);
  phone.reload();
  expect((await launch()).getState()).toMatchObject({ open: null, import: { phase: 'idle' } });
});

test('the same file opens again when it is sent again, and stays one recent', async () => {
  const store = await launch();
  const uri = await receive(store, 'depot.xer');
  const { openingId } = store.getState().open;
  expect(await receive(store, 'depot.xer', xer(), { uri })).toBe(uri);
  expect(store.getState().open.openingId).not.toBe(openingId);
  expect(recentNames(store)).toEqual(['depot.xer']);
});

test('a file that is announced twice at once is imported once', async () => {
  const store = await launch();
  phone.sendUrl(phone.openWith('depot.xer', xer()));
  await untilAtRest();
  expect(store.getState().import).toEqual({ phase: 'idle' });
  expect(disk.steps.filter((step) => step.startsWith('copy'))).toHaveLength(1);
});

test.each(['Week 12 [rev B] #2 100%.xer', 'Café façade?.XER', '工程表.xer', 'no extension'])(
  'the name %j is kept, and the copy gets a generated one',
  async (name) => {
    const store = await launch();
    await receive(store, name);
    expect(recentsOf(store)).toMatchObject([
      { displayName: name, localPath: expect.stringMatching(/^copies\/[\w-]+(\.xer)?$/i) },
    ]);
  },
);

test('a name with slashes is no path', async () => {
  const store = await launch();
  phone.willPick('../../depot.xer', xer());
  await store.dispatch(pickAndImport());
  await untilAtRest();
  expect(recentNames(store)).toEqual(['../../depot.xer']);
  expect(strayFiles(store)).toEqual([]);
  expect(disk.filesUnder(COPIES)).toHaveLength(1);
});

test.each([
  ['no stream', null],
  ['no bytes', ''],
])('a cloud file with %s has to be downloaded first', async (_, content) => {
  const store = await launch();
  await receive(store, 'depot.xer', content);
  expect(store.getState().import).toMatchObject({ phase: 'failed', code: 'NOT_DOWNLOADED' });
  expect(strayFiles(store)).toEqual([]);
});

test('an empty file that was picked by hand is called empty', async () => {
  const store = await launch();
  phone.willPick('depot.xer', '');
  await store.dispatch(pickAndImport());
  expect(store.getState().import).toMatchObject({ code: 'UNREADABLE', reason: 'empty', fileName: 'depot.xer' });
  expect(strayFiles(store)).toEqual([]);
});

test('a picked file past every limit is refused before it is copied', async () => {
  const store = await launch();
  phone.willPick('huge.xml', xer(), { size: 2 ** 31 });
  await store.dispatch(pickAndImport());
  expect(store.getState().import).toMatchObject({ code: 'TOO_LARGE', fileName: 'huge.xml' });
  expect(disk.filesUnder(COPIES)).toEqual([]);
});

test('a cancelled picker, a double tap on it and a plain link to the app are no errors', async () => {
  const store = await launch();
  await Promise.all([store.dispatch(pickAndImport()), store.dispatch(pickAndImport())]);
  phone.sendUrl('scheduleviewer://home');
  await untilAtRest();
  expect(store.getState()).toMatchObject({ import: { phase: 'idle' }, library: [] });
});

test('only the latest mount of the app receives a file', async () => {
  const [earlier, store] = [await launch(), await launch()];
  await receive(store, 'depot.xer');
  expect([recentNames(earlier), recentNames(store)]).toEqual([[], ['depot.xer']]);
});

onAndroid('on Android', () => {
  test('a provider that streams is read to its end, under its own name', async () => {
    const store = await launch();
    await receive(store, 'depot.xer', xer(), { isStreaming: true });
    expect(recentsOf(store)).toMatchObject([{ displayName: 'depot.xer', sizeBytes: xer().length }]);
    expect(strayFiles(store)).toEqual([]);
  });

  test('a picked file from a provider that streams is read to its end', async () => {
    const store = await launch();
    phone.willPick('depot.xer', xer(), { isStreaming: true });
    await store.dispatch(pickAndImport());
    expect(recentsOf(store)).toMatchObject([{ sizeBytes: xer().length }]);
  });

  test('a picked cloud file that stalls does not hold up the next pick', async () => {
    const store = await launch();
    phone.willPick('cloud.xer', xer(), { isStalled: true });
    void store.dispatch(pickAndImport());
    await until(() => disk.steps.length > 0 && store.getState().import.phase === 'reading');
    store.dispatch(cancelImport());
    phone.willPick('depot.xer', xer());
    await store.dispatch(pickAndImport());
    expect(recentNames(store)).toEqual(['depot.xer']);
  });

  test('a URI with a double slash inside is read as it was given', async () => {
    const store = await launch();
    await receive(store, 'My depot.xer', xer(), { uri: 'content://files/root//Download%2FMy%20depot.xer' });
    expect(recentNames(store)).toEqual(['My depot.xer']);
  });

  test('a share that came while the app was starting is found without its URL', async () => {
    phone.shareTo('depot.xer', xer(), { isAnnounced: false });
    expect(recentNames(await launch())).toEqual(['depot.xer']);
  });

  test.each([
    ['a link', [{ value: 'https://drive.invalid/depot.xer', shareType: 'url' }]],
    ['words', [{ value: 'See the schedule', shareType: 'text' }]],
    ["a path into the app's own files", [{ value: `file://${COPIES}/a.xer`, shareType: 'file' }]],
    ['nothing', []],
    ['extras that cannot be unpacked', new Error('BadParcelableException')],
  ])('a share of %s is never opened', async (_, payloads) => {
    const store = await launch();
    disk.restart();
    phone.sendShare(payloads);
    await untilAtRest();
    expect(store.getState().import).toMatchObject({ phase: 'failed', code: 'NOT_DOWNLOADED' });
    expect(disk.steps.filter((step) => !step.startsWith('mkdir'))).toEqual([]);
  });
});

onIos('on iOS', () => {
  test('the copies and the records are kept out of iCloud backups', async () => {
    await launch();
    expect([...disk.notBackedUp]).toEqual(expect.arrayContaining([COPIES, `${FOLDERS.documents}/recents/records`]));
  });

  test('the Inbox is cleared at start, except for the file that launched the app', async () => {
    disk.makeFolder(`${FOLDERS.documents}/Inbox`);
    disk.put(`${FOLDERS.documents}/Inbox/old.xer`, xer());
    phone.openWith('Café 1.xer', xer());
    const store = await launch();
    expect(recentNames(store)).toEqual(['Café 1.xer']);
    expect(strayFiles(store)).toEqual([]);
  });

  test("a file outside the app's inboxes is left where it is", async () => {
    const store = await launch();
    disk.makeFolder('/shared/Inbox');
    disk.put('/shared/Inbox/depot.xer', xer());
    phone.sendUrl('file:///shared/Inbox/depot.xer');
    await untilAtRest();
    expect(recentNames(store)).toEqual(['depot.xer']);
    expect(strayFiles(store)).toEqual(['/shared/Inbox/depot.xer']);
  });
});
