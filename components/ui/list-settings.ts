import { Platform } from 'react-native';

/** In every long list, rows mount a few at a time and only near the view, and a tap works with the keyboard up. */
export const LIST_SETTINGS = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 4,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  // A browser counts any scroll as a drag, also the one that follows a keystroke in the search box.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
} as const;
