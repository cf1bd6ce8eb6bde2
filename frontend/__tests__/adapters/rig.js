import { createRealAdapters } from './native';
import { decodeIBeacon } from '@picket/core';
import { Platform } from 'react-native';
import { createStandIns } from '../../../dev/standIns';
import { createPhone } from '../../../dev/standIns/phone';

export const DRILL = { uuid: '00112233-4455-6677-8899-aabbccddeeff', major: 40_000, minor: 0, rssi: -61 };
export const STRANGER = { uuid: 'e2c56db5-dffb-48d2-b060-d0f5a71096e0', major: 1, minor: 1, rssi: -80 };

export const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

let stops = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stops.forEach((stop) => stop());
  stops = [];
  jest.clearAllTimers();
});

/** Subscribes until the test ends, and gives the list of what arrives, with a `stop`. */
export function record(subscribe) {
  const events = [];
  const stop = subscribe((event) => void events.push(event));
  stops.push(stop);
  return { events, stop };
}

export function recordBeacons(radio, uuids = [DRILL.uuid]) {
  const errors = [];
  const heard = record((note) => {
    function onAdvertisement({ manufacturerData, rssi }) {
      const beacon = decodeIBeacon(manufacturerData);
      if (beacon) note({ uuid: beacon.uuid, major: beacon.major, minor: beacon.minor, rssi });
    }
    return radio.listen({ uuids, onAdvertisement, onError: (error) => errors.push(error) });
  });
  return { ...heard, errors };
}

const rigWith = (createAdapters) => (preset) => {
  const phone = createPhone({ platform: Platform.OS, ...preset });
  return { phone, ...createAdapters(phone) };
};

export const realRig = rigWith(createRealAdapters);

/** Each contract runs on both. */
export const RIGS = [
  ['real adapter', realRig],
  ['stand-in', rigWith(createStandIns)],
];
