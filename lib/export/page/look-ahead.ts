import type { Pacer } from '../../io/pacer';
import type { Activity, Project } from '../../model/schedule';
import { civilDateOf, type Day } from '../../model/wall-time';
import { LOOK_AHEAD_DAYS, lookAheadOf } from '../../queries/look-ahead';
import { pathText, placeOf } from '../../queries/place';
import type { DaySpan } from '../../queries/tree';
import type { Wording } from '../../wording/wording';
import type { Exporter, ExportRequest } from '../exporter';
import { joinParts, oneLine } from '../../wording/plain-text';
import { dayGridOf } from './day-grid';
import { barLegend } from './legend';
import { printDraftOf } from './print';
import { layOutReport, type PagedReport, type Report } from './report';
import { leadingColumns, leadingTexts, marksBesideBar, PERCENT_COLUMN, periodText } from './rows';
import { bandRow, type Row } from './table-layout';

export const exportLookAheadPdf: Exporter = async (request, pacer) =>
  printDraftOf(await layOutLookAhead(request, pacer), request.wording, pacer);

export const exportLookAheadImage: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const pages = await layOutLookAhead(request, pacer);
    const count = pages.countAfterFirstPage();
    return { type: 'image', page: pages.draw(0, count > 0 ? request.wording.t('page.moreInPdf', { count }) : '') };
  },
});

async function layOutLookAhead(request: ExportRequest, pacer: Pacer): Promise<PagedReport> {
  const { project, referenceDay, wording } = request;
  const { firstDay, overdue, isOverdueOpen, listed } = lookAheadOf(project, request);
  const span = { first: firstDay, last: firstDay + LOOK_AHEAD_DAYS - 1 };
  const dateText = dateWriterFor(span, wording);
  const rows: Row[] = [];

  const addByPlace = async (activities: Activity[], section: string): Promise<void> => {
    await pacer.each(await groupsByPlace(project, activities, pacer), ({ activity, place, isFirst }) => {
      if (isFirst && place !== '') rows.push(bandRow('place', place, section));
      const texts = leadingTexts(activity, dateText).concat(wording.percent(activity.percentComplete));
      const marks = marksBesideBar(activity, referenceDay);
      const placeName = (): string => joinParts([section, place], wording.isRightToLeft);
      rows.push({ look: 'activity', texts, depth: 0, marks, item: activity, placeName });
    });
  };
  const overdueCount = isOverdueOpen ? overdue.length : 0;
  if (overdueCount > 0) {
    const heading = wording.capitals(wording.t('lookAhead.overdue'));
    rows.push(bandRow('section', heading));
    await addByPlace(overdue, heading);
    if (listed.length > overdueCount) rows.push(bandRow('section', wording.capitals(wording.t('page.threeWeeks'))));
  }
  await addByPlace(listed.slice(overdueCount), '');

  const report: Report = {
    title: wording.t('tab.lookAhead'),
    period: periodText(span, wording),
    counts: [
      wording.t('unit.activities', { count: listed.length }),
      overdue.length > overdueCount ? wording.t('page.overdueHidden', { count: overdue.length }) : '',
    ],
    legend: [
      ...barLegend(wording),
      { label: wording.t('page.idle'), sample: (canvas, x, y, width) => canvas.bars.idle(x, y, width) },
    ],
    columns: [...leadingColumns(wording), PERCENT_COLUMN],
    rows,
    chart: dayGridOf(request, firstDay),
    emptyText: wording.t('lookAhead.empty'),
  };
  return layOutReport(report, request, pacer);
}

/** A date goes without its year only where the page's own period gives it. */
function dateWriterFor({ first, last }: DaySpan, wording: Wording): (day: Day) => string {
  const { year } = civilDateOf(first);
  const isOneYear = year === civilDateOf(last).year;
  return (day) => {
    const isYearPlain = (day >= first && day <= last) || (isOneYear && civilDateOf(day).year === year);
    return wording.date(day, isYearPlain ? 'short' : 'full');
  };
}

interface PlacedActivity {
  activity: Activity;
  place: string;
  isFirst: boolean;
}

/** Places come in outline order, and the activities of each keep theirs. */
async function groupsByPlace(project: Project, activities: Activity[], pacer: Pacer): Promise<PlacedActivity[]> {
  const groups = new Map<string | null, Activity[]>();
  await pacer.each(activities, (activity) => {
    const group = groups.get(activity.wbsId);
    if (group) group.push(activity);
    else groups.set(activity.wbsId, [activity]);
  });

  // Two towers can each have a "Level 2 › Structure". Such places show their whole path.
  const isShared = new Map<string, boolean>();
  await pacer.each(project.wbs, ({ id }) => {
    const place = placeOf(project, id);
    isShared.set(place, isShared.has(place));
  });

  const placed: PlacedActivity[] = [];
  await pacer.each([null, ...project.wbs.map(({ id }) => id)], (wbsId) => {
    const group = groups.get(wbsId);
    if (!group) return;
    const short = placeOf(project, wbsId);
    const place = oneLine(isShared.get(short) ? pathText(project, wbsId) : short);
    group.forEach((activity, index) => placed.push({ activity, place, isFirst: index === 0 }));
  });
  return placed;
}
