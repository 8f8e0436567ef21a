import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

const TOUCH_SLOP = 8;
/** ScaleGestureDetector begins after twice the slop, and PinchGestureHandler.kt waits for it once more. */
const PINCH_SLOP = 3 * TOUCH_SLOP;

/**
 * Spreads two fingers over a scrolling list, along a line `degrees` from the horizontal. After
 * RNGestureHandlerRootHelper.kt: the list cancels every gesture that is not active when a finger passes the slop.
 */
export function pinchOverList(pinch, { degrees, scale, focalX }) {
  let isActive = false;
  for (const numberOfTouches of [1, 2]) {
    pinch.handlers.onTouchesDown?.({ numberOfTouches }, { activate: () => (isActive = true) });
  }
  const riseWhenPinchBegins = (PINCH_SLOP / 2) * Math.sin((degrees * Math.PI) / 180);
  if (!isActive && riseWhenPinchBegins > TOUCH_SLOP) return;

  const steps = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.ACTIVE, State.END];
  // A pinch that is activated by hand starts with its focus still on the first finger.
  const focusAt = (step) => (step < 2 && isActive ? 0 : focalX);
  fireGestureHandler(
    pinch,
    steps.map((state, step) => ({ state, scale: step < 3 ? 1 : scale, focalX: focusAt(step), numberOfPointers: 2 })),
  );
}
