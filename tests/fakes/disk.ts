import { posix } from 'node:path';

/** `fail`: this step is refused. `full`: every write from this step on is. `crash`: the process ends inside it. */
export const FAULT_KINDS = ['fail', 'full', 'crash'];

export function nativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

const never = () => new Promise(() => {});

/** The phone's storage: files, folders and AsyncStorage's items. Every native call on it is one step that can fail. */
export const disk = {
  files: new Map(),
  folders: new Set(),
  items: new Map(),
  notBackedUp: new Set(),
  steps: [],
  fault: null,
  /** Rises at each start, so that calls of an ended process never return. */
  run: 0,
  hasCrashed: false,

  wipe(rootFolders) {
    [this.files, this.folders, this.items, this.notBackedUp].forEach((each) => each.clear());
    rootFolders.forEach((folder) => this.makeFolder(folder));
    this.restart();
  },

  restart() {
    Object.assign(this, { steps: [], fault: null, hasCrashed: false, run: this.run + 1 });
  },

  /** `at` is a step's number from now on, or a pattern for its description. */
  inject(kind, at) {
    this.steps = [];
    this.fault = { kind, at, hasStruck: false };
  },

  /** `halfway` leaves what an interrupted write would. */
  async step(description, work, { writes = false, halfway = () => {} } = {}) {
    const run = this.run;
    await null;
    if (this.hasCrashed || run !== this.run) return never();
    const number = this.steps.push(description) - 1;
    const { kind, at, hasStruck } = this.fault ?? {};
    const isDue = kind && !hasStruck && (at instanceof RegExp ? at.test(description) : at === number);
    if (isDue) this.fault.hasStruck = true;
    if (kind === 'full' ? !(writes && this.fault.hasStruck) : !isDue) return work();
    halfway();
    if (kind === 'crash') {
      this.hasCrashed = true;
      return never();
    }
    throw nativeError('RNFS', kind === 'full' ? 'write failed: ENOSPC (No space left on device)' : 'EIO (I/O error)');
  },

  has(path) {
    return this.files.has(path) || this.folders.has(path);
  },

  makeFolder(path) {
    for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) this.folders.add(folder);
  },

  get(path) {
    if (!this.files.has(path)) throw nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    return this.files.get(path);
  },

  put(path, bytes) {
    if (!this.folders.has(posix.dirname(path))) throw nativeError('ENOENT', `ENOENT: open '${path}'`);
    this.files.set(posix.normalize(path), Buffer.from(bytes));
  },

  remove(path) {
    for (const each of [...this.files.keys(), ...this.folders]) {
      if (each !== path && !each.startsWith(`${path}/`)) continue;
      this.files.delete(each);
      this.folders.delete(each);
    }
  },

  filesUnder(folder) {
    return [...this.files.keys()].filter((path) => path.startsWith(`${folder}/`));
  },
};

/** AsyncStorage is SQLite on Android and an atomically replaced file on iOS, so no write is ever half done. */
export const asyncStorage = {
  getItem: (key) => disk.step(`getItem ${key}`, () => disk.items.get(key) ?? null),
  setItem: (key, value) => disk.step(`setItem ${key}`, () => void disk.items.set(key, value), { writes: true }),
  removeItem: (key) => disk.step(`removeItem ${key}`, () => void disk.items.delete(key)),
};
