import { project } from '@/tests/builders/model';

import { NAMES, smallJob, updatedJob, work } from './jobs';
import { exported, resources, textsOf } from './request';

const cardOf = async (job, fields) => (await exported('LA_CARD', await job, fields)).page;
const many = (count, prefix, start, finish, fields) =>
  Array.from({ length: count }, (_, i) => work(`${prefix}${i}`, `${prefix} work`, start, finish, fields));
const countOf = (page, name) => textsOf(page).filter((text) => text === name).length;

test('is portrait, 360 wide, with no text under 12, and has the trade, dates and job on top', async () => {
  const page = await cardOf(smallJob(), { filter: resources('Concrete') });
  expect(page.width).toBe(360);
  expect(page.height).toBeGreaterThan(page.width);
  expect(Math.min(...page.shapes.map(({ size }) => size ?? Infinity))).toBe(12);
  expect(textsOf(page).slice(0, 4)).toEqual(['LOOK-AHEAD', 'Concrete', '2 MAR 2026 – 22 MAR 2026', 'Riverside Depot']);
});

test('lists work under each of its weeks, with its change, and says what it leaves out', async () => {
  expect(countOf(await cardOf(smallJob(), { filter: resources('Concrete') }), 'Pour slab')).toBe(2);
  const fields = await updatedJob();
  const text = textsOf(await cardOf(fields.project, fields)).join('|');
  expect(text).toMatch(/WEEK 2.*Rough-in\|\+7 d\|9 Mar – 11 Mar\|E1 · Level 1 · Electrical\|WEEK 3/);
  expect(text).toMatch(/MOVED OUT\|Pour ramp\|\+28 d\|7 Apr – 8 Apr\|Was planned for 10 Mar – 11 Mar/);
  expect(text).toContain('1 overdue activity is not listed');
  expect(text).not.toContain('in the PDF');
});

test('a full card holds 20 activities, the open work of the weeks first, and counts the rest', async () => {
  const activities = [
    ...many(30, 'Late', '2026-02-02', '2026-02-06'),
    ...many(5, 'Done', '2026-03-02', '2026-03-02', { percentComplete: 100 }),
    ...many(10, 'Long', '2026-03-05', '2026-03-20'),
    ...many(10, 'Next', '2026-03-10', '2026-03-11'),
  ];
  const page = await cardOf(project({ activities }), { isOverdueOpen: true });
  expect(['Late', 'Done', 'Long', 'Next'].map((name) => countOf(page, `${name} work`))).toEqual([3, 0, 10, 7]);
  expect(textsOf(page)).toEqual(
    expect.arrayContaining(['Not shown here: 3 · Continuing from before: 10', '35 more activities are in the PDF']),
  );
});

test('very tall rows are fewer, and their names stay whole', async () => {
  const name = NAMES[0].repeat(2);
  const activities = many(20, 'A', '2026-03-05', '2026-03-06', { name });
  const page = await cardOf(project({ activities }));
  expect(page.height).toBeLessThanOrEqual(2000);
  const text = textsOf(page).join(' ');
  const shown = text.split(name).length - 1;
  expect(text).toContain(`${20 - shown} more activities are in the PDF`);
});
