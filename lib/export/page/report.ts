import type { Pacer } from '../../io/pacer';
import { oneLine } from '../../wording/plain-text';
import type { ExportRequest } from '../exporter';
import { BOLD } from './canvas';
import { drawTable, type BlankColumn, type Chart, type Table } from './draw-table';
import { frameOf, type FrameContent } from './frame';
import type { Page } from './page';
import { paginate, spread } from './paginate';
import { printLimitOf } from './print-limit';
import { bandRow, CELL_PADDING, heightOfLines, layOutTable, type PageColumn, type Row } from './table-layout';
import { widestWord } from './text-width';
import { wrapAtSpaces } from './wrap';

const MAX_HEADING_LINES = 4;
/** A row to write in needs room for a pen. */
const WRITE_IN_HEIGHT = 25;

/** The look-ahead, the Gantt and the list all describe their pages in this way. */
export interface Report extends FrameContent {
  columns: PageColumn[];
  rows: Row[];
  chart: Chart | null;
  /** These stand after the chart. */
  blanks?: BlankColumn[];
  emptyText: string;
}

export interface PagedReport {
  title: string;
  pageCount: number;
  /** Only activities count, and not their headings. */
  countOnFirstPage: number;
  draw(index: number, notice?: string): Page;
}

export async function layOutReport(report: Report, request: ExportRequest, pacer: Pacer): Promise<PagedReport> {
  const { wording } = request;
  const { columns, chart, rows } = report;
  await pacer.step();
  const frame = frameOf(request, report);
  const { body } = frame;
  const blanks = (report.blanks ?? []).map(({ heading, width }) => {
    return { heading, width: Math.max(width, widestWord(heading, BOLD) + 2 * CELL_PADDING) };
  });
  const layout = await layOutTable(
    { columns, rows },
    {
      width: body.width,
      textWidth: blanks.reduce((rest, { width }) => rest - width, body.width - (chart?.width ?? 0)),
      leastRowHeight: blanks.length > 0 ? WRITE_IN_HEIGHT : 0,
      isRightToLeft: wording.isRightToLeft,
    },
    pacer.part(0, 0.3),
  );
  const headingOf = ({ heading, width, isName }: BlankColumn & { isName?: boolean }): string[] =>
    wrapAtSpaces(heading, width - 2 * CELL_PADDING - (isName ? layout.marksWidth : 0), BOLD, MAX_HEADING_LINES);
  const headings = [...layout.cells, ...blanks].map(headingOf);
  const headHeight = Math.max(chart?.headHeight ?? 0, ...headings.map(({ length }) => heightOfLines(length) + 4));
  const table: Table = { ...layout, chart, blanks, body, headings, headHeight };

  const room = body.height - headHeight;
  const reminderFor = ({ placeName }: Row): Row | null => {
    const place = oneLine(placeName());
    return place ? bandRow('place', wording.t('page.continued', { place })) : null;
  };
  const pages = await paginate(
    rows.length > 0 ? rows : [bandRow('place', report.emptyText)],
    { room, maxPages: printLimitOf(request).pages, measure: layout.measure, reminderFor },
    pacer.part(0.3, 1),
  );
  return {
    title: `${request.jobName} · ${report.title}`,
    pageCount: pages.length,
    countOnFirstPage: pages[0].filter(({ row }) => row.look === 'activity').length,
    draw: (index, notice = '') => {
      const canvas = frame.open();
      drawTable(canvas, table, pages.length === 1 ? spread(pages[0], room) : pages[index]);
      frame.close(canvas, wording.t('page.number', { number: index + 1, total: pages.length }), notice);
      return canvas.finish();
    },
  };
}
