import { distanceM, M_PER_DEGREE, metresPerDegreeEast, offsetFrom, wrapLongitude } from './points.js';

// A point on the edge is inside, also when rounding has moved it a hair.
const EDGE_M = 0.001;
const EDGE_DEGREES = 1e-6;

const polygons = new WeakMap();

const sum = (values) => values.reduce((total, value) => total + value, 0);

function circleOutline({ lat, lng }, radiusM) {
  const center = { lat, lng };
  const latReach = radiusM / M_PER_DEGREE + EDGE_DEGREES;
  const lngReach = radiusM / metresPerDegreeEast(Math.min(90, Math.abs(lat) + latReach)) + EDGE_DEGREES;
  return {
    box: { lat, lng, latReach, lngReach },
    areaM2: Math.PI * radiusM ** 2,
    perimeterM: 2 * Math.PI * radiusM,
    contains: (point) => distanceM(center, point) <= radiusM + EDGE_M,
    edgeDistanceM: (point) => Math.abs(distanceM(center, point) - radiusM),
  };
}

function distanceToEdge(from, to, { eastM, northM }) {
  const dx = to.eastM - from.eastM;
  const dy = to.northM - from.northM;
  const x = eastM - from.eastM;
  const y = northM - from.northM;
  const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)));
  return Math.sqrt((x - along * dx) ** 2 + (y - along * dy) ** 2);
}

/** Counts the edges that a ray going east from the point crosses. */
function ringContains(ring, point) {
  const { eastM, northM } = point;
  let inside = false;
  for (let i = 1; i < ring.length; i += 1) {
    const from = ring[i - 1];
    const to = ring[i];
    const fromRise = from.northM - northM;
    const toRise = to.northM - northM;
    if ((fromRise > EDGE_M && toRise > EDGE_M) || (fromRise < -EDGE_M && toRise < -EDGE_M)) continue;
    if (distanceToEdge(from, to, point) <= EDGE_M) return true;
    if (fromRise > 0 === toRise > 0) continue;
    if (eastM < from.eastM + ((to.eastM - from.eastM) * fromRise) / (fromRise - toRise)) inside = !inside;
  }
  return inside;
}

function polygonOutline(vertices) {
  const [origin] = vertices;
  const ring = [...vertices, origin].map((vertex) => offsetFrom(origin, vertex));
  const perEdge = (measure) => vertices.map((_, i) => measure(ring[i], ring[i + 1]));
  const reach = (degreesOf) => Math.max(...vertices.map(degreesOf).map(Math.abs)) + EDGE_DEGREES;
  return {
    box: {
      lat: origin.lat,
      lng: origin.lng,
      latReach: reach(({ lat }) => lat - origin.lat),
      lngReach: reach(({ lng }) => wrapLongitude(lng - origin.lng)),
    },
    areaM2: Math.abs(sum(perEdge((from, to) => from.eastM * to.northM - to.eastM * from.northM))) / 2,
    perimeterM: sum(perEdge((from, to) => Math.hypot(to.eastM - from.eastM, to.northM - from.northM))),
    contains: (point) => ringContains(ring, offsetFrom(origin, point)),
    edgeDistanceM(point) {
      const flat = offsetFrom(origin, point);
      let nearest = Infinity;
      for (let i = 1; i < ring.length; i += 1) {
        nearest = Math.min(nearest, distanceToEdge(ring[i - 1], ring[i], flat));
      }
      return nearest;
    },
  };
}

/** A site's geometry, ready for many questions. A list of corners is prepared once: replace it to redraw. */
export function outlineOf({ shape, center, radiusM, vertices }) {
  if (shape === 'circle') return circleOutline(center, radiusM);
  if (!polygons.has(vertices)) polygons.set(vertices, polygonOutline(vertices));
  return polygons.get(vertices);
}

export const siteContains = (site, point) => outlineOf(site).contains(point);

export const siteAreaM2 = (site) => outlineOf(site).areaM2;
