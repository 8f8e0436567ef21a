import { CancelledError } from '@/lib/io/pacer';
import { ReadError } from '@/lib/io/read-error';

/** The phone's storage failed, which says nothing about the schedule itself. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause), { cause });
    this.name = 'StorageError';
  }
}

/** A later release of the app wrote this value, so this one must neither read nor overwrite it. */
export class NewerFormatError extends StorageError {}

/** The engine throws these. Native modules and the browser's storage throw other kinds. */
function isProgrammingError(error: unknown): boolean {
  return [TypeError, ReferenceError, RangeError].some((kind) => error instanceof kind);
}

export function throwAsStorageError(error: unknown): never {
  const isNamed = [ReadError, CancelledError, StorageError].some((kind) => error instanceof kind);
  throw isNamed || isProgrammingError(error) ? error : new StorageError(error);
}

/** For tidying up and for extras, whose failure loses nothing that the user has. Tells whether it was done. */
export function bestEffort(work: Promise<unknown>): Promise<boolean> {
  return work.then(
    () => true,
    (error) => {
      if (isProgrammingError(error)) console.error(error);
      return false;
    },
  );
}
