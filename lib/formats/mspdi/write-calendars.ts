import type { Pacer } from '../../io/pacer';
import { xmlText } from '../../io/xml/xml-text';
import type { Shifts, WorkCalendar } from '../../model/calendar';
import { clockText, isoDay, MINUTES_PER_DAY } from '../../model/wall-time';
import { atMostPeriods, exceptionRuns, type ExceptionRun } from '../../msproject/export-calendars';
import { UniqueNames, type TextFitter } from '../../msproject/export-text';
import { RECURRENCE, weekdayOfDayType } from '../../msproject/vocabulary';
import type { Content, XmlStream } from './write-stream';

const MAX_PERIODS = 5;
const DAY_TYPES = [1, 2, 3, 4, 5, 6, 7];

/** Each becomes a base calendar with a name of its own, as a task's calendar must be. */
export async function writeCalendars(
  xml: XmlStream,
  uids: ReadonlyMap<WorkCalendar, number>,
  texts: TextFitter,
  pacer: Pacer,
): Promise<void> {
  const names = new UniqueNames();
  for (const calendar of Array.from(uids.keys())) {
    const runs = await exceptionRuns(calendar, pacer);
    await xml.within('Calendar', async () => {
      xml.write({
        UID: uids.get(calendar),
        Name: xmlText(names.claim(texts.fit(calendar.name).trim() || 'Standard')),
        IsBaseCalendar: 1,
        BaseCalendarUID: -1,
        WeekDays: {
          WeekDay: DAY_TYPES.map((DayType) => ({ DayType, ...workingDay(calendar.week[weekdayOfDayType(DayType)]) })),
        },
      });
      if (runs.length === 0) return pacer.step();
      await xml.within('Exceptions', () => pacer.each(runs, (run) => xml.write({ Exception: exception(run) })));
    });
  }
}

function exception({ from, to, shifts }: ExceptionRun): Content {
  return {
    EnteredByOccurrences: 0,
    TimePeriod: { FromDate: `${isoDay(from)}T00:00:00`, ToDate: `${isoDay(to)}T23:59:00` },
    Occurrences: to - from + 1,
    Type: RECURRENCE.everyDay,
    ...workingDay(shifts),
  };
}

function workingDay(shifts: Shifts): Content {
  if (shifts.length === 0) return { DayWorking: 0 };
  const WorkingTime = atMostPeriods(shifts, MAX_PERIODS).map(({ from, to }) => ({
    FromTime: `${clockText(from)}:00`,
    ToTime: `${clockText(to % MINUTES_PER_DAY)}:00`,
  }));
  return { DayWorking: 1, WorkingTimes: { WorkingTime } };
}
