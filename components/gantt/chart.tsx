import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRowPress } from '@/hooks/use-row-press';
import { scaleOf, useTimeline } from '@/hooks/use-timeline';
import { useWording } from '@/hooks/use-wording';
import type { ActivityFilter } from '@/lib/queries/filter';
import { ganttOpeningDay, ganttRange, rowNearest } from '@/lib/queries/gantt-view';
import type { Folds } from '@/lib/queries/outline';
import type { OutlineRow } from '@/lib/queries/tree';

import { Chip } from '../ui/chip';
import { IconButton } from '../ui/icon-button';
import { Label } from '../ui/label';
import { Line } from '../ui/line';
import { LIST_SETTINGS } from '../ui/list-settings';
import { LARGEST_NAME_SCALE, NAME_LINE_HEIGHT, RowBlock } from './row-block';
import { TimeAxis } from './time-axis';

const BLOCK_ROWS = 6;
/** Kept in view above the row that the chart opens on, so that its branch shows. */
const ROWS_ABOVE = 2;
const NAME_SHARE = 0.38;
const WIDEST_NAMES = 260;

interface GanttChartProps {
  rows: OutlineRow[];
  folds: Folds;
  filter: ActivityFilter;
  width: number;
}

export function GanttChart({ rows, folds, filter, width }: GanttChartProps): ReactElement {
  const { t, isRightToLeft } = useWording();
  const { palette, target, smallestText } = useLook();
  const { fontScale } = useWindowDimensions();
  const { project, today } = useOpenProject();
  const pressRow = useRowPress();
  const nameLines = 3 * smallestText * NAME_LINE_HEIGHT * Math.min(fontScale, LARGEST_NAME_SCALE);
  const rowHeight = Math.max(target, Math.ceil(nameLines) + SPACE.sm);
  const blockHeight = BLOCK_ROWS * rowHeight;
  const nameWidth = Math.min(Math.round(width * NAME_SHARE), WIDEST_NAMES);

  const nearestWork = (): ReturnType<typeof rowNearest> => rowNearest(project, rows, ganttOpeningDay(project, today));
  const [opening] = useState(nearestWork);
  const { viewport, drawn, gesture, wasJustDragged, jumpTo, zoomIn, zoomOut } = useTimeline({
    range: ganttRange(project, today),
    openingDay: opening.day,
    width: width - nameWidth,
    offset: isRightToLeft ? 0 : nameWidth,
  });
  const blocks = useMemo(() => blocksOf(rows), [rows]);
  const onPress = (row: OutlineRow): void => (wasJustDragged() ? undefined : pressRow(row));

  const list = useRef<FlatList<OutlineRow[]>>(null);
  const shownFilter = useRef(filter);
  const hasOpened = useRef(false);
  const scrollToRow = (index: number): void =>
    list.current?.scrollToOffset({ offset: Math.max(0, index - ROWS_ABOVE) * rowHeight, animated: false });
  // Not `initialScrollIndex`, which leaves the rows before it blank in a list too short to scroll.
  const scrollOnce = (): void => {
    if (!hasOpened.current) scrollToRow(opening.index);
    hasOpened.current = true;
  };
  const showNearestWork = useEffectEvent(() => {
    const { index, day } = nearestWork();
    jumpTo(day);
    scrollToRow(index);
  });
  useEffect(() => {
    if (shownFilter.current !== filter) showNearestWork();
    shownFilter.current = filter;
  }, [filter]);

  const scaleName = t(`gantt.${scaleOf(drawn.dayWidth)}`);
  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View testID="gantt-chart" collapsable={false} style={styles.chart}>
          <TimeAxis viewport={viewport} drawn={drawn} nameWidth={nameWidth} />
          <FlatList
            ref={list}
            {...LIST_SETTINGS}
            testID="gantt-rows"
            initialNumToRender={2}
            maxToRenderPerBatch={1}
            windowSize={3}
            onContentSizeChange={scrollOnce}
            data={blocks}
            getItemLayout={(_, index) => ({ index, offset: index * blockHeight, length: blockHeight })}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => (
              <RowBlock rows={item} {...{ rowHeight, nameWidth, folds, viewport, drawn, onPress }} />
            )}
          />
        </View>
      </GestureDetector>
      <Line style={[styles.controls, { borderColor: palette.frame }]}>
        <View style={styles.jump}>
          <Chip role="button" isOn={false} title={t('gantt.jumpToToday')} onPress={() => jumpTo(today)} />
        </View>
        <IconButton variant="framed" icon="minus" label={t('gantt.zoomOut')} disabled={!zoomOut} onPress={zoomOut!} />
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
        <IconButton variant="framed" icon="plus" label={t('gantt.zoomIn')} disabled={!zoomIn} onPress={zoomIn!} />
      </Line>
    </>
  );
}

function blocksOf(rows: OutlineRow[]): OutlineRow[][] {
  const count = Math.ceil(rows.length / BLOCK_ROWS);
  return Array.from({ length: count }, (_, block) => rows.slice(block * BLOCK_ROWS, (block + 1) * BLOCK_ROWS));
}

const styles = StyleSheet.create({
  chart: { flex: 1 },
  controls: {
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: BORDER.rule,
  },
  jump: { flex: 1 },
  scale: { flexShrink: 0, minWidth: 64 },
});
