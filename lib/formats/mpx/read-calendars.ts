import type { Pacer } from '../../io/pacer';
import type { Decode } from '../../io/text/decoder';
import type { Shift, Shifts } from '../../model/calendar';
import { dayOf } from '../../model/wall-time';
import type { CalendarRecord } from '../../msproject/records';
import { workingShifts } from '../../msproject/shifts';
import { dayTypeOf } from '../../msproject/vocabulary';
import { parseClock, type ClockStyle } from './date-text';
import { fold } from './languages';
import type { MpxRows } from './rows';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const OFF = '0';
const WORKING = '1';
/** The format has three periods a day. Other tools write up to Project's later five. */
const MAX_TIMES = 10;

/** The flags decide which days are worked, even where hours are listed for a day off. */
export async function calendarRecords(
  rows: MpxRows,
  clock: ClockStyle,
  decode: Decode,
  pacer: Pacer,
): Promise<CalendarRecord[]> {
  const shiftsOf = (fields: readonly string[], first: number): Shifts => {
    const times = fields.slice(first, first + MAX_TIMES).map((field) => fold(decode(field)));
    const periods: Shift[] = [];
    for (let i = 0; i + 1 < times.length && times[i] !== ''; i += 2) {
      const from = parseClock(times[i], clock);
      const to = parseClock(times[i + 1], clock);
      if (from !== null && to !== null) periods.push({ from, to });
      else rows.values.unreadableValues++;
    }
    return workingShifts(periods);
  };

  const calendars: CalendarRecord[] = [];
  await pacer.each(rows.calendars, ({ fields, hours }, uid) => {
    const week = WEEKDAYS.map(dayTypeOf).map((dayType) => {
      const flag = fields[1 + dayType]?.trim();
      if (flag !== WORKING) return flag === OFF ? [] : null;
      return shiftsOf(hours.find((listed) => Number(listed[1]) === dayType) ?? [], 2);
    });
    calendars.push({ uid, name: decode(fields[1] ?? '').trim(), baseUid: null, week, exceptions: [], workWeeks: [] });
  });
  for (const { uid, exceptions } of calendars) {
    await pacer.each(rows.calendars[uid].exceptions, ({ from, to, fields }) => {
      if (from.value === null) return;
      const shifts = fields[3]?.trim() === WORKING ? shiftsOf(fields, 4) : [];
      exceptions.push({ from: dayOf(from.value), to: dayOf(to.value ?? from.value), shifts, recurrence: null });
    });
  }
  return calendars;
}
