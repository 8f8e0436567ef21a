import * as fc from 'fast-check';

import { BOLD } from '@/lib/export/page/canvas';
import { textWidth } from '@/lib/export/page/text-width';
import { fitTimeAxis } from '@/lib/export/page/time-axis';
import { day } from '@/tests/builders/model';

import { wordingFor } from '../request';

const WIDTH = 350;
const wording = wordingFor('en', 'en-GB');

test.each([
  ['2026-03-20', '2 Mar 2026', '2'],
  ['2026-06-20', 'Mar 2026', ''],
  ['2026-12-20', 'Q1 2026', 'Jan'],
  ['2029-12-20', '2026', 'Q1'],
  ['2055-12-20', '2026–2030', ''],
])('a job from March 2026 to %s starts with %j over %j', (last, upper, lower) => {
  const axis = fitTimeAxis({ first: day('2026-03-04'), last: day(last) }, WIDTH, wording);
  expect([axis.upper[0].label, axis.lower[0].label]).toEqual([upper, lower]);
});

test('covers any span, with room for each upper label', () => {
  const days = fc.oneof(fc.nat(400), fc.nat(6000), fc.nat(95_000));
  fc.assert(
    fc.property(fc.integer({ min: day('1900-01-01'), max: day('2035-01-01') }), days, (first, length) => {
      const axis = fitTimeAxis({ first, last: first + length }, WIDTH, wording);
      expect(axis.first).toBeLessThanOrEqual(first);
      expect(axis.first + axis.days).toBeGreaterThan(first + length);
      axis.upper.forEach((tick) => expect(textWidth(tick.label, BOLD)).toBeLessThan((tick.days * WIDTH) / axis.days));
    }),
  );
});
