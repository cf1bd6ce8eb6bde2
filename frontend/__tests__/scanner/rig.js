import { beaconKey, offsetBy, packBeaconList } from '@picket/core';
import { createStandIns } from '../../../dev/standIns';
import { createPhone } from '../../../dev/standIns/phone';
import * as api from '../../src/api/devices';
import { endSession } from '../../src/api/session';
import { createScanner } from '../../src/scanning';

// These tests own the clock, so the server is played here. test/functions/scanner.test.js uses the real one.
jest.mock('../../src/api/session', () => ({ endSession: jest.fn() }));
jest.mock('../../src/api/devices', () => ({
  watchSignIn: jest.fn(),
  registerDevice: jest.fn(),
  reportSightings: jest.fn(),
  checkInDevice: jest.fn(),
  savePushToken: jest.fn(),
  signOutDevice: jest.fn(),
}));

// Tests take these from here, so that they always load after the mocks above.
export { api, createScanner, endSession };

export const YARD = { lat: 41.88, lng: -87.63 };
export const east = (eastM) => offsetBy(YARD, { eastM, northM: 0 });
const beacon = (minor) => ({ uuid: 'e2c56db5-dffb-48d2-b060-d0f5a71096e0', major: 1, minor });
export const [DRILL, SAW, STRANGER] = [1, 2, 3].map(beacon);

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const uploads = () => api.reportSightings.mock.calls.map(([, , sightings]) => sightings);
export const uploadedMinors = () =>
  uploads().map((upload) => upload.map(({ beaconMinor }) => beaconMinor).sort());

/** The beacons that the server says are linked to assets. */
export const linked = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 17, 0) });
  jest.resetAllMocks();
  linked.splice(0, linked.length, DRILL, SAW);
  api.registerDevice.mockImplementation(async (_, userId) => ({
    brokerUser: userId,
    secret: 's',
    authTime: 1,
  }));
  api.reportSightings.mockImplementation(async () => ({ catalogVersion: linked.length }));
  api.signOutDevice.mockResolvedValue(null);
  api.checkInDevice.mockImplementation(async (_, __, { catalogVersion }) => ({
    catalogVersion: linked.length,
    beacons: catalogVersion === linked.length ? null : packBeaconList(linked.map(beaconKey)),
  }));
});

afterEach(() => jest.clearAllTimers());

export async function signedInPhone(preset) {
  const phone = createPhone({ position: YARD, beacons: [DRILL], ...preset });
  const adapters = createStandIns(phone);
  const scanner = createScanner({ firebase: {}, adapters });
  await scanner.signIn({ userId: 'ana', orgId: 'works' });
  await pass();
  return { phone, adapters, scanner, state: scanner.store.getState };
}

/** The same phone after the system has ended the app, ready for a new scanner. */
export async function relaunched(before) {
  await pass();
  jest.clearAllTimers();
  const phone = createPhone(before.phone.getState());
  return { phone, adapters: { ...createStandIns(phone), storage: before.adapters.storage } };
}
