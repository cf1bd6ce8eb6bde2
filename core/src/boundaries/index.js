export { parseCoordinates } from './coordinates.js';
export * from './drawing.js';
export { boundariesOverlap, extentOf, perimeterM } from './measures.js';
export * from './problems.js';
export * from './wording.js';
