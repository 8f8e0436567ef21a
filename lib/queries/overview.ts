import type { Project } from '../model/schedule';
import type { Day } from '../model/wall-time';
import { STATUS_FLAGS, STATUS_TESTS, type StatusFlag } from './filter';

/** The filter's own tests do the counting, so that a card opens exactly as many activities as it says. */
export function countStatuses({ activities }: Project, referenceDay: Day): Record<StatusFlag, number> {
  const counts = {} as Record<StatusFlag, number>;
  for (const flag of STATUS_FLAGS) {
    const test = STATUS_TESTS[flag];
    let count = 0;
    for (let i = 0; i < activities.length; i++) if (test(activities[i], referenceDay)) count++;
    counts[flag] = count;
  }
  return counts;
}
