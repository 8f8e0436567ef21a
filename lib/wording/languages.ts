/** Each under its own name, so that a reader finds it whatever language is showing. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  tr: 'Türkçe',
  ru: 'Русский',
  ar: 'العربية',
  hi: 'हिन्दी',
  'zh-Hans': '简体中文',
  ja: '日本語',
  ko: '한국어',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Gives the `pt` of `pt-BR` or `pt_PT`. */
export function primaryTagOf(locale: string): string {
  return locale.split(/[-_]/)[0].toLowerCase();
}

/** Gives the `BR` of `pt-BR`, and the `CN` of `zh_Hans_CN`. */
export function regionOf(locale: string): string | null {
  return /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2})(?![a-z])/i.exec(locale)?.[1].toUpperCase() ?? null;
}

export function findLanguage(locale: string): Language | undefined {
  return LANGUAGES.find((language) => primaryTagOf(language) === primaryTagOf(locale));
}

export function matchLanguage(locale: string): Language {
  return findLanguage(locale) ?? 'en';
}

export function isRightToLeft(language: string): boolean {
  return language === 'ar';
}
