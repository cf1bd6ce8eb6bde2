export { siteAreaM2, siteContains } from './outlines.js';
export { distanceM, M_PER_DEGREE, offsetBy, offsetFrom, wrapLongitude } from './points.js';
export { indexSites } from './siteIndex.js';
