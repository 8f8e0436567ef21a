import type { Activity } from '../../model/schedule';
import { lastDayOf } from '../../model/span';
import { civilDateOf, dayOf, type Day } from '../../model/wall-time';
import { dayMarksOf } from '../../queries/day-marks';
import { LOOK_AHEAD_DAYS } from '../../queries/look-ahead';
import { statusOf } from '../../queries/status';
import { periodsBetween } from '../../queries/time-scale';
import { isNode } from '../../queries/tree';
import type { ExportRequest } from '../exporter';
import { BOLD, inset, PLAIN, RULE, type Canvas } from './canvas';
import type { Box } from './page';
import type { Chart } from './report';
import { CELL_PADDING } from './table-layout';
import { drawAxisHead, drawLabels, tickLines, TIER_HEIGHT, xOfDay, type Tick } from './time-axis';
import { wrap } from './wrap';

const DAY_WIDTH = 15;
const SATURDAY = 5;

/** The look-ahead's 21 numbered day cells. */
export function dayGridOf({ project, referenceDay, wording }: ExportRequest, first: Day): Chart {
  const ticks = (unit: 'week' | 'day', labelOf: (day: Day) => string): Tick[] =>
    periodsBetween(unit, first, first + LOOK_AHEAD_DAYS - 1).map((period) => ({
      ...period,
      label: labelOf(period.first),
    }));
  const weeks = ticks('week', (day) => wording.capitals(wording.date(day, 'short')));
  const letters = ticks('day', (day) => wording.date(day, 'weekdayLetter'));
  const numbers = ticks('day', (day) => String(civilDateOf(day).dayOfMonth));
  const axis = { first, days: LOOK_AHEAD_DAYS, upper: weeks, lower: numbers };

  // Overdue work has no day in the grid, and an empty row would read as nothing to do.
  const drawOverdue = (canvas: Canvas, activity: Activity, box: Box): void => {
    const text = wording.t('page.daysLate', { count: referenceDay - dayOf(activity.finish!) });
    const cell = inset(box, CELL_PADDING);
    canvas.rect(inset(box, RULE.medium / 2), 'page');
    canvas.text(wrap(text, cell.width, BOLD, 1), cell, BOLD);
  };

  return {
    width: LOOK_AHEAD_DAYS * DAY_WIDTH,
    headHeight: 3 * TIER_HEIGHT,
    drawHead: (canvas, box) => {
      const y = box.y + TIER_HEIGHT + RULE.thick / 2;
      weeks.forEach((week) => {
        const x = xOfDay(axis, box, week.first + SATURDAY);
        canvas.rect({ x, y, width: 2 * DAY_WIDTH, height: box.y + box.height - y }, 'band');
      });
      const lower = drawAxisHead(canvas, axis, box);
      const height = lower.height / 2;
      drawLabels(canvas, axis, letters, { ...lower, height }, PLAIN);
      drawLabels(canvas, axis, numbers, { ...lower, y: lower.y + height, height }, BOLD);
    },
    drawGrid: (canvas, box) => {
      canvas.stroke(tickLines(axis, numbers, box), RULE.fine);
      canvas.stroke(tickLines(axis, weeks, box), RULE.medium);
    },
    drawRow: (canvas, item, box) => {
      if (isNode(item)) return;
      if (lastDayOf(item)! < first) return drawOverdue(canvas, item, box);
      const marks = dayMarksOf(item, project.dataDate, first, LOOK_AHEAD_DAYS);
      canvas.bars.days(statusOf(item, referenceDay), marks, box.x, box.y + box.height / 2, DAY_WIDTH);
    },
  };
}
