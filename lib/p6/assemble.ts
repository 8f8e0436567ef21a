import type { Pacer } from '../io/pacer';
import { buildProject, type ProjectDraft } from '../model/build-project';
import type { Activity, ActivityCode, Project, Relation, Resource } from '../model/schedule';
import type { WallTime } from '../model/wall-time';
import { activityOf, finishOf, wbsIdOf } from './activity';
import { CalendarBook } from './calendars';
import { notesText } from './notes';
import { inPlannerOrder } from './planner-order';
import type { P6Project, P6Records } from './records';

/** Works out what P6's records mean. It reports progress over the pacer's current stage. */
export async function assembleProjects(records: P6Records, pacer: Pacer): Promise<Project[]> {
  const calendars = new CalendarBook(records.calendars);
  const codes = await codesById(records, pacer);
  const projects: Project[] = [];
  for (const project of records.projects) {
    projects.push(await buildProject(await draftOf(project, records, calendars, codes, pacer), pacer));
    await pacer.step(projects.length / records.projects.length);
  }
  return projects;
}

async function draftOf(
  project: P6Project,
  records: P6Records,
  calendars: CalendarBook,
  codes: ReadonlyMap<string, ActivityCode>,
  pacer: Pacer,
): Promise<ProjectDraft> {
  const defaultCalendar = calendars.find(project.defaultCalendarId) ?? calendars.globalDefault;
  const baselineFinishes = new Map<string, WallTime | null>();
  await pacer.each(project.baselineActivities, (record) => baselineFinishes.set(record.code, finishOf(record)));

  const activities: Activity[] = [];
  const byId = new Map<string, Activity>();
  const resources = new Map<string, Resource>();
  const noteResource = (id: string): void => {
    const name = records.resourceNames.get(id);
    if (name !== undefined && !resources.has(id)) resources.set(id, { id, name, trade: null });
  };
  await pacer.each(project.activities, (record) => {
    const activity = activityOf(record, project, calendars.find(record.calendarId) ?? defaultCalendar);
    activities.push(activity);
    activity.baselineFinish = baselineFinishes.get(record.code) ?? null;
    // Of two rows with one key, the first takes what other tables attach to it.
    if (byId.has(record.id)) activity.id = `${record.id}~${activities.length}`;
    byId.set(activity.id, activity);
    const details = project.details.get(activity.id);
    if (!details) return;
    activity.resourceIds = details.resourceIds;
    details.resourceIds.forEach(noteResource);
    activity.codes = codesOf(details.codeValueIds, codes);
    if (details.notes.length > 0) activity.notes = notesText(details.notes, records.topicNames);
  });

  const relations: Relation[] = [];
  await pacer.each(activities, ({ id: successorId }) => {
    project.details.get(successorId)?.predecessors.forEach(({ predecessorId, type, lagHours }) => {
      const predecessor = byId.get(predecessorId);
      if (!predecessor) return;
      const lagDays = (lagHours ?? 0) / predecessor.calendar.hoursPerDay;
      relations.push({ predecessorId, successorId, type, lagDays, isElapsed: false });
    });
  });

  const wbs = await nodesOf(project, pacer);
  return {
    id: project.id,
    name: project.name,
    dataDate: project.dataDate,
    defaultCalendar,
    wbs,
    activities: await inPlannerOrder(activities, wbs, pacer),
    relations,
    lagCalendar: project.lagCalendar ?? 'predecessor',
    resources: Array.from(resources.values()),
  };
}

/** Every node sorts after every activity, as P6 lists a node's own work above its branches. */
async function nodesOf({ wbs, activities }: P6Project, pacer: Pacer): Promise<ProjectDraft['wbs']> {
  const offset = activities.length - wbs.reduce((least, node) => Math.min(least, node.sequence ?? 0), 0);
  const nodes: ProjectDraft['wbs'][number][] = [];
  await pacer.each(wbs, ({ id, parentId, code, name, sequence }) =>
    nodes.push({
      id: wbsIdOf(id),
      parentId: parentId === null ? null : wbsIdOf(parentId),
      code,
      name,
      sortOrder: offset + (sequence ?? 0),
    }),
  );
  return nodes;
}

async function codesById({ codeValues, codeTypeNames }: P6Records, pacer: Pacer): Promise<Map<string, ActivityCode>> {
  const codes = new Map<string, ActivityCode>();
  const shared = new Map<string, ActivityCode>();
  await pacer.each(Array.from(codeValues.keys()), (id) => {
    const { typeId, description, shortName } = codeValues.get(id)!;
    const type = codeTypeNames.get(typeId);
    const value = description || shortName;
    if (!type || !value) return;
    const key = `${type}\0${value}`;
    if (!shared.has(key)) shared.set(key, { type, value });
    codes.set(id, shared.get(key)!);
  });
  return codes;
}

/** A global and a project code type can have one name. The later value then stands. */
function codesOf(valueIds: readonly string[], codes: ReadonlyMap<string, ActivityCode>): ActivityCode[] {
  const found: ActivityCode[] = [];
  for (let i = 0; i < valueIds.length; i++) {
    const code = codes.get(valueIds[i]);
    if (!code) continue;
    let place = 0;
    while (place < found.length && found[place].type !== code.type) place++;
    found[place] = code;
  }
  return found;
}
