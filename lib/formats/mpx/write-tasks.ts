import type { Activity } from '../../model/schedule';
import type { CustomField } from '../../msproject/export-fields';
import { summaryMinutes, type ExportPlan } from '../../msproject/export-plan';
import type { ExportRow } from '../../msproject/export-rows';
import type { ProjectWork } from '../../msproject/export-work';
import { TEXT_FIELDS } from '../../msproject/vocabulary';
import { ASSIGNED_UID_FIELD, NOTE_BREAK, SCHEDULING_COLUMNS, TASK_COLUMNS, TEXT_COLUMNS, type Column } from './layout';
import { daysText, flagText, numberText, type DateWriter } from './write-values';

type Field = string | number;

interface WrittenColumn {
  column: Column;
  valueOf: (row: ExportRow) => Field;
}

/** Project reschedules on opening, so work that has not started is pinned to its start. */
export function taskColumns(plan: ExportPlan, dates: DateWriter): WrittenColumn[] {
  const ofRow = (column: Column, valueOf: WrittenColumn['valueOf']): WrittenColumn => ({ column, valueOf });
  const ofWork = (column: Column, valueOf: (work: ProjectWork) => Field): WrittenColumn =>
    ofRow(column, ({ work }) => (work ? valueOf(work) : ''));
  const ofActivity = (column: Column, valueOf: (activity: Activity) => Field): WrittenColumn =>
    ofRow(column, ({ work }) => (work ? valueOf(work.activity) : ''));
  const isPinned = ({ start, activity }: ProjectWork): boolean => start !== null && activity.actualStart === null;
  const durationOf = (row: ExportRow): string =>
    row.work
      ? daysText(row.work.activity.durationDays, row.work.activity.isElapsed)
      : daysText(summaryMinutes(row, plan) / plan.minutesPerDay, false);
  return [
    ofRow(TASK_COLUMNS.id, (row) => row.id),
    ofRow(TASK_COLUMNS.uid, (row) => row.uid),
    ofRow(TASK_COLUMNS.name, (row) => row.name),
    ofRow(TASK_COLUMNS.wbs, (row) => row.wbsCode),
    ofRow(TASK_COLUMNS.level, (row) => row.level),
    ofRow(TASK_COLUMNS.duration, durationOf),
    ofRow(TASK_COLUMNS.start, (row) => dates.time(row.start)),
    ofRow(TASK_COLUMNS.finish, (row) => dates.time(row.finish)),
    ofRow(TASK_COLUMNS.predecessors, predecessorList),
    ofWork(TASK_COLUMNS.percent, (work) => `${work.percent}%`),
    ofWork(TASK_COLUMNS.remaining, (work) => daysText(work.remainingDays, work.activity.isElapsed)),
    ofActivity(TASK_COLUMNS.actualStart, (activity) => dates.time(activity.actualStart)),
    ofWork(TASK_COLUMNS.actualFinish, (work) => dates.time(work.actualFinish)),
    ofWork(TASK_COLUMNS.stop, ({ stop }) => dates.time(stop && stop.from)),
    ofWork(TASK_COLUMNS.resume, ({ stop }) => dates.time(stop && stop.to)),
    ofActivity(TASK_COLUMNS.baselineFinish, (activity) => dates.time(activity.baselineFinish)),
    ofActivity(TASK_COLUMNS.slack, (activity) => daysText(activity.totalFloatDays, activity.isElapsed)),
    ofActivity(TASK_COLUMNS.critical, (activity) => flagText(activity.isCritical)),
    ofActivity(TASK_COLUMNS.milestone, (activity) => flagText(activity.isMilestone)),
    ofWork(SCHEDULING_COLUMNS.constraintType, (work) => (isPinned(work) ? 'Start No Earlier Than' : '')),
    ofWork(SCHEDULING_COLUMNS.constraintDate, (work) => (isPinned(work) ? dates.time(work.start) : '')),
    ofWork(SCHEDULING_COLUMNS.fixed, () => flagText(true)),
    ofRow(SCHEDULING_COLUMNS.summary, (row) => flagText(row.work === null)),
  ];
}

export function textColumnOf({ field }: CustomField): Column {
  return TEXT_COLUMNS[TEXT_FIELDS.indexOf(field)];
}

/** The values come in the order of the plan's fields. */
export function textValues({ work }: ExportRow, { customFields }: ExportPlan): Field[] {
  const values = work ? customFields.valuesOf(work.activity) : [];
  return customFields.fields.map((column) => values.find(({ field }) => field === column.field)?.value ?? '');
}

function predecessorList({ predecessors }: ExportRow): string {
  const items = predecessors.map(({ predecessor: { id }, type, lagDays, isElapsed }) => {
    if (lagDays === 0) return type === 'FS' ? String(id) : id + type;
    return `${id}${type}${lagDays > 0 ? '+' : '-'}${daysText(Math.abs(lagDays), isElapsed)}`;
  });
  return items.join(',');
}

export function noteText(notes: string): string {
  return notes.replace(/[\0-\x09\x0B\x0C\x0E-\x1F\x7F]/g, ' ').replace(/\r\n?|\n/g, NOTE_BREAK);
}

/** An assignment is one unit of the resource, for the whole of the work. */
export function assignmentFields(
  resourceId: number,
  { activity, percent }: ProjectWork,
  { minutesPerDay }: ExportPlan,
): Field[] {
  const hours = activity.durationDays === null ? null : (activity.durationDays * minutesPerDay) / 60;
  const fields = new Array<Field>(ASSIGNED_UID_FIELD).fill('');
  fields[0] = fields[ASSIGNED_UID_FIELD - 1] = resourceId;
  fields[1] = 1;
  if (hours !== null) fields[2] = `${numberText(hours)}h`;
  if (hours !== null) fields[4] = `${numberText((hours * percent) / 100)}h`;
  return fields;
}
