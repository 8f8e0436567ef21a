import { appendFile, CachesDirectoryPath, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import { shareAsync } from 'expo-sharing';

import { uriOfPath } from '@/device/file-uri';
import { bestEffort } from '@/device/storage/storage-error';
import { uniqueName } from '@/device/storage/unique-name';
import type { Pacer } from '@/lib/io/pacer';

export interface SavedExport {
  path: string;
}

const EXPORTS = `${CachesDirectoryPath}/exports`;
export const PRINTER_OUTPUT = `${CachesDirectoryPath}/Print`;
const PIECE_BYTES = 192 * 1024;

/** Each export has a folder of its own, so that it never overwrites one that a mail app has yet to read. */
export async function createExport(fileName: string, write: (path: string) => Promise<void>): Promise<SavedExport> {
  const folder = `${EXPORTS}/${uniqueName()}`;
  const path = `${folder}/${fileName.replaceAll('/', '-')}`;
  try {
    await mkdir(folder);
    await write(path);
    return { path };
  } catch (error) {
    await bestEffort(unlink(folder));
    throw error;
  }
}

export function saveExport(fileName: string, chunks: Uint8Array[], pacer: Pacer): Promise<SavedExport> {
  const total = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  return createExport(fileName, async (path) => {
    await writeFile(path, '', 'base64');
    let written = 0;
    for (const chunk of chunks) {
      for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
        const piece = chunk.subarray(start, start + PIECE_BYTES) as Uint8Array<ArrayBuffer>;
        await appendFile(path, toBase64(piece), 'base64');
        written += piece.length;
        await pacer.step(written / total);
      }
    }
  });
}

/** Android goes by `mimeType` and iOS by the extension. Neither tells whether the file was sent. */
export function shareExport(saved: SavedExport, mimeType: string): Promise<void> {
  return shareAsync(uriOfPath(saved.path), { mimeType });
}

/** For the next start, since the app that the user picked may read its file at any time before then. */
export async function clearOldExports(): Promise<void> {
  await Promise.all([EXPORTS, PRINTER_OUTPUT].map((folder) => bestEffort(unlink(folder))));
}
