// A drawing is `{ past, boundary, future }`. Its boundary holds a polygon and a circle at once, so that
// switching shape loses neither. Every edit gives a new boundary, or the same one when it changes nothing.

import { LIMITS } from '../limits.js';
import { distinctCorners } from './problems.js';

const FIRST_RADIUS_M = 100;
const UNDO_STEPS = 500;

export function startDrawing({ shape = 'polygon', vertices = [], center = null, radiusM } = {}) {
  return { past: [], boundary: { shape, vertices, center, radiusM: radiusM ?? FIRST_RADIUS_M }, future: [] };
}

export function recordEdit(drawing, boundary) {
  if (boundary === drawing.boundary) return drawing;
  return { past: [...drawing.past, drawing.boundary].slice(-UNDO_STEPS), boundary, future: [] };
}

export function undoEdit(drawing) {
  const { past, boundary, future } = drawing;
  return past.length === 0
    ? drawing
    : { past: past.slice(0, -1), boundary: past.at(-1), future: [boundary, ...future] };
}

export function redoEdit(drawing) {
  const { past, boundary, future } = drawing;
  return future.length === 0
    ? drawing
    : { past: [...past, boundary], boundary: future[0], future: future.slice(1) };
}

export const isUndrawn = ({ shape, vertices, center }) =>
  shape === 'circle' ? !center : vertices.length === 0;

export const hasRoomForCorner = ({ vertices }) => vertices.length < LIMITS.corners.max;

export const withShape = (boundary, shape) => (shape === boundary.shape ? boundary : { ...boundary, shape });

export function withoutDrawing(boundary) {
  return boundary.shape === 'circle'
    ? { ...boundary, center: null, radiusM: FIRST_RADIUS_M }
    : { ...boundary, vertices: [] };
}

export function withCornerInserted(boundary, index, { lat, lng }) {
  const { vertices: before } = boundary;
  const vertices = [...before.slice(0, index), { lat, lng }, ...before.slice(index)];
  const isNew = distinctCorners(vertices).length > distinctCorners(before).length;
  return isNew && hasRoomForCorner(boundary) ? { ...boundary, vertices } : boundary;
}

export function withCornerMoved(boundary, index, { lat, lng }) {
  return {
    ...boundary,
    vertices: boundary.vertices.map((vertex, i) => (i === index ? { lat, lng } : vertex)),
  };
}

export function withoutCorner(boundary, index) {
  return { ...boundary, vertices: boundary.vertices.filter((_, i) => i !== index) };
}

/** What a tap does: it adds a polygon's next corner, or places a circle's centre. */
export function withPointPlaced(boundary, { lat, lng }) {
  if (boundary.shape === 'circle') return { ...boundary, center: { lat, lng } };
  return withCornerInserted(boundary, boundary.vertices.length, { lat, lng });
}

export const withOutline = (boundary, points) => ({
  ...boundary,
  shape: 'polygon',
  vertices: distinctCorners(points),
});

export const withRadius = (boundary, radiusM) => ({ ...boundary, radiusM });
