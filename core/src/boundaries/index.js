export { parseCoordinates } from './coordinates.js';
export * from './drawing.js';
export * from './handles.js';
export { boundariesOverlap, extentOf, perimeterM, pinCounterFor } from './measures.js';
export * from './problems.js';
export * from './wording.js';
