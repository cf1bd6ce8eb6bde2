const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/** A library's manifest promises that scans are "neverForLocation", and Android then hides beacons from them. */
module.exports = function withBeaconScanning(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => $['android:name'] !== SCAN_PERMISSION,
    );
    const scan = { $: { 'android:name': SCAN_PERMISSION, 'tools:remove': 'android:usesPermissionFlags' } };
    manifest['uses-permission'] = [...others, scan];
    return config;
  });
};
