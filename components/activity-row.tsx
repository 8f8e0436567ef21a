import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useOpenProject } from '@/hooks/use-open-project';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import type { Day } from '@/lib/model/wall-time';
import { pauseOf } from '@/lib/queries/day-marks';
import { placeOf } from '@/lib/queries/place';
import { tagsOf } from '@/lib/queries/status';
import { joinParts } from '@/lib/wording/plain-text';
import { activityDatesText, dayText } from '@/lib/wording/spans';

import { StatusTags } from './status-tags';
import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { ListRow } from './ui/list-row';
import { WeekStrip } from './week-strip';

interface ActivityRowProps {
  activity: Activity;
  onPress: (activity: Activity) => void;
  indent?: number;
  /** Outside the WBS tree, a row says where its work is. */
  showsPlace?: boolean;
  /** Draws the activity's days in the week from this Monday. */
  monday?: Day;
}

export const ActivityRow = memo(function ActivityRow(props: ActivityRowProps): ReactElement {
  const { activity, onPress, indent = 0, showsPlace, monday } = props;
  const wording = useWording();
  const { t } = wording;
  const { project, referenceDay, today } = useOpenProject();
  const tags = tagsOf(activity, referenceDay);
  const place = showsPlace ? placeOf(project, activity.wbsId) : '';
  const pause = pauseOf(activity, project.dataDate);
  // Under a week's heading the year is plain from that heading.
  const anchor = monday ?? today;
  const dates = activityDatesText(wording, activity, anchor);
  const done = wording.percent(activity.percentComplete);
  const resumes = pause ? t('lookAhead.resumes', { date: dayText(wording, pause.resumes, anchor) }) : '';
  const statuses = tags.map((tag) => t(`status.${tag}`));
  const label = [activity.name, place, activity.code, dates, done, resumes, ...statuses].filter(Boolean).join(', ');
  const facts = (parts: string[], ink?: 'muted'): ReactElement => (
    <Label size="small" ink={ink}>
      {joinParts(parts, wording.isRightToLeft)}
    </Label>
  );

  return (
    <ListRow label={label} onPress={() => onPress(activity)} style={{ paddingStart: SPACE.md + indent }}>
      <Line wraps style={styles.title}>
        <Label weight="medium" ink={activity.isComplete ? 'muted' : 'text'}>
          {activity.name}
        </Label>
        <StatusTags tags={tags} />
      </Line>
      {showsPlace ? (
        <>
          {facts([activity.code, place, done], 'muted')}
          <Line>
            <Fill>{facts([dates, resumes])}</Fill>
            {monday !== undefined && <WeekStrip activity={activity} monday={monday} />}
          </Line>
        </>
      ) : (
        facts([activity.code, dates, done, resumes], 'muted')
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  title: { rowGap: 2 },
});
