import type { Project } from '../model/schedule';
import { dayOf, type Day } from '../model/wall-time';
import { isNode, spanOf, type DaySpan, type OutlineRow } from './tree';

/** The days that the Gantt can scroll through: the whole job, and today. */
export function ganttRange({ startDate, finishDate }: Project, today: Day): DaySpan {
  if (startDate === null || finishDate === null) return { first: today, last: today };
  return { first: Math.min(dayOf(startDate), today), last: Math.max(dayOf(finishDate), today) };
}

/** Today while the job runs. A job far from today opens on its data date, or else on its start. */
export function ganttOpeningDay({ startDate, finishDate, dataDate }: Project, today: Day): Day {
  if (startDate === null || finishDate === null) return today;
  const isInside = (day: Day): boolean => day >= dayOf(startDate) && day <= dayOf(finishDate);
  if (isInside(today)) return today;
  return dataDate !== null && isInside(dayOf(dataDate)) ? dayOf(dataDate) : dayOf(startDate);
}

/** Activities longer than this, such as supervision, run through any view and say nothing of where the work is. */
const LONG_DAYS = 90;

/** The row whose bar lies nearest to a day, so that the chart does not open on rows with nothing in view. */
export function rowNearest(project: Project, rows: readonly OutlineRow[], day: Day): { index: number; day: Day } {
  let nearest = { index: 0, day };
  let leastDistance = Infinity;
  for (let index = 0; index < rows.length && leastDistance > 0; index++) {
    const span = isNode(rows[index]) ? null : spanOf(project, rows[index]);
    if (!span) continue;
    const nearestDay = Math.min(Math.max(day, span.first), span.last);
    const distance = Math.abs(nearestDay - day) + (span.last - span.first > LONG_DAYS ? 7 : 0);
    if (distance < leastDistance) {
      leastDistance = distance;
      nearest = { index, day: nearestDay };
    }
  }
  return nearest;
}
