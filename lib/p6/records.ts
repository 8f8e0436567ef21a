import type { Shifts } from '../model/calendar';
import type { ActivityKind, LagCalendar, RelationType } from '../model/schedule';
import type { Day, WallTime } from '../model/wall-time';

/** What an XER or a P6 XML file states, before anything is derived. Null is absent, and references may dangle. */
export interface P6Records {
  /** Baselines and stubs of other projects are not among these. */
  projects: P6Project[];
  /** These projects are in the file only as the far ends of links. */
  referredProjects: P6Project[];
  /** Activities of which nothing could be read. */
  unreadableRows: number;
  /** These are by id, and hold the global entries together with each project's own. */
  calendars: Map<string, P6Calendar>;
  resourceNames: Map<string, string>;
  codeTypeNames: Map<string, string>;
  codeValues: Map<string, P6CodeValue>;
  /** Only the text fields of activities are named here. */
  userFieldNames: Map<string, string>;
  topicNames: Map<string, string>;
}

export type FloatBasis = 'finish' | 'start' | 'smallest';

export interface P6Project {
  id: string;
  name: string;
  dataDate: WallTime | null;
  defaultCalendarId: string | null;
  /** Critical means on the longest path, not short of float. */
  usesLongestPath: boolean;
  criticalFloatHours: number | null;
  /** Which early and late dates give the float of an activity that states none. Null derives none. */
  floatBasis: FloatBasis | null;
  lagCalendar: LagCalendar | null;
  /** The project itself has no node. */
  wbs: P6WbsNode[];
  activities: P6Activity[];
  /** The key is the activity's id, and `detailsOf` fills the map. Projects of one file may share it. */
  details: Map<string, P6Details>;
  /** The activities of its current baseline, where the file holds it. */
  baselineActivities: readonly P6Activity[];
}

export interface P6WbsNode {
  id: string;
  parentId: string | null;
  code: string;
  name: string;
  sequence: number | null;
}

export type ActivityType = ActivityKind | 'startMilestone' | 'finishMilestone';
export type ActivityStatus = 'notStarted' | 'inProgress' | 'complete';
export type PercentType = 'physical' | 'duration' | 'units';

/** A finish that says the work has no end. Unlike an absent one, it lets no other finish stand in. */
export const NO_END: WallTime = Infinity;

export interface P6Activity {
  id: string;
  code: string;
  name: string;
  wbsId: string | null;
  calendarId: string | null;
  kind: ActivityType | null;
  status: ActivityStatus | null;
  /** Only P6 XML states the dates that P6 displays. */
  start: WallTime | null;
  finish: WallTime | null;
  actualStart: WallTime | null;
  actualFinish: WallTime | null;
  /** The remaining early dates. */
  remainingStart: WallTime | null;
  remainingFinish: WallTime | null;
  earlyStart: WallTime | null;
  earlyFinish: WallTime | null;
  plannedStart: WallTime | null;
  plannedFinish: WallTime | null;
  suspend: WallTime | null;
  resume: WallTime | null;
  /** The remaining late dates, needed only to derive float. */
  lateStart: WallTime | null;
  lateFinish: WallTime | null;
  plannedHours: number | null;
  remainingHours: number | null;
  totalFloatHours: number | null;
  percentType: PercentType | null;
  /** Each percent runs from 0 to 100. A missing duration percent follows from the hours. */
  physicalPercent: number | null;
  durationPercent: number | null;
  unitsPercent: number | null;
  /** P6 XML's copy of the chosen percent. */
  statedPercent: number | null;
  isCritical: boolean | null;
  isOnLongestPath: boolean | null;
}

/** What other tables attach to one activity, in file order. */
export interface P6Details {
  resourceIds: string[];
  codeValueIds: string[];
  userValues: { fieldId: string; text: string }[];
  predecessors: P6Link[];
  notes: P6Note[];
}

export interface P6Link {
  predecessorId: string;
  type: RelationType;
  lagHours: number | null;
}

export interface P6Note {
  topicId: string | null;
  /** `NoteKeeper` has taken off its tags, and left its character references. */
  html: string;
}

export interface P6CodeValue {
  typeId: string;
  parentId: string | null;
  shortName: string;
  description: string;
}

export interface P6Calendar {
  id: string;
  name: string;
  baseId: string | null;
  /** The fallback for a project that names no calendar. */
  isDefault: boolean;
  hoursPerDay: number | null;
  /** The week starts on Monday, and a day that the file does not list is null or missing. `shiftsOf` makes each day. */
  week: readonly (Shifts | null)[];
  exceptions: ReadonlyMap<Day, Shifts>;
}

export function emptyRecords(): P6Records {
  return {
    projects: [],
    referredProjects: [],
    unreadableRows: 0,
    calendars: new Map(),
    resourceNames: new Map(),
    codeTypeNames: new Map(),
    codeValues: new Map(),
    userFieldNames: new Map(),
    topicNames: new Map(),
  };
}

export function detailsOf(details: Map<string, P6Details>, activityId: string): P6Details {
  let entry = details.get(activityId);
  if (!entry)
    details.set(
      activityId,
      (entry = { resourceIds: [], codeValueIds: [], userValues: [], predecessors: [], notes: [] }),
    );
  return entry;
}
