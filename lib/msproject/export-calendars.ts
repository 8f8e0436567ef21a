import type { Pacer } from '../io/pacer';
import type { Shifts, WorkCalendar } from '../model/calendar';
import type { Project } from '../model/schedule';
import { dayOf, weekdayOf, type Day } from '../model/wall-time';
import type { LossReport } from '../writing/losses';
import type { DayRange } from './records';
import { areSameShifts } from './shifts';

export interface ExceptionRun extends DayRange {
  shifts: Shifts;
}

/** How many activities are on a calendar, and the days that they span. */
export interface CalendarUse extends DayRange {
  count: number;
}

/** The result follows the order of the project's calendars. */
export async function calendarUses(project: Project, pacer: Pacer): Promise<Map<WorkCalendar, CalendarUse>> {
  const uses = new Map<WorkCalendar, CalendarUse>();
  await pacer.each(project.calendars, (calendar) => uses.set(calendar, { count: 0, from: Infinity, to: -Infinity }));
  await pacer.each(project.activities, ({ calendar, start, finish }) => {
    const use = uses.get(calendar)!;
    use.count++;
    if (start !== null) use.from = Math.min(use.from, dayOf(start));
    if (finish !== null) use.to = Math.max(use.to, dayOf(finish));
  });
  return uses;
}

export function projectDaysOf({ startDate, finishDate, dataDate }: Project): DayRange {
  return { from: dayOf(startDate ?? dataDate ?? 0), to: dayOf(finishDate ?? dataDate ?? 0) };
}

/** Runs are in date order, with like neighbours joined. Exceptions that only repeat the usual week are left out. */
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

/** Keeps the runs from the first day of the work on, and earlier ones with any room that is left. */
export function atMostRuns(
  runs: readonly ExceptionRun[],
  limit: number,
  firstDay: Day,
  losses: LossReport,
): readonly ExceptionRun[] {
  if (runs.length <= limit) return runs;
  losses.add('calendarDays', runs.length - limit);
  const first = Math.min(runs.filter(({ to }) => to < firstDay).length, runs.length - limit);
  return runs.slice(first, first + limit);
}

/** The last period that the format has room for takes in those after it. */
export function atMostPeriods(shifts: Shifts, count: number, losses: LossReport): Shifts {
  if (shifts.length <= count) return shifts;
  losses.add('workingHours');
  return [...shifts.slice(0, count - 1), { from: shifts[count - 1].from, to: shifts[shifts.length - 1].to }];
}
