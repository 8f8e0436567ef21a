import { tooLarge } from '../../io/read-error';
import { element, record, type Shape, type ValuesOf } from '../../io/xml/shape';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import type { LinkRecord, ProjectRecords, TaskRecord } from '../../msproject/records';
import { DURATION_UNIT, isElapsedUnit, isPercentUnit, linkTypeOf, TENTHS_PER_MINUTE } from '../../msproject/vocabulary';
import { OUTLINE_CODE, TEXT_FIELD, type CustomFields } from './custom-fields';
import type { MspdiValues } from './values';

const FINISH_TO_START = 1;
const IN_DAYS = String(DURATION_UNIT.days);

const LINK = element(
  ['PredecessorUID', 'Type', 'CrossProject', 'LinkLag', 'LagFormat'],
  {},
  { Type: String(FINISH_TO_START), CrossProject: '0', LinkLag: '0', LagFormat: IN_DAYS },
);
const TASK = element(
  [
    'UID',
    'ID',
    'Name',
    'WBS',
    'OutlineLevel',
    'CalendarUID',
    'Notes',
    'IsNull',
    'Active',
    'Summary',
    'IsSubproject',
    'ExternalTask',
    'Critical',
    'Milestone',
    'Start',
    'Finish',
    'ActualStart',
    'ActualFinish',
    'Duration',
    'DurationFormat',
    'PercentComplete',
    'TotalSlack',
  ],
  {
    PredecessorLink: LINK,
    Baseline: element(['Number', 'Finish'], {}, { Number: '0' }),
    ExtendedAttribute: TEXT_FIELD,
    OutlineCode: OUTLINE_CODE,
  },
  {
    CalendarUID: '-1',
    IsNull: '0',
    Active: '1',
    Summary: '0',
    IsSubproject: '0',
    ExternalTask: '0',
    Critical: '0',
    Milestone: '0',
    DurationFormat: IN_DAYS,
    PercentComplete: '0',
  },
);

export function taskShape({ tasks, links }: ProjectRecords, read: MspdiValues, customFields: CustomFields): Shape {
  return record(TASK, (values) => {
    const isEmpty = !(values.UID ?? values.ID ?? values.Name ?? values.Start ?? values.Finish);
    if (isEmpty || read.flag(values.IsNull)) return;
    const task = taskOf(values, tasks.length + 1, read, customFields);
    if (tasks.push(task) > MAX_TASK_ROWS) throw tooLarge();
    values.PredecessorLink?.forEach((linkValues) => {
      const link = linkOf(linkValues, task.uid, read);
      if (link) links.push(link);
    });
  });
}

function taskOf(task: ValuesOf<typeof TASK>, row: number, read: MspdiValues, customFields: CustomFields): TaskRecord {
  const slack = read.number(task.TotalSlack);
  const baseline = task.Baseline?.find((each) => read.number(each.Number ?? '0') === 0);
  return {
    // A task without a key gets one that no link or assignment can name.
    uid: read.number(task.UID) ?? -1 - row,
    rowId: read.number(task.ID) ?? row,
    name: task.Name ?? '',
    wbsCode: task.WBS ?? null,
    outlineLevel: read.number(task.OutlineLevel) ?? (task.UID === '0' && task.ID === '0' ? 0 : 1),
    isSummary: read.flag(task.Summary) === true || read.flag(task.IsSubproject) === true,
    isActive: read.flag(task.Active) ?? true,
    isExternal: read.flag(task.ExternalTask) ?? false,
    start: read.time(task.Start ?? task.ActualStart),
    finish: read.time(task.Finish ?? task.ActualFinish),
    actualStart: read.time(task.ActualStart),
    actualFinish: read.time(task.ActualFinish),
    baselineFinish: read.time(baseline?.Finish),
    durationMinutes: read.minutes(task.Duration),
    isElapsed: isElapsedUnit(read.number(task.DurationFormat) ?? DURATION_UNIT.days),
    percentComplete: read.number(task.PercentComplete) ?? 0,
    totalSlackMinutes: slack === null ? null : slack / TENTHS_PER_MINUTE,
    isCritical: read.flag(task.Critical) ?? false,
    isMilestone: read.flag(task.Milestone) ?? false,
    notes: task.Notes ?? null,
    calendarUid: read.reference(task.CalendarUID),
    fields: customFields.fieldsOf(task.ExtendedAttribute, task.OutlineCode),
  };
}

/** Null for a link that leaves the file. */
function linkOf(link: ValuesOf<typeof LINK>, successorUid: number, read: MspdiValues): LinkRecord | null {
  const predecessorUid = read.number(link.PredecessorUID);
  if (predecessorUid === null || read.flag(link.CrossProject)) return null;
  const unit = read.number(link.LagFormat) ?? DURATION_UNIT.days;
  const lag = read.number(link.LinkLag) ?? 0;
  const isPercent = isPercentUnit(unit);
  return {
    predecessorUid,
    successorUid,
    type: linkTypeOf(read.number(link.Type) ?? FINISH_TO_START),
    lag: isPercent ? lag : lag / TENTHS_PER_MINUTE,
    isPercent,
    isElapsed: isElapsedUnit(unit),
  };
}
