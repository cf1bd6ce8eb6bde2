import { distanceM, offsetBy, offsetFrom } from '../geo/index.js';
import { LIMITS } from '../limits.js';
import { clamp } from '../numbers.js';
import { withCornerInserted, withCornerMoved, withPointPlaced } from './drawing.js';

const SOUTH = -Math.PI / 2;

function circleHandles({ center, radiusM, handleAngle = SOUTH }) {
  if (!center) return [];
  const edge = offsetBy(center, {
    eastM: radiusM * Math.cos(handleAngle),
    northM: radiusM * Math.sin(handleAngle),
  });
  return [
    { kind: 'center', index: 0, point: center },
    { kind: 'edge', index: 0, point: edge },
  ];
}

function polygonHandles({ vertices }, shortestSplitM) {
  const corners = vertices.map((point, index) => ({ kind: 'corner', index, point }));
  if (vertices.length < LIMITS.corners.min || vertices.length >= LIMITS.corners.max) return corners;
  const midpoints = vertices.flatMap((from, index) => {
    const { eastM, northM } = offsetFrom(from, vertices[(index + 1) % vertices.length]);
    const point = offsetBy(from, { eastM: eastM / 2, northM: northM / 2 });
    return Math.hypot(eastM, northM) < shortestSplitM ? [] : [{ kind: 'midpoint', index, point }];
  });
  return [...corners, ...midpoints];
}

/**
 * What can be dragged, each `{ kind, index, point }`. An edge under `shortestSplitM` has no midpoint,
 * which would crowd its corners.
 */
export function handlesOf(boundary, shortestSplitM) {
  return boundary.shape === 'circle' ? circleHandles(boundary) : polygonHandles(boundary, shortestSplitM);
}

/** Stretches a circle in whole metres, no further than the limits. Its handle stays under the finger. */
function withEdgeAt(boundary, point) {
  const { min, max } = LIMITS.radiusM;
  const { eastM, northM } = offsetFrom(boundary.center, point);
  const radiusM = clamp(Math.round(distanceM(boundary.center, point)), min, max);
  return { ...boundary, radiusM, handleAngle: Math.atan2(northM, eastM) };
}

export function withHandleAt(boundary, { kind, index }, point) {
  if (kind === 'corner') return withCornerMoved(boundary, index, point);
  if (kind === 'midpoint') return withCornerInserted(boundary, index + 1, point);
  return kind === 'center' ? withPointPlaced(boundary, point) : withEdgeAt(boundary, point);
}
