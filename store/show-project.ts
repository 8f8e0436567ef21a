import { DEFAULT_JOB_CHOICES } from '@/device/job-choices';
import { findVersion, versionBefore, type VersionInJob } from '@/device/library';
import { bestEffort, StorageError } from '@/device/storage-error';
import { uniqueName } from '@/device/unique-name';
import type { Pacer } from '@/lib/io/pacer';
import { firstEventKeys } from '@/lib/jobs/event-keys';
import type { AppThunk } from '@/store';
import { backgroundPacer, fillContentHash } from '@/store/library';
import type { Filing } from '@/store/library-changes';
import { noticeRaised } from '@/store/notice-slice';
import { projectCompared, projectOpened, type OpenState } from '@/store/open-slice';
import type { ReadProject } from '@/store/recognise-job';
import { compareWithEarlier, listRecents, listVersion, storeList, unlistedRecents } from '@/store/version-lists';

/** On a full disk the library may not have taken the filing. The project opens all the same. */
export interface FiledProject extends ReadProject {
  filing: Filing;
}

function earlierOf(own: VersionInJob | null): OpenState['earlier'] {
  const version = own && versionBefore(own);
  return version && { fileName: version.fileName, dataDate: version.dataDate };
}

export function showProject({ recent, schedule, project, filing }: FiledProject): AppThunk {
  return (dispatch, getState) => {
    const { library } = getState();
    dispatch(
      projectOpened({
        openingId: uniqueName(),
        recentId: recent.id,
        fileName: recent.displayName,
        schedule,
        project,
        jobId: filing.jobId,
        versionId: filing.version.id,
        choices: library.jobs.find(({ id }) => id === filing.jobId)?.choices ?? DEFAULT_JOB_CHOICES,
        earlier: earlierOf(findVersion(library, filing.version.id)),
        comparison: null,
        eventKeys: null,
      }),
    );
  };
}

/** What the first screen does not wait for. The next import stops it, and makes whatever it left unmade. */
export function followUp(filed: FiledProject, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A timer, so that the screen is drawn first.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const pacer = backgroundPacer(signal);
    const versionId = filed.filing.version.id;
    const others = unlistedRecents(getState().library, filed.recent.id);
    if (others.length > 0) {
      // The version before this one may be among them, and they can recognise this one only by its list.
      const listing = dispatch(listVersion(filed, versionId, pacer));
      await bestEffort(listing.then(() => dispatch(listRecents(others, signal, pacer))));
    }
    await dispatch(showChanges(filed, signal, pacer));
    await bestEffort(dispatch(fillContentHash(filed.recent, pacer)));
  };
}

function showChanges(filed: FiledProject, signal: AbortSignal, pacer: Pacer): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { jobId, version } = filed.filing;
    const unsaved = { job: { id: jobId, choices: DEFAULT_JOB_CHOICES, codePage: null, versions: [version] }, version };
    const own = findVersion(getState().library, version.id) ?? unsaved;
    try {
      const { comparison, eventKeys, needsList } = await dispatch(compareWithEarlier(filed, own, pacer));
      if (signal.aborted) return;
      const dataDate = comparison?.earlier.dataDate ?? null;
      const earlier = comparison && { fileName: filed.recent.displayName, dataDate, ...earlierOf(own) };
      dispatch(projectCompared({ comparison, eventKeys, earlier }));
      if (!comparison && versionBefore(own)) dispatch(noticeRaised('changesUnknown'));
      if (needsList) await bestEffort(dispatch(storeList(filed, version.id, eventKeys.current, pacer)));
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof StorageError)) console.error(error);
      const eventKeys = { current: firstEventKeys(version.calendarName), earlier: null };
      dispatch(projectCompared({ comparison: null, eventKeys, earlier: null }));
      dispatch(noticeRaised('changesUnknown'));
    }
  };
}
