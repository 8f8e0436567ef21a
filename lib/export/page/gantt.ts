import type { Pacer } from '../../io/pacer';
import type { DaySpan } from '../../model/span';
import { statusOf } from '../../model/status';
import { isNode, type OutlineRow } from '../../model/tree';
import { dayOf, type Day } from '../../model/wall-time';
import { isFiltering } from '../../queries/filter';
import { outlineOf } from '../../queries/outline';
import type { Exporter, ExportRequest } from '../exporter';
import { periodText } from '../scope';
import { BAR_HEIGHT, down, PLAIN, RULE, type Canvas } from './canvas';
import type { Chart } from './draw-table';
import { tableWidthFor } from './frame';
import { barLegend, dayLegend, type LegendItem } from './legend';
import { draftPdf } from './print';
import { checkRowCount, printLimitOf } from './print-limit';
import { layOutReport, type PagedReport, type Report } from './report';
import { leadingColumns, marksBesideBar, outlineCounts, outlineRows } from './rows';
import { drawAxisHead, drawLabels, fitTimeAxis, tickLines, TIER_HEIGHT, xOfDay, type TimeAxis } from './time-axis';

const CHART_SHARE = 0.46;
/** A day of a long job is thinner than a printer's dot. */
const LEAST_BAR_WIDTH = 2.5;
const DASH = 3;

interface DateLine {
  day: Day;
  label: string;
  isDashed: boolean;
}

export const exportGanttPdf: Exporter = (request, pacer) => draftPdf(layOutGantt, request, pacer);

async function layOutGantt(request: ExportRequest, pacer: Pacer): Promise<PagedReport[]> {
  const { project, filter, today, wording } = request;
  const outline = outlineOf(project, { ...request, datedOnly: true });
  checkRowCount(outline.rows.length, printLimitOf(request));
  const columns = leadingColumns(wording);
  const cells = { columnCount: columns.length, textsAfterLeading: () => [], marksOf: marksBesideBar };
  const { rows, wholeSpan: span, spanOf } = await outlineRows(request, outline, cells, pacer.part(0, 0.4));
  const width = tableWidthFor(wording.region) * CHART_SHARE;
  const axis = fitTimeAxis(span ?? { first: today, last: today }, width, wording);
  const lines = dateLinesOf(request).filter(({ day }) => span && day >= axis.first && day < axis.first + axis.days);

  const report: Report = {
    title: wording.t('tab.gantt'),
    period: periodText(span, wording),
    counts: outlineCounts(outline, wording),
    legend: [
      ...(outline.activities.some(({ pauses }) => pauses.length > 0) ? dayLegend : barLegend)(wording),
      { label: wording.t('detail.summary'), sample: (canvas, x, y, length) => canvas.bars.summary(x, y, length) },
      ...lines.map(legendItemOf),
    ],
    columns,
    rows,
    chart: chartOf(request, spanOf, axis, width, lines),
    emptyText: wording.t(isFiltering(filter) ? 'filter.noMatch' : 'gantt.noDates'),
  };
  return [await layOutReport(report, request, pacer.part(0.4, 1))];
}

function dateLinesOf({ project, today, wording }: ExportRequest): DateLine[] {
  const lines = [
    { day: today, label: wording.t('gantt.todayLine', { date: wording.date(today, 'full') }), isDashed: false },
  ];
  if (project.dataDate !== null && dayOf(project.dataDate) !== today) {
    lines.push({ day: dayOf(project.dataDate), label: wording.t('field.dataDate'), isDashed: true });
  }
  return lines;
}

function drawDateLine(canvas: Canvas, { isDashed }: DateLine, x: number, y: number, height: number): void {
  const dashes = (): string => down(x, y, DASH) + `m0 ${DASH}v${DASH}`.repeat((height - DASH) / (2 * DASH));
  canvas.stroke(isDashed ? dashes() : down(x, y, height), RULE.medium * 1.3);
}

function legendItemOf(line: DateLine): LegendItem {
  return {
    label: line.label,
    sample: (canvas, x, y, width) => drawDateLine(canvas, line, x + width / 2, y - BAR_HEIGHT / 2, BAR_HEIGHT),
  };
}

function chartOf(
  { referenceDay }: ExportRequest,
  spanOf: (row: OutlineRow) => DaySpan | null,
  axis: TimeAxis,
  width: number,
  lines: DateLine[],
): Chart {
  return {
    width,
    headHeight: 2 * TIER_HEIGHT + RULE.thick,
    drawHead: (canvas, box) => drawLabels(canvas, axis, axis.lower, drawAxisHead(canvas, axis, box), PLAIN),
    drawGrid: (canvas, box) => canvas.stroke(tickLines(axis, axis.upper, box), RULE.fine),
    drawRow: (canvas, item, box) => {
      const y = box.y + box.height / 2;
      const scale = { ...axis, x: box.x, dayWidth: width / axis.days, leastWidth: LEAST_BAR_WIDTH };
      if (!isNode(item)) return canvas.bars.activity(statusOf(item, referenceDay), item, scale, y);
      const { first, last } = spanOf(item)!;
      const length = Math.max((last + 1 - first) * scale.dayWidth, LEAST_BAR_WIDTH);
      canvas.bars.summary(Math.min(xOfDay(axis, box, first), box.x + width - length), y, length);
    },
    drawLines: (canvas, box) =>
      lines.forEach((line) => drawDateLine(canvas, line, xOfDay(axis, box, line.day + 0.5), box.y, box.height)),
  };
}
