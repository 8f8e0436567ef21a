import { MAX_ACTIVITIES_COMPARED } from '@/lib/changes/comparison';
import { matchActivities, type Match } from '@/lib/changes/matching';
import { movedOn, type RowFinder } from '@/lib/changes/row-references';
import type { Pacer } from '@/lib/io/pacer';
import { readFormat2List } from '@/lib/library/format-2-list';
import { findFile, type FollowedProject, type RecentFile, type ReplacedFile } from '@/lib/library/job';
import type { Project } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import { changeCalendarRecord, readCalendarRecord } from '@/store/calendar';
import { readUnasked } from '@/store/import/read-copy';
import { backgroundPacer } from '@/store/library';

/** Reads the same project from another file, where that one reads and the two fit in memory together. */
export function readProjectIn(
  file: RecentFile | ReplacedFile,
  followed: FollowedProject,
  beside: Project | null,
  signal: AbortSignal,
): AppThunk<Promise<Project | null>> {
  return async (dispatch, _, { recentStore }) => {
    if (Math.max(file.facts.activityCount, beside?.activities.length ?? 0) > MAX_ACTIVITIES_COMPARED) return null;
    if ('listPath' in file) {
      const pacer = backgroundPacer(signal);
      return (await readFormat2List(await recentStore.readRecord(file.listPath, pacer), pacer))?.project ?? null;
    }
    const schedule = await dispatch(readUnasked(file, signal));
    return schedule?.projects.find(({ id }) => id === followed.idInFile[file.id]) ?? null;
  };
}

/** Ticks and calendar events seldom point into any file but the newest. */
export function attachedFileIds(followed: FollowedProject, pacer: Pacer): AppThunk<Promise<Set<string>>> {
  return async (dispatch) => {
    const { events } = await dispatch(readCalendarRecord(followed.id, pacer));
    const references = [...followed.trades.edits.flatMap(({ ticks }) => ticks), ...events.map(({ row }) => row)];
    return new Set(references.flatMap(({ fileId }) => fileId ?? []));
  };
}

/** Matches a project with each of those files that is not its own. */
export function matchAttachedFiles(
  followed: FollowedProject,
  fileId: string,
  project: Project,
  known: ReadonlyMap<string, Match>,
  signal: AbortSignal,
): AppThunk<Promise<Map<string, Match>>> {
  return async (dispatch, getState) => {
    const pacer = backgroundPacer(signal);
    const matches = new Map(known);
    for (const id of await dispatch(attachedFileIds(followed, pacer))) {
      const file = id === fileId || matches.has(id) ? null : findFile(getState().library, id)?.file;
      const other = file && (await dispatch(readProjectIn(file, followed, project, signal)));
      if (other) matches.set(id, await matchActivities(other, project, pacer));
    }
    return matches;
  };
}

export function moveEventsOn(
  followedId: string,
  rows: RowFinder,
  isWhole: boolean,
  pacer: Pacer,
): AppThunk<Promise<void>> {
  return changeCalendarRecord(followedId, pacer, async (record) => {
    const events = [...record.events];
    let hasChanged = false;
    await pacer.each(record.events, (event, index) => {
      const row = movedOn(event.row, rows, isWhole);
      hasChanged ||= row.fileId !== event.row.fileId || row.name !== event.row.name;
      events[index] = { ...event, row };
    });
    return hasChanged ? { ...record, events } : record;
  });
}
