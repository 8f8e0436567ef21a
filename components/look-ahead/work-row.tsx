import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import type { Day } from '@/lib/model/wall-time';
import type { BlockKind } from '@/lib/queries/look-ahead';
import { joinParts } from '@/lib/wording/plain-text';
import type { RowText } from '@/lib/wording/row';

import { ActivityTitle } from '../activity-title';
import { Label } from '../ui/label';
import { Line } from '../ui/line';
import { ListRow } from '../ui/list-row';
import { WeekStrip } from './week-strip';

interface WorkRowProps {
  activity: Activity;
  block: BlockKind;
  textOf: (activity: Activity, block: BlockKind) => RowText;
  /** The row draws the activity's days in the week from this Monday. */
  monday?: Day;
  onPress: (activity: Activity) => void;
}

/** The name is never cut, since what tells two rows apart is often at the end. */
export const WorkRow = memo(function WorkRow({ activity, block, textOf, monday, onPress }: WorkRowProps): ReactElement {
  const { t, isRightToLeft } = useWording();
  const { palette } = useLook();
  const {
    name,
    code,
    place,
    briefWho: who,
    when,
    percent,
    statuses,
    tag,
    moved,
    pause,
    after,
    facts,
  } = textOf(activity, block);
  const spoken = [name, place, who, code, when, percent, tag, moved, pause, after];
  return (
    <ListRow
      testID="work-row"
      label={[...spoken, ...statuses.map((status) => t(`status.${status}`))].filter(Boolean).join(', ')}
      onPress={() => onPress(activity)}
      style={[styles.row, { borderColor: palette.muted }]}
    >
      <ActivityTitle activity={activity} tags={statuses} changeTag={tag} isRemoved={facts.change?.kind === 'removed'} />
      <Line wraps style={styles.facts}>
        <Label size="small" ink="muted">
          {joinParts([code, place, who, percent], isRightToLeft)}
        </Label>
        <Line spread style={styles.when}>
          <Label size="small">{joinParts([when, moved], isRightToLeft)}</Label>
          {monday !== undefined && <WeekStrip activity={activity} monday={monday} />}
        </Line>
      </Line>
      {pause !== '' && (
        <Label size="small" weight="medium">
          {pause}
        </Label>
      )}
      {after !== '' && (
        <Label size="small" weight="medium" ink={facts.after?.isLate ? 'late' : 'text'}>
          {after}
        </Label>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  // These rows are tighter than other lists', so that a phone shows eight.
  row: { gap: 0, paddingVertical: 2, borderBottomWidth: BORDER.hair, paddingStart: SPACE.sm, paddingEnd: SPACE.sm },
  // The dates follow a short place on its line, and go below a long one.
  facts: { rowGap: 0 },
  when: { flexGrow: 1, flexShrink: 1, columnGap: SPACE.xs },
});
