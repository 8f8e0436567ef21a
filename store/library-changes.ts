import type { Job, JobVersion } from '@/device/job';
import { DEFAULT_JOB_CHOICES } from '@/device/job-choices';
import { findVersion, heldVersionIds, holdsJob } from '@/device/library';
import type { Library, RecentFile } from '@/device/recent-file';
import { compareAges } from '@/lib/jobs/recognition';
import { withNewest } from '@/store/recent-rules';

/** Where a project of a recent belongs. The job and the version may be new or known. */
export interface Filing {
  jobId: string;
  version: JobVersion;
  projectId: string;
}

function changed<Item extends { id: string }>(items: Item[], id: string, fields: Partial<Item>): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...fields } : item));
}

export function withRecentChanged(library: Library, id: string, fields: Partial<RecentFile>): Library {
  return { ...library, recents: changed(library.recents, id, fields) };
}

export function withJobChanged(library: Library, id: string, fields: Partial<Job>): Library {
  return { ...library, jobs: changed(library.jobs, id, fields) };
}

export function withVersionChanged(library: Library, id: string, fields: Partial<JobVersion>): Library {
  return { ...library, jobs: library.jobs.map((job) => ({ ...job, versions: changed(job.versions, id, fields) })) };
}

/** Moved, not sorted: a clock that was set back must not make the latest file the next to be evicted. */
export function withRecentFirst({ recents, jobs }: Library, id: string): Library {
  return { recents: [...recents.filter((row) => row.id === id), ...recents.filter((row) => row.id !== id)], jobs };
}

/** An update of a file with several projects keeps the jobs of those that have not been opened in it yet. */
export function withRecentAdded(library: Library, recent: RecentFile, replacedId?: string, jobId?: string): Library {
  const replaced = library.recents.find(({ id }) => id === replacedId);
  const job = library.jobs.find(({ id }) => id === jobId);
  const inherits = replaced && job && holdsJob(replaced, job) && recent.projectCount > 1;
  const row = { ...recent, inheritedVersionIds: inherits ? heldVersionIds(replaced) : [] };
  const others = library.recents.filter((other) => other !== replaced);
  return { ...library, recents: withNewest(others, row) };
}

/** In its place by age. A tie counts as newer. */
function withVersionAdded(versions: JobVersion[], version: JobVersion): JobVersion[] {
  if (versions.some(({ id }) => id === version.id)) return versions;
  const place = versions.findLastIndex((other) => compareAges(version, other) >= 0) + 1;
  return [...versions.slice(0, place), version, ...versions.slice(place)];
}

export function withFiling(library: Library, recentId: string, { jobId, version, projectId }: Filing): Library {
  const recent = library.recents.find(({ id }) => id === recentId);
  if (!recent) return library;
  const known = library.jobs.find(({ id }) => id === jobId);
  const before = known ?? { id: jobId, choices: DEFAULT_JOB_CHOICES, codePage: null, versions: [] };
  // UTF-8 shows in a file's own bytes, so it must not make the job forget the page that its other files need.
  const codePage = (recent.encoding === 'utf-8' ? null : recent.encoding) ?? before.codePage ?? recent.encoding;
  const job = { ...before, codePage, versions: withVersionAdded(before.versions, version) };
  const jobs = known ? changed(library.jobs, jobId, job) : [...library.jobs, job];
  return withRecentChanged({ ...library, jobs }, recentId, {
    versions: [...recent.versions.filter((link) => link.projectId !== projectId), { projectId, versionId: version.id }],
    inheritedVersionIds: recent.inheritedVersionIds.filter((id) => findVersion(library, id)?.job !== known),
  });
}

/** A job's names were garbled. Its copies are to be listed again, and a list whose copy is gone is of no more use. */
export function withCodePageCorrected(library: Library, versionId: string, right: string): Library {
  const found = findVersion(library, versionId);
  if (!found) return library;
  const { job } = found;
  const wrong = found.version.codePage;
  const garbledIds = job.versions.filter(({ codePage }) => codePage === wrong).map(({ id }) => id);
  const isGarbled = ({ versions }: RecentFile): boolean => versions.some((one) => garbledIds.includes(one.versionId));
  const withCopy = library.recents.flatMap(({ versions }) => versions.map(({ versionId }) => versionId));
  const versions = job.versions.flatMap((version) => {
    if (!garbledIds.includes(version.id)) return version;
    return withCopy.includes(version.id) ? { ...version, codePage: right, isListed: false } : [];
  });
  return {
    recents: library.recents.map((row) => (isGarbled(row) ? { ...row, encoding: right } : row)),
    jobs: changed(library.jobs, job.id, { codePage: right, versions }),
  };
}

/**
 * Takes a version out of its job into a new one, or brings it and the rest of its job into another. It gets a new id,
 * and so a new list, because its calendar UIDs must follow the job that it is now in.
 */
export function withVersionMoved(library: Library, versionId: string, jobId: string, newId: string): Library {
  const found = findVersion(library, versionId);
  if (!found) return library;
  const { job: from, version } = found;
  const target = library.jobs.find(({ id }) => id === jobId);
  const calendarName = version.isMigrated ? version.calendarName : (target?.versions.at(-1)?.calendarName ?? jobId);
  const moved = { ...version, id: newId, isListed: false, calendarName, keptApartFrom: target ? null : from.id };
  const left = { ...from, versions: from.versions.filter((other) => other !== version) };
  const changedJobs = target ? [mergedJob(target, left, moved)] : [left, { ...from, id: jobId, versions: [moved] }];
  const recents = library.recents.map((row) => ({
    ...row,
    versions: row.versions.map((link) => (link.versionId === versionId ? { ...link, versionId: newId } : link)),
  }));
  return { recents, jobs: [...library.jobs.filter((job) => job !== from && job !== target), ...changedJobs] };
}

/** A trade that the user has just picked in the joining job stays. */
function mergedJob(target: Job, joining: Job, moved: JobVersion): Job {
  return {
    ...target,
    choices: (joining.choices.trades.choices.length > 0 ? joining : target).choices,
    versions: [moved, ...joining.versions].reduce(withVersionAdded, target.versions),
  };
}
