import { useCallback } from 'react';

import { tapLightly } from '@/device/haptics';
import { isNode, type OutlineRow } from '@/lib/queries/tree';
import { branchToggled } from '@/store/filter-slice';

import { useRoutes } from './use-routes';
import { useAppDispatch } from './use-store';

/** A branch folds or unfolds, and an activity opens its detail. */
export function useRowPress(beforeFold?: () => void): (row: OutlineRow) => void {
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  return useCallback(
    (row) => {
      if (!isNode(row)) return routes.navigate('Detail', { rowId: row.id });
      tapLightly();
      beforeFold?.();
      dispatch(branchToggled(row.id));
    },
    [dispatch, routes, beforeFold],
  );
}
