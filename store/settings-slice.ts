import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemeName } from '@/constants/palettes';
import type { StartMode } from '@/lib/queries/reference-day';
import type { Language } from '@/lib/wording/languages';

export interface Settings {
  theme: ThemeName;
  language: Language;
  lastStartMode: StartMode;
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

export const { settingsLoaded, settingsChanged } = slice.actions;
export default slice.reducer;
