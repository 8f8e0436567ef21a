import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** An alert's panel sets this, so that each text inside it is spoken. */
export const InAlertContext = createContext(false);

interface AnnouncementProps {
  text: string;
  /** An alert is spoken when it appears, and any other text only when it changes. */
  isAlert: boolean;
}

/** Speaks for `role="alert"` and `aria-live`, which only a browser does by itself. A hidden screen waits its turn. */
export function Announcement({ text, isAlert }: AnnouncementProps): null {
  const screen = use(NavigationContext);
  const spoken = useRef(isAlert ? null : text);
  useEffect(() => {
    const speak = (): void => {
      // The web's AccessibilityInfo lacks this method.
      if (spoken.current !== text) AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });
      spoken.current = text;
    };
    return !screen || screen.isFocused() ? speak() : screen.addListener('focus', speak);
  }, [screen, text]);
  return null;
}
