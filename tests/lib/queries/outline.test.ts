import { spanOf } from '@/lib/model/tree';
import { isoDay } from '@/lib/model/wall-time';
import { NO_FILTER } from '@/lib/queries/filter';
import { linksOf } from '@/lib/queries/links';
import { ALL_EXPANDED, outlineOf } from '@/lib/queries/outline';
import { periodsBetween } from '@/lib/queries/time-scale';
import { activity, day, link, node, project } from '@/tests/builders/model';

const site = (dataDate) =>
  project({
    dataDate,
    wbs: [
      node('a', 'Block A'),
      node('l1', 'Level 1', 'a'),
      node('east', 'East', 'l1'),
      node('b', 'Block B'),
      node('c', 'C'),
    ],
    activities: [
      activity('pour', { wbsId: 'east', start: '2026-03-02', finish: '2026-03-04 17:00' }),
      activity('fence', { wbsId: 'a', start: '2026-01-05', finish: '2026-01-09' }),
      activity('undated', { wbsId: 'b' }),
    ],
    relations: [link('fence', 'pour'), link('pour', 'b', 'SS', 2)],
  });

const rowsOf = (job, options) =>
  outlineOf(job, { filter: NO_FILTER, referenceDay: 0, folds: ALL_EXPANDED, ...options }).rows.map(({ id }) => id);

test('a branch opened after Collapse all shows its own children alone', async () => {
  const job = await site();
  expect(rowsOf(job)).toEqual(['a', 'fence', 'l1', 'east', 'pour', 'b', 'undated', 'c']);
  expect(rowsOf(job, { folds: { expanded: false, toggled: {} } })).toEqual(['a', 'b', 'c']);
  expect(rowsOf(job, { folds: { expanded: false, toggled: { a: true, east: true } } })).toEqual([
    'a',
    'fence',
    'l1',
    'b',
    'c',
  ]);
});

test('a filter keeps the branches above its matches, and the Gantt drops undated work', async () => {
  const job = await site();
  expect(rowsOf(job, { filter: { ...NO_FILTER, query: 'pour' } })).toEqual(['a', 'l1', 'east', 'pour']);
  expect(rowsOf(job, { datedOnly: true })).toEqual(['a', 'fence', 'l1', 'east', 'pour']);
});

test('a branch spans its work', async () => {
  const job = await site();
  expect(spanOf(job, job.wbs[0])).toEqual({ first: day('2026-01-05'), last: day('2026-03-04') });
  expect(spanOf(job, job.wbs[3])).toBeNull();
});

test('links to summary rows are listed', async () => {
  const { predecessors, successors } = linksOf(await site(), 'pour');
  expect([...predecessors, ...successors].map(({ row }) => row.name)).toEqual(['Work fence', 'Block B']);
});

test('periods cover a stretch without gaps', () => {
  const firsts = (unit) =>
    periodsBetween(unit, day('2023-12-31'), day('2024-03-01')).map((p) => `${isoDay(p.first)} ${p.days}`);
  expect(firsts('month')).toEqual(['2023-12-01 31', '2024-01-01 31', '2024-02-01 29', '2024-03-01 31']);
  expect(firsts('quarter')).toEqual(['2023-10-01 92', '2024-01-01 91']);
  expect(firsts('week')[0]).toBe('2023-12-25 7');
});
