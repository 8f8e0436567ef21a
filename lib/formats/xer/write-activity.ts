import { workingMinutesBetween, type WorkCalendar } from '../../model/calendar';
import type { Activity, Pause } from '../../model/schedule';
import { isMoment } from '../../model/span';
import { MINUTES_PER_DAY, type WallTime } from '../../model/wall-time';
import type { ActivityStatus, ActivityType } from '../../p6/records';
import { timedFinishOf } from '../../writing/finish';
import type { LossReport } from '../../writing/losses';
import { mainPauseOf } from '../../writing/pauses';

/** An activity restated as P6 holds it. */
export interface P6Work {
  type: ActivityType;
  status: ActivityStatus;
  calendar: WorkCalendar;
  /** The dates that P6 will show. */
  start: WallTime | null;
  finish: WallTime | null;
  /** When the rest of unfinished work goes on. */
  restart: WallTime | null;
  /** P6 keeps one, and only for started work. */
  suspension: Pause | null;
}

/** P6 has no elapsed durations. It puts such work on a calendar that never stops. */
const ROUND_THE_CLOCK: WorkCalendar = {
  id: 'elapsed',
  name: 'Elapsed time',
  hoursPerDay: 24,
  week: Array.from({ length: 7 }, () => [{ from: 0, to: MINUTES_PER_DAY }]),
  exceptions: new Map(),
};

export function p6WorkOf(activity: Activity, dataDate: WallTime | null, losses: LossReport): P6Work {
  const type = typeOf(activity);
  // P6 shows an actual date where there is one, and a milestone has one date.
  let start = activity.actualStart ?? activity.start;
  let finish = activity.actualFinish ?? timedFinishOf(activity);
  if (type === 'startMilestone') start = finish = start ?? finish;
  else if (type === 'finishMilestone') start = finish = finish ?? start;
  else if (activity.isMilestone) losses.add('milestones');
  if (start !== activity.start || finish !== activity.finish) losses.add('dates');
  if (activity.isComplete && activity.percentComplete < 100) losses.add('percentages');
  if (activity.baselineFinish !== null) losses.add('baselines');
  if (activity.isElapsed) losses.add('elapsedDurations');
  if (activity.key !== activity.code) losses.add('uniqueIds');

  const status = statusOf(activity);
  // P6 goes by actual dates, and making one up would put work on record that may not have happened then.
  if (status !== 'notStarted' && !hasActualsFor(status, activity)) losses.add('undatedProgress');
  const calendar = activity.isElapsed ? ROUND_THE_CLOCK : activity.calendar;
  const restart = status === 'complete' ? null : start;
  const work: P6Work = { type, status, calendar, start, finish, restart, suspension: null };
  let { pauses } = activity;
  // Without an actual start, P6 would show a later restart as the start.
  if (status === 'inProgress' && activity.actualStart !== null && dataDate !== null) {
    pauses = restartAfter(dataDate, work, pauses);
  }
  if (pauses.length > 0) {
    if (status !== 'notStarted') work.suspension = mainPauseOf(pauses, dataDate);
    if (pauses.length > (work.suspension ? 1 : 0)) losses.add('pauses');
  }
  return work;
}

function statusOf({ isComplete, actualStart, actualFinish, percentComplete }: Activity): ActivityStatus {
  if (isComplete) return 'complete';
  return actualStart !== null || actualFinish !== null || percentComplete > 0 ? 'inProgress' : 'notStarted';
}

function hasActualsFor(status: ActivityStatus, { actualStart, actualFinish, isMilestone }: Activity): boolean {
  if (isMilestone) return actualStart !== null || actualFinish !== null;
  return actualStart !== null && (status !== 'complete' || actualFinish !== null);
}

/** A milestone that takes time stays a task, which keeps both its dates. Project's have no side, so their hour tells. */
function typeOf(activity: Activity): ActivityType {
  const { start, finish } = activity;
  if (!activity.isMilestone || (start !== finish && !isMoment(activity))) return activity.kind;
  const isInMorning = start === finish && (start ?? 0) % MINUTES_PER_DAY < MINUTES_PER_DAY / 2;
  return `${activity.milestoneSide ?? (isInMorning ? 'start' : 'finish')}Milestone`;
}

/** Work goes on at the data date, or when the pause that it is in ends. Returns the pauses that this does not express. */
function restartAfter(dataDate: WallTime, work: P6Work, pauses: readonly Pause[]): readonly Pause[] {
  const now = Math.max(work.start!, Math.min(dataDate, work.finish ?? dataDate));
  work.restart = now;
  if (pauses.length === 0) return pauses;
  const isWorkedBetween = (from: WallTime, to: WallTime): boolean => workingMinutesBetween(work.calendar, from, to) > 0;
  const current = pauses.find(({ from, to }) => to !== null && to > now && !isWorkedBetween(now, from));
  if (!current) return pauses;
  work.restart = current.to;
  return isWorkedBetween(current.from, now) ? pauses : pauses.filter((pause) => pause !== current);
}
