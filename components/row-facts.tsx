import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useWording } from '@/hooks/use-wording';
import type { Activity, Project } from '@/lib/model/schedule';
import { clockText, dayOf, startOfDay, type WallTime } from '@/lib/model/wall-time';
import { resourcesOf } from '@/lib/queries/links';
import { isNode, spanOf, type OutlineRow } from '@/lib/queries/tree';
import { daysText } from '@/lib/wording/spans';
import type { Wording } from '@/lib/wording/wording';

import { Label } from './ui/label';
import { Line } from './ui/line';

/** A name and a value. Without a value, the file lacks that field. */
type Fact = [string, string | null];

/** Every field that the file holds for this row, and none that it lacks. */
export function RowFacts({ row }: { row: OutlineRow }): ReactElement[] {
  const wording = useWording();
  const { palette } = useLook();
  const { project } = useOpenProject();
  const facts = isNode(row) ? branchFacts(wording, project, row) : activityFacts(wording, project, row);
  return facts
    .filter(([, value]) => value)
    .map(([name, value], index) => (
      <Line key={index} accessible wraps spread style={[styles.fact, { borderColor: palette.band }]}>
        <Label ink="muted">{name}</Label>
        <Label weight="bold" selectable>
          {value!}
        </Label>
      </Line>
    ));
}

function branchFacts({ t, date }: Wording, project: Project, node: OutlineRow): Fact[] {
  const span = spanOf(project, node);
  return [
    [t('field.wbs'), node.code],
    [t('field.start'), span && date(span.first, 'withWeekday')],
    [t('field.finish'), span && date(span.last, 'withWeekday')],
  ];
}

function activityFacts(wording: Wording, project: Project, activity: Activity): Fact[] {
  const { t } = wording;
  const moment = (time: WallTime | null): string | null => (time === null ? null : momentText(wording, time));
  const days = (count: number | null): string | null =>
    count === null ? null : daysText(wording, count, activity.isElapsed);
  const resources = resourcesOf(project, activity).map(({ name, trade }) => (trade ? `${name} (${trade})` : name));
  return [
    [t('field.id'), activity.code],
    [t('field.start'), moment(activity.start)],
    [t('field.finish'), moment(activity.finish)],
    [t('field.duration'), days(activity.durationDays)],
    [t('field.percentComplete'), wording.percent(activity.percentComplete)],
    [t('field.totalFloat'), days(activity.totalFloatDays)],
    [t('field.actualStart'), moment(activity.actualStart)],
    [t('field.actualFinish'), moment(activity.actualFinish)],
    [t('field.baselineFinish'), moment(activity.baselineFinish)],
    [t('field.calendar'), activity.calendar.name],
    [t('field.resources'), resources.join('\n')],
    ...activity.codes.map(({ type, value }): Fact => [type, value]),
  ];
}

/** A time of 00:00 mostly means that the file gave a date alone. */
function momentText({ date }: Wording, time: WallTime): string {
  const day = dayOf(time);
  const minuteOfDay = time - startOfDay(day);
  return minuteOfDay === 0 ? date(day, 'withWeekday') : `${date(day, 'withWeekday')} · ${clockText(minuteOfDay)}`;
}

const styles = StyleSheet.create({
  fact: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: BORDER.rule,
  },
});
