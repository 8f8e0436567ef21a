import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuardedSpot } from '@/hooks/use-tap-guard';

import { Directed } from './direction';

/** The second tap may land this far from the first. */
const REACH = 40;

/** Catches the second tap of a double tap. It goes last in a view that fills the window. */
export function TapGuard(): ReactElement | null {
  const spot = useGuardedSpot();
  if (!spot) return null;
  return (
    <Directed direction="ltr" style={styles.window}>
      <View
        testID="tap-guard"
        collapsable={false}
        style={[styles.patch, { left: spot.x - REACH, top: spot.y - REACH }]}
      />
    </Directed>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  patch: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
