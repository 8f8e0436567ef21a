import { workingMinutesBetween } from './calendar';
import type { Activity } from './schedule';
import { dayOf, startOfDay } from './wall-time';

/** Each activity weighs as much as its duration. */
export class ProgressTally {
  private weight = 0;
  private weightedPercent = 0;
  private count = 0;
  private plainPercent = 0;

  add(activity: Activity): void {
    const weight = weightOf(activity);
    this.weight += weight;
    this.weightedPercent += weight * activity.percentComplete;
    this.count += 1;
    this.plainPercent += activity.percentComplete;
  }

  /** A plan of milestones alone has no durations, so there each counts the same. */
  get percent(): number {
    if (this.weight > 0) return this.weightedPercent / this.weight;
    return this.count > 0 ? this.plainPercent / this.count : 0;
  }
}

/** Real files hold durations of millions of hours, so each is capped at the days that the activity spans. */
function weightOf({ durationDays, start, finish, calendar, isElapsed }: Activity): number {
  if (durationDays === null || durationDays <= 0 || start === null || finish === null) return 0;
  const first = dayOf(start);
  const afterLast = Math.max(dayOf(finish), first) + 1;
  const spanDays = isElapsed
    ? afterLast - first
    : workingMinutesBetween(calendar, startOfDay(first), startOfDay(afterLast)) / (calendar.hoursPerDay * 60);
  return Math.min(durationDays, spanDays);
}
