import { perRecord } from '../assets/perRecord.js';
import { statusAt } from '../tracking/status.js';
import { cameraFitting, fromWorld, shortWayRound, toWorld, worldSizeAt } from './camera.js';

/** A phone's map stutters with more markers than this. */
export const MOST_MARKERS = 150;
// The rest is left for the names of sites.
export const MOST_CLUSTERS = 120;
const SPACING_POINTS = 56;
// Pins just off screen are kept, so that a short pan finds them in place.
const MARGIN_POINTS = 64;

// An asset is projected once, so that clustering it for each new view is only arithmetic.
const pinsFor = perRecord((asset) => {
  const point = { lat: asset.lastLat, lng: asset.lastLng };
  const { x, y } = toWorld(point);
  const pinWith = (status) => ({ id: asset.id, asset, point, x, y, status });
  return { fresh: pinWith(asset.status), stale: pinWith('unknown') };
});

/** A pin, `{ id, asset, point, status }`, for each asset that has been seen somewhere. */
export function pinsOf(assets, now) {
  return assets
    .filter((asset) => asset.lastLat != null)
    .map((asset) => (statusAt(asset, now) === 'unknown' ? pinsFor(asset).stale : pinsFor(asset).fresh));
}

/** Sorts the pins in view into square cells. The grid is fixed to the world, so panning regroups nothing. */
function gatherCells(pins, view, cellSize) {
  const size = worldSizeAt(view.zoom);
  const middle = toWorld(view.center);
  const cellsAround = (position, points) => {
    const reach = (points / 2 + MARGIN_POINTS) / size;
    const first = Math.floor((position - reach) / cellSize);
    return [first, Math.floor((position + reach) / cellSize) - first + 1];
  };
  const [firstColumn, columns] = cellsAround(middle.x, view.width);
  const [firstRow, rows] = cellsAround(middle.y, view.height);

  const cells = new Array(columns * rows);
  for (let i = 0; i < pins.length; i++) {
    const pin = pins[i];
    const row = Math.floor(pin.y / cellSize) - firstRow;
    if (row < 0 || row >= rows) continue;
    const x = middle.x + shortWayRound(pin.x - middle.x);
    const column = Math.floor(x / cellSize) - firstColumn;
    if (column < 0 || column >= columns) continue;
    const cell = (cells[row * columns + column] ??= { pins: [], sumX: 0, sumY: 0 });
    cell.pins.push(pin);
    cell.sumX += x;
    cell.sumY += pin.y;
  }
  return cells
    .filter(Boolean)
    .map(({ pins: held, sumX, sumY }) => ({ pins: held, x: sumX / held.length, y: sumY / held.length }));
}

/** Fuller cells take in their close neighbours and stay where they are, so no two markers overlap. */
function mergeNeighbours(cells, spacing) {
  const kept = [];
  for (const cell of [...cells].sort((a, b) => b.pins.length - a.pins.length)) {
    const host = kept.find(({ x, y }) => (x - cell.x) ** 2 + (y - cell.y) ** 2 < spacing ** 2);
    if (host) host.pins = host.pins.concat(cell.pins);
    else kept.push({ ...cell });
  }
  return kept.length <= MOST_CLUSTERS ? kept : mergeNeighbours(cells, spacing * 1.25);
}

function describeCluster({ pins, x, y }) {
  const counts = {};
  let { id } = pins[0];
  for (let i = 0; i < pins.length; i++) {
    const pin = pins[i];
    counts[pin.status] = (counts[pin.status] ?? 0) + 1;
    if (pin.id < id) id = pin.id;
  }
  return { id, pins, counts, point: pins.length === 1 ? pins[0].point : fromWorld({ x, y }) };
}

/** The markers for a view, each `{ id, point, pins, counts }`, where `counts` is by status. */
export function clusterPins(pins, view) {
  // Whole and half zoom levels only, so that a slight pinch regroups nothing.
  const level = Math.floor(view.zoom * 2 + 0.01) / 2;
  const spacing = SPACING_POINTS / worldSizeAt(level);
  return mergeNeighbours(gatherCells(pins, view, spacing), spacing).map(describeCluster);
}

/** The camera at which a cluster comes apart, or null when its pins are too close for that. */
export function cameraSplitting({ pins }, view, padding) {
  const camera = cameraFitting(
    pins.map((pin) => pin.point),
    view,
    { padding },
  );
  return camera.zoom > view.zoom && clusterPins(pins, { ...view, ...camera }).length > 1 ? camera : null;
}
