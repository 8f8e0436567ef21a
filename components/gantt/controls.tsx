import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useIsShortWindow } from '@/hooks/use-short-window';
import { scaleOf, type Timeline } from '@/hooks/use-timeline';
import { useWording } from '@/hooks/use-wording';

import { Chip } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { Label } from '../ui/label';
import { Fill, Line } from '../ui/line';

interface GanttControlsProps extends Pick<Timeline, 'drawn' | 'zoomIn' | 'zoomOut'> {
  onToday: () => void;
}

/** A short window has no height to spare, so there the controls stand beside the chart. */
export function GanttControls({ drawn, zoomIn, zoomOut, onToday }: GanttControlsProps): ReactElement {
  const { t } = useWording();
  const { palette, hasLargeText } = useLook();
  const isShort = useIsShortWindow();
  const closer = (
    <IconButton variant="framed" icon="plus" label={t('gantt.zoomIn')} disabled={!zoomIn} onPress={zoomIn!} />
  );
  const further = (
    <IconButton variant="framed" icon="minus" label={t('gantt.zoomOut')} disabled={!zoomOut} onPress={zoomOut!} />
  );
  if (isShort) {
    return (
      <ScrollView style={[styles.beside, { borderColor: palette.frame }]} contentContainerStyle={styles.column}>
        <IconButton variant="framed" icon="calendar-today" label={t('gantt.jumpToToday')} onPress={onToday} />
        {closer}
        {further}
      </ScrollView>
    );
  }

  const scaleName = t(`gantt.${scaleOf(drawn.dayWidth)}`);
  return (
    <Line style={[styles.under, { borderColor: palette.frame }]}>
      <Fill>
        <Chip role="button" isOn={false} title={t('gantt.jumpToToday')} onPress={onToday} />
      </Fill>
      {further}
      {/* Large text leaves no room for it, and the dates tell the scale too. */}
      {!hasLargeText && (
        <Label
          capitals
          centred
          size="caption"
          aria-label={t('gantt.scale', { unit: scaleName })}
          aria-live="polite"
          maxFontSizeMultiplier={1.2}
          style={styles.scale}
        >
          {scaleName}
        </Label>
      )}
      {closer}
    </Line>
  );
}

const styles = StyleSheet.create({
  under: { columnGap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderTopWidth: BORDER.rule },
  column: { gap: SPACE.xs, padding: SPACE.xs },
  beside: { flexGrow: 0, flexShrink: 0, borderTopWidth: BORDER.rule, borderStartWidth: BORDER.rule },
  scale: { flexShrink: 0, minWidth: 64 },
});
