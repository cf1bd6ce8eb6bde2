import { clamp, sum } from '../numbers.js';
import { perRecord } from '../perRecord.js';
import { distanceM, M_PER_DEGREE, metresPerDegreeEast, offsetFrom, wrapLongitude } from './points.js';

// A point on the edge is inside, also when rounding has moved it a hair.
const EDGE_M = 0.001;
const EDGE_DEGREES = 1e-6;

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

// A ring is a polygon on its own flat map: `easts` and `norths` in metres, with the first corner again last.

function squaredDistanceToEdge({ easts, norths }, i, { eastM, northM }) {
  const dx = easts[i + 1] - easts[i];
  const dy = norths[i + 1] - norths[i];
  const x = eastM - easts[i];
  const y = northM - norths[i];
  const along = clamp((x * dx + y * dy) / (dx * dx + dy * dy || 1), 0, 1);
  const gapX = x - along * dx;
  const gapY = y - along * dy;
  return gapX * gapX + gapY * gapY;
}

function distanceToRing(ring, point) {
  let nearest = Infinity;
  for (let i = 0; i < ring.easts.length - 1; i += 1) {
    nearest = Math.min(nearest, squaredDistanceToEdge(ring, i, point));
  }
  return Math.sqrt(nearest);
}

/** Counts the edges that a ray going east from the point crosses. */
function ringContains(ring, point) {
  const { easts, norths } = ring;
  const { eastM, northM } = point;
  let inside = false;
  for (let i = 0; i < easts.length - 1; i += 1) {
    const fromRise = norths[i] - northM;
    const toRise = norths[i + 1] - northM;
    if ((fromRise > EDGE_M && toRise > EDGE_M) || (fromRise < -EDGE_M && toRise < -EDGE_M)) continue;
    if (squaredDistanceToEdge(ring, i, point) <= EDGE_M * EDGE_M) return true;
    if (fromRise > 0 === toRise > 0) continue;
    if (eastM < easts[i] + ((easts[i + 1] - easts[i]) * fromRise) / (fromRise - toRise)) inside = !inside;
  }
  return inside;
}

function spanOf(degrees) {
  const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
  return { middle: (least + most) / 2, reach: (most - least) / 2 + EDGE_DEGREES };
}

function polygonOutline(vertices) {
  const [origin] = vertices;
  const corners = [...vertices, origin].map((vertex) => offsetFrom(origin, vertex));
  const ring = {
    easts: new Float64Array(corners.map(({ eastM }) => eastM)),
    norths: new Float64Array(corners.map(({ northM }) => northM)),
  };
  const perEdge = (measure) => vertices.map((_, i) => measure(corners[i], corners[i + 1]));
  const north = spanOf(vertices.map(({ lat }) => lat));
  const east = spanOf(vertices.map(({ lng }) => origin.lng + wrapLongitude(lng - origin.lng)));
  return {
    box: { lat: north.middle, lng: east.middle, latReach: north.reach, lngReach: east.reach },
    areaM2: Math.abs(sum(perEdge((from, to) => from.eastM * to.northM - to.eastM * from.northM))) / 2,
    perimeterM: sum(perEdge((from, to) => Math.hypot(to.eastM - from.eastM, to.northM - from.northM))),
    contains: (point) => ringContains(ring, offsetFrom(origin, point)),
    edgeDistanceM: (point) => distanceToRing(ring, offsetFrom(origin, point)),
  };
}

const keptPolygonOutline = perRecord(polygonOutline);

/** A site's geometry, ready for many questions. A list of corners is prepared once: replace it to redraw. */
export function outlineOf({ shape, center, radiusM, vertices }) {
  return shape === 'circle' ? circleOutline(center, radiusM) : keptPolygonOutline(vertices);
}

export const siteContains = (site, point) => outlineOf(site).contains(point);

export const siteAreaM2 = (site) => outlineOf(site).areaM2;
