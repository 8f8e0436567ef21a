import { MEGABYTE } from '../io/limits';
import type { Job, Library, RecentFile } from './job';

// Besides the user, only these two limits remove a file.
const MAX_JOBS = 10;
const FILES_PER_JOB = { least: 2, most: 12, bytes: 100 * MEGABYTE };

/** The sample takes nobody's place, so it shows only where there is room for it. */
export function jobsOnHome(library: Library): Job[] {
  return library.length > MAX_JOBS ? library.filter(({ isSample }) => !isSample) : library;
}

/** The job that one more would push out. */
export function nextPushedOut(library: Library): Job | null {
  const own = library.filter(({ isSample }) => !isSample);
  return own.length >= MAX_JOBS ? own.at(-1)! : null;
}

/** Jobs are moved and not sorted, since a clock that was set back must not make the latest the next to go. */
export function withJobFirst(library: Library, job: Job): Library {
  const isNew = !library.some(({ id }) => id === job.id);
  const pushedOut = isNew && !job.isSample ? nextPushedOut(library) : null;
  return [job, ...library.filter((other) => other.id !== job.id && other !== pushedOut)];
}

/** Drops the oldest files, but never the one that has just come. */
export function withinFileLimits(job: Job, arrivedId: string): Job {
  const { least, most, bytes } = FILES_PER_JOB;
  const isOver = (files: RecentFile[]): boolean =>
    files.length > most || files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) >= bytes;
  const files = [...job.files];
  for (let index = files.length - 1; index >= least && isOver(files); index--) {
    if (files[index].id !== arrivedId) files.splice(index, 1);
  }
  return { ...job, files };
}
