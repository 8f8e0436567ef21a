import { xmlText } from '../../io/xml/xml-text';
import type { WorkCalendar } from '../../model/calendar';
import type { Activity } from '../../model/schedule';
import { isoWallTime, MINUTES_PER_DAY, type WallTime } from '../../model/wall-time';
import { summaryMinutes, type ExportPlan } from '../../msproject/export-plan';
import { wholePercent, type ExportRow } from '../../msproject/export-rows';
import { DURATION_UNIT, LINK_TYPES, TASK_FIELD_BASE, TENTHS_PER_MINUTE, TEXT_FIELDS } from '../../msproject/vocabulary';
import type { Content } from './write-stream';

const FIXED_DURATION = 1;
const START_NO_EARLIER_THAN = 4;
const NOBODY = -65535;

export function timeText(time: WallTime | null): string | undefined {
  return time === null ? undefined : `${isoWallTime(time)}:00`;
}

function durationText(minutes: number | null): string | undefined {
  if (minutes === null) return undefined;
  return `PT${Math.floor(minutes / 60)}H${minutes % 60}M0S`;
}

/** What a task and its assignments must agree on. */
interface Progress {
  percent: number;
  total: string | undefined;
  done: string | undefined;
  remaining: string | undefined;
}

/** The elements of tasks and assignments, with their children in Project's own order. */
export class TaskElements {
  private assignmentCount = 0;

  constructor(
    private readonly plan: ExportPlan,
    private readonly calendarUids: ReadonlyMap<WorkCalendar, number>,
  ) {}

  task(row: ExportRow): Content {
    return row.activity ? this.work(row, row.activity) : this.summary(row);
  }

  /** Without an assignment, even to nobody, Project shows finished work as 99% done. */
  assignments({ id, activity }: ExportRow): Content[] {
    if (!activity) return [];
    const resourceUids = activity.resourceIds.map((resourceId) => this.plan.resources.get(resourceId)!.id);
    if (resourceUids.length === 0 && (activity.percentComplete > 0 || activity.actualStart !== null)) {
      resourceUids.push(NOBODY);
    }
    const { percent, total, done, remaining } = progressOf(activity);
    return resourceUids.map((ResourceUID) => ({
      UID: ++this.assignmentCount,
      TaskUID: id,
      ResourceUID,
      PercentWorkComplete: percent,
      ActualFinish: timeText(activity.actualFinish),
      ActualStart: timeText(activity.actualStart),
      ActualWork: done,
      Finish: timeText(activity.finish),
      RemainingWork: remaining,
      Start: timeText(pinnedStartOf(activity)),
      Units: 1,
      Work: total,
    }));
  }

  private summary(row: ExportRow): Content {
    const duration = durationText(summaryMinutes(row, this.plan));
    return {
      UID: row.id,
      ID: row.id,
      Name: xmlText(row.name),
      Manual: 0,
      Type: FIXED_DURATION,
      WBS: xmlText(row.wbsCode),
      OutlineNumber: row.outlineNumber,
      OutlineLevel: row.level,
      Start: timeText(row.start),
      Finish: timeText(row.finish),
      Duration: duration,
      DurationFormat: DURATION_UNIT.days,
      Summary: 1,
      RemainingDuration: duration,
      PredecessorLink: this.links(row),
    };
  }

  /** Project reschedules on opening and P6 knows no manual tasks, so the dates are pinned in both ways. */
  private work(row: ExportRow, activity: Activity): Content {
    const start = timeText(pinnedStartOf(activity));
    const finish = timeText(activity.finish);
    const { percent, total, done, remaining } = progressOf(activity);
    const { totalFloatDays, calendar, notes, baselineFinish } = activity;
    const isPinned = start !== undefined && activity.actualStart === null;
    return {
      UID: row.id,
      ID: row.id,
      Name: xmlText(row.name),
      Manual: 1,
      Type: FIXED_DURATION,
      WBS: xmlText(row.wbsCode),
      OutlineNumber: row.outlineNumber,
      OutlineLevel: row.level,
      Start: timeText(activity.start),
      Finish: finish,
      Duration: total,
      ManualStart: start,
      ManualFinish: finish,
      ManualDuration: total,
      DurationFormat: activity.isElapsed ? DURATION_UNIT.elapsedDays : DURATION_UNIT.days,
      Milestone: activity.isMilestone ? 1 : 0,
      Summary: 0,
      Critical: activity.isCritical ? 1 : 0,
      TotalSlack: totalFloatDays === null ? undefined : this.tenths(totalFloatDays, activity.isElapsed),
      PercentComplete: percent,
      ActualStart: timeText(activity.actualStart),
      ActualFinish: timeText(activity.actualFinish),
      ActualDuration: done,
      RemainingDuration: remaining,
      ConstraintType: isPinned ? START_NO_EARLIER_THAN : undefined,
      CalendarUID: calendar === this.plan.calendar ? -1 : this.calendarUids.get(calendar),
      ConstraintDate: isPinned ? start : undefined,
      Notes: notes === null ? undefined : xmlText(notes),
      PredecessorLink: this.links(row),
      ExtendedAttribute: this.textValues(activity),
      Baseline: baselineFinish === null ? undefined : { Number: 0, Finish: timeText(baselineFinish) },
    };
  }

  private links({ predecessors }: ExportRow): Content[] {
    return predecessors.map(({ id, link }) => ({
      PredecessorUID: id,
      Type: LINK_TYPES.indexOf(link.type),
      LinkLag: this.tenths(link.lagDays, link.isElapsed),
      LagFormat: link.isElapsed ? DURATION_UNIT.elapsedDays : DURATION_UNIT.days,
    }));
  }

  private textValues(activity: Activity): Content[] {
    const elements: Content[] = [];
    this.plan.textFields.valuesOf(activity).forEach((value, slot) => {
      if (value) elements.push({ FieldID: TASK_FIELD_BASE + TEXT_FIELDS[slot], Value: xmlText(value) });
    });
    return elements;
  }

  /** Lag and float keep their number of days. */
  private tenths(days: number, isElapsed: boolean): number {
    return Math.round(days * (isElapsed ? MINUTES_PER_DAY : this.plan.minutesPerDay) * TENTHS_PER_MINUTE) || 0;
  }
}

/** Project cannot schedule a milestone that finishes before it starts, so that one is pinned to its finish. */
function pinnedStartOf({ isMilestone, start, finish }: Activity): WallTime | null {
  return isMilestone && start !== null && finish !== null && finish < start ? finish : start;
}

/** A duration keeps its hours, so that it still fills the same dates on the activity's own calendar. */
function progressOf(activity: Activity): Progress {
  const { durationDays, isElapsed, calendar } = activity;
  const percent = wholePercent(activity);
  if (durationDays === null) return { percent, total: undefined, done: undefined, remaining: undefined };
  const minutes = Math.max(0, Math.round(durationDays * (isElapsed ? MINUTES_PER_DAY : calendar.hoursPerDay * 60)));
  const done = Math.round((minutes * percent) / 100);
  return {
    percent,
    total: durationText(minutes),
    done: percent === 0 ? undefined : durationText(done),
    remaining: durationText(minutes - done),
  };
}
