import type { Activity } from '../model/schedule';
import { lookAheadDatesOf } from '../model/span';
import { civilDateOf, dayAt, type Day } from '../model/wall-time';
import { countIn, rowsIn, type BlockKind, type WorkList } from '../queries/look-ahead';
import { directionMark, joinParts } from '../wording/plain-text';
import type { RowText } from '../wording/row';
import { dayText, spanEnds } from '../wording/spans';
import type { Wording } from '../wording/wording';
import { titleOf } from './activity-title';
import type { Exporter } from './exporter';
import { BLOCK_LABELS, handoutOf, onlyDayText, rowWriterFor } from './handout';
import { otherFilesText, periodText, scopeOf, statusText } from './scope';

interface Stretch {
  block: BlockKind;
  list: WorkList;
  /** Only a week has one. */
  monday?: Day;
}

export const exportText: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const { jobName, wording } = request;
    const { isRightToLeft, t } = wording;
    const handout = handoutOf(request);
    const rowOf = rowWriterFor(request, handout);
    const lineOf = (one: Activity, { block, monday }: Stretch): string => {
      const row = rowOf(one, block);
      const title = titleOf(row.facts.project, one);
      const activity = title + directionMark(title, isRightToLeft);
      const remarks = remarksOf(row, wording);
      const dates = datesOf(one, monday, wording) + (remarks && ` [${remarks}]`);
      if (block === 'inWeeks') return t('page.weekLine', { date: wording.date(monday!, 'full'), activity, dates });
      return t('page.labelled', { label: t(BLOCK_LABELS[block]), value: `${activity} ${dates}` });
    };
    let done = 0;
    const total = handout.weeks.reduce((sum, week) => sum + countIn(week), handout.count - countIn(handout.inWeeks));
    const linesOf = async (runs: Stretch[], rowsOf: (list: WorkList) => Activity[]): Promise<string[]> => {
      const lines: string[] = [];
      for (const run of runs) {
        const rows = rowsOf(run.list);
        if (rows.length === 0) continue;
        const share = pacer.part(done / total, (done += rows.length) / total);
        await share.track(rows, (activity) => lines.push(lineOf(activity, run)));
      }
      return lines;
    };

    const [first, ...later] = handout.weeks.map((list): Stretch => ({ block: 'inWeeks', list, monday: list.firstDay }));
    const runOf = (block: BlockKind): Stretch => ({ block, list: handout[block] });
    const work = [first, runOf('carriedOver'), ...later];
    const site = await linesOf(work, (list) => list.site);
    const paperwork = await linesOf(work, (list) => list.paperwork);
    const rest = await linesOf([runOf('movedOut'), runOf('overdue')], rowsIn);

    const { trades, flags, query } = scopeOf(request);
    const heading = joinParts(
      [jobName, trades, periodText(handout.span, wording), onlyDayText(request), flags, query],
      isRightToLeft,
    );
    const noWork = request.onlyDay === null ? 'lookAhead.empty' : 'lookAhead.emptyDay';
    const closing = [
      countIn(handout.inWeeks) === 0 ? t(noWork) : '',
      // The crew may have finished carried-over work since that day.
      countIn(handout.carriedOver) > 0 ? statusText(request) : '',
      ...handout.leftOut,
      otherFilesText(request),
    ];
    const paperworkHeading = paperwork.length > 0 ? [wording.capitals(t('lookAhead.paperwork'))] : [];
    const text = [heading].concat(site, paperworkHeading, paperwork, rest, closing.filter(Boolean)).join('\n');
    return { type: 'text', text, heading, lines: site.concat(paperwork, rest) };
  },
});

/** Finished work has its tick in the title, and a milestone shows in its one date. */
function remarksOf({ statuses, tag, moved, pause, after }: RowText, { t, isRightToLeft }: Wording): string {
  const told = statuses.filter((status) => status !== 'complete' && status !== 'milestone');
  return joinParts([tag, moved, ...told.map((status) => t(`status.${status}`)), pause, after], isRightToLeft);
}

/** A line that names its week names a year, which its dates need not repeat. A missing finish stays blank. */
function datesOf(activity: Activity, monday: Day | undefined, wording: Wording): string {
  const { start, finish } = lookAheadDatesOf(activity);
  if (start === null) return wording.t('list.noDates');
  const year = monday === undefined ? null : civilDateOf(monday).year;
  const named = year === null ? null : { first: dayAt(year, 1, 1), last: dayAt(year, 12, 31) };
  if (finish === null) return `${dayText(wording, start, named)}–`;
  return start === finish ? dayText(wording, start, named) : spanEnds(wording, start, finish, named).join('–');
}
