// Node's Buffer makes @exodus/bytes trust Expo's UTF-8-only TextDecoder. A phone has no Buffer, so load it without one.
const nodeBuffer = globalThis.Buffer;
delete globalThis.Buffer;
jest.requireActual('@exodus/bytes/encoding.js');
globalThis.Buffer = nodeBuffer;

jest.mock('../../node_modules/@dr.pogodin/react-native-fs/lib/module/NativeReactNativeFs', () => ({
  __esModule: true,
  default: jest.requireActual('../fakes/native-files').reactNativeFs,
}));
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('../fakes/disk').asyncStorage);
jest.mock('expo-file-system', () => jest.requireActual('../fakes/native-files').expoFileSystem);
// The real module, loaded afresh for each process, since the turn of one that crashed never ends.
jest.mock('../../device/storage/storage-turns', () => {
  const { disk } = jest.requireActual('../fakes/disk');
  const byRun = new Map();
  const current = () => {
    if (!byRun.has(disk.run)) {
      jest.isolateModules(() => byRun.set(disk.run, jest.requireActual('../../device/storage/storage-turns')));
    }
    return byRun.get(disk.run);
  };
  return { inTurn: (work) => current().inTurn(work), afterTurns: (work) => current().afterTurns(work) };
});
jest.mock('expo-linking', () => jest.requireActual('../fakes/incoming').expoLinking);
jest.mock('expo-sharing', () => ({
  ...jest.requireActual('../fakes/incoming').receivedShares,
  ...jest.requireActual('../fakes/outgoing').shareSheet,
}));
jest.mock('expo-document-picker', () => jest.requireActual('../fakes/incoming').expoDocumentPicker);
jest.mock('expo-print', () => jest.requireActual('../fakes/outgoing').expoPrint);
jest.mock('react-native-view-shot', () => jest.requireActual('../fakes/outgoing').viewShot);
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hideAsync: jest.fn(async () => {}),
  hide: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => jest.requireActual('../fakes/phone').expoLocalization);
jest.mock('../../node_modules/expo-navigation-bar/src/ExpoNavigationBar', () => ({
  __esModule: true,
  default: jest.requireActual('../fakes/phone').expoNavigationBar,
}));

const { connectPhone, phone } = jest.requireActual('../fakes/phone');
connectPhone();
phone.reset();
