import { createSinglebyteDecoder, latin1fromString } from '@exodus/bytes/single-byte.js';

import type { Binary } from '../../io/ole/binary';
import { LABELS_BY_NUMBER } from '../../io/text/code-pages';

export type Decode = (bytes: Binary) => string;

export const WESTERN_CODE_PAGE = 1252;

const WINDOWS_PAGES = [874, 1250, 1251, 1252, 1253, 1254, 1255, 1256, 1257, 1258];

/** Null for a code page that is not known. The large East Asian tables load only when a text needs them. */
export async function decoderFor(codePage: number): Promise<Decode | null> {
  if (WINDOWS_PAGES.includes(codePage)) {
    const decode = createSinglebyteDecoder(`windows-${codePage}`, true);
    return (bytes) => decode(latin1fromString(bytes));
  }
  const label = LABELS_BY_NUMBER.get(codePage);
  if (!label) return null;
  const decoder = new (await import('@exodus/bytes/encoding.js')).TextDecoder(label);
  return (bytes) => decoder.decode(latin1fromString(bytes));
}
