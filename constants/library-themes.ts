import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { RADIUS } from './metrics';
import type { Palette } from './palettes';

export function paperThemeOf(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  const { page } = palette;
  return {
    ...base,
    roundness: RADIUS.button,
    colors: {
      ...base.colors,
      primary: palette.normal,
      onPrimary: page,
      background: page,
      onBackground: palette.text,
      surface: page,
      onSurface: palette.text,
      surfaceVariant: palette.band,
      onSurfaceVariant: palette.muted,
      outline: palette.frame,
      outlineVariant: palette.band,
      error: palette.critical,
      backdrop: palette.scrim,
      elevation: { ...base.colors.elevation, level1: page, level2: page, level3: page, level4: page, level5: page },
    },
  };
}

export function navigationThemeOf(palette: Palette): Theme {
  return {
    ...(palette.isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.normal,
      background: palette.page,
      card: palette.page,
      text: palette.text,
      border: palette.frame,
      notification: palette.critical,
    },
  };
}
