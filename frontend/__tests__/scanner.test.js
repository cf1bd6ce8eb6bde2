import {
  beaconKey,
  HOUR_MS,
  MINUTE_MS,
  offsetBy,
  packBeaconList,
  SCAN_WINDOW_MS,
  SECOND_MS,
} from '@picket/core';
import { createStandIns } from '../../dev/standIns';
import { createPhone } from '../../dev/standIns/phone';
import * as api from '../src/api/devices';
import { endSession } from '../src/api/session';
import { createScanner } from '../src/scanning';
import { nextMorning } from '../src/scanning/pause';

// These tests own the clock, so the server is played here. test/functions/scanner.test.js uses the real one.
jest.mock('../src/api/session', () => ({ endSession: jest.fn() }));
jest.mock('../src/api/devices', () => ({
  watchSignIn: jest.fn(),
  registerDevice: jest.fn(),
  reportSightings: jest.fn(),
  checkInDevice: jest.fn(),
  savePushToken: jest.fn(),
  signOutDevice: jest.fn(),
}));

const YARD = { lat: 41.88, lng: -87.63 };
const east = (eastM) => offsetBy(YARD, { eastM, northM: 0 });
const beacon = (minor) => ({ uuid: 'e2c56db5-dffb-48d2-b060-d0f5a71096e0', major: 1, minor });
const [DRILL, SAW, STRANGER] = [1, 2, 3].map(beacon);

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const uploads = () => api.reportSightings.mock.calls.map(([, , sightings]) => sightings);
const uploadedMinors = () => uploads().map((upload) => upload.map(({ beaconMinor }) => beaconMinor).sort());

let linked;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 12, 17, 0) });
  jest.resetAllMocks();
  linked = [DRILL, SAW];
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

async function signedInPhone(preset) {
  const phone = createPhone({ position: YARD, beacons: [DRILL], ...preset });
  const adapters = createStandIns(phone);
  const scanner = createScanner({ firebase: {}, adapters });
  await scanner.signIn({ userId: 'ana', orgId: 'works' });
  await pass();
  return { phone, adapters, scanner, state: scanner.store.getState };
}

/** The same phone after the system has ended the app, ready for a new scanner. */
async function relaunched(before) {
  await pass();
  jest.clearAllTimers();
  const phone = createPhone(before.phone.getState());
  return { phone, adapters: { ...createStandIns(phone), storage: before.adapters.storage } };
}

describe('with the app open', () => {
  test('each scan gives one sighting per company beacon, every 10 s', async () => {
    await signedInPhone({ beacons: [DRILL, SAW, STRANGER] });
    await pass(5 * SECOND_MS);
    expect(uploadedMinors()).toEqual([[1, 2]]);
    await pass(3 * SCAN_WINDOW_MS);
    expect(uploadedMinors()).toEqual(Array(4).fill([1, 2]));
    expect(uploads()[3][0]).toMatchObject({ ...YARD, accuracyM: 8, rssi: -59, beaconUuid: DRILL.uuid });
  });

  test.each([
    ["only a stranger's beacon is near", { beacons: [STRANGER] }],
    ['the fix is mocked', { mocked: true }],
    ['the fix is worse than 100 m', { accuracyM: 101 }],
    ['location is approximate', { permissions: { location: 'approximate' } }],
  ])('no position leaves the phone when %s', async (_, preset) => {
    await signedInPhone(preset);
    await pass(MINUTE_MS);
    expect(uploads()).toEqual([]);
    expect(api.checkInDevice).toHaveBeenCalled();
    expect(JSON.stringify(api.checkInDevice.mock.calls)).not.toContain(String(YARD.lat));
  });

  test('setting off is reported early, and a long drive returns to every 10 s', async () => {
    const { phone } = await signedInPhone();
    await pass(15 * SECOND_MS);
    let metres = 0;
    async function uploadsWhileDriving(seconds) {
      const before = uploads().length;
      for (let second = 0; second < seconds; second += 1) {
        phone.moveTo(east((metres += 35)));
        await pass(SECOND_MS);
      }
      return uploads().length - before;
    }
    expect(await uploadsWhileDriving(3)).toBe(1);
    await uploadsWhileDriving(60);
    expect(await uploadsWhileDriving(60)).toBe(6);
  });

  test('a tool left in the yard is never placed where the phone went', async () => {
    const { phone } = await signedInPhone({ beacons: [DRILL, { ...SAW, position: YARD }] });
    // Off the beat of the advertisements: no phone is in two places in one millisecond.
    await pass(50);
    for (let stayMs = 200; stayMs < 12_000; stayMs += 700) {
      phone.moveTo(YARD);
      await pass(stayMs);
      phone.moveTo(east(500));
      await pass(stayMs);
    }
    const longitudesOf = ({ minor }) =>
      new Set(
        uploads()
          .flat()
          .filter(({ beaconMinor }) => beaconMinor === minor)
          .map(({ lng }) => lng),
      );
    expect(longitudesOf(SAW)).toEqual(new Set([YARD.lng]));
    expect(longitudesOf(DRILL)).toEqual(new Set([YARD.lng, east(500).lng]));
  });

  test('a radio that fails is shown, started afresh, and cleared', async () => {
    const { adapters, scanner, state } = await signedInPhone();
    scanner.setEnabled(false);
    jest.spyOn(adapters.radio, 'listen').mockImplementationOnce(({ onError }) => {
      onError(new Error('scan failed'));
      return jest.fn();
    });
    scanner.setEnabled(true);
    await pass(SCAN_WINDOW_MS);
    expect(Object.keys(state().faults)).toEqual(['radio']);
    await pass(SCAN_WINDOW_MS);
    expect(state().faults).toEqual({});
    expect(uploadedMinors()).toEqual([[1]]);
  });

  test('a failed upload is repeated unchanged, with scanning switched off too', async () => {
    const { scanner, state } = await signedInPhone();
    api.reportSightings.mockRejectedValue({ code: 'internal' });
    await pass(5 * SECOND_MS);
    scanner.setEnabled(false);
    await pass();
    expect(Object.keys(state().faults)).toEqual(['server']);

    api.reportSightings.mockResolvedValue({});
    await pass(SCAN_WINDOW_MS);
    expect(uploads().at(-2)).toEqual(uploads()[0]);
    expect([state().queued, state().faults]).toEqual([0, {}]);
  });
});

describe('in the background', () => {
  test.each(['android', 'ios'])(
    'a beacon linked meanwhile, with a new UUID, reaches an %s phone',
    async (platform) => {
      const ladder = { uuid: '00112233-4455-6677-8899-aabbccddeeff', major: 0, minor: 9 };
      const { phone } = await signedInPhone({ platform, beacons: [ladder] });
      phone.setState({ foreground: false });
      await pass(MINUTE_MS);
      expect(uploads()).toEqual([]);

      linked.push(ladder);
      await pass(7 * MINUTE_MS);
      expect(uploadedMinors()).toContainEqual([9]);
      expect(phone.getState().monitoredUuids).toEqual([DRILL.uuid, ladder.uuid]);
    },
  );

  test('the pace eases at rest and picks up on the move', async () => {
    const { phone } = await signedInPhone();
    phone.setState({ foreground: false });
    await pass(6 * MINUTE_MS);
    expect(phone.getState().pace).toBe('resting');
    phone.moveTo(east(200));
    await pass(MINUTE_MS);
    expect(phone.getState().pace).toBe('moving');
  });

  test('a rough fix is followed by a precise one, only when a company beacon is heard', async () => {
    const { phone, adapters } = await signedInPhone({
      foreground: false,
      accuracyM: 65,
      beacons: [STRANGER],
    });
    const current = jest.spyOn(adapters.location, 'current');
    current.mockImplementation(async () => ({ ...YARD, accuracyM: 5, at: Date.now() }));
    await pass(MINUTE_MS - SECOND_MS);
    expect(current).not.toHaveBeenCalled();

    phone.placeBeacons([DRILL]);
    await pass(15 * SECOND_MS);
    expect(uploads()).toMatchObject([[{ accuracyM: 5 }]]);
  });

  test('a run ends within 15 s when the server hangs, with its sighting stored', async () => {
    const { phone, state } = await signedInPhone({ foreground: false });
    api.reportSightings.mockReturnValue(new Promise(() => {}));
    const onEnd = jest.fn();
    phone.wake().then(onEnd);
    await pass(14.5 * SECOND_MS);
    expect(onEnd).toHaveBeenCalled();
    expect(state().queued).toBe(1);
  });

  test.each([
    ['Bluetooth', (phone, on) => phone.setState({ bluetooth: on }), 'bluetooth_off'],
    [
      'location',
      (phone, on) => phone.setPermission('location', on ? 'granted' : 'denied'),
      'location_denied',
    ],
  ])('the server learns that %s went off, and scanning resumes with it', async (_, toggle, hindrance) => {
    const { phone } = await signedInPhone({ foreground: false });
    toggle(phone, false);
    await pass(2 * MINUTE_MS);
    expect(api.checkInDevice.mock.lastCall[2]).toMatchObject({ hindrance });
    expect(uploads()).toEqual([]);
    expect(phone.getState().pace).not.toBeNull();

    toggle(phone, true);
    await pass(MINUTE_MS);
    expect(uploadedMinors()).toContainEqual([1]);
  });

  test('a pause lasts the night and ends unattended', async () => {
    const { phone, scanner } = await signedInPhone({ foreground: false });
    scanner.pauseUntil(nextMorning(Date.now()));
    await pass(12 * HOUR_MS - MINUTE_MS);
    expect([uploads(), phone.getState().pace]).toEqual([[], 'resting']);
    await pass(3 * MINUTE_MS);
    expect(uploadedMinors()).toContainEqual([1]);
  });

  test('a launch that cannot read its storage stays on duty, and scans once it can', async () => {
    const { phone, adapters } = await relaunched(await signedInPhone({ foreground: false }));
    const locked = new Error('Not yet unlocked');
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const reading = jest.spyOn(adapters.storage, 'getItem').mockRejectedValue(locked);
    createScanner({ firebase: {}, adapters });
    await expect(phone.wake()).rejects.toBe(locked);
    expect(phone.getState().pace).toBe('moving');

    [logged, reading].forEach((spy) => spy.mockRestore());
    await Promise.all([phone.wake(), pass(15 * SECOND_MS)]);
    expect(uploadedMinors()).toEqual([[1]]);
  });

  test('a pause holds through a launch that cannot look at the phone', async () => {
    const first = await signedInPhone({ foreground: false });
    first.scanner.pauseUntil(nextMorning(Date.now()));
    const { phone, adapters } = await relaunched(first);
    jest.spyOn(adapters.radio, 'state').mockRejectedValue(new Error('No answer'));
    createScanner({ firebase: {}, adapters });
    await Promise.all([phone.wake(), pass(MINUTE_MS)]);
    expect(uploads()).toEqual([]);
  });

  test('a pause after midnight ends the same morning', () => {
    expect(nextMorning(new Date(2027, 0, 13, 1, 0).getTime())).toBe(new Date(2027, 0, 13, 5, 0).getTime());
  });
});

test('switching off, or signing out, stops all scanning', async () => {
  const { phone, scanner } = await signedInPhone({ platform: 'ios' });
  for (const stop of [() => scanner.setEnabled(false), scanner.signOut]) {
    scanner.setEnabled(true);
    await pass(MINUTE_MS);
    expect(phone.getState().pace).toBe('moving');
    await stop();
    await pass();
    api.reportSightings.mockClear();
    await Promise.all([phone.wake(), pass(MINUTE_MS)]);
    expect(uploads()).toEqual([]);
    expect(phone.getState()).toMatchObject({ pace: null, monitoredUuids: [] });
  }
});

test('a phone revoked in a pocket erases its data and signs out', async () => {
  const { phone, adapters, state } = await signedInPhone({ foreground: false });
  api.reportSightings.mockRejectedValue({ code: 'unauthenticated', reason: 'device-revoked' });
  await pass(MINUTE_MS);
  expect(endSession).toHaveBeenCalledTimes(1);
  expect([state().revoked, phone.getState().pace]).toEqual([true, null]);
  expect((await adapters.storage.getAllKeys()).sort()).toEqual(['picket:enrolments', 'picket:revoked']);
  expect(Object.keys(phone.getState().secrets)).toEqual(['picket.phone']);
});

test('a call that merely lacked its sign-in token signs nobody out', async () => {
  const { state } = await signedInPhone();
  api.reportSightings.mockRejectedValue({ code: 'unauthenticated', reason: 'credentials-stale' });
  api.registerDevice.mockRejectedValue({ code: 'unauthenticated', reason: 'signed-out' });
  await pass(MINUTE_MS);
  expect(endSession).not.toHaveBeenCalled();
  expect(state().queued).toBe(6);
});

test('giving the password again enrols again, so that a revocation bars the new sign-in', async () => {
  await signedInPhone();
  const [, onSignIn] = api.watchSignIn.mock.lastCall;
  onSignIn({ userId: 'ana', authTime: 1 });
  await pass(MINUTE_MS);
  expect(api.registerDevice).toHaveBeenCalledTimes(1);

  api.registerDevice.mockResolvedValue({ brokerUser: 'ana', secret: 'new', authTime: 2 });
  onSignIn({ userId: 'ana', authTime: 2 });
  await pass(MINUTE_MS);
  expect(api.registerDevice).toHaveBeenCalledTimes(2);
  expect(api.reportSightings.mock.lastCall[1].secret).toBe('new');
});

test('a secure store that cannot be read shows as a fault, not as a phone that scans', async () => {
  const adapters = createStandIns(createPhone());
  jest.spyOn(adapters.secrets, 'get').mockRejectedValue(new Error('locked'));
  const scanner = createScanner({ firebase: {}, adapters });
  await scanner.signIn({ userId: 'ana', orgId: 'works' });
  expect(scanner.store.getState().faults).toEqual({ signIn: new Error('locked') });
});
