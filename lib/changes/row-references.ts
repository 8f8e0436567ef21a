import { groupedBy } from '../model/project-index';
import type { Activity, Project } from '../model/schedule';
import { foldedName, foldedPlace } from './folded-names';
import type { Match } from './matching';

/** A tick or a calendar event names its activity by this in storage. */
export interface RowReference extends Pick<Activity, 'id' | 'key' | 'name'> {
  /** The stored file that `id` belongs to. It is null once the activity has been removed. */
  fileId: string | null;
  place: string;
}

/** Finds what references stand for in the open file. */
export interface RowFinder {
  find(reference: RowReference): Activity | null;
  /** Finds it in the file that the open one is compared with. */
  findEarlier(reference: RowReference): Activity | null;
  referenceTo(activity: Activity): RowReference;
}

export interface OpenRows {
  fileId: string;
  project: Project;
  /** By file id, each other file that references point into, matched with this one. */
  matches?: ReadonlyMap<string, Match>;
  comparison?: Match | null;
}

const activitiesByKey = groupedBy(
  ({ activities }) => activities,
  () => (activity) => activity.key,
);

function inItsOwnFile(project: Project, { id, key }: RowReference): Activity | undefined {
  const sameKey = activitiesByKey(project).get(key);
  return sameKey?.find((activity) => activity.id === id) ?? sameKey?.[0];
}

/** With no file to match, only the very same key, name and place will do. Anything less could be a namesake. */
function unchangedIn(project: Project, { key, name, place }: RowReference): Activity | null {
  const isSame = (one: Activity): boolean =>
    foldedName(one.name) === foldedName(name) && foldedPlace(project, one) === place;
  return activitiesByKey(project).get(key)?.find(isSame) ?? null;
}

export function referenceTo(activity: Activity, project: Project, fileId: string | null): RowReference {
  const { id, key, name } = activity;
  return { fileId, id, key, name, place: foldedPlace(project, activity) };
}

export function createRowFinder({ fileId, project, matches, comparison }: OpenRows): RowFinder {
  const find = (reference: RowReference): Activity | null => {
    const own = reference.fileId === fileId && inItsOwnFile(project, reference);
    if (own) return own;
    const match = matches?.get(reference.fileId ?? '');
    const other = match && inItsOwnFile(match.earlier, reference);
    return other ? match.laterOf(other) : unchangedIn(project, reference);
  };
  return {
    find,
    findEarlier: (reference) => {
      if (!comparison) return null;
      const now = find(reference);
      return now ? comparison.earlierOf(now) : unchangedIn(comparison.earlier, reference);
    },
    referenceTo: (activity) => referenceTo(activity, project, fileId),
  };
}

/** Points a reference at the job's newest file. Work that a partial file lacks keeps pointing where it did. */
export function movedOn(reference: RowReference, rows: RowFinder, isWhole: boolean): RowReference {
  const activity = rows.find(reference);
  if (activity) return rows.referenceTo(activity);
  return isWhole ? { ...reference, fileId: null } : reference;
}
