import { positionOf } from './origin.js';

const SPACING_M = 10.5;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Where the simulated phone is when it is new: among the tools in the middle of the yard. */
export const PHONE_START_SPOT = [-276, 92];

/** A plot's edge, in the fields of a site. */
export function boundaryOfPlot({ outline, centre, radiusM }) {
  return outline
    ? { shape: 'polygon', vertices: outline.map(positionOf) }
    : { shape: 'circle', center: positionOf(centre), radiusM };
}

/** The position of the nth thing set down around a spot. They spiral outwards, so none covers another. */
export function positionAround([x, y], nth) {
  const radius = SPACING_M * Math.sqrt(nth + 0.5);
  return positionOf([x + radius * Math.cos(nth * GOLDEN_ANGLE), y + radius * Math.sin(nth * GOLDEN_ANGLE)]);
}
