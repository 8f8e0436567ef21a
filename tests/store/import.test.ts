import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { ReadError } from '@/lib/io/read-error';
import { importSample } from '@/store/import-file';
import { answerQuestion, cancelImport } from '@/store/import-steps';
import { openRecent, reopenWithEncoding } from '@/store/open-recent';
import { removeRecent } from '@/store/library';
import { at } from '../builders/model';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import { fixedParser, fixedSchedule, memoryRecentStore } from '../fakes/services';
import { launch, openProject, receive, recentNames, relaunch, settle, strayFiles, until, xer } from './harness';

beforeEach(() => phone.reset());

const dataDates = (store) => store.getState().library.recents.map((row) => row.dataDate);
const morning = (day) => at(`2026-${day} 08:00`);

async function answer(store, choice) {
  store.dispatch(answerQuestion(choice));
  await settle(store);
}

test('the sample takes the same way as any file', async () => {
  const store = await launch();
  await store.dispatch(importSample());
  await store.dispatch(importSample());
  expect(store.getState().library.recents).toMatchObject([
    { displayName: SAMPLE_SCHEDULE.fileName, sizeBytes: SAMPLE_SCHEDULE.text.length, sourceUri: null },
  ]);
  expect(openProject(store).activities.length).toBeGreaterThan(10);
});

test('the fixed parser and the in-memory recents stand in for the device', async () => {
  const recentStore = memoryRecentStore();
  const store = await launch({ parser: fixedParser(), recentStore });
  await store.dispatch(importSample());
  await settle(store);
  expect(openProject(store).activities.map(({ code }) => code)).toEqual(['A1010']);
  expect(store.getState().library.recents).toMatchObject([
    { projectName: 'Depot', contentHash: expect.stringMatching(/^\w{64}$/) },
  ]);
  expect([recentStore.copies.size, disk.files.size]).toEqual([1, 0]);
});

test('the schedule is held beside the store, and is on screen before its hash is made', async () => {
  const store = await launch();
  const hashesAtOpening = new Set();
  store.subscribe(
    () => store.getState().open && hashesAtOpening.add(store.getState().library.recents[0].contentHash.length),
  );
  await receive(store, 'depot.xer');
  expect([...hashesAtOpening]).toEqual([0, 64]);
  expect(JSON.stringify(store.getState())).not.toContain('Pour slab');
  expect(Object.isFrozen(openProject(store))).toBe(false);
});

test('removing a recent deletes its copy and closes it', async () => {
  const store = await launch();
  await receive(store, 'a.xer');
  await receive(store, 'b.xer');
  await store.dispatch(removeRecent(store.getState().open.recentId));
  expect(recentNames(store)).toEqual(['a.xer']);
  expect(store.getState().open).toBeNull();
  expect(strayFiles(store)).toEqual([]);
});

test('a clock that was set back does not evict the file just opened', async () => {
  const store = await launch();
  for (let n = 1; n <= 10; n++) await receive(store, `${n}.xer`);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await receive(store, 'new.xer');
  clock.mockRestore();
  expect(recentNames(await relaunch())[0]).toBe('new.xer');
});

test.each([
  [new ReadError('PROTECTED'), { code: 'PROTECTED' }],
  [new ReadError('UNREADABLE', 'codePage', '850'), { code: 'UNREADABLE', reason: 'codePage', detail: '850' }],
  [new TypeError('undefined is not a function'), { code: 'UNREADABLE', reason: null }],
  [new RangeError('Array buffer allocation failed'), { code: 'TOO_LARGE' }],
  [new RangeError('Offset is outside the bounds of the DataView'), { code: 'UNREADABLE' }],
])('%s from a reader is a failed import', async (error, failure) => {
  const store = await launch({ parser: { parse: () => Promise.reject(error) } });
  await receive(store, 'depot.xer');
  expect(store.getState().import).toMatchObject({ phase: 'failed', fileName: 'depot.xer', ...failure });
  expect(strayFiles(store)).toEqual([]);
  expect((await relaunch()).getState().import).toEqual({ phase: 'idle' });
});

test('a broken update leaves the earlier copy open and listed', async () => {
  const store = await launch();
  await receive(store, 'depot.xer');
  const { recents, open } = store.getState();
  await receive(store, 'depot.xer', xer().slice(0, -40));
  expect(store.getState()).toMatchObject({ import: { code: 'UNREADABLE', reason: 'cutShort' }, recents, open });
  expect(strayFiles(store)).toEqual([]);
});

test('Cancel at each storage step either changes nothing or comes too late to matter', async () => {
  const outcomes = new Set();
  for (let step = 0; !outcomes.has(morning('03-09')); step++) {
    phone.reset();
    const store = await launch();
    await receive(store, 'depot.xer');
    disk.steps = [];
    phone.openWith('depot.xer', xer({ dataDate: '2026-03-09' }));
    for (let turn = 1; disk.steps.length < step; turn++) await (turn % 500 ? null : new Promise(setImmediate));
    store.dispatch(cancelImport());
    const expected = morning(store.getState().import.phase === 'idle' ? '03-02' : '03-09');
    await settle(store);
    expect([...dataDates(store), openProject(store).dataDate]).toEqual([expected, expected]);
    expect(store.getState().import).toEqual({ phase: 'idle' });
    expect(strayFiles(store)).toEqual([]);
    outcomes.add(expected);
  }
  expect(outcomes.size).toBe(2);
});

test('a second file takes over from the one being read, whose late progress and result are ignored', async () => {
  const parses = [];
  const parse = (_, signal, { onProgress }) => new Promise((finish) => parses.push({ signal, onProgress, finish }));
  const store = await launch({ parser: { parse } });
  phone.openWith('first.xer', xer());
  await until(() => parses.length === 1);
  phone.shareTo('second.xer', xer());
  await until(() => parses.length === 2);
  parses[1].onProgress(0.25);
  parses[0].onProgress(0.9);
  parses[0].finish(await fixedSchedule());
  await until(() => strayFiles(store).length === 1);
  expect(parses[0].signal.aborted).toBe(true);
  expect(store.getState().import).toEqual({ phase: 'reading', fileName: 'second.xer', progress: 0.25 });
  expect(disk.items.get('reading')).toContain('second.xer');

  parses[1].finish(await fixedSchedule());
  await settle(store);
  expect(recentNames(store)).toEqual(['second.xer']);
  expect(strayFiles(store)).toEqual([]);
});

describe('a file with the name of a recent', () => {
  async function offer(fields) {
    const store = await launch();
    await receive(store, 'job.xer');
    await receive(store, 'job.xer', xer(fields));
    return store;
  }

  test('asks first when it holds another project, and can replace it', async () => {
    const store = await offer({ projects: ['School'], dataDate: '2026-04-01' });
    expect(store.getState().import).toEqual({
      phase: 'confirming',
      fileName: 'job.xer',
      reason: 'otherProject',
      kept: { projectName: 'Depot', dataDate: morning('03-02') },
      incoming: { projectName: 'School', dataDate: morning('04-01') },
    });
    await answer(store, 'replace');
    expect(store.getState().library.recents).toMatchObject([{ projectName: 'School' }]);
    expect(strayFiles(store)).toEqual([]);
  });

  test('asks first when it is older, and after keeping both an update succeeds the newer', async () => {
    const store = await offer({ dataDate: '2026-02-02' });
    expect(store.getState().import.reason).toBe('earlierDataDate');
    await answer(store, 'keepBoth');
    expect(dataDates(store)).toEqual([morning('02-02'), morning('03-02')]);
    await receive(store, 'job.xer', xer({ dataDate: '2026-04-01' }));
    expect(dataDates(store)).toEqual([morning('04-01'), morning('02-02')]);
  });

  test.each([
    ['cancelled', (store) => store.dispatch(cancelImport())],
    ['overtaken by a file that fails', (store) => receive(store, 'photo.xer', 'not a schedule')],
  ])('changes nothing when the question is %s', async (_, leave) => {
    const store = await offer({ dataDate: '2026-02-02' });
    await leave(store);
    await answer(store, 'replace');
    expect(dataDates(store)).toEqual([morning('03-02')]);
    expect(strayFiles(store)).toEqual([]);
  });

  test('replaces nothing once its own copy is gone', async () => {
    const store = await offer({ dataDate: '2026-02-02' });
    disk.remove(strayFiles(store)[0]);
    await answer(store, 'replace');
    expect(store.getState().import.code).toBe('STORAGE');
    expect(dataDates(await relaunch())).toEqual([morning('03-02')]);
  });

  test('is not called too large when the app is ended during the question', async () => {
    await offer({ dataDate: '2026-02-02' });
    const store = await relaunch();
    expect(store.getState().import).toEqual({ phase: 'idle' });
    expect(strayFiles(store)).toEqual([]);
  });
});

test('the chosen project is remembered, and follows its name when an update changes the ids', async () => {
  const first = await launch();
  await receive(first, 'jobs.xer', xer({ projects: ['Depot', 'School', 'Clinic'] }));
  await answer(first, '2');
  expect(openProject(first).name).toBe('School');

  await receive(first, 'jobs.xer', xer({ projects: ['School', 'Depot', 'Clinic'], dataDate: '2026-03-09' }));
  expect(first.getState()).toMatchObject({ open: { projectId: null }, recents: [{ projectName: 'School' }] });
  const store = await relaunch();
  await store.dispatch(openRecent(store.getState().library.recents[0].id));
  expect(openProject(store)).toMatchObject({ name: 'School', dataDate: morning('03-09') });
});

test('the chosen code page is remembered for the file and its updates, and not for another project', async () => {
  const inBytes = (fields) => Buffer.from(xer({ task: 'B\xE9ton coul\xE9 \xE0 c\xF4t\xE9', ...fields }), 'latin1');
  const AS_CYRILLIC = 'Bйton coulй а cфtй';
  const first = await launch();
  await receive(first, 'job.xer', inBytes());
  const guessed = openProject(first).activities[0].name;
  expect(guessed).not.toBe(AS_CYRILLIC);
  await first.dispatch(reopenWithEncoding('windows-1251'));
  await settle(first);

  const store = await relaunch();
  await store.dispatch(openRecent(store.getState().library.recents[0].id));
  expect(openProject(store).activities[0].name).toBe(AS_CYRILLIC);
  await receive(store, 'job.xer', inBytes({ dataDate: '2026-03-09' }));
  expect(openProject(store).activities[0].name).toBe(AS_CYRILLIC);
  await receive(store, 'job.xer', inBytes({ projects: ['School'] }));
  await answer(store, 'keepBoth');
  expect(openProject(store).activities[0].name).toBe(guessed);
  expect(store.getState().library.recents.map((row) => row.encoding)).toEqual([null, 'windows-1251']);
});
