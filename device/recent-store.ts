import { discard, labelOf, listCopies, recoverRow, stage, writeLabel } from '@/device/copies';
import { hashFile, removeFile } from '@/device/private-files';
import type { Library, RecentFile, RecentStore } from '@/device/recent-file';
import { loadStored, save } from '@/device/saved-state';
import { bestEffort, throwAsStorageError } from '@/device/storage-error';
import { afterTurns, inTurn } from '@/device/storage-turns';
import { libraryOf } from '@/device/stored-library';
import { withoutUnusedJobs } from '@/device/library';
import { clearOtherVersions, readFingerprint, readList, versionIdsOf, writeList } from '@/device/version-files';
import { ReadError } from '@/lib/io/read-error';

/** The index, or where it is damaged or disagrees with the folder, what is left of it and every labelled copy. */
async function readLibrary(paths: string[]): Promise<Library> {
  const index = libraryOf(await loadStored('recents'));
  const recents = index.recents.filter((row) => paths.includes(row.localPath));
  if (!index.isWhole || recents.length < index.recents.length) {
    for (const path of paths) {
      if (!paths.includes(labelOf(path)) || recents.some((row) => row.localPath === path)) continue;
      try {
        recents.push(await recoverRow(path));
      } catch (error) {
        // A copy that is no schedule may go. One that cannot be read just now may not.
        if (!(error instanceof ReadError)) throw error;
      }
    }
    recents.sort((a, b) => b.lastOpenedAt - a.lastOpenedAt);
  }
  return withoutUnusedJobs({ recents, jobs: index.jobs });
}

async function load(): Promise<Library> {
  const paths = await listCopies();
  const library = await readLibrary(paths);
  await bestEffort(save('recents', library));
  const kept = library.recents.flatMap((row) => [row.localPath, labelOf(row.localPath)]);
  for (const path of paths) if (!kept.includes(path)) await bestEffort(removeFile(path));
  await bestEffort(clearOtherVersions(library.jobs));
  return library;
}

async function update(change: (library: Library) => Library): Promise<Library> {
  const paths = await listCopies();
  const before = await readLibrary(paths);
  const after = change(before);
  // Another browser tab that starts takes this one's staged copy for a leftover.
  if (!after.recents.every((row) => paths.includes(row.localPath))) throw new Error('The new copy is gone');
  const missingFrom = (rows: RecentFile[]) => (row: RecentFile) => !rows.some(({ id }) => id === row.id);
  for (const row of after.recents.filter(missingFrom(before.recents))) await writeLabel(row);
  // The one step that commits: before it the earlier rows and files are whole, and after it the new ones are.
  await save('recents', after);
  for (const row of before.recents.filter(missingFrom(after.recents))) await discard(row);
  const versionIds = versionIdsOf(after.jobs);
  if (versionIdsOf(before.jobs).some((id) => !versionIds.includes(id)))
    await bestEffort(clearOtherVersions(after.jobs));
  return after;
}

export const deviceRecentStore: RecentStore = {
  load: () => inTurn(load).catch(throwAsStorageError),
  update: (change) => inTurn(() => update(change)).catch(throwAsStorageError),
  // After a running `load`, which would take the new copy for a leftover.
  stage: (file, unzip) => afterTurns(() => stage(file, unzip)).catch(throwAsStorageError),
  discard,
  hash: (copy, pacer) => hashFile(copy.localPath, pacer),
  readFingerprint: (versionId) => readFingerprint(versionId).catch(throwAsStorageError),
  readList: (versionId, pacer) => readList(versionId, pacer).catch(throwAsStorageError),
  writeList: (versionId, ...contents) =>
    inTurn(async () => {
      // A job that was removed meanwhile must leave nothing behind.
      const { jobs } = libraryOf(await loadStored('recents'));
      if (versionIdsOf(jobs).includes(versionId)) await writeList(versionId, ...contents);
    }).catch(throwAsStorageError),
};
