import sha256 from 'crypto-js/sha256';

import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { libraryOf } from '@/lib/library/migration';
import { deleteFile } from '@/store/corrections';
import { changeProject, openJob } from '@/store/import/open';
import { changeSettings } from '@/store/settings';
import { NEXT_WEEK, NEXT_WEEKS_CHANGES, update, WORK } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import FORMAT_1 from './format-1-on-phone.json';
import FORMAT_2 from './format-2-on-phone.json';
import REPLACED from './format-2-replaced-on-phone.json';
import {
  act,
  answer,
  changesOf,
  COPIES,
  fileNames,
  install,
  jobsOf,
  launch,
  openProject,
  questionOf,
  receive,
  recentNames,
  relaunch,
  reopen,
  strayFiles,
} from './harness';
import { codesIn, exportCalendar, pickedOf } from './user';

beforeEach(() => phone.reset());

const uidsOf = async (store) =>
  Object.fromEntries((await exportCalendar(store)).map(({ summary, uid }) => [summary, uid]));

async function receiveThirdUpdate(store, work = WORK) {
  await receive(store, 'depot-3.xer', update({ ...NEXT_WEEK, dataDate: '2026-03-16', slip: 5, work }));
  await answer(store, questionOf(store).jobs.find(({ newest }) => newest.displayName === 'depot-2.xer').id);
}

// Commit ef0ecb9 stored two updates, a chosen project, a code page and a theme.
describe('format 1', () => {
  const ROWS = JSON.parse(FORMAT_1.items.recents).value;
  const uidOf = (key) => `${sha256(key).toString().slice(0, 32)}@schedule-viewer`;
  beforeEach(() => install(FORMAT_1));

  test('every recent and setting opens as it was left, with no question', async () => {
    const store = await launch();
    expect([store.getState().settings.theme, recentNames(store)]).toEqual(['SITE', ROWS.map((row) => row.displayName)]);
    await reopen(store, 'estate.xer');
    expect(openProject(store).name).toBe('Clinic');
    await reopen(store, 'beton.xer');
    expect(openProject(store).activities[0].name).toBe('Bйton coulй а cфtй');
    expect([fileNames(store).flat().length, strayFiles(store)]).toEqual([4, []]);
  });

  test("the next update's calendar corrects the events that went out under the project's name", async () => {
    const store = await launch();
    await receiveThirdUpdate(store);
    expect((await uidsOf(store))['A5 Hang doors']).toBe(uidOf('["Depot rev B","A5",0]'));
  });

  test('recents that are surely one job become one card', async () => {
    const rows = ROWS.map((row) => ({ ...row, displayName: row.displayName.replace(/-\d/, '') }));
    disk.items.set('recents', JSON.stringify({ version: 1, value: rows }));
    for (const [path, bytes] of disk.files)
      disk.put(path, Buffer.from(bytes.toString('latin1').replace(' rev A', ' rev B'), 'latin1'));
    const store = await launch();
    await act(store, openJob(jobsOf(store).at(-1).id));
    expect([fileNames(store)[0], changesOf(store)]).toEqual([['depot.xer', 'depot.xer'], NEXT_WEEKS_CHANGES]);
  });

  test('a copy that no longer reads stays a recent, and does not hold up an import', async () => {
    disk.put(ROWS[0].localPath.replace('copies', COPIES), 'not a schedule');
    const store = await launch();
    await receiveThirdUpdate(store);
    expect([store.getState().open.earlier.displayName, fileNames(store).flat().length]).toEqual(['depot-2.xer', 5]);
  });

  test('a sample is still known as the sample', () => {
    const value = [{ ...ROWS[0], displayName: SAMPLE_SCHEDULE.fileName, sourceUri: null }, ROWS[1]];
    expect(libraryOf({ version: 1, value }).library.map(({ isSample }) => isSample)).toEqual([true, false]);
  });
});

// Commit 00b739f stored two updates with a trade, a word, a tick, a start and export choices, of which the second has
// renumbered the ticked row. It also stored a file of two projects with a trade each, and a code page.
describe('format 2', () => {
  beforeEach(() => install(FORMAT_2));

  test('each job is one card, and opens with its changes, choices, corrections and calendar UIDs', async () => {
    const store = await launch();
    expect([store.getState().settings.theme, fileNames(store)]).toEqual([
      'DARK',
      [['beton.xer'], ['estate.xer'], ['depot-2.xer', 'depot-1.xer']],
    ]);
    await act(store, openJob(jobsOf(store)[2].id));
    expect([changesOf(store), pickedOf(store), codesIn(store, 'electrical')]).toEqual([
      NEXT_WEEKS_CHANGES,
      ['electrical'],
      ['A3', 'A4', 'B5'],
    ]);
    expect(store.getState().open.choices).toMatchObject({
      start: 'TODAY',
      exportChoices: { hasWriteIn: true, language: 'es' },
    });
    expect(await uidsOf(store)).toEqual({
      'A4 Lay conduit': FORMAT_2.uids['Lay conduit'],
      'B5 Hang doors': FORMAT_2.uids['Hang doors'],
    });

    await reopen(store, 'estate.xer');
    expect([openProject(store).name, pickedOf(store)]).toEqual(['Clinic', ['concrete']]);
    await act(store, changeProject('1'));
    expect(pickedOf(store)).toEqual(['painting']);
    await reopen(store, 'beton.xer');
    expect(openProject(store).activities[0].name).toBe('Bйton coulй а cфtй');
    expect([...disk.files.keys()].filter((path) => path.includes('versions'))).toEqual([]);
    expect(strayFiles(await relaunch())).toEqual([]);
  });

  test('a file whose copy an update replaced still gives the changes, and its list goes with that update', async () => {
    phone.reset();
    install(REPLACED);
    const store = await launch();
    await reopen(store, 'depot.xer');
    expect([fileNames(store), changesOf(store)]).toEqual([
      [['depot.xer']],
      { ...NEXT_WEEKS_CHANGES, Survey: 'removed' },
    ]);
    expect(store.getState().open.slippage.finishDays).toBe(-4);

    await receive(store, 'depot.xer', update({ ...NEXT_WEEK, dataDate: '2026-03-16', slip: 5 }));
    expect(changesOf(store)).toEqual({ 'Lay conduit': 2, 'Hang doors': 2, Paint: 2 });
    await act(store, deleteFile(jobsOf(store)[0].files[1].id));
    expect([...disk.files.keys()].filter((path) => path.includes('versions'))).toEqual([]);
  });

  test('a tick and a UID follow their row into an update that comes first', async () => {
    const store = await launch();
    await receiveThirdUpdate(store, WORK.with(5, { name: 'Hang fire doors', code: 'B5' }));
    expect((await uidsOf(store))['B5 Hang fire doors']).toBe(FORMAT_2.uids['Hang doors']);
  });
});

test('what a later release stored is left as it is, and the app says why it shows nothing', async () => {
  await receive(await launch(), 'depot.xer');
  for (const key of ['recents', 'settings']) disk.items.set(key, '{"version":4,"value":"unknown"}');
  const [items, files] = [new Map(disk.items), new Map(disk.files)];

  const store = await relaunch();
  expect(store.getState().import.code).toBe('NEWER_STORAGE');
  await receive(store, 'new.xer', update());
  expect(store.getState().import).toMatchObject({ code: 'NEWER_STORAGE', fileName: 'new.xer' });
  expect(await store.dispatch(changeSettings({ theme: 'DARK' }))).toBe(false);
  expect([disk.items, disk.files]).toEqual([items, files]);
});
