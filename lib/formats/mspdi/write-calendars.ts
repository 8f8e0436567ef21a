import type { Pacer } from '../../io/pacer';
import { xmlText } from '../../io/xml/xml-text';
import type { Shifts } from '../../model/calendar';
import type { Project } from '../../model/schedule';
import { clockText, isoDay, MINUTES_PER_DAY } from '../../model/wall-time';
import {
  atMostPeriods,
  atMostRuns,
  exceptionRuns,
  projectDaysOf,
  type ExceptionRun,
} from '../../msproject/export-calendars';
import type { ExportPlan } from '../../msproject/export-plan';
import { TEXT_LENGTH } from '../../msproject/export-rows';
import { RECURRENCE, weekdayOfDayType } from '../../msproject/vocabulary';
import type { LossReport } from '../../writing/losses';
import { UniqueNames } from '../../writing/text-fitter';
import type { Content, XmlStream } from './write-stream';

const MAX_PERIODS = 5;
const DAY_TYPES = [1, 2, 3, 4, 5, 6, 7];
/**
 * A task's calendar must be a base calendar, so each repeats the holidays that it inherited in P6. These bound the
 * exceptions of all calendars together, at about 2 MB and, for those that fall within the work, 20 MB.
 */
const EXCEPTION_BUDGET = { anyDate: 10_000, withinWork: 100_000 };

/** Their unique IDs are their places among the project's calendars, from 1. */
export async function writeCalendars(xml: XmlStream, project: Project, plan: ExportPlan, pacer: Pacer): Promise<void> {
  const { texts, losses } = plan;
  const names = new UniqueNames(TEXT_LENGTH);
  const exceptionCount = project.calendars.reduce((sum, { exceptions }) => sum + exceptions.size, 0);
  for (const [index, calendar] of project.calendars.entries()) {
    const use = plan.calendarUses.get(calendar)!;
    const days = use.from <= use.to ? use : projectDaysOf(project);
    const shareOf = (budget: number): number => Math.ceil((budget * calendar.exceptions.size) / (exceptionCount || 1));
    const all = await exceptionRuns(calendar, pacer);
    const withinWork = all.filter(({ from, to }) => to >= days.from && from <= days.to).length;
    const limit = Math.max(
      shareOf(EXCEPTION_BUDGET.anyDate),
      Math.min(withinWork, shareOf(EXCEPTION_BUDGET.withinWork)),
    );
    const runs = atMostRuns(all, limit, days.from, losses);
    await xml.within('Calendar', async () => {
      const weekDay = (DayType: number): Content => ({
        DayType,
        ...workingDay(calendar.week[weekdayOfDayType(DayType)], losses),
      });
      xml.write({
        UID: index + 1,
        Name: xmlText(texts.fitUnique(calendar.name, names, 'Standard')),
        IsBaseCalendar: 1,
        BaseCalendarUID: -1,
        WeekDays: { WeekDay: DAY_TYPES.map(weekDay) },
      });
      if (runs.length === 0) return pacer.step();
      await xml.within('Exceptions', () => pacer.each(runs, (run) => xml.write({ Exception: exception(run, losses) })));
    });
  }
}

function exception({ from, to, shifts }: ExceptionRun, losses: LossReport): Content {
  return {
    EnteredByOccurrences: 0,
    TimePeriod: { FromDate: `${isoDay(from)}T00:00:00`, ToDate: `${isoDay(to)}T23:59:00` },
    Occurrences: to - from + 1,
    Type: RECURRENCE.everyDay,
    ...workingDay(shifts, losses),
  };
}

function workingDay(shifts: Shifts, losses: LossReport): Content {
  if (shifts.length === 0) return { DayWorking: 0 };
  const WorkingTime = atMostPeriods(shifts, MAX_PERIODS, losses).map(({ from, to }) => ({
    FromTime: `${clockText(from)}:00`,
    ToTime: `${clockText(to % MINUTES_PER_DAY)}:00`,
  }));
  return { DayWorking: 1, WorkingTimes: { WorkingTime } };
}
