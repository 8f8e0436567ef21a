import type { ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { earlierNameOf, type Comparison } from '@/lib/jobs/comparison';
import type { Activity } from '@/lib/model/schedule';
import { placeOfActivity } from '@/lib/queries/place';
import { projectOf } from '@/lib/queries/row-facts';
import { factsText } from '@/lib/wording/file-facts';
import { changeText } from '@/lib/wording/look-ahead';
import { activityDatesText } from '@/lib/wording/spans';

import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { ListRow } from './ui/list-row';
import { Tag } from './ui/tag';

export function ChangeRow({ activity, comparison }: { activity: Activity; comparison: Comparison }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const routes = useRoutes();
  const { project, today } = useOpenProject();
  const change = comparison.changeOf(activity)!;
  const before = change.kind === 'moved' ? comparison.earlierOf(activity) : null;
  const was = [earlierNameOf(comparison, activity) ?? '', before ? activityDatesText(wording, before, today) : ''];

  const name = activity.name || activity.code;
  const tag = changeText(wording, change);
  const place = factsText(activity.code, placeOfActivity(projectOf(activity, project, comparison), activity));
  const dates = activityDatesText(wording, activity, today);
  const earlier = was.some(Boolean) ? t('changes.was', { earlier: factsText(...was) }) : '';
  return (
    <ListRow
      label={[name, tag, place, dates, earlier].filter(Boolean).join(', ')}
      onPress={() => routes.navigate('Detail', { rowId: activity.id })}
    >
      <Line>
        <Fill>
          <Label weight="bold">{name}</Label>
        </Fill>
        <Tag ink="normal">{tag}</Tag>
      </Line>
      <Label size="small" ink="muted">
        {place}
      </Label>
      <Label size="small" weight="medium">
        {dates}
      </Label>
      {earlier !== '' && (
        <Label size="small" ink="muted">
          {earlier}
        </Label>
      )}
    </ListRow>
  );
}
