export type ReadErrorCode = 'UNREADABLE' | 'PROTECTED' | 'TOO_LARGE' | 'NOT_DOWNLOADED';

/** Why a file is unreadable, where that is known. Each has a sentence under `cause` in the locales. */
export type ReadCause =
  | 'empty'
  | 'unknownKind'
  | 'otherOfficeFile'
  | 'otherXml'
  | 'archive'
  | 'archiveInZip'
  | 'noScheduleInZip'
  | 'lockedZip'
  | 'zipMethod'
  | 'splitZip'
  | 'oldVersion'
  | 'cutShort'
  | 'damaged'
  | 'noProject'
  | 'noColumns'
  | 'otherSeparator'
  | 'ambiguousDates'
  | 'nestedTooDeep'
  | 'codePage';

/** A file that is refused. `detail` fills the `%{detail}` of the cause's sentence, such as a code page's name. */
export class ReadError extends Error {
  constructor(
    readonly code: ReadErrorCode,
    readonly reason: ReadCause | null = null,
    readonly detail: string = '',
  ) {
    super([code, reason, detail].filter(Boolean).join(': '));
    this.name = 'ReadError';
  }
}

export function unreadable(reason: ReadCause, detail?: string): ReadError {
  return new ReadError('UNREADABLE', reason, detail);
}

export function tooLarge(): ReadError {
  return new ReadError('TOO_LARGE');
}
