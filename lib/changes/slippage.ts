import type { Pacer } from '../io/pacer';
import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { timeAt } from '../model/waits';
import { dayOf } from '../model/wall-time';
import { daysBetween, type Comparison } from './comparison';
import { headsOf, type Head } from './heads';

/** One file is enough to tell these. */
export interface Outlook {
  /** The job's finish is this activity's. */
  last: Activity | null;
  /** No open activity has less float than this one. */
  tightest: Activity | null;
}

export type ChangeGroup = 'milestones' | 'new' | 'earlier' | 'otherMoves' | 'done' | 'removed';

/** A figure is null where the two files lack what it needs. */
export interface Slippage {
  /** The job's finish moved by this many calendar days. */
  finishDays: number | null;
  milestones: { open: number; later: number; mostDays: number } | null;
  /** The earlier file planned this much to finish by this file's data date. */
  due: { count: number; unfinished: Activity[] } | null;
  heads: Head[];
  /** Every change stands in one of these, in outline order. Removed work belongs to the earlier file. */
  groups: Record<ChangeGroup, Activity[]>;
}

export const outlookOf = oncePer(({ activities, finishDate }: Project): Outlook => {
  // Of those that end the job together, a milestone says most, and level of effort least.
  const rankOf = ({ isMilestone, kind }: Activity): number => (isMilestone ? 2 : Number(kind === 'task'));
  let last: Activity | null = null;
  let tightest: Activity | null = null;
  for (let i = 0; i < activities.length; i++) {
    const one = activities[i];
    const endsJob = finishDate !== null && (one.finish === finishDate || one.start === finishDate);
    if (endsJob && (!last || rankOf(one) >= rankOf(last))) last = one;
    if (one.totalFloatDays !== null && (!tightest || one.totalFloatDays < tightest.totalFloatDays!)) tightest = one;
  }
  return { last, tightest };
});

export async function slippageOf(project: Project, comparison: Comparison, pacer: Pacer): Promise<Slippage> {
  const { earlier, areBothWhole } = comparison;
  const groups: Slippage['groups'] = {
    milestones: [],
    new: [],
    earlier: [],
    otherMoves: [],
    done: [],
    removed: [...comparison.removed],
  };
  const milestones = { open: 0, later: 0, mostDays: 0 };
  const due = { count: 0, unfinished: [] as Activity[] };
  const hasDataDates = earlier.dataDate !== null && project.dataDate !== null;
  const [from, until] = [dayOf(earlier.dataDate ?? 0), dayOf(project.dataDate ?? 0)];
  let hasFinishedWork = false;

  await pacer.each(project.activities, (activity) => {
    const { isMilestone, isComplete } = activity;
    const before = comparison.earlierOf(activity);
    const change = comparison.changeOf(activity);
    if (change?.kind === 'moved')
      groups[isMilestone ? 'milestones' : change.days < 0 ? 'earlier' : 'otherMoves'].push(activity);
    else if (change) groups[change.kind].push(activity);
    hasFinishedWork ||= isComplete;

    if (isMilestone && !isComplete) {
      const days = (before && daysBetween(timeAt(before, 'finish'), timeAt(activity, 'finish'))) ?? 0;
      milestones.open++;
      if (days > 0) milestones.later++;
      milestones.mostDays = Math.max(milestones.mostDays, days);
    }
    if (!before || before.isComplete || before.isMilestone || before.finish === null) return;
    if (dayOf(before.finish) < from || dayOf(before.finish) >= until) return;
    due.count++;
    if (!isComplete) due.unfinished.push(activity);
  });

  return {
    finishDays: areBothWhole ? daysBetween(earlier.finishDate, project.finishDate) : null,
    milestones: milestones.open > 0 ? milestones : null,
    due: hasDataDates && hasFinishedWork ? due : null,
    heads: await headsOf(project, comparison, pacer),
    groups,
  };
}
