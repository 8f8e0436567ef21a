import { copyIn } from '@/device/incoming/copy-in';
import type { IncomingFile } from '@/device/incoming/incoming-file';
import { deviceLocale } from '@/device/locale';
import { openFile, prepareFolder, removeFile, writeChunks } from '@/device/storage/private-files';
import { bestEffort } from '@/device/storage/storage-error';
import { uniqueName } from '@/device/storage/unique-name';
import { detectFormat, isZip } from '@/lib/formats/detect';
import { MAX_FILE_BYTES } from '@/lib/formats/parse';
import type { ZippedSchedule } from '@/lib/formats/zipped';
import type { Pacer } from '@/lib/io/pacer';
import { ReadError, tooLarge, unreadable } from '@/lib/io/read-error';
import type { RecentFile, StagedCopy } from '@/lib/library/job';

export const COPIES = 'copies';

export interface UnzipSteps {
  /** It is called where the zip holds several schedules. */
  choose(schedules: ZippedSchedule[]): Promise<ZippedSchedule>;
  pacer: Pacer;
}

/** Gives null for a file that is no schedule, whereas one that cannot be read just now throws. */
export async function copyAt(localPath: string): Promise<(StagedCopy & Pick<RecentFile, 'format'>) | null> {
  const source = await openFile(localPath);
  const displayName = localPath.slice(COPIES.length + 1);
  const copy = { id: displayName.split('.')[0], displayName, localPath, sourceUri: null, sizeBytes: source.size };
  return detectFormat(source).then(
    (format) => ({ ...copy, format }),
    (error) => (error instanceof ReadError ? null : Promise.reject(error)),
  );
}

export async function stage(file: IncomingFile, { choose, pacer }: UnzipSteps): Promise<StagedCopy> {
  if ((file.size ?? 0) > MAX_FILE_BYTES) throw tooLarge();
  await prepareFolder(COPIES);
  const copy = await makeCopy(file.uri, (pathFor) => copyIn(file, pathFor));
  let isKept = false;
  try {
    // A cloud file that is not on the phone also arrives with no bytes. Only the picker tells a file's real size.
    if (copy.sizeBytes === 0) throw file.size === 0 ? unreadable('empty') : new ReadError('NOT_DOWNLOADED');
    const source = await openFile(copy.localPath);
    isKept = !(await isZip(source));
    if (isKept) return copy;

    const { schedulesInZip, unpackSchedule } = await import('@/lib/formats/zipped');
    const schedules = await schedulesInZip(source, deviceLocale(), pacer);
    const chosen = schedules.length === 1 ? schedules[0] : await choose(schedules);
    return await makeCopy(file.uri, async (pathFor) => {
      await writeChunks(pathFor(chosen.name), (write) => unpackSchedule(source, chosen, write, pacer));
      return chosen.name;
    });
  } finally {
    if (!isKept) await bestEffort(removeFile(copy.localPath));
  }
}

/** `write` makes the file at the path that it is given for the file's real name, and returns that name. */
async function makeCopy(
  sourceUri: string | null,
  write: (pathFor: (name: string) => string) => Promise<string>,
): Promise<StagedCopy> {
  const id = uniqueName();
  let localPath = '';
  try {
    // Detection falls back on the extension, so the generated name keeps that much of the real one.
    const name = await write((real) => (localPath = `${COPIES}/${id}${/\.[a-z]{1,5}$/i.exec(real)?.[0] ?? ''}`));
    const { size } = await openFile(localPath);
    // iOS spells an accent as two characters in a path and as one elsewhere.
    return { id, displayName: name.normalize('NFC'), localPath, sourceUri, sizeBytes: size };
  } catch (error) {
    if (localPath) await bestEffort(removeFile(localPath));
    throw error;
  }
}
