import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BORDER, RADIUS, SPACE } from '@/constants/metrics';
import type { Ink } from '@/constants/palettes';
import { tapLightly } from '@/device/haptics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Day } from '@/lib/model/wall-time';
import { spanText } from '@/lib/wording/spans';
import { weekToggled } from '@/store/filter-slice';

import { DIMMED } from '../ui/frame';
import { Icon, type IconName } from '../ui/icon';
import { Label } from '../ui/label';
import { WeekStripHeader } from './week-strip';

interface BandProps {
  children: ReactNode;
  ink?: Ink;
  /** Long words and large text then put its buttons one above the other. */
  wraps?: boolean;
}

/** The ground of a heading. It is opaque, because rows scroll under it. */
export function Band({ children, ink = 'frame', wraps }: BandProps): ReactElement {
  const { palette } = useLook();
  return (
    <View style={[styles.band, wraps && styles.wraps, { backgroundColor: palette.band, borderColor: palette[ink] }]}>
      {children}
    </View>
  );
}

interface BlockButtonProps {
  title: string;
  count: number;
  /** A second line, which says what the block is. */
  detail?: string;
  /** A block that folds says whether it is open. A button that does something else brings an icon. */
  mark: { isOpen: boolean } | { icon: IconName };
  ink?: Ink;
  onPress: () => void;
}

export function BlockButton({ title, count, detail, mark, ink, onPress }: BlockButtonProps): ReactElement {
  const { t, number } = useWording();
  const { target } = useLook();
  const isOpen = 'isOpen' in mark ? mark.isOpen : undefined;
  const icon = 'icon' in mark ? mark.icon : isOpen ? 'chevron-down' : 'chevron-right';
  return (
    <Pressable
      role="button"
      aria-label={[title, detail, t('unit.activities', { count })].filter(Boolean).join(', ')}
      aria-expanded={isOpen}
      onPress={() => {
        tapLightly();
        onPress();
      }}
      style={({ pressed }) => [styles.button, styles.wide, { minHeight: target }, pressed && DIMMED]}
    >
      <Icon name={icon} ink={ink} />
      <View style={styles.titles}>
        <Label capitals size="small" ink={ink} maxFontSizeMultiplier={1.3}>
          {`${title}\u00a0· ${number(count)}`}
        </Label>
        {detail !== undefined && (
          <Label size="caption" weight="medium" maxFontSizeMultiplier={1.3}>
            {detail}
          </Label>
        )}
      </View>
    </Pressable>
  );
}

interface WeekHeadingProps {
  /** From 0. */
  week: number;
  monday: Day;
  onlyDay: Day | null;
  count: number;
  isOpen: boolean;
}

export function WeekHeading({ week, monday, onlyDay, count, isOpen }: WeekHeadingProps): ReactElement {
  const wording = useWording();
  const { t, date } = wording;
  const { palette } = useLook();
  const { today } = useOpenProject();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const title = t('lookAhead.week', { number: week + 1 });
  const days = { first: monday, last: monday + 6 };
  return (
    <Band>
      <BlockButton
        title={title}
        count={count}
        detail={onlyDay === null ? spanText(wording, days.first, days.last, days) : date(onlyDay, 'withWeekday')}
        mark={{ isOpen }}
        onPress={() => dispatch(weekToggled(week))}
      />
      <Pressable
        role="button"
        aria-label={`${t('lookAhead.pickDay')}, ${title}`}
        onPress={() => routes.navigate('Day', { monday })}
        style={({ pressed }) => [styles.button, pressed && DIMMED]}
      >
        <View style={[styles.button, styles.days, { backgroundColor: palette.page, borderColor: palette.frame }]}>
          <Icon name="menu-down" size={18} />
          <WeekStripHeader monday={monday} marked={onlyDay ?? today} />
        </View>
      </Pressable>
    </Band>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', borderTopWidth: BORDER.rule, paddingEnd: SPACE.xs },
  // Its frame and padding bring the days into line with the rows' strips.
  days: { padding: 2, borderWidth: BORDER.rule, borderRadius: RADIUS.button },
  button: { flexDirection: 'row', alignItems: 'center' },
  wide: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.xs, gap: 2 },
  titles: { flexShrink: 1 },
  wraps: { flexWrap: 'wrap' },
});
