const POSITION_PROMISE = 'Your position is sent only when a company beacon is near.';

/** One page for each permission: its one `reason`, a `promise` about its limits, and what its picture shows. */
export const ONBOARDING_PAGES = {
  bluetooth: {
    icon: 'bluetooth',
    around: ['hammer', 'laptop', 'construct'],
    title: 'Hear your equipment',
    reason: 'Each asset wears a small beacon. Picket uses Bluetooth to hear the ones around you.',
    promise: "Only your company's beacons are kept. Everything else is ignored.",
    allowLabel: 'Allow Bluetooth',
  },
  location: {
    icon: 'location',
    around: ['business', 'map', 'cube'],
    title: 'See what is on site',
    reason: 'Precise location tells Picket which side of a site boundary a beacon is on.',
    promise: POSITION_PROMISE,
    allowLabel: 'Allow precise location',
  },
  backgroundLocation: {
    icon: 'walk',
    around: ['car', 'lock-closed', 'radio'],
    title: 'Scan from a pocket',
    reason: 'Allow location all the time, so Picket notices an asset leaving while the app is closed.',
    promise: `${POSITION_PROMISE} You can pause after work.`,
    allowLabel: 'Allow in the background',
  },
  notifications: {
    icon: 'notifications',
    around: ['exit', 'enter', 'checkmark-done'],
    title: 'Know in seconds',
    reason: 'Notifications tell you when an asset leaves a site, and when it comes back.',
    promise: 'You hear only about the assets that you can see in Picket.',
    allowLabel: 'Allow notifications',
  },
};
