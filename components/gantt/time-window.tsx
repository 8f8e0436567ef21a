import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Drawn, Viewport } from '@/hooks/use-timeline';

import { Directed } from '../ui/direction';

interface TimeWindowProps {
  viewport: Viewport;
  drawn: Drawn;
  style: StyleProp<ViewStyle>;
  /** The children are laid out at `drawn.dayWidth` a day, from `drawn.first`. */
  children: ReactNode;
}

/**
 * Shows the part of a drawing that the viewport is on, always left to right.
 *
 * The inner view maps the drawing to days, and the outer one maps days to the screen. So a fresh drawing and its
 * placement arrive in one commit, and nothing jumps while the fingers go on moving the outer view.
 */
export function TimeWindow({ viewport, drawn, style, children }: TimeWindowProps): ReactElement {
  const { left, dayWidth, origin } = viewport;
  const daysToScreen = useAnimatedStyle(() => {
    'worklet';
    return { transform: [{ translateX: (origin - left.get()) * dayWidth.get() }, { scaleX: dayWidth.get() }] };
  });
  const drawingToDays = {
    width: drawn.days * drawn.dayWidth,
    transform: [{ translateX: drawn.first - origin }, { scaleX: 1 / drawn.dayWidth }],
  };
  return (
    <View style={[styles.window, style]}>
      <Directed direction="ltr" style={styles.fill}>
        <Animated.View style={[styles.layer, daysToScreen]}>
          <View style={[styles.layer, drawingToDays]}>{children}</View>
        </Animated.View>
      </Directed>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
  fill: { flex: 1 },
  layer: { flex: 1, transformOrigin: 'left' },
});
