import { wbsPath } from '@/lib/model/wbs-path';
import { activity, at, link, node, project } from '@/tests/builders/model';

test('rows come out in outline order, nodes and activities interleaved', async () => {
  const built = await project({
    wbs: [node('roof', 'Roof', null, 3), node('slab', 'Slab', 'ground', 1), node('ground', 'Ground', null, 1)],
    activities: [
      activity('C', { sortOrder: 2 }),
      activity('B', { wbsId: 'ground', sortOrder: 2 }),
      activity('A', { wbsId: 'slab' }),
    ],
  });
  const rows = [...built.wbs, ...built.activities].sort((a, b) => a.sortOrder - b.sortOrder);
  expect(rows.map((row) => row.id)).toEqual(['ground', 'slab', 'A', 'B', 'C', 'roof']);
  expect(built.activities.map((row) => row.id)).toEqual(['A', 'B', 'C']);
  expect(built.wbs.map((row) => row.depth)).toEqual([0, 1, 0]);
});

test('a loop in the WBS ends, and no activity is lost with it', async () => {
  const built = await project({
    wbs: [node('a', 'A', 'b'), node('b', 'B', 'a'), node('self', 'Self', 'self'), node('orphan', 'Orphan', 'gone')],
    activities: [activity('1', { wbsId: 'a' }), activity('2', { wbsId: 'self' }), activity('3', { wbsId: 'gone' })],
  });
  const paths = built.activities.map((row) => [row.id, wbsPath(built, row.wbsId).map(({ name }) => name)]);
  expect(Object.fromEntries(paths)).toEqual({ 1: ['B', 'A'], 2: ['Self'], 3: [] });
});

test('a WBS deeper than 100 levels is refused', async () => {
  const chain = (levels) => Array.from({ length: levels }, (_, i) => node(`n${i}`, 'Level', i ? `n${i - 1}` : null));
  expect((await project({ wbs: chain(100) })).wbs).toHaveLength(100);
  await expect(project({ wbs: chain(101) })).rejects.toMatchObject({ reason: 'nestedTooDeep' });
});

test('references resolve and ids are unique', async () => {
  const built = await project({
    resources: [{ id: 'r', name: 'Crew', trade: null }],
    activities: [activity('A', { resourceIds: ['r', 'gone', 'r'] }), activity('A'), activity('B')],
    relations: [link('A', 'B'), link('A', 'elsewhere')],
  });
  expect(new Set(built.activities.map(({ id }) => id)).size).toBe(3);
  expect(built.activities[0].resourceIds).toEqual(['r']);
  expect(built.relations).toEqual([link('A', 'B')]);
});

test('overall percent is weighted by duration, capped at the days spanned', async () => {
  const built = await project({
    activities: [
      activity('A', { start: '2026-03-02 08:00', finish: '2026-03-02 16:00', durationDays: 1e6, percentComplete: 100 }),
      activity('B', { start: '2026-03-03 08:00', finish: '2026-03-05 16:00', durationDays: 3 }),
    ],
  });
  expect(built.percentComplete).toBe(25);
  expect([built.startDate, built.finishDate]).toEqual([at('2026-03-02 08:00'), at('2026-03-05 16:00')]);
});
