import { dayOf, type Day } from '../../model/wall-time';
import { isFiltering } from '../../queries/filter';
import { outlineOf } from '../../queries/outline';
import { statusOf } from '../../queries/status';
import { isNode, spanOf } from '../../queries/tree';
import type { Exporter, ExportRequest } from '../exporter';
import { BAR_HEIGHT, down, PLAIN, RULE, type Canvas } from './canvas';
import { tableWidthFor } from './frame';
import { barLegend, type LegendItem } from './legend';
import { printDraftOf } from './print';
import { layOutReport, type Chart, type Report } from './report';
import { leadingColumns, marksBesideBar, outlineCounts, outlineRows, periodText } from './rows';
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

export const exportGanttPdf: Exporter = async (request, pacer) => {
  const { project, filter, today, wording } = request;
  const outline = outlineOf(project, { ...request, datedOnly: true });
  const columns = leadingColumns(wording);
  const cells = { columnCount: columns.length, moreTexts: () => [], marksOf: marksBesideBar };
  const { rows, span } = await outlineRows(request, outline, cells, pacer);
  const width = tableWidthFor(wording.region) * CHART_SHARE;
  const axis = fitTimeAxis(span ?? { first: today, last: today }, width, wording);
  const lines = dateLinesOf(request).filter(({ day }) => span && day >= axis.first && day < axis.first + axis.days);

  const report: Report = {
    title: wording.t('tab.gantt'),
    period: periodText(span, wording),
    counts: outlineCounts(outline, wording),
    legend: [
      ...barLegend(wording),
      { label: wording.t('detail.summary'), sample: (canvas, x, y, length) => canvas.bars.summary(x, y, length) },
      ...lines.map(legendItemOf),
    ],
    columns,
    rows,
    chart: chartOf(request, axis, width, lines),
    emptyText: wording.t(isFiltering(filter) ? 'filter.noMatch' : 'gantt.noDates'),
  };
  return printDraftOf(await layOutReport(report, request, pacer), wording, pacer);
};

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

function chartOf({ project, referenceDay }: ExportRequest, axis: TimeAxis, width: number, lines: DateLine[]): Chart {
  return {
    width,
    headHeight: 2 * TIER_HEIGHT + RULE.thick,
    drawHead: (canvas, box) => drawLabels(canvas, axis, axis.lower, drawAxisHead(canvas, axis, box), PLAIN),
    drawGrid: (canvas, box) => canvas.stroke(tickLines(axis, axis.upper, box), RULE.fine),
    drawRow: (canvas, item, box) => {
      const { first, last } = spanOf(project, item)!;
      const length = Math.max(((last + 1 - first) * width) / axis.days, LEAST_BAR_WIDTH);
      const x = Math.min(xOfDay(axis, box, first), box.x + width - length);
      const y = box.y + box.height / 2;
      if (isNode(item)) canvas.bars.summary(x, y, length);
      else if (item.isMilestone) canvas.bars.diamond(statusOf(item, referenceDay), xOfDay(axis, box, first + 0.5), y);
      else canvas.bars.bar(statusOf(item, referenceDay), x, y, length);
    },
    drawLines: (canvas, box) =>
      lines.forEach((line) => drawDateLine(canvas, line, xOfDay(axis, box, line.day + 0.5), box.y, box.height)),
  };
}
