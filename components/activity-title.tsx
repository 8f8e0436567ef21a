import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useWording } from '@/hooks/use-wording';
import type { Change } from '@/lib/jobs/comparison';
import type { Activity } from '@/lib/model/schedule';
import type { StatusTag } from '@/lib/queries/status';
import { changeTagText } from '@/lib/wording/look-ahead';

import { StatusTags } from './status-tags';
import { Label } from './ui/label';
import { Line } from './ui/line';
import { Tag } from './ui/tag';

interface ActivityTitleProps {
  activity: Activity;
  tags: StatusTag[];
  change: Change | null;
}

/** A row's first line: the name, with its tags after it. */
export function ActivityTitle({ activity, tags, change }: ActivityTitleProps): ReactElement {
  const changed = changeTagText(useWording(), change);
  return (
    <Line wraps style={styles.title}>
      <Label
        weight="medium"
        ink={activity.isComplete ? 'muted' : 'text'}
        style={change?.kind === 'removed' && styles.removed}
      >
        {activity.name}
      </Label>
      <StatusTags tags={tags} />
      {changed !== '' && <Tag ink="normal">{changed}</Tag>}
    </Line>
  );
}

const styles = StyleSheet.create({
  title: { rowGap: 0, columnGap: SPACE.xs },
  removed: { textDecorationLine: 'line-through' },
});
