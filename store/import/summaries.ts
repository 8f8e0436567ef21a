import { bestEffort } from '@/device/storage/storage-error';
import { candidatesFor, standIn, type KnownJob } from '@/lib/library/candidates';
import { withFileMoved } from '@/lib/library/corrections';
import { lastSeenAmong } from '@/lib/library/filing';
import { summaryOf, type Summary } from '@/lib/library/fingerprint';
import { readFormat2List } from '@/lib/library/format-2-list';
import { inheritedCalendar, inheritedTrades } from '@/lib/library/inheritance';
import {
  findFile,
  withFileChanged,
  withJobChanged,
  withProjectChanged,
  type Job,
  type RecentFile,
} from '@/lib/library/job';
import { compareAges, inOrder } from '@/lib/library/order';
import { soundAmong, SUMMARY } from '@/lib/library/stored';
import type { Schedule } from '@/lib/model/schedule';
import { localDayOf } from '@/lib/model/wall-time';
import type { AppThunk } from '@/store';
import { readUnasked } from '@/store/import/read-copy';
import type { ImportRun } from '@/store/import/run';
import { updateLibrary } from '@/store/library';

/** Gives the stored summary, and makes it again from the copy where it is missing. Null where that does not read. */
export function loadSummary(run: ImportRun, file: RecentFile, parsed?: Schedule): AppThunk<Promise<Summary | null>> {
  return async (dispatch, _, { recentStore }) => {
    const stored = file.summaryPath === null ? null : await recentStore.readRecord(file.summaryPath, run.quietPacer());
    const [sound] = soundAmong(SUMMARY, [stored]);
    if (sound) return sound;
    const schedule = parsed ?? (await dispatch(readUnasked(file, run.signal)));
    if (!schedule) return null;
    const summary = await summaryOf(schedule, run.quietPacer());
    await bestEffort(dispatch(keepSummary(run, file, schedule, summary)));
    return summary;
  };
}

function keepSummary(run: ImportRun, file: RecentFile, schedule: Schedule, summary: Summary): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => {
    await dispatch(takeOverInheritance(run, file.id, schedule));
    const summaryPath = await recentStore.writeRecord(summary, run.quietPacer());
    const { facts } = standIn(summary, file.lastProjectId);
    await dispatch(updateLibrary((library) => withFileChanged(library, file.id, { summaryPath, facts }).map(inOrder)));
  };
}

function takeOverInheritance(run: ImportRun, fileId: string, { projects }: Schedule): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recentStore }) => {
    const pacer = run.quietPacer();
    for (const followed of findFile(getState().library, fileId)?.job.projects ?? []) {
      const { id, inheritance, calendarName, idInFile } = followed;
      const project = projects.find((one) => one.id === idInFile[fileId]) ?? lastSeenAmong(projects, followed);
      if (inheritance?.fileId !== fileId || !project) continue;
      const lines = inheritance.listPath === null ? [] : await recentStore.readRecord(inheritance.listPath, pacer);
      const list = await readFormat2List(lines, pacer);
      const heritage = { fileId, calendarName, list, today: localDayOf(new Date()) };
      const calendarPaths = [await recentStore.writeRecord([await inheritedCalendar(project, heritage, pacer)], pacer)];
      const trades = inheritedTrades(followed.trades, project, fileId);
      await dispatch(
        updateLibrary((all) => withProjectChanged(all, id, { trades, calendarPaths, inheritance: undefined })),
      );
    }
  };
}

export function knownJobs(run: ImportRun, jobs: Job[]): AppThunk<Promise<KnownJob[]>> {
  return async (dispatch) => {
    const known: KnownJob[] = [];
    for (const job of jobs) {
      let summary: Summary | null = null;
      for (const file of job.files) summary ??= await dispatch(loadSummary(run, file));
      if (summary) known.push({ job, summary });
    }
    return known;
  };
}

/**
 * Reads the copies that an upgrade, a repair or a new code page has left without a summary, since their order hangs
 * on it. It asks nothing, so a file without a job joins one only where that is sure.
 */
export function catchUp(run: ImportRun, isWanted: (job: Job) => boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const jobs = getState().library.filter((job) => job.isUnfiled || isWanted(job));
    const unread = jobs.flatMap(({ files }) => files).filter((file) => file.summaryPath === null && !file.failsToRead);
    for (const [index, file] of unread.entries()) {
      run.reportProgress(index / unread.length);
      await dispatch(loadSummary(run, file));
    }

    // The newest goes first, so that its calendar UIDs are the ones that last.
    const unfiled = getState().library.filter(({ isUnfiled }) => isUnfiled);
    for (const {
      id,
      isSample,
      files: [file],
    } of unfiled.sort((a, b) => compareAges(b.files[0].facts, a.files[0].facts))) {
      const summary = await dispatch(loadSummary(run, file));
      const others = getState().library.filter((job) => !job.isUnfiled && !job.isSample && !isSample);
      const [best] = summary
        ? await candidatesFor(file, summary, await dispatch(knownJobs(run, others)), run.quietPacer())
        : [];
      const filing = updateLibrary((library) =>
        best?.verdict === 'sure'
          ? withFileMoved(library, file.id, best.job.id)
          : withJobChanged(library, id, { isUnfiled: false }),
      );
      await bestEffort(dispatch(filing));
    }
  };
}
