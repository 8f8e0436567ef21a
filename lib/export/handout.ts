import { earlierNameOf } from '../jobs/comparison';
import type { Activity } from '../model/schedule';
import { lastDayOf, lookAheadDatesOf } from '../model/span';
import type { Day } from '../model/wall-time';
import { lookAheadSpan, type LookAhead } from '../queries/look-ahead';
import { rowFactsOf, type RowFacts } from '../queries/row-facts';
import type { DaySpan } from '../queries/tree';
import { afterText, changeText } from '../wording/look-ahead';
import { pauseText } from '../wording/pause-text';
import { directionMark, oneLine } from '../wording/plain-text';
import { datesText } from '../wording/spans';
import type { Wording } from '../wording/wording';
import type { ExportRequest } from './exporter';
import { firstNames } from './scope';

/** A row has no room for a long list. */
const MOST_DOERS_NAMED = 3;

/** The part of a look-ahead that goes to the crew. A folded block is empty here, and counted in `leftOut`. */
export interface Handout {
  span: DaySpan;
  overdue: Activity[];
  /** Each activity of the three weeks once. */
  inWeeks: Activity[];
  weeks: LookAhead['weeks'];
  movedOut: Activity[];
  /** Of all three blocks. */
  count: number;
  /** Worded: how many activities are listed, and how many have moved out. */
  counts: string[];
  /** Worded: how much overdue and moved-out work is not listed. */
  leftOut: string[];
}

export function handoutOf(lookAhead: LookAhead, { t }: Wording): Handout {
  const { firstDay, weeks, listed, isOverdueOpen, isMovedOutOpen } = lookAhead;
  const overdue = isOverdueOpen ? lookAhead.overdue : [];
  const movedOut = isMovedOutOpen ? lookAhead.movedOut : [];
  const counted = (key: Parameters<typeof t>[0], count: number): string[] => (count > 0 ? [t(key, { count })] : []);
  return {
    span: lookAheadSpan(firstDay),
    overdue,
    inWeeks: listed.slice(overdue.length),
    weeks,
    movedOut,
    count: listed.length + movedOut.length,
    counts: [
      t('unit.activities', { count: listed.length }),
      ...counted('page.overdueAmong', overdue.length),
      ...counted('page.movedOutCount', movedOut.length),
    ],
    leftOut: [
      ...counted('page.overdueHidden', lookAhead.overdue.length - overdue.length),
      ...counted('page.movedOutHidden', lookAhead.movedOut.length - movedOut.length),
    ],
  };
}

/** "Only: Wed 4 Mar 2026", where the look-ahead is narrowed to one day. */
export function onlyDayText({ onlyDay, wording }: ExportRequest): string {
  return onlyDay === null ? '' : wording.t('page.only', { names: wording.date(onlyDay, 'withWeekday') });
}

/** What even a line of text says beside an activity's dates. Each is empty where it does not apply. */
interface Remarks {
  /** "+7 d". */
  change: string;
  pause: string;
  /** Level of effort or WBS summary. */
  kind: string;
}

export function remarksOf(activity: Activity, { comparison, wording }: ExportRequest, span: DaySpan): Remarks {
  const change = comparison?.changeOf(activity);
  return {
    change: change ? directionMark('', wording.isRightToLeft) + changeText(wording, change) : '',
    pause: change?.kind === 'removed' ? '' : pauseText(wording, activity, span.first, span.last),
    kind: kindText(activity, wording),
  };
}

/** One activity, in the words that the look-ahead's tables and its card use. A text is empty where it does not apply. */
export interface Entry extends Remarks {
  activity: Activity;
  facts: RowFacts;
  /** Both are null for removed work, which has no dates any more. */
  start: Day | null;
  finish: Day | null;
  who: string;
  /** All that stands under the row: its kind, its pause, what it waits on and its former name. */
  notes: string[];
}

export function createEntryWriter(request: ExportRequest, span: DaySpan): (activity: Activity) => Entry {
  const { project, comparison, wording } = request;
  const factsOf = rowFactsOf(project, request, wording.language);
  return (activity) => {
    const facts = factsOf(activity);
    const isRemoved = facts.change?.kind === 'removed';
    const { start, finish } = isRemoved ? { start: null, finish: null } : lookAheadDatesOf(activity);
    const { change, pause, kind } = remarksOf(activity, request, span);
    const after = facts.after && facts.showsAfter ? oneLine(afterText(wording, facts.after, span)) : '';
    const name = comparison && !isRemoved && earlierNameOf(comparison, activity);
    const formerName = name ? wording.t('page.formerName', { name: oneLine(name) }) : '';
    return {
      activity,
      facts,
      start,
      finish,
      who: firstNames(facts.who, MOST_DOERS_NAMED, wording),
      change,
      pause,
      kind,
      notes: [kind, pause, after, formerName].filter(Boolean),
    };
  };
}

/** Empty for real work. */
export function kindText({ kind }: Activity, { t }: Wording): string {
  return kind === 'task' ? '' : t(`status.${kind}`);
}

/** The change that a drawn row is tagged with. Finished work has its tick, and must not be what catches the eye. */
export function tagOf({ facts, change }: Entry): string {
  return facts.change?.kind === 'done' ? '' : change;
}

/** Stands for the bars of overdue work. */
export function daysLateText(activity: Activity, { referenceDay, wording }: ExportRequest): string {
  return wording.t('page.daysLate', { count: referenceDay - lastDayOf(activity)! });
}

/** Stands for the bars of work that moved out: the days that the crew was booked for. */
export function formerDatesText(activity: Activity, { comparison, wording }: ExportRequest, span: DaySpan): string {
  const { start, finish } = lookAheadDatesOf(comparison?.earlierOf(activity) ?? activity);
  return wording.t('page.formerDates', { dates: datesText(wording, start, finish, span) });
}
