import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { BORDER, RADIUS, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

import { DIMMED } from './frame';
import { Icon, type IconName } from './icon';
import { Label } from './label';

const ICON_SIZE = 16;
const LARGEST_SCALE = 1.5;

interface ChipProps {
  title: string;
  isOn: boolean;
  onPress: () => void;
  role: 'checkbox' | 'radio' | 'button';
  /** Screen readers say this where the title alone does not tell what the chip is. */
  label?: string;
  /** A title that is a name keeps its case, unlike the app's own words. */
  keepsCase?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

/** Paper's chip cannot say that it is checked, so the control around it takes the touch and speaks for it. */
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
      style={({ pressed }) => [styles.control, { minWidth: target }, (pressed || disabled) && DIMMED]}
    >
      <View aria-hidden style={styles.face}>
        <PaperChip
          mode="outlined"
          accessibilityRole="none"
          maxFontSizeMultiplier={LARGEST_SCALE}
          textStyle={styles.title}
          style={[
            styles.chip,
            { minHeight: target, borderColor: isOn ? palette.buttonFrame : palette.frame },
            { backgroundColor: isOn ? palette.button : palette.page },
            keepsCase && styles.roomy,
            icon && styles.beforeIcon,
          ]}
        >
          <Label
            capitals={!keepsCase}
            centred
            weight="heavy"
            size={keepsCase ? 'small' : 'caption'}
            ink={ink}
            maxFontSizeMultiplier={LARGEST_SCALE}
          >
            {title}
          </Label>
        </PaperChip>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} ink={ink} size={ICON_SIZE} />
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, maxWidth: '100%' },
  face: { pointerEvents: 'none' },
  chip: {
    flexDirection: 'column',
    justifyContent: 'center',
    paddingStart: SPACE.xs,
    paddingEnd: SPACE.xs,
    borderWidth: BORDER.rule,
    borderRadius: RADIUS.button,
  },
  title: { flexGrow: 1, flexShrink: 1, marginLeft: 0, marginRight: 0, textAlign: 'center' },
  roomy: { paddingStart: SPACE.sm, paddingEnd: SPACE.sm },
  beforeIcon: { paddingEnd: ICON_SIZE + SPACE.xs + 2 },
  icon: { position: 'absolute', top: 0, bottom: 0, end: SPACE.xs + BORDER.rule, justifyContent: 'center' },
});
