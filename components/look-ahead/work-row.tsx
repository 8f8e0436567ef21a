import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { lookAheadDatesOf } from '@/lib/model/span';
import type { Day } from '@/lib/model/wall-time';
import { lookAheadSpan } from '@/lib/queries/look-ahead';
import type { RowFacts } from '@/lib/queries/row-facts';
import { isInProgress, tagsOf } from '@/lib/queries/status';
import { afterText, changeTagText } from '@/lib/wording/look-ahead';
import { pauseText } from '@/lib/wording/pause-text';
import { joinParts } from '@/lib/wording/plain-text';
import { datesText } from '@/lib/wording/spans';

import { ActivityTitle } from '../activity-title';
import { Label } from '../ui/label';
import { Line } from '../ui/line';
import { ListRow } from '../ui/list-row';
import { WeekStrip } from './week-strip';

interface WorkRowProps {
  activity: Activity;
  factsOf: (activity: Activity) => RowFacts;
  /** The Monday of week 1. */
  firstDay: Day;
  /** Draws the activity's days in the week from this Monday. */
  monday?: Day;
  /** Under one trade, every row would repeat its name. */
  showsWho: boolean;
  onPress: (activity: Activity) => void;
}

/** A row of the look-ahead. Its name is never cut, since what tells two rows apart is often at the end. */
export const WorkRow = memo(function WorkRow(props: WorkRowProps): ReactElement {
  const { activity, factsOf, firstDay, monday, showsWho, onPress } = props;
  const wording = useWording();
  const { t, isRightToLeft } = wording;
  const { palette } = useLook();
  const { referenceDay } = useOpenProject();
  const { place, who, after, showsAfter, change } = factsOf(activity);
  const isRemoved = change?.kind === 'removed';
  const tags = isRemoved ? [] : tagsOf(activity, referenceDay);
  const weeks = lookAheadSpan(firstDay);
  const { start, finish } = lookAheadDatesOf(activity);

  const when = [
    datesText(wording, start, finish, weeks),
    isInProgress(activity) ? wording.percent(activity.percentComplete) : '',
  ];
  const where = [place, showsWho ? whoText(who) : ''];
  const pause = pauseText(wording, activity, weeks.first, weeks.last);
  const handOff = after && showsAfter ? afterText(wording, after, weeks) : '';
  const changed = changeTagText(wording, change);
  const spoken = [activity.name, ...where, activity.code, ...when, changed, pause, handOff];

  return (
    <ListRow
      testID="work-row"
      label={[...spoken, ...tags.map((tag) => t(`status.${tag}`))].filter(Boolean).join(', ')}
      onPress={() => onPress(activity)}
      style={[styles.row, { borderColor: palette.muted }]}
    >
      <ActivityTitle activity={activity} tags={tags} change={change} />
      <Line wraps style={styles.facts}>
        <Label size="small" ink="muted">
          {joinParts([activity.code, ...where], isRightToLeft)}
        </Label>
        <Line spread style={styles.when}>
          <Label size="small">{joinParts(when, isRightToLeft)}</Label>
          {monday !== undefined && <WeekStrip activity={activity} monday={monday} />}
        </Line>
      </Line>
      {pause !== '' && (
        <Label size="small" weight="medium">
          {pause}
        </Label>
      )}
      {handOff !== '' && (
        <Label size="small" weight="medium" ink={after?.isLate ? 'late' : 'text'}>
          {handOff}
        </Label>
      )}
    </ListRow>
  );
});

/** Some planners load every tool and material. The detail has them all. */
function whoText([first = '', ...others]: string[]): string {
  return others.length > 0 ? `${first} +${others.length}` : first;
}

const styles = StyleSheet.create({
  // Tighter than other lists' rows, so that a phone shows eight.
  row: { gap: 0, paddingVertical: 2, borderBottomWidth: BORDER.hair, paddingStart: SPACE.sm, paddingEnd: SPACE.sm },
  // The dates follow a short place on its line, and go below a long one.
  facts: { rowGap: 0 },
  when: { flexGrow: 1, flexShrink: 1, columnGap: SPACE.xs },
});
