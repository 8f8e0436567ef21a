import type { DaySpan } from '../../model/span';
import { statusOf } from '../../model/status';
import { isNode } from '../../model/tree';
import { civilDateOf, type Day } from '../../model/wall-time';
import { dayMarksOf } from '../../queries/day-marks';
import { LOOK_AHEAD_DAYS, lookAheadSpan } from '../../queries/look-ahead';
import { periodsBetween } from '../../queries/time-scale';
import type { ExportRequest } from '../exporter';
import { BOLD, PLAIN, RULE } from './canvas';
import type { Chart } from './draw-table';
import { tagSample, type LegendItem } from './legend';
import type { Box } from './page';
import { drawAxisHead, drawLabels, tickLines, TIER_HEIGHT, xOfDay, type Tick } from './time-axis';

const SATURDAY = 5;

/** The reference day is headed in black, since a tint would print as the dots of a day off. */
export function dayGridOf({ referenceDay, wording }: ExportRequest, first: Day, dayWidth: number): Chart {
  const ticks = (unit: 'week' | 'day', labelOf: (day: Day) => string): Tick[] =>
    periodsBetween(unit, first, lookAheadSpan(first).last).map((period) => ({
      ...period,
      label: labelOf(period.first),
    }));
  const weeks = ticks('week', (day) => wording.capitals(wording.date(day, 'short')));
  const letters = ticks('day', (day) => wording.date(day, 'weekdayLetter'));
  const numbers = ticks('day', (day) => String(civilDateOf(day).dayOfMonth));
  const axis = { first, days: LOOK_AHEAD_DAYS, upper: weeks, lower: numbers };
  const hasReferenceDay = numbers.some((tick) => tick.first === referenceDay);
  const columnsOf = (day: Day, count: number, box: Box): Box => ({
    ...box,
    x: xOfDay(axis, box, day),
    width: count * dayWidth,
  });

  return {
    width: LOOK_AHEAD_DAYS * dayWidth,
    headHeight: 3 * TIER_HEIGHT,
    drawHead: (canvas, box) => {
      const y = box.y + TIER_HEIGHT + RULE.thick / 2;
      const days = { ...box, y, height: box.y + box.height - y };
      weeks.forEach((week) => canvas.rect(columnsOf(week.first + SATURDAY, 2, days), 'band'));
      if (hasReferenceDay) canvas.rect(columnsOf(referenceDay, 1, days), 'text');
      const lower = drawAxisHead(canvas, axis, box);
      const height = lower.height / 2;
      drawLabels(canvas, axis, letters, { ...lower, height }, PLAIN, referenceDay);
      drawLabels(canvas, axis, numbers, { ...lower, y: lower.y + height, height }, BOLD, referenceDay);
    },
    drawGrid: (canvas, box) => {
      canvas.stroke(tickLines(axis, numbers, box), RULE.fine);
      canvas.stroke(tickLines(axis, weeks, box), RULE.medium);
    },
    drawRow: (canvas, item, box) => {
      if (isNode(item)) return;
      const marks = dayMarksOf(item, first, LOOK_AHEAD_DAYS);
      canvas.bars.days(statusOf(item, referenceDay), marks, box.x, box.y + box.height / 2, dayWidth);
    },
  };
}

/** Says what the black day is, where these weeks hold it. */
export function referenceDayLegend(request: ExportRequest, { first, last }: DaySpan): LegendItem[] {
  const { referenceDay, today, wording } = request;
  if (referenceDay < first || referenceDay > last) return [];
  const label =
    referenceDay === today
      ? wording.t('gantt.todayLine', { date: wording.date(today, 'short') })
      : wording.t('field.dataDate');
  const sample = tagSample(String(civilDateOf(referenceDay).dayOfMonth), true);
  return [{ label, sample }];
}
