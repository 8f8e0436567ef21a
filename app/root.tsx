import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '@/components/error-boundary';
import { Directed } from '@/components/ui/direction';
import { TapGuard } from '@/components/ui/tap-guard';
import { paperThemeOf } from '@/constants/library-themes';
import { messagesOf } from '@/data/locales';
import { deviceLocale } from '@/device/locale';
import { paintSystem } from '@/device/system-bars';
import { LookContext, LOOKS } from '@/hooks/use-look';
import { useAppSelector } from '@/hooks/use-store';
import { noteTouch } from '@/hooks/use-tap-guard';
import { WordingContext } from '@/hooks/use-wording';
import { createWording } from '@/lib/wording/wording';
import { createAppStore } from '@/store';
import { shutDown, startUp } from '@/store/start-up';

import { Navigator } from './navigator';

// The splash stays until the saved theme and language are known, so that the first screen does not flash.
void preventAutoHideAsync();

export function Root(): ReactElement {
  const [store, setStore] = useState(() => createAppStore());
  // This runs on mount, because Android may recreate the activity without restarting JavaScript.
  useEffect(() => {
    void store.dispatch(startUp());
    return () => store.dispatch(shutDown());
  }, [store]);
  // A new store holds nothing of what led to a fault, and has no schedule open.
  const restart = (): void => setStore(createAppStore());
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <Provider store={store}>
          <WhenLoaded>
            <ErrorBoundary onHome={restart}>
              <Navigator />
            </ErrorBoundary>
          </WhenLoaded>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function WhenLoaded({ children }: { children: ReactElement }): ReactElement | null {
  const hasSettings = useAppSelector((state) => state.settings.isLoaded);
  const [hasIcons, iconError] = useFonts(MaterialCommunityIcons.font);
  return hasSettings && (hasIcons || iconError) ? <Styled>{children}</Styled> : null;
}

function Styled({ children }: { children: ReactElement }): ReactElement {
  const look = LOOKS[useAppSelector((state) => state.settings.theme)];
  const language = useAppSelector((state) => state.settings.language);
  const { palette } = look;
  const wording = useMemo(() => createWording(language, messagesOf(language), deviceLocale()), [language]);
  const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);
  const barInk = palette.isDark ? 'light' : 'dark';
  useEffect(() => paintSystem(palette), [palette]);
  useEffect(() => hideSplash(), []);
  return (
    <LookContext value={look}>
      <WordingContext value={wording}>
        <Directed
          direction={wording.isRightToLeft ? 'rtl' : 'ltr'}
          style={styles.fill}
          onStartShouldSetResponderCapture={noteTouch}
        >
          <StatusBar style={barInk} />
          <NavigationBar style={barInk} />
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          <TapGuard />
        </Directed>
      </WordingContext>
    </LookContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
