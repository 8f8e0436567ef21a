import { AppState, DeviceEventEmitter, I18nManager, Platform } from 'react-native';

import { installAppleIntl } from './apple-intl';
import { incomingLifeCycle, senders } from './incoming';
import { subscribe } from './listeners';
import { connectShare, handedOut, outgoingLifeCycle } from './outgoing';

const isAndroid = Platform.OS === 'android';
const LIFE_CYCLES = [incomingLifeCycle, outgoingLifeCycle];

const appStateListeners = new Set();
let system;

/** The phone around the app. */
export const phone = {
  ...senders,
  ...handedOut,
  reloads: 0,
  locale: 'en-US',
  /** iOS lets it differ from the locale's country. */
  region: null,
  /** The buttons of Android's three-button bar. They start dark or light with the phone's own style. */
  navigationButtons: 'dark',
  /** False stands for a phone that ignores `forceRTL`. */
  canMirror: true,

  /** A fresh install. */
  reset() {
    LIFE_CYCLES.forEach((part) => part.reset?.());
    system = { isRtlForced: false };
    Object.assign(this, { reloads: 0, locale: 'en-US', region: null, navigationButtons: 'dark', canMirror: true });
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

  /** The window is edge to edge, so it keeps its size. Android only tells afterwards. `top` is null when it closes. */
  moveKeyboard(top) {
    const event = `keyboard${isAndroid ? 'Did' : 'Will'}${top === null ? 'Hide' : 'Show'}`;
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: top ?? 844, height: 844 - (top ?? 844) } });
  },
};

/** After LocalizationModule.kt and .swift. */
export const expoLocalization = {
  getLocales() {
    const { language, script = null, region = null } = new Intl.Locale(phone.locale.replaceAll('_', '-'));
    return [{ languageCode: language, languageScriptCode: script, regionCode: phone.region ?? region }];
  },
};

/** After NavigationBarModule.kt. */
export const expoNavigationBar = {
  setStyle: async (style) => void (phone.navigationButtons = style),
  setHidden: async () => {},
};

/** Puts the parts of React Native and Expo that speak to the system under this phone's control. */
export function connectPhone() {
  AppState.addEventListener = (type, listener) =>
    subscribe(type === 'change' ? appStateListeners : new Set(), listener);
  I18nManager.forceRTL = (isForced) => void (system.isRtlForced = isForced);
  I18nManager.getConstants = () => ({ isRTL: I18nManager.isRTL, doLeftAndRightSwapInRTL: true });
  if (!isAndroid) installAppleIntl();
  connectShare();
  globalThis.expo.reloadAppAsync = async () => void phone.reloads++;
}
