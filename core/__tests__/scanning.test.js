import fc from 'fast-check';
import {
  beaconKey,
  blendSignal,
  followMotion,
  hindrancesOf,
  isUsableFix,
  MINUTE_MS,
  offsetBy,
  openBeaconList,
  packBeaconList,
  PERMISSION_KINDS,
  SECOND_MS,
  stampHearing,
  standingOf,
} from '../src/index.js';

const east = (eastM) => offsetBy({ lat: 41.88, lng: -87.63 }, { eastM, northM: 0 });
const fixAt = (seconds, eastM, more) => ({ ...east(eastM), accuracyM: 10, at: seconds * SECOND_MS, ...more });
const heard = (first, last, since = first) => ({
  inRangeSince: since * SECOND_MS,
  firstHeardAt: first * SECOND_MS,
  lastHeardAt: last * SECOND_MS,
});

describe('stamping a hearing', () => {
  const drive = Array.from({ length: 11 }, (_, second) => fixAt(second, second * 20));

  test('a beacon that rides along gets the newest fix', () => {
    expect(stampHearing(heard(0, 10), drive)).toEqual({ ...east(200), accuracyM: 10, seenAt: 10_000 });
  });

  test('a beacon left behind is not reported from down the road', () => {
    expect(stampHearing(heard(0, 1.9), drive)).toEqual({ ...east(20), accuracyM: 10, seenAt: 1000 });
  });

  test('a fix from while the beacon was in range beats a nearer one from after', () => {
    expect(stampHearing(heard(0.9, 0.9, -60), [fixAt(0, 0), fixAt(1, 500)])).toMatchObject(east(0));
  });

  test('travel since the fix widens the accuracy, until the sighting is dropped', () => {
    const approach = [fixAt(0, 600), fixAt(10, 450)];
    expect(stampHearing(heard(12, 14), approach)).toEqual({ ...east(450), accuracyM: 40, seenAt: 12_000 });
    expect(stampHearing(heard(35, 38), approach)).toBeNull();
  });

  test('a fix serves for 30 s and no longer', () => {
    expect(stampHearing(heard(30, 31), [fixAt(0, 0)])).toMatchObject({ accuracyM: 10, seenAt: 30_000 });
    expect(stampHearing(heard(30.1, 31), [fixAt(0, 0)])).toBeNull();
    expect(stampHearing(heard(0, 1), [])).toBeNull();
  });

  test.each([
    [{ accuracyM: 100 }, true],
    [{ accuracyM: 100.1 }, false],
    [{ accuracyM: null }, false],
    [{ mocked: true }, false],
    [{ lat: 0, lng: 0 }, false],
  ])('a fix with %j is usable: %s', (fields, usable) => {
    expect(isUsableFix(fixAt(0, 0, fields))).toBe(usable);
  });
});

test('a packed beacon list holds exactly the linked beacons', () => {
  const number = fc.constantFrom(0, 1, 256, 40_000, 65_535);
  const beacon = fc.record({ uuid: fc.constantFrom('a', 'b'), major: number, minor: number });
  fc.assert(
    fc.property(
      fc.uniqueArray(beacon, { selector: beaconKey, maxLength: 30, size: 'max' }),
      beacon,
      (linked, other) => {
        const keys = linked.map(beaconKey);
        const list = openBeaconList(JSON.parse(JSON.stringify(packBeaconList(keys))));
        expect(list.size).toBe(linked.length);
        expect(linked.every(list.has)).toBe(true);
        expect(list.has(other)).toBe(keys.includes(beaconKey(other)));
      },
    ),
    { seed: 5 },
  );
});

test.each([
  [{}, {}, []],
  [{ enabled: false }, {}, ['switched_off']],
  [{ pausedUntil: 101 }, {}, ['paused']],
  [{ pausedUntil: 100 }, {}, []],
  [{ radio: 'unsupported' }, {}, ['no_bluetooth']],
  [{ radio: 'unauthorized' }, {}, ['bluetooth_denied']],
  [{}, { location: 'approximate' }, ['location_approximate']],
  [{ radio: 'off' }, { location: 'undetermined' }, ['location_denied', 'bluetooth_off']],
  [
    {},
    { backgroundLocation: 'denied', notifications: 'denied' },
    ['background_denied', 'notifications_denied'],
  ],
])('a phone with %j and permissions %j is hindered by %j', (switches, refusals, hindrances) => {
  const permissions = {
    ...Object.fromEntries(PERMISSION_KINDS.map((kind) => [kind, 'granted'])),
    ...refusals,
  };
  expect(hindrancesOf({ enabled: true, pausedUntil: 0, radio: 'on', ...switches, permissions }, 100)).toEqual(
    hindrances,
  );
});

test('a phone rests after five minutes of wandering fixes, and picks up when it really moves', () => {
  let motion = null;
  const fixes = [
    fixAt(0, 0),
    fixAt(290, 25),
    fixAt(300, -20),
    fixAt(360, 90, { accuracyM: 95 }),
    fixAt(420, 40),
  ];
  const paces = fixes.map((fix) => (motion = followMotion(motion, fix)).pace);
  expect(paces).toEqual(['moving', 'moving', 'resting', 'resting', 'moving']);
});

test('a signal settles at the same rate however often the beacon advertises', () => {
  function after(totalMs, everyMs) {
    let signal = blendSignal(undefined, -90, 0);
    for (let at = everyMs; at <= totalMs; at += everyMs) signal = blendSignal(signal, -50, at);
    return signal.rssi;
  }
  expect(after(100, 100)).toBeLessThan(-85);
  expect(after(4000, 100)).toBeGreaterThan(-55);
  expect(after(4000, 100)).toBeCloseTo(after(4000, 1000));
});

test.each([
  [{ lastScanAt: MINUTE_MS }, 'scanning'],
  [{ lastScanAt: 0 }, 'silent'],
  [{ lastScanAt: null }, 'silent'],
  [{ lastScanAt: MINUTE_MS, hindrance: 'bluetooth_off' }, 'hindered'],
  [{ lastScanAt: MINUTE_MS, hindrance: 'bluetooth_off', revoked: true }, 'signed_out'],
])('at minute 30 a device with %j is %s', (device, standing) => {
  expect(standingOf(device, 30 * MINUTE_MS)).toBe(standing);
});
