import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { wbsPath } from '../model/wbs-path';
import type { Comparison } from './comparison';

/**
 * What the calendar UIDs of one version are made from. A calendar replaces an event that has a known UID, so a key
 * must follow its activity through updates, and differ between jobs.
 */
export interface EventKeys {
  /** Part of each key that an activity gives itself. */
  calendarName: string;
  /** The activities whose key is another, mostly one from before a change of ID, name or place. */
  others: ReadonlyMap<Activity, string>;
}

/** For the calendar export. `earlier` goes with the comparison, and cancels removed work. */
export interface JobEventKeys {
  current: EventKeys;
  earlier: EventKeys | null;
}

const ROW_NUMBER = /^\d*$/;

export function firstEventKeys(calendarName: string): EventKeys {
  return { calendarName, others: new Map() };
}

/** Matched work keeps its key from `comparison.earlier`. New work gets one under `jobName` that no other has had. */
export async function followEventKeys(
  project: Project,
  comparison: Comparison,
  { earlierKeys, jobName }: { earlierKeys: EventKeys; jobName: string },
  pacer: Pacer,
): Promise<EventKeys> {
  const { calendarName } = earlierKeys;
  const inherited = await keysOf(comparison.earlier, earlierKeys, pacer);
  const own = await keysOf(project, firstEventKeys(calendarName), pacer);
  const taken = new Set(comparison.counts.new > 0 ? inherited.values() : []);
  const twinsTried = new Map<string, number>();
  const labelOf = createLabels(project);
  const unusedKey = (activity: Activity): string => {
    const label = labelOf(activity);
    let twin = twinsTried.get(label) ?? 0;
    while (taken.has(keyOf(jobName, label, twin))) twin++;
    twinsTried.set(label, twin + 1);
    return keyOf(jobName, label, twin);
  };

  const others = new Map<Activity, string>();
  await pacer.each(project.activities, (activity) => {
    const before = comparison.earlierOf(activity);
    const key = before ? inherited.get(before)! : unusedKey(activity);
    if (key !== own.get(activity)) others.set(activity, key);
  });
  return { calendarName, others };
}

/** Twins are numbered over the whole project, so that no filter changes a key. */
export async function keysOf(project: Project, keys: EventKeys, pacer: Pacer): Promise<Map<Activity, string>> {
  const labelOf = createLabels(project);
  const counts = new Map<string, number>();
  const all = new Map<Activity, string>();
  await pacer.each(project.activities, (activity) => {
    const label = labelOf(activity);
    const twin = counts.get(label) ?? 0;
    counts.set(label, twin + 1);
    all.set(activity, keys.others.get(activity) ?? keyOf(keys.calendarName, label, twin));
  });
  return all;
}

/** Users' calendars hold UIDs made from this form, so it must not change. */
function keyOf(calendarName: string, label: string, twin: number): string {
  return JSON.stringify([calendarName, label, twin]);
}

/** Project's ID is a row number, which moves when rows are added, so there the place and the name stand in. */
function createLabels(project: Project): (activity: Activity) => string {
  const paths = new Map<string | null, string>();
  return ({ code, name, wbsId }) => {
    if (!ROW_NUMBER.test(code)) return code;
    if (!paths.has(wbsId)) {
      const names = wbsPath(project, wbsId).map((node) => node.name || node.code);
      paths.set(wbsId, names.join(' › '));
    }
    return `${paths.get(wbsId)}\n${name}`;
  };
}
