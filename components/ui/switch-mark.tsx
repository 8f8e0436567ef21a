import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

/** This is only a picture of a switch. The row around it takes the touch and carries the state. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const { palette } = useLook();
  return (
    <View aria-hidden style={[styles.mark, { borderColor: isOn ? palette.normal : palette.muted }]}>
      <Switch value={isOn} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none', padding: 2, borderWidth: BORDER.rule, borderRadius: SPACE.lg },
});
