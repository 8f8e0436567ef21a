import { useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { DaySpan } from '@/lib/model/span';
import type { Day } from '@/lib/model/wall-time';

/** The zoom buttons stop at these widths of one day, which show months, weeks and days. */
const ZOOM_STOPS = [2, 8, 24];
const NARROWEST_DAY = 1.5;
const WIDEST_DAY = 48;
/** This share of the view's width is drawn on each side of it. */
const OVERSCAN = 0.75;
/** A day that the chart jumps to lands at this share of the view's width. */
const LANDING = 0.3;
/** A pinch stretches the drawing by at most this before it is drawn afresh. */
const MOST_STRETCH = 2;

const IS_ANDROID = Platform.OS === 'android';

export type Scale = 'day' | 'week' | 'month';

export function scaleOf(dayWidth: number): Scale {
  if (dayWidth >= 20) return 'day';
  return dayWidth >= 4 ? 'week' : 'month';
}

/** Only this stretch of time is drawn. The fingers move and stretch that drawing until it runs out. */
export interface Drawn {
  first: Day;
  days: number;
  dayWidth: number;
}

/** These values change with every frame, without a render. */
export interface Viewport {
  /** This is the day at the left edge, with its fraction. */
  left: SharedValue<number>;
  dayWidth: SharedValue<number>;
  /** Offsets count from here, so that they stay small enough for a transform's precision. */
  origin: Day;
}

export interface Timeline {
  viewport: Viewport;
  drawn: Drawn;
  gesture: ComposedGesture;
  /** A mouse ends a drag with a click, which must not open the row under it. */
  wasJustDragged(): boolean;
  jumpTo(day: Day): void;
  daysInView(): DaySpan;
  /** Gives the days that a jump to `day` would bring into view. */
  daysAround(day: Day): DaySpan;
  /** Gives the day that stands where a jump lands. */
  dayInView(): Day;
  /** Each is null at its last stop. */
  zoomIn: (() => void) | null;
  zoomOut: (() => void) | null;
}

interface TimelineOptions {
  range: DaySpan;
  openingDay: Day;
  width: number;
  /** The chart begins this far inside the view that takes the gesture. */
  offset: number;
}

function drawingFor(left: number, dayWidth: number, width: number): Drawn {
  'worklet';
  const daysInView = width / dayWidth;
  return {
    first: Math.floor(left - daysInView * OVERSCAN),
    days: Math.ceil(daysInView * (1 + 2 * OVERSCAN)),
    dayWidth,
  };
}

export function useTimeline({ range, openingDay, width, offset }: TimelineOptions): Timeline {
  const openingWidth = ZOOM_STOPS[1];
  const openingLeft = openingDay - (LANDING * width) / openingWidth;
  const [origin] = useState(openingDay);
  const [drawn, setDrawn] = useState(() => drawingFor(openingLeft, openingWidth, width));
  const left = useSharedValue(openingLeft);
  const dayWidth = useSharedValue(openingWidth);
  const ordered = useSharedValue(drawn);
  const pinchStart = useSharedValue<{ day: number; dayWidth: number; scale: number } | null>(null);
  const didDrag = useSharedValue(false);
  const { first, last } = range;

  const limits = (): [number, number] => {
    'worklet';
    const daysInView = width / dayWidth.get();
    return [first - daysInView / 2, last + 1 - daysInView * LANDING];
  };
  const moveTo = (day: number): void => {
    'worklet';
    const [least, most] = limits();
    left.set(clamp(day, least, most));
  };
  const redraw = (): void => {
    'worklet';
    const next = drawingFor(left.get(), dayWidth.get(), width);
    ordered.set(next);
    scheduleOnRN(setDrawn, next);
  };

  // Each callback says 'worklet' itself, since React Compiler moves them where the Worklets plugin would not look.
  useAnimatedReaction(
    () => {
      'worklet';
      return { day: left.get(), size: dayWidth.get() };
    },
    ({ day, size }) => {
      'worklet';
      const current = ordered.get();
      const daysInView = width / size;
      const spare = Math.min(day - current.first, current.first + current.days - day - daysInView);
      if (spare < daysInView * OVERSCAN * 0.2 || size > current.dayWidth * MOST_STRETCH) redraw();
    },
  );

  const pan = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .failOffsetY([-10, 10])
    .onBegin(() => {
      'worklet';
      cancelAnimation(left);
      didDrag.set(false);
    })
    .onChange(({ changeX }) => {
      'worklet';
      didDrag.set(true);
      moveTo(left.get() - changeX / dayWidth.get());
    })
    .onEnd(({ velocityX }, didFinish) => {
      'worklet';
      if (didFinish) left.set(withDecay({ velocity: -velocityX / dayWidth.get(), clamp: limits() }));
    });

  const pinch = Gesture.Pinch()
    .withTestId('gantt-pinch')
    .onTouchesDown(({ numberOfTouches }, manager) => {
      'worklet';
      // Android's list takes the touch once a finger has gone 8 dp up or down, and the pinch would wait for 24.
      if (IS_ANDROID && numberOfTouches === 2) manager.activate();
    })
    .onStart(() => {
      'worklet';
      cancelAnimation(left);
      pinchStart.set(null);
    })
    .onUpdate(({ focalX, scale, numberOfPointers }) => {
      'worklet';
      // The focus jumps when a finger lands or lifts, so the pinch takes hold anew each time.
      if (numberOfPointers < 2) return pinchStart.set(null);
      const start = pinchStart.get() ?? {
        day: left.get() + (focalX - offset) / dayWidth.get(),
        dayWidth: dayWidth.get(),
        scale,
      };
      pinchStart.set(start);
      dayWidth.set(clamp((start.dayWidth * scale) / start.scale, NARROWEST_DAY, WIDEST_DAY));
      moveTo(start.day - (focalX - offset) / dayWidth.get());
    })
    .onEnd(redraw);

  const show = (day: number, size: number): void => {
    const next = day - (LANDING * width) / size;
    const drawing = drawingFor(next, size, width);
    ordered.set(drawing);
    dayWidth.set(size);
    left.set(next);
    setDrawn(drawing);
  };
  const daysBeforeLanding = (): number => (LANDING * width) / dayWidth.get();
  const daysFrom = (edge: number): DaySpan => ({
    first: Math.ceil(edge),
    last: Math.floor(edge + width / dayWidth.get()) - 1,
  });
  const zoomTo = (size: number | undefined): (() => void) | null =>
    size === undefined ? null : () => show(left.get() + daysBeforeLanding(), size);

  return {
    viewport: { left, dayWidth, origin },
    drawn,
    gesture: Gesture.Simultaneous(pan, pinch),
    wasJustDragged: () => {
      const answer = didDrag.get();
      didDrag.set(false);
      return answer;
    },
    jumpTo: (day) => show(day + 0.5, dayWidth.get()),
    daysInView: () => daysFrom(left.get()),
    daysAround: (day) => daysFrom(day + 0.5 - daysBeforeLanding()),
    dayInView: () => Math.floor(left.get() + daysBeforeLanding()),
    zoomIn: zoomTo(ZOOM_STOPS.find((stop) => stop > drawn.dayWidth)),
    zoomOut: zoomTo(ZOOM_STOPS.findLast((stop) => stop < drawn.dayWidth)),
  };
}
