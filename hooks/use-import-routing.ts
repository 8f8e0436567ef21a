import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { StackRoutes } from './use-routes';
import { useAppSelector } from './use-store';

/** A file can arrive on any screen, so the import and not a screen decides where the app goes. */
export function useImportRouting(container: NavigationContainerRef<StackRoutes>, isReady: boolean): void {
  const isImporting = useAppSelector(({ import: { phase } }) => phase === 'reading' || phase === 'asking');
  const hasFailed = useAppSelector((state) => state.import.phase === 'failed');
  const openingId = useAppSelector((state) => state.open?.openingId);
  const shownId = useRef<string>(undefined);

  const route = useEffectEvent(() => {
    const before = container.getRootState()?.routes ?? [];
    const routes: { key?: string; name: string; params?: object }[] = [{ key: before[0]?.key, name: 'Home' }];
    if (isImporting) routes.push({ name: 'Import' });
    else if (openingId && openingId !== shownId.current) routes.push({ name: 'Schedule' });
    // A correction closes the open project, and the user may have more to make.
    else if (!hasFailed) routes.push(...before.filter(({ name }) => name === 'Files'));
    if (!isImporting) shownId.current = openingId;
    container.resetRoot({ index: routes.length - 1, routes });
  });
  useEffect(() => {
    if (isReady) route();
  }, [isReady, isImporting, hasFailed, openingId]);
}
