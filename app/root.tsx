import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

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
import { createAppStore, type Services } from '@/store';
import { startUp } from '@/store/start-up';

import { Navigator } from './navigator';

// The splash stays until the saved theme and language are known, so that the first screen does not flash.
void preventAutoHideAsync();

export function Root({ services }: { services?: Partial<Services> }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  // On mount, because Android may recreate the activity for a new file without restarting JavaScript.
  useEffect(() => void store.dispatch(startUp()), [store]);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <Provider store={store}>
          <WhenLoaded />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function WhenLoaded(): ReactElement | null {
  const hasSettings = useAppSelector((state) => state.settings.isLoaded);
  const [hasIcons, iconError] = useFonts(MaterialCommunityIcons.font);
  return hasSettings && (hasIcons || iconError) ? <StyledApp /> : null;
}

function StyledApp(): ReactElement {
  const look = LOOKS[useAppSelector((state) => state.settings.theme)];
  const language = useAppSelector((state) => state.settings.language);
  const { palette } = look;
  const wording = useMemo(() => createWording(language, messagesOf(language), deviceLocale()), [language]);
  const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);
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
          <StatusBar style={palette.isDark ? 'light' : 'dark'} />
          <PaperProvider theme={paperTheme}>
            <Navigator />
          </PaperProvider>
          <TapGuard />
        </Directed>
      </WordingContext>
    </LookContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
