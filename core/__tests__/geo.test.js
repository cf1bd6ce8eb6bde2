import fc from 'fast-check';
import { distanceM, indexSites, offsetBy, offsetFrom, siteAreaM2, siteContains } from '../src/index.js';
import { A, circle, point, square } from './support/journeys.js';

// A U that opens to the north.
const U_EAST = [-150, 150, 150, 50, 50, -50, -50, -150];
const U_NORTH = [-100, -100, 100, 100, 0, 0, 100, 100];
const PLACES = [
  ['Chicago', { lat: 41.88, lng: -87.63 }],
  ['Sydney', { lat: -33.87, lng: 151.21 }],
  ['the equator at Greenwich', { lat: 0, lng: 0 }],
  ['Fiji, across longitude 180', { lat: -16.8, lng: 179.9999 }],
  ['Svalbard', { lat: 78.22, lng: 15.65 }],
];

const anywhere = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lng: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constantFrom(-180, 179.999)),
});
const metres = fc.integer({ min: -3000, max: 3000 });
const offset = fc.record({ eastM: metres, northM: metres });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 6, numRuns: 300 });

describe.each(PLACES)('in %s', (_name, origin) => {
  const at = (eastM, northM) => offsetBy(origin, { eastM, northM });
  const vertices = U_EAST.map((eastM, i) => at(eastM, U_NORTH[i]));

  test.each([
    ['anticlockwise', vertices],
    ['clockwise', vertices.toReversed()],
  ])('a concave site drawn %s holds its arms and edges, and not its notch', (_order, corners) => {
    const site = { shape: 'polygon', vertices: corners };
    const inside = [at(-100, 50), at(100, 50), at(0, -50), at(-100, 0), at(0, 0), at(150, 7), ...corners];
    const outside = [at(0, 50), at(0, 0.05), at(150.05, 7), at(-200, 0), at(-200, 100), at(0, 100)];
    expect(inside.filter((spot) => !siteContains(site, spot))).toEqual([]);
    expect(outside.filter((spot) => siteContains(site, spot))).toEqual([]);
    expect(siteContains(site, { lat: at(0, -50).lat, lng: origin.lng - 180 })).toBe(false);
    expect(siteAreaM2(site) / 50_000).toBeCloseTo(1, 3);
  });

  test('a round site holds its edge', () => {
    const site = { shape: 'circle', center: origin, radiusM: 100 };
    expect([at(0, 100), at(99.9, 0), at(100.1, 0)].map((spot) => siteContains(site, spot))).toEqual([
      true,
      true,
      false,
    ]);
  });
});

test('distance is along the globe', () => {
  expect(distanceM({ lat: 0, lng: 10 }, { lat: 90, lng: 0 }) / 1000).toBeCloseTo(10_007.6, 1);
  expect(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test('offsetBy undoes offsetFrom', () => {
  check(anywhere, offset, (origin, shift) => {
    const moved = offsetBy(origin, shift);
    expect(Math.abs(moved.lng)).toBeLessThanOrEqual(180);
    expect(offsetFrom(origin, moved).eastM).toBeCloseTo(shift.eastM, 4);
    expect(offsetFrom(origin, moved).northM).toBeCloseTo(shift.northM, 4);
  });
});

test('the index finds exactly the sites that contain a point', () => {
  const corners = fc.array(offset, { minLength: 3, maxLength: 8 });
  check(anywhere, corners, fc.integer({ min: 20, max: 5000 }), offset, (origin, shifts, radiusM, shift) => {
    const sites = [
      { id: 'drawn', shape: 'polygon', vertices: shifts.map((corner) => offsetBy(origin, corner)) },
      { id: 'round', shape: 'circle', center: origin, radiusM },
    ];
    for (const spot of [shift, ...shifts, { eastM: radiusM }].map((one) => offsetBy(origin, one))) {
      const containing = sites.filter((site) => siteContains(site, spot)).map(({ id }) => id);
      expect(indexSites(sites).idsAround(spot).sort()).toEqual(containing);
    }
  });
});

test('the index puts the smallest site first, and notices a list that is changed in place', () => {
  const sites = [square('yard', 200), { ...A }];
  expect(indexSites(sites).idsAround(point(50))).toEqual(['A', 'yard']);
  sites[1].radiusM = 30;
  expect(indexSites(sites).idsAround(point(50))).toEqual(['yard']);
  sites.push(circle('room', 50, 20));
  expect(indexSites(sites).idsAround(point(50))).toEqual(['room', 'yard']);
});
