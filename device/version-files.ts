import type { Job } from '@/device/job';
import { hasFile, listFolder, openFile, prepareFolder, removeFile, writeChunks } from '@/device/private-files';
import { parsedJson } from '@/device/saved-state';
import { bestEffort } from '@/device/storage-error';
import type { Pacer } from '@/lib/io/pacer';
import { decoderFor } from '@/lib/io/text/decoder';
import { readLines } from '@/lib/io/text/lines';
import { isFingerprint, type Fingerprint } from '@/lib/jobs/fingerprint';
import { linesOfVersion, versionOfLines, type Version } from '@/lib/jobs/version-list';

/** Apart from the copies, where the first release deletes every file that it does not know. */
const FOLDER = 'versions';

const listPath = (versionId: string): string => `${FOLDER}/${versionId}.list`;
const fingerprintPath = (versionId: string): string => `${FOLDER}/${versionId}.fingerprint`;

export async function readFingerprint(versionId: string): Promise<Fingerprint | null> {
  if (!(await hasFile(fingerprintPath(versionId)))) return null;
  const source = await openFile(fingerprintPath(versionId));
  const value = parsedJson(await source.readBinary(0, source.size));
  return isFingerprint(value) ? value : null;
}

export async function readList(versionId: string, pacer: Pacer): Promise<Version | null> {
  if (!(await hasFile(listPath(versionId)))) return null;
  const decode = (await decoderFor('utf-8'))!;
  const lines: string[] = [];
  await readLines(await openFile(listPath(versionId)), pacer, (line) => void lines.push(decode(line)));
  return versionOfLines(lines, pacer);
}

export async function writeList(
  versionId: string,
  version: Version,
  fingerprint: Fingerprint,
  pacer: Pacer,
): Promise<void> {
  await prepareFolder(FOLDER);
  await writeLines(listPath(versionId), await linesOfVersion(version, pacer), pacer);
  await writeLines(fingerprintPath(versionId), [JSON.stringify(fingerprint)], pacer);
}

function writeLines(path: string, lines: string[], pacer: Pacer): Promise<void> {
  return writeChunks(path, async (write) => {
    for (const line of lines) {
      await write(new TextEncoder().encode(`${line}\n`));
      await pacer.step();
    }
  });
}

export function versionIdsOf(jobs: Job[]): string[] {
  return jobs.flatMap(({ versions }) => versions.map(({ id }) => id));
}

/** Deletes the files of every version that these jobs do not have. */
export async function clearOtherVersions(jobs: Job[]): Promise<void> {
  const kept = versionIdsOf(jobs).flatMap((id) => [listPath(id), fingerprintPath(id)]);
  await prepareFolder(FOLDER);
  for (const path of await listFolder(FOLDER)) if (!kept.includes(path)) await bestEffort(removeFile(path));
}
