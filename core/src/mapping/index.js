export * from './camera.js';
export * from './clusters.js';
