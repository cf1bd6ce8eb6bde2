import { perRecord } from '../perRecord.js';
import { statusAt } from '../tracking/status.js';
import { cameraFitting, fromWorld, toWorld, worldSizeAt } from './camera.js';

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

  const [west, east] = [middle.x - 0.5, middle.x + 0.5];
  const cells = new Array(columns * rows).fill(null);
  // Phones interpret this loop, so it makes no call that it can do without.
  for (let i = 0; i < pins.length; i++) {
    const pin = pins[i];
    const x = pin.x < west ? pin.x + 1 : pin.x > east ? pin.x - 1 : pin.x;
    const row = pin.y / cellSize - firstRow;
    const column = x / cellSize - firstColumn;
    if (row < 0 || row >= rows || column < 0 || column >= columns) continue;
    const cell = (cells[(row | 0) * columns + (column | 0)] ??= { pins: [], sumX: 0, sumY: 0 });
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
  let [onSite, offSite] = [0, 0];
  for (let i = 0; i < pins.length; i++) {
    const { status } = pins[i];
    if (status === 'on_site') onSite += 1;
    else if (status === 'off_site') offSite += 1;
  }
  const counts = { on_site: onSite, off_site: offSite, unknown: pins.length - onSite - offSite };
  return { id: pins[0].id, pins, counts, point: pins.length === 1 ? pins[0].point : fromWorld({ x, y }) };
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
