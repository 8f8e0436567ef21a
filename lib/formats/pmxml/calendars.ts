import { element, record, type Shape, type ValuesOf } from '../../io/xml/shape';
import type { Shift, Shifts } from '../../model/calendar';
import { dayOf, MINUTES_PER_DAY, type Day } from '../../model/wall-time';
import { shiftsOf } from '../../p6/calendars';
import type { P6Records } from '../../p6/records';
import type { PmxmlValues } from './values';

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const WORK_TIME = element(['Start', 'Finish']);

export function calendarShape({ calendars }: P6Records, read: PmxmlValues): Shape {
  let week: Shifts[] = [];
  let exceptions = new Map<Day, Shifts>();
  const readWeekday = read.readerOf((name) => {
    const weekday = WEEKDAYS.indexOf(name.toLowerCase());
    return weekday < 0 ? null : weekday;
  });

  const workHours = record(element(['DayOfWeek'], { WorkTime: WORK_TIME }), ({ DayOfWeek, WorkTime }) => {
    const weekday = readWeekday(DayOfWeek);
    if (weekday !== null) week[weekday] = shiftsOf(rangesOf(WorkTime, read));
  });
  const exception = record(element(['Date'], { WorkTime: WORK_TIME }), (values) => {
    const date = read.time(values.Date);
    const ranges = rangesOf(values.WorkTime, read);
    // Some versions write a holiday as one range over the whole day.
    const isHoliday = ranges.length === 1 && ranges[0].from === 0 && ranges[0].to === MINUTES_PER_DAY;
    if (date !== null) exceptions.set(dayOf(date), isHoliday ? [] : shiftsOf(ranges));
  });
  const calendar = element(['ObjectId', 'Name', 'BaseCalendarObjectId', 'IsDefault', 'HoursPerDay'], {
    StandardWorkWeek: element([], { StandardWorkHours: workHours }),
    HolidayOrExceptions: element([], { HolidayOrException: exception }),
  });
  return record(calendar, (values) => {
    const id = values.ObjectId ?? `row:${calendars.size + 1}`;
    calendars.set(id, {
      id,
      name: values.Name ?? '',
      baseId: values.BaseCalendarObjectId ?? null,
      isDefault: read.flag(values.IsDefault) ?? false,
      hoursPerDay: read.number(values.HoursPerDay),
      week,
      exceptions,
    });
    week = [];
    exceptions = new Map();
  });
}

function rangesOf(times: readonly ValuesOf<typeof WORK_TIME>[] | undefined, read: PmxmlValues): Shift[] {
  const ranges: Shift[] = [];
  times?.forEach(({ Start, Finish }) => {
    const from = read.clock(Start);
    const last = read.clock(Finish);
    // P6 gives the last working minute, 15:59 for 16:00. Other tools give the end itself, a round figure.
    if (from !== null && last !== null) ranges.push({ from, to: last % 5 === 0 ? last : last + 1 });
  });
  return ranges;
}
