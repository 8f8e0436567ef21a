import { getLocales } from 'expo-localization';

/** The tag's country is the phone's region, which picks the paper size and can differ from the language's. */
export function deviceLocale(): string {
  const [{ languageCode, languageScriptCode, regionCode }] = getLocales();
  return [languageCode, languageScriptCode, regionCode].filter(Boolean).join('-');
}
