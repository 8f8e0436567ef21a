import type { Activity, Project } from '@/lib/model/schedule';
import { MINUTES_PER_DAY, startOfDay } from '@/lib/model/wall-time';
import { DURATION_UNIT, LINK_TYPES, TEXT_FIELDS } from '@/lib/msproject/vocabulary';

import { buildMpp, rtf } from './mpp';
import type { RowValues } from './tables';

const NOBODY = -65535;

/** Project keeps baselines, costs and timephased work beside what the app reads, and a reader has to pass over them. */
const unreadValues = (count: number, size: number): RowValues =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [2000 + index, Buffer.alloc(size, 0x9c)]));
const UNREAD_OF_TASK = unreadValues(8, 12);
const UNREAD_OF_ASSIGNMENT = unreadValues(3, 60);

/** An MPP14 file that holds the project, for tests and the benchmark. It is not meant to open in Project. */
export function mppFromProject(project: Project): Buffer {
  const minutesPerDay = project.calendars[0].hoursPerDay * 60;
  const tenths = (days: number, isElapsed: boolean): number =>
    days * 10 * (isElapsed ? MINUTES_PER_DAY : minutesPerDay);
  const unit = (isElapsed: boolean): number => (isElapsed ? DURATION_UNIT.elapsedDays : DURATION_UNIT.days);
  // Stored order is not row order in a real file, so the summary rows come last.
  const uids = new Map([...project.activities, ...project.wbs].map(({ id }, index) => [id, index + 1]));
  const resourceUids = new Map(project.resources.map(({ id }, index) => [id, index + 1]));
  const levels = new Map<string | null, number>(project.wbs.map(({ id, depth }) => [id, depth + 1]));
  const codeTypes = new Set(project.activities.flatMap(({ codes }) => codes.map(({ type }) => type)));
  const fields = new Map([...codeTypes].slice(0, TEXT_FIELDS.length).map((type, index) => [type, TEXT_FIELDS[index]]));

  const taskOf = (activity: Activity): RowValues => {
    const { name, start, finish, actualStart, actualFinish, baselineFinish, isElapsed, isCritical, isMilestone } =
      activity;
    const slack = tenths(activity.totalFloatDays ?? 0, isElapsed);
    return {
      ...{ name, start, finish, actualStart, actualFinish, baselineFinish, isCritical, isMilestone },
      sortKey: activity.sortOrder + 1,
      level: (levels.get(activity.wbsId) ?? 0) + 1,
      duration: activity.durationDays === null ? -1 : tenths(activity.durationDays, isElapsed),
      unit: unit(isElapsed),
      percent: activity.percentComplete,
      startSlack: slack,
      finishSlack: slack,
      calendar: project.calendars.indexOf(activity.calendar) + 1,
      notes: activity.notes === null ? null : rtf(rtfBody(activity.notes)),
      ...Object.fromEntries(activity.codes.map(({ type, value }) => [fields.get(type), value])),
      ...UNREAD_OF_TASK,
    };
  };
  return buildMpp({
    title: project.name,
    statusDate: project.dataDate,
    minutesPerDay,
    calendarName: project.calendars[0].name,
    calendars: project.calendars.map(({ name, week, exceptions }) => ({
      name,
      week,
      exceptions: Array.from(exceptions, ([day, shifts]) => ({ from: startOfDay(day), shifts })),
    })),
    aliases: Object.fromEntries(Array.from(fields, ([type, field]) => [field, type])),
    tasks: [
      ...project.activities.map(taskOf),
      ...project.wbs.map(({ name, code, depth, sortOrder }) => ({
        ...{ name, wbs: code, isSummary: true },
        ...{ level: depth + 1, sortKey: sortOrder + 1 },
      })),
    ],
    links: project.relations.map(({ predecessorId, successorId, type, lagDays, isElapsed }) => ({
      from: uids.get(predecessorId),
      to: uids.get(successorId),
      type: LINK_TYPES.indexOf(type),
      lag: tenths(lagDays, isElapsed),
      unit: unit(isElapsed),
    })),
    resources: project.resources.map(({ name, trade }) => ({ name, group: trade })),
    assignments: project.activities.flatMap(({ id, resourceIds }) => {
      const resources =
        resourceIds.length > 0 ? resourceIds.map((resourceId) => resourceUids.get(resourceId)) : [NOBODY];
      return resources.map((resource) => ({ task: uids.get(id), resource, ...UNREAD_OF_ASSIGNMENT }));
    }),
  });
}

function rtfBody(text: string): string {
  return text
    .replace(/[\\{}]/g, '\\$&')
    .replace(/\n/g, '\\par ')
    .replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0)}?`);
}
