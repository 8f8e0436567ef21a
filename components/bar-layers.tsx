import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useLook } from '@/hooks/use-look';
import type { BarPaths } from '@/lib/drawing/bar-paths';

export function BarLayers({ bars }: { bars: BarPaths }): ReactElement[] {
  const { palette } = useLook();
  return bars.paint(palette).map((layer) => <Path key={`${layer.fill} ${layer.stroke}`} {...layer} />);
}
