import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER, COLUMN_WIDTH, RADIUS, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';

import { IconButton } from './icon-button';
import { TapGuard } from './tap-guard';
import { TopBar } from './top-bar';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Rises from the bottom, over the screen that it belongs to. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { palette } = useLook();
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  // Android leaves a search's keyboard up, where it would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View style={[styles.scrim, { backgroundColor: palette.scrim }]}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={[styles.outside, { minHeight: top + SPACE.md }]}
      />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { backgroundColor: palette.page, borderColor: palette.frame }]}
      >
        <TopBar title={title}>
          <IconButton icon="close" label={t('action.close')} onPress={onClose} />
        </TopBar>
        <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>{children}</ScrollView>
      </View>
      {/* iOS presents a sheet above the root's own guard. */}
      <TapGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  outside: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderWidth: BORDER.frame,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
});
