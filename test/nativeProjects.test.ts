import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runTool } from './support/runTool';

describe('the generated native projects', () => {
  let scratch;
  const read = (file) => readFileSync(path.join(scratch, file), 'utf8');
  const manifestOf = (variant) =>
    path.join(scratch, `android/app/src/${variant}/AndroidManifest.xml`);

  async function permissions(variant) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestOf(variant));
    const all = (manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const names = (isRemoved) =>
      all
        .filter((p) => (p['tools:node'] === 'remove') === isRemoved)
        .map((p) => p['android:name'].replace('android.permission.', ''))
        .sort();
    return { asked: names(false), removed: names(true) };
  }

  beforeAll(() => {
    scratch = mkdtempSync(path.join(tmpdir(), 'food-journal-prebuild-'));
    for (const item of ['package.json', 'app.json', 'plugins', 'src/assets'])
      cpSync(item, path.join(scratch, item), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(scratch, 'node_modules'), 'junction');
    const { status, stderr } = runTool('expo/bin/cli', ['prebuild', '--no-install'], {
      cwd: scratch,
    });
    if (status !== 0) throw new Error(stderr);
  });
  afterAll(() => rmSync(scratch, { recursive: true, force: true }));

  test('the build numbers follow the version, or a store would refuse the update', () => {
    const [major, minor, patch] = JSON.parse(read('app.json')).expo.version.split('.').map(Number);
    const build = 10_000 * major + 100 * minor + patch;
    expect(read('android/app/build.gradle')).toContain(`versionCode ${build}\n`);
    expect(read('ios/FoodJournal/Info.plist')).toMatch(
      new RegExp(`CFBundleVersion</key>\\s*<string>${build}<`),
    );
  });

  test('the Android release removes INTERNET, and debug builds keep it for Metro', async () => {
    expect(await permissions('release')).toEqual({ asked: [], removed: ['INTERNET'] });
    expect((await permissions('main')).asked).toEqual(['INTERNET', 'VIBRATE']);
    expect((await permissions('debug')).removed).toEqual([]);
  });

  test('storage, overlay, push and install-referrer permissions are removed', async () => {
    expect((await permissions('main')).removed).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
    expect(existsSync(path.join(scratch, 'android/app/google-services.json'))).toBe(false);
  });

  test("Android keeps the journal out of Google's backup, and in phone-to-phone transfer", () => {
    const manifest = readFileSync(manifestOf('main'), 'utf8');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const [cloud, transfer] = read('android/app/src/main/res/xml/data_extraction_rules.xml').split(
      '</cloud-backup>',
    );
    expect(cloud).toContain('<exclude domain="file" path="." />');
    expect(transfer).toMatch(
      /<device-transfer>\s*<include domain="file" path="\." \/>\s*<\/device-transfer>/,
    );
  });

  test('iOS has no entitlement, for push or iCloud, and shares no files', () => {
    expect(read('ios/FoodJournal/FoodJournal.entitlements')).not.toContain('<key>');
    expect(read('ios/FoodJournal/Info.plist')).not.toMatch(
      /UIFileSharingEnabled|UIBackgroundModes|NSUbiquitous/,
    );
  });

  test('iOS flags both data folders for no backup before the app starts', () => {
    expect(read('ios/FoodJournal/AppDelegate.swift')).toMatch(
      /didFinishLaunching[^]*\["SQLite", "mmkv"\][^]*isExcludedFromBackup = true[^]*setResourceValues[^]*return super\.application\(application, didFinishLaunching/,
    );
  });

  test('iOS adopts scenes, without which iOS 27 stops the app at launch', () => {
    expect(read('ios/FoodJournal/Info.plist')).toMatch(
      /<key>UIApplicationSceneManifest<\/key>[^]*<string>EXExpoAppSceneDelegate<\/string>/,
    );
    const delegate = read('ios/FoodJournal/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    // The scene starts React Native, and it must start once.
    expect(delegate).not.toContain('startReactNative');
  });
});
