import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BORDER, RADIUS, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

import { DIMMED } from './frame';
import { Icon, type IconName } from './icon';
import { Label } from './label';

interface ChipProps {
  title: string;
  isOn: boolean;
  onPress: () => void;
  role: 'checkbox' | 'radio' | 'button';
  /** For screen readers, where the title alone does not say what the chip is. */
  label?: string;
  /** For a title that is a name, and not a word of the app's own. */
  keepsCase?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ title, isOn, onPress, role, label, keepsCase, icon, disabled }: ChipProps): ReactElement {
  const { palette, target } = useLook();
  const ink = isOn ? 'onButton' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={label ?? title}
      aria-checked={role === 'button' ? undefined : isOn}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        { minHeight: target, minWidth: target, borderColor: isOn ? palette.buttonFrame : palette.frame },
        { backgroundColor: isOn ? palette.button : palette.page },
        keepsCase && styles.roomy,
        (pressed || disabled) && DIMMED,
      ]}
    >
      <Label
        capitals={!keepsCase}
        weight="heavy"
        centred
        size={keepsCase ? 'small' : 'caption'}
        ink={ink}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {title}
      </Label>
      {icon && <Icon name={icon} ink={ink} size={16} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    borderWidth: BORDER.rule,
    borderRadius: RADIUS.button,
  },
  roomy: { paddingHorizontal: SPACE.sm },
});
