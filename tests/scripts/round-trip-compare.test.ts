import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { faultsOfRoundTrip } from '@/scripts/round-trip/compare';
import { peerFaults } from '@/scripts/round-trip/peer';
import { activity, at, day, link, node, project } from '@/tests/builders/model';

const WORK = {
  name: 'Сваи',
  wbsId: 'W',
  start: '2026-03-02 08:00',
  finish: '2026-03-13 16:00',
  baselineFinish: '2026-03-06 16:00',
  remainingDays: 1,
  resourceIds: ['1'],
  codes: [{ type: 'Trade', value: 'Piling' }],
};

function schedule(work = {}, fields = {}) {
  return project({
    wbs: [node('W', 'Shell')],
    activities: [activity('A', { ...WORK, ...work }), activity('B', { wbsId: 'W', sortOrder: 1, remainingDays: 1 })],
    relations: [link('A', 'B', 'SS', 2)],
    resources: [{ id: '1', name: 'Rig', trade: null }],
    ...fields,
  });
}

const faults = async (work, fields, losses = []) =>
  faultsOfRoundTrip(await schedule(), await schedule(work, fields), 'MSPDI', losses);

describe('the round-trip comparison', () => {
  it('passes the same schedule', async () => {
    expect(await faults()).toEqual([]);
  });

  const WORK_CHANGES = {
    key: 'Z',
    code: 'Z',
    name: '????',
    kind: 'levelOfEffort',
    wbsId: null,
    sortOrder: 2,
    start: '2026-03-02 08:01',
    finish: null,
    actualStart: WORK.start,
    actualFinish: WORK.finish,
    baselineFinish: null,
    pauses: [{ from: at('2026-03-04'), to: at('2026-03-06') }],
    durationDays: 2,
    remainingDays: 0.5,
    isElapsed: true,
    percentComplete: 1,
    isComplete: true,
    totalFloatDays: 0,
    isCritical: true,
    isMilestone: true,
    notes: 'New',
    resourceIds: [],
    codes: [],
    calendar: { ...STANDARD_CALENDAR, exceptions: new Map([[day('2026-03-04'), []]]) },
    aFieldAddedLater: 1,
  };
  it.each(Object.keys(WORK_CHANGES))("fails on a change of an activity's %s", async (field) => {
    expect(await faults({ [field]: WORK_CHANGES[field] })).not.toEqual([]);
  });

  it.each([
    { name: 'Yard' },
    { dataDate: '2026-03-02' },
    { wbs: [node('W', 'Roof')] },
    { relations: [] },
    { relations: [link('A', 'B', 'SS', 2), link('A', 'B')] },
    { relations: [link('A', 'B', 'SS', 1)] },
    { relations: [{ ...link('A', 'B', 'SS', 2), isElapsed: true }] },
    { lagCalendar: '24hour' },
    { resources: [{ id: '1', name: 'Rig', trade: 'Piling' }] },
    { subprojectFiles: ['Roof.mpp'] },
  ])('fails on %j', async (fields) => {
    expect(await faults({}, fields)).not.toEqual([]);
  });

  it('passes a difference only under its own kind of loss, with the right count', async () => {
    const withLoss = (kind, count) => faults({ baselineFinish: null }, {}, [{ kind, count }]);
    expect(await withLoss('baselines', 1)).toEqual([]);
    expect(await withLoss('baselines', 2)).toEqual(['baselines: reported 2, found 1']);
    expect(await withLoss('dates', 1)).toEqual([
      expect.stringContaining('baselineFinish'),
      'dates: reported 1, found 0',
    ]);
  });

  it('fails on a loss that did not happen, and on a text that no loss explains', async () => {
    const losses = [{ kind: 'characters', count: 1 }];
    expect(await faults({ name: 'Сва?' }, {}, losses)).toEqual([]);
    expect(await faults({}, {}, losses)).toEqual(['characters: reported 1, found 0']);
    expect(await faults({ name: 'Свая' }, {}, losses)).toContainEqual(expect.stringContaining('name'));
  });
});

describe("the peer's reading", () => {
  const rows = [{ id: '1', name: 'Сваи', start: '2026-03-02T00:00' }, { id: '2' }];
  const dump = (first, relations = [link('1', '2', 'SS', 2)]) =>
    JSON.stringify({ projects: [{ activities: [{ ...rows[0], ...first }, rows[1]], relations }] });

  it('may leave a value out, and a time at midnight', () => {
    expect(peerFaults(dump(), dump({ name: undefined, start: '2026-03-02' }))).toEqual([]);
  });

  it.each([
    undefined,
    '{"error":"UNREADABLE"}',
    dump({ name: '????' }),
    dump({}, []),
    dump({}, [link('1', '2', 'SS')]),
  ])('fails as %s', (line) => expect(peerFaults(dump(), line)).not.toEqual([]));
});
