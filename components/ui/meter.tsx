import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

interface MeterProps {
  label: string;
  /** This runs from 0 to 1, and is null while the end is unknown. */
  fraction: number | null;
}

export function Meter({ label, fraction }: MeterProps): ReactElement {
  const { palette } = useLook();
  const track = [styles.track, { borderColor: palette.text, backgroundColor: palette.band }];
  // Paper fills from the left in a browser whatever the direction, so a known amount is drawn here.
  return fraction === null ? (
    <View style={track}>
      <ProgressBar indeterminate aria-label={label} style={styles.bar} />
    </View>
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={track}
    >
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: palette.normal }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACE.md + 2 * BORDER.rule, borderWidth: BORDER.rule },
  bar: { height: SPACE.md },
});
