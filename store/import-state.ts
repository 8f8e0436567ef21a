import { createAction } from '@reduxjs/toolkit';

import { StorageError } from '@/device/storage-error';
import { ReadError, type ReadCause, type ReadErrorCode } from '@/lib/io/read-error';
import type { ConflictReason, ProjectSummary } from '@/store/recent-rules';

export type ImportState =
  | { phase: 'idle' }
  /** Progress is null while the file is being copied. */
  | { phase: 'reading'; fileName: string; progress: number | null }
  | { phase: 'confirming'; fileName: string; reason: ConflictReason; kept: ProjectSummary; incoming: ProjectSummary }
  | { phase: 'failed'; fileName: string; code: ReadErrorCode | 'STORAGE'; reason: ReadCause | null; detail: string };

export const IDLE: ImportState = { phase: 'idle' };

export const importChanged = createAction<ImportState>('import/importChanged');

/** How Hermes and V8 refuse one string or buffer, which unlike a full heap can be caught. */
const REFUSED_ALLOCATION = /allocat|string length|out of memory/i;

export function failureOf(fileName: string, error: unknown): ImportState {
  if (error instanceof ReadError) {
    return { phase: 'failed', fileName, code: error.code, reason: error.reason, detail: error.detail };
  }
  const isMemory = error instanceof RangeError && REFUSED_ALLOCATION.test(error.message);
  const code = error instanceof StorageError ? 'STORAGE' : isMemory ? 'TOO_LARGE' : 'UNREADABLE';
  return { phase: 'failed', fileName, code, reason: null, detail: '' };
}
