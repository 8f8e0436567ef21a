import type { Pacer } from '../io/pacer';
import type { WorkCalendar } from '../model/calendar';
import { lagOf } from '../model/lags';
import type { Project, Relation } from '../model/schedule';
import { MINUTES_PER_DAY } from '../model/wall-time';
import type { LossReport } from '../writing/losses';

export interface ExportLink extends Pick<Relation, 'type' | 'lagDays' | 'isElapsed'> {
  predecessor: { id: number; uid: number };
}

interface LinkedRow {
  id: number;
  uid: number;
  source: { id: string; calendar?: WorkCalendar };
  predecessors: ExportLink[];
}

/** How the exported project counts working time. */
export interface WorkingTime {
  minutesPerDay: number;
  /** The calendar that a row will be on, given its own. A summary row has none. */
  calendarOf(own: WorkCalendar | undefined): WorkCalendar;
}

/** A lag keeps its number of days. Project counts them on the successor's calendar, or else round the clock. */
export async function linkRows(
  project: Project,
  rows: readonly LinkedRow[],
  time: WorkingTime,
  losses: LossReport,
  pacer: Pacer,
): Promise<void> {
  const byId = new Map<string, LinkedRow>();
  await pacer.each(rows, (row) => byId.set(row.source.id, row));
  await pacer.each(project.relations, (link) => {
    const predecessor = byId.get(link.predecessorId);
    const successor = byId.get(link.successorId);
    if (!predecessor || !successor || predecessor === successor) return losses.add('links');
    let { lagDays, isElapsed } = link;
    if (lagDays !== 0 && !isElapsed) {
      const { minutes, calendar } = lagOf(project, link, predecessor.source.calendar, successor.source.calendar);
      const isSameLength = Math.abs(minutes - lagDays * time.minutesPerDay) < 1;
      isElapsed = calendar === null;
      if (isElapsed) lagDays = minutes / MINUTES_PER_DAY;
      else if (!isSameLength || calendar !== time.calendarOf(successor.source.calendar)) losses.add('lags');
    }
    successor.predecessors.push({ predecessor, type: link.type, lagDays, isElapsed });
  });
}
