import { memo, type ReactElement } from 'react';

import { SPACE } from '@/constants/metrics';
import { useOpenProject } from '@/hooks/use-open-project';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { tagsOf } from '@/lib/queries/status';
import { changeTagText } from '@/lib/wording/look-ahead';
import { pauseText } from '@/lib/wording/pause-text';
import { joinParts } from '@/lib/wording/plain-text';
import { activityDatesText } from '@/lib/wording/spans';

import { ActivityTitle } from './activity-title';
import { Label } from './ui/label';
import { ListRow } from './ui/list-row';

interface ActivityRowProps {
  activity: Activity;
  onPress: (activity: Activity) => void;
  indent: number;
}

export const ActivityRow = memo(function ActivityRow({ activity, onPress, indent }: ActivityRowProps): ReactElement {
  const wording = useWording();
  const { referenceDay, today, comparison } = useOpenProject();
  const tags = tagsOf(activity, referenceDay);
  const change = comparison?.changeOf(activity) ?? null;
  const facts = [
    activity.code,
    activityDatesText(wording, activity, today),
    wording.percent(activity.percentComplete),
    pauseText(wording, activity, referenceDay),
  ];
  const changed = changeTagText(wording, change);
  const spoken = [activity.name, ...facts, changed, ...tags.map((tag) => wording.t(`status.${tag}`))];

  return (
    <ListRow
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(activity)}
      style={{ paddingStart: SPACE.md + indent }}
    >
      <ActivityTitle activity={activity} tags={tags} change={change} />
      <Label size="small" ink="muted">
        {joinParts(facts, wording.isRightToLeft)}
      </Label>
    </ListRow>
  );
});
