import { f64, i32, u16, type Binary } from '../../io/ole/binary';
import type { Pacer } from '../../io/pacer';
import { ReadError } from '../../io/read-error';
import type { ReadWork, Stretch, TaskClock } from '../../msproject/records';
import { addStretches } from '../../msproject/stretches';
import type { ReadContext } from '../reader';
import { ASSIGNMENT, ASSIGNMENT_TIMES } from './fields';
import { bytesColumn, column, readRows, type OpenTable } from './table';
import { dateTimeAt } from './values';

/** Where the records of each spread begin, and their size. */
const DONE = { first: 36, size: 20 };
const REMAINING = { first: 44, size: 28 };
const TICKS_PER_MINUTE = 80;

/** Splits are stored only in how each assignment's work is spread. That data is large, so it is read on demand. */
export function workReader(open: OpenTable, { pacer, warnings }: ReadContext): ReadWork {
  return (tasks) =>
    readStretches(open, tasks, pacer.part(0, 0)).catch((error: unknown) => {
      if (!(error instanceof ReadError)) throw error;
      // The schedule is whole without its splits.
      warnings.unreadableValues += 1;
      return new Map();
    });
}

async function readStretches(
  open: OpenTable,
  tasks: ReadonlyMap<number, TaskClock>,
  pacer: Pacer,
): ReturnType<ReadWork> {
  const fields = [ASSIGNMENT.uid, ASSIGNMENT.taskUid, ...Object.values(ASSIGNMENT_TIMES)];
  const table = await open('TBkndAssn', ASSIGNMENT.uid, fields);
  const taskUidOf = column(table, ASSIGNMENT.taskUid, i32, -1);
  const [startOf, finishOf, resumeOf] = [ASSIGNMENT_TIMES.start, ASSIGNMENT_TIMES.finish, ASSIGNMENT_TIMES.resume].map(
    (field) => column(table, field, dateTimeAt, null),
  );
  const doneOf = bytesColumn(table, ASSIGNMENT_TIMES.doneWork);
  const remainingOf = bytesColumn(table, ASSIGNMENT_TIMES.remainingWork);
  const assignments = await readRows(table, pacer, (row) => {
    const taskUid = taskUidOf(row);
    const clock = row.isBlank ? undefined : tasks.get(taskUid);
    const start = clock ? startOf(row) : null;
    if (!clock || start === null) return null;
    const resumeAt = clock.minutesTo(resumeOf(row) ?? start);
    const remaining = remainingOf(row);
    const rest =
      remaining !== '' && u16(remaining, 0) === 0
        ? [{ from: resumeAt, to: clock.minutesTo(finishOf(row) ?? clock.finish) }]
        : stretchesIn(remaining, REMAINING, resumeAt);
    return { taskUid, stretches: stretchesIn(doneOf(row), DONE, clock.minutesTo(start)).concat(rest) };
  });
  const worked = new Map<number, Stretch[]>();
  await pacer.each(assignments, ({ taskUid, stretches }) => addStretches(worked, taskUid, stretches));
  return worked;
}

/** Each record closes a stretch with running totals of work and of working time. It is worked when the work grows. */
function stretchesIn(spread: Binary, { first, size }: typeof DONE, origin: number): Stretch[] {
  const stretches: Stretch[] = [];
  const end = Math.min(first + u16(spread, 0) * size, spread.length);
  let workSoFar = 0;
  let from = origin;
  for (let at = first; at + size <= end; at += size) {
    const work = f64(spread, at);
    const to = origin + i32(spread, at + size - 4) / TICKS_PER_MINUTE;
    if (work > workSoFar) stretches.push({ from, to });
    workSoFar = work;
    from = to;
  }
  return stretches;
}
