import { zipSync } from 'fflate';

import { deviceParser } from '@/device/storage/schedule-parser';
import { createAppStore } from '@/store';
import { deleteFile, moveFile, removeJob } from '@/store/corrections';
import { openJob } from '@/store/import/open';
import { failureDismissed } from '@/store/import-slice';
import { startUp } from '@/store/start-up';
import { toggleChoice } from '@/store/trades';
import { at } from '../builders/model';
import { NEXT_WEEK, update, workOf } from '../builders/updates';
import { disk, FAULT_KINDS } from '../fakes/disk';
import { phone } from '../fakes/phone';
import FORMAT_2 from './format-2-on-phone.json';
import {
  COPIES,
  fileNames,
  install,
  jobsOf,
  launch,
  openProject,
  receive,
  recentNames,
  recentsOf,
  relaunch,
  reopen,
  untilAtRest,
  strayFiles,
  until,
  xer,
  ROOT,
} from './harness';
import { pick, pickedOf } from './user';

const [OLD, NEW] = ['2026-03-02', NEXT_WEEK.dataDate];

let stored;

/** The depot is open. It has a trade, and an earlier update. */
async function launchWithTwoRecents() {
  phone.reset();
  stored.folders.forEach((folder) => disk.folders.add(folder));
  stored.files.forEach((bytes, path) => disk.files.set(path, bytes));
  stored.items.forEach((text, key) => disk.items.set(key, text));
  const store = await launch();
  await reopen(store, 'depot.xer');
  return store;
}

beforeAll(async () => {
  const store = await launch();
  await receive(store, 'school.xer', update({ name: 'School', work: workOf('school') }));
  await receive(store, 'depot.xer', update({ dataDate: '2026-02-23', slip: -1 }));
  await receive(store, 'depot.xer', update());
  await pick(store, 'electrical');
  stored = { folders: new Set(disk.folders), files: new Map(disk.files), items: new Map(disk.items) };
});

/** Opens every job, and gives what each shows by its newest file's name. */
async function openAll(store) {
  const shown = [];
  for (const { id } of jobsOf(store)) {
    await store.dispatch(openJob(id));
    expect(store.getState()).toMatchObject({ import: { phase: 'idle' }, open: { jobId: id } });
    const { file, earlier } = store.getState().open;
    shown.push([file.displayName, [openProject(store).dataDate, earlier?.facts.dataDate, pickedOf(store)[0]]]);
  }
  return Object.fromEntries(shown.sort(([, a], [, b]) => a[0] - b[0]));
}

const morning = (day) => at(`${day} 08:00`);
const SCHOOL = [morning(OLD), undefined, undefined];
const BEFORE = { 'school.xer': SCHOOL, 'depot.xer': [morning(OLD), morning('2026-02-23'), 'electrical'] };
const UPDATED = { 'school.xer': SCHOOL, 'depot.xer': [morning(NEW), morning(OLD), 'electrical'] };
const isAsBefore = (shown) => expect(shown).toEqual(BEFORE);

/** Runs `act` with the fault at its first storage step, then at its second, until there is no step left to strike. */
async function atEachStep(kind, act, check, prepare = launchWithTwoRecents) {
  for (let step = 0; ; step++) {
    const store = await prepare();
    await act(store, () => disk.inject(kind, step));
    if (!disk.fault.hasStruck) return step;
    const stateBefore = disk.hasCrashed ? null : store.getState();
    const restarted = await relaunch();
    check(await openAll(restarted), stateBefore);
    expect([restarted.getState().notice, strayFiles(restarted)]).toEqual([null, []]);
  }
}

const dispatching = (thunkFor) => (store, arm) => {
  arm();
  void store.dispatch(thunkFor(store));
  return untilAtRest();
};

async function startWithFault(arm) {
  phone.restart();
  arm();
  const store = createAppStore();
  void store.dispatch(startUp());
  await until(() => disk.hasCrashed || store.getState().settings.isLoaded);
  return store;
}

describe.each(FAULT_KINDS)('a "%s" fault at each storage step in turn', (kind) => {
  test.each([
    ['an update', 'depot.xer', update(NEXT_WEEK)],
    ['a zipped update', 'mail.zip', zipSync({ 'depot.xer': new TextEncoder().encode(update(NEXT_WEEK)) })],
  ])('of %s leaves the old version or the new one with its changes, and says which', async (_, name, content) => {
    const act = (store, arm) => (arm(), receive(store, name, content));
    const steps = await atEachStep(kind, act, (shown, before) => {
      if (before === null) return expect([BEFORE, UPDATED]).toContainEqual(shown);
      expect(shown).toEqual(before.import.phase === 'failed' ? BEFORE : UPDATED);
      expect([undefined, 'STORAGE']).toContain(before.import.code);
    });
    expect(steps).toBeGreaterThan(40);
  });

  test('of reopening loses nothing', async () => {
    const act = dispatching((store) => openJob(jobsOf(store)[0].id));
    expect(await atEachStep(kind, act, isAsBefore)).toBeGreaterThan(10);
  });

  test('of saving a choice keeps the old one and says so, or the new one', async () => {
    const act = dispatching(() => toggleChoice({ kind: 'trade', trade: 'electrical' }));
    const steps = await atEachStep(kind, act, (shown, before) => {
      const dropped = { ...BEFORE, 'depot.xer': BEFORE['depot.xer'].with(2, undefined) };
      expect(before === null ? [BEFORE, dropped] : [before.notice ? BEFORE : dropped]).toContainEqual(shown);
    });
    expect(steps).toBeGreaterThan(3);
  });

  test('of moving a file out of its job loses no copy and no choice', async () => {
    const act = dispatching((store) => moveFile(recentsOf(store)[0].id));
    const separated = { ...BEFORE, 'depot.xer': BEFORE['depot.xer'].with(1, undefined) };
    const check = (shown) => expect([BEFORE, separated]).toContainEqual(shown);
    expect(await atEachStep(kind, act, check)).toBeGreaterThan(3);
  });

  test('of deleting a file spares the rest of its job', async () => {
    const act = dispatching((store) => deleteFile(recentsOf(store)[0].id));
    const deleted = { ...BEFORE, 'depot.xer': [morning('2026-02-23'), undefined, 'electrical'] };
    expect(await atEachStep(kind, act, (shown) => expect([BEFORE, deleted]).toContainEqual(shown))).toBeGreaterThan(5);
  });

  test('of removing one recent spares the other', async () => {
    const act = dispatching((store) => removeJob(jobsOf(store)[0].id));
    const steps = await atEachStep(kind, act, (shown, before) => {
      const removed = { 'school.xer': SCHOOL };
      if (before === null) return expect([BEFORE, removed]).toContainEqual(shown);
      expect(shown).toEqual(before.notice ? BEFORE : removed);
    });
    expect(steps).toBeGreaterThan(10);
  });

  test('of a start loses nothing', async () => {
    expect(await atEachStep(kind, (_, arm) => startWithFault(arm), isAsBefore)).toBeGreaterThan(5);
  });

  test('of rebuilding the index loses nothing', async () => {
    const act = (_, arm) => (disk.items.set('recents', '{"vers'), startWithFault(arm));
    expect(await atEachStep(kind, act, isAsBefore)).toBeGreaterThan(7);
  });

  test('of the migration, and of the first opening after it, loses nothing', async () => {
    const prepare = async () => (phone.reset(), install(FORMAT_2), createAppStore());
    const act = async (_, arm) => {
      const store = await startWithFault(arm);
      if (!disk.hasCrashed && jobsOf(store).length > 0) await reopen(store, 'depot-2.xer');
    };
    const check = (shown) => {
      expect(Object.keys(shown).sort()).toEqual(['beton.xer', 'depot-2.xer', 'estate.xer']);
      expect(shown['depot-2.xer']).toEqual([morning(NEW), morning(OLD), 'electrical']);
    };
    expect(await atEachStep(kind, act, check, prepare)).toBeGreaterThan(50);
  });
});

test('a full disk does not keep a recent from opening', async () => {
  const store = await launchWithTwoRecents();
  disk.inject('full', 0);
  expect(await openAll(store)).toEqual(BEFORE);
});

test.each([
  ['missing', undefined],
  ['cut short', '{"version":3,"value":[{"id'],
  ['of another shape', '{"version":3,"value":{}}'],
  ['holding a broken job', '{"version":3,"value":[{"id":7},null]}'],
])('an index that is %s gives way to its spare, with every choice', async (_, index) => {
  await launchWithTwoRecents();
  disk.items.set('recents', index);
  expect(await openAll(await relaunch())).toEqual(BEFORE);
});

test('where the spare is broken as well, every copy is still listed, and opens', async () => {
  await launchWithTwoRecents();
  disk.items.clear();
  disk.put(`${ROOT}/records/index.json`, '');
  const store = await relaunch();
  await openAll(store);
  expect(
    recentsOf(store)
      .map(({ facts }) => facts.name)
      .sort(),
  ).toEqual(['Depot', 'Depot', 'School']);
});

test('a damaged summary is made again, and a damaged earlier copy is reported while the newest opens', async () => {
  const [newest, earlier] = jobsOf(await launchWithTwoRecents())[0].files;
  disk.put(`${ROOT}/${newest.summaryPath}`, '{"fac');
  disk.put(`${ROOT}/${earlier.localPath}`, 'not a schedule');
  const store = await relaunch();
  await reopen(store, 'depot.xer');
  expect(store.getState().open.outcome).toBe('unreadable');
  expect([recentsOf(store)[0].summaryPath === newest.summaryPath, strayFiles(store)]).toEqual([false, []]);
});

test('a row whose copy is gone is dropped at start', async () => {
  const before = await launchWithTwoRecents();
  disk.remove(`${ROOT}/${recentsOf(before)[0].localPath}`);
  const store = await relaunch();
  expect(fileNames(store)).toEqual([['depot.xer'], ['school.xer']]);
  expect(strayFiles(store)).toEqual([]);
});

describe('when the system ends the app during a parse', () => {
  async function startEndlessParse() {
    phone.reset();
    const store = await launch({ parser: { parse: () => new Promise(() => {}) } });
    const uri = phone.openWith('huge.xer', xer());
    await until(() => disk.items.has('reading'));
    return { store, uri };
  }

  async function passThrough(...states) {
    for (const state of states) phone.setAppState(state);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }

  test('in front, the next start says once that the file is too large, and does not try again', async () => {
    const { uri } = await startEndlessParse();
    phone.restart();
    phone.openWith('huge.xer', xer(), { uri });
    const store = await launch();
    expect(store.getState().import).toMatchObject({ phase: 'failed', code: 'TOO_LARGE', fileName: 'huge.xer' });
    expect(store.getState().library).toEqual([]);
    expect(disk.filesUnder(COPIES)).toEqual([]);
    store.dispatch(failureDismissed());
    expect(store.getState().import).toEqual({ phase: 'idle' });
    expect((await relaunch()).getState().import).toEqual({ phase: 'idle' });
  });

  test('of an earlier copy behind the screen, that copy is read no more until the user opens it', async () => {
    const [, earlier] = jobsOf(await launchWithTwoRecents())[0].files;
    const parse = (path, ...rest) =>
      path === earlier.localPath ? new Promise(() => {}) : deviceParser.parse(path, ...rest);
    await reopen(await relaunch({ parser: { parse } }), 'depot.xer');
    const store = await relaunch({ parser: { parse } });
    expect(store.getState().import.code).toBe('TOO_LARGE');
    await reopen(store, 'depot.xer');
    expect(store.getState().open.outcome).toBe('unreadable');
    await receive(store, 'depot.xer', update(NEXT_WEEK));
    expect(store.getState().open.outcome).toBe('compared');
  });

  test('another file that launches the app is opened', async () => {
    await startEndlessParse();
    phone.restart();
    phone.openWith('depot.xer', xer());
    expect(recentNames(await launch())).toEqual(['depot.xer']);
  });

  test.each(['background', 'inactive'])('while it is %s, the file is not blamed', async (state) => {
    await startEndlessParse();
    await passThrough(state);
    expect((await relaunch()).getState().import).toEqual({ phase: 'idle' });
  });

  test('after it came back to the front, the file is blamed', async () => {
    await startEndlessParse();
    await passThrough('background', 'active');
    expect((await relaunch()).getState().import).toMatchObject({ code: 'TOO_LARGE' });
  });
});
