import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { Appearance } from 'react-native';

import { THEMES, type ThemeName } from '@/constants/palettes';
import { applyDirection } from '@/device/direction';
import { deviceLocale } from '@/device/locale';
import { fieldsOf, loadSaved, save } from '@/device/saved-state';
import { matchLanguage, type Language } from '@/lib/wording/languages';
import type { AppThunk } from '@/store';

const START_MODES = ['TODAY', 'DATA_DATE'] as const;

export interface Settings {
  theme: ThemeName;
  language: Language;
  lastStartMode: (typeof START_MODES)[number];
}

const initialState: Settings & { isLoaded: boolean } = {
  isLoaded: false,
  theme: 'LIGHT',
  language: 'en',
  lastStartMode: 'TODAY',
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsLoaded: (_, { payload }: PayloadAction<Settings>) => ({ ...payload, isLoaded: true }),
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const { settingsLoaded } = slice.actions;
export default slice.reducer;

/** What was saved, and the phone's own choices for the rest. */
export async function loadSettings(): Promise<Settings> {
  const saved = fieldsOf(await loadSaved('settings'));
  const systemTheme = Appearance.getColorScheme() === 'dark' ? 'DARK' : 'LIGHT';
  return {
    theme: THEMES.find((theme) => theme === saved.theme) ?? systemTheme,
    language: matchLanguage(typeof saved.language === 'string' ? saved.language : deviceLocale()),
    lastStartMode: START_MODES.find((mode) => mode === saved.lastStartMode) ?? initialState.lastStartMode,
  };
}

/** Takes effect at once, and tells whether it was also saved. */
export function changeSettings(change: Partial<Settings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    dispatch(slice.actions.settingsChanged(change));
    const { theme, language, lastStartMode } = getState().settings;
    try {
      await save('settings', { theme, language, lastStartMode });
    } catch {
      // No reload, which would bring the old language back.
      return false;
    }
    if (change.language !== undefined) await applyDirection(getState().settings.language);
    return true;
  };
}
