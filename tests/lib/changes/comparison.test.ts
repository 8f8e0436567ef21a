import * as fc from 'fast-check';

import { compareProjects, earlierNameOf } from '@/lib/changes/comparison';
import { Pacer } from '@/lib/io/pacer';
import { at, node } from '@/tests/builders/model';
import { compared, finished, march, version } from '@/tests/builders/versions';

const wbs = [node('1', 'Level 1'), node('2', 'Level 2')];

async function pairsOf(before, now) {
  const { later, comparison } = await compared(before, now, { wbs });
  return Object.fromEntries(later.activities.map((one) => [one.code, comparison.earlierOf(one)?.code ?? null]));
}

async function changeOf(before, now) {
  const { later, comparison } = await compared([before], [now]);
  return comparison.changeOf(later.activities[0]);
}

const changesIn = ({ later, comparison }) =>
  [...later.activities, ...comparison.removed].flatMap((one) => comparison.changeOf(one)?.kind ?? []);

describe('matching', () => {
  const onLevel = (code, name, wbsId) => march(code, name, 2, 2, { wbsId });

  test('keeps a namesake on its own floor when the IDs are swapped', async () => {
    const before = [onLevel('A', 'Hang doors', '1'), onLevel('B', 'Hang doors', '2')];
    const now = [onLevel('B', 'Hang doors', '1'), onLevel('A', 'Hang doors', '2')];
    expect(await pairsOf(before, now)).toEqual({ B: 'A', A: 'B' });
  });

  test('does not give a removed row to a new namesake elsewhere, while the name is shared', async () => {
    const before = [onLevel('A', 'Hang doors', '1'), onLevel('B', 'Hang doors', null)];
    const now = [onLevel('C', 'Hang doors', '2'), onLevel('B', 'Hang doors', null)];
    expect(await pairsOf(before, now)).toEqual({ B: 'B', C: null });
  });

  test('takes a reused ID for other work', async () => {
    const before = [march('A', 'Dig'), march('B', 'Pour slab')];
    expect(await pairsOf(before, [march('A', 'Dig'), march('B', 'Paint hall')])).toEqual({ A: 'A', B: null });
  });

  test("leaves the job's title out of a place", async () => {
    const titled = (title, codes) =>
      version(
        codes.map((code, index) => onLevel(code, 'Pour', String(index + 1))),
        { wbs: [node('top', title), node('1', 'Level 1', 'top'), node('2', 'Level 2', 'top')] },
      );
    const [earlier, later] = [await titled('Depot rev B', ['A', 'B']), await titled('Depot rev C', ['B', 'A'])];
    const comparison = await compareProjects(earlier, later, new Pacer());
    expect(later.activities.map((one) => comparison.earlierOf(one).code)).toEqual(['A', 'B']);
  });

  test('takes key and name first, whatever the case and spacing', async () => {
    const before = [march('A', 'Pour slab'), march('B', 'Pour slab')];
    expect(await pairsOf(before, [march('B', ' POUR  slab'), march('A', 'pour slab')])).toEqual({ A: 'A', B: 'B' });
  });

  test('follows renumbered work by name and place, then by name', async () => {
    const pour = (code, wbsId) => march(code, 'Pour', 2, 2, { wbsId });
    const before = [pour('A', '1'), pour('B', '2'), march('C', 'Cure', 2, 2, { wbsId: '1' })];
    const now = [pour('B2', '2'), pour('A2', '1'), march('C2', 'Cure', 2, 2, { wbsId: '2' })];
    expect(await pairsOf(before, now)).toEqual({ A2: 'A', B2: 'B', C2: 'C' });
  });

  test('does not guess between twins', async () => {
    expect(await pairsOf([march('A', 'Pour'), march('B', 'Pour')], [march('C', 'Pour')])).toEqual({ C: null });
  });

  test('prefers the name to a key that now stands for other work', async () => {
    const now = [march('A', 'Dig'), march('B', 'Blind'), march('C', 'Pour')];
    expect(await pairsOf([march('A', 'Dig'), march('B', 'Pour')], now)).toEqual({ A: 'A', B: null, C: 'B' });
  });

  test('calls work renamed only where half the keys held, and gives its old name', async () => {
    const before = [march('A', 'Dig'), march('B', 'Pour')];
    const { later, comparison } = await compared(before, [march('A', 'DIG'), march('B', 'Pour slab')]);
    expect(later.activities.map((one) => earlierNameOf(comparison, one))).toEqual([null, 'Pour']);
    expect(await pairsOf(before, [march('A', 'Paint'), march('B', 'Tile')])).toEqual({ A: null, B: null });
  });
});

describe('changes', () => {
  const planned = march('A', 'Pour', 3, 6);

  test.each([
    ['its start', march('A', 'Pour', 10, 14), [7, 8, 7]],
    ['its start, when earlier', march('A', 'Pour', 1, 6), [-2, 0, -2]],
    ['its finish where the start held', march('A', 'Pour', 3, 9), [0, 3, 3]],
    ['its finish once it has started', march('A', 'Pour', 4, 11, { actualStart: '2026-03-04' }), [1, 5, 5]],
  ])('moved work shows the shift of %s', async (_, now, [startDays, finishDays, days]) => {
    expect(await changeOf(planned, now)).toEqual({ kind: 'moved', startDays, finishDays, days });
  });

  test('another hour of the same day is no move, and a lost finish is one', async () => {
    expect(await changeOf(planned, { ...planned, start: at('2026-03-03 13:00') })).toBeNull();
    expect(await changeOf(planned, { ...planned, finish: null })).toMatchObject({ kind: 'moved' });
  });

  test('work is done once, and finished work never moves', async () => {
    expect(await changeOf(planned, finished('A', 'Pour', 9))).toEqual({ kind: 'done' });
    expect(await changeOf(finished('A', 'Pour', 6), finished('A', 'Pour', 9))).toBeNull();
  });

  test('tells each kind, and counts nothing as removed from a partial file', async () => {
    const before = [planned, march('B', 'Dig'), march('C', 'Hoist')];
    const now = [march('A', 'Pour', 10, 13), finished('B', 'Dig', 2), march('D', 'Cure')];
    expect(changesIn(await compared(before, now))).toEqual(['moved', 'done', 'new', 'removed']);
    expect(changesIn(await compared(before, now, {}, { isLaterPartial: true }))).toEqual(['moved', 'done', 'new']);
  });
});

describe('for any schedule', () => {
  const row = fc.record({
    key: fc.integer({ min: 1, max: 12 }).map(String),
    name: fc.constantFrom('Dig', 'Pour', 'POUR', 'Cure', 'Paint', 'Tile', ''),
    wbsId: fc.constantFrom('1', '2', null),
    day: fc.integer({ min: 1, max: 6 }),
    percentComplete: fc.constantFrom(0, 100),
  });
  const rows = fc.array(row, { maxLength: 20, size: 'max' });
  const numbered = (list) => list.map(({ name, day, ...rest }, index) => march(String(index), name, day, day, rest));
  const withShuffle = rows.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
  const facts = (one) => one && [one.key, one.name.toLowerCase(), one.wbsId, one.start, one.isComplete];
  async function outcomeOf(before, now) {
    const { later, comparison } = await compared(numbered(before), numbered(now), { wbs });
    return later.activities.map((one) => JSON.stringify([facts(one), facts(comparison.earlierOf(one))])).sort();
  }

  test('a file against itself has no changes, in any order of rows', () =>
    fc.assert(
      fc.asyncProperty(withShuffle, async ([list, shuffled]) => {
        expect(changesIn(await compared(numbered(list), numbered(shuffled), { wbs }))).toEqual([]);
      }),
    ));

  test('shuffled rows with new row numbers match the same', () =>
    fc.assert(
      fc.asyncProperty(withShuffle, withShuffle, async ([before, beforeShuffled], [now, nowShuffled]) => {
        expect(await outcomeOf(beforeShuffled, nowShuffled)).toEqual(await outcomeOf(before, now));
      }),
      { numRuns: 300 },
    ));

  test('new keys change nothing where name and place tell the rows apart', () => {
    const distinct = fc.uniqueArray(row, { selector: ({ name, wbsId }) => `${name.toLowerCase()} ${wbsId}` });
    return fc.assert(
      fc.asyncProperty(distinct, async (list) => {
        const rekeyed = list.map((one, index) => ({ ...one, key: `N${index}` }));
        expect(changesIn(await compared(numbered(list), numbered(rekeyed), { wbs }))).toEqual([]);
      }),
    );
  });

  test('each earlier activity is matched once or removed', () =>
    fc.assert(
      fc.asyncProperty(rows, rows, async (before, now) => {
        const { later, comparison } = await compared(numbered(before), numbered(now), { wbs });
        const met = [...later.activities.flatMap((one) => comparison.earlierOf(one) ?? []), ...comparison.removed];
        expect(met.map(({ id }) => id).sort()).toEqual(comparison.earlier.activities.map(({ id }) => id).sort());
      }),
    ));
});
