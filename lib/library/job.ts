import type { ScheduleFormat } from '../model/schedule';
import type { WeekCounts } from '../queries/week-counts';
import { isTradePicked, type TradeChoice, type TradeChoices } from '../trades/choices';
import type { JobChoices } from './choices';
import type { ProjectFacts } from './fingerprint';

/** All that the app keeps of schedules. It is saved as a whole, with the job that was opened last first. */
export type Library = Job[];

/** A recent is a job: one schedule through all its updates. */
export interface Job {
  id: string;
  /** The newest comes first, and there is at least one. */
  files: RecentFile[];
  /** Each time that the user said "This is the newest", with the files that this overruled. */
  saidNewest: { fileId: string; olderIds: string[] }[];
  choices: JobChoices;
  projects: FollowedProject[];
  /** Home's line comes from these, for as long as `basis` still describes the job. */
  weekCounts: { basis: number; counts: WeekCounts } | null;
  isSample: boolean;
  /** It stands for a single file that was stored without a job, and has yet to be held against the others. */
  isUnfiled: boolean;
}

/** A private copy that no job refers to yet. */
export interface StagedCopy {
  id: string;
  /** The file's real name is shown and compared, and never used as a path. */
  displayName: string;
  /** Paths are relative to the app's private folder. */
  localPath: string;
  sourceUri: string | null;
  sizeBytes: number;
}

export interface RecentFile extends StagedCopy {
  format: ScheduleFormat;
  /** It counts milliseconds since 1970. */
  lastOpenedAt: number;
  /** It rises with each new file. It is a count, since a phone's clock may be set back. */
  arrival: number;
  /** The SHA-256 stays empty until it is computed, which is after the schedule is on screen. */
  contentHash: string;
  /** The code page that this copy is read in, where the file names none. */
  encoding: string | null;
  /** The project that was last shown stands for the whole file. */
  lastProjectId: string | null;
  facts: ProjectFacts;
  /** While this is null, `facts` are provisional and the copy has to be read again. */
  summaryPath: string | null;
  /** Reading it failed, or ended the app. Until the user opens it again, the app does not read it unasked. */
  failsToRead: boolean;
  /** By project id, the file whose copy stored format 2 deleted when this one came. */
  replaced?: Record<string, ReplacedFile>;
}

/** This is as much of a file as it takes to say what was compared. */
export type EarlierFile = Pick<RecentFile, 'id' | 'displayName' | 'facts'>;

/** It cannot be opened, but its list of activities still gives the changes. */
export interface ReplacedFile extends EarlierFile {
  listPath: string;
}

/** A project that the user has opened, followed through the job's files. */
export interface FollowedProject {
  id: string;
  /** Gives its id in each file, by the file's id. Null says that the file does not hold it. */
  idInFile: Record<string, string | null>;
  /** It is known by these once no file that held it is left. */
  lastSeen: Pick<ProjectFacts, 'id' | 'name'>;
  trades: TradeChoices;
  /** New calendar UIDs are made from this. */
  calendarName: string;
  /** Its exported events are stored there. Joining two jobs leaves more than one path until the next save. */
  calendarPaths: string[];
  /** It is set until that file has been read, and the ticks and UIDs of an earlier stored format are taken over. */
  inheritance?: { fileId: string; listPath: string | null };
}

export interface FileInJob {
  job: Job;
  file: RecentFile;
}

export function findFile(library: Library, fileId: string): FileInJob | null {
  for (const job of library) {
    const file = job.files.find(({ id }) => id === fileId);
    if (file) return { job, file };
  }
  return null;
}

export function findProject(library: Library, id: string): FollowedProject | undefined {
  return library.flatMap(({ projects }) => projects).find((project) => project.id === id);
}

export function filesOf(library: Library): RecentFile[] {
  return library.flatMap(({ files }) => files);
}

/** Project titles are often stale or missing, so the user can give a job a name. */
export function nameOfJob({ choices, files: [newest] }: Job): string {
  return choices.name ?? (newest.facts.name || newest.displayName);
}

/** Gives the project that a file last showed, or null until the user has opened it. */
export function shownProjectOf({ job, file }: FileInJob): FollowedProject | null {
  return job.projects.find(({ idInFile }) => idInFile[file.id] === file.facts.id) ?? null;
}

/** Gives the trade of the job that was opened last and has one. A foreman has the same trade on his next job. */
export function lastPickedTrades(library: Library): TradeChoice[] {
  return (
    library.map(({ projects }) => projects.at(0)?.trades).find((trades) => trades && isTradePicked(trades))?.choices ??
    []
  );
}

/** Every stored file that the library names. Any other is a leftover. */
export function pathsOf(library: Library): string[] {
  const ofFiles = filesOf(library).flatMap(({ localPath, summaryPath, replaced = {} }) => [
    localPath,
    summaryPath,
    ...Object.values(replaced).map(({ listPath }) => listPath),
  ]);
  const ofProjects = library
    .flatMap(({ projects }) => projects)
    .flatMap(({ calendarPaths, inheritance }) => [...calendarPaths, inheritance?.listPath]);
  return [...ofFiles, ...ofProjects].flatMap((path) => path ?? []);
}

type Fields<Item> = Partial<Item> | ((item: Item) => Partial<Item>);

function changed<Item extends { id: string }>(items: Item[], id: string, fields: Fields<Item>): Item[] {
  return items.map((one) =>
    one.id === id ? { ...one, ...(typeof fields === 'function' ? fields(one) : fields) } : one,
  );
}

export function withJobChanged(library: Library, id: string, fields: Fields<Job>): Library {
  return changed(library, id, fields);
}

export function withFileChanged(library: Library, id: string, fields: Fields<RecentFile>): Library {
  return library.map((job) => ({ ...job, files: changed(job.files, id, fields) }));
}

export function withProjectChanged(library: Library, id: string, fields: Fields<FollowedProject>): Library {
  return library.map((job) => ({ ...job, projects: changed(job.projects, id, fields) }));
}
