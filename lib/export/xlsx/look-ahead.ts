import type { Activity } from '../../model/schedule';
import type { Day } from '../../model/wall-time';
import { lookAheadOf } from '../../queries/look-ahead';
import { tagsOf } from '../../queries/status';
import { joinParts, oneLine } from '../../wording/plain-text';
import type { MessageKey } from '../../wording/wording';
import type { Exporter, ExportRequest } from '../exporter';
import { createEntryWriter, formerDatesText, handoutOf, onlyDayText, type Entry, type Handout } from '../handout';
import { paperFor } from '../page/paper';
import { dataDateText, jobNameOf, periodText, scopeOf } from '../scope';
import { WRITE_IN_COLUMNS } from '../write-in';
import { BODY, DAY_WIDTH, dayColumnsOf, legendText } from './day-columns';
import { SheetWriter, type Cell } from './sheet';
import { draftWorkbook } from './workbook';

const WRITING_SHARE = 0.6;
/** In points. */
const HEIGHT = { title: 26, heading: 42 };

interface Row extends Entry {
  /** "Overdue" or "Moved out". Empty for the three weeks' work. */
  block: string;
  hasMovedOut: boolean;
}

interface Column {
  heading: string;
  /** In characters. */
  width: number;
  cellOf(row: Row): Cell;
}

/** The sheet that sites keep by hand: a row per activity, its 21 days, and columns to fill in. */
export const exportLookAheadXlsx: Exporter = async (request, pacer) => {
  const { project, wording, inks } = request;
  const handout = handoutOf(lookAheadOf(project, request), wording);
  await pacer.step();
  const writer = new SheetWriter();
  const columns = columnsOf(writer, request, handout);
  const days = dayColumnsOf(writer, request, handout.span.first);
  const headings = writer.cellsOf({ ...BODY, isBold: true, colour: inks.page, fill: inks.text });
  const [firstBlank, blank] = (['week', 'thin'] as const).map((frame) => writer.cellsOf({ ...BODY, frame }).text(''));
  const blanks = WRITE_IN_COLUMNS.map((_, index) => (index === 0 ? firstBlank : blank));

  writeTitles(writer, request, handout);
  const gap = columns.map(() => '');
  writer.addRow(gap.concat(days.weeks));
  const merged = days.weekRanges(columns.length, writer.rowCount);
  writer.addRow(gap.concat(days.letters));
  const blankHeadings = WRITE_IN_COLUMNS.map(({ key }) => headings.text(wording.t(key)));
  writer.addRow(columns.map(({ heading }) => headings.text(heading)).concat(days.dates, blankHeadings), HEIGHT.heading);
  const headingRow = writer.rowCount;

  const entryOf = createEntryWriter(request, handout.span);
  const addRow = (activity: Activity, block: string, hasMovedOut: boolean): void => {
    const row = { ...entryOf(activity), block, hasMovedOut };
    writer.addRow(columns.map(({ cellOf }) => cellOf(row)).concat(days.cellsOf(hasMovedOut ? null : activity), blanks));
  };
  pacer.stage(0, WRITING_SHARE);
  await pacer.each(handout.overdue, (activity) => addRow(activity, wording.t('lookAhead.overdue'), false));
  await pacer.track(handout.inWeeks, (activity) => addRow(activity, '', false));
  await pacer.each(handout.movedOut, (activity) => addRow(activity, wording.t('lookAhead.movedOut'), true));

  const dayIndexes = days.dates.map((_, index) => columns.length + index);
  const setUp = {
    widths: [
      ...columns.map(({ width }) => width),
      ...dayIndexes.map(() => DAY_WIDTH),
      ...WRITE_IN_COLUMNS.map(({ characters }) => characters),
    ],
    headingRow,
    isRightToLeft: wording.isRightToLeft,
    narrowColumns: dayIndexes,
    merged,
    paper: paperFor(wording.region),
  };
  return draftWorkbook(wording.t('tab.lookAhead'), writer, setUp, request, pacer.part(WRITING_SHARE, 1));
};

function writeTitles(writer: SheetWriter, request: ExportRequest, { span, counts, leftOut }: Handout): void {
  const { fileName, wording } = request;
  const { trades, flags, query } = scopeOf(request);
  const line = (parts: string[]): string => joinParts(parts, wording.isRightToLeft);
  const title = line([wording.capitals(wording.t('tab.lookAhead')), jobNameOf(request), trades]);
  const scope = line([periodText(span, wording), onlyDayText(request), flags, query, ...counts, ...leftOut]);
  const source = line([oneLine(fileName), dataDateText(request)]);
  writer.addRow([writer.cellsOf({ size: 18, isBold: true }).text(title)], HEIGHT.title);
  writer.addRow([writer.cellsOf({ size: 12, isBold: true }).text(scope)]);
  writer.addRow([writer.cellsOf({ size: BODY.size }).text(line([source, legendText(wording)]))]);
}

/** Rounded down, so that unfinished work never reads 100%. */
const shareDone = ({ percentComplete }: Activity): number => Math.floor(percentComplete) / 100;

function columnsOf(writer: SheetWriter, request: ExportRequest, { span }: Handout): Column[] {
  const { project, comparison, referenceDay, wording } = request;
  const texts = writer.cellsOf(BODY);
  const names = writer.cellsOf({ ...BODY, isBold: true });
  const dates = writer.cellsOf({ ...BODY, format: 'date', isCentred: true });
  const percents = writer.cellsOf({ ...BODY, format: 'percent', isCentred: true });
  const text = (key: MessageKey, width: number, textOf: (row: Row) => string): Column => {
    return { heading: wording.t(key), width, cellOf: (row) => texts.text(textOf(row)) };
  };
  const date = (key: MessageKey, dayOf: (row: Row) => Day | null): Column => {
    return { heading: wording.t(key), width: 11, cellOf: (row) => dates.day(dayOf(row)) };
  };
  const statusText = ({ activity, facts, block }: Row): string => {
    const tags = facts.project === project ? tagsOf(activity, referenceDay) : [];
    return [block, ...tags.map((tag) => wording.t(`status.${tag}`))].filter(Boolean).join(', ');
  };
  const notesText = ({ activity, notes, kind, hasMovedOut }: Row): string => {
    const formerDates = hasMovedOut ? formerDatesText(activity, request, span) : '';
    return joinParts([formerDates, ...notes.filter((note) => note !== kind)], wording.isRightToLeft);
  };
  return [
    text('field.id', 11, ({ activity }) => oneLine(activity.code)),
    { heading: wording.t('page.activity'), width: 32, cellOf: ({ activity }) => names.text(oneLine(activity.name)) },
    text('page.place', 16, ({ facts }) => oneLine(facts.place)),
    text('page.who', 13, ({ facts }) => oneLine(facts.who.join(', '))),
    date('field.start', ({ start }) => start),
    date('field.finish', ({ finish }) => finish),
    {
      heading: '%',
      width: 6,
      cellOf: ({ activity, start }) => percents.number(start === null ? null : shareDone(activity)),
    },
    text('page.status', 10, statusText),
    ...(comparison ? [text('page.change', 10, ({ change }) => change)] : []),
    text('field.notes', 20, notesText),
  ];
}
