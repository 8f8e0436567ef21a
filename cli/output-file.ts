import { randomUUID } from 'node:crypto';
import { realpathSync, renameSync, rmSync, statSync, writeFileSync, type BigIntStats } from 'node:fs';
import { dirname, join } from 'node:path';

import { Failure, fileFailure } from './failure';

function statOf(path: string): BigIntStats | undefined {
  try {
    return statSync(path, { bigint: true });
  } catch {
    // Whatever is wrong with the path is reported when it is read or written.
    return undefined;
  }
}

/** Compares the files and not their paths, since links and letter case give one file many names. */
export function refuseToOverwrite(source: string, out: string): void {
  const [a, b] = [statOf(source), statOf(out)];
  if (a && b && a.dev === b.dev && a.ino === b.ino) {
    throw new Failure('--out is the source file, which is never written to. Choose another path.');
  }
}

/** The file appears whole or not at all, and an older one survives a failure. */
export function writeWhole(path: string, content: Uint8Array | string): void {
  const existing = statOf(path);
  try {
    // A pipe or a device cannot be replaced, only written to.
    if (existing && !existing.isFile()) return writeFileSync(path, content);
    const target = existing ? realpathSync(path) : path;
    const draft = join(dirname(target), `.${randomUUID()}.tmp`);
    try {
      writeFileSync(draft, content, { flag: 'wx', mode: existing && Number(existing.mode) });
      renameSync(draft, target);
    } finally {
      rmSync(draft, { force: true });
    }
  } catch (error) {
    throw fileFailure(error, 'write', path);
  }
}
