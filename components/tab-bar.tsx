import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import type { TabRoutes } from '@/hooks/use-routes';
import { useIsShortWindow } from '@/hooks/use-short-window';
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

/** iOS has no trait for a tab, so VoiceOver would not say that one can be tapped. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** In a short window it is a rail at the side. The titles ignore the phone's text size, as the platforms' own do. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { palette, target, hasLargeText } = useLook();
  const { t } = useWording();
  const side = Math.max(insets.left, insets.right);
  const isRail = useIsShortWindow();
  const placing = isRail
    ? [styles.rail, { paddingTop: insets.top, paddingStart: side }]
    : [styles.bar, { paddingHorizontal: side }];
  return (
    <View
      role="tablist"
      style={[placing, { paddingBottom: insets.bottom, borderColor: palette.frame, backgroundColor: palette.page }]}
    >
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
            role={TAB_ROLE}
            aria-label={t(title)}
            aria-selected={isOpen}
            onPress={open}
            style={({ pressed }) => [
              styles.tab,
              { minHeight: target, minWidth: target },
              isRail && styles.railTab,
              isOpen && { backgroundColor: palette.button },
              pressed && DIMMED,
            ]}
          >
            <Icon name={icon} ink={ink} />
            {/* Four titles must share 320 dp, which large ones do only in small letters. */}
            <Label
              capitals={!hasLargeText}
              centred
              size="caption"
              weight="heavy"
              ink={ink}
              allowFontScaling={false}
              style={styles.title}
            >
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
  rail: { borderEndWidth: BORDER.frame },
  railTab: { paddingHorizontal: SPACE.xs },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', padding: 2 },
  title: { letterSpacing: 0 },
});
