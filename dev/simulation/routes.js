import { distanceM, offsetBy, offsetFrom, siteContains } from '@picket/core';
import { positionOf } from '../world/origin.js';
import { boundaryOfPlot, positionAround } from '../world/places.js';
import { PLOTS, TRUCK_STOP } from '../world/plan.js';

// Far enough from every site that one fix settles the matter, even with GPS noise on.
const CLEARANCE_M = 90;
const COMPASS = Array.from({ length: 16 }, (_, i) => (i * Math.PI) / 8);
const SEARCH_STEP_M = 50;
const TRUCK_STOP_RADIUS_M = 60;
const ELBOW_ROOM_M = 6;

const plotAt = (position) =>
  Object.values(PLOTS).find((plot) => siteContains(boundaryOfPlot(plot), position));
const roadFrom = (plot) => [...plot.wayOut, TRUCK_STOP.entrance].map(positionOf);

export const sitesAt = (sites, position) => sites.filter((site) => siteContains(site, position));

const ringAround = (position, radiusM) =>
  COMPASS.map((angle) =>
    offsetBy(position, { eastM: radiusM * Math.cos(angle), northM: radiusM * Math.sin(angle) }),
  );

function isClearOf(sites, position) {
  const around = [1 / 3, 2 / 3, 1].flatMap((share) => ringAround(position, CLEARANCE_M * share));
  return [position, ...around].every((point) => sitesAt(sites, point).length === 0);
}

/** The point a `share` of the way from one position to another. */
function between(from, to, share) {
  const { eastM, northM } = offsetFrom(from, to);
  return offsetBy(from, { eastM: eastM * share, northM: northM * share });
}

function roomAtTruckStop(beacons) {
  const isFree = (spot) =>
    beacons.every(({ position }) => !position || distanceM(position, spot) > ELBOW_ROOM_M);
  for (let nth = 0; ; nth += 1) {
    const spot = positionAround(TRUCK_STOP.spot, nth);
    if (isFree(spot)) return spot;
  }
}

/** A point well inside a site. The middle of a concave polygon can lie outside it, so several are tried. */
export function pointInside(site) {
  if (site.shape === 'circle') return site.center;
  const candidates = site.vertices.flatMap((corner, i) => {
    const [next, afterNext] = [1, 2].map((step) => site.vertices[(i + step) % site.vertices.length]);
    const acrossCorner = between(corner, afterNext, 1 / 2);
    const opposite = site.vertices[(i + Math.floor(site.vertices.length / 2)) % site.vertices.length];
    return [between(acrossCorner, next, 1 / 3), between(corner, opposite, 1 / 2)];
  });
  const depthOf = (point) =>
    [10, 25, 60].flatMap((radiusM) => ringAround(point, radiusM)).filter((near) => siteContains(site, near))
      .length;
  const inside = candidates
    .filter((point) => siteContains(site, point))
    .map((point) => ({ point, depth: depthOf(point) }));
  return inside.toSorted((a, b) => b.depth - a.depth)[0]?.point ?? site.vertices[0];
}

/** From a position to one clear of every site: by road to the truck stop if it can, or else straight east. */
export function routeOut({ sites, beacons }, from) {
  const plot = plotAt(from);
  const parking = roomAtTruckStop(beacons);
  if (plot && isClearOf(sites, parking)) return [from, ...roadFrom(plot), parking];

  for (let eastM = 2 * CLEARANCE_M; ; eastM += SEARCH_STEP_M) {
    const to = offsetBy(from, { eastM });
    if (isClearOf(sites, to)) return [from, to];
  }
}

export function routeBack(from, home) {
  const plot = plotAt(home);
  const byRoad = plot && distanceM(from, positionOf(TRUCK_STOP.spot)) < TRUCK_STOP_RADIUS_M;
  return [from, ...(byRoad ? roadFrom(plot).toReversed() : []), home];
}

/** The position a `share` of the way along a route. */
export function along(route, share) {
  const legs = route.slice(1).map((to, i) => ({ from: route[i], to, lengthM: distanceM(route[i], to) }));
  let leftM = share * legs.reduce((total, { lengthM }) => total + lengthM, 0);
  for (const { from, to, lengthM } of legs) {
    if (leftM < lengthM) return between(from, to, leftM / lengthM);
    leftM -= lengthM;
  }
  return route.at(-1);
}
