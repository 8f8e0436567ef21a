import { unreadable } from '../../io/read-error';
import { OUTLINE_CODE_FIELDS, TEXT_FIELDS } from '../../msproject/vocabulary';
import type { Layout } from './field-map';
import {
  ASSIGNMENT,
  CALENDAR,
  LINK,
  LOOKUP,
  MPP9_LOOKUP,
  RESOURCE,
  TASK,
  valueFieldOf,
  type TableName,
} from './fields';
import { PART, type FixedColumn } from './table';
import type { Version } from './version';

const first = (offset: number): FixedColumn => ({ part: PART.record, offset, size: 4 });
const later = (offset: number, size = 4): FixedColumn => ({ part: PART.laterRecord, offset, size });
const flag = (offset: number, mask: number): FixedColumn => ({ part: PART.flags, offset, size: mask });
const laterFlag = (offset: number, mask: number): FixedColumn => ({ part: PART.laterFlags, offset, size: mask });

/** The entries serve MPP14 by Project 2013 on, MPP14 by Project 2010, MPP12 and MPP9. A short list repeats its last. */
type ByEra<Value> = readonly Value[];

interface KnownTable {
  flagsSize: number;
  laterFlagsSizes?: ByEra<number[]>;
  /** A number is an offset in the first record. Null is for a field that is in neither record. */
  columns: Record<number, ByEra<number | FixedColumn | null>>;
  mpp9Keys?: Record<number, number>;
}

const KNOWN: Record<TableName, KnownTable> = {
  TBkndTask: {
    flagsSize: 47,
    laterFlagsSizes: [[96, 95, 94, 93], [92], [86], []],
    columns: {
      [TASK.uid]: [4, 0],
      [TASK.rowId]: [0, 4],
      [TASK.outlineLevel]: [172, 40],
      [TASK.start]: [96, 64, 88],
      [TASK.finish]: [100, 68, 92],
      [TASK.actualStart]: [120, 72, 96],
      [TASK.actualFinish]: [124, 76, 100],
      [TASK.baselineFinish]: [null, null, 108],
      [TASK.duration]: [84, 42, 60],
      [TASK.durationUnit]: [164, 46, 64],
      [TASK.percentComplete]: [92, 90, 122],
      [TASK.startSlack]: [186, 28],
      [TASK.finishSlack]: [190, 32],
      [TASK.calendarUid]: [178, 118, 160],
      [TASK.isMilestone]: [flag(10, 0x02), flag(8, 0x20)],
      [TASK.isCritical]: [flag(9, 0x40), flag(8, 0x40)],
      [TASK.isSummary]: [flag(12, 0x08), flag(9, 0x04)],
      [TASK.isExternal]: [flag(15, 0x40), flag(11, 0x08)],
      [TASK.isActive]: [laterFlag(8, 0x40), laterFlag(8, 0x04), null],
      [TASK.isManual]: [laterFlag(8, 0x80), laterFlag(8, 0x08), null],
      [TASK.sortKey]: [later(16, 8), later(16, 8), later(16, 8), null],
      [TASK.manualStart]: [later(50), later(50), null],
      [TASK.manualFinish]: [later(54), later(54), null],
      [TASK.manualDuration]: [later(58), later(58), null],
      [TASK.manualDurationUnit]: [later(62), later(62), null],
    },
    mpp9Keys: {
      [TASK.name]: 11,
      [TASK.wbsCode]: 10,
      [TASK.notes]: 144,
      ...Object.fromEntries(TEXT_FIELDS.map((field, index) => [field, index < 10 ? 14 + index : 80 + index])),
      ...Object.fromEntries(OUTLINE_CODE_FIELDS.map((field, index) => [valueFieldOf(field), 123 + index])),
    },
  },
  TBkndRsc: {
    flagsSize: 37,
    columns: { [RESOURCE.uid]: [4, 0] },
    mpp9Keys: { [RESOURCE.name]: 1, [RESOURCE.group]: 4 },
  },
  TBkndCal: {
    flagsSize: 10,
    columns: { [CALENDAR.uid]: [8, 0], [CALENDAR.baseUid]: [0, 4] },
    mpp9Keys: { [CALENDAR.name]: 1, [CALENDAR.data]: 3 },
  },
  TBkndAssn: {
    flagsSize: 34,
    columns: { [ASSIGNMENT.uid]: [0], [ASSIGNMENT.taskUid]: [4], [ASSIGNMENT.resourceUid]: [8] },
  },
  TBkndCons: {
    flagsSize: 10,
    columns: {
      [LINK.uid]: [0],
      [LINK.predecessorUid]: [4],
      [LINK.successorUid]: [8],
      [LINK.type]: [12],
      [LINK.lag]: [14, 16],
      [LINK.lagUnit]: [18, 14],
    },
  },
  TBkndOutlCode: {
    flagsSize: 10,
    laterFlagsSizes: [[10], [10], [10], []],
    columns: {
      [LOOKUP.uid]: [4],
      [MPP9_LOOKUP.uid]: [0],
      [LOOKUP.parentUid]: [10, 8],
      [LOOKUP.guid]: [later(0, 16), later(0, 16), later(0, 16), null],
    },
    mpp9Keys: { [MPP9_LOOKUP.text]: 1 },
  },
};

/** The usual layout of each release, for a file that lacks its field maps. */
export function knownLayout(name: TableName, { format, release }: Version, fields: readonly number[]): Layout {
  // Project 2010 saves the older formats with either of two task records, and a wrong guess would give wrong dates.
  if (name === 'TBkndTask' && release === 14 && format !== 14) throw unreadable('damaged');
  const era = [format === 14 && release >= 15, format === 14, format === 12, true].indexOf(true);
  const pick = <Value>(values: ByEra<Value>): Value => values[Math.min(era, values.length - 1)];
  const { flagsSize, laterFlagsSizes = [[]], columns, mpp9Keys = {} } = KNOWN[name];
  const layout: Layout = {
    flagsSize,
    laterFlagsSizes: pick(laterFlagsSizes),
    fixed: new Map(),
    variableKeys: new Map(),
  };
  for (const field of fields) {
    const place = pick(columns[field] ?? [null]);
    if (place !== null) layout.fixed.set(field, typeof place === 'number' ? first(place) : place);
    else if (format !== 9) layout.variableKeys.set(field, field);
    else if (field in mpp9Keys) layout.variableKeys.set(field, mpp9Keys[field]);
  }
  return layout;
}
