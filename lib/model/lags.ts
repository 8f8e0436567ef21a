import type { WorkCalendar } from './calendar';
import type { Project, Relation } from './schedule';
import { MINUTES_PER_DAY } from './wall-time';

/** A lag as a scheduling program applies it. */
export interface Lag {
  minutes: number;
  /** The calendar whose working time it counts. Null counts round the clock. */
  calendar: WorkCalendar | null;
}

/** Takes the calendars of the link's two ends. A WBS node's is the project's. */
export function lagOf(
  { lagCalendar, calendars }: Project,
  { lagDays, isElapsed }: Relation,
  predecessor: WorkCalendar = calendars[0],
  successor: WorkCalendar = calendars[0],
): Lag {
  if (isElapsed) return { minutes: lagDays * MINUTES_PER_DAY, calendar: null };
  const minutes = lagDays * predecessor.hoursPerDay * 60;
  if (lagCalendar === '24hour') return { minutes, calendar: null };
  if (lagCalendar === 'project') return { minutes, calendar: calendars[0] };
  return { minutes, calendar: lagCalendar === 'predecessor' ? predecessor : successor };
}
