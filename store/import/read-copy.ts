import { deviceLocale } from '@/device/locale';
import { watchForKill } from '@/device/storage/kill-watch';
import { StorageError } from '@/device/storage/storage-error';
import type { ParseOptions } from '@/lib/formats/parse';
import { ReadError } from '@/lib/io/read-error';
import type { RecentFile, StagedCopy } from '@/lib/library/job';
import type { Schedule } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import { markFailsToRead } from '@/store/library';

/** Every parse goes through here, so that none can run the phone out of memory unnoticed. */
export function readCopy(copy: StagedCopy, signal: AbortSignal, options: ParseOptions): AppThunk<Promise<Schedule>> {
  const { askCodePage } = options;
  return (_, __, { parser }) =>
    watchForKill({ fileId: copy.id, fileName: copy.displayName, sourceUri: copy.sourceUri }, signal, (unwatched) =>
      parser.parse(copy.localPath, signal, {
        ...options,
        locale: deviceLocale(),
        askCodePage: askCodePage && ((readings) => unwatched(() => askCodePage(readings))),
      }),
    );
}

/** Reads a file that the user did not ask for. One that fails gives null, and must not keep any other file shut. */
export function readUnasked(file: RecentFile, signal: AbortSignal): AppThunk<Promise<Schedule | null>> {
  return async (dispatch) => {
    if (file.failsToRead) return null;
    try {
      return await dispatch(readCopy(file, signal, { encoding: file.encoding }));
    } catch (error) {
      if (error instanceof StorageError || signal.aborted) throw error;
      if (!(error instanceof ReadError)) console.error(error);
      await dispatch(markFailsToRead(file.id));
      return null;
    }
  };
}
