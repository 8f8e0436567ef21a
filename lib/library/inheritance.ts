import { referenceTo } from '../changes/row-references';
import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { overlapsDays } from '../model/span';
import { statusDayOf } from '../model/status';
import type { Day } from '../model/wall-time';
import { withTicksChanged, type TradeChoices } from '../trades/choices';
import { activitiesByName } from '../trades/row-names';
import { createKeyMaker, reservedEvent, type CalendarRecord } from './calendar';
import type { Format2List } from './format-2-list';

/** Formats 1 and 2 recorded no exports. This is as far from the status day and today as one is likely to have reached. */
const EXPORTED_DAYS = { before: 35, after: 90 };

/** Format 2 found a ticked row by key and name, or by a name that no other activity has. */
export function inheritedTrades(trades: TradeChoices, project: Project, fileId: string): TradeChoices {
  return withTicksChanged(trades, (tick) => {
    const named = activitiesByName(project).get(searchForm(tick.name).trim()) ?? [];
    const activity = named.find(({ key }) => key === tick.key) ?? (named.length === 1 ? named[0] : null);
    return activity ? referenceTo(activity, project, fileId) : tick;
  });
}

interface Heritage {
  fileId: string;
  calendarName: string;
  list: Format2List | null;
  today: Day;
}

/** Reserves the keys that the user's calendars may hold, so that they follow their activities from now on. */
export async function inheritedCalendar(project: Project, heritage: Heritage, pacer: Pacer): Promise<CalendarRecord> {
  const { fileId, calendarName, list, today } = heritage;
  const labelOf = ({ key, name }: Activity): string => `${key}\n${name}`;
  const inherited = new Map(Array.from(list?.eventKeys ?? [], ([activity, key]) => [labelOf(activity), key]));
  const firstKeyOf = await createKeyMaker(project, calendarName, new Set(inherited.values()), pacer);
  const statusDay = statusDayOf(project) ?? today;
  const [first, last] = [
    Math.min(statusDay, today) - EXPORTED_DAYS.before,
    Math.max(statusDay, today) + EXPORTED_DAYS.after,
  ];
  const events: CalendarRecord['events'] = [];
  await pacer.each(project.activities, (activity) => {
    const key = inherited.get(labelOf(activity)) ?? (overlapsDays(activity, first, last) ? firstKeyOf(activity) : null);
    if (key !== null) events.push(reservedEvent(key, activity, project, fileId));
  });
  return { events, sequences: {} };
}
