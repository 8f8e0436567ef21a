import type { Pacer } from '../io/pacer';
import { buildProject } from '../model/build-project';
import { STANDARD_CALENDAR } from '../model/calendar';
import type { Activity, ActivityCode, ActivityKind, Project } from '../model/schedule';
import { isMoment, lastDayOf } from '../model/span';
import { MINUTES_PER_DAY, startOfDay, type WallTime } from '../model/wall-time';
import type { EventKeys } from './event-keys';

/** One version of a job, as far as comparing with it and correcting its calendar events takes. */
export interface Version {
  project: Project;
  eventKeys: EventKeys;
}

type Time = WallTime | null;

/** Branches, resources and codes are referred to by their index in their own table. */
interface Tables {
  head: [name: string, dataDate: Time, calendarName: string, activityCount: number][];
  branches: [parent: number | null, code: string, name: string, sortOrder: number][];
  resources: [name: string, group: string | null][];
  codes: ActivityCode[];
  activities: [
    key: string,
    code: string,
    name: string,
    branch: number | null,
    sortOrder: number,
    kind: ActivityKind,
    start: Time,
    finish: Time,
    actualStart: Time,
    elapsedMinutes: number,
    flags: number,
    resources: number[],
    codes: number[],
    eventKey: string | null,
  ][];
}

const [COMPLETE, MILESTONE, CRITICAL] = [1, 2, 4];
/** One call of `JSON` cannot be interrupted, and this many rows take it a few milliseconds on Hermes. */
const ROWS_PER_LINE = 500;
const NONE: readonly never[] = [];

/** The compact list that is stored for a version. Each line is JSON: a table's name, and some of its rows. */
export async function linesOfVersion({ project, eventKeys }: Version, pacer: Pacer): Promise<string[]> {
  const branchIndexes = new Map<string | null, number>();
  const resourceIndexes = new Map<string, number>();
  const codeIndexes = new Map<ActivityCode, number>();
  const tables = emptyTables();
  const resourceIndexOf = (id: string): number => resourceIndexes.get(id)!;
  const codeIndexOf = (code: ActivityCode): number => {
    let index = codeIndexes.get(code);
    if (index === undefined) codeIndexes.set(code, (index = tables.codes.push(code) - 1));
    return index;
  };

  tables.head.push([project.name, project.dataDate, eventKeys.calendarName, project.activities.length]);
  await pacer.each(project.wbs, ({ id, parentId, code, name, sortOrder }, index) => {
    branchIndexes.set(id, index);
    tables.branches.push([branchIndexes.get(parentId) ?? null, code, name, sortOrder]);
  });
  await pacer.each(project.resources, ({ id, name, trade }, index) => {
    resourceIndexes.set(id, index);
    tables.resources.push([name, trade]);
  });
  await pacer.each(project.activities, (one) => {
    tables.activities.push([
      one.key,
      one.code,
      one.name,
      branchIndexes.get(one.wbsId) ?? null,
      one.sortOrder,
      one.kind,
      one.start,
      one.finish,
      one.actualStart,
      elapsedMinutesOf(one),
      (one.isComplete ? COMPLETE : 0) | (one.isMilestone ? MILESTONE : 0) | (one.isCritical ? CRITICAL : 0),
      one.resourceIds.map(resourceIndexOf),
      one.codes.map(codeIndexOf),
      eventKeys.others.get(one) ?? null,
    ]);
  });

  const lines: string[] = [];
  for (const [table, rows] of Object.entries(tables)) {
    for (let from = 0; from < rows.length; from += ROWS_PER_LINE) {
      lines.push(JSON.stringify([table, rows.slice(from, from + ROWS_PER_LINE)]));
      await pacer.step();
    }
  }
  return lines;
}

/** Null for a list that is damaged or cut short. */
export async function versionOfLines(lines: readonly string[], pacer: Pacer): Promise<Version | null> {
  const tables = emptyTables();
  for (const line of lines) {
    if (!addRows(tables, line)) return null;
    await pacer.step();
  }
  const [name, dataDate, calendarName, activityCount] = tables.head[0] ?? [];
  if (activityCount !== tables.activities.length) return null;

  const branchId = (index: number | null): string | null => (index === null ? null : `branch:${index}`);
  const wbs = tables.branches.map(([parent, code, name, sortOrder], index) => {
    return { id: branchId(index)!, parentId: branchId(parent), code, name, sortOrder };
  });
  const resources = tables.resources.map(([name, trade], index) => ({ id: String(index), name, trade }));
  const resourceIdAt = (index: number): string => resources[index].id;
  const codeAt = (index: number): ActivityCode => tables.codes[index];
  const activities: Activity[] = [];
  const others = new Map<Activity, string>();
  // Indexed, since Hermes walks an iterator to destructure an array.
  await pacer.each(tables.activities, (row, index) => {
    const flags = row[10];
    const activity: Activity = {
      id: `earlier:${index}`,
      key: row[0],
      code: row[1],
      name: row[2],
      wbsId: row[3] === null ? null : wbs[row[3]].id,
      sortOrder: row[4],
      kind: row[5],
      start: row[6],
      finish: row[7],
      actualStart: row[8],
      actualFinish: flags & COMPLETE ? row[7] : null,
      baselineFinish: null,
      pauses: NONE,
      durationDays: row[9] / MINUTES_PER_DAY,
      remainingDays: null,
      isElapsed: true,
      percentComplete: flags & COMPLETE ? 100 : 0,
      isComplete: (flags & COMPLETE) !== 0,
      totalFloatDays: null,
      isCritical: (flags & CRITICAL) !== 0,
      isMilestone: (flags & MILESTONE) !== 0,
      notes: null,
      resourceIds: row[11].map(resourceIdAt),
      codes: row[12].map(codeAt),
      calendar: STANDARD_CALENDAR,
    };
    activities.push(activity);
    if (row[13] !== null) others.set(activity, row[13]);
  });

  const draft = { id: 'earlier', name, dataDate, defaultCalendar: STANDARD_CALENDAR, wbs, activities, resources };
  return { project: await buildProject({ ...draft, relations: NONE }, pacer), eventKeys: { calendarName, others } };
}

/** From the start to the end of the last day. As an elapsed duration, this gives the same days without a calendar. */
function elapsedMinutesOf(activity: Activity): number {
  const start = activity.start ?? activity.finish;
  return start === null || isMoment(activity) ? 0 : startOfDay(lastDayOf(activity)! + 1) - start;
}

function emptyTables(): Tables {
  return { head: [], branches: [], resources: [], codes: [], activities: [] };
}

function addRows(tables: Tables, line: string): boolean {
  try {
    const [table, rows]: [keyof Tables, never[]] = JSON.parse(line);
    tables[table].push(...rows);
    return true;
  } catch {
    return false;
  }
}
