import type { Pacer } from '../../io/pacer';
import { workingMinutesBetween, type WorkCalendar } from '../../model/calendar';
import { lagOf } from '../../model/lags';
import type { Activity, Project, Relation, RelationType } from '../../model/schedule';
import { startOfDay, type Day, type WallTime } from '../../model/wall-time';
import { comparePlanned } from '../../p6/planner-order';
import type { LossReport } from '../../writing/losses';
import { TextFitter, UniqueNames } from '../../writing/text-fitter';
import { p6WorkOf, type P6Work } from './write-activity';
import { CodeTables } from './write-codes';

/** A project renumbered and restated as P6 needs it. Every id is a row's place, from 1. */
export interface WritePlan {
  project: Project;
  writtenAt: WallTime;
  texts: TextFitter;
  /** Set when float alone would not give the file's own critical activities. */
  usesLongestPath: boolean;
  calendars: WorkCalendar[];
  resourceNames: string[];
  tasks: TaskRow[];
  links: LinkRow[];
  assignments: AssignmentRow[];
  codes: CodeTables;
  /** The project's own node is the first. */
  wbsIds: Map<string | null, number>;
}

export interface TaskRow {
  id: number;
  code: string;
  activity: Activity;
  work: P6Work;
  calendarId: number;
  hasPredecessor: boolean;
}

export interface AssignmentRow extends Pick<TaskRow, 'activity' | 'work'> {
  taskId: number;
  resourceId: number;
}

interface LinkRow {
  predecessorId: number;
  successorId: number;
  type: RelationType;
  lagMinutes: number;
}

const ACTIVITY_ID_LENGTH = 40;
const RESOURCE_NAME_LENGTH = 100;

export async function planOf(project: Project, today: Day, losses: LossReport, pacer: Pacer): Promise<WritePlan> {
  const texts = new TextFitter(losses);
  const plan: WritePlan = {
    project,
    writtenAt: startOfDay(today),
    texts,
    usesLongestPath: false,
    calendars: [project.calendars[0]],
    resourceNames: [],
    tasks: [],
    links: [],
    assignments: [],
    codes: new CodeTables(texts),
    wbsIds: new Map([[null, 1]]),
  };
  await pacer.each(project.wbs, (node, index) => plan.wbsIds.set(node.id, index + 2));
  const resourceIds = new Map<string, number>();
  await pacer.each(project.resources, ({ id, name, trade }, index) => {
    resourceIds.set(id, plan.resourceNames.push(texts.fitFilled(name, RESOURCE_NAME_LENGTH, String(index + 1))));
    if (trade !== null) losses.add('resourceGroups');
  });

  const calendarIds = new Map([[project.calendars[0], 1]]);
  const activityIds = new UniqueNames(ACTIVITY_ID_LENGTH);
  const tasksById = new Map<string, TaskRow>();
  await pacer.each(project.activities, (activity, index) => {
    const id = index + 1;
    const work = p6WorkOf(activity, project.dataDate, losses);
    let calendarId = calendarIds.get(work.calendar);
    if (calendarId === undefined) calendarIds.set(work.calendar, (calendarId = plan.calendars.push(work.calendar)));
    const code = texts.fitUnique(activity.code, activityIds, String(id));
    const task: TaskRow = { id, code, activity, work, calendarId, hasPredecessor: false };
    plan.tasks.push(task);
    tasksById.set(activity.id, task);
    activity.resourceIds.forEach((resourceId) =>
      plan.assignments.push({ taskId: id, resourceId: resourceIds.get(resourceId)!, activity, work }),
    );
    plan.codes.add(id, activity);
    if (!activity.isComplete && activity.isCritical !== (activity.totalFloatDays ?? 1) <= 0)
      plan.usesLongestPath = true;
  });

  const written = new Set<string>();
  await pacer.each(project.relations, (relation) => {
    const predecessor = tasksById.get(relation.predecessorId);
    const successor = tasksById.get(relation.successorId);
    const key = `${relation.predecessorId}\0${relation.type}${relation.successorId}`;
    // P6 links neither WBS nodes nor an activity to itself, and a pair only once in each way.
    if (!predecessor || !successor || predecessor === successor || written.has(key)) return losses.add('links');
    written.add(key);
    successor.hasPredecessor = true;
    const lagMinutes = relation.lagDays === 0 ? 0 : lagMinutesOf(relation, predecessor, successor, project, losses);
    plan.links.push({ predecessorId: predecessor.id, successorId: successor.id, type: relation.type, lagMinutes });
  });
  losses.add('rowOrder', await reorderedBranchCount(plan, pacer));
  return plan;
}

/** All lags of a P6 project count on one kind of calendar, so an elapsed lag becomes the working time that it spans. */
function lagMinutesOf(
  link: Relation,
  predecessor: TaskRow,
  successor: TaskRow,
  project: Project,
  losses: LossReport,
): number {
  const { minutes, calendar } = lagOf(project, link, predecessor.activity.calendar, successor.activity.calendar);
  const asWritten = { ...link, isElapsed: false };
  const countedOn = lagOf(project, asWritten, predecessor.work.calendar, successor.work.calendar).calendar;
  if (countedOn === calendar) return minutes;
  losses.add(link.isElapsed ? 'elapsedLags' : 'lags');
  const from = link.type[0] === 'F' ? predecessor.work.finish : predecessor.work.start;
  if (!link.isElapsed || countedOn === null) return minutes;
  if (from === null) return link.lagDays * countedOn.hoursPerDay * 60;
  return workingMinutesBetween(countedOn, from, from + Math.round(minutes));
}

/** An XER has no order of rows. P6 lists a branch's activities by date, above the branches within it. */
async function reorderedBranchCount({ project, tasks }: WritePlan, pacer: Pacer): Promise<number> {
  const firstBranchUnder = new Map<string | null, number>();
  await pacer.each(project.wbs, ({ parentId, sortOrder }) => {
    if (!firstBranchUnder.has(parentId)) firstBranchUnder.set(parentId, sortOrder);
  });
  const latest = new Map<string | null, Pick<Activity, 'start' | 'code'>>();
  const reordered = new Set<string | null>();
  await pacer.each(tasks, ({ code, work, activity: { wbsId, sortOrder } }) => {
    const previous = latest.get(wbsId);
    const row = { code, start: work.start };
    const isBelowBranch = sortOrder > (firstBranchUnder.get(wbsId) ?? Infinity);
    if (isBelowBranch || (previous && comparePlanned(previous, row) > 0)) reordered.add(wbsId);
    latest.set(wbsId, row);
  });
  return reordered.size;
}
