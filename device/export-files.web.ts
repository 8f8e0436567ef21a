import { download } from '@/device/download.web';
import type { SavedExport } from '@/device/export-files';
import type { Pacer } from '@/lib/io/pacer';

/** A page has no cache folder, so the latest export waits in memory. */
const waiting = new Map<string, Blob>();

function keep(path: string, parts: BlobPart[]): SavedExport {
  waiting.clear();
  waiting.set(path, new Blob(parts));
  return { path };
}

export async function saveExport(fileName: string, chunks: Uint8Array[], pacer: Pacer): Promise<SavedExport> {
  await pacer.step(1);
  return keep(fileName, chunks as Uint8Array<ArrayBuffer>[]);
}

/** A page cannot print to a file, so the user gets the HTML that a phone would print. */
export async function printExport(fileName: string, html: string): Promise<SavedExport> {
  return keep(fileName.replace(/\.pdf$/, '.html'), [html]);
}

export async function shareExport({ path }: SavedExport, mimeType: string): Promise<void> {
  const blob = waiting.get(path);
  if (!blob) throw new Error(`No such export: ${path}`);
  download(path, new Blob([blob], { type: path.endsWith('.html') ? 'text/html' : mimeType }));
}

export async function clearOldExports(): Promise<void> {
  waiting.clear();
}
