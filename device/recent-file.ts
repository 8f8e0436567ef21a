import type { Job } from '@/device/job';
import type { ZippedSchedule } from '@/lib/formats/zipped';
import type { Pacer } from '@/lib/io/pacer';
import type { Fingerprint } from '@/lib/jobs/fingerprint';
import type { Version } from '@/lib/jobs/version-list';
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
  /** The code page that this copy is read in, where the file names none. */
  encoding: string | null;
  /** Of the whole file. Both are 0 until a migrated copy has been read. */
  projectCount: number;
  activityCount: number;
  /** The version of a job that each opened project is. */
  versions: { projectId: string; versionId: string }[];
  /** Versions from the copy that this one replaced. They keep a job alive until its project is opened here. */
  inheritedVersionIds: string[];
  isSample: boolean;
  /** Format 1 stored it. */
  isMigrated: boolean;
}

/** All that the app keeps of schedules. It is saved as a whole. */
export interface Library {
  /** The most recently opened first. */
  recents: RecentFile[];
  jobs: Job[];
}

export interface UnzipSteps {
  /** Called where the zip holds several schedules. */
  choose(schedules: ZippedSchedule[]): Promise<ZippedSchedule>;
  pacer: Pacer;
}

export interface RecentStore {
  /** Call it once, at start: it also migrates, and clears what an interrupted import left behind. */
  load(): Promise<Library>;
  /** Of a zip, only the unpacked schedule is staged. */
  stage(file: IncomingFile, unzip: UnzipSteps): Promise<StagedCopy>;
  discard(copy: StagedCopy): Promise<void>;
  /** Saves the changed library, all or nothing, then deletes the copies and lists that it no longer names. */
  update(change: (library: Library) => Library): Promise<Library>;
  hash(copy: StagedCopy, pacer: Pacer): Promise<string>;
  /** Null where it is missing or damaged, as with `readList`. */
  readFingerprint(versionId: string): Promise<Fingerprint | null>;
  readList(versionId: string, pacer: Pacer): Promise<Version | null>;
  writeList(versionId: string, version: Version, fingerprint: Fingerprint, pacer: Pacer): Promise<void>;
}
