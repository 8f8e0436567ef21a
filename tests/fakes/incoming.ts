import { Platform } from 'react-native';

import { disk, nativeError } from './disk';
import { fileUri } from './file-uri';
import { subscribe } from './listeners';
import { FOLDERS, provided } from './native-files';

const isAndroid = Platform.OS === 'android';
const SHARE_URL = 'scheduleviewer://expo-sharing';

const urlListeners = new Set();
const system = {};

export const incomingLifeCycle = {
  reset() {
    disk.wipe(Object.values(FOLDERS));
    provided.clear();
  },
  restart: () => Object.assign(system, { url: null, payloads: [], pick: null, isPicking: false }),
  reload() {
    disk.restart();
    urlListeners.clear();
  },
};

/** Null content is a cloud file that has not been downloaded. */
function offer(name, content, iosFolder, { uri, ...provider } = {}) {
  const bytes = content === null ? null : Buffer.from(content);
  if (isAndroid) {
    const contentUri = uri ?? `content://com.chat.files/item/${provided.size + 1}`;
    provided.set(contentUri, { name, bytes, ...provider });
    return contentUri;
  }
  // iOS copies the file into the app, with accents decomposed, and numbers a name that is taken.
  const wanted = `${iosFolder}/${name.replaceAll('/', ':').normalize('NFD')}`;
  const path = disk.has(wanted) ? wanted.replace(/(\.\w+)?$/, '-1$1') : wanted;
  disk.makeFolder(iosFolder);
  if (bytes) disk.put(path, bytes);
  return fileUri(path);
}

/** Other apps and the picker. What arrives before `startUp` launches the app, and what arrives later finds it running. */
export const senders = {
  sendUrl(url) {
    system.url = url;
    urlListeners.forEach((listener) => listener({ url }));
  },

  /** "Open with": Android's VIEW intent, or a document type on iOS. */
  openWith(name, content, options) {
    const uri = offer(name, content, `${FOLDERS.documents}/Inbox`, options);
    this.sendUrl(uri);
    return uri;
  },

  /** The share sheet: Android's SEND intent. On iOS it takes the same way as "Open with". */
  shareTo(name, content, options) {
    if (!isAndroid) return this.openWith(name, content, options);
    const uri = offer(name, content, null, options);
    this.sendShare([{ value: uri, shareType: 'file', mimeType: 'application/octet-stream' }], options);
    return uri;
  },

  /** A share that reaches an activity whose JavaScript is not yet running is not announced. */
  sendShare(payloads, { isAnnounced = true } = {}) {
    system.payloads = payloads;
    if (isAnnounced) this.sendUrl(SHARE_URL);
  },

  /** What the user chooses in the next picker. Without this they cancel it. */
  willPick(name, content, { size = content?.length, ...options } = {}) {
    system.pick = { name, size, uri: offer(name, content, `${FOLDERS.temporary}/app.scheduleviewer-Inbox`, options) };
  },
};

/** After ExpoLinkingModule and its listeners, which keep warm URLs as well as the first. */
export const expoLinking = {
  addEventListener: (_, listener) => subscribe(urlListeners, listener),
  getLinkingURL: () => system.url,
  clearInitialURL: () => void (system.url = null),
};

function needShareExtension() {
  if (!isAndroid) throw nativeError('ERR_FAILED_TO_RESOLVE_APP_GROUP_ID', 'There is no app group');
}

/** After SharingModule.kt and .swift. */
export const receivedShares = {
  getSharedPayloads() {
    needShareExtension();
    if (system.payloads instanceof Error) throw system.payloads;
    return system.payloads;
  },
  clearSharedPayloads() {
    needShareExtension();
    system.payloads = [];
  },
};

export const expoDocumentPicker = {
  async getDocumentAsync() {
    if (system.isPicking) throw nativeError('ERR_PICKING_IN_PROGRESS', 'Different document picking in progress.');
    system.isPicking = true;
    await null;
    const { pick } = system;
    Object.assign(system, { pick: null, isPicking: false });
    return pick ? { canceled: false, assets: [pick] } : { canceled: true, assets: null };
  },
};
