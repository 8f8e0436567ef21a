import { AppState, I18nManager, Platform, Settings } from 'react-native';

import { incomingLifeCycle, senders } from './incoming';
import { subscribe } from './listeners';
import { connectShare, handedOut, outgoingLifeCycle } from './outgoing';

export { expoDocumentPicker } from './incoming';

const isAndroid = Platform.OS === 'android';
const LIFE_CYCLES = [incomingLifeCycle, outgoingLifeCycle];

const appStateListeners = new Set();
let system;

/** The phone around the app. */
export const phone = {
  ...senders,
  ...handedOut,
  reloads: 0,
  locale: 'en_US',
  /** False stands for a phone that ignores `forceRTL`. */
  canMirror: true,

  /** A fresh install. */
  reset() {
    LIFE_CYCLES.forEach((part) => part.reset?.());
    system = { isRtlForced: false };
    Object.assign(this, { reloads: 0, locale: 'en_US', canMirror: true });
    this.restart();
  },

  /** Ends the process. The disk stays as it is. */
  restart() {
    LIFE_CYCLES.forEach((part) => part.restart?.());
    this.reload();
  },

  /** Ends the JavaScript run alone, so the native modules keep what they hold. */
  reload() {
    LIFE_CYCLES.forEach((part) => part.reload?.());
    appStateListeners.clear();
    AppState.currentState = 'active';
    I18nManager.isRTL = system.isRtlForced && this.canMirror;
  },

  setAppState(state) {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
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
  connectShare();
  globalThis.expo.reloadAppAsync = async () => void phone.reloads++;
}
