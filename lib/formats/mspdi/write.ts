import { xmlText } from '../../io/xml/xml-text';
import { planExport, type FormatRoom } from '../../msproject/export-plan';
import { FIELD_NAMES } from '../../msproject/vocabulary';
import { LossReport } from '../../writing/losses';
import type { Writer } from '../writer';
import { AssignmentElements } from './write-assignments';
import { writeCalendars } from './write-calendars';
import { writeCustomFields } from './write-fields';
import { XmlStream } from './write-stream';
import { TaskElements } from './write-tasks';
import { timeText } from './write-values';

/** Project 2010 is the first version with manually scheduled tasks. */
const PROJECT_2010 = 14;
const WORK_RESOURCE = 1;
const ROOM: FormatRoom = { fields: Array.from(FIELD_NAMES.keys()), maxRowNumber: Infinity, hasTaskCalendars: true };

export const writeMspdi: Writer = async (project, { pacer }) => {
  const losses = new LossReport(project);
  pacer.stage(0, 0.1);
  const plan = await planExport(project, ROOM, losses, pacer);
  const calendarUids = new Map(project.calendars.map((calendar, index) => [calendar, index + 1]));
  const tasks = new TaskElements(plan, calendarUids);
  const assignments = new AssignmentElements(plan.resources);
  const xml = new XmlStream();
  xml.write({
    SaveVersion: PROJECT_2010,
    Name: xmlText(plan.title) || undefined,
    Title: xmlText(plan.title) || undefined,
    LastSaved: timeText(project.savedAt),
    ScheduleFromStart: 1,
    StartDate: timeText(project.startDate),
    FinishDate: timeText(project.finishDate),
    CalendarUID: calendarUids.get(plan.calendar),
    MinutesPerDay: plan.minutesPerDay,
    MinutesPerWeek: plan.minutesPerWeek,
    DaysPerMonth: 20,
    StatusDate: timeText(project.dataDate),
  });
  await writeCustomFields(xml, plan.customFields.fields, pacer);
  await xml.within('Calendars', () => writeCalendars(xml, project, plan, pacer));

  pacer.stage(0.1, 0.75);
  await xml.within('Tasks', () => pacer.track(plan.rows, (row) => xml.write({ Task: tasks.of(row) })));
  await xml.within('Resources', () =>
    pacer.each(Array.from(plan.resources.values()), ({ id, name, group }) => {
      const Group = group ? xmlText(group) : undefined;
      xml.write({ Resource: { UID: id, ID: id, Name: xmlText(name), Type: WORK_RESOURCE, Group } });
    }),
  );
  pacer.stage(0.75, 1);
  await xml.within('Assignments', () =>
    pacer.track(plan.rows, (row) => assignments.of(row).forEach((Assignment) => xml.write({ Assignment }))),
  );
  return { chunks: xml.end(), losses: losses.list() };
};
