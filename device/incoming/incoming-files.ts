import { DocumentDirectoryPath, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { nameInUri } from '@/device/file-uri';
import { clearLanding } from '@/device/incoming/copy-in';
import type { IncomingFile } from '@/device/incoming/incoming-file';
import { bestEffort } from '@/device/storage/storage-error';

const SHARE_URL = /^[\w.+-]+:\/\/expo-sharing/;
const FILE_URL = /^(?:content|file):\/\//;

let subscription: { remove(): void } | null = null;

/** Passes on each file that is opened with the app or shared to it. Returns the one that launched the app, if any. */
export function listenForFiles(receive: (file: IncomingFile) => void): IncomingFile | null {
  // Android mounts the app afresh, in the same JavaScript run, when the font size or the system language changes.
  subscription?.remove();
  subscription = addEventListener('url', ({ url }) => {
    const file = takeFile(url);
    if (file) receive(file);
  });
  return takeFile(getLinkingURL());
}

function takeFile(url: string | null): IncomingFile | null {
  // The system keeps every URL, warm ones too, and would hand it over again after a reload.
  clearInitialURL();
  // A share that comes while the app is starting leaves a payload and no URL. On iOS there is no share extension to ask.
  const shared = Platform.OS === 'android' ? takeSharedValue() : undefined;
  // Shared words and links are never opened, whatever they say.
  if (shared !== undefined) return { uri: shared.startsWith('content://') ? shared : null, name: null };
  if (url !== null && SHARE_URL.test(url)) return { uri: null, name: null };
  return url !== null && FILE_URL.test(url) ? { uri: url, name: null } : null;
}

function takeSharedValue(): string | undefined {
  try {
    const [payload] = getSharedPayloads();
    // A share may arrive between the two calls, so nothing is cleared unless something was found.
    if (payload) clearSharedPayloads();
    return payload?.value;
  } catch {
    // It unpacks the sender's extras and asks the sender's provider for a type, and either can throw.
    clearSharedPayloads();
    return '';
  }
}

/** Call this before `listenForFiles`. It spares the file that launched the app. */
export async function clearIncomingLeftovers(): Promise<void> {
  if (Platform.OS === 'android') return clearLanding();
  const inbox = await readDir(`${DocumentDirectoryPath}/Inbox`).catch(() => []);
  const launchName = nameInUri(getLinkingURL() ?? '').normalize('NFC');
  for (const { name, path } of inbox) if (name !== launchName) await bestEffort(unlink(path));
}
