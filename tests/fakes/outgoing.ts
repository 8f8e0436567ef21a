import { posix } from 'node:path';
import { Platform, Share } from 'react-native';

import { disk, nativeError } from './disk';
import { fileUri } from './file-uri';
import { FOLDERS } from './native-files';

/** One white pixel. */
const PNG = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

/** What the app has handed to the system. */
export const handedOut = { sharedFiles: [], sharedTexts: [], printed: [], captured: [] };

export const outgoingLifeCycle = {
  reset: () => [...Object.values(handedOut), printerMishaps].forEach((list) => list.splice(0)),
};

/** After SharingModule.kt and .swift. */
export const shareSheet = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw nativeError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
    const path = decodeURIComponent(uri.slice('file://'.length).replace(/[?#].*/, ''));
    handedOut.sharedFiles.push({ name: posix.basename(path), mimeType, bytes: disk.get(path) });
  },
};

/** Chromium drops a data URL past 20 MiB, and base64 makes four bytes of three. */
const MOST_HTML_BYTES = 15 * 1024 * 1024;

/** What goes wrong with each of the next jobs: `hang` or `fail`, as when Android collects the printer's WebView. */
export const printerMishaps = [];

/** After PrintPDFRenderTask.kt and ExpoWKViewPrintPDFRenderer.swift. The PDF says how many pages it got. */
export const expoPrint = {
  printToFileAsync(options) {
    const path = `${FOLDERS.caches}/Print/${handedOut.printed.push(options)}.pdf`;
    // Android creates the file before it draws the pages.
    disk.makeFolder(posix.dirname(path));
    disk.put(path, '');
    const mishap = printerMishaps.shift();
    if (mishap === 'hang') return new Promise(() => {});
    if (mishap === 'fail')
      return Promise.reject(nativeError('ERR_PDF_WRITE', 'An error occured while writing the PDF'));
    const isBlank = Platform.OS === 'android' && Buffer.byteLength(options.html) > MOST_HTML_BYTES;
    const pdf = `%PDF-1.4 ${isBlank ? 'blank' : `${options.html.split('<svg').length - 1} pages`}`;
    return disk.step(`print ${path}`, () => (disk.put(path, pdf), { uri: fileUri(path) }), { writes: true });
  },
};

export const viewShot = {
  async captureRef(_, options) {
    handedOut.captured.push(options);
    return PNG;
  },
};

/** Android passes text to another app in a parcel, as UTF-16. */
const MOST_PARCEL_BYTES = 1024 * 1024;

export function connectShare() {
  Share.share = async (content, options) => {
    if (Platform.OS === 'android' && 2 * content.message.length > MOST_PARCEL_BYTES) {
      throw nativeError('E_UNABLE_TO_OPEN_DIALOG', 'Failed to open share dialog');
    }
    handedOut.sharedTexts.push({ ...content, ...options });
    return { action: 'sharedAction' };
  };
}
