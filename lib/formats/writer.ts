import type { Pacer } from '../io/pacer';
import type { Project } from '../model/schedule';
import type { Day } from '../model/wall-time';
import type { Loss } from '../writing/losses';

export interface WriteContext {
  pacer: Pacer;
  today: Day;
}

export interface WrittenFile {
  /** A large file stays in pieces, in order, so that nothing has to join or copy all of it at once. */
  chunks: Uint8Array[];
  losses: Loss[];
}

export class TooManyRowsError extends Error {
  constructor(readonly limit: number) {
    super(`The format holds at most ${limit} rows`);
    this.name = 'TooManyRowsError';
  }
}

export type Writer = (project: Project, context: WriteContext) => Promise<WrittenFile>;
