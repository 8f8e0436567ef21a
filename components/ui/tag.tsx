import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, RADIUS } from '@/constants/metrics';
import type { Ink } from '@/constants/palettes';
import { useLook } from '@/hooks/use-look';

import { Label } from './label';

export function Tag({ children, ink = 'text' }: { children: string; ink?: Ink }): ReactElement {
  const { palette } = useLook();
  return (
    <Label capitals size="caption" ink={ink} style={[styles.tag, { borderColor: palette[ink] }]}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 0, paddingHorizontal: 3, letterSpacing: 0, borderWidth: BORDER.rule, borderRadius: RADIUS.tag },
});
