import type { Change } from '@/lib/changes/comparison';
import type { Activity } from '@/lib/model/schedule';
import { lastDayOf, lookAheadDatesOf } from '@/lib/model/span';
import { isLate, statusDayOf } from '@/lib/model/status';
import { isoDay, type Day } from '@/lib/model/wall-time';
import { dayMarksOf, type DayMark } from '@/lib/queries/day-marks';
import { LOOK_AHEAD_DAYS, lookAheadOf, rowsIn } from '@/lib/queries/look-ahead';
import { rowFactsOf } from '@/lib/queries/row-facts';
import { paperworkTest } from '@/lib/trades/paperwork';

import type { CommandRequest } from './request';

const SIGNS: Record<DayMark, string> = { work: '#', idle: '.', milestone: '*', none: '-' };

/** `sameJob` is left out where there is no earlier file. */
export function lookAheadJson(request: CommandRequest): string {
  const { project, sameJob, referenceDay, filter, wording } = request;
  const { firstDay, inWeeks, carriedOver, overdue, movedOut } = lookAheadOf(project, request);
  const factsOf = rowFactsOf(project, request, wording.dialect);
  const rowOf = (activity: Activity): object => {
    const { project: owner, place, who, after, change } = factsOf(activity);
    const { start, finish } = lookAheadDatesOf(activity);
    const marks = change?.kind === 'removed' ? [] : dayMarksOf(activity, firstDay, LOOK_AHEAD_DAYS);
    return {
      id: activity.id,
      code: activity.code,
      name: activity.name,
      place,
      start: dateOf(start),
      finish: dateOf(finish),
      days: marks
        .map((mark) => SIGNS[mark])
        .join('')
        .padEnd(LOOK_AHEAD_DAYS, SIGNS.none),
      who,
      after: after?.activity.code ?? null,
      change: change && changeJson(change),
      isPaperwork: paperworkTest(owner, filter.language)(activity),
    };
  };
  // `overdue` is all late work that ended before week 1, whether it is carried over or not.
  const late = rowsIn(overdue)
    .concat(rowsIn(carriedOver).filter((activity) => isLate(activity, referenceDay)))
    .sort((a, b) => lastDayOf(a)! - lastDayOf(b)! || a.sortOrder - b.sortOrder);
  return JSON.stringify({
    firstDay: isoDay(firstDay),
    statusDay: dateOf(statusDayOf(project)),
    sameJob,
    rows: rowsIn(inWeeks).map(rowOf),
    carriedOver: rowsIn(carriedOver).map(rowOf),
    overdue: late.map(rowOf),
    movedOut: rowsIn(movedOut).map(rowOf),
  });
}

function dateOf(day: Day | null): string | null {
  return day === null ? null : isoDay(day);
}

export function changeJson(change: Change): object {
  if (change.kind !== 'moved') return change;
  const { kind, startDays, finishDays } = change;
  return { kind, startDays, finishDays };
}
