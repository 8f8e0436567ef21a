import { joinedChoices } from './choices';
import { newJob } from './filing';
import { findFile, withJobChanged, type Job, type Library, type RecentFile } from './job';
import { withinFileLimits, withJobFirst } from './limits';
import { inOrder } from './order';

export function withFileSaidNewest(library: Library, fileId: string): Library {
  const job = findFile(library, fileId)?.job;
  if (!job) return library;
  const said = { fileId, olderIds: job.files.map(({ id }) => id).filter((id) => id !== fileId) };
  const saidNewest = [...job.saidNewest.filter((one) => one.fileId !== fileId), said];
  return withJobChanged(library, job.id, inOrder({ ...job, saidNewest }));
}

/** A job goes with its last file. */
export function withoutFile(library: Library, fileId: string): Library {
  return library
    .map((job) => inOrder({ ...job, files: job.files.filter(({ id }) => id !== fileId) }))
    .filter(({ files }) => files.length > 0);
}

/** A `jobId` that the library lacks starts a job. Moving a job's last file joins the two. */
export function withFileMoved(library: Library, fileId: string, jobId: string): Library {
  const found = findFile(library, fileId);
  if (!found || found.job.id === jobId) return library;
  const { job: from, file } = found;
  // The job that it leaves counts as opened too, so that the move cannot push that one out.
  const rest = withoutFile(withJobFirst(library, { ...from, weekCounts: null }), fileId);
  const target = library.find(({ id }) => id === jobId);
  if (!target) return withJobFirst(rest, splitOff(from, file, jobId));
  const joined = from.files.length === 1 && {
    choices: joinedChoices(target.choices, from.choices),
    projects: [...target.projects, ...from.projects],
  };
  const job = inOrder({ ...target, ...joined, files: [...target.files, file], weekCounts: null });
  return withJobFirst(rest, withinFileLimits(job, fileId));
}

/** Either job may be the one that the user made the choices for, so both have them. Calendars must tell the two apart. */
function splitOff({ choices, projects }: Job, file: RecentFile, jobId: string): Job {
  return {
    ...newJob(jobId, [{ ...file, replaced: undefined }]),
    choices: { ...choices, name: null },
    projects: projects
      .filter(({ idInFile }) => idInFile[file.id] !== null)
      .map((project, index) => {
        const id = `${jobId}-${index}`;
        return { ...project, id, calendarName: id, calendarPaths: [] };
      }),
  };
}

const UTF8 = 'utf-8';

/** UTF-8 shows in a file's own bytes, and XML names its page, so neither says anything about the job's other files. */
function guessedPageOf({ format, encoding }: RecentFile): string | null {
  return (format === 'XER' || format === 'MPX') && encoding !== UTF8 ? encoding : null;
}

/** The page that the job's next XER or MPX is tried in. */
export function codePageOf({ files }: Job): string | null {
  return (
    files.map(guessedPageOf).find((page) => page !== null) ??
    files.find(({ encoding }) => encoding === UTF8)?.encoding ??
    null
  );
}

/** The job's other files that were read in the same wrong page are garbled too. */
export function withCodePage(library: Library, fileId: string, encoding: string): Library {
  const found = findFile(library, fileId);
  if (!found) return library;
  const wrong = guessedPageOf({ ...found.file, encoding }) && guessedPageOf(found.file);
  const isGarbled = (file: RecentFile): boolean =>
    file.id === fileId || (wrong !== null && guessedPageOf(file) === wrong);
  const files = found.job.files.map((file) => (isGarbled(file) ? { ...file, encoding, summaryPath: null } : file));
  return withJobChanged(library, found.job.id, { files });
}
