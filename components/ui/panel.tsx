import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { Surface } from 'react-native-paper';

import { RADIUS, SPACE } from '@/constants/metrics';
import type { Ink } from '@/constants/palettes';
import { useLook } from '@/hooks/use-look';
import { withTapGuard } from '@/hooks/use-tap-guard';

import { InAlertContext } from './announcement';
import { frameStyle } from './frame';

interface PanelProps {
  children: ReactNode;
  ink?: Ink;
  role?: 'alert';
  style?: StyleProp<ViewStyle>;
}

export function Panel({ children, ink = 'frame', role, style }: PanelProps): ReactElement {
  const { palette } = useLook();
  return (
    <Surface mode="flat" role={role} style={[styles.panel, frameStyle(palette[ink]), style]}>
      <InAlertContext value={role === 'alert'}>{children}</InAlertContext>
    </Surface>
  );
}

interface PanelButtonProps extends Pick<PanelProps, 'children' | 'style'>, Pick<PressableProps, 'onLongPress'> {
  label: string;
  onPress: () => void;
  isDimmed?: boolean;
}

export function PanelButton({
  children,
  label,
  isDimmed,
  style,
  onPress,
  onLongPress,
}: PanelButtonProps): ReactElement {
  const { palette } = useLook();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={withTapGuard(onPress)}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.panel,
        frameStyle(isDimmed ? palette.band : palette.frame, pressed),
        { backgroundColor: palette.page },
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACE.sm + SPACE.xs, gap: SPACE.xs, borderRadius: RADIUS.panel },
});
