import { oncePer } from '../model/once-per';
import type { Activity, ActivityCode, Project } from '../model/schedule';
import { crewsById } from './crews';
import { countPerRow } from './tree';

/** How many activities each choice of the trade picker would list. A choice that none has is absent. */
interface Tally {
  /** By the id that stands for the crew. */
  resources: Map<string, number>;
  trades: Map<string, number>;
  /** By type, then by value. */
  codes: Map<string, Map<string, number>>;
  /** By `sortOrder`. */
  rows: Int32Array;
}

export const tallyOfProject = oncePer((project: Project) => tally(project, project.activities));

export function tally(project: Project, activities: readonly Activity[]): Tally {
  return {
    ...tallyResources(project, activities),
    codes: tallyCodes(activities),
    rows: countPerRow(project, activities),
  };
}

function tallyResources(project: Project, activities: readonly Activity[]): Pick<Tally, 'resources' | 'trades'> {
  const crews = crewsById(project);
  const resources = new Map<string, number>();
  const trades = new Map<string, number>();
  const addResource = countingOnce(resources);
  const addTrade = countingOnce(trades);
  activities.forEach((activity) => {
    const { resourceIds } = activity;
    for (let i = 0; i < resourceIds.length; i++) {
      const { id, trade } = crews.get(resourceIds[i])!;
      addResource(id, activity);
      if (trade) addTrade(trade, activity);
    }
  });
  return { resources, trades };
}

/** Two resources of one crew or group on an activity are still one activity. */
function countingOnce(counts: Map<string, number>): (key: string, activity: Activity) => void {
  const lastCounted = new Map<string, Activity>();
  return (key, activity) => {
    if (lastCounted.get(key) === activity) return;
    lastCounted.set(key, activity);
    add(counts, key, 1);
  };
}

/** Activities share their code objects, so one look-up counts a code. A large job has over 100,000 of them. */
function tallyCodes(activities: readonly Activity[]): Tally['codes'] {
  const counters = new Map<ActivityCode, { count: number }>();
  activities.forEach(({ codes }) => {
    for (let i = 0; i < codes.length; i++) {
      const counter = counters.get(codes[i]);
      if (counter) counter.count++;
      else counters.set(codes[i], { count: 1 });
    }
  });
  const byType: Tally['codes'] = new Map();
  counters.forEach(({ count }, { type, value }) => {
    if (!byType.has(type)) byType.set(type, new Map());
    add(byType.get(type)!, value, count);
  });
  return byType;
}

function add(counts: Map<string, number>, key: string, count: number): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}
