import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { firstMondayOf, lookAheadSpan } from '@/lib/queries/look-ahead';
import { joinParts } from '@/lib/wording/plain-text';
import { periodWithYear } from '@/lib/wording/spans';
import { weeksShifted } from '@/store/filter-slice';

import { DIMMED } from '../ui/frame';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Label } from '../ui/label';
import { Line } from '../ui/line';

/** The three weeks, what they are counted from and how old the status is, between arrows that move them. */
export function DatesBar(): ReactElement {
  const wording = useWording();
  const { t, isRightToLeft } = wording;
  const { target } = useLook();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { file, today, referenceDay, startMode } = useOpenProject();
  const shiftWeeks = useAppSelector((state) => state.filter.shiftWeeks);
  const firstDay = firstMondayOf(referenceDay, shiftWeeks);
  const span = periodWithYear(wording, firstDay, lookAheadSpan(firstDay).last);
  // Once the weeks are moved they no longer start from that day, and its name would mislabel them.
  const start = shiftWeeks === 0 ? t(startMode === 'TODAY' ? 'reference.today' : 'field.dataDate') : '';
  const age = today - (file.facts.statusDay ?? today);
  const status = age > 0 ? t('reference.age', { count: age }) : '';
  const shiftBy = (weeks: number) => (): unknown => dispatch(weeksShifted(shiftWeeks + weeks));

  return (
    <Line style={styles.bar}>
      <IconButton icon="chevron-left" label={t('lookAhead.earlier')} onPress={shiftBy(-1)} />
      <Pressable
        role="button"
        aria-label={[t('reference.title'), start, span, status].filter(Boolean).join(', ')}
        onPress={() => routes.navigate('Start')}
        style={({ pressed }) => [styles.start, { minHeight: target }, pressed && DIMMED]}
      >
        <Line style={styles.span}>
          <Label capitals centred size="small" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {span}
          </Label>
          <Icon name="menu-down" size={20} />
        </Line>
        <Label centred size="caption" weight="medium" ink="muted" maxFontSizeMultiplier={1.3}>
          {joinParts([start, status], isRightToLeft)}
        </Label>
      </Pressable>
      <IconButton icon="chevron-right" label={t('lookAhead.later')} onPress={shiftBy(1)} />
    </Line>
  );
}

const styles = StyleSheet.create({
  bar: { columnGap: 0, paddingHorizontal: SPACE.xs },
  start: { flex: 1, justifyContent: 'center' },
  span: { justifyContent: 'center', columnGap: 0 },
});
