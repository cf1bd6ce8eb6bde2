import '../../dev/localEnvironment.js';
import plist from '@expo/plist';
import { execa } from 'execa';
import configPlugins from 'expo/config-plugins.js';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../dev/stack/processes.js';
import { STORE_SETTINGS } from './buildSettings.js';

const PROJECT_FILES = [
  'app.config.js',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const STORE_ONLY = { PICKET_ANDROID_MAPS_KEY: '', PICKET_IOS_MAPS_KEY: '', PICKET_GOOGLE_SERVICES_FILE: '' };

let project;
let manifest;
let info;

const run = (command, args, env) =>
  execa(join(ROOT, 'node_modules/.bin', command), args, { cwd: project, env: { ...STORE_SETTINGS, ...env } });
const readPlist = async (path) => plist.default.parse(await readFile(join(project, path), 'utf8'));
const byName = (elements) =>
  Object.fromEntries(elements.map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]));

beforeAll(async () => {
  // A copy, because generating the native projects changes the folder.
  project = await mkdtemp(join(tmpdir(), 'picket-app-'));
  for (const name of PROJECT_FILES)
    await cp(join(ROOT, 'frontend', name), join(project, name), { recursive: true });
  await symlink(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  await writeFile(join(project, 'google-services.json'), '{}');
  await run('expo', ['prebuild', '--no-install']);

  const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;
  ({ manifest } = await readAndroidManifestAsync(join(project, 'android/app/src/main/AndroidManifest.xml')));
  info = await readPlist('ios/Picket/Info.plist');
});

afterAll(() => rm(project, { recursive: true }));

describe('Android', () => {
  test('asks for what scanning in a pocket needs, and nothing else', () => {
    const asked = Object.entries(byName(manifest['uses-permission'])).filter(
      ([, entry]) => entry['tools:node'] !== 'remove',
    );
    expect(asked.map(([name]) => name).sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('takes back the promise that hides beacons', () => {
    expect(byName(manifest['uses-permission']).BLUETOOTH_SCAN).toEqual({
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'tools:remove': 'android:usesPermissionFlags',
    });
  });

  test("removes the Bluetooth library's second request for location, which Google Play refuses", () => {
    expect(byName(manifest['uses-permission-sdk-23'])).toMatchObject({
      ACCESS_COARSE_LOCATION: { 'tools:node': 'remove' },
      ACCESS_FINE_LOCATION: { 'tools:node': 'remove' },
    });
  });

  test('filters the scan for iBeacons, so that it runs with the screen off', async () => {
    const source = join(
      ROOT,
      'node_modules/react-native-ble-plx/android/src/main/java/com/bleplx/adapter/BleModule.java',
    );
    expect(await readFile(source, 'utf8')).toContain('setManufacturerData(0x004C, new byte[]{0x02, 0x15})');
  });

  test('has room for a large cached list beside the queue', async () => {
    expect(await readFile(join(project, 'android/gradle.properties'), 'utf8')).toContain(
      'AsyncStorage_db_size_in_MB=64',
    );
  });

  test('has no cleartext traffic or backup, and has the alert channel, the Maps key and our links', () => {
    const [application] = manifest.application;
    expect(application.$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
    });
    expect(byName(application['meta-data'])).toMatchObject({
      'com.google.firebase.messaging.default_notification_channel_id': { 'android:value': 'alerts' },
      'com.google.android.geo.API_KEY': { 'android:value': STORE_SETTINGS.PICKET_ANDROID_MAPS_KEY },
    });
    const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
    expect(links.map(({ $ }) => $['android:scheme'])).toEqual(['picket']);
  });
});

describe('iOS', () => {
  test('gives our own words for every reason that the App Store requires', () => {
    expect(info).toMatchObject({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('beacons'),
      NSMotionUsageDescription: expect.stringContaining('does not ask'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('only when a company beacon is near'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining(
        'only when a company beacon is near',
      ),
    });
    expect(JSON.stringify(info)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('runs in the background, takes push and links, and allows no cleartext traffic', async () => {
    expect(info.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'processing']));
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('picket');
    expect({ ...info.NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(await readPlist('ios/Picket/Picket.entitlements')).toMatchObject({
      'aps-environment': 'production',
    });
  });

  test('links our ranging module in place of the Bluetooth library', async () => {
    const linked = async (command, platform) =>
      (await run('expo-modules-autolinking', [command, '--platform', platform, '--json'])).stdout;
    expect(await linked('resolve', 'apple')).toContain('BeaconRangingModule');
    expect(await linked('react-native-config', 'ios')).not.toContain('ble-plx');
    expect(await linked('react-native-config', 'android')).toContain('ble-plx');
  });
});

describe('build settings', () => {
  test('a missing setting stops the build and is named', async () => {
    await expect(
      run('expo', ['config'], { PICKET_FIREBASE_API_KEY: ' ', PICKET_IOS_MAPS_KEY: '' }),
    ).rejects.toThrow('A store build needs PICKET_FIREBASE_API_KEY, PICKET_IOS_MAPS_KEY.');
  });

  test('a development build does without a map', async () => {
    const { stdout } = await run('expo', ['config', '--json'], {
      ...STORE_ONLY,
      PICKET_BUILD: 'development',
    });
    expect(JSON.parse(stdout).extra.hasMapsKey).toEqual({ android: false, ios: false });
  });
});
