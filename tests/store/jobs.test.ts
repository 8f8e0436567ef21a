import { MEGABYTE } from '@/lib/io/limits';
import { homeLineOf } from '@/lib/library/home-line';
import { nameOfJob } from '@/lib/library/job';
import { jobsOnHome, withinFileLimits } from '@/lib/library/limits';
import { changeJobChoices, chooseStartMode } from '@/store/choices';
import { deleteFile, moveFile, removeJob, sayNewest } from '@/store/corrections';
import { cancelImport, changeProject, openJob, openSample } from '@/store/import/open';
import { changeSettings } from '@/store/settings';
import { at, day } from '../builders/model';
import { mspdi, task } from '../builders/mspdi';
import { largeJob } from '../builders/site-job';
import { NEXT_WEEK, NEXT_WEEKS_CHANGES, otherJob, update, weeksOn, WORK, workOf } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import {
  act,
  answer,
  changesOf,
  fileNamed,
  fileNames,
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
import { codesIn, pick, pickedOf, tick } from './user';

beforeEach(() => phone.reset());

const openOf = (store) => store.getState().open;
const idOf = (store, name) => fileNamed(store, name).id;
const openFirstJob = (store) => act(store, openJob(jobsOf(store)[0].id));

/** Takes the file as an update of the likeliest job, if the app asks. */
async function receiveUpdate(store, name, content) {
  await receive(store, name, content);
  if (questionOf(store)) await answer(store, questionOf(store).jobs[0].id);
}

async function launchWith(...contents) {
  const store = await launch();
  for (const [index, content] of contents.entries()) await receiveUpdate(store, `${index + 1}.xer`, content);
  return store;
}

const nineOthers = () => Array.from({ length: 9 }, (_, n) => otherJob(`Site ${n}`));

describe('a recent is a job', () => {
  test('weekly updates of two jobs never push out a third, or its trade', async () => {
    const store = await launchWith(otherJob('School'));
    await pick(store, 'painting');
    for (let week = 0; week < 14; week++) {
      await receiveUpdate(store, `depot ${week}.xer`, weeksOn(week));
      await receiveUpdate(store, `clinic ${week}.xer`, weeksOn(week, { name: 'Clinic', work: workOf('clinic') }));
    }
    expect(fileNames(store).map((names) => [names[0], names.length])).toEqual([
      ['clinic 13.xer', 12],
      ['depot 13.xer', 12],
      ['1.xer', 1],
    ]);
    await reopen(store, '1.xer');
    expect([pickedOf(store), strayFiles(store)]).toEqual([['painting'], []]);
  });

  test('an 11th job pushes out the one opened longest ago, and a notice names it', async () => {
    const store = await launchWith(update(), ...nineOthers());
    await reopen(store, '1.xer');
    await receive(store, 'new.xer', otherJob('School'));
    expect([jobsOf(store).length, fileNamed(store, '2.xer'), strayFiles(store)]).toEqual([10, undefined, []]);
    expect(store.getState().notice).toEqual({ key: 'home.pushedOut', job: 'Site 0' });
  });

  test('a file of several projects pushes out nothing before its chooser is answered, and never its own job', async () => {
    const estate = (fields) => update(fields, { name: 'School', work: workOf('school') });
    const store = await launch();
    await receive(store, 'estate.xer', estate({}));
    await answer(store, '1');
    for (const [n, content] of nineOthers().entries()) await receive(store, `${n}.xer`, content);
    const before = jobsOf(store);
    await receive(store, 'estate.xer', estate(NEXT_WEEK));
    await act(store, cancelImport());
    expect([jobsOf(store), strayFiles(store)]).toEqual([before, []]);

    await receive(store, 'estate.xer', estate(NEXT_WEEK));
    await answer(store, '1');
    expect([jobsOf(store).length, store.getState().notice, changesOf(store)]).toEqual([10, null, NEXT_WEEKS_CHANGES]);
  });

  test('the sample pushes out nothing, and gives way to a real job', async () => {
    const store = await launchWith(update(), ...nineOthers());
    await act(store, openSample());
    expect(openOf(store).outcome).toBe('compared');
    expect(jobsOnHome(jobsOf(store)).map(({ isSample }) => isSample)).toEqual(Array(10).fill(false));
  });

  test('past its newest two, a job keeps files only under 100 MB, and always the one just opened', () => {
    const job = (...sizes) => ({ files: sizes.map((size, id) => ({ id, sizeBytes: size * MEGABYTE })) });
    const kept = (sizes, opened) => withinFileLimits(job(...sizes), opened).files.map(({ id }) => id);
    expect(kept([30, 30, 30, 30], 0)).toEqual([0, 1, 2]);
    expect(kept([90, 90, 1], 0)).toEqual([0, 1]);
    expect(kept([30, 30, 30, 30], 3)).toEqual([0, 1, 3]);
  });

  test('the same content again is no new file, keeps its changes, and mends a damaged copy', async () => {
    const store = await launchWith(update(), update(NEXT_WEEK));
    disk.put(
      [...disk.files.keys()].find((path) => path.endsWith(fileNamed(store, '2.xer').localPath)),
      'damaged',
    );
    await receive(store, 'again.xer', update(NEXT_WEEK));
    expect([fileNames(store), changesOf(store), strayFiles(store)]).toEqual([
      [['2.xer', '1.xer']],
      NEXT_WEEKS_CHANGES,
      [],
    ]);
  });

  test('a job keeps its name, trade and start through an update and a restart', async () => {
    const first = await launchWith(update());
    await pick(first, 'electrical');
    await act(first, chooseStartMode('TODAY'));
    await act(first, changeJobChoices(jobsOf(first)[0].id, { name: 'River job' }));
    const store = await relaunch();
    await receiveUpdate(store, 'other name.xer', update({ ...NEXT_WEEK, name: 'Depot rev B' }));
    expect([nameOfJob(jobsOf(store)[0]), pickedOf(store), openOf(store).choices.start]).toEqual([
      'River job',
      ['electrical'],
      'TODAY',
    ]);
  });
});

describe('the order', () => {
  const saved = (LastSaved, Finish) => mspdi({ LastSaved, tasks: [task(1, { Finish: `${Finish}T17:00:00` })] });

  test('of files without a data date is that of their saving, and the user can overrule it', async () => {
    const store = await launch();
    await receive(store, 'job.xml', saved('2026-03-09T10:00:00', '2026-03-13'));
    const newer = openOf(store).file.id;
    await receive(store, 'job.xml', saved('2026-03-02T10:00:00', '2026-03-06'));
    const older = openOf(store).file.id;
    expect([jobsOf(store)[0].files.map(({ id }) => id), changesOf(store)]).toEqual([[newer, older], null]);
    await openFirstJob(store);
    expect(changesOf(store)).toEqual({ 'Task 1': 7 });

    await act(store, sayNewest(older));
    await openFirstJob(store);
    expect([openOf(store).file.id, changesOf(store)]).toEqual([older, { 'Task 1': -7 }]);
    await receive(store, 'job.xml', saved('2026-03-16T10:00:00', '2026-03-20'));
    expect([openOf(store).earlier.id, changesOf(store)]).toEqual([older, { 'Task 1': 14 }]);
  });

  test('does not hang on the order of arrival', async () => {
    const store = await launchWith(weeksOn(2), weeksOn(0), weeksOn(1));
    expect([fileNames(store), openOf(store).earlier.displayName]).toEqual([[['1.xer', '3.xer', '2.xer']], '2.xer']);
  });
});

describe('a guess', () => {
  const secondHouse = (fields) => update({ name: 'Lot 14', dataDate: '2026-03-05', slip: 30, ...fields });

  test('two houses that share three finished rows are asked about, and both stay under one file name', async () => {
    const store = await launch();
    await receive(store, 'lot.xer', update());
    await receive(store, 'lot.xer', secondHouse());
    expect(questionOf(store)).toMatchObject({ kind: 'job', jobs: [{ name: 'Depot' }] });
    await answer(store, '');
    expect(jobsOf(store).map(nameOfJob)).toEqual(['Lot 14', 'Depot']);
  });

  test('among several likely jobs, the one of the same name is offered first', async () => {
    const store = await launchWith(update());
    await receive(store, '2.xer', secondHouse());
    await answer(store, '');
    await receive(store, '3.xer', update(NEXT_WEEK));
    expect(questionOf(store).jobs.map(({ name }) => name)).toEqual(['Depot', 'Lot 14']);
  });

  test('a wrong answer can be put right one update later, and both jobs keep the corrections', async () => {
    const store = await launchWith(update());
    await pick(store, 'electrical');
    await tick(store, 'electrical', 'A6', true);
    await receiveUpdate(store, 'wrong.xer', secondHouse({ work: WORK.with(6, null) }));
    await receiveUpdate(store, '2.xer', update(NEXT_WEEK));
    await act(store, moveFile(idOf(store, 'wrong.xer')));
    expect(fileNames(store)).toEqual([['wrong.xer'], ['2.xer', '1.xer']]);
    await reopen(store, '2.xer');
    expect([changesOf(store), codesIn(store, 'electrical')]).toEqual([NEXT_WEEKS_CHANGES, ['A4', 'A6']]);
    await reopen(store, 'wrong.xer');
    expect(pickedOf(store)).toEqual(['electrical']);
  });

  test('joining two jobs keeps the choices and corrections of both', async () => {
    const store = await launchWith(update());
    await pick(store, 'electrical');
    await tick(store, 'electrical', 'A5', true);
    await receive(store, '2.xer', update(NEXT_WEEK));
    await answer(store, '');
    await pick(store, 'painting');
    await tick(store, 'electrical', 'A4', false);
    await act(store, changeJobChoices(jobsOf(store)[0].id, { name: 'River job' }));
    await act(store, moveFile(idOf(store, '2.xer'), jobsOf(store)[1].id));
    await openFirstJob(store);
    expect([jobsOf(store).map(nameOfJob), pickedOf(store)]).toEqual([['River job'], ['electrical', 'painting']]);
    expect([changesOf(store), codesIn(store, 'electrical')]).toEqual([NEXT_WEEKS_CHANGES, ['A5']]);
  });

  test.each([
    ['cancelled', (store) => act(store, cancelImport())],
    ['overtaken by a file that fails', (store) => receive(store, 'photo.xer', 'not a schedule')],
    ['ended by the system', () => {}],
  ])('nothing changes, and no file is called too large, when the question is %s', async (_, leave) => {
    const first = await launchWith(update());
    await receive(first, '2.xer', secondHouse());
    await leave(first);
    const store = await relaunch();
    expect([fileNames(store), store.getState().import, strayFiles(store)]).toEqual([
      [['1.xer']],
      { phase: 'idle' },
      [],
    ]);
  });

  test('a file whose copy is gone by the answer is not filed', async () => {
    const store = await launchWith(update());
    await receive(store, '2.xer', secondHouse());
    disk.remove(strayFiles(store)[0]);
    await answer(store, '');
    expect([store.getState().import.code, recentNames(await relaunch())]).toEqual(['STORAGE', ['1.xer']]);
  });
});

describe('a file of several projects', () => {
  const houses = (first, second) => update({ name: 'Lot 1', ...first }, { name: 'Lot 2', shift: 30, ...second });

  async function receiveAs(store, content, projectId) {
    await receive(store, 'estate.xer', content);
    await answer(store, projectId);
  }

  test('opened again on another project asks nothing more, invents no change, and keeps each trade', async () => {
    const store = await launch();
    await receiveAs(store, houses(), '1');
    await pick(store, 'electrical');
    await receiveAs(store, houses(), '2');
    expect([questionOf(store), fileNames(store), changesOf(store), pickedOf(store)]).toEqual([
      null,
      [['estate.xer']],
      null,
      [],
    ]);
    await act(store, changeProject('1'));
    expect(pickedOf(store)).toEqual(['electrical']);
  });

  test("passes each project's trade to its like in the next file, whatever its id, and none to a new house", async () => {
    const store = await launch();
    await receiveAs(store, houses(), '1');
    await pick(store, 'electrical');
    await act(store, changeProject('2'));
    await pick(store, 'painting');
    const next = update({ name: 'Lot 3' }, { name: 'Lot 1', ...NEXT_WEEK }, { name: 'Lot 2', shift: 30 });
    await receiveAs(store, next, '2');
    expect([questionOf(store), pickedOf(store), changesOf(store)]).toEqual([null, ['electrical'], NEXT_WEEKS_CHANGES]);
    await act(store, changeProject('3'));
    expect([pickedOf(store), changesOf(store)]).toEqual([['painting'], null]);
    await act(store, changeProject('1'));
    expect([pickedOf(store), changesOf(store)]).toEqual([[], null]);
  });

  test('stays the newest when the user turns to a project that has an older data date', async () => {
    const idle = { dataDate: '2026-01-05' };
    const store = await launch();
    await receiveAs(store, houses({}, idle), '1');
    await receiveAs(store, houses(NEXT_WEEK, idle), '1');
    const { id } = openOf(store).file;
    await act(store, changeProject('2'));
    await openFirstJob(store);
    expect([openOf(store).file.id, openProject(store).dataDate]).toEqual([id, at('2026-01-05 08:00')]);
  });
});

describe('a partial file', () => {
  const extract = (fields) => update({ work: WORK.map((name, n) => (n === 4 || n === 5 ? name : null)), ...fields });

  test('removes nothing, and the next whole file is compared with the last whole one', async () => {
    const store = await launchWith(update());
    await tick(store, 'electrical', 'A6', true);
    await receiveUpdate(store, 'extract.xer', extract({ dataDate: '2026-03-05', slip: 1 }));
    expect(changesOf(store)).toEqual({ 'Lay conduit': 1, 'Hang doors': 1 });
    await receiveUpdate(store, 'whole.xer', update({ ...NEXT_WEEK, work: WORK.with(6, 'Paint walls') }));
    expect([openOf(store).earlier.displayName, codesIn(store, 'electrical')]).toEqual(['1.xer', ['A4', 'A6']]);
  });

  test("of the same day is the older, so it leaves the whole file's changes alone", async () => {
    const store = await launchWith(update(), update(NEXT_WEEK), extract(NEXT_WEEK));
    await openFirstJob(store);
    expect([openOf(store).file.displayName, changesOf(store)]).toEqual(['2.xer', NEXT_WEEKS_CHANGES]);
  });

  test('is also a master that was saved with a subproject collapsed', async () => {
    const own = [1, 2, 3].map((uid) => task(uid));
    const block = (fields) => task(4, { IsSubproject: 1, SubprojectName: 'Block B.mpp', Summary: 1, ...fields });
    const store = await launch();
    await receive(
      store,
      'master.xml',
      mspdi({ tasks: [...own, block({ Project: { Tasks: { Task: task(1, { Name: 'Roof B' }) } } })] }),
    );
    await receive(store, 'master.xml', mspdi({ StatusDate: '2026-03-09T08:00:00', tasks: [...own, block()] }));
    expect([openOf(store).earlier.facts.activityCount, changesOf(store)]).toEqual([4, {}]);
  });
});

describe('a tick', () => {
  const doors = (...rows) => [...WORK.slice(0, 5), ...rows];
  const on = (floor, code, name = 'Hang doors') => ({ name, code, floor });

  test('follows its row through renames and new IDs, forward, back, and past a deleted file', async () => {
    const store = await launchWith(update({ work: doors(on(1, 'D1'), on(2, 'D2')) }));
    await tick(store, 'doors', 'D1', false);
    await receiveUpdate(store, '2.xer', weeksOn(1, { work: doors(on(1, 'D1', 'Hang fire doors'), on(2, 'D2')) }));
    expect(codesIn(store, 'doors')).toEqual(['D2']);
    await receiveUpdate(store, '3.xer', weeksOn(2, { work: doors(on(1, 'D2', 'Hang fire doors'), on(2, 'D3')) }));
    expect(codesIn(store, 'doors')).toEqual(['D3']);
    await reopen(store, '2.xer');
    expect(codesIn(store, 'doors')).toEqual(['D2']);
    await act(store, deleteFile(idOf(store, '3.xer')));
    await act(store, deleteFile(idOf(store, '2.xer')));
    await openFirstJob(store);
    expect(codesIn(store, 'doors')).toEqual(['D2']);
  });

  test('never passes to a namesake once its row is deleted', async () => {
    const store = await launchWith(update({ work: doors(on(1, 'D1'), on(2, 'D2')) }));
    await tick(store, 'doors', 'D1', false);
    await receiveUpdate(store, '2.xer', weeksOn(1, { work: doors(on(1, 'X', 'Sweep'), on(2, 'D1')) }));
    expect(codesIn(store, 'doors')).toEqual(['D1']);
    await receiveUpdate(store, '3.xer', weeksOn(2, { work: doors(on(1, 'X', 'Sweep'), on(3, 'D9')) }));
    expect(codesIn(store, 'doors')).toEqual(['D9']);
  });
});

test("Home's line needs counts for the newest file, the chosen trade and the app's language", async () => {
  const store = await launchWith(update());
  const lineOf = (language = 'en') => homeLineOf(jobsOf(store)[0], day('2026-03-18'), language);
  expect(lineOf()).toMatchObject({ choices: [], thisWeek: 1, carriedOver: 2 });
  await pick(store, 'painting');
  expect(lineOf()).toMatchObject({ thisWeek: 0, carriedOver: 0, nextStart: day('2026-03-23') });
  expect(lineOf('de')).toBeNull();
  await store.dispatch(changeSettings({ language: 'de' }));
  expect(lineOf('de')).not.toBeNull();

  await receiveUpdate(store, 'old.xer', weeksOn(-1));
  await pick(store, 'doors');
  expect(lineOf('de')).toBeNull();
});

test('a choice that cannot be saved says so, and holds while the project is open', async () => {
  const store = await launchWith(update());
  disk.inject('full', 0);
  await pick(store, 'electrical');
  expect([store.getState().notice, pickedOf(store)]).toEqual([{ key: 'settings.notSaved' }, ['electrical']]);
});

test('a Remove that fails does not blame free space', async () => {
  const store = await launchWith(update());
  disk.inject('fail', /setItem/);
  await act(store, removeJob(jobsOf(store)[0].id));
  expect([store.getState().notice, recentNames(store)]).toEqual([{ key: 'error.NOT_REMOVED' }, ['1.xer']]);
});

test('past 50,000 activities an update opens, and says that it is not compared', async () => {
  const store = await launch();
  const large = largeJob(50_001);
  await receive(store, 'campus.xer', large);
  await receive(store, 'campus.xer', large.replace('2026-03-06 16:00', '2026-03-09 16:00'));
  expect([fileNames(store)[0].length, store.getState().open.outcome]).toEqual([2, 'tooLarge']);
});
