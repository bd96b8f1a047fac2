import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';

const ROOT = path.resolve(import.meta.dirname, '..');
const NO_SETTINGS = { GOOGLE_MAPS_ANDROID_KEY: '', EXPO_PUBLIC_SERVER_URL: '', CONVOY_APP_ID: '' };
const { Manifest } = configPlugins.AndroidConfig;

const scratch = mkdtempSync(path.join(tmpdir(), 'convoy-prebuild-'));
after(() => rmSync(scratch, { recursive: true }));

/** Generates the native projects in a copy, since prebuild writes into its project's folder. */
async function prebuild(platform, settings) {
  const project = mkdtempSync(path.join(scratch, platform));
  for (const name of ['app.config.js', 'package.json', 'plugins', 'assets']) {
    cpSync(path.join(ROOT, 'frontend', name), path.join(project, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...NO_SETTINGS,
    ...settings,
  };
  const command = ['node_modules/expo/bin/cli', 'prebuild', '--no-install', '--platform', platform];
  await promisify(execFile)(process.execPath, command, { cwd: project, env });
  return (file) => path.join(project, platform, file);
}

const text = (file) => readFileSync(file, 'utf8');
const named = (entries = []) => Object.fromEntries(entries.map(({ $ }) => [$['android:name'], $]));
const isRemoved = (entry) => entry['tools:node'] === 'remove';

async function prebuildAndroid(settings) {
  const file = await prebuild('android', { GOOGLE_MAPS_ANDROID_KEY: 'test-key', ...settings });
  const document = await Manifest.readAndroidManifestAsync(file('app/src/main/AndroidManifest.xml'));
  return {
    file,
    permissions: named(document.manifest['uses-permission']),
    application: Manifest.getMainApplicationOrThrow(document),
    activity: Manifest.getMainActivityOrThrow(document),
  };
}

describe('the Android project', () => {
  let android;
  before(async () => {
    android = await prebuildAndroid({ EXPO_PUBLIC_SERVER_URL: 'https://convoy.example.test' });
  });

  test('asks for what a drive needs and nothing more', () => {
    const asked = Object.keys(android.permissions).filter((name) => !isRemoved(android.permissions[name]));
    assert.deepEqual(asked.map((name) => name.replace('android.permission.', '')).sort(), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('has no push vendor, advertising id or install referrer', () => {
    const { permissions, application } = android;
    assert.ok(isRemoved(permissions['com.google.android.gms.permission.AD_ID']));
    assert.ok(isRemoved(permissions['com.google.android.c2dm.permission.RECEIVE']));
    assert.ok(
      isRemoved(permissions['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE']),
    );
    assert.ok(isRemoved(named(application.provider)['com.google.firebase.provider.FirebaseInitProvider']));
    assert.equal(
      named(application['meta-data']).firebase_messaging_auto_init_enabled['android:value'],
      'false',
    );
    assert.equal(existsSync(android.file('app/google-services.json')), false);
  });

  test('is left out of cloud backup, refuses plain HTTP, and turns with the phone', () => {
    assert.equal(android.application.$['android:allowBackup'], 'false');
    assert.equal(android.application.$['android:usesCleartextTraffic'], 'false');
    assert.equal(android.activity.$['android:screenOrientation'], 'unspecified');
  });

  test('opens invite links', () => {
    const links = android.activity['intent-filter'].flatMap(({ data = [] }) =>
      data.map(({ $ }) => Object.values($)),
    );
    assert.deepEqual(links, [['convoy'], ['https', 'convoy.example.test', '/join/']]);
  });

  test('has the map key, the icons, and no FFmpeg', () => {
    assert.equal(
      named(android.application['meta-data'])['com.google.android.geo.API_KEY']['android:value'],
      'test-key',
    );
    for (const icon of ['location_foreground_service_icon', 'notification_icon', 'splashscreen_logo']) {
      assert.ok(existsSync(android.file(`app/src/main/res/drawable-xhdpi/${icon}.png`)), icon);
    }
    assert.match(text(android.file('gradle.properties')), /disableAudioapiFFmpeg=true/);
  });

  test('allows plain HTTP only when built for such a server', async () => {
    const { application } = await prebuildAndroid({
      EXPO_PUBLIC_SERVER_URL: 'http://convoy.example.test:8000',
    });
    assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  });

  test('fails without a map key, and names the setting', async () => {
    await assert.rejects(prebuild('android'), /Set GOOGLE_MAPS_ANDROID_KEY/);
  });
});

describe('the patches to Android modules', () => {
  const patches = readdirSync(path.join(ROOT, 'frontend/patches'));

  test('cover location, speech and the audio focus', () => {
    assert.deepEqual(
      patches.map((name) => name.split('+')[0]),
      ['expo-location', 'expo-speech', 'react-native-audio-api'],
    );
  });

  for (const name of patches) {
    test(`${name} is in the installed source, and that source is what Gradle builds`, async () => {
      const patch = text(path.join(ROOT, 'frontend/patches', name));
      const source = text(path.join(ROOT, /^\+\+\+ b\/(.*)/m.exec(patch)[1]));
      for (const hunk of patch.split(/^@@.*\n/m).slice(1)) {
        const patched = hunk.replace(/^-.*\n/gm, '').replace(/^[ +]/gm, '');
        assert.ok(
          source.includes(patched),
          `Run "npm install", or make the patch again. Missing:\n${patched}`,
        );
      }

      // Expo ships its modules prebuilt, and a patch to the source of one would silently do nothing.
      const [packageName] = name.split('+');
      const { modules, configuration } = await autolinking();
      const isPrebuilt = modules.find((module) => module.packageName === packageName)?.projects[0]
        .publication;
      assert.ok(!isPrebuilt || configuration.buildFromSource.includes(packageName));
    });
  }

  async function autolinking() {
    const command = [
      path.join(ROOT, 'node_modules/expo/bin/autolinking'),
      'resolve',
      '--platform',
      'android',
      '--json',
    ];
    const { stdout } = await promisify(execFile)(process.execPath, command, {
      cwd: path.join(ROOT, 'frontend'),
    });
    return JSON.parse(stdout);
  }
});

describe('the iOS project, which needs no map key', () => {
  let file, info, entitlements;
  before(async () => {
    file = await prebuild('ios', { EXPO_PUBLIC_SERVER_URL: 'https://convoy.example.test' });
    const read = (name) => plistModule.default.parse(text(file(`Convoy/${name}`)));
    [info, entitlements] = [read('Info.plist'), read('Convoy.entitlements')];
  });

  test('says in its own words why it needs each permission', () => {
    assert.match(info.NSLocationAlwaysAndWhenInUseUsageDescription, /locked.*only during a drive.*battery/);
    assert.match(info.NSLocationWhenInUseUsageDescription, /records your drive/);
    assert.match(info.NSMicrophoneUsageDescription, /Nothing is recorded/);
    assert.doesNotMatch(JSON.stringify(info), /Allow \$\(PRODUCT_NAME\)/);
  });

  test('declares the background modes for voice, location and an unsent End, and no other', () => {
    assert.deepEqual(info.UIBackgroundModes.sort(), ['audio', 'location', 'processing']);
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  test('has scenes, and starts JavaScript when it is launched without one', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    const delegate = text(file('Convoy/AppDelegate.swift'));
    assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.match(
      delegate,
      /let factory = [^]*window != nil[^]*factory\.rootViewFactory\.initializeReactHost\(/,
    );
    assert.doesNotMatch(delegate, /startReactNative/);
    assert.match(
      text(path.join(ROOT, 'node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h')),
      /initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/,
    );
  });

  test('has a privacy manifest that names what the server stores, and every API that a module declares', () => {
    const read = (name) => plistModule.default.parse(text(name));
    const apisOf = (manifest) =>
      (manifest.NSPrivacyAccessedAPITypes ?? []).map((api) => api.NSPrivacyAccessedAPIType);
    const ours = read(file('Convoy/PrivacyInfo.xcprivacy'));
    assert.deepEqual(
      ours.NSPrivacyCollectedDataTypes.map((kind) =>
        kind.NSPrivacyCollectedDataType.replace(/^.*DataType/, ''),
      ),
      ['EmailAddress', 'Name', 'UserID', 'PreciseLocation', 'OtherUserContent'],
    );
    const { dependencies } = JSON.parse(text(path.join(ROOT, 'frontend/package.json')));
    const theirs = Object.keys(dependencies)
      .map((name) => path.join(ROOT, 'node_modules', name))
      .flatMap((dir) => readdirSync(dir, { recursive: true }).map((name) => path.join(dir, name)))
      .filter((name) => name.endsWith('PrivacyInfo.xcprivacy'));
    assert.deepEqual(new Set(apisOf(ours)), new Set(theirs.map(read).flatMap(apisOf)));
  });

  test('has no push entitlement and does no tracking', () => {
    assert.deepEqual(Object.keys(entitlements), ['com.apple.developer.associated-domains']);
    assert.equal(info.NSUserTrackingUsageDescription, undefined);
    assert.match(text(file('Convoy/PrivacyInfo.xcprivacy')), /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
    assert.doesNotMatch(text(file('Podfile')), /react-native-maps\/Google/);
  });

  test('opens invite links and turns with the phone', () => {
    assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('convoy'));
    assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
      'applinks:convoy.example.test',
    ]);
    assert.equal(info.UISupportedInterfaceOrientations.length, 4);
  });

  test('keeps drives out of iCloud', () => {
    assert.match(text(file('Convoy/AppDelegate.swift')), /"SQLite"[^]*isExcludedFromBackup = true/);
  });
});
