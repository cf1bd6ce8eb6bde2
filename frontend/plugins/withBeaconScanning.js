const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';
const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/** Undoes what the Bluetooth library's manifest assumes: that an app has no use for location. */
module.exports = function withBeaconScanning(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);

    // Android hides beacons from scans that are promised to be "neverForLocation".
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== SCAN_PERMISSION,
    );
    const scan = { $: { 'android:name': SCAN_PERMISSION, 'tools:remove': 'android:usesPermissionFlags' } };
    manifest['uses-permission'] = [...others, scan];

    // Google Play refuses a build that asks for location a second time, up to Android 11 only.
    manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    return config;
  });
};
