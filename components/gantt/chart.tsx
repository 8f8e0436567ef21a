import { useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { BORDER, SPACE } from '@/constants/metrics';
import { useGanttPlace } from '@/hooks/use-gantt-place';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRowPress } from '@/hooks/use-row-press';
import { useIsShortWindow } from '@/hooks/use-short-window';
import { useTimeline } from '@/hooks/use-timeline';
import { useWording } from '@/hooks/use-wording';
import type { OutlineRow } from '@/lib/model/tree';
import type { Day } from '@/lib/model/wall-time';
import { ganttOpeningDay, ganttRange, placeOfWork, type GanttPlace, type GanttRows } from '@/lib/queries/gantt-view';

import { NoRows } from '../outline-controls';
import { LIST_SETTINGS } from '../ui/list-settings';
import { Notice } from '../ui/notice';
import { GanttControls } from './controls';
import { LARGEST_NAME_SCALE, NAME_LINE_HEIGHT, RowBlock } from './row-block';
import { AXIS_HEIGHT, TimeAxis } from './time-axis';

const BLOCK_ROWS = 6;
const NAME_SHARE = 0.38;
const WIDEST_NAMES = 260;
/** A browser's scroller does not inherit the gesture's `touchAction`, and would cancel a sideways drag. */
const ROWS_STYLE = Platform.select<object>({ web: { touchAction: 'pan-y' } });

interface GanttChartProps {
  gantt: GanttRows;
  /** The controls share this room with the chart. */
  size: Pick<LayoutRectangle, 'width' | 'height'>;
}

export function GanttChart({ gantt, size }: GanttChartProps): ReactElement {
  const { t, date, isRightToLeft } = useWording();
  const { project, today } = useOpenProject();
  const isShort = useIsShortWindow();
  const { nameWidth, nameLines, timeWidth, rowHeight, rowCount } = useChartSizes(size, isShort);

  const home = (): GanttPlace => placeOfWork(gantt, ganttOpeningDay(project, today), rowCount);
  const [opening] = useState(home);
  const timeline = useTimeline({
    range: ganttRange(project, today),
    openingDay: opening.day,
    width: timeWidth,
    offset: isRightToLeft ? 0 : nameWidth,
  });
  const { viewport, drawn, zoomIn, zoomOut, wasJustDragged } = timeline;
  const list = useRef<FlatList<OutlineRow[]>>(null);
  const { start, listEvents, holdRows, goTo } = useGanttPlace({
    gantt,
    timeline,
    list,
    openingRow: opening.topRow,
    home,
    rowHeight,
    rowCount,
  });
  const [dayInPlaceOfToday, setDayInPlaceOfToday] = useState<Day | null>(null);

  const pressRow = useRowPress(holdRows);
  const onPress = (row: OutlineRow): void => {
    if (!wasJustDragged()) pressRow(row);
  };
  const blocks = useMemo(() => blocksOf(gantt.rows), [gantt]);

  return (
    <View style={[styles.fill, isShort && styles.sideBySide]}>
      <GestureDetector gesture={timeline.gesture} touchAction="pan-y">
        <View testID="gantt-chart" collapsable={false} style={styles.fill}>
          <TimeAxis viewport={viewport} drawn={drawn} nameWidth={nameWidth} />
          <FlatList
            key={start.listKey}
            ref={list}
            {...LIST_SETTINGS}
            {...listEvents}
            testID="gantt-rows"
            style={ROWS_STYLE}
            initialNumToRender={2}
            maxToRenderPerBatch={1}
            windowSize={3}
            data={blocks}
            getItemLayout={(_, index) => ({
              index,
              offset: index * BLOCK_ROWS * rowHeight,
              length: Math.min(BLOCK_ROWS, gantt.rows.length - index * BLOCK_ROWS) * rowHeight,
            })}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => (
              <RowBlock rows={item} {...{ gantt, rowHeight, nameWidth, nameLines, viewport, drawn, onPress }} />
            )}
            ListEmptyComponent={NoRows}
          />
          {dayInPlaceOfToday !== null && (
            <Notice onGone={() => setDayInPlaceOfToday(null)}>
              {t('gantt.noWorkToday', { date: date(dayInPlaceOfToday, 'full') })}
            </Notice>
          )}
        </View>
      </GestureDetector>
      <GanttControls {...{ drawn, zoomIn, zoomOut }} onToday={() => setDayInPlaceOfToday(goTo(today))} />
    </View>
  );
}

type ChartSizes = Record<'nameWidth' | 'nameLines' | 'timeWidth' | 'rowHeight' | 'rowCount', number>;

function useChartSizes({ width, height }: GanttChartProps['size'], isShort: boolean): ChartSizes {
  const { target, smallestText } = useLook();
  const { fontScale } = useWindowDimensions();
  const controls = target + 2 * SPACE.xs + BORDER.rule;
  const chartWidth = isShort ? width - controls : width;
  const rowsHeight = (isShort ? height : height - controls) - AXIS_HEIGHT;
  const nameWidth = Math.min(Math.round(chartWidth * NAME_SHARE), WIDEST_NAMES);
  const nameLines = isShort ? 2 : 3;
  const nameHeight = nameLines * smallestText * NAME_LINE_HEIGHT * Math.min(fontScale, LARGEST_NAME_SCALE);
  const rowHeight = Math.max(target, Math.ceil(nameHeight) + SPACE.sm);
  const rowCount = Math.max(1, Math.floor(rowsHeight / rowHeight));
  return { nameWidth, nameLines, timeWidth: chartWidth - nameWidth, rowHeight, rowCount };
}

function blocksOf(rows: readonly OutlineRow[]): OutlineRow[][] {
  const count = Math.ceil(rows.length / BLOCK_ROWS);
  return Array.from({ length: count }, (_, block) => rows.slice(block * BLOCK_ROWS, (block + 1) * BLOCK_ROWS));
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
