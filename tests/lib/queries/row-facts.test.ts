import { messagesOf } from '@/data/locales';
import { compareProjects } from '@/lib/changes/comparison';
import { Pacer } from '@/lib/io/pacer';
import { NO_FILTER } from '@/lib/queries/filter';
import { createHandOffFinder } from '@/lib/queries/hand-off';
import { DEFAULT_VIEW, lookAheadOf } from '@/lib/queries/look-ahead';
import { hasSharedName } from '@/lib/queries/place';
import { rowFactsOf } from '@/lib/queries/row-facts';
import { splitLookAhead } from '@/lib/queries/sections';
import { rowChangeOf } from '@/lib/wording/changes';
import { chosenTradeNames } from '@/lib/wording/look-ahead';
import { afterText } from '@/lib/wording/row';
import { createWording } from '@/lib/wording/wording';
import { activity, day, link, node, project } from '@/tests/builders/model';

const MONDAY = day('2026-03-02');
const english = createWording('en', messagesOf('en'), 'en-GB');
const work = (code, start, finish, fields) => activity(code, { start, finish, ...fields });
const viewOf = (filter) => ({
  ...DEFAULT_VIEW,
  referenceDay: MONDAY,
  today: MONDAY,
  filter: { ...NO_FILTER, ...filter },
});
const coded = (job, code) => job.activities.find((one) => one.code === code);
const factsOf = (job, code, filter) => rowFactsOf(job, viewOf(filter), 'en')(coded(job, code));
const ELECTRICAL = { kind: 'trade', trade: 'electrical' };

test('a place is the shortest end of the path that tells a row from every other of its name', async () => {
  const plant = (id, name) => [node(id, name), node(`${id}b`, 'Pump house', id), node(`${id}e`, 'Wiring', `${id}b`)];
  const job = await project({
    wbs: [...plant('w', 'Water plant'), ...plant('s', 'Sewage plant'), node('g', 'Gate', 's')],
    activities: [
      activity('water', { name: 'Third fix', wbsId: 'we' }),
      activity('sewage', { name: 'THIRD  FIX', wbsId: 'se' }),
      activity('gate', { name: 'Third fix', wbsId: 'g' }),
      activity('twin 1', { name: 'Test', wbsId: 'we' }),
      activity('twin 2', { name: 'Test', wbsId: 'we' }),
      activity('unique', { name: 'Earthing', wbsId: 'se' }),
      activity('top', { name: 'Third fix' }),
    ],
  });
  expect(['water', 'sewage', 'gate', 'twin 1', 'unique', 'top'].map((code) => factsOf(job, code).place)).toEqual([
    'Water plant › Pump house › Wiring',
    'Sewage plant › Pump house › Wiring',
    'Gate',
    'Wiring',
    'Wiring',
    '',
  ]);
  expect(['gate', 'unique'].map((code) => hasSharedName(job, coded(job, code)))).toEqual([true, false]);
});

describe('After', () => {
  const STARTED = { actualStart: '2026-03-02' };
  const waiting = (relations, fields) =>
    project({
      wbs: [node('shell', 'Shell'), node('rooms', 'Rooms')],
      activities: [
        work('X', '2026-03-16', '2026-03-17', { name: 'Pull cable', wbsId: 'rooms', ...fields }),
        work('frame', '2026-03-02', '2026-03-06', { name: 'Frame walls', wbsId: 'shell', ...STARTED }),
        work('conduit', '2026-03-09', '2026-03-20', { name: 'Lay conduit', wbsId: 'shell' }),
        work('roof', '2026-03-04', '2026-03-11'),
        work('done', '2026-03-02', '2026-03-13', { percentComplete: 100 }),
        work('late', '2026-02-23', '2026-02-27', { name: 'Tray' }),
        work('should have begun', '2026-02-25', '2026-03-10'),
        work('supervision', '2026-01-05', '2026-12-18', { kind: 'levelOfEffort' }),
      ],
      relations,
    });

  test.each([
    ['the finish due last', [link('frame', 'X'), link('roof', 'X')], 'roof'],
    ['no finished work', [link('frame', 'X'), link('done', 'X')], 'frame'],
    ['a start by its own date', [link('conduit', 'X', 'SS'), link('roof', 'X')], 'roof'],
    ['a start that is still to come', [link('conduit', 'X', 'SS'), link('frame', 'X')], 'conduit'],
    ['no start that has happened', [link('frame', 'X', 'SS')], undefined],
    ['no link to its finish', [link('roof', 'X', 'FF'), link('conduit', 'X', 'SF')], undefined],
    ['no level of effort', [link('supervision', 'X')], undefined],
    ['the last work under a summary', [link('shell', 'X')], 'conduit'],
    ['what its own summary waits on', [link('roof', 'rooms')], 'roof'],
    ['late work before any other', [link('conduit', 'X'), link('late', 'X')], 'late'],
    ['the link that its lag makes the last', [link('frame', 'X', 'FS', 5), link('roof', 'X')], 'frame'],
    ['no link that may overlap', [link('conduit', 'X', 'FS', -5), link('frame', 'X')], 'frame'],
  ])('names %s', async (_, relations, expected) => {
    expect(factsOf(await waiting(relations), 'X').after?.activity.code).toBe(expected);
  });

  test("passes over the chosen trade's own work", async () => {
    const job = await waiting([link('conduit', 'X'), link('frame', 'X')]);
    expect(factsOf(job, 'X', { choices: [ELECTRICAL] }).after.activity.code).toBe('frame');
  });

  test("looks at a summary row's links once, however much work lies under it", async () => {
    const rows = (wbsId) =>
      Array.from({ length: 200 }, (_, i) => work(`${wbsId}${i}`, '2026-03-09', '2026-03-10', { wbsId }));
    const job = await project({
      wbs: [node('shell', 'Shell'), node('rooms', 'Rooms')],
      activities: [...rows('shell'), ...rows('rooms')],
      relations: rows('shell').map(({ id }) => link(id, 'rooms')),
    });
    const isOwnWork = jest.fn(() => false);
    const handOffs = job.activities.map(createHandOffFinder(job, MONDAY, isOwnWork));
    expect(handOffs.filter(Boolean)).toHaveLength(200);
    expect(isOwnWork).toHaveBeenCalledTimes(200);
  });

  test('gives the place of work whose name alone is ambiguous', async () => {
    const job = await waiting([link('frame', 'X')], { name: 'Frame walls' });
    expect(afterText(english, factsOf(job, 'X').after, MONDAY)).toBe('After: Frame walls [Shell], due 6 Mar');
  });

  test('is empty once the work has started', async () => {
    expect(factsOf(await waiting([link('roof', 'X')], STARTED), 'X').after).toBeNull();
  });

  test.each([
    [link('frame', 'X'), [], null],
    [link('conduit', 'X'), [ELECTRICAL], null],
    [link('frame', 'X'), [ELECTRICAL], 'After: Frame walls, due 6 Mar'],
    [link('late', 'X'), [], 'After: Tray, late since 27 Feb'],
    [link('should have begun', 'X', 'SS'), [], 'After the start of: Work should have begun, late since 25 Feb'],
  ])('shows only when it is late or another trade: %j with %j', async (relation, choices, expected) => {
    const { after, showsAfter } = factsOf(await waiting([relation]), 'X', { choices });
    expect(showsAfter ? afterText(english, after, MONDAY) : null).toBe(expected);
  });
});

const staffed = (count) =>
  project({
    resources: [{ id: 'r', name: 'Volt Ltd', trade: 'Subs' }],
    activities: ['MEP rough-in', 'Lay conduit', 'Frame walls', 'Tidy up'].map((name, index) =>
      work(name, '2026-03-03', '2026-03-04', {
        name,
        resourceIds: index < count ? ['r'] : [],
        codes: index === 0 ? [{ type: 'Firm', value: 'Acme' }] : [],
      }),
    ),
    relations: [link('Frame walls', 'Lay conduit')],
  });

test.each([
  [1, null, ['Electrical', 'Plumbing', 'HVAC']],
  [2, null, ['Volt Ltd']],
  [2, { kind: 'trade' }, ['Electrical', 'Plumbing', 'HVAC']],
  [1, { kind: 'group' }, ['Subs']],
  [1, { kind: 'code', type: 'Firm' }, ['Acme']],
  [2, { kind: 'code', type: 'Gone' }, ['Volt Ltd']],
])('who does the work, with resources on %d of 4 and %j last picked from', async (count, whoSource, expected) => {
  expect(factsOf(await staffed(count), 'MEP rough-in', { whoSource }).who).toEqual(expected);
});

test('removed work has its facts from the earlier version', async () => {
  const earlier = await project({
    wbs: [node('old', 'Yard')],
    activities: [work('gone', '2026-03-03', '2026-03-04', { name: 'Paint fence', wbsId: 'old' })],
  });
  const job = await staffed(0);
  const options = { ...viewOf(), comparison: await compareProjects(earlier, job, new Pacer()) };
  const facts = rowFactsOf(job, options, 'de')(lookAheadOf(job, options).movedOut.site[0]);
  expect(facts).toMatchObject({ place: 'Yard', who: ['Malerarbeiten'], change: { kind: 'removed' }, after: null });
  expect(facts.project).toBe(earlier);
});

describe('sections', () => {
  const split = (job, by, filter) => splitLookAhead(job, lookAheadOf(job, viewOf(filter)), viewOf(filter), by, 'en');
  const contents = (sections) => sections.map(({ name, lookAhead }) => [name, lookAhead.weeks[0].site.length]);

  test('lose no row, repeat a shared one, and end with Other work', async () => {
    const job = await staffed(1);
    expect(Object.fromEntries(contents(split(job, { kind: 'trade' })))).toEqual({
      Electrical: 2,
      Framing: 1,
      HVAC: 1,
      Plumbing: 1,
      'Other work': 1,
    });
    expect(contents(split(job, { kind: 'resource' }))).toEqual([
      ['Volt Ltd', 1],
      ['Other work', 3],
    ]);
  });

  test('keep to the trades that are picked', async () => {
    expect(contents(split(await staffed(1), { kind: 'trade' }, { choices: [ELECTRICAL] }))).toEqual([
      ['Electrical', 2],
    ]);
  });

  test('show the hand-offs from other sections', async () => {
    const job = await staffed(1);
    const [{ options }] = split(job, { kind: 'trade' });
    expect(rowFactsOf(job, options, 'en')(job.activities[1]).showsAfter).toBe(true);
  });
});

test('changes and choices are worded', () => {
  const moved = (days, startDays = days) => rowChangeOf(english, { kind: 'moved', days, startDays }, activity('A'));
  expect([moved(7), moved(7, 0), moved(-2), moved(0, 3)]).toEqual([
    { tag: '', moved: '7 days later' },
    { tag: '', moved: 'ends 7 days later' },
    { tag: '2 days earlier', moved: '' },
    { tag: '', moved: '' },
  ]);
  const choices = [{ kind: 'leftOut', path: ['Procurement'] }, ELECTRICAL];
  expect(chosenTradeNames(english, choices)).toEqual(['Electrical', 'Without Procurement']);
});
