import { xmlText } from '../../io/xml/xml-text';
import type { WorkCalendar } from '../../model/calendar';
import { MINUTES_PER_DAY } from '../../model/wall-time';
import { summaryMinutes, type ExportPlan } from '../../msproject/export-plan';
import type { ExportRow } from '../../msproject/export-rows';
import type { ProjectWork } from '../../msproject/export-work';
import { DURATION_UNIT, FIXED_DURATION, LINK_TYPES, TENTHS_PER_MINUTE } from '../../msproject/vocabulary';
import { durationsOf } from './write-assignments';
import { fieldElements } from './write-fields';
import type { Content } from './write-stream';
import { durationText, timeText } from './write-values';

const START_NO_EARLIER_THAN = 4;

/** The elements of tasks, with their children in Project's own order. */
export class TaskElements {
  constructor(
    private readonly plan: ExportPlan,
    private readonly calendarUids: ReadonlyMap<WorkCalendar, number>,
  ) {}

  of(row: ExportRow): Content {
    return row.work ? this.activity(row, row.work) : this.summary(row);
  }

  private summary(row: ExportRow): Content {
    const duration = durationText(summaryMinutes(row, this.plan));
    return {
      UID: row.uid,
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
  private activity(row: ExportRow, work: ProjectWork): Content {
    const { activity, stop } = work;
    if (work.gaps.length < activity.pauses.length) this.plan.losses.add('pauses');
    const start = timeText(work.start);
    const finish = timeText(work.finish);
    const { total, done, remaining } = durationsOf(work);
    const { totalFloatDays, calendar, notes, baselineFinish } = activity;
    const { texts, outlineCodes } = fieldElements(this.plan.customFields.valuesOf(activity));
    const isPinned = start !== undefined && activity.actualStart === null;
    return {
      UID: row.uid,
      ID: row.id,
      Name: xmlText(row.name),
      Manual: 1,
      Type: FIXED_DURATION,
      WBS: xmlText(row.wbsCode),
      OutlineNumber: row.outlineNumber,
      OutlineLevel: row.level,
      Start: start,
      Finish: finish,
      Duration: total,
      ManualStart: start,
      ManualFinish: finish,
      ManualDuration: total,
      DurationFormat: activity.isElapsed ? DURATION_UNIT.elapsedDays : DURATION_UNIT.days,
      Stop: stop ? timeText(stop.from) : undefined,
      Resume: stop ? timeText(stop.to) : undefined,
      Milestone: activity.isMilestone ? 1 : 0,
      Summary: 0,
      Critical: activity.isCritical ? 1 : 0,
      TotalSlack: totalFloatDays === null ? undefined : this.tenths(totalFloatDays, activity.isElapsed),
      PercentComplete: work.percent,
      ActualStart: timeText(activity.actualStart),
      ActualFinish: timeText(work.actualFinish),
      ActualDuration: done,
      RemainingDuration: remaining,
      ConstraintType: isPinned ? START_NO_EARLIER_THAN : undefined,
      CalendarUID: calendar === this.plan.calendar ? -1 : this.calendarUids.get(calendar),
      ConstraintDate: isPinned ? start : undefined,
      Notes: notes === null ? undefined : xmlText(notes),
      PredecessorLink: this.links(row),
      ExtendedAttribute: texts,
      Baseline: baselineFinish === null ? undefined : { Number: 0, Finish: timeText(baselineFinish) },
      OutlineCode: outlineCodes,
    };
  }

  private links({ predecessors }: ExportRow): Content[] {
    return predecessors.map((link) => ({
      PredecessorUID: link.predecessor.uid,
      Type: LINK_TYPES.indexOf(link.type),
      LinkLag: this.tenths(link.lagDays, link.isElapsed),
      LagFormat: link.isElapsed ? DURATION_UNIT.elapsedDays : DURATION_UNIT.days,
    }));
  }

  /** Lag and float keep their number of days. */
  private tenths(days: number, isElapsed: boolean): number {
    return Math.round(days * (isElapsed ? MINUTES_PER_DAY : this.plan.minutesPerDay) * TENTHS_PER_MINUTE) || 0;
  }
}
