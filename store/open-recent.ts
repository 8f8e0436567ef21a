import { findVersion, versionOfProject } from '@/device/library';
import type { Library, RecentFile } from '@/device/recent-file';
import { bestEffort } from '@/device/storage-error';
import { uniqueName } from '@/device/unique-name';
import type { Schedule } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import type { ImportRun } from '@/store/import-run';
import { decideFiling, listOtherRecents, parseCopy, projectToShow, runImport } from '@/store/import-steps';
import { saveChoice, updateLibrary } from '@/store/library';
import {
  withCodePageCorrected,
  withFiling,
  withRecentChanged,
  withRecentFirst,
  withVersionMoved,
  type Filing,
} from '@/store/library-changes';
import { countsOf, summaryOf } from '@/store/recent-rules';
import { filingOf, recogniseJob, type ReadProject } from '@/store/recognise-job';
import type { FiledProject } from '@/store/show-project';

/** Without a project, the one that was last shown. */
export function openRecent(id: string, projectId?: string): AppThunk<Promise<void>> {
  return reopen(id, projectId === undefined ? {} : { lastProjectId: projectId }, null);
}

/** Reads the open file again in another code page, and keeps that page for its job. */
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

/** Undoes the answer to "An update, or another job?": the open version joins this job, or with null leaves its own. */
export function moveToJob(jobId: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    if (!open) return;
    const { recentId, versionId, schedule, project } = open;
    const [targetId, newId] = [jobId ?? uniqueName(), uniqueName()];
    await dispatch(saveChoice((library) => withVersionMoved(library, versionId, targetId, newId)));
    if (findVersion(getState().library, newId))
      await dispatch(reopen(recentId, { lastProjectId: project.id }, schedule));
  };
}

function reopen(id: string, choices: Partial<RecentFile>, parsed: Schedule | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const stored = getState().library.recents.find((row) => row.id === id);
    if (!stored) return;
    const recent = { ...stored, ...choices };
    await dispatch(
      runImport(recent.displayName, async (run) => {
        const schedule = parsed ?? (await dispatch(parseCopy(run, recent, { encoding: recent.encoding })));
        return dispatch(openStoredCopy(run, recent, schedule));
      }),
    );
  };
}

/** Opens a project of a copy that is already a recent, and gives it a job if it has none. */
export function openStoredCopy(
  run: ImportRun,
  recent: RecentFile,
  schedule: Schedule,
): AppThunk<Promise<FiledProject>> {
  return async (dispatch, getState) => {
    const project = await projectToShow(run, schedule, recent.lastProjectId);
    const encoding = schedule.warnings.assumedEncoding;
    const read = { recent: { ...recent, encoding }, schedule, project };
    const stored = getState().library.recents.find(({ id }) => id === recent.id) ?? recent;
    const own = versionOfProject(getState().library, stored, project.id);
    const filing = own
      ? { jobId: own.job.id, version: own.version, projectId: project.id }
      : await dispatch(findFiling(run, read));

    const change = (before: Library): Library => {
      const fields = { ...summaryOf(project), ...countsOf(schedule), lastProjectId: project.id, encoding };
      let library = withRecentChanged(before, recent.id, { ...fields, lastOpenedAt: Date.now() });
      library = withRecentFirst(library, recent.id);
      if (!own) return withFiling(library, recent.id, filing);
      const isCorrected = encoding !== null && encoding !== own.version.codePage;
      return isCorrected ? withCodePageCorrected(library, own.version.id, encoding) : library;
    };
    const isChoice = stored.lastProjectId !== project.id || stored.encoding !== encoding;
    // Failing to note only when a file was opened is not worth the user's attention.
    await run.commit(() => (isChoice ? dispatch(saveChoice(change)) : bestEffort(dispatch(updateLibrary(change)))));
    return { ...read, filing };
  };
}

function findFiling(run: ImportRun, read: ReadProject): AppThunk<Promise<Filing>> {
  return async (dispatch) => {
    const { recent } = read;
    // A migrated recent opens at once, with no question. The others are listed after its first screen.
    if (!recent.isMigrated) await bestEffort(dispatch(listOtherRecents(run, recent.id)));
    const recognition = await dispatch(recogniseJob(read, run.quietPacer()));
    if (recent.isMigrated) return filingOf(read, recognition, recognition.match?.isCertain ?? false);
    const { projectName, dataDate, activityCount } = recognition.facts;
    const incoming = { fileName: recent.displayName, projectName, dataDate, activityCount };
    return filingOf(read, recognition, (await decideFiling(run, incoming, recognition, null)) !== 'otherJob');
  };
}
