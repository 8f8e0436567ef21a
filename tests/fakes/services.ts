import { createHash } from 'node:crypto';

import { CancelledError } from '@/lib/io/pacer';
import { activity, project } from '../builders/model';

export async function fixedSchedule(projects = [{ name: 'Depot', dataDate: '2026-03-02' }], start = '2026-03-03') {
  const activities = [activity('A1010', { start, finish: '2026-03-06' })];
  return {
    fileId: 'fixed',
    format: 'XER',
    projects: await Promise.all(projects.map((fields, i) => project({ id: String(i + 1), activities, ...fields }))),
    warnings: { unreadableValues: 0, unreadableRows: 0, mayBeIncomplete: false, assumedEncoding: null },
  };
}

/** A ScheduleParser that gives these schedules in turn, and then the last one for any file. */
export function fixedParser(...schedules) {
  return {
    async parse(_, signal) {
      const result = await ((schedules.length > 1 ? schedules.shift() : schedules[0]) ?? fixedSchedule());
      if (signal?.aborted) throw new CancelledError();
      return result;
    },
  };
}

/** A RecentStore that keeps nothing on a disk. */
export function memoryRecentStore() {
  let library = [];
  let staged = 0;
  const records = new Map();
  return {
    load: async () => library,
    async stage({ uri, name, content = uri }) {
      const id = `copy-${++staged}`;
      return { id, displayName: name ?? id, localPath: id, sourceUri: uri, sizeBytes: content.length };
    },
    discard: async () => {},
    update: async (change) => (library = change(library)),
    hash: async ({ localPath }) => createHash('sha256').update(localPath).digest('hex'),
    async writeRecord(values) {
      records.set(`record-${records.size}`, JSON.stringify(values));
      return `record-${records.size - 1}`;
    },
    readRecord: async (path) => JSON.parse(records.get(path) ?? '[]'),
  };
}
