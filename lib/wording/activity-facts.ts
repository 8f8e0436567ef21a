import { earlierNameOf, type Comparison } from '../changes/comparison';
import type { Activity, Project, WbsNode } from '../model/schedule';
import { isStarted } from '../model/status';
import { spanOf } from '../model/tree';
import { clockText, dayOf, startOfDay, type Day, type WallTime } from '../model/wall-time';
import { PATH_SEPARATOR } from '../model/wbs-path';
import { pausedDaysOf } from '../queries/day-marks';
import { resourcesOf } from '../queries/links';
import { activityDatesText, daysText } from './spans';
import type { Wording } from './wording';

/** A field that the file lacks has no value. */
export type Fact = [string, string | null];

export function branchFacts({ t, date }: Wording, project: Project, node: WbsNode): Fact[] {
  const span = spanOf(project, node);
  return [
    [t('field.wbs'), node.code],
    [t('field.start'), span && date(span.first, 'withWeekday')],
    [t('field.finish'), span && date(span.last, 'withWeekday')],
  ];
}

export function changeFacts(wording: Wording, comparison: Comparison, activity: Activity, today: Day): Fact[] {
  const { t } = wording;
  const earlier = comparison.changeOf(activity)?.kind === 'moved' ? comparison.earlierOf(activity) : null;
  return [
    [t('detail.earlierDates'), earlier && activityDatesText(wording, earlier, today)],
    [t('detail.earlierName'), earlierNameOf(comparison, activity)],
  ];
}

export function dateFacts(wording: Wording, { code, start, finish }: Activity): Fact[] {
  const { t } = wording;
  return [
    [t('field.id'), code],
    [t('field.start'), momentText(wording, start)],
    [t('field.finish'), momentText(wording, finish)],
  ];
}

export function progressFacts(wording: Wording, activity: Activity): Fact[] {
  const { t } = wording;
  const days = (count: number | null): string | null =>
    count === null ? null : daysText(wording, count, activity.isElapsed);
  const isUnderWay = isStarted(activity) && !activity.isComplete;
  return [
    ...pauseFacts(wording, activity),
    [t('field.duration'), days(activity.durationDays)],
    [t('detail.remaining'), isUnderWay ? days(activity.remainingDays) : null],
    [t('field.percentComplete'), wording.percent(activity.percentComplete)],
    [t('field.totalFloat'), days(activity.totalFloatDays)],
    [t('field.actualStart'), momentText(wording, activity.actualStart)],
    [t('field.actualFinish'), momentText(wording, activity.actualFinish)],
    [t('field.baselineFinish'), momentText(wording, activity.baselineFinish)],
    [t('field.calendar'), activity.calendar.name],
  ];
}

export function assignmentFacts({ t }: Wording, project: Project, activity: Activity): Fact[] {
  const resources = resourcesOf(project, activity).map(({ name, trade }) => (trade ? `${name} (${trade})` : name));
  return [
    [t('field.resources'), resources.join('\n')],
    // The value of one of Project's outline codes spells its parents out already.
    ...activity.codes.map(({ type, value, parents = [] }): Fact => [
      type,
      [...parents.filter((parent) => !value.startsWith(`${parent}.`)), value].join(PATH_SEPARATOR),
    ]),
  ];
}

function pauseFacts({ t, date }: Wording, activity: Activity): Fact[] {
  return pausedDaysOf(activity).flatMap(({ first, resumes }): Fact[] => [
    [t('detail.pausedFrom'), date(first, 'withWeekday')],
    [t('field.resumes'), resumes === null ? t('detail.noDateYet') : date(resumes, 'withWeekday')],
  ]);
}

/** A time of 00:00 mostly means that the file gave a date alone. */
function momentText({ date }: Wording, time: WallTime | null): string | null {
  if (time === null) return null;
  const day = dayOf(time);
  const minuteOfDay = time - startOfDay(day);
  return minuteOfDay === 0 ? date(day, 'withWeekday') : `${date(day, 'withWeekday')} · ${clockText(minuteOfDay)}`;
}
