/** For every long list: rows mount a few at a time and only near the viewport, and a tap works with the keyboard up. */
export const LIST_SETTINGS = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 4,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} as const;
