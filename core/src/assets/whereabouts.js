import { MINUTE_MS, UNKNOWN_AFTER_MS } from '../limits.js';
import { statusAt } from '../tracking/index.js';

// A phone that walks off a site loses its beacons one by one. Only a later report counts against an asset.
const SAME_VISIT_MS = 5 * MINUTE_MS;

/** The site that an asset is in, or else the one that it was last in. */
export const homeSiteIdOf = (asset) => asset.currentSiteId ?? asset.lastSiteId ?? null;

/**
 * Why an asset that was last seen in a site has gone silent: 'unheard' when others there have been heard
 * since, 'unscanned' when nobody has listened. Null for every other asset.
 */
export function silenceOf(asset, homeSite, now) {
  if (!homeSite || !asset.currentSiteId || statusAt(asset, now) !== 'unknown') return null;
  return homeSite.lastReportAt > asset.lastSeenAt + SAME_VISIT_MS ? 'unheard' : 'unscanned';
}

/** When an asset last turned Unknown. Every status is the same then as now, and it changes far less often. */
export function lastTurnToUnknown(assets, now) {
  let latest = 0;
  for (const { lastSeenAt } of assets) {
    const turnsAt = (lastSeenAt ?? 0) + UNKNOWN_AFTER_MS;
    if (turnsAt <= now && turnsAt > latest) latest = turnsAt;
  }
  return latest;
}

/** Where an asset is or last was, in a few words. `siteName` is that of its home site, if that still exists. */
export function describePlace(asset, siteName, now) {
  if (asset.lastSeenAt == null) return asset.beaconUuid ? 'Not seen yet' : 'No beacon yet';
  const isSilent = statusAt(asset, now) === 'unknown';
  if (asset.currentSiteId) return isSilent ? `Last at ${siteName ?? 'a site'}` : (siteName ?? 'At a site');
  if (siteName) return `Left ${siteName}`;
  return isSilent ? 'Last outside every site' : 'Outside every site';
}
