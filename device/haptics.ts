import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { bestEffort } from '@/device/storage/storage-error';

export function tapLightly(): void {
  void bestEffort(impactAsync(ImpactFeedbackStyle.Light));
}
