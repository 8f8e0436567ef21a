import JSZip from 'jszip';

import { MEGABYTE } from '../../io/limits';
import { Pacer } from '../../io/pacer';

/** jszip compresses this much in each `setImmediate` turn. */
const BYTES_PER_TURN = 16 * 1024;
/** Resuming takes a turn of its own, so fewer than three would never get to compress. */
const TURNS_PER_STEP = 3;
/** Closing one compressed block takes some 30 ms on Hermes, and may come at the very end of a slice. */
const SLICE_MS = 3;
/** Compressing takes 0.3 s a megabyte on Hermes, so a larger part (past some 4,000 activities) is stored as it is. */
const MAX_COMPRESSED_BYTES = 3 * MEGABYTE;

/**
 * jszip yields only by `setImmediate`, which on a phone lets no touch through, and it has no event until an entry is
 * done. So it is let run for a few turns at a time, and paused while the pacer has its say.
 */
export async function zipParts(parts: Record<string, Uint8Array[]>, date: Date, pacer: Pacer): Promise<Uint8Array[]> {
  const zip = new JSZip();
  let total = 0;
  for (const [path, pieces] of Object.entries(parts)) {
    const bytes = joined(pieces);
    const compression = bytes.length > MAX_COMPRESSED_BYTES ? 'STORE' : 'DEFLATE';
    zip.file(path, bytes, { date, createFolders: false, compression, compressionOptions: { level: 1 } });
    total += bytes.length;
    await pacer.step();
  }

  const chunks: Uint8Array[] = [];
  const shortSlices = new Pacer({ sliceMs: SLICE_MS });
  let isDone = false;
  let failure: Error | undefined;
  const stream = zip
    .generateInternalStream({ type: 'uint8array' })
    .on('data', (chunk) => chunks.push(chunk))
    .on('error', (error) => (failure = error))
    .on('end', () => (isDone = true));
  for (let compressed = 0; !isDone; compressed += BYTES_PER_TURN * (TURNS_PER_STEP - 1)) {
    stream.resume();
    for (let turn = 0; turn < TURNS_PER_STEP; turn++) await new Promise((resolve) => setImmediate(resolve));
    stream.pause();
    if (failure) throw failure;
    await shortSlices.step();
    await pacer.step(compressed / total);
  }
  return chunks;
}

function joined(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let offset = 0;
  pieces.forEach((piece) => {
    whole.set(piece, offset);
    offset += piece.length;
  });
  return whole;
}
