import { unreadable } from '../../io/read-error';
import type { Vocabulary } from '../../io/xml/framer';
import { readXml } from '../../io/xml/read-xml';
import { element, record, type Shape } from '../../io/xml/shape';
import { assembleProjects } from '../../p6/assemble';
import { emptyRecords, type P6Records } from '../../p6/records';
import type { Reader } from '../reader';
import { calendarShape } from './calendars';
import { Projects, ROLE_PREFIX } from './projects';
import { PmxmlValues } from './values';

/** Older versions of P6 are reported to leave `API` off the root's name. */
const PMXML: Vocabulary = { root: /^(?:API)?BusinessObjects$/, namespace: /primavera/i };

export const readPmxml: Reader = async (source, context) => {
  const { pacer } = context;
  const records = emptyRecords();
  const read = new PmxmlValues(context.warnings);
  const projects = new Projects(records, read);
  let misplaced = 0;
  const stray = { Activity: record(element(['Name']), () => misplaced++) };
  const shared = {
    Activities: element([], stray),
    Calendar: calendarShape(records, read),
    ActivityCodeType: nameShape(records.codeTypeNames),
    ActivityCode: codeValueShape(records),
  };
  const root = element([], {
    ...shared,
    ...stray,
    Resource: nameShape(records.resourceNames),
    Role: nameShape(records.resourceNames, ROLE_PREFIX),
    UDFType: userFieldShape(records),
    NotebookTopic: nameShape(records.topicNames),
    Project: projects.projectShape(shared),
    BaselineProject: projects.baselineShape(),
  });
  pacer.stage(0, 0.9);
  await readXml(source, context, PMXML, root);
  // P6 puts activities directly in their project. A file that has them elsewhere must not pass for an empty schedule.
  if (misplaced > 0 && records.projects.every(({ activities }) => activities.length === 0))
    throw unreadable('otherXml');
  context.warnings.unreadableRows += misplaced + records.unreadableRows;
  await projects.attachBaselines(pacer);
  pacer.stage(0.9, 1);
  return assembleProjects(records, pacer);
};

function nameShape(names: Map<string, string>, idPrefix = ''): Shape {
  return record(element(['ObjectId', 'Name']), ({ ObjectId, Name }) => {
    if (ObjectId && Name) names.set(idPrefix + ObjectId, Name);
  });
}

function userFieldShape({ userFieldNames }: P6Records): Shape {
  return record(element(['ObjectId', 'Title', 'SubjectArea', 'DataType']), (values) => {
    const { ObjectId: id, Title: title, SubjectArea = 'Activity', DataType = 'Text' } = values;
    if (id && title && SubjectArea === 'Activity' && DataType === 'Text') userFieldNames.set(id, title);
  });
}

function codeValueShape({ codeValues }: P6Records): Shape {
  return record(element(['ObjectId', 'CodeTypeObjectId', 'ParentObjectId', 'CodeValue', 'Description']), (values) => {
    const { ObjectId: id, CodeTypeObjectId: typeId, CodeValue: shortName = '', Description: description = '' } = values;
    if (id && typeId) codeValues.set(id, { typeId, parentId: values.ParentObjectId ?? null, shortName, description });
  });
}
