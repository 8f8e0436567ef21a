import type { Page, Size } from './page';

/** A page is too dense for a chat, and is read by zooming, so it is drawn larger than chat apps keep it. */
const LANDSCAPE_WIDTH = 2400;
/** Chat apps begin to shrink a picture whose long side is longer than this. */
const CARD_PIXELS = { longSide: 1600, width: 1080 };

/** A page that waits to be drawn as a PNG. */
export interface PictureOrder {
  page: Page;
  resolve(png: Uint8Array): void;
  reject(error: unknown): void;
}

export function pixelSizeOf({ width, height }: Size): Size {
  const scale =
    width > height ? LANDSCAPE_WIDTH / width : Math.min(CARD_PIXELS.longSide / height, CARD_PIXELS.width / width);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
