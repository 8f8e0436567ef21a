import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { pickFile } from '@/device/pick-file';
import type { IncomingFile, RecentFile, StagedCopy } from '@/device/recent-file';
import { WITHOUT_JOB } from '@/device/stored-library';
import type { ZippedSchedule } from '@/lib/formats/zipped';
import type { Project, Schedule } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import type { ImportRun } from '@/store/import-run';
import { failureOf, importChanged } from '@/store/import-slice';
import { decideFiling, listOtherRecents, parseCopy, projectToShow, runImport } from '@/store/import-steps';
import { updateLibrary } from '@/store/library';
import { withFiling, withRecentAdded } from '@/store/library-changes';
import { openStoredCopy } from '@/store/open-recent';
import { countsOf, largestProject, summaryOf } from '@/store/recent-rules';
import { filingOf, recogniseJob, type ReadProject } from '@/store/recognise-job';
import { copyToReplace } from '@/store/replace-rules';
import type { FiledProject } from '@/store/show-project';

const SAMPLE: IncomingFile = { uri: null, name: SAMPLE_SCHEDULE.fileName, content: SAMPLE_SCHEDULE.text };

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
  return importFile(SAMPLE);
}

/** Stages a copy, parses it, and only then commits it. Whatever stops it on the way leaves the recents as they were. */
export function importFile(file: IncomingFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recentStore, running }) => {
    // A launch can announce its file twice, and a share's second announcement has lost its payload.
    const copyingUri = running.importRun?.signal.aborted ? null : running.importRun?.copyingUri;
    if (copyingUri && file.name === null && (file.uri ?? copyingUri) === copyingUri) return;

    await dispatch(
      runImport(file.name ?? '', async (run) => {
        run.copyingUri = file.uri;
        const unzip = { choose: (schedules: ZippedSchedule[]) => chooseInZip(run, schedules), pacer: run.pacer() };
        const copy = await recentStore.stage(file, unzip).finally(() => (run.copyingUri = null));
        run.fileName = copy.displayName;
        try {
          return await dispatch(readAndCommit(run, copy, file.content === SAMPLE.content));
        } catch (error) {
          if (!getState().library.recents.some(({ id }) => id === copy.id)) await recentStore.discard(copy);
          throw error;
        }
      }),
    );
  };
}

async function chooseInZip(run: ImportRun, schedules: ZippedSchedule[]): Promise<ZippedSchedule> {
  // The copy is made, so the same zip sent again is a new import.
  run.copyingUri = null;
  const choices = schedules.map(({ path, entry }) => ({ path, sizeBytes: entry.size }));
  return schedules[Number(await run.ask({ kind: 'zip', schedules: choices }))];
}

function readAndCommit(run: ImportRun, copy: StagedCopy, isSample: boolean): AppThunk<Promise<FiledProject>> {
  return async (dispatch, getState) => {
    if (!isSample) await dispatch(listOtherRecents(run, copy.id));
    const schedule = await dispatch(parseCopy(run, copy, {}));
    const sharesName = getState().library.recents.some(({ displayName }) => displayName === copy.displayName);
    if (schedule.projects.length > 1 && !sharesName) {
      // It replaces nothing, so it is kept even if the user leaves the chooser.
      const recent = { ...rowOf(copy, schedule, largestProject(schedule), isSample), lastProjectId: null };
      await run.commit(() => dispatch(updateLibrary((library) => withRecentAdded(library, recent))));
      return dispatch(openStoredCopy(run, recent, schedule));
    }
    const project = await projectToShow(run, schedule, null);
    return dispatch(fileAndCommit(run, { recent: rowOf(copy, schedule, project, isSample), schedule, project }));
  };
}

function fileAndCommit(run: ImportRun, arrived: ReadProject): AppThunk<Promise<FiledProject>> {
  return async (dispatch, getState) => {
    let read = arrived;
    const recognition = await dispatch(recogniseJob(read, run.quietPacer()));
    const { match } = recognition;
    let filing = filingOf(read, recognition, true);
    const { displayName: fileName, projectName, dataDate, activityCount } = read.recent;
    const copy = copyToReplace(getState().library, read.recent, filing.version, match?.job ?? null);

    const answer = await decideFiling(run, { fileName, projectName, dataDate, activityCount }, recognition, copy);
    if (answer === 'otherJob') {
      const { encoding } = read.recent;
      if (encoding !== null && encoding === match?.job.codePage) read = await dispatch(readWithoutJobs(run, read));
      filing = filingOf(read, recognition, false);
    }
    const { recent } = read;
    const replacedId = answer === 'replace' ? copy?.recent.id : undefined;
    await run.commit(() =>
      dispatch(
        updateLibrary((before) =>
          withFiling(withRecentAdded(before, recent, replacedId, filing.jobId), recent.id, filing),
        ),
      ),
    );
    return { ...read, filing };
  };
}

/** The code page came from a job that the file turns out not to belong to. */
function readWithoutJobs(run: ImportRun, read: ReadProject): AppThunk<Promise<ReadProject>> {
  return async (dispatch) => {
    const schedule = await dispatch(parseCopy(run, read.recent, { codePageOfJob: undefined }));
    const project = await projectToShow(run, schedule, read.project.id);
    return { recent: rowOf(read.recent, schedule, project, false), schedule, project };
  };
}

function rowOf(copy: StagedCopy, schedule: Schedule, project: Project, isSample: boolean): RecentFile {
  return {
    ...copy,
    ...summaryOf(project),
    ...countsOf(schedule),
    ...WITHOUT_JOB,
    format: schedule.format,
    lastOpenedAt: Date.now(),
    contentHash: '',
    lastProjectId: project.id,
    encoding: schedule.warnings.assumedEncoding,
    isSample,
    isMigrated: false,
  };
}
