import { startModeOf } from '@/device/job-choices';
import { Pacer } from '@/lib/io/pacer';
import { keysOf } from '@/lib/jobs/event-keys';
import { dayOf } from '@/lib/model/wall-time';
import { NO_TRADES } from '@/lib/queries/choices';
import { changeChoices, chooseStartMode } from '@/store/choices';
import { removeRecent } from '@/store/library';
import { changeProject, moveToJob } from '@/store/open-recent';
import { newerCopyOf } from '@/store/recent-rules';
import { at } from '../builders/model';
import { NEXT_WEEK, update, WORK, workOf } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import {
  answer,
  jobsOf,
  launch,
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

const ELECTRICAL = { ...NO_TRADES, choices: [{ kind: 'trade', trade: 'electrical' }] };
const ONE_WEEK_ON = { moved: 3, new: 0, done: 1, removed: 0 };
const UNSTARTED = { done: 0 };
const openOf = (store) => store.getState().open;
const day = (text) => dayOf(at(`2026-${text} 08:00`));

async function launchWith(...files) {
  const store = await launch();
  for (const [index, fields] of files.entries()) await receive(store, `${index + 1}.xer`, update(fields));
  return store;
}

async function act(store, thunk) {
  void store.dispatch(thunk);
  await untilAtRest(store);
  await untilAtRest(store);
}

async function eventKeysOf(store) {
  const { project, eventKeys } = openOf(store);
  return [...(await keysOf(project, eventKeys.current, new Pacer())).values()];
}

describe('houses of one template, before any work is finished', () => {
  const house = (name, shift, fields) => ({ name, shift, ...UNSTARTED, ...fields });
  const LATER = { dataDate: '2026-03-09', slip: 3 };
  const estate = (fields) => update(...[0, 30, 60].map((shift) => house('House', shift, fields)));

  async function openHouses(store, ...ids) {
    await receive(store, 'estate.xer', estate());
    await answer(store, ids[0]);
    const jobIds = [openOf(store).jobId];
    for (const id of ids.slice(1)) {
      await act(store, changeProject(id));
      jobIds.push(openOf(store).jobId);
    }
    return jobIds;
  }

  test('an update is offered against the house of its name, and not the one opened last', async () => {
    const store = await launchWith(house('Plot 1', 0), house('Plot 2', 30));
    await answer(store, 'otherJob');
    await receive(store, 'march.xer', update(house('Plot 1', 0, LATER)));
    expect(questionOf(store).kept.projectName).toBe('Plot 1');
  });

  test('in one file under a new name, each house finds its own job', async () => {
    const store = await launch();
    const [, second] = await openHouses(store, '1', '2', '3');
    await receive(store, 'march.xer', estate(LATER));
    await answer(store, '2');
    await answer(store, 'keepBoth');
    expect(openOf(store).jobId).toBe(second);
    expect(openOf(store).comparison.finishDays).toBe(3);
  });

  test("a house that was never opened does not take its neighbour's job unasked", async () => {
    const store = await launch();
    await openHouses(store, '3');
    await receive(store, 'estate.xer', estate(LATER));
    await answer(store, '2');
    expect(questionOf(store)).toMatchObject({ asksForJob: true });
  });
});

test('an update under another file and project name joins its job unasked, with its choices and changes', async () => {
  const first = await launchWith({});
  await first.dispatch(changeChoices({ trades: ELECTRICAL }));
  const keys = await eventKeysOf(first);
  const store = await relaunch();
  await receive(store, 'week 11.xer', update({ ...NEXT_WEEK, name: 'Depot rev B' }));
  expect(openOf(store)).toMatchObject({
    choices: { trades: ELECTRICAL },
    earlier: { fileName: '1.xer' },
    comparison: { counts: ONE_WEEK_ON, finishDays: 3 },
  });
  expect(await eventKeysOf(store)).toEqual(keys);
  expect([recentNames(store), jobsOf(store).length]).toEqual([['week 11.xer', '1.xer'], 1]);
});

test('two jobs of one title share neither choices nor calendar events', async () => {
  const store = await launchWith({ name: 'Project1' });
  await store.dispatch(changeChoices({ trades: ELECTRICAL }));
  const keys = await eventKeysOf(store);
  await receive(store, '2.xer', update({ name: 'Project1', work: workOf('school') }));
  expect(openOf(store)).toMatchObject({ choices: { trades: NO_TRADES }, comparison: null });
  expect((await eventKeysOf(store)).filter((key) => keys.includes(key))).toEqual([]);
});

test('versions are compared in the order of their age, however they were opened', async () => {
  const store = await launchWith({ dataDate: '2026-03-16', done: 5, slip: 3 }, {}, NEXT_WEEK);
  expect(openOf(store).earlier.fileName).toBe('2.xer');
  await reopen(store, '1.xer');
  expect(openOf(store)).toMatchObject({
    earlier: { fileName: '3.xer' },
    comparison: { counts: { moved: 0, done: 1 } },
  });
  const { library } = store.getState();
  const newer = library.recents.map((row) => newerCopyOf(library, row, row.lastProjectId)?.recent.displayName);
  expect(newer).toEqual([undefined, '1.xer', '1.xer']);
});

test('the same file again is no new version, and keeps its changes though the earlier copy is gone', async () => {
  const first = await launch();
  for (const fields of [{}, NEXT_WEEK, NEXT_WEEK]) await receive(first, 'job.xer', update(fields));
  const store = await relaunch();
  await receive(store, 'job (1).xer', update(NEXT_WEEK));
  expect(openOf(store).comparison.counts).toEqual(ONE_WEEK_ON);
  expect(jobsOf(store)[0].versions).toHaveLength(2);
});

test('a job keeps a list for each recent and the version before it, and goes with its last recent', async () => {
  const store = await launch();
  for (const date of ['02', '09', '16']) await receive(store, 'job.xer', update({ dataDate: `2026-03-${date}` }));
  expect(jobsOf(store)[0].versions.map(({ dataDate }) => dayOf(dataDate))).toEqual([day('03-09'), day('03-16')]);
  expect(strayFiles(store)).toEqual([]);
  await store.dispatch(removeRecent(recentsOf(store)[0]));
  expect([jobsOf(store), disk.files.size]).toEqual([[], 0]);
});

test('a list that was never written is made from its copy before that copy is replaced', async () => {
  const first = await launch();
  disk.inject('crash', /appendFile.*\.list/);
  await receive(first, 'job.xer', update());
  const store = await relaunch();
  await receive(store, 'job.xer', update(NEXT_WEEK));
  expect(openOf(store).comparison.counts).toEqual(ONE_WEEK_ON);
});

test('an earlier list that is damaged is reported, and the file still opens for export', async () => {
  const store = await launchWith({}, NEXT_WEEK);
  const list = [...disk.files.keys()].find((path) => path.endsWith(`${jobsOf(store)[0].versions[0].id}.list`));
  disk.put(list, disk.get(list).subarray(0, -20));
  await reopen(store, '2.xer');
  expect(store.getState()).toMatchObject({ notice: 'changesUnknown', open: { earlier: null, eventKeys: {} } });
});

describe('a file that is only likely the same job', () => {
  test('is not asked about when its names are the same and its data date is later', async () => {
    const store = await launchWith(UNSTARTED);
    await receive(store, '1.xer', update({ ...UNSTARTED, dataDate: '2026-03-09', slip: 2 }));
    expect([questionOf(store), recentNames(store), openOf(store).comparison.counts.moved]).toEqual([
      null,
      ['1.xer'],
      7,
    ]);
  });

  test('is asked about, in one question, when its finished work disagrees', async () => {
    const store = await launchWith({});
    await receive(store, '1.xer', update({ dataDate: '2026-03-09', shift: 30 }));
    expect(questionOf(store)).toMatchObject({ asksForJob: true, offersReplace: true, doubt: null });
    await answer(store, 'otherJob');
    expect([questionOf(store), recentsOf(store).length, jobsOf(store).length]).toEqual([null, 2, 2]);
  });

  test('is asked about once, and not when it comes again', async () => {
    const store = await launchWith(UNSTARTED, { ...UNSTARTED, slip: 2 });
    expect(questionOf(store)).toMatchObject({ asksForJob: true, offersReplace: false, kept: { fileName: '1.xer' } });
    await answer(store, 'keepBoth');
    await receive(store, 'again.xer', update(UNSTARTED));
    expect([questionOf(store), jobsOf(store).length]).toEqual([null, 1]);
  });

  test('can be taken out of the job and put back, and its calendar events follow', async () => {
    const store = await launchWith(UNSTARTED, { ...UNSTARTED, slip: 2 });
    await answer(store, 'keepBoth');
    const [{ jobId }, keys] = [openOf(store), await eventKeysOf(store)];

    await act(store, moveToJob(null));
    expect([jobsOf(store).length, openOf(store).comparison]).toEqual([2, null]);
    expect(jobsOf(store)[1].versions).toMatchObject([{ keptApartFrom: jobId }]);
    expect((await eventKeysOf(store)).filter((key) => keys.includes(key))).toEqual([]);

    await act(store, moveToJob(jobId));
    expect([jobsOf(store).length, openOf(store).comparison.counts.moved]).toEqual([1, 7]);
    expect(await eventKeysOf(store)).toEqual(keys);
    expect(strayFiles(store)).toEqual([]);
  });
});

test('two projects of one file are two jobs, and both outlive an update in which only one was opened', async () => {
  const store = await launch();
  await receive(store, 'estate.xer', update({ name: 'House 1' }, { name: 'House 2' }));
  await answer(store, '1');
  await act(store, changeProject('2'));
  await store.dispatch(changeChoices({ trades: ELECTRICAL }));
  expect(jobsOf(store)).toHaveLength(2);

  await receive(store, 'estate.xer', update({ name: 'House 1', ...NEXT_WEEK }, { name: 'House 2', ...NEXT_WEEK }));
  await answer(store, '1');
  expect([recentNames(store), openOf(store).choices.trades]).toEqual([['estate.xer'], NO_TRADES]);
  await act(store, changeProject('2'));
  expect(openOf(store)).toMatchObject({ choices: { trades: ELECTRICAL }, comparison: { counts: ONE_WEEK_ON } });
});

test('work that is renamed and renumbered keeps its calendar event, also after a restart', async () => {
  const first = await launchWith({});
  const keys = await eventKeysOf(first);
  await receive(first, '1.xer', update({ ...NEXT_WEEK, work: [...WORK.slice(0, 5), 'Paint', 'Hang doors'] }));
  const store = await relaunch();
  await reopen(store, '1.xer');
  expect(await eventKeysOf(store)).toEqual([...keys.slice(0, 5), keys[6], keys[5]]);
});

test.each([
  ['while the schedule was fresh lapses', '03-04', 'DATA_DATE'],
  ['when it was already old stays', '03-20', 'TODAY'],
])('a Today that was chosen %s', async (_, chosenOn, modeLater) => {
  await (await launchWith({})).dispatch(chooseStartMode('TODAY', day(chosenOn)));
  const store = await relaunch();
  await reopen(store, '1.xer');
  const { project, choices } = openOf(store);
  expect(startModeOf(project, day('03-16'), choices.start, 'DATA_DATE')).toBe('TODAY');
  expect(startModeOf(project, day('04-01'), choices.start, 'TODAY')).toBe(modeLater);
});

test('a choice that cannot be saved says so, and holds while the project is open', async () => {
  const store = await launchWith({});
  disk.inject('full', 0);
  await store.dispatch(changeChoices({ trades: ELECTRICAL }));
  expect(store.getState()).toMatchObject({ notice: 'choiceNotSaved', open: { choices: { trades: ELECTRICAL } } });
});

test('a Remove that fails does not blame free space', async () => {
  const store = await launchWith({});
  disk.inject('fail', /setItem/);
  await store.dispatch(removeRecent(recentsOf(store)[0]));
  expect(store.getState().import).toMatchObject({ code: 'NOT_REMOVED', fileName: '1.xer' });
});
