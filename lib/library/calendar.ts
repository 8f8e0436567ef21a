import type { Match } from '../changes/matching';
import { referenceTo, type RowReference } from '../changes/row-references';
import type { Pacer } from '../io/pacer';
import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import type { DaySpan } from '../model/span';
import { wbsPath } from '../model/wbs-path';
import type { ProjectFacts } from './fingerprint';
import { fileDayOf, type Dated } from './order';

/** An event that a calendar may hold. */
export interface RecordedEvent {
  /** Its UID is the hash of this. */
  key: string;
  row: RowReference;
  /** Its cancellation needs this once the work is gone. */
  title: string;
  /** It last went out on these days. Null only reserves the key, for an event that may or may not have gone out. */
  days: DaySpan | null;
  /** It has gone out on other days too. No share tells whether it arrived, so its correction is sent from then on. */
  hasMoved: boolean;
  /** It went out under the trade choices with these keys, or under `ALL_TRADES`. */
  picks: string[];
}

/** Each project has one, for all its calendar exports. */
export interface CalendarRecord {
  events: RecordedEvent[];
  /** The last SEQUENCE that each file's export had, by the file's id. */
  sequences: Record<string, number>;
}

export const ALL_TRADES = '';

/** The next calendar export starts from this. */
export interface JobCalendar {
  /** It is part of each new key, so that two jobs never share a UID. */
  name: string;
  sequence: number;
  events: readonly RecordedEvent[];
  /** The open file is the job's newest, and whole. Only then is work that it lacks removed work. */
  isCurrent: boolean;
  /** This is set where an older file is open and the newest one's calendar has gone out. The newest is its `earlier`. */
  newest: Match | null;
}

/** Exports other than the calendar's never look at it. */
export const NO_CALENDAR: JobCalendar = { name: '', sequence: 0, events: [], isCurrent: false, newest: null };

export function joinedRecords(records: CalendarRecord[]): CalendarRecord {
  return {
    events: records.flatMap(({ events }) => events),
    sequences: Object.assign({}, ...records.map(({ sequences }) => sequences)),
  };
}

/** Version 1.1.0 gave the minute of the export, which stays below this for another century. */
const LOWEST_SEQUENCE = 100_000_000;
const SEQUENCES_PER_DAY = 10_000;

/**
 * Calendars keep the copy of an event with the higher number, so it rises with the file's age and not with the time of
 * the export. The numbers already given overrule that, since the user can correct the order.
 */
export function sequenceOf(
  facts: Dated & Pick<ProjectFacts, 'finishedCount'>,
  given: Record<string, number> = {},
  newerIds: string[] = [],
): number {
  const day = Math.max(fileDayOf(facts) ?? 0, 0);
  const byAge = LOWEST_SEQUENCE + day * SEQUENCES_PER_DAY + Math.min(facts.finishedCount, SEQUENCES_PER_DAY - 1);
  const givenTo = (isNewer: boolean): number[] =>
    Object.keys(given)
      .filter((id) => newerIds.includes(id) === isNewer)
      .map((id) => given[id] + (isNewer ? -1 : 1));
  return Math.min(Math.max(byAge, ...givenTo(false)), ...givenTo(true));
}

const ROW_NUMBER = /^\d*$/;

/** Gives activities their first keys, and removed work that of its `owner`. Users' calendars hold UIDs of this form, so it must not change. */
export async function createKeyMaker(
  project: Project,
  name: string,
  taken: Set<string>,
  pacer: Pacer,
): Promise<(activity: Activity, owner?: Project) => string> {
  const pathsIn = oncePer((_: Project) => new Map<string | null, string>());
  // Project's ID is a row number, which moves when rows are added, so there the place and the name stand in.
  const labelOf = ({ code, name: activityName, wbsId }: Activity, owner = project): string => {
    if (!ROW_NUMBER.test(code)) return code;
    const paths = pathsIn(owner);
    if (!paths.has(wbsId)) {
      const names = wbsPath(owner, wbsId).map((node) => node.name || node.code);
      paths.set(wbsId, names.join(' › '));
    }
    return `${paths.get(wbsId)}\n${activityName}`;
  };
  // Twins are numbered over the whole project, so that no filter changes a key.
  const counts = new Map<string, number>();
  const twins = new Map<Activity, number>();
  await pacer.each(project.activities, (activity) => {
    const label = labelOf(activity);
    const twin = counts.get(label) ?? 0;
    counts.set(label, twin + 1);
    if (twin > 0) twins.set(activity, twin);
  });
  return (activity, owner) => {
    const label = labelOf(activity, owner);
    let key = JSON.stringify([name, label, twins.get(activity) ?? 0]);
    for (let twin = counts.get(label) ?? 1; taken.has(key); counts.set(label, ++twin))
      key = JSON.stringify([name, label, twin]);
    taken.add(key);
    return key;
  };
}

/** Stands for an event that went out, if at all, where nothing recorded it. */
export function reservedEvent(key: string, activity: Activity, project: Project, fileId: string): RecordedEvent {
  const title = `${activity.code} ${activity.name}`;
  return { key, row: referenceTo(activity, project, fileId), title, days: null, hasMoved: false, picks: [] };
}
