import { setImmediate } from 'node:timers';

import { TextDecoder } from '@exodus/bytes/encoding.js';

import { filesOf, pathsOf } from '@/lib/library/job';
import { createAppStore } from '@/store';
import { answerQuestion, openFile } from '@/store/import/open';
import { startUp } from '@/store/start-up';
import { disk } from '../fakes/disk';
import { FOLDERS } from '../fakes/native-files';
import { phone } from '../fakes/phone';

// The app's Metro transformer gives jschardet this decoder. Under Jest it takes the global one.
globalThis.TextDecoder = TextDecoder;

export const ROOT = `${FOLDERS.documents}/recents`;
export const COPIES = `${ROOT}/copies`;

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
const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

// The fakes answer in microtasks, so work that outlasts a turn has yielded by a timer of no delay. Those are counted.
let yielded = 0;
globalThis.setTimeout = (run, delay, ...rest) => {
  if (delay !== 0) return realTimeout(run, delay, ...rest);
  yielded++;
  return setImmediate(() => {
    yielded--;
    run(...rest);
  });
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

/** Dispatches an action that may stop to ask, or never end. */
export async function act(store, action) {
  void store.dispatch(action);
  await untilAtRest();
}

/** Of several files with one name, this is the newest of the job opened last. */
export const fileNamed = (store, name) => filesOf(jobsOf(store)).find((file) => file.displayName === name);

export const reopen = (store, name) => act(store, openFile(fileNamed(store, name).id));

/** Puts on the phone what an earlier release stored there. */
export function install({ items, files }) {
  for (const [key, text] of Object.entries(items)) disk.items.set(key, text);
  for (const [path, bytes] of Object.entries(files)) {
    disk.makeFolder(`${ROOT}/${path.split('/')[0]}`);
    disk.put(`${ROOT}/${path}`, Buffer.from(bytes, 'latin1'));
  }
}

export const openProject = (store) => store.getState().open?.project;
export const questionOf = (store) => store.getState().import.question ?? null;
export const jobsOf = (store) => store.getState().library;
/** Each job's newest file is what its card opens. */
export const recentsOf = (store) => jobsOf(store).map(({ files }) => files[0]);
export const recentNames = (store) => recentsOf(store).map((row) => row.displayName);
export const fileNames = (store) => jobsOf(store).map(({ files }) => files.map((file) => file.displayName));

/** What the open file changed, as each activity's name with its days or its kind of change. */
export function changesOf(store) {
  const { project, comparison } = store.getState().open;
  const rows = comparison ? [...project.activities, ...comparison.removed] : [];
  const changes = rows.map((activity) => [activity.name, comparison.changeOf(activity)]).filter(([, change]) => change);
  return comparison && Object.fromEntries(changes.map(([name, change]) => [name, change.days ?? change.kind]));
}

/** Every file on the phone that the library does not name. */
export function strayFiles(store) {
  const owned = [...pathsOf(jobsOf(store)), 'records/index.json'].map((path) => `${ROOT}/${path}`);
  return [...disk.files.keys()].filter((path) => !owned.includes(path));
}
