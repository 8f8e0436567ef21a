import { isDeepStrictEqual } from 'node:util';

import { shiftsOn, type Shifts, type WorkCalendar } from '@/lib/model/calendar';
import { isoDay } from '@/lib/model/wall-time';

import { COMPARED_ELSEWHERE, type Check, type Rules } from './round-trip';
import { lossesBetween } from './texts';

export const CALENDAR_RULES: Rules<WorkCalendar> = {
  id: COMPARED_ELSEWHERE,
  // Calendars are compared for each activity, since that is what the loss counts.
  hoursPerDay: COMPARED_ELSEWHERE,
  name: (source, copy, check) => check.text(source.name, copy.name),
  week: (source, copy, check) => source.week.forEach((shifts, day) => compareShifts(shifts, copy.week[day], check)),
  exceptions: (source, copy, check) => {
    for (const day of exceptionDays(source, copy)) {
      const [own, read] = [source, copy].map((calendar) => shiftsOn(calendar, day));
      if (copy.exceptions.has(day)) compareShifts(own, read, check);
      else if (!isSameDay(own, read)) check.differ(isoDay(day), 'a usual day', 'calendarDays', 'workingHours');
    }
  },
};

function compareShifts(source: Shifts, copy: Shifts, check: Check): void {
  if (isSameDay(source, copy)) return;
  const isMerged = copy.length > 0 && copy.length < source.length && copy.at(-1)!.to === source.at(-1)!.to;
  check.differ(source, copy, ...(isMerged ? ['workingHours' as const] : []));
}

/** Two periods that touch are one. */
function isSameDay(one: Shifts, other: Shifts): boolean {
  const edgesOf = (shifts: Shifts): number[] =>
    shifts.flatMap(({ from, to }) => [from, to]).filter((edge, _, all) => all.indexOf(edge) === all.lastIndexOf(edge));
  return one === other || isDeepStrictEqual(edgesOf(one), edgesOf(other));
}

function exceptionDays(...calendars: WorkCalendar[]): Set<number> {
  return new Set(calendars.flatMap(({ exceptions }) => [...exceptions.keys()]));
}

/** Pairs each calendar of the export with the source's that it was written from. Others were replaced by it. */
export function originalsOf(pairs: { source: WorkCalendar; copy: WorkCalendar }[]): Map<WorkCalendar, WorkCalendar> {
  const originals = new Map<WorkCalendar, WorkCalendar>();
  const uses = new Map<WorkCalendar, number>();
  // The first pair is the projects' own, which is no use by an activity.
  pairs.forEach(({ source }, index) => uses.set(source, (uses.get(source) ?? 0) + Math.sign(index)));
  for (const { source, copy } of pairs) {
    const best = originals.get(copy);
    if (lossesBetween(source.name, copy.name) && (!best || uses.get(source)! > uses.get(best)!))
      originals.set(copy, source);
  }
  return originals;
}
