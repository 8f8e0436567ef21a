import { isWorkingDay, minutesIn, shiftsOn } from '../model/calendar';
import type { Activity } from '../model/schedule';
import { firstDayOf, lastDayOf } from '../model/span';
import { dayOf, startOfDay, type Day, type WallTime } from '../model/wall-time';

/** `idle` is a day inside the activity without work: a day off on its calendar, or a pause before it resumes. */
export type DayMark = 'none' | 'work' | 'idle' | 'milestone';

export function dayMarksOf(activity: Activity, dataDate: WallTime | null, from: Day, count: number): DayMark[] {
  const marks = new Array<DayMark>(count).fill('none');
  const first = firstDayOf(activity);
  const last = lastDayOf(activity);
  if (first === null || last === null) return marks;
  const pause = pauseOf(activity, dataDate);
  for (let day = Math.max(first, from); day <= last && day < from + count; day++) {
    const isPaused = pause !== null && day >= pause.from && day < pause.resumes;
    if (activity.isMilestone) marks[day - from] = 'milestone';
    else marks[day - from] = !isPaused && isWorkingDay(activity.calendar, day) ? 'work' : 'idle';
  }
  return marks;
}

/** Started work that stands still from the data date. Null unless the pause takes a working day from it. */
export function pauseOf(activity: Activity, dataDate: WallTime | null): { from: Day; resumes: Day } | null {
  const { resume, calendar } = activity;
  if (resume === null || dataDate === null || activity.actualStart === null || activity.isComplete) return null;
  const dataDay = dayOf(dataDate);
  const wasWorked = minutesIn(shiftsOn(calendar, dataDay), dataDate - startOfDay(dataDay)) > 0;
  const from = wasWorked ? dataDay + 1 : dataDay;
  const resumes = dayOf(resume);
  for (let day = from; day < resumes; day++) if (isWorkingDay(calendar, day)) return { from, resumes };
  return null;
}
