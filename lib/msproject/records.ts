import type { Shifts } from '../model/calendar';
import type { RelationType } from '../model/schedule';
import type { Day, WallTime } from '../model/wall-time';

/** What an MPP, Project XML or MPX file says, with its syntax decoded and nothing yet interpreted. */
export interface ProjectRecords {
  title: string;
  /** What links from inserted projects call this one. */
  fileName?: string;
  statusDate: WallTime | null;
  savedAt: WallTime | null;
  /** Null, or a figure that is no day's length, counts as 480. */
  minutesPerDay: number | null;
  /** The project calendar is found by unique ID, else by name, else it is "Standard", else the first. */
  calendarUid: number | null;
  calendarName: string | null;
  /** What base calendars inherit, before Monday to Friday. */
  defaultWeek: WeekRecord | null;
  calendars: CalendarRecord[];
  /** Tasks stand in the file's order, without blank and deleted rows. */
  tasks: TaskRecord[];
  links: LinkRecord[];
  resources: ResourceRecord[];
  assignments: AssignmentRecord[];
  /** Absent where the format does not spread work over time. */
  readWork?: ReadWork;
  /** A slow and fuller reading, where `readWork` sees only the gaps that the file spells out. */
  readListedWork?: ReadWork;
  /** The planner's names for text and outline-code fields, by field number. */
  aliases: Map<number, string>;
  /** The entries of all lookup tables and outline codes, by unique ID. */
  lookupValues: Map<number, LookupValueRecord>;
}

/** Working minutes since a task's start, on the task's calendar. */
export interface Stretch {
  from: number;
  to: number;
}

export interface TaskClock {
  start: WallTime;
  finish: WallTime;
  minutesTo(time: WallTime): number;
}

/** Gives the stretches in which each of these tasks' assignments work, in any order. Tasks go by unique ID. */
export type ReadWork = (tasks: ReadonlyMap<number, TaskClock>) => Promise<Map<number, Stretch[]>>;

export interface TaskRecord {
  uid: number;
  /** The row number that Project shows. */
  rowId: number;
  name: string;
  /** Without one, a summary row is given its outline number. */
  wbsCode: string | null;
  /** The row's place in the outline, such as `2.1`, where the file states it. */
  outlineNumber?: string;
  /** The project's own row is at level 0. */
  outlineLevel: number;
  /** The file marks it as a summary or an inserted project. A row with children is a summary without this. */
  isSummary: boolean;
  isActive: boolean;
  /** An external task is the ghost of a task in another file. */
  isExternal: boolean;
  /** The path of an inserted project, or of a ghost's file. Empty where it is not known. */
  otherFile?: string;
  /** An inserted project that the file holds whole. */
  subproject?: ProjectRecords;
  start: WallTime | null;
  finish: WallTime | null;
  /** False where the file gives the finish as a date alone. */
  hasFinishTime?: boolean;
  actualStart: WallTime | null;
  actualFinish: WallTime | null;
  baselineFinish: WallTime | null;
  /** Where the work done so far ends, and where the rest begins. */
  stop?: WallTime | null;
  resume?: WallTime | null;
  durationMinutes: number | null;
  remainingMinutes?: number | null;
  /** Such a duration includes the gaps of a split. */
  isFixedDuration?: boolean;
  /** Duration and slack run round the clock. */
  isElapsed: boolean;
  percentComplete: number;
  totalSlackMinutes: number | null;
  isCritical: boolean;
  isMilestone: boolean;
  /** A reader has reduced the notes to plain text. */
  notes: string | null;
  calendarUid: number | null;
  fields: readonly FieldValueRecord[];
}

export interface FieldValueRecord {
  /** A number that is not in `TEXT_FIELDS` or `OUTLINE_CODE_FIELDS` is ignored. */
  field: number;
  /** The text itself, or the unique ID of a lookup value. */
  value: string | number;
}

export interface LookupValueRecord {
  parentUid: number | null;
  text: string;
}

export interface LinkRecord {
  predecessorUid: number;
  /** A link from another project names it by path and row number. The unique ID is then a ghost's, or nobody's. */
  predecessorPath?: string;
  successorUid: number;
  type: RelationType;
  /** The lag is in minutes or, with `isPercent`, a percentage of the predecessor's duration. */
  lag: number;
  isPercent: boolean;
  isElapsed: boolean;
}

export interface ResourceRecord {
  uid: number;
  name: string;
  group: string | null;
}

export interface AssignmentRecord {
  taskUid: number;
  resourceUid: number;
}

/** A week has seven entries from Monday, and null inherits that day. */
export type WeekRecord = readonly (Shifts | null)[];

export interface CalendarRecord {
  uid: number;
  name: string;
  baseUid: number | null;
  week: WeekRecord;
  exceptions: ExceptionRecord[];
  workWeeks: WorkWeekRecord[];
}

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface ExceptionRecord extends DayRange {
  shifts: Shifts;
  /** Without a recurrence, the exception holds on every day of the range. */
  recurrence: RecurrenceRecord | null;
}

export interface WorkWeekRecord extends DayRange {
  week: WeekRecord;
}

/** The numbers are Project's own, which MPP and Project XML share. What the file leaves out is 0. */
export interface RecurrenceRecord {
  /** The type is one of `RECURRENCE`. */
  type: number;
  /** It recurs every so many days, weeks or months. */
  period: number;
  occurrences: number;
  /** Each day is a bit, from 1 for Sunday to 64 for Saturday. */
  daysOfWeek: number;
  /** 0 is January. */
  month: number;
  monthDay: number;
  /** The first to the fourth are 0 to 3, and the last is 4. */
  monthPosition: number;
  /** Any day is 0, a weekday 1 and a weekend day 2. Sunday to Saturday are 3 to 9. */
  monthItem: number;
}

export function emptyRecords(): ProjectRecords {
  return {
    title: '',
    statusDate: null,
    savedAt: null,
    minutesPerDay: null,
    calendarUid: null,
    calendarName: null,
    defaultWeek: null,
    calendars: [],
    tasks: [],
    links: [],
    resources: [],
    assignments: [],
    aliases: new Map(),
    lookupValues: new Map(),
  };
}

const NO_FIELDS: readonly FieldValueRecord[] = [];

/** A task of which the file has said nothing more yet. */
export function newTask(uid: number, rowId: number): TaskRecord {
  return {
    uid,
    rowId,
    name: '',
    wbsCode: null,
    outlineNumber: undefined,
    outlineLevel: 1,
    isSummary: false,
    isActive: true,
    isExternal: false,
    otherFile: undefined,
    start: null,
    finish: null,
    hasFinishTime: true,
    actualStart: null,
    actualFinish: null,
    baselineFinish: null,
    stop: null,
    resume: null,
    durationMinutes: null,
    remainingMinutes: null,
    isElapsed: false,
    percentComplete: 0,
    totalSlackMinutes: null,
    isCritical: false,
    isMilestone: false,
    notes: null,
    calendarUid: null,
    fields: NO_FIELDS,
  };
}
