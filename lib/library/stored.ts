import type { ScheduleFormat } from '../model/schedule';
import { DEFAULT_JOB_CHOICES, type JobChoices } from './choices';
import type { ProjectFacts } from './fingerprint';
import type { FollowedProject, Job, Library, RecentFile, StagedCopy } from './job';

export const FORMAT_VERSION = 3;

/** Every stored value is wrapped in this. */
export interface Stored {
  version: number;
  value: unknown;
}

export interface StoredLibrary {
  library: Library;
  /** False where damage has cost it a job or a file. */
  isWhole: boolean;
}

type Fields = Record<string, unknown>;

const FORMATS: Record<ScheduleFormat, true> = { MPP: true, MPX: true, XER: true, MSPDI: true, PMXML: true };

export function fieldsOf(value: unknown): Fields {
  return typeof value === 'object' && value !== null ? (value as Fields) : {};
}

/** The sound part of an index in today's format. */
export function soundLibrary(value: unknown): StoredLibrary {
  if (!Array.isArray(value)) return { library: [], isWhole: false };
  const library = value.filter(isJob).map((job) => ({ ...job, choices: withDefaults(job.choices) }));
  return { library, isWhole: library.length === value.length };
}

/** Stored choices lie over the defaults, so that a new field needs no migration. */
export function withDefaults(stored: Partial<JobChoices>): JobChoices {
  const exportChoices = { ...DEFAULT_JOB_CHOICES.exportChoices, ...stored.exportChoices };
  return { ...DEFAULT_JOB_CHOICES, ...stored, exportChoices };
}

/** A copy of which little is known. Its facts are filled in when it is next read. */
export function unreadFile(
  copy: StagedCopy & Pick<RecentFile, 'format'>,
  known: Partial<ProjectFacts> = {},
): RecentFile {
  const facts: ProjectFacts = {
    ...{ id: '', name: '', dataDate: null, savedAt: null, finishDate: null, statusDay: null, mayBeIncomplete: false },
    ...{ percentComplete: 0, activityCount: 0, finishedCount: 0, subprojectCount: 0, digest: 0 },
    ...known,
  };
  const unknown = { lastOpenedAt: 0, arrival: 0, contentHash: '', encoding: null, lastProjectId: null };
  return { ...unknown, ...copy, facts, summaryPath: null, failsToRead: false };
}

/** These fields are the same in every format. */
export function isCopy(row: Fields): boolean {
  return (
    areTexts(row.id, row.displayName, row.localPath, row.contentHash) &&
    areTexts(row.sourceUri ?? '', row.lastProjectId ?? '', row.encoding ?? '') &&
    [row.sizeBytes, row.lastOpenedAt].every(Number.isFinite) &&
    Object.keys(FORMATS).includes(row.format as string)
  );
}

function isJob(value: unknown): value is Job {
  const { id, files, projects, saidNewest, choices } = fieldsOf(value);
  const isFile = (file: Fields): boolean => isCopy(file) && areTexts(fieldsOf(file.facts).name);
  return (
    areTexts(id) &&
    choices === fieldsOf(choices) &&
    isListOf(files, isFile) &&
    files.length > 0 &&
    isListOf(projects, isProject) &&
    isListOf(saidNewest, ({ olderIds }) => Array.isArray(olderIds))
  );
}

function isProject({
  id,
  idInFile,
  lastSeen,
  trades,
  calendarPaths,
}: Partial<Record<keyof FollowedProject, unknown>>): boolean {
  const { choices, edits } = fieldsOf(trades);
  return (
    areTexts(id, fieldsOf(lastSeen).id) &&
    idInFile === fieldsOf(idInFile) &&
    [choices, edits, calendarPaths].every(Array.isArray)
  );
}

function areTexts(...values: unknown[]): boolean {
  return values.every((value) => typeof value === 'string');
}

export function isListOf(list: unknown, isSound: (item: Fields) => boolean): list is Fields[] {
  return Array.isArray(list) && list.every((item) => isSound(fieldsOf(item)));
}
