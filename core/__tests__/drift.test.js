import fc from 'fast-check';
import {
  A,
  circle,
  inWords,
  minute,
  point,
  scans,
  second,
  seen,
  square,
  tracker,
} from './support/journeys.js';

const times = (count, stop) => Array(count).fill(stop);
const faintly = (sightings) => sightings.map((sighting) => ({ ...sighting, rssi: -92 }));
const walk = (fromM, toM) =>
  Array.from({ length: Math.abs(toM - fromM) / 14 + 1 }, (_, i) => fromM + Math.sign(toM - fromM) * 14 * i);

/** A phone's errors, scan by scan: they wander slowly, and lie outside the claimed circle a third of the time. */
function errorsOf(seed, count, accuracyM) {
  const draws = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), { seed, numRuns: 2 * count });
  const wander = (metres) => 0.9 * metres + (0.5 * accuracyM * draws.pop()) / 1000;
  let [eastM, northM] = [0, 0];
  return Array.from({ length: count }, () => {
    [eastM, northM] = [wander(eastM), wander(northM)];
    return { eastM, northM, accuracyM };
  });
}

/** What phones of these accuracies report of a true path, after one clean fix at its start. */
function heardBy(accuracies, path, seed) {
  const sightings = accuracies.flatMap((accuracy, phone) =>
    errorsOf(10 * seed + phone, path.length, accuracy).map(({ eastM, northM, accuracyM }, scan) =>
      seen(0, second(10 * scan + 3 * phone), { ...point(path[scan] + eastM, northM), accuracyM }),
    ),
  );
  return [seen(path[0], minute(-10)), ...sightings];
}

describe.each([
  ['circle', { ...A, cooldownMin: 0 }],
  ['polygon', square('A', 100, { cooldownMin: 0 })],
])('at the edge of a %s', (_shape, site) => {
  const alertsOf = (sightings) => tracker([site]).upload(...sightings).alerts;

  test.each([
    ['out', [0, 130], 'left'],
    ['far out, however poor', [80, [270, 100]], 'left'],
    ['in', [5000, 85], 'returned'],
  ])('one fix that is plainly %s decides at once', (_where, stops, type) => {
    expect(alertsOf(scans(stops))).toMatchObject([{ type, at: second(10) }]);
  });

  test.each([
    ['one poor fix', [80, [130, 60], 80]],
    ['one poor fix after a move towards the edge', [0, 80, [130, 60], 80]],
    ['one good fix', [80, 130, 80]],
    ['a minute of good fixes', [90, ...times(6, 125), 80, ...times(6, 125), 80]],
    ['an hour of poor fixes', [80, ...times(360, [130, 60])]],
    ['a long move whose circle is not across', [-80, [130, 60], -80]],
    ['a walk that ends inside the fence', [...walk(0, 84), ...times(3, 84), 108, 84]],
  ])('%s raises nothing', (_what, stops) => {
    expect(alertsOf(scans(stops))).toEqual([]);
  });

  test('a doubtful fix counts as having been seen', () => {
    const { state } = tracker([site]).uploadEach(scans([80, [130, 60]]));
    expect(state).toMatchObject({ status: 'on_site', lastSeenAt: second(10) });
  });

  test('with the guard off, the doubtful fix decides', () => {
    const { alerts } = tracker([{ ...site, driftGuard: false }]).uploadEach(scans([80, [130, 60], 80]));
    expect(inWords(alerts)).toEqual(['left A', 'returned A']);
  });

  test.each([
    ['25 m out', [90, ...times(18, 125)], 'left A'],
    ['25 m in', [110, ...times(18, 75)], 'returned A'],
    ['25 m out, at an accuracy of 20 m', [90, ...times(18, [125, 20])], 'left A'],
    ['10 m out', [90, ...times(90, [110, 5])], 'left A'],
  ])('good fixes that keep agreeing on %s win in the end', (_where, stops, alert) => {
    expect(inWords(alertsOf(scans(stops)))).toEqual([alert]);
  });

  test('a weak beacon can be moved out, but one that has only faded stays', () => {
    const [before, ...after] = scans([90, ...times(18, 125)]);
    expect(inWords(alertsOf(faintly([before, ...after])))).toEqual(['left A']);
    expect(alertsOf([before, ...faintly(after)])).toEqual([]);
  });

  test('fixes a quarter of an hour apart need fewer to agree', () => {
    const background = [90, 125, 125, 125, 125].map((eastM, i) => seen(eastM, minute(15 * i)));
    expect(inWords(alertsOf(background))).toEqual(['left A']);
  });

  test('a poor phone that disagrees neither holds a move back nor undoes it', () => {
    const good = scans([90, ...times(60, 125)]);
    const poor = good.map(({ seenAt }) => seen(85, seenAt + 5000, { accuracyM: 65 }));
    const alerts = alertsOf([...good, ...poor]);
    expect(inWords(alerts)).toEqual(['left A']);
    expect(alerts[0].at).toBeLessThanOrEqual(minute(3));
  });

  test('steady travel decides at the first fix across', () => {
    const stops = walk(0, 140).map((eastM) => [eastM, 30]);
    expect(alertsOf(scans(stops))).toMatchObject([{ type: 'left', at: second(80) }]);
  });

  test('a crew whose phones disagree is seen to walk out as soon as one phone is', () => {
    const crew = [
      [0, 0, 5],
      [-35, 30, 65],
      [10, -28, 12],
      [-6, 8, 8],
      [15, -45, 30],
      [-8, 32, 20],
    ];
    const sightings = walk(-28, 224).flatMap((eastM, scan) =>
      crew.map(([aheadM, northM, accuracyM], phone) =>
        seen(0, second(10 * scan + phone / 2), { ...point(eastM + aheadM, northM), accuracyM }),
      ),
    );
    const alerts = alertsOf(sightings);
    expect(inWords(alerts)).toEqual(['left A']);
    expect(alerts[0].at).toBeLessThanOrEqual(second(100));
  });

  test('a phone that walks out past a resting beacon does not take it along', () => {
    const passing = walk(28, 112).map((eastM, i) =>
      seen(eastM, second(10 * i), { rssi: -59 - 20 * Math.log10(Math.abs(eastM - 72)) }),
    );
    expect(alertsOf(passing)).toEqual([]);
    expect(alertsOf(passing.map((sighting) => ({ ...sighting, rssi: -60 })))).toHaveLength(1);
  });

  test('nor does one that hears it faintly from the road', () => {
    const fromTheRoad = (rssi) => [seen(45, minute(0)), seen(135, minute(5), { rssi })];
    expect(alertsOf(fromTheRoad(-92))).toEqual([]);
    expect(alertsOf(fromTheRoad(-60))).toHaveLength(1);
    expect(alertsOf([seen(0, minute(0)), seen(130, minute(5), { rssi: -100 })])).toHaveLength(1);
  });

  test('still phones that stand in a row are no travel', () => {
    const row = Array.from({ length: 40 }, (_, i) => seen(25 + 28 * (i % 4), second(2.5 * i)));
    expect(alertsOf(row)).toEqual([]);
  });

  test('an asset that is brought indoors returns on poor fixes, but not by passing', () => {
    expect(inWords(alertsOf(scans([3000, ...times(6, [80, 65])])))).toEqual(['returned A']);
    expect(alertsOf(scans([3000, [80, 65], [80, 65], 300]))).toEqual([]);
  });

  describe.each([[[5]], [[12]], [[30]], [[5, 12, 30]]])(
    'with noise from phones of accuracy %j',
    (accuracies) => {
      const runs = (path) =>
        Array.from({ length: 15 }, (_, seed) => alertsOf(heardBy(accuracies, path, seed)));

      test('an asset that rests for half an hour 15 m from the edge raises nothing', () => {
        expect([85, 115].flatMap((eastM) => runs(times(180, eastM)).flat())).toEqual([]);
      });

      test('a walk out is one "left", usually within two scans of the edge', () => {
        const alerts = runs(walk(-40, 380));
        expect(alerts.map(inWords)).toEqual(times(15, ['left A']));
        expect(alerts.filter(([{ at }]) => Math.abs(at - second(100)) <= 20_000).length).toBeGreaterThan(7);
      });
    },
  );
});

test('walking along the fence is not travel across it', () => {
  const along = [97, 98, 96, 99, 98, 97, 99, 98, 104].map((eastM, i) =>
    seen(0, second(10 * i), point(eastM, 14 * i - 60)),
  );
  expect(tracker([square('A', 100)]).upload(...along).alerts).toEqual([]);
});

describe('the smallest site', () => {
  const alertsOf = (stops) => inWords(tracker([circle('shed', 0, 20)]).uploadEach(scans(stops)).alerts);

  test('is entered at once from far away', () => {
    expect(alertsOf([2000, 5])).toEqual(['returned shed']);
  });

  test('is not entered by a beacon that a phone inside hears faintly', () => {
    const [beside, ...inside] = scans([45, ...times(60, 0)]);
    expect(tracker([circle('shed', 0, 20)]).uploadEach([beside, ...faintly(inside)]).alerts).toEqual([]);
  });

  test('can be entered from nearby on fixes that are wider than it', () => {
    expect(alertsOf([40, ...times(18, [2, 30])])).toEqual(['returned shed']);
  });
});
