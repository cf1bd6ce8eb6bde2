export * from './beaconList.js';
export * from './readiness.js';
