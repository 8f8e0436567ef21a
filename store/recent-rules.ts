import { versionOfProject, wholeVersions } from '@/device/library';
import type { Library, RecentFile } from '@/device/recent-file';
import type { Project, Schedule } from '@/lib/model/schedule';
import type { WallTime } from '@/lib/model/wall-time';

const MAX_RECENTS = 10;

/** What a card says of the project that stands for its file. */
export function summaryOf({ name, dataDate }: Project): Pick<RecentFile, 'projectName' | 'dataDate'> {
  return { projectName: name, dataDate };
}

export function countsOf({ projects }: Schedule): Pick<RecentFile, 'projectCount' | 'activityCount'> {
  const activityCount = projects.reduce((sum, { activities }) => sum + activities.length, 0);
  return { projectCount: projects.length, activityCount };
}

/** The project that names a file until the user has chosen one. */
export function largestProject({ projects }: Schedule): Project {
  return projects.reduce((largest, next) => (next.activities.length > largest.activities.length ? next : largest));
}

/**
 * Makes room by dropping the sample, or else the oldest file of another name: one of the same name is there because it
 * was to be kept. The sample itself takes nobody's place.
 */
export function withNewest(rows: RecentFile[], newest: RecentFile): RecentFile[] {
  let kept = rows;
  while (!newest.isSample && kept.length >= MAX_RECENTS) {
    const dropped =
      kept.find(({ isSample }) => isSample) ??
      kept.findLast(({ displayName }) => displayName !== newest.displayName) ??
      kept.at(-1);
    kept = kept.filter((row) => row !== dropped);
  }
  return [newest, ...kept];
}

/** The sample is listed only where there is room for it. */
export function listedRecents({ recents }: Library): RecentFile[] {
  return recents.length > MAX_RECENTS ? recents.filter(({ isSample }) => !isSample) : recents;
}

export interface ProjectInRecent {
  recent: RecentFile;
  projectId: string;
  dataDate: WallTime | null;
}

/** The newest copy of the job that this project is an older version of. */
export function newerCopyOf(library: Library, recent: RecentFile, projectId: string | null): ProjectInRecent | null {
  const own = versionOfProject(library, recent, projectId);
  if (!own) return null;
  for (const version of wholeVersions(own.job).reverse()) {
    if (version === own.version) break;
    for (const other of library.recents) {
      const link = other.versions.find(({ versionId }) => versionId === version.id);
      if (link) return { recent: other, projectId: link.projectId, dataDate: version.dataDate };
    }
  }
  return null;
}
