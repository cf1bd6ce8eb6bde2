const { version } = require('./package.json');
const { readBuildSettings } = require('./plugins/buildSettings');

const BRAND = '#0072CE';
const STATUS_ICON = './assets/status-icon.png';

const REASONS = {
  bluetooth: "Picket listens for the Bluetooth beacons on your company's equipment.",
  location:
    'Picket records where equipment was heard. Your position is sent only when a company beacon is near.',
  backgroundLocation:
    'Picket keeps listening for equipment while your phone is in your pocket. Your position is sent only when a company beacon is near.',
  // expo-location holds motion code, and the App Store refuses a build that gives no reason for it.
  motion: 'Picket does not ask for or read your motion and fitness activity.',
};

const UNUSED_ANDROID_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'];

function pluginsFor({ forStore, mapsKeys }) {
  return [
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-dev-client', { addGeneratedScheme: !forStore }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F4F9FF',
        dark: { backgroundColor: '#0A1420' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysAndWhenInUsePermission: REASONS.backgroundLocation,
        locationAlwaysPermission: REASONS.backgroundLocation,
        motionUsagePermission: REASONS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: STATUS_ICON,
      },
    ],
    'expo-background-task',
    [
      'expo-notifications',
      {
        icon: STATUS_ICON,
        color: BRAND,
        defaultChannel: 'alerts',
        mode: forStore ? 'production' : 'development',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-ble-plx', { bluetoothAlwaysPermission: REASONS.bluetooth }],
    './plugins/withBeaconScanning',
    './plugins/withRoomyStorage',
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
  ];
}

module.exports = () => {
  const settings = readBuildSettings(process.env);
  const { forStore, bundleId, firebase, functionsRegion, mapsKeys, googleServicesFile } = settings;

  return {
    name: 'Picket',
    slug: 'picket',
    scheme: 'picket',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: bundleId,
      config: { usesNonExemptEncryption: false },
      // A development build loads its code from a computer on the same network.
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !forStore },
      },
    },
    android: {
      package: bundleId,
      googleServicesFile,
      // A backup would carry one phone's queue and identity to another.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND,
      },
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: pluginsFor(settings),
    extra: {
      firebase,
      functionsRegion,
      hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) },
    },
  };
};
