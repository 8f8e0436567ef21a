import { workingMinutesBetween, type WorkCalendar } from '../model/calendar';
import { NO_PAUSES, pausesFrom } from '../model/pauses';
import type { Activity, Pause } from '../model/schedule';
import type { WallTime } from '../model/wall-time';
import { NO_END, type ActivityStatus, type FloatBasis, type P6Activity, type P6Project } from './records';

const NONE: readonly never[] = [];

/** P6's own reading of one activity. What other tables attach to it is left empty. */
export function activityOf(stated: P6Activity, project: P6Project, calendar: WorkCalendar): Activity {
  const record = withoutPlaceholders(stated);
  const status = statusOf(record);
  const isComplete = status === 'complete';
  const floatHours = isComplete ? null : (record.totalFloatHours ?? derivedFloat(record, project.floatBasis, calendar));
  const activity: Activity = {
    id: record.id,
    key: record.code,
    code: record.code,
    name: record.name,
    kind: record.kind === 'levelOfEffort' || record.kind === 'wbsSummary' ? record.kind : 'task',
    wbsId: record.wbsId === null ? null : wbsIdOf(record.wbsId),
    sortOrder: 0,
    start: startOf(record),
    finish: finishOf(record),
    actualStart: record.actualStart,
    actualFinish: record.actualFinish,
    baselineFinish: null,
    pauses: NO_PAUSES,
    durationDays: record.plannedHours === null ? null : record.plannedHours / calendar.hoursPerDay,
    remainingDays: record.remainingHours === null ? null : record.remainingHours / calendar.hoursPerDay,
    isElapsed: false,
    percentComplete: isComplete ? 100 : status === 'notStarted' ? 0 : percentOf(record),
    isComplete,
    totalFloatDays: floatHours === null ? null : floatHours / calendar.hoursPerDay,
    isCritical: !isComplete && isCritical(record, project, floatHours),
    isMilestone: isMilestone(record),
    milestoneSide:
      record.kind === 'startMilestone' ? 'start' : record.kind === 'finishMilestone' ? 'finish' : undefined,
    notes: null,
    resourceIds: NONE,
    codes: NONE,
    calendar,
  };
  if (status !== 'notStarted' && !activity.isMilestone) {
    activity.pauses = pausesFrom(gapsOf(record, isComplete, project.dataDate), activity);
  }
  return activity;
}

/** Some tools fill the actual dates that work does not have yet with one far in the past. */
function withoutPlaceholders(record: P6Activity): P6Activity {
  const { status, actualStart, actualFinish } = record;
  if (status === 'notStarted' && (actualStart !== null || actualFinish !== null)) {
    return { ...record, actualStart: null, actualFinish: null };
  }
  const endsBeforeItBegan = actualStart !== null && actualFinish !== null && actualFinish < actualStart;
  return status === 'inProgress' && endsBeforeItBegan ? { ...record, actualFinish: null } : record;
}

/** Started work stands still while it is suspended, and from the data date until the rest of it is planned to go on. */
function gapsOf(
  { suspend, resume, remainingStart }: P6Activity,
  isComplete: boolean,
  dataDate: WallTime | null,
): Pause[] {
  const gaps: Pause[] = [];
  if (suspend !== null && (resume !== null || !isComplete)) gaps.push({ from: suspend, to: resume });
  if (!isComplete && dataDate !== null && remainingStart !== null) gaps.push({ from: dataDate, to: remainingStart });
  return gaps;
}

/** P6 numbers WBS nodes and activities separately, so the two can share an id. */
export function wbsIdOf(id: string): string {
  return `wbs:${id}`;
}

/** A milestone has one date: its start or its finish, by its kind. */
export function finishOf(record: P6Activity): WallTime | null {
  return isMilestone(record) ? startOf(record) : ownFinish(record);
}

function startOf(record: P6Activity): WallTime | null {
  if (record.kind === 'finishMilestone') return ownFinish(record) ?? ownStart(record);
  return ownStart(record) ?? (record.kind === 'startMilestone' ? ownFinish(record) : null);
}

function ownStart(record: P6Activity): WallTime | null {
  return record.start ?? record.actualStart ?? record.remainingStart ?? record.earlyStart ?? record.plannedStart;
}

function ownFinish(record: P6Activity): WallTime | null {
  const finish =
    record.finish ?? record.actualFinish ?? record.remainingFinish ?? record.earlyFinish ?? record.plannedFinish;
  return finish === NO_END ? null : finish;
}

function isMilestone({ kind }: P6Activity): boolean {
  return kind === 'startMilestone' || kind === 'finishMilestone';
}

function statusOf(record: P6Activity): ActivityStatus {
  if (record.status !== null) return record.status;
  if (record.actualFinish !== null) return 'complete';
  if (record.actualStart === null) return 'notStarted';
  return record.kind === 'startMilestone' ? 'complete' : 'inProgress';
}

function percentOf(record: P6Activity): number {
  const { percentType, statedPercent, physicalPercent, plannedHours, remainingHours } = record;
  if (percentType === 'physical') return physicalPercent ?? statedPercent ?? 0;
  if (percentType === 'units') return record.unitsPercent ?? statedPercent ?? 0;
  const fromHours = plannedHours && remainingHours !== null ? (1 - remainingHours / plannedHours) * 100 : null;
  if (percentType === 'duration') return record.durationPercent ?? statedPercent ?? fromHours ?? 0;
  return statedPercent ?? record.durationPercent ?? fromHours ?? physicalPercent ?? 0;
}

function derivedFloat(record: P6Activity, basis: FloatBasis | null, calendar: WorkCalendar): number | null {
  if (basis === null) return null;
  const ofStart = hoursBetween(calendar, record.remainingStart ?? record.earlyStart, record.lateStart);
  const ofFinish = hoursBetween(calendar, record.remainingFinish ?? record.earlyFinish, record.lateFinish);
  if (ofStart === null || ofFinish === null) return ofFinish ?? ofStart;
  if (basis === 'smallest') return Math.min(ofStart, ofFinish);
  return basis === 'start' ? ofStart : ofFinish;
}

function hoursBetween(calendar: WorkCalendar, early: WallTime | null, late: WallTime | null): number | null {
  return early === null || early === NO_END || late === null ? null : workingMinutesBetween(calendar, early, late) / 60;
}

function isCritical(record: P6Activity, project: P6Project, floatHours: number | null): boolean {
  if (record.isCritical !== null) return record.isCritical;
  if (project.usesLongestPath && record.isOnLongestPath !== null) return record.isOnLongestPath;
  return floatHours !== null && floatHours <= (project.criticalFloatHours ?? 0);
}
