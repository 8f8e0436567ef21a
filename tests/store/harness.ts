import { createAppStore } from '@/store';
import { startUp } from '@/store/start-up';
import { disk } from '../fakes/disk';
import { FOLDERS } from '../fakes/native-files';
import { phone } from '../fakes/phone';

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

const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

export async function until(isTrue) {
  while (!isTrue()) await nextTurn();
}

/** Waits until the import has come to rest and the disk is quiet, or the process has crashed. */
export async function settle(store) {
  for (let steps = -1; steps !== disk.steps.length;) {
    await until(() => disk.hasCrashed || store.getState().import.phase !== 'reading');
    steps = disk.steps.length;
    await nextTurn();
    await nextTurn();
  }
}

export async function launch(services) {
  const store = createAppStore(services);
  await store.dispatch(startUp());
  await settle(store);
  return store;
}

export function relaunch(services) {
  phone.restart();
  return launch(services);
}

export async function receive(store, name, content = xer(), options) {
  const uri = phone.openWith(name, content, options);
  await settle(store);
  return uri;
}

export const openProject = (store) => store.getState().open?.project;

export const recentNames = (store) => store.getState().library.recents.map((row) => row.displayName);

/** Every file on the phone that is not a listed recent's copy or label. */
export function strayFiles(store) {
  const copies = store.getState().library.recents.map((row) => `${FOLDERS.documents}/recents/${row.localPath}`);
  return [...disk.files.keys()].filter((path) => !copies.includes(path.replace(/\.label$/, '')));
}
