import { TextDecoder } from '@exodus/bytes/encoding.js';

import { createAppStore } from '@/store';
import { answerQuestion } from '@/store/import-steps';
import { openRecent } from '@/store/open-recent';
import { startUp } from '@/store/start-up';
import { disk } from '../fakes/disk';
import { FOLDERS } from '../fakes/native-files';
import { phone } from '../fakes/phone';
import FORMAT_1 from './format-1-on-phone.json';

// The app's Metro transformer gives jschardet this decoder. Under Jest it takes the global one.
globalThis.TextDecoder = TextDecoder;

export const COPIES = `${FOLDERS.documents}/recents/copies`;

const table = (name, fields, rows) => [`%T\t${name}`, `%F\t${fields}`, ...rows.map((row) => `%R\t${row.join('\t')}`)];

/** A small XER of two activities in each project. */
export function xer({ projects = ['Depot'], dataDate = '2026-03-02', firstId = 1, task = 'Pour slab' } = {}) {
  const numbered = projects.map((name, i) => [firstId + i, name]);
  const dates = ['2026-03-03 08:00', '2026-03-06 17:00'];
  return [
    'ERMHDR\t19.12\t2026-03-02\tProject\tadmin\tadmin\tdb\tProject Management\tUSD',
    ...table(
      'PROJECT',
      'proj_id\tproj_short_name\tlast_recalc_date',
      numbered.map(([id]) => [id, `P${id}`, `${dataDate} 08:00`]),
    ),
    ...table(
      'PROJWBS',
      'wbs_id\tproj_id\tproj_node_flag\twbs_short_name\twbs_name\tparent_wbs_id',
      numbered.map(([id, name]) => [id, id, 'Y', `P${id}`, name, '']),
    ),
    ...table(
      'TASK',
      'task_id\tproj_id\twbs_id\ttask_code\ttask_name\ttask_type\tstatus_code\ttarget_start_date\ttarget_end_date\tearly_start_date\tearly_end_date',
      numbered.flatMap(([id]) =>
        [0, 1].map((n) => [id * 10 + n, id, id, `A${n}`, task, 'TT_Task', 'TK_NotStart', ...dates, ...dates]),
      ),
    ),
    '%E',
    '',
  ].join('\r\n');
}

const realTimeout = setTimeout;
const nextTurn = () => new Promise((resolve) => realTimeout(resolve, 0));

// The fakes answer in microtasks, so work that outlasts a turn has yielded by a timer of no delay. Those are counted.
let yielded = 0;
globalThis.setTimeout = (run, delay, ...rest) => {
  if (delay !== 0) return realTimeout(run, delay, ...rest);
  yielded++;
  return realTimeout(() => {
    yielded--;
    run(...rest);
  }, 0);
};

export async function until(isTrue) {
  while (!isTrue()) await nextTurn();
}

/** Waits until the app has nothing left to do but wait for the user, or the process has crashed. */
export async function untilAtRest() {
  await nextTurn();
  await until(() => yielded === 0);
}

export async function launch(services) {
  const store = createAppStore(services);
  await store.dispatch(startUp());
  await untilAtRest();
  return store;
}

export function relaunch(services) {
  phone.restart();
  return launch(services);
}

export async function receive(store, name, content = xer(), options) {
  const uri = phone.openWith(name, content, options);
  await untilAtRest();
  return uri;
}

export async function answer(store, given) {
  store.dispatch(answerQuestion(given));
  await untilAtRest();
}

export async function reopen(store, name) {
  void store.dispatch(openRecent(recentsOf(store).find((row) => row.displayName === name).id));
  await untilAtRest();
}

/** Puts on the phone what commit ef0ecb9 stored there: two updates, a chosen project, a code page and a theme. */
export function installFormat1() {
  disk.makeFolder(COPIES);
  for (const [key, text] of Object.entries(FORMAT_1.items)) disk.items.set(key, text);
  for (const [path, bytes] of Object.entries(FORMAT_1.files)) {
    disk.put(`${FOLDERS.documents}/recents/${path}`, Buffer.from(bytes, 'latin1'));
  }
}

export const openProject = (store) => store.getState().open?.project;
export const questionOf = (store) => store.getState().import.question ?? null;
export const recentsOf = (store) => store.getState().library.recents;
export const jobsOf = (store) => store.getState().library.jobs;
export const recentNames = (store) => recentsOf(store).map((row) => row.displayName);

/** Every file on the phone that belongs to no recent and to no version of a job. */
export function strayFiles(store) {
  const owned = [
    ...recentsOf(store).map((row) => row.localPath),
    ...jobsOf(store).flatMap((job) => job.versions.map(({ id }) => `versions/${id}`)),
  ].map((path) => `${FOLDERS.documents}/recents/${path}`);
  return [...disk.files.keys()].filter((path) => !owned.includes(path.replace(/\.(label|list|fingerprint)$/, '')));
}
