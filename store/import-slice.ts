import { createReducer } from '@reduxjs/toolkit';

import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { pickFile } from '@/device/pick-file';
import type { AppThunk } from '@/store';
import { importFile } from '@/store/import-file';
import { parseCopy, projectToShow, runImport, type ConflictAnswer } from '@/store/import-job';
import { failureOf, IDLE, importChanged, type ImportState } from '@/store/import-state';
import { largestProject, summaryOf } from '@/store/recent-rules';
import { amendRecent } from '@/store/recents-slice';

export type { ImportState };

export default createReducer<ImportState>(IDLE, (builder) =>
  builder.addCase(importChanged, (_, { payload }) => payload),
);

export function pickAndImport(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      const file = await pickFile();
      if (file) await dispatch(importFile(file));
    } catch (error) {
      dispatch(importChanged(failureOf('', error)));
    }
  };
}

export function importSample(): AppThunk<Promise<void>> {
  return importFile({ uri: null, name: SAMPLE_SCHEDULE.fileName, content: SAMPLE_SCHEDULE.text });
}

export function openRecent(id: string): AppThunk<Promise<void>> {
  return rereadRecent(id, {});
}

/** Reads the open file again in another code page, and remembers that choice. */
export function reopenWithEncoding(encoding: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    if (open) await dispatch(rereadRecent(open.recentId, { encoding, lastProjectId: open.projectId }));
  };
}

function rereadRecent(
  id: string,
  choices: { encoding?: string; lastProjectId?: string | null },
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stored = getState().recents.find((row) => row.id === id);
    if (!stored) return;
    const recent = { ...stored, ...choices };
    await dispatch(
      runImport(recent.displayName, async (job) => {
        const schedule = await dispatch(parseCopy(job, recent, recent.encoding));
        job.throwIfAborted();
        job.isCommitting = true;
        const projectId = projectToShow(schedule, recent.lastProjectId);
        const project = schedule.projects.find((each) => each.id === projectId) ?? largestProject(schedule);
        const opened = { lastOpenedAt: Date.now(), lastProjectId: projectId, encoding: recent.encoding };
        await dispatch(amendRecent(id, { ...opened, ...summaryOf(project) }));
        return { recent, schedule, projectId };
      }),
    );
  };
}

export function cancelImport(): AppThunk {
  return (dispatch, getState, { running }) => {
    const { phase } = getState().import;
    if ((phase !== 'reading' && phase !== 'confirming') || running.importJob?.isCommitting) return;
    running.importJob?.abort();
    dispatch(importChanged(IDLE));
  };
}

export function answerConflict(answer: ConflictAnswer): AppThunk {
  return (_, __, { running }) => running.importJob?.answer?.(answer);
}

export function dismissImportError(): AppThunk {
  return (dispatch, getState) => {
    if (getState().import.phase === 'failed') dispatch(importChanged(IDLE));
  };
}
