import type { MessageKey, Wording } from './wording';

/** People know the script of their names, not the number of its code page. */
const SCRIPT_OF_CODE_PAGE: Record<string, MessageKey | undefined> = {
  'utf-8': 'script.unicode',
  'windows-1252': 'script.western',
  'windows-1250': 'script.central',
  'windows-1251': 'script.cyrillic',
  'windows-1253': 'script.greek',
  'windows-1254': 'script.turkish',
  'windows-1255': 'script.hebrew',
  'windows-1256': 'script.arabic',
  'windows-1257': 'script.baltic',
  'windows-1258': 'script.vietnamese',
  'windows-874': 'script.thai',
  gbk: 'script.simplifiedChinese',
  big5: 'script.traditionalChinese',
  shift_jis: 'script.japanese',
  'euc-kr': 'script.korean',
};

export function codePageName({ t }: Wording, label: string): string {
  const script = SCRIPT_OF_CODE_PAGE[label];
  return script ? `${t(script)} (${label})` : label;
}
