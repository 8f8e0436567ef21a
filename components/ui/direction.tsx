import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextStyle, type ViewProps } from 'react-native';

import type { Wording } from '@/lib/wording/wording';

const IS_WEB = Platform.OS === 'web';

interface DirectedProps extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/** Lays its children out in one direction. A phone takes that from the style, and a browser only from `dir`. */
export function Directed({ direction, style, ...rest }: DirectedProps): ReactElement {
  return IS_WEB ? (
    <View {...rest} {...{ dir: direction }} style={style} />
  ) : (
    <View {...rest} style={[style, { direction }]} />
  );
}

/** Aligns text with the layout, whatever script it is in. A phone mirrors "left" by itself, and a browser does not. */
export function alignedToStart({ isRightToLeft }: Wording): TextStyle {
  return IS_WEB && isRightToLeft ? styles.right : styles.left;
}

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
});
