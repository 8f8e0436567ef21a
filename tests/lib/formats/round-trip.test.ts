import * as fc from 'fast-check';

import { writeMpx } from '@/lib/formats/mpx/write';
import { writeMspdi } from '@/lib/formats/mspdi/write';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { shiftsOn, STANDARD_CALENDAR } from '@/lib/model/calendar';
import { wbsPath } from '@/lib/model/wbs-path';
import { activity, at, day, link, node, project } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';

const NIGHT = [{ from: 22 * 60, to: 24 * 60 }];
const SITE = {
  ...STANDARD_CALENDAR,
  name: 'Site, 6 days',
  week: [...Array(6).fill(STANDARD_CALENDAR.week[0]), []],
  exceptions: new Map([
    [day('2026-03-05'), []],
    [day('2026-03-04'), []],
    [day('2026-03-08'), NIGHT],
  ]),
};
const HOSTILE = `</Name>& "6" <b>, ]]> =1+1; 70,x`;
const TRADE = { type: 'Trade', value: 'Concrete & <steel>' };

const depot = () =>
  project({
    name: `Depot ${HOSTILE}`,
    dataDate: '2026-03-04 07:30',
    wbs: [node('shell', 'Shell', null, 0), node('empty', 'Empty', 'shell', 1), node('slab', HOSTILE, 'shell', 2)],
    activities: [
      activity('A10', {
        name: HOSTILE,
        wbsId: 'slab',
        start: '2026-03-02 07:30',
        finish: '2026-03-09 17:00',
        actualStart: '2026-03-02 07:30',
        baselineFinish: '2026-03-06 17:00',
        durationDays: 4.5,
        percentComplete: 40,
        totalFloatDays: -1.5,
        isCritical: true,
        notes: `${HOSTILE}\n70,Second line`,
        resourceIds: ['crane', 'crew'],
        codes: [TRADE],
        calendar: SITE,
      }),
      activity('A20', {
        wbsId: 'slab',
        start: '2026-03-10',
        finish: '2026-03-09',
        durationDays: 3,
        isElapsed: true,
        calendar: SITE,
      }),
      activity('M1', {
        sortOrder: 9,
        start: '2026-04-01 17:00',
        finish: '2026-04-01 17:00',
        durationDays: 0,
        isMilestone: true,
        calendar: SITE,
      }),
      activity('X', { sortOrder: 10, name: '', durationDays: null, calendar: SITE }),
    ],
    relations: [
      link('M1', 'A10', 'SF', -0.25),
      link('A10', 'A20', 'SS', 2),
      { ...link('A10', 'A20', 'FF', 1.5), isElapsed: true },
      link('shell', 'M1'),
      link('empty', 'M1'),
    ],
    resources: [
      { id: 'crew', name: 'Crew, night [B]', trade: 'Concrete' },
      { id: 'crane', name: 'Crane', trade: null },
    ],
  });

describe.each([
  ['Project XML', writeMspdi],
  ['MPX', writeMpx],
])('a project exported as %s', (_, write) => {
  async function roundTrip(source) {
    const { chunks, losses } = await write(await source, { pacer: new Pacer(), today: day('2026-03-02') });
    const { projects, warnings } = await read(Buffer.concat(chunks));
    expect(warnings).toMatchObject({ unreadableValues: 0, mayBeIncomplete: false });
    return { ...projects[0], losses };
  }

  it('keeps every value of its activities, and leaves missing ones blank', async () => {
    const kept = ({ id, wbsId, sortOrder, resourceIds, calendar, remainingDays, hasFinishTime, ...values }) => values;
    const [source, back] = [await depot(), await roundTrip(depot())];
    expect(back).toMatchObject({ name: source.name, dataDate: source.dataDate });
    expect(back.activities.map(kept)).toEqual(source.activities.map(kept));
  });

  it('keeps the outline, without the branch that holds no work', async () => {
    const back = await roundTrip(depot());
    expect(back.wbs).toMatchObject([{ code: 'shell' }, { code: 'slab' }]);
    expect(wbsPath(back, back.activities[0].wbsId).map(({ name }) => name)).toEqual(['Shell', HOSTILE]);
    expect(back.losses).toEqual([
      { kind: 'links', count: 1 },
      { kind: 'changedTexts', count: 1 },
      { kind: 'emptyBranches', count: 1 },
    ]);
  });

  it('keeps links, with their type and lag', async () => {
    expect((await roundTrip(depot())).relations).toEqual([
      link('5', '3', 'SF', -0.25),
      link('3', '4', 'SS', 2),
      { ...link('3', '4', 'FF', 1.5), isElapsed: true },
      link('1', '5'),
    ]);
  });

  it('keeps activity IDs, codes and resources', async () => {
    const { activities, resources } = await roundTrip(depot());
    expect(activities[0]).toMatchObject({ code: 'A10', key: 'A10', codes: [TRADE] });
    expect(activities[0].resourceIds.map((id) => resources.find((resource) => resource.id === id))).toMatchObject([
      { name: 'Crane', trade: null },
      { name: 'Crew night (B)', trade: 'Concrete' },
    ]);
  });

  it('keeps the calendar that the work is on', async () => {
    const { calendar } = (await roundTrip(depot())).activities[0];
    for (let date = day('2026-03-01'); date < day('2026-03-16'); date++) {
      expect(shiftsOn(calendar, date)).toEqual(shiftsOn(SITE, date));
    }
  });

  it('leaves a text field where it was, and writes no IDs that are only row numbers', async () => {
    const codes = [{ type: 'Text3', value: 'East' }];
    expect((await roundTrip(project({ activities: [activity('1', { codes })] }))).activities[0].codes).toEqual(codes);
  });

  it("keeps Project's own row numbers and unique IDs, around blank rows", async () => {
    const rows = [activity('2', { key: '70', wbsId: '9' }), activity('5', { key: '1', sortOrder: 1 })];
    const back = await roundTrip(project({ wbs: [node('9', 'Shell')], activities: rows, relations: [link('2', '5')] }));
    expect(back).toMatchObject({
      wbs: [{ id: '9' }],
      activities: [
        { code: '2', key: '70', codes: [] },
        { code: '5', key: '1', codes: [] },
      ],
      relations: [link('70', '1')],
      losses: [],
    });
  });

  it('keeps a negative duration, a remaining duration and a pause', async () => {
    const pauses = [{ from: at('2026-03-03 16:00'), to: at('2026-03-16 08:00') }];
    const dates = { start: '2026-03-02 08:00', actualStart: '2026-03-02 08:00', finish: '2026-03-19 16:00' };
    const started = { durationDays: 6, remainingDays: 4, percentComplete: 33, pauses };
    const activities = [activity('A', { ...dates, ...started }), activity('B', { durationDays: -1.3125 })];
    const back = await roundTrip(project({ activities }));
    expect(back).toMatchObject({ activities: [started, { durationDays: -1.3125 }], losses: [] });
  });

  it("keeps a lag on P6's 24-hour calendar as an elapsed one", async () => {
    const fields = { lagCalendar: '24hour', activities: [activity('A'), activity('B')] };
    const back = await roundTrip(project({ ...fields, relations: [link('A', 'B', 'FS', 21)] }));
    expect(back).toMatchObject({ relations: [{ lagDays: 7, isElapsed: true }], losses: [] });
  });

  it('never rounds unfinished work up to finished', async () => {
    const activities = [99.7, 33.4, 100].map((percentComplete, index) => activity(`A${index}`, { percentComplete }));
    const back = await roundTrip(project({ activities }));
    expect(back.activities.map(({ percentComplete }) => percentComplete)).toEqual([99, 33, 100]);
  });

  it('reports names that it cut and code types that found no field', async () => {
    const codes = Array.from({ length: 40 }, (__, index) => ({ type: `Type ${index}`, value: 'x' }));
    const back = await roundTrip(project({ activities: [activity('A', { name: 'n'.repeat(300), codes })] }));
    expect(back.activities[0].name).toHaveLength(255);
    expect(back.losses).toEqual([
      { kind: 'codeTypes', count: 40 - back.activities[0].codes.length },
      { kind: 'shortenedTexts', count: 1 },
    ]);
  });

  it('can be empty', async () => {
    expect(await roundTrip(project())).toMatchObject({ name: 'Depot', activities: [], losses: [] });
  });

  it('keeps any printable name and any dates', async () => {
    const time = fc.option(fc.integer({ min: at('1900-01-01'), max: at('2299-12-31') }));
    const row = fc.record({ name: fc.string().map((text) => text.trim()), start: time, finish: time });
    const property = fc.asyncProperty(fc.array(row, { maxLength: 6 }), async (rows) => {
      const activities = rows.map((fields, index) => activity(`A${index}`, fields));
      expect((await roundTrip(project({ activities }))).activities).toMatchObject(rows);
    });
    await fc.assert(property, { seed: 5, numRuns: 60 });
  });

  it('can be cancelled', async () => {
    const pacer = new Pacer({ signal: { aborted: true } });
    await expect(write(await depot(), { pacer, today: 0 })).rejects.toBeInstanceOf(CancelledError);
  });
});
