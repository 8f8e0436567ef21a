import type { Pacer } from '@/lib/io/pacer';
import {
  joinedRecords,
  sequenceOf,
  type CalendarRecord,
  type JobCalendar,
  type RecordedEvent,
} from '@/lib/library/calendar';
import { findProject, withProjectChanged } from '@/lib/library/job';
import { CALENDAR_RECORD, soundAmong } from '@/lib/library/stored';
import type { AppThunk } from '@/store';
import { backgroundPacer, updateLibrary } from '@/store/library';
import type { OpenState } from '@/store/open-slice';

/** Waits for the changes under way, whose result would otherwise be lost or its file gone. */
function inTurn<Result>(work: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> {
  return (dispatch, _, { running }) => {
    const result = running.calendarTurn.then(() => dispatch(work));
    running.calendarTurn = result.catch(() => undefined);
    return result;
  };
}

function load(followedId: string, pacer: Pacer): AppThunk<Promise<CalendarRecord>> {
  return async (_, getState, { recentStore }) => {
    const paths = findProject(getState().library, followedId)?.calendarPaths ?? [];
    const values = await Promise.all(paths.map((path) => recentStore.readRecord(path, pacer)));
    return joinedRecords(soundAmong(CALENDAR_RECORD, values.flat()));
  };
}

export function readCalendarRecord(followedId: string, pacer: Pacer): AppThunk<Promise<CalendarRecord>> {
  return inTurn(load(followedId, pacer));
}

export function changeCalendarRecord(
  followedId: string,
  pacer: Pacer,
  change: (record: CalendarRecord) => Promise<CalendarRecord>,
): AppThunk<Promise<void>> {
  return inTurn(async (dispatch, _, { recentStore }) => {
    const before = await dispatch(load(followedId, pacer));
    const after = await change(before);
    if (after === before) return;
    const calendarPaths = [await recentStore.writeRecord([after], pacer)];
    await dispatch(updateLibrary((library) => withProjectChanged(library, followedId, { calendarPaths })));
  });
}

export function openCalendar(): AppThunk<Promise<JobCalendar>> {
  return async (dispatch, getState) => {
    const { jobId, followedId, file, isCurrent, matches } = getState().open!;
    const { events, sequences } = await dispatch(readCalendarRecord(followedId, backgroundPacer()));
    const { library } = getState();
    const ids = library.find(({ id }) => id === jobId)?.files.map(({ id }) => id) ?? [file.id];
    const newerIds = ids.slice(0, ids.indexOf(file.id));
    const hasNewerGoneOut = newerIds.some((id) => id in sequences);
    return {
      name: findProject(library, followedId)?.calendarName ?? followedId,
      sequence: sequenceOf(file.facts, sequences, newerIds),
      events,
      isCurrent,
      newest: (hasNewerGoneOut && newerIds.flatMap((id) => matches.get(id) ?? []).at(0)) || null,
    };
  };
}

export function recordExport(
  { followedId, file }: OpenState,
  sent: RecordedEvent[],
  sequence: number,
  pacer: Pacer,
): AppThunk<Promise<void>> {
  return changeCalendarRecord(followedId, pacer, async ({ events, sequences }) => ({
    events: Array.from(new Map([...events, ...sent].map((event) => [event.key, event])).values()),
    sequences: { ...sequences, [file.id]: sequence },
  }));
}
