import type { Pacer } from '../io/pacer';
import type { Project } from '../model/schedule';
import { mondayOnOrBefore, type Day } from '../model/wall-time';
import { choiceTest, type Picks } from '../trades/chosen-work';
import { paperworkTest } from '../trades/paperwork';
import { AFTER_ANY_DAY, carriedTest, daysOf, isRunning } from './work-days';

/** The site work that the look-ahead lists from Today, in any week. It is small enough for the index. */
export interface WeekCounts {
  lastOpenDay: Day;
  /** From each of these Mondays on, the two counts change by this much. The last entry is the week's first start. */
  steps: [monday: Day, thisWeek: number, carriedOver: number, firstStart: Day | null][];
}

export interface WeekCount {
  thisWeek: number;
  carriedOver: number;
  /** It is the first start after this week. */
  nextStart: Day | null;
}

export async function weekCountsOf(project: Project, picks: Picks, pacer: Pacer): Promise<WeekCounts> {
  const { firsts, lasts, lastOpenDay } = daysOf(project);
  const isChosen = choiceTest(project, picks);
  const isPaperwork = paperworkTest(project, picks.language);
  const isCarriedOver = carriedTest(project, Infinity);
  const steps = new Map<Day, WeekCounts['steps'][number]>();
  const stepAt = (day: Day): WeekCounts['steps'][number] => {
    const monday = mondayOnOrBefore(day);
    if (!steps.has(monday)) steps.set(monday, [monday, 0, 0, null]);
    return steps.get(monday)!;
  };
  await pacer.each(project.activities, (activity) => {
    const first = firsts[activity.sortOrder];
    if (Number.isNaN(first) || isPaperwork(activity) || !isChosen(activity)) return;
    const [arrives, leaves] = [stepAt(first), stepAt(lasts[activity.sortOrder] + 7)];
    arrives[1]++;
    arrives[3] = Math.min(arrives[3] ?? AFTER_ANY_DAY, first);
    leaves[1]--;
    if (isCarriedOver(activity)) leaves[2]++;
  });
  return { lastOpenDay, steps: Array.from(steps.values()).sort(([a], [b]) => a - b) };
}

/** Gives null once the job is no longer running. */
export function countsOn(counts: WeekCounts, today: Day): WeekCount | null {
  if (!isRunning(counts, today)) return null;
  const count: WeekCount = { thisWeek: 0, carriedOver: 0, nextStart: null };
  for (const [monday, thisWeek, carriedOver, firstStart] of counts.steps) {
    if (monday > today) {
      count.nextStart ??= firstStart;
    } else {
      count.thisWeek += thisWeek;
      count.carriedOver += carriedOver;
    }
  }
  return count;
}
