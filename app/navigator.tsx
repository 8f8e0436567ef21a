import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';

import { NoticeBar } from '@/components/notice-bar';
import { navigationThemeOf } from '@/constants/library-themes';
import { useBrowserBack } from '@/hooks/use-browser-back';
import { useImportRouting } from '@/hooks/use-import-routing';
import { useLook } from '@/hooks/use-look';
import { OpenProjectContext, useOpenProject, useOpenProjectFromStore } from '@/hooks/use-open-project';
import type { StackRoutes } from '@/hooks/use-routes';
import { guardAgainstDoubleTap } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';

import { ChangesScreen } from './changes';
import { CodePageScreen } from './code-page';
import { DayScreen } from './day';
import { DetailScreen } from './detail';
import { ExportScreen } from './export';
import { FilesScreen } from './files';
import { HomeScreen } from './home';
import { ImportScreen } from './import';
import { PrivacyScreen } from './privacy';
import { ProjectsScreen } from './projects';
import { SettingsScreen } from './settings';
import { StartScreen } from './start';
import { ScheduleTabs } from './tabs/schedule-tabs';
import { TradeScreen } from './trade';
import { TradesScreen } from './trades';

const Stack = createNativeStackNavigator<StackRoutes>();

const AS_SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export function Navigator(): ReactElement {
  const { palette } = useLook();
  const { t, isRightToLeft } = useWording();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  const container = useNavigationContainerRef<StackRoutes>();
  const openProject = useOpenProjectFromStore();
  const [isReady, setIsReady] = useState(false);

  useImportRouting(container, isReady);
  useBrowserBack(container);

  return (
    <OpenProjectContext value={openProject}>
      <NavigationContainer
        ref={container}
        theme={theme}
        direction={isRightToLeft ? 'rtl' : 'ltr'}
        documentTitle={{ formatter: () => t('app.name') }}
        onStateChange={guardAgainstDoubleTap}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="Import" component={ImportScreen} options={{ gestureEnabled: false, animation: 'fade' }} />
          <Stack.Screen name="Files" component={FilesScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Group screenLayout={({ children }) => <WithOpenProject>{children}</WithOpenProject>}>
            {/* From iOS 26 a swipe anywhere means Back, which would take the Gantt's drag toward earlier dates. */}
            <Stack.Screen name="Schedule" component={ScheduleTabs} options={{ fullScreenGestureEnabled: false }} />
            <Stack.Screen name="Projects" component={ProjectsScreen} />
            <Stack.Screen name="Changes" component={ChangesScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Trades" component={TradesScreen} />
            <Stack.Screen name="CodePage" component={CodePageScreen} />
            <Stack.Screen name="Trade" component={TradeScreen} />
            <Stack.Screen name="Export" component={ExportScreen} options={AS_SHEET} />
            <Stack.Screen name="Start" component={StartScreen} options={AS_SHEET} />
            <Stack.Screen name="Day" component={DayScreen} options={AS_SHEET} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
      <NoticeBar />
    </OpenProjectContext>
  );
}

/** A screen that is sliding away may outlive its project. */
function WithOpenProject({ children }: { children: ReactElement }): ReactElement | null {
  return useOpenProject() ? children : null;
}
