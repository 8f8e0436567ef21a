import { posix } from 'node:path';
import { AppState, I18nManager, Platform, Settings, Share } from 'react-native';

import { disk, nativeError } from './disk';
import { FOLDERS, provided } from './native-files';

const isAndroid = Platform.OS === 'android';
const SHARE_URL = 'scheduleviewer://expo-sharing';
/** One white pixel. */
const PNG = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';

const fileUri = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
const urlListeners = new Set();
const appStateListeners = new Set();
let system;

function subscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Null content is a cloud file that has not been downloaded. */
function offer(name, content, iosFolder, { uri, isStreaming = false } = {}) {
  const bytes = content === null ? null : Buffer.from(content);
  if (isAndroid) {
    const contentUri = uri ?? `content://com.chat.files/item/${provided.size + 1}`;
    provided.set(contentUri, { name, bytes, isStreaming });
    return contentUri;
  }
  // iOS copies the file into the app, with accents decomposed, and numbers a name that is taken.
  const wanted = `${iosFolder}/${name.replaceAll('/', ':').normalize('NFD')}`;
  const path = disk.has(wanted) ? wanted.replace(/(\.\w+)?$/, '-1$1') : wanted;
  disk.makeFolder(iosFolder);
  if (bytes) disk.put(path, bytes);
  return fileUri(path);
}

/** The phone around the app. What arrives before `startUp` launches the app, and what arrives later finds it running. */
export const phone = {
  sharedFiles: [],
  sharedTexts: [],
  printed: [],
  captured: [],
  reloads: 0,
  locale: 'en_US',
  /** False stands for a phone that ignores `forceRTL`. */
  canMirror: true,

  reset() {
    disk.wipe(Object.values(FOLDERS));
    provided.clear();
    system = { isRtlForced: false };
    Object.assign(this, { sharedFiles: [], sharedTexts: [], printed: [], captured: [], reloads: 0 });
    Object.assign(this, { locale: 'en_US', canMirror: true });
    this.restart();
  },

  /** Ends the process. The disk stays as it is. */
  restart() {
    Object.assign(system, { url: null, payloads: [], pick: null, isPicking: false });
    this.reload();
  },

  /** Ends the JavaScript run alone, so the native modules keep what they hold. */
  reload() {
    disk.restart();
    urlListeners.clear();
    appStateListeners.clear();
    AppState.currentState = 'active';
    I18nManager.isRTL = system.isRtlForced && this.canMirror;
  },

  setAppState(state) {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  },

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
export const expoSharing = {
  getSharedPayloads() {
    needShareExtension();
    if (system.payloads instanceof Error) throw system.payloads;
    return system.payloads;
  },
  clearSharedPayloads() {
    needShareExtension();
    system.payloads = [];
  },
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file://')) throw nativeError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
    const path = decodeURIComponent(uri.slice('file://'.length).replace(/[?#].*/, ''));
    phone.sharedFiles.push({ name: posix.basename(path), mimeType, bytes: disk.get(path) });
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

export const expoPrint = {
  printToFileAsync(options) {
    const path = `${FOLDERS.caches}/Print/${phone.printed.push(options)}.pdf`;
    // Android creates the file before it draws the pages.
    disk.makeFolder(posix.dirname(path));
    disk.put(path, '');
    return disk.step(`print ${path}`, () => (disk.put(path, '%PDF-1.4'), { uri: fileUri(path) }), { writes: true });
  },
};

export const viewShot = {
  async captureRef(_, options) {
    phone.captured.push(options);
    return PNG;
  },
};

/** Puts the parts of React Native and Expo that speak to the system under this phone's control. */
export function connectPhone() {
  AppState.addEventListener = (type, listener) =>
    subscribe(type === 'change' ? appStateListeners : new Set(), listener);
  I18nManager.forceRTL = (isForced) => void (system.isRtlForced = isForced);
  I18nManager.getConstants = () => ({
    isRTL: I18nManager.isRTL,
    doLeftAndRightSwapInRTL: true,
    localeIdentifier: isAndroid ? phone.locale : undefined,
  });
  Settings.get = (key) => ({ AppleLanguages: [phone.locale.replace(/_.*/, '')], AppleLocale: phone.locale })[key];
  Share.share = async (content, options) => {
    phone.sharedTexts.push({ ...content, ...options });
    return { action: 'sharedAction' };
  };
  globalThis.expo.reloadAppAsync = async () => void phone.reloads++;
}
