import { Pacer } from '@/lib/io/pacer';
import { arrivalOf, isFingerprint } from '@/lib/library/fingerprint';
import { byLikeness, compareAges, likenessOf } from '@/lib/library/recognition';
import { at } from '@/tests/builders/model';

import { finished, march, version } from './versions';

const NAMES = ['Set out', 'Dig', 'Blind', 'Pour', 'Cure', 'Frame'];

/** A house whose first activities finished on the given days. */
const house = (...days) =>
  NAMES.map((name, i) => (days[i] ? finished(`A${i}`, name, days[i]) : march(`A${i}`, name, 20)));
const arrive = async (activities) => arrivalOf(await version(activities), new Pacer());

async function likeness(arriving, kept) {
  const stored = JSON.parse(JSON.stringify((await arrive(kept)).fingerprint));
  expect(isFingerprint(stored)).toBe(true);
  return likenessOf(await arrive(arriving), stored);
}

test.each([
  ['three activities finished on the same days', house(2, 3, 4, 5), house(2, 3, 4), 'sure', false],
  ['most of them on the same days', house(2, 3, 9), house(2, 3, 4), 'sure', true],
  ['only two finished in both', house(2, 3, 4), house(2, 3), 'likely', false],
  ['a second house from the same template', house(9, 10, 11, 12), house(2, 3, 4), 'likely', true],
  ['work that is no longer finished', house(), house(2), 'likely', true],
])('%s', async (_, arriving, kept, verdict, finishedWorkDisagrees) => {
  expect(await likeness(arriving, kept)).toMatchObject({ verdict, finishedWorkDisagrees, isIdentical: false });
});

test("under half of the smaller one's names is another job", async () => {
  const job = (...names) => names.map((name, i) => march(`B${i}`, name));
  expect((await likeness(job('DIG', 'pour ', 'Paint', 'Tile'), house())).verdict).toBe('likely');
  expect((await likeness(job('Dig', 'Glaze', 'Paint', 'Tile'), house())).verdict).toBe('no');
  expect((await likeness([], house())).verdict).toBe('no');
});

test('identical means the same activities and dates, in any order', async () => {
  expect((await likeness(house(2).reverse(), house(2))).isIdentical).toBe(true);
  expect((await likeness(house(2, 3), house(3, 2))).isIdentical).toBe(false);
});

test('the best match is the one whose finished work agrees', async () => {
  const arriving = house(2, 3);
  const [own, other] = [await likeness(arriving, house(2)), await likeness(arriving, house(9))];
  expect([other, own].sort(byLikeness)[0]).toBe(own);
});

test('the newer version has the later data date, and otherwise more finished work', () => {
  const age = (date, finishedCount) => ({ dataDate: date && at(date), finishedCount });
  expect(compareAges(age('2026-03-09', 1), age('2026-03-02', 5))).toBeGreaterThan(0);
  expect(compareAges(age(null, 1), age('2026-03-02', 5))).toBeLessThan(0);
  expect(compareAges(age('2026-03-02 17:00', 1), age('2026-03-02 08:00', 5))).toBeLessThan(0);
  expect(compareAges(age(null, 5), age(null, 5))).toBe(0);
});

test('a stored fingerprint keeps its meaning, so its hashes never change', async () => {
  expect((await arrive([finished('A1', 'Pour slab', 2)])).fingerprint).toEqual({
    dataDate: null,
    finishedCount: 1,
    activityCount: 1,
    names: [-1492541931],
    finished: [-1967983675],
    finishedDays: [20514],
    digest: 917864408,
  });
  expect([null, {}, { names: [] }].some(isFingerprint)).toBe(false);
});
