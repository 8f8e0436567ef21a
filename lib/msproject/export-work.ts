import type { Activity } from '../model/schedule';
import type { WallTime } from '../model/wall-time';
import { dayMinutesOf, remainingDaysOf } from '../writing/durations';
import { timedFinishOf } from '../writing/finish';
import type { LossReport } from '../writing/losses';
import { mainPauseOf } from '../writing/pauses';

export interface Gap {
  from: WallTime;
  to: WallTime;
}

/** The values of an activity that Project holds by rules of its own. */
export interface ProjectWork {
  activity: Activity;
  start: WallTime | null;
  finish: WallTime | null;
  actualFinish: WallTime | null;
  percent: number;
  remainingDays: number | null;
  gaps: readonly Gap[];
  /** Only started work has a gap from Stop to Resume. */
  stop: Gap | null;
}

const NO_GAPS: readonly Gap[] = [];
/** Below this, a percentage differs from a whole one only by arithmetic. */
const PERCENT_NOISE = 0.005;

export function projectWorkOf(activity: Activity, dataDate: WallTime | null, losses: LossReport): ProjectWork {
  const { isComplete, percentComplete } = activity;
  const finish = timedFinishOf(activity);
  // Project cannot schedule a milestone that finishes before it starts, and takes an actual finish to mean finished.
  const isBackwards = activity.isMilestone && activity.start !== null && finish !== null && finish < activity.start;
  const start = isBackwards ? finish : activity.start;
  const actualFinish = isComplete ? activity.actualFinish : null;
  if (isBackwards || finish !== activity.finish || actualFinish !== activity.actualFinish) losses.add('dates');
  // It holds whole percentages, and takes 100 to mean finished too.
  const percent = Math.min(Math.round(percentComplete), isComplete ? 100 : 99);
  if (Math.abs(percent - percentComplete) > PERCENT_NOISE) losses.add('percentages');
  if (activity.kind !== 'task') losses.add('activityKinds');

  const gaps = gapsOf(activity);
  const stop = gaps.length > 0 && (activity.actualStart !== null || percent > 0) ? mainPauseOf(gaps, dataDate) : null;
  return {
    activity,
    start,
    finish,
    actualFinish,
    percent,
    remainingDays: remainingOf(activity, percent, losses),
    gaps,
    stop,
  };
}

/** Project's percentage is the share of the duration that is done, so it has no place for a remainder that disagrees. */
function remainingOf(activity: Activity, percent: number, losses: LossReport): number | null {
  const { durationDays } = activity;
  const remaining = remainingDaysOf(activity);
  if (durationDays === null || remaining === null || activity.remainingDays === null) return remaining;
  const byPercent = durationDays * (1 - percent / 100);
  const isBetween = percent > 0 && percent < 100;
  const leeway = Math.max(isBetween ? Math.abs(durationDays) / 100 : 0, 1 / dayMinutesOf(activity));
  if (Math.abs(remaining - byPercent) <= leeway) return remaining;
  losses.add('remainingDurations');
  return byPercent;
}

/** A gap lies between two parts of the working time that is still scheduled. */
function gapsOf({ pauses, isComplete, isElapsed, durationDays }: Activity): readonly Gap[] {
  if (pauses.length === 0 || isComplete || isElapsed || !(durationDays !== null && durationDays > 0)) return NO_GAPS;
  return pauses.filter((pause): pause is Gap => pause.to !== null);
}
