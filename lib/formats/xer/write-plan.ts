import type { Pacer } from '../../io/pacer';
import type { WorkCalendar } from '../../model/calendar';
import type { Activity, ActivityCode, Project, Relation } from '../../model/schedule';
import { MINUTES_PER_DAY, startOfDay, type Day, type WallTime } from '../../model/wall-time';
import type { ActivityKind, ActivityStatus } from '../../p6/records';

/** A project renumbered and restated as P6 needs it. Every id is a row's place, from 1. */
export interface WritePlan {
  project: Project;
  start: WallTime;
  dataDate: WallTime;
  /** Set when float alone would not give the file's own critical activities. */
  usesLongestPath: boolean;
  calendars: WorkCalendar[];
  tasks: TaskRow[];
  links: LinkRow[];
  lostLinks: number;
  assignments: { task: TaskRow; resourceId: number }[];
  codeTypes: string[];
  codeValues: CodeValueRow[];
  taskCodes: { task: TaskRow; value: CodeValueRow }[];
  /** The project's own node is the first. */
  wbsIds: Map<string | null, number>;
}

export interface TaskRow {
  id: number;
  activity: Activity;
  kind: ActivityKind;
  status: ActivityStatus;
  calendarId: number;
  hoursPerDay: number;
  hasPredecessor: boolean;
}

interface LinkRow {
  relation: Relation;
  predecessor: TaskRow;
  successor: TaskRow;
}

interface CodeValueRow {
  id: number;
  typeId: number;
  value: string;
}

/** P6 has no elapsed durations. It puts such work on a calendar that never stops. */
const ROUND_THE_CLOCK: WorkCalendar = {
  id: 'elapsed',
  name: 'Elapsed time',
  hoursPerDay: 24,
  week: Array.from({ length: 7 }, () => [{ from: 0, to: MINUTES_PER_DAY }]),
  exceptions: new Map(),
};

export async function planOf(project: Project, today: Day, pacer: Pacer): Promise<WritePlan> {
  const start = project.startDate ?? project.dataDate ?? startOfDay(today);
  const plan: WritePlan = {
    project,
    start,
    dataDate: project.dataDate ?? start,
    usesLongestPath: false,
    calendars: [],
    tasks: [],
    links: [],
    lostLinks: 0,
    assignments: [],
    codeTypes: [],
    codeValues: [],
    taskCodes: [],
    wbsIds: new Map([[null, 1]]),
  };
  await pacer.each(project.wbs, (node, index) => plan.wbsIds.set(node.id, index + 2));
  const resourceIds = new Map<string, number>();
  await pacer.each(project.resources, (resource, index) => resourceIds.set(resource.id, index + 1));
  const calendarId = numbering(plan.calendars);
  calendarId(project.calendars[0]);
  const codeValue = codeValueRows(plan);

  const tasksById = new Map<string, TaskRow>();
  await pacer.each(project.activities, (activity, index) => {
    const calendar = activity.isElapsed ? ROUND_THE_CLOCK : activity.calendar;
    const status = statusOf(activity);
    const task: TaskRow = {
      id: index + 1,
      activity,
      kind: kindOf(activity, status),
      status,
      calendarId: calendarId(calendar),
      hoursPerDay: calendar.hoursPerDay,
      hasPredecessor: false,
    };
    plan.tasks.push(task);
    tasksById.set(activity.id, task);
    activity.resourceIds.forEach((id) => plan.assignments.push({ task, resourceId: resourceIds.get(id)! }));
    activity.codes.forEach((code) => plan.taskCodes.push({ task, value: codeValue(code) }));
    if (!activity.isComplete && activity.isCritical !== (activity.totalFloatDays ?? 1) <= 0)
      plan.usesLongestPath = true;
    // P6 needs a data date. Without one, the status is as of the last thing that happened.
    const latestActual = activity.actualFinish ?? activity.actualStart;
    if (project.dataDate === null && latestActual !== null) plan.dataDate = Math.max(plan.dataDate, latestActual);
  });

  const written = new Set<string>();
  await pacer.each(project.relations, (relation) => {
    const predecessor = tasksById.get(relation.predecessorId);
    const successor = tasksById.get(relation.successorId);
    const key = `${relation.predecessorId}\0${relation.type}${relation.successorId}`;
    // P6 links neither WBS nodes nor an activity to itself, and a pair only once in each way.
    if (!predecessor || !successor || predecessor === successor || written.has(key)) return void plan.lostLinks++;
    written.add(key);
    successor.hasPredecessor = true;
    plan.links.push({ relation, predecessor, successor });
  });
  return plan;
}

function statusOf({ isComplete, actualStart, percentComplete }: Activity): ActivityStatus {
  if (isComplete) return 'complete';
  return actualStart !== null || percentComplete > 0 ? 'inProgress' : 'notStarted';
}

/** A P6 milestone has one date and is never half done. Any other stays a task, which keeps its dates and progress. */
function kindOf({ isMilestone, start, finish }: Activity, status: ActivityStatus): ActivityKind {
  if (!isMilestone || start !== finish || status === 'inProgress') return 'task';
  return (start ?? 0) % MINUTES_PER_DAY < MINUTES_PER_DAY / 2 ? 'startMilestone' : 'finishMilestone';
}

/** Gives each new item the next number, and adds it to the list. */
function numbering<Item>(list: Item[]): (item: Item) => number {
  const numbers = new Map<Item, number>();
  return (item) => {
    let number = numbers.get(item);
    if (number === undefined) numbers.set(item, (number = list.push(item)));
    return number;
  };
}

function codeValueRows({ codeTypes, codeValues }: WritePlan): (code: ActivityCode) => CodeValueRow {
  const typeId = numbering(codeTypes);
  const rows = new Map<ActivityCode, CodeValueRow>();
  return (code) => {
    let row = rows.get(code);
    if (!row) {
      row = { id: codeValues.length + 1, typeId: typeId(code.type), value: code.value };
      rows.set(code, row);
      codeValues.push(row);
    }
    return row;
  };
}
