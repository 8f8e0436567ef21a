import type { Pacer } from '../../io/pacer';
import { minutesIn, shiftsOn, type Shifts, type WorkCalendar } from '../../model/calendar';
import type { Day } from '../../model/wall-time';
import { UniqueNames } from '../../writing/text-fitter';
import { calendarDataOf } from './calendar-data';
import { decimal, ONLY_ID, quoted, type TableWriter } from './table-writer';
import type { WritePlan } from './write-plan';

/** Past this many in all, about 400 KB, calendars take the exceptions that they share from a base again. */
const MAX_REPEATED_EXCEPTIONS = 20_000;
const BASES_TRIED = 4;

interface CalendarRow extends WorkCalendar {
  baseId: string | null;
  data: string;
}

async function rowsOf(calendars: readonly WorkCalendar[], pacer: Pacer): Promise<CalendarRow[]> {
  const usesBases = calendars.reduce((sum, { exceptions }) => sum + exceptions.size, 0) > MAX_REPEATED_EXCEPTIONS;
  const bases: CalendarRow[] = [];
  const rows: CalendarRow[] = [];
  for (const calendar of calendars) {
    let { exceptions } = calendar;
    let baseId: string | null = null;
    for (const base of bases.slice(-BASES_TRIED)) {
      const own = exceptionsOver(base, calendar);
      if (own.size < exceptions.size / 2) [exceptions, baseId] = [own, base.id];
      await pacer.step();
    }
    const row = { ...calendar, id: String(rows.length + 1), baseId, data: calendarDataOf({ ...calendar, exceptions }) };
    rows.push(row);
    if (usesBases && baseId === null && exceptions.size > 0) bases.push(row);
    await pacer.step();
  }
  return rows;
}

/** The days that the calendar must state itself. Those that it inherited in the source are the base's very objects. */
function exceptionsOver(base: WorkCalendar, calendar: WorkCalendar): Map<Day, Shifts> {
  const own = new Map<Day, Shifts>();
  if (calendar.exceptions === base.exceptions) return own;
  calendar.exceptions.forEach((shifts, day) => base.exceptions.get(day) === shifts || own.set(day, shifts));
  base.exceptions.forEach((_, day) => calendar.exceptions.has(day) || own.set(day, shiftsOn(calendar, day)));
  return own;
}

export async function writeCalendars(plan: WritePlan, out: TableWriter, pacer: Pacer): Promise<void> {
  const rows = await rowsOf(plan.calendars, pacer);
  // P6 lets a resource use only a global calendar, and the resources here use the first. A base is global too.
  const globalIds = new Set([rows[0].id, ...rows.map(({ baseId }) => baseId)]);
  const names = new UniqueNames(255);
  const weekHours = ({ week }: WorkCalendar): number => week.reduce((sum, shifts) => sum + minutesIn(shifts), 0) / 60;
  await out.table('CALENDAR', rows, {
    clndr_id: ({ id }) => id,
    default_flag: 'N',
    clndr_name: ({ name }) => quoted(plan.texts.fitUnique(name, names, 'Standard')),
    proj_id: ({ id }) => (globalIds.has(id) ? '' : ONLY_ID),
    base_clndr_id: ({ baseId }) => baseId ?? '',
    last_chng_date: out.date(plan.writtenAt),
    clndr_type: ({ id }) => (globalIds.has(id) ? 'CA_Base' : 'CA_Project'),
    day_hr_cnt: ({ hoursPerDay }) => decimal(hoursPerDay),
    week_hr_cnt: (calendar) => decimal(weekHours(calendar)),
    month_hr_cnt: (calendar) => Math.round(weekHours(calendar) * 4.3),
    year_hr_cnt: (calendar) => Math.round(weekHours(calendar) * 50),
    rsrc_private: 'N',
    clndr_data: ({ data }) => data,
  });
}
