import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

import { Label } from './label';

const SHOWN_MS = 4000;

/** Lies over the foot of the view around it for a moment, and takes no touch. */
export function Notice({ children, onGone }: { children: string; onGone: () => void }): ReactElement {
  const { palette } = useLook();
  return (
    <Snackbar
      visible
      // iOS has no live regions, so the label speaks on both phones.
      accessibilityLiveRegion="none"
      duration={SHOWN_MS}
      onDismiss={onGone}
      elevation={0}
      wrapperStyle={styles.wrapper}
      style={[styles.notice, { backgroundColor: palette.text }]}
    >
      <Label role="alert" size="small" weight="medium" ink="page">
        {children}
      </Label>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: 'none', paddingBottom: 0, paddingHorizontal: 0 },
  notice: { borderRadius: RADIUS.button },
});
