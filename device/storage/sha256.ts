import CryptoJS from 'crypto-js/core';
import 'crypto-js/sha256';

import { CHUNK_BYTES, type ByteSource } from '@/lib/io/byte-source';
import type { Pacer } from '@/lib/io/pacer';

/** Hermes hashes this much in about 7 ms. */
const SLICE_BYTES = 16 * 1024;

export async function sha256InSlices(source: ByteSource, pacer: Pacer): Promise<string> {
  const hasher = CryptoJS.algo.SHA256.create();
  for (let position = 0; position < source.size; position += CHUNK_BYTES) {
    const chunk = await source.readBinary(position, CHUNK_BYTES);
    for (let start = 0; start < chunk.length; start += SLICE_BYTES) {
      hasher.update(CryptoJS.enc.Latin1.parse(chunk.slice(start, start + SLICE_BYTES)));
      await pacer.step();
    }
  }
  return hasher.finalize().toString();
}
