import type { Pacer } from '../../io/pacer';
import { CodePageWriter } from '../../io/text/encode';
import type { Project } from '../../model/schedule';
import { dayOf, startOfDay } from '../../model/wall-time';
import { exceptionRuns } from '../../msproject/export-calendars';
import { planExport, type ExportPlan } from '../../msproject/export-plan';
import { weekdayOfDayType } from '../../msproject/vocabulary';
import { TooManyRowsError, type Loss, type Writer } from '../writer';
import { joinFields } from './fields';
import { MAX_ASSIGNMENTS, RECORD, RESOURCE_COLUMNS, TEXT_COLUMNS, type Column } from './layout';
import { assignmentFields, noteText, taskColumns, textColumns, textValues } from './write-tasks';
import { DATE_STYLE, DateWriter, hoursFields, numberText, shortDate } from './write-values';

const MAX_ROWS = 9999;
const MAX_EXCEPTIONS = 250;
const DAY_TYPES = [1, 2, 3, 4, 5, 6, 7];

class RecordWriter extends CodePageWriter {
  readonly dates = new DateWriter();

  record(kind: number | 'MPX', fields: readonly (string | number)[]): void {
    this.line(`${kind},${joinFields(fields, ',')}`);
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
  pacer.stage(0, 0.2);
  const plan = await planExport(project, TEXT_COLUMNS.length, pacer);
  if (plan.rows.length > MAX_ROWS) throw new TooManyRowsError(MAX_ROWS);

  const file = new RecordWriter();
  const hours = [plan.minutesPerDay, plan.minutesPerWeek].map((minutes) => numberText(minutes / 60));
  file.record('MPX', ['Microsoft Project for Windows', '4.0', 'ANSI']);
  file.record(RECORD.currency, ['$', 1, 2, ',', '.']);
  file.record(RECORD.defaults, [2, 0, 1, ...hours, '$0.00/h', '$0.00/h', 1, 0]);
  file.record(RECORD.dateStyle, DATE_STYLE);
  const calendarName = plan.texts.fit(plan.calendar.name).trim() || 'Standard';
  const lostCalendarDays = await writeCalendar(file, calendarName, project, plan, pacer);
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
  const lostAssignments = await writeTasks(file, plan, pacer);

  pacer.stage(0.9, 1);
  const { chunks, encoding, lostCharacters } = await file.encode(pacer);
  const losses: Loss[] = [
    { kind: 'characters', count: lostCharacters, encoding },
    { kind: 'shortenedTexts', count: plan.texts.shortened },
    { kind: 'links', count: plan.lostLinks },
    { kind: 'assignments', count: lostAssignments },
    { kind: 'codeTypes', count: plan.textFields.lostTypes },
    { kind: 'calendarDays', count: lostCalendarDays },
    { kind: 'activityCalendars', count: plan.activitiesOnOtherCalendars },
  ];
  return { chunks, losses: losses.filter(({ count }) => count > 0) };
};

/** Returns how many days of exceptions within the project's dates found no room. */
async function writeCalendar(
  file: RecordWriter,
  name: string,
  { startDate, finishDate }: Project,
  { calendar }: ExportPlan,
  pacer: Pacer,
): Promise<number> {
  const week = DAY_TYPES.map((dayType) => calendar.week[weekdayOfDayType(dayType)]);
  file.record(RECORD.calendar, [name, ...week.map((shifts) => (shifts.length > 0 ? 1 : 0))]);
  week.forEach((shifts, index) => file.record(RECORD.calendarHours, [DAY_TYPES[index], ...hoursFields(shifts)]));

  const all = await exceptionRuns(calendar, pacer);
  const fromStart = all.length <= MAX_EXCEPTIONS ? all : all.filter(({ to }) => to >= dayOf(startDate ?? 0));
  fromStart.slice(0, MAX_EXCEPTIONS).forEach(({ from, to, shifts }) => {
    const days = [shortDate(from), shortDate(to)];
    file.record(RECORD.calendarException, [...days, shifts.length > 0 ? 1 : 0, ...hoursFields(shifts)]);
  });
  const lost = fromStart.slice(MAX_EXCEPTIONS).filter(({ from }) => from <= dayOf(finishDate ?? 0));
  return lost.reduce((days, { from, to }) => days + to - from + 1, 0);
}

/** Returns how many assignments found no room. */
async function writeTasks(file: RecordWriter, plan: ExportPlan, pacer: Pacer): Promise<number> {
  const columns = taskColumns(plan, file.dates);
  file.headings(RECORD.taskLabels, RECORD.taskColumns, [...columns.map(({ column }) => column), ...textColumns(plan)]);
  let lostAssignments = 0;
  await pacer.track(plan.rows, (row) => {
    file.record(RECORD.task, columns.map(({ valueOf }) => valueOf(row)).concat(textValues(row, plan)));
    const { activity } = row;
    if (!activity) return;
    if (activity.notes) file.record(RECORD.taskNotes, [noteText(activity.notes)]);
    activity.resourceIds.slice(0, MAX_ASSIGNMENTS).forEach((resourceId) => {
      file.record(RECORD.assignment, assignmentFields(plan.resources.get(resourceId)!.id, activity, plan));
    });
    lostAssignments += Math.max(0, activity.resourceIds.length - MAX_ASSIGNMENTS);
  });
  return lostAssignments;
}
