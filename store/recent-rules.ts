import type { RecentFile } from '@/device/recent-file';
import type { Project, Schedule } from '@/lib/model/schedule';
import { dayOf, type WallTime } from '@/lib/model/wall-time';

const MAX_RECENTS = 10;

export type ConflictReason = 'otherProject' | 'earlierDataDate';

export interface ProjectSummary {
  projectName: string;
  dataDate: WallTime | null;
}

/** The recent that an incoming file would replace. */
export interface Rival {
  recent: RecentFile;
  /** The incoming project that stands against it. */
  project: Project;
  /** Why the user has to be asked first. */
  conflict: ConflictReason | null;
}

export function summaryOf(project: Project): ProjectSummary {
  return { projectName: project.name, dataDate: project.dataDate };
}

/** The project that names a file until the user has chosen one. */
export function largestProject({ projects }: Schedule): Project {
  return projects.reduce((largest, next) => (next.activities.length > largest.activities.length ? next : largest));
}

/** Names only: a file's own ids change between updates. `namesakes` are the recents with the incoming file's name. */
export function findRival(namesakes: RecentFile[], schedule: Schedule): Rival | null {
  if (namesakes.length === 0) return null;
  const sameProject = namesakes.flatMap((recent): Rival[] => {
    const project = schedule.projects.find(({ name }) => name === recent.projectName);
    if (!project) return [];
    return [{ recent, project, conflict: isEarlier(project.dataDate, recent.dataDate) ? 'earlierDataDate' : null }];
  });
  // After "keep both" there are several versions. An update succeeds the latest one that is not ahead of it.
  sameProject.sort((a, b) => (b.recent.dataDate ?? 0) - (a.recent.dataDate ?? 0));
  return (
    sameProject.find(({ conflict }) => conflict === null) ??
    sameProject.at(-1) ?? { recent: namesakes[0], project: largestProject(schedule), conflict: 'otherProject' }
  );
}

function isEarlier(incoming: WallTime | null, kept: WallTime | null): boolean {
  return incoming !== null && kept !== null && dayOf(incoming) < dayOf(kept);
}

export function withNewest(rows: RecentFile[], newest: RecentFile, replacedId: string | null): RecentFile[] {
  return [newest, ...rows.filter(({ id }) => id !== replacedId)].slice(0, MAX_RECENTS);
}
