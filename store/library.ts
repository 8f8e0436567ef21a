import { withoutUnusedJobs } from '@/device/library';
import type { Library, RecentFile } from '@/device/recent-file';
import { bestEffort } from '@/device/storage-error';
import { Pacer } from '@/lib/io/pacer';
import type { AppThunk } from '@/store';
import { importChanged } from '@/store/import-slice';
import { withRecentChanged } from '@/store/library-changes';
import { libraryChanged, recentRemoved } from '@/store/library-slice';
import { noticeRaised } from '@/store/notice-slice';

type LibraryChange = (library: Library) => Library;

/** For work that follows the first screen. Its slices are short, since the user is already scrolling. */
export function backgroundPacer(signal?: AbortSignal): Pacer {
  return new Pacer({ signal, sliceMs: 8 });
}

/** The state changes only once the change is saved. */
export function updateLibrary(change: LibraryChange): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => {
    dispatch(libraryChanged(await recentStore.update((library) => withoutUnusedJobs(change(library)))));
  };
}

/** Never fails, since a full disk must not keep a schedule from being used. It tells the user instead. */
export function saveChoice(change: LibraryChange): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!(await bestEffort(dispatch(updateLibrary(change))))) dispatch(noticeRaised('choiceNotSaved'));
  };
}

/** A hash that fails, or that the app does not live to finish, is made again when the file is next opened. */
export function fillContentHash(recent: RecentFile, pacer: Pacer): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => {
    if (recent.contentHash !== '') return;
    const contentHash = await recentStore.hash(recent, pacer);
    await dispatch(updateLibrary((library) => withRecentChanged(library, recent.id, { contentHash })));
  };
}

export function removeRecent({ id, displayName: fileName }: RecentFile): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const removal = updateLibrary(({ recents, jobs }) => ({ recents: recents.filter((row) => row.id !== id), jobs }));
    if (await bestEffort(dispatch(removal))) dispatch(recentRemoved(id));
    else dispatch(importChanged({ phase: 'failed', fileName, code: 'NOT_REMOVED', reason: null, detail: '' }));
  };
}
