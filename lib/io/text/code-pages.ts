/** The encodings that an XER or MPX may be in, as WHATWG labels: UTF-8 and the Windows code pages. */
export const CODE_PAGES: readonly string[] = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'gbk',
  'big5',
  'shift_jis',
  'euc-kr',
];

/** The labels of the code pages that are not called `windows-` and their number. */
export const LABELS_BY_NUMBER: ReadonlyMap<number, string> = new Map([
  [437, 'cp437'],
  [850, 'cp850'],
  [866, 'ibm866'],
  [932, 'shift_jis'],
  [936, 'gbk'],
  [949, 'euc-kr'],
  [950, 'big5'],
  [10000, 'macintosh'],
  [65001, 'utf-8'],
]);

export const WESTERN = 'windows-1252';

/** Windows gives every other language the Western page. */
const LOCALES_BY_PAGE: readonly [string, RegExp][] = [
  ['windows-1250', /^(?:bs|cs|hr|hu|pl|ro|sk|sl|sq|tk|sr-latn)\b/],
  ['windows-1251', /^(?:be|bg|kk|ky|mk|mn|ru|sr|tg|tt|uk)\b/],
  ['windows-1253', /^el\b/],
  ['windows-1254', /^(?:az|tr|uz)\b/],
  ['windows-1255', /^(?:he|iw)\b/],
  ['windows-1256', /^(?:ar|fa|ug|ur)\b/],
  ['windows-1257', /^(?:et|lt|lv)\b/],
  ['windows-1258', /^vi\b/],
  ['windows-874', /^th\b/],
  ['big5', /^zh-(?:hant|hk|mo|tw)\b/],
  ['gbk', /^zh\b/],
  ['shift_jis', /^ja\b/],
  ['euc-kr', /^ko\b/],
];

/** The letters beyond ASCII of the app's languages, as a character class. English and Hindi have none in any page. */
const LETTERS_BY_LANGUAGE: Record<string, string | undefined> = {
  de: 'äöüß',
  es: 'áéíñóúüªº',
  fr: 'àâæçéèêëîïôœùûüÿ',
  it: 'àèéìíîòóùúªº',
  nl: 'áäéèêëíïóöúü',
  pt: 'áâãàçéêíóôõúüªº',
  pl: 'ąćęłńóśźż',
  tr: 'âçğıİîöşûü',
  ru: 'а-яё',
  ar: '\u0621-\u064a',
  zh: '\u4e00-\u9fff',
  ja: '\u3005-\u30ff\u4e00-\u9fff\uff21-\uff9f',
  ko: '\uac00-\ud7a3',
};

/** The code page in which Windows, and so P6, reads text under this BCP-47 locale. */
export function codePageOfLocale(locale: string): string {
  const tag = locale.toLowerCase().replaceAll('_', '-');
  return LOCALES_BY_PAGE.find(([, locales]) => locales.test(tag))?.[0] ?? WESTERN;
}

/** Symbols such as ° and ’ belong to every language. */
export function hasOnlyLettersOf(locale: string, text: string): boolean {
  const letters = LETTERS_BY_LANGUAGE[locale.toLowerCase().split(/[-_]/)[0]] ?? '';
  return !/\p{L}/u.test(text.replace(new RegExp(`[a-z${letters}]`, 'gi'), ''));
}
