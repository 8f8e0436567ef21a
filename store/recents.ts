import type { RecentFile } from '@/device/recent-file';
import { bestEffort } from '@/device/storage-error';
import { Pacer } from '@/lib/io/pacer';
import type { AppThunk } from '@/store';
import { failureOf, importChanged } from '@/store/import-slice';
import { recentRemoved, recentsChanged } from '@/store/recents-slice';

/** Short, since the user is already scrolling while the hash is made. */
const HASH_SLICE_MS = 8;

/** The list changes only once the change is saved. */
export function updateRecents(change: (rows: RecentFile[]) => RecentFile[]): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => {
    dispatch(recentsChanged(await recentStore.update(change)));
  };
}

/** Notes something about a recent. A full disk must not keep a schedule from opening, so this never fails. */
export function amendRecent(id: string, fields: Partial<RecentFile>): AppThunk<Promise<void>> {
  return (dispatch) =>
    bestEffort(
      dispatch(
        updateRecents((rows) => {
          const amended = rows.map((row) => (row.id === id ? { ...row, ...fields } : row));
          if (fields.lastOpenedAt === undefined) return amended;
          // Moved, not sorted: a clock that was set back must not make the latest file the next to be evicted.
          return [...amended.filter((row) => row.id === id), ...amended.filter((row) => row.id !== id)];
        }),
      ),
    );
}

/** A hash that fails, or that the app does not live to finish, is made again when the file is next opened. */
export function fillContentHash(recent: RecentFile): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => {
    if (recent.contentHash !== '') return;
    const hashing = recentStore.hash(recent, new Pacer({ sliceMs: HASH_SLICE_MS }));
    await bestEffort(hashing.then((contentHash) => dispatch(amendRecent(recent.id, { contentHash }))));
  };
}

export function removeRecent(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(updateRecents((rows) => rows.filter((row) => row.id !== id)));
      dispatch(recentRemoved(id));
    } catch (error) {
      const fileName = getState().recents.find((row) => row.id === id)?.displayName ?? '';
      dispatch(importChanged(failureOf(fileName, error)));
    }
  };
}
