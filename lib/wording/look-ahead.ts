import type { ProjectFacts } from '../library/fingerprint';
import type { HomeLine } from '../library/home-line';
import { lastDayOf } from '../model/span';
import { mondayOnOrBefore, type Day } from '../model/wall-time';
import type { FilterFlag } from '../queries/filter';
import { rowsIn, type WorkList } from '../queries/look-ahead';
import type { NoWorkCause } from '../queries/nearest-work';
import { choiceName, shortChoiceName, type TradeChoice } from '../trades/choices';
import { dayText } from './spans';
import type { Wording } from './wording';

/** Names the picker's choices for a heading, with what is left out last. */
export function chosenTradeNames(
  { t, dialect }: Wording,
  choices: readonly TradeChoice[],
  nameOf = choiceName,
): string[] {
  const namesOf = (isLeftOut: boolean): string[] =>
    choices.filter(({ kind }) => (kind === 'leftOut') === isLeftOut).map((choice) => nameOf(choice, dialect));
  return [...namesOf(false), ...namesOf(true).map((name) => t('trades.without', { name }))];
}

/** It says This week or Next week only where that is true of today. */
export function weekTitle(wording: Wording, monday: Day, today: Day): string {
  const weeksAhead = (monday - mondayOnOrBefore(today)) / 7;
  if (weeksAhead === 0 || weeksAhead === 1)
    return wording.t(weeksAhead === 0 ? 'lookAhead.thisWeek' : 'lookAhead.nextWeek');
  return wording.t('lookAhead.weekOf', { date: dayText(wording, monday, today) });
}

/** From an old data date, "Due this week" would name the wrong week. */
export function flagText(
  wording: Wording,
  flag: FilterFlag,
  { referenceDay, today }: Record<'referenceDay' | 'today', Day>,
): string {
  const monday = mondayOnOrBefore(referenceDay);
  return flag === 'dueThisWeekOnly' && monday !== mondayOnOrBefore(today)
    ? wording.t('flag.dueInWeekOf', { date: dayText(wording, monday, today) })
    : wording.t(`flag.${flag}`);
}

/** Says what the file cannot know of carried-over work. */
export function carriedOverText(wording: Wording, statusDay: Day | null, onlyDay: Day | null, today: Day): string {
  const due = wording.t(onlyDay === null ? 'lookAhead.dueByNow' : 'lookAhead.dueBeforeDay');
  if (statusDay === null) return due;
  return `${due} ${wording.t('lookAhead.notReportedDone', { date: dayText(wording, statusDay, today) })}`;
}

/** Work that the planner's own status already had overdue is told apart from what is carried over. */
export function overdueTitle(wording: Wording, overdue: WorkList, statusDay: Day | null, today: Day): string {
  const isAllBefore = statusDay !== null && rowsIn(overdue).every((activity) => lastDayOf(activity)! < statusDay);
  return isAllBefore
    ? wording.t('lookAhead.overdueSince', { date: dayText(wording, statusDay, today) })
    : wording.t('lookAhead.overdue');
}

type Status = Pick<ProjectFacts, 'dataDate' | 'statusDay'>;

/** Gives "Status as of 2 Mar 2026" or "Last progress 8 Dec 2025", and nothing for a file that reports nothing. */
export function statusDayText({ t, date }: Wording, { dataDate, statusDay }: Status): string {
  if (statusDay === null) return '';
  return t(dataDate === null ? 'reference.lastProgress' : 'reference.statusAsOf', { date: date(statusDay, 'full') });
}

/** Adds how old that is. */
export function statusAgeText(wording: Wording, facts: Status, today: Day): string {
  const status = statusDayText(wording, facts);
  const age = today - (facts.statusDay ?? today);
  return age === 0
    ? status
    : wording.t(age > 0 ? 'reference.ago' : 'reference.ahead', { status, count: Math.abs(age) });
}

/** Gives "Plumbing: 3 this week, 2 carried over", or "Plumbing: next start 7 Apr". */
export function homeLineText(
  wording: Wording,
  { choices, thisWeek, carriedOver, nextStart }: HomeLine,
  today: Day,
): string {
  const { t, number } = wording;
  const next =
    nextStart === null
      ? t('home.line.nothing')
      : t('home.line.nextStart', { date: dayText(wording, nextStart, today) });
  const parts = [
    thisWeek > 0 ? t('home.line.thisWeek', { number: number(thisWeek) }) : '',
    carriedOver > 0 ? t('home.line.carriedOver', { number: number(carriedOver) }) : '',
  ];
  const label = chosenTradeNames(wording, choices, shortChoiceName).join(', ') || t('export.allTrades');
  return t('page.labelled', { label, value: parts.filter(Boolean).join(', ') || next });
}

export function noWorkText({ t }: Wording, cause: NoWorkCause): string {
  if (cause.kind === 'filters') return t('lookAhead.hiddenByFilters', { count: cause.hidden });
  return t(
    ({ project: 'project.empty', weeks: 'lookAhead.empty', onlyOverdue: 'lookAhead.onlyOverdue' } as const)[cause.kind],
  );
}
