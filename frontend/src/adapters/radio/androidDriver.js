import { manufacturerBlocks } from '@picket/core';
import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, ScanMode, State } from 'react-native-ble-plx';
import { stopOf } from '../subscriptions';

const ANDROID_12 = 31;
const STATES = {
  [State.PoweredOn]: 'on',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
};

const toState = (state) => STATES[state] ?? 'off';

/** Before Android 12, the location permission is all that a scan needs. */
function neededPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [];
}

export function createAndroidDriver() {
  const manager = new BleManager();

  return {
    needsUuids: false,
    limitsStarts: true,

    async permission() {
      const granted = await Promise.all(neededPermissions().map((name) => PermissionsAndroid.check(name)));
      return granted.every(Boolean) ? 'granted' : 'undetermined';
    },

    askPermission: () => PermissionsAndroid.requestMultiple(neededPermissions()),

    state: async () => toState(await manager.state()),
    subscribe: (listener) => stopOf(manager.onStateChange((state) => listener(toState(state)))),

    scan({ onAdvertisement, onError }) {
      function onResult(error, device) {
        if (error) onError(error);
        // `manufacturerData` holds only a record's last block, which may not be the iBeacon one.
        const blocks = device?.rawScanRecord ? manufacturerBlocks(toByteArray(device.rawScanRecord)) : [];
        for (const manufacturerData of blocks) onAdvertisement({ manufacturerData, rssi: device.rssi });
      }
      // With no service UUIDs, our patch of the library filters for iBeacon frames.
      manager.startDeviceScan(null, { scanMode: ScanMode.LowLatency }, onResult).catch(onError);
      return () => manager.stopDeviceScan().catch(console.error);
    },

    // The location service keeps the app awake on Android.
    wakeFor: async () => {},
    onWake: () => () => {},
  };
}
