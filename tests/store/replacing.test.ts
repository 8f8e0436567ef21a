import { importSample } from '@/store/import-file';
import { cancelImport } from '@/store/import-steps';
import { listedRecents } from '@/store/recent-rules';
import { at } from '../builders/model';
import { NEXT_WEEK, update, WORK, workOf } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import { fixedParser, fixedSchedule } from '../fakes/services';
import {
  answer,
  jobsOf,
  launch,
  openProject,
  questionOf,
  receive,
  recentNames,
  recentsOf,
  relaunch,
  reopen,
  untilAtRest,
  strayFiles,
} from './harness';

beforeEach(() => phone.reset());

const morning = (day) => at(`2026-${day} 08:00`);
const dataDates = (store) => recentsOf(store).map((row) => row.dataDate);
const cutAtLineEnd = (text, lines) => `${text.split('\r\n').slice(0, -lines).join('\r\n')}\r\n`;
const EARLIER = { dataDate: '2026-02-02' };

async function offer(incoming, kept = update()) {
  const store = await launch();
  await receive(store, 'job.xer', kept);
  await receive(store, 'job.xer', incoming);
  return store;
}

async function receiveOtherJobs(store, count) {
  for (let n = 1; n <= count; n++) await receive(store, `${n}.xer`, update({ work: workOf(n) }));
}

test.each([
  ['a later data date', update(NEXT_WEEK)],
  ['another project name', update({ ...NEXT_WEEK, name: 'Depot rev B' })],
  ['the same data date', update({ slip: 2 })],
  ['half the activities', update({ work: WORK.slice(0, 4) })],
])('an update with %s replaces its copy unasked', async (_, incoming) => {
  const store = await offer(incoming);
  expect(questionOf(store)).toBeNull();
  expect(recentsOf(store)).toMatchObject([{ sizeBytes: incoming.length, id: store.getState().open.recentId }]);
  expect(strayFiles(store)).toEqual([]);
});

test.each([
  ['older', update(EARLIER), update()],
  ['older', update({ dataDate: null }), update({ dataDate: null, done: 4 })],
  ['otherWork', update({ name: 'Project1', work: workOf('school') }), update({ name: 'Project1' })],
  ['incomplete', cutAtLineEnd(update(), 3), update()],
  ['incomplete', cutAtLineEnd(update(), 9), update()],
  ['fewerActivities', update({ work: WORK.slice(0, 3) }), update()],
])('a file of the same name is asked about as %s', async (doubt, incoming, kept) => {
  const store = await offer(incoming, kept);
  expect(questionOf(store)).toMatchObject({ kind: 'filing', doubt, offersReplace: true, asksForJob: false });
  await answer(store, 'keepBoth');
  expect(recentsOf(store).map((row) => row.sizeBytes)).toEqual([incoming.length, kept.length]);
});

test('a file with fewer projects is asked about', async () => {
  const store = await launch();
  await receive(store, 'job.xer', update({}, { work: workOf('school') }));
  await answer(store, '1');
  await receive(store, 'job.xer', update(NEXT_WEEK));
  expect(questionOf(store).doubt).toBe('fewerProjects');
});

test('an MPX with even one activity fewer is asked about', async () => {
  const whole = await fixedSchedule([{ name: 'Depot', dataDate: '2026-03-02' }, { name: 'Yard' }]);
  const later = await fixedSchedule([
    { name: 'Depot', dataDate: '2026-03-09' },
    { name: 'Yard', activities: [] },
  ]);
  for (const format of ['XER', 'MPX']) {
    phone.reset();
    const store = await launch({ parser: fixedParser({ ...whole, format }, { ...later, format }) });
    for (let n = 0; n < 2; n++) {
      await receive(store, 'job');
      await answer(store, '1');
    }
    expect(questionOf(store)?.doubt).toBe(format === 'MPX' ? 'fewerActivities' : undefined);
  }
});

test('a cut copy that was kept is not what the next update is compared with', async () => {
  const store = await offer(cutAtLineEnd(update(), 3));
  await answer(store, 'keepBoth');
  await receive(store, 'next.xer', update(NEXT_WEEK));
  expect(store.getState().open.comparison.counts).toMatchObject({ new: 0, removed: 0 });
});

test('Replace puts another job in place of the copy, whose job goes with it', async () => {
  const store = await offer(update({ name: 'School', work: workOf('school') }));
  expect(questionOf(store)).toMatchObject({ kept: { projectName: 'Depot' }, incoming: { projectName: 'School' } });
  await answer(store, 'replace');
  expect(jobsOf(store)).toMatchObject([{ versions: [{ projectName: 'School' }] }]);
  expect(recentsOf(store)).toMatchObject([{ projectName: 'School' }]);
  expect(strayFiles(store)).toEqual([]);
});

test('after keeping both, an update succeeds the newer', async () => {
  const store = await offer(update(EARLIER));
  await answer(store, 'keepBoth');
  await receive(store, 'job.xer', update(NEXT_WEEK));
  expect(dataDates(store)).toEqual([morning('03-09'), morning('02-02')]);
});

test("an update replaces its own job's copy of two with one name, and never the other's", async () => {
  const school = { name: 'Depot', work: workOf('school') };
  const store = await offer(update(school));
  await answer(store, 'keepBoth');
  await receive(store, 'job.xer', update(NEXT_WEEK));
  expect(dataDates(store)).toEqual([morning('03-09'), morning('03-02')]);

  await receive(store, 'yard.xer', update({ work: workOf('yard') }));
  await receive(store, 'yard.xer', update({ ...school, ...NEXT_WEEK }));
  expect(questionOf(store)).toBeNull();
  expect(recentNames(store)).toEqual(['yard.xer', 'yard.xer', 'job.xer', 'job.xer']);
});

test('with 10 recents, Keep both keeps both even where the other is the oldest', async () => {
  const store = await launch();
  await receive(store, 'job.xer', update());
  await receiveOtherJobs(store, 9);
  await receive(store, 'job.xer', update(EARLIER));
  await answer(store, 'keepBoth');
  expect(recentNames(store)).toEqual(['job', 9, 8, 7, 6, 5, 4, 3, 2, 'job'].map((name) => `${name}.xer`));
  expect(strayFiles(store)).toEqual([]);
});

test('the sample never pushes out a real file', async () => {
  const store = await launch();
  await receiveOtherJobs(store, 10);
  const ten = recentNames(store);
  await store.dispatch(importSample());
  await untilAtRest(store);
  expect(store.getState().open.comparison.counts.moved).toBeGreaterThan(0);
  expect(listedRecents(store.getState().library).map((row) => row.displayName)).toEqual(ten);

  await receive(store, 'new.xer', update());
  expect(recentNames(store)).toEqual(['new.xer', ...ten.slice(0, 9)]);
  expect(strayFiles(store)).toEqual([]);
});

test('the sample is the first to make room for a real file', async () => {
  const store = await launch();
  await receiveOtherJobs(store, 9);
  const nine = recentNames(store);
  await store.dispatch(importSample());
  await receive(store, 'new.xer', update());
  expect(recentNames(store)).toEqual(['new.xer', ...nine]);
});

test('of projects that share a name, an update is held against the one that was chosen', async () => {
  const snapshots = (last) => update({ dataDate: '2026-01-05' }, { dataDate: '2026-02-02' }, last);
  const store = await launch();
  await receive(store, 'job.xer', snapshots({}));
  await answer(store, '3');
  await receive(store, 'job.xer', snapshots(NEXT_WEEK));
  await answer(store, '3');
  expect(questionOf(store)).toBeNull();
  expect(store.getState().open.earlier.dataDate).toBe(morning('03-02'));

  const restarted = await relaunch();
  expect(recentNames(restarted)).toEqual(['job.xer']);
  await reopen(restarted, 'job.xer');
  expect(openProject(restarted).dataDate).toBe(morning('03-09'));
});

test('a file of several projects stays a recent when its chooser is left', async () => {
  const store = await launch();
  await receive(store, 'estate.xer', update({}, { name: 'School', work: workOf('school') }));
  store.dispatch(cancelImport());
  await untilAtRest(store);
  await reopen(store, 'estate.xer');
  expect(questionOf(store).projects).toMatchObject([{ name: 'Depot' }, { name: 'School' }]);
});

test.each([
  ['cancelled', (store) => store.dispatch(cancelImport())],
  ['overtaken by a file that fails', (store) => receive(store, 'photo.xer', 'not a schedule')],
])('nothing changes when the question is %s', async (_, leave) => {
  const store = await offer(update(EARLIER));
  const { library } = store.getState();
  await leave(store);
  await answer(store, 'replace');
  expect(store.getState().library).toEqual(library);
  expect(strayFiles(store)).toEqual([]);
});

test('a file whose own copy is gone replaces nothing', async () => {
  const store = await offer(update(EARLIER));
  disk.remove(strayFiles(store)[0]);
  await answer(store, 'replace');
  expect(store.getState().import.code).toBe('STORAGE');
  expect(dataDates(await relaunch())).toEqual([morning('03-02')]);
});

test('a file is not called too large when the app is ended during the question', async () => {
  await offer(update(EARLIER));
  const store = await relaunch();
  expect(store.getState().import).toEqual({ phase: 'idle' });
  expect(strayFiles(store)).toEqual([]);
});
