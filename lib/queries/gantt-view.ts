import type { Project } from '../model/schedule';
import { isOpenEnded } from '../model/span';
import type { DaySpan } from '../model/span';
import { isNode, spansUnder, type OutlineRow } from '../model/tree';
import { dayOf, type Day } from '../model/wall-time';
import { pausedDaysOf } from './day-marks';
import { isExpanded, keptTopRow, rowsInView, type Folds, type Outline, type RowsView } from './outline';

/** The Gantt can scroll through the whole job, and to today. */
export function ganttRange({ startDate, finishDate }: Project, today: Day): DaySpan {
  if (startDate === null || finishDate === null) return { first: today, last: today };
  return { first: Math.min(dayOf(startDate), today), last: Math.max(dayOf(finishDate), today) };
}

/** A job opens on today while it runs, and otherwise as near to its data date as it goes, or else on its start. */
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

export interface GanttView extends RowsView {
  days: DaySpan;
  /** This day stands where a jump lands. */
  day: Day;
}

export interface GanttPlace {
  topRow: number;
  day: Day;
}

/** Activities longer than this, such as supervision, run through any view and say nothing of where the work is. */
const LONG_DAYS = 90;
/** Other work this many days away is a better find than such an activity, or than one that is paused. */
const HANDICAP_DAYS = 7;
/** Rows stay in view above the one that the chart goes to, so that its branch shows. */
const MOST_ROWS_ABOVE = 2;

/** An open branch has no work of its own: the rows under it show that. */
function workOf({ folds, spanOf }: GanttRows, row: OutlineRow): DaySpan | null {
  if (isNode(row)) return isExpanded(folds, row.id) ? null : spanOf(row);
  const span = spanOf(row);
  return span && isOpenEnded(row) ? { first: span.first, last: Infinity } : span;
}

/** A pause breaks a row's bar, so the nearest day may be the last before it or the first after it. */
function nearestBarDay(row: OutlineRow, { first, last }: DaySpan, day: Day): Day {
  const nearest = Math.min(Math.max(day, first), last);
  const pause = isNode(row) ? undefined : pausedDaysOf(row, nearest, nearest)[0];
  if (!pause) return nearest;
  const [before, after] = [pause.first - 1, pause.resumes ?? Infinity];
  return after - day <= day - before ? after : before;
}

function nearestWork(gantt: GanttRows, rows: readonly OutlineRow[], day: Day): { index: number; day: Day } | null {
  let nearest = null;
  let leastDistance = Infinity;
  for (let index = 0; index < rows.length && leastDistance > 0; index++) {
    const span = workOf(gantt, rows[index]);
    if (!span) continue;
    const barDay = nearestBarDay(rows[index], span, day);
    const isPaused = barDay !== day && day >= span.first && day <= span.last;
    const distance = Math.abs(barDay - day) + (isPaused || span.last - span.first > LONG_DAYS ? HANDICAP_DAYS : 0);
    if (distance < leastDistance) {
      leastDistance = distance;
      nearest = { index, day: barDay };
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

function hasBarIn(gantt: GanttRows, row: OutlineRow, { first, last }: DaySpan): boolean {
  const span = workOf(gantt, row);
  const barDay = span && nearestBarDay(row, span, Math.floor((first + last) / 2));
  return barDay !== null && barDay >= first && barDay <= last;
}

export function showsWork(gantt: GanttRows, view: GanttView): boolean {
  return rowsInView(gantt.rows, view).some((row) => hasBarIn(gantt, row, view.days));
}

/** Tells where time must go for the rows on the screen to show a bar. It is null if they show one, or have none. */
export function dayOfWorkInView(gantt: GanttRows, view: GanttView): Day | null {
  return showsWork(gantt, view) ? null : (nearestWork(gantt, rowsInView(gantt.rows, view), view.day)?.day ?? null);
}

/** Keeps a row of the last view, with its bar in sight if one is. Failing that, the rows follow the dates. */
export function topRowAfter(gantt: GanttRows, lastRows: readonly OutlineRow[], view: GanttView): number {
  const seen = rowsInView(lastRows, view);
  return (
    keptTopRow(gantt.rows, seen, (row) => hasBarIn(gantt, row, view.days)) ??
    keptTopRow(gantt.rows, seen, (row) => !isNode(row)) ??
    nearbyTopRow(gantt, seen[0], view) ??
    placeOfWork(gantt, view.day, view.rowCount).topRow
  );
}

/** A row that is gone leaves its place to its neighbours, or to the branch that it is folded into, if they show work. */
function nearbyTopRow(gantt: GanttRows, gone: OutlineRow | undefined, view: GanttView): number | null {
  const topRow = gone ? gantt.rows.findLastIndex(({ sortOrder }) => sortOrder <= gone.sortOrder) : -1;
  return topRow >= 0 && showsWork(gantt, { ...view, topRow }) ? topRow : null;
}
