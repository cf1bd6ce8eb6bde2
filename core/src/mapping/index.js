export * from './camera.js';
export * from './clusters.js';
export * from './labels.js';
