import { I18nManager, Platform, Settings } from 'react-native';

/** Reads `pt_BR`, Android's `zh_CN_#Hans` and Apple's `zh-Hans_CN@calendar=chinese`. */
function partsOf(identifier: unknown): { language?: string; script?: string; region?: string } {
  if (typeof identifier !== 'string') return {};
  const [language, ...rest] = identifier.replace(/@.*/, '').split(/[-_#]+/);
  return {
    language,
    script: rest.find((part) => /^[A-Z][a-z]{3}$/.test(part)),
    region: rest.findLast((part) => /^(?:[A-Z]{2}|\d{3})$/.test(part)),
  };
}

function systemParts(): ReturnType<typeof partsOf> {
  if (Platform.OS === 'android') return partsOf(I18nManager.getConstants().localeIdentifier);
  const preferred = partsOf(Settings.get('AppleLanguages')?.[0]);
  return { ...preferred, region: partsOf(Settings.get('AppleLocale')).region ?? preferred.region };
}

/** A BCP-47 tag, with the region that picks the paper size. */
export function deviceLocale(): string {
  const { language, script, region } = systemParts();
  if (!language) return new Intl.DateTimeFormat().resolvedOptions().locale;
  return [language, script, region].filter(Boolean).join('-');
}
