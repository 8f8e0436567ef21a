import { Appearance, I18nManager } from 'react-native';

import { createAppStore } from '@/store';
import { changeSettings } from '@/store/settings';
import { startUp } from '@/store/start-up';
import { disk } from '../fakes/disk';
import { phone } from '../fakes/phone';
import { launch, recentNames, relaunch, xer } from './harness';

beforeEach(() => phone.reset());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("a first run follows the phone's style and language", async () => {
  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('dark');
  phone.locale = 'pt_PT';
  expect(createAppStore().getState().settings.isLoaded).toBe(false);
  const { settings } = (await launch()).getState();
  expect(settings).toEqual({ isLoaded: true, theme: 'DARK', language: 'pt-BR', lastStartMode: 'TODAY' });
});

test('changes survive a restart, and need no reload', async () => {
  const store = await launch();
  await Promise.all([
    store.dispatch(changeSettings({ theme: 'SITE' })),
    store.dispatch(changeSettings({ language: 'ja', lastStartMode: 'DATA_DATE' })),
  ]);
  expect((await relaunch()).getState().settings).toMatchObject({
    theme: 'SITE',
    language: 'ja',
    lastStartMode: 'DATA_DATE',
  });
  expect(phone.reloads).toBe(0);
});

test.each(['{', '7', '{"version":1,"value":{"theme":"PINK","language":"xx","lastStartMode":3}}'])(
  'saved settings of %s give the defaults',
  async (text) => {
    disk.items.set('settings', text);
    expect((await launch()).getState().settings).toMatchObject({
      theme: 'LIGHT',
      language: 'en',
      lastStartMode: 'TODAY',
    });
  },
);

test('a change that cannot be saved is reported, and holds for this run', async () => {
  const store = await launch();
  disk.inject('full', 0);
  expect(await store.dispatch(changeSettings({ language: 'ar' }))).toBe(false);
  expect([store.getState().settings.language, phone.reloads]).toEqual(['ar', 0]);
});

test('each change to or from Arabic reloads once', async () => {
  let store = await launch();
  for (const [i, language] of ['ar', 'en', 'ar'].entries()) {
    await store.dispatch(changeSettings({ language }));
    phone.reload();
    store = await launch();
    expect([phone.reloads, I18nManager.isRTL]).toEqual([i + 1, language === 'ar']);
  }
});

test('a phone that will not mirror is not reloaded again', async () => {
  phone.canMirror = false;
  await (await launch()).dispatch(changeSettings({ language: 'ar' }));
  phone.reload();
  expect((await launch()).getState().settings).toMatchObject({ isLoaded: true, language: 'ar' });
  expect(phone.reloads).toBe(1);
});

test("the file that launched an Arabic phone's first run is opened after the reload", async () => {
  phone.locale = 'ar_EG';
  phone.openWith('depot.xer', xer());
  jest.useFakeTimers();
  void createAppStore().dispatch(startUp());
  await jest.advanceTimersByTimeAsync(100);
  expect(phone.reloads).toBe(1);
  jest.useRealTimers();
  phone.reload();
  expect(recentNames(await launch())).toEqual(['depot.xer']);
});
