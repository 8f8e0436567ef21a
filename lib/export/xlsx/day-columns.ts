import type { Activity } from '../../model/schedule';
import { statusOf, type Status } from '../../model/status';
import { mondayOnOrBefore, type Day } from '../../model/wall-time';
import { dayMarksOf, type DayMark } from '../../queries/day-marks';
import { LOOK_AHEAD_DAYS, lookAheadSpan } from '../../queries/look-ahead';
import { joinParts } from '../../wording/plain-text';
import { spanText } from '../../wording/spans';
import type { Wording } from '../../wording/wording';
import type { ExportRequest } from '../exporter';
import type { Cell, SheetWriter } from './sheet';
import type { CellStyle } from './styles';

/** Excel counts widths in characters. */
export const DAY_WIDTH = 3;
export const BODY = { size: 10, wraps: true, frame: 'thin' } satisfies CellStyle;

const IDLE_FILL = '#D9D9D9';
const SATURDAY = 5;

/** Each shaded day has a sign too, which a black-and-white print keeps and a formula can count. */
const SIGNS = { normal: 'X', critical: '▲', late: '!', complete: '✓', milestone: '◆', idle: '·' };

type Sign = keyof typeof SIGNS;

export function legendText({ t, isRightToLeft }: Wording): string {
  const labelOf = (sign: Sign): string =>
    t(sign === 'normal' ? 'page.work' : sign === 'idle' ? 'page.idle' : `status.${sign}`);
  const items = (Object.keys(SIGNS) as Sign[]).map((sign) => `${SIGNS[sign]} ${labelOf(sign)}`);
  return joinParts(items, isRightToLeft, '    ');
}

/** The first three lists are the heading rows. */
export interface DayColumns {
  weeks: Cell[];
  letters: Cell[];
  /** Real dates, shown as the day of the month. */
  dates: Cell[];
  /** Null gives blank days. */
  cellsOf(activity: Activity | null): Cell[];
}

export function dayColumnsOf(writer: SheetWriter, request: ExportRequest, first: Day): DayColumns {
  const { referenceDay, wording, inks } = request;
  const span = lookAheadSpan(first);
  const indexes = Array.from({ length: LOOK_AHEAD_DAYS }, (_, index) => index);
  // Time runs left to right in every language, and a right-to-left sheet puts its later columns further left.
  const inColumnOrder = <Item>(items: Item[]): Item[] => (wording.isRightToLeft ? items.reverse() : items);
  const days = inColumnOrder(indexes.map((index) => first + index));
  const styleAt = (index: number, style: CellStyle): CellStyle => {
    return { ...BODY, wraps: false, isBold: true, align: 'center', frame: index % 7 === 0 ? 'week' : 'thin', ...style };
  };
  const onBlack = { colour: inks.page, fill: inks.text };
  const headingAt = (index: number): CellStyle => {
    if (days[index] === referenceDay) return styleAt(index, onBlack);
    return styleAt(index, (days[index] - first) % 7 >= SATURDAY ? { fill: IDLE_FILL } : {});
  };

  // The first column of a week has a style of its own.
  const cellsWith = (text: string, style: CellStyle): Cell[] =>
    [1, 0].map((index) => writer.cellsOf(styleAt(index, style)).text(text));
  const shaded = (sign: Exclude<Sign, 'idle'>): Cell[] =>
    cellsWith(SIGNS[sign], { colour: inks.page, fill: inks[sign] });
  const cells: Record<Status | Exclude<DayMark, 'work'>, Cell[]> = {
    none: cellsWith('', {}),
    idle: cellsWith(SIGNS.idle, { fill: IDLE_FILL }),
    milestone: shaded('milestone'),
    normal: shaded('normal'),
    critical: shaded('critical'),
    late: shaded('late'),
    complete: shaded('complete'),
  };

  return {
    weeks: indexes.map((index) => {
      const monday = mondayOnOrBefore(days[index]);
      const text = index % 7 === 0 ? spanText(wording, monday, monday + 6, span) : '';
      return writer.cellsOf(styleAt(index, { ...onBlack, isRightToLeft: wording.isRightToLeft })).text(text);
    }),
    letters: indexes.map((index) => writer.cellsOf(headingAt(index)).text(wording.date(days[index], 'weekdayLetter'))),
    dates: indexes.map((index) => writer.cellsOf({ ...headingAt(index), format: 'dayOfMonth' }).day(days[index])),
    cellsOf: (activity) => {
      if (activity === null) return indexes.map((index) => cells.none[Number(index % 7 === 0)]);
      const status = statusOf(activity, referenceDay);
      const marks = inColumnOrder(dayMarksOf(activity, first, LOOK_AHEAD_DAYS));
      return marks.map((mark, index) => cells[mark === 'work' ? status : mark][Number(index % 7 === 0)]);
    },
  };
}
