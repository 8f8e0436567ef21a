import { fromBase64 } from '@exodus/bytes/base64.js';
import type { RefObject } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Size } from '@/lib/export/page/page';

/** iOS crops to the asked size and never scales, so the view must be laid out at the size of its capture. */
export function layoutSizeFor(pixels: Size): Size {
  return { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
}

/** `view` is mounted, opaque, not collapsable and of `layoutSizeFor(pixels)`. It may be off the screen. */
export async function capturePng(view: View | RefObject<View | null>, pixels: Size): Promise<Uint8Array> {
  // iOS takes points. Android takes whole pixels.
  const size =
    Platform.OS === 'ios'
      ? layoutSizeFor(pixels)
      : { width: Math.round(pixels.width), height: Math.round(pixels.height) };
  // The capture comes as base64, since Android may put a temporary file on shared storage.
  return fromBase64(await captureRef(view, { ...size, format: 'png', result: 'base64', useRenderInContext: true }));
}
