import { fieldsOf } from '@/device/saved-state';
import type { Pacer } from '@/lib/io/pacer';
import type { ScheduleFormat } from '@/lib/model/schedule';
import type { WallTime } from '@/lib/model/wall-time';

export interface IncomingFile {
  /** Null when the sender offered no stream, or when `content` is given. */
  uri: string | null;
  /** Null where only the copy can tell. */
  name: string | null;
  size?: number;
  /** The sample's text, or the file that a browser picked. */
  content?: string | Blob;
}

/** A private copy that no recent refers to yet. */
export interface StagedCopy {
  id: string;
  /** The file's real name. It is shown and compared, and never used as a path. */
  displayName: string;
  /** Relative to the app's private folder. */
  localPath: string;
  sourceUri: string | null;
  sizeBytes: number;
}

export interface RecentFile extends StagedCopy {
  format: ScheduleFormat;
  /** Milliseconds since 1970. */
  lastOpenedAt: number;
  /** SHA-256 in hex. Empty until it has been computed, which is after the schedule is on screen. */
  contentHash: string;
  lastProjectId: string | null;
  projectName: string;
  dataDate: WallTime | null;
  /** The code page that the user picked. */
  encoding: string | null;
}

export interface RecentStore {
  /** The rows, newest first. Call it once, at start: it also clears what an interrupted import left behind. */
  load(): Promise<RecentFile[]>;
  stage(file: IncomingFile): Promise<StagedCopy>;
  discard(copy: StagedCopy): Promise<void>;
  /** Saves the changed rows, all or nothing, then deletes the copies of the rows that are gone. */
  update(change: (rows: RecentFile[]) => RecentFile[]): Promise<RecentFile[]>;
  hash(copy: StagedCopy, pacer: Pacer): Promise<string>;
}

const FORMATS: Record<ScheduleFormat, true> = { MPP: true, MPX: true, XER: true, MSPDI: true, PMXML: true };

export function isRecentFile(value: unknown): value is RecentFile {
  const row = fieldsOf(value);
  return (
    [row.id, row.displayName, row.localPath, row.contentHash, row.projectName].every((v) => typeof v === 'string') &&
    [row.sourceUri, row.lastProjectId, row.encoding].every((v) => v === null || typeof v === 'string') &&
    [row.sizeBytes, row.lastOpenedAt, row.dataDate ?? 0].every(Number.isFinite) &&
    Object.keys(FORMATS).includes(row.format as string)
  );
}
