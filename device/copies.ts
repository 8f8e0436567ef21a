import { copyIn } from '@/device/copy-in';
import { deviceLocale } from '@/device/locale';
import {
  listFolder,
  openFile,
  prepareFolder,
  readText,
  removeFile,
  writeChunks,
  writeText,
} from '@/device/private-files';
import type { IncomingFile, RecentFile, StagedCopy, UnzipSteps } from '@/device/recent-file';
import { fromStoredText, toStoredText } from '@/device/saved-state';
import { bestEffort } from '@/device/storage-error';
import { recentOf, WITHOUT_JOB } from '@/device/stored-library';
import { uniqueName } from '@/device/unique-name';
import { detectFormat, isZip } from '@/lib/formats/detect';
import { MAX_FILE_BYTES } from '@/lib/formats/parse';
import { ReadError, tooLarge, unreadable } from '@/lib/io/read-error';

const FOLDER = 'copies';

/** A label is a copy's first row, kept beside it. It marks the copy as parsed, and lets a lost index be rebuilt. */
export function labelOf(localPath: string): string {
  return `${localPath}.label`;
}

export function writeLabel(row: RecentFile): Promise<void> {
  return writeText(labelOf(row.localPath), toStoredText(row));
}

export async function listCopies(): Promise<string[]> {
  await prepareFolder(FOLDER);
  return listFolder(FOLDER);
}

/** The row of a labelled copy that the index has lost. */
export async function recoverRow(localPath: string): Promise<RecentFile> {
  const label = recentOf(fromStoredText(await readText(labelOf(localPath))));
  if (label) return { ...label, localPath };
  const source = await openFile(localPath);
  const name = localPath.slice(FOLDER.length + 1);
  return {
    id: name,
    displayName: name,
    localPath,
    sourceUri: null,
    sizeBytes: source.size,
    format: await detectFormat(source),
    lastOpenedAt: 0,
    contentHash: '',
    lastProjectId: null,
    projectName: '',
    dataDate: null,
    encoding: null,
    projectCount: 0,
    activityCount: 0,
    ...WITHOUT_JOB,
    isSample: false,
    isMigrated: false,
  };
}

export async function discard({ localPath }: Pick<StagedCopy, 'localPath'>): Promise<void> {
  await bestEffort(removeFile(labelOf(localPath)));
  await bestEffort(removeFile(localPath));
}

export async function stage(file: IncomingFile, { choose, pacer }: UnzipSteps): Promise<StagedCopy> {
  if ((file.size ?? 0) > MAX_FILE_BYTES) throw tooLarge();
  await prepareFolder(FOLDER);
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
    if (!isKept) await discard(copy);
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
    const name = await write((real) => (localPath = `${FOLDER}/${id}${/\.[a-z]{1,5}$/i.exec(real)?.[0] ?? ''}`));
    const { size } = await openFile(localPath);
    // iOS spells an accent as two characters in a path and as one elsewhere.
    return { id, displayName: name.normalize('NFC'), localPath, sourceUri, sizeBytes: size };
  } catch (error) {
    if (localPath) await discard({ localPath });
    throw error;
  }
}
