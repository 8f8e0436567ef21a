import { f64, i32, u16 } from '../../io/ole/binary';
import { pacedSort } from '../../io/paced-sort';
import { unreadable } from '../../io/read-error';
import type { ReadWarnings } from '../../model/schedule';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import type { TaskRecord } from '../../msproject/records';
import { DURATION_UNIT, FIXED_DURATION, isElapsedUnit } from '../../msproject/vocabulary';
import type { ReadContext } from '../reader';
import { CUSTOM_FIELDS, customFieldsColumn, type Lookups } from './custom-fields';
import { TASK } from './fields';
import { readNotes, type StoredNote } from './notes';
import {
  bytesColumn,
  column,
  flagColumn,
  hasField,
  PART,
  readRows,
  textColumn,
  type Column,
  type OpenTable,
  type Table,
} from './table';
import { dateTimeAt, durationAt, minutesAt } from './values';
import type { MppFormat } from './version';

const PROJECT_ROW_UID = 0;
const BLANK_ROW = { rowId: 4, sortKey: 8 };

interface Line {
  sortKey: number;
  rowId: number;
  /** Null for a blank line, which still takes a row number. */
  task: TaskRecord | null;
}

/** Rows are stored in the order that they were made. */
const byRowOrder = (a: Line, b: Line): number => a.sortKey - b.sortKey || a.rowId - b.rowId;

/** Gives the tasks in the order that Project shows them, without the project's own row. */
export async function readTasks(
  open: OpenTable,
  lookups: Lookups,
  format: MppFormat,
  context: ReadContext,
): Promise<TaskRecord[]> {
  const { pacer, warnings } = context;
  pacer.stage(0.1, 0.2);
  const table = await open('TBkndTask', TASK.uid, [...Object.values(TASK), ...CUSTOM_FIELDS]);
  // Project always stores rows of its own, even in an empty plan.
  if (table.rowCount === 0) throw unreadable('damaged');
  const taskOf = taskColumn(table, customFieldsColumn(table, lookups, format, warnings), warnings);
  const notesOf = bytesColumn(table, TASK.notes);
  const hasSortKey = hasField(table, TASK.sortKey);
  const sortKeyOf = column(table, TASK.sortKey, f64, 0);
  const notes: StoredNote[] = [];
  const lineOf: Column<Line | null> = (row) => {
    if (row.uid < 0) return null;
    if (row.isBlank) {
      const record = row.parts[PART.record];
      const sortKey = hasSortKey ? f64(record, BLANK_ROW.sortKey) : 0;
      return { sortKey, rowId: i32(record, BLANK_ROW.rowId), task: null };
    }
    const task = taskOf(row);
    const bytes = notesOf(row);
    if (bytes !== '') notes.push({ task, bytes });
    return { sortKey: row.uid === PROJECT_ROW_UID ? -Infinity : sortKeyOf(row), rowId: task.rowId, task };
  };
  pacer.stage(0.2, 0.55);
  const lines = await pacedSort(await readRows(table, pacer, lineOf, MAX_TASK_ROWS), byRowOrder, pacer);
  pacer.stage(0.55, 0.65);
  await readNotes(notes, context);

  // From MPP9 on, a row's stored number is that of when it was last written, and can be stale.
  const firstRowId = lines[0]?.task?.uid === PROJECT_ROW_UID ? 0 : 1;
  const tasks: TaskRecord[] = [];
  await pacer.each(lines, ({ task }, index) => {
    if (!task || task.uid === PROJECT_ROW_UID || task.outlineLevel === 0) return;
    if (format !== 8) task.rowId = firstRowId + index;
    tasks.push(task);
  });
  return tasks;
}

function taskColumn(table: Table, fieldsOf: Column<TaskRecord['fields']>, warnings: ReadWarnings): Column<TaskRecord> {
  const date = (field: number): Column<number | null> => column(table, field, dateTimeAt, null);
  const unit = (field: number): Column<number> => column(table, field, u16, DURATION_UNIT.days);
  const scheduled = {
    start: date(TASK.start),
    finish: date(TASK.finish),
    duration: column(table, TASK.duration, durationAt, null),
    unit: unit(TASK.durationUnit),
  };
  const manual = {
    start: date(TASK.manualStart),
    finish: date(TASK.manualFinish),
    duration: column(table, TASK.manualDuration, durationAt, null),
    unit: unit(TASK.manualDurationUnit),
  };
  const rowId = column(table, TASK.rowId, i32, 0);
  const name = textColumn(table, TASK.name, warnings);
  const wbsCode = textColumn(table, TASK.wbsCode, warnings);
  const outlineLevel = column(table, TASK.outlineLevel, u16, 1);
  const isSummary = flagColumn(table, TASK.isSummary);
  const isActive = flagColumn(table, TASK.isActive, true);
  const isExternal = flagColumn(table, TASK.isExternal);
  const isManual = flagColumn(table, TASK.isManual);
  const isCritical = flagColumn(table, TASK.isCritical);
  const isMilestone = flagColumn(table, TASK.isMilestone);
  const actualStartOf = date(TASK.actualStart);
  const actualFinish = date(TASK.actualFinish);
  const baselineFinish = date(TASK.baselineFinish);
  const percentOf = column(table, TASK.percentComplete, u16, 0);
  const calendarUidOf = column(table, TASK.calendarUid, i32, -1);
  const stop = date(TASK.stop);
  const resume = date(TASK.resume);
  const remaining = column(table, TASK.remainingDuration, durationAt, null);
  const type = column(table, TASK.type, u16, 0);
  const subprojectIndex = column(table, TASK.subprojectIndex, i32, 0);
  const otherFile = textColumn(table, TASK.otherFile, warnings);
  const totalSlack = slackColumn(table);

  return (row) => {
    // Every task has both sets of dates. The one that its mode does not use can be years off.
    const own = isManual(row) ? manual : scheduled;
    const other = own === manual ? scheduled : manual;
    const actualStart = actualStartOf(row);
    const percent = percentOf(row);
    if (percent > 100) warnings.unreadableValues += 1;
    const calendarUid = calendarUidOf(row);
    const isGhost = isExternal(row);
    return {
      uid: row.uid,
      rowId: rowId(row),
      name: name(row),
      wbsCode: wbsCode(row) || null,
      outlineLevel: outlineLevel(row),
      isSummary: isSummary(row),
      isActive: isActive(row),
      isExternal: isGhost,
      otherFile: isGhost || subprojectIndex(row) !== 0 ? otherFile(row) : undefined,
      start: own.start(row) ?? other.start(row),
      finish: own.finish(row) ?? other.finish(row),
      actualStart,
      actualFinish: actualFinish(row),
      baselineFinish: baselineFinish(row),
      stop: stop(row),
      resume: resume(row),
      durationMinutes: own.duration(row),
      remainingMinutes: remaining(row),
      isFixedDuration: type(row) === FIXED_DURATION,
      isElapsed: isElapsedUnit(own.unit(row)),
      percentComplete: percent > 100 ? 0 : percent,
      totalSlackMinutes: actualStart === null ? totalSlack.unstarted(row) : totalSlack.started(row),
      isCritical: isCritical(row),
      isMilestone: isMilestone(row),
      notes: null,
      calendarUid: calendarUid < 0 ? null : calendarUid,
      fields: fieldsOf(row),
    };
  };
}

/** Only Project 98 stores total slack. It is the smaller of start and finish slack, or once started the latter. */
function slackColumn(table: Table): Record<'started' | 'unstarted', Column<number | null>> {
  if (!hasField(table, TASK.finishSlack)) {
    const stored = column(table, TASK.totalSlack, minutesAt, null);
    return { started: stored, unstarted: stored };
  }
  const atStart = column(table, TASK.startSlack, minutesAt, 0);
  const atFinish = column(table, TASK.finishSlack, minutesAt, 0);
  return { started: atFinish, unstarted: (row) => Math.min(atStart(row), atFinish(row)) };
}
