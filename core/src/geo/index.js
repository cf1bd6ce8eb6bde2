export { siteAreaM2, siteContains } from './outlines.js';
export { distanceM, offsetBy, offsetFrom, wrapLongitude } from './points.js';
export { indexSites } from './siteIndex.js';
