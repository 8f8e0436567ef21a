import type { Pacer } from '../pacer';
import { CODE_PAGES } from './code-pages';
import { decoderFor } from './decoder';

interface Detection {
  /** These are WHATWG labels, the likeliest first. */
  ranked: string[];
  /** The library's usual threshold decides. */
  isConfident: boolean;
}

/** Where jschardet knows a Windows code page under another name. */
const LIBRARY_NAMES: Record<string, string> = {
  'windows-1258': 'cp1258',
  'windows-874': 'cp874',
  gbk: 'gb18030',
  big5: 'big5hkscs',
  shift_jis: 'cp932',
  'euc-kr': 'cp949',
};
export const LIBRARY_PAGES = CODE_PAGES.map((label) => LIBRARY_NAMES[label] ?? label);
/** These bytes are a character in each of the double-byte pages. */
const TWO_BYTES = '\xB0\xA1';

/** Calls jschardet once, on phrases that hold one character per byte. */
export async function detectCodePage(phrases: readonly string[], pacer: Pacer): Promise<Detection> {
  // The call cannot pause, so the decoders that it tries build their tables beforehand, one at a time.
  for (const page of Object.keys(LIBRARY_NAMES)) {
    (await decoderFor(page))!(TWO_BYTES);
    await pacer.step();
  }
  const { chardet, detectAll } = await import('jschardet');
  await pacer.step();
  // The last line end rules out a page in which the sample stops halfway through a character.
  const results = detectAll(`${phrases.join('\n')}\n`, { detectEncodings: LIBRARY_PAGES, minimumThreshold: 0 });
  await pacer.step();
  const pages = results.map(({ encoding }) => {
    const name = encoding?.toLowerCase();
    return CODE_PAGES.find((label) => label === name || LIBRARY_NAMES[label] === name);
  });
  return {
    ranked: pages.filter((page) => page !== undefined),
    isConfident: pages[0] !== undefined && results[0].confidence >= chardet.MINIMUM_THRESHOLD,
  };
}
