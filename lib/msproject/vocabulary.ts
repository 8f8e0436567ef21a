import type { RelationType } from '../model/schedule';
import { dayAt, startOfDay } from '../model/wall-time';

/** Project holds no earlier date, so one before it is another tool's placeholder. */
export const FIRST_PROJECT_TIME = startOfDay(dayAt(1984, 1, 1));
export const PROJECT_FILE_ENDING = /\.(?:xml|mp[ptx])$/i;
/** The text field in which this app's exports keep a P6 activity's ID. It is read back as the ID, and is no code. */
export const ACTIVITY_ID_ALIAS = 'P6 Activity ID';
/** This is one of Project's task types. The others fix the units or the work. */
export const FIXED_DURATION = 1;

/** A link type's number is its place here. */
export const LINK_TYPES: readonly RelationType[] = ['FF', 'FS', 'SF', 'SS'];

export function linkTypeOf(code: number): RelationType {
  return LINK_TYPES[code] ?? 'FS';
}

/** Durations, slack and lags are stored in tenths of a minute, whatever unit the planner typed. */
export const TENTHS_PER_MINUTE = 10;

export const DURATION_UNIT = { days: 7, elapsedDays: 8, percent: 19, elapsedPercent: 20 } as const;

const ELAPSED_UNITS = new Set([4, 6, DURATION_UNIT.elapsedDays, 10, 12, DURATION_UNIT.elapsedPercent]);

/** The next bit up only marks an estimate, as in "5 days?". */
function plainUnit(code: number): number {
  return code & 0x1f;
}

export function isElapsedUnit(code: number): boolean {
  return ELAPSED_UNITS.has(plainUnit(code));
}

export function isPercentUnit(code: number): boolean {
  const unit = plainUnit(code);
  return unit === DURATION_UNIT.percent || unit === DURATION_UNIT.elapsedPercent;
}

/** Project XML's `FieldID` is this plus the field number. */
export const TASK_FIELD_BASE = 0x0b400000;

function series(first: number, count: number, step: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

/** The field numbers of Text1 to Text30. */
export const TEXT_FIELDS: readonly number[] = [...series(51, 6, 3), ...series(67, 4, 1), ...series(317, 20, 1)];
/** The field numbers of Outline Code1 to Outline Code10. */
export const OUTLINE_CODE_FIELDS: readonly number[] = series(416, 10, 2);

/** What Project calls each of those fields when it has no alias. */
export const FIELD_NAMES: ReadonlyMap<number, string> = new Map([
  ...TEXT_FIELDS.map((field, index) => [field, `Text${index + 1}`] as const),
  ...OUTLINE_CODE_FIELDS.map((field, index) => [field, `Outline Code${index + 1}`] as const),
]);

export const RECURRENCE = {
  everyDay: 1,
  yearlyByDate: 2,
  yearlyByPosition: 3,
  monthlyByDate: 4,
  monthlyByPosition: 5,
  weekly: 6,
  daily: 7,
} as const;

/** Project numbers days from 1 for Sunday, and the model's week starts on Monday. */
export function weekdayOfDayType(dayType: number): number {
  return (dayType + 5) % 7;
}

export function dayTypeOf(weekday: number): number {
  return ((weekday + 1) % 7) + 1;
}
