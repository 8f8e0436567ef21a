import type { Activity } from '../model/schedule';
import { MINUTES_PER_DAY } from '../model/wall-time';

/** The length of one day of the activity's duration and float. */
export function dayMinutesOf({ isElapsed, calendar }: Activity): number {
  return isElapsed ? MINUTES_PER_DAY : calendar.hoursPerDay * 60;
}

/** P6 and Project both take work without a remaining duration for done, so where none is stated it follows from the percentage. */
export function remainingDaysOf({ remainingDays, durationDays, percentComplete, isComplete }: Activity): number | null {
  if (remainingDays !== null || durationDays === null) return remainingDays;
  return isComplete ? 0 : durationDays * (1 - percentComplete / 100);
}
