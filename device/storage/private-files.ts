import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';

import { sha256InSlices } from '@/device/storage/sha256';
import { sourceOverBinary, type ByteSource } from '@/lib/io/byte-source';
import { MEGABYTE } from '@/lib/io/limits';
import type { Pacer } from '@/lib/io/pacer';
import type { ByteSink } from '@/lib/io/zip/unpack';

/** Callers use paths relative to this, since iOS moves the app's container on update. */
const ROOT = `${DocumentDirectoryPath}/recents`;

export function absolutePath(path: string): string {
  return `${ROOT}/${path}`;
}

/** Sets the backup flag every time, since iOS may drop it. Android is excluded in its manifest. */
export async function prepareFolder(folder: string): Promise<void> {
  await mkdir(absolutePath(folder), { NSURLIsExcludedFromBackupKey: true });
}

export async function listFolder(folder: string): Promise<string[]> {
  return (await readdir(absolutePath(folder))).map((name) => `${folder}/${name}`);
}

export function readText(path: string): Promise<string> {
  return readFile(absolutePath(path), 'utf8');
}

export function writeText(path: string, text: string): Promise<void> {
  return writeFile(absolutePath(path), text, 'utf8');
}

/** Writes all that `produce` gives to its sink, without holding it. Chunks of a few hundred kilobytes suit it. */
export async function writeChunks(path: string, produce: (write: ByteSink) => Promise<void>): Promise<void> {
  await writeFile(absolutePath(path), '', 'base64');
  await produce((chunk) => appendFile(absolutePath(path), toBase64(chunk as Uint8Array<ArrayBuffer>), 'base64'));
}

export function hasFile(path: string): Promise<boolean> {
  return exists(absolutePath(path));
}

export async function removeFile(path: string): Promise<void> {
  if (await hasFile(path)) await unlink(absolutePath(path));
}

export async function openFile(path: string): Promise<ByteSource> {
  const { size } = await stat(absolutePath(path));
  return sourceOverBinary(path, size, async (position, length) => {
    // Past the end Android rejects, and for a length of 0 iOS gives the whole rest of the file.
    const available = Math.min(length, size - position);
    return available > 0 ? atob(await read(absolutePath(path), available, position, 'base64')) : '';
  });
}

export async function hashFile(path: string, pacer: Pacer): Promise<string> {
  const source = await openFile(path);
  // crypto-js takes 0.4 s a megabyte on Hermes.
  return source.size > MEGABYTE ? hash(absolutePath(path), 'sha256') : sha256InSlices(source, pacer);
}
