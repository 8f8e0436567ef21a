import type { Pacer } from '../../io/pacer';
import { element, record, type Shape, type ValuesOf } from '../../io/xml/shape';
import type { AssignmentRecord, ReadWork, Stretch, TaskClock } from '../../msproject/records';
import { addStretches, stretchesAround } from '../../msproject/stretches';
import { withLazyChild } from './lazy-child';
import type { MspdiValues } from './values';

/** These types are remaining and actual work. The others are baselines and costs. */
export const WORK_TYPES = ['1', '2'];
const NO_WORK = 'PT(?:0+(?:\\.0+)?[HMS])+';
const SOME_WORK = 'PT[1-9][\\w.]*';

export const ENTRY = element(['Type', 'Start', 'Finish', 'Value']);
/** An assignment's `Work` matters only where it is none. */
const ASSIGNMENT = element(['TaskUID', 'ResourceUID', 'Start', 'Finish', 'Work'], {}, { Work: SOME_WORK });

type Entry = ValuesOf<typeof ENTRY>;

/** Its times stay text, since only those of the few tasks that may be split are ever read. */
export interface TimedAssignment extends AssignmentRecord {
  start: string | undefined;
  finish: string | undefined;
  work: string | undefined;
  /** The entries without work. An assignment is worked from its start to its finish but for these. */
  breaks: readonly Entry[] | null;
}

/** `TimephasedData` can be most of a file. Only an entry of zero work, which is how Project writes a split, is kept. */
export function assignmentShape(assignments: TimedAssignment[], read: MspdiValues, onFirstEntry: () => void): Shape {
  const breaks: Entry[] = [];
  const noWork = new RegExp(`^${NO_WORK}$`);
  const idleEntry = record(ENTRY, (entry) => {
    if (WORK_TYPES.includes(entry.Type ?? '') && noWork.test(entry.Value ?? '')) breaks.push(entry);
  });
  const assignment = withLazyChild(ASSIGNMENT, 'TimephasedData', () => {
    onFirstEntry();
    return { ...idleEntry, neededIf: { name: 'Value', pattern: NO_WORK } };
  });
  return record(assignment, (values) => {
    const own = breaks.length > 0 ? breaks.splice(0) : null;
    const taskUid = read.number(values.TaskUID);
    if (taskUid === null) return;
    const resourceUid = read.number(values.ResourceUID) ?? -1;
    assignments.push({
      taskUid,
      resourceUid,
      start: values.Start,
      finish: values.Finish,
      work: values.Work,
      breaks: own,
    });
  });
}

export function workReader(assignments: readonly TimedAssignment[], read: MspdiValues, pacer: Pacer): ReadWork {
  const stretchOf = (start: string | undefined, finish: string | undefined, clock: TaskClock): Stretch => ({
    from: clock.minutesTo(read.time(start) ?? clock.start),
    to: clock.minutesTo(read.time(finish) ?? clock.finish),
  });
  return async (tasks) => {
    const worked = new Map<number, Stretch[]>();
    await pacer.each(assignments, ({ taskUid, resourceUid, start, finish, work, breaks }) => {
      const clock = tasks.get(taskUid);
      // A cost resource spans the task and does none of its work. The assignment to nobody states none either, yet does it all.
      if (!clock || (resourceUid > 0 && read.minutes(work) === 0)) return;
      const dated = (breaks ?? []).filter(
        ({ Start, Finish }) => read.time(Start) !== null && read.time(Finish) !== null,
      );
      const holes = dated.map(({ Start, Finish }) => stretchOf(Start, Finish, clock));
      addStretches(worked, taskUid, stretchesAround(stretchOf(start, finish, clock), holes));
    });
    return worked;
  };
}
