import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/metrics';

interface LineProps extends ViewProps {
  /** Long words and large text may need a second line. */
  wraps?: boolean;
  /** The first and last child then stand at the ends. */
  spread?: boolean;
}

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
