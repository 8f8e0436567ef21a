import { isRemoved, projectOf } from '../changes/comparison';
import { referenceTo } from '../changes/row-references';
import type { Pacer } from '../io/pacer';
import { ALL_TRADES, createKeyMaker, type RecordedEvent } from '../library/calendar';
import type { Activity } from '../model/schedule';
import { firstDayOf, lastShownDayOf, type DaySpan } from '../model/span';
import { rowsIn } from '../queries/look-ahead';
import { keyOfChoice, withEveryTrade } from '../trades/choices';
import { choiceTest } from '../trades/chosen-work';
import { titleOf } from './activity-title';
import type { ExportRequest } from './exporter';
import type { Handout } from './handout';

/** An event has an activity, a record of an earlier export, or both. */
interface PlannedEvent {
  activity: Activity | null;
  recorded: RecordedEvent | null;
  days: DaySpan;
  isCancelled: boolean;
}

export interface CalendarEvent extends PlannedEvent {
  /** This is what the job is to record of it. */
  record: RecordedEvent;
}

export interface CalendarPlan {
  /** There is one for each row of the look-ahead. */
  shown: PlannedEvent[];
  /** These mend the events that earlier exports left on other days, or for work that is gone. */
  corrections: PlannedEvent[];
}

const isSameSpan = (a: DaySpan, b: DaySpan): boolean => a.first === b.first && a.last === b.last;

function picksOf({ filter }: ExportRequest): string[] {
  const { choices: places } = withEveryTrade(filter);
  const trades = filter.choices.filter((choice) => !places.includes(choice));
  return trades.length > 0 ? trades.map(keyOfChoice) : [ALL_TRADES];
}

export function planCalendar(handout: Handout, request: ExportRequest): CalendarPlan {
  const { project, comparison, calendar, filter, isMovedOutOpen } = request;
  const rows = handout.work.concat(rowsIn(handout.movedOut));
  const isShown = new Set(rows);
  const daysOf = (activity?: Activity | null): DaySpan | null => {
    const first = activity ? firstDayOf(activity) : null;
    return first === null ? null : { first, last: lastShownDayOf(activity!, handout.span.last)! };
  };
  const plan = (activity: Activity | null, recorded: RecordedEvent | null): PlannedEvent => {
    // Once the newest file's calendar has gone out, an older file must not put work back on its old days.
    const current =
      activity &&
      !isRemoved(activity, comparison) &&
      (calendar.newest ? calendar.newest.earlierOf(activity) : activity);
    const days = daysOf(current || null);
    const lastKnown = recorded?.days ?? daysOf(activity) ?? daysOf(activity && comparison?.earlierOf(activity));
    return { activity, recorded, days: days ?? lastKnown!, isCancelled: days === null };
  };

  const picks = picksOf(request);
  const isChosen = choiceTest(project, filter);
  const wentToCrew = (event: RecordedEvent): boolean =>
    event.picks.some((pick) => pick !== ALL_TRADES && picks.includes(pick));
  const records = new Map<Activity, RecordedEvent>();
  const corrections: PlannedEvent[] = [];
  for (const event of calendar.events) {
    const now = filter.rowFinder?.find(event.row) ?? null;
    const own = now ?? filter.rowFinder?.findEarlier(event.row) ?? null;
    // After two jobs were joined an activity can have two events, and the second must go.
    const isTwin = own !== null && records.has(own);
    if (own && !isTwin) records.set(own, event);
    if (!isMovedOutOpen || event.days === null || (own && !isTwin && isShown.has(own))) continue;

    if (now && !isTwin) {
      const planned = plan(now, event);
      const isStale = planned.isCancelled || event.hasMoved || !isSameSpan(planned.days, event.days);
      if (isStale && (isChosen(now) || wentToCrew(event))) corrections.push(planned);
    } else if (
      (isTwin || calendar.isCurrent) &&
      (wentToCrew(event) || [...picks, ...event.picks].includes(ALL_TRADES))
    ) {
      corrections.push(plan(null, event));
    }
  }
  return { shown: rows.map((activity) => plan(activity, records.get(activity) ?? null)), corrections };
}

/** Gives each planned event its key. An activity keeps the one that it first went out with. */
export async function calendarEventsOf(
  handout: Handout,
  request: ExportRequest,
  pacer: Pacer,
): Promise<CalendarEvent[]> {
  const { project, comparison, calendar, fileId } = request;
  const { shown, corrections } = planCalendar(handout, request);
  const taken = new Set(calendar.events.map(({ key }) => key));
  const newKeyOf = await createKeyMaker(project, calendar.name, taken, pacer);
  const picks = picksOf(request);
  const events: CalendarEvent[] = [];
  await pacer.track(shown.concat(corrections), (event) => {
    const { activity, recorded, days, isCancelled } = event;
    const owner = activity ? projectOf(activity, project, comparison) : project;
    const record: RecordedEvent = {
      key: recorded?.key ?? newKeyOf(activity!, owner),
      row: recorded?.row ?? referenceTo(activity!, owner, owner === project ? fileId : null),
      title: activity ? titleOf(owner, activity) : recorded!.title,
      days,
      hasMoved: isCancelled || Boolean(recorded?.hasMoved) || !isSameSpan(days, recorded?.days ?? days),
      picks: Array.from(new Set([...(recorded?.picks ?? []), ...picks])),
    };
    events.push({ ...event, record });
  });
  return events;
}
