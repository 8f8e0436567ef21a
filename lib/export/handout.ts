import type { Activity } from '../model/schedule';
import type { DaySpan } from '../model/span';
import {
  countIn,
  lookAheadOf,
  lookAheadSpan,
  rowsIn,
  type BlockKind,
  type LookAhead,
  type WorkList,
} from '../queries/look-ahead';
import { createRowWriter, type RowText } from '../wording/row';
import type { MessageKey } from '../wording/wording';
import type { ExportRequest } from './exporter';

const NOTHING: WorkList = { site: [], paperwork: [] };

/** A line of text or a cell names its row's block with these. */
export const BLOCK_LABELS = {
  carriedOver: 'lookAhead.carriedOver',
  movedOut: 'page.movedOut',
  overdue: 'lookAhead.overdue',
} as const;

/** The part of a look-ahead that goes to the crew. A folded block is empty here, and counted in `leftOut`. */
export interface Handout extends LookAhead {
  span: DaySpan;
  /** Each activity that is work to do stands here once, so what moved out is not among them. */
  work: Activity[];
  /** It counts the rows of every block. */
  count: number;
  /** These say in words how many activities there are of each sort. */
  counts: string[];
  leftOut: string[];
}

export function handoutOf(request: ExportRequest, lookAhead = lookAheadOf(request.project, request)): Handout {
  const { isOverdueOpen, isMovedOutOpen, wording } = request;
  const overdue = isOverdueOpen ? lookAhead.overdue : NOTHING;
  const movedOut = isMovedOutOpen ? lookAhead.movedOut : NOTHING;
  const work = [lookAhead.inWeeks, lookAhead.carriedOver, overdue].flatMap(rowsIn);
  const counted = (key: MessageKey, list: WorkList): string[] =>
    countIn(list) > 0 ? [wording.t(key, { count: countIn(list) })] : [];
  return {
    ...lookAhead,
    overdue,
    movedOut,
    span: lookAheadSpan(lookAhead.firstDay),
    work,
    count: work.length + countIn(movedOut),
    counts: [
      wording.t('unit.activities', { count: work.length }),
      ...counted('page.carriedOverAmong', lookAhead.carriedOver),
      ...counted('page.overdueAmong', overdue),
      ...counted('page.movedOutCount', movedOut),
    ],
    leftOut: [
      ...counted('page.overdueHidden', isOverdueOpen ? NOTHING : lookAhead.overdue),
      ...counted('page.movedOutHidden', isMovedOutOpen ? NOTHING : lookAhead.movedOut),
    ],
  };
}

export interface Run {
  /** The three weeks' site work needs none. */
  title: MessageKey | null;
  block: BlockKind;
  activities: Activity[];
}

/** A table has the site work first, then the paperwork, what moved out, and what is overdue. */
export function runsOf({ inWeeks, carriedOver, movedOut, overdue }: Handout): Run[] {
  return [
    { title: null, block: 'inWeeks', activities: inWeeks.site },
    { title: 'lookAhead.carriedOver', block: 'carriedOver', activities: carriedOver.site },
    { title: 'lookAhead.paperwork', block: 'inWeeks', activities: inWeeks.paperwork },
    { title: 'lookAhead.carriedPaperwork', block: 'carriedOver', activities: carriedOver.paperwork },
    { title: 'lookAhead.movedOut', block: 'movedOut', activities: rowsIn(movedOut) },
    { title: 'lookAhead.overdue', block: 'overdue', activities: rowsIn(overdue) },
  ];
}

export function rowWriterFor(
  request: ExportRequest,
  { span }: Handout,
): (activity: Activity, block: BlockKind) => RowText {
  return createRowWriter(request.project, request, request.wording, span);
}

/** Gives "Only: Wed 4 Mar 2026" where the look-ahead is narrowed to one day. */
export function onlyDayText({ onlyDay, wording }: ExportRequest): string {
  return onlyDay === null ? '' : wording.t('page.only', { names: wording.date(onlyDay, 'withWeekday') });
}
