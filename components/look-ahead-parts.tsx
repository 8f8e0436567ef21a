import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { tapLightly } from '@/device/haptics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Day } from '@/lib/model/wall-time';
import { LOOK_AHEAD_DAYS, type LookAheadOptions } from '@/lib/queries/look-ahead';
import { nearestWork } from '@/lib/queries/nearest-work';
import { spanText } from '@/lib/wording/spans';
import { overdueToggled, weeksShifted } from '@/store/filter-slice';

import { ClearFilterButton } from './outline-controls';
import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';
import { Icon } from './ui/icon';
import { IconButton } from './ui/icon-button';
import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { ListRow } from './ui/list-row';
import { WeekStripHeader } from './week-strip';

export function WeekShifter({ firstDay, shiftWeeks }: { firstDay: Day; shiftWeeks: number }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const { today } = useOpenProject();
  const shiftTo = (weeks: number) => (): unknown => dispatch(weeksShifted(weeks));
  return (
    <Line>
      <IconButton
        variant="framed"
        icon="chevron-left"
        label={t('lookAhead.earlier')}
        onPress={shiftTo(shiftWeeks - 1)}
      />
      <Fill>
        <Label capitals centred size="small" aria-live="polite">
          {spanText(wording, firstDay, firstDay + LOOK_AHEAD_DAYS - 1, today)}
        </Label>
      </Fill>
      {shiftWeeks !== 0 && <IconButton icon="restore" label={t('lookAhead.reset')} onPress={shiftTo(0)} />}
      <IconButton
        variant="framed"
        icon="chevron-right"
        label={t('lookAhead.later')}
        onPress={shiftTo(shiftWeeks + 1)}
      />
    </Line>
  );
}

export function WeekHeading({ number, monday }: { number: number; monday: Day }): ReactElement {
  const wording = useWording();
  const { palette } = useLook();
  const title = wording.t('lookAhead.week', { number });
  const dates = spanText(wording, monday, monday + 6, monday);
  return (
    <Line style={[styles.heading, { backgroundColor: palette.band, borderColor: palette.frame }]}>
      <Fill accessible role="heading" aria-label={`${title}, ${dates}`}>
        <Label capitals maxFontSizeMultiplier={1.3}>
          {title}
        </Label>
        <Label size="small" weight="medium" maxFontSizeMultiplier={1.3}>
          {dates}
        </Label>
      </Fill>
      <WeekStripHeader monday={monday} />
    </Line>
  );
}

export function OverdueHeading({ count, isOpen }: { count: number; isOpen: boolean }): ReactElement {
  const { t } = useWording();
  const { palette } = useLook();
  const dispatch = useAppDispatch();
  const amount = t('unit.activities', { count });
  const toggle = (): void => {
    tapLightly();
    dispatch(overdueToggled());
  };
  return (
    <View style={[styles.overdue, { borderColor: palette.late }]}>
      <ListRow isBand label={`${t('lookAhead.overdue')}, ${amount}`} aria-expanded={isOpen} onPress={toggle}>
        <Line wraps spread>
          <Line>
            <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} ink="late" />
            <Label capitals ink="late" maxFontSizeMultiplier={1.3}>
              {t('lookAhead.overdue')}
            </Label>
          </Line>
          <Label size="small" weight="medium" maxFontSizeMultiplier={1.3}>
            {amount}
          </Label>
        </Line>
      </ListRow>
    </View>
  );
}

/** Says where the nearest work is, and jumps there. */
export function NoWork({ options }: { options: LookAheadOptions }): ReactElement {
  const { t, date } = useWording();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  return (
    <EmptyState message={t(project.activities.length === 0 ? 'project.empty' : 'lookAhead.empty')}>
      {nearestWork(project, options).map(({ kind, day, shiftWeeks }, index) => (
        <Button
          key={kind}
          variant={index === 0 ? 'main' : 'plain'}
          title={t(`lookAhead.jump.${kind}`, { date: date(day, 'full') })}
          onPress={() => dispatch(weeksShifted(shiftWeeks))}
        />
      ))}
      <ClearFilterButton />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs, borderTopWidth: BORDER.frame },
  overdue: { borderTopWidth: BORDER.frame },
});
