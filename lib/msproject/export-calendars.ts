import type { Pacer } from '../io/pacer';
import type { Shifts, WorkCalendar } from '../model/calendar';
import type { Project } from '../model/schedule';
import { weekdayOf } from '../model/wall-time';
import type { DayRange } from './records';
import { areSameShifts } from './shifts';

export interface ExceptionRun extends DayRange {
  shifts: Shifts;
}

/** The calendar that most activities use, which a P6 project's default often is not, and how many use another. */
export async function mainCalendarOf(
  project: Project,
  pacer: Pacer,
): Promise<{ calendar: WorkCalendar; activitiesOnOthers: number }> {
  const uses = new Map<WorkCalendar, number>();
  await pacer.each(project.activities, ({ calendar }) => uses.set(calendar, (uses.get(calendar) ?? 0) + 1));
  const usesOf = (calendar: WorkCalendar): number => uses.get(calendar) ?? 0;
  const calendar = project.calendars.reduce((most, next) => (usesOf(next) > usesOf(most) ? next : most));
  return { calendar, activitiesOnOthers: project.activities.length - usesOf(calendar) };
}

/** In date order, with like neighbours joined, and without those that only repeat the usual week. */
export async function exceptionRuns({ week, exceptions }: WorkCalendar, pacer: Pacer): Promise<ExceptionRun[]> {
  const runs: ExceptionRun[] = [];
  await pacer.each(Array.from(new Int32Array(Array.from(exceptions.keys())).sort()), (day) => {
    const shifts = exceptions.get(day)!;
    const last = runs[runs.length - 1];
    if (last && last.to === day - 1 && areSameShifts(last.shifts, shifts)) last.to = day;
    else if (!areSameShifts(shifts, week[weekdayOf(day)])) runs.push({ from: day, to: day, shifts });
  });
  return runs;
}

/** The last period that the format has room for takes in those after it. */
export function atMostPeriods(shifts: Shifts, count: number): Shifts {
  if (shifts.length <= count) return shifts;
  return [...shifts.slice(0, count - 1), { from: shifts[count - 1].from, to: shifts[shifts.length - 1].to }];
}
