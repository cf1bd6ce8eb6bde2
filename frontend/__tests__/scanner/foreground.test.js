import { MINUTE_MS, SCAN_WINDOW_MS, SECOND_MS } from '@picket/core';
import { api, DRILL, east, pass, SAW, signedInPhone, STRANGER, uploadedMinors, uploads, YARD } from './rig';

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
