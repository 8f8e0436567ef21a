import { ReadError } from '@/lib/io/read-error';

/** The phone's storage failed, which says nothing about the schedule itself. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause));
    this.name = 'StorageError';
  }
}

export function blameStorage(error: unknown): never {
  throw error instanceof ReadError ? error : new StorageError(error);
}

/** For tidying up and for extras, whose failure loses nothing that the user has. */
export async function bestEffort(work: Promise<unknown>): Promise<void> {
  await work.catch(() => undefined);
}
