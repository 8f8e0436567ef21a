/** Field numbers, which are the same in every version. */

export const TASK = {
  name: 14,
  notes: 15,
  wbsCode: 16,
  isCritical: 19,
  totalSlack: 20,
  rowId: 23,
  isMilestone: 24,
  otherFile: 26,
  duration: 29,
  remainingDuration: 31,
  percentComplete: 32,
  start: 35,
  finish: 36,
  actualStart: 41,
  actualFinish: 42,
  baselineFinish: 44,
  uid: 86,
  isSummary: 92,
  resume: 99,
  stop: 100,
  type: 128,
  durationUnit: 181,
  isExternal: 232,
  outlineLevel: 249,
  calendarUid: 401,
  startSlack: 438,
  finishSlack: 439,
  subprojectIndex: 458,
  sortKey: 1145,
  isActive: 1279,
  isManual: 1280,
  manualStart: 1283,
  manualFinish: 1284,
  manualDuration: 1288,
  manualDurationUnit: 1289,
};

/** An outline code's value is stored under the number after its own. */
export function valueFieldOf(outlineCodeField: number): number {
  return outlineCodeField + 1;
}

export const RESOURCE = { name: 1, group: 3, uid: 27 };
export const CALENDAR = { name: 1, baseUid: 6, data: 8, uid: 9 };
export const ASSIGNMENT = { uid: 0, taskUid: 1, resourceUid: 2 };
export const ASSIGNMENT_TIMES = { start: 20, finish: 21, resume: 24, remainingWork: 49, doneWork: 50 };
export const LINK = { uid: 0, predecessorUid: 2, successorUid: 5, type: 7, lag: 9, lagUnit: 10 };
export const LOOKUP = { uid: 1, parentUid: 13, guid: 19, text: 22 };
export const MPP9_LOOKUP = { ...LOOKUP, uid: 0, text: 7 };

/** The storage of each table. A table's number is its place here. */
export const TABLE_NAMES = ['TBkndTask', 'TBkndRsc', 'TBkndCal', 'TBkndAssn', 'TBkndCons', 'TBkndOutlCode'] as const;

export type TableName = (typeof TABLE_NAMES)[number];
