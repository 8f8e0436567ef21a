import type { Activity } from '../model/schedule';
import { civilDateOf, dayOf, type Day } from '../model/wall-time';
import { lookAheadOf } from '../queries/look-ahead';
import type { Wording } from '../wording/wording';
import { createTitleWriter } from './activity-title';
import type { Exporter } from './exporter';
import { directionMark } from '../wording/plain-text';

export const exportText: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const { project, wording } = request;
    const { weeks, overdue, isOverdueOpen } = lookAheadOf(project, request);
    const titleOf = await createTitleWriter(project, pacer);
    const lines: string[] = [];
    const valuesOf = (activity: Activity, monday: Day | null): Record<string, string> => {
      const title = titleOf(activity);
      return {
        activity: title + directionMark(title, wording.isRightToLeft),
        dates: datesOf(activity, monday, wording),
      };
    };

    await pacer.each(isOverdueOpen ? overdue : [], (activity) => {
      lines.push(wording.t('page.overdueLine', valuesOf(activity, null)));
    });
    for (const [index, { firstDay, activities }] of weeks.entries()) {
      const date = wording.date(firstDay, 'full');
      pacer.stage(index / weeks.length, (index + 1) / weeks.length);
      await pacer.track(activities, (activity) => {
        lines.push(wording.t('page.weekLine', { date, ...valuesOf(activity, firstDay) }));
      });
    }
    return { type: 'text', text: lines.length > 0 ? lines.join('\n') : wording.t('lookAhead.empty') };
  },
});

/** The dates go without a year only where the line's own week gives it. */
function datesOf({ start, finish }: Activity, monday: Day | null, wording: Wording): string {
  const days = [dayOf(start ?? finish!), dayOf(finish ?? start!)];
  const isYearPlain = monday !== null && days.every((day) => civilDateOf(day).year === civilDateOf(monday).year);
  return days.map((day) => wording.date(day, isYearPlain ? 'short' : 'full')).join('–');
}
