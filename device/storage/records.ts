import { hasFile, openFile, prepareFolder, removeFile, writeChunks } from '@/device/storage/private-files';
import { parsedJson } from '@/device/storage/saved-state';
import { bestEffort } from '@/device/storage/storage-error';
import { uniqueName } from '@/device/storage/unique-name';
import type { Pacer } from '@/lib/io/pacer';
import { decoderFor } from '@/lib/io/text/decoder';
import { readLines } from '@/lib/io/text/lines';

export const RECORDS = 'records';

/** Writes a line of JSON for each value, under a new path. No record is ever rewritten, so a crash cannot tear one in use. */
export async function writeRecord(values: unknown[], pacer: Pacer): Promise<string> {
  const path = `${RECORDS}/${uniqueName()}.jsonl`;
  await prepareFolder(RECORDS);
  await writeChunks(path, async (write) => {
    for (const value of values) {
      await write(new TextEncoder().encode(`${JSON.stringify(value)}\n`));
      await pacer.step();
    }
  }).catch(async (error) => {
    await bestEffort(removeFile(path));
    throw error;
  });
  return path;
}

/** A missing record has no values, and a damaged line gives null. */
export async function readRecord(path: string, pacer: Pacer): Promise<unknown[]> {
  if (!(await hasFile(path))) return [];
  const decode = (await decoderFor('utf-8'))!;
  const values: unknown[] = [];
  await readLines(await openFile(path), pacer, (line) => void (line && values.push(parsedJson(decode(line)))));
  return values;
}
