import type { JobChoices } from '@/device/job-choices';
import type { VersionAge } from '@/lib/jobs/fingerprint';

/** One project through all its files. Neither a file's name nor the project's identifies it. */
export interface Job {
  id: string;
  choices: JobChoices;
  /** The page that its XER and MPX files were read in. */
  codePage: string | null;
  /** The oldest first. */
  versions: JobVersion[];
}

/** What reading a project tells of it. */
export interface VersionFacts extends VersionAge {
  projectName: string;
  /** Within its file. It tells apart projects of one name, where nothing else does. */
  projectId: string;
  activityCount: number;
  /** Of its fingerprint. */
  digest: number;
  mayBeIncomplete: boolean;
  codePage: string | null;
}

export interface JobVersion extends VersionFacts {
  id: string;
  fileName: string;
  /** Its fingerprint and list are stored. They are written after the first screen, or else later from its copy. */
  isListed: boolean;
  /** What its calendar UIDs are made from, where they do not follow another version's. */
  calendarName: string;
  /** Format 1 stored it, so calendars may already hold UIDs for it. */
  isMigrated: boolean;
  /** The job that it resembles and was not joined to. */
  keptApartFrom: string | null;
}
