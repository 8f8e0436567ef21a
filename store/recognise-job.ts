import type { Job, JobVersion, VersionFacts } from '@/device/job';
import { findVersion, holdsJob, wholeVersions } from '@/device/library';
import type { Library, RecentFile } from '@/device/recent-file';
import { uniqueName } from '@/device/unique-name';
import type { Pacer } from '@/lib/io/pacer';
import type { NamesIn } from '@/lib/io/text/choose-code-page';
import { arrivalOf, nameHashesOf, type Fingerprint } from '@/lib/jobs/fingerprint';
import { byLikeness, likenessOf, sharedNameCount, type Likeness } from '@/lib/jobs/recognition';
import type { Project, Schedule } from '@/lib/model/schedule';
import { dayOf } from '@/lib/model/wall-time';
import type { AppThunk } from '@/store';
import type { Filing } from '@/store/library-changes';

/** A project of a file that has been read. */
export interface ReadProject {
  recent: RecentFile;
  schedule: Schedule;
  project: Project;
}

export interface JobMatch {
  job: Job;
  /** The job's version that the project was held against. */
  version: JobVersion;
  /** False where only the user can tell an update from another job of the same template. */
  isCertain: boolean;
}

export interface Recognition {
  facts: VersionFacts;
  match: JobMatch | null;
}

export function versionFactsOf({ schedule, project }: ReadProject, fingerprint: Fingerprint): VersionFacts {
  const { dataDate, finishedCount, activityCount, digest } = fingerprint;
  const { mayBeIncomplete, assumedEncoding: codePage } = schedule.warnings;
  const { id: projectId, name: projectName } = project;
  return { projectId, projectName, dataDate, finishedCount, activityCount, digest, mayBeIncomplete, codePage };
}

/** Finds the job that a project is a version of. */
export function recogniseJob(read: ReadProject, pacer: Pacer): AppThunk<Promise<Recognition>> {
  return async (_, getState, { recentStore }) => {
    const { recent } = read;
    const arrival = await arrivalOf(read.project, pacer);
    const facts = versionFactsOf(read, arrival.fingerprint);
    const jobs = jobsToTry(getState().library, read);
    for (const job of jobs) {
      const version = recent.isSample ? job.versions.at(-1) : sameVersionIn(job, facts, recent);
      if (version) return { facts, match: { job, version, isCertain: true } };
    }

    const likenesses: (Likeness & Omit<JobMatch, 'isCertain'>)[] = [];
    for (const job of jobs) {
      const version = newestListed(job);
      const fingerprint = version && (await recentStore.readFingerprint(version.id));
      if (fingerprint) likenesses.push({ job, version, ...likenessOf(arrival, fingerprint) });
      await pacer.step();
    }
    const best = likenesses.sort(byLikeness).at(0);
    if (!best || best.verdict === 'no') return { facts, match: null };
    const isCertain =
      best.verdict === 'sure' ||
      best.isIdentical ||
      (!best.finishedWorkDisagrees && isNamedAsUpdate(read, facts, best.version));
    return { facts, match: { job: best.job, version: best.version, isCertain } };
  };
}

/** The project as a version of the matched job, or with `joins` false as the first of a new one. */
export function filingOf({ recent, project }: ReadProject, { facts, match }: Recognition, joins: boolean): Filing {
  const joined = joins ? match : null;
  const jobId = joined?.job.id ?? uniqueName();
  const known = joined && sameVersionIn(joined.job, facts, recent);
  const version = known
    ? { ...known, ...facts }
    : {
        ...facts,
        id: uniqueName(),
        fileName: recent.displayName,
        isListed: false,
        // The first release made its UIDs from these names.
        calendarName: recent.isMigrated ? project.name || recent.displayName : (joined?.version.calendarName ?? jobId),
        isMigrated: recent.isMigrated,
        keptApartFrom: joined ? null : (match?.job.id ?? null),
      };
  return { jobId, version, projectId: project.id };
}

/** The code page of a job whose names the file has when it is read in that page. */
export function codePageOfJob(namesIn: NamesIn, pacer: Pacer): AppThunk<Promise<string | null>> {
  return async (_, getState, { recentStore }) => {
    const { jobs } = getState().library;
    let best: { codePage: string | null; sharedNames: number } = { codePage: null, sharedNames: 0 };
    for (const codePage of new Set(jobs.flatMap((job) => job.codePage ?? []))) {
      const projects = [];
      for (const names of await namesIn(codePage)) projects.push(await nameHashesOf(names, pacer));
      for (const job of jobs.filter((one) => one.codePage === codePage)) {
        const version = newestListed(job);
        const fingerprint = version && (await recentStore.readFingerprint(version.id));
        const sharedNames = fingerprint ? Math.max(...projects.map((names) => sharedNameCount(names, fingerprint))) : 0;
        if (sharedNames > best.sharedNames) best = { codePage, sharedNames };
      }
    }
    return best.codePage;
  };
}

function newestListed(job: Job): JobVersion | undefined {
  return wholeVersions(job).findLast(({ isListed }) => isListed);
}

/** Two projects of one file never share a job, and the sample shares none with a real file. */
function jobsToTry(library: Library, { recent, project }: ReadProject): Job[] {
  const taken = recent.versions.map(({ versionId }) => findVersion(library, versionId)?.job);
  const rows = library.recents.filter(({ isSample }) => isSample === recent.isSample);
  const jobs = new Set(rows.flatMap((row) => library.jobs.filter((job) => holdsJob(row, job))));
  // Of equal matches the first wins: by the project's name, then the file's, then the project's id, then the latest opened.
  const rankOf = ({ versions }: Job): number =>
    4 * Number(versions.some(({ projectName }) => projectName === project.name)) +
    2 * Number(versions.some(({ fileName }) => fileName === recent.displayName)) +
    Number(versions.some(({ projectId }) => projectId === project.id));
  return Array.from(jobs)
    .filter((job) => !taken.includes(job))
    .sort((a, b) => rankOf(b) - rankOf(a));
}

/** The same file opened again is no new version. All empty projects are alike, so those go by their names. */
function sameVersionIn(job: Job, facts: VersionFacts, { displayName }: RecentFile): JobVersion | undefined {
  return job.versions.find(
    ({ digest, activityCount, dataDate, fileName, projectName }) =>
      digest === facts.digest &&
      activityCount === facts.activityCount &&
      dataDate === facts.dataDate &&
      (activityCount > 0 || (fileName === displayName && projectName === facts.projectName)),
  );
}

function isNamedAsUpdate({ recent, schedule }: ReadProject, facts: VersionFacts, kept: JobVersion): boolean {
  const { projectId, projectName, dataDate } = facts;
  const isLater = dataDate !== null && kept.dataDate !== null && dayOf(dataDate) > dayOf(kept.dataDate);
  const fitsAnotherProject = schedule.projects.some(
    ({ id, name }) => id !== projectId && id === kept.projectId && name === projectName,
  );
  return isLater && !fitsAnotherProject && recent.displayName === kept.fileName && projectName === kept.projectName;
}
