import { dayMarksOf } from '@/lib/queries/day-marks';

import { day } from '../builders/model';

const SIGNS = { none: '-', work: '#', idle: '.', milestone: '*' };

/** Two weeks of an activity's day marks, from Monday 1 June 2026. */
export function drawn(activity) {
  return dayMarksOf(activity, day('2026-06-01'), 14)
    .map((mark) => SIGNS[mark])
    .join('');
}
