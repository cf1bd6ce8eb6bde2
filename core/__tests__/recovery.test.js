import fc from 'fast-check';
import {
  beaconKeyOf,
  describeTally,
  followTrend,
  heldBeacon,
  indexByBeacon,
  isPlainlyOutside,
  offsetBy,
  pulseIntervalMs,
  startRollCall,
  tallyRollCall,
  tickOff,
  unaccountedFor,
  warmthOf,
} from '../src/index.js';
import { UUID } from './support/registers.js';

const NOW = 1_800_000_000_000;
const signal = (rssi, rest) => ({ rssi, txPower: -59, heardAt: NOW, ...rest });

describe('warmth', () => {
  test.each([
    [-45, 'here'],
    [-59, 'here'],
    [-68, 'close'],
    [-80, 'near'],
    [-95, 'far'],
  ])('at %i dBm a beacon is %s', (rssi, range) => {
    expect(warmthOf(signal(rssi)).range).toBe(range);
  });

  test('allows for a quiet beacon, and for one whose power was never set', () => {
    expect(warmthOf(signal(-85, { txPower: -79 }))).toEqual(warmthOf(signal(-65)));
    expect(warmthOf(signal(-65, { txPower: 0 }))).toEqual(warmthOf(signal(-65)));
  });

  test('stays from 0 to 1, and a stronger signal is never colder or slower', () => {
    const byte = fc.integer({ min: -128, max: 127 });
    function isOrdered(rssi, gain, txPower) {
      const [weak, strong] = [rssi, rssi + gain].map((value) => warmthOf({ rssi: value, txPower }).warmth);
      return weak >= 0 && weak <= strong && strong <= 1 && pulseIntervalMs(strong) <= pulseIntervalMs(weak);
    }
    fc.assert(fc.property(byte, fc.nat(60), byte, isOrdered), { seed: 5 });
  });

  test.each([
    ['a flutter', [-80, -78, -82, -79, -83, -77], 'steady steady steady steady steady steady'],
    ['a slow approach', [-80, -79, -78, -77, -76, -75], 'steady steady steady steady warmer warmer'],
    ['a walk past', [-80, -74, -68, -69, -75], 'steady warmer warmer warmer colder'],
    ['a halt', [-80, -70, -70, -70, -70, -70, -70], 'steady warmer warmer warmer warmer warmer steady'],
  ])('the trend of %s', (_, readings, directions) => {
    let trend = null;
    const followed = readings.map(
      (rssi, second) => (trend = followTrend(trend, { rssi, heardAt: second * 1000 })).direction,
    );
    expect(followed.join(' ')).toBe(directions);
  });
});

describe('the beacon held to the phone', () => {
  test('is the one that is both close and clearly the closest', () => {
    expect(heldBeacon([signal(-62), signal(-40), signal(-70)], NOW)).toEqual({
      state: 'held',
      beacon: signal(-40),
    });
  });

  test.each([
    ['silent', []],
    ['silent', [signal(-40, { heardAt: NOW - 5000 })]],
    ['too-far', [signal(-62)]],
    ['crowded', [signal(-44), signal(-48)]],
  ])('is not guessed when it is %s', (state, beacons) => expect(heldBeacon(beacons, NOW)).toEqual({ state }));
});

describe('a roll call', () => {
  const center = { lat: 41.9, lng: -87.6 };
  const yard = { id: 'yard', shape: 'circle', center, radiusM: 100 };
  const east = (eastM) => offsetBy(center, { eastM, northM: 0 });
  const assets = [
    ['drill', 'yard', 0],
    ['saw', 'yard', 110],
    ['level', 'store-room', 20],
    ['pump', 'depot', 3000],
    ['mixer', null, 900],
  ].map(([id, currentSiteId, eastM], beaconMinor) => ({
    id,
    currentSiteId,
    lastLat: east(eastM).lat,
    lastLng: east(eastM).lng,
    lastSeenAt: NOW - 1,
    missingSince: null,
    beaconUuid: UUID,
    beaconMajor: 1,
    beaconMinor,
  }));
  const [drill, saw, level, pump] = assets;
  const started = startRollCall(yard, assets, NOW);
  const hear = (rollCall, heard, heardAt = NOW + 1) =>
    tickOff(
      rollCall,
      heard.map((asset) => ({ key: beaconKeyOf(asset), heardAt })),
      indexByBeacon(assets),
    );

  test('sorts assets into found, not heard and unexpected, and ignores a stranger’s beacon', () => {
    const tally = tallyRollCall(hear(started, [drill, pump, { ...drill, beaconMajor: 9 }]), assets);
    expect(tally).toEqual({ found: [drill], notHeard: [saw, level], unexpected: [pump] });
    expect(describeTally(tally)).toBe('1 of 3 found');
  });

  test('keeps an asset unexpected after the walk has moved it onto the site, and drops a deleted one', () => {
    const moved = { ...pump, currentSiteId: 'yard' };
    expect(tallyRollCall(hear(started, [pump]), [drill, moved])).toEqual({
      found: [],
      notHeard: [drill],
      unexpected: [moved],
    });
  });

  test('is not changed by a repeat, by what was heard before it, or after it is finished', () => {
    const ticked = hear(started, [drill]);
    const finished = { ...ticked, finishedAt: NOW + 2 };
    expect(hear(ticked, [drill], NOW + 9)).toBe(ticked);
    expect(hear(ticked, [saw], NOW - 1)).toBe(ticked);
    expect(hear(finished, [saw])).toBe(finished);
  });

  test('does not call missing what already is, or what another phone has heard on a site meanwhile', () => {
    const notHeard = [drill, { ...saw, missingSince: NOW }, { ...level, lastSeenAt: NOW + 1 }];
    const carriedOff = { ...pump, currentSiteId: null, lastSeenAt: NOW + 1 };
    expect(unaccountedFor([...notHeard, carriedOff], started)).toEqual([drill, carriedOff]);
  });

  test.each([
    [0, 10, false],
    [120, 10, false],
    [200, 100, false],
    [200, null, false],
    [200, 10, true],
  ])('a fix %i m from the centre, good to %s m, is plainly outside: %s', (eastM, accuracyM, outside) =>
    expect(isPlainlyOutside(yard, { ...east(eastM), accuracyM })).toBe(outside),
  );
});
