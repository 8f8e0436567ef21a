import type { Pacer } from '../../io/pacer';
import type { Project } from '../../model/schedule';
import { isoWallTime, startOfDay } from '../../model/wall-time';
import { atMostRuns, exceptionRuns, projectDaysOf } from '../../msproject/export-calendars';
import { planExport, type ExportPlan, type FormatRoom } from '../../msproject/export-plan';
import { TEXT_LENGTH } from '../../msproject/export-rows';
import { TEXT_FIELDS, weekdayOfDayType } from '../../msproject/vocabulary';
import { CodePageWriter } from '../../writing/code-page-writer';
import { LossReport } from '../../writing/losses';
import { TooManyRowsError, type Writer } from '../writer';
import { joinFields } from './fields';
import { COMMENT_KEYS, MAX_ASSIGNMENTS, RECORD, RESOURCE_COLUMNS, TEXT_COLUMNS, type Column } from './layout';
import { assignmentFields, noteText, taskColumns, textColumnOf, textValues } from './write-tasks';
import { DATE_STYLE, DateWriter, hoursFields, numberText, shortDate } from './write-values';

const MAX_ROWS = 9999;
const MAX_EXCEPTIONS = 250;
const DAY_TYPES = [1, 2, 3, 4, 5, 6, 7];
const ROOM: FormatRoom = {
  fields: TEXT_FIELDS.slice(0, TEXT_COLUMNS.length),
  maxRowNumber: MAX_ROWS,
  hasTaskCalendars: false,
};

function recordText(kind: number | 'MPX', fields: readonly (string | number)[]): string {
  return `${kind},${joinFields(fields, ',')}`;
}

class RecordWriter extends CodePageWriter {
  readonly dates = new DateWriter();

  record(kind: number, fields: readonly (string | number)[]): void {
    this.line(recordText(kind, fields));
  }

  headings(labelsRecord: number, numbersRecord: number, columns: readonly Column[]): void {
    const labels = columns.map(({ label }) => label);
    const numbers = columns.map(({ number }) => number);
    this.record(labelsRecord, labels);
    this.record(numbersRecord, numbers);
  }
}

export const writeMpx: Writer = async (project, { pacer, today }) => {
  if (project.activities.length > MAX_ROWS || project.resources.length > MAX_ROWS) throw new TooManyRowsError(MAX_ROWS);
  const losses = new LossReport(project);
  pacer.stage(0, 0.2);
  const plan = await planExport(project, ROOM, losses, pacer);
  if (plan.rows.length > MAX_ROWS) throw new TooManyRowsError(MAX_ROWS);

  const file = new RecordWriter();
  writeComments(file, project, plan);
  const hours = [plan.minutesPerDay, plan.minutesPerWeek].map((minutes) => numberText(minutes / 60));
  file.record(RECORD.currency, ['$', 1, 2, ',', '.']);
  file.record(RECORD.defaults, [2, 0, 1, ...hours, '$0.00/h', '$0.00/h', 1, 0]);
  file.record(RECORD.dateStyle, DATE_STYLE);
  const calendarName = plan.texts.fitFilled(plan.calendar.name, TEXT_LENGTH, 'Standard');
  await writeCalendar(file, calendarName, project, plan, pacer);
  const [start, finish, currentDate] = [
    project.startDate,
    project.finishDate,
    project.dataDate ?? startOfDay(today),
  ].map((time) => file.dates.time(time));
  file.record(RECORD.project, [plan.title, '', '', calendarName, start, finish, 0, currentDate]);

  const { id, uid, name, group } = RESOURCE_COLUMNS;
  file.headings(RECORD.resourceLabels, RECORD.resourceColumns, [id, uid, name, group]);
  await pacer.each(Array.from(plan.resources.values()), (resource) =>
    file.record(RECORD.resource, [resource.id, resource.id, resource.name, resource.group ?? '']),
  );
  pacer.stage(0.2, 0.9);
  await writeTasks(file, plan, pacer);

  pacer.stage(0.9, 1);
  const headerOf = (label: string): string[] => [
    recordText('MPX', ['Microsoft Project for Windows', '4.0', 'ANSI']),
    recordText(RECORD.comment, [COMMENT_KEYS.charset, label]),
  ];
  const chunks = await file.encode(headerOf, losses, pacer);
  return { chunks, losses: losses.list() };
};

function writeComments(file: RecordWriter, { dataDate }: Project, { customFields }: ExportPlan): void {
  if (dataDate !== null) file.record(RECORD.comment, [COMMENT_KEYS.statusDate, isoWallTime(dataDate)]);
  for (const field of customFields.fields) {
    if (field.alias !== null) file.record(RECORD.comment, [textColumnOf(field).label, field.alias]);
  }
}

async function writeCalendar(
  file: RecordWriter,
  name: string,
  project: Project,
  { calendar, losses }: ExportPlan,
  pacer: Pacer,
): Promise<void> {
  const week = DAY_TYPES.map((dayType) => calendar.week[weekdayOfDayType(dayType)]);
  file.record(RECORD.calendar, [name, ...week.map((shifts) => (shifts.length > 0 ? 1 : 0))]);
  week.forEach((shifts, index) =>
    file.record(RECORD.calendarHours, [DAY_TYPES[index], ...hoursFields(shifts, losses)]),
  );

  const runs = await exceptionRuns(calendar, pacer);
  atMostRuns(runs, MAX_EXCEPTIONS, projectDaysOf(project).from, losses).forEach(({ from, to, shifts }) => {
    const days = [shortDate(from), shortDate(to)];
    file.record(RECORD.calendarException, [...days, shifts.length > 0 ? 1 : 0, ...hoursFields(shifts, losses)]);
  });
}

async function writeTasks(file: RecordWriter, plan: ExportPlan, pacer: Pacer): Promise<void> {
  const { losses } = plan;
  const columns = taskColumns(plan, file.dates);
  file.headings(RECORD.taskLabels, RECORD.taskColumns, [
    ...columns.map(({ column }) => column),
    ...plan.customFields.fields.map(textColumnOf),
  ]);
  await pacer.track(plan.rows, (row) => {
    file.record(RECORD.task, columns.map(({ valueOf }) => valueOf(row)).concat(textValues(row, plan)));
    const { work } = row;
    if (!work) return;
    const { notes, resourceIds, pauses, isMilestone, durationDays } = work.activity;
    if (notes) file.record(RECORD.taskNotes, [noteText(notes)]);
    resourceIds.slice(0, MAX_ASSIGNMENTS).forEach((resourceId) => {
      file.record(RECORD.assignment, assignmentFields(plan.resources.get(resourceId)!.id, work, plan));
    });
    losses.add('assignments', resourceIds.length - MAX_ASSIGNMENTS);
    if (pauses.length > (work.stop ? 1 : 0)) losses.add('pauses');
    // Readers of MPX take only work of no duration for a milestone, whatever its flag says.
    if (isMilestone && durationDays) losses.add('milestones');
  });
}
