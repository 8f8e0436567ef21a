import { MAX_NESTING } from '../../io/limits';
import { unreadable } from '../../io/read-error';
import type { Shift, Shifts, WorkCalendar } from '../../model/calendar';
import { clockText, MINUTES_PER_DAY, SERIAL_EPOCH, type Day } from '../../model/wall-time';
import { shiftsOf } from '../../p6/calendars';
import type { P6Calendar } from '../../p6/records';

/** The start of a node, `(0||NAME(key|value|…)`, or any other bracket. */
const TOKEN = /\([\s\x7F]*\d+\|\|([^()]*)\(([^()]*)\)|[()]/g;
const CLOCK = /^(\d\d?)[:.](\d\d)(?::\d\d)? ?(?:([ap])\.?m\.?)?$/i;

/** Reads the `clndr_data` cell. `lose` hears of each value that makes no sense. */
export function readCalendarData(data: string, lose: (text: string) => void): Pick<P6Calendar, 'week' | 'exceptions'> {
  const week: Shift[][] = [[], [], [], [], [], [], []];
  const exceptions = new Map<Day, Shift[]>();
  let section = '';
  let ranges: Shift[] = [];
  let depth = 0;
  let hasWeek = false;
  TOKEN.lastIndex = 0;
  for (let token = TOKEN.exec(data); token; token = TOKEN.exec(data)) {
    depth += token[0] === ')' ? -1 : 1;
    if (depth > 2 * MAX_NESTING) throw unreadable('nestedTooDeep');
    if (token[1] === undefined) continue;
    const name = token[1].trim().toLowerCase();
    const fields = token[2].toLowerCase().split('|');
    const start = fieldOf(fields, 's');
    if (!/^\d*$/.test(name)) {
      section = name;
      ranges = [];
    } else if (start !== undefined) {
      const from = minuteOf(start);
      const to = minuteOf(fieldOf(fields, 'f') ?? '');
      if (from !== null && to !== null) ranges.push({ from, to });
      else if (start !== '') lose(token[2]);
    } else if (section === 'daysofweek') {
      // P6 counts from Sunday.
      ranges = /^[1-7]$/.test(name) ? week[(Number(name) + 5) % 7] : [];
      hasWeek = true;
    } else if (section === 'exceptions') {
      const serial = fieldOf(fields, 'd') ?? '';
      ranges = [];
      if (/^\d{1,6}(?:[.,]\d*)?$/.test(serial)) exceptions.set(SERIAL_EPOCH + parseInt(serial, 10), ranges);
      else lose(serial);
    }
  }
  if (!hasWeek && !/calendardata/i.test(data)) lose(data);
  const shiftsByDay = new Map<Day, Shifts>();
  exceptions.forEach((dayRanges, day) => shiftsByDay.set(day, dayRanges.length > 0 ? shiftsOf(dayRanges) : dayRanges));
  return { week: week.map(shiftsOf), exceptions: shiftsByDay };
}

function fieldOf(fields: readonly string[], key: string): string | undefined {
  for (let i = 0; i + 1 < fields.length; i += 2) if (fields[i].trim() === key) return fields[i + 1].trim();
  return undefined;
}

function minuteOf(text: string): number | null {
  const match = CLOCK.exec(text);
  if (!match) return null;
  const hour = match[3] ? (Number(match[1]) % 12) + (match[3] === 'p' ? 12 : 0) : Number(match[1]);
  const minute = hour * 60 + Number(match[2]);
  return Number(match[2]) < 60 && minute <= MINUTES_PER_DAY ? minute : null;
}

export function calendarDataOf({ week, exceptions }: WorkCalendar): string {
  const weekdays = week.map((_, i) => node(i + 1, '', rangeNodes(week[(i + 6) % 7])));
  const days = Array.from(exceptions.keys())
    .filter((day) => day > SERIAL_EPOCH)
    .sort((a, b) => a - b);
  const dated = days.map((day, i) => node(i, `d|${day - SERIAL_EPOCH}`, rangeNodes(exceptions.get(day)!)));
  const sections = [node('DaysOfWeek', '', weekdays), node('VIEW', 'ShowTotal|Y', []), node('Exceptions', '', dated)];
  return node('CalendarData', '', sections);
}

function rangeNodes(shifts: Shifts): string[] {
  return shifts.map(({ from, to }, i) => node(i, `s|${clockText(from)}|f|${clockText(to % MINUTES_PER_DAY)}`, []));
}

function node(name: string | number, fields: string, children: readonly string[]): string {
  return `(0||${name}(${fields})(${children.join('')}))`;
}
