import { DRILL, pass, realRig } from './rig';
import { beaconKey, MINUTE_MS, packBeaconList } from '@picket/core';
import { Platform } from 'react-native';
import * as api from '../../src/api/devices';
import { createScanner } from '../../src/scanning';
import { runTask, taskOfType } from './native/location';

// The scanner over the real adapters. These tests own the clock, so the server is played here.
jest.mock('../../src/api/session', () => ({}));
jest.mock('../../src/api/devices', () => ({
  watchSignIn: () => {},
  registerDevice: async () => ({ brokerUser: 'ana', secret: 's' }),
  savePushToken: async () => {},
  checkInDevice: jest.fn(),
  reportSightings: jest.fn(),
}));

const uploaded = () => api.reportSightings.mock.calls.flatMap(([, , sightings]) => sightings);

beforeEach(() => {
  api.reportSightings.mockReset().mockResolvedValue({});
  api.checkInDevice.mockResolvedValue({ catalogVersion: 1, beacons: packBeaconList([beaconKey(DRILL)]) });
});

/** A phone that was signed in and put away, with no beacon near. */
async function pocketedPhone(preset) {
  const { phone, ...adapters } = realRig({ beacons: [], accuracyM: 5, ...preset });
  const scanner = createScanner({ firebase: {}, adapters });
  await scanner.signIn({ userId: 'ana', orgId: 'works' });
  await pass(0);
  phone.setState({ foreground: false });
  await pass(0);
  return { phone, adapters, scanner };
}

test.each([2, -1])('a phone whose clock is %i min out still reports', async (minutes) => {
  const { phone } = await pocketedPhone({ clockAheadMs: minutes * MINUTE_MS });
  phone.placeBeacons([DRILL]);
  await pass(30);
  expect(uploaded()).not.toEqual([]);
});

test('a run with no fix waits for a GPS that takes longer than the scan', async () => {
  const { phone, adapters } = await pocketedPhone({ withholdsFixes: true });
  const { current } = adapters.location;
  jest
    .spyOn(adapters.location, 'current')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 11_000)).then(current));
  phone.placeBeacons([DRILL]);
  await Promise.all([runTask('catchUp'), pass(20)]);
  expect(uploaded()).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test.each([
    ['takes a fresh fix', (current) => current, 5],
    ['doubts the fix from up the road when no other comes', () => () => new Promise(() => {}), 5 + 8 * 10],
  ])('a van that comes upon a tool late in a scan %s', async (_, answering, accuracyM) => {
    const { phone, adapters } = await pocketedPhone({ speedMps: 10 });
    const answer = answering(adapters.location.current);
    jest.spyOn(adapters.location, 'current').mockImplementationOnce(answer);
    await pass(15 + 7.5);
    phone.placeBeacons([DRILL]);
    await pass(3);
    expect(uploaded()).toMatchObject([{ accuracyM }]);
  });

  test('the pace eases in the background, and opening the app brings the service back', async () => {
    const { phone } = await pocketedPhone();
    await pass(6 * 60);
    expect(taskOfType('location').options).toEqual({
      accuracy: 4,
      timeInterval: MINUTE_MS,
      distanceInterval: 0,
    });
    phone.setState({ foreground: true });
    await pass(0);
    expect(taskOfType('location').options).toHaveProperty('foregroundService.notificationTitle');
  });
} else {
  test('updates have no distance filter and never pause, since either lets iOS suspend the app', async () => {
    await pocketedPhone();
    const { options } = taskOfType('location');
    expect(options.pausesUpdatesAutomatically).toBe(false);
    expect(options).not.toHaveProperty('distanceInterval');
  });

  test('a phone that lies still and is given no fix scans every two minutes', async () => {
    const { phone } = await pocketedPhone({ beacons: [DRILL] });
    await pass(29);
    phone.setState({ withholdsFixes: true });
    api.reportSightings.mockClear();
    await pass(10 * 60);
    expect(uploaded()).toHaveLength(5);
  });
}
