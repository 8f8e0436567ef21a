import type { ByteSource } from '../../io/byte-source';
import { readXml } from '../../io/xml/read-xml';
import { element, record, type Shape } from '../../io/xml/shape';
import type { WallTime } from '../../model/wall-time';
import type { Stretch, TaskClock } from '../../msproject/records';
import type { ReadContext } from '../reader';
import { ENTRY, WORK_TYPES } from './assignments';
import { withLazyChild } from './lazy-child';
import { MSPDI, MspdiValues } from './values';

/** The start and finish of each worked entry in turn, by the task's unique ID. */
type WorkedTimes = Map<number, WallTime[]>;

/**
 * Reads every `TimephasedData` entry, for a split that is written by leaving its days out. That takes a second pass over
 * the file, so it is made at most once, and only for a task whose dates nothing else explains.
 */
export class ListedWork {
  private projects: Promise<WorkedTimes[]> | undefined;

  constructor(
    private readonly source: ByteSource,
    private readonly context: ReadContext,
  ) {}

  /** Projects are numbered in the order that they close. */
  async stretchesOf(projectIndex: number, tasks: ReadonlyMap<number, TaskClock>): Promise<Map<number, Stretch[]>> {
    const timesByTask = (await (this.projects ??= this.readAll()))[projectIndex];
    const worked = new Map<number, Stretch[]>();
    await this.context.pacer.each(Array.from(tasks), ([uid, { minutesTo }]) => {
      const times = timesByTask.get(uid) ?? [];
      const stretches: Stretch[] = [];
      for (let i = 0; i < times.length; i += 2)
        stretches.push({ from: minutesTo(times[i]), to: minutesTo(times[i + 1]) });
      worked.set(uid, stretches);
    });
    return worked;
  }

  private async readAll(): Promise<WorkedTimes[]> {
    const { encoding, pacer } = this.context;
    // The first pass has counted what is unreadable, and has filled the progress bar.
    const warnings = { unreadableValues: 0, assumedEncoding: null };
    const projects: WorkedTimes[] = [];
    const shape = projectShape(projects, new MspdiValues(warnings));
    await readXml(this.source, { encoding, warnings, pacer: pacer.part(0, 0) }, MSPDI, shape);
    return projects;
  }
}

function projectShape(closed: WorkedTimes[], read: MspdiValues): Shape {
  let open: WorkedTimes = new Map();
  const assignment = record(element(['TaskUID'], { TimephasedData: ENTRY }), ({ TaskUID, TimephasedData = [] }) => {
    const uid = read.number(TaskUID);
    if (uid === null) return;
    const times = open.get(uid) ?? [];
    open.set(uid, times);
    TimephasedData.forEach(({ Type = '', Start, Finish, Value }) => {
      if (!WORK_TYPES.includes(Type) || (read.minutes(Value) ?? 0) <= 0) return;
      const from = read.time(Start);
      const to = read.time(Finish);
      if (from !== null && to !== null) times.push(from, to);
    });
  });
  const project = element([], {
    Tasks: element([], { Task: withLazyChild(element([]), 'Project', () => projectShape(closed, read)) }),
    Assignments: element([], { Assignment: assignment }),
  });
  return record(project, () => {
    closed.push(open);
    open = new Map();
  });
}
