import { dataDateText } from '../../wording/file-facts';
import { joinParts, oneLine } from '../../wording/plain-text';
import type { RowText } from '../../wording/row';
import type { Exporter, ExportRequest } from '../exporter';
import { handoutOf, onlyDayText, rowWriterFor, runsOf, type Handout } from '../handout';
import { paperFor } from '../page/paper';
import { otherFilesText, periodText, scopeOf } from '../scope';
import { WRITE_IN_COLUMNS } from '../write-in';
import { BODY, DAY_WIDTH, dayColumnsOf, legendText } from './day-columns';
import { factColumnsOf, heightFor, widthFor } from './fact-columns';
import { rangeOf, SheetWriter } from './sheet';
import type { CellStyle } from './styles';
import { draftWorkbook } from './workbook';

/** The progress bar gets this far with each step, and compressing takes the rest. */
const SHARE = { entries: 0.3, rows: 0.6 };
/** These are points. The headings stand clear of their filter buttons. */
const HEIGHT = { title: 28, scope: 20, small: 16, heading: 54 };

/** The sheet that sites keep by hand: a row per activity, its 21 days, and columns to fill in. */
export const exportLookAheadXlsx: Exporter = async (request, pacer) => {
  const { wording, inks } = request;
  const handout = handoutOf(request);
  const rowOf = rowWriterFor(request, handout);
  const rows: RowText[] = [];
  pacer.stage(0, SHARE.entries);
  for (const { block, activities } of runsOf(handout)) {
    await pacer.track(activities, (activity) => rows.push(rowOf(activity, block)));
  }

  const writer = new SheetWriter();
  const facts = factColumnsOf(writer, rows, request);
  const days = dayColumnsOf(writer, request, handout.span.first);
  const blanks = WRITE_IN_COLUMNS.map(({ key, characters }, index) => ({
    heading: wording.t(key),
    width: widthFor(wording.t(key), characters),
    cell: writer.cellsOf({ ...BODY, frame: index === 0 ? 'week' : 'thin' }).text(''),
  }));
  const widths = [...facts, ...days.dates.map(() => ({ width: DAY_WIDTH })), ...blanks].map(({ width }) => width);

  writeTitles(writer, request, handout);
  const titleRanges = Array.from({ length: writer.rowCount }, (_, i) => rangeOf(i + 1, 0, widths.length));
  const gap = facts.map(() => '');
  writer.addRow(gap.concat(days.weeks));
  const weekRanges = handout.weeks.map((_, week) => rangeOf(writer.rowCount, facts.length + week * 7, 7));
  writer.addRow(gap.concat(days.letters));
  const headings = writer.cellsOf({ ...BODY, isBold: true, align: 'center', colour: inks.page, fill: inks.text });
  const headingOf = ({ heading }: { heading: string }): string => headings.text(heading);
  writer.addRow(facts.map(headingOf).concat(days.dates, blanks.map(headingOf)), HEIGHT.heading);
  const headingRow = writer.rowCount;

  const blankCells = blanks.map(({ cell }) => cell);
  pacer.stage(SHARE.entries, SHARE.rows);
  await pacer.track(rows, (row) => {
    const dayCells = days.cellsOf(row.block === 'movedOut' ? null : row.activity);
    const cells = facts.map(({ cellOf }) => cellOf(row));
    writer.addRow(cells.concat(dayCells, blankCells), heightFor(cells, facts));
  });

  const setUp = {
    widths,
    headingRow,
    isRightToLeft: wording.isRightToLeft,
    narrowColumns: days.dates.map((_, index) => facts.length + index),
    merged: titleRanges.concat(weekRanges),
    paper: paperFor(wording.region),
  };
  return draftWorkbook(wording.t('tab.lookAhead'), writer, setUp, request, pacer.part(SHARE.rows, 1));
};

function writeTitles(writer: SheetWriter, request: ExportRequest, { span, counts, leftOut }: Handout): void {
  const { fileName, wording } = request;
  const { trades, flags, query } = scopeOf(request);
  const { isRightToLeft } = wording;
  const line = (parts: string[]): string => joinParts(parts, isRightToLeft);
  const title = line([wording.capitals(wording.t('tab.lookAhead')), request.jobName, trades]);
  const scope = line([periodText(span, wording), onlyDayText(request), flags, query, ...counts, ...leftOut]);
  const source = line([dataDateText(wording, request.project.dataDate), oneLine(fileName)]);
  const otherFiles = otherFilesText(request);
  const addTitle = (text: string, style: CellStyle, height: number): void =>
    writer.addRow([writer.cellsOf({ ...style, wraps: true, isRightToLeft }).text(text)], height);
  addTitle(title, { size: 20, isBold: true }, HEIGHT.title);
  addTitle(scope, { size: 13, isBold: true }, HEIGHT.scope);
  if (otherFiles !== '') addTitle(otherFiles, { isBold: true }, HEIGHT.small);
  addTitle(source, {}, HEIGHT.small);
  addTitle(legendText(wording), {}, HEIGHT.small);
}
