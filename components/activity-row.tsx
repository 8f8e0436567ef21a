import { memo, type ReactElement } from 'react';

import { SPACE } from '@/constants/metrics';
import { useOpenProject } from '@/hooks/use-open-project';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { tagsOf } from '@/lib/model/status';
import { rowChangeOf } from '@/lib/wording/changes';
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
  const { tag, moved } = rowChangeOf(wording, comparison?.changeOf(activity) ?? null, activity);
  const facts = [
    activity.code,
    activityDatesText(wording, activity, today),
    moved,
    wording.percent(activity.percentComplete),
    pauseText(wording, activity, referenceDay),
  ];
  const spoken = [activity.name, ...facts, tag, ...tags.map((status) => wording.t(`status.${status}`))];

  return (
    <ListRow
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(activity)}
      style={{ paddingStart: SPACE.md + indent }}
    >
      <ActivityTitle activity={activity} tags={tags} changeTag={tag} />
      <Label size="small" ink="muted">
        {joinParts(facts, wording.isRightToLeft)}
      </Label>
    </ListRow>
  );
});
