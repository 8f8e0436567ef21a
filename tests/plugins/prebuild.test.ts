import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { LANGUAGES } from '@/lib/wording/languages';

const PROJECT = path.resolve(__dirname, '../..');
const ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
const MAIN_ACTIVITY = 'android/app/src/main/java/app/scheduleviewer/MainActivity.kt';

let scratch;
let manifest;
let infoPlist;

const run = (script, ...args) =>
  execFileSync(process.execPath, [require.resolve(script), ...args], { cwd: scratch, env: ENV, stdio: 'pipe' });
const readText = (file) => fs.readFileSync(path.resolve(scratch, file), 'utf8');
const readXml = (file) => XML.parseXMLAsync(readText(file));
const attribute = (name) => (element) => element.$[`android:${name}`];

/** What React Native and Expo will link into the Android build, as folders. */
function linkedAndroidFolders() {
  const ask = (command) => JSON.parse(run('expo/bin/autolinking', command, '--platform', 'android', '--json'));
  return [
    ...ask('resolve').modules.flatMap((module) => module.projects.map((project) => project.sourceDir)),
    ...Object.values(ask('react-native-config').dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

beforeAll(async () => {
  scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    fs.cpSync(path.join(PROJECT, name), path.join(scratch, name), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT, 'node_modules'), path.join(scratch, 'node_modules'));
  run('expo/bin/cli', 'prebuild', '--no-install');
  ({ manifest } = await readXml('android/app/src/main/AndroidManifest.xml'));
  infoPlist = plist.parse(readText('ios/ScheduleViewer/Info.plist'));
});

afterAll(() => fs.rmSync(scratch, { recursive: true }));

describe('Android', () => {
  function filterFor(action) {
    const filters = manifest.application[0].activity[0]['intent-filter'].filter(
      (filter) => attribute('name')(filter.action[0]) === action && filter.data.some(attribute('mimeType')),
    );
    expect(filters).toHaveLength(1);
    const [{ category, data }] = filters;
    const valuesOf = (name) => data.map(attribute(name)).filter(Boolean);
    return { categories: category.map(attribute('name')), schemes: valuesOf('scheme'), types: valuesOf('mimeType') };
  }

  test("the release build keeps only VIBRATE of all that the app's and the libraries' manifests ask for", async () => {
    const libraryFiles = linkedAndroidFolders().flatMap((folder) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) => path.join(folder, 'src/main', name)),
    );
    const files = ['android/app/src/release/AndroidManifest.xml', ...libraryFiles.filter(fs.existsSync)];
    const manifests = [manifest, ...(await Promise.all(files.map(readXml))).map((xml) => xml.manifest)];
    const permissions = manifests.flatMap((each) => each['uses-permission'] ?? []);
    const removed = permissions.filter((each) => each.$['tools:node'] === 'remove').map(attribute('name'));
    const kept = permissions.map(attribute('name')).filter((name) => !removed.includes(name));
    expect(libraryFiles.join()).toMatch(/expo-file-system.*react-native-fs/);
    expect(removed).toContain('android.permission.INTERNET');
    expect(new Set(kept)).toEqual(new Set(['android.permission.VIBRATE']));
  });

  test('a debug build can still reach Metro', () => {
    const internet = manifest['uses-permission'].find((each) => attribute('name')(each).endsWith('.INTERNET'));
    expect(internet.$['tools:node']).toBeUndefined();
  });

  test('nothing goes into a backup or a transfer', async () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await readXml('android/app/src/main/res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules).toEqual({ 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] });
  });

  test('files are taken by type and not by extension, from "Open with" and from the share sheet', () => {
    const categories = ['android.intent.category.DEFAULT'];
    expect(filterFor('android.intent.action.VIEW')).toEqual({
      categories,
      schemes: ['content'],
      types: ['application/*', 'text/plain', 'text/xml'],
    });
    expect(filterFor('android.intent.action.SEND')).toEqual({
      categories,
      schemes: [],
      types: ['application/*', 'text/*'],
    });
    expect(readText('android/app/src/main/AndroidManifest.xml')).not.toContain('android:path');
    expect(readText('android/app/src/main/res/values/strings.xml')).toMatch(/"share_into_scheme"[^>]*>scheduleviewer</);
  });

  test.each(['application/zip', 'application/x-zip-compressed'])('a zip sent as %s is taken', (type) => {
    for (const action of ['VIEW', 'SEND']) {
      const { types } = filterFor(`android.intent.action.${action}`);
      expect(types.some((taken) => [type, type.replace(/\/.*/, '/*')].includes(taken))).toBe(true);
    }
  });

  test("a change of the phone's language does not recreate the activity", () => {
    const changes = attribute('configChanges')(manifest.application[0].activity[0]).split('|');
    expect(changes).toEqual(expect.arrayContaining(['locale', 'layoutDirection', 'uiMode', 'orientation']));
  });

  test('one activity takes every file, turns with the phone and may mirror', () => {
    const [application] = manifest.application;
    expect(attribute('supportsRtl')(application)).toBe('true');
    expect(application.activity[0].$).toMatchObject({
      'android:launchMode': 'singleTask',
      'android:screenOrientation': 'unspecified',
    });
  });

  test('intents are mended before the libraries see them, and a second prebuild adds nothing', () => {
    const source = readText(MAIN_ACTIVITY);
    expect(source).toMatch(
      /setIntent\(Intent\(Intent\.ACTION_MAIN\)\)[^]*retypeSharedFile\(intent\)[^]*super\.onCreate/,
    );
    expect(source).toMatch(/retypeSharedFile\(intent\)\s+super\.onNewIntent\(intent\)/);
    run('expo/bin/cli', 'prebuild', '--no-install', '--no-clean', '--platform', 'android');
    expect(readText(MAIN_ACTIVITY).match(/fun onNewIntent|import android.content.Intent|setIntent/g)).toHaveLength(3);
  });
});

describe('iOS', () => {
  test('the app has the scene life cycle, without which a build with Xcode 27 ends at launch', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    const appDelegate = readText('ios/ScheduleViewer/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('schedules and zips open as copies, by their own types or as any data', () => {
    const declared = infoPlist.UTImportedTypeDeclarations;
    expect(declared.flatMap((type) => type.UTTypeTagSpecification['public.filename-extension'])).toEqual([
      'mpp',
      'mpx',
      'xer',
    ]);
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
      {
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          ...declared.map((type) => type.UTTypeIdentifier),
          'public.xml',
          'public.zip-archive',
          'public.data',
        ],
      },
    ]);
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('the copies are not shown in Files, there is no app group, and only Photos needs a reason', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
    expect(readText('ios/ScheduleViewer/ScheduleViewer.entitlements')).not.toContain('<key>');
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('every language and orientation is declared', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
  });
});

// With either setting, expo-localization sets the direction at each load, and so undoes the reload into Arabic.
test('the direction is left to the language chosen in the app', () => {
  expect(readText('ios/ScheduleViewer/Info.plist')).not.toContain('ExpoLocalization_');
  expect(readText('android/app/src/main/res/values/strings.xml')).not.toContain('ExpoLocalization_');
});

test('both builds carry one number from app.json, which a store needs to rise', () => {
  const { version, android } = JSON.parse(readText('app.json')).expo;
  expect(android.versionCode).toBeGreaterThan(1);
  expect(readText('android/app/build.gradle')).toContain(`versionCode ${android.versionCode}\n`);
  expect(infoPlist).toMatchObject({
    CFBundleVersion: String(android.versionCode),
    CFBundleShortVersionString: version,
  });
});

test('no updates service or analytics is linked', () => {
  const packages = Object.keys(JSON.parse(readText(path.join(PROJECT, 'package-lock.json'))).packages);
  expect(
    packages.filter((name) => /expo-(updates|insights|observe|dev-client)$|analytics|firebase|sentry/.test(name)),
  ).toEqual([]);
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
  expect(readText('ios/ScheduleViewer/Supporting/Expo.plist')).toMatch(/EXUpdatesEnabled<\/key>\s*<false\/>/);
});
