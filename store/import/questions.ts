import type { Reading } from '@/lib/io/text/readings';
import type { RecentFile } from '@/lib/library/job';
import type { Project } from '@/lib/model/schedule';

export interface ProjectOnOffer extends Pick<Project, 'id' | 'name' | 'dataDate'> {
  activityCount: number;
}

export function offerOf({ id, name, dataDate, activities }: Project): ProjectOnOffer {
  return { id, name, dataDate, activityCount: activities.length };
}

export type FileOnOffer = Pick<RecentFile, 'displayName' | 'facts'>;

/** Asks "An update of …, or another job?" */
export interface JobQuestion {
  kind: 'job';
  incoming: FileOnOffer;
  /** The likeliest comes first. */
  jobs: { id: string; name: string; newest: FileOnOffer }[];
}

/** The answer is a schedule's place, a code page, a project's id, or a job's, which is empty for another job. */
export type Question =
  | { kind: 'zip'; schedules: { path: string; sizeBytes: number }[] }
  | { kind: 'codePage'; readings: Reading[] }
  | { kind: 'project'; projects: ProjectOnOffer[] }
  | JobQuestion;
