import { download } from '@/device/outgoing/download.web';
import type { SavedExport } from '@/device/outgoing/export-files';
import type { Pacer } from '@/lib/io/pacer';

/** A page has no cache folder, so the latest export waits in memory. */
const waiting = new Map<string, Blob>();

export async function saveExport(fileName: string, chunks: Uint8Array[], pacer: Pacer): Promise<SavedExport> {
  await pacer.step(1);
  waiting.clear();
  waiting.set(fileName, new Blob(chunks as Uint8Array<ArrayBuffer>[]));
  return { path: fileName };
}

export async function shareExport({ path }: SavedExport, mimeType: string): Promise<void> {
  const blob = waiting.get(path);
  if (!blob) throw new Error(`No such export: ${path}`);
  download(path, new Blob([blob], { type: mimeType }));
}

export async function clearOldExports(): Promise<void> {
  waiting.clear();
}
