import { createAppStore } from '@/store';
import { failureDismissed } from '@/store/import-slice';
import { openRecent } from '@/store/open-recent';
import { removeRecent } from '@/store/library';
import { startUp } from '@/store/start-up';
import { at } from '../builders/model';
import { disk, FAULT_KINDS } from '../fakes/disk';
import { phone } from '../fakes/phone';
import { COPIES, launch, openProject, receive, recentNames, relaunch, settle, strayFiles, until, xer } from './harness';

const [OLD, NEW] = ['2026-03-02', '2026-03-09'];

async function launchWithTwoRecents() {
  phone.reset();
  const store = await launch();
  await receive(store, 'school.xer', xer({ projects: ['School'] }));
  await receive(store, 'depot.xer');
  return store;
}

/** Opens every recent, and gives each one's data date by its name. */
async function openAll(store) {
  const dates = [];
  for (const { id, displayName } of store.getState().library.recents) {
    await store.dispatch(openRecent(id));
    expect(store.getState()).toMatchObject({ import: { phase: 'idle' }, open: { recentId: id } });
    dates.push([displayName, openProject(store).dataDate]);
  }
  await settle(store);
  return dates.sort();
}

const both = (depotDate) => [
  ['depot.xer', at(`${depotDate} 08:00`)],
  ['school.xer', at(`${OLD} 08:00`)],
];

/** Runs `act` with the fault at its first storage step, then at its second, until there is no step left to strike. */
async function atEachStep(kind, act, check) {
  for (let step = 0; ; step++) {
    const store = await launchWithTwoRecents();
    await act(store, () => disk.inject(kind, step));
    if (!disk.fault.hasStruck) return step;
    const stateBefore = disk.hasCrashed ? null : store.getState();
    const restarted = await relaunch();
    check(await openAll(restarted), stateBefore);
    expect(strayFiles(restarted)).toEqual([]);
  }
}

async function startWithFault(arm) {
  phone.restart();
  arm();
  const store = createAppStore();
  void store.dispatch(startUp());
  await until(() => disk.hasCrashed || store.getState().settings.isLoaded);
}

describe.each(FAULT_KINDS)('a "%s" fault at each storage step in turn', (kind) => {
  test('of an update leaves the old version or the new one, and says which', async () => {
    const act = (store, arm) => (arm(), receive(store, 'depot.xer', xer({ dataDate: NEW })));
    const steps = await atEachStep(kind, act, (dates, before) => {
      if (before === null) return expect([both(OLD), both(NEW)]).toContainEqual(dates);
      expect(dates).toEqual(both(before.import.phase === 'failed' ? OLD : NEW));
      expect([undefined, 'STORAGE']).toContain(before.import.code);
    });
    expect(steps).toBeGreaterThan(15);
  });

  test('of reopening loses nothing', async () => {
    const act = (store, arm) => (
      arm(),
      void store.dispatch(openRecent(store.getState().library.recents[1].id)),
      settle(store)
    );
    expect(await atEachStep(kind, act, (dates) => expect(dates).toEqual(both(OLD)))).toBeGreaterThan(5);
  });

  test('of removing one recent spares the other', async () => {
    const act = (store, arm) => (
      arm(),
      void store.dispatch(removeRecent(store.getState().library.recents[0].id)),
      settle(store)
    );
    const steps = await atEachStep(kind, act, (dates, before) => {
      expect(dates).toContainEqual(both(OLD)[1]);
      if (before) expect(dates).toHaveLength(before.import.phase === 'failed' ? 2 : 1);
    });
    expect(steps).toBeGreaterThan(5);
  });

  test('of a start loses nothing', async () => {
    const act = (_, arm) => startWithFault(arm);
    expect(await atEachStep(kind, act, (dates) => expect(dates).toEqual(both(OLD)))).toBeGreaterThan(5);
  });

  test('of rebuilding the index loses no copy', async () => {
    const act = (_, arm) => (disk.items.set('recents', '{"vers'), startWithFault(arm));
    // A label that cannot be read either costs the file its name, and no more.
    expect(await atEachStep(kind, act, (dates) => expect(dates).toHaveLength(2))).toBeGreaterThan(7);
  });
});

test('a full disk does not keep a recent from opening', async () => {
  const store = await launchWithTwoRecents();
  disk.inject('full', 0);
  expect(await openAll(store)).toEqual(both(OLD));
});

test.each([
  ['missing', undefined],
  ['cut short', '{"version":1,"value":[{"id'],
  ['of another shape', '{"version":1,"value":{}}'],
  ['of a later version', '{"version":2,"value":[]}'],
  ['holding a broken row', '{"version":1,"value":[{"id":7},null]}'],
])('an index that is %s is rebuilt from the copies', async (_, index) => {
  await launchWithTwoRecents();
  disk.items.set('recents', index);
  const store = await relaunch();
  expect(recentNames(store)).toEqual(['depot.xer', 'school.xer']);
  expect(await openAll(store)).toEqual(both(OLD));
  expect(store.getState().library.recents.map((row) => row.contentHash.length)).toEqual([64, 64]);
});

test('a copy whose label is broken as well is still listed, and opens', async () => {
  await launchWithTwoRecents();
  disk.items.clear();
  for (const path of disk.filesUnder(COPIES)) if (path.endsWith('.label')) disk.put(path, '');
  const store = await relaunch();
  await openAll(store);
  expect(
    store
      .getState()
      .recents.map((row) => row.projectName)
      .sort(),
  ).toEqual(['Depot', 'School']);
});

test('a row whose copy is gone is dropped at start', async () => {
  const before = await launchWithTwoRecents();
  disk.remove(disk.filesUnder(COPIES).find((path) => path.endsWith(before.getState().library.recents[0].localPath)));
  const store = await relaunch();
  expect(recentNames(store)).toEqual(['school.xer']);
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
    expect(store.getState().library.recents).toEqual([]);
    expect(disk.filesUnder(COPIES)).toEqual([]);
    store.dispatch(failureDismissed());
    expect(store.getState().import).toEqual({ phase: 'idle' });
    expect((await relaunch()).getState().import).toEqual({ phase: 'idle' });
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
