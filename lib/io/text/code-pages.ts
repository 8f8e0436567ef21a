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
