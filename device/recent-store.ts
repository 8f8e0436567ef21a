import { copyIn } from '@/device/copy-in';
import { hashFile, listFolder, openFile, prepareFolder, readText, removeFile, writeText } from '@/device/private-files';
import {
  isRecentFile,
  type IncomingFile,
  type RecentFile,
  type RecentStore,
  type StagedCopy,
} from '@/device/recent-file';
import { fromStoredText, loadSaved, save, toStoredText } from '@/device/saved-state';
import { bestEffort, blameStorage } from '@/device/storage-error';
import { uniqueName } from '@/device/unique-name';
import { detectFormat } from '@/lib/formats/detect';
import { MAX_FILE_BYTES } from '@/lib/formats/parse';
import { ReadError, tooLarge } from '@/lib/io/read-error';

const FOLDER = 'copies';

/** A label is a copy's first row, kept beside it. It marks the copy as parsed, and lets a lost index be rebuilt. */
const labelOf = (localPath: string): string => `${localPath}.label`;

async function listCopies(): Promise<string[]> {
  await prepareFolder(FOLDER);
  return listFolder(FOLDER);
}

async function recoverRow(localPath: string): Promise<RecentFile> {
  const label = await fromStoredText(readText(labelOf(localPath)));
  if (isRecentFile(label)) return { ...label, localPath };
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
  };
}

/** The index, or where it is unreadable or disagrees with the folder, what is left of it and every labelled copy. */
async function readRows(paths: string[]): Promise<RecentFile[]> {
  const index = await loadSaved('recents');
  const rows = Array.isArray(index) ? index.filter(isRecentFile).filter((row) => paths.includes(row.localPath)) : [];
  if (Array.isArray(index) && rows.length === index.length) return rows;
  for (const path of paths) {
    if (!paths.includes(labelOf(path)) || rows.some((row) => row.localPath === path)) continue;
    try {
      rows.push(await recoverRow(path));
    } catch (error) {
      // A copy that is no schedule may go. One that cannot be read just now may not.
      if (!(error instanceof ReadError)) throw error;
    }
  }
  return rows.sort((a, b) => b.lastOpenedAt - a.lastOpenedAt);
}

async function load(): Promise<RecentFile[]> {
  const paths = await listCopies();
  const rows = await readRows(paths);
  await bestEffort(save('recents', rows));
  const kept = rows.flatMap((row) => [row.localPath, labelOf(row.localPath)]);
  for (const path of paths) if (!kept.includes(path)) await bestEffort(removeFile(path));
  return rows;
}

async function discard({ localPath }: Pick<StagedCopy, 'localPath'>): Promise<void> {
  await bestEffort(removeFile(labelOf(localPath)));
  await bestEffort(removeFile(localPath));
}

async function stage(file: IncomingFile): Promise<StagedCopy> {
  if ((file.size ?? 0) > MAX_FILE_BYTES) throw tooLarge();
  const id = uniqueName();
  let localPath = '';
  // Detection falls back on the extension, so the generated name keeps that much of the real one.
  const pathFor = (name: string): string => (localPath = `${FOLDER}/${id}${/\.[a-z]{1,5}$/i.exec(name)?.[0] ?? ''}`);
  try {
    await prepareFolder(FOLDER);
    const name = await copyIn(file, pathFor);
    const { size } = await openFile(localPath);
    if (size === 0) throw new ReadError('NOT_DOWNLOADED');
    // iOS spells an accent as two characters in a path and as one elsewhere.
    return { id, displayName: name.normalize('NFC'), localPath, sourceUri: file.uri, sizeBytes: size };
  } catch (error) {
    if (localPath) await discard({ localPath });
    throw error;
  }
}

async function update(change: (rows: RecentFile[]) => RecentFile[]): Promise<RecentFile[]> {
  const paths = await listCopies();
  const before = await readRows(paths);
  const after = change(before);
  // Another browser tab that starts takes this one's staged copy for a leftover.
  if (!after.every((row) => paths.includes(row.localPath))) throw new Error('The new copy is gone');
  const missingFrom = (rows: RecentFile[]) => (row: RecentFile) => !rows.some(({ id }) => id === row.id);
  for (const row of after.filter(missingFrom(before))) await writeText(labelOf(row.localPath), toStoredText(row));
  // The one step that commits: before it the earlier rows and copies are whole, and after it the new ones are.
  await save('recents', after);
  for (const row of before.filter(missingFrom(after))) await discard(row);
  return after;
}

export function createRecentStore(): RecentStore {
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** Each change reads the index and writes it back, so two must never overlap. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = lastTurn.then(work).catch(blameStorage);
    lastTurn = bestEffort(result);
    return result;
  }

  return {
    load: () => inTurn(load),
    update: (change) => inTurn(() => update(change)),
    // After a running `load`, which would take the new copy for a leftover.
    stage: (file) => lastTurn.then(() => stage(file)).catch(blameStorage),
    discard,
    hash: (copy, pacer) => hashFile(copy.localPath, pacer),
  };
}
