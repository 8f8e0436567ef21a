import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { withTapGuard } from '@/hooks/use-tap-guard';

import { Icon, type IconName } from './icon';
import { Label } from './label';
import { Fill, Line } from './line';
import { ListRow } from './list-row';
import { SwitchMark } from './switch-mark';

interface OptionRowProps {
  title: string;
  hint?: string;
  trailing?: string;
  onPress: () => void;
  /** This second control stands outside the row's own target. */
  action?: ReactNode;
  /** A checkbox, radio or switch draws its own mark, and a plain action brings an icon. */
  mark: { role: 'checkbox' | 'radio' | 'switch'; isOn: boolean } | { role: 'button'; icon: IconName };
}

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

export function OptionRow({ action, ...option }: OptionRowProps): ReactElement {
  const { palette } = useLook();
  if (!action) return <Option {...option} />;
  return (
    <View style={styles.line}>
      <Fill>
        <Option {...option} />
      </Fill>
      <View style={[styles.action, { borderColor: palette.band }]}>{action}</View>
    </View>
  );
}

function Option({ title, hint, trailing, onPress, mark }: OptionRowProps): ReactElement {
  const isOn = mark.role === 'button' ? undefined : mark.isOn;
  const label = [title, hint, trailing].filter(Boolean).join(', ');
  return (
    <ListRow
      role={mark.role}
      aria-checked={isOn}
      label={label}
      onPress={mark.role === 'button' ? withTapGuard(onPress) : onPress}
    >
      <Line>
        {mark.role !== 'switch' && (
          <Icon name={mark.role === 'button' ? mark.icon : MARKS[mark.role][Number(isOn)]} ink="normal" />
        )}
        <Fill>
          <Label weight={isOn === false ? 'medium' : 'bold'}>{title}</Label>
          {hint ? (
            <Label size="small" ink="muted">
              {hint}
            </Label>
          ) : null}
        </Fill>
        {trailing ? <Label weight="bold">{trailing}</Label> : null}
        {mark.role === 'switch' && <SwitchMark isOn={mark.isOn} />}
      </Line>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  action: { justifyContent: 'center', paddingEnd: SPACE.sm, borderBottomWidth: BORDER.rule },
});
