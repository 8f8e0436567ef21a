import { pickableRows, searchedEntries, tradeSectionsOf } from '@/lib/picker/sections';
import { filterActivities, NO_FILTER } from '@/lib/queries/filter';
import { DEFAULT_VIEW } from '@/lib/queries/look-ahead';
import { familyOf, NO_TRADES, oppositeOf, withChoiceToggled, withEveryTrade } from '@/lib/trades/choices';
import { missingChoices } from '@/lib/trades/chosen-work';
import { activity, day, node, project } from '@/tests/builders/model';

const north = { type: 'Zone', value: 'North' };
const south = { type: 'Zone', value: 'South' };
const night = { type: 'Shift', value: 'Night' };

const resource = (name, group = null) => ({ kind: 'resource', name, group });
const code = (type, ...path) => ({ kind: 'code', type, path });
const branch = (...path) => ({ kind: 'branch', path });
const leftOut = (...path) => ({ kind: 'leftOut', path });
const trade = (id) => ({ kind: 'trade', trade: id });
const CONCRETE_GROUP = { kind: 'group', name: 'Concrete' };

const site = () =>
  project({
    wbs: [node('l1', 'Level 1'), node('slab', 'Slab', 'l1'), node('l2', 'Level 2'), node('empty', 'Empty')],
    resources: [
      { id: 'c10', name: 'Crew 10', trade: 'Concrete' },
      { id: 'c2', name: 'Crew 2', trade: 'Concrete' },
      { id: 'sparks', name: 'Electricians', trade: null },
      { id: 'idle', name: 'Unassigned', trade: 'Idle' },
    ],
    activities: [
      activity('A', { name: 'Pour', wbsId: 'slab', resourceIds: ['c10', 'c2'], codes: [north, night] }),
      activity('B', { name: 'Tidy up', wbsId: 'l2', resourceIds: ['c2'], codes: [south] }),
      activity('C', { name: 'Lay conduit', wbsId: 'l2', resourceIds: ['sparks'], codes: [north] }),
    ],
  });

const matches = (job, filter) => filterActivities(job, { ...NO_FILTER, ...filter }, 0).map((one) => one.code);
const sectionsOf = (job, choices = [], lastPicked = []) =>
  tradeSectionsOf(job, job.activities, { ...NO_FILTER, choices }, { dialect: 'en', lastPicked }).map((section) => ({
    ...section,
    options: section.entries.map(section.optionOf),
  }));
const optionsOf = (job, kind, choices) => sectionsOf(job, choices).find((one) => one.kind === kind).options;
const shown = (options) => options.map(({ label, count }) => `${label} ${count}`);

test.each([
  [[resource('Crew 10', 'Concrete'), resource('Electricians')], 'AC'],
  [[CONCRETE_GROUP, resource('Electricians')], 'ABC'],
  [[code('Zone', 'North'), code('Zone', 'South')], 'ABC'],
  [[code('Zone', 'North'), code('Zone', 'South'), code('Shift', 'Night')], 'A'],
  [[branch('Level 1')], 'A'],
  [[branch('Level 2'), CONCRETE_GROUP], 'B'],
  [[leftOut('Level 1')], 'BC'],
  [[branch('Level 1'), leftOut('Level 1', 'Slab')], ''],
  [[trade('concrete'), trade('electrical')], 'AC'],
  [[trade('other')], 'B'],
])('choices of one kind are OR, and kinds are AND: %j', async (choices, expected) => {
  expect(matches(await site(), { choices }).join('')).toBe(expected);
});

describe('the picker', () => {
  test('offers what is in use, in natural order, with empty choices last', async () => {
    const [byName, ...others] = sectionsOf(await site()).map(({ options }) => shown(options));
    expect(byName.slice(0, 4)).toEqual(['Concrete 1', 'Electrical 1', 'Other work 1', 'Doors and glazing 0']);
    expect(others).toEqual([
      ['Concrete 2'],
      ['Crew 2 2', 'Crew 10 1', 'Electricians 1'],
      ['North 2', 'South 1'],
      ['Night 1'],
      ['Level 1 1', 'Slab 1', 'Level 2 2'],
    ]);
  });

  test.each([[[]], [[code('Zone', 'North')]], [[trade('other'), CONCRETE_GROUP]], [[leftOut('Level 2')]]])(
    'gives each choice the count that ticking it gives, beside %j',
    async (held) => {
      const job = await site();
      for (const { choice, count } of sectionsOf(job, held).flatMap(({ options }) => options)) {
        const others = held.filter((other) => familyOf(other) !== familyOf(choice));
        const ticked = withChoiceToggled({ ...NO_TRADES, choices: others }, choice);
        expect([choice, matches(job, ticked).length]).toEqual([choice, count]);
      }
    },
  );

  test('counts overdue work and follows the chips', async () => {
    const job = await project({
      activities: [
        activity('old', { name: 'Paint hall', start: '2026-01-05', finish: '2026-01-06' }),
        activity('now', { name: 'Paint stairs', start: '2026-03-03', finish: '2026-03-04' }),
        activity('later', { name: 'Paint roof', start: '2026-08-03', finish: '2026-08-04' }),
      ],
    });
    const today = day('2026-03-02');
    const counted = (chips, isLookAhead) => {
      const filter = { ...NO_FILTER, ...chips, choices: [trade('steel')] };
      return pickableRows(job, { ...DEFAULT_VIEW, referenceDay: today, today, filter }, isLookAhead).length;
    };
    expect([counted({}, true), counted({ lateOnly: true }, true), counted({}, false)]).toEqual([2, 1, 3]);
  });

  test('finds a branch by its name and its place', async () => {
    const { entries, optionOf } = sectionsOf(await site()).at(-1);
    expect(shown(searchedEntries(entries, 'slab level', 'en').map(optionOf))).toEqual(['Slab 1']);
  });

  test.each([
    ['electrician', 'en', ['Electrical']],
    ['plumber', 'en', ['Plumbing']],
    ['sprinkler', 'en', ['Fire protection']],
    ['elevator', 'en', ['Lifts']],
    ['lift', 'en-US', ['Elevators']],
    ['conduit', 'en', ['Electrical']],
  ])('finds the trade for "%s" in %s', async (query, dialect, expected) => {
    const job = await site();
    const [{ entries, optionOf }] = tradeSectionsOf(job, job.activities, NO_FILTER, { dialect });
    expect(searchedEntries(entries, query, dialect).map((entry) => optionOf(entry).label)).toEqual(expected);
  });

  test('offers the trade of the last job first', async () => {
    expect(sectionsOf(await site(), [], [trade('plumbing')])[0].options[0].label).toBe('Plumbing');
  });

  test('keeps a left-out branch when all trades are shown', () => {
    const held = { ...NO_TRADES, choices: [trade('concrete'), leftOut('Level 1')] };
    expect(withEveryTrade(held).choices).toEqual([leftOut('Level 1')]);
  });

  test('puts a field with a value for every activity after the branches', async () => {
    const activities = Array.from({ length: 600 }, (_, i) =>
      activity(`A${i}`, { wbsId: 'l1', codes: [{ type: 'Order', value: `PO ${i}` }, north] }),
    );
    const sections = sectionsOf(await project({ wbs: [node('l1', 'Level 1')], activities }));
    expect(sections.map(({ kind, codeType }) => codeType || kind)).toEqual(['trade', 'Zone', 'branch', 'Order']);
  });

  test('never holds a branch as both picked and left out, and remembers where trades are picked from', () => {
    const picked = [code('Zone', 'North'), branch('Level 1')].reduce(withChoiceToggled, NO_TRADES);
    expect(withChoiceToggled(picked, oppositeOf(branch('Level 1')))).toEqual({
      choices: [code('Zone', 'North'), leftOut('Level 1')],
      edits: [],
      whoSource: { kind: 'code', type: 'Zone' },
    });
  });

  test('makes one choice of resources of one name and group, which covers the work of them all', async () => {
    const job = await project({
      resources: [
        { id: 'first', name: 'Carpenter', trade: null },
        { id: 'second', name: 'Carpenter', trade: null },
        { id: 'sub', name: 'Carpenter', trade: 'Fit-out' },
      ],
      activities: [
        activity('A', { resourceIds: ['first'] }),
        activity('B', { resourceIds: ['second'] }),
        activity('C', { resourceIds: ['first', 'second'] }),
        activity('D', { resourceIds: ['sub'] }),
      ],
    });
    const options = optionsOf(job, 'resource');
    expect(options.map(({ hint, count }) => [hint, count])).toEqual([
      ['', 3],
      ['Fit-out', 1],
    ]);
    expect(matches(job, { choices: [options[0].choice] })).toEqual(['A', 'B', 'C']);
  });

  test('lets a parent value take its children, and keeps equal values under different parents apart', async () => {
    const floor = (parent) => ({ type: 'Area', value: 'Floor 1', parents: [parent] });
    const job = await project({
      activities: [
        activity('A', { codes: [floor('East')] }),
        activity('B', { codes: [floor('West')] }),
        activity('C', { codes: [floor('West'), { type: 'Area', value: 'East' }] }),
      ],
    });
    expect(shown(optionsOf(job, 'code'))).toEqual(['East 2', 'Floor 1 1', 'West 2', 'Floor 1 2']);
    expect(matches(job, { choices: [code('Area', 'East')] })).toEqual(['A', 'C']);
    expect(matches(job, { choices: [code('Area', 'East', 'Floor 1')] })).toEqual(['A']);
  });

  test('tells two branches of one path apart by their codes', async () => {
    const job = await project({
      wbs: [node('1.1', 'Slab'), node('1.2', 'Slab')],
      activities: [activity('A', { wbsId: '1.1' }), activity('B', { wbsId: '1.2' })],
    });
    expect(optionsOf(job, 'branch').map(({ choice }) => matches(job, { choices: [choice] }))).toEqual([['A'], ['B']]);
  });
});

describe('a choice from an earlier update', () => {
  const update = () =>
    project({
      wbs: [node('top', 'Depot rev C'), node('e', 'EAST  wing', 'top'), node('w', 'West wing', 'top')],
      resources: [
        { id: '71', name: 'sparks', trade: 'MEP' },
        { id: '72', name: 'Roofers', trade: null },
      ],
      activities: [activity('A', { wbsId: 'e', resourceIds: ['71'] }), activity('B', { wbsId: 'w' })],
    });

  test.each([[resource('Sparks')], [branch('Depot rev B', 'East wing')]])(
    'survives other ids, case, a new group and a renamed top branch: %j',
    async (choice) => {
      const job = await update();
      expect(matches(job, { choices: [choice] })).toEqual(['A']);
      expect(missingChoices(job, { ...NO_FILTER, choices: [choice] })).toEqual([]);
      const ticked = optionsOf(job, choice.kind, [choice]).filter(({ isOn }) => isOn);
      expect(ticked.map((option) => option.choice)).toEqual([choice]);
    },
  );

  test.each([
    [resource('Plumbers'), []],
    [resource('Roofers'), []],
    [code('Zone', 'North'), []],
    [branch('Depot rev C', 'North wing'), []],
    [leftOut('Depot rev C', 'North wing'), ['A', 'B']],
  ])('is reported when no work has it any more: %j', async (choice, expected) => {
    const job = await update();
    expect(matches(job, { choices: [choice] })).toEqual(expected);
    expect(missingChoices(job, { ...NO_FILTER, choices: [choice] })).toEqual([choice]);
  });
});

test.each([
  ['walls frame', 'A12 A20 B30'],
  ['level 2 walls', 'A20'],
  ['walls b block', 'B30'],
  ['frame w', 'A12 A20 B30'],
  ['a2', 'A20'],
  ['walls roof', ''],
  ['depot', ''],
])('the search takes "%s" in any order, and in the place', async (query, expected) => {
  const places = [node('12', 'Level 12', 'top'), node('2', 'Level 02', 'top'), node('b', 'Block B', 'top')];
  const walls = (id, wbsId) => activity(id, { name: 'Frame walls', wbsId });
  const job = await project({
    wbs: [node('top', 'Depot'), ...places],
    activities: [walls('A12', '12'), walls('A20', '2'), walls('B30', 'b')],
  });
  expect(matches(job, { query }).join(' ')).toBe(expected);
});

test('a number in the search goes with the word before it', async () => {
  const job = await project({
    wbs: [node('2', 'Level 2'), node('3', 'Level 3')],
    activities: [activity('A', { name: 'Pour 3', wbsId: '2' }), activity('B', { name: 'Pour 1', wbsId: '3' })],
  });
  expect(['level 3', 'pour 3', 'pour lev 3'].map((query) => matches(job, { query }))).toEqual([['B'], ['A'], ['B']]);
});

test.each([
  ['Béton  armé', ' BETON arme '],
  ['Beton', 'béton'],
  ['Straße', 'STRASSE'],
  ['KALIP İŞLERİ', 'kalıp işleri'],
  ['Łącznik', 'lacznik'],
  ['Заливка', 'ЗАЛИВ'],
  ['أعمال الخرسانة', 'اعمال'],
  ['ＲＣ壁', 'rc壁'],
  ['Wall (east)', '(east'],
  ['Strip\t\u00a0forms', 'strip forms'],
  ['Pour', 'x-10 pour'],
])('"%s" is found by "%s"', async (name, query) => {
  const job = await project({ activities: [activity('X-10', { name }), activity('Y-20', { name: 'Roofing' })] });
  expect(matches(job, { query })).toEqual(['X-10']);
});
