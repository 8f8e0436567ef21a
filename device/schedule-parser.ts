import { openFile } from '@/device/private-files';
import { blameStorage } from '@/device/storage-error';
import { createScheduleParser } from '@/lib/formats/parse';

/** Reads the private copy at a recent file's `localPath`. */
export const deviceParser = createScheduleParser(async (localPath) => {
  const source = await openFile(localPath).catch(blameStorage);
  return {
    ...source,
    readBinary: (position, length) => source.readBinary(position, length).catch(blameStorage),
    readBytes: (position, length) => source.readBytes(position, length).catch(blameStorage),
  };
});
