import { distanceM, offsetBy, offsetFrom, siteContains } from '../geo/index.js';
import { outlineOf } from '../geo/outlines.js';
import { sum } from '../numbers.js';
import { perRecord } from '../perRecord.js';
import { edgesMeet, flatEdges, lengthOf } from './edges.js';

// Neighbours that share a fence are drawn by finger, and do not count as overlapping.
const SHARED_FENCE_M = 1;

export function perimeterM({ shape, vertices, radiusM }) {
  if (shape === 'circle') return 2 * Math.PI * radiusM;
  return sum(vertices.map((vertex, i) => distanceM(vertex, vertices.at(i - 1))));
}

/** The south-west and north-east corners of the box around a boundary; none while nothing is drawn. */
export const extentOf = perRecord(({ shape, vertices, center, radiusM }) => {
  if (shape === 'circle') {
    return center
      ? [-radiusM, radiusM].map((reach) => offsetBy(center, { eastM: reach, northM: reach }))
      : [];
  }
  if (vertices.length === 0) return [];
  const corners = vertices.map((vertex) => offsetFrom(vertices[0], vertex));
  const [easts, norths] = [corners.map(({ eastM }) => eastM), corners.map(({ northM }) => northM)];
  return [Math.min, Math.max].map((most) =>
    offsetBy(vertices[0], { eastM: most(...easts), northM: most(...norths) }),
  );
});

/** Gives a function that counts the pins inside a boundary. It tests each pin's position only once. */
export function pinCounterFor(boundary) {
  const holds = perRecord((point) => siteContains(boundary, point));
  return (pins) => pins.filter(({ point }) => holds(point)).length;
}

function boxesMeet(a, b) {
  const [southWest, northEast] = extentOf(a);
  const [size, from, to] = [northEast, ...extentOf(b)].map((point) => offsetFrom(southWest, point));
  return ['eastM', 'northM'].every((axis) => from[axis] <= size[axis] && to[axis] >= 0);
}

function circleOverlaps({ center, radiusM }, other) {
  return siteContains(other, center) || outlineOf(other).edgeDistanceM(center) < radiusM - SHARED_FENCE_M;
}

/** Tries a spot on each side of the middle of every edge, which finds nested and identical polygons. */
function sharesGroundBesideEdges(polygon, other) {
  return flatEdges(polygon.vertices).some((edge) => {
    const [from, to] = edge;
    const step = SHARED_FENCE_M / (lengthOf(edge) || 1);
    return [step, -step].some((aside) => {
      const spot = offsetBy(polygon.vertices[0], {
        eastM: (from.eastM + to.eastM) / 2 + (to.northM - from.northM) * aside,
        northM: (from.northM + to.northM) / 2 - (to.eastM - from.eastM) * aside,
      });
      return siteContains(other, spot) && siteContains(polygon, spot);
    });
  });
}

export function boundariesOverlap(a, b) {
  if (!boxesMeet(a, b)) return false;
  if (a.shape === 'circle') return circleOverlaps(a, b);
  if (b.shape === 'circle') return circleOverlaps(b, a);
  if (sharesGroundBesideEdges(a, b) || sharesGroundBesideEdges(b, a)) return true;
  const others = flatEdges(b.vertices, a.vertices[0]);
  return flatEdges(a.vertices).some((edge) => others.some((other) => edgesMeet(edge, other, SHARED_FENCE_M)));
}
