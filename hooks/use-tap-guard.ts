import { useSyncExternalStore } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** The platforms allow 300 ms from a lift to the next touch. This counts from touch to touch, and gloves are slower. */
export const DOUBLE_TAP_MS = 500;

interface Touch {
  x: number;
  y: number;
  at: number;
}

let lastTouch: Touch | null = null;
let guarded: Touch | null = null;
const listeners = new Set<() => void>();

function setGuarded(touch: Touch | null): void {
  guarded = touch;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The root's `onStartShouldSetResponderCapture` calls this for every touch. It takes none. */
export function noteTouch({ nativeEvent }: GestureResponderEvent): false {
  lastTouch = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: performance.now() };
  return false;
}

/** Call when a tap changes what lies under the finger. The rest of the screen goes on answering. */
export function guardAgainstDoubleTap(): void {
  const touch = lastTouch;
  const remaining = touch ? touch.at + DOUBLE_TAP_MS - performance.now() : 0;
  if (remaining <= 0 || guarded === touch) return;
  setGuarded(touch);
  setTimeout(() => guarded === touch && setGuarded(null), remaining);
}

/** Tells where a second tap is to be ignored just now. */
export function useGuardedSpot(): Touch | null {
  return useSyncExternalStore(subscribe, () => guarded);
}

/** A control that replaces itself or opens something needs this. */
export function withTapGuard(onPress: () => void): () => void {
  return () => {
    guardAgainstDoubleTap();
    onPress();
  };
}
