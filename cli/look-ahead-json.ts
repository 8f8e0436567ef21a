import type { ExportRequest } from '@/lib/export/catalogue';
import type { Change } from '@/lib/jobs/comparison';
import type { Verdict } from '@/lib/jobs/recognition';
import type { Activity } from '@/lib/model/schedule';
import { lookAheadDatesOf } from '@/lib/model/span';
import { isoDay, type Day } from '@/lib/model/wall-time';
import { dayMarksOf, type DayMark } from '@/lib/queries/day-marks';
import { LOOK_AHEAD_DAYS, lookAheadOf } from '@/lib/queries/look-ahead';
import { rowFactsOf } from '@/lib/queries/row-facts';

const SIGNS: Record<DayMark, string> = { work: '#', idle: '.', milestone: '*', none: '-' };

/** `sameJob` is left out where there is no earlier file. */
export function lookAheadJson(request: ExportRequest, sameJob: Verdict | undefined): string {
  const { project, wording } = request;
  const { firstDay, listed, overdue, movedOut } = lookAheadOf(project, { ...request, isOverdueOpen: false });
  const factsOf = rowFactsOf(project, request, wording.language);
  const rowOf = (activity: Activity): object => {
    const { place, who, after, change } = factsOf(activity);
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
      change: change && changeOf(change),
    };
  };
  const blocks = { rows: listed.map(rowOf), overdue: overdue.map(rowOf), movedOut: movedOut.map(rowOf) };
  return JSON.stringify({ firstDay: isoDay(firstDay), sameJob, ...blocks });
}

function dateOf(day: Day | null): string | null {
  return day === null ? null : isoDay(day);
}

function changeOf(change: Change): object {
  if (change.kind !== 'moved') return change;
  const { kind, startDays, finishDays } = change;
  return { kind, startDays, finishDays };
}
