import type { Activity } from '../model/schedule';
import { lookAheadDatesOf } from '../model/span';
import { civilDateOf, dayAt, type Day } from '../model/wall-time';
import { lookAheadOf } from '../queries/look-ahead';
import { projectOf } from '../queries/row-facts';
import { directionMark, joinParts } from '../wording/plain-text';
import { dayText, spanEnds } from '../wording/spans';
import type { Wording } from '../wording/wording';
import { titleOf } from './activity-title';
import type { Exporter } from './exporter';
import { handoutOf, onlyDayText, remarksOf } from './handout';
import { jobNameOf, otherFilesText, periodText, scopeOf } from './scope';

export const exportText: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const { project, comparison, wording } = request;
    const { isRightToLeft, t } = wording;
    const { span, overdue, weeks, movedOut, leftOut } = handoutOf(lookAheadOf(project, request), wording);
    const valuesOf = (activity: Activity, monday: Day | null): Record<string, string> => {
      const { kind, pause, change } = remarksOf(activity, request, span);
      const title = titleOf(projectOf(activity, project, comparison), activity);
      const remarks = joinParts([change, pause, kind], isRightToLeft);
      return {
        activity: title + directionMark(title, isRightToLeft),
        dates: datesOf(activity, monday, wording) + (remarks && ` [${remarks}]`),
      };
    };

    const movedOutLine = (one: Activity): string => {
      const { activity, dates } = valuesOf(one, null);
      return t('page.labelled', { label: t('lookAhead.movedOut'), value: `${activity} ${dates}` });
    };
    const blocks = [
      { activities: overdue, lineOf: (one: Activity) => t('page.overdueLine', valuesOf(one, null)) },
      ...weeks.map(({ firstDay, activities }) => {
        const date = wording.date(firstDay, 'full');
        return { activities, lineOf: (one: Activity) => t('page.weekLine', { date, ...valuesOf(one, firstDay) }) };
      }),
      { activities: movedOut, lineOf: movedOutLine },
    ];
    const lines: string[] = [];
    for (const [index, { activities, lineOf }] of blocks.entries()) {
      pacer.stage(index / blocks.length, (index + 1) / blocks.length);
      await pacer.track(activities, (activity) => lines.push(lineOf(activity)));
    }

    const { trades, flags, query } = scopeOf(request);
    const parts = [jobNameOf(request), trades, periodText(span, wording), onlyDayText(request), flags, query];
    const heading = joinParts(parts, isRightToLeft);
    const isEmpty = weeks.every(({ activities }) => activities.length === 0);
    const closing = [isEmpty ? t('lookAhead.empty') : '', ...leftOut, otherFilesText(request)].filter(Boolean);
    return { type: 'text', text: [heading].concat(lines, closing).join('\n'), heading, lines };
  },
});

/** A line that names its week names a year, which its dates need not repeat. A missing finish stays blank. */
function datesOf(activity: Activity, monday: Day | null, wording: Wording): string {
  const { start, finish } = lookAheadDatesOf(activity);
  if (start === null) return wording.t('list.noDates');
  if (monday === null) return [start, finish].map((day) => (day === null ? '' : wording.date(day, 'full'))).join('–');
  const { year } = civilDateOf(monday);
  const named = { first: dayAt(year, 1, 1), last: dayAt(year, 12, 31) };
  return finish === null ? `${dayText(wording, start, named)}–` : spanEnds(wording, start, finish, named).join('–');
}
