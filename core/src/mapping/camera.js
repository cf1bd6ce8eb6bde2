// Web Mercator, as every map draws it. A camera is `{ center, zoom }`, and a view is a camera with the
// `width` and `height` of the map in points. World positions run from 0 to 1, eastwards and southwards.
import { RADIANS } from '../geo/points.js';
import { clamp } from '../numbers.js';

const TILE_POINTS = 256;
const EQUATOR_M = 40_075_017;
const LAST_LATITUDE = 85.0511;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** `fitted` is as close as the map goes unasked: beyond it, GPS error is larger than the gaps shown. */
export const ZOOM = { min: 2, street: 17, fitted: 19, max: 21 };

export const worldSizeAt = (zoom) => TILE_POINTS * 2 ** zoom;

/** A difference of two world x positions, taken the short way round the globe. */
const shortWayRound = (dx) => dx - Math.round(dx);

export function toWorld({ lat, lng }) {
  const sine = Math.sin(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS);
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

export function fromWorld({ x, y }) {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: shortWayRound(x - 0.5) * 360 };
}

export function toScreen(view, point) {
  const [size, middle, at] = [worldSizeAt(view.zoom), toWorld(view.center), toWorld(point)];
  return {
    x: view.width / 2 + shortWayRound(at.x - middle.x) * size,
    y: view.height / 2 + (at.y - middle.y) * size,
  };
}

export function fromScreen(view, { x, y }) {
  const [size, middle] = [worldSizeAt(view.zoom), toWorld(view.center)];
  return fromWorld({ x: middle.x + (x - view.width / 2) / size, y: middle.y + (y - view.height / 2) / size });
}

/** Whether a point shows in the part of a view that its padding leaves. */
export function isInView(view, point, padding = NO_PADDING) {
  const { x, y } = toScreen(view, point);
  return (
    x >= padding.left &&
    x <= view.width - padding.right &&
    y >= padding.top &&
    y <= view.height - padding.bottom
  );
}

export const metresPerPoint = ({ center, zoom }) =>
  (EQUATOR_M * Math.cos(center.lat * RADIANS)) / worldSizeAt(zoom);

/** The narrowest band that holds every x. It leaves out the widest gap, so it may span longitude 180. */
function narrowestBand(xs) {
  const sorted = Float64Array.from(xs).sort();
  let band = { west: sorted[0], width: sorted[sorted.length - 1] - sorted[0] };
  for (let i = 1; i < sorted.length; i++) {
    const width = 1 - (sorted[i] - sorted[i - 1]);
    if (width < band.width) band = { west: sorted[i], width };
  }
  return band;
}

/** The closest camera that shows one or more points in the part of a map that its padding leaves. */
export function cameraFitting(
  points,
  { width, height },
  { padding = NO_PADDING, maxZoom = ZOOM.fitted } = {},
) {
  const positions = points.map(toWorld);
  const band = narrowestBand(positions.map(({ x }) => x));
  const north = positions.reduce((least, { y }) => Math.min(least, y), 1);
  const south = positions.reduce((most, { y }) => Math.max(most, y), 0);

  const roomX = Math.max(width - padding.left - padding.right, width / 4);
  const roomY = Math.max(height - padding.top - padding.bottom, height / 8);
  const closest = Math.log2(Math.min(roomX / band.width, roomY / (south - north)) / TILE_POINTS);
  const zoom = Math.max(ZOOM.min, Math.min(maxZoom, closest));

  const size = worldSizeAt(zoom);
  const x = band.west + band.width / 2 + (padding.right - padding.left) / 2 / size;
  const y = (north + south) / 2 + (padding.bottom - padding.top) / 2 / size;
  return { center: fromWorld({ x, y }), zoom };
}
