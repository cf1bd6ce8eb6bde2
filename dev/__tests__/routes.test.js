import { distanceM, offsetBy, siteContains } from '@picket/core';
import fc from 'fast-check';
import { along, pointInside, routeBack, routeOut, sitesAt } from '../simulation/routes.js';
import { ORIGIN, positionOf } from '../world/origin.js';
import { boundaryOfPlot } from '../world/places.js';
import { PLOTS, TRUCK_STOP } from '../world/plan.js';

const SEEDED = { seed: 14, numRuns: 60 };
const DEMO_SITES = Object.values(PLOTS).map(boundaryOfPlot);

const at = (eastM, northM) => offsetBy(ORIGIN, { eastM, northM });
const metres = fc.integer({ min: -600, max: 600 });
const circles = fc
  .tuple(metres, metres, fc.integer({ min: 20, max: 900 }))
  .map(([eastM, northM, radiusM]) => ({ shape: 'circle', center: at(eastM, northM), radiusM }));

test.each(Object.keys(PLOTS))(
  'from the %s a beacon goes by road to the truck stop, and back the same way',
  (name) => {
    const home = positionOf(PLOTS[name].bays[0]);
    const out = routeOut({ sites: DEMO_SITES, beacons: [] }, home);
    expect(distanceM(out.at(-1), positionOf(TRUCK_STOP.spot))).toBeLessThan(10);
    expect(routeBack(out.at(-1), home)).toEqual(out.toReversed());
  },
);

test('a second beacon is set down beside the first', () => {
  const home = positionOf(PLOTS.yard.bays[0]);
  const first = routeOut({ sites: DEMO_SITES, beacons: [] }, home).at(-1);
  const second = routeOut({ sites: DEMO_SITES, beacons: [{ position: first }] }, home).at(-1);
  expect(distanceM(first, second)).toBeGreaterThan(10);
});

test('whatever sites are drawn, a route out ends well outside them all', () => {
  fc.assert(
    fc.property(fc.array(circles, { minLength: 1, maxLength: 6 }), (sites) => {
      const end = routeOut({ sites, beacons: [] }, sites[0].center).at(-1);
      expect(sitesAt(sites, end)).toEqual([]);
      for (const { center, radiusM } of sites) expect(distanceM(center, end) - radiusM).toBeGreaterThan(60);
    }),
    SEEDED,
  );
});

test('a beacon is brought back inside a site whose middle is outside it', () => {
  const horseshoe = [
    [0, 0],
    [300, 0],
    [300, 300],
    [240, 300],
    [240, 60],
    [60, 60],
    [60, 300],
    [0, 300],
  ];
  const site = { shape: 'polygon', vertices: horseshoe.map((corner) => at(...corner)) };
  const home = pointInside(site);
  const around = [{ eastM: 10 }, { eastM: -10 }, { northM: 10 }, { northM: -10 }];
  expect(around.map((offset) => siteContains(site, offsetBy(home, offset)))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('progress along a route is by distance, whatever its legs', () => {
  const route = [at(0, 0), at(0, 0), at(100, 0), at(100, 300)];
  expect(distanceM(along(route, 0), at(0, 0))).toBeLessThan(0.1);
  expect(distanceM(along(route, 0.5), at(100, 100))).toBeLessThan(0.1);
  expect(along(route, 1)).toEqual(at(100, 300));
});
