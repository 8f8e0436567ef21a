import { bestEffort } from '@/device/storage/storage-error';
import { uniqueName } from '@/device/storage/unique-name';
import { createRowFinder, movedOn } from '@/lib/changes/row-references';
import { withFileMoved, withFileSaidNewest, withoutFile } from '@/lib/library/corrections';
import { findFile, withProjectChanged, type FollowedProject, type RecentFile } from '@/lib/library/job';
import { withTicksChanged } from '@/lib/trades/choices';
import type { AppThunk } from '@/store';
import { attachedFileIds, matchAttachedFiles, moveEventsOn, readProjectIn } from '@/store/attachments';
import { startRun } from '@/store/import/open';
import { backgroundPacer, saveChoice, tellOfPushedOut, updateLibrary, type LibraryChange } from '@/store/library';
import { noticeRaised } from '@/store/notice-slice';

// Each of these closes the open project, since its changes and its place in the order may no longer hold.

export function sayNewest(fileId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(startRun(''));
    await dispatch(saveChoice((library) => withFileSaidNewest(library, fileId)));
  };
}

/** Without a job, the file starts one. */
export function moveFile(fileId: string, jobId = uniqueName()): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(startRun(''));
    const before = getState().library;
    await dispatch(saveChoice((library) => withFileMoved(library, fileId, jobId)));
    dispatch(tellOfPushedOut(before));
  };
}

export function removeJob(jobId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(startRun(''));
    await dispatch(remove((library) => library.filter(({ id }) => id !== jobId)));
  };
}

export function deleteFile(fileId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { signal } = dispatch(startRun(''));
    const job = findFile(getState().library, fileId)?.job;
    const heir = job?.files.find(({ id }) => id !== fileId);
    for (const followed of job && heir ? job.projects : [])
      await bestEffort(dispatch(handOver(followed, fileId, heir!, signal)));
    await dispatch(remove((library) => withoutFile(library, fileId)));
  };
}

function remove(change: LibraryChange): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (!(await bestEffort(dispatch(updateLibrary(change))))) dispatch(noticeRaised({ key: 'error.NOT_REMOVED' }));
  };
}

/** Ticks and calendar events can follow their activities only while the copy that they point into is there. */
function handOver(
  followed: FollowedProject,
  fileId: string,
  heir: RecentFile,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const pacer = backgroundPacer(signal);
    const isAttached = (await dispatch(attachedFileIds(followed, pacer))).has(fileId);
    const project = isAttached && (await dispatch(readProjectIn(heir, followed, null, signal)));
    if (!project) return;
    const matches = await dispatch(matchAttachedFiles(followed, heir.id, project, new Map(), signal));
    const rows = createRowFinder({ fileId: heir.id, project, matches });
    await dispatch(moveEventsOn(followed.id, rows, false, pacer));
    const moved = ({ trades }: FollowedProject): Partial<FollowedProject> => ({
      trades: withTicksChanged(trades, (tick) => movedOn(tick, rows, false)),
    });
    await dispatch(updateLibrary((library) => withProjectChanged(library, followed.id, moved)));
  };
}
