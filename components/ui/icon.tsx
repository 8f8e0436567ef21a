import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { Ink } from '@/constants/palettes';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const MIRRORED: Partial<Record<IconName, IconName>> = {
  'arrow-left': 'arrow-right',
  'chevron-right': 'chevron-left',
  'chevron-left': 'chevron-right',
};

interface IconProps {
  name: IconName;
  ink?: Ink;
  size?: number;
}

/** Screen readers skip an icon, since the control around it carries the label. */
export function Icon({ name, ink = 'text', size = 24 }: IconProps): ReactElement {
  const { palette } = useLook();
  const { isRightToLeft } = useWording();
  const shown = (isRightToLeft && MIRRORED[name]) || name;
  return <MaterialCommunityIcons aria-hidden name={shown} size={size} color={palette[ink]} />;
}
