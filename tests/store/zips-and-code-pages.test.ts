import { zipSync } from 'fflate';

import { cancelImport, reopenWithEncoding } from '@/store/import/open';
import { activity, pmxml, project } from '../builders/pmxml';
import { NEXT_WEEK, update, WORK, workOf } from '../builders/updates';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import {
  answer,
  changesOf,
  fileNames,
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

const zipOf = (files) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, new TextEncoder().encode(text)])));

describe('a zip', () => {
  test('leaves only its unpacked schedule, which an update follows', async () => {
    const store = await launch();
    await receive(store, 'mail.zip', zipOf({ 'notes.txt': 'See you Monday', 'plans/depot.xer': update() }));
    expect(recentsOf(store)).toMatchObject([{ displayName: 'depot.xer', sizeBytes: update().length, format: 'XER' }]);
    await receive(store, 'depot.xer', update(NEXT_WEEK));
    expect([recentNames(store), strayFiles(store)]).toEqual([['depot.xer'], []]);
  });

  test('with several schedules asks which, and leaves nothing on Cancel', async () => {
    const zip = zipOf({ 'a.xer': update(), 'b.xer': update({ name: 'School' }) });
    const store = await launch();
    await receive(store, 'mail.zip', zip);
    expect(questionOf(store)).toMatchObject({ kind: 'zip', schedules: [{ path: 'a.xer' }, { path: 'b.xer' }] });
    store.dispatch(cancelImport());
    await untilAtRest();
    expect(strayFiles(store)).toEqual([]);
    await receive(store, 'mail.zip', zip);
    await answer(store, '1');
    expect([openProject(store).name, recentNames(store)]).toEqual(['School', ['b.xer']]);
  });

  test('that fills the disk says so, and leaves no part behind', async () => {
    const store = await launch();
    disk.inject('full', /appendFile/);
    await receive(store, 'mail.zip', zipOf({ 'depot.xer': update() }));
    expect([store.getState().import.code, strayFiles(store)]).toEqual(['STORAGE', []]);
  });
});

describe('a code page', () => {
  const inBytes = (fields, label = 'b\xE9ton coul\xE9 \xE0 c\xF4t\xE9') =>
    Buffer.from(update({ work: workOf(label), ...fields }), 'latin1');
  const AS_CYRILLIC = `${WORK[0]} bйton coulй а cфtй`;
  const firstName = (store) => openProject(store).activities[0].name;

  async function receiveWestern(store, name, content) {
    await receive(store, name, content);
    if (questionOf(store)?.kind === 'codePage') await answer(store, 'windows-1252');
  }

  const takeAsUpdate = (store) => answer(store, questionOf(store).jobs[0].id);

  async function chooseCyrillic(store) {
    await store.dispatch(reopenWithEncoding('windows-1251'));
    await untilAtRest();
  }

  test("follows the job to an update of another name, and not to another job's file of the same name", async () => {
    const first = await launch();
    await receiveWestern(first, 'job.xer', inBytes());
    await chooseCyrillic(first);
    const store = await relaunch();
    await reopen(store, 'job.xer');
    expect(firstName(store)).toBe(AS_CYRILLIC);

    await receiveWestern(store, 'job.xer', inBytes({}, 'fa\xE7ade b\xE9tonn\xE9e'));
    await answer(store, '');
    expect(firstName(store)).toContain('façade');
    await receive(store, 'week 11.xer', inBytes(NEXT_WEEK));
    await takeAsUpdate(store);
    expect([firstName(store), jobsOf(store).length]).toEqual([AS_CYRILLIC, 2]);
    await receive(store, 'job.xer', inBytes(NEXT_WEEK, 'fa\xE7ade b\xE9tonn\xE9e'));
    expect(firstName(store)).toContain('façade');
    expect(recentsOf(store).map((row) => row.encoding)).toEqual(['windows-1252', 'windows-1251']);
  });

  test("that is corrected also corrects the job's earlier copy, so that the changes stay true", async () => {
    const store = await launch();
    await receiveWestern(store, '1.xer', inBytes());
    await receive(store, '1.xer', inBytes(NEXT_WEEK));
    const changes = changesOf(store);
    await chooseCyrillic(store);
    expect(Object.values(changesOf(store))).toEqual(['done', 3, 3, 3]);
    await store.dispatch(reopenWithEncoding('windows-1252'));
    expect(changesOf(store)).toEqual(changes);
  });

  test("of an XER never reaches the job's XML", async () => {
    const names = workOf('béton coulé à côté');
    const Activity = names.map((Name, n) => activity(n + 1, { Id: `A${n}`, Name }));
    const store = await launch();
    await receive(store, 'job.xml', pmxml({ Project: project({ Activity }) }));
    await receiveWestern(store, 'job.xer', inBytes());
    await takeAsUpdate(store);
    await chooseCyrillic(store);
    await reopen(store, 'job.xer');
    await reopen(store, 'job.xml');
    expect([fileNames(store).length, firstName(store)]).toEqual([1, names[0]]);
  });

  test('that is in doubt is asked about once, and the wait is not taken for a crash', async () => {
    const file = (fields) => inBytes(fields, '\xC1\xC5\xD2\xCE\xCD');
    await receive(await launch(), '1.xer', file());
    const store = await relaunch();
    expect(store.getState().import).toEqual({ phase: 'idle' });
    await receive(store, '1.xer', file());
    expect(questionOf(store).kind).toBe('codePage');
    await answer(store, 'windows-1251');
    await receive(store, '1.xer', file(NEXT_WEEK));
    expect([questionOf(store), firstName(store)]).toEqual([null, `${WORK[0]} БЕТОН`]);
  });
});
