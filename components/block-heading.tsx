import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import type { Ink } from '@/constants/palettes';
import { tapLightly } from '@/device/haptics';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';

import { DIMMED } from './ui/frame';
import { Icon } from './ui/icon';
import { Label } from './ui/label';

export interface BlockHeadingProps {
  title: string;
  /** It counts the block's activities. */
  count?: number;
  /** A second line says what the block is. */
  detail?: string;
  isOpen: boolean;
  ink?: Ink;
  /** A block inside another has a plain line, in its own letter case. */
  isInner?: boolean;
  onPress: () => void;
  /** A second control stands at the end. */
  children?: ReactNode;
}

/** Folds the rows under it. It is opaque, because they scroll beneath it. */
export function BlockHeading({
  title,
  count,
  detail,
  isOpen,
  ink,
  isInner,
  onPress,
  children,
}: BlockHeadingProps): ReactElement {
  const { t, number } = useWording();
  const { palette, target } = useLook();
  const ground = isInner
    ? { backgroundColor: palette.page, borderColor: palette.band }
    : { backgroundColor: palette.band, borderColor: palette[ink ?? 'frame'] };
  return (
    <View style={[styles.band, ground]}>
      <Pressable
        role="button"
        aria-label={[title, detail, count !== undefined && t('unit.activities', { count })].filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={() => {
          tapLightly();
          onPress();
        }}
        style={({ pressed }) => [styles.button, { minHeight: target }, pressed && DIMMED]}
      >
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} ink={ink} />
        <View style={styles.titles}>
          <Label
            capitals={!isInner}
            weight={isInner ? 'medium' : 'heavy'}
            size="small"
            ink={ink}
            maxFontSizeMultiplier={1.3}
          >
            {count === undefined ? title : `${title}\u00a0· ${number(count)}`}
          </Label>
          {detail !== undefined && (
            <Label size="caption" weight="medium" maxFontSizeMultiplier={1.3}>
              {detail}
            </Label>
          )}
        </View>
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', borderTopWidth: BORDER.rule, paddingEnd: SPACE.xs },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs, gap: 2 },
  titles: { flexShrink: 1, paddingVertical: 2 },
});
