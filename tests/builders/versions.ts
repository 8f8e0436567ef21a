import { compareProjects } from '@/lib/changes/comparison';
import { Pacer } from '@/lib/io/pacer';
import { activity, project } from '@/tests/builders/model';

/** Work in March 2026, from one day of the month to another. */
export function march(code, name, from = 2, to = from, fields = {}) {
  const on = (day, time) => `2026-03-${String(day).padStart(2, '0')} ${time}`;
  const dates = { start: on(from, '08:00'), finish: on(to, '16:00') };
  const actuals = fields.percentComplete === 100 && { actualStart: dates.start, actualFinish: dates.finish };
  return activity(code, { name, ...dates, ...actuals, ...fields });
}

export const finished = (code, name, day) => march(code, name, day, day, { percentComplete: 100 });

/** The builder changes its activities in place, so each version gets copies. */
export const version = (activities, fields) =>
  project({ activities: activities.map((one) => ({ ...one })), ...fields });

export async function compared(before, now, fields, partialSides) {
  const [earlier, later] = await Promise.all([version(before, fields), version(now, fields)]);
  return { later, comparison: await compareProjects(earlier, later, new Pacer(), partialSides) };
}
