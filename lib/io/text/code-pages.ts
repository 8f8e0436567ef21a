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

/** The labels of the Windows code pages that are not called `windows-` and their number. */
export const LABELS_BY_NUMBER: ReadonlyMap<number, string> = new Map([
  [932, 'shift_jis'],
  [936, 'gbk'],
  [949, 'euc-kr'],
  [950, 'big5'],
  [10000, 'macintosh'],
  [65001, 'utf-8'],
]);
