import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nameInUri, pathOfUri, uriOfPath } from '@/device/file-uri';
import type { IncomingFile } from '@/device/incoming/incoming-file';
import { absolutePath, writeText } from '@/device/storage/private-files';
import { bestEffort } from '@/device/storage/storage-error';
import { uniqueName } from '@/device/storage/unique-name';
import { ReadError } from '@/lib/io/read-error';

type PathFor = (name: string) => string;

const LANDING = `${CachesDirectoryPath}/landing`;
/** Where iOS puts its own copy of a file that was opened with the app, or picked in it. */
const IOS_INBOX = /\/(?:Documents\/Inbox|tmp\/[^/]+-Inbox)\/[^/]+$/;

/** Copies a file to the private path that `pathFor` gives for its real name, and returns that name. */
export async function copyIn({ uri, name, content }: IncomingFile, pathFor: PathFor): Promise<string> {
  if (name !== null && typeof content === 'string') {
    await writeText(pathFor(name), content);
    return name;
  }
  if (Platform.OS === 'ios' && uri?.startsWith('file://')) return copyLocalFile(uri, name ?? nameInUri(uri), pathFor);
  if (Platform.OS === 'android' && uri?.startsWith('content://')) {
    return name === null ? copyToLearnName(uri, pathFor) : copyPicked(uri, name, pathFor);
  }
  throw new ReadError('NOT_DOWNLOADED');
}

export async function clearLanding(): Promise<void> {
  await bestEffort(unlink(LANDING));
}

async function copyLocalFile(uri: string, name: string, pathFor: PathFor): Promise<string> {
  const path = pathOfUri(uri);
  if (!(await exists(path))) throw new ReadError('NOT_DOWNLOADED');
  try {
    await copyFile(path, absolutePath(pathFor(name)));
    return name;
  } finally {
    // Left there, it would be backed up, and iOS would rename the next version to "name-1".
    if (IOS_INBOX.test(path)) await bestEffort(unlink(path));
  }
}

async function copyPicked(uri: string, name: string, pathFor: PathFor): Promise<string> {
  const path = absolutePath(pathFor(name));
  const isWhole = await copyQuickly(uri, new File(uriOfPath(path)));
  return isWhole && (await stat(path)).size > 0 ? name : copyStream(uri, name, pathFor);
}

/** This is the last resort: it goes a kilobyte at a time, on one thread that a stalled copy keeps from all later ones. */
async function copyStream(uri: string, name: string, pathFor: PathFor): Promise<string> {
  try {
    await copyFile(uri, absolutePath(pathFor(name)));
    return name;
  } catch (error) {
    // One code stands for every I/O failure, so only the message tells a full disk from a missing stream.
    throw String(error).includes('ENOSPC') ? error : new ReadError('NOT_DOWNLOADED');
  }
}

/** No library tells a provider's name for a file, but expo-file-system gives it to a copy made into a folder. */
async function copyToLearnName(uri: string, pathFor: PathFor): Promise<string> {
  const folder = `${LANDING}/${uniqueName()}`;
  await mkdir(folder);
  try {
    const isWhole = await copyQuickly(uri, new Directory(uriOfPath(folder)));
    const [landed] = await readDir(folder);
    const name = landed?.name ?? nameInUri(uri);
    if (!isWhole || !landed?.size) return await copyStream(uri, name, pathFor);
    await moveFile(landed.path, absolutePath(pathFor(name)));
    return name;
  } finally {
    await bestEffort(unlink(folder));
  }
}

/** It trusts the descriptor's size, so from a provider that streams it copies nothing and reports success. */
async function copyQuickly(uri: string, target: File | Directory): Promise<boolean> {
  try {
    await new File(uri).copy(target);
    return true;
  } catch {
    return false;
  }
}
