import type { Activity } from '../../model/schedule';
import { summaryMinutes, type ExportPlan } from '../../msproject/export-plan';
import { wholePercent, type ExportRow } from '../../msproject/export-rows';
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
  const ofWork = (column: Column, valueOf: (activity: Activity) => Field): WrittenColumn =>
    ofRow(column, ({ activity }) => (activity ? valueOf(activity) : ''));
  const pinOf = ({ start, actualStart }: Activity): string => dates.time(actualStart === null ? start : null);
  const durationOf = (row: ExportRow): string => {
    if (row.activity) return daysText(row.activity.durationDays, row.activity.isElapsed);
    const minutes = summaryMinutes(row, plan);
    return daysText(minutes === null ? null : minutes / plan.minutesPerDay, false);
  };
  return [
    ofRow(TASK_COLUMNS.id, (row) => row.id),
    ofRow(TASK_COLUMNS.uid, (row) => row.id),
    ofRow(TASK_COLUMNS.name, (row) => row.name),
    ofRow(TASK_COLUMNS.wbs, (row) => row.wbsCode),
    ofRow(TASK_COLUMNS.level, (row) => row.level),
    ofRow(TASK_COLUMNS.duration, durationOf),
    ofRow(TASK_COLUMNS.start, (row) => dates.time(row.start)),
    ofRow(TASK_COLUMNS.finish, (row) => dates.time(row.finish)),
    ofRow(TASK_COLUMNS.predecessors, predecessorList),
    ofWork(TASK_COLUMNS.percent, (activity) => `${wholePercent(activity)}%`),
    ofWork(TASK_COLUMNS.actualStart, (activity) => dates.time(activity.actualStart)),
    ofWork(TASK_COLUMNS.actualFinish, (activity) => dates.time(activity.actualFinish)),
    ofWork(TASK_COLUMNS.baselineFinish, (activity) => dates.time(activity.baselineFinish)),
    ofWork(TASK_COLUMNS.slack, (activity) => daysText(activity.totalFloatDays, activity.isElapsed)),
    ofWork(TASK_COLUMNS.critical, (activity) => flagText(activity.isCritical)),
    ofWork(TASK_COLUMNS.milestone, (activity) => flagText(activity.isMilestone)),
    ofWork(SCHEDULING_COLUMNS.constraintType, (activity) => (pinOf(activity) ? 'Start No Earlier Than' : '')),
    ofWork(SCHEDULING_COLUMNS.constraintDate, pinOf),
    ofWork(SCHEDULING_COLUMNS.fixed, () => flagText(true)),
    ofRow(SCHEDULING_COLUMNS.summary, (row) => flagText(row.activity === null)),
  ];
}

export function textColumns({ textFields }: ExportPlan): Column[] {
  return textFields.fields.map(({ slot }) => TEXT_COLUMNS[slot]);
}

export function textValues({ activity }: ExportRow, { textFields }: ExportPlan): string[] {
  const values = activity ? textFields.valuesOf(activity) : [];
  return textFields.fields.map(({ slot }) => values[slot] ?? '');
}

function predecessorList({ predecessors }: ExportRow): string {
  const items = predecessors.map(({ id, link: { type, lagDays, isElapsed } }) => {
    if (lagDays === 0) return type === 'FS' ? String(id) : id + type;
    return `${id}${type}${lagDays > 0 ? '+' : '-'}${daysText(Math.abs(lagDays), isElapsed)}`;
  });
  return items.join(',');
}

export function noteText(notes: string): string {
  return notes.replace(/[\0-\x09\x0B\x0C\x0E-\x1F\x7F]/g, ' ').replace(/\r\n?|\n/g, NOTE_BREAK);
}

/** One unit of the resource, for the whole of the work. */
export function assignmentFields(resourceId: number, activity: Activity, { minutesPerDay }: ExportPlan): Field[] {
  const hours = activity.durationDays === null ? null : (activity.durationDays * minutesPerDay) / 60;
  const fields = new Array<Field>(ASSIGNED_UID_FIELD).fill('');
  fields[0] = fields[ASSIGNED_UID_FIELD - 1] = resourceId;
  fields[1] = 1;
  if (hours !== null) fields[2] = `${numberText(hours)}h`;
  if (hours !== null) fields[4] = `${numberText((hours * wholePercent(activity)) / 100)}h`;
  return fields;
}
