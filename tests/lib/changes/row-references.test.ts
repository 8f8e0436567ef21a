import { matchActivities } from '@/lib/changes/matching';
import { createRowFinder, movedOn, referenceTo } from '@/lib/changes/row-references';
import { Pacer } from '@/lib/io/pacer';
import { node } from '@/tests/builders/model';
import { march, version } from '@/tests/builders/versions';

const wbs = [node('1', 'Level 1'), node('2', 'Level 2')];
const doors = (code, wbsId, name = 'Hang doors') => march(code, name, 2, 2, { wbsId });
const others = [march('X', 'Dig'), march('Y', 'Pour')];

/** Points at the doors of level 1, and follows them into the next file. */
async function followed(now) {
  const earlier = await version([doors('A', '1'), doors('B', '2'), ...others], { wbs });
  const project = await version([...now, ...others], { wbs });
  const matches = new Map([['week 1', await matchActivities(earlier, project, new Pacer())]]);
  const reference = referenceTo(
    earlier.activities.find(({ code }) => code === 'A'),
    earlier,
    'week 1',
  );
  return { reference, rows: createRowFinder({ fileId: 'week 2', project, matches }) };
}

test.each([
  ['renamed', [doors('A', '1', 'Hang fire doors'), doors('B', '2')], 'A'],
  ['renumbered', [doors('C', '1'), doors('A', '2')], 'C'],
  ['removed beside a namesake', [doors('B', '2')], undefined],
  ['removed, with its ID reused', [doors('A', '1', 'Paint hall'), doors('B', '2')], undefined],
])('a reference follows the match, to work that was %s', async (_, now, expected) => {
  const { reference, rows } = await followed(now);
  expect(rows.find(reference)?.code).toBe(expected);
  expect(rows.find(movedOn(reference, rows, true))?.code).toBe(expected);
});

test('a reference to work that a partial file lacks stays as it is', async () => {
  const { reference, rows } = await followed([doors('B', '2')]);
  expect(movedOn(reference, rows, false)).toBe(reference);
  expect(movedOn(reference, rows, true).fileId).toBeNull();
});
