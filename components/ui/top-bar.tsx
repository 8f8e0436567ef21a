import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';

import { IconButton } from './icon-button';
import { Label } from './label';

interface TopBarProps {
  title: string | ReactElement;
  onBack?: () => void;
  /** The children stand after the title. */
  children?: ReactNode;
}

export function TopBar({ title, onBack, children }: TopBarProps): ReactElement {
  const { palette, target } = useLook();
  const { t } = useWording();
  return (
    <View style={[styles.bar, { minHeight: target + SPACE.sm, borderColor: palette.frame }]}>
      {onBack && <IconButton icon="arrow-left" label={t('action.back')} onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.inset]}>
        {typeof title === 'string' ? (
          <Label role="heading" capitals size={onBack ? 'lead' : 'title'} maxFontSizeMultiplier={1.3}>
            {title}
          </Label>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs, borderBottomWidth: BORDER.frame },
  title: { flex: 1, paddingVertical: SPACE.xs, paddingEnd: SPACE.sm },
  inset: { paddingStart: SPACE.md - SPACE.xs },
});
