import type { IncomingFile } from '@/device/incoming/incoming-file';
import { writeBlob } from '@/device/storage/private-files.web';
import { ReadError } from '@/lib/io/read-error';

export async function copyIn({ name, content }: IncomingFile, pathFor: (name: string) => string): Promise<string> {
  if (name === null || content === undefined) throw new ReadError('NOT_DOWNLOADED');
  // A stream copies the bytes. A private window would otherwise store only a reference to the picked file.
  const bytes = await new Response(new Blob([content]).stream()).blob().catch(() => null);
  if (!bytes) throw new ReadError('NOT_DOWNLOADED');
  await writeBlob(pathFor(name), bytes);
  return name;
}
