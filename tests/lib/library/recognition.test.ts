import { Pacer } from '@/lib/io/pacer';
import { summaryOf } from '@/lib/library/fingerprint';
import { baselineOf, compareAges } from '@/lib/library/order';
import { byLikeness, counterpartOf, likenessOf } from '@/lib/library/recognition';
import { soundAmong, SUMMARY } from '@/lib/library/stored';
import { at, day } from '@/tests/builders/model';
import { finished, march, version } from '@/tests/builders/versions';

/** A house of 16 activities, whose first ones finished a day apart. */
const house = (finishedCount, firstDay = 1) =>
  Array.from({ length: 16 }, (_, i) =>
    i < finishedCount ? finished(`A${i}`, `Step ${i}`, firstDay + i) : march(`A${i}`, `Step ${i}`, 30),
  );

async function stored(...projects) {
  const schedule = { projects: await Promise.all(projects), warnings: { mayBeIncomplete: false } };
  return JSON.parse(JSON.stringify(await summaryOf(schedule, new Pacer())));
}

const fingerprint = async (activities, fields) => (await stored(version(activities, fields)))[0];

describe('which job', () => {
  const MONDAY = { dataDate: '2026-03-16' };

  test.each([
    ['ten activities finished on the same days', [house(12)], [house(10)], false, 'sure'],
    ['the older of the two arrives last', [house(10)], [house(12)], false, 'sure'],
    ['only nine finished in both', [house(12)], [house(9)], false, 'likely'],
    ['a second house from the same template', [house(12, 5)], [house(10)], false, 'likely'],
    ['the same file name and project name', [house(3)], [house(2)], true, 'sure'],
    ['the same names, where finished work disagrees', [house(3, 5)], [house(2)], true, 'likely'],
    ['the same activities and dates in another order', [house(2).reverse()], [house(2)], false, 'sure'],
    [
      'one data date and two project names',
      [house(12), { ...MONDAY, name: 'Lot 9' }],
      [house(12), MONDAY],
      true,
      'likely',
    ],
    [
      'a quarter of the names',
      [[...house(0).slice(0, 1), ...'BCD'.split('').map((id) => march(id, id))]],
      [house(0)],
      false,
      'likely',
    ],
    ['no name in common', [[march('B', 'Glaze')]], [house(0)], false, 'no'],
    ['no name in common, under the same file name', [[march('B', 'Glaze')]], [house(0)], true, 'likely'],
    ['no activities', [[]], [house(0)], false, 'no'],
  ])('%s', async (_, arriving, kept, hasSameFileName, verdict) => {
    const likeness = likenessOf(await fingerprint(...arriving), await fingerprint(...kept), hasSameFileName);
    expect(likeness.verdict).toBe(verdict);
  });

  test('the best match is the one whose finished work agrees', async () => {
    const [arriving, ...kept] = await Promise.all([house(3), house(2), house(2, 9)].map((one) => fingerprint(one)));
    const [own, other] = kept.map((one) => likenessOf(arriving, one, false));
    expect([other, own].sort(byLikeness)[0]).toBe(own);
  });

  test("a new house in a file of several does not take its neighbour's past", async () => {
    const lot = (id, finishedCount) => version(house(finishedCount), { id, name: `Lot ${id}` });
    const [earlier, later] = [await stored(lot('1', 2)), await stored(lot('2', 0), lot('1', 4))];
    expect(['1', '2'].map((id) => counterpartOf(later, id, earlier)?.facts.name)).toEqual(['Lot 1', undefined]);
  });
});

const facts = (fields) => ({
  ...{ dataDate: null, savedAt: null, statusDay: null, finishedCount: 0, digest: 1 },
  ...{ activityCount: 100, subprojectCount: 0, mayBeIncomplete: false },
  ...fields,
});

test.each([
  ['the later data date', { dataDate: at('2026-03-09') }, { dataDate: at('2026-03-02'), savedAt: at('2026-04-01') }],
  ['the later day of saving', { savedAt: at('2026-03-09') }, { dataDate: at('2026-03-02'), finishedCount: 5 }],
  ['the later actual date', { statusDay: day('2026-03-09') }, { statusDay: day('2026-03-02'), finishedCount: 5 }],
  [
    'more finished on one day',
    { savedAt: at('2026-03-02 08:00'), finishedCount: 5 },
    { savedAt: at('2026-03-02 17:00') },
  ],
  ['the later time of saving', { savedAt: at('2026-03-02 17:00') }, { savedAt: at('2026-03-02 08:00') }],
  ['all the work, in a tie', {}, { activityCount: 49 }],
])('the newer file has %s', (_, newer, older) => {
  expect(compareAges(facts(newer), facts(older))).toBeGreaterThan(0);
  expect(compareAges(facts(older), facts(newer))).toBeLessThan(0);
});

describe('a file is compared with', () => {
  const file = (id, fields) => ({ id, facts: facts({ digest: 2, ...fields }) });
  const baseline = (own, ...older) => {
    const { earlier, ...sides } = baselineOf(facts(own), older);
    return { id: earlier?.id, ...sides };
  };

  test.each([[{ digest: 1 }], [{ activityCount: 49 }], [{ subprojectCount: 1 }], [{ mayBeIncomplete: true }]])(
    'the whole file behind one with %j',
    (fields) => {
      const found = baseline({}, file('next', fields), file('whole'));
      expect(found).toEqual({ id: 'whole', isEarlierPartial: false, isLaterPartial: false });
    },
  );

  test('a partial file where there is no other, and it knows when it is partial itself', () => {
    expect(baseline({}, file('part', { activityCount: 49 }))).toMatchObject({ id: 'part', isEarlierPartial: true });
    expect(baseline({ activityCount: 49 }, file('whole'))).toMatchObject({ id: 'whole', isLaterPartial: true });
  });
});

test('a stored summary keeps its meaning, so its hashes never change', async () => {
  const summary = await stored(version([finished('A1', 'Pour slab', 2)]));
  expect(summary).toMatchObject([
    { facts: { digest: 1549704138 }, names: [-1492541931], work: [-1967983675], finishedDays: [20514] },
  ]);
  expect(soundAmong(SUMMARY, [summary, null, [], [{ names: [] }]])).toEqual([summary]);
});
