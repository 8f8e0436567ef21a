import type { Job, JobVersion } from '@/device/job';
import type { Library, RecentFile } from '@/device/recent-file';

export interface VersionInJob {
  job: Job;
  version: JobVersion;
}

export function findVersion({ jobs }: Library, versionId: string | undefined): VersionInJob | null {
  for (const job of jobs) {
    const version = job.versions.find(({ id }) => id === versionId);
    if (version) return { job, version };
  }
  return null;
}

export function versionOfProject(library: Library, recent: RecentFile, projectId: string | null): VersionInJob | null {
  return findVersion(library, recent.versions.find((link) => link.projectId === projectId)?.versionId);
}

/** The versions that a recent keeps alive. */
export function heldVersionIds({ versions, inheritedVersionIds }: RecentFile): string[] {
  return [...versions.map(({ versionId }) => versionId), ...inheritedVersionIds];
}

export function holdsJob(recent: RecentFile, job: Job): boolean {
  return heldVersionIds(recent).some((id) => job.versions.some((version) => version.id === id));
}

/** A job's versions without those that are only a cut copy of another, whose lost rows would pass for changes. */
export function wholeVersions({ versions }: Job): JobVersion[] {
  const isCut = ({ mayBeIncomplete, dataDate, activityCount }: JobVersion): boolean =>
    mayBeIncomplete && versions.some((other) => other.dataDate === dataDate && other.activityCount > activityCount);
  return versions.filter((version) => !isCut(version));
}

export function versionBefore({ job, version }: VersionInJob): JobVersion | null {
  const place = job.versions.indexOf(version);
  return wholeVersions(job).findLast((other) => job.versions.indexOf(other) < place) ?? null;
}

/** A job keeps the versions of its recents and the one before each, and goes with its last recent. */
export function withoutUnusedJobs({ recents, jobs }: Library): Library {
  const held = recents.flatMap(heldVersionIds);
  const usedJobs = jobs.flatMap((job) => {
    const own = job.versions.filter(({ id }) => held.includes(id));
    const kept = [...own, ...own.map((version) => versionBefore({ job, version }))];
    return own.length === 0 ? [] : { ...job, versions: job.versions.filter((version) => kept.includes(version)) };
  });
  const exists = (versionId: string): boolean => findVersion({ recents, jobs }, versionId) !== null;
  return {
    recents: recents.map((row) => ({ ...row, versions: row.versions.filter(({ versionId }) => exists(versionId)) })),
    jobs: usedJobs,
  };
}
