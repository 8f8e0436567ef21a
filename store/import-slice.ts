import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NewerFormatError, StorageError } from '@/device/storage/storage-error';
import { ReadError, type ReadCause, type ReadErrorCode } from '@/lib/io/read-error';
import type { Question } from '@/store/import/questions';

export interface Failure {
  fileName: string;
  /** `BUG` is the app's own error, and says nothing about the file. */
  code: ReadErrorCode | 'STORAGE' | 'NEWER_STORAGE' | 'BUG';
  reason: ReadCause | null;
  detail: string;
}

export type ImportState =
  | { phase: 'idle' }
  /** Progress is null while the file is being copied. */
  | { phase: 'reading'; fileName: string; progress: number | null }
  | { phase: 'asking'; fileName: string; question: Question }
  | ({ phase: 'failed' } & Failure);

export const IDLE: ImportState = { phase: 'idle' };

const slice = createSlice({
  name: 'import',
  initialState: IDLE as ImportState,
  reducers: {
    importChanged: (_, { payload }: PayloadAction<ImportState>) => payload,
    failureDismissed: (state) => (state.phase === 'failed' ? IDLE : state),
  },
});

export const { importChanged, failureDismissed } = slice.actions;
export default slice.reducer;

/** Hermes and V8 refuse one string or buffer in these words, and unlike a full heap that can be caught. */
const REFUSED_ALLOCATION = /allocat|string length|out of memory/i;

export function failureOf(fileName: string, error: unknown): ImportState {
  const failed = (code: Failure['code'], detail = '', reason: ReadCause | null = null): ImportState => {
    return { phase: 'failed', fileName, code, reason, detail };
  };
  if (error instanceof ReadError) return failed(error.code, error.detail, error.reason);
  if (error instanceof NewerFormatError) return failed('NEWER_STORAGE');
  if (error instanceof StorageError) return failed('STORAGE');
  if (error instanceof RangeError && REFUSED_ALLOCATION.test(error.message)) return failed('TOO_LARGE');
  console.error(error);
  return failed('BUG', String(error));
}
