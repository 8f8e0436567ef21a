import type { Change } from '../jobs/comparison';
import { choiceName, type TradeChoice } from '../queries/choices';
import type { HandOff } from '../queries/hand-off';
import type { NoWorkCause } from '../queries/nearest-work';
import { dayText, type DateContext } from './spans';
import type { Wording } from './wording';

/** The picker's choices for a heading, with what is left out last. Empty when nothing is picked. */
export function chosenTradeNames(
  { t, language }: Wording,
  choices: readonly TradeChoice[],
  nameOf = choiceName,
): string[] {
  const namesOf = (isLeftOut: boolean): string[] =>
    choices.filter(({ kind }) => (kind === 'leftOut') === isLeftOut).map((choice) => nameOf(choice, language));
  return [...namesOf(false), ...namesOf(true).map((name) => t('trades.without', { name }))];
}

/** Empty for work that the update finished, which has its Done tag already. */
export function changeTagText(wording: Wording, change: Change | null): string {
  return change && change.kind !== 'done' ? changeText(wording, change) : '';
}

/** "+7 d", "−2 d", "New", "Done" or "Removed". */
export function changeText({ t, number, isRightToLeft }: Wording, change: Change): string {
  if (change.kind === 'done') return t('status.complete');
  if (change.kind !== 'moved') return t(`changeTag.${change.kind}`);
  if (change.days === 0) return t('changeTag.startMoved');
  // The mark keeps the sign on the left of its number in Arabic.
  const sign = (isRightToLeft ? '\u200e' : '') + (change.days < 0 ? '−' : '+');
  return t('changeTag.moved', { days: sign + number(Math.abs(change.days)) });
}

/** "After: Frame walls, due 2 Mar". */
export function afterText(
  wording: Wording,
  { activity, place, awaits, due, isLate }: HandOff,
  context: DateContext,
): string {
  const name = (activity.name || activity.code) + (place && ` [${place}]`);
  if (due === null) return wording.t('after.undated', { name });
  return wording.t(`after.${awaits}${isLate ? 'Late' : ''}`, { name, date: dayText(wording, due, context) });
}

export function noWorkText({ t }: Wording, cause: NoWorkCause): string {
  if (cause.kind === 'filters') return t('lookAhead.hiddenByFilters', { count: cause.hidden });
  return t(
    ({ project: 'project.empty', weeks: 'lookAhead.empty', onlyOverdue: 'lookAhead.onlyOverdue' } as const)[cause.kind],
  );
}
