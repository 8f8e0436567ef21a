import type { ViewStyle } from 'react-native';

import { BORDER, SHADOW_OFFSET } from '@/constants/metrics';

/** A pressed frame sinks onto its shadow. */
export function frameStyle(colour: string, isPressed = false): ViewStyle {
  const border = { borderWidth: BORDER.frame, borderColor: colour };
  return isPressed
    ? { ...border, transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }] }
    : { ...border, boxShadow: `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0 0 ${colour}` };
}

export const DIMMED: ViewStyle = { opacity: 0.5 };
