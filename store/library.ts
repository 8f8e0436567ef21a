import { bestEffort } from '@/device/storage/storage-error';
import { Pacer } from '@/lib/io/pacer';
import { findFile, nameOfJob, withFileChanged, type Library, type RecentFile } from '@/lib/library/job';
import type { AppThunk } from '@/store';
import { libraryChanged } from '@/store/library-slice';
import { noticeRaised } from '@/store/notice-slice';

export type LibraryChange = (library: Library) => Library;

/** Work that follows the first screen has short slices, since the user is already scrolling. */
const BACKGROUND_SLICE_MS = 8;

export function backgroundPacer(signal?: AbortSignal): Pacer {
  return new Pacer({ signal, sliceMs: BACKGROUND_SLICE_MS });
}

/** The state changes only once the change is saved. */
export function updateLibrary(change: LibraryChange): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => void dispatch(libraryChanged(await recentStore.update(change)));
}

/** It never fails, since a full disk must not keep a schedule from being used. It tells the user instead. */
export function saveChoice(change: LibraryChange): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!(await bestEffort(dispatch(updateLibrary(change))))) dispatch(noticeRaised({ key: 'settings.notSaved' }));
  };
}

/** Names the job that `before` had, if a new one has taken its place. */
export function tellOfPushedOut(before: Library): AppThunk {
  return (dispatch, getState) => {
    const gone = before.find(({ files }) => !files.some(({ id }) => findFile(getState().library, id)));
    if (gone) dispatch(noticeRaised({ key: 'home.pushedOut', job: nameOfJob(gone) }));
  };
}

export function markFailsToRead(fileId: string): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    bestEffort(dispatch(updateLibrary((all) => withFileChanged(all, fileId, { failsToRead: true }))));
}

/** A hash that fails, or that the app does not live to finish, is made when it is next needed. */
export function contentHashOf(file: RecentFile, pacer: Pacer): AppThunk<Promise<string>> {
  return async (dispatch, _, { recentStore }) => {
    if (file.contentHash !== '') return file.contentHash;
    const contentHash = await recentStore.hash(file, pacer);
    await bestEffort(dispatch(updateLibrary((library) => withFileChanged(library, file.id, { contentHash }))));
    return contentHash;
  };
}
