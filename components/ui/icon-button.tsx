import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BORDER, RADIUS } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

import { DIMMED } from './frame';
import { Icon, type IconName } from './icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'bare' | 'framed';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'bare', disabled }: IconButtonProps): ReactElement {
  const { palette, target } = useLook();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { width: target, minHeight: target },
        variant === 'framed' && { borderWidth: BORDER.rule, borderColor: palette.frame },
        pressed && { backgroundColor: palette.band },
        disabled && DIMMED,
      ]}
    >
      <Icon name={icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
});
