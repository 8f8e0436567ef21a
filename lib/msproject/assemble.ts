import { MAX_ACTIVITIES } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { tooLarge } from '../io/read-error';
import { buildProject, type ProjectDraft } from '../model/build-project';
import type { Activity, Project, Relation, Resource } from '../model/schedule';
import { MINUTES_PER_DAY } from '../model/wall-time';
import { flattenCalendars } from './calendars';
import { CodeBook } from './codes';
import { isSummaryRow, outlineOf, wbsCodeOf, type Outline } from './outline';
import type { ProjectRecords } from './records';

/** Activities and summary rows together. A reader stops at this many, before the records fill the memory. */
export const MAX_TASK_ROWS = 1.5 * MAX_ACTIVITIES;

const DEFAULT_MINUTES_PER_DAY = 480;
const NO_PAUSES: readonly never[] = [];
const NOBODY: readonly string[] = [];

/** The length of a working day, given what the file states. */
export function minutesPerDayOf(stated: number | null): number {
  return stated !== null && stated >= 1 && stated <= MINUTES_PER_DAY ? stated : DEFAULT_MINUTES_PER_DAY;
}

/** Settles what Project's records mean, the same way for MPP, Project XML and MPX. It fills the pacer's stage. */
export async function assembleProject(records: ProjectRecords, pacer: Pacer): Promise<Project> {
  if (records.tasks.length > MAX_TASK_ROWS) throw tooLarge();
  const minutesPerDay = minutesPerDayOf(records.minutesPerDay);
  const outline = await outlineOf(records.tasks, pacer);
  const work = outline.rows.filter((row) => !isSummaryRow(row)).map((row) => row.task);
  const { projectCalendar, byUid: calendars } = await flattenCalendars(records, work, minutesPerDay, pacer);
  const { resources, resourceIdsByTask } = await staffOf(records, pacer);
  const codeBook = new CodeBook(records);
  await pacer.step(0.25);

  const wbs: ProjectDraft['wbs'][number][] = [];
  const activities: Activity[] = [];
  await pacer.each(outline.rows, (row, sortOrder) => {
    const { task, id } = row;
    const parentId = row.parent ? row.parent.id : null;
    if (isSummaryRow(row)) {
      wbs.push({ id, parentId, code: wbsCodeOf(row), name: task.name, sortOrder });
      return;
    }
    const dayLength = task.isElapsed ? MINUTES_PER_DAY : minutesPerDay;
    const isComplete = task.percentComplete >= 100 || task.actualFinish !== null;
    activities.push({
      id,
      key: String(task.uid),
      code: String(task.rowId),
      name: task.name,
      kind: 'task',
      wbsId: parentId,
      sortOrder,
      start: task.start,
      finish: task.finish,
      actualStart: task.actualStart,
      actualFinish: task.actualFinish,
      baselineFinish: task.baselineFinish,
      resume: null,
      pauses: NO_PAUSES,
      remainingDays: null,
      durationDays: task.durationMinutes === null ? null : task.durationMinutes / dayLength,
      isElapsed: task.isElapsed,
      percentComplete: task.percentComplete,
      isComplete,
      totalFloatDays: task.totalSlackMinutes === null ? null : task.totalSlackMinutes / dayLength,
      isCritical: task.isCritical,
      isMilestone: task.isMilestone,
      notes: task.notes?.trim() || null,
      resourceIds: resourceIdsByTask.get(task.uid) ?? NOBODY,
      codes: codeBook.codesOf(task.fields),
      calendar: calendars.get(task.calendarUid) ?? projectCalendar,
    });
  });
  await pacer.step(0.5);

  const relations = await relationsOf(records, outline, minutesPerDay, pacer);
  await pacer.step(0.7);
  const heading = { id: '1', name: records.title.trim(), dataDate: records.statusDate };
  return buildProject({ ...heading, defaultCalendar: projectCalendar, wbs, activities, relations, resources }, pacer);
}

/** A resource without a name is Project's stand-in for nobody. */
async function staffOf(
  records: ProjectRecords,
  pacer: Pacer,
): Promise<{ resources: Resource[]; resourceIdsByTask: Map<number, string[]> }> {
  const byUid = new Map<number, Resource>();
  await pacer.each(records.resources, ({ uid, name, group }) => {
    if (name.trim() !== '') byUid.set(uid, { id: String(uid), name, trade: group?.trim() || null });
  });
  const resourceIdsByTask = new Map<number, string[]>();
  await pacer.each(records.assignments, ({ taskUid, resourceUid }) => {
    const resource = byUid.get(resourceUid);
    if (!resource) return;
    const ids = resourceIdsByTask.get(taskUid);
    if (ids) ids.push(resource.id);
    else resourceIdsByTask.set(taskUid, [resource.id]);
  });
  return { resources: Array.from(byUid.values()), resourceIdsByTask };
}

async function relationsOf(
  records: ProjectRecords,
  outline: Outline,
  minutesPerDay: number,
  pacer: Pacer,
): Promise<Relation[]> {
  const relations: Relation[] = [];
  await pacer.each(records.links, (link) => {
    const predecessor = outline.byUid.get(link.predecessorUid);
    const successor = outline.byUid.get(link.successorUid);
    if (!predecessor || !successor || predecessor === successor) return;
    // A percentage is a share of the predecessor's duration, and so counts that task's kind of day.
    const isElapsed = link.isPercent ? predecessor.task.isElapsed : link.isElapsed;
    const minutes = link.isPercent ? ((predecessor.task.durationMinutes ?? 0) * link.lag) / 100 : link.lag;
    const lagDays = minutes / (isElapsed ? MINUTES_PER_DAY : minutesPerDay);
    relations.push({ predecessorId: predecessor.id, successorId: successor.id, type: link.type, lagDays, isElapsed });
  });
  return relations;
}
