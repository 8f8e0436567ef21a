import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

interface ListRowProps extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode;
  label: string;
  /** A row that heads others is a band. */
  isBand?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({ children, label, isBand = false, style, ...rest }: ListRowProps): ReactElement {
  const { palette, target } = useLook();
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [
        styles.row,
        { minHeight: target, backgroundColor: isBand === pressed ? palette.page : palette.band },
        { borderColor: isBand ? palette.page : palette.band },
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: BORDER.rule,
  },
});
