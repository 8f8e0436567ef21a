import type { Activity } from '../../model/schedule';
import { isFiltering } from '../../queries/filter';
import { resourcesOf } from '../../queries/links';
import { outlineOf } from '../../queries/outline';
import { tagsOf } from '../../queries/status';
import type { Exporter } from '../exporter';
import { oneLine } from '../../wording/plain-text';
import { printDraftOf } from './print';
import { layOutReport, type Report } from './report';
import { column, leadingColumns, outlineCounts, outlineRows, PERCENT_COLUMN, periodText } from './rows';

const MARKS = ['critical', 'late', 'complete', 'milestone'] as const;

export const exportListPdf: Exporter = async (request, pacer) => {
  const { project, filter, wording } = request;
  const outline = outlineOf(project, request);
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
  const moreTexts = (activity: Activity): string[] => {
    const { percentComplete, durationDays, totalFloatDays } = activity;
    const texts = [wording.percent(percentComplete), numberText(durationDays), numberText(totalFloatDays)];
    if (hasResources)
      texts.push(
        oneLine(
          resourcesOf(project, activity)
            .map(({ name }) => name)
            .join(', '),
        ),
      );
    return texts;
  };
  const cells = { columnCount: columns.length, moreTexts, marksOf: tagsOf };
  const { rows, span } = await outlineRows(request, outline, cells, pacer);

  const report: Report = {
    title: wording.t('tab.activities'),
    period: periodText(span, wording),
    counts: outlineCounts(outline, wording),
    legend: MARKS.map((mark) => ({ label: wording.t(`status.${mark}`), mark })),
    columns,
    rows,
    chart: null,
    emptyText: wording.t(isFiltering(filter) ? 'filter.noMatch' : 'project.empty'),
  };
  return printDraftOf(await layOutReport(report, request, pacer), wording, pacer);
};
