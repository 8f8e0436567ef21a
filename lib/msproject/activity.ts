import type { WorkCalendar } from '../model/calendar';
import { NO_PAUSES } from '../model/pauses';
import type { Activity } from '../model/schedule';
import { MINUTES_PER_DAY, type WallTime } from '../model/wall-time';
import type { TaskRecord } from './records';

const NONE: readonly never[] = [];
const MINUTES_PER_YEAR = 365 * MINUTES_PER_DAY;

/** Project's own reading of one task. Its place in the outline, and what other tables attach to it, are left empty. */
export function activityOf(task: TaskRecord, calendar: WorkCalendar, minutesPerDay: number): Activity {
  const id = String(task.uid);
  const dayLength = task.isElapsed ? MINUTES_PER_DAY : minutesPerDay;
  const { remainingMinutes = null } = task;
  const actualStart = isPlaceholder(task.actualStart, task) ? null : task.actualStart;
  const actualFinish = isPlaceholder(task.actualFinish, task) ? null : task.actualFinish;
  return {
    id,
    key: id,
    code: String(task.rowId),
    name: task.name,
    kind: 'task',
    wbsId: null,
    sortOrder: 0,
    start: task.start,
    finish: task.finish,
    hasFinishTime: task.hasFinishTime,
    actualStart,
    actualFinish,
    baselineFinish: task.baselineFinish,
    pauses: NO_PAUSES,
    durationDays: task.durationMinutes === null ? null : task.durationMinutes / dayLength,
    remainingDays: remainingMinutes === null ? null : remainingMinutes / dayLength,
    isElapsed: task.isElapsed,
    percentComplete: task.percentComplete,
    isComplete: task.percentComplete >= 100 || actualFinish !== null,
    totalFloatDays: task.totalSlackMinutes === null ? null : task.totalSlackMinutes / dayLength,
    isCritical: task.isCritical,
    isMilestone: task.isMilestone,
    notes: task.notes?.trim() || null,
    resourceIds: NONE,
    codes: NONE,
    calendar,
  };
}

/** Other tools fill the actual dates that unfinished work does not have yet with one years before its start. */
function isPlaceholder(actual: WallTime | null, { start, percentComplete }: TaskRecord): boolean {
  return actual !== null && start !== null && percentComplete < 100 && actual < start - MINUTES_PER_YEAR;
}
