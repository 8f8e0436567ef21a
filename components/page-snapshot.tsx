import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { capturePng, layoutSizeFor } from '@/device/snapshot';
import type { Page } from '@/lib/export/page/page';

import { PageDrawing } from './page-drawing';
import { Directed } from './ui/direction';

/** Half as wide again as the 1,600 px that chat apps shrink a picture to. */
const IMAGE_WIDTH = 2400;

export interface SnapshotOrder {
  page: Page;
  resolve(png: Uint8Array): void;
  reject(error: unknown): void;
}

/** Draws a page off the screen, and captures it once it is laid out. */
export function PageSnapshot({ order: { page, resolve, reject } }: { order: SnapshotOrder }): ReactElement {
  const view = useRef<View>(null);
  const pixels = { width: IMAGE_WIDTH, height: Math.round((IMAGE_WIDTH * page.height) / page.width) };
  const size = layoutSizeFor(pixels);
  // Layout is reported before the native views are mounted, so the capture waits two frames.
  const capture = (): unknown =>
    requestAnimationFrame(() => requestAnimationFrame(() => capturePng(view, pixels).then(resolve, reject)));
  return (
    <Directed direction="ltr" aria-hidden style={styles.hidden}>
      <View ref={view} testID="page-snapshot" collapsable={false} onLayout={capture} style={size}>
        <PageDrawing page={page} width={size.width} />
      </View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', bottom: '100%', pointerEvents: 'none' },
});
