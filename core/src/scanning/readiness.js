/** In the order that they are asked for: Android wants location before background location. */
export const PERMISSION_KINDS = ['bluetooth', 'location', 'backgroundLocation', 'notifications'];

const lacks = (kind) => (phone) => phone.permissions[kind] !== 'granted';

// In the order that someone should mend them.
const HINDRANCE_TESTS = {
  switched_off: (phone) => !phone.enabled,
  paused: (phone, now) => phone.pausedUntil > now,
  no_bluetooth: (phone) => phone.radio === 'unsupported',
  bluetooth_denied: (phone) => lacks('bluetooth')(phone) || phone.radio === 'unauthorized',
  location_denied: (phone) => !['granted', 'approximate'].includes(phone.permissions.location),
  location_approximate: (phone) => phone.permissions.location === 'approximate',
  bluetooth_off: (phone) => phone.radio === 'off',
  background_denied: lacks('backgroundLocation'),
  notifications_denied: lacks('notifications'),
};

export const HINDRANCES = Object.keys(HINDRANCE_TESTS);

/** What keeps a phone `{ enabled, pausedUntil, radio, permissions }` from its whole job, worst first. */
export function hindrancesOf(phone, now) {
  return HINDRANCES.filter((hindrance) => HINDRANCE_TESTS[hindrance](phone, now));
}

/**
 * False for what stops only background scanning. That needs notifications too, so that a phone never reports
 * from a pocket without being able to say so.
 */
export const stopsScanning = (hindrance) =>
  !['background_denied', 'notifications_denied'].includes(hindrance);
