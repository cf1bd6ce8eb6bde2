// iOS hides iBeacons from Bluetooth scans, so the library is linked on Android alone.
module.exports = { dependencies: { 'react-native-ble-plx': { platforms: { ios: null } } } };
