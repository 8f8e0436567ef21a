import { element, record, type Shape, type ValuesOf } from '../../io/xml/shape';
import type { Shift, Shifts } from '../../model/calendar';
import type { DayRange, ExceptionRecord, ProjectRecords, WorkWeekRecord } from '../../msproject/records';
import { workingShifts } from '../../msproject/shifts';
import { RECURRENCE, weekdayOfDayType } from '../../msproject/vocabulary';
import type { MspdiValues } from './values';

const PERIOD = element(['FromDate', 'ToDate']);
const WORKING_TIMES = element([], { WorkingTime: element(['FromTime', 'ToTime']) });
const WEEK_DAY = element(['DayType', 'DayWorking'], { TimePeriod: PERIOD, WorkingTimes: WORKING_TIMES });
const WORK_WEEK = element([], { TimePeriod: PERIOD, WeekDays: element([], { WeekDay: WEEK_DAY }), WeekDay: WEEK_DAY });
const EXCEPTION = element(
  ['DayWorking', 'Type', 'Period', 'Occurrences', 'DaysOfWeek', 'Month', 'MonthDay', 'MonthPosition', 'MonthItem'],
  { TimePeriod: PERIOD, WorkingTimes: WORKING_TIMES },
);
/** Before 2007, an exception was a `WeekDay` of this type. */
const EXCEPTION_DAY_TYPE = '0';

type WeekDay = ValuesOf<typeof WEEK_DAY>;

export function calendarShape({ calendars }: ProjectRecords, read: MspdiValues): Shape {
  const days: WeekDay[] = [];
  const oldExceptions: ExceptionRecord[] = [];
  const exceptions: ExceptionRecord[] = [];
  const workWeeks: WorkWeekRecord[] = [];

  const weekDay = record(WEEK_DAY, (day) => {
    if (day.DayType !== EXCEPTION_DAY_TYPE) days.push(day);
    else addException(oldExceptions, day, read);
  });
  const workWeek = record(WORK_WEEK, (values) => {
    const range = rangeOf(values.TimePeriod?.[0], read);
    if (range) workWeeks.push({ ...range, week: weekOf(values.WeekDays?.[0].WeekDay ?? values.WeekDay ?? [], read) });
  });
  const calendar = element(['UID', 'Name', 'BaseCalendarUID'], {
    WeekDays: element([], { WeekDay: weekDay }),
    Exceptions: element([], { Exception: record(EXCEPTION, (values) => addException(exceptions, values, read)) }),
    WorkWeeks: element([], { WorkWeek: workWeek }),
  });
  return record(calendar, (values) => {
    // Newer versions write each exception in both forms, and only the new one holds its rule.
    const inOldForm = oldExceptions.splice(0);
    calendars.push({
      uid: read.number(values.UID) ?? -2 - calendars.length,
      name: values.Name ?? '',
      baseUid: read.reference(values.BaseCalendarUID),
      week: weekOf(days.splice(0), read),
      exceptions: exceptions.length > 0 ? exceptions.splice(0) : inOldForm,
      workWeeks: workWeeks.splice(0),
    });
  });
}

function weekOf(days: readonly WeekDay[], read: MspdiValues): (Shifts | null)[] {
  const week = new Array<Shifts | null>(7).fill(null);
  for (const day of days) {
    const type = read.number(day.DayType) ?? 0;
    const isStated = day.DayWorking !== undefined || day.WorkingTimes !== undefined;
    if (isStated && Number.isInteger(type) && type >= 1 && type <= 7)
      week[weekdayOfDayType(type)] = shiftsOf(day, read);
  }
  return week;
}

function shiftsOf(day: Pick<WeekDay, 'DayWorking' | 'WorkingTimes'>, read: MspdiValues): Shifts {
  const periods: Shift[] = [];
  day.WorkingTimes?.[0].WorkingTime?.forEach(({ FromTime, ToTime }) => {
    const from = read.clock(FromTime);
    const to = read.clock(ToTime);
    if (from !== null && to !== null) periods.push({ from, to });
  });
  return (read.flag(day.DayWorking) ?? periods.length > 0) ? workingShifts(periods) : [];
}

function rangeOf(period: ValuesOf<typeof PERIOD> | undefined, read: MspdiValues): DayRange | null {
  const from = read.day(period?.FromDate);
  return from === null ? null : { from, to: read.day(period?.ToDate) ?? from };
}

function addException(exceptions: ExceptionRecord[], values: ValuesOf<typeof EXCEPTION>, read: MspdiValues): void {
  const range = rangeOf(values.TimePeriod?.[0], read);
  if (!range) return;
  const count = (text: string | undefined): number => Math.max(0, Math.floor(read.number(text) ?? 0));
  const type = count(values.Type);
  const recurrence = {
    type,
    period: count(values.Period),
    occurrences: count(values.Occurrences),
    daysOfWeek: count(values.DaysOfWeek),
    month: count(values.Month),
    monthDay: count(values.MonthDay),
    monthPosition: count(values.MonthPosition),
    monthItem: count(values.MonthItem),
  };
  const shifts = shiftsOf(values, read);
  exceptions.push({ ...range, shifts, recurrence: type > RECURRENCE.everyDay ? recurrence : null });
}
