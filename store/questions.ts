import type { Reading } from '@/lib/io/text/readings';
import type { Project } from '@/lib/model/schedule';
import type { WallTime } from '@/lib/model/wall-time';
import type { ReplaceDoubt } from '@/store/replace-rules';

export interface ProjectFacts {
  id: string;
  name: string;
  dataDate: WallTime | null;
  activityCount: number;
}

export function factsOf({ id, name, dataDate, activities }: Project): ProjectFacts {
  return { id, name, dataDate, activityCount: activities.length };
}

export interface FileFacts {
  fileName: string;
  projectName: string;
  dataDate: WallTime | null;
  /** 0 where it is not known. */
  activityCount: number;
}

/** Which job a file belongs to and whether it replaces a copy, asked as one. */
export interface FilingQuestion {
  kind: 'filing';
  incoming: FileFacts;
  /** The copy of the same name, or else the newest version of the likely job. */
  kept: FileFacts;
  asksForJob: boolean;
  offersReplace: boolean;
  doubt: ReplaceDoubt | null;
}

/** Where the job is asked for, the first two also say that the file is an update of it. */
export type FilingAnswer = 'replace' | 'keepBoth' | 'otherJob';

/** What an import may have to ask. The answer is a schedule's place, a code page, a project's id or a `FilingAnswer`. */
export type Question =
  | { kind: 'zip'; schedules: { path: string; sizeBytes: number }[] }
  | { kind: 'codePage'; readings: Reading[] }
  | { kind: 'project'; projects: ProjectFacts[] }
  | FilingQuestion;
