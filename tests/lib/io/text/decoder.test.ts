import { codePageOfLocale } from '@/lib/io/text/code-pages';
import { decoderFor } from '@/lib/io/text/decoder';

test.each([
  [1251, '\xD1\xE2\xE0\xE8', 'Сваи'],
  ['CP1251', '\xD1\xE2\xE0\xE8', 'Сваи'],
  ['MS949', '\xB1\xE2\xC3\xCA', '기초'],
  ['ISO-8859-2', '\xB3aw', 'ław'],
  [65001, 'm\xC2\xB3', 'm³'],
  ['IBM850', '\x80\xB5\xFE', 'ÇÁ■'],
  [437, '\x80\xB5\xFE', 'Ç╡■'],
])('%s names a decoder', async (encoding, bytes, text) => {
  expect((await decoderFor(encoding))(bytes)).toBe(text);
});

test.each(['ebcdic', 1200, 'utf-16', 'iso-2022-kr', 99_999])('%s names none', async (encoding) => {
  expect(await decoderFor(encoding)).toBeNull();
});

test.each([
  ['en-US', 'windows-1252'],
  ['hi-IN', 'windows-1252'],
  ['fil-PH', 'windows-1252'],
  ['pl_PL', 'windows-1250'],
  ['sr-Latn-RS', 'windows-1250'],
  ['sr-RS', 'windows-1251'],
  ['zh-Hans-HK', 'gbk'],
  ['zh-TW', 'big5'],
])('Windows in %s uses %s', (locale, page) => {
  expect(codePageOfLocale(locale)).toBe(page);
});
