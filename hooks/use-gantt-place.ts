import { useMemo } from 'react';

import { RowOffsets } from '@/lib/drawing/row-offsets';
import type { Day } from '@/lib/model/wall-time';
import { dayOfWorkInView, placeOfWork, topRowAfter, type GanttPlace, type GanttRows } from '@/lib/queries/gantt-view';

import { useListPlace, type ListPlace, type ListRef } from './use-list-place';
import type { Timeline } from './use-timeline';

interface PlaceOptions {
  gantt: GanttRows;
  timeline: Timeline;
  list: ListRef;
  openingRow: number;
  /** The chart goes here from a day with no work in sight. */
  home: () => GanttPlace;
  rowHeight: number;
  rowCount: number;
}

interface PlaceKeeper extends ListPlace {
  /** Goes to a day's work. If there is none to see from that day, goes home, and tells which day that is. */
  goTo(day: Day): Day | null;
}

/** Moves the Gantt's rows and its time together, so that no change leaves the user on an empty grid. */
export function useGanttPlace(options: PlaceOptions): PlaceKeeper {
  const { gantt, timeline, list, openingRow, home, rowHeight, rowCount } = options;
  const offsets = useMemo(() => new RowOffsets(gantt.rows, rowHeight), [gantt, rowHeight]);
  const listPlace = useListPlace({
    list,
    offsets,
    openingRow,
    onRowsChanged: (before, areHeld) => {
      const view = { topRow: before.topRow, rowCount, days: timeline.daysInView(), day: timeline.dayInView() };
      const topRow = areHeld ? view.topRow : topRowAfter(gantt, before.rows, view);
      const day = dayOfWorkInView(gantt, { ...view, topRow });
      if (day !== null) timeline.jumpTo(day);
      return topRow;
    },
  });

  return {
    ...listPlace,
    goTo: (day) => {
      const nearest = placeOfWork(gantt, day, rowCount);
      const { first, last } = timeline.daysAround(day);
      const isInSight = nearest.day >= first && nearest.day <= last;
      const place = isInSight ? { ...nearest, day } : home();
      timeline.jumpTo(place.day);
      listPlace.scrollTo(place.topRow);
      return isInSight ? null : place.day;
    },
  };
}
