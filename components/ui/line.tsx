import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/metrics';

interface LineProps extends ViewProps {
  /** Goes on below when the width runs out, as it does with long words and large text. */
  wraps?: boolean;
  /** Pushes the first and last child to the ends. */
  spread?: boolean;
}

/** Children side by side. */
export function Line({ wraps, spread, style, ...rest }: LineProps): ReactElement {
  return <View {...rest} style={[styles.line, wraps && styles.wraps, spread && styles.spread, style]} />;
}

/** Takes the width that the rest of a line leaves. */
export function Fill({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm, rowGap: SPACE.xs },
  fill: { flex: 1 },
  wraps: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
