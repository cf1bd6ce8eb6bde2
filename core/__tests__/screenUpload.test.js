import { HOUR_MS, screenUpload } from '../src/index.js';
import { seen, START as NOW } from './support/journeys.js';

const UUID = 'e2c56db5-dffb-48d2-b060-d0f5a71096e0';
const record = (fields) => ({
  id: 'one',
  beaconUuid: UUID,
  beaconMajor: 40_000,
  beaconMinor: 0,
  ...seen(0, NOW),
  ...fields,
});
const screen = (sightings, sentAt = NOW) => screenUpload({ sentAt, sightings }, NOW);

test.each([
  [{ accuracyM: 100.01 }, 'accuracy_too_poor'],
  [{ accuracyM: null }, 'accuracy_missing'],
  [{ accuracyM: '10' }, 'accuracy_missing'],
  [{ accuracyM: -1 }, 'accuracy_negative'],
  [{ lat: 0, lng: 0 }, 'position_zero'],
  [{ lat: -90.1 }, 'position_out_of_range'],
  [{ lng: 180.1 }, 'position_out_of_range'],
  [{ lat: null }, 'position_out_of_range'],
  [{ beaconUuid: 'drill' }, 'beacon_invalid'],
  [{ beaconUuid: 7 }, 'beacon_invalid'],
  [{ beaconMajor: -25_536 }, 'beacon_invalid'],
  [{ beaconMinor: 65_536 }, 'beacon_invalid'],
  [{ seenAt: null }, 'time_invalid'],
  [{ seenAt: NOW / 1000 }, 'time_invalid'],
  [{ seenAt: NOW + 60_001 }, 'time_in_future'],
])('%j is rejected alone as %s', (fault, reason) => {
  expect(screen([record(fault), record({ id: 'two' })])).toMatchObject({
    rejected: [{ id: 'one', reason }],
    sightings: [{ id: 'two' }],
  });
});

test.each([
  { accuracyM: 100 },
  { accuracyM: 0 },
  { lat: 51.48, lng: 0 },
  { lat: 0, lng: -180 },
  { rssi: undefined },
  { seenAt: NOW + 60_000 },
  { beaconUuid: ` {${UUID.toUpperCase().replaceAll('-', '')}} ` },
])('%j is fine', (fields) => {
  expect(screen([record(fields)])).toMatchObject({ rejected: [], sightings: [{ key: `${UUID}:40000:0` }] });
});

test('a record with no id, or the id of an earlier one, is rejected', () => {
  expect(screen([null, 'text', record({ id: 7 }), record(), record()]).rejected).toEqual([
    ...Array(3).fill({ id: null, reason: 'id_invalid' }),
    { id: 'one', reason: 'id_repeated' },
  ]);
});

test.each([
  [30_000, 25_000],
  [-30_000, -35_000],
  [30_001, -5000],
  [-3 * HOUR_MS, -5000],
  [10_000 - NOW, -5000],
])('a sighting 5 s old, from a clock that is %d ms out, is dated %d ms from now', (error, expected) => {
  const [sighting] = screen([record({ seenAt: NOW + error - 5000 })], NOW + error).sightings;
  expect(sighting.seenAt - NOW).toBe(expected);
});
