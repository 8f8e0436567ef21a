import { zipSync } from 'fflate';

import { NO_TRADES } from '@/lib/queries/choices';
import { createAppStore } from '@/store';
import { changeChoices } from '@/store/choices';
import { failureDismissed } from '@/store/import-slice';
import { removeRecent } from '@/store/library';
import { moveToJob, openRecent } from '@/store/open-recent';
import { startUp } from '@/store/start-up';
import { at } from '../builders/model';
import { NEXT_WEEK, update, workOf } from '../builders/updates';
import { disk, FAULT_KINDS } from '../fakes/disk';
import { phone } from '../fakes/phone';
import {
  COPIES,
  installFormat1,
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
} from './harness';

const [OLD, NEW] = ['2026-03-02', NEXT_WEEK.dataDate];
const tradesOf = (trade) => ({ ...NO_TRADES, choices: [{ kind: 'trade', trade }] });

let stored;

/** The depot is open. It has a trade, and an earlier version whose copy is gone. */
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
  await receive(store, 'depot.xer', update({ dataDate: '2026-02-23' }));
  await receive(store, 'depot.xer', update());
  await store.dispatch(changeChoices({ trades: tradesOf('electrical') }));
  stored = { folders: new Set(disk.folders), files: new Map(disk.files), items: new Map(disk.items) };
});

/** Opens every recent, and gives what each shows by its name. */
async function openAll(store) {
  const shown = {};
  for (const { id, displayName } of recentsOf(store)) {
    await store.dispatch(openRecent(id));
    await untilAtRest(store);
    expect(store.getState()).toMatchObject({ import: { phase: 'idle' }, open: { recentId: id } });
    const { earlier, choices } = store.getState().open;
    shown[displayName] = [openProject(store).dataDate, earlier?.dataDate, choices.trades.choices[0]?.trade];
  }
  expect(Object.keys(shown)).toHaveLength(recentsOf(store).length);
  return shown;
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
  return untilAtRest(store).then(() => untilAtRest(store));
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
    const act = dispatching((store) => openRecent(recentsOf(store)[0].id));
    expect(await atEachStep(kind, act, isAsBefore)).toBeGreaterThan(10);
  });

  test('of saving a choice keeps the old one and says so, or the new one', async () => {
    const act = dispatching(() => changeChoices({ trades: tradesOf('plumbing') }));
    const steps = await atEachStep(kind, act, (shown, before) => {
      const trade = !before || before.notice === 'choiceNotSaved' ? 'electrical' : 'plumbing';
      expect(shown).toEqual({ ...BEFORE, 'depot.xer': BEFORE['depot.xer'].with(2, trade) });
    });
    expect(steps).toBeGreaterThan(3);
  });

  test('of taking a version out of its job loses no copy and no choice', async () => {
    const act = dispatching(() => moveToJob(null));
    const separated = { ...BEFORE, 'depot.xer': BEFORE['depot.xer'].with(1, undefined) };
    const check = (shown) => expect([BEFORE, separated]).toContainEqual(shown);
    expect(await atEachStep(kind, act, check)).toBeGreaterThan(20);
  });

  test('of removing one recent spares the other', async () => {
    const act = dispatching((store) => removeRecent(recentsOf(store)[0]));
    const steps = await atEachStep(kind, act, (shown, before) => {
      const removed = { 'school.xer': SCHOOL };
      if (before === null) return expect([BEFORE, removed]).toContainEqual(shown);
      expect(shown).toEqual(before.import.phase === 'failed' ? BEFORE : removed);
    });
    expect(steps).toBeGreaterThan(10);
  });

  test('of a start loses nothing', async () => {
    expect(await atEachStep(kind, (_, arm) => startWithFault(arm), isAsBefore)).toBeGreaterThan(5);
  });

  test('of rebuilding the index loses no copy', async () => {
    const act = (_, arm) => (disk.items.set('recents', '{"vers'), startWithFault(arm));
    const check = (shown) => expect(Object.keys(shown).sort()).toEqual(['depot.xer', 'school.xer']);
    expect(await atEachStep(kind, act, check)).toBeGreaterThan(7);
  });

  test('of the migration, and of the first import after it, loses nothing', async () => {
    const prepare = async () => (phone.reset(), installFormat1(), createAppStore());
    const act = async (_, arm) => {
      const store = await startWithFault(arm);
      if (!disk.hasCrashed) await receive(store, 'depot-3.xer', update({ ...NEXT_WEEK, dataDate: '2026-03-16' }));
    };
    const check = ({ 'depot-3.xer': imported, ...migrated }) => {
      expect(Object.keys(migrated).sort()).toEqual(['beton.xer', 'depot-1.xer', 'depot-2.xer', 'estate.xer']);
      expect(migrated['depot-2.xer']).toEqual([morning(NEW), morning(OLD), undefined]);
      if (imported) expect(imported[1]).toBe(morning(NEW));
    };
    expect(await atEachStep(kind, act, check, prepare)).toBeGreaterThan(100);
  }, 300_000);
});

test('a full disk does not keep a recent from opening', async () => {
  const store = await launchWithTwoRecents();
  disk.inject('full', 0);
  expect(await openAll(store)).toEqual(BEFORE);
});

test.each([
  ['missing', undefined],
  ['cut short', '{"version":2,"value":{"recents":[{"id'],
  ['of another shape', '{"version":2,"value":{}}'],
  ['holding a broken row', '{"version":2,"value":{"recents":[{"id":7},null],"jobs":[]}}'],
])('an index that is %s is rebuilt from the copies', async (_, index) => {
  await launchWithTwoRecents();
  disk.items.set('recents', index);
  const store = await relaunch();
  expect(recentNames(store)).toEqual(['depot.xer', 'school.xer']);
  expect(await openAll(store)).toEqual({ 'depot.xer': SCHOOL, 'school.xer': SCHOOL });
  expect(jobsOf(store)).toHaveLength(2);
  expect(store.getState().library.recents.map((row) => row.contentHash.length)).toEqual([64, 64]);
});

test('a copy whose label is broken as well is still listed, and opens', async () => {
  await launchWithTwoRecents();
  disk.items.clear();
  for (const path of disk.filesUnder(COPIES)) if (path.endsWith('.label')) disk.put(path, '');
  const store = await relaunch();
  await openAll(store);
  expect(
    recentsOf(store)
      .map((row) => row.projectName)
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
