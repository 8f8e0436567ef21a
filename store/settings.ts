import { Appearance } from 'react-native';
import * as v from 'valibot';

import { THEMES } from '@/constants/palettes';
import { applyDirection } from '@/device/direction';
import { deviceLocale } from '@/device/locale';
import { loadSaved, loadStored, save } from '@/device/storage/saved-state';
import { bestEffort } from '@/device/storage/storage-error';
import { matchLanguage } from '@/lib/wording/languages';
import type { AppThunk } from '@/store';
import { settingsChanged, type Settings } from '@/store/settings-slice';
import { countWeeks } from '@/store/week-counts';

/** What was saved, and the phone's own choices for the rest. */
export async function loadSettings(): Promise<Settings> {
  const shape = v.object({
    theme: v.fallback(v.picklist(THEMES), Appearance.getColorScheme() === 'dark' ? 'DARK' : 'LIGHT'),
    language: v.fallback(v.string(), deviceLocale()),
    lastStartMode: v.fallback(v.picklist(['TODAY', 'DATA_DATE']), 'TODAY'),
  });
  const saved = v.parse(shape, Object(await loadSaved('settings')));
  return { ...saved, language: matchLanguage(saved.language) };
}

/** Takes effect at once, and tells whether it was also saved. */
export function changeSettings(change: Partial<Settings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    dispatch(settingsChanged(change));
    const { theme, language, lastStartMode } = getState().settings;
    // Reading first fails on the settings of a later release, which must stay as they are.
    const saving = loadStored('settings').then(() => save('settings', { theme, language, lastStartMode }));
    // A reload would then bring the old language back.
    if (!(await bestEffort(saving))) return false;
    if (change.language !== undefined) {
      // Trades are found by the words of the app's language.
      await dispatch(countWeeks());
      await applyDirection(getState().settings.language);
    }
    return true;
  };
}
