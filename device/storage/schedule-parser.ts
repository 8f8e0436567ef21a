import { openFile } from '@/device/storage/private-files';
import { throwAsStorageError } from '@/device/storage/storage-error';
import { createScheduleParser } from '@/lib/formats/parse';

/** Reads the private copy at a recent file's `localPath`. */
export const deviceParser = createScheduleParser(async (localPath) => {
  const source = await openFile(localPath).catch(throwAsStorageError);
  return {
    ...source,
    readBinary: (position, length) => source.readBinary(position, length).catch(throwAsStorageError),
    readBytes: (position, length) => source.readBytes(position, length).catch(throwAsStorageError),
  };
});
