import type { Pacer } from '../../io/pacer';
import type { Activity } from '../../model/schedule';
import type { DaySpan } from '../../model/span';
import { tagsOf, type StatusTag } from '../../model/status';
import { depthOf, isNode, spansUnder, type OutlineRow } from '../../model/tree';
import { dayOf, type Day } from '../../model/wall-time';
import type { Outline } from '../../queries/outline';
import { pathText } from '../../queries/place';
import { pauseText } from '../../wording/pause-text';
import { oneLine } from '../../wording/plain-text';
import { kindText } from '../../wording/row';
import type { MessageKey, Wording } from '../../wording/wording';
import type { ExportRequest } from '../exporter';
import type { Align } from './canvas';
import { MARKS, type Mark } from './legend';
import type { PageColumn, Row } from './table-layout';

const ID_WIDTH = { most: 130, least: 62 };
const MAX_DATE_WIDTH = 88;
const LEADING_COUNT = 4;

export function column(wording: Wording, key: MessageKey, align: Align, maxWidth: number): PageColumn {
  return { heading: wording.capitals(wording.t(key)), align, maxWidth };
}

/** Every report starts with these columns. */
export function leadingColumns(wording: Wording): PageColumn[] {
  return [
    { ...column(wording, 'field.id', 'start', ID_WIDTH.most), leastWidth: ID_WIDTH.least },
    column(wording, 'page.activity', 'start', Infinity),
    column(wording, 'field.start', 'end', MAX_DATE_WIDTH),
    column(wording, 'field.finish', 'end', MAX_DATE_WIDTH),
  ];
}

export const PERCENT_COLUMN: PageColumn = { heading: '%', align: 'end', maxWidth: 44 };

function leadingTexts({ code, name, start, finish }: Activity, dateText: (day: Day) => string): string[] {
  return [
    oneLine(code),
    oneLine(name),
    start === null ? '' : dateText(dayOf(start)),
    finish === null ? '' : dateText(dayOf(finish)),
  ];
}

const isMark = (tag: StatusTag): tag is Mark => (MARKS as readonly string[]).includes(tag);

export function marksOf(activity: Activity, referenceDay: Day): Mark[] {
  return tagsOf(activity, referenceDay).filter(isMark);
}

/** A chart gives a milestone its diamond already. */
export function marksBesideBar(activity: Activity, referenceDay: Day): Mark[] {
  return marksOf(activity, referenceDay).filter((mark) => mark !== 'milestone');
}

interface OutlineRows {
  rows: Row[];
  wholeSpan: DaySpan | null;
  spanOf(row: OutlineRow): DaySpan | null;
}

interface OutlineCells {
  columnCount: number;
  textsAfterLeading(activity: Activity): string[];
  marksOf(activity: Activity, referenceDay: Day): Mark[];
}

/** A branch spans only the work that passes the filter, so that no date on the page belongs to other work. */
export async function outlineRows(
  { project, referenceDay, wording }: ExportRequest,
  outline: Outline,
  { columnCount, textsAfterLeading, ...cells }: OutlineCells,
  pacer: Pacer,
): Promise<OutlineRows> {
  const dateText = (day: Day): string => wording.date(day, 'full');
  const blanks = new Array<string>(columnCount - LEADING_COUNT).fill('');
  const rows: Row[] = [];
  const whole = { first: Infinity, last: -Infinity };
  await pacer.step();
  const spanOf = spansUnder(project, outline.matches);
  await pacer.track(outline.rows, (item) => {
    const span = spanOf(item);
    if (span) {
      whole.first = Math.min(whole.first, span.first);
      whole.last = Math.max(whole.last, span.last);
    }
    const depth = depthOf(project, item);
    const placeName = (): string => pathText(project, isNode(item) ? item.parentId : item.wbsId);
    if (isNode(item)) {
      const dates = span ? [dateText(span.first), dateText(span.last)] : ['', ''];
      // A WBS number in the ID column could be taken for the activity with that ID.
      const texts = ['', oneLine(item.name || item.code)].concat(dates, blanks);
      rows.push({ look: 'summary', texts, depth, marks: [], item, placeName });
    } else {
      const texts = leadingTexts(item, dateText).concat(textsAfterLeading(item));
      const marks = cells.marksOf(item, referenceDay);
      const isPlain = item.kind === 'task' && item.pauses.length === 0;
      const notes = isPlain ? undefined : [kindText(item, wording), pauseText(wording, item, referenceDay)];
      rows.push({ look: 'activity', texts, depth, marks, item, placeName, notes });
    }
  });
  return { rows, wholeSpan: whole.first <= whole.last ? whole : null, spanOf };
}

/** Folded work is counted too, so that the page is not taken for all of it. */
export function outlineCounts({ activities, matches }: Outline, wording: Wording): string[] {
  const folded = matches.length - activities.length;
  return [
    wording.t('unit.activities', { count: activities.length }),
    folded > 0 ? wording.t('page.folded', { count: folded }) : '',
  ];
}
