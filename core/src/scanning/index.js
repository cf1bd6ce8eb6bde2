export * from './beaconList.js';
export * from './fleet.js';
export * from './pace.js';
export * from './readiness.js';
export * from './signal.js';
export * from './stamping.js';
export * from './thinning.js';
