import { useScrollToTop } from '@react-navigation/native';
import { createContext, use, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View, type CellRendererProps, type LayoutRectangle } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useListPlace } from '@/hooks/use-list-place';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRowPress } from '@/hooks/use-row-press';
import { RowOffsets } from '@/lib/drawing/row-offsets';
import { depthOf, isNode, type OutlineRow } from '@/lib/model/tree';
import { isExpanded, keptTopRow, rowsInView, type Folds, type Outline } from '@/lib/queries/outline';

import { ActivityRow } from './activity-row';
import { BranchRow } from './branch-row';
import { NoRows } from './outline-controls';
import { LIST_SETTINGS } from './ui/list-settings';

const INDENT = SPACE.sm;
/** Deeper rows share the last indent, so that their names keep some room. */
const DEEPEST_INDENT = 8;
/** Rows that mount above the view differ from their guessed height, and must not move it. A browser sees to that itself. */
const STEADY_VIEW = { minIndexForVisible: 0 };

const CellLayoutContext = createContext<(index: number, layout: LayoutRectangle) => void>(() => {});

/** Names wrap, so rows differ in height. The list can reach a row that it never drew only by guessing at those above. */
export function ActivityList({ outline, folds }: { outline: Outline; folds: Folds }): ReactElement {
  const { rows, matchesPerRow } = outline;
  const { project } = useOpenProject();
  const usualHeight = useLook().target + SPACE.md;
  const rowCount = Math.floor(useWindowDimensions().height / usualHeight);
  const list = useRef<FlatList<OutlineRow>>(null);
  const [measured] = useState(() => new Map<number, number>());
  const offsets = useMemo(() => new RowOffsets(rows, usualHeight, measured), [rows, usualHeight, measured]);
  const { start, listEvents, holdRows } = useListPlace({
    list,
    offsets,
    openingRow: 0,
    onRowsChanged: (before) => {
      const seen = rowsInView(before.rows, { topRow: before.topRow, rowCount });
      return keptTopRow(rows, seen, (row) => !isNode(row)) ?? keptTopRow(rows, seen, isNode) ?? 0;
    },
  });
  useScrollToTop(list);

  const settledStart = useRef<typeof start>(null);
  const onCellLayout = (index: number, { y, height }: LayoutRectangle): void => {
    // A browser reports no height for a hidden tab.
    if (height === 0) return;
    offsets.measure(index, height);
    if (index !== start.row || settledStart.current === start) return;
    // The scroll to the start went by guesses, and only the row itself knows where it stands.
    settledStart.current = start;
    list.current?.scrollToOffset({ offset: y, animated: false });
  };

  const onPress = useRowPress(holdRows);
  const renderRow = ({ item: row }: { item: OutlineRow }): ReactElement => {
    const indent = Math.min(depthOf(project, row), DEEPEST_INDENT) * INDENT;
    if (!isNode(row)) return <ActivityRow activity={row} indent={indent} onPress={onPress} />;
    const count = matchesPerRow[row.sortOrder];
    return <BranchRow node={row} count={count} isOpen={isExpanded(folds, row.id)} indent={indent} onPress={onPress} />;
  };

  return (
    <CellLayoutContext value={onCellLayout}>
      <FlatList
        key={start.listKey}
        ref={list}
        {...LIST_SETTINGS}
        {...listEvents}
        testID="activity-list"
        data={rows}
        keyExtractor={idOf}
        getItemLayout={(_, index) => ({ index, offset: offsets.offsetOf(index), length: offsets.heightOf(index) })}
        maintainVisibleContentPosition={STEADY_VIEW}
        CellRendererComponent={MeasuredCell}
        renderItem={renderRow}
        ListEmptyComponent={NoRows}
      />
    </CellLayoutContext>
  );
}

const idOf = (row: OutlineRow): string => row.id;

function MeasuredCell({ index, children, style, onFocusCapture }: CellRendererProps<OutlineRow>): ReactElement {
  const onCellLayout = use(CellLayoutContext);
  return (
    <View {...{ style, onFocusCapture }} onLayout={({ nativeEvent }) => onCellLayout(index, nativeEvent.layout)}>
      {children}
    </View>
  );
}
