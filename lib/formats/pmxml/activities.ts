import { element, type ValuesOf } from '../../io/xml/shape';
import type { P6Activity } from '../../p6/records';
import { ACTIVITY_KINDS } from '../../p6/vocabulary';
import type { PmxmlValues } from './values';

/** These are enough to match an activity and find its finish. */
const BASELINE_TEXTS = [
  'Id',
  'Type',
  'StartDate',
  'FinishDate',
  'ActualStartDate',
  'ActualFinishDate',
  'RemainingEarlyStartDate',
  'RemainingEarlyFinishDate',
  'PlannedStartDate',
  'PlannedFinishDate',
] as const;

const USUAL_TYPE = { Type: 'Task Dependent' };
const TEXT_FIELD = { ...element(['TypeObjectId', 'TextValue']), neededIf: { name: 'TextValue', pattern: '[^<]+' } };

export const BASELINE_ACTIVITY = element(BASELINE_TEXTS, {}, USUAL_TYPE);
export const ACTIVITY = element(
  [
    ...BASELINE_TEXTS,
    'ObjectId',
    'Name',
    'WBSObjectId',
    'CalendarObjectId',
    'Status',
    'EarlyStartDate',
    'EarlyFinishDate',
    'SuspendDate',
    'ResumeDate',
    'RemainingLateStartDate',
    'RemainingLateFinishDate',
    'PlannedDuration',
    'RemainingDuration',
    'TotalFloat',
    'PercentCompleteType',
    'PercentComplete',
    'PhysicalPercentComplete',
    'DurationPercentComplete',
    'UnitsPercentComplete',
    'IsCritical',
    'IsLongestPath',
  ],
  // A value belongs to one code type, so the type need not be read again here.
  { Code: element(['ValueObjectId']), UDF: TEXT_FIELD },
  USUAL_TYPE,
);

export type ActivityValues = ValuesOf<typeof ACTIVITY>;

export function activityOf(activity: ActivityValues, index: number, read: PmxmlValues): P6Activity {
  return {
    id: activity.ObjectId ?? `row:${index + 1}`,
    code: activity.Id ?? '',
    name: activity.Name ?? '',
    wbsId: activity.WBSObjectId ?? null,
    calendarId: activity.CalendarObjectId ?? null,
    kind: ACTIVITY_KINDS.read(activity.Type ?? ''),
    status: read.status(activity.Status),
    start: read.time(activity.StartDate),
    finish: read.finish(activity.FinishDate),
    actualStart: read.time(activity.ActualStartDate),
    actualFinish: read.time(activity.ActualFinishDate),
    remainingStart: read.time(activity.RemainingEarlyStartDate),
    remainingFinish: read.finish(activity.RemainingEarlyFinishDate),
    earlyStart: read.time(activity.EarlyStartDate),
    earlyFinish: read.finish(activity.EarlyFinishDate),
    plannedStart: read.time(activity.PlannedStartDate),
    plannedFinish: read.finish(activity.PlannedFinishDate),
    suspend: read.time(activity.SuspendDate),
    resume: read.time(activity.ResumeDate),
    lateStart: read.time(activity.RemainingLateStartDate),
    lateFinish: read.time(activity.RemainingLateFinishDate),
    plannedHours: read.number(activity.PlannedDuration),
    remainingHours: read.number(activity.RemainingDuration),
    totalFloatHours: read.number(activity.TotalFloat),
    percentType: read.percentType(activity.PercentCompleteType),
    physicalPercent: read.percent(activity.PhysicalPercentComplete),
    durationPercent: read.percent(activity.DurationPercentComplete),
    unitsPercent: read.percent(activity.UnitsPercentComplete),
    statedPercent: read.percent(activity.PercentComplete),
    isCritical: read.flag(activity.IsCritical),
    isOnLongestPath: read.flag(activity.IsLongestPath),
  };
}
