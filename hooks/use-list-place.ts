import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { RowOffsets } from '@/lib/drawing/row-offsets';
import type { OutlineRow } from '@/lib/model/tree';

export type ListRef = RefObject<Pick<FlatList, 'scrollToOffset'> | null>;

interface ListPlaceOptions {
  list: ListRef;
  offsets: RowOffsets;
  openingRow: number;
  /** Gives the new top row. While the rows are held, the list stays as it is whatever the answer. */
  onRowsChanged(before: { rows: readonly OutlineRow[]; topRow: number }, areHeld: boolean): number;
}

export interface ListPlace {
  /** New rows get a new list, which starts at their place. See `useListKey` for why. */
  start: { listKey: number; row: number };
  listEvents: Pick<FlatListProps<unknown>, 'onScroll' | 'onContentSizeChange'>;
  /** Call before a tapped branch folds, so that it stays under the finger. */
  holdRows(): void;
  scrollTo(row: number): void;
}

/** Remembers the top row of the activity list or the Gantt, and takes the list to its new place when the rows change. */
export function useListPlace({ list, offsets, openingRow, onRowsChanged }: ListPlaceOptions): ListPlace {
  const isFocused = useIsFocused();
  const [start, setStart] = useState({ listKey: 0, row: openingRow });
  const reachedStart = useRef<typeof start>(null);
  const topRow = useRef(openingRow);
  const areRowsHeld = useRef(false);
  const placed = useRef(offsets);

  const keepPlace = useEffectEvent(() => {
    // The place outlasts a search that finds nothing.
    if (placed.current === offsets || offsets.rows.length === 0) return;
    const areHeld = areRowsHeld.current;
    const row = onRowsChanged({ rows: placed.current.rows, topRow: topRow.current }, areHeld);
    placed.current = offsets;
    areRowsHeld.current = false;
    if (areHeld) return;
    topRow.current = row;
    setStart(({ listKey }) => ({ listKey: listKey + 1, row }));
  });
  useEffect(() => {
    if (isFocused) keepPlace();
  }, [isFocused, offsets]);

  const scrollTo = (row: number): void => {
    topRow.current = row;
    list.current?.scrollToOffset({ offset: offsets.offsetOf(row), animated: false });
  };
  const holdRows = useCallback(() => {
    areRowsHeld.current = true;
  }, []);
  return {
    start,
    listEvents: {
      // `initialScrollIndex` would leave the rows before it blank in a list too short to scroll.
      onContentSizeChange: (_, height) => {
        if (reachedStart.current === start || height === 0) return;
        reachedStart.current = start;
        scrollTo(start.row);
      },
      onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        // Fewer rows push the list up before they have been given their place.
        if (!isFocused || reachedStart.current !== start || placed.current !== offsets) return;
        const row = offsets.indexAt(contentOffset.y);
        // A row of the last screenful cannot reach the top, and is still the one to come back to.
        const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
        topRow.current = isAtEnd ? Math.max(row, topRow.current) : row;
      },
    },
    holdRows,
    scrollTo,
  };
}
