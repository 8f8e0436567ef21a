import { useEffect } from 'react';

import type { Page } from '@/lib/export/page/page';
import { pixelSizeOf, type PictureOrder } from '@/lib/export/page/picture';
import { svgOf } from '@/lib/export/page/svg';

/** In a browser, view-shot redraws text letter by letter, which tears Arabic apart. So the browser draws the SVG. */
export function PageSnapshot({ order }: { order: PictureOrder }): null {
  useEffect(() => void pngOf(order.page).then(order.resolve, order.reject), [order]);
  return null;
}

async function pngOf(page: Page): Promise<Uint8Array> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svgOf(page)], { type: 'image/svg+xml' }));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const { width, height } = pixelSizeOf(page);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
