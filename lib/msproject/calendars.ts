import { MAX_NESTING } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { tooLarge, unreadable } from '../io/read-error';
import type { Shifts, WorkCalendar } from '../model/calendar';
import { dayOf, weekdayOf, type Day, type WallTime } from '../model/wall-time';
import type { CalendarRecord, DayRange, ProjectRecords, TaskRecord, WeekRecord } from './records';
import { daysOf, everyNthDay, rankOf } from './recurrence';
import { areSameShifts, DEFAULT_SHIFTS } from './shifts';

const MONDAY_TO_FRIDAY: readonly Shifts[] = [0, 1, 2, 3, 4, 5, 6].map((weekday) => (weekday < 5 ? DEFAULT_SHIFTS : []));
const UNSTATED_CALENDAR: CalendarRecord = {
  uid: -1,
  name: 'Standard',
  baseUid: null,
  week: [],
  exceptions: [],
  workWeeks: [],
};

/** A rule that runs for longer, often to the year 2149, is written out only this far around the project's dates. */
const MARGIN_DAYS = 2 * 366;
/** All calendars of a file share this limit, which bounds both time and memory. */
const MAX_RULE_DAYS = 1_000_000;
const DAYS_PER_STEP = 4000;

interface CalendarsInUse {
  projectCalendar: WorkCalendar;
  byUid: ReadonlyMap<number | null, WorkCalendar>;
}

/** Flattens the project's calendar and those of the given tasks. A file also has one for every resource. */
export async function flattenCalendars(
  records: ProjectRecords,
  tasks: readonly TaskRecord[],
  { minutesPerDay, idPrefix }: { minutesPerDay: number; idPrefix: string },
  budget: RuleBudget,
  pacer: Pacer,
): Promise<CalendarsInUse> {
  const known = new Map<number | null, CalendarRecord>();
  await pacer.each(records.calendars, (calendar) => known.has(calendar.uid) || known.set(calendar.uid, calendar));
  const ofProject = known.get(records.calendarUid) ?? projectCalendarByName(records);

  const used = new Set([ofProject]);
  const dates: DayRange = { from: Infinity, to: -Infinity };
  await pacer.each(tasks, (task) => {
    if (task.calendarUid !== null) used.add(known.get(task.calendarUid) ?? ofProject);
    widen(dates, task.start);
    widen(dates, task.finish);
  });
  widen(dates, records.statusDate);

  const flattener = new Flattener(records.defaultWeek ?? [], dates, budget, pacer);
  const byUid = new Map<number | null, WorkCalendar>();
  for (const calendar of Array.from(used)) {
    const days = await flattener.flatten(lineageOf(calendar, known));
    byUid.set(calendar.uid, {
      id: idPrefix + calendar.uid,
      name: calendar.name,
      hoursPerDay: minutesPerDay / 60,
      ...days,
    });
  }
  return { projectCalendar: byUid.get(ofProject.uid)!, byUid };
}

function projectCalendarByName({ calendars, calendarName }: ProjectRecords): CalendarRecord {
  const named = (name: string | null): CalendarRecord | undefined =>
    name ? calendars.find((calendar) => calendar.name.toLowerCase() === name.toLowerCase()) : undefined;
  return named(calendarName) ?? named('Standard') ?? calendars[0] ?? UNSTATED_CALENDAR;
}

function widen(range: DayRange, time: WallTime | null): void {
  if (time === null) return;
  const day = dayOf(time);
  if (day < range.from) range.from = day;
  if (day > range.to) range.to = day;
}

/** The calendar's bases from the furthest, then itself. A loop ends where it closes. */
function lineageOf(calendar: CalendarRecord, known: Map<number | null, CalendarRecord>): CalendarRecord[] {
  const lineage = [calendar];
  for (let base = known.get(calendar.baseUid); base && !lineage.includes(base); base = known.get(base.baseUid)) {
    if (lineage.unshift(base) > MAX_NESTING) throw unreadable('nestedTooDeep');
  }
  return lineage;
}

export class RuleBudget {
  private daysLeft = MAX_RULE_DAYS;

  spend(days: number): void {
    this.daysLeft -= days;
    if (this.daysLeft < 0) throw tooLarge();
  }
}

class Flattener {
  constructor(
    private readonly defaultWeek: WeekRecord,
    private readonly projectDates: DayRange,
    private readonly budget: RuleBudget,
    private readonly pacer: Pacer,
  ) {}

  /** Rules are laid down from the weakest to the strongest, each over those before it. */
  async flatten(lineage: CalendarRecord[]): Promise<Pick<WorkCalendar, 'week' | 'exceptions'>> {
    const lastToState = MONDAY_TO_FRIDAY.map((_, weekday) =>
      lineage.map((calendar) => Boolean(calendar.week[weekday])).lastIndexOf(true),
    );
    const week = MONDAY_TO_FRIDAY.map(
      (shifts, weekday) => lineage[lastToState[weekday]]?.week[weekday] ?? this.defaultWeek[weekday] ?? shifts,
    );
    const exceptions = new Map<Day, Shifts>();
    for (let level = 0; level < lineage.length; level++) {
      for (const workWeek of lineage[level].workWeeks.slice().reverse()) {
        await this.spread(
          workWeek,
          (part) => everyNthDay(part.from, 1, part),
          (day) => {
            const weekday = weekdayOf(day);
            const shifts = workWeek.week[weekday];
            if (!shifts || level < lastToState[weekday]) return;
            if (areSameShifts(shifts, week[weekday])) exceptions.delete(day);
            else exceptions.set(day, shifts);
          },
        );
      }
    }
    for (const calendar of lineage) {
      for (const exception of calendar.exceptions.slice().sort((a, b) => rankOf(a) - rankOf(b))) {
        await this.spread(
          exception,
          (part) => daysOf(exception, part),
          (day) => exceptions.set(day, exception.shifts),
        );
      }
    }
    return { week, exceptions };
  }

  private async spread(range: DayRange, daysIn: (part: DayRange) => Day[], visit: (day: Day) => void): Promise<void> {
    const isLong = range.to - range.from > MARGIN_DAYS;
    const first = isLong ? Math.max(range.from, this.projectDates.from - MARGIN_DAYS) : range.from;
    const last = isLong ? Math.min(range.to, this.projectDates.to + MARGIN_DAYS) : range.to;
    this.budget.spend(1);
    for (let from = first; from <= last; from += DAYS_PER_STEP) {
      const days = daysIn({ from, to: Math.min(from + DAYS_PER_STEP - 1, last) });
      this.budget.spend(days.length + 1);
      days.forEach(visit);
      await this.pacer.step();
    }
  }
}
