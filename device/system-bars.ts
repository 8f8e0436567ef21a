import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { Palette } from '@/constants/palettes';
import { bestEffort } from '@/device/storage/storage-error';

/** Matches the system's own parts to the theme: the keyboard, its sheets, and what shows through its transparent bars. */
export function paintSystem({ page, isDark }: Palette): void {
  void bestEffort(setBackgroundColorAsync(page));
  if (Platform.OS !== 'web') Appearance.setColorScheme(isDark ? 'dark' : 'light');
}
