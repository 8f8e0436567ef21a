import { workingMinutesBetween } from '../../model/calendar';
import type { WallTime } from '../../model/wall-time';
import type { ExportPlan } from '../../msproject/export-plan';
import type { ExportRow } from '../../msproject/export-rows';
import type { ProjectWork } from '../../msproject/export-work';
import { dayMinutesOf } from '../../writing/durations';
import type { Content } from './write-stream';
import { durationText, timeText } from './write-values';

const NOBODY = -65535;
const [REMAINING_WORK, ACTUAL_WORK] = [1, 2];
const IN_DAYS = 2;

/** What a task and its assignments must agree on. */
interface Durations {
  total: string | undefined;
  done: string | undefined;
  remaining: string | undefined;
}

/** A duration keeps its hours, so that it still fills the same dates on the activity's own calendar. */
export function durationsOf({ activity, remainingDays }: ProjectWork): Durations {
  const dayMinutes = dayMinutesOf(activity);
  const total = activity.durationDays === null ? null : Math.round(activity.durationDays * dayMinutes);
  const remaining = remainingDays === null ? null : Math.round(remainingDays * dayMinutes);
  const totalText = durationText(total);
  if (total === remaining) return { total: totalText, done: undefined, remaining: totalText };
  const done = total === null || remaining === null ? null : total - remaining;
  return { total: totalText, done: durationText(done), remaining: durationText(remaining) };
}

/** The model has no units, so each assignment is one unit for the whole duration. */
export class AssignmentElements {
  private count = 0;

  constructor(private readonly resources: ExportPlan['resources']) {}

  /** Without an assignment, even to nobody, Project shows finished work as 99% done, and has no place for a split. */
  of({ uid, work }: ExportRow): Content[] {
    if (!work) return [];
    const { activity, percent, gaps } = work;
    const resourceUids = activity.resourceIds.map((resourceId) => this.resources.get(resourceId)!.id);
    if (resourceUids.length === 0) {
      if (percent === 0 && activity.actualStart === null && gaps.length === 0) return [];
      resourceUids.push(NOBODY);
    }
    const { total, done, remaining } = durationsOf(work);
    const isSplit = gaps.length > (work.stop ? 1 : 0);
    return resourceUids.map((ResourceUID) => ({
      UID: ++this.count,
      TaskUID: uid,
      ResourceUID,
      PercentWorkComplete: percent,
      ActualFinish: timeText(work.actualFinish),
      ActualStart: timeText(activity.actualStart),
      ActualWork: done,
      Finish: timeText(work.finish),
      RemainingWork: remaining,
      Start: timeText(work.start),
      Units: 1,
      Work: total,
      TimephasedData: isSplit ? stretchesOf(work, this.count) : undefined,
    }));
  }
}

/** Worked stretches, and between them the gaps as stretches without work. What lies before Stop is done. */
function stretchesOf({ activity, start, finish, gaps, stop }: ProjectWork, assignmentUid: number): Content[] {
  const stretches: Content[] = [];
  const add = (from: WallTime, to: WallTime, minutes: number): void => {
    if (to <= from) return;
    const Type = stop && to <= stop.from ? ACTUAL_WORK : REMAINING_WORK;
    const [Start, Finish] = [timeText(from), timeText(to)];
    stretches.push({ Type, UID: assignmentUid, Start, Finish, Unit: IN_DAYS, Value: durationText(minutes) });
  };
  const addWorked = (from: WallTime, to: WallTime): void =>
    add(from, to, workingMinutesBetween(activity.calendar, from, to));
  let reached = start!;
  for (const { from, to } of gaps) {
    addWorked(reached, from);
    add(from, to, 0);
    reached = to;
  }
  addWorked(reached, finish ?? reached);
  return stretches;
}
