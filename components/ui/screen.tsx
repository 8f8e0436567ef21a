import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER, COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useIsShortWindow } from '@/hooks/use-short-window';

interface ScreenProps {
  children: ReactNode;
  /** The tab bar keeps clear of its own edge. */
  isTab?: boolean;
}

/** Keeps its content clear of the system's bars, and of the keyboard, which lies over an edge-to-edge window. */
export function Screen({ children, isTab }: ScreenProps): ReactElement {
  const { palette } = useLook();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const side = Math.max(left, right);
  const clearance = {
    paddingTop: top,
    paddingBottom: isTab && !isShort ? 0 : bottom,
    paddingStart: isTab && isShort ? 0 : side,
    paddingEnd: side,
  };
  return (
    <View style={[styles.screen, clearance, { backgroundColor: palette.page }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>;
}

/** Keeps panels and buttons inside the screen's margins. */
export function Stacked({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.stacked, style]} />;
}

/** Stays under the thumb while the rest scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { palette } = useLook();
  return <View style={[styles.footer, { borderColor: palette.band }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingBottom: SPACE.sm },
  stacked: { padding: SPACE.md, gap: SPACE.md },
  footer: {
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.sm + SPACE.xs,
    borderTopWidth: BORDER.rule,
  },
});
