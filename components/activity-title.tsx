import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import type { Activity } from '@/lib/model/schedule';
import type { StatusTag } from '@/lib/model/status';

import { StatusTags } from './status-tags';
import { Label } from './ui/label';
import { Line } from './ui/line';
import { Tag } from './ui/tag';

interface ActivityTitleProps {
  activity: Activity;
  tags: StatusTag[];
  /** It is framed, unless it is empty. */
  changeTag: string;
  isRemoved?: boolean;
}

export function ActivityTitle({ activity, tags, changeTag, isRemoved }: ActivityTitleProps): ReactElement {
  return (
    <Line wraps style={styles.title}>
      <Label weight="medium" ink={activity.isComplete ? 'muted' : 'text'} style={isRemoved && styles.removed}>
        {activity.name}
      </Label>
      <StatusTags tags={tags} />
      {changeTag !== '' && <Tag ink="normal">{changeTag}</Tag>}
    </Line>
  );
}

const styles = StyleSheet.create({
  title: { rowGap: 0, columnGap: SPACE.xs },
  removed: { textDecorationLine: 'line-through' },
});
