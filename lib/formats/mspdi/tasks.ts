import { element, type ValuesOf } from '../../io/xml/shape';
import { meansNoEnd, type WallTime } from '../../model/wall-time';
import type { LinkRecord, ProjectRecords, TaskRecord } from '../../msproject/records';
import {
  DURATION_UNIT,
  FIRST_PROJECT_TIME,
  FIXED_DURATION,
  isElapsedUnit,
  isPercentUnit,
  linkTypeOf,
  TENTHS_PER_MINUTE,
} from '../../msproject/vocabulary';
import { OUTLINE_CODE, TEXT_FIELD, type CustomFields } from './custom-fields';
import type { MspdiValues } from './values';

const FINISH_TO_START = 1;
const IN_DAYS = String(DURATION_UNIT.days);

const LINK = element(
  ['PredecessorUID', 'Type', 'CrossProject', 'CrossProjectName', 'LinkLag', 'LagFormat'],
  {},
  { Type: String(FINISH_TO_START), CrossProject: '0', LinkLag: '0', LagFormat: IN_DAYS },
);
export const TASK = element(
  [
    'UID',
    'ID',
    'Name',
    'WBS',
    'OutlineNumber',
    'OutlineLevel',
    'CalendarUID',
    'Notes',
    'IsNull',
    'Active',
    'Summary',
    'IsSubproject',
    'SubprojectName',
    'ExternalTask',
    'ExternalTaskProject',
    'Type',
    'Critical',
    'Milestone',
    'Start',
    'Finish',
    'ActualStart',
    'ActualFinish',
    'Stop',
    'Resume',
    'Duration',
    'RemainingDuration',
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
    Type: '0',
    Critical: '0',
    Milestone: '0',
    DurationFormat: IN_DAYS,
    PercentComplete: '0',
  },
);

export function taskOf(
  task: ValuesOf<typeof TASK>,
  row: number,
  subproject: ProjectRecords | undefined,
  read: MspdiValues,
  customFields: CustomFields,
): TaskRecord {
  const isSubproject = subproject !== undefined || read.flag(task.IsSubproject) === true;
  const isExternal = read.flag(task.ExternalTask) ?? false;
  const actualStart = actualTime(task.ActualStart, read);
  const actualFinish = actualTime(task.ActualFinish, read);
  const slack = read.number(task.TotalSlack);
  const baseline = task.Baseline?.find((each) => read.number(each.Number ?? '0') === 0);
  return {
    // A task without a key gets one that no link or assignment can name.
    uid: read.number(task.UID) ?? -1 - row,
    rowId: read.number(task.ID) ?? row,
    name: task.Name ?? '',
    wbsCode: task.WBS ?? null,
    outlineNumber: task.OutlineNumber,
    outlineLevel: read.number(task.OutlineLevel) ?? (task.UID === '0' && task.ID === '0' ? 0 : 1),
    isSummary: read.flag(task.Summary) === true || isSubproject,
    isActive: read.flag(task.Active) ?? true,
    isExternal,
    otherFile: isSubproject || isExternal ? (task.ExternalTaskProject ?? task.SubprojectName ?? '') : undefined,
    subproject,
    start: task.Start === undefined ? actualStart : read.time(task.Start),
    finish: task.Finish === undefined ? actualFinish : meansNoEnd(task.Finish) ? null : read.time(task.Finish),
    actualStart,
    actualFinish,
    baselineFinish: read.time(baseline?.Finish),
    stop: read.time(task.Stop),
    resume: read.time(task.Resume),
    durationMinutes: read.minutes(task.Duration),
    remainingMinutes: read.minutes(task.RemainingDuration),
    isFixedDuration: read.number(task.Type) === FIXED_DURATION,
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

/** Other tools write 1970 for an actual date that the task does not have yet. */
function actualTime(text: string | undefined, read: MspdiValues): WallTime | null {
  const time = read.time(text);
  return time !== null && time >= FIRST_PROJECT_TIME ? time : null;
}

export function addLinks(links: LinkRecord[], task: ValuesOf<typeof TASK>, uid: number, read: MspdiValues): void {
  task.PredecessorLink?.forEach((values) => {
    const link = linkOf(values, uid, read);
    if (link) links.push(link);
  });
}

function linkOf(link: ValuesOf<typeof LINK>, successorUid: number, read: MspdiValues): LinkRecord | null {
  const predecessorUid = read.number(link.PredecessorUID);
  const predecessorPath = read.flag(link.CrossProject) ? (link.CrossProjectName ?? '') : undefined;
  if (predecessorUid === null && !predecessorPath) return null;
  const unit = read.number(link.LagFormat) ?? DURATION_UNIT.days;
  const lag = read.number(link.LinkLag) ?? 0;
  const isPercent = isPercentUnit(unit);
  return {
    predecessorUid: predecessorUid ?? -1,
    predecessorPath,
    successorUid,
    type: linkTypeOf(read.number(link.Type) ?? FINISH_TO_START),
    lag: isPercent ? lag : lag / TENTHS_PER_MINUTE,
    isPercent,
    isElapsed: isElapsedUnit(unit),
  };
}
