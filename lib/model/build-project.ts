import { MAX_ACTIVITIES } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { tooLarge } from '../io/read-error';
import type { WorkCalendar } from './calendar';
import { arrangeOutline } from './outline-order';
import { ProgressTally } from './progress';
import type { Activity, Project, Relation, Resource, WbsNode } from './schedule';
import type { WallTime } from './wall-time';

const SHORT_LIST = 8;

/** A project as a family of formats understood it. `sortOrder` need only order siblings; ties keep the given order. */
export interface ProjectDraft extends Partial<
  Pick<Project, 'savedAt' | 'externalLinks' | 'subprojectFiles' | 'inactiveCount' | 'lagCalendar'>
> {
  id: string;
  name: string;
  dataDate: WallTime | null;
  defaultCalendar: WorkCalendar;
  wbs: readonly Omit<WbsNode, 'projectId' | 'depth'>[];
  activities: readonly Activity[];
  relations: readonly Relation[];
  resources: readonly Resource[];
}

/**
 * Makes the promises in `schedule.ts` true, whatever the file held: ids are unique, references resolve, the outline
 * is a tree, and percentages are in range. It takes over the draft's activities and changes them in place.
 */
export async function buildProject(draft: ProjectDraft, pacer: Pacer): Promise<Project> {
  if (draft.activities.length > MAX_ACTIVITIES) throw tooLarge();
  const resources = new Map<string, Resource>();
  await pacer.each(draft.resources, (resource) => resources.set(resource.id, resource));
  const nodes = new Map<string, WbsNode>();
  await pacer.each(draft.wbs, ({ id, parentId, code, name, sortOrder }) => {
    if (!nodes.has(id)) nodes.set(id, { id, projectId: draft.id, parentId, code, name, sortOrder, depth: 0 });
  });

  const activityIds = new Set<string>();
  const isKnown = (id: string): boolean => activityIds.has(id) || nodes.has(id);
  const calendars = new Set([draft.defaultCalendar]);
  const progress = new ProgressTally();
  let earliest = Infinity;
  let latest = -Infinity;
  await pacer.each(draft.activities, (activity, index) => {
    // Two rows with one key are still two pieces of work. Links go to the first.
    while (isKnown(activity.id)) activity.id = `${activity.id}~${index}`;
    activityIds.add(activity.id);
    tidyActivity(activity, resources);
    calendars.add(activity.calendar);
    progress.add(activity);
    const { start, finish } = activity;
    if (start !== null && start < earliest) earliest = start;
    if (start !== null && start > latest) latest = start;
    if (finish !== null && finish < earliest) earliest = finish;
    if (finish !== null && finish > latest) latest = finish;
  });

  draft.externalLinks?.forEach(({ other }) => tidyProgress(other));
  const relations: Relation[] = [];
  await pacer.each(draft.relations, (link) => {
    if (isKnown(link.predecessorId) && isKnown(link.successorId)) relations.push(link);
  });

  return {
    id: draft.id,
    name: draft.name,
    dataDate: draft.dataDate,
    savedAt: draft.savedAt ?? null,
    startDate: earliest <= latest ? earliest : null,
    finishDate: earliest <= latest ? latest : null,
    percentComplete: progress.percent,
    ...(await arrangeOutline(nodes, draft.activities, pacer)),
    relations,
    externalLinks: draft.externalLinks?.filter(({ rowId }) => isKnown(rowId)) ?? [],
    subprojectFiles: draft.subprojectFiles ?? [],
    inactiveCount: draft.inactiveCount ?? 0,
    lagCalendar: draft.lagCalendar ?? null,
    resources: Array.from(resources.values()),
    calendars: Array.from(calendars),
  };
}

/** The work of other projects needs this too, since a link shows its progress. */
export function tidyProgress(activity: Activity): void {
  const { percentComplete } = activity;
  activity.percentComplete = percentComplete > 0 ? Math.min(percentComplete, 100) : 0;
  if (activity.isComplete) activity.totalFloatDays = null;
}

function tidyActivity(activity: Activity, resources: Map<string, Resource>): void {
  const { resourceIds } = activity;
  tidyProgress(activity);
  if (!areKnownAndDistinct(resourceIds, resources)) {
    activity.resourceIds = Array.from(new Set(resourceIds)).filter((id) => resources.has(id));
  }
}

/** Most lists are short and right as they are, and a `Set` for each is slow on Hermes. */
function areKnownAndDistinct(ids: readonly string[], resources: Map<string, Resource>): boolean {
  if (ids.length > SHORT_LIST) return false;
  for (let i = 0; i < ids.length; i++) if (!resources.has(ids[i]) || (i > 0 && ids.indexOf(ids[i]) < i)) return false;
  return true;
}
