import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { tapLightly } from '@/device/haptics';
import { isRemoved } from '@/lib/changes/comparison';
import { isNode, type OutlineRow } from '@/lib/model/tree';
import type { RootState } from '@/store';
import { branchToggled } from '@/store/filter-slice';

import { useRoutes } from './use-routes';
import { useAppDispatch } from './use-store';

/** A branch folds or unfolds, and an activity opens its detail. */
export function useRowPress(beforeFold?: () => void): (row: OutlineRow) => void {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const routes = useRoutes();
  return useCallback(
    (row) => {
      if (!isNode(row))
        return routes.navigate('Detail', {
          rowId: row.id,
          isRemoved: isRemoved(row, store.getState().open?.comparison ?? null),
        });
      tapLightly();
      beforeFold?.();
      dispatch(branchToggled(row.id));
    },
    [dispatch, store, routes, beforeFold],
  );
}
