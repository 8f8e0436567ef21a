import type { Pacer } from '../../io/pacer';
import type { Activity } from '../../model/schedule';
import { isFiltering } from '../../queries/filter';
import { resourcesOf } from '../../queries/links';
import { outlineOf } from '../../queries/outline';
import { oneLine } from '../../wording/plain-text';
import type { Exporter, ExportRequest } from '../exporter';
import { periodText } from '../scope';
import { MARKS } from './legend';
import { draftPdf } from './print';
import { checkRowCount, printLimitOf } from './print-limit';
import { layOutReport, type PagedReport, type Report } from './report';
import { column, leadingColumns, marksOf, outlineCounts, outlineRows, PERCENT_COLUMN } from './rows';

export const exportListPdf: Exporter = (request, pacer) => draftPdf(layOutList, request, pacer);

async function layOutList(request: ExportRequest, pacer: Pacer): Promise<PagedReport[]> {
  const { project, filter, wording } = request;
  const outline = outlineOf(project, request);
  checkRowCount(outline.rows.length, printLimitOf(request));
  const hasResources = outline.activities.some(({ resourceIds }) => resourceIds.length > 0);
  const columns = [
    ...leadingColumns(wording),
    PERCENT_COLUMN,
    column(wording, 'page.durationDays', 'end', 80),
    column(wording, 'page.totalFloatDays', 'end', 80),
    ...(hasResources ? [{ ...column(wording, 'field.resources', 'start', 190), leastWidth: 100 }] : []),
  ];

  // Few values recur, and formatting one is slow on a phone.
  const numbers = new Map<number | null, string>([[null, '']]);
  const numberText = (value: number | null): string => {
    if (!numbers.has(value)) numbers.set(value, wording.number(value!));
    return numbers.get(value)!;
  };
  const textsAfterLeading = (activity: Activity): string[] => {
    const { percentComplete, durationDays, totalFloatDays } = activity;
    const texts = [wording.percent(percentComplete), numberText(durationDays), numberText(totalFloatDays)];
    const names = resourcesOf(project, activity).map(({ name }) => name);
    return hasResources ? [...texts, oneLine(names.join(', '))] : texts;
  };
  const cells = { columnCount: columns.length, textsAfterLeading, marksOf };
  const { rows, wholeSpan } = await outlineRows(request, outline, cells, pacer.part(0, 0.4));

  const report: Report = {
    title: wording.t('tab.activities'),
    period: periodText(wholeSpan, wording),
    counts: outlineCounts(outline, wording),
    legend: MARKS.map((mark) => ({ label: wording.t(`status.${mark}`), mark })),
    columns,
    rows,
    chart: null,
    emptyText: wording.t(isFiltering(filter) ? 'filter.noMatch' : 'project.empty'),
  };
  return [await layOutReport(report, request, pacer.part(0.4, 1))];
}
