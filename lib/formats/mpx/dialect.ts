import type { Pacer } from '../../io/pacer';
import type { Decode } from '../../io/text/decoder';
import { meansNoEnd, type WallTime } from '../../model/wall-time';
import { minutesPerDayOf } from '../../msproject/assemble';
import type { ClockStyle } from './date-text';
import { DATE_ORDERS, interpretDates } from './dates';
import { fold, languageOf, NO_WORDS, YES_WORDS, type TimeUnit } from './languages';
import { RECORD } from './layout';
import { lagUnitWordOf, parseLinkTerms } from './predecessors';
import { parseDuration, parseNumber, parsePercent, unitWordOf, type QuantityStyle } from './quantities';
import type { MpxRows } from './rows';
import { interpret, type Spelling } from './spellings';

/** What the rest of the reader needs to know of how this file writes its values. */
export interface Dialect {
  minutesPerDay: number;
  clock: ClockStyle;
  datesWithoutTime: ReadonlySet<Spelling<WallTime>>;
}

/** Record 11 gives the unit of a bare number as its place here. */
const DEFAULT_UNITS: readonly TimeUnit[] = ['minute', 'hour', 'day', 'week'];

/** Decides the language and the date order, and gives every spelling its value. */
export async function interpretValues(
  rows: MpxRows,
  separator: string,
  decode: Decode,
  pacer: Pacer,
): Promise<Dialect> {
  const setting = (record: number, field: number): string => fold(decode(rows.settings.get(record)?.[field] ?? ''));
  const choice = <Option>(options: readonly Option[], text: string): Option | undefined => options[parseInt(text, 10)];
  const dates = (await rows.values.dates.decoded(decode, pacer)).filter(({ text }) => !meansNoEnd(text));
  const durations = await rows.values.durations.decoded(decode, pacer);
  const percents = await rows.values.percents.decoded(decode, pacer);
  const flags = await rows.values.flags.decoded(decode, pacer);
  const linkTerms = await rows.values.linkTerms.decoded(decode, pacer);

  const words = new Set<string>();
  await pacer.each(rows.tasks.headings.labels, (label) => words.add(fold(decode(label))));
  await pacer.each(flags, ({ text }) => words.add(text));
  const unitWords = new Set<string>();
  await pacer.each(durations, ({ text }) => unitWords.add(unitWordOf(text)));
  await pacer.each(linkTerms, ({ text }) => unitWords.add(lagUnitWordOf(text)));
  const { units, weekdays } = languageOf(words, unitWords);

  const decimal = setting(RECORD.currency, 5) || (separator === ';' ? ',' : '.');
  const thousands = decimal === ',' ? '.' : ',';
  const minutesIn = (field: number): number => (parseNumber(setting(RECORD.defaults, field), '') ?? 0) * 60;
  const minutesPerDay = minutesPerDayOf(minutesIn(4));
  const style: QuantityStyle = {
    thousands,
    units,
    defaultUnit: choice(DEFAULT_UNITS, setting(RECORD.defaults, 1)) ?? 'day',
    minutesPerDay,
    daysPerWeek: minutesIn(5) > 0 ? minutesIn(5) / minutesPerDay : 5,
  };
  const [timeSeparator, am, pm] = [5, 6, 7].map((field) => setting(RECORD.dateStyle, field));
  const clock = { separator: timeSeparator, am, pm };
  const declaredOrder = choice(DATE_ORDERS, setting(RECORD.dateStyle, 1));
  const projectDates = [setting(RECORD.project, 5), setting(RECORD.project, 6)];

  const datesRead = await interpretDates(dates, { declaredOrder, clock, weekdays, projectDates }, pacer);
  rows.values.unreadableValues +=
    datesRead.unreadableFields +
    (await interpret(durations, (text) => parseDuration(text, style), pacer)) +
    (await interpret(percents, (text) => parsePercent(text, thousands), pacer)) +
    (await interpret(flags, parseFlag, pacer));
  await pacer.each(linkTerms, (spelling) => {
    const { terms, isWhole } = parseLinkTerms(spelling.text, style);
    spelling.value = terms;
    if (!isWhole) rows.values.unreadableValues += spelling.uses;
  });
  return { minutesPerDay, clock, datesWithoutTime: datesRead.withoutTime };
}

function parseFlag(text: string): boolean | null {
  return YES_WORDS.has(text) ? true : NO_WORDS.has(text) ? false : null;
}
