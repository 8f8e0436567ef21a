import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { withTapGuard } from '@/hooks/use-tap-guard';

import { frameStyle } from './frame';
import { Icon, type IconName } from './icon';
import { Label } from './label';

interface ButtonProps {
  title: string;
  /** Screen readers say this, where several buttons have one title. */
  label?: string;
  onPress: () => void;
  variant?: 'main' | 'plain';
  size?: 'regular' | 'large';
  icon?: IconName;
}

export function Button({ title, label = title, onPress, variant = 'main', size, icon }: ButtonProps): ReactElement {
  const { palette, target } = useLook();
  const isMain = variant === 'main';
  const ink = isMain ? 'onButton' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={withTapGuard(onPress)}
      style={({ pressed }) => [
        styles.button,
        frameStyle(isMain ? palette.buttonFrame : palette.frame, pressed),
        { minHeight: size === 'large' ? target + SPACE.lg : target },
        { backgroundColor: isMain ? palette.button : palette.page },
      ]}
    >
      {icon && <Icon name={icon} ink={ink} />}
      <Label capitals centred size={size === 'large' ? 'title' : 'body'} ink={ink}>
        {title}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
});
