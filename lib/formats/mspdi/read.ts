import { unreadable } from '../../io/read-error';
import { readXml } from '../../io/xml/read-xml';
import { element, record, type Shape } from '../../io/xml/shape';
import { assembleProject } from '../../msproject/assemble';
import { emptyRecords, type ProjectRecords } from '../../msproject/records';
import type { Reader } from '../reader';
import { calendarShape } from './calendars';
import { CustomFields } from './custom-fields';
import { taskShape } from './tasks';
import { MspdiValues } from './values';

const FILE_NAME = /\.(?:xml|mp[ptx])$/i;

export const readMspdi: Reader = async (source, context) => {
  const { pacer } = context;
  const records = emptyRecords();
  const read = new MspdiValues(context.warnings);
  const customFields = new CustomFields(records, read);
  pacer.stage(0, 0.9);
  await readXml(source, context, 'Project', projectShape(records, read, customFields));
  // Build files and the like have a root of the same name.
  if (records.tasks.length === 0 && records.calendars.length === 0 && !records.title) throw unreadable('otherXml');
  await customFields.fillLookups(pacer);
  pacer.stage(0.9, 1);
  return [await assembleProject(records, pacer)];
};

function projectShape(records: ProjectRecords, read: MspdiValues, customFields: CustomFields): Shape {
  const project = element(['Title', 'Name', 'StatusDate', 'MinutesPerDay', 'CalendarUID'], {
    OutlineCodes: element([], { OutlineCode: customFields.tableShape() }),
    ExtendedAttributes: element([], { ExtendedAttribute: customFields.definitionShape() }),
    Calendars: element([], { Calendar: calendarShape(records, read) }),
    Tasks: element([], { Task: taskShape(records, read, customFields) }),
    Resources: element([], { Resource: resourceShape(records, read) }),
    Assignments: element([], { Assignment: assignmentShape(records, read) }),
  });
  return record(project, ({ Title, Name = '', StatusDate, MinutesPerDay, CalendarUID }) => {
    // Project puts the file's name in `Name`. Other tools put the project's there, and write no title.
    records.title = Title ?? (FILE_NAME.test(Name) ? '' : Name);
    records.statusDate = read.time(StatusDate);
    records.minutesPerDay = read.number(MinutesPerDay);
    records.calendarUid = read.reference(CalendarUID);
  });
}

function resourceShape({ resources }: ProjectRecords, read: MspdiValues): Shape {
  return record(element(['UID', 'Name', 'Group']), (resource) => {
    const uid = read.number(resource.UID);
    if (uid !== null) resources.push({ uid, name: resource.Name ?? '', group: resource.Group ?? null });
  });
}

function assignmentShape({ assignments }: ProjectRecords, read: MspdiValues): Shape {
  return record(element(['TaskUID', 'ResourceUID']), (assignment) => {
    const taskUid = read.number(assignment.TaskUID);
    const resourceUid = read.number(assignment.ResourceUID);
    if (taskUid !== null && resourceUid !== null) assignments.push({ taskUid, resourceUid });
  });
}
