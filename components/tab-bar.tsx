import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BORDER, SPACE, TYPE_SIZE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import type { TabRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import type { MessageKey } from '@/lib/wording/wording';

import { DIMMED } from './ui/frame';
import { Icon, type IconName } from './ui/icon';
import { Label } from './ui/label';

const TABS: Record<keyof TabRoutes, { title: MessageKey; icon: IconName }> = {
  Overview: { title: 'tab.overview', icon: 'view-dashboard' },
  Activities: { title: 'tab.activities', icon: 'file-tree' },
  Gantt: { title: 'tab.gantt', icon: 'chart-gantt' },
  LookAhead: { title: 'tab.lookAhead', icon: 'calendar-week' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { palette, target } = useLook();
  const { t } = useWording();
  const clearance = { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <View role="tablist" style={[styles.bar, clearance, { borderColor: palette.frame, backgroundColor: palette.page }]}>
      {state.routes.map(({ key, name }, index) => {
        const { title, icon } = TABS[name as keyof TabRoutes];
        const isOpen = index === state.index;
        const ink = isOpen ? 'onButton' : 'text';
        const open = (): void => {
          // Lists listen for this, and go back to their top when their own tab is pressed again.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        };
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={t(title)}
            aria-selected={isOpen}
            onPress={open}
            style={({ pressed }) => [
              styles.tab,
              { minHeight: target + SPACE.sm, minWidth: target },
              isOpen && { backgroundColor: palette.button },
              pressed && DIMMED,
            ]}
          >
            <Icon name={icon} ink={ink} />
            <Label capitals centred ink={ink} allowFontScaling={false} style={styles.title}>
              {t(title)}
            </Label>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: BORDER.frame },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', padding: 2 },
  // Four titles must share 320 dp, so these keep one size, as the platforms' own tab bars do.
  title: { fontSize: TYPE_SIZE.caption, letterSpacing: 0 },
});
