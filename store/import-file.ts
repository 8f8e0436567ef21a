import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { pickFile } from '@/device/pick-file';
import type { IncomingFile, RecentFile, StagedCopy } from '@/device/recent-file';
import type { AppThunk } from '@/store';
import type { ImportRun } from '@/store/import-run';
import { failureOf, importChanged } from '@/store/import-slice';
import { parseCopy, projectToShow, runImport, type ImportResult } from '@/store/import-steps';
import { findRival, summaryOf, withNewest, type Rival } from '@/store/recent-rules';
import { updateRecents } from '@/store/recents';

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

/** Stages a copy, parses it, and only then commits it. Whatever stops it on the way leaves the recents as they were. */
export function importFile(file: IncomingFile): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore, running }) => {
    // A launch can announce its file twice, and a share's second announcement has lost its payload.
    const copyingUri = running.importRun?.signal.aborted ? null : running.importRun?.copyingUri;
    if (copyingUri && file.name === null && (file.uri ?? copyingUri) === copyingUri) return;

    await dispatch(
      runImport(file.name ?? '', async (run) => {
        run.copyingUri = file.uri;
        const copy = await recentStore.stage(file).finally(() => (run.copyingUri = null));
        run.fileName = copy.displayName;
        try {
          return await dispatch(parseAndCommit(run, copy));
        } catch (error) {
          await recentStore.discard(copy);
          throw error;
        }
      }),
    );
  };
}

function parseAndCommit(run: ImportRun, copy: StagedCopy): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState) => {
    const namesakes = (): RecentFile[] => getState().recents.filter((row) => row.displayName === copy.displayName);
    // The code page that the user picked holds for updates of that project, and not for another with the same file name.
    let encoding = namesakes()[0]?.encoding ?? null;
    let schedule = await dispatch(parseCopy(run, copy, encoding));
    if (encoding !== null && findRival(namesakes(), schedule)?.conflict === 'otherProject') {
      encoding = null;
      schedule = await dispatch(parseCopy(run, copy, encoding));
    }

    const project = await projectToShow(run, schedule, null);
    const rival = findRival(namesakes(), schedule);
    const replaced = rival && (await mayReplace(run, rival)) ? rival.recent : null;
    const recent: RecentFile = {
      ...copy,
      ...summaryOf(project),
      format: schedule.format,
      lastOpenedAt: Date.now(),
      contentHash: '',
      lastProjectId: project.id,
      encoding,
    };

    await run.commit(() => dispatch(updateRecents((rows) => withNewest(rows, recent, replaced?.id ?? null))));
    return { recent, schedule, project };
  };
}

async function mayReplace(run: ImportRun, { recent, project, conflict }: Rival): Promise<boolean> {
  if (conflict === null) return true;
  const answer = await run.ask({
    kind: 'replace',
    reason: conflict,
    kept: { projectName: recent.projectName, dataDate: recent.dataDate },
    incoming: summaryOf(project),
  });
  return answer === 'replace';
}
