import { setBackgroundColorAsync } from 'expo-system-ui';

import { bestEffort } from '@/device/storage-error';

/** The colour behind the app, which shows through the transparent system bars and while the screen turns. */
export function paintSystemBackground(colour: string): void {
  void bestEffort(setBackgroundColorAsync(colour));
}
