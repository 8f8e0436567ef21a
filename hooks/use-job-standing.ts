import { findVersion } from '@/device/library';
import type { JobVersion } from '@/device/job';
import { newerCopyOf, type ProjectInRecent } from '@/store/recent-rules';

import { useOpenProject } from './use-open-project';
import { useAppSelector } from './use-store';

/** How the open version stands to the other files that the app has. */
export interface JobStanding {
  newer: ProjectInRecent | null;
  hasOtherVersions: boolean;
  /** The job that it resembles and was not joined to. */
  similarJob: { id: string; name: string } | null;
}

export function useJobStanding(): JobStanding {
  const { recentId, versionId, project } = useOpenProject();
  const library = useAppSelector((state) => state.library);
  const recent = library.recents.find(({ id }) => id === recentId);
  const own = findVersion(library, versionId);
  const similar = library.jobs.find(({ id }) => id === own?.version.keptApartFrom && id !== own.job.id);
  const nameOf = ({ projectName, fileName }: JobVersion): string => projectName || fileName;
  return {
    newer: recent ? newerCopyOf(library, recent, project.id) : null,
    hasOtherVersions: (own?.job.versions.length ?? 0) > 1 && !recent?.isSample,
    similarJob: similar ? { id: similar.id, name: nameOf(similar.versions.at(-1)!) } : null,
  };
}
