import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import type { Job } from '@/device/job';
import { choicesOf } from '@/device/job-choices';
import type { Library, RecentFile } from '@/device/recent-file';
import { fieldsOf, type Stored } from '@/device/saved-state';
import type { ScheduleFormat } from '@/lib/model/schedule';

const FORMATS: Record<ScheduleFormat, true> = { MPP: true, MPX: true, XER: true, MSPDI: true, PMXML: true };

/** The fields of a row that has no job yet. */
export const WITHOUT_JOB = { versions: [], inheritedVersionIds: [] } satisfies Partial<RecentFile>;

/** The sound part of a stored index, in today's format. */
export function libraryOf(index: Stored | null): Library & { isWhole: boolean } {
  const { recents: rows, jobs } = index?.version === 1 ? { recents: index.value, jobs: [] } : fieldsOf(index?.value);
  if (!index || !Array.isArray(rows) || !Array.isArray(jobs)) return { recents: [], jobs: [], isWhole: false };
  const recents = rows.flatMap((value) => recentOf({ version: index.version, value }) ?? []);
  return { recents, jobs: jobs.flatMap((value) => jobOf(value) ?? []), isWhole: recents.length === rows.length };
}

/** A stored row or label in today's format, or null where it is not sound. */
export function recentOf(stored: Stored | null): RecentFile | null {
  const row = stored?.version === 1 ? migrated(fieldsOf(stored.value)) : fieldsOf(stored?.value);
  const isSound =
    areTexts(row.id, row.displayName, row.localPath, row.contentHash, row.projectName) &&
    areTexts(row.sourceUri ?? '', row.lastProjectId ?? '', row.encoding ?? '') &&
    areNumbers(row.sizeBytes, row.lastOpenedAt, row.dataDate ?? 0, row.projectCount, row.activityCount) &&
    isListOf(row.versions, ({ projectId, versionId }) => areTexts(projectId, versionId)) &&
    Array.isArray(row.inheritedVersionIds) &&
    Object.keys(FORMATS).includes(row.format as string);
  return isSound ? (row as unknown as RecentFile) : null;
}

/** Format 1 knew no jobs. A row gets its job, and its counts, when its copy is next read. */
function migrated(row: Record<string, unknown>): Record<string, unknown> {
  const isSample = row.sourceUri === null && row.displayName === SAMPLE_SCHEDULE.fileName;
  return { ...row, ...WITHOUT_JOB, projectCount: 0, activityCount: 0, isSample, isMigrated: true };
}

function jobOf(value: unknown): Job | null {
  const job = fieldsOf(value);
  const isSound =
    areTexts(job.id, job.codePage ?? '') &&
    isListOf(
      job.versions,
      (version) =>
        areTexts(version.id, version.fileName, version.projectName, version.calendarName) &&
        areNumbers(version.dataDate ?? 0, version.finishedCount, version.activityCount, version.digest),
    );
  return isSound ? ({ ...job, choices: choicesOf(job.choices) } as Job) : null;
}

function areTexts(...values: unknown[]): boolean {
  return values.every((value) => typeof value === 'string');
}

function areNumbers(...values: unknown[]): boolean {
  return values.every(Number.isFinite);
}

function isListOf(list: unknown, isSound: (item: Record<string, unknown>) => boolean): boolean {
  return Array.isArray(list) && list.every((item) => isSound(fieldsOf(item)));
}
