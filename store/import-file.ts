import type { IncomingFile, RecentFile, StagedCopy } from '@/device/recent-file';
import type { AppThunk } from '@/store';
import { parseCopy, projectToShow, runImport, type ImportJob, type ImportResult } from '@/store/import-job';
import { findRival, largestProject, summaryOf, withNewest, type Rival } from '@/store/recent-rules';
import { updateRecents } from '@/store/recents-slice';

/** Stages a copy, parses it, and only then commits it. Whatever stops it on the way leaves the recents as they were. */
export function importFile(file: IncomingFile): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore, running }) => {
    // A launch can announce its file twice, and a share's second announcement has lost its payload.
    const copyingUri = running.importJob?.signal.aborted ? null : running.importJob?.copyingUri;
    if (copyingUri && file.name === null && (file.uri ?? copyingUri) === copyingUri) return;

    await dispatch(
      runImport(file.name ?? '', async (job) => {
        job.copyingUri = file.uri;
        const copy = await recentStore.stage(file).finally(() => (job.copyingUri = null));
        job.fileName = copy.displayName;
        try {
          return await dispatch(parseAndCommit(job, copy));
        } catch (error) {
          await recentStore.discard(copy);
          throw error;
        }
      }),
    );
  };
}

function parseAndCommit(job: ImportJob, copy: StagedCopy): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState) => {
    const namesakes = (): RecentFile[] => getState().recents.filter((row) => row.displayName === copy.displayName);
    // The code page that the user picked holds for updates of that project, and not for another with the same file name.
    let encoding = namesakes()[0]?.encoding ?? null;
    let schedule = await dispatch(parseCopy(job, copy, encoding));
    if (encoding !== null && findRival(namesakes(), schedule)?.conflict === 'otherProject') {
      encoding = null;
      schedule = await dispatch(parseCopy(job, copy, encoding));
    }

    const rival = findRival(namesakes(), schedule);
    const replaced = rival && (await mayReplace(job, rival)) ? rival.recent : null;
    const project = rival?.project ?? largestProject(schedule);
    const wasChosen = rival !== null && rival.conflict !== 'otherProject' && rival.recent.lastProjectId !== null;
    const recent: RecentFile = {
      ...copy,
      ...summaryOf(project),
      format: schedule.format,
      lastOpenedAt: Date.now(),
      contentHash: '',
      lastProjectId: projectToShow(schedule, wasChosen ? project.id : null),
      encoding,
    };

    job.throwIfAborted();
    job.isCommitting = true;
    job.reportProgress(1);
    await dispatch(updateRecents((rows) => withNewest(rows, recent, replaced?.id ?? null)));
    return { recent, schedule, projectId: projectToShow(schedule, null) };
  };
}

async function mayReplace(job: ImportJob, { recent, project, conflict }: Rival): Promise<boolean> {
  if (conflict === null) return true;
  const answer = await job.ask({
    phase: 'confirming',
    fileName: job.fileName,
    reason: conflict,
    kept: { projectName: recent.projectName, dataDate: recent.dataDate },
    incoming: summaryOf(project),
  });
  return answer === 'replace';
}
