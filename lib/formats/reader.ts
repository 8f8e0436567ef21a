import type { ByteSource } from '../io/byte-source';
import type { Pacer } from '../io/pacer';
import type { CodePageOptions } from '../io/text/choose-code-page';
import type { Project, ReadWarnings } from '../model/schedule';

export interface ReadContext extends CodePageOptions {
  pacer: Pacer;
  encoding: string | null;
  /** The reader fills these in as it goes. */
  warnings: ReadWarnings;
}

/** Throws `ReadError` for a file that it refuses, and lets `CancelledError` through. */
export type Reader = (source: ByteSource, context: ReadContext) => Promise<Project[]>;
