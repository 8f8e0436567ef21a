import { oncePer } from '../model/once-per';
import type { Activity, ActivityCode, Project } from '../model/schedule';
import { countPerRow } from './tree';

/** How many activities each choice of the trade picker would list. A choice that none has is absent. */
export interface Tally {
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
  const tradeOf = new Map<string, string>();
  project.resources.forEach(({ id, trade }) => trade && tradeOf.set(id, trade));
  const resources = new Map<string, number>();
  const trades = new Map<string, number>();
  const lastCounted = new Map<string, Activity>();
  activities.forEach((activity) => {
    const { resourceIds } = activity;
    for (let i = 0; i < resourceIds.length; i++) {
      add(resources, resourceIds[i], 1);
      const trade = tradeOf.get(resourceIds[i]);
      // Two resources of one group on an activity are still one activity.
      if (trade === undefined || lastCounted.get(trade) === activity) continue;
      lastCounted.set(trade, activity);
      add(trades, trade, 1);
    }
  });
  return { resources, trades };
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
