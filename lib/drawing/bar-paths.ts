import { toHundredths as round } from '../model/hundredths';
import type { Activity } from '../model/schedule';
import { firstDayOf, isMoment, lastShownDayOf } from '../model/span';
import type { Status } from '../model/status';
import type { Day } from '../model/wall-time';
import { pausedDaysOf, type DayMark } from '../queries/day-marks';

/** The colours that a drawing needs. Screen and print each bring their own. */
export type Inks = Record<Status | 'milestone' | 'page' | 'band' | 'text' | 'muted', string>;

export interface PathLayer {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** The days that a Gantt shows from `x` on. */
export interface DayAxis {
  first: Day;
  days: number;
  x: number;
  dayWidth: number;
  /** A bar is drawn no narrower, so that a day's work shows on a scale of months. */
  leastWidth: number;
}

export type Ink = keyof Inks | 'none';

/** Status colours are close in lightness, so the shape carries the meaning: thin, thick, hatched or hollow. */
const HEIGHT_SHARE: Record<Status, number> = { normal: 0.5, critical: 1, late: 0.85, complete: 0.65 };

function box(x: number, y: number, width: number, height: number): string {
  return `M${round(x)} ${round(y)}h${round(width)}v${round(height)}h${round(-width)}z`;
}

/** Collects the bars of a strip, a Gantt or a page into a few paths, since each SVG element is costly on a phone. */
export class BarPaths {
  private readonly layers = new Map<string, { fill: Ink; stroke: Ink; parts: string[] }>();
  private readonly strokeWidth: number;

  /** `height` is that of the thickest bar. Each `y` below is a bar's middle. */
  constructor(private readonly height: number) {
    this.strokeWidth = round(height / 10);
  }

  bar(status: Status, x: number, y: number, width: number): void {
    const height = this.height * HEIGHT_SHARE[status];
    const top = y - height / 2;
    if (status === 'normal' || status === 'critical') return this.add(status, 'none', box(x, top, width, height));
    this.add('page', status, box(x, top, width, height));
    if (status === 'late') this.hatch(x, top, width, height);
  }

  /** Dots, because a light tint vanishes on a black-and-white printer. */
  idle(x: number, y: number, width: number): void {
    const dot = this.height / 9;
    const columns = Math.max(1, Math.round(width / (dot * 3)));
    for (let column = 0; column < columns; column++) {
      const left = x + ((column + 0.5) * width) / columns - dot / 2;
      for (let row = -1; row <= 1; row++) this.add('muted', 'none', box(left, y + row * dot * 2.5 - dot / 2, dot, dot));
    }
  }

  diamond(status: Status, x: number, y: number): void {
    const r = round(this.height * 0.55);
    const d = `M${round(x)} ${round(y - r)}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;
    if (status === 'complete') this.add('page', status, d);
    else this.add(status === 'normal' ? 'milestone' : status, 'none', d);
  }

  /** Draws the bracket of a WBS node. */
  summary(x: number, y: number, width: number): void {
    const thickness = this.height / 4;
    const top = y - thickness;
    const foot = Math.min(thickness * 0.75, width / 2);
    const feet = box(x, top, foot, thickness * 2.25) + box(x + width - foot, top, foot, thickness * 2.25);
    this.add('text', 'none', box(x, top, width, thickness) + feet);
  }

  /** Draws one cell a day from `x`. Days that follow each other with the same mark make one shape. */
  days(status: Status, marks: readonly DayMark[], x: number, y: number, cellWidth: number): void {
    for (let from = 0, to = 1; from < marks.length; from = to++) {
      while (marks[to] === marks[from]) to++;
      const left = x + from * cellWidth;
      const width = (to - from) * cellWidth;
      if (marks[from] === 'work') this.bar(status, left, y, width);
      else if (marks[from] === 'idle') this.idle(left, y, width);
      else if (marks[from] === 'milestone') this.diamond(status, left + width / 2, y);
    }
  }

  /** This scale is too coarse for days off, but pauses still break the bar. */
  activity(status: Status, activity: Activity, axis: DayAxis, y: number): void {
    const lastInView = axis.first + axis.days - 1;
    const start = firstDayOf(activity);
    const finish = lastShownDayOf(activity, lastInView);
    if (start === null || finish === null || start > lastInView || finish < axis.first) return;
    const end = Math.min(finish, lastInView) + 1;
    const xOf = (day: number): number => axis.x + (day - axis.first) * axis.dayWidth;
    let day = Math.max(start, axis.first);
    const workUntil = (until: Day): void => {
      if (until <= day) return;
      const width = Math.max((until - day) * axis.dayWidth, axis.leastWidth);
      this.bar(status, Math.min(xOf(day), xOf(lastInView + 1) - width), y, width);
      day = until;
    };
    for (const pause of pausedDaysOf(activity, day, end - 1)) {
      workUntil(pause.first);
      const resumes = Math.min(pause.resumes ?? end, end);
      this.idle(xOf(day), y, (resumes - day) * axis.dayWidth);
      day = resumes;
    }
    if (!isMoment(activity)) workUntil(end);
    if (activity.isMilestone && finish <= lastInView) this.diamond(status, xOf(finish + 0.5), y);
  }

  paint(inks: Inks): PathLayer[] {
    const colour = (ink: Ink): string => (ink === 'none' ? ink : inks[ink]);
    return Array.from(this.layers.values(), ({ fill, stroke, parts }) => ({
      d: parts.join(''),
      fill: colour(fill),
      stroke: colour(stroke),
      strokeWidth: this.strokeWidth,
    }));
  }

  private hatch(x: number, top: number, width: number, height: number): void {
    const gap = this.height / 2.5;
    // Each stroke rises at 45 degrees, and is cut where it would leave the bar.
    for (let foot = gap - height; foot < width; foot += gap) {
      const from = Math.max(foot, 0);
      const run = round(Math.min(foot + height, width) - from);
      this.add('none', 'late', `M${round(x + from)} ${round(top + height - (from - foot))}l${run} ${-run}`);
    }
  }

  private add(fill: Ink, stroke: Ink, d: string): void {
    const key = `${fill} ${stroke}`;
    const layer = this.layers.get(key);
    if (layer) layer.parts.push(d);
    else this.layers.set(key, { fill, stroke, parts: [d] });
  }
}
