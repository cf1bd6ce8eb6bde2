import fc from 'fast-check';
import {
  cameraFitting,
  cameraSplitting,
  clusterPins,
  distanceM,
  fromScreen,
  isInView,
  MINUTE_MS,
  offsetBy,
  pinsOf,
  placeLabels,
  toScreen,
} from '../src/index.js';

const NOW = Date.UTC(2027, 0, 12);
const PHONE = { width: 390, height: 760 };
const YARD = { lat: 41.88, lng: -87.63 };

const assetAt = ({ lat, lng }, id, fields) => ({
  id: `asset-${id}`,
  status: 'on_site',
  lastSeenAt: NOW,
  lastLat: lat,
  lastLng: lng,
  ...fields,
});
const pinsAt = (points) =>
  pinsOf(
    points.map((point, i) => assetAt(point, i)),
    NOW,
  );
const viewOf = (points, size = PHONE) => ({ ...size, ...cameraFitting(points, size) });
const grid = (side, stepM) =>
  Array.from({ length: side * side }, (_, i) =>
    offsetBy(YARD, { eastM: (i % side) * stepM, northM: Math.floor(i / side) * stepM }),
  );

const metres = fc.integer({ min: -5000, max: 5000 });
const scatter = fc
  .tuple(
    fc.constantFrom(YARD, { lat: -16.8, lng: 179.999 }, { lat: 71.9, lng: -180 }, { lat: 0, lng: 0 }),
    fc.array(fc.record({ eastM: metres, northM: metres }), { minLength: 1, maxLength: 200, size: 'max' }),
  )
  .map(([origin, offsets]) => offsets.map((offset) => offsetBy(origin, offset)));

describe('the camera', () => {
  test('has the scale of a web map: 1.194 m a point at zoom 17 on the equator', () => {
    const view = { ...PHONE, center: { lat: 0, lng: 30 }, zoom: 17 };
    expect(distanceM(view.center, fromScreen(view, { x: 295, y: 380 }))).toBeCloseTo(119.3, 0);
  });

  test('fits any points inside its padding, close up, also across longitude 180', () => {
    const padding = { top: 150, right: 80, bottom: 40, left: 20 };
    fc.assert(
      fc.property(scatter, (points) => {
        const view = { ...PHONE, ...cameraFitting(points, PHONE, { padding }) };
        expect(view.zoom).toBeGreaterThan(10);
        expect(
          points.every((point) => isInView(view, point, { top: 149, right: 79, bottom: 39, left: 19 })),
        ).toBe(true);
        expect(distanceM(points[0], fromScreen(view, toScreen(view, points[0])))).toBeLessThan(0.001);
      }),
      { seed: 4 },
    );
  });
});

describe('clusters', () => {
  test('hold every pin in view exactly once, and never overlap', () => {
    fc.assert(
      fc.property(scatter, (points) => {
        const [pins, view] = [pinsAt(points), viewOf(points)];
        const clusters = clusterPins(pins, view);
        const ids = (list) => list.map(({ id }) => id).sort();
        expect(ids(clusters.flatMap((cluster) => cluster.pins))).toEqual(ids(pins));
        const spots = clusters.map(({ point }) => toScreen(view, point));
        const gaps = spots.flatMap((a, i) => spots.slice(0, i).map((b) => Math.hypot(a.x - b.x, a.y - b.y)));
        expect(Math.min(...gaps)).toBeGreaterThan(52);
      }),
      { seed: 4 },
    );
  });

  test('count each status, with silence as Unknown, and leave out what was never seen', () => {
    const assets = [
      assetAt(YARD, 1),
      assetAt(YARD, 2),
      assetAt(YARD, 3, { status: 'off_site' }),
      assetAt(YARD, 4, { lastSeenAt: NOW - 31 * MINUTE_MS }),
      assetAt({ lat: null, lng: null }, 5, { status: 'unknown', lastSeenAt: null }),
    ];
    const clusters = clusterPins(pinsOf(assets, NOW), viewOf([YARD]));
    expect(clusters.map(({ counts }) => counts)).toEqual([{ on_site: 2, off_site: 1, unknown: 1 }]);
  });

  test.each([PHONE, { width: 1366, height: 1024 }])(
    '10,000 pins and 400 sites are at most 150 markers on %j',
    (size) => {
      const points = grid(100, 30);
      const sites = grid(20, 400).map((center) => ({ shape: 'circle', center, radiusM: 40 }));
      const pins = pinsAt(points);
      for (let zoom = 8; zoom <= 19; zoom += 0.25) {
        const view = { ...viewOf(points, size), zoom };
        const clusters = clusterPins(pins, view);
        const labels = placeLabels(sites, clusters, view, () => ({ width: 40, height: 20 }));
        expect(clusters.length).toBeGreaterThan(0);
        expect(clusters.length + labels.length).toBeLessThanOrEqual(150);
      }
    },
  );

  test('come apart at a closer camera, unless one phone heard them all', () => {
    const far = { ...PHONE, center: YARD, zoom: 11 };
    const splitOf = (points) => cameraSplitting(clusterPins(pinsAt(points), far)[0], far);
    expect(splitOf(grid(3, 40)).zoom).toBeGreaterThan(17);
    expect(splitOf(Array(40).fill(YARD))).toBeNull();
    expect(splitOf(grid(3, 1))).toBeNull();
  });
});

test("a site's name goes under it, or over it when a cluster is in the way", () => {
  const site = { shape: 'circle', center: YARD, radiusM: 100 };
  const view = { ...PHONE, center: YARD, zoom: 16 };
  const latOfLabel = (clusters) =>
    placeLabels([site], clusters, view, () => ({ width: 90, height: 22 }))[0].point.lat;
  expect(latOfLabel([{ point: YARD }])).toBeLessThan(offsetBy(YARD, { northM: -100 }).lat);
  expect(latOfLabel([{ point: offsetBy(YARD, { northM: -120 }) }])).toBeGreaterThan(
    offsetBy(YARD, { northM: 100 }).lat,
  );
});
