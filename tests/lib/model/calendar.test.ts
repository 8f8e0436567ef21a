import * as fc from 'fast-check';

import { shiftsOn, STANDARD_CALENDAR, workingMinutesBetween } from '@/lib/model/calendar';
import { dayOf, startOfDay } from '@/lib/model/wall-time';
import { at, day } from '@/tests/builders/model';

const calendar = {
  ...STANDARD_CALENDAR,
  exceptions: new Map([
    [day('2026-03-14'), [{ from: 420, to: 720 }]],
    [day('2026-03-04'), []],
  ]),
};

test('working time skips a holiday, counts a worked Saturday and is negative backwards', () => {
  expect(workingMinutesBetween(calendar, at('2026-03-02 12:00'), at('2026-03-16 09:00'))).toBe(
    (4 + 8 * 8 + 5 + 1) * 60,
  );
  expect(workingMinutesBetween(calendar, at('2026-03-05 16:00'), at('2026-03-03 16:00'))).toBe(-8 * 60);
});

test('working time equals a minute-by-minute count', () => {
  const moment = fc.integer({ min: at('2026-02-26'), max: at('2026-03-18') });
  const works = (time) => {
    const minute = time - startOfDay(dayOf(time));
    return shiftsOn(calendar, dayOf(time)).some(({ from, to }) => minute >= from && minute < to);
  };
  fc.assert(
    fc.property(moment, moment, (a, b) => {
      let counted = 0;
      for (let time = Math.min(a, b); time < Math.max(a, b); time++) if (works(time)) counted++;
      expect(workingMinutesBetween(calendar, Math.min(a, b), Math.max(a, b))).toBe(counted);
    }),
    { seed: 1, numRuns: 25 },
  );
});
