import { createHash } from 'node:crypto';

import { CancelledError } from '@/lib/io/pacer';
import { activity, project } from '../builders/model';

export async function fixedSchedule(projects = [{ name: 'Depot', dataDate: '2026-03-02' }]) {
  const activities = [activity('A1010', { start: '2026-03-03', finish: '2026-03-06' })];
  return {
    fileId: 'fixed',
    format: 'XER',
    projects: await Promise.all(projects.map((fields, i) => project({ id: String(i + 1), activities, ...fields }))),
    warnings: { unreadableValues: 0, unreadableRows: 0, mayBeIncomplete: false, assumedEncoding: null },
  };
}

/** A ScheduleParser that gives the same schedule for any file. */
export function fixedParser(schedule = fixedSchedule()) {
  return {
    async parse(_, signal) {
      const result = await schedule;
      if (signal?.aborted) throw new CancelledError();
      return result;
    },
  };
}

/** A RecentStore that keeps nothing on a disk. `copies` holds each copy's content, by its path. */
export function memoryRecentStore(initialRows = []) {
  let rows = initialRows;
  let staged = 0;
  const copies = new Map();
  return {
    copies,
    load: async () => rows,
    async stage({ uri, name, content = uri }) {
      const id = `copy-${++staged}`;
      copies.set(id, content);
      return { id, displayName: name ?? id, localPath: id, sourceUri: uri, sizeBytes: content.length };
    },
    discard: async ({ localPath }) => void copies.delete(localPath),
    async update(change) {
      const before = rows;
      rows = change(before);
      before.filter((old) => !rows.some(({ id }) => id === old.id)).forEach((old) => copies.delete(old.localPath));
      return rows;
    },
    hash: async ({ localPath }) => createHash('sha256').update(copies.get(localPath)).digest('hex'),
  };
}
