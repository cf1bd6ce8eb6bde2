import { distanceM, siteAreaM2 } from '../geo/index.js';
import { LIMITS } from '../limits.js';
import { formatNumber } from '../text.js';
import { edgesMeet, flatEdges, leftOf, lengthOf } from './edges.js';

const SAME_CORNER_M = 0.005;
const THINNEST_M = 0.05;
const SMALLEST_AREA_M2 = 1;
// A lost minus sign would stretch a site over a continent, and nothing would ever leave it.
const WIDEST_KM = 2000;

export const BOUNDARY_PROBLEMS = {
  tooFew: `At least ${LIMITS.corners.min} points`,
  tooMany: `At most ${LIMITS.corners.max} points`,
  crossing: 'Edges must not cross',
  noArea: 'The boundary encloses no area',
  tooWide: `Corners must be within ${formatNumber(WIDEST_KM)} km`,
  noCenter: 'Place the centre of the circle',
  radius: `Radius must be from ${LIMITS.radiusM.min} to ${formatNumber(LIMITS.radiusM.max)} m`,
};

/** Drops corners that repeat the one before, as a double tap does, and the repeat that closes a GIS ring. */
export function distinctCorners(vertices) {
  const differ = (a, b) => distanceM(a, b) > SAME_CORNER_M;
  const kept = vertices.filter((vertex, i) => i === 0 || differ(vertex, vertices[i - 1]));
  return kept.length > 1 && !differ(kept[0], kept.at(-1)) ? kept.slice(0, -1) : kept;
}

/** The edges that cross or touch another, each as its two corners. */
export function crossingEdges(vertices) {
  const corners = distinctCorners(vertices);
  const edges = flatEdges(corners);
  const crossing = new Set();
  for (let i = 0; i < edges.length; i++) {
    // Neighbours share a corner, and the last edge is a neighbour of the first.
    for (let j = i + 2; j < edges.length - (i === 0 ? 1 : 0); j++) {
      if (edgesMeet(edges[i], edges[j])) crossing.add(i).add(j);
    }
  }
  return [...crossing].map((i) => [corners[i], corners[(i + 1) % corners.length]]);
}

function liesInOneLine(vertices) {
  const edges = flatEdges(vertices);
  const longest = edges.reduce((best, edge) => (lengthOf(edge) > lengthOf(best) ? edge : best));
  return edges.every(([corner]) => Math.abs(leftOf(longest, corner)) < THINNEST_M);
}

function polygonProblem(vertices) {
  if (vertices.length < LIMITS.corners.min) return BOUNDARY_PROBLEMS.tooFew;
  if (vertices.length > LIMITS.corners.max) return BOUNDARY_PROBLEMS.tooMany;
  if (liesInOneLine(vertices)) return BOUNDARY_PROBLEMS.noArea;
  if (crossingEdges(vertices).length > 0) return BOUNDARY_PROBLEMS.crossing;
  if (vertices.some((vertex) => distanceM(vertex, vertices[0]) > WIDEST_KM * 1000)) {
    return BOUNDARY_PROBLEMS.tooWide;
  }
  return siteAreaM2({ shape: 'polygon', vertices }) < SMALLEST_AREA_M2 ? BOUNDARY_PROBLEMS.noArea : null;
}

/** Why a boundary cannot be saved, in the user's words; null when it can. */
export function boundaryProblem({ shape, vertices, center, radiusM }) {
  if (shape === 'polygon') return polygonProblem(distinctCorners(vertices));
  if (!center) return BOUNDARY_PROBLEMS.noCenter;
  return radiusM >= LIMITS.radiusM.min && radiusM <= LIMITS.radiusM.max ? null : BOUNDARY_PROBLEMS.radius;
}

/** A site's geometry as it is stored: the fields of the other shape are empty. */
export function boundaryOf({ shape, vertices, center, radiusM }) {
  return shape === 'circle'
    ? { shape, vertices: [], center, radiusM }
    : { shape, vertices: distinctCorners(vertices), center: null, radiusM: null };
}
