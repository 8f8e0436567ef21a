import type { Shift, Shifts } from '../model/calendar';
import { MINUTES_PER_DAY } from '../model/wall-time';

/** What Project works on a working day that names no hours. */
export const DEFAULT_SHIFTS: Shifts = [
  { from: 8 * 60, to: 12 * 60 },
  { from: 13 * 60, to: 17 * 60 },
];

/**
 * The shifts of a working day, from its periods as the file gives them. A period that ends at or before its start
 * runs to midnight, overlapping ones are joined, and a day without any gets the default hours.
 */
export function workingShifts(periods: readonly Shift[]): Shifts {
  const shifts: Shift[] = [];
  periods
    .filter(({ from }) => from >= 0 && from < MINUTES_PER_DAY)
    .sort((a, b) => a.from - b.from)
    .forEach(({ from, to }) => {
      const end = to > from ? Math.min(to, MINUTES_PER_DAY) : MINUTES_PER_DAY;
      const previous = shifts[shifts.length - 1];
      if (previous && from < previous.to) previous.to = Math.max(previous.to, end);
      else shifts.push({ from, to: end });
    });
  return shifts.length > 0 ? shifts : DEFAULT_SHIFTS;
}

export function areSameShifts(a: Shifts, b: Shifts): boolean {
  return a.length === b.length && a.every((shift, index) => shift.from === b[index].from && shift.to === b[index].to);
}
