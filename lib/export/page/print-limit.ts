/** The most that one PDF may hold. `bytes` are those of its HTML. */
export interface PrintLimit {
  pages: number;
  bytes: number;
}

/** All the pages are held at once, and this many fit in a 512 MB heap. */
const MEMORY_LIMIT: PrintLimit = { pages: 2000, bytes: Infinity };
/** On either paper, whatever the rows hold. */
const MAX_ROWS_PER_PAGE = 32;

export class TooManyPagesError extends Error {
  /** `limit` is how many pages of this PDF would have fitted. */
  constructor(readonly limit: number) {
    super(`More than ${limit} pages`);
    this.name = 'TooManyPagesError';
  }
}

export function printLimitOf({ printLimit }: { printLimit?: PrintLimit }): PrintLimit {
  return printLimit ?? MEMORY_LIMIT;
}

/** Refuses what cannot fit, before any row is laid out. */
export function checkRowCount(count: number, { pages }: PrintLimit): void {
  if (count > pages * MAX_ROWS_PER_PAGE) throw new TooManyPagesError(pages);
}
