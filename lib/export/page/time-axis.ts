import type { DaySpan } from '../../model/span';
import { civilDateOf, dayAt, type CivilDate, type Day } from '../../model/wall-time';
import { periodsBetween, type Period, type TimeUnit } from '../../queries/time-scale';
import type { Wording } from '../../wording/wording';
import { across, BOLD, down, PLAIN, RULE, type Canvas } from './canvas';
import type { Box } from './page';
import { textWidth, type Font } from './text-width';
import { wrap } from './wrap';

export const TIER_HEIGHT = 13.5;
const LABEL_MARGIN = 2;
const YEAR_STEPS = [3, 5, 10, 25, 100];

export interface Tick extends Period {
  label: string;
}

/** Two tiers of periods over the same days. */
export interface TimeAxis extends Period {
  upper: Tick[];
  lower: Tick[];
}

type Tier = [unit: TimeUnit, labelOf: (day: Day) => string];

/** No period is labelled or ruled at less than this many points. */
const LEAST_TICK_WIDTH = 5;
const USUAL_DAYS: Record<TimeUnit, number> = { day: 1, week: 7, month: 30, quarter: 91, year: 365 };

const part = (name: keyof CivilDate) => (day: Day) => String(civilDateOf(day)[name]);

/** The finest comes first. */
function scalesIn(wording: Wording): [upper: Tier, lower: Tier][] {
  const quarterText = (key: 'page.quarter' | 'page.quarterOfYear') => (day: Day) => {
    const { year, month } = civilDateOf(day);
    return wording.t(key, { number: (month + 2) / 3, year });
  };
  const days: Tier = ['day', part('dayOfMonth')];
  const datedWeeks: Tier = ['week', (day) => wording.date(day, 'full')];
  const weeks: Tier = ['week', part('dayOfMonth')];
  const datedMonths: Tier = ['month', (day) => wording.date(day, 'monthAndYear')];
  const namedMonths: Tier = ['month', (day) => wording.date(day, 'month')];
  const months: Tier = ['month', part('month')];
  const datedQuarters: Tier = ['quarter', quarterText('page.quarterOfYear')];
  const quarters: Tier = ['quarter', quarterText('page.quarter')];
  const bareQuarters: Tier = ['quarter', () => ''];
  const years: Tier = ['year', part('year')];
  return [
    [datedWeeks, days],
    [datedMonths, weeks],
    [datedQuarters, namedMonths],
    [datedQuarters, months],
    [years, months],
    [years, quarters],
    [years, bareQuarters],
  ];
}

/** The finest scale whose labels all fit, widened to whole periods so that each has its label. */
export function fitTimeAxis(span: DaySpan, width: number, wording: Wording): TimeAxis {
  for (const [upper, lower] of scalesIn(wording)) {
    if ((USUAL_DAYS[lower[0]] * width) / (span.last + 1 - span.first) < LEAST_TICK_WIDTH) continue;
    const axis = axisOver(ticksOf(upper, span), lower);
    if (fits(axis, width)) return axis;
  }

  const axes = YEAR_STEPS.flatMap((step) => {
    const upper = yearRuns(span, step);
    return [axisOver(upper, ['year', (day) => part('year')(day).slice(2)]), axisOver(upper, ['year', () => ''])];
  });
  return axes.find((axis) => fits(axis, width)) ?? axes[axes.length - 1];
}

function yearRuns({ first, last }: DaySpan, step: number): Tick[] {
  const runs: Tick[] = [];
  for (let { year } = civilDateOf(first); dayAt(year, 1, 1) <= last; year += step) {
    const start = dayAt(year, 1, 1);
    runs.push({ first: start, days: dayAt(year + step, 1, 1) - start, label: `${year}–${year + step - 1}` });
  }
  return runs;
}

function ticksOf([unit, labelOf]: Tier, { first, last }: DaySpan): Tick[] {
  return periodsBetween(unit, first, last).map((period) => ({ ...period, label: labelOf(period.first) }));
}

function axisOver(upper: Tick[], lowerTier: Tier): TimeAxis {
  const { first } = upper[0];
  const end = upper[upper.length - 1].first + upper[upper.length - 1].days;
  // A week that the axis cuts has too little room for its label.
  const lower = ticksOf(lowerTier, { first, last: end - 1 }).map((tick): Tick => {
    const from = Math.max(tick.first, first);
    const days = Math.min(tick.first + tick.days, end) - from;
    return days === tick.days ? tick : { first: from, days, label: '' };
  });
  return { first, days: end - first, upper, lower };
}

function fits({ days, upper, lower }: TimeAxis, width: number): boolean {
  const hasRoom = (font: Font) => (tick: Tick) =>
    tick.label === '' || textWidth(tick.label, font) + LABEL_MARGIN <= (tick.days * width) / days;
  return upper.every(hasRoom(BOLD)) && lower.every(hasRoom(PLAIN));
}

export function xOfDay({ first, days }: Period, box: Box, day: Day): number {
  return box.x + ((day - first) * box.width) / days;
}

/** Draws a line where each tick but the first begins. */
export function tickLines(axis: Period, ticks: Period[], box: Box): string {
  return ticks.map(({ first }, index) => (index > 0 ? down(xOfDay(axis, box, first), box.y, box.height) : '')).join('');
}

/** The label of the tick that begins on `blackDay` is white. */
export function drawLabels(canvas: Canvas, axis: Period, ticks: Tick[], box: Box, font: Font, blackDay?: Day): void {
  ticks.forEach(({ first, days, label }) => {
    const cell = { ...box, x: xOfDay(axis, box, first), width: (days * box.width) / axis.days };
    canvas.text(wrap(label, Infinity, font, 1), cell, font, 'middle', first === blackDay ? 'page' : 'text');
  });
}

/** Draws the upper tier's labels and all the rules, and gives the box that is left for the lower tier's. */
export function drawAxisHead(canvas: Canvas, axis: TimeAxis, box: Box): Box {
  const upperBox = { ...box, y: box.y + RULE.thick / 2, height: TIER_HEIGHT };
  const lowerTop = upperBox.y + TIER_HEIGHT;
  const lowerBox = { ...box, y: lowerTop, height: box.y + box.height - lowerTop - RULE.thick / 2 };
  drawLabels(canvas, axis, axis.upper, upperBox, BOLD);
  canvas.stroke(across(box.x, lowerTop, box.width) + tickLines(axis, axis.lower, lowerBox), RULE.fine);
  // Months begin inside weeks, and their lines must not cross the weeks' labels.
  const isNested = axis.upper.every(({ first }) => axis.lower.some((tick) => tick.first === first));
  canvas.stroke(tickLines(axis, axis.upper, isNested ? box : upperBox), RULE.medium);
  return lowerBox;
}
