import { createHash } from 'node:crypto';
import { posix } from 'node:path';
import { Platform } from 'react-native';

import { disk, nativeError } from './disk';

const isAndroid = Platform.OS === 'android';
// The space stands for any character that a URI has to escape.
const CONTAINER = isAndroid ? '/data/user/0/app.scheduleviewer' : '/var/mobile/Containers/Data/Application/A 1';

export const FOLDERS = {
  documents: `${CONTAINER}/${isAndroid ? 'files' : 'Documents'}`,
  caches: `${CONTAINER}/${isAndroid ? 'cache' : 'Library/Caches'}`,
  temporary: `${CONTAINER}/${isAndroid ? 'cache' : 'tmp'}`,
};

/** Android's content providers, by URI: `{ name, bytes, isStreaming, isStalled }`. A file that is not downloaded has no bytes. */
export const provided = new Map();

function openStream(uri) {
  const bytes = provided.get(uri)?.bytes;
  if (!isAndroid || !bytes) throw nativeError('ENOENT', `ENOENT: could not open an input stream for '${uri}'`);
  return bytes;
}

/** A provider whose download has stalled never gives a byte. */
const waitForProvider = (uri) => (provided.get(uri)?.isStalled ? new Promise(() => {}) : null);

let copyQueue = { run: 0, last: Promise.resolve() };

/** On Android `copyFile` is an AsyncTask, and all of those share one thread for as long as the process lives. */
function inCopyQueue(copy) {
  if (!isAndroid) return copy();
  const result = (copyQueue.run === disk.run ? copyQueue.last : Promise.resolve()).then(copy);
  copyQueue = { run: disk.run, last: result.catch(() => {}) };
  return result;
}

function writeStep(description, path, getBytes, before = () => Buffer.alloc(0)) {
  const write = (share) => {
    const bytes = getBytes();
    disk.put(path, Buffer.concat([before(), bytes.subarray(0, Math.floor(bytes.length * share))]));
  };
  return disk.step(`${description} ${path}`, () => write(1), { writes: true, halfway: () => write(0.5) });
}

/** Foundation refuses to copy or move onto an existing file, and Java overwrites it. */
function checkTarget(path) {
  if (!isAndroid && disk.has(path)) throw nativeError('ENSCOCOAERRORDOMAIN516', 'An item with that name exists.');
}

const sizeOf = (path) => (disk.folders.has(path) ? 64 : disk.get(path).length);
const typeOf = (path) => (disk.folders.has(path) ? '1' : '0');

/** The native half of react-native-fs, after ReactNativeFsModule.kt and ReactNativeFs.mm. Its JavaScript is the real one. */
export const reactNativeFs = {
  getConstants: () => ({
    DocumentDirectoryPath: FOLDERS.documents,
    CachesDirectoryPath: FOLDERS.caches,
    TemporaryDirectoryPath: FOLDERS.temporary,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: (path) => disk.step(`exists ${path}`, () => disk.has(path)),
  stat: (path) => disk.step(`stat ${path}`, () => ({ size: sizeOf(path), type: typeOf(path), ctime: 0, mtime: 0 })),
  mkdir: (path, options) =>
    disk.step(
      `mkdir ${path}`,
      () => {
        disk.makeFolder(path);
        if (!isAndroid && options.NSURLIsExcludedFromBackupKey) disk.notBackedUp.add(path);
      },
      { writes: !disk.has(path) },
    ),
  readDir: (folder) =>
    disk.step(`readDir ${folder}`, () => {
      if (!disk.folders.has(folder)) throw nativeError('RNFS', 'Folder does not exist');
      return [...disk.files.keys(), ...disk.folders]
        .filter((path) => posix.dirname(path) === folder)
        .map((path) => {
          const name = isAndroid ? posix.basename(path) : posix.basename(path).normalize('NFC');
          return { name, path, size: sizeOf(path), type: typeOf(path) };
        });
    }),
  read: (path, length, position) =>
    disk.step(`read ${path}`, () => {
      const bytes = disk.get(path);
      if (isAndroid && length > 0 && position >= bytes.length) throw nativeError('RNFS', 'length=0; index=-1');
      return bytes.subarray(position, !isAndroid && length === 0 ? undefined : position + length).toString('base64');
    }),
  readFile: (path) => disk.step(`readFile ${path}`, () => disk.get(path).toString('base64')),
  hash: (path, algorithm) =>
    disk.step(`hash ${path}`, () => createHash(algorithm).update(disk.get(path)).digest('hex')),
  writeFile: (path, base64) => writeStep('writeFile', path, () => Buffer.from(base64, 'base64')),
  appendFile: (path, base64) =>
    writeStep(
      'appendFile',
      path,
      () => Buffer.from(base64, 'base64'),
      () => disk.files.get(path) ?? Buffer.alloc(0),
    ),
  copyFile: (from, into) =>
    inCopyQueue(async () => {
      await waitForProvider(from);
      await writeStep('copyFile', into, () => {
        checkTarget(into);
        return from.startsWith('content://') ? openStream(from) : disk.get(from);
      });
    }),
  moveFile: (from, into) =>
    disk.step(`moveFile ${into}`, () => {
      checkTarget(into);
      disk.put(into, disk.get(from));
      disk.remove(from);
    }),
  unlink: (path) =>
    disk.step(`unlink ${path}`, () => {
      if (!disk.has(path)) throw nativeError('ENOENT', 'File does not exist');
      disk.remove(path);
    }),
};

class Location {
  constructor(uri) {
    // `Paths.join` normalises the path, which collapses the `//` that some providers have inside theirs.
    this.uri = uri.replace(/(?<=:\/\/.*\/)\/+/g, '');
  }
}

class Directory extends Location {}

/** expo-file-system's copy, after CopyMoveStrategy.kt, ContentProviderFile.kt and Utilities.kt. Each has its own thread. */
export const expoFileSystem = {
  Directory,
  File: class extends Location {
    async copy(target) {
      const bytes = openStream(this.uri);
      const { name, isStreaming } = provided.get(this.uri);
      const path = decodeURIComponent(new URL(target.uri).pathname) + (target instanceof Directory ? `/${name}` : '');
      if (disk.has(posix.normalize(path))) throw nativeError('ERR_DESTINATION_ALREADY_EXISTS', 'Destination exists');
      await waitForProvider(this.uri);
      await writeStep('copy', path, () => (isStreaming ? Buffer.alloc(0) : bytes));
    }
  },
};
