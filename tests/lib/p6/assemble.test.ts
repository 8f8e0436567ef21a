import { Pacer } from '@/lib/io/pacer';
import { isWorkingDay, STANDARD_CALENDAR } from '@/lib/model/calendar';
import { assembleProjects } from '@/lib/p6/assemble';
import { shiftsOf } from '@/lib/p6/calendars';
import { emptyRecords } from '@/lib/p6/records';
import { at, day } from '@/tests/builders/model';

const [MON, TUE, WED, THU, FRI] = [2, 3, 4, 5, 6].map((date) => at(`2026-03-0${date} 08:00`));

/** Every field that is not given is absent. */
const record = (fields) => new Proxy(fields, { get: (given, name) => given[name] ?? null });

async function assemble(activities, fields = {}, calendars = []) {
  const project = record({
    id: '1',
    name: 'Depot',
    wbs: [],
    details: new Map(),
    baselineActivities: [],
    activities: activities.map((activity, i) => record({ id: `${i}`, code: `A${i}`, name: 'Work', ...activity })),
    ...fields,
  });
  const byId = new Map(calendars.map((given) => [given.id, record({ week: [], exceptions: new Map(), ...given })]));
  return (await assembleProjects({ ...emptyRecords(), projects: [project], calendars: byId }, new Pacer()))[0];
}

const one = async (activity, ...rest) => (await assemble([activity], ...rest)).activities[0];

test.each([
  [{ start: MON, actualStart: TUE }, MON],
  [{ actualStart: TUE, remainingStart: WED }, TUE],
  [{ remainingStart: WED, earlyStart: THU }, WED],
  [{ earlyStart: THU, plannedStart: FRI }, THU],
  [{ plannedStart: FRI }, FRI],
])('the start of %j', async (dates, start) => {
  expect((await one(dates)).start).toBe(start);
});

test.each([
  ['startMilestone', MON],
  ['finishMilestone', FRI],
])('a %s has one date', async (kind, date) => {
  const milestone = await one({ kind, earlyStart: MON, earlyFinish: FRI });
  expect(milestone).toMatchObject({ isMilestone: true, start: date, finish: date });
});

test('finished work has no float and is not critical, also when only its actual finish says so', async () => {
  const finished = await one({ actualFinish: FRI, totalFloatHours: 0, isCritical: true });
  expect(finished).toMatchObject({ isComplete: true, percentComplete: 100, totalFloatDays: null, isCritical: false });
});

test('work that has grown past its plan is 0% done', async () => {
  const grown = { status: 'inProgress', percentType: 'duration', plannedHours: 8, remainingHours: 16 };
  expect((await one(grown)).percentComplete).toBe(0);
});

test.each([
  ['finish', 2],
  ['start', -1],
  ['smallest', -1],
  [null, null],
])('float by %s counts working time', async (floatBasis, days) => {
  const dates = { remainingStart: TUE, lateStart: MON, remainingFinish: FRI, lateFinish: at('2026-03-10 08:00') };
  expect((await one(dates, { floatBasis })).totalFloatDays).toBe(days);
});

test("critical follows the project's limit, or its longest path", async () => {
  const activity = { totalFloatHours: 16, isOnLongestPath: false };
  expect((await one(activity, { criticalFloatHours: 16 })).isCritical).toBe(true);
  expect((await one(activity, { criticalFloatHours: 8 })).isCritical).toBe(false);
  expect((await one(activity, { criticalFloatHours: 16, usesLongestPath: true })).isCritical).toBe(false);
});

test('the baseline is matched by activity ID', async () => {
  const baselineActivities = [record({ id: '9', code: 'A0', finish: WED })];
  expect((await one({}, { baselineActivities })).baselineFinish).toBe(WED);
});

test("a node's own work comes first, by start and then ID, and then its branches", async () => {
  const node = (id, parentId, sequence) => ({ id, parentId, sequence, code: id, name: id });
  const { activities } = await assemble(
    [
      { code: 'in second', wbsId: '1', start: MON },
      { code: 'in first', wbsId: '2', start: FRI },
      { code: 'undated', wbsId: '0' },
      { code: 'B', wbsId: '0', start: WED },
      { code: 'A', wbsId: '0', start: WED },
      { code: 'Z', wbsId: '0', start: TUE },
    ],
    { wbs: [node('0', null, 0), node('1', '0', 5), node('2', '0', -5)] },
  );
  expect(activities.map(({ code }) => code)).toEqual(['Z', 'A', 'B', 'undated', 'in first', 'in second']);
});

describe('calendars', () => {
  const HOURS = [{ from: 480, to: 1080 }];

  test("inherit their base's exceptions, and end a loop of bases", async () => {
    const base = { id: 'b', baseId: 'a', exceptions: new Map([2, 3].map((date) => [day(`2026-03-0${date}`), []])) };
    const own = { id: 'a', baseId: 'b', exceptions: new Map([[day('2026-03-03'), HOURS]]) };
    const { calendar } = await one({ calendarId: 'a' }, {}, [own, base]);
    expect(['2026-03-02', '2026-03-03'].map((date) => isWorkingDay(calendar, day(date)))).toEqual([false, true]);
  });

  test.each([null, 0, 1e-320])('a day length of %s gives way to the week', async (hoursPerDay) => {
    const calendars = [{ id: 'a', isDefault: true, hoursPerDay, week: Array(7).fill(HOURS) }];
    expect((await one({ plannedHours: 20 }, {}, calendars)).durationDays).toBe(2);
  });

  test('one without a working day works Monday to Friday', async () => {
    const { calendar } = await one({ calendarId: 'a' }, {}, [{ id: 'a', week: Array(7).fill([]) }]);
    expect(calendar.week).toEqual(STANDARD_CALENDAR.week);
  });

  test('a night shift is split at midnight, and overlaps are merged', () => {
    expect(
      shiftsOf([
        { from: 1320, to: 360 },
        { from: 300, to: 420 },
      ]),
    ).toEqual([
      { from: 0, to: 420 },
      { from: 1320, to: 1440 },
    ]);
  });
});

test('the order holds across thousands of activities', async () => {
  const scrambled = Array.from({ length: 2600 }, (_, i) => (i * 7919) % 2600);
  const { activities } = await assemble(
    scrambled.map((n) => ({ code: `A${1000 + n}`, start: MON + Math.floor(n / 50) })),
  );
  expect(activities.map(({ code }) => code)).toEqual(scrambled.map((_, n) => `A${1000 + n}`));
});

test('work whose node is missing takes its turn among the work at the top', async () => {
  const { activities } = await assemble([
    { code: 'C', start: MON + 2 },
    { code: 'B', start: MON + 1, wbsId: 'gone' },
    { code: 'A', start: MON },
  ]);
  expect(activities.map(({ code }) => code)).toEqual(['A', 'B', 'C']);
});
