import { useDeferredValue, useMemo } from 'react';

import type { ActivityFilter } from '@/lib/queries/filter';
import { DEFAULT_VIEW, lookAheadOf, type LookAhead, type LookAheadOptions } from '@/lib/queries/look-ahead';
import { outlineOf, type Folds, type Outline } from '@/lib/queries/outline';
import { listingOf, type Listing } from '@/store/filter-slice';

import { useOpenProject } from './use-open-project';
import { useAppSelector } from './use-store';

/** Deferred, so that a chip or a keystroke shows at once and the rows follow. */
function useListing(): Listing {
  return listingOf(useDeferredValue(useAppSelector((state) => state.filter)));
}

export function useOutline(datedOnly: boolean): { outline: Outline; filter: ActivityFilter; folds: Folds } {
  const { project, referenceDay } = useOpenProject();
  const { filter, folds } = useListing();
  return useMemo(
    () => ({ outline: outlineOf(project, { filter, referenceDay, folds, datedOnly }), filter, folds }),
    [project, filter, referenceDay, folds, datedOnly],
  );
}

export function useLookAhead(): { lookAhead: LookAhead; options: LookAheadOptions } {
  const { project, referenceDay } = useOpenProject();
  const { filter, shiftWeeks, isOverdueOpen } = useListing();
  return useMemo(() => {
    const options = { ...DEFAULT_VIEW, filter, referenceDay, shiftWeeks, isOverdueOpen };
    return { lookAhead: lookAheadOf(project, options), options };
  }, [project, filter, referenceDay, shiftWeeks, isOverdueOpen]);
}

/** All that decides the rows of the screens, and so of their exports. */
export function useView(): LookAheadOptions & { folds: Folds } {
  const { referenceDay } = useOpenProject();
  const state = useAppSelector((root) => root.filter);
  return useMemo(() => ({ ...DEFAULT_VIEW, ...listingOf(state), referenceDay }), [referenceDay, state]);
}
