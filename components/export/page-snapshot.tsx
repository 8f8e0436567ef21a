import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { capturePng, layoutSizeFor } from '@/device/outgoing/snapshot';
import { pixelSizeOf, type PictureOrder } from '@/lib/export/page/picture';

import { Directed } from '../ui/direction';
import { PageDrawing } from './page-drawing';

/** Draws a page off the screen, and captures it once it is laid out. */
export function PageSnapshot({ order: { page, resolve, reject } }: { order: PictureOrder }): ReactElement {
  const view = useRef<View>(null);
  const pixels = pixelSizeOf(page);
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
