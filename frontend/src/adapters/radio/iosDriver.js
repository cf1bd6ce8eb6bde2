import { encodeIBeacon } from '@picket/core';
import { requireNativeModule } from 'expo';
import { stopOf } from '../subscriptions';

// By the raw values of CBManagerAuthorization and CBManagerState.
const PERMISSIONS = ['undetermined', 'denied', 'denied', 'granted'];
const STATES = ['off', 'off', 'unsupported', 'unauthorized', 'off', 'on'];

const MONITORED_REGIONS = 20;
// CoreLocation keeps a beacon's calibrated power to itself. This is what most are sold with.
const USUAL_TX_POWER = -59;
// The strength that CoreLocation gives a beacon which it remembers but no longer hears.
const NOT_HEARD = 0;

export function createIosDriver() {
  const ranging = requireNativeModule('BeaconRanging');

  return {
    needsUuids: true,
    limitsStarts: false,

    permission: async () => PERMISSIONS[ranging.bluetoothAuthorization()],
    // iOS asks when an app first looks at the radio.
    askPermission: () => ranging.bluetoothState(),

    state: async () => STATES[await ranging.bluetoothState()],
    subscribe: (listener) =>
      stopOf(ranging.addListener('onBluetoothState', ({ state }) => listener(STATES[state]))),

    scan({ uuids, onAdvertisement, onError }) {
      function onBeacons({ beacons }) {
        for (const { rssi, ...identity } of beacons) {
          if (rssi !== NOT_HEARD)
            onAdvertisement({
              manufacturerData: encodeIBeacon({ ...identity, txPower: USUAL_TX_POWER }),
              rssi,
            });
        }
      }
      const subscriptions = [
        ranging.addListener('onBeacons', onBeacons),
        ranging.addListener('onFailure', ({ message }) => onError(new Error(message))),
      ];
      ranging.range(uuids).catch(onError);
      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        ranging.range([]).catch(console.error);
      };
    },

    wakeFor: (uuids) => ranging.monitor(uuids.slice(0, MONITORED_REGIONS)),

    onWake: (run) =>
      stopOf(
        ranging.addListener('onRegionCrossed', ({ wakeId }) =>
          Promise.resolve()
            .then(run)
            .finally(() => ranging.finishWake(wakeId))
            .catch(console.error),
        ),
      ),
  };
}
