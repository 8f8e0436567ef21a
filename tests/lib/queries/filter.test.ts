import { filterActivities, NO_FILTER } from '@/lib/queries/filter';
import { chosenNames, tradeSectionsOf, withChoiceToggled } from '@/lib/queries/trade-options';
import { activity, node, project } from '@/tests/builders/model';

const north = { type: 'Zone', value: 'North' };
const south = { type: 'Zone', value: 'South' };
const night = { type: 'Shift', value: 'Night' };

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
      activity('A', { wbsId: 'slab', resourceIds: ['c10', 'c2'], codes: [north, night] }),
      activity('B', { wbsId: 'l2', resourceIds: ['c2'], codes: [south] }),
      activity('C', { wbsId: 'l2', resourceIds: ['sparks'], codes: [north] }),
    ],
  });

const matches = (job, filter) => filterActivities(job, { ...NO_FILTER, ...filter }, 0).map(({ code }) => code);

test.each([
  [{ resourceIds: ['c10', 'sparks'] }, ['A', 'C']],
  [{ trades: ['Concrete'], resourceIds: ['sparks'] }, ['A', 'B', 'C']],
  [{ codes: [north, south] }, ['A', 'B', 'C']],
  [{ codes: [north, south, night] }, ['A']],
  [{ wbsIds: ['l1'] }, ['A']],
  [{ wbsIds: ['l2'], trades: ['Concrete'] }, ['B']],
])('choices of one kind are OR, and kinds are AND: %j', async (filter, expected) => {
  expect(matches(await site(), filter)).toEqual(expected);
});

test('the picker offers what is in use, in natural order, and each count is what picking it gives', async () => {
  const job = await site();
  const sections = tradeSectionsOf(job, job.activities);
  expect(sections.map(({ options }) => options.map(({ label, count }) => `${label} ${count}`))).toEqual([
    ['Concrete 2'],
    ['Crew 2 2', 'Crew 10 1', 'Electricians 1'],
    ['North 2', 'South 1'],
    ['Night 1'],
    ['Level 1 1', 'Slab 1', 'Level 2 2'],
  ]);
  for (const { choice, count } of sections.flatMap(({ options }) => options)) {
    const picked = withChoiceToggled(NO_FILTER, choice);
    expect(matches(job, picked)).toHaveLength(count);
    expect(withChoiceToggled(picked, choice)).toEqual(NO_FILTER);
  }
});

test('counts can cover some activities alone, empty choices come last, and a branch is named with its place', async () => {
  const job = await site();
  const [, resources] = tradeSectionsOf(job, job.activities.slice(2));
  expect(resources.options.map(({ label, count }) => `${label} ${count}`)).toEqual([
    'Electricians 1',
    'Crew 2 0',
    'Crew 10 0',
  ]);
  expect(chosenNames(job, { ...NO_FILTER, wbsIds: ['slab'], codes: [north] })).toEqual(['North', 'Level 1 › Slab']);
});

test('resources of one name and group are one choice, which covers the work of them all', async () => {
  const job = await project({
    resources: [
      { id: 'unused', name: 'Carpenter', trade: null },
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
  const { options } = tradeSectionsOf(job, job.activities).find(({ kind }) => kind === 'resourceIds');
  expect(options.map(({ label, hint, count }) => [label, hint, count])).toEqual([
    ['Carpenter', '', 3],
    ['Carpenter', 'Fit-out', 1],
  ]);
  expect(matches(job, withChoiceToggled(NO_FILTER, options[0].choice))).toEqual(['A', 'B', 'C']);
  expect(matches(job, { resourceIds: ['second'] })).toEqual(['A', 'B', 'C']);
  expect(chosenNames(job, { ...NO_FILTER, resourceIds: ['first', 'second', 'gone'] })).toEqual(['Carpenter']);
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
