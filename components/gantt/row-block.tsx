import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { scaleOf, type Drawn, type Viewport } from '@/hooks/use-timeline';
import { useWording } from '@/hooks/use-wording';
import { BarPaths } from '@/lib/drawing/bar-paths';
import type { DaySpan } from '@/lib/model/span';
import { statusOf, tagsOf } from '@/lib/model/status';
import { depthOf, isNode, type OutlineRow } from '@/lib/model/tree';
import { MINUTES_PER_DAY } from '@/lib/model/wall-time';
import { dayMarksOf } from '@/lib/queries/day-marks';
import type { GanttRows } from '@/lib/queries/gantt-view';
import { isExpanded } from '@/lib/queries/outline';
import { periodsBetween } from '@/lib/queries/time-scale';
import { activityDatesText, spanText } from '@/lib/wording/spans';

import { BarLayers } from '../bar-layers';
import { Icon } from '../ui/icon';
import { Label } from '../ui/label';
import { TimeWindow } from './time-window';

const BAR_HEIGHT = 20;
const SHORTEST_BAR = 3;
const DEEPEST_INDENT = 5;
export const NAME_LINE_HEIGHT = 1.25;
export const LARGEST_NAME_SCALE = 1.5;

interface Rows {
  gantt: GanttRows;
  rows: OutlineRow[];
  rowHeight: number;
}

interface NamesProps extends Rows {
  nameWidth: number;
  nameLines: number;
  onPress: (row: OutlineRow) => void;
}

interface BarsProps extends Rows {
  drawn: Drawn;
}

/** A few rows share one drawing. Android keeps a bitmap for each, so one drawing of all rows would not fit. */
export function RowBlock({ viewport, drawn, ...names }: NamesProps & BarsProps & { viewport: Viewport }): ReactElement {
  return (
    <View>
      <Names {...names} />
      <TimeWindow viewport={viewport} drawn={drawn} style={[styles.bars, { start: names.nameWidth }]}>
        <Bars gantt={names.gantt} rows={names.rows} rowHeight={names.rowHeight} drawn={drawn} />
      </TimeWindow>
    </View>
  );
}

/** Each row's target runs the whole width, under its bar too. */
const Names = memo(function Names(props: NamesProps): ReactElement[] {
  const { gantt, rows, rowHeight, nameWidth, nameLines, onPress } = props;
  const wording = useWording();
  const { palette, smallestText } = useLook();
  const { project, referenceDay, today } = useOpenProject();
  return rows.map((row) => {
    const isBranch = isNode(row);
    const isOpen = isBranch ? isExpanded(gantt.folds, row.id) : undefined;
    const span = gantt.spanOf(row);
    const name = row.name || row.code;
    const tags = isBranch ? [] : tagsOf(row, referenceDay).map((tag) => wording.t(`status.${tag}`));
    const dates = isBranch
      ? span && spanText(wording, span.first, span.last, today)
      : activityDatesText(wording, row, today);
    const label = [name, dates, ...tags].filter(Boolean).join(', ');
    const paddingStart = Math.min(depthOf(project, row), DEEPEST_INDENT) * SPACE.xs + (isBranch ? 0 : SPACE.sm);
    return (
      <Pressable
        key={row.id}
        role="button"
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => onPress(row)}
        style={({ pressed }) => [
          styles.row,
          { height: rowHeight, borderColor: palette.band },
          isBranch !== pressed && { backgroundColor: palette.band },
        ]}
      >
        <View style={[styles.name, { width: nameWidth, paddingStart, borderColor: palette.frame }]}>
          {isBranch && <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={18} />}
          <Label
            size="caption"
            weight={isBranch ? 'heavy' : 'medium'}
            numberOfLines={nameLines}
            maxFontSizeMultiplier={LARGEST_NAME_SCALE}
            style={{ lineHeight: smallestText * NAME_LINE_HEIGHT }}
          >
            {name}
          </Label>
        </View>
      </Pressable>
    );
  });
});

const Bars = memo(function Bars({ gantt, rows, rowHeight, drawn: { first, days, dayWidth } }: BarsProps): ReactElement {
  const { palette } = useLook();
  const { project, referenceDay, today } = useOpenProject();
  const scale = scaleOf(dayWidth);
  const height = rows.length * rowHeight;
  const xOf = (day: number): number => (day - first) * dayWidth;

  const bars = new BarPaths(BAR_HEIGHT);
  const drawBranch = (span: DaySpan | null, y: number): void => {
    if (!span || span.last < first || span.first >= first + days) return;
    const x = xOf(Math.max(span.first, first));
    bars.summary(x, y, Math.max(xOf(Math.min(span.last + 1, first + days)) - x, SHORTEST_BAR));
  };
  rows.forEach((row, index) => {
    const y = (index + 0.5) * rowHeight;
    if (isNode(row)) return drawBranch(gantt.spanOf(row), y);
    const status = statusOf(row, referenceDay);
    if (scale === 'day') bars.days(status, dayMarksOf(row, first, days), 0, y, dayWidth);
    else bars.activity(status, row, { first, days, x: 0, dayWidth, leastWidth: SHORTEST_BAR }, y);
  });

  const grid = periodsBetween(scale, first, first + days).map((period) => `M${xOf(period.first)} 0v${height}`);
  return (
    <Svg width={days * dayWidth} height={height}>
      <Path d={grid.join('')} stroke={palette.muted} strokeOpacity={0.3} />
      <BarLayers bars={bars} />
      {project.dataDate !== null && (
        <Path
          testID="data-date-line"
          d={`M${xOf(project.dataDate / MINUTES_PER_DAY)} 0v${height}`}
          stroke={palette.text}
          strokeWidth={BORDER.rule}
          strokeDasharray={[rowHeight / 8, rowHeight / 8]}
        />
      )}
      <Path
        testID="today-line"
        d={`M${xOf(today + 0.5)} 0v${height}`}
        stroke={palette.text}
        strokeWidth={BORDER.rule}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: BORDER.hair },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -BORDER.hair,
    paddingEnd: 2,
    borderEndWidth: BORDER.rule,
  },
  bars: { position: 'absolute', top: 0, bottom: 0, end: 0 },
});
