import type { Job, JobVersion } from '@/device/job';
import { findVersion, heldVersionIds, holdsJob } from '@/device/library';
import type { Library, RecentFile } from '@/device/recent-file';
import { compareAges } from '@/lib/jobs/recognition';

export type ReplaceDoubt = 'otherWork' | 'notCompared' | 'incomplete' | 'older' | 'fewerProjects' | 'fewerActivities';

/** The recent that an incoming file of its name would replace. */
export interface SameNamedCopy {
  recent: RecentFile;
  /** Why the user has to be asked first. */
  doubt: ReplaceDoubt | null;
}

/** `job` is the one that the incoming version joins. It never takes the place of another job's copy. */
export function copyToReplace(
  library: Library,
  incoming: RecentFile,
  version: JobVersion,
  job: Job | null,
): SameNamedCopy | null {
  if (incoming.isSample) {
    const sample = library.recents.find(({ isSample }) => isSample);
    return sample ? { recent: sample, doubt: null } : null;
  }
  const sameNamed = library.recents.filter((row) => row.displayName === incoming.displayName && !row.isSample);
  const copies = sameNamed
    .filter((recent) => job && holdsJob(recent, job))
    .map((recent) => ({ recent, kept: job!.versions.findLast(({ id }) => heldVersionIds(recent).includes(id))! }))
    .sort((a, b) => compareAges(b.kept, a.kept));
  // After "keep both" there are several. An update succeeds the newest one that is not ahead of it.
  const copy =
    copies.find(({ kept }) => kept.id === version.id) ??
    copies.find(({ kept }) => compareAges(version, kept) >= 0) ??
    copies.at(-1);
  if (copy) return { recent: copy.recent, doubt: doubtOf(incoming, version, copy.recent, copy.kept) };

  const hasJob = (row: RecentFile): boolean => heldVersionIds(row).some((id) => findVersion(library, id));
  const others = sameNamed.filter((row) => !job || !hasJob(row));
  const recent = others.find(({ projectName }) => projectName === version.projectName) ?? others.at(0);
  if (!recent) return null;
  return { recent, doubt: version.mayBeIncomplete ? 'incomplete' : hasJob(recent) ? 'otherWork' : 'notCompared' };
}

function doubtOf(incoming: RecentFile, version: JobVersion, copy: RecentFile, kept: JobVersion): ReplaceDoubt | null {
  const isSameAgain = version.id === kept.id && incoming.sizeBytes === copy.sizeBytes;
  if (version.mayBeIncomplete && !isSameAgain) return 'incomplete';
  if (compareAges(version, kept) < 0) return 'older';
  if (incoming.projectCount < copy.projectCount) return 'fewerProjects';
  // An MPX has no end mark, so only its count tells that it was cut.
  const fewest = incoming.format === 'MPX' ? copy.activityCount : copy.activityCount / 2;
  return incoming.activityCount < fewest ? 'fewerActivities' : null;
}
