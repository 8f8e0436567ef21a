import type { Activity } from '../model/schedule';
import type { Day } from '../model/wall-time';
import { pausedDaysOf, type PausedDays } from '../queries/day-marks';
import { joinParts } from './plain-text';
import { dayText } from './spans';
import type { Wording } from './wording';

/** A row has no room for more. Its day cells and the detail show them all. */
const MOST_PAUSES_TOLD = 3;

/** Tells of the pauses from `first` to `last`. Work that runs through those days gets no text. */
export function pauseText(wording: Wording, activity: Activity, first: Day, last: Day = Infinity): string {
  const pauses = pausedDaysOf(activity, first, last);
  if (pauses.length === 0) return '';
  const parts = pauses.slice(0, MOST_PAUSES_TOLD).map((pause) => onePauseText(wording, pause, first));
  return joinParts(pauses.length > parts.length ? [...parts, '…'] : parts, wording.isRightToLeft);
}

/** Of a pause that has begun by `day`, only its end matters. */
function onePauseText(wording: Wording, { first, resumes }: PausedDays, day: Day): string {
  const { t } = wording;
  const from = dayText(wording, first, day);
  if (resumes === null) return first <= day ? t('pause.open') : t('pause.openFrom', { from });
  const date = dayText(wording, resumes, day);
  return first <= day ? t('lookAhead.resumes', { date }) : t('pause.between', { from, date });
}
