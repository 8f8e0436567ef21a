import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { forget, loadSaved, save } from '@/device/storage/saved-state';
import { bestEffort } from '@/device/storage/storage-error';
import { isRightToLeft } from '@/lib/wording/languages';

/** React Native fixes the direction at load, so a change takes a reload. Tells whether one is on its way. */
export async function applyDirection(language: string): Promise<boolean> {
  const isMirrored = isRightToLeft(language);
  I18nManager.allowRTL(isMirrored);
  I18nManager.forceRTL(isMirrored);
  if (I18nManager.isRTL === isMirrored) {
    await bestEffort(forget('reloadedFor'));
    return false;
  }
  // Each change gets one try, since a phone that ignores the setting must not reload for ever.
  const direction = isMirrored ? 'rtl' : 'ltr';
  if ((await loadSaved('reloadedFor')) === direction) return false;
  try {
    await save('reloadedFor', direction);
    await reloadAppAsync('The layout direction changed');
    return true;
  } catch {
    return false;
  }
}
