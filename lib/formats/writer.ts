import type { Pacer } from '../io/pacer';
import type { Project } from '../model/schedule';
import type { Day } from '../model/wall-time';

export interface WriteContext {
  pacer: Pacer;
  today: Day;
}

/** What the format could not hold of this project. The user hears of each before the file is written. */
export type Loss =
  | { kind: 'characters'; count: number; encoding: string }
  /** Names, IDs or codes cut to the format's length. */
  | { kind: 'shortenedTexts'; count: number }
  /** Links, assignments, code types or calendar exceptions that the format has no place for. */
  | { kind: 'links' | 'assignments' | 'codeTypes' | 'calendarDays'; count: number }
  /** Activities whose own calendar the format replaces with the project's. */
  | { kind: 'activityCalendars'; count: number };

export interface WrittenFile {
  /** In order. A large file stays in pieces, so that nothing has to join or copy all of it at once. */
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
