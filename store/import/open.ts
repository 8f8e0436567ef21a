import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import type { IncomingFile } from '@/device/incoming/incoming-file';
import { pickFile } from '@/device/incoming/pick-file';
import { withCodePage } from '@/lib/library/corrections';
import { findFile } from '@/lib/library/job';
import type { Schedule } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import { fileIncoming, fileStored, type FiledProject } from '@/store/import/pipeline';
import { ImportRun } from '@/store/import/run';
import { followUp, showProject } from '@/store/import/show';
import { catchUp } from '@/store/import/summaries';
import { failureOf, IDLE, importChanged } from '@/store/import-slice';
import { updateLibrary } from '@/store/library';
import { projectClosed, type OpenState } from '@/store/open-slice';

type Opening = AppThunk<Promise<void>>;

/** Ends whatever is being read, and closes the open project, whose memory the next one needs. */
export function startRun(fileName: string): AppThunk<ImportRun> {
  return (dispatch, _, { running }) => {
    running.importRun?.abort();
    dispatch(projectClosed());
    return (running.importRun = new ImportRun(fileName, (state) => dispatch(importChanged(state))));
  };
}

/** The file that the user asked for last is the one that they want, so this takes over from any earlier one. */
function open(
  fileName: string,
  work: (run: ImportRun) => AppThunk<Promise<FiledProject>>,
  firstTab?: OpenState['firstTab'],
): Opening {
  return async (dispatch) => {
    const run = dispatch(startRun(fileName));
    try {
      run.reportProgress(null);
      const filed = await dispatch(work(run));
      run.throwIfAborted();
      dispatch(showProject(filed, firstTab));
      run.report(IDLE);
      await dispatch(followUp(filed, run.signal));
    } catch (error) {
      if (!run.signal.aborted) run.report(failureOf(run.fileName, error));
    }
  };
}

export function pickAndImport(): Opening {
  return async (dispatch) => {
    const file = await pickFile().catch((error) => void dispatch(importChanged(failureOf('', error))));
    if (file) await dispatch(importFile(file));
  };
}

export function importFile(file: IncomingFile): Opening {
  return async (dispatch, _, { running }) => {
    // A launch can announce its file twice, and a share's second announcement has lost its payload.
    const copyingUri = running.importRun?.signal.aborted ? null : running.importRun?.copyingUri;
    if (copyingUri && file.name === null && (file.uri ?? copyingUri) === copyingUri) return;
    if (file.content === SAMPLE_SCHEDULE.text) return dispatch(openSample());
    await dispatch(open(file.name ?? '', (run) => fileIncoming(run, file, false)));
  };
}

/** The sample is a job of two files, which take the same way as any. */
export function openSample(firstTab?: OpenState['firstTab']): Opening {
  const { fileName: name, earlierText, text } = SAMPLE_SCHEDULE;
  const both =
    (run: ImportRun): AppThunk<Promise<FiledProject>> =>
    async (dispatch) => {
      await dispatch(fileIncoming(run, { uri: null, name, content: earlierText }, true));
      return dispatch(fileIncoming(run, { uri: null, name, content: text }, true));
    };
  return open(name, both, firstTab);
}

/** Opens the job's newest file. */
export function openJob(jobId: string, firstTab?: OpenState['firstTab']): Opening {
  return async (dispatch, getState) => {
    const job = getState().library.find(({ id }) => id === jobId);
    if (!job) return;
    // Earlier releases stored the sample without its earlier update.
    const lacksUpdate = job.isSample && job.files.length === 1;
    await dispatch(lacksUpdate ? openSample(firstTab) : reopen(job.files[0].id, { wantsNewest: true, firstTab }));
  };
}

export function openFile(fileId: string): Opening {
  return reopen(fileId, {});
}

/** Shows another project of the open file. */
export function changeProject(projectId: string): Opening {
  return async (dispatch, getState) => {
    const { open: shown } = getState();
    if (shown) await dispatch(reopen(shown.file.id, { projectId, parsed: shown.schedule }));
  };
}

/** Reads the open file again in another code page, and keeps that page for its job. */
export function reopenWithEncoding(encoding: string): Opening {
  return async (dispatch, getState) => {
    const { open: shown } = getState();
    if (shown) await dispatch(reopen(shown.file.id, { projectId: shown.project.id, encoding }));
  };
}

interface Reopening {
  /** Which file is the newest is settled only once all of the job's have been read. */
  wantsNewest?: boolean;
  projectId?: string;
  parsed?: Schedule;
  encoding?: string;
  firstTab?: OpenState['firstTab'];
}

function reopen(fileId: string, { wantsNewest, projectId, parsed, encoding, firstTab }: Reopening): Opening {
  const work =
    (run: ImportRun): AppThunk<Promise<FiledProject>> =>
    async (dispatch, getState) => {
      if (encoding)
        await run.commit(() => dispatch(updateLibrary((library) => withCodePage(library, fileId, encoding))));
      await dispatch(catchUp(run, ({ files }) => files.some(({ id }) => id === fileId)));
      const { job, file } = findFile(getState().library, fileId)!;
      const wanted = wantsNewest ? job.files[0] : file;
      run.fileName = wanted.displayName;
      return dispatch(fileStored(run, { ...wanted, lastProjectId: projectId ?? wanted.lastProjectId }, parsed));
    };
  return async (dispatch, getState) => {
    const found = findFile(getState().library, fileId);
    if (found) await dispatch(open(found.file.displayName, work, firstTab));
  };
}

export function cancelImport(): AppThunk {
  return (dispatch, getState, { running }) => {
    const { phase } = getState().import;
    if ((phase !== 'reading' && phase !== 'asking') || running.importRun?.isCommitting) return;
    running.importRun?.abort();
    dispatch(importChanged(IDLE));
  };
}

export function answerQuestion(answer: string): AppThunk {
  return (_, __, { running }) => running.importRun?.answer(answer);
}
