import { earlierNameOf } from '../changes/comparison';
import type { Activity, Project } from '../model/schedule';
import { lastDayOf, lookAheadDatesOf, type DaySpan } from '../model/span';
import { isInProgress, tagsOf, type StatusTag } from '../model/status';
import type { Day } from '../model/wall-time';
import type { FilterOptions } from '../queries/filter';
import type { HandOff } from '../queries/hand-off';
import type { BlockKind } from '../queries/look-ahead';
import { rowFactsOf, type RowFacts } from '../queries/row-facts';
import { choiceName } from '../trades/choices';
import { onlyDoerPicked } from '../trades/who';
import { rowChangeOf, type RowChange } from './changes';
import { pauseText } from './pause-text';
import { firstNames, joinParts, oneLine } from './plain-text';
import { datesText, dayText, type DateContext } from './spans';
import type { Wording } from './wording';

/** Some planners load every tool and material as a resource. The detail has them all. */
const MOST_DOERS_NAMED = 3;

/** The screen and every export word a row from this. A text is empty where it does not apply. */
export interface RowText extends RowChange {
  activity: Activity;
  facts: RowFacts;
  block: BlockKind;
  code: string;
  name: string;
  place: string;
  /** It does not repeat the one trade that is picked. */
  who: string;
  /** A phone's line has room for one name, and for none beside a picked trade. */
  briefWho: string;
  /** Both are null for removed work, which has no dates any more. */
  start: Day | null;
  finish: Day | null;
  dates: string;
  /** It is the dates with `standing`, or that alone for carried-over work, whose dates are over. */
  when: string;
  percent: string;
  statuses: StatusTag[];
  /** Work outside the three weeks has no days to draw, and this says why it is there. */
  standing: string;
  pause: string;
  after: string;
  formerName: string;
}

/** Make it once for many rows. `span` is the three weeks. */
export function createRowWriter(
  project: Project,
  options: FilterOptions,
  wording: Wording,
  span: DaySpan,
): (activity: Activity, block: BlockKind) => RowText {
  const { filter, comparison, referenceDay } = options;
  const { t } = wording;
  const factsOf = rowFactsOf(project, options, wording.dialect);
  const picked = onlyDoerPicked(project, filter);
  const pickedName = picked && choiceName(picked, wording.dialect);
  const whoText = (who: string[]): string => {
    const others = who.filter((name) => name !== pickedName);
    const names = firstNames(others, MOST_DOERS_NAMED, wording.isRightToLeft);
    return names && others.length < who.length ? t('lookAhead.with', { names }) : names;
  };
  const standingOf = (activity: Activity, block: BlockKind): string => {
    if (block === 'inWeeks') return '';
    if (block === 'carriedOver') return t('lookAhead.wasDue', { date: dayText(wording, lastDayOf(activity)!, span) });
    if (block === 'overdue') return t('page.daysLate', { count: referenceDay - lastDayOf(activity)! });
    const { start, finish } = lookAheadDatesOf(comparison?.earlierOf(activity) ?? activity);
    return t('page.formerDates', { dates: datesText(wording, start, finish, span) });
  };
  return (activity, block) => {
    const facts = factsOf(activity);
    const { change, after, showsAfter } = facts;
    const isRemoved = change?.kind === 'removed';
    const { start, finish } = isRemoved ? { start: null, finish: null } : lookAheadDatesOf(activity);
    const formerName = comparison && earlierNameOf(comparison, activity);
    const statuses = isRemoved ? [] : tagsOf(activity, referenceDay);
    const dates = isRemoved ? '' : datesText(wording, start, finish, span);
    const standing = standingOf(activity, block);
    return {
      activity,
      facts,
      block,
      code: oneLine(activity.code),
      name: oneLine(activity.name),
      place: oneLine(facts.place),
      who: whoText(facts.who),
      briefWho: picked ? '' : facts.who.slice(0, 1).join() + (facts.who.length > 1 ? ` +${facts.who.length - 1}` : ''),
      start,
      finish,
      dates,
      when: block === 'carriedOver' ? standing : joinParts([dates, standing], wording.isRightToLeft),
      percent: !isRemoved && isInProgress(activity) ? wording.percent(activity.percentComplete) : '',
      // The file cannot know that carried-over work is late, since it may have been done since.
      statuses: block === 'carriedOver' ? statuses.filter((status) => status !== 'late') : statuses,
      // After "Was due 3 Mar", "7 days later" would read as a new date.
      ...rowChangeOf(wording, block === 'carriedOver' && change?.kind === 'moved' ? null : change, activity),
      standing,
      pause: isRemoved ? '' : pauseText(wording, activity, span.first, span.last),
      after: after && showsAfter ? afterText(wording, after, span) : '',
      formerName: formerName ? t('page.formerName', { name: oneLine(formerName) }) : '',
    };
  };
}

/** Gives the lines that stand under a drawn row, where signs tell its other statuses. */
export function notesOf({ activity, pause, after, formerName }: RowText, wording: Wording): string[] {
  return [kindText(activity, wording), pause, after, formerName].filter(Boolean);
}

/** Real work needs no word for its kind. */
export function kindText({ kind }: Activity, { t }: Wording): string {
  return kind === 'task' ? '' : t(`status.${kind}`);
}

/** Gives "After: Frame walls, due 2 Mar". */
export function afterText(
  wording: Wording,
  { activity, place, awaits, due, isLate }: HandOff,
  context: DateContext,
): string {
  const name = oneLine((activity.name || activity.code) + (place && ` [${place}]`));
  if (due === null) return wording.t('after.undated', { name });
  return wording.t(`after.${awaits}${isLate ? 'Late' : ''}`, { name, date: dayText(wording, due, context) });
}
