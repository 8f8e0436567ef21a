import { createContext, use } from 'react';

import { SITE_SIZES, STANDARD_SIZES, type Sizes } from '@/constants/metrics';
import { PALETTES, type Palette, type ThemeName } from '@/constants/palettes';

export interface Look extends Sizes {
  palette: Palette;
}

export const LOOKS: Record<ThemeName, Look> = {
  LIGHT: { palette: PALETTES.LIGHT, ...STANDARD_SIZES },
  DARK: { palette: PALETTES.DARK, ...STANDARD_SIZES },
  SITE: { palette: PALETTES.SITE, ...SITE_SIZES },
};

/** This is a context because every label reads it, and each selector would be a store subscription. */
export const LookContext = createContext(LOOKS.LIGHT);

export function useLook(): Look {
  return use(LookContext);
}
