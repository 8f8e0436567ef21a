import type { WorkCalendar } from './calendar';
import type { WallTime } from './wall-time';

export type ScheduleFormat = 'MPP' | 'MPX' | 'XER' | 'MSPDI' | 'PMXML';

export interface Schedule {
  fileId: string;
  format: ScheduleFormat;
  /** There is at least one. */
  projects: Project[];
  warnings: ReadWarnings;
}

export interface ReadWarnings {
  /** Values that were present but made no sense, and were left out. */
  unreadableValues: number;
  /** Activities that the file holds and that could not be listed at all. */
  unreadableRows: number;
  /** The file lacks its end marker. */
  mayBeIncomplete: boolean;
  /** The code page used for non-ASCII text in a file that names none. The user may pick another. */
  assumedEncoding: string | null;
}

export interface Project {
  id: string;
  /** It is empty when the file gives none. */
  name: string;
  dataDate: WallTime | null;
  /** Only MPP and Project XML tell. The date in an XER's header is that of the export, which may be months later. */
  savedAt: WallTime | null;
  /** These are the earliest and latest dates of its activities. */
  startDate: WallTime | null;
  finishDate: WallTime | null;
  percentComplete: number;
  /** Nodes stand in outline order, and the project itself has none. */
  wbs: WbsNode[];
  /** They stand in outline order. */
  activities: Activity[];
  relations: Relation[];
  /** Links whose other end is in another project: one of the same file, or one that a ghost task stands for. */
  externalLinks: ExternalLink[];
  /** A master schedule's parts whose work is in other files, by file name. */
  subprojectFiles: string[];
  /** How many rows the planner has made inactive. They are left out, with their links. */
  inactiveCount: number;
  /** The calendar that lags count on, where the file says. */
  lagCalendar: LagCalendar | null;
  resources: Resource[];
  /** The default calendar comes first, and then every other that an activity uses. */
  calendars: WorkCalendar[];
}

export interface WbsNode {
  /** No activity of the project has the same id. */
  id: string;
  projectId: string;
  parentId: string | null;
  code: string;
  name: string;
  /** This is the row's place in the fully expanded outline, which nodes and activities share. */
  sortOrder: number;
  /** It is 0 at the top. */
  depth: number;
}

export interface Activity {
  /** The file's own id changes between updates of a job, so it means nothing in another file. */
  id: string;
  /** The P6 activity ID, or Project's unique ID, stays from one update to the next. */
  key: string;
  /** People call this the ID. */
  code: string;
  name: string;
  kind: ActivityKind;
  wbsId: string | null;
  sortOrder: number;
  start: WallTime | null;
  finish: WallTime | null;
  /** False where the file gives the finish as a date alone, so that its 00:00 is no midnight. */
  hasFinishTime?: boolean;
  actualStart: WallTime | null;
  actualFinish: WallTime | null;
  baselineFinish: WallTime | null;
  /** Where the work stands still, in order. Each takes some working time, and some lies between any two. */
  pauses: readonly Pause[];
  durationDays: number | null;
  /** It counts the same days as the duration. */
  remainingDays: number | null;
  /** Duration and float count days of 24 hours, not working days. */
  isElapsed: boolean;
  percentComplete: number;
  /** P6 says so by its status, and Project by 100% or an actual finish. */
  isComplete: boolean;
  totalFloatDays: number | null;
  /** This is the file's own verdict. Screens and exports ask `isCritical` in `status.ts`. */
  isCritical: boolean;
  isMilestone: boolean;
  /** Only P6 says whether a milestone opens or closes the work beside it. */
  milestoneSide?: 'start' | 'finish';
  notes: string | null;
  /** Each stands once, and is among the project's resources. */
  resourceIds: readonly string[];
  /** Several may have one type's name. Activities with the same value share one object. */
  codes: readonly ActivityCode[];
  calendar: WorkCalendar;
}

/** Level of effort and WBS summaries only stretch over other work. */
export type ActivityKind = 'task' | 'levelOfEffort' | 'wbsSummary';

export interface Pause {
  from: WallTime;
  /** It is null while the file names no date to go on. */
  to: WallTime | null;
}

/** It comes from a P6 activity code or text user field, or from a Project text or outline-code field. */
export interface ActivityCode {
  type: string;
  value: string;
  /** Where the type's values form a tree, these lie above it, from the top down. */
  parents?: readonly string[];
  /** Free text that P6 keeps apart from its activity codes. */
  isUserField?: true;
}

export type RelationType = 'FS' | 'SS' | 'FF' | 'SF';

export interface LinkTerms {
  type: RelationType;
  lagDays: number;
  /** The lag counts days of 24 hours. */
  isElapsed: boolean;
}

/** Each end is an activity or, in Project files, a WBS node. */
export interface Relation extends LinkTerms {
  predecessorId: string;
  successorId: string;
}

export type LagCalendar = 'predecessor' | 'successor' | 'project' | '24hour';

export interface ExternalLink extends LinkTerms {
  /** This project's end, as in a relation. */
  rowId: string;
  /** This says what the other end is to that row. */
  role: 'predecessor' | 'successor';
  /** It may be a mere stub, and its references mean nothing in this project. */
  other: Activity;
  /** It is empty where the file does not name it. */
  otherProject: string;
}

export interface Resource {
  id: string;
  name: string;
  /** This is the resource's group, where the file has them. */
  trade: string | null;
}
