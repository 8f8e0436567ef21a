import { createStore, del, get, keys, set } from 'idb-keyval';

import { sha256InSlices } from '@/device/storage/sha256';
import { sourceOverBytes, type ByteSource } from '@/lib/io/byte-source';
import type { Pacer } from '@/lib/io/pacer';
import type { ByteSink } from '@/lib/io/zip/unpack';

const files = createStore('schedule-viewer', 'files');

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, files);
  if (!blob) throw new Error(`No such file: ${path}`);
  return blob;
}

export function writeBlob(path: string, blob: Blob): Promise<void> {
  return set(path, blob, files);
}

/** A folder is only the start of a key here. */
export async function prepareFolder(): Promise<void> {}

export async function listFolder(folder: string): Promise<string[]> {
  return (await keys<string>(files)).filter((path) => path.startsWith(`${folder}/`));
}

export async function readText(path: string): Promise<string> {
  return (await readBlob(path)).text();
}

export function writeText(path: string, text: string): Promise<void> {
  return writeBlob(path, new Blob([text]));
}

export async function writeChunks(path: string, produce: (write: ByteSink) => Promise<void>): Promise<void> {
  // Each chunk becomes a blob, which the browser keeps outside the page's heap.
  const parts: Blob[] = [];
  await produce((chunk) => void parts.push(new Blob([chunk as Uint8Array<ArrayBuffer>])));
  await writeBlob(path, new Blob(parts));
}

export async function hasFile(path: string): Promise<boolean> {
  return (await get(path, files)) !== undefined;
}

export function removeFile(path: string): Promise<void> {
  return del(path, files);
}

export async function openFile(path: string): Promise<ByteSource> {
  const blob = await readBlob(path);
  return sourceOverBytes(
    path,
    blob.size,
    async (position, length) => new Uint8Array(await blob.slice(position, position + length).arrayBuffer()),
  );
}

export async function hashFile(path: string, pacer: Pacer): Promise<string> {
  return sha256InSlices(await openFile(path), pacer);
}
