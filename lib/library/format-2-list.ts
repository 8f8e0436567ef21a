import * as v from 'valibot';

import type { Pacer } from '../io/pacer';
import { buildProject } from '../model/build-project';
import { STANDARD_CALENDAR } from '../model/calendar';
import type { Activity, ActivityCode, ActivityKind, Project } from '../model/schedule';
import { MINUTES_PER_DAY, type WallTime } from '../model/wall-time';

/** Format 2 stored a list for each version. It is all that is left of a file that an update replaced. */
export interface Format2List {
  project: Project;
  /** These activities took their calendar keys from an earlier version. */
  eventKeys: Map<Activity, string>;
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

const LINE = v.tuple([v.picklist(['head', 'branches', 'resources', 'codes', 'activities']), v.array(v.any())]);
const [COMPLETE, MILESTONE, CRITICAL] = [1, 2, 4];

/** Takes the list's lines, each a table's name and some of its rows. Null for a list that is missing or cut short. */
export async function readFormat2List(lines: unknown[], pacer: Pacer): Promise<Format2List | null> {
  const tables: Tables = { head: [], branches: [], resources: [], codes: [], activities: [] };
  for (const line of lines) if (v.is(LINE, line)) tables[line[0]].push(...line[1]);
  const [name, dataDate, , activityCount] = tables.head[0] ?? [];
  if (activityCount !== tables.activities.length) return null;

  const branchId = (index: number | null): string | null => (index === null ? null : `branch:${index}`);
  const activities: Activity[] = [];
  const eventKeys = new Map<Activity, string>();
  await pacer.each(tables.activities, (row, index) => {
    const [key, code, name, branch, sortOrder, kind, start, finish, actualStart, minutes, flags] = row;
    const isComplete = (flags & COMPLETE) !== 0;
    const activity: Activity = {
      ...{ id: `earlier:${index}`, key, code, name, wbsId: branchId(branch), sortOrder, kind, start, finish },
      ...{ actualStart, actualFinish: isComplete ? finish : null, isComplete, percentComplete: isComplete ? 100 : 0 },
      ...{ baselineFinish: null, remainingDays: null, totalFloatDays: null, notes: null, pauses: [] },
      // As an elapsed duration, this gives the same days without the activity's calendar.
      ...{ durationDays: minutes / MINUTES_PER_DAY, isElapsed: true, calendar: STANDARD_CALENDAR },
      isCritical: (flags & CRITICAL) !== 0,
      isMilestone: (flags & MILESTONE) !== 0,
      resourceIds: row[11].map(String),
      codes: row[12].map((at) => tables.codes[at]),
    };
    activities.push(activity);
    if (row[13] !== null) eventKeys.set(activity, row[13]);
  });

  const wbs = tables.branches.map(([parent, code, name, sortOrder], index) => {
    return { id: branchId(index)!, parentId: branchId(parent), code, name, sortOrder };
  });
  const resources = tables.resources.map(([name, trade], index) => ({ id: String(index), name, trade }));
  const draft = { id: 'earlier', name, dataDate, defaultCalendar: STANDARD_CALENDAR, wbs, activities, resources };
  return { project: await buildProject({ ...draft, relations: [] }, pacer), eventKeys };
}
