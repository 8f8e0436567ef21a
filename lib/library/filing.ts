import { joinedTrades, NO_TRADES } from '../trades/choices';
import { DEFAULT_JOB_CHOICES } from './choices';
import type { Summary } from './fingerprint';
import {
  filesOf,
  findFile,
  shownProjectOf,
  type FollowedProject,
  type Job,
  type Library,
  type RecentFile,
} from './job';
import { withinFileLimits, withJobFirst } from './limits';
import { inOrder } from './order';
import { counterpartOf } from './recognition';

export interface Filing {
  /** The file may be new or stored. Its `facts` are those of the project that is to be shown. */
  file: RecentFile;
  /** A job that the library lacks is started. A stored file stays in its own. */
  jobId: string;
  isSample: boolean;
  /** By file id, the summaries of this file and of the job's others that could be read. */
  summaries: ReadonlyMap<string, Summary>;
  /** A project that was never opened before gets this id. */
  freshId: string;
}

export function newJob(id: string, files: RecentFile[]): Job {
  const empty = { saidNewest: [], projects: [], weekCounts: null, isSample: false, isUnfiled: false };
  return { id, files, choices: DEFAULT_JOB_CHOICES, ...empty };
}

function newProject(id: string, { id: fileId, facts }: RecentFile): FollowedProject {
  const lastSeen = { id: facts.id, name: facts.name };
  return { id, idInFile: { [fileId]: facts.id }, lastSeen, trades: NO_TRADES, calendarName: id, calendarPaths: [] };
}

/** Filing a project that is already followed through its job needs no other summary, which spares a reopening their reads. */
export function filesToConsult(job: Job, file: RecentFile): RecentFile[] {
  const others = job.files.filter(({ id }) => id !== file.id);
  const shown = shownProjectOf({ job, file });
  const isFollowed =
    shown !== null &&
    job.projects.every(({ idInFile }) => file.id in idInFile) &&
    others.every(({ id, facts }) => shown.idInFile[id] === facts.id);
  return isFollowed ? [] : others.filter(({ summaryPath }) => summaryPath !== null);
}

/** This is the one way that a project comes to be shown. Its file takes its place in its job, and that job heads Home. */
export function withProjectFiled(library: Library, filing: Filing): Library {
  const { jobId, isSample, summaries } = filing;
  const stored = findFile(library, filing.file.id);
  const before = stored?.job ?? library.find(({ id }) => id === jobId) ?? { ...newJob(jobId, []), isSample };
  const arrival = stored?.file.arrival ?? 1 + Math.max(0, ...filesOf(library).map((one) => one.arrival));
  const file = { ...filing.file, arrival };
  const others = before.files.filter(({ id }) => id !== file.id);

  const known = before.projects.map((project) => followedInto(file, project, others, summaries));
  const isShown = ({ idInFile }: FollowedProject): boolean => idInFile[file.id] === file.facts.id;
  const fresh = newProject(filing.freshId, file);
  const own = known.some(isShown) ? known.filter(isShown).reduce(joinedProjects) : fresh;
  const shown = others.reduce((project, other) => followedInto(other, project, [file], summaries), own);

  // The same project stands for each of the job's files, or the order would compare one house with another.
  const files = others.map((other) => {
    const facts = summaries.get(other.id)?.find((one) => one.facts.id === shown.idInFile[other.id])?.facts;
    return facts ? { ...other, facts, lastProjectId: facts.id } : other;
  });
  const projects = [{ ...shown, lastSeen: fresh.lastSeen }, ...known.filter((one) => !isShown(one))].map((project) => {
    const links = Object.entries(project.idInFile).filter(([id]) => id === file.id || findFile(library, id));
    return { ...project, idInFile: Object.fromEntries(links) };
  });
  const job = inOrder({ ...before, files: [file, ...files], projects });
  return withJobFirst(library, stored ? job : withinFileLimits(job, file.id));
}

/** Finds a project in one more file, from the first of `sources` that holds it. */
function followedInto(
  file: RecentFile,
  project: FollowedProject,
  sources: RecentFile[],
  summaries: Filing['summaries'],
): FollowedProject {
  const { idInFile } = project;
  const summary = summaries.get(file.id);
  if (!summary || file.id in idInFile) return project;
  const source = sources.find(({ id }) => summaries.has(id) && typeof idInFile[id] === 'string');
  const found = source
    ? counterpartOf(summaries.get(source.id)!, idInFile[source.id]!, summary)?.facts
    : lastSeenAmong(
        summary.map(({ facts }) => facts),
        project,
      );
  return { ...project, idInFile: { ...idInFile, [file.id]: found?.id ?? null } };
}

export function lastSeenAmong<One extends { id: string; name: string }>(
  projects: One[],
  { lastSeen }: FollowedProject,
): One | undefined {
  const named = projects.filter(({ name }) => name === lastSeen.name);
  const candidates = named.length > 0 ? named : projects;
  return candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === lastSeen.id);
}

/** After two jobs were joined, each has its own record of the one project. */
function joinedProjects(first: FollowedProject, second: FollowedProject): FollowedProject {
  return {
    ...first,
    idInFile: { ...second.idInFile, ...first.idInFile },
    trades: joinedTrades(first.trades, second.trades),
    calendarPaths: [...first.calendarPaths, ...second.calendarPaths],
  };
}
