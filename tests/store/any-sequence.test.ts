import * as fc from 'fast-check';

import { filesOf } from '@/lib/library/job';
import { withWordAdded } from '@/lib/trades/edits';
import { deleteFile, moveFile, sayNewest } from '@/store/corrections';
import { openFile, reopenWithEncoding } from '@/store/import/open';
import { editTrade } from '@/store/trades';
import { weeksOn, workOf } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import {
  act,
  answer,
  changesOf,
  fileNamed,
  jobsOf,
  launch,
  questionOf,
  receive,
  relaunch,
  reopen,
  strayFiles,
} from './harness';

// Two houses of one template and a school, with three updates each. That stays within both limits.
const JOBS = [{ name: 'Lot 1' }, { name: 'Lot 2', shift: 2 }, { name: 'School', work: workOf('façade bétonnée') }];
const NAMES = JOBS.flatMap((_, job) => [0, 1, 2].map((week) => `${job}-${week}.xer`));
const contentOf = (name) =>
  Buffer.from(weeksOn(Number(name[2]), { work: workOf('béton coulé'), ...JOBS[name[0]] }), 'latin1');

const choice = fc.nat(99);
const action = fc.record({
  kind: fc.constantFrom(
    'import',
    'import',
    'wrong answer',
    'wrong answer',
    'reopen',
    'choose',
    'move',
    'newest',
    'code page',
    'delete',
  ),
  file: choice,
  job: choice,
  // The process ends inside this storage step of the action.
  crashAt: fc.option(fc.nat(40), { freq: 2, nil: null }).chain((step) => fc.constantFrom(step, null)),
});

const stored = (store) =>
  filesOf(jobsOf(store))
    .map(({ displayName }) => displayName)
    .sort();
const wordsIn = (jobs) =>
  jobs.flatMap(({ projects }) =>
    projects.flatMap(({ trades }) => trades.edits.flatMap(({ addedWords }) => addedWords)),
  );

async function importFile(store, name, isTruthful) {
  await receive(store, name, contentOf(name));
  for (let question; !disk.hasCrashed && (question = questionOf(store));) {
    const isRight = ({ newest }) => newest.displayName[0] === name[0];
    const job = question.jobs?.find((one) => isRight(one) === isTruthful);
    await answer(store, question.kind === 'codePage' ? 'windows-1252' : (job?.id ?? ''));
  }
}

async function perform(store, { kind, job }, name, word) {
  if (kind === 'import' || kind === 'wrong answer') return importFile(store, name, kind === 'import');
  const { id, encoding } = fileNamed(store, name);
  if (kind === 'move') return act(store, moveFile(id, jobsOf(store)[job % (jobsOf(store).length + 1)]?.id));
  if (kind === 'newest') return act(store, sayNewest(id));
  if (kind === 'delete') return act(store, deleteFile(id));
  await act(store, openFile(id));
  if (kind === 'choose')
    await act(
      store,
      editTrade('steel', (edit) => withWordAdded(edit, word)),
    );
  if (kind === 'code page')
    await act(store, reopenWithEncoding(encoding === 'windows-1252' ? 'windows-1251' : 'windows-1252'));
}

/** Puts each file in its job and its place, by the screen of a job's files. */
async function correctAll(store) {
  const names = stored(store);
  for (const name of names) {
    const first = names.find((other) => other[0] === name[0]);
    const home = jobsOf(store).find(({ files }) => files.includes(fileNamed(store, first)));
    if (name !== first) await act(store, moveFile(fileNamed(store, name).id, home.id));
    else if (home.files.length > 1) await act(store, moveFile(fileNamed(store, name).id));
  }
  for (const name of names) {
    await act(store, sayNewest(fileNamed(store, name).id));
    await reopen(store, name);
    if (store.getState().open.file.encoding !== 'windows-1252') await act(store, reopenWithEncoding('windows-1252'));
  }
}

async function whatIsShown(store) {
  const changes = {};
  for (const name of stored(store)) {
    await reopen(store, name);
    changes[name] = [store.getState().open.earlier?.displayName, changesOf(store)];
  }
  return {
    changes,
    cards: jobsOf(store)
      .map(({ files }) => files.map(({ displayName }) => displayName))
      .sort(),
  };
}

test('no sequence loses a file or a choice, and correcting its guesses gives what the right answers give', () =>
  fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 8, maxLength: 22 }), async (actions) => {
      phone.reset();
      let store = await launch();
      for (const [index, one] of actions.entries()) {
        const [files, jobs] = [stored(store), jobsOf(store)];
        const isImport = one.kind === 'import' || one.kind === 'wrong answer';
        const name = isImport ? NAMES[one.file % NAMES.length] : files[one.file % files.length];
        if (!name) continue;
        if (one.crashAt !== null) disk.inject('crash', one.crashAt);
        await perform(store, one, name, `word${index}`);
        const { hasCrashed } = disk;
        store = await relaunch();

        const others = files.filter((other) => other !== name);
        const expected = one.kind === 'delete' ? others : [...others, name].sort();
        expect(hasCrashed ? [files, expected] : [expected]).toContainEqual(stored(store));
        const isDeleted = ({ files: own }) =>
          one.kind === 'delete' && own.every(({ displayName }) => displayName === name);
        const chosen = one.kind === 'choose' && !hasCrashed ? [`word${index}`] : [];
        expect(wordsIn(jobsOf(store))).toEqual(
          expect.arrayContaining([...wordsIn(jobs.filter((job) => !isDeleted(job))), ...chosen]),
        );
        expect(strayFiles(store)).toEqual([]);
      }

      const [files, words] = [stored(store), wordsIn(jobsOf(store))];
      await correctAll(store);
      const corrected = await whatIsShown(store);
      expect(wordsIn(jobsOf(store))).toEqual(expect.arrayContaining(words));
      phone.reset();
      store = await launch();
      for (const name of files) await importFile(store, name, true);
      expect(corrected).toEqual(await whatIsShown(store));
    }),
    { seed: 22, numRuns: 30, endOnFailure: true },
  ));
