import { decodeIBeacon, distanceM, offsetBy } from '@picket/core';
import { seededRandom } from '../seededRandom.js';
import { createStandIns } from '../standIns/index.js';
import { createReceiver } from '../standIns/location.js';
import { createPhone } from '../standIns/phone.js';
import { ORIGIN } from '../world/origin.js';

const UUID = '00112233-4455-6677-8899-aabbccddeeff';
const east = (eastM) => offsetBy(ORIGIN, { eastM });
const beacon = (minor, position) => ({ uuid: UUID, major: 1, minor, position });

async function heardBy(phone) {
  const heard = [];
  const stop = createStandIns(phone).radio.listen({
    onAdvertisement: ({ manufacturerData, rssi }) =>
      heard.push([decodeIBeacon(manufacturerData).minor, rssi]),
  });
  await Promise.resolve();
  stop();
  return heard;
}

test('a signal fades with distance and ends at 40 m, and a carried beacon is always heard', async () => {
  const phone = createPhone({
    beacons: [beacon(1, null), beacon(2, east(10)), beacon(3, east(39)), beacon(4, east(41))],
  });
  expect(await heardBy(phone)).toEqual([
    [1, -59],
    [2, -79],
    [3, -91],
  ]);
  phone.moveTo(east(500));
  expect(await heardBy(phone)).toEqual([[1, -59]]);
});

test.each([
  ['Bluetooth off', { bluetooth: false }],
  ['Bluetooth refused', { permissions: { bluetooth: 'denied' } }],
  ['only approximate location', { permissions: { location: 'approximate' } }],
])('with %s the radio hears nothing', async (_name, preset) => {
  expect(await heardBy(createPhone({ ...preset, beacons: [beacon(1, null)] }))).toEqual([]);
});

test('GPS noise wanders by tens of metres, often beyond its claimed accuracy, in small steps', () => {
  const readFix = createReceiver(createPhone({ gpsNoise: true }), seededRandom(3));
  const fixes = Array.from({ length: 600 }, readFix);
  const beyondClaim = fixes.filter((fix) => distanceM(ORIGIN, fix) > fix.accuracyM);
  expect(beyondClaim.length).toBeGreaterThan(100);
  expect(Math.max(...fixes.map((fix) => distanceM(ORIGIN, fix)))).toBeLessThan(80);
  expect(Math.max(...fixes.slice(1).map((fix, i) => distanceM(fixes[i], fix)))).toBeLessThan(20);
});

test('a permission is asked for once, and the request waits for the answer', async () => {
  const phone = createPhone({ permissions: { location: 'undetermined' }, answers: { location: 'ask' } });
  const { permissions } = createStandIns(phone);
  const request = permissions.request('location');
  expect(phone.getState().prompt).toBe('location');

  phone.setPermission('location', 'denied');
  expect(await request).toBe('denied');
  expect(await permissions.request('location')).toBe('denied');
  expect(phone.getState().prompt).toBeNull();
});

test('a watcher hears of a change once, even when another changes the phone in answer', () => {
  const phone = createPhone();
  const heard = [];
  phone.watch(
    (state) => state.airplane,
    () => phone.setState({ bluetooth: false }),
  );
  phone.watch(
    (state) => state.bluetooth,
    (on) => heard.push(on),
  );
  phone.setState({ airplane: true });
  expect(heard).toEqual([false]);
});
