import { writeBlob } from '@/device/private-files.web';
import type { IncomingFile } from '@/device/recent-file';
import { ReadError } from '@/lib/io/read-error';

export async function copyIn({ name, content }: IncomingFile, pathFor: (name: string) => string): Promise<string> {
  if (name === null || content === undefined) throw new ReadError('NOT_DOWNLOADED');
  await writeBlob(pathFor(name), new Blob([content]));
  return name;
}
