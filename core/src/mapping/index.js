export * from './camera.js';
export { clusterPins, cameraSplitting, pinsOf } from './clusters.js';
export * from './labels.js';
