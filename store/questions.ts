import type { Project } from '@/lib/model/schedule';
import type { WallTime } from '@/lib/model/wall-time';
import type { ConflictReason, ProjectSummary } from '@/store/recent-rules';

export interface ProjectFacts {
  id: string;
  name: string;
  dataDate: WallTime | null;
  activityCount: number;
}

export function factsOf({ id, name, dataDate, activities }: Project): ProjectFacts {
  return { id, name, dataDate, activityCount: activities.length };
}

export type Question =
  | { kind: 'project'; projects: ProjectFacts[] }
  | { kind: 'replace'; reason: ConflictReason; kept: ProjectSummary; incoming: ProjectSummary };
