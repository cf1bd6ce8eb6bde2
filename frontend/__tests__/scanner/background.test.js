import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@picket/core';
import { nextMorning } from '../../src/scanning/pause';
import {
  api,
  createScanner,
  DRILL,
  east,
  linked,
  pass,
  relaunched,
  signedInPhone,
  STRANGER,
  uploadedMinors,
  uploads,
  YARD,
} from './rig';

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
  ['location', (phone, on) => phone.setPermission('location', on ? 'granted' : 'denied'), 'location_denied'],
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
