import { offsetBy } from '@picket/core';

/** The middle of the made-up town. */
export const ORIGIN = { lat: 41.52, lng: -88.2 };

/** How far the town's street grid is turned anticlockwise from east, in radians. */
export const GRID_TURN = 0.16;

/** The position of a spot on the town plan, which is `[x, y]` in metres along the street grid. */
export function positionOf([x, y]) {
  const [cos, sin] = [Math.cos(GRID_TURN), Math.sin(GRID_TURN)];
  return offsetBy(ORIGIN, { eastM: x * cos - y * sin, northM: x * sin + y * cos });
}
