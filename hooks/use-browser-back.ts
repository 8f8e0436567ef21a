import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { keepHistoryDeep, listenForBrowserBack } from '@/device/browser-history';
import { cancelImport } from '@/store/import/open';

import type { StackRoutes } from './use-routes';
import { useAppDispatch } from './use-store';

/** Makes a browser's Back do what Android's does. Without it, Back would leave the app from any screen. */
export function useBrowserBack(container: NavigationContainerRef<StackRoutes>): void {
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      container.addListener('state', () => {
        const { index = 0, routes = [] } = container.getRootState() ?? {};
        // Back from another tab leads to Overview first.
        keepHistoryDeep(index + routes.filter(({ state }) => (state?.index ?? 0) > 0).length);
      }),
    [container],
  );
  useEffect(
    () =>
      listenForBrowserBack(() => {
        if (!container.canGoBack()) return false;
        if (container.getCurrentRoute()?.name === 'Import') dispatch(cancelImport());
        else container.goBack();
        return true;
      }),
    [container, dispatch],
  );
}
