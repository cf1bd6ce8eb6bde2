import { MINUTE_MS } from '../limits.js';
import { statusAt } from '../tracking/index.js';

// A phone that walks off a site loses its beacons one by one. Only a later report counts against an asset.
const SAME_VISIT_MS = 5 * MINUTE_MS;

/** The site that an asset is in, or else the one that it was last in. */
export const homeSiteIdOf = (asset) => asset.currentSiteId ?? asset.lastSiteId ?? null;

/**
 * Why an asset that was last seen in a site has gone silent: 'unheard' when others there have been heard
 * since, 'unscanned' when nobody has listened. Null for every other asset.
 */
export function silenceOf(asset, { sitesById, now }) {
  const site = sitesById.get(asset.currentSiteId);
  if (!site || asset.lastSeenAt == null || statusAt(asset, now) !== 'unknown') return null;
  return site.lastReportAt > asset.lastSeenAt + SAME_VISIT_MS ? 'unheard' : 'unscanned';
}
