import { useDeferredValue, useMemo } from 'react';

import type { ActivityFilter } from '@/lib/queries/filter';
import {
  firstMondayOf,
  lookAheadOf,
  lookAheadSpan,
  type LookAhead,
  type LookAheadOptions,
} from '@/lib/queries/look-ahead';
import { outlineOf, type Folds, type Outline } from '@/lib/queries/outline';
import { foldsOf } from '@/store/filter-slice';
import { selectChoices } from '@/store/open-slice';

import { useOpenProject } from './use-open-project';
import { useAppSelector } from './use-store';
import { useWording } from './use-wording';

/** A card of Overview filters the list alone. The other tabs stay mounted behind it, and keep their rows. */
function useFilterOf(followsCard: boolean): ActivityFilter {
  const { language } = useWording();
  const card = useAppSelector(({ filter }) => (followsCard ? filter.card : null));
  const chips = useAppSelector(({ filter }) => (card ?? filter).chips);
  const trades = useAppSelector((state) => selectChoices(state).trades);
  // The finder changes when the comparison arrives, and new rows would stop a list that is being scrolled.
  const rowFinder = useAppSelector(({ open }) =>
    trades.edits.some(({ ticks }) => ticks.length > 0) ? open?.rowFinder : undefined,
  );
  const showsAllTrades = card?.showsAllTrades;
  return useMemo(
    () => ({ ...chips, ...trades, language, rowFinder, ...(showsAllTrades && { choices: [] }) }),
    [chips, trades, language, rowFinder, showsAllTrades],
  );
}

/** Gives the filter of the tab in front. */
export function useFilter(): ActivityFilter {
  return useFilterOf(true);
}

function useFoldsOf(followsCard: boolean): Folds {
  return useAppSelector(({ filter }) => foldsOf((followsCard && filter.card) || filter));
}

function useOptions(filter: ActivityFilter): LookAheadOptions {
  const { referenceDay, today, comparison } = useOpenProject();
  const shiftWeeks = useAppSelector((state) => state.filter.shiftWeeks);
  // The weeks also change by themselves, when a new week begins.
  const { first, last } = lookAheadSpan(firstMondayOf(referenceDay, shiftWeeks));
  const onlyDay = useAppSelector(({ filter: { onlyDay: day } }) =>
    day !== null && day >= first && day <= last ? day : null,
  );
  const isOverdueOpen = useAppSelector((state) => state.filter.isOverdueOpen);
  const isMovedOutOpen = useAppSelector((state) => state.filter.isMovedOutOpen);
  return useMemo(
    () => ({ filter, referenceDay, today, comparison, shiftWeeks, onlyDay, isOverdueOpen, isMovedOutOpen }),
    [filter, referenceDay, today, comparison, shiftWeeks, onlyDay, isOverdueOpen, isMovedOutOpen],
  );
}

/** The rows are deferred, so that a chip or a keystroke shows at once and they follow. */
export function useOutline(tab: 'list' | 'gantt'): { outline: Outline; folds: Folds; isFromCard: boolean } {
  const { project, referenceDay } = useOpenProject();
  const isList = tab === 'list';
  const filter = useDeferredValue(useFilterOf(isList));
  const folds = useDeferredValue(useFoldsOf(isList));
  const isFromCard = useDeferredValue(useAppSelector((state) => isList && state.filter.card !== null));
  const outline = useMemo(
    () => outlineOf(project, { filter, referenceDay, comparison: null, folds, datedOnly: !isList }),
    [project, filter, referenceDay, folds, isList],
  );
  return { outline, folds, isFromCard };
}

export function useLookAhead(): { lookAhead: LookAhead; options: LookAheadOptions } {
  const { project, comparison } = useOpenProject();
  const chosen = useDeferredValue(useOptions(useFilterOf(false)));
  return useMemo(() => {
    // The comparison is not deferred, since it must never meet another reading of the project.
    const options = { ...chosen, comparison };
    return { lookAhead: lookAheadOf(project, options), options };
  }, [project, chosen, comparison]);
}

/** Gives all that decides the rows of the screens, and so of their exports. */
export function useView(): LookAheadOptions & { folds: Folds } {
  const options = useOptions(useFilter());
  const folds = useFoldsOf(true);
  return useMemo(() => ({ ...options, folds }), [options, folds]);
}
