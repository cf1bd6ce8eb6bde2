import { UNKNOWN_AFTER_MS } from '../limits.js';

/** An asset's tracking fields before any sighting. */
export const UNTRACKED = {
  status: 'unknown',
  currentSiteId: null,
  lastSiteId: null,
  lastSeenAt: null,
  lastLat: null,
  lastLng: null,
  lastAccuracyM: null,
  tracking: null,
  followUpAt: null,
};

/** The status to show at `now`. Unknown is staleness: `currentSiteId` keeps the last settled place. */
export function statusAt({ status, lastSeenAt }, now) {
  return lastSeenAt == null || now - lastSeenAt >= UNKNOWN_AFTER_MS ? 'unknown' : status;
}
