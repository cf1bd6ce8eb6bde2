import { encodeIBeacon } from '@picket/core';
import { fromByteArray } from 'base64-js';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { beaconsInRange } from '../../../../dev/standIns/radio';
import { askUser, fakeExpoModule, onBoot, phoneState } from './system';

const FLAGS_BLOCK = [2, 0x01, 0x06];
const VENDOR_BLOCK = [4, 0xff, 0x59, 0x00, 0x64];
const IOS_AUTHORIZATIONS = { undetermined: 0, denied: 2, granted: 3 };

export const bluetooth = { starts: [], scanning: false, ranged: [], monitored: [], openWakes: new Set() };

const androidState = (state) => (state.bluetooth ? 'PoweredOn' : 'PoweredOff');
const iosState = (state) => (state.bluetooth ? 5 : 4);
const heardOf = (state, uuids) =>
  (state.bluetooth ? beaconsInRange(state) : []).filter(({ uuid }) => !uuids || uuids.includes(uuid));

if (Platform.OS === 'android') {
  NativeModules.BlePlx = {
    ScanEvent: 'ScanEvent',
    StateChangeEvent: 'StateChangeEvent',
    addListener() {},
    removeListeners() {},
    createClient() {},
    state: async () => androidState(phoneState()),
    async startDeviceScan() {
      const recent = bluetooth.starts.filter((at) => Date.now() - at <= 30_000);
      bluetooth.starts.push(Date.now());
      bluetooth.scanning = recent.length < 5;
    },
    stopDeviceScan: async () => void (bluetooth.scanning = false),
  };
}

const ranging = fakeExpoModule('BeaconRanging', {
  bluetoothAuthorization: () => IOS_AUTHORIZATIONS[phoneState().permissions.bluetooth],
  async bluetoothState() {
    askUser('bluetooth');
    return iosState(phoneState());
  },
  range: async (uuids) => void Object.assign(bluetooth, { ranged: uuids, scanning: uuids.length > 0 }),
  monitor: async (uuids) => void (bluetooth.monitored = uuids),
  finishWake: async (wakeId) => bluetooth.openWakes.delete(wakeId),
});

function advertiseOnAndroid() {
  if (bluetooth.scanning && !phoneState().bluetooth) {
    bluetooth.scanning = false;
    DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode: 102 }), null]);
  }
  for (const beacon of bluetooth.scanning ? heardOf(phoneState()) : []) {
    const frame = encodeIBeacon(beacon);
    const record = Uint8Array.from([...FLAGS_BLOCK, frame.length + 1, 0xff, ...frame, ...VENDOR_BLOCK, 0, 0]);
    DeviceEventEmitter.emit('ScanEvent', [null, { rssi: beacon.rssi, rawScanRecord: fromByteArray(record) }]);
  }
}

function advertiseOnIos() {
  for (const ranged of bluetooth.ranged) {
    const uuid = ranged.toUpperCase();
    const heard = heardOf(phoneState(), [ranged]).map(({ major, minor, rssi }) => ({
      uuid,
      major,
      minor,
      rssi,
    }));
    ranging.emit('onBeacons', { beacons: [...heard, { uuid, major: 9, minor: 9, rssi: 0 }] });
  }
}

onBoot((phone) => {
  Object.assign(bluetooth, { starts: [], scanning: false, ranged: [], monitored: [] });
  setInterval(Platform.OS === 'android' ? advertiseOnAndroid : advertiseOnIos, 1000);
  phone.watch(androidState, (state) => DeviceEventEmitter.emit('StateChangeEvent', state));
  phone.watch(iosState, (state) => ranging.emit('onBluetoothState', { state }));
  phone.watch(
    (state) => heardOf(state, bluetooth.monitored).length > 0,
    () => {
      bluetooth.openWakes.add(1);
      ranging.emit('onRegionCrossed', { wakeId: 1 });
    },
  );
});
