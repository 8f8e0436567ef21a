import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { Day } from '@/lib/model/wall-time';
import type { ActivityFilter } from '@/lib/queries/filter';
import {
  dayOfWorkInView,
  indexNear,
  placeOfWork,
  showsWork,
  type GanttPlace,
  type GanttRows,
  type GanttView,
} from '@/lib/queries/gantt-view';
import type { DaySpan } from '@/lib/queries/tree';

import type { Timeline } from './use-timeline';

interface PlaceOptions {
  gantt: GanttRows;
  filter: ActivityFilter;
  timeline: Timeline;
  list: RefObject<Pick<FlatList, 'scrollToOffset'> | null>;
  /** Where the chart opens, and where a new filter takes it. */
  home: () => GanttPlace;
  rowHeight: number;
  rowCount: number;
}

interface PlaceKeeper {
  /** New rows get a new list, which starts at their place. See `useListKey` for why. */
  listKey: number;
  listEvents: Pick<FlatListProps<unknown>, 'onScroll' | 'onContentSizeChange'>;
  /** Call before a tapped branch folds, so that it stays under the finger. */
  holdRows(): void;
  /** Goes to a day's work. If there is none to see from that day, goes home, and tells which day that is. */
  goTo(day: Day): Day | null;
}

const isWithin = (day: Day, { first, last }: DaySpan): boolean => day >= first && day <= last;

/** Moves the Gantt's rows and its time together, so that no change leaves the user on an empty grid. */
export function useGanttPlace(options: PlaceOptions): PlaceKeeper {
  const { gantt, filter, timeline, list, home, rowHeight, rowCount } = options;
  const isFocused = useIsFocused();
  const [start, setStart] = useState(() => ({ listKey: 0, row: home().topRow }));
  const reachedStart = useRef<typeof start>(null);
  const topRow = useRef(start.row);
  const areRowsHeld = useRef(false);
  const placed = useRef({ gantt, filter, rowHeight });

  const viewAt = (row: number): GanttView => ({ topRow: row, rowCount, days: timeline.daysInView() });
  const scrollTo = (row: number): void => {
    topRow.current = row;
    list.current?.scrollToOffset({ offset: row * rowHeight, animated: false });
  };
  const renewListAt = (row: number): void => {
    topRow.current = row;
    setStart(({ listKey }) => ({ listKey: listKey + 1, row }));
  };

  const keepPlace = useEffectEvent(() => {
    const before = placed.current;
    if (before.gantt === gantt && before.rowHeight === rowHeight) return;
    placed.current = { gantt, filter, rowHeight };
    const wereRowsHeld = areRowsHeld.current;
    areRowsHeld.current = false;

    if (before.filter !== filter) {
      const place = home();
      timeline.jumpTo(place.day);
      return renewListAt(place.topRow);
    }
    const lastRows = before.gantt.rows;
    const view = viewAt(indexNear(gantt, lastRows[Math.min(topRow.current, lastRows.length - 1)]));
    if (wereRowsHeld) {
      const day = showsWork(gantt, view) ? null : dayOfWorkInView(gantt, view);
      if (day !== null) timeline.jumpTo(day);
    } else if (showsWork(gantt, view)) {
      renewListAt(view.topRow);
    } else {
      const place = placeOfWork(gantt, timeline.dayInView(), rowCount);
      if (!isWithin(place.day, view.days)) timeline.jumpTo(place.day);
      renewListAt(place.topRow);
    }
  });
  useEffect(() => {
    if (isFocused) keepPlace();
  }, [isFocused, gantt, rowHeight]);

  return {
    listKey: start.listKey,
    listEvents: {
      // Not `initialScrollIndex`, which leaves the rows before it blank in a list too short to scroll.
      onContentSizeChange: (_, height) => {
        if (reachedStart.current === start || height === 0) return;
        reachedStart.current = start;
        scrollTo(start.row);
      },
      onScroll: ({ nativeEvent }) => {
        // Fewer rows push the list up before they have been given their place.
        if (!isFocused || reachedStart.current !== start || placed.current.gantt !== gantt) return;
        topRow.current = Math.max(0, Math.round(nativeEvent.contentOffset.y / rowHeight));
      },
    },
    holdRows: () => {
      areRowsHeld.current = true;
    },
    goTo: (day) => {
      const nearest = placeOfWork(gantt, day, rowCount);
      const isInSight = isWithin(nearest.day, timeline.daysAround(day));
      const place = isInSight ? { ...nearest, day } : home();
      timeline.jumpTo(place.day);
      scrollTo(place.topRow);
      return isInSight ? null : place.day;
    },
  };
}
