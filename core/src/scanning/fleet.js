import { UNKNOWN_AFTER_MS } from '../limits.js';

/** How a device can stand, in the order that an admin should look at them. */
export const DEVICE_STANDINGS = ['hindered', 'silent', 'scanning', 'signed_out'];

/** A phone is silent once the assets that only it hears would have turned Unknown. */
export function standingOf({ revoked, hindrance, lastScanAt }, now) {
  if (revoked) return 'signed_out';
  if (hindrance) return 'hindered';
  return lastScanAt != null && now - lastScanAt < UNKNOWN_AFTER_MS ? 'scanning' : 'silent';
}
