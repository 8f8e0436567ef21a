/** The number that starts each kind of record. */
export const RECORD = {
  comment: 0,
  currency: 10,
  defaults: 11,
  dateStyle: 12,
  calendar: 20,
  calendarHours: 25,
  calendarException: 26,
  project: 30,
  resourceLabels: 40,
  resourceColumns: 41,
  resource: 50,
  taskLabels: 60,
  taskColumns: 61,
  task: 70,
  taskNotes: 71,
  assignment: 75,
} as const;

/** The rest of the format's records: settings, resource notes and calendars, recurrences, workgroups and links. */
export const OTHER_RECORDS: readonly number[] = [10, 11, 12, 30, 51, 55, 56, 57, 72, 76, 80, 81];
/** Stands for the number of a line that holds text but starts no record. */
export const NO_RECORD = -1;

/**
 * What MPX has no field for, our exports state in comments of a key and a value, which other programs skip. A text
 * column's label is a key too, and its value the column's name.
 */
export const COMMENT_KEYS = { charset: 'Charset', statusDate: 'Status Date' } as const;

/** Stands for a line break inside notes. */
export const NOTE_BREAK = '\x7F';
/** Where an assignment holds the resource's unique ID, counting the record number as field 0. */
export const ASSIGNED_UID_FIELD = 13;
/** The format allows one task no more. */
export const MAX_ASSIGNMENTS = 100;

export interface Column {
  /** A column's number is the same in every language. */
  number: number;
  /** Only the English label is known. */
  label: string;
}

const column = (number: number, label: string): Column => ({ number, label });

export const RESOURCE_COLUMNS = {
  id: column(40, 'ID'),
  uid: column(49, 'Unique ID'),
  name: column(1, 'Name'),
  group: column(3, 'Group'),
};

export const TASK_COLUMNS = {
  id: column(90, 'ID'),
  uid: column(98, 'Unique ID'),
  name: column(1, 'Name'),
  wbs: column(2, 'WBS'),
  level: column(3, 'Outline Level'),
  notes: column(14, 'Notes'),
  duration: column(40, 'Duration'),
  remaining: column(43, 'Remaining Duration'),
  percent: column(44, '% Complete'),
  start: column(50, 'Start'),
  finish: column(51, 'Finish'),
  earlyStart: column(52, 'Early Start'),
  earlyFinish: column(53, 'Early Finish'),
  lateFinish: column(55, 'Late Finish'),
  baselineFinish: column(57, 'Baseline Finish'),
  actualStart: column(58, 'Actual Start'),
  actualFinish: column(59, 'Actual Finish'),
  predecessors: column(70, 'Predecessors'),
  resourceNames: column(72, 'Resource Names'),
  uidPredecessors: column(74, 'Unique ID Predecessors'),
  milestone: column(81, 'Milestone'),
  critical: column(82, 'Critical'),
  slack: column(94, 'Total Slack'),
  subprojectFile: column(96, 'Subproject File'),
  outlineNumber: column(99, 'Outline Number'),
  stop: column(150, 'Stop'),
  resumeNoEarlier: column(151, 'Resume No Earlier Than'),
  resume: column(152, 'Resume'),
};

/** These are written so that Project keeps the dates and the outline. Reading needs none of them. */
export const SCHEDULING_COLUMNS = {
  constraintDate: column(68, 'Constraint Date'),
  fixed: column(80, 'Fixed'),
  constraintType: column(91, 'Constraint Type'),
  summary: column(120, 'Summary'),
};

export const TEXT_COLUMNS: readonly Column[] = Array.from({ length: 10 }, (_, i) => column(4 + i, `Text${i + 1}`));

/** The two records that say which column is where. Either can be missing. */
export class ColumnHeadings {
  labels: readonly string[] = [];
  numbers: readonly string[] = [];

  /** The field that holds the column, counting the record number as field 0. `NO_PLACE` if none does. */
  placeOf({ number, label }: Column): number {
    const place = this.numbers.some((field, index) => index > 0 && field !== '')
      ? this.numbers.findIndex((field, index) => index > 0 && Number(field) === number)
      : this.labels.findIndex((field) => field.trim().toLowerCase() === label.toLowerCase());
    return place < 0 ? NO_PLACE : place;
  }

  placesOf<Key extends string>(columns: Record<Key, Column>): Record<Key, number> {
    const entries = Object.entries<Column>(columns).map(([key, wanted]) => [key, this.placeOf(wanted)]);
    return Object.fromEntries(entries);
  }
}

/** The record number's own field, which the reader blanks. An index outside the record would be far slower on Hermes. */
export const NO_PLACE = 0;
