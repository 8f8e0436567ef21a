import { posix } from 'node:path';
import { Share } from 'react-native';

import { disk, nativeError } from './disk';
import { fileUri } from './file-uri';
import { FOLDERS } from './native-files';

/** One white pixel. */
const PNG = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

/** What the app has handed to the system. */
export const handedOut = { sharedFiles: [], sharedTexts: [], printed: [], captured: [] };

export const outgoingLifeCycle = {
  reset: () => Object.values(handedOut).forEach((list) => list.splice(0)),
};

/** After SharingModule.kt and .swift. */
export const shareSheet = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw nativeError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
    const path = decodeURIComponent(uri.slice('file://'.length).replace(/[?#].*/, ''));
    handedOut.sharedFiles.push({ name: posix.basename(path), mimeType, bytes: disk.get(path) });
  },
};

export const expoPrint = {
  printToFileAsync(options) {
    const path = `${FOLDERS.caches}/Print/${handedOut.printed.push(options)}.pdf`;
    // Android creates the file before it draws the pages.
    disk.makeFolder(posix.dirname(path));
    disk.put(path, '');
    return disk.step(`print ${path}`, () => (disk.put(path, '%PDF-1.4'), { uri: fileUri(path) }), { writes: true });
  },
};

export const viewShot = {
  async captureRef(_, options) {
    handedOut.captured.push(options);
    return PNG;
  },
};

export function connectShare() {
  Share.share = async (content, options) => {
    handedOut.sharedTexts.push({ ...content, ...options });
    return { action: 'sharedAction' };
  };
}
