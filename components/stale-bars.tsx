import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useView } from '@/hooks/use-listing';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { withTapGuard } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';
import { findFile } from '@/lib/library/job';
import { hasPassedWeekOne } from '@/lib/queries/look-ahead';
import { chooseStartMode } from '@/store/choices';
import { openJob } from '@/store/import/open';

import { DIMMED } from './ui/frame';
import { Icon } from './ui/icon';
import { Label } from './ui/label';
import { Fill } from './ui/line';

/** Every tab and export sheet of an older file has this. */
export function OlderUpdateBar(): ReactElement | null {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const { file, jobId } = useOpenProject();
  const isOlder = useAppSelector(({ library }) => (findFile(library, file.id)?.job.files[0].id ?? file.id) !== file.id);
  return isOlder ? (
    <StaleBar text={t('changes.isOlder')} action={t('changes.openNewest')} onPress={() => dispatch(openJob(jobId))} />
  ) : null;
}

export function WeeksOverBar(): ReactElement | null {
  const { t, date } = useWording();
  const dispatch = useAppDispatch();
  const { project, today } = useOpenProject();
  if (!hasPassedWeekOne(project, useView())) return null;
  const text = t('lookAhead.todayIs', { date: date(today, 'withWeekday') });
  return (
    <StaleBar text={text} action={t('lookAhead.showThisWeek')} onPress={() => dispatch(chooseStartMode('TODAY'))} />
  );
}

/** Says why what is on screen is out of date. The whole bar is the button, so that a glove cannot miss it. */
function StaleBar({ text, action, onPress }: { text: string; action: string; onPress: () => void }): ReactElement {
  const { palette, target } = useLook();
  return (
    <Pressable
      role="button"
      aria-label={`${text} ${action}`}
      onPress={withTapGuard(onPress)}
      style={({ pressed }) => [styles.bar, { minHeight: target, borderColor: palette.late }, pressed && DIMMED]}
    >
      <Fill>
        <Label size="small" weight="medium">
          {text}
        </Label>
        <Label capitals size="small" ink="late">
          {action}
        </Label>
      </Fill>
      <Icon name="chevron-right" ink="late" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER.frame,
    margin: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
});
