import type { Page, Size } from './page';

/** Half as wide again as the 1,600 px that chat apps shrink a picture to. */
const LANDSCAPE_WIDTH = 2400;
/** The tallest card then stays at 18 MB as a bitmap. */
const PORTRAIT_WIDTH = 900;

/** A page that waits to be drawn as a PNG. */
export interface PictureOrder {
  page: Page;
  resolve(png: Uint8Array): void;
  reject(error: unknown): void;
}

export function pixelSizeOf({ width, height }: Size): Size {
  const pixels = width > height ? LANDSCAPE_WIDTH : PORTRAIT_WIDTH;
  return { width: pixels, height: Math.round((pixels * height) / width) };
}
