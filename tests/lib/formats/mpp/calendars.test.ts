import { isWorkingDay, shiftsOn } from '@/lib/model/calendar';
import { day } from '@/tests/builders/model';
import { buildMpp } from '@/tests/builders/mpp/mpp';
import { read } from '@/tests/builders/read';

const open = async (plan) => (await read(buildMpp(plan))).projects[0];
const MORNING = [{ from: 420, to: 720 }];
const daysOff = (calendar, from, count) =>
  Array.from({ length: count }, (_, i) => i).filter((i) => !isWorkingDay(calendar, day(from) + i));
const EVERY_DAY = new Array(7).fill(MORNING);

test.each([
  ['every third day', 7, [3, 0], [0, 3, 6]],
  ['Tuesdays of every second week', 6, [0x04, 0, 2, 0], [2, 16, 30]],
  ['the 10th of every second month', 4, [10, 0, 2], [9, 70, 131]],
  ['the last Friday of each month', 5, [4, 8, 1, 0], [26, 54, 89]],
  ['every 5 March', 2, [2, 5], [4, 369, 735]],
  ['the second Monday of each March', 3, [2, 1, 4], [8, 372, 743]],
])('an exception can fall on %s', async (_, pattern, details, firstThree) => {
  const exceptions = [{ from: '2026-03-01', to: '2149-01-01', pattern, details, name: 'Odd' }, { from: '2030-01-01' }];
  const tasks = [{ start: '2026-03-02', finish: '2026-12-01' }];
  const { calendars } = await open({ tasks, calendars: [{ week: EVERY_DAY, exceptions }] });
  expect(daysOff(calendars[0], '2026-03-01', 800).slice(0, 3)).toEqual(firstThree);
  expect(isWorkingDay(calendars[0], day('2030-01-01'))).toBe(false);
});

test('a work week replaces the days that it states, within its dates', async () => {
  const workWeeks = [
    { from: '2026-03-01', to: '2026-03-08', week: [null, null, null, null, null, MORNING] },
    { from: '2026-03-09', to: '2026-03-15', week: [[]] },
  ];
  const { calendars } = await open({ calendars: [{ exceptions: [{ from: '2026-03-03' }], workWeeks }] });
  expect(daysOff(calendars[0], '2026-03-02', 15)).toEqual([1, 6, 7, 12, 13]);
});

test.each([14, 9])('in MPP%i the project calendar is found by name, and inherits the default week', async (format) => {
  const { activities } = await open({
    format,
    calendarName: 'SITE',
    defaultWeek: [null, null, null, null, [], null, MORNING],
    calendars: [{ name: 'Standard', week: EVERY_DAY }, { name: 'Site' }],
    tasks: [{}, { calendar: 1 }],
  });
  expect(activities.map(({ calendar }) => daysOff(calendar, '2026-03-02', 7))).toEqual([[4, 5], []]);
  expect(shiftsOn(activities[0].calendar, day('2026-03-08'))).toEqual(MORNING);
});
