import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue, useEffect, type ReactElement } from 'react';

import { TabBar } from '@/components/tab-bar';
import { useOpenProject } from '@/hooks/use-open-project';
import type { TabRoutes } from '@/hooks/use-routes';
import { useIsShortWindow } from '@/hooks/use-short-window';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import { prepareIndexes } from '@/lib/model/project-index';
import { cardClosed } from '@/store/filter-slice';

import { ActivitiesScreen } from './activities';
import { GanttScreen } from './gantt';
import { LookAheadScreen } from './look-ahead';
import { OverviewScreen } from './overview';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function ScheduleTabs(): ReactElement {
  const dispatch = useAppDispatch();
  const { openingId, firstTab } = useOpenProject();
  const tabBarPosition = useIsShortWindow() ? 'left' : 'bottom';
  usePreparedIndexes();
  return (
    // The key gives another project fresh tabs, without the last one's zoom and scroll positions.
    <Tabs.Navigator
      key={openingId}
      initialRouteName={firstTab}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition }}
      screenListeners={({ route }) => ({ focus: () => route.name !== 'Activities' && dispatch(cardClosed()) })}
      screenLayout={({ children }) => <MountedInSlices>{children}</MountedInSlices>}
    >
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Activities" component={ActivitiesScreen} />
      <Tabs.Screen name="Gantt" component={GanttScreen} />
      <Tabs.Screen name="LookAhead" component={LookAheadScreen} />
    </Tabs.Navigator>
  );
}

/** They are built while the user reads Overview. Whatever is not ready by the first tap is worked out then. */
function usePreparedIndexes(): void {
  const { project, comparison } = useOpenProject();
  const { language } = useWording();
  useEffect(() => {
    const running = new AbortController();
    const pacer = new Pacer({ signal: running.signal });
    prepareIndexes(comparison ? [project, comparison.earlier] : [project], language, pacer).catch((error) => {
      if (!(error instanceof CancelledError)) throw error;
    });
    return () => running.abort();
  }, [project, comparison, language]);
}

/** A deferred render yields between components, so a tab's first rows never hold up a touch. */
function MountedInSlices({ children }: { children: ReactElement }): ReactElement | null {
  return useDeferredValue(true, false) ? children : null;
}
