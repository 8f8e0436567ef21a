import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import type { JobVersion } from '@/device/job';
import { findVersion, versionBefore, type VersionInJob } from '@/device/library';
import { deviceLocale } from '@/device/locale';
import type { Library, RecentFile } from '@/device/recent-file';
import { StorageError } from '@/device/storage-error';
import { readSchedule } from '@/lib/formats/parse';
import { memorySource } from '@/lib/io/byte-source';
import type { Pacer } from '@/lib/io/pacer';
import { ReadError } from '@/lib/io/read-error';
import { compareVersions, type Comparison } from '@/lib/jobs/comparison';
import { firstEventKeys, followEventKeys, type EventKeys, type JobEventKeys } from '@/lib/jobs/event-keys';
import { arrivalOf } from '@/lib/jobs/fingerprint';
import type { Version } from '@/lib/jobs/version-list';
import type { Schedule } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import { updateLibrary } from '@/store/library';
import { withFiling, withRecentChanged, withVersionChanged } from '@/store/library-changes';
import { countsOf } from '@/store/recent-rules';
import { codePageOfJob, filingOf, recogniseJob, versionFactsOf, type ReadProject } from '@/store/recognise-job';

export interface Compared {
  comparison: Comparison | null;
  eventKeys: JobEventKeys;
  /** The stored list is missing, damaged or out of date. */
  needsList: boolean;
}

/** Holds a project against the version before it, and works out the calendar keys that follow from that. */
export function compareWithEarlier(read: ReadProject, own: VersionInJob, pacer: Pacer): AppThunk<Promise<Compared>> {
  return async (_, __, { recentStore }) => {
    const { project } = read;
    const { job, version } = own;
    const listOf = async (other?: JobVersion | null): Promise<Version | null> =>
      other?.isListed ? recentStore.readList(other.id, pacer) : null;
    const follow = async (from: Version, known?: Comparison | null): Promise<EventKeys> => {
      const matched = known ?? (await compareVersions(from.project, project, pacer));
      return followEventKeys(project, matched, { earlierKeys: from.eventKeys, jobName: job.id }, pacer);
    };
    // Only the keys leave this, so that no more than two versions are in memory at once.
    const storedKeys = async (): Promise<EventKeys | null> => {
      const stored = await recentStore.readList(version.id, pacer);
      return stored && (stored.eventKeys.others.size === 0 ? stored.eventKeys : follow(stored));
    };

    const kept = await storedKeys();
    const earlier = read.recent.isSample ? await earlierSample(version) : await listOf(versionBefore(own));
    const comparison = earlier && (await compareVersions(earlier.project, project, pacer));
    let current = kept;
    if (!current && !version.isMigrated) {
      const followed = earlier ?? (await listOf(job.versions[job.versions.indexOf(version) + 1]));
      current = followed && (await follow(followed, comparison));
    }
    const eventKeys = { current: current ?? firstEventKeys(version.calendarName), earlier: earlier?.eventKeys ?? null };
    return { comparison, eventKeys, needsList: !kept || !version.isListed };
  };
}

/** The sample's earlier update ships with the app, so it needs no stored list. */
async function earlierSample({ calendarName }: JobVersion): Promise<Version> {
  const bytes = new TextEncoder().encode(SAMPLE_SCHEDULE.earlierText);
  const { projects } = await readSchedule(memorySource(SAMPLE_SCHEDULE.fileName, bytes));
  return { project: projects[0], eventKeys: firstEventKeys(calendarName) };
}

export function storeList(
  read: ReadProject,
  versionId: string,
  eventKeys: EventKeys,
  pacer: Pacer,
): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => {
    const { fingerprint } = await arrivalOf(read.project, pacer);
    await recentStore.writeList(versionId, { project: read.project, eventKeys }, fingerprint, pacer);
    const listed = { ...versionFactsOf(read, fingerprint), isListed: true };
    await dispatch(updateLibrary((library) => withVersionChanged(library, versionId, listed)));
  };
}

export function listVersion(read: ReadProject, versionId: string, pacer: Pacer): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const own = findVersion(getState().library, versionId);
    if (!own || own.version.isListed) return;
    const { eventKeys } = await dispatch(compareWithEarlier(read, own, pacer));
    await dispatch(storeList(read, versionId, eventKeys.current, pacer));
  };
}

/** Format 1 stored no job for it, or the index was lost. A file whose chooser was left has no project to file. */
function lacksJob({ versions, lastProjectId }: RecentFile): boolean {
  return versions.length === 0 && lastProjectId !== null;
}

/** Those whose job or lists are yet to be made, the oldest version first. */
export function unlistedRecents(library: Library, exceptId: string): RecentFile[] {
  const lacksList = ({ versions }: RecentFile): boolean =>
    versions.some(({ versionId }) => !findVersion(library, versionId)?.version.isListed);
  return library.recents
    .filter((recent) => recent.id !== exceptId && (lacksJob(recent) || lacksList(recent)))
    .reverse()
    .sort((a, b) => (a.dataDate ?? 0) - (b.dataDate ?? 0));
}

/** Reads these copies again to make what they lack. It asks nothing, so a job that is only likely is kept apart. */
export function listRecents(recents: RecentFile[], signal: AbortSignal, pacer: Pacer): AppThunk<Promise<void>> {
  return async (dispatch, _, { parser }) => {
    for (const [index, recent] of recents.entries()) {
      await pacer.step(index / recents.length);
      try {
        const schedule = await parser.parse(recent.localPath, signal, {
          encoding: recent.encoding,
          locale: deviceLocale(),
          codePageOfJob: (namesIn) => dispatch(codePageOfJob(namesIn, pacer)),
        });
        await dispatch(listProjects(recent, schedule, pacer));
      } catch (error) {
        if (error instanceof StorageError || signal.aborted) throw error;
        // One copy that no longer reads must not keep every other file shut. It says why when the user opens it.
        if (!(error instanceof ReadError)) console.error(error);
      }
    }
  };
}

function listProjects(recent: RecentFile, schedule: Schedule, pacer: Pacer): AppThunk<Promise<void>> {
  return async (dispatch) => {
    for (const project of schedule.projects) {
      const read = { recent, schedule, project };
      let versionId = recent.versions.find(({ projectId }) => projectId === project.id)?.versionId;
      if (lacksJob(recent) && (project.id === recent.lastProjectId || schedule.projects.length === 1)) {
        const recognition = await dispatch(recogniseJob(read, pacer));
        const filing = filingOf(read, recognition, recognition.match?.isCertain ?? false);
        const fields = { ...countsOf(schedule), lastProjectId: project.id };
        await dispatch(
          updateLibrary((library) => withFiling(withRecentChanged(library, recent.id, fields), recent.id, filing)),
        );
        versionId = filing.version.id;
      }
      if (versionId) await dispatch(listVersion(read, versionId, pacer));
    }
  };
}
