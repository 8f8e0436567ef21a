import sha256 from 'crypto-js/sha256';

import type { Pacer } from '../io/pacer';
import { keysOf } from '../jobs/event-keys';
import type { Activity } from '../model/schedule';
import { firstDayOf, lastShownDayOf, overlapsDays } from '../model/span';
import type { Day } from '../model/wall-time';
import { LOOK_AHEAD_DAYS, type LookAhead } from '../queries/look-ahead';
import type { ExportRequest } from './exporter';

export interface CalendarEvent {
  activity: Activity;
  uid: string;
  first: Day;
  last: Day;
  /** The work was removed or lost its dates, so its earlier event must go. */
  isCancelled: boolean;
}

/** One event per listed activity, and one for each that the last update's events left on a wrong day of these weeks. */
export async function calendarEventsOf(
  lookAhead: LookAhead,
  { project, comparison, eventKeys }: ExportRequest,
  pacer: Pacer,
): Promise<CalendarEvent[]> {
  const { firstDay, listed, overdue, isOverdueOpen, movedOut, isMovedOutOpen } = lookAhead;
  const lastDay = firstDay + LOOK_AHEAD_DAYS - 1;
  const wasInWeeks = (activity: Activity): boolean => {
    const before = comparison?.earlierOf(activity);
    return before ? overlapsDays(before, firstDay, lastDay) : false;
  };
  // Work that left these weeks for the Overdue block is not in Moved out, but its event is just as stale.
  const corrected = isMovedOutOpen ? movedOut.concat(isOverdueOpen ? [] : overdue.filter(wasInWeeks)) : [];

  const keys = await keysOf(project, eventKeys.current, pacer);
  const hasRemoved = corrected.some((activity) => !keys.has(activity));
  const earlierKeys = hasRemoved ? await keysOf(comparison!.earlier, eventKeys.earlier!, pacer) : keys;
  const events: CalendarEvent[] = [];
  await pacer.track(listed.concat(corrected), (activity) => {
    const dated = firstDayOf(activity) === null ? comparison!.earlierOf(activity)! : activity;
    const key = keys.get(activity) ?? earlierKeys.get(activity)!;
    events.push({
      activity,
      uid: `${sha256(key).toString().slice(0, 32)}@schedule-viewer`,
      first: firstDayOf(dated)!,
      last: lastShownDayOf(dated, lastDay)!,
      isCancelled: dated !== activity || !keys.has(activity),
    });
  });
  return events;
}
