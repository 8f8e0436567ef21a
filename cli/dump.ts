import { ReadError } from '@/lib/io/read-error';
import { isWorkingDay } from '@/lib/model/calendar';
import type { Activity, Project } from '@/lib/model/schedule';
import { dayOf, isoWallTime, type WallTime } from '@/lib/model/wall-time';
import { wbsPath } from '@/lib/model/wbs-path';

import { readScheduleFile, type FileOptions } from './file-source';

const WORKDAYS_SHOWN = 21;

/** Gives one line of JSON for the file, also when it is refused. */
export async function dumpLine(file: string, options: FileOptions): Promise<string> {
  try {
    const { format, projects, warnings } = await readScheduleFile(file, { ...options, mayGuess: true });
    return JSON.stringify({ file, format, warnings, projects: projects.map(dumpProject) });
  } catch (error) {
    if (!(error instanceof ReadError)) throw error;
    return JSON.stringify({ file, error: error.code, cause: error.reason });
  }
}

function dumpProject(project: Project): object {
  const resourceNames = new Map(project.resources.map(({ id, name }) => [id, name]));
  return {
    name: project.name,
    dataDate: timeText(project.dataDate),
    activities: project.activities.map((activity) => ({
      id: activity.id,
      code: activity.code,
      name: activity.name,
      wbs: wbsPath(project, activity.wbsId).map((node) => node.name),
      start: timeText(activity.start),
      finish: timeText(activity.finish),
      actualStart: timeText(activity.actualStart),
      actualFinish: timeText(activity.actualFinish),
      baselineFinish: timeText(activity.baselineFinish),
      durationDays: activity.durationDays,
      percentComplete: activity.percentComplete,
      totalFloatDays: activity.totalFloatDays,
      isCritical: activity.isCritical,
      isMilestone: activity.isMilestone,
      notes: activity.notes,
      resources: activity.resourceIds.map((id) => resourceNames.get(id)),
      codes: codesOf(activity),
      workdays: workdaysOf(activity),
    })),
    relations: project.relations.map(({ predecessorId, successorId, type, lagDays }) => ({
      predecessorId,
      successorId,
      type,
      lagDays,
    })),
  };
}

/** One value for each name: the last, and an activity code rather than a user field. */
function codesOf({ codes }: Activity): Record<string, string> {
  const ranked = [...codes.filter((code) => code.isUserField), ...codes.filter((code) => !code.isUserField)];
  return Object.fromEntries(ranked.map(({ type, value }) => [type, value]));
}

function timeText(time: WallTime | null): string | null {
  return time === null ? null : isoWallTime(time);
}

function workdaysOf({ start, calendar }: Activity): string | null {
  if (start === null) return null;
  let flags = '';
  for (let offset = 0; offset < WORKDAYS_SHOWN; offset++)
    flags += isWorkingDay(calendar, dayOf(start) + offset) ? 1 : 0;
  return flags;
}
