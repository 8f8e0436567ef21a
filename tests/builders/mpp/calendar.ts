import type { Shifts } from '@/lib/model/calendar';

import { date, int, padded, struct, wide, type Put, type When } from './bytes';

/** From Monday. A day that is null or left out is inherited. */
export type Week = readonly (Shifts | null)[];

export interface CalendarData {
  week?: Week;
  exceptions?: { from: When; to?: When; shifts?: Shifts; pattern?: number; details?: number[]; name?: string }[];
  workWeeks?: { from: When; to: When; week: Week; name?: string }[];
}

function hours(shifts: Shifts, countAt: number, startsAt: number, lengthsAt: number): Put[] {
  const periods = shifts.slice(0, 5);
  return [
    [countAt, periods.length, 2],
    ...periods.flatMap(({ from, to }, i): Put[] => [
      [startsAt + 2 * i, from * 10, 2],
      [lengthsAt + 4 * i, (to - from) * 10, 4],
    ]),
  ];
}

function weekBytes(week: Week, format: number): Buffer {
  const [size, lengthsAt] = format === 8 ? [40, 16] : [60, 20];
  const days = [6, 0, 1, 2, 3, 4, 5].map((weekday) => week[weekday]);
  return Buffer.concat(
    days.map((day) => (day ? struct(size, ...hours(day, 2, 8, lengthsAt)) : struct(size, [0, 1, 2]))),
  );
}

const named = (name: string): Buffer => Buffer.concat([int(wide(name).length), padded(wide(name), 4)]);

export function calendarData({ week = [], exceptions = [], workWeeks = [] }: CalendarData, format: number): Buffer {
  const entries = exceptions.map(({ from, to = from, shifts = [], pattern = 1, details = [], name = 'Holiday' }) => {
    const range: Put = [0, Buffer.concat([date(from), date(to)])];
    if (format === 8) return struct(44, range, ...hours(shifts, 6, 12, 20));
    if (format === 9) return struct(64, range, ...hours(shifts, 6, 12, 24));
    const entry = struct(88, range, ...hours(shifts, 14, 20, 32), [72, pattern, 2], [76, Buffer.from(details)]);
    return Buffer.concat([entry, named(name)]);
  });
  if (format <= 9) return Buffer.concat([int(entries.length), weekBytes(week, format), ...entries]);
  const weeks = workWeeks.map(({ from, to, week: days, name = 'Season' }) =>
    Buffer.concat([weekBytes(days, format), date(from), date(to), Buffer.alloc(8), named(name)]),
  );
  return Buffer.concat([weekBytes(week, format), int(entries.length), ...entries, int(weeks.length), ...weeks]);
}
