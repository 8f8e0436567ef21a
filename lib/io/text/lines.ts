import type { ByteSource } from '../byte-source';
import type { Pacer } from '../pacer';
import { LongText } from './long-text';
import { readPieces, type Marked } from './pieces';

export interface LinesRead {
  marked: Marked;
  endsWithLineEnd: boolean;
}

/** Old tools, and `copy` on Windows, leave it after the last line. */
const DOS_END_OF_FILE = '\x1A';

/** Takes whole lines from the start of one at `from`, and returns where it stopped. */
type TakeLines = (text: string, from: number) => number;

/**
 * Visits each line that is not empty, without its LF, CRLF or CR, unless `takeLines` has a quicker way with it.
 * Progress fills the pacer's current stage.
 */
export async function readLines(
  source: ByteSource,
  pacer: Pacer,
  visit: (line: string) => void,
  takeLines?: TakeLines,
): Promise<LinesRead> {
  const splitter = new LineSplitter(visit, takeLines);
  const marked = await readPieces(source, pacer, (piece) => splitter.push(piece));
  return { marked, endsWithLineEnd: splitter.end() };
}

class LineSplitter {
  /** A line that has not ended yet. */
  private open: LongText | null = null;

  constructor(
    private readonly visit: (line: string) => void,
    private readonly takeLines: TakeLines | undefined,
  ) {}

  push(text: string): void {
    let from = 0;
    let nextCr = text.indexOf('\r');
    let nextLf = text.indexOf('\n');
    while (nextCr >= 0 || nextLf >= 0) {
      const end = nextLf < 0 || (nextCr >= 0 && nextCr < nextLf) ? nextCr : nextLf;
      if (this.open) this.close(text.slice(from, end));
      else if (end > from) this.visit(text.slice(from, end));
      from = nextLf === end + 1 ? end + 2 : end + 1;
      if (this.takeLines) from = this.takeLines(text, from);
      if (nextCr >= 0 && nextCr < from) nextCr = text.indexOf('\r', from);
      if (nextLf >= 0 && nextLf < from) nextLf = text.indexOf('\n', from);
    }
    if (from < text.length) this.extend(text.slice(from));
  }

  /** Visits a last line that has no line end, and says whether there was none. */
  end(): boolean {
    const rest = this.open?.whole() ?? '';
    const line = rest.endsWith(DOS_END_OF_FILE) ? rest.slice(0, -1) : rest;
    if (line !== '') this.visit(line);
    return line === '';
  }

  private extend(text: string): LongText {
    (this.open ??= new LongText()).add(text);
    return this.open;
  }

  private close(rest: string): void {
    const line = this.extend(rest).whole();
    this.open = null;
    this.visit(line);
  }
}
