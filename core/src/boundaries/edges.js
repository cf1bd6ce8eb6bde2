import { offsetFrom } from '../geo/index.js';

const TOUCHING_M = 0.001;

/** A polygon's edges as pairs of flat positions. Edge i runs from corner i to the next. */
export function flatEdges(vertices, origin = vertices[0]) {
  const corners = vertices.map((vertex) => offsetFrom(origin, vertex));
  return corners.map((from, i) => [from, corners[(i + 1) % corners.length]]);
}

export const lengthOf = ([from, to]) => Math.hypot(to.eastM - from.eastM, to.northM - from.northM);

/** How far a position lies to the left of the line through an edge. To its right is negative. */
export function leftOf(edge, { eastM, northM }) {
  const [from, to] = edge;
  const cross =
    (to.eastM - from.eastM) * (northM - from.northM) - (to.northM - from.northM) * (eastM - from.eastM);
  return cross / (lengthOf(edge) || 1);
}

const apartOn = (axis, a, b) =>
  Math.min(a[0][axis], a[1][axis]) > Math.max(b[0][axis], b[1][axis]) + TOUCHING_M ||
  Math.min(b[0][axis], b[1][axis]) > Math.max(a[0][axis], a[1][axis]) + TOUCHING_M;

/** Whether an edge has an end on each side of another's line, each at least `clearM` from it. */
function straddles(edge, line, clearM) {
  const sides = edge.map((end) => leftOf(line, end));
  return Math.max(...sides) >= clearM && Math.min(...sides) <= -clearM;
}

/** Whether two edges cross or touch. With `clearM`, they must cross by at least that much. */
export function edgesMeet(a, b, clearM = -TOUCHING_M) {
  return (
    !apartOn('eastM', a, b) && !apartOn('northM', a, b) && straddles(a, b, clearM) && straddles(b, a, clearM)
  );
}
