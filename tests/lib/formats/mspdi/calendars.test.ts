import { isWorkingDay } from '@/lib/model/calendar';
import { day } from '@/tests/builders/model';
import { mspdi, period, task, workingTimes } from '@/tests/builders/mspdi';
import { read } from '@/tests/builders/read';

async function calendarOf(calendars, fields = {}) {
  const { projects } = await read(mspdi({ CalendarUID: 1, calendars, tasks: [task(1, fields)] }));
  return projects[0].activities[0].calendar;
}

/** Two weeks from Monday 2 March 2026. */
async function workdaysOf(calendars, fields) {
  const calendar = await calendarOf(calendars, fields);
  return Array.from({ length: 14 }, (_, offset) => Number(isWorkingDay(calendar, day('2026-03-02') + offset))).join('');
}

const SATURDAY = { DayType: 7, DayWorking: 1 };
const oldException = (TimePeriod) => ({ DayType: 0, DayWorking: 0, TimePeriod });

test.each([
  ['a working Saturday', { WeekDays: { WeekDay: SATURDAY } }, '11111101111110'],
  ['an old exception', { WeekDays: { WeekDay: oldException(period('2026-03-03', '2026-03-04')) } }, '10011001111100'],
  [
    'a period that ends at 24:00',
    { WeekDays: { WeekDay: oldException({ FromDate: '2026-03-03T00:00:00', ToDate: '2026-03-03T24:00:00' }) } },
    '10111001111100',
  ],
  [
    'a weekly exception beside its old form',
    {
      WeekDays: { WeekDay: oldException(period('2026-01-01', '2026-12-31')) },
      Exceptions: { Exception: { TimePeriod: period('2026-01-01', '2026-12-31'), Type: 6, Period: 1, DaysOfWeek: 32 } },
    },
    '11110001111000',
  ],
  [
    'a work week',
    { WorkWeeks: { WorkWeek: { TimePeriod: period('2026-03-09', '2026-03-15'), WeekDays: { WeekDay: SATURDAY } } } },
    '11111001111110',
  ],
])('%s', async (_, fields, workdays) => expect(await workdaysOf([{ UID: 1, ...fields }])).toBe(workdays));

test('a task takes its own calendar over the base, and nothing from the one before it', async () => {
  const calendars = [
    { UID: 1, BaseCalendarUID: -1, Exceptions: { Exception: { TimePeriod: period('2026-03-02'), DayWorking: 0 } } },
    { UID: 2, BaseCalendarUID: 3, WeekDays: { WeekDay: SATURDAY } },
    { UID: 3, BaseCalendarUID: 2, WeekDays: { WeekDay: { DayType: 3, DayWorking: 0 } } },
  ];
  expect(await workdaysOf(calendars, { CalendarUID: 2 })).toBe('10111101011110');
  expect(await workdaysOf(calendars, { CalendarUID: -1 })).toBe('01111001111100');
});

test('reads working times, up to midnight', async () => {
  const WorkingTimes = workingTimes(['6:30:00.000', '12:00'], ['18:00:00', '00:00:00']);
  const { week } = await calendarOf([{ UID: 1, WeekDays: { WeekDay: { DayType: 1, WorkingTimes } } }]);
  expect(week[6]).toEqual([
    { from: 390, to: 720 },
    { from: 1080, to: 1440 },
  ]);
});
