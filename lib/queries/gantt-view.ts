import type { Project } from '../model/schedule';
import { isOpenEnded } from '../model/span';
import { dayOf, type Day } from '../model/wall-time';
import { isExpanded, type Folds, type Outline } from './outline';
import { isNode, spansUnder, type DaySpan, type OutlineRow } from './tree';

/** The days that the Gantt can scroll through: the whole job, and today. */
export function ganttRange({ startDate, finishDate }: Project, today: Day): DaySpan {
  if (startDate === null || finishDate === null) return { first: today, last: today };
  return { first: Math.min(dayOf(startDate), today), last: Math.max(dayOf(finishDate), today) };
}

/** Today while the job runs. A job far from today opens as near to its data date as it goes, or else on its start. */
export function ganttOpeningDay({ startDate, finishDate, dataDate }: Project, today: Day): Day {
  if (startDate === null || finishDate === null) return today;
  const [first, last] = [dayOf(startDate), dayOf(finishDate)];
  if (today >= first && today <= last) return today;
  return dataDate === null ? first : Math.min(Math.max(dayOf(dataDate), first), last);
}

export interface GanttRows {
  rows: readonly OutlineRow[];
  folds: Folds;
  /** Under a filter, a branch spans only its matches. */
  spanOf(row: OutlineRow): DaySpan | null;
}

export function ganttRowsOf(project: Project, { rows, matches }: Outline, folds: Folds): GanttRows {
  return { rows, folds, spanOf: spansUnder(project, matches) };
}

/** The part of the chart that is on the screen. */
export interface GanttView {
  topRow: number;
  /** Whole rows. */
  rowCount: number;
  days: DaySpan;
}

/** Where the chart is to go. */
export interface GanttPlace {
  topRow: number;
  day: Day;
}

/** Activities longer than this, such as supervision, run through any view and say nothing of where the work is. */
const LONG_DAYS = 90;
/** Shorter work this many days away is a better find than such an activity. */
const LONG_HANDICAP = 7;
/** Kept in view above the row that the chart goes to, so that its branch shows. */
const MOST_ROWS_ABOVE = 2;

/** An open branch has no work of its own: the rows under it show that. */
function workOf({ folds, spanOf }: GanttRows, row: OutlineRow): DaySpan | null {
  if (isNode(row)) return isExpanded(folds, row.id) ? null : spanOf(row);
  const span = spanOf(row);
  return span && isOpenEnded(row) ? { first: span.first, last: Infinity } : span;
}

/** The row whose bar lies nearest to a day, and that bar's nearest day. */
function nearestWork(gantt: GanttRows, rows: readonly OutlineRow[], day: Day): { index: number; day: Day } | null {
  let nearest = null;
  let leastDistance = Infinity;
  for (let index = 0; index < rows.length && leastDistance > 0; index++) {
    const span = workOf(gantt, rows[index]);
    if (!span) continue;
    const nearestDay = Math.min(Math.max(day, span.first), span.last);
    const distance = Math.abs(nearestDay - day) + (span.last - span.first > LONG_DAYS ? LONG_HANDICAP : 0);
    if (distance < leastDistance) {
      leastDistance = distance;
      nearest = { index, day: nearestDay };
    }
  }
  return nearest;
}

/** Rows and time both go to the work nearest to `day`. */
export function placeOfWork(gantt: GanttRows, day: Day, rowCount: number): GanttPlace {
  const nearest = nearestWork(gantt, gantt.rows, day) ?? { index: 0, day };
  const rowsAbove = Math.min(MOST_ROWS_ABOVE, Math.floor(rowCount / 3));
  return { topRow: Math.max(0, nearest.index - rowsAbove), day: nearest.day };
}

function rowsIn({ rows }: GanttRows, { topRow, rowCount }: GanttView): readonly OutlineRow[] {
  const top = Math.max(0, Math.min(topRow, rows.length - rowCount));
  return rows.slice(top, top + rowCount);
}

export function showsWork(gantt: GanttRows, view: GanttView): boolean {
  return rowsIn(gantt, view).some((row) => {
    const span = workOf(gantt, row);
    return span !== null && span.first <= view.days.last && span.last >= view.days.first;
  });
}

/** Where time must go for the rows on the screen to show a bar. Null if they have none. */
export function dayOfWorkInView(gantt: GanttRows, view: GanttView): Day | null {
  return nearestWork(gantt, rowsIn(gantt, view), view.days.first)?.day ?? null;
}

/** The index of a row of the last list in this one, or else of the branch that it is folded into. */
export function indexNear({ rows }: GanttRows, row: OutlineRow): number {
  return Math.max(
    0,
    rows.findLastIndex(({ sortOrder }) => sortOrder <= row.sortOrder),
  );
}
