import { CHUNK_BYTES, type ByteSource } from '../byte-source';
import { MAX_RECORD_BYTES } from '../limits';
import type { Pacer } from '../pacer';
import { tooLarge } from '../read-error';

export interface LinesRead {
  /**
   * What the file's first bytes say of its encoding; hand it to `NameSample.decoder`. With `utf-16` the lines were
   * text already. Otherwise they held one character per byte, so decode a field before you trim it or change its case.
   */
  marked: 'utf-8' | 'utf-16' | null;
  endsWithLineEnd: boolean;
}

/** Small enough that decoding or splitting one piece never holds the thread for long. */
const PIECE_BYTES = CHUNK_BYTES / 12;

/** Visits each line that is not empty, without its LF, CRLF or CR. Progress fills the pacer's current stage. */
export async function readLines(source: ByteSource, pacer: Pacer, visit: (line: string) => void): Promise<LinesRead> {
  const head = await source.readBinary(0, 4);
  const utf16 = utf16LabelOf(head);
  const decoder = utf16 ? new (await import('@exodus/bytes/encoding-lite.js')).TextDecoder(utf16) : null;
  const hasUtf8Mark = head.startsWith('\xEF\xBB\xBF');
  const splitter = new LineSplitter(visit);
  for (let position = hasUtf8Mark ? 3 : 0; position < source.size;) {
    const chunk = await (decoder ? source.readBytes(position, CHUNK_BYTES) : source.readBinary(position, CHUNK_BYTES));
    if (chunk.length === 0) break;
    for (let offset = 0; offset < chunk.length; offset += PIECE_BYTES) {
      const piece = chunk.slice(offset, offset + PIECE_BYTES);
      splitter.push(typeof piece === 'string' ? piece : decoder!.decode(piece, { stream: true }));
      await pacer.step((position + offset + piece.length) / source.size);
    }
    position += chunk.length;
  }
  return { marked: utf16 ? 'utf-16' : hasUtf8Mark ? 'utf-8' : null, endsWithLineEnd: splitter.end() };
}

/** These formats start with ASCII, so UTF-16 shows in its zero bytes even without a mark. */
function utf16LabelOf(head: string): string | null {
  if (/^(?:\xFF\xFE|[^\0]\0[^\0]\0)/.test(head)) return 'utf-16le';
  return /^(?:\xFE\xFF|\0[^\0]\0[^\0])/.test(head) ? 'utf-16be' : null;
}

class LineSplitter {
  /** The pieces of a line that has not ended yet. */
  private open: string[] = [];
  private openLength = 0;

  constructor(private readonly visit: (line: string) => void) {}

  push(text: string): void {
    let from = 0;
    let nextCr = text.indexOf('\r');
    let nextLf = text.indexOf('\n');
    while (nextCr >= 0 || nextLf >= 0) {
      const end = nextLf < 0 || (nextCr >= 0 && nextCr < nextLf) ? nextCr : nextLf;
      if (this.openLength > 0) this.close(text.slice(from, end));
      else if (end > from) this.visit(text.slice(from, end));
      from = nextLf === end + 1 ? end + 2 : end + 1;
      if (nextCr >= 0 && nextCr < from) nextCr = text.indexOf('\r', from);
      if (nextLf >= 0 && nextLf < from) nextLf = text.indexOf('\n', from);
    }
    if (from < text.length) this.extend(text.slice(from));
  }

  /** Visits a last line that has no line end, and says whether there was none. */
  end(): boolean {
    if (this.openLength === 0) return true;
    this.close('');
    return false;
  }

  private extend(text: string): void {
    this.openLength += text.length;
    if (this.openLength > MAX_RECORD_BYTES) throw tooLarge();
    this.open.push(text);
  }

  private close(rest: string): void {
    this.extend(rest);
    const line = this.open.join('');
    this.open = [];
    this.openLength = 0;
    this.visit(line);
  }
}
