import { workingMinutesBetween } from './calendar';
import type { Activity, Pause } from './schedule';
import type { WallTime } from './wall-time';

export const NO_PAUSES: readonly Pause[] = [];

type Work = Pick<Activity, 'start' | 'finish' | 'calendar'>;

/**
 * Cuts gaps to the work's own dates, orders them, joins those with no working time between them, and drops those that
 * take none, such as a night or a weekend.
 */
export function pausesFrom(gaps: readonly Pause[], { start, finish, calendar }: Work): readonly Pause[] {
  if (start === null || gaps.length === 0) return NO_PAUSES;
  const pauses: Pause[] = [];
  for (const gap of gaps.slice().sort((a, b) => a.from - b.from)) {
    const from = Math.max(gap.from, start);
    const to = gap.to === null ? null : Math.min(gap.to, finish ?? Infinity);
    if (to !== null && workingMinutesBetween(calendar, from, to) <= 0) continue;
    const last = pauses[pauses.length - 1];
    if (!last || (last.to !== null && workingMinutesBetween(calendar, last.to, from) > 0)) pauses.push({ from, to });
    else if (last.to !== null) last.to = to === null ? null : Math.max(last.to, to);
  }
  return pauses.length > 0 ? pauses : NO_PAUSES;
}

/** The working time that pauses take from a stretch. */
export function pausedMinutesOf(
  { pauses, calendar }: Pick<Activity, 'pauses' | 'calendar'>,
  from: WallTime,
  to: WallTime,
): number {
  let minutes = 0;
  for (let i = 0; i < pauses.length && pauses[i].from < to; i++) {
    const first = Math.max(pauses[i].from, from);
    const last = Math.min(pauses[i].to ?? to, to);
    if (first < last) minutes += workingMinutesBetween(calendar, first, last);
  }
  return minutes;
}
