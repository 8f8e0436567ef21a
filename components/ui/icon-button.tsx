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
  variant?: 'bare' | 'framed' | 'main';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'bare', disabled }: IconButtonProps): ReactElement {
  const { palette, target } = useLook();
  const isMain = variant === 'main';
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
        isMain && { borderWidth: BORDER.rule, borderColor: palette.buttonFrame, backgroundColor: palette.button },
        pressed && (isMain ? DIMMED : { backgroundColor: palette.band }),
        disabled && DIMMED,
      ]}
    >
      <Icon name={icon} ink={isMain ? 'onButton' : 'text'} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
});
