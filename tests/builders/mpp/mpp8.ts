import { dateTime, int, struct, wide, type Put, type When } from './bytes';
import { calendarData, type CalendarData } from './calendar';
import { compoundFile, type Streams } from './compound-file';
import { compObj, DAY, properties } from './mpp';

export interface Mpp8Task {
  name: string;
  rowId?: number;
  level?: number;
  start?: When;
  finish?: When;
  slack?: number;
  flags?: number;
  status?: number;
  text1?: string;
  notes?: Buffer;
}

export interface Mpp8Plan {
  /** The longer records that Project 2000 and later write. */
  isLong?: boolean;
  tasks: Mpp8Task[];
  links?: { from: number; to: number; lag?: number }[];
  resources?: { name: string; group: string }[];
  assignments?: { task: number; resource: number }[];
  calendar?: CalendarData;
}

class Heap {
  readonly blocks: Buffer[] = [Buffer.alloc(36)];

  /** Returns the pointer. */
  add(value: Buffer): number {
    const pointer = -1 - this.blocks.length * 36;
    const bytes = Buffer.concat([int(value.length), value]);
    for (let at = 0; at < bytes.length; at += 32) {
      const next = at + 32 < bytes.length ? (this.blocks.length + 1) * 36 : -1;
      this.blocks.push(struct(36, [0, next, 4], [4, bytes.subarray(at, at + 32)]));
    }
    return pointer;
  }

  extras(items: [key: number, value: Buffer | undefined][]): number {
    return this.add(
      Buffer.concat(items.flatMap(([key, value]) => (value ? [int(4), int(key), int(this.add(value))] : []))),
    );
  }
}

export function mpp8Streams(plan: Mpp8Plan): Streams {
  const { isLong = false, tasks, links = [], resources = [], assignments = [], calendar = {} } = plan;
  const streams: Streams = {
    '\x01CompObj': compObj('Microsoft Project 8.0', 'MSProject.MPP8'),
    '   1/Props': properties([[0x02400008, wide('Old depot')]]),
  };
  function table<Item>(
    name: string,
    size: number,
    items: Item[],
    puts: (item: Item, uid: number, heap: Heap) => Put[],
  ): void {
    const heap = new Heap();
    streams[`   1/${name}/FixFix   0`] = Buffer.concat(
      items.map((item, i) => struct(size, ...puts(item, i + 1, heap))),
    );
    streams[`   1/${name}/FixDeferFix   0`] = Buffer.concat(heap.blocks);
  }
  table('TBkndTask', isLong ? 366 : 316, tasks, (task, uid, heap) => {
    const longNotes: Put[] = isLong && task.notes ? [[362, heap.add(struct(12, [8, heap.add(task.notes), 4])), 4]] : [];
    const extras = heap.extras([
      [106, task.text1 === undefined ? undefined : wide(task.text1)],
      [247, isLong ? undefined : task.notes],
    ]);
    return [
      [0, uid, 4],
      [4, task.rowId ?? uid, 4],
      [12, task.flags ?? 0, 1],
      [20, dateTime(task.finish ?? null)],
      [40, task.slack ?? 0, 4],
      [48, task.level ?? 1, 2],
      [68, DAY, 4],
      [72, 7, 2],
      [96, dateTime(task.start ?? null)],
      [264, heap.add(wide(task.name)), 4],
      [272, task.status ?? 0, 2],
      [312, extras, 4],
      ...longNotes,
    ];
  });
  table('TBkndCons', 36, links, ({ from, to, lag = 0 }) => [
    [12, from, 4],
    [16, to, 4],
    [20, 1, 2],
    [22, 7, 2],
    [24, lag, 4],
  ]);
  table('TBkndRsc', 196, resources, ({ name, group }, uid, heap) => [
    [0, uid, 4],
    [156, heap.add(wide(name)), 4],
    [192, heap.extras([[61, wide(group)]]), 4],
  ]);
  table('TBkndAssn', isLong ? 238 : 204, assignments, ({ task, resource }) => [
    [16, task, 4],
    [20, resource, 4],
  ]);
  table('TBkndCal', 36, [calendar], (data, uid, heap) => [
    [0, uid, 4],
    [20, heap.add(wide('Standard')), 4],
    [32, heap.extras([[8, calendarData(data, 8)]]), 4],
  ]);
  return streams;
}

export const buildMpp8 = (plan: Mpp8Plan): Buffer => compoundFile(mpp8Streams(plan));
