import { xmlText } from '../../io/xml/xml-text';
import type { TextField } from '../../msproject/export-fields';
import { planExport } from '../../msproject/export-plan';
import { FIELD_NAMES, TASK_FIELD_BASE, TEXT_FIELDS } from '../../msproject/vocabulary';
import type { Loss, Writer } from '../writer';
import { writeCalendars } from './write-calendars';
import { XmlStream, type Content } from './write-stream';
import { TaskElements, timeText } from './write-tasks';

/** The first version with manually scheduled tasks. */
const PROJECT_2010 = 14;
const WORK_RESOURCE = 1;

export const writeMspdi: Writer = async (project, { pacer }) => {
  pacer.stage(0, 0.1);
  const plan = await planExport(project, TEXT_FIELDS.length, pacer);
  const calendarUids = new Map(project.calendars.map((calendar, index) => [calendar, index + 1]));
  const elements = new TaskElements(plan, calendarUids);
  const { fields } = plan.textFields;
  const xml = new XmlStream();
  xml.write({
    SaveVersion: PROJECT_2010,
    Name: xmlText(plan.title) || undefined,
    Title: xmlText(plan.title) || undefined,
    ScheduleFromStart: 1,
    StartDate: timeText(project.startDate),
    FinishDate: timeText(project.finishDate),
    CalendarUID: calendarUids.get(plan.calendar),
    MinutesPerDay: plan.minutesPerDay,
    MinutesPerWeek: plan.minutesPerWeek,
    DaysPerMonth: 20,
    StatusDate: timeText(project.dataDate),
    ExtendedAttributes: { ExtendedAttribute: fields.map(fieldDefinition) },
  });
  await xml.within('Calendars', () => writeCalendars(xml, calendarUids, plan.texts, pacer));

  pacer.stage(0.1, 0.75);
  await xml.within('Tasks', () => pacer.track(plan.rows, (row) => xml.write({ Task: elements.task(row) })));
  await xml.within('Resources', () =>
    pacer.each(Array.from(plan.resources.values()), ({ id, name, group }) => {
      const Group = group ? xmlText(group) : undefined;
      xml.write({ Resource: { UID: id, ID: id, Name: xmlText(name), Type: WORK_RESOURCE, Group } });
    }),
  );
  pacer.stage(0.75, 1);
  await xml.within('Assignments', () =>
    pacer.track(plan.rows, (row) => elements.assignments(row).forEach((Assignment) => xml.write({ Assignment }))),
  );

  const losses: Loss[] = [
    { kind: 'shortenedTexts', count: plan.texts.shortened },
    { kind: 'links', count: plan.lostLinks },
    { kind: 'codeTypes', count: plan.textFields.lostTypes },
  ];
  return { chunks: xml.end(), losses: losses.filter(({ count }) => count > 0) };
};

/** P6 rejects a field without an alias. */
function fieldDefinition({ slot, alias }: TextField): Content {
  const FieldName = FIELD_NAMES.get(TEXT_FIELDS[slot])!;
  return { FieldID: TASK_FIELD_BASE + TEXT_FIELDS[slot], FieldName, Alias: xmlText(alias ?? FieldName) };
}
