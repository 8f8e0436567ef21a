import { MAX_NESTING } from '../io/limits';
import { minutesIn, STANDARD_CALENDAR, type Shift, type Shifts, type WorkCalendar } from '../model/calendar';
import { MINUTES_PER_DAY } from '../model/wall-time';
import type { P6Calendar } from './records';

/** Orders and merges a day's time ranges. One that does not end after its start runs through midnight. */
export function shiftsOf(ranges: readonly Shift[]): Shifts {
  const pieces: Shift[] = [];
  for (const { from, to } of ranges) {
    if (to > from) pieces.push({ from, to: Math.min(to, MINUTES_PER_DAY) });
    else if (to === 0 || to < from) pieces.push({ from, to: MINUTES_PER_DAY }, { from: 0, to });
  }
  const shifts: Shift[] = [];
  for (const piece of pieces.filter(({ from, to }) => from < to).sort((a, b) => a.from - b.from)) {
    const last = shifts[shifts.length - 1];
    if (last && piece.from <= last.to) last.to = Math.max(last.to, piece.to);
    else shifts.push(piece);
  }
  return shifts;
}

/** Resolves a calendar when it is first used, since a file can hold one for each of thousands of resources. */
export class CalendarBook {
  private readonly resolved = new Map<string, WorkCalendar>();
  readonly globalDefault: WorkCalendar;

  constructor(private readonly records: ReadonlyMap<string, P6Calendar>) {
    const flagged = Array.from(records.values()).find((record) => record.isDefault);
    this.globalDefault = this.find(flagged?.id ?? null) ?? STANDARD_CALENDAR;
  }

  find(id: string | null): WorkCalendar | undefined {
    if (id === null) return undefined;
    let calendar = this.resolved.get(id);
    if (calendar) return calendar;
    const record = this.records.get(id);
    if (record) this.resolved.set(id, (calendar = this.resolve(record)));
    return calendar;
  }

  private resolve(record: P6Calendar): WorkCalendar {
    const stated = STANDARD_CALENDAR.week.map((usual, weekday) => record.week[weekday] ?? usual);
    const week = stated.some((shifts) => shifts.length > 0) ? stated : STANDARD_CALENDAR.week;
    const { id, name, hoursPerDay } = record;
    return {
      id,
      name,
      hoursPerDay: hoursPerDay !== null && hoursPerDay * 60 >= 1 ? hoursPerDay : averageDayHours(week),
      week,
      exceptions: this.exceptionsOf(record),
    };
  }

  /** A calendar inherits its bases' exceptions, but never their week. */
  private exceptionsOf(record: P6Calendar): WorkCalendar['exceptions'] {
    const chain = [record];
    for (let base = this.baseOf(record); base && !chain.includes(base); base = this.baseOf(base)) {
      if (chain.push(base) > MAX_NESTING) break;
    }
    const holders = chain.filter(({ exceptions }) => exceptions.size > 0);
    if (holders.length <= 1) return (holders[0] ?? record).exceptions;
    const merged = new Map<number, Shifts>();
    holders.reverse().forEach(({ exceptions }) => exceptions.forEach((shifts, day) => merged.set(day, shifts)));
    return merged;
  }

  private baseOf({ baseId }: P6Calendar): P6Calendar | undefined {
    return baseId === null ? undefined : this.records.get(baseId);
  }
}

function averageDayHours(week: readonly Shifts[]): number {
  const workingDays = week.filter((shifts) => shifts.length > 0);
  return workingDays.reduce((minutes, shifts) => minutes + minutesIn(shifts), 0) / workingDays.length / 60;
}
