import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { recentOf } from '@/device/stored-library';
import { Pacer } from '@/lib/io/pacer';
import { keysOf } from '@/lib/jobs/event-keys';
import { changeSettings } from '@/store/settings';
import { NEXT_WEEK, update } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import FORMAT_1 from './format-1-on-phone.json';
import {
  COPIES,
  installFormat1,
  jobsOf,
  launch,
  openProject,
  questionOf,
  receive,
  recentNames,
  recentsOf,
  relaunch,
  reopen,
  strayFiles,
} from './harness';

const ROWS = JSON.parse(FORMAT_1.items.recents).value;

beforeEach(() => {
  phone.reset();
  installFormat1();
});

async function firstEventKey(store) {
  const { project, eventKeys } = store.getState().open;
  return (await keysOf(project, eventKeys.current, new Pacer())).get(project.activities[0]);
}

test('every recent and setting of format 1 opens as it was left, with no question', async () => {
  const store = await launch();
  expect(store.getState().settings.theme).toBe('SITE');
  expect(recentsOf(store)).toMatchObject(ROWS);
  await reopen(store, 'estate.xer');
  expect(openProject(store).name).toBe('Clinic');
  await reopen(store, 'beton.xer');
  expect(openProject(store).activities[0].name).toBe('Bйton coulй а cфtй');
  expect(jobsOf(store).map(({ codePage }) => codePage)).toContain('windows-1251');
  expect([jobsOf(store).length, strayFiles(store)]).toEqual([3, []]);
});

test('the first recent to be opened shows its changes, and each keeps the keys of its released UIDs', async () => {
  const store = await launch();
  await reopen(store, 'depot-2.xer');
  expect(store.getState().open).toMatchObject({
    earlier: { fileName: 'depot-1.xer' },
    comparison: { counts: { moved: 3, done: 1 } },
  });
  expect(await firstEventKey(store)).toBe('["Depot rev B","A0",0]');
  await reopen(store, 'depot-1.xer');
  expect(await firstEventKey(store)).toBe('["Depot rev A","A0",0]');
});

test('the first import is judged against the migrated recents, and corrects their calendar events', async () => {
  const store = await launch();
  await receive(store, 'depot-2.xer', update({ ...NEXT_WEEK, name: 'Depot rev C', dataDate: '2026-03-16', slip: 5 }));
  expect([questionOf(store), recentNames(store).length]).toEqual([null, 4]);
  expect(store.getState().open.comparison).toMatchObject({ counts: { moved: 3, done: 0 }, finishDays: 2 });
  expect(await firstEventKey(store)).toBe('["Depot rev B","A0",0]');
});

test('a migrated copy that no longer reads stays a recent, and does not hold up an import', async () => {
  disk.put(ROWS[0].localPath.replace('copies', COPIES), 'not a schedule');
  const store = await launch();
  await receive(store, 'depot-3.xer', update({ ...NEXT_WEEK, dataDate: '2026-03-16' }));
  expect([store.getState().open.earlier.fileName, recentNames(store).length]).toEqual(['depot-2.xer', 5]);
});

test('labels of format 1 rebuild a lost index', async () => {
  disk.items.delete('recents');
  expect(recentNames(await launch()).sort()).toEqual(ROWS.map((row) => row.displayName).sort());
});

test('a sample that format 1 stored is still known as the sample', () => {
  const value = { ...ROWS[0], displayName: SAMPLE_SCHEDULE.fileName, sourceUri: null };
  expect([recentOf({ version: 1, value }).isSample, recentOf({ version: 1, value: ROWS[0] }).isSample]).toEqual([
    true,
    false,
  ]);
});

test('what a later release stored is left as it is, and the app says why it shows nothing', async () => {
  await reopen(await launch(), 'depot-2.xer');
  for (const key of ['recents', 'settings']) disk.items.set(key, '{"version":3,"value":"unknown"}');
  const [items, files] = [new Map(disk.items), new Map(disk.files)];

  const store = await relaunch();
  expect(store.getState().import.code).toBe('NEWER_STORAGE');
  await receive(store, 'new.xer', update());
  expect(store.getState().import).toMatchObject({ code: 'NEWER_STORAGE', fileName: 'new.xer' });
  expect(await store.dispatch(changeSettings({ theme: 'DARK' }))).toBe(false);
  expect([disk.items, disk.files]).toEqual([items, files]);
});
