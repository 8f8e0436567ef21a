import type { Pacer } from '../io/pacer';
import { buildProject, tidyProgress, type ProjectDraft } from '../model/build-project';
import type { Activity, ActivityCode, Project, Relation, Resource } from '../model/schedule';
import type { WallTime } from '../model/wall-time';
import { activityOf, finishOf, wbsIdOf } from './activity';
import { CalendarBook } from './calendars';
import { codeReader } from './codes';
import { addExternalLinks, lagDaysOf, type LinkedProject } from './external-links';
import { notesText } from './notes';
import { inPlannerOrder } from './planner-order';
import type { P6Activity, P6Details, P6Project, P6Records } from './records';
import { PLAIN_NOTES_TOPIC } from './vocabulary';

const SPENT: never[] = [];

/** Works out what P6's records mean, and uses them up. It reports progress over the pacer's current stage. */
export async function assembleProjects(records: P6Records, pacer: Pacer): Promise<Project[]> {
  const calendars = new CalendarBook(records.calendars);
  const codesOf = await codeReader(records, pacer);
  records.topicNames.forEach((name, id) => name === PLAIN_NOTES_TOPIC && records.topicNames.delete(id));
  const projects: Project[] = [];
  for (const project of records.projects) {
    projects.push(await buildProject(await draftOf(project, records, calendars, codesOf, pacer), pacer));
    await pacer.step(projects.length / records.projects.length);
  }
  const linked: LinkedProject[] = projects.map((project, index) => ({
    ...project,
    details: records.projects[index].details,
  }));
  for (const project of records.referredProjects) {
    const activities: Activity[] = [];
    await pacer.each(project.activities, (record) =>
      activities.push(activityOf(record, project, calendars.find(record.calendarId) ?? calendars.globalDefault)),
    );
    await pacer.each(activities, tidyProgress);
    linked.push({ name: project.name, activities, details: project.details });
  }
  await addExternalLinks(linked, pacer);
  return projects;
}

async function draftOf(
  project: P6Project,
  records: P6Records,
  calendars: CalendarBook,
  codesOf: (details: P6Details) => ActivityCode[],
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
  const unread: (P6Activity | null)[] = project.activities;
  await pacer.each(project.activities, (record, index) => {
    const activity = activityOf(record, project, calendars.find(record.calendarId) ?? defaultCalendar);
    // A large file has no room for its records and its model at once.
    unread[index] = null;
    activities.push(activity);
    activity.baselineFinish = baselineFinishes.get(record.code) ?? null;
    // Of two rows with one key, the first takes what other tables attach to it.
    if (byId.has(record.id)) activity.id = `${record.id}~${activities.length}`;
    byId.set(activity.id, activity);
    const details = project.details.get(activity.id);
    if (!details) return;
    activity.resourceIds = details.resourceIds;
    details.resourceIds.forEach(noteResource);
    activity.codes = codesOf(details);
    if (details.notes.length > 0) activity.notes = notesText(details.notes, records.topicNames);
    details.codeValueIds = details.userValues = details.notes = SPENT;
  });

  const relations: Relation[] = [];
  await pacer.each(activities, ({ id: successorId }) => {
    const links = project.details.get(successorId)?.predecessors ?? [];
    for (let i = 0; i < links.length; i++) {
      const { predecessorId, type } = links[i];
      const predecessor = byId.get(predecessorId);
      if (!predecessor) continue;
      relations.push({ predecessorId, successorId, type, lagDays: lagDaysOf(links[i], predecessor), isElapsed: false });
    }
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
