import sha256 from 'crypto-js/sha256';

import type { Pacer } from '../io/pacer';
import { keysOf } from '../jobs/event-keys';
import type { Activity } from '../model/schedule';
import { firstDayOf, lastShownDayOf, overlapsDays } from '../model/span';
import type { Day } from '../model/wall-time';
import { filterTest } from '../queries/filter';
import { lookAheadSpan, type LookAhead } from '../queries/look-ahead';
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
  request: ExportRequest,
  pacer: Pacer,
): Promise<CalendarEvent[]> {
  const { project, comparison, eventKeys } = request;
  const { firstDay, listed, movedOut, isMovedOutOpen } = lookAhead;
  const lastDay = lookAheadSpan(firstDay).last;
  const corrected = isMovedOutOpen ? movedOut.concat(otherStaleWork(lookAhead, request)) : [];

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

/** What left these weeks and is not in Moved out, being overdue now or finished before. Its event is just as stale. */
function otherStaleWork({ firstDay, listed, overdue }: LookAhead, request: ExportRequest): Activity[] {
  const { comparison } = request;
  if (!comparison) return [];
  const passes = filterTest(comparison.earlier, request);
  const { first, last } = lookAheadSpan(firstDay);
  const isInWeeks = (activity: Activity): boolean => overlapsDays(activity, first, last);
  const [listedNow, overdueNow] = [new Set(listed), new Set(overdue)];
  return comparison.earlier.activities.filter(isInWeeks).flatMap((before) => {
    const now = comparison.laterOf(before);
    if (now && (listedNow.has(now) || isInWeeks(now))) return [];
    return (now && overdueNow.has(now)) || (before.isComplete && passes(before)) ? [now ?? before] : [];
  });
}
