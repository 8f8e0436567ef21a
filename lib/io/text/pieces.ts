import { CHUNK_BYTES, type ByteSource } from '../byte-source';
import type { Pacer } from '../pacer';

/**
 * What a file's first bytes say of its encoding. With `utf-16` its pieces are text already. Otherwise they hold one
 * character per byte, so decode a field before you trim it or change its case.
 */
export type Marked = 'utf-8' | 'utf-16' | null;

/** A piece is small enough that decoding or splitting it never holds the thread for long. */
const PIECE_BYTES = CHUNK_BYTES / 12;

/** Visits a text file piece by piece, without its byte-order mark. Progress fills the pacer's current stage. */
export async function readPieces(
  source: ByteSource,
  pacer: Pacer,
  visit: (piece: string, marked: Marked) => void | Promise<void>,
): Promise<Marked> {
  const head = await source.readBinary(0, 4);
  const utf16 = utf16LabelOf(head);
  const decoder = utf16 ? new (await import('@exodus/bytes/encoding-lite.js')).TextDecoder(utf16) : null;
  const marked = utf16 ? 'utf-16' : head.startsWith('\xEF\xBB\xBF') ? 'utf-8' : null;
  const readAt = async (position: number): Promise<string | Uint8Array> => {
    if (position >= source.size) return '';
    return decoder ? source.readBytes(position, CHUNK_BYTES) : source.readBinary(position, CHUNK_BYTES);
  };
  let position = marked === 'utf-8' ? 3 : 0;
  for (let chunk = await readAt(position); chunk.length > 0;) {
    // A phone fetches the next chunk on another thread meanwhile. A failure counts only once that chunk is awaited.
    const next = readAt(position + chunk.length);
    next.catch(() => {});
    for (let offset = 0; offset < chunk.length; offset += PIECE_BYTES) {
      const piece = chunk.slice(offset, offset + PIECE_BYTES);
      await visit(typeof piece === 'string' ? piece : decoder!.decode(piece, { stream: true }), marked);
      await pacer.step((position + offset + piece.length) / source.size);
    }
    position += chunk.length;
    chunk = await next;
  }
  return marked;
}

/** A copy of some text from a piece. V8 keeps a slice as a view, which would hold the whole piece in memory. */
export function detached(slice: string): string {
  return [' ', slice].join('').slice(1);
}

/** These formats start with ASCII, so UTF-16 shows in its zero bytes even without a mark. */
function utf16LabelOf(head: string): string | null {
  if (/^(?:\xFF\xFE|[^\0]\0[^\0]\0)/.test(head)) return 'utf-16le';
  return /^(?:\xFE\xFF|\0[^\0]\0[^\0])/.test(head) ? 'utf-16be' : null;
}
