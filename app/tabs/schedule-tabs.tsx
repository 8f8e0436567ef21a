import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactElement } from 'react';

import { TabBar } from '@/components/tab-bar';
import { useOpenProject } from '@/hooks/use-open-project';
import type { TabRoutes } from '@/hooks/use-routes';

import { ActivitiesScreen } from './activities';
import { GanttScreen } from './gantt';
import { LookAheadScreen } from './look-ahead';
import { OverviewScreen } from './overview';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function ScheduleTabs(): ReactElement {
  const { project } = useOpenProject();
  return (
    // The key gives another project fresh tabs, without the last one's zoom and scroll positions.
    <Tabs.Navigator
      key={project.id}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <MountedInSlices>{children}</MountedInSlices>}
    >
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Activities" component={ActivitiesScreen} />
      <Tabs.Screen name="Gantt" component={GanttScreen} />
      <Tabs.Screen name="LookAhead" component={LookAheadScreen} />
    </Tabs.Navigator>
  );
}

/** A deferred render yields between components, so a tab's first rows never hold up a touch. */
function MountedInSlices({ children }: { children: ReactElement }): ReactElement | null {
  return useDeferredValue(true, false) ? children : null;
}
