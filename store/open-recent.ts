import type { RecentFile } from '@/device/recent-file';
import type { Schedule } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import { parseCopy, projectToShow, runImport } from '@/store/import-steps';
import { summaryOf } from '@/store/recent-rules';
import { amendRecent } from '@/store/recents';

export function openRecent(id: string): AppThunk<Promise<void>> {
  return reopen(id, {}, null);
}

/** Reads the open file again in another code page, and remembers that choice. */
export function reopenWithEncoding(encoding: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    if (open) await dispatch(reopen(open.recentId, { encoding, lastProjectId: open.project.id }, null));
  };
}

/** Shows another project of the open file. */
export function changeProject(lastProjectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    if (open) await dispatch(reopen(open.recentId, { lastProjectId }, open.schedule));
  };
}

function reopen(id: string, change: Partial<RecentFile>, parsed: Schedule | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stored = getState().recents.find((row) => row.id === id);
    if (!stored) return;
    const recent = { ...stored, ...change };
    await dispatch(
      runImport(recent.displayName, async (run) => {
        const schedule = parsed ?? (await dispatch(parseCopy(run, recent, recent.encoding)));
        const project = await projectToShow(run, schedule, recent.lastProjectId);
        const opened = { ...change, ...summaryOf(project), lastOpenedAt: Date.now(), lastProjectId: project.id };
        await run.commit(() => dispatch(amendRecent(id, opened)));
        return { recent, schedule, project };
      }),
    );
  };
}
