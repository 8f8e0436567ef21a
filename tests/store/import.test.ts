import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { deviceRecentStore } from '@/device/storage/recent-store';
import { ReadError } from '@/lib/io/read-error';
import { removeJob } from '@/store/corrections';
import { cancelImport, importFile, openSample } from '@/store/import/open';
import { shutDown } from '@/store/start-up';
import { at } from '../builders/model';
import { otherJob } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import { fixedParser, fixedSchedule, memoryRecentStore } from '../fakes/services';
import {
  fileNames,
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

beforeEach(() => phone.reset());

const dataDates = (store) => recentsOf(store).map((row) => row.facts.dataDate);
const morning = (day) => at(`2026-${day} 08:00`);

test('the sample takes the same way as any file', async () => {
  const store = await launch();
  await store.dispatch(openSample());
  await store.dispatch(openSample());
  await untilAtRest();
  expect(fileNames(store).flat()).toHaveLength(2);
  expect(recentsOf(store)).toMatchObject([
    { displayName: SAMPLE_SCHEDULE.fileName, sizeBytes: SAMPLE_SCHEDULE.text.length, sourceUri: null },
  ]);
  expect(openProject(store).activities.length).toBeGreaterThan(10);
});

test('an update is recognised and compared through the parser and recents interfaces alone', async () => {
  const next = fixedSchedule([{ name: 'Depot', dataDate: '2026-03-09' }], '2026-03-05');
  const store = await launch({
    parser: fixedParser(fixedSchedule(), next, fixedSchedule()),
    recentStore: memoryRecentStore(),
  });
  for (const content of ['first', 'second']) {
    await store.dispatch(importFile({ uri: null, name: 'depot.xer', content }));
    await untilAtRest();
  }
  const { project, comparison } = store.getState().open;
  expect(comparison.changeOf(project.activities[0])).toMatchObject({ kind: 'moved', days: 2 });
  expect(recentNames(store)).toEqual(['depot.xer']);
});

test('the schedule is on screen, unfrozen, before it is compared or hashed', async () => {
  const store = await launch();
  await receive(store, 'depot.xer');
  phone.openWith('depot.xer', xer({ dataDate: '2026-03-09' }) + '\r\n');
  const first = await new Promise((resolve) =>
    store.subscribe(() => store.getState().open && resolve(store.getState())),
  );
  expect(first.open).toMatchObject({ outcome: 'comparing', file: { contentHash: '' } });
  await untilAtRest();
  expect(recentsOf(store)).toMatchObject([{ contentHash: expect.stringMatching(/^\w{64}$/) }]);
  expect(Object.isFrozen(openProject(store))).toBe(false);
});

test('removing a recent deletes its copy and closes it', async () => {
  const store = await launch();
  await receive(store, 'a.xer');
  await receive(store, 'b.xer', otherJob('School'));
  await store.dispatch(removeJob(jobsOf(store)[0].id));
  expect(recentNames(store)).toEqual(['a.xer']);
  expect(store.getState().open).toBeNull();
  expect(strayFiles(store)).toEqual([]);
});

test('a clock that was set back does not evict the file just opened', async () => {
  const store = await launch();
  for (let n = 1; n <= 10; n++) await receive(store, `${n}.xer`, otherJob(`Site ${n}`));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1000);
  await receive(store, 'new.xer');
  clock.mockRestore();
  expect(recentNames(await relaunch())[0]).toBe('new.xer');
});

test.each([
  [new ReadError('PROTECTED'), { code: 'PROTECTED' }],
  [new ReadError('UNREADABLE', 'codePage', '850'), { code: 'UNREADABLE', reason: 'codePage', detail: '850' }],
  [new RangeError('Array buffer allocation failed'), { code: 'TOO_LARGE' }],
])('error %# from a reader is a failed import', async (error, failure) => {
  const store = await launch({ parser: { parse: () => Promise.reject(error) } });
  await receive(store, 'depot.xer');
  expect(store.getState().import).toMatchObject({ phase: 'failed', fileName: 'depot.xer', ...failure });
  expect(strayFiles(store)).toEqual([]);
  expect((await relaunch()).getState().import).toEqual({ phase: 'idle' });
});

test.each(['parser', 'recentStore'])(
  "a programming error in the %s is the app's own, and keeps its cause",
  async (part) => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const error = new TypeError('undefined is not a function');
    const fail = () => Promise.reject(error);
    const broken = { parser: { parse: fail }, recentStore: { ...deviceRecentStore, update: fail } };
    const store = await launch({ [part]: broken[part] });
    await receive(store, 'depot.xer');
    expect(store.getState().import).toMatchObject({ code: 'BUG', detail: 'TypeError: undefined is not a function' });
    expect(logged.mock.calls).toEqual([[error]]);
    expect(strayFiles(store)).toEqual([]);
    logged.mockRestore();
  },
);

test('a store that is shut down ends its import, and the next one does not call the file too large', async () => {
  const first = await launch({ parser: { parse: () => new Promise(() => {}) } });
  phone.openWith('depot.xer', xer());
  await until(() => disk.items.has('reading'));
  first.dispatch(shutDown());
  expect((await launch()).getState().import).toEqual({ phase: 'idle' });
});

test('a remount while an update is being committed waits for it, and so loses neither copy', async () => {
  const first = await launch();
  await receive(first, 'depot.xer');
  const { step } = disk;
  let finishWriting;
  const slowDisk = jest.spyOn(disk, 'step').mockImplementation(async (description, ...rest) => {
    if (/^setItem recents/.test(description) && !finishWriting) await new Promise((go) => (finishWriting = go));
    return step.call(disk, description, ...rest);
  });
  phone.openWith('depot.xer', xer({ dataDate: '2026-03-09' }));
  await until(() => finishWriting);
  first.dispatch(shutDown());
  const second = launch();
  for (let turn = 0; turn < 20; turn++) await new Promise(setImmediate);
  finishWriting();
  expect(dataDates(await second)).toEqual([morning('03-09')]);
  slowDisk.mockRestore();
  expect(dataDates(await relaunch())).toEqual([morning('03-09')]);
});

test('a broken update leaves the earlier copy listed', async () => {
  const store = await launch();
  await receive(store, 'depot.xer');
  const { library } = store.getState();
  await receive(store, 'depot.xer', xer().slice(0, -40));
  expect(store.getState()).toMatchObject({ import: { code: 'UNREADABLE', reason: 'cutShort' }, library });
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
    await untilAtRest();
    expect(dataDates(store)).toEqual([expected]);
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
  await untilAtRest();
  expect(recentNames(store)).toEqual(['second.xer']);
  expect(strayFiles(store)).toEqual([]);
});
