import type { IncomingFile } from '@/device/incoming/incoming-file';
import { COPIES, copyAt, stage, type UnzipSteps } from '@/device/storage/copies';
import {
  hasFile,
  hashFile,
  listFolder,
  prepareFolder,
  readText,
  removeFile,
  writeChunks,
} from '@/device/storage/private-files';
import { readRecord, RECORDS, writeRecord } from '@/device/storage/records';
import { fromStoredText, loadStored, save, toStoredText } from '@/device/storage/saved-state';
import { bestEffort, throwAsStorageError } from '@/device/storage/storage-error';
import { afterTurns, inTurn } from '@/device/storage/storage-turns';
import type { Pacer } from '@/lib/io/pacer';
import { filesOf, pathsOf, type Library, type StagedCopy } from '@/lib/library/job';
import { libraryOf } from '@/lib/library/migration';
import { withCopiesAdopted, withinCopies } from '@/lib/library/recovery';

export interface RecentStore {
  /** Call it once, at start. It also migrates, and clears what an interrupted import left behind. */
  load(): Promise<Library>;
  /** Of a zip, only the unpacked schedule is staged. */
  stage(file: IncomingFile, unzip: UnzipSteps): Promise<StagedCopy>;
  /** Deletes a copy or a record that the library did not take. It never fails. */
  discard(path: string): Promise<void>;
  /** Saves the changed library, all or nothing, then deletes the files that it no longer names. */
  update(change: (library: Library) => Library): Promise<Library>;
  hash(copy: StagedCopy, pacer: Pacer): Promise<string>;
  /** Records hold what is too large for the index, which names them by the path that this returns. */
  writeRecord(values: unknown[], pacer: Pacer): Promise<string>;
  readRecord(path: string, pacer: Pacer): Promise<unknown[]>;
}

/** The index is written here too, so that damage to either one loses nothing. */
const SPARE_INDEX = `${RECORDS}/index.json`;
/** Format 2 kept its lists in the last of these. */
const FOLDERS = [COPIES, RECORDS, 'versions'];

async function pathsIn(folder: string): Promise<string[]> {
  await prepareFolder(folder);
  return listFolder(folder);
}

async function readLibrary(copyPaths: string[]): Promise<Library> {
  const index = libraryOf(await loadStored('recents'));
  if (index.isWhole) return withinCopies(index.library, copyPaths);
  const spare = libraryOf(fromStoredText((await hasFile(SPARE_INDEX)) ? await readText(SPARE_INDEX) : null));
  const copies = [];
  for (const path of copyPaths) copies.push(await copyAt(path));
  const library = withinCopies((spare.isWhole ? spare : index).library, copyPaths);
  return withCopiesAdopted(
    library,
    copies.filter((copy) => copy !== null),
  );
}

/** The first write is the one step that commits: before it the earlier library is whole, and after it the new one is. */
async function writeLibrary(library: Library): Promise<void> {
  await save('recents', library);
  const bytes = new TextEncoder().encode(toStoredText(library));
  await bestEffort(writeChunks(SPARE_INDEX, async (write) => write(bytes)));
}

async function discard(path: string): Promise<void> {
  await bestEffort(removeFile(path));
}

async function discardUnnamed(paths: string[], library: Library): Promise<void> {
  const named = [SPARE_INDEX, ...pathsOf(library)];
  for (const path of paths) if (!named.includes(path)) await discard(path);
}

async function load(): Promise<Library> {
  const [copyPaths, ...others] = await Promise.all(FOLDERS.map(pathsIn));
  const library = await readLibrary(copyPaths);
  // Until the index is saved in today's format, an earlier one may still need its files.
  if (await bestEffort(writeLibrary(library))) await discardUnnamed(copyPaths.concat(...others), library);
  return library;
}

async function update(change: (library: Library) => Library): Promise<Library> {
  const copyPaths = await pathsIn(COPIES);
  const before = await readLibrary(copyPaths);
  const after = change(before);
  // Another browser tab that starts takes this one's staged copy for a leftover.
  if (!filesOf(after).every(({ localPath }) => copyPaths.includes(localPath))) throw new Error('The new copy is gone');
  await writeLibrary(after);
  await discardUnnamed(pathsOf(before), after);
  return after;
}

export const deviceRecentStore: RecentStore = {
  load: () => inTurn(load).catch(throwAsStorageError),
  update: (change) => inTurn(() => update(change)).catch(throwAsStorageError),
  // These two wait for a running `load`, which would take a new file for a leftover.
  stage: (file, unzip) => afterTurns(() => stage(file, unzip)).catch(throwAsStorageError),
  writeRecord: (values, pacer) => afterTurns(() => writeRecord(values, pacer)).catch(throwAsStorageError),
  readRecord: (path, pacer) => readRecord(path, pacer).catch(throwAsStorageError),
  discard,
  hash: (copy, pacer) => hashFile(copy.localPath, pacer).catch(throwAsStorageError),
};
